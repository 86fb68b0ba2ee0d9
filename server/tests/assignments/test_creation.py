import pytest

from tests.support.factories import create_user_fixture
from tests.support.operations import VALID_VIN, build_assignment
from tests.support.sync import (
    create_assignment,
    fetch_assignment,
    list_results,
    push_operations,
    push_rejected,
)


def test_new_assignment_is_open_at_version_1(agent_client, assignment_id):
    assignment = fetch_assignment(agent_client, assignment_id)

    assert (assignment["status"], assignment["version"]) == ("Open", 1)


def test_agent_cannot_create_an_assignment(agent_client):
    assert push_rejected(agent_client, build_assignment())["code"] == "forbidden"


def test_vin_is_trimmed_and_upper_cased(manager_client):
    assignment_id = create_assignment(manager_client, vin=f" {VALID_VIN.lower()} ")

    assert fetch_assignment(manager_client, assignment_id)["vin"] == VALID_VIN


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"vin": "1HGCM82633AO04352"}, "vin"),
        ({"year": 1949}, "year"),
        ({"year": 2999}, "year"),
        ({"case_number": "  "}, "case_number"),
        ({"lat": 33.4}, "lng"),
    ],
)
def test_invalid_field_is_named(manager_client, fields, expected_field):
    error = push_rejected(manager_client, build_assignment(**fields))

    assert error["code"] == "validation_failed"
    assert list(error["fields"]) == [expected_field]


def test_case_number_is_unique_ignoring_case_and_outer_spaces(manager_client):
    body = push_operations(
        manager_client,
        build_assignment(case_number="AB-1"),
        build_assignment(case_number=" ab-1 "),
    )

    error = body["results"][1]["error"]
    assert error["code"] == "duplicate_case_number"
    assert list(error["fields"]) == ["case_number"]


def test_other_company_may_use_the_same_case_number(
    manager_client, foreign_manager_client
):
    create_assignment(manager_client, case_number="AB-1")

    body = push_operations(foreign_manager_client, build_assignment(case_number="AB-1"))

    assert list_results(body) == ["ok"]


@pytest.mark.parametrize("user_fields", [{"role": "manager"}, {"active": False}])
def test_assignee_must_be_an_active_agent(app, company, manager_client, user_fields):
    user = create_user_fixture(app, company, **user_fields)

    error = push_rejected(manager_client, build_assignment(agent_id=user.id))

    assert list(error["fields"]) == ["agent_id"]


def test_assignee_must_belong_to_the_company(foreign_manager_client, agent):
    error = push_rejected(foreign_manager_client, build_assignment(agent_id=agent.id))

    assert list(error["fields"]) == ["agent_id"]
