"""Apply a mapping to a staged sheet, and report what an import would do."""

from collections import Counter
from zoneinfo import ZoneInfo

from sqlalchemy import delete, func, select

from hookline import limits
from hookline.api.errors import InvalidFieldsError
from hookline.blocking import LARGE_FILE_POOL, run_in_child_process
from hookline.database import begin_transaction, db
from hookline.imports.cell_values import get_match_key
from hookline.imports.fields import is_repeatable_field, suggest_column_fields
from hookline.imports.matching import load_assignment_index, load_sheet_clients
from hookline.imports.preview_building import PreviewInput, build_preview
from hookline.imports.results import count_outcomes
from hookline.imports.rows import read_field
from hookline.imports.saved_answers import load_saved_answers
from hookline.imports.schemas import (
    ImportPreviewRequest,
    ImportPreviewResponse,
    ImportSheetLayout,
)
from hookline.imports.sheets import decode_source_rows
from hookline.imports.staging import get_visible_import, load_source_chunks
from hookline.models.accounts import Company, User
from hookline.models.assignments import Assignment
from hookline.models.bulk_inserts import insert_rows
from hookline.models.imports import ImportChange, ImportPreviewRow, SpreadsheetImport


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
    if "case_number" not in fields:
        errors["case_number"] = "must be mapped to a column"
    # A list of case numbers and statuses can still update existing assignments.
    if "status" not in fields:
        if "address" not in fields:
            errors["address"] = "must be mapped to a column"
        if "debtor_name" not in fields and "debtor_last_name" not in fields:
            errors["debtor_name"] = "must be mapped unless debtor_last_name is"
    if "client_name" not in fields and not request.client_name:
        errors["client_name"] = "is required unless a column is mapped to client_name"
    if "asset_type" not in fields and not request.default_asset_type:
        errors["default_asset_type"] = "is required unless asset_type is mapped"
    if errors:
        raise InvalidFieldsError(errors)


def load_other_sheet_references(
    spreadsheet_import: SpreadsheetImport, request: ImportPreviewRequest
) -> dict[str, set[str]]:
    """Return the match keys of each other sheet's case numbers, by sheet name."""
    layouts = list(map(ImportSheetLayout.model_validate, spreadsheet_import.sheets))
    own_headers = layouts[request.sheet_index].get_headers()
    case_number_header = own_headers[request.column_fields.index("case_number")]
    references_by_sheet = {}
    for sheet_index, layout in enumerate(layouts):
        if sheet_index == request.sheet_index:
            continue
        rows = decode_source_rows(
            load_source_chunks(spreadsheet_import.id, sheet_index)
        )
        headers = layout.get_headers()
        fields = suggest_column_fields(
            headers,
            {headers.index(case_number_header): "case_number"}
            if case_number_header in headers
            else {},
        )
        references = {read_field(row, fields, "case_number") for row in rows} - {""}
        references_by_sheet[layout.name] = set(map(get_match_key, references))
    return references_by_sheet


def load_preview_input(
    spreadsheet_import: SpreadsheetImport, request: ImportPreviewRequest
) -> PreviewInput:
    layout = get_sheet_layout(spreadsheet_import, request.sheet_index)
    validate_mapping(request, len(layout.columns))
    company_id = spreadsheet_import.company_id
    chunks = load_source_chunks(spreadsheet_import.id, request.sheet_index)
    rows = decode_source_rows(chunks)
    clients_by_key = load_sheet_clients(company_id, rows, request)
    saved_answers = load_saved_answers(company_id, clients_by_key.values())
    answers = {*saved_answers.values(), *(row.answer for row in request.status_answers)}
    can_have_stops = not answers <= {"active", "skip"}
    return PreviewInput(
        request,
        spreadsheet_import.uploaded_at,
        layout,
        chunks,
        load_other_sheet_references(spreadsheet_import, request),
        load_assignment_index(
            company_id, clients_by_key, rows, request, can_have_stops=can_have_stops
        ),
        saved_answers,
        ZoneInfo(db.session.get_one(Company, company_id).time_zone),
    )


def count_taken_case_numbers(company_id: str, import_id: str) -> int:
    statement = select(func.count()).where(
        ImportPreviewRow.import_id == import_id,
        ImportPreviewRow.outcome == "new",
        Assignment.company_id == company_id,
        Assignment.reserved_case_number == ImportPreviewRow.case_number,
    )
    return db.session.execute(statement).scalar_one()


def create_preview(
    user: User, import_id: str, request: ImportPreviewRequest
) -> ImportPreviewResponse:
    """Replace the import's preview; the new one needs its own confirmation."""
    with begin_transaction():
        preview_input = load_preview_input(get_visible_import(user, import_id), request)
    preview = run_in_child_process(build_preview, preview_input, pool=LARGE_FILE_POOL)
    if (status_count := len(preview.statuses)) > limits.MAX_IMPORT_STATUSES:
        reason = f"must be at most {limits.MAX_IMPORT_STATUSES}, got {status_count}"
        raise InvalidFieldsError({"status_count": reason})
    with begin_transaction():
        spreadsheet_import = get_visible_import(user, import_id, for_update=True)
        spreadsheet_import.preview_request = request.model_dump()
        spreadsheet_import.statuses = [row.model_dump() for row in preview.statuses]
        spreadsheet_import.active_assignment_ids = preview.active_ids
        spreadsheet_import.stopped_assignment_ids = preview.stopped_ids
        spreadsheet_import.is_confirmed = False
        db.session.execute(delete(ImportPreviewRow).filter_by(import_id=import_id))
        db.session.execute(delete(ImportChange).filter_by(import_id=import_id))
        insert_rows(preview.rows, import_id=import_id)
        insert_rows(preview.changes, import_id=import_id)
        return ImportPreviewResponse(
            **count_outcomes(import_id).model_dump(),
            statuses=preview.statuses,
            inactive_statuses=preview.stop_labels_by_id,
            taken_case_number_count=count_taken_case_numbers(
                user.company_id, import_id
            ),
        )
