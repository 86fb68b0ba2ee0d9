from datetime import UTC, datetime, time

import pytest

from tests.support.factories import create_company_fixture
from tests.support.spreadsheets import (
    build_xlsx,
    create_table,
    import_table,
    load_assignments,
    load_statuses,
    preview_file,
    preview_table,
)
from tests.support.sync import create_assignment

# 2:30 PM in Chicago.
APPOINTMENT_TIME = datetime(2027, 1, 12, 20, 30, tzinfo=UTC)


@pytest.fixture
def company(app):
    return create_company_fixture(app, time_zone="America/Chicago")


def test_type_column_accepts_the_usual_spellings(app, manager_client):
    types_by_cell = {
        "VOL": "voluntary",
        "Voluntary Surrender": "voluntary",
        "Invol.": "involuntary",
        "Non-voluntary": "involuntary",
        "Impound repo": "impound",
        "": "involuntary",
    }

    import_table(manager_client, {"Repo Type": list(types_by_cell)})

    assignment_types = [row.assignment_type for row in load_assignments(app)]
    assert assignment_types == list(types_by_cell.values())


@pytest.mark.parametrize(
    "cells_by_header",
    [
        {"Appointment": ["1/12/2027 2:30 PM"]},
        {"Appointment": ["1/12/27 2:30pm"]},
        {"Appointment": ["Jan 12, 2027 at 2:30 p.m."]},
        {"Appointment": ["2027-01-12 14:30"]},
        {"Appointment": ["2027/01/12 14:30"]},
        {"Appointment": ["12 Jan 2027 14:30"]},
        {"Appointment": ["12-Jan-27 2:30 PM"]},
        {"Appointment": ["12/01/2027 14:30", "13/01/2027 9:00"]},
        {"Appointment": ["1/12/2027 14:30", "13/1/2027 9:00", "1/14/2027 9:00"]},
        {"Appointment": ["2027-01-12T13:30:00-07:00"]},
        {"Appt Date": ["1/12/2027"], "Appt Time": ["14:30"]},
    ],
    ids=str,
)
def test_appointment_is_in_the_company_time_zone(app, manager_client, cells_by_header):
    import_table(manager_client, cells_by_header)

    assert load_assignments(app)[0].appointment_at == APPOINTMENT_TIME


def test_workbook_date_and_time_cells_are_joined(manager_client):
    cells = {"Appt Date": [APPOINTMENT_TIME.date()], "Appt Time": [time(14, 30)]}

    [row] = preview_file(manager_client, build_xlsx(create_table(cells))).list_rows(
        "new"
    )

    assert row["field_values"]["appointment_at"] == "2027-01-12T14:30:00-06:00"


@pytest.mark.parametrize(
    ("header", "cell", "expected_reason"),
    [
        ("Repo Type", "Field visit", "unknown_assignment_type"),
        ("Appointment", "1/12/2027", "invalid_appointment"),
        ("Appointment", "2027-01-12 00:00:00", "invalid_appointment"),
        ("Appointment", "46399.6", "invalid_appointment"),
        ("Appt Time", "2:30 PM", "invalid_appointment"),
    ],
)
def test_unclear_cell_is_reported(manager_client, header, cell, expected_reason):
    [row] = preview_table(manager_client, {header: [cell]}).list_rows("new")

    assert [issue["reason"] for issue in row["issues"]] == [expected_reason]


@pytest.mark.parametrize(
    ("header", "cell", "expected_notes"),
    [
        ("Order type", "Skip trace", "Order type: Skip trace"),
        ("Order type", "#N/A", ""),
        ("Appointment", "1/12/2027", "Appointment: 1/12/2027"),
        ("Appointment", "46399.6", "Appointment: 46399.6"),
        ("Appointment", "9999-12-31 23:59", ""),
        ("Employer address", "#REF!", ""),
    ],
)
def test_row_is_imported_without_its_unclear_cell(
    app, manager_client, header, cell, expected_notes
):
    import_table(manager_client, {header: [cell]})

    [row] = load_assignments(app)
    assert (row.assignment_type, row.appointment_at) == ("involuntary", None)
    assert row.notes == expected_notes


def test_unknown_type_hides_no_missing_coordinate(manager_client):
    table = {"Order type": ["Field visit"], "Lat": ["33.4"], "Lng": [""]}

    assert len(preview_table(manager_client, table).list_rows("invalid")) == 1


def test_unknown_type_keeps_the_stored_one(app, manager_client):
    import_table(manager_client, {"Order type": ["Vol"]})

    import_table(manager_client, {"Order type": ["Skip trace"]})

    [row] = load_assignments(app)
    assert (row.assignment_type, row.notes) == ("voluntary", "")


def test_second_file_changes_type_and_appointment(app, manager_client):
    import_table(manager_client, {"Repo Type": ["Invol"]})

    import_table(
        manager_client, {"Repo Type": ["Vol"], "Appointment": ["1/12/2027 14:30"]}
    )

    [row] = load_assignments(app)
    assert (row.assignment_type, row.appointment_at) == ("voluntary", APPOINTMENT_TIME)


def test_stop_word_in_the_type_column_stops_the_assignment(app, manager_client):
    import_table(manager_client, {"Order Type": ["Vol"]})

    import_table(manager_client, {"Order Type": ["Hold"]})

    assert load_statuses(app) == {"A-1": "OnHold"}


def test_export_has_type_and_appointment_in_importable_form(manager_client):
    assignment_id = create_assignment(
        manager_client,
        assignment_type="impound",
        appointment_at=APPOINTMENT_TIME.isoformat(),
    )
    export = manager_client.post(
        "/exports/assignments", json={"assignment_ids": [assignment_id]}
    )

    driver = preview_file(manager_client, export.data).answer_statuses()

    [row] = driver.list_rows("duplicate")
    assert row["field_values"]["assignment_type"] == "impound"
    assert row["field_values"]["appointment_at"] == "2027-01-12T14:30:00-06:00"
    assert driver.preview["changed_count"] == 0
