"""The lenders and forwarders that send a company its assignments."""

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hookline.clock import get_current_time
from hookline.database import Base
from hookline.models.columns import (
    TABLE_OPTIONS,
    AddressColumn,
    EmailColumn,
    IdColumn,
    NameColumn,
    PhoneColumn,
    PrimaryKeyColumn,
    SequenceColumn,
    TimestampColumn,
    create_company_foreign_key,
)


def create_opt_in_property(column: str) -> property:
    """Return a boolean that stores in `column` when it last became True."""

    def is_enabled(client: "Client") -> bool:
        return getattr(client, column) is not None

    def set_enabled(client: "Client", value: bool) -> None:
        if value != is_enabled(client):
            setattr(client, column, get_current_time() if value else None)

    return property(is_enabled, set_enabled)


class Client(Base):
    """A client, or with `merged_into_id` a former name of one.

    Files and queued operations keep using a name after a merge or rename.
    """

    __tablename__ = "clients"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        UniqueConstraint("company_id", "name"),
        create_company_foreign_key("merged_into_id", "clients"),
        Index(None, "company_id", "change_sequence"),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn] = mapped_column(ForeignKey("companies.id"))
    name: Mapped[NameColumn]
    # `address` and `phone` are the legal owner's, for which the police ask.
    address: Mapped[AddressColumn] = mapped_column(default="")
    phone: Mapped[PhoneColumn | None]
    email: Mapped[EmailColumn | None]
    active: Mapped[bool] = mapped_column(default=True)
    # NULL if the client gets no updates.
    update_interval_days: Mapped[int | None]
    # When the client opted in to each automatic e-mail. Earlier tows send none.
    hook_emails_enabled_at: Mapped[TimestampColumn | None]
    report_emails_enabled_at: Mapped[TimestampColumn | None]
    # Never names a row that is itself merged.
    merged_into_id: Mapped[IdColumn | None]
    change_sequence: Mapped[SequenceColumn]

    gets_hook_emails = create_opt_in_property("hook_emails_enabled_at")
    gets_report_emails = create_opt_in_property("report_emails_enabled_at")
