"""Load run lists with their stops for a response."""

from collections.abc import Collection

from sqlalchemy import select

from hookline.database.rows import build_json_column, fetch_rows, nest_rows
from hookline.run_lists.access import select_visible_run_lists
from hookline.run_lists.models import RunList, RunStop
from hookline.run_lists.schemas import RunListAggregate, RunStopRecord
from hookline.users.models import User


def load_run_list_aggregates(
    user: User, run_list_ids: Collection[str]
) -> list[RunListAggregate]:
    """Return those of `run_list_ids` that `user` can see, oldest first."""
    if not run_list_ids:
        return []
    list_rows = fetch_rows(
        select_visible_run_lists(user)
        .with_only_columns(build_json_column(RunList, RunListAggregate))
        .where(RunList.id.in_(run_list_ids))
        .order_by(RunList.created_at)
    )
    stop_rows = fetch_rows(
        select(build_json_column(RunStop, RunStopRecord))
        .where(RunStop.run_list_id.in_([row["id"] for row in list_rows]))
        .order_by(RunStop.position)
    )
    nest_rows(list_rows, "stops", stop_rows, foreign_key="run_list_id")
    return [RunListAggregate.model_validate(row) for row in list_rows]
