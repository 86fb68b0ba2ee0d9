"""Render notices as PDFs, and join them for a printer. All of it is CPU-bound."""

from collections.abc import Sequence
from io import BytesIO
from itertools import pairwise
from typing import TYPE_CHECKING

from hookline.documents.notice_letters import NoticeLetter
from hookline.documents.rendering import environment, print_template

# The functions import it, so that only a process that renders loads PDFium.
if TYPE_CHECKING:
    import pypdfium2


def render_letters(letters: Sequence[NoticeLetter]) -> list[bytes]:
    """Return a PDF for each letter. One rendering loads and subsets the fonts once."""
    import pypdfium2

    template = environment.get_template("notices.html.jinja")
    document = pypdfium2.PdfDocument(print_template(template, {}, letters=letters))
    # notice.css makes one bookmark for each letter.
    first_indexes = [item.get_dest().get_index() for item in document.get_toc()]
    files = []
    for start, end in pairwise([*first_indexes, len(document)]):
        letter_document = pypdfium2.PdfDocument.new()
        letter_document.import_pages(document, list(range(start, end)))
        files.append(serialize_pdf(letter_document))
    return files


def join_files(files: Sequence[bytes], is_duplex: bool) -> bytes:
    """With `is_duplex`, a blank page keeps a notice off the back of another."""
    import pypdfium2

    document = pypdfium2.PdfDocument.new()
    for file in files:
        if is_duplex and len(document) % 2 == 1:
            document.new_page(*document.get_page_size(0))
        document.import_pages(pypdfium2.PdfDocument(file))
    return serialize_pdf(document)


def serialize_pdf(document: "pypdfium2.PdfDocument") -> bytes:
    output = BytesIO()
    document.save(output)
    return output.getvalue()
