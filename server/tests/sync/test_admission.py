"""Under overload, only routine requests are slowed or shed."""

from queue import SimpleQueue

import pytest

from hookline.models.columns import generate_id
from hookline.sync import admission
from tests.support.operations import build_hold
from tests.support.shifts import report_shift
from tests.support.sync import list_ids, pull_changes, push_accepted


@pytest.fixture
def exhaust_permits(app, monkeypatch):
    monkeypatch.setattr(admission, "ADMISSION_TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(admission, "ALERT_CHECK_INTERVAL_SECONDS", 0)
    monkeypatch.setattr(app.extensions["pull_admission"], "permits", SimpleQueue())


@pytest.mark.parametrize(("since", "expected_status"), [("0", 200), ("invalid", 422)])
def test_each_pull_releases_its_permit(agent_client, since, expected_status):
    for _ in range(admission.PERMIT_COUNT + admission.MAX_REQUESTS_PER_SESSION):
        assert agent_client.get(f"/sync?since={since}").status_code == expected_status


def test_session_at_its_concurrency_limit_gets_429(agent_client, monkeypatch):
    monkeypatch.setattr(admission, "MAX_REQUESTS_PER_SESSION", 0)

    response = agent_client.get("/sync")

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")


def test_shed_pull_leaves_no_request_count(app, exhaust_permits, agent_client):
    agent_client.get("/sync")

    assert app.extensions["pull_admission"].request_counts == {}


def test_routine_pull_is_shed(exhaust_permits, agent_client):
    response = agent_client.get("/sync")

    assert (response.status_code, response.json["code"]) == (503, "server_busy")


def test_shift_report_is_shed(exhaust_permits, agent_client):
    assert report_shift(agent_client).json["code"] == "server_busy"


def test_hold_is_accepted_and_its_pull_is_not_shed(
    exhaust_permits, manager_client, agent_client, assignment_id
):
    push_accepted(manager_client, build_hold(assignment_id))

    assert len(pull_changes(agent_client)["hold_alerts"]) == 1


def test_another_agents_alert_does_not_exempt_a_pull(
    exhaust_permits, manager_client, other_agent_client, assignment_id
):
    push_accepted(manager_client, build_hold(assignment_id))

    assert other_agent_client.get("/sync").status_code == 503


def test_pull_is_routine_again_after_the_receipt(
    exhaust_permits, manager_client, agent_client, assignment_id
):
    push_accepted(manager_client, build_hold(assignment_id))
    alert_ids = list_ids(pull_changes(agent_client)["hold_alerts"])

    agent_client.post("/hold-alerts/receipts", json={"alert_ids": alert_ids})

    assert agent_client.get("/sync").status_code == 503


def test_confirmation_is_answered(exhaust_permits, agent_client, assignment_id):
    response = agent_client.post(
        f"/assignments/{assignment_id}/confirmations", json={"id": generate_id()}
    )

    assert response.json["confirmation"]["result"] == "active"
