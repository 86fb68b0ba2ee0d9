"""Abstract models for the records inside an assignment aggregate."""

from typing import TYPE_CHECKING

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship
from sqlalchemy.schema import SchemaItem

from hookline.database import Base
from hookline.models.columns import (
    TABLE_OPTIONS,
    IdColumn,
    PrimaryKeyColumn,
    ServerTimeColumn,
    create_company_foreign_key,
)

if TYPE_CHECKING:
    from hookline.models.assignments import Assignment


class AssignmentChild(Base):
    __abstract__ = True

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn] = mapped_column(sort_order=-1)
    assignment_id: Mapped[IdColumn] = mapped_column(sort_order=-1)

    @declared_attr
    @classmethod
    def assignment(cls) -> Mapped["Assignment"]:
        return relationship(back_populates=cls.__tablename__)


class Evidence(AssignmentChild):
    """A child that a phone recorded. `received_at` orders it, never device time."""

    __abstract__ = True

    created_by: Mapped[IdColumn]
    received_at: Mapped[ServerTimeColumn] = mapped_column(sort_order=1)


class Visit(Evidence):
    """Evidence that its author was at the assignment's stop of one run list."""

    __abstract__ = True

    # No foreign key: the list may be deleted, or arrive after the visit.
    run_list_id: Mapped[IdColumn | None]


def create_child_table_args(
    *schema_items: SchemaItem, author_column: str = "created_by"
) -> tuple[object, ...]:
    """Tie a child table to an assignment and an author of the same company."""
    return (
        UniqueConstraint("company_id", "id"),
        create_company_foreign_key("assignment_id", "assignments"),
        create_company_foreign_key(author_column, "users"),
        *schema_items,
        TABLE_OPTIONS,
    )
