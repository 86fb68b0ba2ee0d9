"""The asset's name and identifiers."""

from hookline.assignments.asset_description import describe_asset
from hookline.documents.formatting import format_enum
from hookline.documents.layout import theme
from hookline.documents.layout.blocks import Field, create_line, draw_fields, draw_pill
from hookline.documents.layout.document import Document
from hookline.documents.source import DocumentSource

PILL_COLUMN_WIDTH = 100


def draw_asset(
    document: Document, source: DocumentSource, pill_text: str, pill_tone: theme.Tone
) -> None:
    assignment = source.assignment
    top = document.y + 16
    draw_pill(document, pill_text, pill_tone, theme.CONTENT_RIGHT, top + 6, size=10)
    title = create_line(describe_asset(assignment), theme.TITLE)
    document.draw_text(
        [title], theme.MARGIN, top, theme.CONTENT_WIDTH - PILL_COLUMN_WIDTH
    )

    fields = [
        Field(label, value, style=theme.IDENTIFIER, column_span=column_span)
        for label, value, column_span in (
            ("VIN", assignment.vin, 1.8),
            ("Serial number", assignment.serial_number, 1.5),
            ("Plate", assignment.plate, 1.1),
        )
        if value
    ]
    if assignment.colour:
        fields.append(Field("Colour", assignment.colour))
    fields.append(Field("Type", format_enum(assignment.asset_type)))
    draw_fields(document, fields, is_inset=True)
