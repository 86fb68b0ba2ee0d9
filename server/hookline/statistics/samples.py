"""Read a figure's samples, one time window at a time."""

import time
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from threading import BoundedSemaphore
from typing import Any

from flask import current_app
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
# Per worker, so that its pool and MySQL's cores remain available to holds.
MAX_CONCURRENT_QUERY_COUNT = 2
QUERY_SEMAPHORE = BoundedSemaphore(MAX_CONCURRENT_QUERY_COUNT)

ResultRow = Row[*tuple[Any, ...]]


def read_window(
    statement: Executable, scope: Scope, window: TimeWindow
) -> Sequence[ResultRow]:
    """Hold a connection only while `statement` runs."""
    parameters = {"company_id": scope.company_id, **window._asdict()}
    # gevent's locks are unfair, so a request that is waiting must run first.
    time.sleep(0)
    with QUERY_SEMAPHORE, begin_transaction():
        return db.session.connection().execute(statement, parameters).all()


def read_concurrently(
    statements: Sequence[Executable], scope: Scope, window: TimeWindow
) -> list[Sequence[ResultRow]]:
    """Each statement runs in its own application context, and so its own session."""
    create_app_context = current_app.app_context

    def read_rows(statement: Executable) -> Sequence[ResultRow]:
        with create_app_context():
            return read_window(statement, scope, window)

    with ThreadPoolExecutor(MAX_CONCURRENT_QUERY_COUNT) as executor:
        return list(executor.map(read_rows, statements))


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
