"""Load the current state of aggregates for a response."""

from collections.abc import Sequence
from typing import get_args

from hookline.access.visibility import (
    select_visible_hold_alerts,
    select_visible_run_lists,
)
from hookline.aggregates.page_limits import limit_by_byte_count, limit_by_child_count
from hookline.aggregates.reads import load_assignment_documents, load_documents
from hookline.aggregates.schemas import AssignmentAggregate
from hookline.api.responses import join_json_array
from hookline.api.schema_types import ResponseSchema
from hookline.changes.alert_events import HoldAlertRecord
from hookline.changes.transaction import AggregateKey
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


# The JSON of each field of `ChangeSet`.
ChangeSetMembers = dict[str, str]
EMPTY_CHANGE_SET: ChangeSetMembers = dict.fromkeys(ChangeSet.model_fields, "[]")


def load_change_set(
    user: User, keys: Sequence[AggregateKey]
) -> tuple[ChangeSetMembers, set[AggregateKey]]:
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

    documents_by_table = {
        "assignments": load_assignment_documents(user, list_ids("assignments")),
        "run_lists": load_documents(
            user,
            RunListAggregate,
            select_visible_run_lists(user),
            list_ids("run_lists"),
        ),
        "hold_alerts": load_documents(
            user,
            HoldAlertRecord,
            select_visible_hold_alerts(user),
            list_ids("hold_alerts"),
        ),
    }
    page_ids = set(limit_by_byte_count(loaded_ids, *documents_by_table.values()))
    page_keys = {key for key in keys if key.record_id in page_ids}
    change_set = {
        table: join_json_array(
            document
            for record_id, document in documents.items()
            if record_id in page_ids
        )
        for table, documents in documents_by_table.items()
    }
    change_set["tombstones"] = join_json_array(
        TombstoneRecord.model_validate(key).model_dump_json()
        for key in sorted(page_keys)
        if key.record_id not in documents_by_table[key.table]
    )
    return change_set, distinct_keys - page_keys
