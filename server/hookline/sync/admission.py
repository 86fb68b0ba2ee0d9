"""Slow and shed routine requests under overload, so that the others stay fast.

A worker's requests share one thread and one connection pool. Without a limit, a hold
would wait behind every pull at each of its statements.
"""

import time
from collections import Counter
from contextlib import suppress
from http import HTTPStatus
from queue import Empty, SimpleQueue

from flask import Flask, g, request
from sqlalchemy import select
from werkzeug.exceptions import TooManyRequests

from hookline.access.authentication import (
    find_request_session_id,
    get_current_session_id,
)
from hookline.api.errors import ApiError
from hookline.changes.retention import get_retention_cutoff
from hookline.database import begin_transaction, db
from hookline.models.accounts import UserSession
from hookline.models.hold_alerts import HoldAlert

ROUTINE_ENDPOINTS = {"sync.pull_changes", "shift.report_shift"}
# A write waits for each admitted request at every statement, under its company lock.
PERMIT_COUNT = 3
# Waiting or admitted. A phone sends one pull and one shift report at a time.
MAX_REQUESTS_PER_SESSION = 4
ADMISSION_TIMEOUT_SECONDS = 2.0
ALERT_CHECK_INTERVAL_SECONDS = 0.2


def is_routine_request() -> bool:
    return request.endpoint in ROUTINE_ENDPOINTS and bool(find_request_session_id())


class PullAdmission:
    """Limits one worker's routine requests, except those of a phone due an alert."""

    def __init__(self) -> None:
        # Under gevent, a `threading.Semaphore` yields while it holds its lock.
        self.permits: SimpleQueue[None] = SimpleQueue()
        for _ in range(PERMIT_COUNT):
            self.permits.put(None)
        self.request_counts: Counter[str] = Counter()
        self._alerted_session_ids: set[str] = set()
        self._next_alert_check_time = 0.0

    def admit_request(self) -> None:
        if not is_routine_request():
            return
        session_id = g.routine_session_id = get_current_session_id()
        self.request_counts[session_id] += 1
        if self.request_counts[session_id] > MAX_REQUESTS_PER_SESSION:
            raise TooManyRequests(f"{MAX_REQUESTS_PER_SESSION} at a time")
        deadline = time.monotonic() + ADMISSION_TIMEOUT_SECONDS
        while not self._acquire_permit():
            if session_id in self._get_alerted_session_ids():
                return
            if time.monotonic() >= deadline:
                raise ApiError(
                    "server_busy",
                    f"not admitted within {ADMISSION_TIMEOUT_SECONDS} s",
                    status=HTTPStatus.SERVICE_UNAVAILABLE,
                )
        g.has_permit = True

    def release_request(self, _error: BaseException | None) -> None:
        if session_id := g.pop("routine_session_id", None):
            self.request_counts[session_id] -= 1
            if not self.request_counts[session_id]:
                del self.request_counts[session_id]
        if g.pop("has_permit", False):
            self.permits.put(None)

    def _acquire_permit(self) -> bool:
        with suppress(Empty):
            self.permits.get(timeout=ALERT_CHECK_INTERVAL_SECONDS)
            return True
        return False

    def _get_alerted_session_ids(self) -> set[str]:
        """All waiting requests share one statement per interval."""
        now = time.monotonic()
        if now >= self._next_alert_check_time:
            self._next_alert_check_time = now + ALERT_CHECK_INTERVAL_SECONDS
            self._alerted_session_ids = load_alerted_session_ids()
        return self._alerted_session_ids


def load_alerted_session_ids() -> set[str]:
    """Return the sessions of the users with an alert that no phone has reported."""
    statement = select(UserSession.id).where(
        UserSession.company_id == HoldAlert.company_id,
        UserSession.user_id == HoldAlert.agent_id,
        UserSession.revoked_at.is_(None),
        HoldAlert.acknowledged_at.is_(None),
        HoldAlert.created_at > get_retention_cutoff(),
        HoldAlert.stored_at.is_(None),
        HoldAlert.superseded_at.is_(None),
    )
    # The transaction returns its connection to the pool before the pull waits again.
    with begin_transaction():
        return set(db.session.scalars(statement.distinct()))


def register_pull_admission(app: Flask) -> None:
    admission = app.extensions["pull_admission"] = PullAdmission()
    app.before_request(admission.admit_request)
    app.teardown_request(admission.release_request)
