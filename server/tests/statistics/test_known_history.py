"""One month of work, whose figures were derived from the definitions alone."""

import pytest

from tests.support.operations import build_assignment_delete, build_phone_confirmation
from tests.support.statistics import (
    HOUR,
    MINUTE,
    WRONG_DEVICE_TIME,
    format_time,
    get_figure_tuples,
)
from tests.support.sync import find_client_id, push_accepted

# (value, sample_count, missed_count)
NO_SAMPLES = (None, 0, 0)
EXPECTED_TOTALS = {
    "received": (7, 7, 0),
    "recovered": (4, 4, 0),
    "recovery_rate": (4 / 5, 5, 1),
    "time_to_recover": (35.5 * HOUR, 4, 0),  # 1, 23, 48 and 96 hours
    "time_to_first_attempt": (4 * HOUR, 7, 2),  # 1, 2, 4, 6 and 23 hours
    "updates_on_time": (3 / 5, 5, 2),
    "tows_confirmed": (2 / 4, 4, 2),
    "time_to_acknowledge": (6 * MINUTE, 3, 1),  # 2 and 10 minutes
}
EXPECTED_BY_CLIENT = {
    "Alder Bank": {
        "received": (3, 3, 0),
        "recovered": (3, 3, 0),
        "recovery_rate": (1, 3, 0),
        "time_to_recover": (23 * HOUR, 3, 0),
        "time_to_first_attempt": (12.5 * HOUR, 3, 1),
        "updates_on_time": (1, 3, 0),
        "tows_confirmed": (1 / 3, 3, 2),
        "time_to_acknowledge": NO_SAMPLES,
    },
    "Birch Credit": {
        "received": (4, 4, 0),
        "recovered": (1, 1, 0),
        "recovery_rate": (1 / 2, 2, 1),
        "time_to_recover": (96 * HOUR, 1, 0),
        "time_to_first_attempt": (4 * HOUR, 4, 1),
        "updates_on_time": (0, 2, 2),
        "tows_confirmed": (1, 1, 0),
        "time_to_acknowledge": (6 * MINUTE, 3, 1),
    },
}
EXPECTED_BY_AGENT = {
    "Ana": {
        "received": (1, 1, 0),
        "recovered": (2, 2, 0),
        "recovery_rate": (1, 2, 0),
        "time_to_recover": (24.5 * HOUR, 2, 0),
        "time_to_first_attempt": (3 * HOUR, 2, 0),
        "updates_on_time": (1, 1, 0),
        "tows_confirmed": (1 / 2, 2, 1),
        "time_to_acknowledge": (2 * MINUTE, 1, 0),
    },
    "Ben": {
        "received": (5, 5, 0),
        "recovered": (2, 2, 0),
        "recovery_rate": (2 / 3, 3, 1),
        "time_to_recover": (59.5 * HOUR, 2, 0),
        "time_to_first_attempt": (6 * HOUR, 4, 1),
        "updates_on_time": (0, 2, 2),
        "tows_confirmed": (1 / 2, 2, 1),
        "time_to_acknowledge": (10 * MINUTE, 2, 1),
    },
    "Unassigned": {
        "received": (1, 1, 0),
        "recovered": (0, 0, 0),
        "recovery_rate": NO_SAMPLES,
        "time_to_recover": NO_SAMPLES,
        "time_to_first_attempt": (None, 1, 1),
        "updates_on_time": (1, 2, 0),
        "tows_confirmed": NO_SAMPLES,
        "time_to_acknowledge": NO_SAMPLES,
    },
}


def record_alder_history(history):
    ana, ben = history.ana, history.ben

    # Received in February, though in March by UTC, and recovered at March's start.
    a1 = history.create_assignment("02-28 23:00", ana, case_number="A1")
    confirmation_id = history.confirm_assignment("02-28 23:55", ana, a1)
    history.hook_vehicle("03-01 00:00", ana, a1, confirmation_id=confirmation_id)
    history.recover_vehicle("03-01 00:00", ana, a1)

    # Reassigned after its recovery, then closed.
    a2 = history.create_assignment("03-01 00:00", ana, case_number="A2")
    history.log_attempt("03-01 02:00", ana, a2)
    history.log_attempt("03-02 02:00", ana, a2)
    history.insert_update(a2, "03-02", sent_at="03-02 23:59")
    history.hook_vehicle("03-03 00:00", ana, a2)
    history.recover_vehicle("03-03 00:00", ana, a2)
    history.update_assignment("03-04 09:00", a2, agent_id=ben.id)
    history.update_assignment("03-05 09:00", a2, status="Closed")

    # Recovered without a hook, across the start of daylight saving time.
    a3 = history.create_assignment("03-07 12:00", ben, case_number="A3")
    history.recover_vehicle("03-08 12:00", ben, a3)

    # Deleted after a hold.
    a4 = history.create_assignment("03-09 09:00", ana, case_number="A4")
    history.update_assignment("03-09 10:00", a4, status="OnHold")
    history.update_assignment("03-09 10:30", a4, status="Open")
    push_accepted(
        history.sign_in("03-09 11:00"), build_assignment_delete(a4, version=3)
    )

    a5 = history.create_assignment("03-20 09:00", None, case_number="A5")
    history.insert_update(a5, "03-22", sent_at="03-22 09:00")
    history.insert_update(a5, "03-31", sent_at="03-31 23:00")
    history.insert_update(a5, "04-01", sent_at="04-01 09:00")


