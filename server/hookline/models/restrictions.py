"""Legal reasons for which an assignment must stay on hold."""

from typing import Literal

from sqlalchemy import Index, String
from sqlalchemy.orm import Mapped, mapped_column

from hookline import limits
from hookline.models.children import Evidence, create_child_table_args
from hookline.models.columns import (
    IdColumn,
    NoteColumn,
    TimestampColumn,
    create_company_foreign_key,
)

RestrictionKind = Literal[
    "bankruptcy", "military_service", "tribal_land", "other_legal"
]
# These protect the debtor from every creditor, so they apply to the vehicle.
VIN_RESTRICTION_KINDS: tuple[RestrictionKind, ...] = ("bankruptcy", "military_service")


class AssignmentRestriction(Evidence):
    """A VIN is restricted while any row with that `vin` is not cleared."""

    __tablename__ = "assignment_restrictions"
    __table_args__ = create_child_table_args(
        create_company_foreign_key("cleared_by", "users"),
        Index(None, "company_id", "vin"),
    )

    kind: Mapped[RestrictionKind]
    # NULL if only this assignment is restricted. An edit of its VIN does not change it.
    vin: Mapped[str | None] = mapped_column(String(limits.VIN_LENGTH))
    # It came from another assignment with `vin`, of which it copies nothing else.
    is_inherited: Mapped[bool]
    note: Mapped[NoteColumn]
    cleared_at: Mapped[TimestampColumn | None]
    cleared_by: Mapped[IdColumn | None]
    # What permitted the clearance, such as a court order.
    authority: Mapped[NoteColumn]
