"""Format values for the reader of a document."""

import re
import unicodedata
from datetime import datetime
from typing import Literal
from zoneinfo import ZoneInfo

import phonenumbers
from phonenumbers import PhoneNumberFormat

NORTH_AMERICA_COUNTRY_CODE = 1
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0e-\x1f\x7f-\x9f]")
# An emoji, with any variation selector or skin tone.
EMOJI_PATTERN = re.compile(
    r"([\u2190-\u2bff\U0001f000-\U0001faff])[\ufe0e\ufe0f\U0001f3fb-\U0001f3ff]*"
)


def normalize_text(text: str) -> str:
    """Compose accents, convert line breaks to line feeds and remove control codes."""
    lines = unicodedata.normalize("NFC", text).splitlines()
    return CONTROL_CHARACTER_PATTERN.sub("", "\n".join(lines))


def make_emoji_monochrome(text: str) -> str:
    """Request text presentation: WeasyPrint draws a colour emoji on a green square."""
    return EMOJI_PATTERN.sub("\\1\N{VARIATION SELECTOR-15}", text)


def get_text_direction(text: str) -> Literal["ltr", "rtl"]:
    """Return the direction of the first letter. WeasyPrint ignores `dir="auto"`."""
    first_letter = next(filter(str.isalpha, text), "A")
    return "rtl" if unicodedata.bidirectional(first_letter) in ("R", "AL") else "ltr"


def format_position(lat: float | None, lng: float | None) -> str:
    return "" if lat is None or lng is None else f"{lat:.5f}, {lng:.5f}"


def format_enum(value: str) -> str:
    """Convert `asset_not_present` to `Asset not present`."""
    return value.replace("_", " ").capitalize()


def format_phone(e164_number: str) -> str:
    number = phonenumbers.parse(e164_number)
    if number.country_code == NORTH_AMERICA_COUNTRY_CODE:
        return phonenumbers.format_number(number, PhoneNumberFormat.NATIONAL)
    return phonenumbers.format_number(number, PhoneNumberFormat.INTERNATIONAL)


def format_time(time: datetime, time_zone: str) -> str:
    """Return `time` in `time_zone`, as `Jan 8, 2027, 1:05 AM MST`."""
    local_time = time.astimezone(ZoneInfo(time_zone))
    hour = local_time.hour % 12 or 12
    date_text = f"{local_time:%b} {local_time.day}, {local_time.year}"
    return f"{date_text}, {hour}:{local_time:%M %p %Z}"
