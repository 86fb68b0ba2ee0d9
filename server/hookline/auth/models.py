from sqlalchemy.orm import Mapped, mapped_column

from hookline.auth.keyed_hashes import KeyedHashColumn
from hookline.database.base import TABLE_OPTIONS, Base, create_company_foreign_key
from hookline.database.column_types import (
    IdColumn,
    PrimaryKeyColumn,
    ServerTimeColumn,
    TimestampColumn,
)
from hookline.users.models import LockoutState


class UserSession(Base):
    """The row that a bearer token names, so that it can expire and be revoked."""

    __tablename__ = "user_sessions"
    __table_args__ = (create_company_foreign_key("user_id", "users"), TABLE_OPTIONS)

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn]
    user_id: Mapped[IdColumn]
    created_at: Mapped[ServerTimeColumn]
    last_seen_at: Mapped[ServerTimeColumn]
    revoked_at: Mapped[TimestampColumn | None]


class UnknownUsername(LockoutState, Base):
    """Locks a username without an account, so that sign-in reveals no usernames.

    The name is hashed because it can be a password typed into the wrong field.
    """

    __tablename__ = "unknown_usernames"
    __table_args__ = (TABLE_OPTIONS,)

    username_hash: Mapped[KeyedHashColumn] = mapped_column(primary_key=True)
