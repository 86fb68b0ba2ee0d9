"""List and search the Closed assignments that phones no longer keep."""

from flask import Response
from pydantic import Field
from sqlalchemy import ColumnElement, Select, and_, func, or_, select

from hookline.access.authentication import get_current_user
from hookline.access.blueprints import create_authenticated_blueprint
from hookline.access.visibility import (
    find_visible_assignment,
    select_visible_assignments,
)
from hookline.aggregates.page_limits import limit_by_byte_count, limit_by_child_count
from hookline.aggregates.reads import load_assignment_documents
from hookline.aggregates.schemas import AssignmentAggregate
from hookline.api.errors import InvalidFieldsError
from hookline.api.responses import create_json_response
from hookline.api.schema_types import (
    Name,
    QuerySchema,
    RecordId,
    RequestSchema,
    ResponseSchema,
)
from hookline.assignments.search_conditions import (
    build_exact_condition,
    build_search_condition,
    build_similar_name_condition,
    has_homoglyphs,
)
from hookline.changes.retention import get_retention_cutoff
from hookline.database import db
from hookline.models.accounts import User
from hookline.models.assignments import Assignment
from hookline.models.towing import Recovery

blueprint = create_authenticated_blueprint("archive")

ARCHIVE_PAGE_SIZE = 25


class ArchiveFilter(RequestSchema):
    search: Name = Field(
        default="",
        description="Part of an identifier, the debtor name or an address",
    )
    similar_name: Name | None = Field(
        default=None,
        description="Words of the debtor name, each with at most one typo",
    )
    agent_id: RecordId | None = None
    client_name: Name | None = Field(
        default=None, description="The whole name, ignoring letter case and accents"
    )


class ArchiveQuery(ArchiveFilter, QuerySchema):
    cursor: RecordId | None = Field(
        default=None, description="The previous page's next_cursor"
    )


class ArchivePage(ResponseSchema):
    """Exact matches come first, then the most recently closed.

    `next_cursor` is null on the last page.
    """

    assignments: list[AssignmentAggregate]
    next_cursor: str | None


@blueprint.get("/archive/assignments", responses={200: ArchivePage})
def list_archived_assignments(query: ArchiveQuery) -> Response:
    """Return one page of the assignments that were closed over 30 days ago."""
    return create_json_response(load_archive_page(get_current_user(), query))


def select_archived_ids(user: User, archive_filter: ArchiveFilter) -> Select[str]:
    """Select the matching ids: exact matches first, then the most recently closed."""
    statement = (
        select_visible_assignments(user)
        .with_only_columns(Assignment.id)
        # With another sort order, MySQL would choose an index that reads every row.
        .with_hint(Assignment, "FORCE INDEX (ix_assignments_archive)")
        .where(
            Assignment.closed_at <= get_retention_cutoff(),
            build_search_condition(archive_filter.search),
        )
    )
    if archive_filter.similar_name is not None:
        statement = statement.where(
            build_similar_name_condition(archive_filter.similar_name)
        )
    if archive_filter.agent_id is not None:
        statement = statement.where(build_agent_condition(archive_filter.agent_id))
    if archive_filter.client_name is not None:
        statement = statement.where(
            Assignment.client_name == archive_filter.client_name
        )
    # Otherwise every match is exact, and the index already has the order.
    if has_homoglyphs(archive_filter.search):
        statement = statement.order_by(
            build_exact_condition(archive_filter.search).desc()
        )
    return statement.order_by(Assignment.closed_at.desc(), Assignment.id.desc())


def load_archive_page(user: User, query: ArchiveQuery) -> ArchivePage:
    statement = select_archived_ids(user, query).limit(ARCHIVE_PAGE_SIZE + 1)
    if query.cursor is not None:
        statement = statement.where(build_cursor_condition(user, query, query.cursor))
    matching_ids = db.session.scalars(statement).all()
    loaded_ids = limit_by_child_count(user.company_id, matching_ids[:ARCHIVE_PAGE_SIZE])
    documents = load_assignment_documents(user, loaded_ids)
    page_ids = limit_by_byte_count(loaded_ids, documents)
    return ArchivePage(
        assignments=[
            AssignmentAggregate.model_validate_json(documents[assignment_id])
            for assignment_id in page_ids
            if assignment_id in documents
        ],
        next_cursor=page_ids[-1] if len(matching_ids) > len(page_ids) else None,
    )


def build_cursor_condition(
    user: User, archive_filter: ArchiveFilter, cursor: str
) -> ColumnElement[bool]:
    """Continue after the assignment whose id is `cursor`; its sort key is final."""
    cursor_row = find_visible_assignment(user, cursor)
    if cursor_row is None or cursor_row.closed_at is None:
        raise InvalidFieldsError({"cursor": f"must be a next_cursor, got {cursor}"})
    is_older = and_(
        Assignment.closed_at <= cursor_row.closed_at,
        or_(Assignment.closed_at < cursor_row.closed_at, Assignment.id < cursor_row.id),
    )
    if not has_homoglyphs(archive_filter.search):
        return is_older
    is_exact = build_exact_condition(archive_filter.search)
    is_cursor_exact = db.session.scalar(select(is_exact).where(Assignment.id == cursor))
    return or_(~is_exact, is_older) if is_cursor_exact else and_(~is_exact, is_older)


def build_agent_condition(agent_id: str) -> ColumnElement[bool]:
    """An assignment counts under the author of its recovery, or else its assignee."""
    author_id = select(Recovery.created_by).where(
        Recovery.assignment_id == Assignment.id
    )
    return func.coalesce(author_id.scalar_subquery(), Assignment.agent_id) == agent_id
