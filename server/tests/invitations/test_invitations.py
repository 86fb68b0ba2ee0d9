from datetime import timedelta

import pytest

from hookline.accounts.invitations import purge_expired_invitations
from tests.support.accounts import (
    NEW_PASSWORD,
    accept_invitation,
    extract_invitation_code,
    send_invitation,
    sign_in,
)
from tests.support.concurrency import list_sorted_statuses, run_concurrently
from tests.support.factories import (
    create_company_fixture,
    create_signed_in_client,
    create_user_fixture,
)
from tests.support.sync import pull_changes

pytestmark = pytest.mark.usefixtures("sent_messages")


@pytest.fixture
def invitation(manager_client, sent_messages):
    return send_invitation(manager_client).json


@pytest.fixture
def code(invitation, sent_messages):
    return extract_invitation_code(sent_messages[0].body)


@pytest.fixture
def other_manager_client(app, company):
    return create_signed_in_client(app, create_user_fixture(app, company, "manager"))


def list_invitations(client):
    return client.get("/invitations").json["invitations"]


def test_one_code_goes_to_both_channels(manager_client, sent_messages):
    response = send_invitation(
        manager_client, email="Nia@Example.com", phone="602.555.0142"
    )

    assert response.status_code == 201
    assert [(message.channel, message.recipient) for message in sent_messages] == [
        ("email", "nia@example.com"),
        ("mobile", "+16025550142"),
    ]
    assert sent_messages[0].body == sent_messages[1].body


def test_response_omits_the_code(invitation, code):
    assert code not in str(invitation)


@pytest.mark.parametrize("role", ["agent", "manager"])
def test_acceptance_creates_the_invited_account(
    app, company, manager_client, sent_messages, role
):
    send_invitation(manager_client, role=role)

    code = extract_invitation_code(sent_messages[0].body)
    user = accept_invitation(app, code, "Nia.C").json["user"]

    assert (user["company_id"], user["role"]) == (company.id, role)
    assert (user["username"], user["email"]) == ("nia.c", "nia@example.com")
    assert sign_in(app, "nia.c", NEW_PASSWORD).status_code == 200


def test_manager_pulls_the_new_user(app, manager_client, code):
    cursor = pull_changes(manager_client)["cursor"]

    user = accept_invitation(app, code).json["user"]

    assert pull_changes(manager_client, cursor)["users"] == [user]


def test_acceptance_deletes_the_invitation(app, manager_client, code):
    accept_invitation(app, code)

    assert list_invitations(manager_client) == []


def test_code_ignores_letter_case_spaces_and_hyphens(app, code):
    typed_code = f" {code[:3]} {code[3:6]}-{code[6:]} ".lower()

    assert accept_invitation(app, typed_code).status_code == 200


def test_code_works_once_under_concurrency(app, code):
    responses = run_concurrently(
        lambda index: accept_invitation(app, code, f"user{index}"), range(3)
    )

    assert list_sorted_statuses(responses) == [200, 422, 422]


@pytest.mark.parametrize(("hours", "expected_status"), [(167, 200), (168, 422)])
def test_code_expires_after_7_days(app, code, advance_time, hours, expected_status):
    advance_time(timedelta(hours=hours))

    assert accept_invitation(app, code).status_code == expected_status


def test_duplicate_username_leaves_the_code_valid(app, code):
    foreign_user = create_user_fixture(app, create_company_fixture(app))

    response = accept_invitation(app, code, foreign_user.username.upper())

    assert (response.status_code, list(response.json["fields"])) == (409, ["username"])
    assert accept_invitation(app, code).status_code == 200


def test_wrong_code_does_not_reveal_an_existing_username(app, agent):
    response = accept_invitation(app, "AAAAAAAAAA", agent.username)

    assert response.json["code"] == "invalid_code"


@pytest.mark.parametrize("username", ["ab", "two words", "josé", "a" * 65])
def test_username_outside_the_rules_is_rejected(app, code, username):
    assert list(accept_invitation(app, code, username).json["fields"]) == ["username"]


def test_resend_replaces_the_code(app, manager_client, invitation, code, sent_messages):
    manager_client.post(f"/invitations/{invitation['id']}/resend")

    new_code = extract_invitation_code(sent_messages[-1].body)
    assert accept_invitation(app, code).status_code == 422
    assert accept_invitation(app, new_code).status_code == 200


