"""The state whose rule governs a tow, and the notices that the rule requires."""

from typing import Annotated, Literal

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from hookline.models.children import Evidence, create_child_table_args
from hookline.models.columns import (
    AddressColumn,
    IdColumn,
    IdentifierColumn,
    NameColumn,
    NoteColumn,
    TimestampColumn,
    create_company_foreign_key,
)
from hookline.models.jurisdictions import StateCodeColumn

Sha256Column = Annotated[str | None, mapped_column(String(64))]


class TowJurisdiction(Evidence):
    """A copy of the rule, so that an edit changes no earlier tow.

    A tow's last row is current. It has none if its state had no rule.
    """

    __tablename__ = "tow_jurisdictions"
    __table_args__ = create_child_table_args()

    position: Mapped[int]
    # No foreign key: see `TowRecord.tow_id`.
    tow_id: Mapped[IdColumn]
    state_code: Mapped[StateCodeColumn]
    time_zone: Mapped[IdentifierColumn]
    police_deadline_minutes: Mapped[int | None]
    property_retention_days: Mapped[int]


NoticeType = Literal["police", "seizure", "inventory"]


class Notice(Evidence):
    __tablename__ = "notices"
    __table_args__ = create_child_table_args()

    tow_id: Mapped[IdColumn]
    notice_type: Mapped[NoticeType]
    due_at: Mapped[TimestampColumn]
    # False after a correction to a state that has no such notice.
    is_required: Mapped[bool] = mapped_column(default=True)
    # Kept by assignments/notice_state.py.
    canceled_at: Mapped[TimestampColumn | None]


NoticeEventType = Literal["addressed", "printed", "sent", "waived", "reverted"]
DeliveryMethod = Literal[
    "first_class_mail", "certified_mail", "in_person", "fax", "email", "other"
]


class NoticeEvent(Evidence):
    """Append-only, so that two managers' events never conflict."""

    __tablename__ = "notice_events"
    __table_args__ = create_child_table_args(
        create_company_foreign_key("notice_id", "notices")
    )

    position: Mapped[int]
    notice_id: Mapped[IdColumn]
    event_type: Mapped[NoticeEventType]
    at: Mapped[TimestampColumn]
    recipient_name: Mapped[NameColumn] = mapped_column(default="")
    recipient_address: Mapped[AddressColumn] = mapped_column(default="")
    delivery_method: Mapped[DeliveryMethod | None]
    tracking_number: Mapped[IdentifierColumn] = mapped_column(default="")
    note: Mapped[NoteColumn]
    # The `sent` or `waived` event that was a mistake.
    reverted_event_id: Mapped[IdColumn | None]
    # Names the stored PDF of a `printed` or `sent` event.
    file_sha256: Mapped[Sha256Column]
    # Of the values that were printed. The same values get the same file again.
    content_sha256: Mapped[Sha256Column]
