from typing import Literal

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hookline.assignments.child_models import Evidence, create_child_table_args
from hookline.database.base import TABLE_OPTIONS, Base, create_company_foreign_key
from hookline.database.column_types import (
    IdColumn,
    NameColumn,
    NoteColumn,
    TimestampColumn,
)

ReportState = Literal["draft", "submitted"]
DamageSeverity = Literal["minor", "moderate", "severe"]


class DamageItem(Base):
    __tablename__ = "damage_items"
    __table_args__ = (
        create_company_foreign_key("report_id", "condition_reports"),
        create_company_foreign_key("photo_id", "photos"),
        TABLE_OPTIONS,
    )

    report_id: Mapped[IdColumn] = mapped_column(primary_key=True)
    id: Mapped[IdColumn] = mapped_column(primary_key=True)
    company_id: Mapped[IdColumn]
    position: Mapped[int]
    area: Mapped[NameColumn]
    severity: Mapped[DamageSeverity]
    note: Mapped[NoteColumn]
    photo_id: Mapped[IdColumn | None]


class ConditionReport(Evidence):
    __tablename__ = "condition_reports"
    __table_args__ = create_child_table_args()

    created_by: Mapped[IdColumn]
    # NULL means that the gauge could not be read.
    odometer: Mapped[int | None]
    fuel_pct: Mapped[int | None]
    # NULL means not set yet, which only a draft allows.
    keys_present: Mapped[bool | None]
    personal_property: Mapped[bool | None]
    property_list: Mapped[NoteColumn]
    notes: Mapped[NoteColumn]
    state: Mapped[ReportState] = mapped_column(default="draft")
    submitted_at: Mapped[TimestampColumn | None]
    signature_ids: Mapped[list[str]] = mapped_column(JSON, default=list)

    damage_items: Mapped[list[DamageItem]] = relationship(
        order_by=DamageItem.position, cascade="all, delete-orphan"
    )
