from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from hookline.database.base import TABLE_OPTIONS, Base
from hookline.database.column_types import (
    AddressColumn,
    IdentifierColumn,
    NameColumn,
    NoteColumn,
    PhoneColumn,
    PrimaryKeyColumn,
    SequenceColumn,
    ServerTimeColumn,
)

DEFAULT_TIME_ZONE = "America/New_York"
DEFAULT_POLICE_DEADLINE_MINUTES = 60


class Company(Base):
    __tablename__ = "companies"
    __table_args__ = (TABLE_OPTIONS,)

    id: Mapped[PrimaryKeyColumn]
    name: Mapped[NameColumn]
    created_at: Mapped[ServerTimeColumn]
    office_phone: Mapped[PhoneColumn | None]
    address: Mapped[AddressColumn] = mapped_column(default="")
    licence_number: Mapped[IdentifierColumn] = mapped_column(default="")
    time_zone: Mapped[IdentifierColumn] = mapped_column(default=DEFAULT_TIME_ZONE)
    storage_lots: Mapped[list[str]] = mapped_column(JSON, default=list)
    police_deadline_minutes: Mapped[int] = mapped_column(
        default=DEFAULT_POLICE_DEADLINE_MINUTES
    )
    report_footer_text: Mapped[NoteColumn]
    change_sequence: Mapped[SequenceColumn]
