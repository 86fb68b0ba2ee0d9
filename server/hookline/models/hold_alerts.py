"""Alerts that tell an agent to stop working an assignment."""

from typing import Literal

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from hookline.clock import get_current_time
from hookline.database import Base
from hookline.models.columns import (
    TABLE_OPTIONS,
    AddressColumn,
    IdColumn,
    IdentifierColumn,
    NoteColumn,
    PlateColumn,
    PrimaryKeyColumn,
    SequenceColumn,
    ServerTimeColumn,
    TimestampColumn,
    create_company_foreign_key,
)

HoldAlertReason = Literal["on_hold", "closed", "deleted", "reassigned", "vin_changed"]


class HoldAlert(Base):
    """Copies what it shows, so that it outlives the assignment on the agent's phone."""

    __tablename__ = "hold_alerts"
    __table_args__ = (
        create_company_foreign_key("agent_id", "users"),
        create_company_foreign_key("assignment_id", "assignments"),
        Index(None, "company_id", "change_sequence"),
        Index(None, "company_id", "agent_id", "change_sequence"),
        Index(None, "acknowledged_at", "created_at"),
        Index(None, "superseded_at"),
        Index(None, "company_id", "created_at"),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn]
    # The recipient, who can be a manager who has the vehicle.
    agent_id: Mapped[IdColumn]
    assignment_id: Mapped[IdColumn]
    reason: Mapped[HoldAlertReason]
    case_number: Mapped[IdentifierColumn]
    asset_summary: Mapped[AddressColumn]
    plate: Mapped[PlateColumn]
    note: Mapped[NoteColumn]
    created_at: Mapped[ServerTimeColumn]
    updated_at: Mapped[ServerTimeColumn] = mapped_column(onupdate=get_current_time)
    # When the server received the phone's receipt.
    stored_at: Mapped[TimestampColumn | None]
    # By the phone's clock.
    acknowledged_at: Mapped[TimestampColumn | None]
    acknowledgement_received_at: Mapped[TimestampColumn | None]
    # When the hold was released, or the assignment returned to the recipient.
    superseded_at: Mapped[TimestampColumn | None]
    # When a worker claimed the alert for a message; NULL again once that is sent.
    sms_attempted_at: Mapped[TimestampColumn | None]
    sms_sent_at: Mapped[TimestampColumn | None]
    sms_failed_at: Mapped[TimestampColumn | None]
    release_sms_sent_at: Mapped[TimestampColumn | None]
    # The server has removed the stop, which an offline phone still shows.
    was_on_active_run_list: Mapped[bool] = mapped_column(default=False)
    escalated_at: Mapped[TimestampColumn | None]
    manager_sms_sent_at: Mapped[TimestampColumn | None]
    change_sequence: Mapped[SequenceColumn]


class ManagerText(Base):
    """An unsent message to one manager, about the alerts with its `escalated_at`."""

    __tablename__ = "manager_texts"
    __table_args__ = (create_company_foreign_key("manager_id", "users"), TABLE_OPTIONS)

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn]
    manager_id: Mapped[IdColumn]
    escalated_at: Mapped[TimestampColumn]
    # When a worker last claimed the message.
    attempted_at: Mapped[TimestampColumn | None]
