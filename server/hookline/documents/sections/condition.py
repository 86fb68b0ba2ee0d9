"""A submitted condition report, without its confidential property list."""

from hookline.documents.layout import theme
from hookline.documents.layout.blocks import (
    Field,
    draw_fields,
    draw_heading,
    draw_paragraphs,
)
from hookline.documents.layout.document import Document, Paragraph
from hookline.documents.sections.damage import PANEL_HEIGHT, draw_damage
from hookline.documents.source import DocumentSource
from hookline.evidence.condition_reports import ConditionReportRecord

UNREADABLE_GAUGE_TEXT = "Could not be read"
READINGS_AND_FIRST_ROW_HEIGHT = 110


def draw_condition(
    document: Document,
    source: DocumentSource,
    report: ConditionReportRecord,
    title: str,
) -> None:
    submitted_at = source.format_time(report.submitted_at or report.received_at)
    diagram_height = PANEL_HEIGHT if report.damage_items else 0
    content_height = READINGS_AND_FIRST_ROW_HEIGHT + diagram_height
    draw_heading(document, title, f"Submitted {submitted_at}", content_height)
    odometer, fuel_pct = report.odometer, report.fuel_pct
    readings = [
        Field(
            "Odometer",
            UNREADABLE_GAUGE_TEXT if odometer is None else f"{odometer:,} mi",
        ),
        Field("Fuel", UNREADABLE_GAUGE_TEXT if fuel_pct is None else f"{fuel_pct}%"),
        Field("Keys", "Present" if report.keys_present else "Not present"),
        Field(
            "Personal property",
            "Listed separately" if report.personal_property else "None found",
        ),
    ]
    draw_fields(document, readings, is_inset=True)
    draw_damage(document, source, report.damage_items)
    if report.notes:
        draw_paragraphs(
            document,
            [Paragraph("NOTES", theme.LABEL), Paragraph(report.notes, theme.BODY)],
        )
