"""The asset's photos, each with its time, source, position and SHA-256."""

from textwrap import fill

from hookline.documents.formatting import format_enum, format_position, join_details
from hookline.documents.layout import theme
from hookline.documents.layout.blocks import create_line, draw_notice
from hookline.documents.layout.document import Document, Paragraph
from hookline.documents.layout.figures import (
    FIGURE_WIDTH,
    Figure,
    FrameStyle,
    draw_figure_section,
)
from hookline.documents.source import DocumentSource
from hookline.evidence.photos import PhotoRecord
from hookline.models.evidence import SHA256_HEX_LENGTH

PHOTO_FRAME = FrameStyle(
    min_height=FIGURE_WIDTH * 9 / 16,
    max_height=FIGURE_WIDTH * 4 / 3,
    background=theme.SURFACE,
)
CHECKSUM_LINE_LENGTH = SHA256_HEX_LENGTH // 2


def get_photo_numbers(source: DocumentSource) -> dict[str, int]:
    photos = [
        photo for photo in source.assignment.photos if photo.photo_type == "asset"
    ]
    return {photo.id: number for number, photo in enumerate(photos, start=1)}


def draw_photos(document: Document, source: DocumentSource) -> None:
    photo_numbers = get_photo_numbers(source)
    figures = [
        create_figure(source, photo, photo_numbers[photo.id])
        for photo in source.assignment.photos
        if photo.id in photo_numbers
    ]
    detail = "Under each photo is the SHA-256 of the full-size file that we hold"
    draw_figure_section(document, "Photos", figures, PHOTO_FRAME, detail)
    draw_missing_file_notices(document, source)


def draw_missing_file_notices(document: Document, source: DocumentSource) -> None:
    unsent_labels, missing_labels = [], []
    for photo_id, number in get_photo_numbers(source).items():
        photo_file = source.photo_files_by_id.get(photo_id)
        if photo_file is None:
            unsent_labels.append(f"photo {number}")
        elif not photo_file.is_intact:
            missing_labels.append(f"photo {number}")
    if unsent_labels:
        text = f"Still to arrive from the agent's phone: {', '.join(unsent_labels)}."
        draw_notice(document, text, theme.WARNING)
    if missing_labels:
        text = f"Received, but now missing or damaged: {', '.join(missing_labels)}."
        draw_notice(document, text, theme.WARNING)


def create_figure(source: DocumentSource, photo: PhotoRecord, number: int) -> Figure:
    position = format_position(photo.lat, photo.lng) or "No position"
    title = f"{number}. {photo.caption}" if photo.caption else f"Photo {number}"
    caption = [
        create_line(title, theme.VALUE),
        Paragraph(source.format_time(photo.taken_at), theme.CAPTION),
        Paragraph(
            join_details(format_enum(photo.capture_source), position), theme.CAPTION
        ),
    ]
    if photo_file := source.photo_files_by_id.get(photo.id):
        caption.append(
            Paragraph(fill(photo_file.sha256, CHECKSUM_LINE_LENGTH), theme.CHECKSUM)
        )
    return Figure(
        source.load_jpeg(photo.id), source.get_placeholder_text(photo.id), caption
    )
