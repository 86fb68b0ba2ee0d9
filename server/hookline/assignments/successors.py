"""Follow the chain of assignments that reopen one another."""

from sqlalchemy import Select, select

from hookline.database import db
from hookline.models.assignments import Assignment


def select_successors(assignment: Assignment) -> Select[Assignment]:
    """Includes deleted ones. Late work can restore one beside its replacement."""
    return select(Assignment).filter_by(
        company_id=assignment.company_id, previous_assignment_id=assignment.id
    )


def list_descendants(assignment: Assignment) -> list[Assignment]:
    """Return the successors, deleted or not, followed by theirs."""
    chain = [assignment]
    for row in chain:
        if row.status == "Closed":
            chain.extend(db.session.scalars(select_successors(row)))
    return chain[1:]


def list_unclosed_descendants(assignment: Assignment) -> list[Assignment]:
    return [
        row
        for row in list_descendants(assignment)
        if row.status != "Closed" and row.deleted_at is None
    ]


def find_predecessor(assignment: Assignment, depth: int) -> Assignment | None:
    for _ in range(depth):
        if assignment.previous_assignment_id is None:
            return None
        assignment = db.session.get_one(Assignment, assignment.previous_assignment_id)
    return assignment
