"""List the assignments that were closed before the retention cutoff."""

from sqlalchemy import ColumnElement, Select, and_, or_

from hookline.api.errors import InvalidFieldsError
from hookline.archive.schemas import ArchiveFilter, ArchivePage, ArchiveQuery
from hookline.archive.search_filter import build_search_condition
from hookline.assignments.access import (
    find_visible_assignment,
    select_visible_assignments,
)
from hookline.assignments.aggregates import load_assignment_aggregates
from hookline.assignments.models import Assignment
from hookline.database.base import db
from hookline.sync.retention import get_retention_cutoff
from hookline.users.models import User

ARCHIVE_PAGE_SIZE = 25


def select_archived_ids(user: User, archive_filter: ArchiveFilter) -> Select[str]:
    """Select the ids that match `archive_filter`, the most recently closed first."""
    statement = (
        select_visible_assignments(user)
        .with_only_columns(Assignment.id)
        .where(
            Assignment.closed_at <= get_retention_cutoff(),
            build_search_condition(user.company_id, archive_filter.search),
        )
        .order_by(Assignment.closed_at.desc(), Assignment.id.desc())
    )
    if archive_filter.agent_id is not None:
        statement = statement.where(Assignment.agent_id == archive_filter.agent_id)
    if archive_filter.client_name is not None:
        statement = statement.where(
            Assignment.client_name == archive_filter.client_name
        )
    return statement


def load_archive_page(user: User, query: ArchiveQuery) -> ArchivePage:
    statement = select_archived_ids(user, query).limit(ARCHIVE_PAGE_SIZE + 1)
    if query.cursor is not None:
        statement = statement.where(build_cursor_condition(user, query.cursor))
    matching_ids = db.session.scalars(statement).all()
    page_ids = matching_ids[:ARCHIVE_PAGE_SIZE]
    aggregates = load_assignment_aggregates(user, page_ids)
    return ArchivePage(
        assignments=sorted(aggregates, key=lambda record: page_ids.index(record.id)),
        next_cursor=page_ids[-1] if len(matching_ids) > ARCHIVE_PAGE_SIZE else None,
    )


def build_cursor_condition(user: User, cursor: str) -> ColumnElement[bool]:
    """Continue after the assignment whose id is `cursor`; its sort key is final."""
    cursor_row = find_visible_assignment(user, cursor)
    if cursor_row is None or cursor_row.closed_at is None:
        raise InvalidFieldsError({"cursor": f"must be a next_cursor, got {cursor}"})
    return and_(
        Assignment.closed_at <= cursor_row.closed_at,
        or_(Assignment.closed_at < cursor_row.closed_at, Assignment.id < cursor_row.id),
    )
