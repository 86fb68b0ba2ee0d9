"""Store an uploaded file's rows until they expire. Only the uploader can read them."""

from collections.abc import Sequence
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import Select, delete, insert, select

from hookline.api.errors import ApiError, NotFoundError
from hookline.api.schema_types import is_record_id
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.imports.reader import read_spreadsheet
from hookline.imports.schemas import ImportSheetLayout
from hookline.imports.sheets import (
    CodePage,
    InvalidSpreadsheetError,
    enforce_row_limit,
)
from hookline.models.accounts import User
from hookline.models.imports import ImportSourceChunk, SpreadsheetImport

IMPORT_LIFETIME = timedelta(hours=12)
MAX_STAGED_IMPORTS_PER_USER = 5


class MissingStepError(ApiError):
    def __init__(self, import_id: str, step: str) -> None:
        message = f"import {import_id} has no {step}"
        super().__init__("invalid_request", message, status=HTTPStatus.CONFLICT)


def select_visible_imports(user: User) -> Select[SpreadsheetImport]:
    return select(SpreadsheetImport).where(
        SpreadsheetImport.company_id == user.company_id,
        SpreadsheetImport.created_by == user.id,
        SpreadsheetImport.expires_at > get_current_time(),
    )


def get_visible_import(
    user: User, import_id: str, *, for_update: bool = False
) -> SpreadsheetImport:
    """`for_update` serializes concurrent changes to one import."""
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


def validate_layouts(layouts: Sequence[ImportSheetLayout]) -> None:
    if not layouts:
        raise InvalidSpreadsheetError("no_header", "no sheet has a header row")
    row_count = sum(layout.row_count for layout in layouts)
    if row_count == 0:
        raise InvalidSpreadsheetError("no_data_rows", "no row follows the header")
    enforce_row_limit(row_count)


def stage_file(
    user: User, content: bytes, code_page: CodePage | None
) -> SpreadsheetImport:
    uploaded_at = get_current_time()
    # Releases the connection that authentication used.
    db.session.commit()
    sheets = read_spreadsheet(content, code_page)
    tables = [(sheet, sheet.layout) for sheet in sheets if sheet.layout]
    validate_layouts([layout for _, layout in tables])
    spreadsheet_import = SpreadsheetImport(
        company_id=user.company_id,
        created_by=user.id,
        uploaded_at=uploaded_at,
        expires_at=get_current_time() + IMPORT_LIFETIME,
        sheets=[layout.model_dump() for _, layout in tables],
        headerless_sheet_names=[sheet.name for sheet in sheets if not sheet.layout],
    )
    with begin_transaction():
        db.session.add(spreadsheet_import)
    # A second transaction, because the insert above locks the user's row until commit.
    with begin_transaction():
        db.session.execute(
            insert(ImportSourceChunk),
            [
                {
                    "import_id": spreadsheet_import.id,
                    "sheet_index": sheet_index,
                    "position": position,
                    "content": chunk,
                }
                for sheet_index, (sheet, _) in enumerate(tables)
                for position, chunk in enumerate(sheet.chunks)
            ],
        )
    delete_oldest_imports(user)
    return spreadsheet_import


def load_source_chunks(import_id: str, sheet_index: int) -> Sequence[bytes]:
    return db.session.scalars(
        select(ImportSourceChunk.content)
        .filter_by(import_id=import_id, sheet_index=sheet_index)
        .order_by(ImportSourceChunk.position)
    ).all()


def delete_imports(spreadsheet_imports: Sequence[SpreadsheetImport]) -> None:
    for spreadsheet_import in spreadsheet_imports:
        with begin_transaction():
            db.session.execute(
                delete(SpreadsheetImport).filter_by(id=spreadsheet_import.id)
            )


def discard_import(user: User, import_id: str) -> None:
    delete_imports([get_visible_import(user, import_id)])


def delete_oldest_imports(user: User) -> None:
    statement = (
        select_visible_imports(user)
        .order_by(SpreadsheetImport.expires_at.desc())
        .offset(MAX_STAGED_IMPORTS_PER_USER)
    )
    delete_imports(db.session.scalars(statement).all())


def purge_expired_imports() -> None:
    statement = select(SpreadsheetImport).where(
        SpreadsheetImport.expires_at <= get_current_time()
    )
    delete_imports(db.session.scalars(statement).all())
