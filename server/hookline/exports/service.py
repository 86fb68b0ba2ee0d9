"""Export the assignments that are visible to a user."""

from collections.abc import Sequence
from zoneinfo import ZoneInfo

from pydantic import Field

from hookline import limits
from hookline.access.visibility import select_visible_assignments
from hookline.api.errors import ApiError
from hookline.api.schema_types import RecordId, RequestSchema
from hookline.archive import ArchiveFilter, select_archived_ids
from hookline.blocking import LARGE_FILE_POOL, run_in_child_process
from hookline.database import begin_transaction, db
from hookline.exports.workbook import EXPORT_COLUMNS, build_workbook
from hookline.models.accounts import Company, User
from hookline.models.assignments import Assignment

# A gevent worker can switch to other requests between queries.
ROWS_PER_QUERY = 200


class AssignmentExportRequest(RequestSchema):
    assignment_ids: list[RecordId] = Field(max_length=limits.MAX_EXPORT_ROWS)
    archive_filter: ArchiveFilter | None = Field(
        default=None, description="Append every archived assignment that matches."
    )
    include_internal_notes: bool = False


def list_export_ids(user: User, request: AssignmentExportRequest) -> list[str]:
    """Return the distinct ids of `request`, in the order of their rows."""
    max_row_count = limits.MAX_EXPORT_ROWS
    requested_ids = list(request.assignment_ids)
    if request.archive_filter is not None:
        statement = select_archived_ids(user, request.archive_filter)
        requested_ids += db.session.scalars(statement.limit(max_row_count + 1))
    export_ids = list(dict.fromkeys(requested_ids))
    if len(export_ids) > max_row_count:
        message = f"an export must have at most {max_row_count} rows"
        raise ApiError("export_too_large", message)
    return export_ids


def load_export_rows(
    user: User, assignment_ids: Sequence[str]
) -> list[Sequence[object]]:
    """Return a row for each visible id, in the order of `assignment_ids`."""
    statement = select_visible_assignments(user).with_only_columns(
        Assignment.id, *(column.expression for column in EXPORT_COLUMNS)
    )
    rows: list[Sequence[object]] = []
    for start in range(0, len(assignment_ids), ROWS_PER_QUERY):
        batch_ids = assignment_ids[start : start + ROWS_PER_QUERY]
        result = db.session.execute(statement.where(Assignment.id.in_(batch_ids)))
        rows_by_id = {row.id: row[1:] for row in result}
        rows += [rows_by_id[row_id] for row_id in batch_ids if row_id in rows_by_id]
    return rows


def create_export(user: User, request: AssignmentExportRequest) -> bytes:
    with begin_transaction():
        time_zone = ZoneInfo(db.session.get_one(Company, user.company_id).time_zone)
        rows = load_export_rows(user, list_export_ids(user, request))
    return run_in_child_process(
        build_workbook,
        rows,
        time_zone,
        request.include_internal_notes,
        pool=LARGE_FILE_POOL,
    )
