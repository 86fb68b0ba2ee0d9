"""The voluntary surrender form: the latest signature that has a statement."""

from hookline.blocking import run_in_child_process
from hookline.documents.rendering import render_document
from hookline.documents.service import (
    NothingToReportError,
    PdfFile,
    load_document_source,
)
from hookline.documents.source import DocumentSource, select_photo_files
from hookline.evidence.signatures import SignatureRecord
from hookline.media.storage import convert_storage_errors
from hookline.models.accounts import User


def create_surrender_form(user: User, assignment_id: str) -> PdfFile:
    source = load_document_source(user, assignment_id)
    assignment = source.assignment
    signatures = [row for row in assignment.signatures if row.surrender_statement]
    if not signatures:
        raise NothingToReportError(assignment_id, "surrender form")
    with convert_storage_errors():
        content = run_in_child_process(render_surrender_form, source, signatures[-1])
    return PdfFile(f"surrender-form-{assignment.case_number}.pdf", content)


def render_surrender_form(source: DocumentSource, signature: SignatureRecord) -> bytes:
    return render_document(
        "surrender_form.html.jinja",
        source,
        select_photo_files(source, {signature.image_photo_id}).load_jpegs_by_photo_id(),
        signature=signature,
    )
