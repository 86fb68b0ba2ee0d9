from typing import Literal

from sqlalchemy import Computed, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hookline import limits
from hookline.database.base import TABLE_OPTIONS, Base, create_company_foreign_key
from hookline.database.column_types import (
    AddressColumn,
    CoordinateColumn,
    IdColumn,
    IdentifierColumn,
    NameColumn,
    NoteColumn,
    PlateColumn,
    PrimaryKeyColumn,
    SequenceColumn,
    ServerTimeColumn,
    TimestampColumn,
)

AssignmentStatus = Literal["Open", "Located", "Recovered", "OnHold", "Closed"]
AssetType = Literal["car", "truck", "motorcycle", "boat", "equipment", "other"]
CloseReason = Literal["cancelled_by_client", "paid", "bankruptcy", "not_found", "other"]


class Assignment(Base):
    __tablename__ = "assignments"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        UniqueConstraint("company_id", "reserved_case_number"),
        create_company_foreign_key("agent_id", "users"),
        create_company_foreign_key("updated_by", "users"),
        Index(None, "company_id", "change_sequence"),
        Index(None, "company_id", "agent_id", "change_sequence"),
        Index(None, "company_id", "closed_at"),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn] = mapped_column(ForeignKey("companies.id"))
    case_number: Mapped[IdentifierColumn]
    # NULL after deletion, which frees the case number for another assignment.
    reserved_case_number: Mapped[IdentifierColumn | None] = mapped_column(
        Computed("if(deleted_at is null, case_number, NULL)", persisted=True)
    )
    client_name: Mapped[NameColumn]
    debtor_name: Mapped[NameColumn]
    address: Mapped[AddressColumn]
    lat: Mapped[CoordinateColumn]
    lng: Mapped[CoordinateColumn]
    # The centroid of the address's ZIP code, derived by the server.
    zip_lat: Mapped[CoordinateColumn]
    zip_lng: Mapped[CoordinateColumn]
    asset_type: Mapped[AssetType]
    make: Mapped[IdentifierColumn] = mapped_column(default="")
    model: Mapped[IdentifierColumn] = mapped_column(default="")
    year: Mapped[int | None]
    vin: Mapped[str | None] = mapped_column(String(limits.VIN_LENGTH))
    serial_number: Mapped[IdentifierColumn | None]
    plate: Mapped[PlateColumn]
    colour: Mapped[IdentifierColumn | None]
    notes: Mapped[NoteColumn]
    agent_id: Mapped[IdColumn | None]
    status: Mapped[AssignmentStatus] = mapped_column(default="Open")
    close_reason: Mapped[CloseReason | None]
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[ServerTimeColumn]
    updated_at: Mapped[ServerTimeColumn]
    updated_by: Mapped[IdColumn]
    closed_at: Mapped[TimestampColumn | None]
    deleted_at: Mapped[TimestampColumn | None]
    change_sequence: Mapped[SequenceColumn]


class AssignmentRevision(Base):
    """Which device made each version of an assignment, and who held it afterwards."""

    __tablename__ = "assignment_revisions"
    __table_args__ = (
        create_company_foreign_key("assignment_id", "assignments"),
        TABLE_OPTIONS,
    )

    assignment_id: Mapped[IdColumn] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    company_id: Mapped[IdColumn]
    # NULL for a revision made outside the sync queue, such as by an import.
    device_id: Mapped[IdentifierColumn | None]
    created_by: Mapped[IdColumn]
    created_at: Mapped[ServerTimeColumn]
    agent_id: Mapped[IdColumn | None]
    status: Mapped[AssignmentStatus]
