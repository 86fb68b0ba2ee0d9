from io import BytesIO

import pytest
from hypothesis import given, settings, strategies
from pypdf import PdfReader

from hookline import limits
from hookline.documents.layout import theme
from hookline.documents.layout.blocks import draw_paragraphs
from hookline.documents.layout.document import (
    PAGE_COUNT_ALIAS,
    Paragraph,
    open_document,
)
from tests.support.documents import download_text, extract_text, recover_assignment
from tests.support.sync import create_assignment


def render_text(text):
    with open_document("Title", text) as document:
        draw_paragraphs(document, [Paragraph(text, theme.BODY)])
        return PdfReader(BytesIO(document.output()))


def list_font_names(pdf):
    fonts = pdf.pages[0]["/Resources"]["/Font"].values()
    return [font["/BaseFont"].partition("+")[2] for font in fonts]


@pytest.mark.parametrize(
    "name",
    [
        "José Peña-Müller",
        "Łukasz Żółć",
        "Nguyễn Thị Hạnh",
        "Иван Петров",
        "Γιώργος Νικολάου",
        "王小明",
        "さくら",
        "김민준",
        "כהן",
        "สมชาย",
    ],
)
def test_name_is_printed_in_its_own_alphabet(manager_client, name):
    assignment_id = create_assignment(manager_client, debtor_name=name)
    recover_assignment(manager_client, assignment_id)

    assert name in download_text(manager_client, assignment_id)


def test_arabic_letters_are_joined():
    letter = "س"
    with open_document("Title", letter) as document:
        isolated_width = document.measure_width(Paragraph(letter, theme.BODY))
        joined_width = document.measure_width(Paragraph(letter * 4, theme.BODY))

    assert isolated_width < joined_width < 0.9 * 4 * isolated_width


def test_latin_text_embeds_no_fallback_font():
    [font_name] = list_font_names(render_text("José Peña"))

    assert font_name.startswith("Outfit")


def test_decomposed_accent_is_composed():
    assert "René" in extract_text(render_text("Rene\u0301"))


@pytest.mark.parametrize("character", ["🚗", PAGE_COUNT_ALIAS])
def test_character_without_a_glyph_is_marked(character):
    assert "a\ufffdb" in extract_text(render_text(f"a{character}b"))


@pytest.mark.parametrize(
    "text", ["**bold** --x--", "<b>a</b> &amp;", "[a](b)", "{nb}", r") Tj \ ("]
)
def test_markup_is_printed_literally(text):
    assert text in extract_text(render_text(text))


def test_word_wider_than_the_page_wraps():
    lines = render_text("W" * 500).pages[0].extract_text().splitlines()

    assert sum(line.count("W") for line in lines) == 500
    assert max(map(len, lines)) < 60


def test_longest_values_are_printed_whole(manager_client):
    assignment_fields = {
        "debtor_name": "§\n" * (limits.MAX_NAME_LENGTH // 2),
        "address": "§" * limits.MAX_ADDRESS_LENGTH,
        "model": "§" * limits.MAX_IDENTIFIER_LENGTH,
        "colour": "§" * limits.MAX_IDENTIFIER_LENGTH,
    }
    notes = "§" * limits.MAX_NOTE_LENGTH
    assignment_id = create_assignment(manager_client, **assignment_fields)
    recover_assignment(
        manager_client, assignment_id, condition_reports={"notes": notes}
    )

    text = download_text(manager_client, assignment_id)

    assert text.count("§") == "".join([*assignment_fields.values(), notes]).count("§")


@settings(max_examples=40, deadline=None, derandomize=True, database=None)
@given(strategies.text(strategies.characters(max_codepoint=0x3100), max_size=80))
def test_any_text_renders(text):
    assert "Page 1 of" in extract_text(render_text(text))
