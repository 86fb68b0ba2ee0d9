"""Render a PDF or JPEG as page images, since a phone may have no PDF viewer."""

from io import BytesIO
from typing import Literal

from hookline import limits
from hookline.api.errors import ApiError
from hookline.media.images import process_image
from hookline.models.attachments import AttachmentFormat

PDF_SIGNATURE = b"%PDF-"
JPEG_SIGNATURE = b"\xff\xd8"
# PDF readers accept this many bytes before the signature.
MAX_PDF_SIGNATURE_OFFSET = 1024
# 164 dpi on letter paper, at which 6-point type is legible.
PAGE_EDGE_PIXELS = 1800
PAGE_JPEG_QUALITY = 60

RejectionCause = Literal[
    "damaged_file", "password_protected", "too_many_pages", "unsupported_format"
]


class InvalidAttachmentError(ApiError):
    def __init__(self, cause: RejectionCause) -> None:
        super().__init__(
            "validation_failed", f"file is invalid: {cause}", fields={"file": cause}
        )
        # Unpickling calls the class with `args`.
        self.args = (cause,)


def detect_format(content: bytes) -> AttachmentFormat:
    if content.startswith(JPEG_SIGNATURE):
        return "jpg"
    if PDF_SIGNATURE in content[:MAX_PDF_SIGNATURE_OFFSET]:
        return "pdf"
    raise InvalidAttachmentError("unsupported_format")


def render_pages(content: bytes, file_format: AttachmentFormat) -> list[bytes]:
    """Return one JPEG for each page. CPU-bound."""
    if file_format == "jpg":
        return [process_image(content).full]
    return render_pdf_pages(content)


def render_pdf_pages(content: bytes) -> list[bytes]:
    # Imported here so that only a process that renders loads PDFium.
    import pypdfium2

    jpegs = []
    try:
        document = pypdfium2.PdfDocument(content)
        # Without it, the values of a filled-in form are not drawn.
        document.init_forms()
        if len(document) > limits.MAX_ATTACHMENT_PAGES:
            raise InvalidAttachmentError("too_many_pages")
        for page in document:
            bitmap = page.render(scale=PAGE_EDGE_PIXELS / max(page.get_size()))
            jpeg = BytesIO()
            bitmap.to_pil().save(jpeg, "JPEG", quality=PAGE_JPEG_QUALITY, optimize=True)
            jpegs.append(jpeg.getvalue())
            page.close()
    except pypdfium2.PdfiumError as error:
        is_encrypted = error.err_code == pypdfium2.raw.FPDF_ERR_PASSWORD
        raise InvalidAttachmentError(
            "password_protected" if is_encrypted else "damaged_file"
        ) from error
    return jpegs
