"""The company, dates, client and agent that a request covers."""

from calendar import monthrange
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import select

from hookline.api.errors import NotFoundError
from hookline.database import begin_transaction, db
from hookline.models.accounts import Company, User
from hookline.models.clients import Client
from hookline.statistics.schemas import StatisticsQuery

UNASSIGNED_ID = "unassigned"
ONE_DAY = timedelta(days=1)


class DateRange(NamedTuple):
    """Both dates are inclusive."""

    start_date: date
    end_date: date


class TimeWindow(NamedTuple):
    """`end_time` is exclusive."""

    start_time: datetime
    end_time: datetime


@dataclass(frozen=True)
class Scope:
    company_id: str
    time_zone: ZoneInfo
    dates: DateRange
    client_id: str | None
    agent_id: str | None
    # A merge moves closed assignments last, so they can still name a merged client.
    current_client_ids: dict[str, str]
    client_names: dict[str, str]
    agent_names: dict[str, str]

    def get_current_client_id(self, client_id: str) -> str:
        return self.current_client_ids.get(client_id, client_id)


def load_scope(company_id: str, query: StatisticsQuery) -> Scope:
    with begin_transaction():
        company = db.session.get_one(Company, company_id)
        clients = db.session.scalars(
            select(Client).filter_by(company_id=company_id)
        ).all()
        users = db.session.scalars(select(User).filter_by(company_id=company_id)).all()
    current_client_ids = {row.id: row.merged_into_id or row.id for row in clients}
    agent_names = {user.id: user.display_name for user in users}
    agent_names[UNASSIGNED_ID] = "Unassigned"
    if query.client_id and query.client_id not in current_client_ids:
        raise NotFoundError("clients", query.client_id)
    if query.agent_id and query.agent_id not in agent_names:
        raise NotFoundError("users", query.agent_id)
    return Scope(
        company_id=company_id,
        time_zone=ZoneInfo(company.time_zone),
        dates=DateRange(query.start_date, query.end_date),
        client_id=query.client_id and current_client_ids[query.client_id],
        agent_id=query.agent_id,
        current_client_ids=current_client_ids,
        client_names={client.id: client.name for client in clients},
        agent_names=agent_names,
    )


def get_month(day: date) -> DateRange:
    _, day_count = monthrange(day.year, day.month)
    return DateRange(day.replace(day=1), day.replace(day=day_count))


def list_months_until(day: date, month_count: int) -> list[DateRange]:
    months = [get_month(day)]
    while len(months) < month_count:
        months.insert(0, get_month(months[0].start_date - ONE_DAY))
    return months


def convert_to_window(dates: DateRange, time_zone: ZoneInfo) -> TimeWindow:
    start_time, end_time = (
        datetime.combine(day, time.min, time_zone).astimezone(UTC)
        for day in (dates.start_date, dates.end_date + ONE_DAY)
    )
    return TimeWindow(start_time, end_time)


def list_windows(scope: Scope) -> list[TimeWindow]:
    """Split the dates by month, so that no query's duration grows with the range."""
    windows = []
    start_date = scope.dates.start_date
    while start_date <= scope.dates.end_date:
        end_date = min(get_month(start_date).end_date, scope.dates.end_date)
        dates = DateRange(start_date, end_date)
        windows.append(convert_to_window(dates, scope.time_zone))
        start_date = end_date + ONE_DAY
    return windows
