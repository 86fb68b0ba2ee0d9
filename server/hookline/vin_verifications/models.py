from typing import Literal

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from hookline import limits
from hookline.assignments.child_models import Evidence, create_child_table_args
from hookline.database.column_types import IdColumn, TimestampColumn

VinEntryMethod = Literal["scanned", "typed"]


class VinVerification(Evidence):
    __tablename__ = "vin_verifications"
    __table_args__ = create_child_table_args()

    created_by: Mapped[IdColumn]
    method: Mapped[VinEntryMethod]
    observed_vin: Mapped[str] = mapped_column(String(limits.VIN_LENGTH))
    # The assignment's VIN as the phone had it, since a manager may edit it later.
    expected_vin: Mapped[str] = mapped_column(String(limits.VIN_LENGTH))
    is_match: Mapped[bool]
    at: Mapped[TimestampColumn]
