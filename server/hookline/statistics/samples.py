"""Read a figure's samples, one time window at a time."""

import time
from collections.abc import Sequence
from threading import Lock
from typing import Any

from sqlalchemy import Executable, Row, SelectBase, Subquery, select, tuple_

from hookline.database import begin_transaction, db
from hookline.models.assignments import Assignment
from hookline.statistics.figures import FIGURES
from hookline.statistics.schemas import (
    SamplePage,
    SampleQuery,
    SampleRecord,
)
from hookline.statistics.scope import UNASSIGNED_ID, Scope, TimeWindow, list_windows

SAMPLE_PAGE_SIZE = 50
# One query at a time per worker leaves its pool and MySQL's cores to holds.
QUERY_LOCK = Lock()

ResultRow = Row[*tuple[Any, ...]]


def read_window(
    statement: Executable, scope: Scope, window: TimeWindow
) -> Sequence[ResultRow]:
    """Hold a connection only while `statement` runs."""
    parameters = {"company_id": scope.company_id, **window._asdict()}
    # gevent's locks are unfair, so a request that is waiting must run first.
    time.sleep(0)
    with QUERY_LOCK, begin_transaction():
        return db.session.connection().execute(statement, parameters).all()


def select_scoped_samples(scope: Scope, source: SelectBase) -> Subquery:
    samples = source.subquery()
    statement = select(samples)
    if scope.client_id is not None:
        client_ids = [
            client_id
            for client_id, current_id in scope.current_client_ids.items()
            if current_id == scope.client_id
        ]
        statement = statement.where(samples.c.client_id.in_(client_ids))
    if scope.agent_id is not None:
        agent_id = None if scope.agent_id == UNASSIGNED_ID else scope.agent_id
        statement = statement.where(samples.c.agent_id == agent_id)
    return statement.subquery()


def select_sample_page(scope: Scope, query: SampleQuery) -> Executable:
    samples = select_scoped_samples(scope, FIGURES[query.figure].select_samples())
    statement = (
        select(
            samples,
            Assignment.case_number,
            Assignment.client_name,
            Assignment.status,
            Assignment.asset_type,
            Assignment.year,
            Assignment.make,
            Assignment.model,
        )
        .join_from(samples, Assignment, Assignment.id == samples.c.assignment_id)
        .order_by(samples.c.occurred_at.desc(), samples.c.id.desc())
        .limit(SAMPLE_PAGE_SIZE + 1)
    )
    if query.only_missed:
        missed_value = FIGURES[query.figure].missed_value
        statement = statement.where(samples.c.value == missed_value)
    if query.before_time is not None:
        sort_key = tuple_(samples.c.occurred_at, samples.c.id)
        statement = statement.where(sort_key < (query.before_time, query.before_id))
    return statement


def load_sample_page(scope: Scope, query: SampleQuery) -> SamplePage:
    statement = select_sample_page(scope, query)
    rows: list[ResultRow] = []
    for window in reversed(list_windows(scope)):
        if query.before_time is None or window.start_time <= query.before_time:
            rows += read_window(statement, scope, window)
        if len(rows) > SAMPLE_PAGE_SIZE:
            break
    return SamplePage(
        samples=[SampleRecord.model_validate(row) for row in rows[:SAMPLE_PAGE_SIZE]],
        has_more=len(rows) > SAMPLE_PAGE_SIZE,
    )
