from datetime import timedelta

import pytest
from sqlalchemy import func, select

from hookline.database import db
from hookline.imports.staging import (
    IMPORT_LIFETIME,
    MAX_STAGED_IMPORTS_PER_USER,
    purge_expired_imports,
)
from hookline.models.imports import (
    ImportPreviewRow,
    ImportSourceChunk,
    SpreadsheetImport,
)
from tests.support.factories import (
    create_company_fixture,
    create_signed_in_client,
    create_user_fixture,
)
from tests.support.spreadsheets import (
    ImportDriver,
    build_csv,
    create_rows,
    load_assignments,
    preview_file,
    upload_file,
)

CONTENT = build_csv(create_rows(1))


def count_staged_records(app):
    with app.app_context():
        return [
            db.session.scalar(select(func.count()).select_from(model))
            for model in (SpreadsheetImport, ImportSourceChunk, ImportPreviewRow)
        ]


def collect_route_statuses(driver):
    responses = [
        driver.client.get(driver.url),
        driver.request_preview(),
        driver.request_rows("new"),
        driver.request_confirmation(),
        driver.request_batch(),
        driver.client.delete(driver.url),
    ]
    return {response.status_code for response in responses}


def test_agent_cannot_upload(agent_client):
    assert upload_file(agent_client, CONTENT).status_code == 403


def test_agent_cannot_use_an_import(manager_client, agent_client):
    driver = preview_file(manager_client, CONTENT)

    driver.client = agent_client

    assert collect_route_statuses(driver) == {403}


@pytest.mark.parametrize("is_same_company", [True, False])
def test_another_manager_cannot_use_an_import(
    app, company, manager_client, is_same_company
):
    driver = preview_file(manager_client, CONTENT)
    other_company = company if is_same_company else create_company_fixture(app)
    other_manager = create_user_fixture(app, other_company, "manager")

    driver.client = create_signed_in_client(app, other_manager)

    assert collect_route_statuses(driver) == {404}


def test_malformed_id_is_not_found(manager_client):
    assert manager_client.get("/imports/é").status_code == 404


def test_expired_import_is_not_found(manager_client, advance_time):
    driver = preview_file(manager_client, CONTENT)
    advance_time(IMPORT_LIFETIME - timedelta(hours=1))
    # This request also keeps the session from expiring.
    assert manager_client.get(driver.url).status_code == 200

    advance_time(timedelta(hours=1))

    assert collect_route_statuses(driver) == {404}


@pytest.mark.parametrize(
    ("age", "expected_counts"),
    [(IMPORT_LIFETIME, [0, 0, 0]), (timedelta(hours=1), [1, 1, 1])],
)
def test_purge_deletes_only_expired_rows(
    app, manager_client, advance_time, age, expected_counts
):
    preview_file(manager_client, CONTENT)
    advance_time(age)

    with app.app_context():
        purge_expired_imports()

    assert count_staged_records(app) == expected_counts


def test_deletion_removes_staged_rows_and_keeps_assignments(app, manager_client):
    driver = preview_file(manager_client, CONTENT)
    driver.import_rows()

    response = manager_client.delete(driver.url)

    assert response.status_code == 204
    assert count_staged_records(app) == [0, 0, 0]
    assert len(load_assignments(app)) == 1


def test_upload_past_the_limit_deletes_the_oldest_import(manager_client):
    upload_count = MAX_STAGED_IMPORTS_PER_USER + 1

    drivers = [ImportDriver(manager_client, CONTENT) for _ in range(upload_count)]

    statuses = [manager_client.get(driver.url).status_code for driver in drivers]
    assert statuses == [404] + [200] * MAX_STAGED_IMPORTS_PER_USER
