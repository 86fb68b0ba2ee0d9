"""The records of a vehicle and its personal property in a storage lot."""

from typing import Annotated, Literal

from sqlalchemy import JSON, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from hookline import limits
from hookline.database import Base
from hookline.models.children import Evidence, create_child_table_args
from hookline.models.columns import (
    TABLE_OPTIONS,
    IdColumn,
    NameColumn,
    NoteColumn,
    TimestampColumn,
    create_company_foreign_key,
)

# Names a parking space or a property bin.
SlotLabelColumn = Annotated[
    str, mapped_column(String(limits.MAX_SLOT_LABEL_LENGTH), default="")
]


class LotRecord(Evidence):
    __abstract__ = True

    # Orders an assignment's rows of one table as they arrived, from 1.
    position: Mapped[int]


# "reversal" undoes a mistaken check-in.
CustodyEventType = Literal["check_in", "move", "transfer", "release", "reversal"]


class CustodyEvent(LotRecord):
    """A change of where a vehicle is kept. See assignments/lot_state.py."""

    __tablename__ = "custody_events"
    __table_args__ = create_child_table_args(
        create_company_foreign_key("storage_lot_id", "storage_lots")
    )

    event_type: Mapped[CustodyEventType]
    at: Mapped[TimestampColumn]
    # The tow that brought the vehicle. No foreign key: see `TowRecord.tow_id`.
    tow_id: Mapped[IdColumn]
    # Of a transfer, the destination.
    storage_lot_id: Mapped[IdColumn]
    space: Mapped[SlotLabelColumn]
    key_count: Mapped[int]
    note: Mapped[NoteColumn]


class PropertyInventory(LotRecord):
    """A completed search of the vehicle. Without any item, nothing was found."""

    __tablename__ = "property_inventories"
    __table_args__ = create_child_table_args()

    taken_at: Mapped[TimestampColumn]
    tow_id: Mapped[IdColumn]


PropertyCategory = Literal[
    "clothing",
    "documents",
    "electronics",
    "tools",
    "valuables",
    "medication",
    "weapon",
    "other",
]


class PropertyItem(LotRecord):
    __tablename__ = "property_items"
    __table_args__ = create_child_table_args(
        create_company_foreign_key("photo_id", "photos")
    )

    description: Mapped[str] = mapped_column(String(limits.MAX_CAPTION_LENGTH))
    category: Mapped[PropertyCategory]
    quantity: Mapped[int]
    bin: Mapped[SlotLabelColumn]
    photo_id: Mapped[IdColumn | None]


# "voided" corrects an item that was entered by mistake.
PropertyOutcome = Literal["returned", "handed_to_police", "disposed", "voided"]


class PropertyDisposition(LotRecord):
    """Ends the items that it lists. An item's first disposition is its outcome."""

    __tablename__ = "property_dispositions"
    __table_args__ = create_child_table_args(
        create_company_foreign_key("photo_id", "photos")
    )

    outcome: Mapped[PropertyOutcome]
    item_ids: Mapped[list[str]] = mapped_column(JSON)
    at: Mapped[TimestampColumn]
    # The person who collected the items, or the police agency and officer.
    recipient_name: Mapped[NameColumn] = mapped_column(default="")
    receipt_number: Mapped[NameColumn] = mapped_column(default="")
    # The recipient's signature, or a photo of the police receipt. The signature has no
    # row in `signatures`, because the client's documents print those.
    photo_id: Mapped[IdColumn | None]
    note: Mapped[NoteColumn]


class LotStay(Base):
    """Lets a pull find Closed assignments with a vehicle, property or open notice."""

    __tablename__ = "lot_stays"
    __table_args__ = (
        create_company_foreign_key("assignment_id", "assignments"),
        Index(None, "company_id", "ended_at"),
        TABLE_OPTIONS,
    )

    assignment_id: Mapped[IdColumn] = mapped_column(primary_key=True)
    company_id: Mapped[IdColumn]
    ended_at: Mapped[TimestampColumn | None]
