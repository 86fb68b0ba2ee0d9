"""A company's storage lots, which sync inside the company's record."""

from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hookline import limits
from hookline.database import Base
from hookline.models.columns import (
    TABLE_OPTIONS,
    AddressColumn,
    CoordinateColumn,
    IdColumn,
    PhoneColumn,
    PrimaryKeyColumn,
)


class StorageLot(Base):
    __tablename__ = "storage_lots"
    __table_args__ = (UniqueConstraint("company_id", "id"), TABLE_OPTIONS)

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn] = mapped_column(ForeignKey("companies.id"))
    position: Mapped[int]
    # As long as an address, which is the name of a lot that was listed without one.
    name: Mapped[AddressColumn]
    address: Mapped[AddressColumn] = mapped_column(default="")
    phone: Mapped[PhoneColumn | None]
    hours: Mapped[str] = mapped_column(String(limits.MAX_CAPTION_LENGTH), default="")
    # The centroid of the address's ZIP code or city.
    lat: Mapped[CoordinateColumn]
    lng: Mapped[CoordinateColumn]
    # A removed lot keeps its row, since custody events and queued operations name it.
    active: Mapped[bool] = mapped_column(default=True)

    @property
    def label(self) -> str:
        """The lot as one line, which a recovery stores as `storage_destination`."""
        if self.address in ("", self.name):
            return self.name
        return f"{self.name}, {self.address}"[: limits.MAX_ADDRESS_LENGTH].rstrip()
