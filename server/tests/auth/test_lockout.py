from datetime import datetime, timedelta
from threading import Event
from types import SimpleNamespace
from unittest.mock import patch

import pytest
import time_machine
from sqlalchemy import func, select

from hookline.accounts import credentials, lockout
from hookline.accounts.lockout import purge_unknown_usernames
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.accounts import UnknownUsername
from tests.support.accounts import WRONG_PASSWORD, fail_sign_in, sign_in
from tests.support.concurrency import list_sorted_statuses, run_concurrently
from tests.support.processes import WAIT_TIMEOUT_SECONDS


@pytest.fixture(params=["known", "unknown"])
def username(request, agent):
    return agent.username if request.param == "known" else "unknown"


def test_fifth_failure_locks_the_username(app, username):
    assert fail_sign_in(app, username, 6) == [401, 401, 401, 401, 423, 423]


def test_locked_response_names_a_time_15_minutes_ahead(app, username):
    fail_sign_in(app, username, 4)
    now = get_current_time().replace(microsecond=0)

    with time_machine.travel(now, tick=False):
        body = sign_in(app, username, WRONG_PASSWORD).json

    assert body["code"] == "account_locked"
    assert datetime.fromisoformat(body["locked_until"]) == now + timedelta(minutes=15)


def test_attempt_during_the_lock_does_not_extend_it(app, username):
    fail_sign_in(app, username, 4)
    locking_body = sign_in(app, username, WRONG_PASSWORD).json

    assert sign_in(app, username, WRONG_PASSWORD).json == locking_body


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 423), (15, 200)])
@pytest.mark.usefixtures("frozen_time")
def test_correct_password_is_rejected_for_15_minutes(
    app, agent, advance_time, minutes, expected_status
):
    fail_sign_in(app, agent.username, 5)

    advance_time(timedelta(minutes=minutes))

    assert sign_in(app, agent.username).status_code == expected_status


def test_expired_lock_allows_five_more_attempts(app, username):
    fail_sign_in(app, username, 5)

    with time_machine.travel(timedelta(minutes=16)):
        assert fail_sign_in(app, username, 5) == [401, 401, 401, 401, 423]


def test_correct_fifth_attempt_clears_the_count(app, agent):
    fail_sign_in(app, agent.username, 4)

    assert sign_in(app, agent.username).status_code == 200
    assert fail_sign_in(app, agent.username, 4) == [401] * 4


def test_failure_count_expires_after_24_hours(app, username):
    fail_sign_in(app, username, 4)

    with time_machine.travel(timedelta(hours=25)):
        assert fail_sign_in(app, username, 1) == [401]


def test_lock_leaves_existing_sessions_working(app, agent, agent_client):
    fail_sign_in(app, agent.username, 5)

    assert agent_client.get("/sync?since=0").status_code == 200


def test_concurrent_guesses_get_five_password_checks(app, username, monkeypatch):
    checked_passwords = []
    monkeypatch.setattr(
        credentials,
        "verify_password",
        lambda password, _: checked_passwords.append(password),
    )

    responses = run_concurrently(
        lambda index: sign_in(app, username, f"guess-{index}"), range(16)
    )

    assert len(checked_passwords) == 5
    assert list_sorted_statuses(responses) == [401] * 4 + [423] * 12


@pytest.mark.parametrize("failure_count", [0, 4])
def test_concurrent_correct_sign_ins_all_succeed(
    app, agent, monkeypatch, failure_count
):
    fail_sign_in(app, agent.username, failure_count)
    has_waiting_request = Event()
    monkeypatch.setattr(
        lockout, "time", SimpleNamespace(sleep=lambda _: has_waiting_request.set())
    )
    # No check ends before every remaining attempt is reserved.
    monkeypatch.setattr(
        credentials,
        "verify_password",
        lambda *_: has_waiting_request.wait(WAIT_TIMEOUT_SECONDS),
    )

    responses = run_concurrently(lambda _: sign_in(app, agent.username), range(12))

    assert list_sorted_statuses(responses) == [200] * 12


@pytest.mark.parametrize(("seconds", "expected_status"), [(1, 503), (60, 200)])
@pytest.mark.usefixtures("frozen_time")
def test_interrupted_checks_delay_sign_in_and_lock_nothing(
    app, agent, advance_time, monkeypatch, seconds, expected_status
):
    monkeypatch.setattr(lockout, "MAX_RESERVATION_POLL_COUNT", 1)
    with patch.object(credentials, "verify_password", side_effect=RuntimeError):
        fail_sign_in(app, agent.username, 5)

    advance_time(timedelta(seconds=seconds))

    assert sign_in(app, agent.username).status_code == expected_status


def test_purge_deletes_only_expired_failure_counts(app):
    with time_machine.travel(timedelta(hours=-25)):
        fail_sign_in(app, "old", 1)
    fail_sign_in(app, "recent", 1)

    with app.app_context():
        purge_unknown_usernames()
        row_count = db.session.scalar(select(func.count(UnknownUsername.username_hash)))

    assert row_count == 1
