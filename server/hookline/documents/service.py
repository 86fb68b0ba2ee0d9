"""Load an assignment's data, then render its document off the event loop."""

from dataclasses import dataclass
from http import HTTPStatus

from sqlalchemy import select

from hookline.access.visibility import require_manager, select_visible_users
from hookline.accounts.companies import CompanyRecord
from hookline.aggregates.reads import get_assignment_aggregate
from hookline.aggregates.schemas import AssignmentAggregate
from hookline.api.errors import ApiError
from hookline.blocking import run_in_child_process
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.documents.property import (
    find_property_listing,
    render_property_inventory,
)
from hookline.documents.redaction import redact_for_client
from hookline.documents.rendering import render_recovery_report
from hookline.documents.source import DocumentSource, PhotoFile
from hookline.documents.voided_evidence import omit_voided_evidence
from hookline.media.storage import convert_storage_errors, get_photo_paths
from hookline.models.accounts import Company, User
from hookline.models.evidence import Photo


@dataclass(frozen=True)
class PdfFile:
    name: str
    content: bytes


class NothingToReportError(ApiError):
    def __init__(self, assignment_id: str, missing_record: str) -> None:
        message = f"assignment {assignment_id} has no {missing_record}"
        super().__init__("nothing_to_report", message, status=HTTPStatus.CONFLICT)


def create_recovery_report(
    user: User, assignment_id: str, include_internal_notes: bool
) -> PdfFile:
    source = load_document_source(user, assignment_id, include_internal_notes)
    recovery = source.assignment.recovery
    if recovery is None:
        raise NothingToReportError(assignment_id, "recovery")
    source = omit_voided_evidence(redact_for_client(source))
    with convert_storage_errors():
        content = run_in_child_process(render_recovery_report, source, recovery)
    return PdfFile(f"recovery-report-{source.assignment.case_number}.pdf", content)


def create_property_inventory(user: User, assignment_id: str) -> PdfFile:
    source = load_document_source(user, assignment_id)
    listing = find_property_listing(source)
    if listing is None:
        raise NothingToReportError(
            assignment_id, "inventory or submitted condition report"
        )
    with convert_storage_errors():
        content = run_in_child_process(render_property_inventory, source, listing)
    return PdfFile(f"property-inventory-{source.assignment.case_number}.pdf", content)


def load_document_source(
    user: User, assignment_id: str, include_internal_notes: bool = False
) -> DocumentSource:
    if include_internal_notes:
        require_manager(user)
    # Ending the transaction frees the database connection during the rendering.
    with begin_transaction():
        assignment = get_assignment_aggregate(user, assignment_id)
        company = db.session.get_one(Company, user.company_id)
        return DocumentSource(
            company=CompanyRecord.model_validate(company),
            assignment=assignment,
            user_names_by_id={
                member.id: member.display_name
                for member in db.session.scalars(select_visible_users(user))
            },
            photo_files_by_id=load_photo_files(assignment),
            generated_at=get_current_time(),
            include_internal_notes=include_internal_notes,
        )


def load_photo_files(assignment: AssignmentAggregate) -> dict[str, PhotoFile]:
    statement = select(Photo).filter_by(
        company_id=assignment.company_id, assignment_id=assignment.id, withdrawn_at=None
    )
    return {
        photo.id: PhotoFile(
            path=get_photo_paths(photo.company_id, photo.remote_id).full,
            sha256=photo.sha256,
        )
        for photo in db.session.scalars(statement)
        if photo.remote_id and photo.sha256
    }
