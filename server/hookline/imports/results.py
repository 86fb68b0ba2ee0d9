"""Count and list a preview's rows and changes."""

from collections import Counter

from sqlalchemy import ColumnElement, Select, and_, case, func, select

from hookline.database import db
from hookline.imports.schemas import (
    ImportChangeRecord,
    ImportChangesQuery,
    ImportChangesResponse,
    ImportCounts,
    ImportRow,
    ImportRowsQuery,
    ImportRowsResponse,
)
from hookline.imports.staging import get_visible_import
from hookline.models.accounts import User
from hookline.models.imports import ImportChange, ImportPreviewRow, RowOutcome

IS_PENDING = and_(
    ImportChange.is_selected, ~ImportChange.is_applied, ImportChange.blocker.is_(None)
)


def count_changes(
    import_id: str,
    **conditions: ColumnElement[bool],
) -> dict[str, int]:
    columns = [func.count(case((condition, 1))) for condition in conditions.values()]
    statement = select(*columns).where(ImportChange.import_id == import_id)
    return dict(zip(conditions, db.session.execute(statement).one(), strict=True))


def count_outcomes(import_id: str) -> ImportCounts:
    outcome = ImportPreviewRow.outcome
    groups = db.session.execute(
        select(
            outcome, func.count(), func.count(case((~ImportPreviewRow.has_changes, 1)))
        )
        .where(ImportPreviewRow.import_id == import_id)
        .group_by(outcome)
    ).all()
    counts_by_outcome = Counter({name: count for name, count, _ in groups})
    unchanged_counts_by_outcome = Counter({name: count for name, _, count in groups})
    change_counts = count_changes(
        import_id,
        changed_count=ImportChange.kind != "missing",
        missing_count=ImportChange.kind == "missing",
        pending_change_count=IS_PENDING,
        applied_change_count=ImportChange.is_applied.is_(True),
        blocked_change_count=and_(
            ImportChange.is_selected, ImportChange.blocker.is_not(None)
        ),
    )
    return ImportCounts(
        new_count=counts_by_outcome["new"],
        imported_count=counts_by_outcome["imported"],
        duplicate_count=counts_by_outcome["duplicate"],
        same_count=unchanged_counts_by_outcome["duplicate"],
        invalid_count=counts_by_outcome["invalid"],
        skipped_count=counts_by_outcome["skipped"],
        **change_counts,
    )


def select_preview_rows(
    import_id: str, outcome: RowOutcome
) -> Select[ImportPreviewRow]:
    return (
        select(ImportPreviewRow)
        .filter_by(import_id=import_id, outcome=outcome)
        .order_by(ImportPreviewRow.row_number)
    )


def select_changes(import_id: str) -> Select[ImportChange]:
    return (
        select(ImportChange)
        .filter_by(import_id=import_id)
        .order_by(ImportChange.number)
    )


def load_row_page(
    user: User, import_id: str, query: ImportRowsQuery
) -> ImportRowsResponse:
    statement = (
        select_preview_rows(get_visible_import(user, import_id).id, query.outcome)
        .where(ImportPreviewRow.row_number > query.after_row_number)
        .limit(query.limit + 1)
    )
    if query.exclude_changed:
        statement = statement.filter_by(has_changes=False)
    rows = db.session.scalars(statement).all()
    return ImportRowsResponse(
        rows=[ImportRow.model_validate(row) for row in rows[: query.limit]],
        has_more=len(rows) > query.limit,
    )


def load_change_page(
    user: User, import_id: str, query: ImportChangesQuery
) -> ImportChangesResponse:
    is_missing = ImportChange.kind == "missing"
    changes = db.session.scalars(
        select_changes(get_visible_import(user, import_id).id)
        .where(is_missing if query.group == "missing" else ~is_missing)
        .where(ImportChange.number > query.after_number)
        .limit(query.limit + 1)
    ).all()
    return ImportChangesResponse(
        changes=list(map(ImportChangeRecord.model_validate, changes[: query.limit])),
        has_more=len(changes) > query.limit,
    )
