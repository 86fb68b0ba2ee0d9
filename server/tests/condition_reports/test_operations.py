import pytest

from tests.support.operations import (
    DEVICE_TIME,
    build_damage_item,
    build_delete,
    build_evidence,
    build_photo,
    build_report,
    build_retry,
    build_signature_operations,
)
from tests.support.sync import (
    create_assignment,
    fetch_assignment,
    push_accepted,
    push_rejected,
)


def get_report(push_body):
    [report] = push_body["assignments"][0]["condition_reports"]
    return report


def test_draft_may_be_empty(agent_client, assignment_id):
    body = push_accepted(
        agent_client, build_evidence("condition_reports", assignment_id, {})
    )

    assert get_report(body)["state"] == "draft"


@pytest.mark.parametrize("op", ["create", "update"])
def test_save_replaces_the_draft(agent_client, assignment_id, op):
    draft = build_report(assignment_id, odometer=100)

    body = push_accepted(
        agent_client, draft, build_retry(draft, odometer=None) | {"op": op}
    )

    assert get_report(body)["odometer"] is None


def test_save_replaces_the_damage_items(agent_client, assignment_id):
    photo = build_photo(assignment_id)
    hood = build_damage_item(area="hood", photo_id=photo["record_id"])
    draft = build_report(assignment_id, damage_items=[hood, build_damage_item()])
    push_accepted(agent_client, photo, draft)
    damage_items = [
        build_damage_item(area="roof"),
        hood | {"severity": "severe", "photo_id": None},
    ]

    body = push_accepted(agent_client, build_retry(draft, damage_items=damage_items))

    assert [
        (item["area"], item["severity"], item["photo_id"])
        for item in get_report(body)["damage_items"]
    ] == [("roof", "minor", None), ("hood", "severe", None)]


def test_draft_keeps_an_unreadable_gauge_apart_from_an_unset_one(
    agent_client, assignment_id
):
    draft = build_report(
        assignment_id, odometer=None, fuel_pct=None, is_odometer_unreadable=True
    )

    report = get_report(push_accepted(agent_client, draft))

    assert report["is_odometer_unreadable"]
    assert not report["is_fuel_unreadable"]


def test_unreadable_gauges_may_be_submitted(agent_client, assignment_id):
    report = build_report(
        assignment_id, state="submitted", odometer=None, fuel_pct=None
    )

    assert get_report(push_accepted(agent_client, report))["submitted_at"] is not None


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"odometer": 2_000_001}, "odometer"),
        ({"odometer_unit": "none"}, "odometer"),
        ({"fuel_pct": 30}, "fuel_pct"),
        ({"keys_present": None}, "keys_present"),
        ({"personal_property": None}, "personal_property"),
        ({"personal_property": True, "property_list": " "}, "property_list"),
        ({"damage_items": [build_damage_item(area="")]}, "damage_items.0.area"),
        ({"damage_items": [build_damage_item()] * 2}, "damage_items.1.id"),
    ],
)
def test_invalid_field_is_named(agent_client, assignment_id, fields, expected_field):
    error = push_rejected(
        agent_client, build_report(assignment_id, state="submitted", **fields)
    )

    assert list(error["fields"]) == [expected_field]


def test_references_must_belong_to_the_assignment(manager_client, assignment_id):
    image, signature = build_signature_operations(create_assignment(manager_client))
    push_accepted(manager_client, image, signature)
    report = build_report(
        assignment_id,
        damage_items=[build_damage_item(photo_id=image["record_id"])],
        signature_ids=[signature["record_id"]],
    )

    error = push_rejected(manager_client, report)

    assert set(error["fields"]) == {"damage_items.0.photo_id", "signature_ids.0"}


@pytest.mark.parametrize("changes", [{"odometer": 1}, {"state": "draft"}])
def test_submitted_report_is_locked(agent_client, assignment_id, changes):
    report = build_report(assignment_id, state="submitted")
    push_accepted(agent_client, report)

    error = push_rejected(agent_client, build_retry(report, **changes))

    assert error["code"] == "report_submitted"


def test_second_submission_keeps_the_first_time(agent_client, assignment_id):
    report = build_report(
        assignment_id,
        state="submitted",
        submitted_at=DEVICE_TIME,
        damage_items=[build_damage_item()],
    )

    body = push_accepted(
        agent_client, report, build_retry(report, submitted_at="2030-01-01T00:00:00Z")
    )

    assert get_report(body)["submitted_at"] == DEVICE_TIME


def test_submitted_report_cannot_be_deleted(agent_client, assignment_id):
    report = build_report(assignment_id, state="submitted")
    push_accepted(agent_client, report)

    error = push_rejected(agent_client, build_delete(report))

    assert error["code"] == "deletion_not_allowed"


@pytest.mark.parametrize("build_change", [build_retry, build_delete])
def test_only_the_author_changes_a_draft(
    manager_client, agent_client, assignment_id, build_change
):
    draft = build_report(assignment_id)
    push_accepted(agent_client, draft)

    assert push_rejected(manager_client, build_change(draft))["code"] == "forbidden"


@pytest.fixture
def linked_draft(agent_client, assignment_id):
    """A draft that uses the first two of the assignment's three photos."""
    photo = build_photo(assignment_id)
    image, signature = build_signature_operations(assignment_id)
    draft = build_report(
        assignment_id,
        damage_items=[build_damage_item(photo_id=photo["record_id"])],
        signature_ids=[signature["record_id"]],
    )
    push_accepted(
        agent_client, photo, image, signature, build_photo(assignment_id), draft
    )
    return draft


def list_photo_report_ids(client, assignment_id):
    return [
        photo["report_id"]
        for photo in fetch_assignment(client, assignment_id)["photos"]
    ]


def test_report_id_derives_from_damage_items_and_signatures(
    agent_client, assignment_id, linked_draft
):
    report_id = linked_draft["record_id"]

    assert list_photo_report_ids(agent_client, assignment_id) == [
        report_id,
        report_id,
        None,
    ]


def test_removed_damage_item_unlinks_its_photo(
    agent_client, assignment_id, linked_draft
):
    push_accepted(agent_client, build_retry(linked_draft, damage_items=[]))

    assert list_photo_report_ids(agent_client, assignment_id)[0] is None


def test_deleted_draft_keeps_its_photos(agent_client, assignment_id, linked_draft):
    body = push_accepted(agent_client, build_delete(linked_draft))

    assert body["assignments"][0]["condition_reports"] == []
    assert list_photo_report_ids(agent_client, assignment_id) == [None, None, None]
