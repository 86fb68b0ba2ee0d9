from datetime import timedelta
from io import BytesIO

import pytest
from pypdf import PdfReader

from hookline.client_updates import outbox, sending
from tests.support.client_updates import (
    CLIENT_ADDRESS,
    apply_action,
    list_email_states,
    list_emails,
    run_mail_scans,
    update_client,
)
from tests.support.documents import extract_text, recover_assignment
from tests.support.factories import create_signed_in_client
from tests.support.images import create_jpeg, upload_photo
from tests.support.lots import build_custody_event, create_lot
from tests.support.operations import (
    build_attempt,
    build_hold,
    build_recovery_void,
    build_tow_event,
    build_vehicle_release,
)
from tests.support.releases import build_authorization, build_handover_operations
from tests.support.restores import start_company_epoch
from tests.support.restrictions import build_current_update
from tests.support.sync import fetch_assignment, push_accepted

pytestmark = pytest.mark.usefixtures("mailbox")


@pytest.fixture
def hook_opt_in(manager_client, assignment_id):
    update_client(manager_client, email=CLIENT_ADDRESS, gets_hook_emails=True)


@pytest.fixture
def photo_ids(app, manager_client, agent_client, assignment_id):
    """The photos for which an opted-in client's recovery report is waiting."""
    update_client(manager_client, email=CLIENT_ADDRESS, gets_report_emails=True)
    push_accepted(agent_client, build_attempt(assignment_id, note="Gate code"))
    report_fields = {"personal_property": True, "property_list": "Gym bag"}
    ids = recover_assignment(
        agent_client, assignment_id, condition_reports=report_fields
    )
    run_mail_scans(app)
    return ids


def void_recovery(manager_client, assignment_id, **fields):
    recovery_id = fetch_assignment(manager_client, assignment_id)["recovery"]["id"]
    push_accepted(
        manager_client, build_recovery_void(assignment_id, recovery_id, **fields)
    )


def move_to_other_client(manager_client, assignment_id):
    push_accepted(
        manager_client,
        build_current_update(manager_client, assignment_id, client_name="Other Bank"),
    )
    update_client(
        manager_client, "Other Bank", email="other@example.com", gets_hook_emails=True
    )


def list_subject_prefixes(mailbox):
    return [message["Subject"].split(":")[0] for message in mailbox.messages]


def test_hook_is_mailed_once(
    app, manager, agent_client, assignment_id, hook_opt_in, mailbox
):
    push_accepted(agent_client, build_tow_event(assignment_id))

    run_mail_scans(app)
    run_mail_scans(app)

    assert list_subject_prefixes(mailbox) == ["On hook"]
    assert mailbox.messages[0]["Reply-To"] == manager.email


def test_opting_in_mails_no_earlier_tow(
    app, manager_client, agent_client, assignment_id
):
    push_accepted(agent_client, build_tow_event(assignment_id))
    recover_assignment(agent_client, assignment_id)

    update_client(manager_client, gets_hook_emails=True, gets_report_emails=True)
    run_mail_scans(app)

    assert list_emails(manager_client) == []


def test_hook_released_before_the_scan_is_not_mailed(
    app, manager_client, agent_client, assignment_id, hook_opt_in
):
    push_accepted(
        agent_client,
        build_tow_event(assignment_id),
        build_vehicle_release(assignment_id),
    )

    run_mail_scans(app)
    run_mail_scans(app)

    assert list_email_states(manager_client) == [("canceled", "outdated")]


def test_release_of_a_mailed_hook_is_mailed_without_its_reason(
    app, agent_client, assignment_id, hook_opt_in, mailbox
):
    push_accepted(agent_client, build_tow_event(assignment_id))
    run_mail_scans(app)

    push_accepted(
        agent_client, build_vehicle_release(assignment_id, release_reason="Internal")
    )
    run_mail_scans(app)

    assert list_subject_prefixes(mailbox) == ["On hook", "Released"]
    assert "Internal" not in mailbox.messages[1].get_body().get_content()


def test_release_of_a_mailed_hook_is_mailed_after_an_opt_out(
    app, manager_client, agent_client, assignment_id, hook_opt_in, mailbox
):
    push_accepted(agent_client, build_tow_event(assignment_id))
    run_mail_scans(app)
    update_client(manager_client, gets_hook_emails=False)

    push_accepted(agent_client, build_vehicle_release(assignment_id))
    run_mail_scans(app)

    assert list_subject_prefixes(mailbox) == ["On hook", "Released"]


def test_release_is_not_mailed_to_a_client_that_was_not_sent_the_hook(
    app, manager_client, agent_client, assignment_id, hook_opt_in, mailbox
):
    push_accepted(agent_client, build_tow_event(assignment_id))
    run_mail_scans(app)
    move_to_other_client(manager_client, assignment_id)

    push_accepted(agent_client, build_vehicle_release(assignment_id))
    run_mail_scans(app)

    assert list_subject_prefixes(mailbox) == ["On hook"]


def test_flagged_hook_waits(
    app, manager_client, agent_client, assignment_id, hook_opt_in
):
    push_accepted(manager_client, build_hold(assignment_id))
    push_accepted(agent_client, build_tow_event(assignment_id))

    run_mail_scans(app)

    assert list_email_states(manager_client) == [("waiting", "flagged")]


def test_hook_from_before_a_restore_is_not_mailed(
    app, company, manager_client, agent_client, assignment_id, hook_opt_in
):
    push_accepted(agent_client, build_tow_event(assignment_id))

    start_company_epoch(app, company)
    run_mail_scans(app)

    assert list_email_states(manager_client) == [("unknown", "restored")]


