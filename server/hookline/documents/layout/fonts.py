"""Choose a font for each text, and embed only the fonts that a document uses."""

import string
import unicodedata
from functools import cache
from importlib.resources import files
from pathlib import Path

import uharfbuzz
from fpdf import FPDF

from hookline.documents.layout.theme import TextStyle

REPLACEMENT_CHARACTER = "\ufffd"
TEMPLATE_CHARACTERS = string.printable + "·" + REPLACEMENT_CHARACTER


def get_font_path(package: str, relative_path: str) -> Path:
    return Path(str(files(package))) / relative_path


def get_noto_path(region: str, script: str) -> Path:
    return get_font_path(
        f"justmytype_intl_{region}",
        f"fonts/ofl/notosans{script.lower()}/NotoSans{script}[wdth,wght].ttf",
    )


PRIMARY_FONT = get_font_path("fontpkg_outfit", "files/Outfit[wght].ttf")
MONOSPACE_FONT = get_font_path("fontpkg_dm_mono", "files/DMMono-Medium.ttf")
FALLBACK_FONTS = (
    get_font_path("fontpkg_noto_sans", "files/NotoSans[wdth,wght].ttf"),
    get_noto_path("rtl", "Arabic"),
    get_noto_path("rtl", "Hebrew"),
    get_noto_path("south_asia", "Bengali"),
    get_noto_path("south_asia", "Tamil"),
    get_noto_path("south_asia", "Telugu"),
    get_noto_path("sea", "Thai"),
    get_noto_path("sea", "Lao"),
    get_noto_path("sea", "Khmer"),
    get_noto_path("sea", "Myanmar"),
    get_noto_path("africa", "Ethiopic"),
    # Also covers Chinese and Korean. At 16 MB, it is opened last.
    get_font_path("noto_cjk_sans_jp_regular", "NotoSansCJKjp-Regular.otf"),
)


class FontSelector:
    """`user_text` holds every character that the document prints beyond ASCII."""

    def __init__(self, pdf: FPDF, user_text: str, subset_directory: Path) -> None:
        self._pdf = pdf
        self._subset_directory = subset_directory
        self._characters = set(
            TEMPLATE_CHARACTERS + user_text + unicodedata.normalize("NFC", user_text)
        )

    def select_font(self, text: str, style: TextStyle) -> str:
        """Set the PDF's current font for `text`, and return the text to print."""
        preferred_font = MONOSPACE_FONT if style.is_monospace else PRIMARY_FONT
        text = normalize_text(text)
        fonts = [preferred_font]
        needs_fallback = not set(text) <= get_supported_characters(preferred_font)
        if needs_fallback:
            text = "".join(map(replace_unsupported_character, text))
            fonts = find_fallback_fonts(text)
        families = [self._embed_font(font, style.weight) for font in fonts]
        self._pdf.set_font(families[0], size=style.size)
        self._pdf.set_fallback_fonts(families[1:])
        # Shaping joins and reorders letters. It is slow, and Latin text needs none.
        self._pdf.set_text_shaping(needs_fallback)
        return text

    def _embed_font(self, font: Path, weight: int) -> str:
        is_variable = load_face(font).has_var_data
        family = f"{font.stem}-{weight}".lower() if is_variable else font.stem.lower()
        if family not in self._pdf.fonts:
            subset_path = self._subset_directory / f"{family}{font.suffix}"
            subset_path.write_bytes(subset_font(font, weight, self._characters))
            self._pdf.add_font(family, fname=subset_path)
        return family


def normalize_text(text: str) -> str:
    """Compose accents, and reduce white space to single spaces and line feeds."""
    lines = unicodedata.normalize("NFC", text).splitlines()
    return "\n".join(" ".join(line.split()) for line in lines)


def replace_unsupported_character(character: str) -> str:
    """Mark a visible character that no font has, such as an emoji."""
    if find_font(character):
        return character
    is_invisible = unicodedata.category(character) in ("Cc", "Cf", "Mn")
    return "" if is_invisible else REPLACEMENT_CHARACTER


def find_fallback_fonts(text: str) -> list[Path]:
    required_fonts = {FALLBACK_FONTS[0], *map(find_font, set(text))}
    return [font for font in FALLBACK_FONTS if font in required_fonts]


def find_font(character: str) -> Path | None:
    for font in FALLBACK_FONTS:
        if character in get_supported_characters(font):
            return font
    return None


@cache
def get_supported_characters(font: Path) -> frozenset[str]:
    return frozenset(map(chr, load_face(font).unicodes)) | {"\n"}


@cache
def load_face(font: Path) -> uharfbuzz.Face:
    return uharfbuzz.Face(uharfbuzz.Blob.from_file_path(font))


def subset_font(font: Path, weight: int, characters: set[str]) -> bytes:
    """Return a static subset. fpdf2 needs seconds for a whole CJK or variable font."""
    face = load_face(font)
    subset_input = uharfbuzz.SubsetInput()
    subset_input.unicode_set.update({ord(character) for character in characters})
    if face.has_var_data:
        subset_input.pin_all_axes_to_default(face)
        subset_input.pin_axis_location(face, "wght", weight)
    return bytes(uharfbuzz.subset(face, subset_input).blob.data)
