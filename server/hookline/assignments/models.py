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

# The statuses in which the asset may be recovered.
ACTIVE_STATUSES: tuple[AssignmentStatus, ...] = ("Open", "Located")
# The statuses in which a manager has forbidden that.
WITHDRAWN_STATUSES: tuple[AssignmentStatus, ...] = ("OnHold", "Closed")

MAX_SEARCH_TEXT_LENGTH = 300


class Assignment(Base):
    __tablename__ = "assignments"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        UniqueConstraint("company_id", "reserved_case_number"),
        create_company_foreign_key("agent_id", "users"),
        create_company_foreign_key("updated_by", "users"),
        # With closed_at in the index, a pull skips the archive without reading rows.
        Index(None, "company_id", "change_sequence", "closed_at"),
        Index(None, "company_id", "agent_id", "change_sequence", "closed_at"),
        # Lists one agent's archive, and their assignments that are not closed.
        Index(None, "company_id", "agent_id", "closed_at", "id"),
        # Covers an archive search, which then reads no rows.
        Index(
            "ix_assignments_archive",
            "company_id",
            "closed_at",
            "id",
            "agent_id",
            "deleted_at",
            "client_name",
            "search_text",
        ),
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
    # The number of records in the aggregate, kept by assignments/children.py.
    child_count: Mapped[int] = mapped_column(default=0)
    # What an archive search matches; written when the assignment closes.
    search_text: Mapped[str] = mapped_column(
        String(MAX_SEARCH_TEXT_LENGTH, collation="utf8mb4_bin"), default=""
    )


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
