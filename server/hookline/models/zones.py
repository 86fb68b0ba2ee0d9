"""The areas by which a company divides its assignments."""

from sqlalchemy import Double, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hookline.database import Base
from hookline.models.columns import (
    TABLE_OPTIONS,
    IdColumn,
    IdentifierColumn,
    PrimaryKeyColumn,
    create_company_foreign_key,
)


class Zone(Base):
    """A circle, outside the change log. No assignment refers to it."""

    __tablename__ = "zones"
    __table_args__ = (create_company_foreign_key("agent_id", "users"), TABLE_OPTIONS)

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn] = mapped_column(ForeignKey("companies.id"))
    name: Mapped[IdentifierColumn]
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    radius_miles: Mapped[int]
    # Kept through a deactivation, so that a reactivated agent has the zone again.
    agent_id: Mapped[IdColumn | None]
