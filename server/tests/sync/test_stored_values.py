"""Values round-trip through the JSON that MySQL builds for a response."""

import pytest

from hookline import limits
from tests.support.operations import build_assignment_update, build_attempt
from tests.support.sync import get_note_values, push_accepted

ESCAPED_TEXT = 'a\x00\x01"\\%s\n\u2028é🚗z'


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("note", ESCAPED_TEXT),
        ("note", '{"result": [1, null]}'),
        pytest.param(
            "note", "\x01" * limits.MAX_NOTE_LENGTH, id="longest-escaped-note"
        ),
        ("lat", 33.415184312345674),
        ("lng", -1e-300),
        ("at", "2027-01-08T03:15:00.000001Z"),
        ("at", "1002-01-01T00:00:00Z"),
    ],
)
def test_value_returns_unchanged(agent_client, assignment_id, field, value):
    body = push_accepted(agent_client, build_attempt(assignment_id, **{field: value}))

    assert body["assignments"][0]["attempts"][0][field] == value


def test_text_in_a_json_column_returns_unchanged(agent_client, assignment_id):
    update = build_assignment_update(assignment_id, notes=ESCAPED_TEXT)

    [note] = push_accepted(agent_client, update)["assignments"][0]["timeline_notes"]

    assert get_note_values(note) == {"notes": ESCAPED_TEXT}


def test_children_are_in_arrival_order_whatever_their_device_time(
    agent_client, assignment_id
):
    attempts = [
        build_attempt(assignment_id, at=f"2027-01-0{day}T00:00:00Z")
        for day in (5, 1, 9, 3, 7)
    ]

    [assignment] = push_accepted(agent_client, *attempts)["assignments"]

    assert [attempt["id"] for attempt in assignment["attempts"]] == [
        attempt["record_id"] for attempt in attempts
    ]
