"""Objections, threats, damage, police contacts and complaints."""

from typing import Literal

from sqlalchemy import JSON, Index
from sqlalchemy.orm import Mapped, mapped_column

from hookline.models.children import Evidence, create_child_table_args
from hookline.models.columns import (
    AddressColumn,
    CoordinateColumn,
    IdColumn,
    NoteColumn,
    TimestampColumn,
    create_company_foreign_key,
)

IncidentType = Literal["objection", "threat", "damage", "police_contact", "complaint"]


class Incident(Evidence):
    __tablename__ = "incidents"
    __table_args__ = create_child_table_args(
        create_company_foreign_key("resolved_by", "users"),
        Index(None, "company_id", "resolved_at", "assignment_id"),
    )

    incident_type: Mapped[IncidentType]
    description: Mapped[NoteColumn]
    at: Mapped[TimestampColumn]
    lat: Mapped[CoordinateColumn]
    lng: Mapped[CoordinateColumn]
    location_text: Mapped[AddressColumn] = mapped_column(default="")
    # No foreign key: the address may be removed.
    address_id: Mapped[IdColumn | None]
    was_on_hook: Mapped[bool]
    witnesses: Mapped[NoteColumn]
    # An id may name a photo that was deleted, or has not arrived.
    photo_ids: Mapped[list[str]] = mapped_column(JSON, default=list)
    resolved_at: Mapped[TimestampColumn | None]
    resolved_by: Mapped[IdColumn | None]
    resolution_note: Mapped[NoteColumn]
