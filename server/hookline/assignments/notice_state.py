"""Which of an assignment's notices are still to be sent."""

from hookline.assignments.custody import is_released
from hookline.clock import get_current_time
from hookline.models.assignments import Assignment
from hookline.models.notices import Notice, NoticeEvent, TowJurisdiction
from hookline.models.towing import Recovery, TowEvent


def list_tow_records(assignment: Assignment, tow_id: str) -> list[TowEvent | Recovery]:
    """Return the hooks of a tow, then its recovery."""
    hooks = [row for row in assignment.tow_events if row.event_type == "hooked"]
    records: list[TowEvent | Recovery] = [*hooks, *filter(None, [assignment.recovery])]
    return [row for row in records if tow_id in (row.id, row.tow_id)]


def are_notices_owed(assignment: Assignment, tow_id: str) -> bool:
    """A release from the hook ends the duty. One after the recovery does not.

    Nor does a void, if the vehicle was taken.
    """
    return any(
        row.was_vehicle_taken and tow_id in (row.id, row.tow_id)
        for row in assignment.voided_recoveries
    ) or any(
        isinstance(record, Recovery) or not is_released(record, assignment.tow_events)
        for record in list_tow_records(assignment, tow_id)
    )


def update_notice_cancellations(assignment: Assignment) -> None:
    for notice in assignment.notices:
        if notice.is_required and are_notices_owed(assignment, notice.tow_id):
            notice.canceled_at = None
        else:
            notice.canceled_at = notice.canceled_at or get_current_time()


def list_open_notices(assignment: Assignment) -> list[Notice]:
    notices = [row for row in assignment.notices if row.canceled_at is None]
    return [notice for notice in notices if not is_resolved(notice)]


def list_notice_events(notice: Notice) -> list[NoticeEvent]:
    events = notice.assignment.notice_events
    return [event for event in events if event.notice_id == notice.id]


def is_resolved(notice: Notice) -> bool:
    events = list_notice_events(notice)
    reverted_ids = {event.reverted_event_id for event in events}
    return any(
        event.event_type in ("sent", "waived") and event.id not in reverted_ids
        for event in events
    )


def get_jurisdiction(notice: Notice) -> TowJurisdiction:
    rows = reversed(notice.assignment.tow_jurisdictions)
    return next(row for row in rows if row.tow_id == notice.tow_id)
