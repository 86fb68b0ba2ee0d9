"""Load children once per transaction, for all the assignments that it has loaded.

A query for each operation would also flush each operation's rows on their own. Under
the company lock, only this transaction can outdate a list: code that adds or deletes a
child or a run stop must update or clear the cache.
"""

from typing import TypeVar

from sqlalchemy import select

from hookline.assignments.child_models import AssignmentChild
from hookline.assignments.models import Assignment
from hookline.database.base import db
from hookline.run_lists.models import RunStop

Child = TypeVar("Child", bound=AssignmentChild | RunStop)


def get_child_cache(model: type[Child]) -> dict[str, list[Child]]:
    """Return the lists loaded so far, by assignment id."""
    cache: dict[str, list[Child]] = db.session.info.setdefault(model, {})
    return cache


def load_children(assignment: Assignment, model: type[Child]) -> list[Child]:
    cache = get_child_cache(model)
    if assignment.id not in cache:
        loaded_lists: dict[str, list[Child]] = {
            record.id: []
            for record in [assignment, *db.session]
            if isinstance(record, Assignment) and record.id not in cache
        }
        statement = select(model).where(
            model.company_id == assignment.company_id,
            model.assignment_id.in_(loaded_lists),
        )
        for child in db.session.scalars(statement):
            loaded_lists[child.assignment_id].append(child)
        cache.update(loaded_lists)
    return cache[assignment.id]
