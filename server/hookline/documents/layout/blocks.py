"""Full-width blocks that the sections share."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from fpdf import Align

from hookline.documents.layout import theme
from hookline.documents.layout.document import Box, Document, Paragraph
from hookline.documents.layout.theme import CONTENT_WIDTH, GAP, MARGIN, TextStyle, Tone

SECTION_GAP = 18
HEADING_HEIGHT = 23
CELL_PADDING = 9
ROW_PADDING = 8
# A taller row may break across pages.
MAX_UNBROKEN_ROW_HEIGHT = 90


@dataclass(frozen=True)
class Field:
    label: str
    value: str
    detail: str = ""
    style: TextStyle = theme.VALUE
    column_span: float = 1

    def get_paragraphs(self) -> list[Paragraph]:
        return [
            Paragraph(self.label.upper(), theme.LABEL),
            create_line(self.value, self.style),
            create_line(self.detail, theme.CAPTION),
        ]


def create_line(text: str, style: TextStyle) -> Paragraph:
    """Drop line breaks, so that a short value always fits on one page."""
    return Paragraph(" ".join(text.split()), style)


def draw_heading(
    document: Document, title: str, detail: str = "", content_height: float = 110
) -> None:
    """Keep the heading on the same page as `content_height` of what follows."""
    document.y += SECTION_GAP
    top = document.reserve_height(HEADING_HEIGHT + content_height)
    document.draw_text([Paragraph(title, theme.HEADING)], MARGIN, top, CONTENT_WIDTH)
    caption = Paragraph(detail, theme.CAPTION)
    document.draw_text([caption], MARGIN, top + 5, CONTENT_WIDTH, Align.R)
    document.y = top + HEADING_HEIGHT
    document.draw_rule(document.y)


def draw_fields(
    document: Document, fields: Sequence[Field], *, is_inset: bool = False
) -> None:
    """Draw one row of labelled values."""
    padding = CELL_PADDING if is_inset else 0
    column_pitch = (CONTENT_WIDTH + GAP) / sum(field.column_span for field in fields)
    widths = [column_pitch * field.column_span - GAP for field in fields]
    height = 2 * padding + max(
        document.measure_height(field.get_paragraphs(), width - 2 * padding)
        for field, width in zip(fields, widths, strict=True)
    )
    document.y += GAP
    top = document.reserve_height(height)
    x: float = MARGIN
    for field, width in zip(fields, widths, strict=True):
        if is_inset:
            document.draw_box(Box(x, top, width, height), theme.STONE)
        document.draw_text(
            field.get_paragraphs(), x + padding, top + padding, width - 2 * padding
        )
        x += width + GAP
    document.y = top + height


def begin_row(
    document: Document, paragraphs: Sequence[Paragraph], width: float
) -> float:
    """Return the top of a list row. Draw `paragraphs` last: they may change page."""
    height = document.measure_height(paragraphs, width)
    document.y += ROW_PADDING
    return document.reserve_height(min(height, MAX_UNBROKEN_ROW_HEIGHT) + ROW_PADDING)


def draw_pill(
    document: Document, text: str, tone: Tone, right: float, top: float, size: float = 8
) -> None:
    paragraph = Paragraph(text, TextStyle(size, weight=600, colour=tone.foreground))
    width = document.measure_width(paragraph) + 2 * size
    box = Box(right - width, top, width, 2 * size)
    document.draw_box(box, tone.background, radius=size - 0.1)
    document.draw_centered_text(paragraph, box)


def draw_notice(document: Document, text: str, tone: Tone) -> None:
    paragraphs = [Paragraph(text, replace(theme.DETAIL, colour=tone.foreground))]
    text_width = CONTENT_WIDTH - 2 * CELL_PADDING
    height = document.measure_height(paragraphs, text_width) + 2 * CELL_PADDING
    document.y += GAP
    top = document.reserve_height(height)
    document.draw_box(Box(MARGIN, top, CONTENT_WIDTH, height), tone.background)
    document.draw_text(
        paragraphs, MARGIN + CELL_PADDING, top + CELL_PADDING, text_width
    )
    document.y = top + height


def draw_paragraphs(document: Document, paragraphs: Sequence[Paragraph]) -> None:
    document.y += ROW_PADDING
    top = begin_row(document, paragraphs, CONTENT_WIDTH)
    document.draw_text(paragraphs, MARGIN, top, CONTENT_WIDTH)
