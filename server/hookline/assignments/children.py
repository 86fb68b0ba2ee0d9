"""Read, add and remove the records inside an assignment aggregate."""

from typing import TypeVar

from sqlalchemy import Select, inspect, select

from hookline import limits
from hookline.api.errors import ApiError, InvalidFieldsError, NotFoundError
from hookline.assignments.child_cache import get_child_cache, load_children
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
    children = list(load_children(assignment, model))
    # The caller may reference any of them, and one flush ignores foreign key order.
    if any(inspect(child).pending for child in children):
        db.session.flush()
    return children


def list_child_ids(assignment: Assignment, model: type[AssignmentChild]) -> set[str]:
    return {child.id for child in list_children(assignment, model)}


def has_children(assignment: Assignment, model: type[AssignmentChild]) -> bool:
    return bool(load_children(assignment, model))


def find_child(
    assignment: Assignment, model: type[Child], child_id: str | None
) -> Child | None:
    children = list_children(assignment, model)
    return next((child for child in children if child.id == child_id), None)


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
    cache = get_child_cache(type(child))
    if assignment.id in cache:
        cache[assignment.id].append(child)
    assignment.child_count += 1
    context.transaction.mark_changed(assignment)


def remove_child(
    context: ChangeContext, assignment: Assignment, child: AssignmentChild
) -> None:
    # The caller's updates of rows that referenced the child have to be written first.
    db.session.flush()
    db.session.delete(child)
    get_child_cache(type(child)).pop(assignment.id, None)
    assignment.child_count -= 1
    context.transaction.mark_changed(assignment)
