import pytest

from hookline.models.change_log import INITIAL_EPOCH
from hookline.models.columns import generate_id
from tests.support.accounts import (
    accept_invitation,
    extract_invitation_code,
    send_invitation,
)
from tests.support.factories import create_signed_in_client
from tests.support.operations import build_attempt, build_hold
from tests.support.restores import start_company_epoch
from tests.support.statements import record_statements
from tests.support.sync import fetch_assignment, pull_changes, push_accepted


def run_finish_restore(app):
    result = app.test_cli_runner().invoke(args="finish-restore")
    assert result.exit_code == 0, result.output


def request_confirmation(client, assignment_id):
    url = f"/assignments/{assignment_id}/confirmations"
    return client.post(url, json={"id": generate_id()})


def test_command_ends_every_session_without_erasing_its_phone(
    app, agent_client, foreign_manager_client
):
    run_finish_restore(app)

    for client in (agent_client, foreign_manager_client):
        assert client.get("/sync").json["code"] == "unauthenticated"


def test_each_run_of_the_command_starts_an_epoch(app, agent):
    epochs = {INITIAL_EPOCH}

    for _ in range(2):
        run_finish_restore(app)
        epochs.add(pull_changes(create_signed_in_client(app, agent))["epoch"])

    assert len(epochs) == 3


def test_command_expires_invitations(app, manager_client, sent_messages):
    send_invitation(manager_client)

    run_finish_restore(app)

    code = extract_invitation_code(sent_messages[0].body)
    assert accept_invitation(app, code).status_code == 422


def test_cursor_of_another_epoch_requires_a_full_sync(agent_client, epoch):
    query = {"since": 1, "epoch": INITIAL_EPOCH}

    page = agent_client.get("/sync", query_string=query).json

    assert (page["requires_full_sync"], page["epoch"]) == (True, epoch)
    assert page["assignments"] == []


@pytest.mark.usefixtures("epoch")
def test_app_without_epochs_still_receives_holds(
    agent_client, manager_client, assignment_id
):
    cursor = pull_changes(agent_client)["cursor"]

    push_accepted(manager_client, build_hold(assignment_id))

    assert len(pull_changes(agent_client, cursor)["hold_alerts"]) == 1


def test_idle_pull_with_an_epoch_runs_one_statement(app, agent_client, epoch):
    query = {"since": pull_changes(agent_client)["cursor"], "epoch": epoch}

    with record_statements(app) as statements:
        agent_client.get("/sync", query_string=query)

    assert len(statements) == 1


@pytest.mark.usefixtures("epoch")
def test_push_with_an_outdated_epoch_applies_nothing(agent_client, assignment_id):
    operations = [build_attempt(assignment_id)]

    response = agent_client.post(
        "/sync/ops",
        json={"device_id": "phone", "epoch": INITIAL_EPOCH, "operations": operations},
    )

    assert (response.status_code, response.json["code"]) == (409, "epoch_changed")
    assert fetch_assignment(agent_client, assignment_id)["attempts"] == []


@pytest.mark.usefixtures("epoch")
def test_active_order_is_not_confirmed_before_the_review(agent_client, assignment_id):
    response = request_confirmation(agent_client, assignment_id)

    assert (response.status_code, response.json["code"]) == (409, "restore_unreviewed")
    assignment = fetch_assignment(agent_client, assignment_id)
    assert assignment["assignment_confirmations"] == []


@pytest.mark.usefixtures("epoch")
def test_hold_is_reported_before_the_review(
    agent_client, manager_client, assignment_id
):
    push_accepted(manager_client, build_hold(assignment_id))

    response = request_confirmation(agent_client, assignment_id)

    assert response.json["confirmation"]["result"] == "on_hold"


@pytest.mark.usefixtures("epoch")
def test_order_is_confirmed_after_the_review(
    agent_client, manager_client, assignment_id
):
    manager_client.post("/company/restore-review")

    response = request_confirmation(agent_client, assignment_id)

    assert response.json["confirmation"]["result"] == "active"


@pytest.mark.usefixtures("epoch")
def test_repeated_review_keeps_its_time(manager_client):
    first = manager_client.post("/company/restore-review").json

    assert manager_client.post("/company/restore-review").json == first


@pytest.mark.usefixtures("epoch")
def test_second_restore_needs_its_own_review(
    app, company, agent_client, manager_client, assignment_id
):
    manager_client.post("/company/restore-review")

    start_company_epoch(app, company)

    assert request_confirmation(agent_client, assignment_id).status_code == 409
