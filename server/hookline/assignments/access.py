"""Who may read assignments. Services load assignments only through this module."""

from sqlalchemy import Select, exists, select

from hookline.api.errors import NotFoundError
from hookline.api.schema_types import is_record_id
from hookline.assignments.models import Assignment, AssignmentRevision
from hookline.database.base import db
from hookline.users.models import User


def select_visible_assignments(user: User) -> Select[Assignment]:
    statement = select(Assignment).where(
        Assignment.company_id == user.company_id, Assignment.deleted_at.is_(None)
    )
    if user.role == "manager":
        return statement
    return statement.where(Assignment.agent_id == user.id)


def find_visible_assignment(user: User, assignment_id: str) -> Assignment | None:
    if not is_record_id(assignment_id):
        return None
    return db.session.scalar(
        select_visible_assignments(user).where(Assignment.id == assignment_id)
    )


def get_visible_assignment(user: User, assignment_id: str) -> Assignment:
    assignment = find_visible_assignment(user, assignment_id)
    if assignment is None:
        raise NotFoundError("assignments", assignment_id)
    return assignment


def find_former_assignment(user: User, assignment_id: str) -> Assignment | None:
    """Return an assignment that `user` once held, even if reassigned or deleted since.

    It is for recording the user's late work. Never send it to that user.
    """
    if not is_record_id(assignment_id):
        return None
    return db.session.scalar(
        select(Assignment).where(
            Assignment.company_id == user.company_id,
            Assignment.id == assignment_id,
            exists().where(
                AssignmentRevision.assignment_id == assignment_id,
                AssignmentRevision.agent_id == user.id,
            ),
        )
    )
