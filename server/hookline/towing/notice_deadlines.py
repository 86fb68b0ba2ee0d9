"""When each notice of a tow is due. `towed_at` is in the time zone of the tow."""

from calendar import MONDAY, SATURDAY
from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from itertools import count, islice

import holidays

from hookline.models.jurisdictions import JurisdictionRule
from hookline.models.notices import NoticeType

ONE_DAY = timedelta(days=1)
CLOSE_OF_BUSINESS = time(17)


def compute_due_time(
    rule: JurisdictionRule, notice_type: NoticeType, towed_at: datetime
) -> datetime | None:
    """Return None if `rule` requires no notice of `notice_type`."""
    if notice_type == "police":
        day_count = rule.police_notice_business_days
        return add_business_days(towed_at, day_count) if day_count else None
    is_seizure = notice_type == "seizure"
    hours = rule.seizure_notice_hours if is_seizure else rule.inventory_notice_hours
    if hours is None:
        return None
    # In UTC, because a change of daylight saving time adds or removes no elapsed hour.
    due_at = towed_at.astimezone(UTC) + timedelta(hours=hours)
    if rule.has_weekend_extension:
        last_day = due_at.astimezone(towed_at.tzinfo).date()
        due_at += count_extension_days(towed_at.date(), last_day) * ONE_DAY
    return due_at


def count_extension_days(first_day: date, last_day: date) -> int:
    """A weekend day and a holiday each add 1, unless they are the same single day."""
    day_count = (last_day - first_day).days + 1
    days = [first_day + offset * ONE_DAY for offset in range(day_count)]
    reason_count = any(map(is_weekend, days)) + any(map(is_postal_holiday, days))
    return min(reason_count, sum(not is_business_day(day) for day in days))


def add_business_days(start: datetime, day_count: int) -> datetime:
    """Keep the local time, or use CLOSE_OF_BUSINESS if `start` is no business day."""
    later_days = (start.date() + offset * ONE_DAY for offset in count(1))
    *_, due_day = islice(filter(is_business_day, later_days), day_count)
    due_time = start.time() if is_business_day(start.date()) else CLOSE_OF_BUSINESS
    return datetime.combine(due_day, due_time, start.tzinfo).astimezone(UTC)


def is_business_day(day: date) -> bool:
    return not (is_weekend(day) or is_postal_holiday(day))


def is_weekend(day: date) -> bool:
    return day.weekday() >= SATURDAY


def is_postal_holiday(day: date) -> bool:
    """A Sunday's holiday extends to Monday. A Saturday's does not extend to Friday."""
    federal_holidays = get_federal_holidays()
    return day in federal_holidays or (
        day.weekday() == MONDAY and day - ONE_DAY in federal_holidays
    )


@cache
def get_federal_holidays() -> holidays.HolidayBase:
    return holidays.country_holidays(
        "US", observed=False, categories=holidays.GOVERNMENT
    )
