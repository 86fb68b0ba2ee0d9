"""Find the hold, close or reassignment that may have been in force during a tow."""

from datetime import datetime, timedelta
from itertools import dropwhile, groupby
from typing import Annotated, NamedTuple

from pydantic import Field

from hookline.assignments.children import find_child
from hookline.assignments.schemas import EvidenceOperation
from hookline.assignments.timeline import add_note, create_entry, list_payload_entries
from hookline.assignments.withdrawal import WITHDRAWAL_REASONS_BY_STATUS
from hookline.changes.transaction import ChangeContext
from hookline.models.accounts import User
from hookline.models.assignments import Assignment, AssignmentRevision
from hookline.models.hold_alerts import HoldAlertReason
from hookline.models.towing import TowEvent

# Covers the latency of the pull that measured the offset, and drift since then.
CLOCK_TOLERANCE = timedelta(minutes=1)
# Spans every valid `DeviceTime`.
MAX_CLOCK_OFFSET_MS = 10**15

ClockOffset = Annotated[
    int | None,
    Field(
        ge=-MAX_CLOCK_OFFSET_MS,
        le=MAX_CLOCK_OFFSET_MS,
        description="Server time minus device time, or null if unknown",
    ),
]


class Withdrawal(NamedTuple):
    reason: HoldAlertReason
    started_at: datetime
    ended_at: datetime | None


def flag_late_hook(
    context: ChangeContext,
    assignment: Assignment,
    operation: EvidenceOperation,
    hook: TowEvent,
) -> None:
    """Flag `operation` if a withdrawal may have been in force at its `hook`."""
    withdrawal = find_overlapping_withdrawal(context.user, assignment, hook)
    if withdrawal is None or precedes_resent_close(context, assignment):
        return
    entries = [
        *list_payload_entries(operation.payload),
        create_entry("withdrawal_reason", withdrawal.reason),
        create_entry("withdrawal_started_at", withdrawal.started_at),
    ]
    if withdrawal.ended_at is not None:
        entries.append(create_entry("withdrawal_ended_at", withdrawal.ended_at))
    source = (operation.table, operation.record_id)
    add_note(context, assignment, "late_tow_event", entries, source=source)


def precedes_resent_close(context: ChangeContext, assignment: Assignment) -> bool:
    """Return whether the close that ended a tow was resent before that tow.

    Only a manager who saw the recovery closes without a reason.
    """
    return (
        context.was_accepted
        and assignment.status == "Closed"
        and assignment.close_reason is None
    )


def find_overlapping_withdrawal(
    user: User, assignment: Assignment, hook: TowEvent
) -> Withdrawal | None:
    """Return the latest withdrawal from `user`, unless it ended before `hook`."""
    withdrawal = find_latest_withdrawal(user, assignment)
    if withdrawal is None or withdrawal.ended_at is None:
        return withdrawal
    return None if is_hook_after(assignment, hook, withdrawal.ended_at) else withdrawal


def find_latest_withdrawal(user: User, assignment: Assignment) -> Withdrawal | None:
    def is_reassigned(revision: AssignmentRevision) -> bool:
        return user.role == "agent" and revision.agent_id != user.id

    def get_reason(revision: AssignmentRevision) -> HoldAlertReason | None:
        if revision.status in WITHDRAWAL_REASONS_BY_STATUS:
            return WITHDRAWAL_REASONS_BY_STATUS[revision.status]
        return "reassigned" if is_reassigned(revision) else None

    withdrawal = None
    # Revisions from before an agent first held the assignment do not concern them.
    revisions = dropwhile(is_reassigned, assignment.revisions)
    for reason, group in groupby(revisions, get_reason):
        changed_at = next(group).created_at
        if reason:
            withdrawal = Withdrawal(reason, changed_at, ended_at=None)
        elif withdrawal:
            withdrawal = withdrawal._replace(ended_at=changed_at)
    return withdrawal


def is_hook_after(
    assignment: Assignment, hook: TowEvent, server_time: datetime
) -> bool:
    """Return True only if a server confirmation or `clock_offset_ms` proves it."""
    confirmation = find_child(assignment.assignment_confirmations, hook.confirmation_id)
    if (
        confirmation
        and confirmation.method == "server"
        and confirmation.confirmed_at > server_time
    ):
        return True
    if hook.clock_offset_ms is None:
        return False
    hook_age = hook.received_at - hook.at - timedelta(milliseconds=hook.clock_offset_ms)
    # A hook from the future shows that the clock was changed after the measurement.
    is_offset_valid = hook_age >= -CLOCK_TOLERANCE
    return (
        is_offset_valid and hook_age + CLOCK_TOLERANCE < hook.received_at - server_time
    )
