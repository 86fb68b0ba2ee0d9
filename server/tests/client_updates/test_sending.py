from contextlib import suppress
from unittest.mock import patch

import pytest

from hookline.client_updates import sending
from hookline.database import begin_transaction, db
from hookline.models.accounts import Company
from tests.support.client_updates import (
    CLIENT_ADDRESS,
    apply_action,
    approve_drafts,
    edit_draft,
    enable_updates,
    list_drafts,
    list_email_states,
    list_emails,
    run_mail_scans,
    update_client,
)
from tests.support.operations import build_assignment_update, build_close, build_hold
from tests.support.restores import start_company_epoch
from tests.support.sync import create_assignment, push_accepted

pytestmark = pytest.mark.usefixtures("client_id", "mailbox")

OTHER_ADDRESS = "repo@other.example.com"


@pytest.fixture
def other_client_id(manager_client):
    create_assignment(manager_client, client_name="Other Bank", debtor_name="Lee Park")
    return enable_updates(manager_client, "Other Bank", email=OTHER_ADDRESS)


@pytest.fixture
def unknown_email(app, manager_client, mailbox):
    approve_drafts(manager_client)
    mailbox.is_disconnecting = True
    run_mail_scans(app)
    return list_emails(manager_client)[0]


def get_content(message, subtype="plain"):
    return message.get_body([subtype]).get_content()


def build_client_change(assignment_id):
    return build_assignment_update(assignment_id, client_name="Third Bank")


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_each_client_gets_one_email_with_only_its_assignments(
    app, manager_client, mailbox, other_client_id, subtype
):
    create_assignment(manager_client, debtor_name="Sam Reyes")

    approve_drafts(manager_client)
    run_mail_scans(app)

    names = ["Dana Whitlock", "Sam Reyes", "Lee Park"]
    assert sorted(
        (
            message["To"],
            [name for name in names if name in get_content(message, subtype)],
        )
        for message in mailbox.messages
    ) == [(CLIENT_ADDRESS, names[:2]), (OTHER_ADDRESS, names[2:])]
    assert list_email_states(manager_client) == [("accepted", None)] * 2


def test_replies_go_to_the_approving_manager(
    app, manager, other_manager, manager_client, mailbox
):
    approve_drafts(manager_client)
    run_mail_scans(app)

    assert mailbox.messages[0]["Reply-To"] == manager.email


def test_edited_markup_stays_text(app, manager_client, mailbox):
    edit_draft(manager_client, list_drafts(manager_client)[0], "<b>{{ 1 }}</b>\n.\nZoë")

    approve_drafts(manager_client)
    run_mail_scans(app)

    [message] = mailbox.messages
    assert "<b>{{ 1 }}</b>\r\n.\r\nZoë" in get_content(message)
    assert "&lt;b&gt;{{ 1 }}&lt;/b&gt;" in get_content(message, "html")


@pytest.mark.parametrize(
    "text",
    [
        "A\r\nBcc: x@example.com",
        "=?utf-8?q?A=0D=0ABcc:_x@example.com?=",
        'Zoë, "B" <x@example.com>\u2028C',
    ],
)
def test_names_add_no_header_or_address(
    app, company, manager_client, assignment_id, mailbox, text
):
    push_accepted(
        manager_client, build_assignment_update(assignment_id, client_reference=text)
    )
    with app.app_context(), begin_transaction():
        db.session.get_one(Company, company.id).name = text * 3

    approve_drafts(manager_client)
    run_mail_scans(app)

    [message] = mailbox.messages
    assert "Bcc" not in message
    assert "x@example.com" in message["Subject"]
    assert [address.addr_spec for address in message["From"].addresses] == [
        "dispatch@example.com"
    ]


@pytest.mark.parametrize("build_change", [build_hold, build_close, build_client_change])
def test_assignment_changed_after_approval_is_left_out(
    app, manager_client, assignment_id, mailbox, build_change
):
    create_assignment(manager_client, debtor_name="Sam Reyes")
    approve_drafts(manager_client)

    push_accepted(manager_client, build_change(assignment_id))
    run_mail_scans(app)

    [message] = mailbox.messages
    assert "Dana Whitlock" not in get_content(message)
    assert list_emails(manager_client)[0]["update_count"] == 1