def test_hook_of_a_client_without_an_address_fails(
    app, manager_client, agent_client, assignment_id, hook_opt_in
):
    update_client(manager_client, email=None)
    push_accepted(agent_client, build_tow_event(assignment_id))

    run_mail_scans(app)

    assert list_email_states(manager_client) == [("failed", "no_address")]


def test_report_is_mailed_after_its_last_photo_without_internal_text(
    app, agent_client, photo_ids, mailbox
):
    for photo_id in photo_ids:
        assert mailbox.messages == []
        upload_photo(agent_client, photo_id, create_jpeg())
        run_mail_scans(app)

    [attachment] = mailbox.messages[0].iter_attachments()
    text = extract_text(PdfReader(BytesIO(attachment.get_content())))
    assert "Dana Whitlock" in text
    assert "Gate code" not in text
    assert "Gym bag" not in text


def test_report_whose_photos_never_arrive_needs_a_manager(
    app, manager, photo_ids, advance_time
):
    advance_time(outbox.WAIT_TIMEOUT + timedelta(minutes=1))

    [email] = list_emails(create_signed_in_client(app, manager))

    assert (email["reason"], email["is_action_required"]) == ("photos_missing", True)


def test_oversized_report_fails(app, manager_client, photo_ids, monkeypatch):
    monkeypatch.setattr(sending, "MAX_REPORT_BYTES", 100)

    apply_action(manager_client, list_emails(manager_client)[0], "send")
    run_mail_scans(app)

    assert list_email_states(manager_client) == [("failed", "report_too_large")]


def test_report_of_an_assignment_moved_to_another_client_is_canceled(
    app, manager_client, assignment_id, photo_ids
):
    move_to_other_client(manager_client, assignment_id)

    run_mail_scans(app)

    assert list_email_states(manager_client) == [("canceled", "outdated")]


def test_waiting_report_of_a_void_recovery_is_canceled(
    app, manager_client, assignment_id, photo_ids
):
    void_recovery(manager_client, assignment_id)

    run_mail_scans(app)

    assert list_email_states(manager_client) == [("canceled", "outdated")]


def test_void_withdraws_a_mailed_report_once(
    app, manager_client, assignment_id, photo_ids, mailbox
):
    apply_action(manager_client, list_emails(manager_client)[0], "send")
    run_mail_scans(app)

    void_recovery(manager_client, assignment_id)
    run_mail_scans(app)
    run_mail_scans(app)

    assert list_subject_prefixes(mailbox) == ["Recovery report", "Report withdrawn"]


def test_void_withdraws_a_mailed_report_after_an_opt_out(
    app, manager_client, assignment_id, photo_ids, mailbox
):
    apply_action(manager_client, list_emails(manager_client)[0], "send")
    run_mail_scans(app)
    update_client(manager_client, gets_report_emails=False)

    void_recovery(manager_client, assignment_id)
    run_mail_scans(app)

    assert list_subject_prefixes(mailbox) == ["Recovery report", "Report withdrawn"]


def test_void_is_not_mailed_to_a_client_that_was_not_sent_the_report(
    app, manager_client, assignment_id, photo_ids, mailbox
):
    apply_action(manager_client, list_emails(manager_client)[0], "send")
    run_mail_scans(app)
    move_to_other_client(manager_client, assignment_id)

    void_recovery(manager_client, assignment_id)
    run_mail_scans(app)

    assert list_subject_prefixes(mailbox) == ["Recovery report"]


def test_void_without_a_tow_corrects_a_mailed_hook(
    app, manager_client, agent_client, assignment_id, hook_opt_in, mailbox
):
    push_accepted(agent_client, build_tow_event(assignment_id))
    recover_assignment(agent_client, assignment_id)
    run_mail_scans(app)

    void_recovery(manager_client, assignment_id)
    run_mail_scans(app)

    assert list_subject_prefixes(mailbox) == ["On hook", "Correction"]


def test_void_long_after_the_close_corrects_a_mailed_hook(
    app,
    manager_client,
    agent_client,
    assignment_id,
    hook_opt_in,
    mailbox,
    advance_time,
    manager,
):
    push_accepted(agent_client, build_tow_event(assignment_id))
    recover_assignment(agent_client, assignment_id)
    run_mail_scans(app)
    push_accepted(
        manager_client,
        build_current_update(manager_client, assignment_id, status="Closed"),
    )
    advance_time(timedelta(days=8))
    later_client = create_signed_in_client(app, manager)

    void_recovery(later_client, assignment_id)
    run_mail_scans(app)

    assert list_subject_prefixes(mailbox) == ["On hook", "Correction"]


def test_handover_after_a_void_does_not_deny_the_hook(
    app, manager_client, agent_client, assignment_id, hook_opt_in, mailbox
):
    hook, lot_id = build_tow_event(assignment_id), create_lot(manager_client)
    push_accepted(agent_client, hook)
    recover_assignment(agent_client, assignment_id)
    run_mail_scans(app)
    void_recovery(manager_client, assignment_id, was_vehicle_taken=True)
    authorization = build_authorization(assignment_id, hook["record_id"])

    push_accepted(
        manager_client,
        build_custody_event(assignment_id, hook["record_id"], lot_id),
        *build_handover_operations(authorization, lot_id),
    )
    run_mail_scans(app)

    assert list_subject_prefixes(mailbox) == ["On hook", "Released"]
