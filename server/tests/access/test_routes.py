import re

import pytest
from pydantic_core import to_json

from hookline.models.accounts import User
from tests.access.route_cases import (
    HOLD_LINK,
    OWN_DATA,
    PUBLIC,
    ROUTE_CASES,
    UPLOADED_ROWS,
    build_request,
    send_request,
)
from tests.access.scenario import FOREIGN_CALLERS
from tests.access.stored_state import assert_state_unchanged, find_leaks
from tests.support.openapi import ROUTE_DEFINITIONS

PRIVATE_ROUTES = [
    route for route, case in ROUTE_CASES.items() if case.rule not in (PUBLIC, HOLD_LINK)
]
# Not part of the API, and tested in tests/hold_links.
PAGE_ROUTES = {"GET /hold", "POST /hold", "GET /hold/assets/{name}"}


def get_outcome(scenario, route, caller, token):
    """Return the rejection's status or `OWN_DATA`, after checking for leaks."""
    request = build_request(scenario, route)
    response = send_request(scenario, request, token)
    assert find_leaks(response, scenario.list_hidden_values(caller), str(request)) == []
    return OWN_DATA if response.status_code < 300 else response.status_code


def test_every_documented_route_has_a_case():
    assert ROUTE_CASES.keys() == ROUTE_DEFINITIONS.keys()


def test_every_served_route_has_a_case(app):
    served_routes = {
        f"{method} " + re.sub(r"<(\w+)>", r"{\1}", rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert served_routes == ROUTE_CASES.keys() | PAGE_ROUTES


@pytest.mark.parametrize("route", ROUTE_CASES)
def test_permitted_caller_succeeds(scenario, route):
    caller = ROUTE_CASES[route].rule.permitted_caller
    token = caller and scenario.create_token(caller)

    response = send_request(scenario, build_request(scenario, route), token)

    assert response.status_code < 300, response.text


@pytest.mark.parametrize(
    "route",
    [
        "GET /sync",
        "POST /sync/ops",
        "GET /archive/assignments",
        "GET /team",
        "GET /invitations",
        "GET /imports/{import_id}/rows",
        "POST /exports/assignments",
    ],
)
def test_leak_check_finds_the_records_in_a_permitted_response(scenario, route):
    response = scenario.clients["manager"].open(**build_request(scenario, route))

    assert find_leaks(response, scenario.list_hidden_values("foreign_manager"))


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
def test_invalid_token_gets_401(scenario, route):
    tokens = scenario.create_invalid_tokens(ROUTE_CASES[route].rule.permitted_caller)

    with assert_state_unchanged(scenario.app):
        outcomes = {
            name: get_outcome(scenario, route, None, token)
            for name, token in tokens.items()
        }

    assert outcomes == dict.fromkeys(tokens, 401)


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
def test_deactivated_user_gets_401(scenario, route):
    caller = ROUTE_CASES[route].rule.permitted_caller
    token = scenario.create_token(caller)
    scenario.update_row(User, scenario.users[caller].id, active=False)

    with assert_state_unchanged(scenario.app):
        assert get_outcome(scenario, route, None, token) == 401


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
def test_other_users_read_and_change_nothing(scenario, route):
    expected_outcomes = ROUTE_CASES[route].rule.expected_outcomes
    outcomes = {}

    for caller, expected_outcome in expected_outcomes.items():
        user, token = scenario.users[caller], scenario.create_token(caller)
        own_id = user.company_id if caller in FOREIGN_CALLERS else user.id
        # The rows of the caller's uploaded spreadsheet name no company.
        own_texts = [own_id, to_json(UPLOADED_ROWS[-1]).hex()]
        exempt_texts = own_texts if expected_outcome == OWN_DATA else []
        with assert_state_unchanged(scenario.app, exempt_texts):
            outcomes[caller] = get_outcome(scenario, route, caller, token)

    assert outcomes == expected_outcomes


@pytest.mark.parametrize(
    ("route", "build_json"),
    [
        ("PUT /imports/{import_id}/confirmation", lambda target: target),
        ("POST /team/{user_id}/deactivate", lambda target: {"reassignment": target}),
        (
            "PUT /team/{user_id}/role",
            lambda target: {"role": "manager", "reassignment": target},
        ),
    ],
)
def test_foreign_agent_cannot_receive_assignments(scenario, route, build_json):
    def assign_to_agent(caller):
        body = build_json({"agent_id": scenario.users[caller].id})
        request = build_request(scenario, route) | {"json": body}
        return scenario.clients["manager"].open(**request).status_code

    with assert_state_unchanged(scenario.app):
        assert assign_to_agent("foreign_agent") == 422
    assert assign_to_agent("other_agent") == 200


@pytest.mark.parametrize("caller", ["other_agent", "foreign_agent"])
def test_confirmation_id_of_another_agent_is_rejected(scenario, caller):
    path = f"/assignments/{scenario.records[caller].assignment_id}/confirmations"
    body = {"id": scenario.records["agent"].confirmation_id}

    with assert_state_unchanged(scenario.app):
        response = scenario.clients[caller].post(path, json=body)

    assert response.json["code"] == "duplicate_id"
    assert find_leaks(response, scenario.list_hidden_values(caller), str(body)) == []


@pytest.mark.parametrize(
    ("caller", "expected_count"),
    [("manager", 1), ("other_agent", 0), ("foreign_manager", 0)],
)
def test_archive_filter_selects_only_visible_records(scenario, caller, expected_count):
    path = f"/archive/assignments?agent_id={scenario.users['agent'].id}"

    assert len(scenario.clients[caller].get(path).json["assignments"]) == expected_count


@pytest.mark.parametrize(
    ("caller", "expected_status"),
    [("manager", 200), ("other_agent", 422), ("foreign_manager", 422)],
)
def test_archive_cursor_must_be_a_visible_record(scenario, caller, expected_status):
    cursor = scenario.records["agent"].archived_assignment_id

    response = scenario.clients[caller].get(f"/archive/assignments?cursor={cursor}")

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("caller", "expected_status"),
    [("manager", 304), ("other_agent", 404), ("foreign_manager", 404)],
)
def test_thumbnail_revalidation_checks_access(scenario, caller, expected_status):
    path = f"/photos/{scenario.records['agent'].uploaded_photo_id}?size=thumbnail"
    etag = scenario.clients["agent"].get(path).headers["ETag"]

    response = scenario.clients[caller].get(path, headers={"If-None-Match": etag})

    assert response.status_code == expected_status
