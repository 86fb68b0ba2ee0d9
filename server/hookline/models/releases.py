"""The client's authorization to release a stored vehicle, and its handover."""

from datetime import date
from typing import Literal

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from hookline.models.children import create_child_table_args
from hookline.models.columns import (
    IdColumn,
    IdentifierColumn,
    NameColumn,
    NoteColumn,
    TimestampColumn,
    create_company_foreign_key,
)
from hookline.models.lots import LotRecord

RecipientType = Literal["debtor", "transporter"]


class ReleaseAuthorization(LotRecord):
    """assignments/release_state.py decides whether it is valid."""

    __tablename__ = "release_authorizations"
    __table_args__ = create_child_table_args(
        create_company_foreign_key("revoked_by", "users")
    )

    tow_id: Mapped[IdColumn]
    recipient_type: Mapped[RecipientType]
    recipient_name: Mapped[NameColumn]
    reference: Mapped[IdentifierColumn]
    # The last valid day, in the company's time zone.
    expires_on: Mapped[date]
    # `count_holds` of the assignment as its author saw it.
    known_hold_count: Mapped[int]
    # It was made before a restore, which may have lost a later hold.
    is_from_other_epoch: Mapped[bool]
    revoked_at: Mapped[TimestampColumn | None]
    revoked_by: Mapped[IdColumn | None]
    revocation_reason: Mapped[NoteColumn]


# "description" is for an asset with neither a VIN nor a serial number.
AssetCheckMethod = Literal["vin_scanned", "vin_typed", "serial_number", "description"]
IdDocumentType = Literal["drivers_license", "state_id", "passport", "other"]


class Handover(LotRecord):
    """The evidence of the `release` custody event that has the same id."""

    __tablename__ = "handovers"
    __table_args__ = create_child_table_args(
        create_company_foreign_key("signature_photo_id", "photos")
    )

    # No foreign key: the authorization may have been rejected or discarded.
    authorization_id: Mapped[IdColumn]
    recipient_type: Mapped[RecipientType]
    # The person who signed. Of their ID, only the type is stored.
    recipient_name: Mapped[NameColumn]
    id_document_type: Mapped[IdDocumentType]
    asset_check_method: Mapped[AssetCheckMethod]
    observed_identifier: Mapped[IdentifierColumn]
    signature_photo_id: Mapped[IdColumn]
    photo_ids: Mapped[list[str]] = mapped_column(JSON)
    # The server's time of its check beforehand. NULL if the phone got no answer.
    confirmed_at: Mapped[TimestampColumn | None]
