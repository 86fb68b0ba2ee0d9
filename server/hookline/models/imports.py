"""Staged spreadsheet imports, and what is saved for each client's next one."""

from typing import Literal

from sqlalchemy import JSON, ForeignKey, Index, String
from sqlalchemy.dialects.mysql import MEDIUMBLOB
from sqlalchemy.orm import Mapped, mapped_column

from hookline.database import Base
from hookline.models.assignments import AssetType, CloseReason
from hookline.models.columns import (
    TABLE_OPTIONS,
    IdColumn,
    IdentifierColumn,
    NameColumn,
    PrimaryKeyColumn,
    TimestampColumn,
    create_company_foreign_key,
)

ImportField = Literal[
    "case_number",
    "client_name",
    "lienholder_name",
    "debtor_name",
    "debtor_first_name",
    "debtor_middle_name",
    "debtor_last_name",
    "address",
    "address_line_2",
    "city",
    "state",
    "zip_code",
    "lat",
    "lng",
    "address_type",
    "work_address",
    "other_address",
    "assignment_type",
    "appointment_at",
    "appointment_time",
    "asset_type",
    "year_make_model",
    "year",
    "make",
    "model",
    "vin",
    "serial_number",
    "plate",
    "colour",
    "status",
    "notes",
]

RowOutcome = Literal["new", "imported", "duplicate", "invalid", "skipped"]
JsonObject = dict[str, object]

# From the least to the most restrictive. `skip` leaves a row out.
StatusAnswer = Literal[
    "active",
    "skip",
    "hold",
    "close_other",
    "close_cancelled",
    "close_paid",
    "other_legal",
    "tribal_land",
    "military_service",
    "bankruptcy",
]
CLOSE_REASONS_BY_ANSWER: dict[StatusAnswer | None, CloseReason] = {
    "close_other": "other",
    "close_cancelled": "cancelled_by_client",
    "close_paid": "paid",
}

# In the order of application. `vehicle` replaces a VIN or serial number.
ChangeKind = Literal[
    "stop", "missing", "details", "second_address", "vehicle", "release", "reopening"
]
PRESELECTED_KINDS: tuple[ChangeKind, ...] = ("stop", "details", "second_address")
ChangeBlocker = Literal[
    "changed_since_upload",
    "recovered_since_upload",
    "restricted",
    "history_full",
    "already_reopened",
    "vehicle_in_lot",
    "unsupported",
]


class SpreadsheetImport(Base):
    """An uploaded file. Deleting it deletes its staged records."""

    __tablename__ = "imports"
    __table_args__ = (create_company_foreign_key("created_by", "users"), TABLE_OPTIONS)

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn]
    created_by: Mapped[IdColumn]
    uploaded_at: Mapped[TimestampColumn]
    expires_at: Mapped[TimestampColumn] = mapped_column(index=True)
    # Serialized `ImportSheetLayout`s.
    sheets: Mapped[list[JsonObject]] = mapped_column(JSON)
    headerless_sheet_names: Mapped[list[str]] = mapped_column(JSON)
    # The serialized `ImportPreviewRequest` from which the preview rows were built.
    preview_request: Mapped[JsonObject | None] = mapped_column(JSON(none_as_null=True))
    # The preview's serialized `ImportStatus`es, and the assignments that it lists.
    statuses: Mapped[list[JsonObject]] = mapped_column(
        JSON, default=list, deferred=True
    )
    active_assignment_ids: Mapped[list[str]] = mapped_column(
        JSON, default=list, deferred=True
    )
    stopped_assignment_ids: Mapped[list[str]] = mapped_column(
        JSON, default=list, deferred=True
    )
    is_confirmed: Mapped[bool] = mapped_column(default=False)
    agent_id: Mapped[IdColumn | None]
    assign_by_zone: Mapped[bool] = mapped_column(default=False)


