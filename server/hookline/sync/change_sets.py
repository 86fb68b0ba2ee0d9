"""Load the current state of aggregates for a response."""

from collections.abc import Collection
from typing import NamedTuple

from hookline.assignments.aggregates import load_assignment_aggregates
from hookline.hold_alerts.records import load_hold_alert_records
from hookline.run_lists.aggregates import load_run_list_aggregates
from hookline.sync.schemas import ChangeSet, TombstoneRecord
from hookline.users.models import User


class AggregateKey(NamedTuple):
    table: str
    record_id: str


def load_change_set(user: User, keys: Collection[AggregateKey]) -> ChangeSet:
    """Return each aggregate in `keys`, or a tombstone where `user` cannot see it."""

    def list_ids(table: str) -> list[str]:
        return [key.record_id for key in keys if key.table == table]

    assignments = load_assignment_aggregates(user, list_ids("assignments"))
    run_lists = load_run_list_aggregates(user, list_ids("run_lists"))
    hold_alerts = load_hold_alert_records(user, list_ids("hold_alerts"))
    visible_keys = {
        *(AggregateKey("assignments", record.id) for record in assignments),
        *(AggregateKey("run_lists", record.id) for record in run_lists),
        *(AggregateKey("hold_alerts", record.id) for record in hold_alerts),
    }
    return ChangeSet(
        assignments=assignments,
        run_lists=run_lists,
        hold_alerts=hold_alerts,
        tombstones=[
            TombstoneRecord.model_validate(key)
            for key in sorted(set(keys) - visible_keys)
        ],
    )
