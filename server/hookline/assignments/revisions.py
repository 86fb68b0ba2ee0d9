"""Count an assignment's versions, and record which device made each."""

from collections.abc import Collection

from sqlalchemy import insert, literal, select

from hookline.assignments.models import Assignment, AssignmentRevision
from hookline.clock import get_current_time
from hookline.database.base import db
from hookline.sync.change_context import ChangeContext


def record_first_revisions(
    context: ChangeContext, assignment_ids: Collection[str]
) -> None:
    first_revisions = select(
        Assignment.id.label("assignment_id"),
        Assignment.version,
        Assignment.company_id,
        literal(context.device_id).label("device_id"),
        Assignment.updated_by.label("created_by"),
        Assignment.created_at,
        Assignment.agent_id,
        Assignment.status,
    ).where(Assignment.id.in_(assignment_ids))
    db.session.execute(
        insert(AssignmentRevision).from_select(
            first_revisions.selected_columns.keys(), first_revisions
        )
    )


def increment_version(context: ChangeContext, assignment: Assignment) -> None:
    """Call once after changing the assignment's own fields or status."""
    assignment.version += 1
    assignment.updated_at = get_current_time()
    assignment.updated_by = context.user.id
    context.transaction.mark_changed(assignment)
    db.session.add(
        AssignmentRevision(
            assignment_id=assignment.id,
            version=assignment.version,
            company_id=assignment.company_id,
            device_id=context.device_id,
            created_by=context.user.id,
            created_at=assignment.updated_at,
            agent_id=assignment.agent_id,
            status=assignment.status,
        )
    )


def list_revisions(assignment: Assignment) -> list[AssignmentRevision]:
    """Return the assignment's revisions, oldest first."""
    statement = (
        select(AssignmentRevision)
        .where(AssignmentRevision.assignment_id == assignment.id)
        .order_by(AssignmentRevision.version)
    )
    return list(db.session.scalars(statement))
