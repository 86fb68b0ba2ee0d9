from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hookline.auth.keyed_hashes import KeyedHashColumn
from hookline.database.base import TABLE_OPTIONS, Base, create_company_foreign_key
from hookline.database.column_types import (
    EmailColumn,
    IdColumn,
    NameColumn,
    PhoneColumn,
    PrimaryKeyColumn,
    TimestampColumn,
)
from hookline.users.models import UserRole


class Invitation(Base):
    """A pending invitation. Accepting or revoking it deletes the row."""

    __tablename__ = "invitations"
    __table_args__ = (
        create_company_foreign_key("sent_by", "users"),
        UniqueConstraint("company_id", "email"),
        UniqueConstraint("company_id", "phone"),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn]
    display_name: Mapped[NameColumn]
    email: Mapped[EmailColumn]
    phone: Mapped[PhoneColumn]
    role: Mapped[UserRole]
    code_hash: Mapped[KeyedHashColumn] = mapped_column(unique=True)
    sent_by: Mapped[IdColumn]
    sent_at: Mapped[TimestampColumn]
    expires_at: Mapped[TimestampColumn]
