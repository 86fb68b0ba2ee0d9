"""A ZIP of one client's case files, and the progress of each."""

from datetime import date
from typing import Literal

from sqlalchemy import JSON, BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hookline.database import Base
from hookline.models.columns import (
    TABLE_OPTIONS,
    IdColumn,
    PrimaryKeyColumn,
    ServerTimeColumn,
    TimestampColumn,
    create_company_foreign_key,
)

AuditExportState = Literal["rendering", "packaging", "ready", "failed"]
RUNNING_STATES: tuple[AuditExportState, ...] = ("rendering", "packaging")
AuditItemState = Literal["pending", "claimed", "done"]


class AuditExport(Base):
    __tablename__ = "audit_exports"
    __table_args__ = (create_company_foreign_key("client_id", "clients"), TABLE_OPTIONS)

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn]
    client_id: Mapped[IdColumn]
    # Both are inclusive, in the company's time zone.
    start_date: Mapped[date]
    end_date: Mapped[date]
    state: Mapped[AuditExportState] = mapped_column(default="rendering")
    total_count: Mapped[int]
    completed_count: Mapped[int] = mapped_column(default=0)
    byte_count: Mapped[int | None] = mapped_column(BigInteger)
    # The restarts since the last completed item.
    restart_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[ServerTimeColumn]
    # When a job last claimed work, or the export was restarted.
    heartbeat_at: Mapped[ServerTimeColumn]
    expires_at: Mapped[TimestampColumn]


class AuditExportItem(Base):
    __tablename__ = "audit_export_items"
    __table_args__ = (TABLE_OPTIONS,)

    export_id: Mapped[IdColumn] = mapped_column(
        ForeignKey("audit_exports.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    # No foreign key, whose shared lock on the assignment would delay a hold.
    assignment_id: Mapped[IdColumn]
    state: Mapped[AuditItemState] = mapped_column(default="pending")
    # The fields of an `IndexRow`. Empty if the assignment has left the client.
    index_values: Mapped[dict[str, object]] = mapped_column(JSON, default=dict)
