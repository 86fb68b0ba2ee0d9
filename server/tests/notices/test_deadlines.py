from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from hookline.models.jurisdictions import JurisdictionRule
from hookline.towing.notice_deadlines import compute_due_time
from tests.support.notices import RULE

PACIFIC_TIME = ZoneInfo("America/Los_Angeles")
TIME_FORMAT = "%a %Y-%m-%d %H:%M"


def compute_local_due_time(notice_type, tow_time, **rule_changes):
    towed_at = datetime.strptime(tow_time, TIME_FORMAT).replace(tzinfo=PACIFIC_TIME)
    rule = JurisdictionRule(**RULE | rule_changes)
    due_at = compute_due_time(rule, notice_type, towed_at)
    return due_at.astimezone(PACIFIC_TIME).strftime(TIME_FORMAT)


@pytest.mark.parametrize(
    ("tow_time", "expected"),
    [
        pytest.param("Tue 2027-01-05 02:00", "Thu 2027-01-07 02:00", id="weekdays"),
        pytest.param("Wed 2027-01-06 23:30", "Fri 2027-01-08 23:30", id="UTC Saturday"),
        pytest.param("Thu 2027-01-07 00:30", "Sun 2027-01-10 00:30", id="Saturday"),
        pytest.param("Fri 2027-01-08 10:00", "Mon 2027-01-11 10:00", id="weekend"),
        pytest.param("Wed 2027-11-10 10:00", "Sat 2027-11-13 10:00", id="holiday"),
        pytest.param("Sat 2027-01-16 10:00", "Wed 2027-01-20 10:00", id="both"),
        pytest.param("Sun 2027-10-10 10:00", "Thu 2027-10-14 10:00", id="Columbus Day"),
        pytest.param("Mon 2027-07-05 10:00", "Thu 2027-07-08 10:00", id="July 5"),
        pytest.param("Wed 2027-06-16 10:00", "Fri 2027-06-18 10:00", id="June 18"),
        pytest.param("Thu 2027-06-17 10:00", "Sun 2027-06-20 10:00", id="June 19"),
        pytest.param("Fri 2027-03-12 10:00", "Mon 2027-03-15 11:00", id="DST start"),
        pytest.param("Fri 2027-11-05 10:00", "Mon 2027-11-08 09:00", id="DST end"),
    ],
)
def test_debtor_notice_is_due_in_48_72_or_96_hours(tow_time, expected):
    assert compute_local_due_time("seizure", tow_time) == expected


def test_weekend_adds_nothing_without_the_extension():
    due_time = compute_local_due_time(
        "inventory",
        "Fri 2027-01-08 10:00",
        inventory_notice_hours=24,
        has_weekend_extension=False,
    )

    assert due_time == "Sat 2027-01-09 10:00"


@pytest.mark.parametrize(
    ("tow_time", "day_count", "expected"),
    [
        ("Tue 2027-01-05 14:00", 1, "Wed 2027-01-06 14:00"),
        ("Fri 2027-01-08 23:00", 1, "Mon 2027-01-11 23:00"),
        ("Sat 2027-01-09 02:00", 1, "Mon 2027-01-11 17:00"),
        ("Fri 2027-01-15 10:00", 1, "Tue 2027-01-19 10:00"),
        ("Fri 2027-03-12 10:00", 3, "Wed 2027-03-17 10:00"),
    ],
)
def test_police_notice_counts_business_days(tow_time, day_count, expected):
    changes = {"police_notice_business_days": day_count}

    assert compute_local_due_time("police", tow_time, **changes) == expected
