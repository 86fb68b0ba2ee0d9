from io import BytesIO

import pytest
from hypothesis import example, given, settings, strategies
from pypdf import PdfReader

from hookline import limits
from hookline.documents.formatting import get_text_direction
from hookline.documents.rendering import environment, print_template
from tests.support.documents import (
    download_pdf,
    download_text,
    extract_text,
    recover_assignment,
)
from tests.support.operations import build_attempt
from tests.support.sync import create_assignment, push_accepted

TEXT_TEMPLATE = """
{% import "macros.html.jinja" as ui %}
<link rel="stylesheet" href="asset:document.css">
{{ ui.paragraphs(text) }}
"""


def render_text(text):
    template = environment.from_string(TEXT_TEMPLATE)
    return PdfReader(BytesIO(print_template(template, {}, text=text)))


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
    fonts = render_text("س" * 3).pages[0]["/Resources"]["/Font"].values()

    [arabic_font] = [font for font in fonts if "Arabic" in font["/BaseFont"]]
    # The initial, medial and final glyphs all map to the letter's code point.
    assert arabic_font["/ToUnicode"].get_data().count(b"<0633>") == 3


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Dana כהן", "ltr"), ("12 כהן", "rtl"), ("محمد (Mo)", "rtl"), ("27-01", "ltr")],
)
def test_first_letter_decides_the_text_direction(text, expected):
    assert get_text_direction(text) == expected


def test_right_to_left_text_does_not_reorder_a_position(agent_client, assignment_id):
    attempt = build_attempt(assignment_id, location_text="כהן", lat=33.4, lng=-111.8)
    push_accepted(agent_client, attempt)
    recover_assignment(agent_client, assignment_id)

    assert "33.40000, -111.80000" in download_text(agent_client, assignment_id)


def test_latin_text_embeds_no_fallback_font():
    [font_name] = list_font_names(render_text("José Peña"))

    assert font_name.startswith("Outfit")


def test_decomposed_accent_is_composed():
    assert "René" in extract_text(render_text("Rene\u0301"))


@pytest.mark.parametrize("emoji", ["🚗", "👍🏽", "⚠\ufe0f", "✅"])
def test_emoji_is_printed_in_a_monochrome_font(emoji):
    pdf = render_text(f"a{emoji}b")

    assert emoji[0] in extract_text(pdf)
    assert any(name.startswith("Symbola") for name in list_font_names(pdf))


def test_character_without_a_glyph_keeps_its_code_point():
    # pypdf cannot extract the text of a font that has a missing glyph.
    [font] = render_text("a\ue000b").pages[0]["/Resources"]["/Font"].values()

    assert b"<e000>" in font["/ToUnicode"].get_data()


def test_control_characters_are_removed():
    assert "abc" in extract_text(render_text("a\0b\ac"))


@pytest.mark.parametrize(
    "text", ["**bold** --x--", "<b>a</b> &amp;", "[a](b)", "{{ 1 + 1 }}", r") Tj \ ("]
)
def test_markup_is_printed_literally(text):
    assert text in extract_text(render_text(text))


def test_markup_is_literal_in_the_letterhead_page_footers_and_metadata(manager_client):
    case_number = r'"></title>&lt;\41'
    assignment_id = create_assignment(manager_client, case_number=case_number)
    recover_assignment(manager_client, assignment_id)

    pdf = download_pdf(manager_client, assignment_id)

    title = f"Recovery report · {case_number}"
    assert f"RECOVERY REPORT {case_number}" in extract_text(pdf)
    assert extract_text(pdf).count(title) == len(pdf.pages)
    assert pdf.metadata.title == title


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
@example("a\u2028b\u2029c\x85d\u202ee\xad")
def test_any_text_renders(text):
    # The page footer is in Outfit.
    assert any(name.startswith("Outfit") for name in list_font_names(render_text(text)))
