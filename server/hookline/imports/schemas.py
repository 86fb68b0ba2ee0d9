from datetime import datetime
from typing import Literal

from pydantic import Field

from hookline import limits
from hookline.api.errors import ErrorResponse
from hookline.api.schema_types import (
    Name,
    RecordId,
    RequestSchema,
    ResponseSchema,
    UploadedFile,
)
from hookline.imports.fields import ColumnFields
from hookline.imports.sheets import CodePage, RejectionCause
from hookline.models.assignments import AssetType
from hookline.models.imports import ImportField, RowOutcome

DEFAULT_PAGE_SIZE = 100
MAX_PAGE_SIZE = 500

IssueReason = Literal[
    # Skipped rows
    "above_header",
    "hidden_row",
    "repeated_header",
    "total_row",
    # Duplicate rows
    "already_exists",
    "repeated_in_file",
    # Invalid rows
    "cell_error",
    "converted_to_date",
    "different_header",
    "extra_cells",
    "inactive_status",
    "invalid_coordinate",
    "invalid_value",
    "invalid_vin",
    "invalid_year",
    "missing_value",
    "scientific_notation",
    "too_long",
    "uncalculated_formula",
    "unknown_asset_type",
]


class InvalidSpreadsheetResponse(ErrorResponse):
    """`limit` is the exceeded limit; `row_number` is the row that failed to parse."""

    cause: RejectionCause
    limit: int | None
    row_number: int | None


class ImportUploadForm(RequestSchema):
    file: UploadedFile = Field(
        json_schema_extra={"maxLength": limits.MAX_IMPORT_FILE_BYTES}
    )
    code_page: CodePage | None = Field(
        default=None, description="Decode a CSV file with this, without detection."
    )


class ImportPath(RequestSchema):
    import_id: str


class ImportQuery(RequestSchema):
    client_name: Name = Field(
        default="", description="Suggest the mapping remembered for this client."
    )


class ImportColumn(ResponseSchema):
    header: str
    sample_values: list[str]


class CodePageAlternative(ResponseSchema):
    code_page: CodePage
    non_ascii_words: list[str]


class ImportSheetLayout(ResponseSchema):
    name: str = Field(description="Empty for a CSV file.")
    is_hidden: bool
    header_row_number: int
    row_count: int = Field(description="The rows with a value below the header.")
    hidden_row_count: int = Field(description="Those of `row_count` that are hidden.")
    non_ascii_words: list[str] = Field(
        description="For a CSV file that is not Unicode: words, as decoded, that"
        " together contain each of its non-ASCII characters."
    )
    code_page_alternatives: list[CodePageAlternative] = Field(
        description="The code pages that decode `non_ascii_words` differently."
    )
    columns: list[ImportColumn]

    def get_headers(self) -> list[str]:
        return [column.header for column in self.columns]


class ImportMappingSuggestion(ResponseSchema):
    column_fields: ColumnFields
    client_name: str | None
    default_asset_type: AssetType | None
    is_remembered: bool


class ImportSheet(ImportSheetLayout):
    suggestion: ImportMappingSuggestion


class ImportFileResponse(ResponseSchema):
    id: str
    expires_at: datetime
    sheets: list[ImportSheet]
    suggested_sheet_index: int
    headerless_sheet_names: list[str] = Field(
        description="Sheets that have content but no header, and cannot be imported."
    )


class ImportPreviewRequest(RequestSchema):
    """`client_name` and `default_asset_type` apply to rows that have none."""

    sheet_index: int = Field(ge=0)
    column_fields: ColumnFields = Field(max_length=limits.MAX_IMPORT_COLUMNS)
    client_name: Name | None = None
    default_asset_type: AssetType | None = None


class ImportConfirmationRequest(RequestSchema):
    agent_id: RecordId | None = None


class ImportCounts(ResponseSchema):
    """Each batch moves rows out of `new_count`; the import is complete at 0."""

    new_count: int
    imported_count: int
    duplicate_count: int
    invalid_count: int
    skipped_count: int


class ImportPreviewResponse(ImportCounts):
    inactive_statuses: dict[str, str] = Field(
        description="By id of an existing assignment: the text of its row's status"
        " cell, where that says not to recover."
    )


class ImportRowsQuery(RequestSchema):
    outcome: RowOutcome
    after_row_number: int = Field(default=0, ge=0, lt=2**31)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class ImportRowIssue(ResponseSchema):
    reason: IssueReason
    field: ImportField | None = Field(description="Null for an issue of the whole row.")
    value: str
    max_length: int | None = Field(description="Set for `too_long`.")
    related_row_number: int | None = Field(
        description="Set for `repeated_in_file`, `different_header`, and an"
        " `inactive_status` that is in another row."
    )
    assignment_id: str | None = Field(
        description="Set when an assignment has the row's case number."
    )


class ImportRow(ResponseSchema):
    row_number: int
    field_values: dict[str, str] = Field(
        description="The text of each assignment field that has a value."
    )
    issues: list[ImportRowIssue]


class ImportRowsResponse(ResponseSchema):
    rows: list[ImportRow]
    has_more: bool
