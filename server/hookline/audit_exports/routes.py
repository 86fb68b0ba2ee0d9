from http import HTTPStatus

from flask import Response, send_file

from hookline.access.authentication import get_current_user
from hookline.access.blueprints import create_manager_blueprint
from hookline.api.errors import NotFoundError
from hookline.api.responses import create_json_response, describe_file_response
from hookline.audit_exports import service
from hookline.audit_exports.files import get_zip_path
from hookline.audit_exports.schemas import (
    AuditExportPath,
    AuditExportRecord,
    AuditExportRequest,
    AuditExportsResponse,
)

ZIP_MEDIA_TYPE = "application/zip"

blueprint = create_manager_blueprint("audit_exports")


@blueprint.get("/audit-exports", responses={200: AuditExportsResponse})
def list_audit_exports() -> Response:
    """List the company's unexpired exports with their progress, newest first."""
    body = {"audit_exports": service.list_exports(get_current_user())}
    return create_json_response(AuditExportsResponse.model_validate(body))


@blueprint.post("/audit-exports", responses={200: AuditExportRecord})
def start_audit_export(body: AuditExportRequest) -> Response:
    """Start a ZIP of the client's assignments that were unclosed during the range."""
    export = service.start_export(get_current_user(), body)
    return create_json_response(AuditExportRecord.model_validate(export))


@blueprint.get(
    "/audit-exports/<audit_export_id>/file",
    responses={200: describe_file_response(ZIP_MEDIA_TYPE)},
)
def download_audit_export(path: AuditExportPath) -> Response:
    """Return the ZIP of a ready export."""
    export = service.get_export(get_current_user(), path.audit_export_id)
    zip_path = get_zip_path(export.id)
    if export.state != "ready" or not zip_path.exists():
        raise NotFoundError("audit_exports", export.id)
    name = f"audit-{export.start_date}-{export.end_date}.zip"
    return send_file(zip_path, ZIP_MEDIA_TYPE, as_attachment=True, download_name=name)


@blueprint.delete("/audit-exports/<audit_export_id>", responses={204: None})
def delete_audit_export(path: AuditExportPath) -> Response:
    """Cancel a running export or delete a finished one, with its files."""
    service.delete_export(get_current_user(), path.audit_export_id)
    return Response(status=HTTPStatus.NO_CONTENT)
