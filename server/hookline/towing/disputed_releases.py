"""Flag an open tow that a release may have ended.

A phone that has not received a tow names an older one in its release.
"""

from datetime import datetime, timedelta
from itertools import product

from hookline.assignments.children import find_child
from hookline.assignments.custody import list_custody_records
from hookline.assignments.timeline import add_note
from hookline.changes.transaction import ChangeContext
from hookline.models.assignments import Assignment
from hookline.models.towing import TowEvent, TowRecord
from hookline.towing.late_hooks import CLOCK_TOLERANCE, is_hook_after


def flag_disputed_release(
    context: ChangeContext, assignment: Assignment, new_record: TowRecord
) -> None:
    """Flag whichever arrives last: the release, or a record of the open tow."""
    releases = [row for row in assignment.tow_events if row.event_type == "released"]
    # Such a release is flagged as `released_recovery`.
    if new_record in releases and assignment.recovery is not None:
        return
    if any(
        new_record in (release, custody_record)
        and not is_release_before(assignment, release, custody_record)
        for release, custody_record in product(
            releases, list_custody_records(assignment)
        )
    ):
        source = (new_record.__tablename__, new_record.id)
        add_note(context, assignment, "disputed_release", [], source=source)


def is_release_before(
    assignment: Assignment, release: TowEvent, custody_record: TowRecord
) -> bool:
    """Return True only if `release` provably preceded the tow of `custody_record`."""
    hook = find_child(assignment.tow_events, custody_record.tow_id or custody_record.id)
    if hook is None:
        return False
    if hook.created_by == release.created_by:
        return (release.at, release.position) < (hook.at, hook.position)
    return is_hook_after(assignment, hook, get_latest_release_time(assignment, release))


def get_latest_release_time(assignment: Assignment, release: TowEvent) -> datetime:
    """Return the latest server time at which `release` may have happened."""
    if release.clock_offset_ms is None:
        return release.received_at
    offset = timedelta(milliseconds=release.clock_offset_ms)
    min_age = release.received_at - release.at - offset - CLOCK_TOLERANCE
    is_plausible = timedelta(0) < min_age < release.received_at - assignment.created_at
    return release.received_at - min_age if is_plausible else release.received_at
