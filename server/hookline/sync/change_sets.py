"""Load the current state of aggregates for a response."""

from collections.abc import Sequence
from typing import get_args

from hookline.access.visibility import (
    select_visible_hold_alerts,
    select_visible_run_lists,
)
from hookline.aggregates.page_limits import limit_by_byte_count, limit_by_child_count
from hookline.aggregates.reads import load_assignment_rows, load_rows, validate_rows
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


def load_change_set(
    user: User, keys: Sequence[AggregateKey]
) -> tuple[ChangeSet, set[AggregateKey]]:
    """Return a change set for the leading `keys` that fit a page, and the other keys.

    It has each aggregate, or a tombstone where `user` cannot see it. The keys of
    other tables are ignored.
    """
    keys = [key for key in keys if key.table in get_args(SyncedTable)]
    distinct_keys = set(keys)
    loaded_ids: Sequence[str] = list(dict.fromkeys(key.record_id for key in keys))
    if sum(key.table == "assignments" for key in distinct_keys) > 1:
        loaded_ids = limit_by_child_count(user.company_id, loaded_ids)

    def list_ids(table: str) -> list[str]:
        return [
            record_id
            for record_id in loaded_ids
            if AggregateKey(table, record_id) in distinct_keys
        ]

    assignment_rows = load_assignment_rows(user, list_ids("assignments"))
    run_list_rows = load_rows(
        user, RunListAggregate, select_visible_run_lists(user), list_ids("run_lists")
    )
    alert_rows = load_rows(
        user, HoldAlertRecord, select_visible_hold_alerts(user), list_ids("hold_alerts")
    )
    page_ids = set(
        limit_by_byte_count(loaded_ids, assignment_rows + run_list_rows + alert_rows)
    )
    assignments = validate_rows(AssignmentAggregate, assignment_rows, page_ids)
    run_lists = validate_rows(RunListAggregate, run_list_rows, page_ids)
    hold_alerts = validate_rows(HoldAlertRecord, alert_rows, page_ids)
    visible_keys = {
        *(AggregateKey("assignments", record.id) for record in assignments),
        *(AggregateKey("run_lists", record.id) for record in run_lists),
        *(AggregateKey("hold_alerts", record.id) for record in hold_alerts),
    }
    page_keys = {key for key in keys if key.record_id in page_ids}
    change_set = ChangeSet(
        assignments=assignments,
        run_lists=run_lists,
        hold_alerts=hold_alerts,
        tombstones=[
            TombstoneRecord.model_validate(key)
            for key in sorted(page_keys - visible_keys)
        ],
    )
    return change_set, distinct_keys - page_keys
