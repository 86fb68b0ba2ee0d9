"""The recovery gate: what an assignment needs before it becomes Recovered."""

from hookline import limits
from hookline.api.errors import ApiError, InvalidFieldsError
from hookline.assignments.children import find_child, list_children
from hookline.assignments.models import Assignment
from hookline.assignments.validation import require_not_closed
from hookline.condition_reports.models import ConditionReport
from hookline.photos.models import Photo
from hookline.recoveries.schemas import RecoveryPayload
from hookline.signatures.models import Signature
from hookline.users.models import User


def validate_recovery(
    user: User, assignment: Assignment, payload: RecoveryPayload
) -> None:
    require_not_closed(assignment)
    if assignment.status == "OnHold":
        raise ApiError("assignment_on_hold", f"assignment {assignment.id} is OnHold")
    if assignment.status == "Recovered":
        raise ApiError("already_recovered", f"assignment {assignment.id} is Recovered")

    missing_requirements = find_missing_requirements(user, assignment, payload)
    if missing_requirements:
        raise ApiError(
            "recovery_requirements_missing",
            f"the recovery lacks {', '.join(missing_requirements)}",
            fields=missing_requirements,
        )
    if not payload.location_text and (payload.lat is None or payload.lng is None):
        raise InvalidFieldsError({"location_text": "is required without lat and lng"})


def find_missing_requirements(
    user: User, assignment: Assignment, payload: RecoveryPayload
) -> dict[str, str]:
    missing_requirements = {}
    photos = list_children(assignment, Photo)
    photo_count = sum(photo.photo_type == "asset" for photo in photos)
    if photo_count < limits.MIN_RECOVERY_PHOTO_COUNT:
        missing_requirements["photos"] = (
            f"expected at least {limits.MIN_RECOVERY_PHOTO_COUNT} asset photos, "
            f"got {photo_count}"
        )
    report = find_child(assignment, ConditionReport, payload.report_id)
    if report is None or report.state != "submitted":
        missing_requirements["report_id"] = (
            "must name a submitted condition report of the assignment"
        )
    signature = find_child(assignment, Signature, payload.agent_signature_id)
    if (
        signature is None
        or signature.signer_role != "agent"
        or signature.created_by not in (user.id, assignment.agent_id)
    ):
        missing_requirements["agent_signature_id"] = (
            "must name a signature of the assignment with signer_role agent, "
            "created by the caller or the assigned agent"
        )
    return missing_requirements
