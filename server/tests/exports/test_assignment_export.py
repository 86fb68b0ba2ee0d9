import io
from datetime import UTC, datetime, timedelta

import openpyxl
import pytest
from python_calamine import CalamineWorkbook
from sqlalchemy import update

from hookline import archive, limits
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.models.assignments import Assignment
from hookline.models.columns import generate_id
from hookline.models.evidence import Attempt
from tests.support.addresses import WORK_ADDRESS, build_address
from tests.support.operations import build_assignment_update, build_recovery_operations
from tests.support.spreadsheets import (
    ImportDriver,
    build_csv,
    create_rows,
    load_assignments,
    preview_file,
)
from tests.support.sync import push_accepted

WINTER_TIME = datetime(2027, 1, 8, 3, 30, tzinfo=UTC)
SUMMER_TIME = datetime(2026, 7, 8, 3, 30, tzinfo=UTC)


@pytest.fixture
def assignment_ids(app, manager_client):
    preview_file(manager_client, build_csv(create_rows(3))).import_rows()
    return [assignment.id for assignment in load_assignments(app)]


def set_fields(app, assignment_id, **fields):
    with app.app_context(), begin_transaction():
        db.session.execute(
            update(Assignment).filter_by(id=assignment_id).values(fields)
        )


def archive_assignments(app, assignment_ids):
    """Close each assignment a day before the previous one, all over 30 days ago."""
    for index, assignment_id in enumerate(assignment_ids):
        closed_at = get_current_time() - timedelta(days=31 + index)
        set_fields(app, assignment_id, status="Closed", closed_at=closed_at)


def request_export(client, assignment_ids, archive_filter=None, **options):
    body = {"assignment_ids": assignment_ids, "archive_filter": archive_filter}
    return client.post("/exports/assignments", json=body | options)


def export_rows(client, assignment_ids, archive_filter=None, **options):
    content = request_export(client, assignment_ids, archive_filter, **options).data
    workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
    header, *rows = workbook.get_sheet_by_index(0, load_merged_cells=False).to_python()
    return [dict(zip(header, row, strict=True)) for row in rows]


def test_internal_notes_are_exported_only_on_request(
    app, manager_client, assignment_ids
):
    set_fields(app, assignment_ids[0], notes="Gate code 4471")

    default_rows = export_rows(manager_client, assignment_ids)
    rows = export_rows(manager_client, assignment_ids, include_internal_notes=True)

    assert "Notes" not in default_rows[0]
    assert rows[0]["Notes"] == "Gate code 4471"


def test_additional_addresses_share_a_column(manager_client, assignment_ids):
    push_accepted(
        manager_client,
        build_address(assignment_ids[0]),
        build_address(assignment_ids[0], address_text="9 Peña St"),
    )

    rows = export_rows(manager_client, assignment_ids[:2])

    assert [row["More addresses"] for row in rows] == [f"{WORK_ADDRESS}; 9 Peña St", ""]


def test_rows_follow_the_requested_order_once_each(manager_client, assignment_ids):
    first_id, _, last_id = assignment_ids

    rows = export_rows(manager_client, [last_id, first_id, last_id])

    assert [row["Case number"] for row in rows] == ["A-3", "A-1"]


@pytest.mark.parametrize(
    ("fields", "header", "expected_value"),
    [
        ({"status": "OnHold"}, "Status", "On hold"),
        ({"asset_type": "motorcycle"}, "Asset type", "Motorcycle"),
        (
            {"close_reason": "cancelled_by_client"},
            "Close reason",
            "Canceled by client",
        ),
        ({"case_number": "001234567890123456"}, "Case number", "001234567890123456"),
        ({"client_reference": "0048-2210"}, "Client's account number", "0048-2210"),
        ({"year": 2019}, "Year", 2019),
    ],
)
def test_field_is_exported_as_its_display_value(
    app, manager_client, assignment_ids, fields, header, expected_value
):
    set_fields(app, assignment_ids[0], **fields)

    assert export_rows(manager_client, assignment_ids)[0][header] == expected_value


@pytest.mark.parametrize(
    ("time", "expected_time"),
    [(WINTER_TIME, "2027-01-07T22:30:00"), (SUMMER_TIME, "2026-07-07T23:30:00")],
)
def test_times_are_in_the_company_time_zone(
    app, manager_client, assignment_ids, time, expected_time
):
    set_fields(app, assignment_ids[0], created_at=time)

    rows = export_rows(manager_client, assignment_ids)

    assert rows[0]["Created"].isoformat() == expected_time


def test_agent_is_exported_by_name(app, manager_client, agent, assignment_ids):
    set_fields(app, assignment_ids[0], agent_id=agent.id)

    rows = export_rows(manager_client, assignment_ids)

    assert [row["Agent"] for row in rows] == [agent.display_name, "", ""]


def test_recovery_is_exported_with_its_author(
    manager_client, agent_client, agent, assignment_id
):
    push_accepted(agent_client, *build_recovery_operations(assignment_id))
    push_accepted(
        manager_client, build_assignment_update(assignment_id, version=2, agent_id=None)
    )

    [row] = export_rows(manager_client, [assignment_id])

    assert (row["Agent"], row["Recovered by"]) == ("", agent.display_name)


