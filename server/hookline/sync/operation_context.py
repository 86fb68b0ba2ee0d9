"""The context of a pushed batch, which looks records up once for all its operations."""

from collections.abc import Collection
from functools import cache, cached_property
from typing import TypeVar

from sqlalchemy import Select, bindparam, select

from hookline.api.errors import NotFoundError
from hookline.assignments.access import (
    find_visible_assignment,
    select_visible_assignments,
)
from hookline.assignments.models import Assignment
from hookline.database.base import Base, db
from hookline.sync.change_context import ChangeContext
from hookline.sync.company_transaction import CompanyTransaction
from hookline.users.access import create_parameterized_user, get_user_parameters
from hookline.users.models import User, UserRole

Model = TypeVar("Model", bound=Base)


@cache
def build_prefetch_statement(role: UserRole) -> Select[Assignment]:
    statement = select_visible_assignments(create_parameterized_user(role))
    return statement.where(Assignment.id.in_(bindparam("ids")))


class OperationContext(ChangeContext):
    """`assignment_ids` and `record_ids` are all those that the batch names."""

    def __init__(
        self,
        transaction: CompanyTransaction,
        user: User,
        device_id: str,
        *,
        assignment_ids: Collection[str],
        record_ids: Collection[str],
    ) -> None:
        super().__init__(transaction, user, device_id)
        self._assignment_ids = assignment_ids
        self._record_ids = record_ids
        self._candidate_ids_by_model: dict[type[Base], set[str]] = {}

    @cached_property
    def _prefetched_assignments(self) -> dict[str, Assignment]:
        rows = db.session.scalars(
            build_prefetch_statement(self.user.role),
            {**get_user_parameters(self.user), "ids": list(self._assignment_ids)},
        )
        return {row.id: row for row in rows}

    def find_assignment(self, assignment_id: str) -> Assignment | None:
        """Return the assignment if the user can see it at this point of the batch."""
        assignment = self._prefetched_assignments.get(assignment_id)
        # Deletion is the only way in which users hide an assignment from themselves.
        if assignment is not None and assignment.deleted_at is None:
            return assignment
        return find_visible_assignment(self.user, assignment_id)

    def get_assignment(self, assignment_id: str) -> Assignment:
        assignment = self.find_assignment(assignment_id)
        if assignment is None:
            raise NotFoundError("assignments", assignment_id)
        return assignment

    def find_record(self, model: type[Model], record_id: str) -> Model | None:
        """Return the row that has an operation's `record_id`, in any company.

        Ids are unique across companies, so the caller must check who owns the row.
        """
        id_column = model.__table__.c.id
        if model not in self._candidate_ids_by_model:
            statement = select(id_column).where(id_column.in_(self._record_ids))
            self._candidate_ids_by_model[model] = set(db.session.scalars(statement))
        candidate_ids = self._candidate_ids_by_model[model]
        if record_id in candidate_ids:
            return db.session.scalar(select(model).where(id_column == record_id))
        # The caller may create the row, so the next lookup has to query.
        candidate_ids.add(record_id)
        return None
