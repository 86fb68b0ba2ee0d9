"""The list of personal property that the company gives to the debtor."""

from hookline.documents.formatting import format_phone
from hookline.documents.layout import theme
from hookline.documents.layout.blocks import (
    Field,
    begin_row,
    draw_fields,
    draw_heading,
    draw_notice,
)
from hookline.documents.layout.document import Document, Paragraph, open_document
from hookline.documents.layout.theme import CONTENT_WIDTH, GAP, MARGIN
from hookline.documents.sections.asset import draw_asset
from hookline.documents.sections.letterhead import draw_closing_text, draw_letterhead
from hookline.documents.source import DocumentSource
from hookline.evidence.condition_reports import ConditionReportRecord

TITLE = "Personal property inventory"
ITEM_INDENT = 14
RECEIPT_LABELS = ("COLLECTED BY (PRINT NAME)", "SIGNATURE", "DATE")
HANDWRITING_HEIGHT = 44


def render_property_inventory(
    source: DocumentSource, report: ConditionReportRecord
) -> bytes:
    title = f"{TITLE} · {source.assignment.case_number}"
    with open_document(title, source.model_dump_json()) as document:
        draw_letterhead(document, source, TITLE)
        draw_asset(document, source, "Confidential", theme.NEUTRAL)
        draw_parties(document, source, report)
        draw_heading(document, "Property found")
        if report.personal_property:
            draw_items(document, report.property_list)
            draw_notice(document, get_collection_instructions(source), theme.NEUTRAL)
            draw_receipt(document)
        else:
            draw_notice(document, "No personal property was found.", theme.NEUTRAL)
        draw_closing_text(document, source)
        return bytes(document.output())


def draw_parties(
    document: Document, source: DocumentSource, report: ConditionReportRecord
) -> None:
    assignment = source.assignment
    listed_at = source.format_time(report.submitted_at or report.received_at)
    fields = [
        Field("Prepared for", assignment.debtor_name, assignment.address),
        Field("Listed by", source.user_names_by_id[report.created_by], listed_at),
    ]
    if recovery := assignment.recovery:
        recovered_at = f"Recovered {source.format_time(recovery.recovered_at)}"
        fields.append(Field("Taken to", recovery.storage_destination, recovered_at))
    document.y += GAP
    draw_fields(document, fields)


def draw_items(document: Document, property_list: str) -> None:
    items = [line for line in property_list.splitlines() if line.strip()]
    width = CONTENT_WIDTH - ITEM_INDENT
    for item in items or ["Property was found, but no items were listed."]:
        paragraphs = [Paragraph(item, theme.BODY)]
        top = begin_row(document, paragraphs, width)
        document.draw_circle(MARGIN + 3, top + 7, 2, theme.INK)
        document.draw_text(paragraphs, MARGIN + ITEM_INDENT, top, width)


def get_collection_instructions(source: DocumentSource) -> str:
    phone = source.company.office_phone
    contact = f"call us at {format_phone(phone)}" if phone else "contact our office"
    case_number = source.assignment.case_number
    return f"To collect your property, {contact} and give case number {case_number}."


def draw_receipt(document: Document) -> None:
    height = HANDWRITING_HEIGHT + 2 * theme.LABEL.line_height
    draw_heading(
        document, "Receipt", "To be signed when the property is collected", height
    )
    line_y = document.y + HANDWRITING_HEIGHT
    width = (CONTENT_WIDTH + GAP) / len(RECEIPT_LABELS) - GAP
    for index, label in enumerate(RECEIPT_LABELS):
        x = MARGIN + index * (width + GAP)
        document.draw_rule(line_y, x, width)
        document.draw_text([Paragraph(label, theme.LABEL)], x, line_y + 4, width)
