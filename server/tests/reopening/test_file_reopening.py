"""A file reopens a closed account, and later files find the successor."""

import pytest

from tests.support import lots
from tests.support.reopening import (
    close_and_reopen,
    close_assignment,
    reopen_assignment,
)
from tests.support.restrictions import OTHER_VIN
from tests.support.spreadsheets import (
    PREVIEW_DEFAULTS,
    import_table,
    load_assignments,
    load_statuses,
    preview_table,
)
from tests.support.sync import create_assignment, push_accepted


@pytest.fixture
def closed_id(manager_client, assignment_id):
    close_assignment(manager_client, assignment_id)
    return assignment_id


def preview_active_row(client, cells_by_header=None):
    cells = {"Status": "Active"} | (cells_by_header or {})
    table = {header: [cell] for header, cell in cells.items()}
    return preview_table(client, table).answer_statuses()


def test_successor_has_the_addresses_of_the_row_and_of_its_predecessor(
    app, manager_client, closed_id
):
    cells = {"Address": "77 Elm St, Mesa, AZ", "Work Address": "9 Mill Rd, Tempe, AZ"}

    preview_active_row(manager_client, cells).apply_changes("reopening")

    closed, successor = load_assignments(app)
    assert (successor.previous_assignment_id, successor.status) == (closed_id, "Open")
    assert [row.address_text for row in successor.assignment_addresses] == [
        cells["Address"],
        closed.address,
        cells["Work Address"],
    ]


def test_another_vehicle_keeps_no_detail_of_the_earlier_one(
    app, manager_client, closed_id
):
    preview_active_row(manager_client, {"VIN": OTHER_VIN}).apply_changes("reopening")

    _, successor = load_assignments(app)
    assert (successor.vin, successor.plate, successor.make) == (OTHER_VIN, None, "")


def test_file_reopens_the_last_of_a_chain(app, manager_client, closed_id):
    second_id = reopen_assignment(manager_client, closed_id)["id"]
    close_assignment(manager_client, second_id)
    driver = preview_active_row(manager_client)

    driver.apply_changes("reopening")

    assert driver.find_change("reopening")["assignment_id"] == second_id
    assert load_statuses(app)["A-1-C3"] == "Open"


@pytest.mark.parametrize(
    ("is_closed_again", "expected_blocker"),
    [(False, "already_reopened"), (True, "changed_since_upload")],
)
def test_reopening_since_the_preview_blocks_it(
    app, manager_client, closed_id, is_closed_again, expected_blocker
):
    driver = preview_active_row(manager_client)
    successor_id = reopen_assignment(manager_client, closed_id)["id"]
    if is_closed_again:
        close_assignment(manager_client, successor_id)

    driver.apply_changes("reopening")

    assert driver.find_change("reopening")["blocker"] == expected_blocker
    assert len(load_assignments(app)) == 2


def test_vehicle_in_a_lot_blocks_it(manager_client, agent_client, assignment_id):
    tow_id = lots.recover_vehicle(agent_client, assignment_id)
    lot_id = lots.create_lot(manager_client)
    push_accepted(agent_client, lots.build_custody_event(assignment_id, tow_id, lot_id))
    close_assignment(manager_client, assignment_id)
    driver = preview_active_row(manager_client)

    driver.apply_changes("reopening")

    assert driver.find_change("reopening")["blocker"] == "vehicle_in_lot"


@pytest.mark.parametrize("identifier", ["B-7", "OWN-1"])
def test_stop_by_reference_or_earlier_case_number_holds_the_successor(
    app, manager_client, identifier
):
    assignment_id = create_assignment(
        manager_client,
        case_number="OWN-1",
        client_reference="B-7",
        client_name=PREVIEW_DEFAULTS["client_name"],
    )
    close_and_reopen(manager_client, assignment_id)

    import_table(manager_client, {"Account #": [identifier], "Status": ["Hold"]})

    assert load_statuses(app) == {"B-7": "OnHold", "OWN-1": "Closed"}
