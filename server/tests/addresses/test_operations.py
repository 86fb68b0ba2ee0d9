from datetime import timedelta

import pytest
from sqlalchemy import update

from hookline import limits
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.models.assignments import Assignment
from tests.support.addresses import build_address, build_address_update, fetch_addresses
from tests.support.documents import download_text, recover_assignment
from tests.support.operations import (
    build_assignment,
    build_assignment_update,
    build_attempt,
    build_close,
    build_delete,
    build_retry,
    build_run_list,
)
from tests.support.sync import (
    create_assignment,
    fetch_assignment,
    list_results,
    push_accepted,
    push_operations,
    push_rejected,
)

PIN = {"lat": 33.39, "lng": -111.78}
VACANT = {"verification_status": "bad", "bad_reason": "vacant"}


@pytest.fixture
def assignment_id(manager_client, agent):
    return create_assignment(manager_client, agent, address="12 Elm St., Mesa, AZ")


@pytest.fixture
def home(agent_client, assignment_id):
    return fetch_addresses(agent_client, assignment_id)[0]


def test_added_address_is_placed_in_the_state_of_the_primary(agent_client, home):
    creation = build_address(home["id"], address_text="300 Kiln Rd, Tempe")

    push_accepted(agent_client, creation, build_retry(creation))

    assert [
        (row["city"], row["state"], row["coordinate_precision"])
        for row in fetch_addresses(agent_client, home["id"])
    ] == [("Mesa", "AZ", "city"), ("Tempe", "AZ", "city")]


def test_pin_of_the_primary_address_is_the_assignment_position(agent_client, home):
    push_accepted(agent_client, build_address_update(home, **PIN))

    assignment = fetch_assignment(agent_client, home["id"])

    assert (assignment["lat"], assignment["version"]) == (PIN["lat"], 1)


@pytest.mark.parametrize(
    ("new_text", "expected"),
    [
        ("12 Elm St, Mesa, AZ 85204", ("bad", "pin", False)),
        ("12 ELM STREET, Mesa, AZ", ("bad", "pin", False)),
        ("4 Elm St, Apt 12, Mesa, AZ", ("unverified", "city", True)),
        ("9 Oak St, Tempe, AZ", ("unverified", "city", True)),
    ],
)
def test_only_another_location_resets_the_address(
    manager_client, home, new_text, expected
):
    push_accepted(
        manager_client,
        build_address_update(home, **PIN, **VACANT),
        build_assignment_update(home["id"], address=new_text),
    )

    [row] = fetch_addresses(manager_client, home["id"])
    assert (
        row["verification_status"],
        row["coordinate_precision"],
        row["replaced_at"] is not None,
    ) == expected


def test_queued_change_of_a_replaced_address_conflicts(
    manager_client, agent_client, home
):
    push_accepted(manager_client, build_assignment_update(home["id"], address="9 Oak"))

    body = push_operations(agent_client, build_address_update(home, **VACANT))

    assert list_results(body) == ["conflict"]
    [row] = body["assignments"][0]["assignment_addresses"]
    assert row["verification_status"] == "unverified"


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"verification_status": "bad"}, "validation_failed"),
        ({"lat": 33.39}, "validation_failed"),
        ({"address_text": "9 Oak St"}, "forbidden"),
    ],
)
def test_invalid_change_is_rejected(manager_client, home, changes, expected_code):
    error = push_rejected(manager_client, build_address_update(home, **changes))

    assert error["code"] == expected_code


def test_primary_address_cannot_be_removed(manager_client, home):
    deletion = build_address_update(home) | {"op": "delete"}

    assert push_rejected(manager_client, deletion)["code"] == "forbidden"


def test_agent_cannot_remove_an_address_of_the_office(
    manager_client, agent_client, assignment_id
):
    creation = build_address(assignment_id)
    push_accepted(manager_client, creation)

    assert push_rejected(agent_client, build_delete(creation))["code"] == "forbidden"


def test_address_count_is_limited(agent_client, assignment_id):
    *creations, excess_creation = (
        build_address(assignment_id) for _ in range(limits.MAX_ADDRESSES_PER_ASSIGNMENT)
    )
    push_accepted(agent_client, *creations)

    assert push_rejected(agent_client, excess_creation)["code"] == "limit_exceeded"


def test_assignment_cannot_take_the_id_of_an_address(manager_client, assignment_id):
    address = build_address(assignment_id)
    push_accepted(manager_client, address)

    creation = build_assignment() | {"record_id": address["record_id"]}

    assert push_rejected(manager_client, creation)["code"] == "duplicate_id"


def test_attempt_that_names_no_address_is_at_the_primary(agent_client, home):
    body = push_accepted(agent_client, build_attempt(home["id"]))

    assert body["assignments"][0]["attempts"][0]["address_id"] == home["id"]


def test_attempt_at_a_removed_address_is_kept(agent_client, assignment_id):
    creation = build_address(assignment_id)
    attempt = build_attempt(assignment_id, address_id=creation["record_id"])

    body = push_accepted(agent_client, creation, build_delete(creation), attempt)

    assert body["assignments"][0]["attempts"][0]["address_id"] is None


def test_stop_takes_only_an_address_of_its_own_assignment(
    manager_client, agent_client, agent, assignment_id
):
    assignment_ids = [assignment_id, create_assignment(manager_client, agent)]
    creation = build_address(assignment_id)
    selections = [
        {"assignment_id": key, "address_id": creation["record_id"]}
        for key in assignment_ids
    ]

    body = push_accepted(
        agent_client,
        creation,
        build_run_list(assignment_ids, stop_addresses=selections),
    )

    stops = body["run_lists"][0]["stops"]
    assert [stop["address_id"] for stop in stops] == [creation["record_id"], None]


@pytest.mark.parametrize(
    ("search", "expected_count"),
    [("elm st", 1), ("Mesa", 1), ("Kiln Rd., Tempe", 1), ("85281", 1), ("empe", 0)],
)
def test_archive_search_covers_every_address(
    app, manager_client, assignment_id, search, expected_count
):
    push_accepted(
        manager_client, build_close(assignment_id), build_address(assignment_id)
    )
    with app.app_context(), begin_transaction():
        closed_at = get_current_time() - timedelta(days=31)
        db.session.execute(update(Assignment).values(closed_at=closed_at))

    response = manager_client.get(
        "/archive/assignments", query_string={"search": search}
    )

    assert len(response.json["assignments"]) == expected_count


def test_recovery_report_names_the_address_of_an_attempt(agent_client, assignment_id):
    creation = build_address(assignment_id)
    attempt = build_attempt(assignment_id, address_id=creation["record_id"])
    push_accepted(agent_client, creation, attempt)
    recover_assignment(agent_client, assignment_id)

    assert "300 Kiln Rd" in download_text(agent_client, assignment_id)
