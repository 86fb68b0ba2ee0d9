import pytest
from sqlalchemy import update

from hookline.database import begin_transaction, db
from hookline.models.clients import Client
from hookline.models.hold_alerts import HoldAlert
from tests.support.operations import build_recovery_void, build_vehicle_release
from tests.support.reopening import close_assignment, reopen_assignment
from tests.support.statistics import HOUR, MINUTE, WRONG_DEVICE_TIME, format_time
from tests.support.sync import find_client_id, push_accepted


@pytest.fixture
def assignment_id(history):
    return history.create_assignment("03-10 09:00", history.ana)


def test_a_reopened_assignment_is_measured_from_its_reopening(history, assignment_id):
    close_assignment(history.sign_in("03-11 09:00"), assignment_id)
    client = history.sign_in("03-20 09:00")
    successor_id = reopen_assignment(client, assignment_id)["id"]
    history.recover_vehicle("03-20 14:00", history.manager, successor_id)

    figures = history.fetch_figures()

    assert figures["received"] == (2, 2, 0)
    assert figures["recovery_rate"] == (1 / 2, 2, 1)
    assert figures["time_to_recover"] == (5 * HOUR, 1, 0)


@pytest.mark.parametrize("has_hook", [True, False])
@pytest.mark.parametrize(
    ("was_vehicle_taken", "expected_tows"), [(True, (0, 1, 1)), (False, (None, 0, 0))]
)
def test_a_void_recovery_counts_only_as_the_tow_of_a_taken_vehicle(
    history, assignment_id, has_hook, was_vehicle_taken, expected_tows
):
    if has_hook:
        history.hook_vehicle("03-11 08:00", history.ana, assignment_id)
    recovery_id = history.recover_vehicle("03-11 09:00", history.ana, assignment_id)
    void = build_recovery_void(
        assignment_id, recovery_id, was_vehicle_taken=was_vehicle_taken
    )
    push_accepted(history.sign_in("04-02 09:00"), void)

    figures = history.fetch_figures()

    assert figures["recovered"] == (0, 0, 0)
    assert figures["time_to_recover"] == (None, 0, 0)
    assert figures["tows_confirmed"] == expected_tows


def test_a_released_hook_and_the_next_are_two_tows(history, assignment_id):
    ana = history.ana
    history.hook_vehicle("03-11 09:00", ana, assignment_id)
    push_accepted(
        history.sign_in("03-11 09:05", ana), build_vehicle_release(assignment_id)
    )
    confirmation_id = history.confirm_assignment("03-12 09:00", ana, assignment_id)
    history.hook_vehicle(
        "03-12 09:01", ana, assignment_id, confirmation_id=confirmation_id
    )
    history.recover_vehicle("03-12 09:30", ana, assignment_id)

    assert history.fetch_figures()["tows_confirmed"] == (1 / 2, 2, 1)


@pytest.mark.parametrize(
    "device_time",
    [WRONG_DEVICE_TIME, format_time("03-09 09:00"), format_time("04-11 09:00")],
)
def test_a_recovery_at_an_impossible_time_is_measured_to_its_receipt(
    history, assignment_id, device_time
):
    history.recover_vehicle("03-11 09:00", history.ana, assignment_id, at=device_time)

    assert history.fetch_figures()["time_to_recover"] == (24 * HOUR, 1, 0)


@pytest.mark.parametrize(
    ("clock_offset_ms", "expected_seconds"),
    [(2 * HOUR * 1000, 3 * HOUR), (10**15, 9 * HOUR), (-(10**15), 9 * HOUR)],
)
def test_a_plausible_clock_offset_corrects_a_hook(
    history, assignment_id, clock_offset_ms, expected_seconds
):
    fields = {"at": format_time("03-10 10:00"), "clock_offset_ms": clock_offset_ms}
    history.hook_vehicle("03-10 18:00", history.ana, assignment_id, **fields)

    assert history.fetch_figures()["time_to_first_attempt"] == (expected_seconds, 1, 0)


def test_an_acknowledgement_without_a_server_time_uses_the_device_time(
    app, history, assignment_id
):
    history.update_assignment("03-11 09:00", assignment_id, status="OnHold")
    history.acknowledge_alert("03-11 09:30", history.ana, at=format_time("03-11 09:04"))
    with app.app_context(), begin_transaction():
        db.session.execute(update(HoldAlert).values(acknowledgement_received_at=None))

    assert history.fetch_figures()["time_to_acknowledge"] == (4 * MINUTE, 1, 0)


@pytest.mark.usefixtures("assignment_id")
def test_an_unfinished_merge_counts_under_the_remaining_client(app, history):
    history.create_assignment("03-10 09:00", None, "Birch Credit")
    target_id = find_client_id(history.sign_in("03-10 09:00"), "Birch Credit")
    with app.app_context(), begin_transaction():
        statement = update(Client).filter_by(name="Alder Bank")
        db.session.execute(statement.values(merged_into_id=target_id))

    [group] = history.fetch_statistics(client_id=target_id)["clients"]

    assert (group["id"], group["figures"]["received"]["value"]) == (target_id, 2)
