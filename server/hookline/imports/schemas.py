from datetime import datetime
from typing import Annotated, Literal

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
from hookline.assignments.timeline import TimelineNoteEntry
from hookline.imports.fields import ColumnFields
from hookline.imports.sheets import CodePage, RejectionCause
from hookline.models.addresses import AddressType
from hookline.models.assignments import AssetType
from hookline.models.imports import (
    ChangeBlocker,
    ChangeKind,
    ImportField,
    RowOutcome,
    StatusAnswer,
)

DEFAULT_PAGE_SIZE = 100
MAX_PAGE_SIZE = 500
MAX_SELECTION_LENGTH = 2 * limits.MAX_IMPORT_ROWS

StatusSource = Literal["column", "heading", "sheet_name", "hidden_row", "strikethrough"]
ChangeNumber = Annotated[int, Field(ge=0, lt=2**31)]
IssueReason = Literal[
    # Skipped rows
    "above_header",
    "heading",
    "inactive_status",
    "repeated_header",
    "total_row",
    "unanswered_status",
    # Duplicate rows
    "already_exists",
    "repeated_in_file",
    # Invalid rows
    "cell_error",
    "converted_to_date",
    "different_header",
    "extra_cells",
    "invalid_appointment",
    "invalid_coordinate",
    "invalid_value",
    "invalid_vin",
    "invalid_year",
    "missing_value",
    "scientific_notation",
    "too_long",
    "uncalculated_formula",
    "unknown_asset_type",
    "unknown_assignment_type",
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


class ImportRowStatus(ResponseSchema):
    label: str = Field(description="Display text for what marks the row.")
    answer: StatusAnswer | None = Field(description="Null until a manager answers.")


class ImportStatus(ImportRowStatus):
    """One distinct mark of one client's rows."""

    id: str
    client_name: str
    source: StatusSource
    header: str
    value: str
    row_count: int
    suggestion: StatusAnswer | None = Field(description="Has no effect by itself.")
    is_remembered: bool


class ImportStatusAnswer(RequestSchema):
    id: Name
    answer: StatusAnswer


class ImportPreviewRequest(RequestSchema):
    """`client_name` and `default_asset_type` apply to rows that have none."""

    sheet_index: int = Field(ge=0)
    column_fields: ColumnFields = Field(max_length=limits.MAX_IMPORT_COLUMNS)
    client_name: Name | None = None
    default_asset_type: AssetType | None = None
    status_answers: list[ImportStatusAnswer] = Field(
        default=[],
        max_length=limits.MAX_IMPORT_STATUSES,
        description="For `statuses` of an earlier preview. They replace saved answers.",
    )


class ImportSelection(RequestSchema):
    """The changes that are applied or omitted in spite of `is_preselected`."""

    selected_numbers: list[ChangeNumber] = Field(
        default=[], max_length=MAX_SELECTION_LENGTH
    )
    deselected_numbers: list[ChangeNumber] = Field(
        default=[], max_length=MAX_SELECTION_LENGTH
    )


class ImportConfirmationRequest(RequestSchema):
    agent_id: RecordId | None = None
    assign_by_zone: bool = Field(
        default=False,
        description="A new row goes to its zone's active agent, or else to `agent_id`.",
    )
    selection: ImportSelection | None = Field(
        default=None, description="If absent, stops are the only changes applied."
    )


class ImportCounts(ResponseSchema):
    """The import is complete when `new_count` and `pending_change_count` are 0."""

    new_count: int
    imported_count: int
    duplicate_count: int
    invalid_count: int
    skipped_count: int
    same_count: int = Field(description="The duplicate rows that have no change.")
    changed_count: int = Field(description="The changes that rows ask for.")
    missing_count: int = Field(description="The clients' assignments without a row.")
    pending_change_count: int
    applied_change_count: int
    blocked_change_count: int = Field(description="Selected, but then not applicable.")


class ImportPreviewResponse(ImportCounts):
    statuses: list[ImportStatus]
    inactive_statuses: dict[str, str] = Field(
        description="By id of an assignment that the file stops: its status label."
    )
    taken_case_number_count: int = Field(
        description="The new rows whose case number will get a suffix."
    )


class ImportZoneCounts(ResponseSchema):
    """The new rows by zone."""

    counts_by_zone_id: dict[str, int]
    outside_count: int
    unlocated_count: int


class ImportRowsQuery(RequestSchema):
    outcome: RowOutcome
    exclude_changed: bool = False
    after_row_number: int = Field(default=0, ge=0, lt=2**31)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class ImportChangesQuery(RequestSchema):
    group: Literal["changed", "missing"]
    after_number: ChangeNumber = 0
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class ImportRowIssue(ResponseSchema):
    reason: IssueReason
    field: ImportField | None = Field(description="Null for an issue of the whole row.")
    value: str
    max_length: int | None = Field(description="Set for `too_long`.")
    related_row_number: int | None = Field(
        description="Set for `repeated_in_file` and `different_header`."
    )
    assignment_id: str | None = Field(
        description="Set when an assignment matches the row."
    )


class ImportAddress(ResponseSchema):
    address_type: AddressType
    address_text: str


class ImportRow(ResponseSchema):
    row_number: int
    field_values: dict[str, str] = Field(
        description="The text of each assignment field that has a value."
    )
    addresses: list[ImportAddress] = Field(
        description="Those of a new row, unless it has only its own home address."
    )
    issues: list[ImportRowIssue]
    statuses: list[ImportRowStatus] = Field(description="Most restrictive first.")


class ImportRowsResponse(ResponseSchema):
    rows: list[ImportRow]
    has_more: bool


class ImportChangeRecord(ResponseSchema):
    number: int
    kind: ChangeKind
    row_number: int | None
    assignment_id: str | None
    case_number: str
    debtor_name: str
    statuses: list[ImportRowStatus]
    edits: list[TimelineNoteEntry]
    blocker: ChangeBlocker | None = Field(description="Why it cannot be applied.")
    is_preselected: bool
    is_applied: bool


class ImportChangesResponse(ResponseSchema):
    changes: list[ImportChangeRecord]
    has_more: bool
