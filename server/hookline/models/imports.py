"""Staged spreadsheet imports and saved column mappings."""

from typing import Literal

from sqlalchemy import JSON, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from hookline.database import Base
from hookline.models.assignments import AssetType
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


class SpreadsheetImport(Base):
    """An uploaded file. Deleting it deletes its source rows and preview rows."""

    __tablename__ = "imports"
    __table_args__ = (create_company_foreign_key("created_by", "users"), TABLE_OPTIONS)

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn]
    created_by: Mapped[IdColumn]
    expires_at: Mapped[TimestampColumn] = mapped_column(index=True)
    # Serialized `ImportSheetLayout`s.
    sheets: Mapped[list[JsonObject]] = mapped_column(JSON)
    headerless_sheet_names: Mapped[list[str]] = mapped_column(JSON)
    # The serialized `ImportPreviewRequest` from which the preview rows were built.
    preview_request: Mapped[JsonObject | None] = mapped_column(JSON(none_as_null=True))
    is_confirmed: Mapped[bool] = mapped_column(default=False)
    agent_id: Mapped[IdColumn | None]


class StagedRow(Base):
    __abstract__ = True

    import_id: Mapped[IdColumn] = mapped_column(
        ForeignKey("imports.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    row_number: Mapped[int] = mapped_column(
        # ROW_NUMBER is a reserved word in MySQL 8.
        "sheet_row_number",
        key="row_number",
        primary_key=True,
        autoincrement=False,
        sort_order=1,
    )


class ImportSourceRow(StagedRow):
    """A row as the file has it."""

    __tablename__ = "import_source_rows"
    __table_args__ = (TABLE_OPTIONS,)

    sheet_index: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    cells: Mapped[list[str]] = mapped_column(JSON)
    is_hidden: Mapped[bool]


class ImportPreviewRow(StagedRow):
    """A row under the previewed mapping, and what the import does with it."""

    __tablename__ = "import_preview_rows"
    __table_args__ = (Index(None, "import_id", "outcome", "row_number"), TABLE_OPTIONS)

    outcome: Mapped[RowOutcome]
    # A column of its own, so that MySQL compares it as it compares assignments'.
    case_number: Mapped[IdentifierColumn | None]
    # The cell's text, where normalization changed it: "100234.0" for "100234".
    source_case_number: Mapped[IdentifierColumn | None]
    # The text of each `AssignmentPayload` field that has a value.
    field_values: Mapped[dict[str, str]] = mapped_column(JSON)
    # Serialized `ImportRowIssue`s.
    issues: Mapped[list[JsonObject]] = mapped_column(JSON)


class SavedMapping(Base):
    """The mapping of a client's last confirmed import."""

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
