"""Confirm a preview, then create its assignments one batch per request."""

from http import HTTPStatus

from sqlalchemy import update

from hookline import limits
from hookline.api.errors import ApiError
from hookline.assignments.creation import create_assignments
from hookline.assignments.schemas import AssignmentPayload
from hookline.assignments.validation import validate_agent_id
from hookline.changes.transaction import ChangeContext, begin_company_transaction
from hookline.database import begin_transaction, db
from hookline.imports.duplicates import mark_existing_case_numbers
from hookline.imports.mappings import save_mapping
from hookline.imports.preview import (
    count_outcomes,
    get_sheet_layout,
    select_preview_rows,
)
from hookline.imports.schemas import ImportCounts, ImportPreviewRequest
from hookline.imports.staging import get_visible_import
from hookline.models.accounts import User
from hookline.models.columns import generate_id
from hookline.models.imports import ImportPreviewRow


class MissingStepError(ApiError):
    def __init__(self, import_id: str, step: str) -> None:
        message = f"import {import_id} has no {step}"
        super().__init__("invalid_request", message, status=HTTPStatus.CONFLICT)


def load_next_batch(import_id: str) -> dict[int, dict[str, str]]:
    """Return the field values of the first rows still to import, by row number."""
    rows = db.session.execute(
        select_preview_rows(import_id, "new")
        .with_only_columns(ImportPreviewRow.row_number, ImportPreviewRow.field_values)
        .limit(limits.IMPORT_BATCH_SIZE)
    )
    return {row.row_number: row.field_values for row in rows}


def confirm_preview(user: User, import_id: str, agent_id: str | None) -> ImportCounts:
    with begin_transaction():
        spreadsheet_import = get_visible_import(user, import_id, for_update=True)
        if spreadsheet_import.preview_request is None:
            raise MissingStepError(import_id, "preview")
        validate_agent_id(user, agent_id)
        spreadsheet_import.agent_id = agent_id
        spreadsheet_import.is_confirmed = True

        request = ImportPreviewRequest.model_validate(
            spreadsheet_import.preview_request
        )
        layout = get_sheet_layout(spreadsheet_import, request.sheet_index)
        client_names = {
            row["client_name"] for row in load_next_batch(import_id).values()
        }
        if request.client_name:
            client_names.add(request.client_name)
        # A fixed order keeps two managers' confirmations from deadlocking.
        for client_name in sorted(client_names):
            save_mapping(user.company_id, client_name, layout, request)
        return count_outcomes(import_id)


def import_next_batch(user: User, import_id: str) -> ImportCounts:
    """Commit a batch's assignments together with the outcome of its rows.

    A repeated or overlapping request therefore takes the next batch, never the same.
    """
    # The import is locked first, so that no request waits for it with the company lock.
    with begin_transaction():
        spreadsheet_import = get_visible_import(user, import_id, for_update=True)
        if not spreadsheet_import.is_confirmed:
            raise MissingStepError(import_id, "confirmation")
        agent_id = spreadsheet_import.agent_id
        payloads_by_row = {
            row_number: AssignmentPayload.model_validate(
                {**values, "agent_id": agent_id}
            )
            for row_number, values in load_next_batch(import_id).items()
        }
        if payloads_by_row:
            with begin_company_transaction(user.company_id) as transaction:
                validate_agent_id(user, agent_id)
                create_batch(
                    ChangeContext(transaction, user), import_id, payloads_by_row
                )
    return count_outcomes(import_id)


def create_batch(
    context: ChangeContext,
    import_id: str,
    payloads_by_row: dict[int, AssignmentPayload],
) -> None:
    is_in_batch = ImportPreviewRow.row_number.in_(payloads_by_row)
    # A case number can have been reserved since the preview.
    duplicate_issues_by_row = mark_existing_case_numbers(
        context.user, import_id, is_in_batch
    )
    create_assignments(
        context,
        {
            generate_id(): payload
            for row_number, payload in payloads_by_row.items()
            if row_number not in duplicate_issues_by_row
        },
    )
    db.session.execute(
        update(ImportPreviewRow)
        .filter_by(import_id=import_id, outcome="new")
        .where(is_in_batch)
        .values(outcome="imported")
    )
