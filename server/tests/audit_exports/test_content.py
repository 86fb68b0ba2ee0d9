from datetime import datetime
from functools import partial
from io import BytesIO

import pytest
from pypdf import PdfReader
from python_calamine import CalamineWorkbook
from sqlalchemy import update

from hookline.audit_exports import service
from hookline.database import begin_transaction, db
from hookline.models.assignments import Assignment
from tests.support.audit_exports import download_zip, request_export, start_export
from tests.support.documents import extract_text
from tests.support.operations import build_assignment_delete, build_assignment_update
from tests.support.sync import create_assignment, push_accepted


def read_index(zip_file):
    workbook = CalamineWorkbook.from_filelike(BytesIO(zip_file.read("Index.xlsx")))
    headers, *rows = workbook.get_sheet_by_index(0, load_merged_cells=False).to_python()
    return [dict(zip(headers, row, strict=True)) for row in rows]


def test_zip_has_the_clients_case_files_and_their_index(manager_client):
    create_assignment(manager_client, client_reference="A-1")
    create_assignment(manager_client, client_name="Other Bank")

    zip_file = download_zip(manager_client, start_export(manager_client))

    assert zip_file.namelist() == ["0001-A-1.pdf", "Index.xlsx"]
    [row] = read_index(zip_file)
    assert row["Received"].isoformat() == "2027-01-08T05:00:00"
    pdf = PdfReader(BytesIO(zip_file.read(row["File"])))
    assert row["Were we allowed to take it?"] in extract_text(pdf)


def test_reference_stays_text_in_a_file_name_and_a_cell(manager_client, job_queue):
    reference = "=1+1/../../x"
    for _ in range(2):
        create_assignment(manager_client, client_reference=reference)
    export_id = start_export(manager_client)
    job_queue.run_all_jobs()

    rows = read_index(download_zip(manager_client, export_id))

    assert [(row["File"], row["Account"]) for row in rows] == [
        ("0001-11_.._.._x.pdf", reference),
        ("0002-11_.._.._x.pdf", reference),
    ]


@pytest.mark.parametrize(
    ("created_at", "closed_at", "expected_status"),
    [
        ("2026-12-31T23:59-07:00", None, 200),
        ("2027-01-01T00:00-07:00", None, 422),
        ("2026-10-01T00:00-07:00", "2026-12-01T00:00-07:00", 200),
        ("2026-10-01T00:00-07:00", "2026-11-30T23:59-07:00", 422),
    ],
)
@pytest.mark.usefixtures("job_queue", "assignment_id")
def test_range_is_inclusive_in_the_company_time_zone(
    app, manager_client, created_at, closed_at, expected_status
):
    statement = update(Assignment).values(
        created_at=datetime.fromisoformat(created_at),
        closed_at=closed_at and datetime.fromisoformat(closed_at),
    )
    with app.app_context(), begin_transaction():
        db.session.execute(statement)

    response = request_export(
        manager_client, start_date="2026-12-01", end_date="2026-12-31"
    )

    assert response.status_code == expected_status


@pytest.mark.parametrize("is_rendered", [False, True])
@pytest.mark.parametrize(
    "build_removal",
    [build_assignment_delete, partial(build_assignment_update, client_name="Other")],
)
def test_assignment_that_leaves_the_client_meanwhile_is_omitted(
    manager_client, job_queue, build_removal, is_rendered
):
    assignment_id = create_assignment(manager_client, case_number="A-1")
    create_assignment(manager_client, case_number="A-2")
    export_id = start_export(manager_client)
    if is_rendered:
        job_queue.run_next_job()

    push_accepted(manager_client, build_removal(assignment_id))
    job_queue.run_all_jobs()

    names = download_zip(manager_client, export_id).namelist()
    assert names == ["0001-A-2.pdf", "Index.xlsx"]


@pytest.mark.usefixtures("assignment_id")
def test_reversed_range_is_rejected(manager_client):
    response = request_export(manager_client, end_date="1999-12-31")

    assert response.json["code"] == "validation_failed"


@pytest.mark.parametrize(
    ("limit_name", "expected_code"),
    [
        ("MAX_AUDIT_CASE_FILES", "export_too_large"),
        ("MAX_AUDIT_EXPORTS", "limit_exceeded"),
    ],
)
@pytest.mark.usefixtures("assignment_id")
def test_request_past_a_limit_is_rejected(
    manager_client, monkeypatch, limit_name, expected_code
):
    monkeypatch.setattr(service, limit_name, 0)

    assert request_export(manager_client).json["code"] == expected_code
