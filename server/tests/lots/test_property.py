from datetime import timedelta

import pytest

from hookline import limits
from tests.support.lots import (
    build_disposition,
    build_inventory,
    build_item_update,
    build_property_item,
    build_return_operations,
)
from tests.support.operations import build_photo, build_retry
from tests.support.sync import (
    fetch_assignment,
    list_flag_kinds,
    push_accepted,
    push_rejected,
)


def test_inventory_without_items_is_stored(agent_client, assignment_id, tow_id):
    body = push_accepted(agent_client, build_inventory(assignment_id, tow_id))

    [assignment] = body["assignments"]
    assert len(assignment["property_inventories"]) == 1
    assert assignment["property_items"] == []


def test_item_cannot_use_a_photo_that_the_client_sees(
    agent_client, assignment_id, tow_id
):
    photo = build_photo(assignment_id)
    push_accepted(agent_client, photo)

    item = build_property_item(assignment_id, photo_id=photo["record_id"])

    assert list(push_rejected(agent_client, item)["fields"]) == ["photo_id"]


def test_item_past_the_limit_is_rejected(
    agent_client, assignment_id, item_id, monkeypatch
):
    monkeypatch.setattr(limits, "MAX_PROPERTY_ITEMS", 1)

    error = push_rejected(agent_client, build_property_item(assignment_id))

    assert error["code"] == "limit_exceeded"


def test_edit_keeps_the_previous_value_in_one_note(
    manager_client, assignment_id, item_id
):
    update = build_item_update(assignment_id, item_id, bin="7")

    body = push_accepted(manager_client, update, build_retry(update))

    [note] = body["assignments"][0]["timeline_notes"]
    assert note["entries"] == [
        {"field": "description", "value": "Blue gym bag", "previous_value": None},
        {"field": "bin", "value": "7", "previous_value": "14"},
    ]


def test_returned_item_cannot_be_edited(manager_client, assignment_id, item_id):
    push_accepted(manager_client, *build_return_operations(assignment_id, [item_id]))

    update = build_item_update(assignment_id, item_id, quantity=2)

    assert push_rejected(manager_client, update)["code"] == "property_not_held"


@pytest.mark.parametrize(
    ("outcome", "expected_fields"),
    [
        ("returned", ["recipient_name", "photo_id"]),
        ("handed_to_police", ["recipient_name", "receipt_number"]),
        ("voided", ["note"]),
    ],
)
def test_disposition_needs_its_proof(
    manager_client, assignment_id, item_id, outcome, expected_fields
):
    error = push_rejected(
        manager_client, build_disposition(assignment_id, [item_id], outcome)
    )

    assert set(error["fields"]) == set(expected_fields)


def test_both_returns_of_one_item_are_kept(
    manager_client, other_manager_client, assignment_id, item_id
):
    for client in (manager_client, other_manager_client):
        push_accepted(client, *build_return_operations(assignment_id, [item_id]))

    assignment = fetch_assignment(manager_client, assignment_id)
    assert len(assignment["property_dispositions"]) == 2


def test_disposal_within_the_retention_period_is_rejected(
    sign_in_after, manager, assignment_id, item_id
):
    client = sign_in_after(manager, timedelta(days=59))
    disposal = build_disposition(
        assignment_id, [item_id], "disposed", at="2099-01-01T00:00:00Z"
    )

    assert push_rejected(client, disposal)["code"] == "property_retention_active"


def test_disposal_after_the_retention_period_is_stored(
    sign_in_after, manager, assignment_id, item_id
):
    client = sign_in_after(manager, timedelta(days=60))

    body = push_accepted(
        client, build_disposition(assignment_id, [item_id], "disposed")
    )

    [disposition] = body["assignments"][0]["property_dispositions"]
    assert disposition["item_ids"] == [item_id]


def test_repeated_return_is_flagged(manager_client, assignment_id, item_id):
    for _ in range(2):
        push_accepted(
            manager_client, *build_return_operations(assignment_id, [item_id])
        )

    assert list_flag_kinds(manager_client, assignment_id) == ["duplicate_disposition"]