def test_resend_renews_an_expired_invitation(
    app, manager, invitation, sent_messages, advance_time
):
    advance_time(timedelta(days=8))

    client = create_signed_in_client(app, manager)
    client.post(f"/invitations/{invitation['id']}/resend")

    new_code = extract_invitation_code(sent_messages[-1].body)
    assert accept_invitation(app, new_code).status_code == 200


def test_revoked_code_is_rejected(app, manager_client, invitation, code):
    assert manager_client.delete(f"/invitations/{invitation['id']}").status_code == 204
    assert accept_invitation(app, code).json["code"] == "invalid_code"


@pytest.mark.parametrize(
    ("method", "action", "body"),
    [("POST", "deactivate", {}), ("PUT", "role", {"role": "agent"})],
)
def test_invitation_of_a_former_manager_is_listed_as_canceled(
    app, manager, other_manager_client, code, method, action, body
):
    other_manager_client.open(f"/team/{manager.id}/{action}", method=method, json=body)

    [invitation] = list_invitations(other_manager_client)
    assert invitation["is_canceled"] is True
    assert accept_invitation(app, code).json["code"] == "invalid_code"


def test_resend_renews_a_canceled_invitation(
    app, manager, other_manager_client, invitation, sent_messages
):
    other_manager_client.post(f"/team/{manager.id}/deactivate", json={})

    other_manager_client.post(f"/invitations/{invitation['id']}/resend")

    new_code = extract_invitation_code(sent_messages[-1].body)
    assert accept_invitation(app, new_code).status_code == 200


def test_list_names_the_channel_that_failed(manager_client, message_sender):
    message_sender.undeliverable_recipients.add("nia@example.com")

    send_invitation(manager_client, email="nia@example.com")

    [invitation] = list_invitations(manager_client)
    assert (invitation["email_status"], invitation["sms_status"]) == ("failed", "sent")


def test_resend_replaces_a_failed_delivery(manager_client, message_sender):
    message_sender.undeliverable_recipients.add("nia@example.com")
    invitation_id = send_invitation(manager_client, email="nia@example.com").json["id"]
    message_sender.undeliverable_recipients.clear()

    manager_client.post(f"/invitations/{invitation_id}/resend")

    assert list_invitations(manager_client)[0]["email_status"] == "sent"


@pytest.mark.parametrize("field", ["email", "phone"])
def test_contact_detail_of_a_member_is_rejected(manager_client, agent, field):
    response = send_invitation(manager_client, **{field: getattr(agent, field)})

    assert (response.status_code, list(response.json["fields"])) == (409, [field])


def test_contact_detail_of_a_pending_invitation_is_rejected(manager_client, invitation):
    response = send_invitation(manager_client, email="other@example.com")

    assert (response.status_code, list(response.json["fields"])) == (409, ["phone"])


def test_concurrent_duplicates_send_one_invitation(app, manager, sent_messages):
    clients = [create_signed_in_client(app, manager) for _ in range(2)]

    responses = run_concurrently(send_invitation, clients)

    assert list_sorted_statuses(responses) == [201, 409]
    assert len(sent_messages) == 2


def test_member_of_another_company_can_be_invited(foreign_manager_client, agent):
    response = send_invitation(
        foreign_manager_client, email=agent.email, phone=agent.phone
    )

    assert response.status_code == 201


def test_another_company_cannot_access_an_invitation(
    foreign_manager_client, invitation
):
    path = f"/invitations/{invitation['id']}"

    assert list_invitations(foreign_manager_client) == []
    assert foreign_manager_client.post(f"{path}/resend").status_code == 404
    assert foreign_manager_client.delete(path).status_code == 404


def test_agent_cannot_invite(agent_client):
    assert send_invitation(agent_client).status_code == 403


@pytest.mark.parametrize(("days", "expected_count"), [(36, 1), (38, 0)])
def test_purge_keeps_an_invitation_for_30_days_after_expiry(
    app, manager, invitation, advance_time, days, expected_count
):
    advance_time(timedelta(days=days))

    with app.app_context():
        purge_expired_invitations()

    client = create_signed_in_client(app, manager)
    assert len(list_invitations(client)) == expected_count
