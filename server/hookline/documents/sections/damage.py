"""The damage diagram and its numbered list."""

from collections.abc import Sequence
from dataclasses import replace
from pathlib import Path

from hookline.documents.formatting import format_enum, join_details
from hookline.documents.layout import theme
from hookline.documents.layout.blocks import (
    begin_row,
    create_line,
    draw_notice,
    draw_pill,
)
from hookline.documents.layout.document import Box, Document, Paragraph
from hookline.documents.layout.theme import CONTENT_RIGHT, CONTENT_WIDTH, GAP, MARGIN
from hookline.documents.sections.photos import get_photo_numbers
from hookline.documents.source import DocumentSource
from hookline.evidence.condition_reports import DamageItemRecord
from hookline.models.evidence import DamageSeverity

DIAGRAM_PATHS_BY_ASSET_TYPE = {
    "car": Path(__file__).with_name("car_top_view.svg"),
    "truck": Path(__file__).with_name("truck_top_view.svg"),
}
DIAGRAM_WIDTH = 300
DIAGRAM_HEIGHT = 140
PANEL_HEIGHT = DIAGRAM_HEIGHT + 2 * GAP
MARKER_RADIUS = 7.5
MARKER_PITCH = 15
# More markers would cover the next area; the list still has every item.
MAX_MARKERS_PER_AREA = 3
MARKER_STYLE = replace(theme.CAPTION, weight=700, colour=theme.WHITE)
TEXT_X = MARGIN + 24
TEXT_WIDTH = CONTENT_WIDTH - 100

# In the diagram's coordinates: the front is at the left, the driver's side below.
POSITIONS_BY_AREA = {
    "Front bumper": (15, 70),
    "Hood": (56, 70),
    "Windshield": (102, 70),
    "Roof": (150, 70),
    "Rear window": (195, 70),
    "Trunk or bed": (243, 70),
    "Rear bumper": (285, 70),
    "Left front fender": (62, 116),
    "Left front door": (122, 116),
    "Left rear door": (176, 116),
    "Left rear quarter": (236, 116),
    "Right front fender": (62, 24),
    "Right front door": (122, 24),
    "Right rear door": (176, 24),
    "Right rear quarter": (236, 24),
}
TONES_BY_SEVERITY: dict[DamageSeverity, theme.Tone] = {
    "minor": theme.NEUTRAL,
    "moderate": theme.WARNING,
    "severe": theme.DANGER,
}


def draw_damage(
    document: Document, source: DocumentSource, items: Sequence[DamageItemRecord]
) -> None:
    if not items:
        draw_notice(document, "No damage was recorded.", theme.SUCCESS)
        return
    if diagram_path := DIAGRAM_PATHS_BY_ASSET_TYPE.get(source.assignment.asset_type):
        draw_diagram(document, diagram_path, items)
    photo_numbers = get_photo_numbers(source)
    for number, item in enumerate(items, start=1):
        photo_number = photo_numbers.get(item.photo_id or "")
        detail = join_details(
            item.note, f"Photo {photo_number}" if photo_number else ""
        )
        paragraphs = [
            create_line(item.area, theme.VALUE),
            Paragraph(detail, theme.DETAIL),
        ]
        tone = TONES_BY_SEVERITY[item.severity]
        top = begin_row(document, paragraphs, TEXT_WIDTH)
        draw_marker(document, number, tone, MARGIN + MARKER_RADIUS, top + 8)
        draw_pill(document, format_enum(item.severity), tone, CONTENT_RIGHT, top)
        document.draw_text(paragraphs, TEXT_X, top, TEXT_WIDTH)


def draw_diagram(
    document: Document, diagram_path: Path, items: Sequence[DamageItemRecord]
) -> None:
    document.y += GAP
    panel_top = document.reserve_height(PANEL_HEIGHT)
    left, top = (theme.PAGE_WIDTH - DIAGRAM_WIDTH) / 2, panel_top + GAP
    document.draw_box(
        Box(MARGIN, panel_top, CONTENT_WIDTH, PANEL_HEIGHT), theme.SURFACE
    )
    document.image(diagram_path, left, top, DIAGRAM_WIDTH, DIAGRAM_HEIGHT)
    for label, label_x in (("FRONT", MARGIN), ("REAR", left + DIAGRAM_WIDTH)):
        box = Box(label_x, top, left - MARGIN, DIAGRAM_HEIGHT)
        document.draw_centered_text(Paragraph(label, theme.LABEL), box)
    for index, (x, y) in get_marker_positions([item.area for item in items]).items():
        tone = TONES_BY_SEVERITY[items[index].severity]
        draw_marker(document, index + 1, tone, left + x, top + y)
    document.y = panel_top + PANEL_HEIGHT


def get_marker_positions(areas: Sequence[str]) -> dict[int, tuple[float, float]]:
    """Map indexes of `areas` to diagram positions, side by side within an area."""
    positions: dict[int, tuple[float, float]] = {}
    for area, (x, y) in POSITIONS_BY_AREA.items():
        indexes = [index for index, name in enumerate(areas) if name == area]
        indexes = indexes[:MAX_MARKERS_PER_AREA]
        is_on_center_line = y == DIAGRAM_HEIGHT / 2
        for rank, index in enumerate(indexes):
            offset = (rank - (len(indexes) - 1) / 2) * MARKER_PITCH
            positions[index] = (x, y + offset) if is_on_center_line else (x + offset, y)
    return positions


def draw_marker(
    document: Document, number: int, tone: theme.Tone, x: float, y: float
) -> None:
    document.draw_circle(x, y, MARKER_RADIUS + 1, theme.WHITE)
    document.draw_circle(x, y, MARKER_RADIUS, tone.foreground)
    box = Box(
        x - MARKER_RADIUS, y - MARKER_RADIUS, 2 * MARKER_RADIUS, 2 * MARKER_RADIUS
    )
    document.draw_centered_text(Paragraph(str(number), MARKER_STYLE), box)
