"""A company's rules by state and its police agencies, which sync inside its record."""

from typing import Annotated

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from hookline.database import Base
from hookline.models.columns import (
    TABLE_OPTIONS,
    AddressColumn,
    CoordinateColumn,
    IdColumn,
    IdentifierColumn,
    NameColumn,
    NoteColumn,
    PhoneColumn,
    ServerTimeColumn,
    create_company_foreign_key,
)

DEFAULT_PROPERTY_RETENTION_DAYS = 60

StateCodeColumn = Annotated[str, mapped_column(String(2))]


class JurisdictionRule(Base):
    """A deadline that is NULL means that the state has no such duty."""

    __tablename__ = "jurisdiction_rules"
    __table_args__ = (
        create_company_foreign_key("confirmed_by", "users"),
        TABLE_OPTIONS,
    )

    company_id: Mapped[IdColumn] = mapped_column(
        ForeignKey("companies.id"), primary_key=True
    )
    state_code: Mapped[StateCodeColumn] = mapped_column(primary_key=True)
    police_deadline_minutes: Mapped[int | None]
    police_notice_business_days: Mapped[int | None]
    seizure_notice_hours: Mapped[int | None]
    inventory_notice_hours: Mapped[int | None]
    has_weekend_extension: Mapped[bool] = mapped_column(default=False)
    property_retention_days: Mapped[int] = mapped_column(
        default=DEFAULT_PROPERTY_RETENTION_DAYS
    )
    licence_number: Mapped[IdentifierColumn] = mapped_column(default="")
    seizure_notice_text: Mapped[NoteColumn]
    inventory_notice_text: Mapped[NoteColumn]
    police_notice_text: Mapped[NoteColumn]
    confirmed_by: Mapped[IdColumn]
    confirmed_at: Mapped[ServerTimeColumn]


class PoliceAgency(Base):
    __tablename__ = "police_agencies"
    __table_args__ = (TABLE_OPTIONS,)

    company_id: Mapped[IdColumn] = mapped_column(
        ForeignKey("companies.id"), primary_key=True
    )
    name: Mapped[NameColumn] = mapped_column(primary_key=True)
    phone: Mapped[PhoneColumn | None]
    address: Mapped[AddressColumn] = mapped_column(default="")
    # The area of its first tow, rounded because every agent receives it.
    lat: Mapped[CoordinateColumn]
    lng: Mapped[CoordinateColumn]
    updated_at: Mapped[ServerTimeColumn]
