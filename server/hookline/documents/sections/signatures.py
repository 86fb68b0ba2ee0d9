"""Drawn signatures, with signer, role and time."""

from collections.abc import Collection

from hookline.documents.formatting import format_enum
from hookline.documents.layout import theme
from hookline.documents.layout.blocks import create_line
from hookline.documents.layout.document import Document, Paragraph
from hookline.documents.layout.figures import Figure, FrameStyle, draw_figure_section
from hookline.documents.source import DocumentSource

SIGNATURE_FRAME = FrameStyle(min_height=60, max_height=84, background=theme.WHITE)


def draw_signatures(
    document: Document, source: DocumentSource, signature_ids: Collection[str]
) -> None:
    figures = [
        Figure(
            source.load_jpeg(signature.image_photo_id),
            source.get_placeholder_text(signature.image_photo_id),
            [
                create_line(signature.signer_name, theme.VALUE),
                Paragraph(format_enum(signature.signer_role), theme.CAPTION),
                Paragraph(source.format_time(signature.signed_at), theme.CAPTION),
            ],
        )
        for signature in source.assignment.signatures
        if signature.id in signature_ids
    ]
    draw_figure_section(document, "Signatures", figures, SIGNATURE_FRAME)
