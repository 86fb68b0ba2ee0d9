"""Abstract models for the records inside an assignment aggregate."""

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.schema import SchemaItem

from hookline.database.base import TABLE_OPTIONS, Base, create_company_foreign_key
from hookline.database.column_types import IdColumn, PrimaryKeyColumn, ServerTimeColumn


class AssignmentChild(Base):
    __abstract__ = True

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn] = mapped_column(sort_order=-1)
    assignment_id: Mapped[IdColumn] = mapped_column(sort_order=-1)


class Evidence(AssignmentChild):
    """A child that a phone recorded. `received_at` orders it, never device time."""

    __abstract__ = True

    received_at: Mapped[ServerTimeColumn] = mapped_column(sort_order=1)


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
