from datetime import timedelta

import pytest

from hookline import limits
from hookline.models.columns import generate_id
from tests.support import operations
from tests.support.factories import create_signed_in_client
from tests.support.images import create_jpeg, upload_photo
from tests.support.incidents import build_incident, build_incident_resolution
from tests.support.restores import build_resend, start_company_epoch
from tests.support.sync import (
    fetch_assignment,
    get_note_values,
    list_ids,
    list_results,
    pull_changes,
    push_accepted,
    push_operations,
    push_rejected,
)


def report_incident_with_photo(client, assignment_id):
    photo = operations.build_photo(assignment_id, photo_type="incident")
    incident = build_incident(assignment_id, photo_ids=[photo["record_id"]])
    push_accepted(client, photo, incident)
    assert upload_photo(client, photo["record_id"], create_jpeg()).status_code == 200


def assert_incident_with_photo(assignment):
    [incident], [photo] = assignment["incidents"], assignment["photos"]
    assert (incident["photo_ids"], photo["upload_state"]) == ([photo["id"]], "done")


def build_unassignment(assignment_id):
    return operations.build_assignment_update(assignment_id, agent_id=None)


@pytest.mark.parametrize("author", ["agent_client", "other_manager_client"])
@pytest.mark.parametrize(
    "build_withdrawal",
    [
        build_unassignment,
        operations.build_hold,
        operations.build_close,
        operations.build_assignment_delete,
    ],
)
def test_incident_is_stored_after_a_withdrawal(
    request, manager_client, assignment_id, author, build_withdrawal
):
    push_accepted(manager_client, build_withdrawal(assignment_id))

    report_incident_with_photo(request.getfixturevalue(author), assignment_id)

    assert_incident_with_photo(fetch_assignment(manager_client, assignment_id))


def test_incident_is_stored_at_the_child_limit(
    monkeypatch, agent_client, assignment_id
):
    monkeypatch.setattr(limits, "MAX_CHILDREN_PER_ASSIGNMENT", 0)

    report_incident_with_photo(agent_client, assignment_id)

    assert_incident_with_photo(fetch_assignment(agent_client, assignment_id))


def test_missing_photo_or_address_rejects_no_incident(agent_client, assignment_id):
    operation = build_incident(
        assignment_id, address_id=generate_id(), photo_ids=[generate_id()]
    )

    [assignment] = push_accepted(agent_client, operation)["assignments"]

    assert assignment["incidents"][0]["address_id"] is None


def test_retry_adds_no_second_incident(agent_client, assignment_id):
    operation = build_incident(assignment_id)

    body = push_accepted(agent_client, operation, operations.build_retry(operation))

    assert list_ids(body["assignments"][0]["incidents"]) == [operation["record_id"]]


def test_incident_photos_do_not_count_for_a_recovery(agent_client, assignment_id):
    photo, *evidence, recovery = operations.build_recovery_operations(assignment_id)
    photo["payload"]["photo_type"] = "incident"
    push_accepted(agent_client, photo, *evidence)

    assert push_rejected(agent_client, recovery)["fields"].keys() == {"photos"}


def test_second_resolution_becomes_a_conflict_note(
    manager, manager_client, other_manager_client, assignment_id
):
    creation = build_incident(assignment_id)
    push_accepted(manager_client, creation, build_incident_resolution(creation, "One"))

    body = push_operations(
        other_manager_client, build_incident_resolution(creation, "Two")
    )

    [assignment] = body["assignments"]
    [incident], [note] = assignment["incidents"], assignment["timeline_notes"]
    assert list_results(body) == ["conflict"]
    assert (incident["resolved_by"], incident["resolution_note"]) == (manager.id, "One")
    assert get_note_values(note) == {"resolution_note": "Two"}


@pytest.mark.parametrize("is_resolved", [False, True])
def test_archived_assignment_is_pulled_until_its_incident_is_resolved(
    app, manager, manager_client, assignment_id, advance_time, is_resolved
):
    creation = build_incident(assignment_id)
    push_accepted(manager_client, creation, operations.build_close(assignment_id))
    if is_resolved:
        push_accepted(manager_client, build_incident_resolution(creation))

    advance_time(timedelta(days=31))

    expected_ids = [] if is_resolved else [assignment_id]
    page = pull_changes(create_signed_in_client(app, manager))
    assert list_ids(page["assignments"]) == expected_ids


def test_incident_and_resolution_apply_after_a_restore(
    app, company, manager, manager_client, assignment_id
):
    start_company_epoch(app, company)
    creation = build_incident(assignment_id)
    resends = map(build_resend, [creation, build_incident_resolution(creation)])

    [assignment] = push_accepted(manager_client, *resends)["assignments"]

    assert assignment["incidents"][0]["resolved_by"] == manager.id
