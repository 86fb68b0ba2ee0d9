import io

from flask import Response, send_file

from hookline.access.authentication import get_current_user
from hookline.access.blueprints import create_manager_blueprint
from hookline.api.responses import describe_file_response
from hookline.exports.service import AssignmentExportRequest, create_export
from hookline.exports.workbook import XLSX_MEDIA_TYPE

blueprint = create_manager_blueprint("exports")


@blueprint.post(
    "/exports/assignments", responses={200: describe_file_response(XLSX_MEDIA_TYPE)}
)
def export_assignments(body: AssignmentExportRequest) -> Response:
    """Return `assignment_ids` in that order, then the archive's matches, as XLSX."""
    content = create_export(get_current_user(), body)
    return send_file(
        io.BytesIO(content),
        XLSX_MEDIA_TYPE,
        as_attachment=True,
        download_name="assignments.xlsx",
    )
