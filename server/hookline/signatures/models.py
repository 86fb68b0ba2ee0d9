from typing import Literal

from sqlalchemy.orm import Mapped

from hookline.assignments.child_models import Evidence, create_child_table_args
from hookline.database.base import create_company_foreign_key
from hookline.database.column_types import IdColumn, NameColumn, TimestampColumn

SignerRole = Literal["agent", "debtor", "tow_driver", "storage_lot"]


class Signature(Evidence):
    __tablename__ = "signatures"
    __table_args__ = create_child_table_args(
        create_company_foreign_key("image_photo_id", "photos")
    )

    created_by: Mapped[IdColumn]
    signer_name: Mapped[NameColumn]
    signer_role: Mapped[SignerRole]
    image_photo_id: Mapped[IdColumn]
    signed_at: Mapped[TimestampColumn]
