"""Apply a confirmed preview, one batch per request."""

from collections.abc import Sequence

from hookline import limits
from hookline.changes.transaction import ChangeContext, begin_company_transaction
from hookline.database import begin_transaction, db
from hookline.imports.change_application import apply_changes
from hookline.imports.new_rows import NewRow, load_new_rows
from hookline.imports.results import IS_PENDING, count_outcomes, select_changes
from hookline.imports.row_creation import create_batch
from hookline.imports.schemas import ImportCounts
from hookline.imports.staging import MissingStepError, get_visible_import
from hookline.models.accounts import User
from hookline.models.imports import ImportChange


def load_next_batch(import_id: str) -> tuple[Sequence[ImportChange], Sequence[NewRow]]:
    """Return changes or new rows: stops, stopped rows, other changes, active rows.

    In that order a VIN is restricted before anything with it is released or created,
    wherever the import is interrupted.
    """
    changes = db.session.scalars(
        select_changes(import_id)
        .where(IS_PENDING)
        .limit(limits.IMPORT_CHANGE_BATCH_SIZE)
    ).all()
    # Stops have the lowest numbers.
    if stops := [change for change in changes if change.kind == "stop"]:
        return stops, []
    rows = load_new_rows(import_id, limits.IMPORT_BATCH_SIZE)
    if stopped_rows := [row for row in rows if not row.is_active]:
        return [], stopped_rows
    return (changes, []) if changes else ([], rows)


def import_next_batch(user: User, import_id: str) -> ImportCounts:
    """Commit a batch's effects together with the state of its rows or changes.

    A repeated or overlapping request therefore takes the next batch, never the same.
    """
    # The import is locked first, so that no request waits for it with the company lock.
    with begin_transaction():
        spreadsheet_import = get_visible_import(user, import_id, for_update=True)
        if not spreadsheet_import.is_confirmed:
            raise MissingStepError(import_id, "confirmation")
        changes, rows = load_next_batch(import_id)
        with begin_company_transaction(user.company_id) as transaction:
            context = ChangeContext(transaction, user)
            if changes:
                apply_changes(context, spreadsheet_import, changes)
            if rows:
                create_batch(context, spreadsheet_import, rows)
    return count_outcomes(import_id)
