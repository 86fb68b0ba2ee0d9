"""Run lists and their stops."""

import datetime as dt

from sqlalchemy import JSON, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hookline.clock import get_current_time
from hookline.database import Base
from hookline.models.columns import (
    TABLE_OPTIONS,
    IdColumn,
    NameColumn,
    PrimaryKeyColumn,
    SequenceColumn,
    ServerTimeColumn,
    TimestampColumn,
    create_company_foreign_key,
)


class RunStop(Base):
    __tablename__ = "run_stops"
    __table_args__ = (
        create_company_foreign_key("run_list_id", "run_lists"),
        create_company_foreign_key("assignment_id", "assignments"),
        TABLE_OPTIONS,
    )

    run_list_id: Mapped[IdColumn] = mapped_column(primary_key=True)
    assignment_id: Mapped[IdColumn] = mapped_column(primary_key=True)
    # Unique within its list only, so a stop carried to a new list may keep its id.
    id: Mapped[IdColumn]
    company_id: Mapped[IdColumn]
    # NULL, or a removed address, stands for the assignment's best address.
    address_id: Mapped[IdColumn | None]
    position: Mapped[int]
    done: Mapped[bool] = mapped_column(default=False)


class RunList(Base):
    __tablename__ = "run_lists"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        create_company_foreign_key("agent_id", "users"),
        Index(None, "company_id", "change_sequence"),
        Index(None, "company_id", "agent_id", "change_sequence"),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn]
    agent_id: Mapped[IdColumn]
    name: Mapped[NameColumn]
    date: Mapped[dt.date]
    # The device time at which its agent last made it the current list.
    selected_at: Mapped[TimestampColumn | None]
    # The `name`, `lat` and `lng` of where the agent goes after the last stop.
    end_point: Mapped[dict[str, str | float] | None] = mapped_column(
        JSON(none_as_null=True)
    )
    created_at: Mapped[ServerTimeColumn]
    updated_at: Mapped[ServerTimeColumn] = mapped_column(onupdate=get_current_time)
    change_sequence: Mapped[SequenceColumn]

    stops: Mapped[list[RunStop]] = relationship(
        order_by=RunStop.position, cascade="all, delete-orphan"
    )
