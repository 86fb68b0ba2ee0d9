"""Find, add and remove the records inside an assignment aggregate."""

from collections.abc import Iterable

from hookline import limits
from hookline.api.errors import ApiError, InvalidFieldsError
from hookline.changes.transaction import ChangeContext
from hookline.database import db
from hookline.models.assignments import Assignment, Child
from hookline.models.children import AssignmentChild


def find_child(children: Iterable[Child], child_id: str | None) -> Child | None:
    return next((child for child in children if child.id == child_id), None)


def get_referenced_child(
    children: Iterable[Child], child_id: str, *, field: str
) -> Child:
    """Return the child that a payload's `field` names, or reject that field."""
    child = find_child(children, child_id)
    if child is None:
        raise InvalidFieldsError({field: describe_invalid_reference(child_id)})
    return child


def describe_invalid_reference(child_id: str) -> str:
    return f"must name a record of the same assignment, got {child_id}"


def has_child_capacity(assignment: Assignment) -> bool:
    return assignment.child_count < limits.MAX_CHILDREN_PER_ASSIGNMENT


def require_child_capacity(assignment: Assignment) -> None:
    if not has_child_capacity(assignment):
        raise ApiError(
            "limit_exceeded",
            f"assignment {assignment.id} has reached the limit of "
            f"{limits.MAX_CHILDREN_PER_ASSIGNMENT} child records",
        )


def add_child(
    context: ChangeContext, assignment: Assignment, child: AssignmentChild
) -> None:
    child.assignment = assignment
    db.session.add(child)
    assignment.child_count += 1
    context.transaction.mark_changed(assignment)


def remove_child(
    context: ChangeContext, assignment: Assignment, child: AssignmentChild
) -> None:
    # The caller's updates of rows that referenced the child have to be written first.
    db.session.flush()
    db.session.delete(child)
    db.session.expire(assignment, [child.__tablename__])
    assignment.child_count -= 1
    context.transaction.mark_changed(assignment)
