"""Delete an assignment, and restore it when an agent's offline work arrives."""

from itertools import chain, count

from hookline import limits
from hookline.assignments.children import has_children
from hookline.assignments.models import Assignment
from hookline.assignments.revisions import increment_version
from hookline.assignments.validation import is_case_number_reserved
from hookline.assignments.withdrawal import withdraw_from_agent
from hookline.attempts.models import Attempt
from hookline.clock import get_current_time
from hookline.condition_reports.models import ConditionReport
from hookline.photos.models import Photo
from hookline.police_notifications.models import PoliceNotification
from hookline.run_lists.stops import remove_stops
from hookline.sync.change_context import ChangeContext
from hookline.sync.errors import DeletionNotAllowedError
from hookline.timeline.entries import create_entry
from hookline.timeline.notes import add_note, has_unresolved_flag
from hookline.timeline.status_events import add_status_event
from hookline.tow_events.models import TowEvent
from hookline.vin_verifications.models import VinVerification

# A signature always has a photo, so it needs no entry.
MODELS_THAT_PREVENT_DELETION = (
    Attempt,
    Photo,
    ConditionReport,
    TowEvent,
    VinVerification,
    PoliceNotification,
)


def delete_assignment(context: ChangeContext, assignment: Assignment) -> None:
    if assignment.status != "Open":
        raise DeletionNotAllowedError(f"status must be Open, got {assignment.status}")
    for model in MODELS_THAT_PREVENT_DELETION:
        if has_children(assignment, model):
            raise DeletionNotAllowedError(
                f"assignment {assignment.id} has {model.__tablename__}"
            )

    # The flag can have arrived while the deletion was queued, and would go unseen.
    if has_unresolved_flag(assignment):
        raise DeletionNotAllowedError(
            f"assignment {assignment.id} has an unresolved flag"
        )
    withdraw_from_agent(context, assignment, "deleted")
    remove_stops(context, assignment)
    assignment.deleted_at = get_current_time()
    increment_version(context, assignment)
    context.transaction.add_tombstone(assignment, is_deletion=True)


def restore_assignment(context: ChangeContext, assignment: Assignment) -> None:
    """Bring a deleted assignment back OnHold and flagged.

    The deletion has already alerted the agent, so this hold does not.
    """
    case_number = find_available_case_number(assignment)
    entries = []
    if case_number != assignment.case_number:
        entries.append(create_entry("case_number", case_number, assignment.case_number))
    assignment.case_number = case_number
    assignment.deleted_at = None
    add_note(context, assignment, "restored_assignment", entries)
    add_status_event(context, assignment, "OnHold", note="")
    assignment.status = "OnHold"
    # The server makes this revision, so the agent's own device has not seen it.
    increment_version(ChangeContext(context.transaction, context.user), assignment)


def find_available_case_number(assignment: Assignment) -> str:
    """Return the case number, with the suffix -R1, -R2... if it has been reused."""
    suffixes = chain([""], (f"-R{number}" for number in count(1)))
    candidates = (
        assignment.case_number[: limits.MAX_IDENTIFIER_LENGTH - len(suffix)] + suffix
        for suffix in suffixes
    )
    return next(
        candidate
        for candidate in candidates
        if not is_case_number_reserved(assignment.company_id, candidate)
    )
