"""Each agent's run lists for yesterday, today and tomorrow."""

import re
from datetime import timedelta

from dev.server.seed.clock import NIGHT_SHIFT_HOUR
from dev.server.seed.data_files import TEXTS, SeedAssignment
from dev.server.seed.device import SeedDevice
from hookline.models.columns import generate_id

DAY_OFFSETS = {"yesterday": -1, "today": 0, "tomorrow": 1}
CURRENT_SHIFT_AGE_MINUTES = 210


def create_run_lists(device: SeedDevice, assignments: list[SeedAssignment]) -> None:
    username, clock = device.user.username, device.clock
    for day, day_offset in DAY_OFFSETS.items():
        stops = [
            assignment
            for assignment in assignments
            if assignment.agent_username == username and day in assignment.run_lists
        ]
        stops.sort(key=get_minutes_since_visit, reverse=True)
        if day == "yesterday":
            clock.set_days_ago(1, NIGHT_SHIFT_HOUR)
        else:
            clock.set_minutes_ago(CURRENT_SHIFT_AGE_MINUTES)
        payload = {
            "name": TEXTS["agents"][username]["run_list_name"],
            # The developer's local date, which matches the date on their phone.
            "date": clock.seeded_at.astimezone().date() + timedelta(days=day_offset),
            "selected_at": None if day == "tomorrow" else clock.time,
            "stops": [
                {"id": generate_id(), "assignment_id": stop.id, "position": position}
                for position, stop in enumerate(stops, start=1)
            ],
        }
        device.run_list_ids_by_day[day] = device.enqueue_create("run_lists", payload)
        device.flush_queue()


def get_minutes_since_visit(assignment: SeedAssignment) -> int:
    """Return 0 for an assignment that has no step in the current shift."""
    match = re.search(r"@(\d+)m", " ".join(assignment.history))
    return int(match[1]) if match else 0


def find_visited_run_list_id(
    device: SeedDevice, assignment: SeedAssignment, step_time: str
) -> str | None:
    """Return the list of the shift in which a history step with `step_time` falls."""
    day = "today" if step_time.endswith("m") else {"1d": "yesterday"}.get(step_time, "")
    return device.run_list_ids_by_day[day] if day in assignment.run_lists else None