class StagedRecord(Base):
    __abstract__ = True

    import_id: Mapped[IdColumn] = mapped_column(
        ForeignKey("imports.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class ImportSourceChunk(StagedRecord):
    """Consecutive rows as the file has them."""

    __tablename__ = "import_source_chunks"
    __table_args__ = (TABLE_OPTIONS,)

    sheet_index: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    position: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    # A JSON array of `SourceRow`s, which MySQL need not parse.
    content: Mapped[bytes] = mapped_column(MEDIUMBLOB)


class ImportPreviewRow(StagedRecord):
    """A row under the previewed mapping, and what the import does with it."""

    __tablename__ = "import_preview_rows"
    __table_args__ = (
        # Finds the next batch, and covers the counts that follow each one.
        Index(
            "ix_import_preview_rows_batches",
            "import_id",
            "outcome",
            "is_active",
            "row_number",
            "has_changes",
        ),
        TABLE_OPTIONS,
    )

    # ROW_NUMBER is a reserved word in MySQL 8.
    row_number: Mapped[int] = mapped_column(
        "sheet_row_number", key="row_number", primary_key=True, autoincrement=False
    )
    outcome: Mapped[RowOutcome]
    # Set for a new row, so that MySQL can compare it with assignments' case numbers.
    case_number: Mapped[IdentifierColumn | None]
    # The text of each `AssignmentPayload` field that has a value.
    field_values: Mapped[dict[str, str]] = mapped_column(JSON)
    # A new row's serialized `NewAddress`es, unless it has only its own home address.
    addresses: Mapped[list[JsonObject]] = mapped_column(JSON)
    # Serialized `ImportRowIssue`s.
    issues: Mapped[list[JsonObject]] = mapped_column(JSON)
    # Serialized `ImportRowStatus`es.
    statuses: Mapped[list[JsonObject]] = mapped_column(JSON)
    is_active: Mapped[bool]
    has_changes: Mapped[bool]


class ImportChange(StagedRecord):
    """What the previewed sheet would do to an existing assignment."""

    __tablename__ = "import_changes"
    __table_args__ = (Index(None, "import_id", "assignment_id"), TABLE_OPTIONS)

    number: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    kind: Mapped[ChangeKind]
    row_number: Mapped[int | None] = mapped_column("sheet_row_number", key="row_number")
    assignment_id: Mapped[IdColumn | None]
    case_number: Mapped[IdentifierColumn]
    debtor_name: Mapped[NameColumn]
    statuses: Mapped[list[JsonObject]] = mapped_column(JSON)
    # Serialized `TimelineNoteEntry`s.
    edits: Mapped[list[JsonObject]] = mapped_column(JSON)
    blocker: Mapped[ChangeBlocker | None]
    is_selected: Mapped[bool]
    is_applied: Mapped[bool] = mapped_column(default=False)

    @property
    def is_preselected(self) -> bool:
        return self.kind in PRESELECTED_KINDS


class SavedStatusAnswer(Base):
    """What a manager said that a mark means in one client's files."""

    __tablename__ = "import_status_answers"
    __table_args__ = (create_company_foreign_key("client_id", "clients"), TABLE_OPTIONS)

    company_id: Mapped[IdColumn] = mapped_column(primary_key=True)
    client_id: Mapped[IdColumn] = mapped_column(primary_key=True)
    # A hash of the mark's source, header and value.
    mark_digest: Mapped[str] = mapped_column(String(64), primary_key=True)
    answer: Mapped[StatusAnswer]


class SavedMapping(Base):
    """The mapping of a client's last confirmed import, under the name it used."""

    __tablename__ = "import_mappings"
    __table_args__ = (Index(None, "company_id", "header_digest"), TABLE_OPTIONS)

    company_id: Mapped[IdColumn] = mapped_column(
        ForeignKey("companies.id"), primary_key=True
    )
    client_name: Mapped[NameColumn] = mapped_column(primary_key=True)
    header_digest: Mapped[str] = mapped_column(String(64))
    fields_by_column_key: Mapped[dict[str, ImportField | None]] = mapped_column(JSON)
    default_asset_type: Mapped[AssetType | None]
    updated_at: Mapped[TimestampColumn]
