"""The transaction in which every synced record is written."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import NamedTuple

from sqlalchemy.dialects.mysql import insert

from hookline.changes.alert_events import AlertEvent, create_alert_events
from hookline.changes.notifications import (
    notify_agents_before_managers,
    notify_company,
    notify_managers_and_agents,
)
from hookline.database import begin_transaction, db
from hookline.models.accounts import Company, User
from hookline.models.assignments import Assignment
from hookline.models.change_log import AgentChangeSequence, ChangeCounter, Tombstone
from hookline.models.clients import Client
from hookline.models.hold_alerts import HoldAlert
from hookline.models.hold_links import ClientHold
from hookline.models.run_lists import RunList

AggregateRoot = Assignment | RunList | HoldAlert
# Every phone of the company receives the rows of these tables.
COMPANY_WIDE_TABLES = ("companies", "users", "clients")

AGENT_SEQUENCE_INSERT = insert(AgentChangeSequence)
AGENT_SEQUENCE_UPSERT = AGENT_SEQUENCE_INSERT.on_duplicate_key_update(
    value=AGENT_SEQUENCE_INSERT.inserted.value
)


class AggregateKey(NamedTuple):
    table: str
    record_id: str


class Change(NamedTuple):
    sequence: int
    key: AggregateKey
    # The agents who receive the change, besides the managers.
    agent_ids: set[str]


class CompanyTransaction:
    def __init__(self, counter: ChangeCounter) -> None:
        self.changes: list[Change] = []
        self.new_alerts: list[HoldAlert] = []
        self.epoch = counter.epoch
        self._counter = counter

    def mark_changed(
        self, record: AggregateRoot | User | Company | Client | ClientHold
    ) -> None:
        """Give `record` the next change sequence, so that phones pull it again."""
        agent_ids = [record.agent_id] if isinstance(record, AggregateRoot) else []
        if isinstance(record, Assignment):
            agent_ids += [record.custodian_id, record.spotter_id]
        key = AggregateKey(record.__tablename__, record.id)
        record.change_sequence = self.allocate_sequence(key, *agent_ids)

    def add_alert(self, alert: HoldAlert) -> None:
        """Store `alert`, and send it to its recipient's sockets after the commit."""
        db.session.add(alert)
        self.mark_changed(alert)
        self.new_alerts.append(alert)

    def add_tombstone(
        self, record: AggregateRoot, *, is_deletion: bool, agent_id: str | None = None
    ) -> None:
        """Remove `record` from an agent's phone, and from managers' if deleted.

        `agent_id` defaults to the record's agent.
        """
        agent_id = agent_id or record.agent_id
        key = AggregateKey(record.__tablename__, record.id)
        db.session.add(
            Tombstone(
                company_id=record.company_id,
                change_sequence=self.allocate_sequence(key, agent_id),
                table=key.table,
                record_id=key.record_id,
                agent_id=agent_id,
                is_deletion=is_deletion,
            )
        )

    def allocate_sequence(self, key: AggregateKey, *agent_ids: str | None) -> int:
        sequence = self._counter.value + len(self.changes) + 1
        self.changes.append(Change(sequence, key, set(filter(None, agent_ids))))
        return sequence

    @contextmanager
    def begin_savepoint(self) -> Iterator[None]:
        """Roll back the block's rows and changes if it raises."""
        change_count, alert_count = len(self.changes), len(self.new_alerts)
        try:
            with db.session.begin_nested():
                yield
        except Exception:
            del self.changes[change_count:]
            del self.new_alerts[alert_count:]
            raise


@dataclass(frozen=True)
class ChangeContext:
    """Who makes a change, and in which transaction."""

    transaction: CompanyTransaction
    user: User
    # None for a change made outside the sync queue; it conflicts with every device.
    device_id: str | None = None
    # The server makes the change in the name of `user`, who has not asked for it.
    is_automatic: bool = False
    # The client's employee who asked for an automatic hold, through a hold link.
    clerk_name: str | None = None
    # The server had accepted the operation before a restore lost it.
    was_accepted: bool = False


@contextmanager
def begin_company_transaction(
    company_id: str, *, should_notify: bool = True
) -> Iterator[CompanyTransaction]:
    """Lock the company's change counter, so that sequence order is commit order.

    Load the records to change inside the block, and do no file, image or network
    work in it. The affected users' sockets are notified after the commit; without
    `should_notify`, their next timed pull brings the changes.
    """
    with begin_transaction():
        counter = db.session.get_one(
            ChangeCounter, company_id, with_for_update=True, populate_existing=True
        )
        transaction = CompanyTransaction(counter)
        yield transaction
        store_sequences(counter, transaction.changes)
        alert_events = create_alert_events(company_id, transaction.new_alerts)
    if should_notify:
        notify_affected_users(company_id, transaction.changes, alert_events)


def store_sequences(counter: ChangeCounter, changes: list[Change]) -> None:
    sequences_by_agent_id = {}
    for change in changes:
        counter.value = change.sequence
        if change.key.table in COMPANY_WIDE_TABLES:
            counter.company_wide_value = change.sequence
        for agent_id in change.agent_ids:
            sequences_by_agent_id[agent_id] = change.sequence
    if sequences_by_agent_id:
        db.session.connection().execute(
            AGENT_SEQUENCE_UPSERT,
            [
                {"agent_id": agent_id, "value": sequence}
                for agent_id, sequence in sequences_by_agent_id.items()
            ],
        )


def notify_affected_users(
    company_id: str, changes: list[Change], alert_events: list[AlertEvent]
) -> None:
    tables = {change.key.table for change in changes}
    agent_ids = {agent_id for change in changes for agent_id in change.agent_ids}
    if tables.intersection(COMPANY_WIDE_TABLES):
        notify_company(company_id)
    elif alert_events:
        notify_agents_before_managers(company_id, agent_ids, alert_events)
    elif changes:
        notify_managers_and_agents(company_id, agent_ids)
