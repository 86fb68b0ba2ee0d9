"""Accept a preview: store the selection, and remember what the manager decided."""

from datetime import datetime

from sqlalchemy import ColumnElement, and_, or_, update
from sqlalchemy.orm import InstrumentedAttribute

from hookline import limits
from hookline.assignments.validation import validate_agent_id
from hookline.changes.transaction import ChangeContext, begin_company_transaction
from hookline.database import begin_transaction, db
from hookline.imports.mappings import save_mapping
from hookline.imports.preview import get_sheet_layout
from hookline.imports.results import count_outcomes, select_preview_rows
from hookline.imports.saved_answers import save_answers
from hookline.imports.schemas import (
    ImportConfirmationRequest,
    ImportCounts,
    ImportPreviewRequest,
    ImportSelection,
    ImportStatus,
)
from hookline.imports.staging import MissingStepError, get_visible_import
from hookline.models.accounts import User
from hookline.models.assignments import Assignment
from hookline.models.imports import (
    PRESELECTED_KINDS,
    ImportChange,
    ImportPreviewRow,
    SpreadsheetImport,
)

TIMESTAMP_BATCH_SIZE = 1000


def confirm_preview(
    user: User, import_id: str, confirmation: ImportConfirmationRequest
) -> ImportCounts:
    with begin_transaction():
        spreadsheet_import = get_visible_import(user, import_id, for_update=True)
        if spreadsheet_import.preview_request is None:
            raise MissingStepError(import_id, "preview")
        validate_agent_id(user, confirmation.agent_id)
        spreadsheet_import.agent_id = confirmation.agent_id
        spreadsheet_import.assign_by_zone = confirmation.assign_by_zone
        spreadsheet_import.is_confirmed = True
        store_selection(import_id, confirmation.selection)
        active_ids = spreadsheet_import.active_assignment_ids
        stopped_ids = spreadsheet_import.stopped_assignment_ids

        request = ImportPreviewRequest.model_validate(
            spreadsheet_import.preview_request
        )
        save_mappings(spreadsheet_import, request)
        statuses = list_answered_statuses(spreadsheet_import, request)
        with begin_company_transaction(user.company_id) as transaction:
            save_answers(ChangeContext(transaction, user), statuses)

    record_upload_time(
        spreadsheet_import, Assignment.client_confirmed_hold_at, stopped_ids
    )
    record_upload_time(
        spreadsheet_import, Assignment.client_confirmed_active_at, active_ids
    )
    return count_outcomes(import_id)


def store_selection(import_id: str, selection: ImportSelection | None) -> None:
    is_selected: ColumnElement[bool] = ImportChange.kind == "stop"
    if selection is not None:
        is_selected = and_(
            or_(
                ImportChange.kind.in_(PRESELECTED_KINDS),
                ImportChange.number.in_(selection.selected_numbers),
            ),
            ImportChange.number.not_in(selection.deselected_numbers),
        )
    db.session.connection().execute(
        update(ImportChange)
        .filter_by(import_id=import_id, is_applied=False, blocker=None)
        .values(is_selected=is_selected)
    )


def save_mappings(
    spreadsheet_import: SpreadsheetImport, request: ImportPreviewRequest
) -> None:
    client_names = {request.client_name or ""}
    for outcome in ("new", "duplicate"):
        statement = select_preview_rows(spreadsheet_import.id, outcome)
        statement = statement.limit(limits.IMPORT_BATCH_SIZE)
        for field_values in db.session.scalars(
            statement.with_only_columns(ImportPreviewRow.field_values)
        ):
            client_names.add(field_values.get("client_name", ""))
    layout = get_sheet_layout(spreadsheet_import, request.sheet_index)
    # A fixed order keeps two managers' confirmations from deadlocking.
    for client_name in sorted(client_names):
        if 0 < len(client_name) <= limits.MAX_NAME_LENGTH:
            save_mapping(spreadsheet_import.company_id, client_name, layout, request)


def list_answered_statuses(
    spreadsheet_import: SpreadsheetImport, request: ImportPreviewRequest
) -> list[ImportStatus]:
    answered_ids = {item.id for item in request.status_answers}
    statuses = map(ImportStatus.model_validate, spreadsheet_import.statuses)
    return [row for row in statuses if row.id in answered_ids and row.client_name]


def record_upload_time(
    spreadsheet_import: SpreadsheetImport,
    column: InstrumentedAttribute[datetime | None],
    assignment_ids: list[str],
) -> None:
    """Advance `column` without a version or change sequence, so no phone pulls it."""
    uploaded_at = spreadsheet_import.uploaded_at
    for start in range(0, len(assignment_ids), TIMESTAMP_BATCH_SIZE):
        batch_ids = assignment_ids[start : start + TIMESTAMP_BATCH_SIZE]
        # The company lock prevents a deadlock with a push that changes several rows.
        with begin_company_transaction(spreadsheet_import.company_id):
            db.session.connection().execute(
                update(Assignment)
                .where(Assignment.id.in_(batch_ids))
                .where(or_(column.is_(None), column < uploaded_at))
                .values({column: uploaded_at})
            )
