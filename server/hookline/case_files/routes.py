from flask import Response

from hookline.access.authentication import get_current_user
from hookline.access.blueprints import create_manager_blueprint
from hookline.assignments.schemas import AssignmentPath
from hookline.blocking import run_in_child_process
from hookline.case_files.rendering import render_case_file
from hookline.case_files.source import load_case_file_source
from hookline.documents.routes import PDF_RESPONSES, send_pdf
from hookline.documents.service import PdfFile
from hookline.media.storage import convert_storage_errors

blueprint = create_manager_blueprint("case_files")


@blueprint.get("/assignments/<assignment_id>/case-file", responses=PDF_RESPONSES)
def download_case_file(path: AssignmentPath) -> Response:
    """Return the client's record of an assignment in any status."""
    source = load_case_file_source(get_current_user(), path.assignment_id)
    with convert_storage_errors():
        content = run_in_child_process(render_case_file, source)
    name = f"case-file-{source.assignment.client_reference}.pdf"
    return send_pdf(PdfFile(name, content))
