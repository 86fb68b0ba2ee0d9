"""The transaction in which every synced record is written."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.dialects.mysql import insert

from hookline.assignments.models import Assignment
from hookline.companies.models import Company
from hookline.database.base import db
from hookline.database.transaction import begin_transaction
from hookline.hold_alerts.models import HoldAlert
from hookline.run_lists.models import RunList
from hookline.sync.models import AgentChangeSequence, ChangeCounter, Tombstone
from hookline.sync.notifications import notify_company, notify_managers_and_agents
from hookline.users.models import User

AggregateRoot = Assignment | RunList | HoldAlert
SyncedRecord = AggregateRoot | User | Company

AGENT_SEQUENCE_INSERT = insert(AgentChangeSequence)
AGENT_SEQUENCE_UPSERT = AGENT_SEQUENCE_INSERT.on_duplicate_key_update(
    value=AGENT_SEQUENCE_INSERT.inserted.value
)


class CompanyTransaction:
    def __init__(self, counter: ChangeCounter) -> None:
        self.changed_aggregates: set[AggregateRoot] = set()
        self._counter = counter
        self._initial_sequence = counter.value
        # Kept outside the counter row until the end, so that it is updated once.
        self._last_sequence = counter.value
        self._sequences_by_agent_id: dict[str, int] = {}
        self._has_company_wide_change = False

    def mark_changed(self, record: SyncedRecord) -> None:
        """Give `record` the next change sequence, so that phones pull it again."""
        if isinstance(record, User | Company):
            record.change_sequence = self.allocate_sequence(agent_id=None)
            self._counter.company_wide_value = record.change_sequence
            self._has_company_wide_change = True
        else:
            record.change_sequence = self.allocate_sequence(record.agent_id)
            self.changed_aggregates.add(record)

    def add_tombstone(self, record: AggregateRoot, *, is_deletion: bool) -> None:
        """Remove `record` from its agent's phone, and from managers' if deleted."""
        db.session.add(
            Tombstone(
                company_id=record.company_id,
                change_sequence=self.allocate_sequence(record.agent_id),
                table=record.__tablename__,
                record_id=record.id,
                agent_id=record.agent_id,
                is_deletion=is_deletion,
            )
        )
        self.changed_aggregates.add(record)

    def allocate_sequence(self, agent_id: str | None) -> int:
        """Return the next sequence, for a record of `agent_id` or of no agent."""
        self._last_sequence += 1
        if agent_id is not None:
            self._sequences_by_agent_id[agent_id] = self._last_sequence
        return self._last_sequence

    def _store_sequences(self) -> None:
        self._counter.value = self._last_sequence
        if not self._sequences_by_agent_id:
            return
        db.session.connection().execute(
            AGENT_SEQUENCE_UPSERT,
            [
                {"agent_id": agent_id, "value": sequence}
                for agent_id, sequence in self._sequences_by_agent_id.items()
            ],
        )

    def _notify_affected_users(self) -> None:
        company_id = self._counter.company_id
        if self._has_company_wide_change:
            notify_company(company_id)
        elif self._last_sequence > self._initial_sequence:
            notify_managers_and_agents(company_id, self._sequences_by_agent_id)


@contextmanager
def begin_company_transaction(company_id: str) -> Iterator[CompanyTransaction]:
    """Lock the company's change counter, so that sequence order is commit order.

    Load the records to change inside the block, and do no file, image or network
    work in it. The affected users' sockets are notified after the commit.
    """
    with begin_transaction():
        counter = db.session.get_one(
            ChangeCounter, company_id, with_for_update=True, populate_existing=True
        )
        transaction = CompanyTransaction(counter)
        yield transaction
        transaction._store_sequences()
    transaction._notify_affected_users()
