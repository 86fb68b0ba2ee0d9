from sqlalchemy.orm import Mapped, mapped_column

from hookline.auth.keyed_hashes import KeyedHashColumn
from hookline.database.base import TABLE_OPTIONS, Base, create_company_foreign_key
from hookline.database.column_types import IdColumn, PrimaryKeyColumn, ServerTimeColumn


class PasswordResetCode(Base):
    """One reset request. The row outlives its code, to count in the hourly limit."""

    __tablename__ = "password_reset_codes"
    __table_args__ = (create_company_foreign_key("user_id", "users"), TABLE_OPTIONS)

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn]
    user_id: Mapped[IdColumn]
    code_hash: Mapped[KeyedHashColumn]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[ServerTimeColumn]
