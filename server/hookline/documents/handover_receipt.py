"""The receipt for a vehicle that has left a lot."""

from hookline.access.visibility import require_manager
from hookline.aggregates.schemas import AssignmentAggregate
from hookline.blocking import run_in_child_process
from hookline.documents.property import omit_property
from hookline.documents.rendering import render_document
from hookline.documents.service import (
    NothingToReportError,
    PdfFile,
    load_document_source,
)
from hookline.documents.source import DocumentSource, select_photo_files
from hookline.lots.handovers import HandoverRecord
from hookline.media.storage import convert_storage_errors
from hookline.models.accounts import User


def create_handover_receipt(
    user: User, assignment_id: str, handover_id: str | None
) -> PdfFile:
    require_manager(user)
    source = load_document_source(user, assignment_id)
    assignment = source.assignment
    handovers = [row for row in assignment.handovers if handover_id in (None, row.id)]
    if not handovers:
        raise NothingToReportError(assignment_id, "such handover")
    handover = handovers[-1]
    if handover.recipient_type != "debtor":
        source = omit_property(source)
    with convert_storage_errors():
        content = run_in_child_process(render_handover_receipt, source, handover)
    return PdfFile(f"release-receipt-{assignment.case_number}.pdf", content)


def render_handover_receipt(source: DocumentSource, handover: HandoverRecord) -> bytes:
    assignment = source.assignment
    event = next(row for row in assignment.custody_events if row.id == handover.id)
    authorizations_by_id = {row.id: row for row in assignment.release_authorizations}
    photos = [row for row in source.get_asset_photos() if row.id in handover.photo_ids]
    printed_ids = {handover.signature_photo_id, *(photo.id for photo in photos)}
    return render_document(
        "handover_receipt.html.jinja",
        source,
        select_photo_files(source, printed_ids).load_jpegs_by_photo_id(),
        handover=handover,
        event=event,
        authorization=authorizations_by_id.get(handover.authorization_id),
        lot=next(lot for lot in source.company.lots if lot.id == event.storage_lot_id),
        photos=photos,
        held_item_count=count_items_held_at(assignment, handover),
    )


def count_items_held_at(
    assignment: AssignmentAggregate, handover: HandoverRecord
) -> int:
    """A later collection does not change the receipt."""
    ended_ids = {
        item_id
        for row in assignment.property_dispositions
        if row.received_at <= handover.received_at
        for item_id in row.item_ids
    }
    return sum(item.id not in ended_ids for item in assignment.property_items)
