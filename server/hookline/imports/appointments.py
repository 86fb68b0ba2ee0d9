"""Read an assignment's type and appointment from cells."""

import re
from collections.abc import Mapping
from contextlib import suppress
from datetime import datetime, time
from zoneinfo import ZoneInfo

from hookline.models.assignments import AssignmentType

# They match a cell's letters in lower case, without "repo" or "repossession".
TYPE_PATTERNS: dict[AssignmentType, str] = {
    "involuntary": "|i|inv|invol|(in|non)voluntary",
    "voluntary": "v|(vol|voluntary)?(surrender)?",
    "impound": "imp|impound(ed)?",
}
DATE_FORMATS = ["%m/%d/%Y", "%m/%d/%y", "%Y-%m-%d", "%b %d %Y", "%B %d %Y"]
TIME_FORMATS = ["%I:%M%p", "%H:%M", "%H:%M:%S", "%I:%M:%S%p", "%I%p"]
# A spreadsheet adds this time to a cell that holds only a date.
MIDNIGHT_SUFFIX = " 00:00:00"
DATE_AND_TIME_PATTERN = re.compile(r"(.+?)(?: at)? ([\d:]+ ?(?:am|pm)?)")


def normalize_assignment_type(text: str) -> str:
    """Return `text` itself if it names no type."""
    letters = re.sub(r"[\W_]", "", text.lower())
    key = re.sub("repo(ssess(ion)?)?", "", letters)
    matches = (
        name for name, pattern in TYPE_PATTERNS.items() if re.fullmatch(pattern, key)
    )
    return next(matches, text) if letters else text


def join_date_and_time(values: Mapping[str, str]) -> str:
    date_text = values.get("appointment_at", "").removesuffix(MIDNIGHT_SUFFIX)
    return f"{date_text} {values.get('appointment_time', '')}".strip()


def parse_appointment(text: str, time_zone: ZoneInfo) -> datetime | None:
    """Return None unless `text` has a date and a time."""
    appointment = parse_iso_time(text)
    if appointment and appointment.tzinfo:
        return appointment
    appointment = appointment or parse_us_time(text, time_zone)
    # Exports write a date without a time as midnight.
    if appointment is None or appointment.time() == time.min:
        return None
    return appointment.replace(tzinfo=time_zone)


def parse_iso_time(text: str) -> datetime | None:
    with suppress(ValueError):
        return datetime.fromisoformat(text)
    return None


def parse_us_time(text: str, time_zone: ZoneInfo) -> datetime | None:
    match = DATE_AND_TIME_PATTERN.fullmatch(re.sub("[.,]", "", text.lower()))
    if match is None:
        return None
    day = parse_first_format(match[1], DATE_FORMATS, time_zone)
    time_of_day = parse_first_format(match[2].replace(" ", ""), TIME_FORMATS, time_zone)
    return datetime.combine(day, time_of_day.timetz()) if day and time_of_day else None


def parse_first_format(
    text: str, formats: list[str], time_zone: ZoneInfo
) -> datetime | None:
    for time_format in formats:
        with suppress(ValueError):
            return datetime.strptime(text, time_format).replace(tzinfo=time_zone)
    return None
