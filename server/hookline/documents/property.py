"""The debtor's personal property: its own document, and its omission from others."""

from dataclasses import dataclass
from datetime import datetime

from hookline.aggregates.schemas import AssignmentAggregate
from hookline.documents.rendering import render_document
from hookline.documents.source import DocumentSource, select_photo_files
from hookline.evidence.condition_reports import ConditionReportRecord
from hookline.models.assignments import Assignment

PROPERTY_TABLES = ("property_inventories", "property_items", "property_dispositions")


@dataclass(frozen=True)
class PropertyListing:
    author_id: str
    listed_at: datetime
    is_replacement: bool
    # Set until an inventory replaces the condition report's list.
    report: ConditionReportRecord | None = None


def omit_property(source: DocumentSource) -> DocumentSource:
    """Return the source for a client's document, which has no record of property."""
    assignment = source.assignment
    disposition_photo_ids = {row.photo_id for row in assignment.property_dispositions}
    photos = [
        photo
        for photo in assignment.photos
        if photo.photo_type != "property" and photo.id not in disposition_photo_ids
    ]
    changes = {
        **{table: [] for table in PROPERTY_TABLES},
        "photos": photos,
        "condition_reports": [
            report.model_copy(update={"property_list": ""})
            for report in assignment.condition_reports
        ],
        "timeline_notes": [
            note
            for note in assignment.timeline_notes
            if note.source_table not in PROPERTY_TABLES
        ],
    }
    return select_photo_files(source, {photo.id for photo in photos}).model_copy(
        update={"assignment": assignment.model_copy(update=changes)}
    )


def find_property_listing(source: DocumentSource) -> PropertyListing | None:
    inventories = source.assignment.property_inventories
    items = source.assignment.property_items
    reports = source.get_submitted_reports()
    if inventories:
        inventory = inventories[-1]
        return PropertyListing(inventory.created_by, inventory.taken_at, bool(reports))
    if items:
        return PropertyListing(items[0].created_by, items[0].received_at, bool(reports))
    if not reports:
        return None
    report = reports[-1]
    listed_at = report.submitted_at or report.received_at
    return PropertyListing(report.created_by, listed_at, len(reports) > 1, report)


def find_inventory_lot_id(assignment: Assignment | AssignmentAggregate) -> str | None:
    """Return where the vehicle was when its first item was listed, or first arrived."""
    events = [row for row in assignment.custody_events if row.event_type == "check_in"]
    if not events or not assignment.property_items:
        return None
    listed_at = assignment.property_items[0].received_at
    earlier_events = [event for event in events if event.received_at <= listed_at]
    return (earlier_events[-1] if earlier_events else events[0]).storage_lot_id


def render_property_inventory(
    source: DocumentSource, listing: PropertyListing
) -> bytes:
    assignment = source.assignment
    dispositions = assignment.property_dispositions
    ended_ids = {item_id for row in dispositions for item_id in row.item_ids}
    signature_ids = {
        row.photo_id
        for row in dispositions
        if row.outcome == "returned" and row.photo_id
    }
    lot_id = find_inventory_lot_id(assignment)
    return render_document(
        "property_inventory.html.jinja",
        source,
        select_photo_files(source, signature_ids).load_jpegs_by_photo_id(),
        listing=listing,
        held_items=[
            row for row in assignment.property_items if row.id not in ended_ids
        ],
        dispositions=[row for row in dispositions if row.outcome != "voided"],
        lot=next((lot for lot in source.company.lots if lot.id == lot_id), None),
    )