def record_birch_history(history):
    ana, ben = history.ana, history.ben

    # Its hold is acknowledged with a wrong clock, and it is then reassigned.
    b1 = history.create_assignment("03-10 09:00", ana, "Birch CU", case_number="B1")
    history.update_assignment("03-11 09:00", b1, status="OnHold")
    history.insert_update(b1, "03-11", canceled_at="03-11 09:00")
    history.acknowledge_alert("03-11 09:02", ana, at=WRONG_DEVICE_TIME)
    history.update_assignment("03-12 08:00", b1, agent_id=ben.id)
    history.update_assignment("03-12 09:00", b1, status="Closed", close_reason="paid")

    # Attempted with a wrong clock. Its second hold is never acknowledged.
    b2 = history.create_assignment("03-15 09:00", ben, "Birch Credit", case_number="B2")
    history.log_attempt("03-15 15:00", ben, b2, at=WRONG_DEVICE_TIME)
    history.insert_update(b2, "03-15", sent_at="03-16 00:00")
    history.update_assignment("03-16 09:00", b2, status="OnHold")
    history.acknowledge_alert("03-16 09:10", ben)
    history.update_assignment("03-16 12:00", b2, status="Open")
    history.update_assignment("03-17 09:00", b2, status="OnHold")

    # Attempted by Ana, and recovered offline by Ben, whose phone syncs in April.
    b3 = history.create_assignment("03-27 23:00", ana, "Birch CU", case_number="B3")
    history.log_attempt("03-28 03:00", ana, b3)
    history.update_assignment("03-28 09:00", b3, agent_id=ben.id)
    history.insert_update(b3, "03-29", canceled_at="04-01 08:00")
    at, sync_time = format_time("03-31 23:00"), "04-01 08:00"
    confirmation = build_phone_confirmation(b3, confirmed_at=at)
    push_accepted(history.sign_in(sync_time, ben), confirmation)
    history.hook_vehicle(
        sync_time, ben, b3, at=at, confirmation_id=confirmation["record_id"]
    )
    history.recover_vehicle(sync_time, ben, b3, at=at)

    # Received in March, though in April by UTC, and recovered at April's start.
    b4 = history.create_assignment("03-31 23:00", ben, "Birch Credit", case_number="B4")
    history.hook_vehicle("04-01 00:00", ben, b4)
    history.recover_vehicle("04-01 00:00", ben, b4)

    client = history.sign_in("06-01 09:00")
    response = client.post(
        f"/clients/{find_client_id(client, 'Birch CU')}/merge",
        json={"target_id": find_client_id(client, "Birch Credit")},
    )
    assert response.status_code == 200, response.text


@pytest.fixture(autouse=True)
def record_history(history):
    record_alder_history(history)
    record_birch_history(history)


def list_case_numbers(history, **query):
    return {
        name: " ".join(
            sample["case_number"]
            for sample in history.fetch_sample_page(name, **query)["samples"]
        )
        for name in EXPECTED_TOTALS
    }


def list_groups(groups):
    return [(group["name"], get_figure_tuples(group)) for group in groups]


def test_the_month_has_the_expected_figures(history):
    statistics = history.fetch_statistics()

    assert get_figure_tuples(statistics) == EXPECTED_TOTALS
    assert list_groups(statistics["clients"]) == list(EXPECTED_BY_CLIENT.items())
    assert list_groups(statistics["agents"]) == list(EXPECTED_BY_AGENT.items())
    recovery_counts = [month["recovery_count"] for month in statistics["months"]]
    assert recovery_counts == [0, 0, 4, 1, 0, 0, 0, 0, 0, 0, 0, 0]


def test_a_filter_returns_the_figures_of_its_group(history):
    statistics = history.fetch_statistics()

    figures_by_name = {
        group["name"]: history.fetch_figures(**{parameter: group["id"]})
        for field, parameter in [("clients", "client_id"), ("agents", "agent_id")]
        for group in statistics[field]
    }

    assert figures_by_name == EXPECTED_BY_CLIENT | EXPECTED_BY_AGENT


def test_each_figure_lists_exactly_its_assignments(history):
    assert list_case_numbers(history) == {
        "received": "B4 B3 A5 B2 B1 A3 A2",
        "recovered": "B3 A3 A2 A1",
        "recovery_rate": "B3 B1 A3 A2 A1",
        "time_to_recover": "B3 A3 A2 A1",
        "time_to_first_attempt": "B4 B3 A5 B2 B1 A3 A2",
        "updates_on_time": "A5 B3 A5 B2 A2",
        "tows_confirmed": "B3 A3 A2 A1",
        "time_to_acknowledge": "B2 B2 B1",
    }


def test_each_figure_lists_exactly_its_missed_assignments(history):
    assert list_case_numbers(history, only_missed=True) == {
        "received": "",
        "recovered": "",
        "recovery_rate": "B1",
        "time_to_recover": "",
        "time_to_first_attempt": "A5 B1",
        "updates_on_time": "B3 B2",
        "tows_confirmed": "A3 A2",
        "time_to_acknowledge": "B2",
    }
