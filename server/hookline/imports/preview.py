"""Apply a mapping to a staged sheet, and report what an import would do."""

from collections import Counter
from collections.abc import Sequence

from sqlalchemy import Select, delete, func, select

from hookline import limits
from hookline.api.errors import InvalidFieldsError
from hookline.blocking import LARGE_FILE_POOL, run_in_child_process
from hookline.database import begin_transaction, db
from hookline.imports.duplicates import (
    mark_existing_case_numbers,
    mark_repeated_case_numbers,
)
from hookline.imports.fields import is_repeatable_field
from hookline.imports.rows import classify_rows
from hookline.imports.schemas import (
    ImportCounts,
    ImportPreviewRequest,
    ImportPreviewResponse,
    ImportRow,
    ImportRowIssue,
    ImportRowsQuery,
    ImportRowsResponse,
    ImportSheetLayout,
)
from hookline.imports.sheets import SourceRow
from hookline.imports.staging import (
    get_visible_import,
    insert_staged_rows,
    load_source_rows,
)
from hookline.models.accounts import User
from hookline.models.imports import (
    ImportPreviewRow,
    JsonObject,
    RowOutcome,
    SpreadsheetImport,
)


def get_sheet_layout(
    spreadsheet_import: SpreadsheetImport, sheet_index: int
) -> ImportSheetLayout:
    sheet_count = len(spreadsheet_import.sheets)
    if sheet_index >= sheet_count:
        reason = f"must be less than {sheet_count}, got {sheet_index}"
        raise InvalidFieldsError({"sheet_index": reason})
    return ImportSheetLayout.model_validate(spreadsheet_import.sheets[sheet_index])


def validate_mapping(request: ImportPreviewRequest, column_count: int) -> None:
    fields = request.column_fields
    errors = {
        str(field): f"must be mapped to at most 1 column, got {count}"
        for field, count in Counter(fields).items()
        if count > 1 and not is_repeatable_field(field)
    }
    if len(fields) != column_count:
        errors["column_fields"] = f"must have {column_count} items, got {len(fields)}"
    for field in ("case_number", "address"):
        if field not in fields:
            errors[field] = "must be mapped to a column"
    if "debtor_name" not in fields and "debtor_last_name" not in fields:
        errors["debtor_name"] = "must be mapped to a column unless debtor_last_name is"
    if "client_name" not in fields and not request.client_name:
        errors["client_name"] = "is required unless a column is mapped to client_name"
    if "asset_type" not in fields and not request.default_asset_type:
        errors["default_asset_type"] = "is required unless asset_type is mapped"
    if errors:
        raise InvalidFieldsError(errors)


def get_comparable_case_number(text: str) -> str | None:
    return text if 0 < len(text) <= limits.MAX_IDENTIFIER_LENGTH else None


def build_preview_rows(
    import_id: str,
    source_rows: Sequence[SourceRow],
    layout: ImportSheetLayout,
    request: ImportPreviewRequest,
) -> list[JsonObject]:
    preview_rows: list[JsonObject] = []
    case_number_index = request.column_fields.index("case_number")
    for row in classify_rows(source_rows, layout, request):
        case_number = row.field_values.get("case_number", "")
        row_number, cells, _ = row.source
        cell = cells[case_number_index] if case_number_index < len(cells) else ""
        source_case_number = cell if row.field_values and cell != case_number else ""
        preview_rows.append(
            {
                "import_id": import_id,
                "row_number": row_number,
                "outcome": row.outcome,
                "case_number": get_comparable_case_number(case_number),
                "source_case_number": get_comparable_case_number(source_case_number),
                "field_values": row.field_values,
                "issues": [issue.model_dump() for issue in row.issues],
            }
        )
    return preview_rows


def get_inactive_statuses(preview_rows: list[JsonObject]) -> dict[int, str]:
    """Return the text of each inactive status cell, by row number."""
    rows = (ImportRow.model_validate(row) for row in preview_rows if row["issues"])
    return {
        row.row_number: issue.value
        for row in rows
        for issue in row.issues
        if issue.reason == "inactive_status"
    }


def create_preview(
    user: User, import_id: str, request: ImportPreviewRequest
) -> ImportPreviewResponse:
    """Replace the import's preview; the new one needs its own confirmation."""
    with begin_transaction():
        spreadsheet_import = get_visible_import(user, import_id)
        layout = get_sheet_layout(spreadsheet_import, request.sheet_index)
        validate_mapping(request, len(layout.columns))
        source_rows = load_source_rows(import_id, request.sheet_index)
    preview_rows = run_in_child_process(
        build_preview_rows,
        import_id,
        source_rows,
        layout,
        request,
        pool=LARGE_FILE_POOL,
    )
    with begin_transaction():
        spreadsheet_import = get_visible_import(user, import_id, for_update=True)
        spreadsheet_import.preview_request = request.model_dump()
        spreadsheet_import.is_confirmed = False
        db.session.execute(delete(ImportPreviewRow).filter_by(import_id=import_id))
        insert_staged_rows(ImportPreviewRow, preview_rows)
        # An existing assignment needs no correction, even if its row is invalid.
        match_issues: dict[int, ImportRowIssue] = {}
        for column in (
            ImportPreviewRow.case_number,
            ImportPreviewRow.source_case_number,
        ):
            match_issues |= mark_existing_case_numbers(
                user, import_id, column.is_not(None), column
            )
        mark_repeated_case_numbers(import_id, get_inactive_statuses(preview_rows))
        return ImportPreviewResponse(
            **count_outcomes(import_id).model_dump(),
            inactive_statuses={
                issue.assignment_id: issue.value
                for issue in match_issues.values()
                if issue.assignment_id and issue.reason == "inactive_status"
            },
        )


def count_outcomes(import_id: str) -> ImportCounts:
    rows = db.session.execute(
        select(ImportPreviewRow.outcome, func.count())
        .filter_by(import_id=import_id)
        .group_by(ImportPreviewRow.outcome)
    )
    counts = {row[0]: row[1] for row in rows}
    return ImportCounts(
        new_count=counts.get("new", 0),
        imported_count=counts.get("imported", 0),
        duplicate_count=counts.get("duplicate", 0),
        invalid_count=counts.get("invalid", 0),
        skipped_count=counts.get("skipped", 0),
    )


def select_preview_rows(
    import_id: str, outcome: RowOutcome
) -> Select[ImportPreviewRow]:
    return (
        select(ImportPreviewRow)
        .filter_by(import_id=import_id, outcome=outcome)
        .order_by(ImportPreviewRow.row_number)
    )


def load_preview_page(
    user: User, import_id: str, query: ImportRowsQuery
) -> ImportRowsResponse:
    spreadsheet_import = get_visible_import(user, import_id)
    rows = db.session.scalars(
        select_preview_rows(spreadsheet_import.id, query.outcome)
        .where(ImportPreviewRow.row_number > query.after_row_number)
        .limit(query.limit + 1)
    ).all()
    return ImportRowsResponse(
        rows=[ImportRow.model_validate(row) for row in rows[: query.limit]],
        has_more=len(rows) > query.limit,
    )
