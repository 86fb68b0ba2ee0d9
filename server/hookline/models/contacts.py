"""The people, other than the debtor, who may know where an asset is."""

from typing import Literal

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from hookline import limits
from hookline.models.children import Evidence, create_child_table_args
from hookline.models.columns import (
    IdColumn,
    NameColumn,
    PhoneColumn,
    TimestampColumn,
    create_company_foreign_key,
)

ContactType = Literal["co_borrower", "employer", "reference"]


class AssignmentContact(Evidence):
    __tablename__ = "assignment_contacts"
    __table_args__ = create_child_table_args(
        create_company_foreign_key("removed_by", "users")
    )

    contact_type: Mapped[ContactType]
    name: Mapped[NameColumn]
    phone: Mapped[PhoneColumn]
    note: Mapped[str] = mapped_column(String(limits.MAX_CAPTION_LENGTH), default="")
    # A removed contact stays for the history.
    removed_at: Mapped[TimestampColumn | None]
    removed_by: Mapped[IdColumn | None]
