from io import BytesIO

from flask import Response, send_file
from flask_openapi3.types import ResponseDict
from pydantic import Field
from werkzeug.utils import secure_filename

from hookline.access.authentication import get_current_user
from hookline.access.blueprints import create_authenticated_blueprint
from hookline.api.errors import ErrorResponse
from hookline.api.responses import describe_file_response
from hookline.api.schema_types import QuerySchema, RecordId
from hookline.assignments.schemas import AssignmentPath
from hookline.documents.handover_receipt import create_handover_receipt
from hookline.documents.service import (
    PdfFile,
    create_property_inventory,
    create_recovery_report,
)
from hookline.documents.surrender_form import create_surrender_form

PDF_MEDIA_TYPE = "application/pdf"
PDF_RESPONSES: ResponseDict = {
    200: describe_file_response(PDF_MEDIA_TYPE),
    409: ErrorResponse,
    503: ErrorResponse,
}

blueprint = create_authenticated_blueprint("documents")


class RecoveryReportQuery(QuerySchema):
    include_internal_notes: bool = Field(default=False, description="Managers only.")


class HandoverReceiptQuery(QuerySchema):
    handover_id: RecordId | None = Field(default=None, description="Default: the last.")


@blueprint.get("/assignments/<assignment_id>/recovery-report", responses=PDF_RESPONSES)
def download_recovery_report(
    path: AssignmentPath, query: RecoveryReportQuery
) -> Response:
    """Return the client's report of a recovered assignment."""
    pdf_file = create_recovery_report(
        get_current_user(), path.assignment_id, query.include_internal_notes
    )
    return send_pdf(pdf_file)


@blueprint.get(
    "/assignments/<assignment_id>/property-inventory", responses=PDF_RESPONSES
)
def download_property_inventory(path: AssignmentPath) -> Response:
    """Return the debtor's property list, from the inventory or latest report."""
    return send_pdf(create_property_inventory(get_current_user(), path.assignment_id))


@blueprint.get("/assignments/<assignment_id>/surrender-form", responses=PDF_RESPONSES)
def download_surrender_form(path: AssignmentPath) -> Response:
    """Return the latest signed form of a voluntary surrender."""
    return send_pdf(create_surrender_form(get_current_user(), path.assignment_id))


@blueprint.get("/assignments/<assignment_id>/handover-receipt", responses=PDF_RESPONSES)
def download_handover_receipt(
    path: AssignmentPath, query: HandoverReceiptQuery
) -> Response:
    """Return, to a manager, the signed receipt for a vehicle that has left a lot."""
    user = get_current_user()
    return send_pdf(
        create_handover_receipt(user, path.assignment_id, query.handover_id)
    )


def send_pdf(pdf_file: PdfFile) -> Response:
    return send_file(
        BytesIO(pdf_file.content),
        mimetype=PDF_MEDIA_TYPE,
        as_attachment=True,
        download_name=secure_filename(pdf_file.name),
    )
