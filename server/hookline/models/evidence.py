"""Attempts, photos, condition reports and signatures."""

from typing import Literal

from sqlalchemy import JSON, String
from sqlalchemy.orm import Mapped, mapped_column, relationship, synonym

from hookline import limits
from hookline.database import Base
from hookline.models.children import Evidence, Visit, create_child_table_args
from hookline.models.columns import (
    TABLE_OPTIONS,
    AddressColumn,
    CoordinateColumn,
    IdColumn,
    IdentifierColumn,
    NameColumn,
    NoteColumn,
    TimestampColumn,
    create_company_foreign_key,
)

SHA256_HEX_LENGTH = 64

AttemptResult = Literal[
    "no_contact", "asset_not_present", "asset_located", "refused", "other"
]


class Attempt(Visit):
    __tablename__ = "attempts"
    __table_args__ = create_child_table_args(
        create_company_foreign_key("photo_id", "photos"), author_column="agent_id"
    )

    agent_id: Mapped[IdColumn]
    created_by: Mapped[str] = synonym("agent_id")
    result: Mapped[AttemptResult]
    note: Mapped[NoteColumn]
    at: Mapped[TimestampColumn]
    lat: Mapped[CoordinateColumn]
    lng: Mapped[CoordinateColumn]
    location_text: Mapped[AddressColumn] = mapped_column(default="")
    # No foreign key: the address may be removed.
    address_id: Mapped[IdColumn | None]
    photo_id: Mapped[IdColumn | None]


PhotoType = Literal["asset", "signature", "property", "incident"]
CaptureSource = Literal["camera", "gallery"]
UploadState = Literal["queued", "uploading", "done", "failed"]


class Photo(Evidence):
    """A photo's record. Its file arrives later and sets `remote_id`."""

    __tablename__ = "photos"
    __table_args__ = create_child_table_args(
        create_company_foreign_key("report_id", "condition_reports"),
        create_company_foreign_key("withdrawn_by", "users"),
    )

    report_id: Mapped[IdColumn | None]
    caption: Mapped[str] = mapped_column(String(limits.MAX_CAPTION_LENGTH), default="")
    photo_type: Mapped[PhotoType] = mapped_column(default="asset")
    capture_source: Mapped[CaptureSource] = mapped_column(default="camera")
    taken_at: Mapped[TimestampColumn]
    lat: Mapped[CoordinateColumn]
    lng: Mapped[CoordinateColumn]
    # The server knows only queued and done; the author's phone adds the other two.
    upload_state: Mapped[UploadState] = mapped_column(default="queued")
    remote_id: Mapped[IdentifierColumn | None]
    sha256: Mapped[str | None] = mapped_column(String(SHA256_HEX_LENGTH))
    # A withdrawn photo keeps its file and its links, and only managers can open it.
    withdrawn_at: Mapped[TimestampColumn | None]
    withdrawn_by: Mapped[IdColumn | None]
    withdrawal_reason: Mapped[str] = mapped_column(
        String(limits.MAX_CAPTION_LENGTH), default=""
    )


ReportState = Literal["draft", "submitted"]
OdometerUnit = Literal["miles", "kilometers", "hours", "none"]
DamageSeverity = Literal["minor", "moderate", "severe"]


class DamageItem(Base):
    __tablename__ = "damage_items"
    __table_args__ = (
        create_company_foreign_key("report_id", "condition_reports"),
        create_company_foreign_key("photo_id", "photos"),
        TABLE_OPTIONS,
    )

    report_id: Mapped[IdColumn] = mapped_column(primary_key=True)
    id: Mapped[IdColumn] = mapped_column(primary_key=True)
    company_id: Mapped[IdColumn]
    position: Mapped[int]
    area: Mapped[NameColumn]
    severity: Mapped[DamageSeverity]
    note: Mapped[NoteColumn]
    photo_id: Mapped[IdColumn | None]


class ConditionReport(Evidence):
    __tablename__ = "condition_reports"
    __table_args__ = create_child_table_args()

    # NULL means that the gauge could not be read or, with unit "none", does not exist.
    odometer: Mapped[int | None]
    odometer_unit: Mapped[OdometerUnit] = mapped_column(default="miles")
    fuel_pct: Mapped[int | None]
    # In a draft, these distinguish an unreadable gauge from one that is not set yet.
    is_odometer_unreadable: Mapped[bool] = mapped_column(default=False)
    is_fuel_unreadable: Mapped[bool] = mapped_column(default=False)
    # NULL means not set yet, which only a draft allows.
    keys_present: Mapped[bool | None]
    personal_property: Mapped[bool | None]
    property_list: Mapped[NoteColumn]
    notes: Mapped[NoteColumn]
    state: Mapped[ReportState] = mapped_column(default="draft")
    submitted_at: Mapped[TimestampColumn | None]
    signature_ids: Mapped[list[str]] = mapped_column(JSON, default=list)

    damage_items: Mapped[list[DamageItem]] = relationship(
        order_by=DamageItem.position, cascade="all, delete-orphan"
    )


SignerRole = Literal["agent", "debtor", "tow_driver", "storage_lot"]


class Signature(Evidence):
    __tablename__ = "signatures"
    __table_args__ = create_child_table_args(
        create_company_foreign_key("image_photo_id", "photos")
    )

    signer_name: Mapped[NameColumn]
    signer_role: Mapped[SignerRole]
    image_photo_id: Mapped[IdColumn]
    signed_at: Mapped[TimestampColumn]
    # False for a signature that was taken for the recovery.
    is_for_report: Mapped[bool] = mapped_column(default=False)
    # The text that the signer of a voluntary surrender was shown, or empty.
    surrender_statement: Mapped[NoteColumn]
    # When a report first listed it. It stays set after the signature is detached.
    attached_at: Mapped[TimestampColumn | None]