def test_email_without_remaining_updates_is_canceled(
    app, manager_client, assignment_id
):
    approve_drafts(manager_client)

    push_accepted(manager_client, build_hold(assignment_id))
    run_mail_scans(app)

    assert list_email_states(manager_client) == [("canceled", "outdated")]


def test_merge_after_approval_sends_to_the_remaining_client(
    app, manager_client, client_id, other_client_id, mailbox
):
    approve_drafts(manager_client, list_drafts(manager_client)[:1])

    manager_client.post(
        f"/clients/{client_id}/merge", json={"target_id": other_client_id}
    )
    run_mail_scans(app)

    [message] = mailbox.messages
    assert message["To"] == OTHER_ADDRESS
    assert "Dana Whitlock" in get_content(message)


def test_redelivered_job_sends_nothing(app, manager_client, mailbox):
    approve_drafts(manager_client)
    run_mail_scans(app)
    [email] = list_emails(manager_client)

    with app.app_context():
        sending.send_client_email(email["id"])

    assert len(mailbox.messages) == 1


def test_rejected_email_is_retried_at_the_corrected_address(
    app, manager_client, mailbox
):
    mailbox.rejected_recipients.add(CLIENT_ADDRESS)
    approve_drafts(manager_client)
    run_mail_scans(app)
    [email] = list_emails(manager_client)

    update_client(manager_client, email=OTHER_ADDRESS)
    apply_action(manager_client, email, "send")
    run_mail_scans(app)

    assert (email["status"], email["smtp_reply"]) == ("failed", "550 No such user")
    assert [message["To"] for message in mailbox.messages] == [OTHER_ADDRESS]


@pytest.mark.parametrize(
    ("failure_count", "expected_state"),
    [
        (sending.MAX_ATTEMPT_COUNT - 1, ("accepted", None)),
        (sending.MAX_ATTEMPT_COUNT, ("failed", "unreachable")),
    ],
)
def test_temporary_failure_is_retried_up_to_the_limit(
    app, manager_client, mailbox, advance_time, failure_count, expected_state
):
    mailbox.failure_replies = ["451 Try later"] * failure_count
    approve_drafts(manager_client)

    for _ in range(failure_count + 1):
        run_mail_scans(app)
        advance_time(sending.RETRY_DELAY)

    assert list_email_states(manager_client) == [expected_state]


def test_disconnect_after_data_is_not_retried(
    app, manager_client, mailbox, advance_time, unknown_email
):
    advance_time(sending.SENDING_TIMEOUT * 2)
    run_mail_scans(app)

    assert list_email_states(manager_client) == [("unknown", "interrupted")]
    assert len(mailbox.messages) == 1
    assert list_drafts(manager_client) == []


def test_worker_exit_after_data_is_not_retried(
    app, manager_client, mailbox, advance_time
):
    approve_drafts(manager_client)
    with (
        patch.object(sending, "mark_updates_sent", side_effect=SystemExit),
        suppress(SystemExit),
    ):
        run_mail_scans(app)

    advance_time(sending.SENDING_TIMEOUT * 2)
    run_mail_scans(app)

    assert list_email_states(manager_client) == [("unknown", "interrupted")]
    assert len(mailbox.messages) == 1


def test_repeated_send_request_sends_once(app, manager_client, mailbox, unknown_email):
    for _ in range(2):
        apply_action(manager_client, unknown_email, "send")
        run_mail_scans(app)

    first_message, second_message = mailbox.messages
    assert first_message["Message-ID"] == second_message["Message-ID"]


def test_email_marked_received_cannot_be_sent_again(manager_client, unknown_email):
    apply_action(manager_client, unknown_email, "mark_received")

    [email] = list_emails(manager_client)
    assert email["status"] == "accepted"
    assert not apply_action(manager_client, email, "send")


def test_canceled_email_returns_its_edited_drafts(manager_client):
    edit_draft(manager_client, list_drafts(manager_client)[0], "Back tonight.")
    approve_drafts(manager_client)

    apply_action(manager_client, list_emails(manager_client)[0], "cancel")

    assert [draft["text"] for draft in list_drafts(manager_client)] == ["Back tonight."]


def test_restore_does_not_send_a_queued_email(app, company, manager_client, mailbox):
    approve_drafts(manager_client)

    start_company_epoch(app, company)
    run_mail_scans(app)

    assert list_email_states(manager_client) == [("unknown", "restored")]
    assert mailbox.messages == []
