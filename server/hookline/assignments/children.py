"""Read, add and remove the records inside an assignment aggregate."""

from typing import TypeVar

from sqlalchemy import Select, select

from hookline import limits
from hookline.api.errors import ApiError, InvalidFieldsError, NotFoundError
from hookline.assignments.child_models import AssignmentChild
from hookline.assignments.models import Assignment
from hookline.database.base import db
from hookline.sync.change_context import ChangeContext

Child = TypeVar("Child", bound=AssignmentChild)


def select_children(assignment: Assignment, model: type[Child]) -> Select[Child]:
    return select(model).where(
        model.company_id == assignment.company_id, model.assignment_id == assignment.id
    )


def list_children(assignment: Assignment, model: type[Child]) -> list[Child]:
    return list(db.session.scalars(select_children(assignment, model)))


def list_child_ids(assignment: Assignment, model: type[AssignmentChild]) -> set[str]:
    statement = select_children(assignment, model).with_only_columns(model.id)
    return set(db.session.scalars(statement))


def has_children(assignment: Assignment, model: type[AssignmentChild]) -> bool:
    return bool(list_child_ids(assignment, model))


def find_child(
    assignment: Assignment, model: type[Child], child_id: str | None
) -> Child | None:
    if child_id is None:
        return None
    return db.session.scalar(
        select_children(assignment, model).where(model.id == child_id)
    )


def get_child(assignment: Assignment, model: type[Child], child_id: str) -> Child:
    child = find_child(assignment, model, child_id)
    if child is None:
        raise NotFoundError(model.__tablename__, child_id)
    return child


def get_referenced_child(
    assignment: Assignment, model: type[Child], child_id: str, *, field: str
) -> Child:
    """Return the child that a payload's `field` names, or reject that field."""
    child = find_child(assignment, model, child_id)
    if child is None:
        raise InvalidFieldsError({field: describe_invalid_reference(model, child_id)})
    return child


def describe_invalid_reference(model: type[AssignmentChild], child_id: str) -> str:
    return f"must name one of the assignment's {model.__tablename__}, got {child_id}"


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
    child.company_id = assignment.company_id
    child.assignment_id = assignment.id
    db.session.add(child)
    assignment.child_count += 1
    context.transaction.mark_changed(assignment)


def remove_child(
    context: ChangeContext, assignment: Assignment, child: AssignmentChild
) -> None:
    # The caller's updates of rows that referenced the child have to be written first.
    db.session.flush()
    db.session.delete(child)
    assignment.child_count -= 1
    context.transaction.mark_changed(assignment)
