"""Checks of assignment fields that a schema cannot make."""

from sqlalchemy import select

from hookline.api.errors import ApiError, InvalidFieldsError
from hookline.database import db
from hookline.models.accounts import User
from hookline.models.assignments import Assignment


def is_case_number_reserved(
    company_id: str, case_number: str, *, except_assignment_id: str | None = None
) -> bool:
    """Compare in SQL, so that the collation of the unique index decides."""
    owner_id = db.session.scalar(
        select(Assignment.id).where(
            Assignment.company_id == company_id,
            Assignment.reserved_case_number == case_number,
        )
    )
    return owner_id is not None and owner_id != except_assignment_id


def validate_case_number(user: User, case_number: str, assignment_id: str) -> None:
    if is_case_number_reserved(
        user.company_id, case_number, except_assignment_id=assignment_id
    ):
        message = f"case_number {case_number} belongs to another assignment"
        raise ApiError(
            "duplicate_case_number", message, fields={"case_number": message}
        )


def validate_agent_id(user: User, agent_id: str | None) -> None:
    if agent_id is None:
        return
    agent = db.session.get(User, agent_id)
    if not (
        agent
        and agent.company_id == user.company_id
        and agent.role == "agent"
        and agent.active
    ):
        raise InvalidFieldsError(
            {"agent_id": f"must name an active agent of the company, got {agent_id}"}
        )


def validate_coordinates(lat: float | None, lng: float | None) -> None:
    if (lat is None) != (lng is None):
        missing_field = "lat" if lat is None else "lng"
        raise InvalidFieldsError({missing_field: "lat and lng must be given together"})


def require_unrestricted(assignment: Assignment) -> None:
    if kinds := sorted({row.kind for row in assignment.active_restrictions}):
        raise ApiError(
            "assignment_restricted",
            f"assignment {assignment.id} is restricted for {', '.join(kinds)}",
        )


def require_not_closed(assignment: Assignment) -> None:
    if assignment.status == "Closed":
        raise ApiError("assignment_closed", f"assignment {assignment.id} is Closed")
