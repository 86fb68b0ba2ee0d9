"""Compute every figure in total, by client and by agent."""

from collections import Counter, defaultdict

from sqlalchemy import Executable, func, select

from hookline.clock import get_current_time
from hookline.statistics.figures import FIGURES, ValueCounts, build_figure_record
from hookline.statistics.sample_queries import select_recovered, select_recovery_authors
from hookline.statistics.samples import (
    read_concurrently,
    read_window,
    select_scoped_samples,
)
from hookline.statistics.schemas import (
    FigureName,
    Figures,
    MonthlyRecoveryCount,
    Statistics,
    StatisticsGroup,
)
from hookline.statistics.scope import (
    UNASSIGNED_ID,
    Scope,
    convert_to_window,
    list_months_until,
    list_windows,
)

CHART_MONTH_COUNT = 12

CountsByFigure = dict[FigureName, ValueCounts]


def create_empty_counts() -> CountsByFigure:
    return {name: Counter() for name in FIGURES}


def select_value_counts(scope: Scope, name: FigureName) -> Executable:
    samples = select_scoped_samples(scope, FIGURES[name].select_samples())
    keys = [samples.c.client_id, samples.c.agent_id, samples.c.value]
    return select(*keys, func.count()).group_by(*keys)


def compute_statistics(scope: Scope) -> Statistics:
    totals = create_empty_counts()
    by_client: dict[str, CountsByFigure] = defaultdict(create_empty_counts)
    by_agent: dict[str, CountsByFigure] = defaultdict(create_empty_counts)
    statements = [select_value_counts(scope, name) for name in FIGURES]
    for window in list_windows(scope):
        results = read_concurrently(statements, scope, window)
        for name, rows in zip(FIGURES, results, strict=True):
            for client_id, agent_id, value, count in rows:
                totals[name][value] += count
                by_client[scope.get_current_client_id(client_id)][name][value] += count
                by_agent[agent_id or UNASSIGNED_ID][name][value] += count
    return Statistics(
        time_zone=scope.time_zone.key,
        figures=build_figures(totals),
        definitions={name: figure.definition for name, figure in FIGURES.items()},
        clients=build_groups(by_client, scope.client_names),
        agents=build_groups(by_agent, scope.agent_names),
        months=count_monthly_recoveries(scope),
    )


def build_figures(counts: CountsByFigure) -> Figures:
    return Figures.model_validate(
        {name: build_figure_record(FIGURES[name], counts[name]) for name in FIGURES}
    )


def build_groups(
    counts_by_id: dict[str, CountsByFigure], names: dict[str, str]
) -> list[StatisticsGroup]:
    """`names` lacks a client or user that was created during the request."""
    groups = [
        StatisticsGroup(
            id=group_id, name=names.get(group_id, "New"), figures=build_figures(counts)
        )
        for group_id, counts in counts_by_id.items()
    ]
    return sorted(
        groups,
        key=lambda group: (-group.figures.recovered.sample_count, group.name.lower()),
    )


def count_monthly_recoveries(scope: Scope) -> list[MonthlyRecoveryCount]:
    today = get_current_time().astimezone(scope.time_zone).date()
    months = list_months_until(today, CHART_MONTH_COUNT)
    if scope.dates.end_date < months[0].start_date:
        months = list_months_until(scope.dates.end_date, CHART_MONTH_COUNT)
    source = select_recovered() if scope.client_id else select_recovery_authors()
    statement = select(func.count()).select_from(select_scoped_samples(scope, source))
    counts = []
    for month in months:
        [(count,)] = read_window(
            statement, scope, convert_to_window(month, scope.time_zone)
        )
        counts.append(MonthlyRecoveryCount(**month._asdict(), recovery_count=count))
    return counts
