"""Change counters, tombstones and the results of operations."""

from typing import Literal

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from hookline.database import Base
from hookline.models.columns import (
    TABLE_OPTIONS,
    IdColumn,
    SequenceColumn,
    ServerTimeColumn,
    create_company_foreign_key,
)

SyncedTable = Literal["assignments", "run_lists", "hold_alerts"]
OperationOutcome = Literal["ok", "conflict", "rejected"]

# The epoch of a database that has never been restored.
INITIAL_EPOCH = "00000000-0000-0000-0000-000000000000"


class ChangeCounter(Base):
    """A company's last change sequence; its row lock serializes the company's writes.

    It has no foreign key in either direction: the shared locks that MySQL takes to
    check one would deadlock with that row lock.
    """

    __tablename__ = "change_counters"
    __table_args__ = (TABLE_OPTIONS,)

    company_id: Mapped[IdColumn] = mapped_column(primary_key=True)
    value: Mapped[SequenceColumn]
    # The last change to the company row or a user, which every phone receives.
    company_wide_value: Mapped[SequenceColumn]
    # A restore replaces it. Sequences and versions are comparable only within one.
    epoch: Mapped[IdColumn] = mapped_column(default=INITIAL_EPOCH)


class AgentChangeSequence(Base):
    """The last change to an agent's own records, which keeps their idle pulls cheap."""

    __tablename__ = "agent_change_sequences"
    __table_args__ = (TABLE_OPTIONS,)

    agent_id: Mapped[IdColumn] = mapped_column(primary_key=True)
    value: Mapped[SequenceColumn]


class Tombstone(Base):
    """Tells phones to remove a record that was deleted or reassigned away."""

    __tablename__ = "tombstones"
    __table_args__ = (create_company_foreign_key("agent_id", "users"), TABLE_OPTIONS)

    company_id: Mapped[IdColumn] = mapped_column(primary_key=True)
    change_sequence: Mapped[SequenceColumn] = mapped_column(
        primary_key=True, autoincrement=False
    )
    table: Mapped[SyncedTable]
    record_id: Mapped[IdColumn]
    # The agent who loses the record. Managers lose it only when it is deleted.
    agent_id: Mapped[IdColumn | None]
    is_deletion: Mapped[bool]


class AppliedOperation(Base):
    """The stored outcome of an operation, which a repeat of its id receives."""

    __tablename__ = "applied_operations"
    __table_args__ = (create_company_foreign_key("user_id", "users"), TABLE_OPTIONS)

    user_id: Mapped[IdColumn] = mapped_column(primary_key=True)
    id: Mapped[IdColumn] = mapped_column(primary_key=True)
    company_id: Mapped[IdColumn]
    result: Mapped[OperationOutcome]
    error: Mapped[dict[str, object] | None] = mapped_column(JSON(none_as_null=True))
    applied_at: Mapped[ServerTimeColumn]
