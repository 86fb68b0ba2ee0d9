from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import update
from sqlalchemy.exc import OperationalError

from hookline.changes.transaction import begin_company_transaction
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.imports import execution
from hookline.models.accounts import User
from hookline.models.assignments import Assignment
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    create_company_fixture,
    create_signed_in_client,
    create_user_fixture,
)
from tests.support.spreadsheets import (
    ImportDriver,
    build_csv,
    create_rows,
    create_single_row_table,
    load_assignments,
    preview_file,
)

EQUIVALENT_CASE_NUMBERS = [
    ("ab-1", "AB-1"),
    ("PEÑA-1", "pena-1"),
    ("Straße", "STRASSE"),
]


def preview_rows(client, row_count):
    return preview_file(client, build_csv(create_rows(row_count)))


def preview_case_numbers(client, *case_numbers):
    header, (_, *cells) = create_rows(1)
    rows = [[case_number, *cells] for case_number in case_numbers]
    return preview_file(client, build_csv([header, *rows]))


def test_upload_returns_columns_with_sample_values(manager_client):
    driver = ImportDriver(manager_client, build_csv(create_rows(5)))

    assert driver.sheet["row_count"] == 5
    assert driver.sheet["columns"][0] == {
        "header": "Account #",
        "sample_values": ["A-1", "A-2", "A-3"],
    }


def test_preview_counts_every_row(manager_client):
    rows = create_rows(3)
    content = build_csv([["Open orders"], *rows, rows[1], ["A-9"], ["Total", "5"]])

    preview = ImportDriver(manager_client, content).request_preview().json

    assert {name: count for name, count in preview.items() if count} == {
        "new_count": 3,
        "duplicate_count": 1,
        "same_count": 1,
        "invalid_count": 1,
        "skipped_count": 2,
    }


@pytest.mark.parametrize(
    ("status", "is_reported"), [("Paid", True), ("On hold", True), ("Active", False)]
)
def test_preview_reports_an_inactive_status_of_an_existing_assignment(
    app, manager_client, status, is_reported
):
    preview_rows(manager_client, 1).import_rows()
    (assignment,) = load_assignments(app)
    content = build_csv(create_single_row_table({"Status": status}))

    preview = preview_file(manager_client, content).answer_statuses().preview

    expected_statuses = {assignment.id: f"“{status}”"} if is_reported else {}
    assert preview["inactive_statuses"] == expected_statuses


def test_pages_list_every_row_once(manager_client):
    driver = preview_rows(manager_client, 4)

    first_page = driver.request_rows("new", limit=2).json
    last_page = driver.request_rows("new", limit=2, after_row_number=3).json

    rows = first_page["rows"] + last_page["rows"]
    assert [row["row_number"] for row in rows] == [2, 3, 4, 5]
    assert (first_page["has_more"], last_page["has_more"]) == (True, False)


def test_batch_before_confirmation_creates_nothing(app, manager_client):
    response = preview_rows(manager_client, 2).request_batch()

    assert response.status_code == 409
    assert load_assignments(app) == []


def test_confirmation_needs_a_preview(manager_client):
    driver = ImportDriver(manager_client, build_csv(create_rows(1)))

    assert driver.request_confirmation().status_code == 409


def test_new_preview_needs_a_new_confirmation(manager_client):
    driver = preview_rows(manager_client, 1)
    driver.request_confirmation()

    driver.request_preview(client_name="Other Bank")

    assert driver.request_batch().status_code == 409


def test_each_batch_imports_250_rows(manager_client):
    driver = preview_rows(manager_client, 550)
    driver.request_confirmation()

    progress = [driver.request_batch().json["imported_count"] for _ in range(4)]

    assert progress == [250, 500, 550, 550]


def test_chosen_agent_pulls_the_assignments(manager_client, agent, agent_client):
    preview_rows(manager_client, 2).import_rows(agent.id)

    assignments = agent_client.get("/sync?since=0").json["assignments"]

    assert [(item["case_number"], item["status"]) for item in assignments] == [
        ("A-1", "Open"),
        ("A-2", "Open"),
    ]


def test_agent_of_another_company_is_rejected(app, manager_client):
    foreign_agent = create_user_fixture(app, create_company_fixture(app))

    response = preview_rows(manager_client, 1).request_confirmation(foreign_agent.id)

    assert list(response.json["fields"]) == ["agent_id"]


