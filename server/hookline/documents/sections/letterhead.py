"""The company's heading and closing text."""

from dataclasses import replace

from fpdf import Align

from hookline.documents.formatting import format_phone, join_details
from hookline.documents.layout import theme
from hookline.documents.layout.blocks import create_line, draw_paragraphs
from hookline.documents.layout.document import Box, Document, Paragraph
from hookline.documents.layout.theme import CONTENT_RIGHT, CONTENT_WIDTH, MARGIN
from hookline.documents.source import DocumentSource

PADDING = 18
TITLE_WIDTH = 190
COMPANY_WIDTH = CONTENT_WIDTH - TITLE_WIDTH - 2 * PADDING - theme.GAP

NAME_STYLE = replace(theme.HEADING, size=17, colour=theme.WHITE)
CASE_NUMBER_STYLE = replace(NAME_STYLE, weight=600)
DETAIL_STYLE = replace(theme.CAPTION, size=8.5, colour=theme.BORDER)
TITLE_STYLE = replace(theme.LABEL, size=8.5, colour=theme.AMBER, letter_spacing=1)


def draw_letterhead(document: Document, source: DocumentSource, title: str) -> None:
    company = source.company
    contact_details = join_details(
        company.office_phone and format_phone(company.office_phone),
        company.licence_number and f"Licence {company.licence_number}",
    )
    company_lines = [
        create_line(company.name, NAME_STYLE),
        create_line(company.address, DETAIL_STYLE),
        create_line(contact_details, DETAIL_STYLE),
    ]
    title_lines = [
        create_line(title.upper(), TITLE_STYLE),
        create_line(source.assignment.case_number, CASE_NUMBER_STYLE),
        create_line(f"Issued {source.format_time(source.generated_at)}", DETAIL_STYLE),
    ]
    company_height = document.measure_height(company_lines, COMPANY_WIDTH)
    title_height = document.measure_height(title_lines, TITLE_WIDTH)
    height = max(company_height, title_height) + 2 * PADDING

    document.draw_box(Box(MARGIN, MARGIN, CONTENT_WIDTH, height), theme.INK, radius=12)
    company_top = MARGIN + (height - company_height) / 2
    document.draw_text(company_lines, MARGIN + PADDING, company_top, COMPANY_WIDTH)
    title_x = CONTENT_RIGHT - PADDING - TITLE_WIDTH
    document.draw_text(title_lines, title_x, MARGIN + PADDING, TITLE_WIDTH, Align.R)
    document.y = MARGIN + height


def draw_closing_text(document: Document, source: DocumentSource) -> None:
    if text := source.company.report_footer_text:
        document.y += theme.GAP
        draw_paragraphs(document, [Paragraph(text, theme.CAPTION)])
