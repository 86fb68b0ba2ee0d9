from sqlalchemy.orm import Mapped

from hookline.database.base import TABLE_OPTIONS, Base, create_company_foreign_key
from hookline.database.column_types import (
    IdColumn,
    PrimaryKeyColumn,
    ServerTimeColumn,
    TimestampColumn,
)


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
