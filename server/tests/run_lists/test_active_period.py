import json
from datetime import date, datetime
from zoneinfo import ZoneInfo

import pytest

from hookline.models.run_lists import RunList
from hookline.run_lists import is_run_list_active
from tests.support.openapi import SERVER_DIRECTORY

CASES_PATH = SERVER_DIRECTORY.parent / "test" / "contract" / "activeRunListCases.json"
TIME_ZONE = "America/Phoenix"


@pytest.mark.parametrize("case", json.loads(CASES_PATH.read_text()), ids=str)
def test_list_is_active_when_the_app_can_show_it_on_home(time_machine, case):
    now = datetime.fromisoformat(case["local_time"]).replace(tzinfo=ZoneInfo(TIME_ZONE))
    time_machine.move_to(now.timestamp(), tick=False)
    run_list = RunList(
        date=date(2027, 1, 8), selected_at=now if case["is_selected"] else None
    )

    assert is_run_list_active(run_list, TIME_ZONE) == case["is_active"]


@pytest.mark.parametrize(
    ("list_date", "expected"), [(date.min, False), (date.max, True)]
)
def test_extreme_date_does_not_overflow(frozen_time, list_date, expected):
    run_list = RunList(date=list_date, selected_at=frozen_time)

    assert is_run_list_active(run_list, TIME_ZONE) == expected
