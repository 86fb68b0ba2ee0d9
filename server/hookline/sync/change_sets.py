"""Load the current state of aggregates for a response."""

from collections.abc import Collection

from hookline.access.visibility import (
    select_visible_hold_alerts,
    select_visible_run_lists,
)
from hookline.aggregates.reads import load_aggregates, load_assignment_aggregates
from hookline.aggregates.schemas import AssignmentAggregate
from hookline.api.schema_types import (
    ResponseSchema,
)
from hookline.changes.transaction import AggregateKey
from hookline.hold_alerts.acknowledgement import HoldAlertRecord
from hookline.models.accounts import User
from hookline.models.change_log import SyncedTable
from hookline.run_lists import RunListAggregate


class TombstoneRecord(ResponseSchema):
    table: SyncedTable
    record_id: str


class ChangeSet(ResponseSchema):
    """Phones apply the tombstones first, then store the records."""

    assignments: list[AssignmentAggregate]
    run_lists: list[RunListAggregate]
    hold_alerts: list[HoldAlertRecord]
    tombstones: list[TombstoneRecord]


def load_change_set(user: User, keys: Collection[AggregateKey]) -> ChangeSet:
    """Return each aggregate in `keys`, or a tombstone where `user` cannot see it."""

    def list_ids(table: str) -> list[str]:
        return [key.record_id for key in keys if key.table == table]

    assignments = load_assignment_aggregates(user, list_ids("assignments"))
    run_lists = load_aggregates(
        user, RunListAggregate, select_visible_run_lists(user), list_ids("run_lists")
    )
    hold_alerts = load_aggregates(
        user, HoldAlertRecord, select_visible_hold_alerts(user), list_ids("hold_alerts")
    )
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