def test_attempts_are_summarized(app, manager_client, agent, assignment_ids):
    with app.app_context(), begin_transaction():
        db.session.add_all(
            Attempt(
                company_id=agent.company_id,
                assignment_id=assignment_ids[0],
                agent_id=agent.id,
                result="no_contact",
                at=time,
            )
            for time in (WINTER_TIME, SUMMER_TIME)
        )

    rows = export_rows(manager_client, assignment_ids)

    assert [row["Attempts"] for row in rows] == [2, 0, 0]
    assert rows[0]["Last attempt"].isoformat() == "2027-01-07T22:30:00"


@pytest.mark.parametrize(
    "text", ["=1+1", "+1", "-1", "@SUM(A1)", "{=1+1}", "<r>Tom & Jerry</r>"]
)
def test_formula_or_markup_is_written_as_a_string(
    app, manager_client, assignment_ids, text
):
    set_fields(app, assignment_ids[0], case_number=text)

    content = request_export(manager_client, assignment_ids).data

    cell = openpyxl.load_workbook(io.BytesIO(content)).active["A2"]
    assert (cell.data_type, cell.value) == ("s", text)


def test_characters_illegal_in_xml_are_escaped(app, manager_client, assignment_ids):
    set_fields(app, assignment_ids[0], case_number="A\x00\x0b\uffff🚗")

    content = request_export(manager_client, assignment_ids).data

    cell = openpyxl.load_workbook(io.BytesIO(content)).active["A2"]
    assert cell.value == "A_x0000__x000B__xFFFF_🚗"


def test_export_imports_as_all_duplicates(app, manager_client, assignment_ids):
    set_fields(app, assignment_ids[0], status="OnHold")
    push_accepted(
        manager_client, build_assignment_update(assignment_ids[0], lat=33.4, lng=-111.8)
    )
    content = request_export(manager_client, assignment_ids).data

    driver = ImportDriver(manager_client, content)
    driver.request_preview(client_name=None, default_asset_type=None)
    counts = driver.answer_statuses().import_rows()

    assert (counts["same_count"], counts["changed_count"]) == (3, 0)


@pytest.mark.parametrize("case_number", ["1234.0", "1,234", "A  7", "1.23E+15", "N/A"])
def test_typed_case_number_that_import_would_normalize_is_a_duplicate(
    app, manager_client, assignment_ids, case_number
):
    set_fields(
        app, assignment_ids[0], case_number=case_number, client_reference=case_number
    )
    content = request_export(manager_client, assignment_ids[:1]).data

    driver = preview_file(manager_client, content).answer_statuses()

    assert driver.list_reasons("duplicate") == [(2, "already_exists")]


def test_export_matches_by_account_number_where_case_numbers_differ(
    app, manager_client, assignment_ids
):
    set_fields(app, assignment_ids[0], client_reference="A-2", debtor_name="Omar Diaz")
    set_fields(app, assignment_ids[1], client_reference="A-1")
    content = request_export(manager_client, assignment_ids).data

    counts = preview_file(manager_client, content).answer_statuses().preview

    assert (counts["same_count"], counts["changed_count"]) == (3, 0)


def test_exported_case_number_with_a_stop_word_is_no_status(
    app, manager_client, assignment_ids
):
    set_fields(app, assignment_ids[0], case_number="BK-1-C2", client_reference="BK-1")
    content = request_export(manager_client, assignment_ids).data

    statuses = preview_file(manager_client, content).preview["statuses"]

    assert [status["header"] for status in statuses] == ["Status", "Assignment type"]


def test_deleted_assignment_has_no_row(app, manager_client, assignment_ids):
    set_fields(app, assignment_ids[0], deleted_at=WINTER_TIME)

    rows = export_rows(manager_client, assignment_ids)

    assert [row["Case number"] for row in rows] == ["A-2", "A-3"]


def test_assignments_of_another_company_have_no_rows(
    foreign_manager_client, assignment_ids
):
    assert export_rows(foreign_manager_client, assignment_ids) == []


def test_agent_cannot_export(agent_client):
    assert request_export(agent_client, [generate_id()]).status_code == 403


def test_id_count_over_the_limit_is_rejected(manager_client):
    id_count = limits.MAX_EXPORT_ROWS + 1

    response = request_export(manager_client, [generate_id()] * id_count)

    assert list(response.json["fields"]) == ["assignment_ids"]


def test_archive_filter_appends_every_page_without_repeats(
    app, monkeypatch, manager_client, assignment_ids
):
    monkeypatch.setattr(archive, "ARCHIVE_PAGE_SIZE", 1)
    archive_assignments(app, assignment_ids)

    rows = export_rows(manager_client, assignment_ids[-1:], archive_filter={})

    assert [row["Case number"] for row in rows] == ["A-3", "A-1", "A-2"]


def test_archive_filter_restricts_the_rows(app, manager_client, assignment_ids):
    archive_assignments(app, assignment_ids)
    set_fields(app, assignment_ids[1], client_name="Other Bank")

    rows = export_rows(manager_client, [], {"client_name": "Other Bank"})

    assert [row["Case number"] for row in rows] == ["A-2"]


def test_archive_of_another_company_has_no_rows(
    app, foreign_manager_client, assignment_ids
):
    archive_assignments(app, assignment_ids)

    assert export_rows(foreign_manager_client, [], archive_filter={}) == []


def test_archive_over_the_row_limit_is_rejected(
    app, monkeypatch, manager_client, assignment_ids
):
    monkeypatch.setattr(limits, "MAX_EXPORT_ROWS", 2)
    archive_assignments(app, assignment_ids)

    response = request_export(manager_client, [], archive_filter={})

    assert response.json["code"] == "export_too_large"
