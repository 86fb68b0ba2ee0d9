"""A titled grid of captioned images."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from io import BytesIO

from PIL import Image

from hookline.documents.layout import theme
from hookline.documents.layout.blocks import draw_heading
from hookline.documents.layout.document import Box, Document, Paragraph
from hookline.documents.layout.theme import CONTENT_WIDTH, GAP, MARGIN

COLUMN_COUNT = 3
FIGURE_WIDTH = (CONTENT_WIDTH + GAP) / COLUMN_COUNT - GAP
CAPTION_GAP = 5
MISSING_IMAGE_STYLE = replace(theme.DETAIL, weight=600, colour=theme.WARNING.foreground)


@dataclass(frozen=True)
class Figure:
    jpeg: bytes | None
    # Printed if `jpeg` is None.
    placeholder_text: str
    caption: list[Paragraph]


@dataclass(frozen=True)
class FrameStyle:
    min_height: float
    max_height: float
    background: str


def draw_figure_section(
    document: Document,
    title: str,
    figures: Sequence[Figure],
    frame: FrameStyle,
    detail: str = "",
) -> None:
    for start_index in range(0, len(figures), COLUMN_COUNT):
        row = figures[start_index : start_index + COLUMN_COUNT]
        image_height = max(get_frame_height(figure, frame) for figure in row)
        caption_height = max(
            document.measure_height(figure.caption, FIGURE_WIDTH) for figure in row
        )
        row_height = image_height + caption_height + 2 * CAPTION_GAP
        if start_index == 0:
            draw_heading(document, title, detail, GAP + row_height)
        document.y += GAP
        top = document.reserve_height(row_height)
        for column_index, figure in enumerate(row):
            x = MARGIN + column_index * (FIGURE_WIDTH + GAP)
            draw_image(document, figure, frame, Box(x, top, FIGURE_WIDTH, image_height))
            caption_top = top + image_height + CAPTION_GAP
            document.draw_text(figure.caption, x, caption_top, FIGURE_WIDTH)
        document.y = top + row_height


def get_frame_height(figure: Figure, frame: FrameStyle) -> float:
    if figure.jpeg is None:
        return frame.min_height
    width, height = Image.open(BytesIO(figure.jpeg)).size
    return min(max(FIGURE_WIDTH * height / width, frame.min_height), frame.max_height)


def draw_image(document: Document, figure: Figure, frame: FrameStyle, box: Box) -> None:
    """Fit the whole image inside `box`: evidence is never cropped."""
    background = frame.background if figure.jpeg else theme.WARNING.background
    document.set_fill_color(background)
    document.rect(*box, style="F")
    if figure.jpeg:
        document.image(BytesIO(figure.jpeg), *box, keep_aspect_ratio=True)
    else:
        document.draw_centered_text(
            Paragraph(figure.placeholder_text, MISSING_IMAGE_STYLE), box
        )
