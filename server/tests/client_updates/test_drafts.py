from datetime import timedelta

import pytest

from tests.support.addresses import build_address, build_address_update, fetch_addresses
from tests.support.client_updates import (
    approve_drafts,
    edit_draft,
    list_drafts,
    list_emails,
    run_mail_scans,
    update_client,
)
from tests.support.concurrency import run_concurrently
from tests.support.contacts import build_contact
from tests.support.factories import create_signed_in_client
from tests.support.operations import (
    build_assignment_update,
    build_attempt,
    build_report,
)
from tests.support.sync import push_accepted

pytestmark = pytest.mark.usefixtures("client_id")


def test_draft_has_status_attempts_and_addresses_but_no_notes(
    manager_client, assignment_id
):
    push_accepted(
        manager_client,
        build_assignment_update(assignment_id, notes="Internal"),
        build_address(
            assignment_id,
            address_type="work",
            address_text="9 Elm St",
            notes="Internal",
        ),
        build_attempt(assignment_id, result="asset_located", note="Internal"),
        build_contact(assignment_id),
        build_report(assignment_id, personal_property=True, property_list="Internal"),
    )
    address = fetch_addresses(manager_client, assignment_id)[1]
    push_accepted(
        manager_client,
        build_address_update(address, verification_status="bad", bad_reason="moved"),
    )

    assert list_drafts(manager_client)[0]["text"].splitlines() == [
        "Located, not yet recovered.",
        "",
        "Attempts:",
        "• Jan 7, 2027, 10:15 PM EST: Asset located at 410 W Main St, Mesa, AZ 85201",
        "",
        "Addresses:",
        "• Home: 410 W Main St, Mesa, AZ 85201 (not verified yet)",
        "• Work: 9 Elm St (bad address, moved)",
    ]


def test_next_draft_lists_only_attempts_received_since(
    app, manager_client, manager, assignment_id, mailbox, advance_time
):
    push_accepted(manager_client, build_attempt(assignment_id, result="no_contact"))
    approve_drafts(manager_client)
    run_mail_scans(app)
    push_accepted(manager_client, build_attempt(assignment_id, result="refused"))
    advance_time(timedelta(days=2))

    text = list_drafts(create_signed_in_client(app, manager))[0]["text"]

    assert "Attempts since our last update (2 in all):" in text
    assert "Refused" in text
    assert "No contact" not in text


def test_edit_is_shown_to_another_manager(manager_client, other_manager_client):
    edit_draft(manager_client, list_drafts(manager_client)[0], "Back tonight.")

    assert list_drafts(other_manager_client)[0]["text"] == "Back tonight."


def test_approval_skips_a_text_that_the_manager_has_not_read(
    manager_client, other_manager_client
):
    drafts = list_drafts(manager_client)
    edit_draft(other_manager_client, drafts[0], "Back tonight.")

    assert approve_drafts(manager_client, drafts) == 0


def test_outdated_edit_is_approved_only_after_it_is_saved_again(
    manager_client, assignment_id
):
    edit_draft(manager_client, list_drafts(manager_client)[0], "Not found yet.")
    push_accepted(manager_client, build_attempt(assignment_id, result="asset_located"))

    [draft] = list_drafts(manager_client)

    assert (draft["text"], draft["is_edit_outdated"]) == ("Not found yet.", True)
    assert approve_drafts(manager_client) == 0
    edit_draft(manager_client, draft, "Found.")
    assert approve_drafts(manager_client) == 1


def test_draft_saved_unchanged_follows_its_assignment(manager_client, assignment_id):
    [draft] = list_drafts(manager_client)
    edit_draft(manager_client, draft, draft["generated_text"])

    push_accepted(manager_client, build_attempt(assignment_id))

    assert "No contact" in list_drafts(manager_client)[0]["text"]


def test_approved_update_cannot_be_edited(manager_client):
    [draft] = list_drafts(manager_client)
    approve_drafts(manager_client)

    assert edit_draft(manager_client, draft, "Too late").status_code == 404


def test_concurrent_approvals_create_one_email(manager_client, other_manager_client):
    drafts = list_drafts(manager_client)

    counts = run_concurrently(
        lambda api_client: approve_drafts(api_client, drafts),
        [manager_client, other_manager_client],
    )

    assert sorted(counts) == [0, 1]
    assert len(list_emails(manager_client)) == 1


def test_draft_of_a_client_without_an_address_stays_a_draft(manager_client):
    update_client(manager_client, email=None)

    assert approve_drafts(manager_client) == 0
    assert len(list_drafts(manager_client)) == 1
