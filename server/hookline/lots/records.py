"""What the operations on custody events and property share."""

from hookline.api.errors import ApiError, ForbiddenError, InvalidFieldsError
from hookline.assignments.children import get_referenced_child
from hookline.assignments.evidence import add_evidence
from hookline.assignments.late_operations import resolve_current_or_former_assignment
from hookline.assignments.lot_state import list_hooks_and_recovery, update_lot_stay
from hookline.changes.transaction import ChangeContext
from hookline.models.assignments import Assignment
from hookline.models.evidence import PhotoType
from hookline.models.lots import LotRecord


def get_towed_assignment(context: ChangeContext, assignment_id: str) -> Assignment:
    """Return an assignment, in any status, for a manager or the agent who towed it.

    A hook suffices, because the vehicle of a rejected recovery also reaches the lot.
    """
    user = context.user
    assignment = resolve_current_or_former_assignment(context, assignment_id)
    author_ids = {row.created_by for row in list_hooks_and_recovery(assignment)}
    if not author_ids:
        message = f"assignment {assignment_id} has no hook or recovery"
        raise ApiError("vehicle_not_towed", message)
    if user.role != "manager" and user.id not in author_ids:
        raise ForbiddenError(f"another user towed the vehicle of {assignment_id}")
    return assignment


def add_lot_record(
    context: ChangeContext, assignment: Assignment, record: LotRecord
) -> None:
    record.created_by = context.user.id
    # No lot record is ever deleted.
    record.position = len(getattr(assignment, record.__tablename__)) + 1
    add_evidence(context, assignment, record)
    update_lot_stay(assignment)


def validate_photo_id(
    assignment: Assignment, photo_id: str | None, expected_type: PhotoType
) -> None:
    if photo_id is None:
        return
    photo = get_referenced_child(assignment.photos, photo_id, field="photo_id")
    if photo.photo_type != expected_type:
        raise InvalidFieldsError(
            {"photo_id": f"photo_type must be {expected_type}, got {photo.photo_type}"}
        )
