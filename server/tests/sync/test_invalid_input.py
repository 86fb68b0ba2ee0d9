import pytest

from hookline.models.columns import generate_id
from tests.support.operations import (
    VALID_VIN,
    build_alert_acknowledgement,
    build_assignment,
    build_assignment_update,
    build_attempt,
    build_delete,
    build_hold,
    build_phone_confirmation,
    build_photo,
    build_police_notification,
    build_recovery,
    build_report,
    build_retry,
    build_run_list,
    build_signature_operations,
    build_tow_event,
    build_vin_verification,
)
from tests.support.sync import (
    get_note_values,
    list_results,
    push_accepted,
    push_operations,
    push_rejected,
)

INVALID_VALUES = [
    None,
    True,
    -1,
    10**30,
    10**400,
    1e308,
    float("nan"),
    "",
    "\x00",
    "\ud83d",
    "é🚚",
    "x" * 5000,
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "0001-01-01",
    "00000000-0000-0000-0000-000000000000",
    [],
    [None],
    [{}],
    {"\ud83d": {}},
]


def build_valid_operations(assignment_id):
    location = {"lat": 33.4, "lng": -111.8, "location_text": "Driveway"}
    return [
        build_assignment(vin=VALID_VIN, agent_id=None, plate="ABC123", lat=1, lng=1),
        build_assignment_update(assignment_id, notes="Gate code", year=2020),
        build_assignment_update(assignment_id, case_number="A-1", agent_id=None),
        build_hold(assignment_id, status_note="Paid"),
        build_attempt(assignment_id, note="Dog", photo_id=None, **location),
        build_photo(assignment_id, caption="Front"),
        build_report(
            assignment_id, damage_items=[], signature_ids=[], submitted_at=None
        ),
        build_signature_operations(assignment_id)[-1],
        build_recovery(assignment_id, report_id=None, **location),
        build_phone_confirmation(assignment_id),
        build_tow_event(assignment_id, confirmation_id=None, **location),
        build_vin_verification(assignment_id),
        build_police_notification(assignment_id),
        build_alert_acknowledgement(generate_id()),
        build_run_list([assignment_id]),
    ]


@pytest.mark.parametrize(
    "operation_index",
    range(len(build_valid_operations(""))),
    ids=[operation["table"] for operation in build_valid_operations("")],
)
def test_invalid_payload_value_never_fails_the_request(
    manager_client, agent_client, assignment_id, operation_index
):
    def build_variant(**payload_changes):
        """Each call has a new record id, so that none is skipped as a repeat."""
        operation = build_valid_operations(assignment_id)[operation_index]
        return build_retry(operation, **payload_changes)

    template = build_variant()
    client = agent_client if template["table"] == "run_lists" else manager_client

    for field in template["payload"]:
        operations = [build_variant(**{field: value}) for value in INVALID_VALUES]
        body = push_operations(client, *operations)

        assert "rejected" in list_results(body), field


@pytest.mark.parametrize("field", ["table", "op", "record_id", "payload"])
def test_invalid_envelope_field_rejects_its_operation(
    manager_client, assignment_id, field
):
    operations = [
        build_hold(assignment_id) | {field: value} for value in INVALID_VALUES
    ]

    body = push_operations(manager_client, *operations)

    assert set(list_results(body)) == {"rejected"}


def test_operation_without_a_handler_is_rejected(agent_client, assignment_id):
    error = push_rejected(agent_client, build_delete(build_recovery(assignment_id)))

    assert (error["code"], list(error["fields"])) == ("validation_failed", ["op"])


def test_lone_surrogate_is_rejected_by_field_name(agent_client, assignment_id):
    error = push_rejected(agent_client, build_attempt(assignment_id, note="a\ud83d"))

    assert list(error["fields"]) == ["note"]


@pytest.mark.parametrize("text", ["🚚 Zoë 李", "a\x00b", "100% 'x' \"y\" \\ %s :z"])
def test_text_round_trips(agent_client, assignment_id, text):
    body = push_accepted(
        agent_client, build_assignment_update(assignment_id, notes=text)
    )

    [assignment] = body["assignments"]
    assert assignment["notes"] == text
    assert get_note_values(assignment["timeline_notes"][0]) == {"notes": text}
