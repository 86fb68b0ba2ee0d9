"""Read an assignment's type and appointment from cells."""

import re
from collections.abc import Iterable, Mapping
from contextlib import suppress
from datetime import datetime, time
from typing import NamedTuple
from zoneinfo import ZoneInfo

from hookline.models.assignments import AssignmentType

# They match a cell's letters in lower case, without "repo" or "repossession".
TYPE_PATTERNS: dict[AssignmentType, str] = {
    "involuntary": "|i|inv|invol|(in|non)voluntary",
    "voluntary": "v|(vol|voluntary)?(surrender)?",
    "impound": "imp|impound(ed)?",
}
UNAMBIGUOUS_DATE_FORMATS = [
    *("%Y-%m-%d", "%Y/%m/%d", "%b %d %Y", "%B %d %Y"),
    *("%d %b %Y", "%d %B %Y", "%d-%b-%Y", "%d-%b-%y"),
]
MONTH_FIRST_DATE_FORMATS = ["%m/%d/%Y", "%m/%d/%y", *UNAMBIGUOUS_DATE_FORMATS]
DAY_FIRST_DATE_FORMATS = ["%d/%m/%Y", "%d/%m/%y", *UNAMBIGUOUS_DATE_FORMATS]
SLASH_DATE_PATTERN = re.compile(r"(\d\d?)/(\d\d?)/")
MONTH_COUNT = 12
TIME_FORMATS = ["%I:%M%p", "%H:%M", "%H:%M:%S", "%I:%M:%S%p", "%I%p"]
# A spreadsheet adds this time to a cell that holds only a date.
MIDNIGHT_SUFFIX = " 00:00:00"
DATE_AND_TIME_PATTERN = re.compile(r"(.+?)(?: at)? ([\d:]+ ?(?:am|pm)?)")


class AppointmentFormat(NamedTuple):
    date_formats: list[str]
    time_zone: ZoneInfo


def detect_date_formats(cells: Iterable[str]) -> list[str]:
    """The day comes first only if one cell requires that order and none forbids it."""
    matches = list(filter(None, map(SLASH_DATE_PATTERN.match, cells)))
    is_day_first = any(int(match[1]) > MONTH_COUNT for match in matches) and all(
        int(match[2]) <= MONTH_COUNT for match in matches
    )
    return DAY_FIRST_DATE_FORMATS if is_day_first else MONTH_FIRST_DATE_FORMATS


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


def parse_appointment(
    text: str, appointment_format: AppointmentFormat
) -> datetime | None:
    """Return None unless `text` has a date and a time."""
    appointment = parse_iso_time(text)
    if appointment and appointment.tzinfo:
        return appointment
    appointment = appointment or parse_local_time(text, appointment_format)
    # Exports write a date without a time as midnight.
    if appointment is None or appointment.time() == time.min:
        return None
    return appointment.replace(tzinfo=appointment_format.time_zone)


def parse_iso_time(text: str) -> datetime | None:
    with suppress(ValueError):
        return datetime.fromisoformat(text)
    return None


def parse_local_time(
    text: str, appointment_format: AppointmentFormat
) -> datetime | None:
    date_formats, time_zone = appointment_format
    match = DATE_AND_TIME_PATTERN.fullmatch(re.sub("[.,]", "", text.lower()))
    if match is None:
        return None
    day = parse_first_format(match[1], date_formats, time_zone)
    time_of_day = parse_first_format(match[2].replace(" ", ""), TIME_FORMATS, time_zone)
    return datetime.combine(day, time_of_day.timetz()) if day and time_of_day else None


def parse_first_format(
    text: str, formats: list[str], time_zone: ZoneInfo
) -> datetime | None:
    for time_format in formats:
        with suppress(ValueError):
            return datetime.strptime(text, time_format).replace(tzinfo=time_zone)
    return None
