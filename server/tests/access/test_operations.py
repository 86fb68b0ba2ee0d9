from dataclasses import asdict, replace
from functools import reduce
from operator import getitem

import pytest

from hookline.api.schema_types import RECORD_ID_PATTERN
from hookline.models.accounts import User
from tests.access.operation_cases import OPERATION_CASES
from tests.access.route_cases import send_request
from tests.access.scenario import INVALID_TOKEN_STATES
from tests.access.stored_state import assert_state_unchanged, find_leaks
from tests.support.openapi import OPERATION_SCHEMAS, walk_schema
from tests.support.operations import build_attempt, build_run_list, build_tow_event
from tests.support.sync import pull_changes, push_accepted

CREATE_NAMES = [name for name in OPERATION_CASES if name.endswith(".create")]
# Callers who may push an operation on their own records, with the agent of those.
PEERS_BY_PERMITTED_CALLER = {
    "agent": {"other_agent": "other_agent", "foreign_agent": "foreign_agent"},
    "manager": {"foreign_manager": "foreign_agent"},
}


def get_outcome(scenario, operation, caller, token):
    """Return `ok` or the error code, after checking the response for leaks."""
    body = {"device_id": "test-device", "operations": [operation]}
    request = {"method": "POST", "path": "/sync/ops", "json": body}
    response = send_request(scenario, request, token)
    assert find_leaks(response, scenario.list_hidden_values(caller), str(body)) == []
    if response.status_code != 200:
        return response.json["code"]
    [result] = response.json["results"]
    return result["error"]["code"] if result["error"] else result["result"]


def build_target_operation(scenario, name):
    return OPERATION_CASES[name].build_operation(scenario.records["agent"])


def list_peers(scenario, name):
    """Return the name, token and own records of each peer of the permitted caller."""
    peers = PEERS_BY_PERMITTED_CALLER[OPERATION_CASES[name].rule.permitted_caller]
    return [
        (caller, scenario.create_token(caller), scenario.records[agent])
        for caller, agent in peers.items()
    ]


def test_every_operation_type_has_a_case():
    assert OPERATION_CASES.keys() == OPERATION_SCHEMAS.keys()


def test_every_case_has_its_type_and_sets_every_id_field(scenario):
    for name, schema in OPERATION_SCHEMAS.items():
        operation = build_target_operation(scenario, name)

        assert f"{operation['table']}.{operation['op']}" == name
        for path, field in walk_schema(schema):
            if field.get("pattern") == RECORD_ID_PATTERN:
                assert reduce(getitem, path, operation), (name, path)


@pytest.mark.parametrize("name", OPERATION_CASES)
def test_only_the_permitted_caller_succeeds(scenario, name):
    rule, operation = OPERATION_CASES[name].rule, build_target_operation(scenario, name)
    tokens = {
        caller: scenario.create_token(caller) for caller in rule.expected_outcomes
    }

    with assert_state_unchanged(scenario.app):
        outcomes = {
            caller: get_outcome(scenario, operation, caller, token)
            for caller, token in tokens.items()
        }

    assert outcomes == rule.expected_outcomes
    push_accepted(scenario.clients[rule.permitted_caller], operation)


@pytest.mark.parametrize("state", INVALID_TOKEN_STATES)
@pytest.mark.parametrize("caller", ["agent", "manager"])
def test_invalid_token_pushes_no_operation(scenario, caller, state):
    token = scenario.create_invalid_tokens(caller)[state]

    assert_every_operation_unauthenticated(scenario, token)


@pytest.mark.parametrize("caller", ["agent", "manager"])
def test_deactivated_user_pushes_no_operation(scenario, caller):
    token = scenario.create_token(caller)
    scenario.update_row(User, scenario.users[caller].id, active=False)

    assert_every_operation_unauthenticated(scenario, token)


def assert_every_operation_unauthenticated(scenario, token):
    with assert_state_unchanged(scenario.app):
        outcomes = {
            get_outcome(scenario, build_target_operation(scenario, name), None, token)
            for name in OPERATION_CASES
        }
    assert outcomes == {"unauthenticated"}


