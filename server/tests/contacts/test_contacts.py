from datetime import timedelta

import pytest

from hookline import limits
from tests.support.contacts import build_contact, build_contact_update
from tests.support.factories import create_signed_in_client
from tests.support.operations import build_close, build_delete, build_retry
from tests.support.sync import fetch_assignment, list_ids, push_accepted, push_rejected


@pytest.fixture
def creation(agent_client, assignment_id):
    operation = build_contact(assignment_id)
    push_accepted(agent_client, operation)
    return operation


@pytest.fixture
def search_archive(app, manager, advance_time):
    def list_matching_ids(search):
        advance_time(timedelta(days=31))
        client = create_signed_in_client(app, manager)
        response = client.get("/archive/assignments", query_string={"search": search})
        return list_ids(response.json["assignments"])

    return list_matching_ids


def list_contacts(client, assignment_id):
    return fetch_assignment(client, assignment_id)["assignment_contacts"]


def test_edits_of_different_fields_merge(
    manager_client, agent_client, assignment_id, creation
):
    push_accepted(manager_client, build_contact_update(creation, phone="+16025550111"))
    push_accepted(agent_client, build_contact_update(creation, note="Ask for Lou"))

    [contact] = list_contacts(agent_client, assignment_id)
    assert (contact["phone"], contact["note"]) == ("+16025550111", "Ask for Lou")


def test_edit_keeps_the_previous_value_in_a_note(agent_client, assignment_id, creation):
    push_accepted(agent_client, build_contact_update(creation, phone="+16025550111"))

    [note] = fetch_assignment(agent_client, assignment_id)["timeline_notes"]
    assert note["entries"] == [
        {"field": "phone", "value": "+16025550111", "previous_value": "+14805550142"},
        {"field": "name", "value": "Kiln Road Tires", "previous_value": None},
    ]


def test_repeated_creation_does_not_restore_a_removed_contact(
    manager, manager_client, agent_client, assignment_id, creation
):
    push_accepted(manager_client, build_delete(creation))

    push_accepted(agent_client, build_retry(creation))

    [contact] = list_contacts(agent_client, assignment_id)
    assert contact["removed_by"] == manager.id


def test_limit_counts_only_current_contacts(agent_client, assignment_id):
    count = limits.MAX_CONTACTS_PER_ASSIGNMENT
    creations = [build_contact(assignment_id) for _ in range(count)]
    push_accepted(agent_client, *creations)

    error = push_rejected(agent_client, build_contact(assignment_id))

    assert error["code"] == "limit_exceeded"
    push_accepted(
        agent_client, build_delete(creations[0]), build_contact(assignment_id)
    )


@pytest.mark.parametrize(
    ("search", "is_found"),
    [
        ("tires kiln", True),
        ("(480) 555-0142", True),
        ("+1 480.555.0142", True),
        ("555-0142", True),
        ("555-0143", False),
        ("0142", False),
    ],
)
def test_archive_search_covers_contacts(
    manager_client, assignment_id, creation, search_archive, search, is_found
):
    push_accepted(
        manager_client,
        build_close(assignment_id, case_number="A", client_reference="A"),
    )

    assert search_archive(search) == ([assignment_id] if is_found else [])


def test_archive_search_covers_a_contact_that_arrives_after_the_close(
    manager_client, agent_client, assignment_id, search_archive
):
    push_accepted(manager_client, build_close(assignment_id))
    push_accepted(agent_client, build_contact(assignment_id))

    assert search_archive("kiln") == [assignment_id]


def test_archive_search_omits_a_removed_contact(
    manager_client, assignment_id, creation, search_archive
):
    push_accepted(manager_client, build_close(assignment_id), build_delete(creation))

    assert search_archive("kiln") == []
