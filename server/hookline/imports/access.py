"""Who may read an import: the manager who uploaded it, until it expires."""

from sqlalchemy import Select, select

from hookline.api.errors import NotFoundError
from hookline.api.schema_types import is_record_id
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.accounts import User
from hookline.models.imports import SpreadsheetImport


def select_visible_imports(user: User) -> Select[SpreadsheetImport]:
    return select(SpreadsheetImport).where(
        SpreadsheetImport.company_id == user.company_id,
        SpreadsheetImport.created_by == user.id,
        SpreadsheetImport.expires_at > get_current_time(),
    )


def get_visible_import(
    user: User, import_id: str, *, for_update: bool = False
) -> SpreadsheetImport:
    """`for_update` makes concurrent changes to one import run one after another."""
    if not is_record_id(import_id):
        raise NotFoundError("imports", import_id)
    statement = select_visible_imports(user).where(SpreadsheetImport.id == import_id)
    if for_update:
        statement = statement.with_for_update().execution_options(
            populate_existing=True
        )
    spreadsheet_import = db.session.scalar(statement)
    if spreadsheet_import is None:
        raise NotFoundError("imports", import_id)
    return spreadsheet_import