# A stop's foreign assignment and a hook's foreign confirmation are dropped instead.
@pytest.mark.parametrize(
    "name",
    [
        name
        for name in OPERATION_CASES
        if not name.startswith(("run_lists.", "tow_events."))
    ],
)
def test_one_foreign_id_rejects_an_otherwise_valid_operation(scenario, name):
    build_operation = OPERATION_CASES[name].build_operation
    target_text = str(build_target_operation(scenario, name))
    foreign_ids = {
        field: value
        for field, value in asdict(scenario.records["agent"]).items()
        if value in target_text
    }
    assert foreign_ids

    for caller, token, own_records in list_peers(scenario, name):
        # A rejected recovery or handover flags the caller's own assignment, by design.
        flag_texts = [own_records.agent_id, "change_counters"]
        exempt_texts = {
            "recoveries.create": flag_texts,
            "handovers.create": [*flag_texts, own_records.recovered_assignment_id],
        }.get(name, [])
        with assert_state_unchanged(scenario.app, exempt_texts):
            # The agents of one company share its storage lot.
            for field, foreign_id in foreign_ids.items() - asdict(own_records).items():
                operation = build_operation(replace(own_records, **{field: foreign_id}))
                outcome = get_outcome(scenario, operation, caller, token)
                assert outcome not in {"ok", "conflict"}, (caller, field)
        push_accepted(scenario.clients[caller], build_operation(own_records))


@pytest.mark.parametrize("caller", ["other_agent", "foreign_agent"])
def test_stop_with_a_foreign_assignment_is_dropped(scenario, caller):
    own_id = scenario.records[caller].assignment_id
    operation = build_run_list([scenario.records["agent"].assignment_id, own_id])

    body = push_accepted(scenario.clients[caller], operation)

    [run_list] = body["run_lists"]
    assert [stop["assignment_id"] for stop in run_list["stops"]] == [own_id]
    assert body["assignments"] == []


@pytest.mark.parametrize("caller", ["other_agent", "foreign_agent"])
def test_foreign_confirmation_of_a_hook_is_dropped(scenario, caller):
    operation = build_tow_event(
        scenario.records[caller].assignment_id,
        confirmation_id=scenario.records["agent"].confirmation_id,
    )

    [assignment] = push_accepted(scenario.clients[caller], operation)["assignments"]

    assert assignment["tow_events"][-1]["confirmation_id"] is None


@pytest.mark.parametrize("name", CREATE_NAMES)
def test_create_cannot_overwrite_a_foreign_record(scenario, name):
    case, original = OPERATION_CASES[name], build_target_operation(scenario, name)
    push_accepted(scenario.clients[case.rule.permitted_caller], original)

    for caller, token, own_records in list_peers(scenario, name):
        operation = case.build_operation(own_records)
        operation["record_id"] = original["record_id"]
        with assert_state_unchanged(scenario.app):
            outcome = get_outcome(scenario, operation, caller, token)

        assert outcome in {"duplicate_id", "not_found"}


@pytest.mark.parametrize(
    ("name", "field"),
    [("condition_reports.create", "damage_items"), ("run_lists.create", "stops")],
)
def test_nested_id_cannot_overwrite_a_foreign_item(scenario, name, field):
    original = build_target_operation(scenario, name)
    push_accepted(scenario.clients["agent"], original)
    expected_page = pull_changes(scenario.clients["agent"])

    for caller, token, own_records in list_peers(scenario, name):
        operation = OPERATION_CASES[name].build_operation(own_records)
        operation["payload"][field][0]["id"] = original["payload"][field][0]["id"]
        assert get_outcome(scenario, operation, caller, token) == "ok"

    page = pull_changes(scenario.clients["agent"])
    assert page["assignments"] == expected_page["assignments"]
    assert page["run_lists"] == expected_page["run_lists"]


@pytest.mark.parametrize("caller", ["other_agent", "foreign_manager"])
def test_foreign_operation_id_gets_no_stored_result(scenario, caller):
    operation = build_attempt(scenario.records["agent"].assignment_id)
    push_accepted(scenario.clients["agent"], operation)

    outcome = get_outcome(scenario, operation, caller, scenario.create_token(caller))

    assert outcome == "duplicate_id"
