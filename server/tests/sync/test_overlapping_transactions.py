from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest

from hookline.sync import push
from tests.support.database import has_pending_lock_request
from tests.support.factories import create_signed_in_client
from tests.support.operations import build_attempt, build_photo
from tests.support.processes import WAIT_TIMEOUT_SECONDS, wait_until
from tests.support.sync import (
    create_assignment,
    fetch_assignment,
    pull_changes,
    push_accepted,
)


@pytest.fixture
def overlap_pushes(app, agent, monkeypatch):
    """Return a function that sends a second push before the first one commits."""
    first_applied_event, commit_event = Event(), Event()
    apply_operations = push.apply_operations

    def apply_and_suspend_first(*args):
        results = apply_operations(*args)
        if not first_applied_event.is_set():
            first_applied_event.set()
            commit_event.wait(WAIT_TIMEOUT_SECONDS)
        return results

    def run_pushes(slow_operations, fast_operations, on_overlap=lambda: None):
        slow_client, fast_client = (
            create_signed_in_client(app, agent) for _ in range(2)
        )
        monkeypatch.setattr(push, "apply_operations", apply_and_suspend_first)
        with ThreadPoolExecutor() as executor:
            slow_push = executor.submit(push_accepted, slow_client, *slow_operations)
            assert first_applied_event.wait(WAIT_TIMEOUT_SECONDS)
            fast_push = executor.submit(push_accepted, fast_client, *fast_operations)
            wait_until(lambda: fast_push.done() or has_pending_lock_request(app))
            overlap_result = on_overlap()
            commit_event.set()
        slow_push.result()
        fast_push.result()
        return overlap_result

    return run_pushes


def test_pull_during_a_slow_transaction_misses_neither_change(
    overlap_pushes, manager_client, agent, agent_client
):
    slow_id, fast_id = (create_assignment(manager_client, agent) for _ in range(2))
    cursor = pull_changes(agent_client)["cursor"]

    first_page = overlap_pushes(
        [build_attempt(slow_id)],
        [build_attempt(fast_id)],
        on_overlap=lambda: pull_changes(agent_client, cursor),
    )
    second_page = pull_changes(agent_client, first_page["cursor"])

    assignments = first_page["assignments"] + second_page["assignments"]
    assert {assignment["id"] for assignment in assignments} == {slow_id, fast_id}


def test_retry_that_overlaps_its_first_request_adds_nothing(
    overlap_pushes, agent_client, assignment_id
):
    operations = [
        build_photo(assignment_id),
        build_attempt(assignment_id, result="asset_located"),
    ]

    overlap_pushes(operations, operations)

    assignment = fetch_assignment(agent_client, assignment_id)
    tables = ("attempts", "photos", "status_events")
    assert [len(assignment[table]) for table in tables] == [1, 1, 1]
