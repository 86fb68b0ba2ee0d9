import pytest

from hookline.models.columns import generate_id
from tests.support.lots import build_custody_event
from tests.support.operations import (
    build_close,
    build_delete,
    build_hold,
    build_restriction,
    build_retry,
    build_tow_event,
    build_vehicle_release,
)
from tests.support.releases import (
    build_authorization,
    build_revocation,
    fetch_release_state,
)
from tests.support.restores import build_resend, start_company_epoch
from tests.support.sync import (
    fetch_assignment,
    list_flag_kinds,
    push_accepted,
    push_operations,
    push_rejected,
)


def fetch_outcome(client, assignment_id):
    """Return the recipients of the stored handovers, and the kinds of the flags."""
    handovers = fetch_assignment(client, assignment_id)["handovers"]
    return [row["recipient_name"] for row in handovers], list_flag_kinds(
        client, assignment_id
    )


def test_handover_ends_custody(manager_client, authorization, build_release):
    push_accepted(manager_client, *build_release())

    assert fetch_release_state(manager_client, authorization) == "handed_over"


def test_repeat_adds_no_handover_or_flag(manager_client, assignment_id, build_release):
    image, handover = build_release()
    push_accepted(manager_client, image, handover, build_retry(handover))

    assert fetch_outcome(manager_client, assignment_id) == (["Devon Ashby"], [])


@pytest.mark.parametrize(
    ("fields", "expected_kind"),
    [
        ({"confirmed_at": None}, "unconfirmed_handover"),
        ({"confirmed_at": None, "at": "3000-01-01T00:00:00Z"}, "unauthorized_handover"),
        ({"observed_identifier": "A99999"}, "vin_mismatch"),
    ],
)
def test_irregular_handover_is_stored_and_flagged(
    manager_client, assignment_id, build_release, fields, expected_kind
):
    push_accepted(manager_client, *build_release(**fields))

    assert fetch_outcome(manager_client, assignment_id) == (
        ["Devon Ashby"],
        [expected_kind],
    )


def test_two_phones_keep_both_handovers(
    manager_client, other_manager_client, assignment_id, build_release
):
    push_accepted(manager_client, *build_release())
    push_accepted(other_manager_client, *build_release(recipient_name="Sam Okoro"))

    assert fetch_outcome(manager_client, assignment_id) == (
        ["Devon Ashby", "Sam Okoro"],
        ["duplicate_handover"],
    )


def test_hold_between_check_and_handover_is_flagged(
    manager_client, other_manager_client, assignment_id, build_release
):
    push_accepted(other_manager_client, build_hold(assignment_id, version=2))
    push_accepted(manager_client, *build_release())

    assert fetch_outcome(manager_client, assignment_id) == (
        ["Devon Ashby"],
        ["unauthorized_handover"],
    )


@pytest.mark.parametrize("is_closed", [False, True])
@pytest.mark.parametrize("kind", ["hold", "restriction", "revocation"])
def test_hold_after_the_handover_is_flagged(
    manager_client,
    other_manager_client,
    assignment_id,
    authorization,
    build_release,
    kind,
    is_closed,
):
    operations_by_kind = {
        "hold": build_hold(assignment_id, version=2),
        "restriction": build_restriction(assignment_id),
        "revocation": build_revocation(assignment_id, authorization["record_id"]),
    }
    push_accepted(manager_client, *build_release())
    if is_closed:
        push_accepted(manager_client, build_close(assignment_id, version=2))

    push_operations(other_manager_client, operations_by_kind[kind])

    assert list_flag_kinds(manager_client, assignment_id) == ["hold_after_handover"]


def test_resent_handover_applies_without_a_flag(
    app, company, manager_client, assignment_id, build_release
):
    start_company_epoch(app, company)
    push_accepted(manager_client, *map(build_resend, build_release()))

    assert fetch_outcome(manager_client, assignment_id) == (["Devon Ashby"], [])


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("recipient_name", "Devon Ashby D04418276"),
        ("id_document_type", None),
        ("observed_identifier", ""),
    ],
)
def test_invalid_evidence_is_rejected(manager_client, build_release, field, value):
    image, handover = build_release(**{field: value})
    push_accepted(manager_client, image)

    assert list(push_rejected(manager_client, handover)["fields"]) == [field]


def test_signature_image_cannot_be_deleted(manager_client, build_release):
    image, handover = build_release()
    push_accepted(manager_client, image, handover)

    error = push_rejected(manager_client, build_delete(image))

    assert error["code"] == "deletion_not_allowed"


def test_late_handover_of_an_earlier_tow_keeps_the_vehicle_stored(
    manager_client, assignment_id, lot_id, build_release
):
    next_tow_id = generate_id()
    check_in = build_custody_event(assignment_id, next_tow_id, lot_id)
    authorization = build_authorization(assignment_id, next_tow_id)
    push_accepted(manager_client, *build_release(), check_in, authorization)

    push_accepted(manager_client, *build_release())

    assert fetch_release_state(manager_client, authorization) == "valid"


def test_release_from_the_hook_after_a_check_in_is_flagged(
    manager_client, agent_client, assignment_id, lot_id
):
    hook = build_tow_event(assignment_id)
    check_in = build_custody_event(assignment_id, hook["record_id"], lot_id)
    push_accepted(agent_client, hook, check_in, build_vehicle_release(assignment_id))

    assert list_flag_kinds(manager_client, assignment_id) == ["unauthorized_handover"]
