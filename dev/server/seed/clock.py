"""The simulated clock that timestamps the seed's history."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import time_machine

from hookline.clock import get_current_time

TIME_ZONE = ZoneInfo("America/Phoenix")
NIGHT_SHIFT_HOUR = 0
OFFICE_HOUR = 9


class SeedClock:
    def __init__(self) -> None:
        self.seeded_at = get_current_time()
        self.time = self.seeded_at

    def set_days_ago(self, day_count: int, hour: float) -> None:
        day = self.seeded_at.astimezone(TIME_ZONE) - timedelta(days=day_count)
        self.time = day.replace(hour=0, minute=0) + timedelta(hours=hour)

    def set_minutes_ago(self, minute_count: float) -> None:
        self.time = self.seeded_at - timedelta(minutes=minute_count)

    def advance_minutes(self, minute_count: float) -> datetime:
        self.time += timedelta(minutes=minute_count)
        return self.time

    def patch_system_time(self) -> time_machine.travel:
        return time_machine.travel(self.time.timestamp())
