from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from hookline.database.base import TABLE_OPTIONS, Base
from hookline.database.column_types import IdColumn

MAX_TERM_LENGTH = 12


class ArchiveSearchTerm(Base):
    """A suffix of a searchable word; a substring search is a prefix search on these.

    It has no foreign key, whose index would double the size of the largest table.
    """

    __tablename__ = "archive_search_terms"
    __table_args__ = (TABLE_OPTIONS,)

    company_id: Mapped[IdColumn] = mapped_column(primary_key=True)
    term: Mapped[str] = mapped_column(
        String(MAX_TERM_LENGTH, collation="utf8mb4_bin"), primary_key=True
    )
    assignment_id: Mapped[IdColumn] = mapped_column(primary_key=True)
