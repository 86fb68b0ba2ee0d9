"""Who may read assignments. Services load assignments only through this module."""

from sqlalchemy import Select, select

from hookline.api.errors import NotFoundError
from hookline.assignments.models import Assignment
from hookline.database.base import db
from hookline.users.models import User


def select_visible_assignments(user: User) -> Select[Assignment]:
    statement = select(Assignment).where(
        Assignment.company_id == user.company_id, Assignment.deleted_at.is_(None)
    )
    if user.role == "manager":
        return statement
    return statement.where(Assignment.agent_id == user.id)


def get_visible_assignment(user: User, assignment_id: str) -> Assignment:
    assignment = db.session.scalar(
        select_visible_assignments(user).where(Assignment.id == assignment_id)
    )
    if assignment is None:
        raise NotFoundError("assignments", assignment_id)
    return assignment