def test_agent_deactivated_after_confirmation_gets_no_assignment(
    app, manager_client, agent
):
    driver = preview_rows(manager_client, 1)
    driver.request_confirmation(agent.id)
    with app.app_context(), begin_transaction():
        db.session.execute(update(User).filter_by(id=agent.id).values(active=False))

    response = driver.request_batch()

    assert list(response.json["fields"]) == ["agent_id"]
    assert load_assignments(app) == []


def test_second_import_of_a_file_creates_nothing(app, manager_client):
    preview_rows(manager_client, 3).import_rows()

    counts = preview_rows(manager_client, 3).import_rows()

    assert (counts["imported_count"], counts["duplicate_count"]) == (0, 3)
    assert len(load_assignments(app)) == 3


@pytest.mark.parametrize(("case_number", "variant"), EQUIVALENT_CASE_NUMBERS)
def test_existing_case_number_matches_by_collation(
    app, manager_client, case_number, variant
):
    preview_case_numbers(manager_client, case_number).import_rows()

    [row] = preview_case_numbers(manager_client, variant).list_rows("duplicate")

    assert row["field_values"]["case_number"] == variant
    assert row["issues"][0]["reason"] == "already_exists"
    assert row["issues"][0]["assignment_id"] == load_assignments(app)[0].id


@pytest.mark.parametrize(("case_number", "variant"), EQUIVALENT_CASE_NUMBERS)
def test_repeated_case_number_matches_by_collation(
    manager_client, case_number, variant
):
    driver = preview_case_numbers(manager_client, case_number, "X-1", variant)

    [row] = driver.list_rows("duplicate")

    assert row["row_number"] == 4
    assert row["issues"][0]["reason"] == "repeated_in_file"
    assert row["issues"][0]["related_row_number"] == 2


def test_invalid_row_does_not_make_its_corrected_copy_a_duplicate(manager_client):
    header, invalid_row = create_single_row_table({"Year": "1900"})
    _, valid_row = create_single_row_table({"Year": "2019"})

    driver = preview_file(manager_client, build_csv([header, invalid_row, valid_row]))

    assert [row["row_number"] for row in driver.list_rows("new")] == [3]


def test_case_number_of_a_deleted_assignment_is_new(app, manager_client):
    preview_rows(manager_client, 1).import_rows()
    with app.app_context(), begin_transaction():
        db.session.execute(update(Assignment).values(deleted_at=get_current_time()))

    assert preview_rows(manager_client, 1).import_rows()["imported_count"] == 1


def test_case_number_of_another_company_is_new(manager_client, foreign_manager_client):
    preview_rows(foreign_manager_client, 1).import_rows()

    assert preview_rows(manager_client, 1).import_rows()["imported_count"] == 1


def test_case_number_reserved_after_the_preview_becomes_a_duplicate(manager_client):
    driver = preview_rows(manager_client, 3)
    preview_case_numbers(manager_client, "a-2").import_rows()

    counts = driver.import_rows()

    assert counts["imported_count"] == 2
    assert driver.list_reasons("duplicate") == [(3, "already_exists")]


def test_overlapping_batches_import_each_row_once(app, manager, manager_client):
    driver = preview_rows(manager_client, 450)
    driver.request_confirmation()
    clients = [create_signed_in_client(app, manager) for _ in range(4)]

    responses = run_concurrently(
        lambda client: client.post(f"{driver.url}/batches"), clients
    )

    assert [response.json["duplicate_count"] for response in responses] == [0] * 4
    assert len(load_assignments(app)) == 450


def test_batch_that_fails_before_its_commit_is_repeated(
    app, manager_client, monkeypatch
):
    driver = preview_rows(manager_client, 3)
    driver.request_confirmation()
    create_batch = execution.create_batch

    def create_batch_and_fail(*arguments):
        create_batch(*arguments)
        raise OperationalError("COMMIT", None, ConnectionError("connection lost"))

    with monkeypatch.context() as patch:
        patch.setattr(execution, "create_batch", create_batch_and_fail)
        assert driver.request_batch().status_code == 503

    assert driver.request_batch().json["imported_count"] == 3
    assert len(load_assignments(app)) == 3


def test_another_server_process_continues_an_import(
    manager, manager_client, create_app_variant
):
    driver = preview_rows(manager_client, 2)

    driver.client = create_signed_in_client(create_app_variant(), manager)

    assert driver.import_rows()["imported_count"] == 2


def test_upload_and_preview_do_not_need_the_company_lock(app, company, manager_client):
    with (
        ThreadPoolExecutor() as executor,
        app.app_context(),
        begin_company_transaction(company.id),
    ):
        driver = executor.submit(preview_rows, manager_client, 1).result()

    assert len(driver.list_rows("new")) == 1
