"""The addresses at which an assignment's asset may be found."""

from typing import Literal

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from hookline.models.children import AssignmentChild, create_child_table_args
from hookline.models.columns import (
    AddressColumn,
    CoordinateColumn,
    IdColumn,
    IdentifierColumn,
    NoteColumn,
    ServerTimeColumn,
    TimestampColumn,
)

AddressType = Literal["home", "work", "relative", "other"]
VerificationStatus = Literal["unverified", "verified", "bad"]
BadAddressReason = Literal[
    "vacant", "moved", "debtor_unknown", "no_such_address", "other"
]
# `pin` is a phone's position at the address; `given` came from a form or a file.
CoordinatePrecision = Literal["pin", "given", "zip_code", "city"]


class AssignmentAddress(AssignmentChild):
    """The primary address has its assignment's id and position 0, and always exists."""

    __tablename__ = "assignment_addresses"
    __table_args__ = create_child_table_args()

    position: Mapped[int]
    address_type: Mapped[AddressType]
    address_text: Mapped[AddressColumn]
    # Parsed from `address_text`, and empty where that fails.
    city: Mapped[IdentifierColumn]
    state: Mapped[str] = mapped_column(String(2))
    zip_code: Mapped[str] = mapped_column(String(5))
    lat: Mapped[CoordinateColumn]
    lng: Mapped[CoordinateColumn]
    # The centroid of `zip_code`, or else of `city`.
    centroid_lat: Mapped[CoordinateColumn]
    centroid_lng: Mapped[CoordinateColumn]
    # That of `lat` and `lng`, or else of the centroid. NULL without either.
    coordinate_precision: Mapped[CoordinatePrecision | None]
    notes: Mapped[NoteColumn]
    verification_status: Mapped[VerificationStatus] = mapped_column(
        default="unverified"
    )
    bad_reason: Mapped[BadAddressReason | None]
    # When `address_text` last became another location. Earlier attempts were elsewhere.
    replaced_at: Mapped[TimestampColumn | None]
    created_by: Mapped[IdColumn]
    created_at: Mapped[ServerTimeColumn]
