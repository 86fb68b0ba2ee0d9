"""The records of a tow, from its confirmation to the police notification."""

from typing import TYPE_CHECKING, Literal

from sqlalchemy import JSON, BigInteger, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hookline import limits
from hookline.models.children import Evidence, Visit, create_child_table_args
from hookline.models.columns import (
    AddressColumn,
    CoordinateColumn,
    IdColumn,
    NameColumn,
    NoteColumn,
    TimestampColumn,
    create_company_foreign_key,
)

if TYPE_CHECKING:
    from hookline.models.assignments import Assignment

ConfirmationMethod = Literal["server", "phone"]
ConfirmationResult = Literal["active", "on_hold", "closed", "recovered", "reassigned"]


class AssignmentConfirmation(Evidence):
    __tablename__ = "assignment_confirmations"
    __table_args__ = create_child_table_args()

    method: Mapped[ConfirmationMethod]
    result: Mapped[ConfirmationResult]
    # Server time for the server method, device time for the phone method.
    confirmed_at: Mapped[TimestampColumn]
    contact_name: Mapped[NameColumn] = mapped_column(default="")
    # Set by a later hold, close or reassignment.
    voided_at: Mapped[TimestampColumn | None]


VinEntryMethod = Literal["scanned", "typed"]


class VinVerification(Evidence):
    __tablename__ = "vin_verifications"
    __table_args__ = create_child_table_args()

    method: Mapped[VinEntryMethod]
    observed_vin: Mapped[str] = mapped_column(String(limits.VIN_LENGTH))
    # The assignment's VIN as the phone had it, since a manager may edit it later.
    expected_vin: Mapped[str] = mapped_column(String(limits.VIN_LENGTH))
    is_match: Mapped[bool]
    at: Mapped[TimestampColumn]


class TowRecord(Evidence):
    """A hook, release, recovery or police notification."""

    __abstract__ = True

    # Orders all the tow records of an assignment as they arrived, from 1.
    position: Mapped[int]
    # The id of the hook or recovery that began the tow. It has no foreign key, because
    # that record may have been rejected or discarded.
    tow_id: Mapped[IdColumn | None]


TowEventType = Literal["hooked", "released"]


class TowEvent(Visit, TowRecord):
    __tablename__ = "tow_events"
    __table_args__ = create_child_table_args(
        create_company_foreign_key("confirmation_id", "assignment_confirmations"),
        Index(
            "ix_tow_events_time", "company_id", "received_at", "at", "clock_offset_ms"
        ),
    )

    event_type: Mapped[TowEventType]
    at: Mapped[TimestampColumn]
    lat: Mapped[CoordinateColumn]
    lng: Mapped[CoordinateColumn]
    location_text: Mapped[AddressColumn] = mapped_column(default="")
    # The confirmation that was valid at this event; NULL means not confirmed.
    confirmation_id: Mapped[IdColumn | None]
    release_reason: Mapped[NoteColumn]
    # Server time minus device time, as the phone last measured it.
    clock_offset_ms: Mapped[int | None] = mapped_column(BigInteger)
    # The server derived it from a rejected or voided recovery.
    is_implied: Mapped[bool] = mapped_column(default=False)


class BaseRecovery(Visit, TowRecord):
    __abstract__ = True

    recovered_at: Mapped[TimestampColumn]
    location_text: Mapped[AddressColumn] = mapped_column(default="")
    lat: Mapped[CoordinateColumn]
    lng: Mapped[CoordinateColumn]
    storage_destination: Mapped[AddressColumn]
    tow_reference: Mapped[NameColumn] = mapped_column(default="")
    report_id: Mapped[IdColumn]
    agent_signature_id: Mapped[IdColumn]


class Recovery(BaseRecovery):
    __tablename__ = "recoveries"
    __table_args__ = create_child_table_args(
        UniqueConstraint("assignment_id"),
        Index("ix_recoveries_time", "company_id", "received_at", "recovered_at"),
        create_company_foreign_key("report_id", "condition_reports"),
        create_company_foreign_key("agent_signature_id", "signatures"),
    )

    assignment: Mapped["Assignment"] = relationship(back_populates="recovery")


class VoidedRecovery(BaseRecovery):
    """A row that has moved here from `recoveries`, with its id."""

    __tablename__ = "voided_recoveries"
    __table_args__ = create_child_table_args(
        create_company_foreign_key("report_id", "condition_reports"),
        create_company_foreign_key("agent_signature_id", "signatures"),
        create_company_foreign_key("voided_by", "users"),
    )

    voided_at: Mapped[TimestampColumn]
    voided_by: Mapped[IdColumn]
    void_reason: Mapped[str] = mapped_column(String(limits.MAX_CAPTION_LENGTH))
    was_vehicle_taken: Mapped[bool]
    evidence_ids: Mapped[list[str]] = mapped_column(JSON)
    # The assignment's version that the void made.
    assignment_version: Mapped[int]


class PoliceNotification(TowRecord):
    __tablename__ = "police_notifications"
    __table_args__ = create_child_table_args()

    agency: Mapped[NameColumn]
    officer: Mapped[NameColumn] = mapped_column(default="")
    reference: Mapped[NameColumn] = mapped_column(default="")
    notified_at: Mapped[TimestampColumn]
