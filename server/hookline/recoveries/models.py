from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hookline.assignments.child_models import Evidence, create_child_table_args
from hookline.database.base import create_company_foreign_key
from hookline.database.column_types import (
    AddressColumn,
    CoordinateColumn,
    IdColumn,
    NameColumn,
    TimestampColumn,
)


class Recovery(Evidence):
    __tablename__ = "recoveries"
    __table_args__ = create_child_table_args(
        UniqueConstraint("assignment_id"),
        create_company_foreign_key("report_id", "condition_reports"),
        create_company_foreign_key("agent_signature_id", "signatures"),
    )

    created_by: Mapped[IdColumn]
    recovered_at: Mapped[TimestampColumn]
    location_text: Mapped[AddressColumn] = mapped_column(default="")
    lat: Mapped[CoordinateColumn]
    lng: Mapped[CoordinateColumn]
    storage_destination: Mapped[AddressColumn]
    tow_reference: Mapped[NameColumn] = mapped_column(default="")
    report_id: Mapped[IdColumn]
    agent_signature_id: Mapped[IdColumn]
