from datetime import timedelta

import pytest

from hookline.accounts.revocation import purge_expired_sessions
from tests.support.factories import create_signed_in_client
from tests.support.statements import record_statements
from tests.support.sync import pull_changes


def report_unsent_count(client, unsent_count, *, device_id="phone", since=0):
    query = {"since": since, "device_id": device_id, "unsent_count": unsent_count}
    return client.get("/sync", query_string=query)


@pytest.fixture
def get_unsent_count(app, manager, agent):
    def fetch_unsent_count():
        members = create_signed_in_client(app, manager).get("/team").json["members"]
        [member] = [member for member in members if member["id"] == agent.id]
        return member["unsent_count"]

    return fetch_unsent_count


def test_count_is_null_until_a_phone_reports_it(agent_client, get_unsent_count):
    pull_changes(agent_client)

    assert get_unsent_count() is None


def test_latest_report_counts(agent_client, get_unsent_count):
    report_unsent_count(agent_client, 5)
    report_unsent_count(agent_client, 0)

    assert get_unsent_count() == 0


@pytest.mark.parametrize(("device_id", "expected_count"), [("phone", 2), ("tablet", 7)])
def test_each_device_counts_once(
    app, agent, agent_client, get_unsent_count, device_id, expected_count
):
    report_unsent_count(agent_client, 5)

    report_unsent_count(create_signed_in_client(app, agent), 2, device_id=device_id)

    assert get_unsent_count() == expected_count


def test_count_outlasts_a_deactivation(
    manager_client, agent, agent_client, get_unsent_count
):
    report_unsent_count(agent_client, 5)

    manager_client.post(f"/team/{agent.id}/deactivate", json={})

    assert get_unsent_count() == 5


def test_sign_out_clears_the_count(agent_client, get_unsent_count):
    report_unsent_count(agent_client, 5)

    agent_client.post("/auth/logout")

    assert get_unsent_count() == 0


@pytest.mark.parametrize(("days", "expected_count"), [(6, 5), (8, 0)])
def test_count_of_an_unused_device_is_kept_for_7_days(
    app, agent, agent_client, advance_time, get_unsent_count, days, expected_count
):
    report_unsent_count(agent_client, 5, device_id="tablet")
    advance_time(timedelta(days=days))
    report_unsent_count(create_signed_in_client(app, agent), 0)

    with app.app_context():
        purge_expired_sessions()

    assert get_unsent_count() == expected_count


@pytest.mark.usefixtures("frozen_time")
def test_unchanged_count_keeps_a_pull_at_one_statement(app, agent_client):
    cursor = report_unsent_count(agent_client, 5).json["cursor"]

    with record_statements(app) as statements:
        report_unsent_count(agent_client, 5, since=cursor)

    assert len(statements) == 1


def test_report_does_not_advance_the_change_counter(manager_client, agent_client):
    cursor = pull_changes(manager_client)["cursor"]

    report_unsent_count(agent_client, 5)

    assert pull_changes(manager_client)["cursor"] == cursor


@pytest.mark.parametrize("unsent_count", [-1, 2**31])
def test_count_out_of_range_is_rejected(agent_client, unsent_count):
    response = report_unsent_count(agent_client, unsent_count)

    assert list(response.json["fields"]) == ["unsent_count"]
