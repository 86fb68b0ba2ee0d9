"""The links with which clients place holds, and each use of one."""

from sqlalchemy import JSON, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hookline import limits
from hookline.clock import get_current_time
from hookline.database import Base
from hookline.models.columns import (
    TABLE_OPTIONS,
    IdColumn,
    IdentifierColumn,
    NameColumn,
    PrimaryKeyColumn,
    SequenceColumn,
    ServerTimeColumn,
    TimestampColumn,
    create_company_foreign_key,
)


class HoldLink(Base):
    __tablename__ = "hold_links"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        create_company_foreign_key("client_id", "clients"),
        create_company_foreign_key("created_by", "users"),
        create_company_foreign_key("revoked_by", "users"),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn]
    client_id: Mapped[IdColumn]
    token_hash: Mapped[str] = mapped_column(String(64), unique=True)
    created_at: Mapped[ServerTimeColumn]
    created_by: Mapped[IdColumn]
    last_used_at: Mapped[TimestampColumn | None]
    revoked_at: Mapped[TimestampColumn | None]
    revoked_by: Mapped[IdColumn | None]


class ClientHold(Base):
    """A hold placed through a link, whether or not it has matched an assignment."""

    __tablename__ = "client_holds"
    __table_args__ = (
        create_company_foreign_key("client_id", "clients"),
        create_company_foreign_key("hold_link_id", "hold_links"),
        create_company_foreign_key("closed_assignment_id", "assignments"),
        create_company_foreign_key("seen_by", "users"),
        create_company_foreign_key("dismissed_by", "users"),
        Index(None, "company_id", "match_key"),
        Index(None, "company_id", "change_sequence"),
        Index(None, "email_queued_at"),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn]
    client_id: Mapped[IdColumn]
    hold_link_id: Mapped[IdColumn]
    account_or_vin: Mapped[IdentifierColumn]
    # `account_or_vin`, normalized by assignments/match_keys.py.
    match_key: Mapped[IdentifierColumn]
    reason: Mapped[str] = mapped_column(String(limits.MAX_HOLD_REASON_LENGTH))
    clerk_name: Mapped[NameColumn]
    # The assignments that it has held.
    assignment_ids: Mapped[list[str]] = mapped_column(JSON)
    # The latest Closed match, if there was no other match when it was placed.
    closed_assignment_id: Mapped[IdColumn | None]
    created_at: Mapped[ServerTimeColumn]
    updated_at: Mapped[ServerTimeColumn] = mapped_column(onupdate=get_current_time)
    email_queued_at: Mapped[TimestampColumn | None]
    seen_at: Mapped[TimestampColumn | None]
    seen_by: Mapped[IdColumn | None]
    dismissed_at: Mapped[TimestampColumn | None]
    dismissed_by: Mapped[IdColumn | None]
    change_sequence: Mapped[SequenceColumn]

    @property
    def is_pending(self) -> bool:
        return not self.assignment_ids and self.dismissed_at is None
