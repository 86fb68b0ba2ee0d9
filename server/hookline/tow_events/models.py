from typing import Literal

from sqlalchemy.orm import Mapped, mapped_column

from hookline.assignments.child_models import Evidence, create_child_table_args
from hookline.database.base import create_company_foreign_key
from hookline.database.column_types import (
    AddressColumn,
    CoordinateColumn,
    IdColumn,
    NoteColumn,
    TimestampColumn,
)

TowEventType = Literal["hooked", "released"]


class TowEvent(Evidence):
    __tablename__ = "tow_events"
    __table_args__ = create_child_table_args(
        create_company_foreign_key("confirmation_id", "assignment_confirmations")
    )

    created_by: Mapped[IdColumn]
    event_type: Mapped[TowEventType]
    at: Mapped[TimestampColumn]
    lat: Mapped[CoordinateColumn]
    lng: Mapped[CoordinateColumn]
    location_text: Mapped[AddressColumn] = mapped_column(default="")
    # The confirmation that was valid at this event; NULL means not confirmed.
    confirmation_id: Mapped[IdColumn | None]
    release_reason: Mapped[NoteColumn]
