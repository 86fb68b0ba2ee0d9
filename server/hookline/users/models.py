from typing import Literal

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hookline.database.base import TABLE_OPTIONS, Base
from hookline.database.column_types import (
    EmailColumn,
    IdColumn,
    IdentifierColumn,
    NameColumn,
    PhoneColumn,
    PrimaryKeyColumn,
    SequenceColumn,
    TimestampColumn,
)

UserRole = Literal["agent", "manager"]


class LockoutState:
    """The columns that count wrong passwords."""

    failed_logins: Mapped[int] = mapped_column(default=0)
    last_failed_login_at: Mapped[TimestampColumn | None]
    locked_until: Mapped[TimestampColumn | None]


class User(LockoutState, Base):
    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        UniqueConstraint("email", "company_id"),
        UniqueConstraint("phone", "company_id"),
        Index(None, "company_id", "change_sequence"),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn] = mapped_column(ForeignKey("companies.id"))
    username: Mapped[IdentifierColumn] = mapped_column(unique=True)
    display_name: Mapped[NameColumn]
    email: Mapped[EmailColumn]
    phone: Mapped[PhoneColumn]
    role: Mapped[UserRole]
    active: Mapped[bool] = mapped_column(default=True)
    password_hash: Mapped[str] = mapped_column(String(255))
    change_sequence: Mapped[SequenceColumn]
