from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from hookline.database import db
from hookline.models.columns import generate_id
from hookline.models.shifts import Shift
from hookline.shifts import list_on_shift_user_ids, purge_off_shift_positions
from tests.support.factories import create_signed_in_client
from tests.support.shifts import POSITION, report_shift
from tests.support.sync import pull_changes

pytestmark = pytest.mark.usefixtures("frozen_time")

ERASED_POSITION = (None, None, None)


@pytest.fixture
def list_shifts(app, manager):
    return lambda: create_signed_in_client(app, manager).get("/shifts").json["shifts"]


def list_stored_positions(app):
    with app.app_context():
        return db.session.execute(select(Shift.lat, Shift.lng, Shift.located_at)).all()


def test_manager_gets_the_position_and_its_time(
    agent, agent_client, list_shifts, frozen_time
):
    report_shift(agent_client, position=POSITION | {"age_ms": 5000})

    [shift] = list_shifts()

    located_at = datetime.fromisoformat(shift["position"].pop("located_at"))
    assert (shift["agent_id"], shift["is_reachable"]) == (agent.id, True)
    assert shift["position"] == {"lat": 33.4484, "lng": -112.074}
    assert located_at == frozen_time - timedelta(seconds=5)


def test_another_company_gets_no_shift(agent_client, foreign_manager_client):
    report_shift(agent_client)

    assert foreign_manager_client.get("/shifts").json["shifts"] == []


@pytest.mark.parametrize(
    ("position", "expected_lat"),
    [
        ({"lat": 34.0, "lng": -111.0, "age_ms": 0}, 34.0),
        ({"lat": 34.0, "lng": -111.0, "age_ms": 60_000}, POSITION["lat"]),
        (None, POSITION["lat"]),
    ],
)
def test_only_the_latest_position_is_stored(
    app, agent_client, advance_time, position, expected_lat
):
    report_shift(agent_client)
    advance_time(timedelta(seconds=30))

    report_shift(agent_client, position=position)

    assert [row.lat for row in list_stored_positions(app)] == [expected_lat]


def test_report_does_not_advance_the_change_counter(manager_client, agent_client):
    cursor = pull_changes(manager_client)["cursor"]

    report_shift(agent_client)

    assert pull_changes(manager_client)["cursor"] == cursor


@pytest.mark.parametrize(
    ("seconds", "can_alert", "expected"),
    [(89, True, True), (90, True, False), (0, False, False)],
)
def test_phone_is_reachable_while_it_reports_and_can_alert(
    agent_client, advance_time, list_shifts, seconds, can_alert, expected
):
    report_shift(agent_client, can_alert=can_alert)

    advance_time(timedelta(seconds=seconds))

    assert [shift["is_reachable"] for shift in list_shifts()] == [expected]


@pytest.mark.parametrize(
    "cause", ["report", "sign_out", "lost_phone", "deactivation", "promotion"]
)
def test_end_of_a_shift_erases_its_position(
    app, agent, agent_client, manager_client, list_shifts, cause
):
    path = f"/team/{agent.id}"
    requests = {
        "report": lambda: report_shift(agent_client, has_ended=True),
        "sign_out": lambda: agent_client.post("/auth/logout"),
        "lost_phone": lambda: manager_client.post(f"{path}/revoke-devices"),
        "deactivation": lambda: manager_client.post(f"{path}/deactivate", json={}),
        "promotion": lambda: manager_client.put(
            f"{path}/role", json={"role": "manager"}
        ),
    }
    report_shift(agent_client)

    requests[cause]()

    assert list_shifts() == []
    assert list_stored_positions(app) == [ERASED_POSITION]


@pytest.mark.parametrize(("remaining_hours", "elapsed_hours"), [(1, 1), (24, 12)])
def test_shift_expires_with_the_session(
    agent_client, advance_time, list_shifts, remaining_hours, elapsed_hours
):
    report_shift(agent_client, remaining_ms=remaining_hours * 3_600_000)

    advance_time(timedelta(hours=elapsed_hours))

    assert list_shifts() == []


def test_purge_erases_only_the_positions_of_expired_shifts(
    app, agent_client, other_agent_client, advance_time
):
    report_shift(agent_client, remaining_ms=1000)
    report_shift(other_agent_client)
    advance_time(timedelta(seconds=1))

    with app.app_context():
        purge_off_shift_positions()

    assert {row.lat for row in list_stored_positions(app)} == {None, POSITION["lat"]}


def test_shift_that_was_extended_offline_resumes(agent_client, advance_time):
    report_shift(agent_client, remaining_ms=1000)
    advance_time(timedelta(minutes=20))

    assert report_shift(agent_client).json == {"is_active": True}


def test_delayed_report_does_not_restart_an_ended_shift(app, agent_client):
    report_shift(agent_client, has_ended=True)

    assert report_shift(agent_client).json == {"is_active": False}
    assert list_stored_positions(app) == [ERASED_POSITION]


def test_new_shift_starts_after_an_ended_one(agent_client, list_shifts):
    report_shift(agent_client, has_ended=True)

    report_shift(agent_client, id=generate_id())

    assert len(list_shifts()) == 1


@pytest.mark.parametrize("has_ended", [False, True])
def test_shift_on_a_second_phone_replaces_the_first(
    app, agent, agent_client, list_shifts, has_ended
):
    report_shift(agent_client, age_ms=60_000)
    report_shift(create_signed_in_client(app, agent), id=generate_id(), position=None)

    response = report_shift(agent_client, age_ms=60_000, has_ended=has_ended)

    assert response.json == {"is_active": False}
    assert [shift["position"] for shift in list_shifts()] == [None]


def test_shift_does_not_continue_in_a_later_session(app, agent, agent_client):
    report_shift(agent_client)

    response = report_shift(create_signed_in_client(app, agent))

    assert response.json == {"is_active": False}


def test_position_of_a_manager_is_not_stored(app, manager_client):
    assert report_shift(manager_client).json == {"is_active": False}
    assert list_stored_positions(app) == []


def test_on_shift_user_ids_leave_out_other_agents(
    app, agent, other_agent, agent_client
):
    report_shift(agent_client)

    with app.app_context():
        assert list_on_shift_user_ids([agent.id, other_agent.id]) == {agent.id}
