"""Start audit exports, and read their ZIP files."""

from io import BytesIO
from zipfile import ZipFile

from hookline.audit_exports.files import get_zip_path, replace_file
from hookline.audit_exports.steps import RETENTION_PERIOD
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.models.audit_exports import AuditExport
from tests.support.sync import find_client_id

ALL_DATES = {"start_date": "2000-01-01", "end_date": "2999-12-31"}


def create_ready_export_fixture(app, company_id, client_id):
    """Return the id of an export with an empty file, without rendering a PDF."""
    export = AuditExport(
        company_id=company_id,
        client_id=client_id,
        state="ready",
        total_count=0,
        expires_at=get_current_time() + RETENTION_PERIOD,
        **ALL_DATES,
    )
    with app.app_context():
        with begin_transaction():
            db.session.add(export)
        with replace_file(get_zip_path(export.id)) as path:
            path.touch()
    return export.id


def request_export(manager_client, client_name="Mesa Credit Union", **dates):
    client_id = find_client_id(manager_client, client_name)
    body = {"client_id": client_id} | ALL_DATES | dates
    return manager_client.post("/audit-exports", json=body)


def start_export(manager_client, **fields):
    response = request_export(manager_client, **fields)
    assert response.status_code == 200, response.text
    return response.json["id"]


def list_exports(manager_client):
    return manager_client.get("/audit-exports").json["audit_exports"]


def request_zip(manager_client, export_id):
    return manager_client.get(f"/audit-exports/{export_id}/file", buffered=True)


def download_zip(manager_client, export_id):
    response = request_zip(manager_client, export_id)
    assert response.status_code == 200, response.text
    return ZipFile(BytesIO(response.data))
