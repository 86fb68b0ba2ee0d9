import secrets
from datetime import timedelta
from unittest.mock import Mock

import pytest

from hookline.accounts import password_reset
from tests.support.accounts import (
    NEW_PASSWORD,
    confirm_reset,
    extract_reset_code,
    fail_sign_in,
    get_sync_status,
    request_reset,
    sign_in,
)
from tests.support.concurrency import list_sorted_statuses, run_concurrently
from tests.support.factories import create_company_fixture, create_user_fixture


@pytest.fixture
def code(app, agent, sent_messages):
    request_reset(app, agent.email)
    return extract_reset_code(sent_messages[-1].body)


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


def test_reset_by_phone_replaces_the_password(app, agent, sent_messages):
    request_reset(app, agent.phone, "mobile")
    code = extract_reset_code(sent_messages[0].body)

    response = confirm_reset(app, agent.phone, code, "mobile")

    assert response.json == {"username": agent.username}
    assert sign_in(app, agent.username, NEW_PASSWORD).status_code == 200
    assert sign_in(app, agent.username).status_code == 401


def test_reset_ends_the_users_sessions(app, agent, agent_client, code):
    confirm_reset(app, agent.email, code)

    assert get_sync_status(agent_client) == 401


def test_reset_clears_the_lock(app, agent, code):
    fail_sign_in(app, agent.username, 5)

    confirm_reset(app, agent.email, code)

    assert sign_in(app, agent.username, NEW_PASSWORD).status_code == 200


def test_code_works_once_under_concurrency(app, agent, code):
    responses = run_concurrently(
        lambda _: confirm_reset(app, agent.email, code), range(3)
    )

    assert list_sorted_statuses(responses) == [200, 422, 422]


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 422)])
@pytest.mark.usefixtures("frozen_time")
def test_code_expires_after_10_minutes(
    app, agent, code, advance_time, minutes, expected_status
):
    advance_time(timedelta(minutes=minutes))

    assert confirm_reset(app, agent.email, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(
    app, agent, code, wrong_code, failure_count, expected_status
):
    for _ in range(failure_count):
        confirm_reset(app, agent.email, wrong_code)

    assert confirm_reset(app, agent.email, code).status_code == expected_status


def test_concurrent_guesses_get_five_comparisons(app, agent, wrong_code, monkeypatch):
    compare_digest = Mock(return_value=False)
    monkeypatch.setattr(password_reset, "hmac", Mock(compare_digest=compare_digest))

    run_concurrently(lambda _: confirm_reset(app, agent.email, wrong_code), range(12))

    assert compare_digest.call_count == 5


def test_wrong_code_and_unknown_address_get_the_same_response(app, agent, wrong_code):
    known_body = confirm_reset(app, agent.email, wrong_code).json

    assert known_body["code"] == "invalid_code"
    assert confirm_reset(app, "unknown@example.com", wrong_code).json == known_body


def test_new_code_replaces_the_previous_one(app, agent, code):
    request_reset(app, agent.email)

    assert confirm_reset(app, agent.email, code).status_code == 422


def test_code_does_not_reset_another_account(app, other_agent, code):
    request_reset(app, other_agent.email)

    assert confirm_reset(app, other_agent.email, code).status_code == 422


def test_change_of_address_voids_the_code(app, agent, manager_client, code):
    details = {"display_name": "Kim", "email": "new@example.com", "phone": agent.phone}
    manager_client.put(f"/team/{agent.id}", json=details)

    assert confirm_reset(app, "new@example.com", code).status_code == 422
    assert confirm_reset(app, agent.phone, code, "mobile").status_code == 422


def test_stored_hash_depends_on_the_secret_key(agent, code, create_app_variant):
    other_app = create_app_variant(secret_key=secrets.token_urlsafe())

    assert confirm_reset(other_app, agent.email, code).status_code == 422


def test_weak_password_leaves_the_code_usable(app, agent, code):
    response = confirm_reset(app, agent.email, code, new_password="short1")

    assert list(response.json["fields"]) == ["new_password"]
    assert confirm_reset(app, agent.email, code).status_code == 200


def test_each_account_on_one_address_gets_its_own_code(app, agent, sent_messages):
    second_user = create_user_fixture(
        app, create_company_fixture(app), email=agent.email
    )
    request_reset(app, agent.email)
    [message] = [item for item in sent_messages if second_user.username in item.body]

    response = confirm_reset(app, agent.email, extract_reset_code(message.body))

    assert len(sent_messages) == 2
    assert response.json == {"username": second_user.username}
    assert sign_in(app, agent.username).status_code == 200
