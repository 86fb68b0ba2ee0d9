from typing import Literal

from sqlalchemy.orm import Mapped, mapped_column

from hookline.assignments.child_models import Evidence, create_child_table_args
from hookline.database.column_types import IdColumn, NameColumn, TimestampColumn

ConfirmationMethod = Literal["server", "phone"]
ConfirmationResult = Literal["active", "on_hold", "closed", "recovered", "reassigned"]


class AssignmentConfirmation(Evidence):
    __tablename__ = "assignment_confirmations"
    __table_args__ = create_child_table_args()

    created_by: Mapped[IdColumn]
    method: Mapped[ConfirmationMethod]
    result: Mapped[ConfirmationResult]
    # Server time for the server method, device time for the phone method.
    confirmed_at: Mapped[TimestampColumn]
    contact_name: Mapped[NameColumn] = mapped_column(default="")
    # Set by a later hold, close or reassignment.
    voided_at: Mapped[TimestampColumn | None]
