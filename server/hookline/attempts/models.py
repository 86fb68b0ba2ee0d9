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

AttemptResult = Literal[
    "no_contact", "asset_not_present", "asset_located", "refused", "other"
]


class Attempt(Evidence):
    __tablename__ = "attempts"
    __table_args__ = create_child_table_args(
        create_company_foreign_key("photo_id", "photos"), author_column="agent_id"
    )

    agent_id: Mapped[IdColumn]
    result: Mapped[AttemptResult]
    note: Mapped[NoteColumn]
    at: Mapped[TimestampColumn]
    lat: Mapped[CoordinateColumn]
    lng: Mapped[CoordinateColumn]
    location_text: Mapped[AddressColumn] = mapped_column(default="")
    photo_id: Mapped[IdColumn | None]

    @property
    def created_by(self) -> str:
        """The author, under the name that all other evidence uses."""
        return self.agent_id
