from sqlalchemy.orm import Mapped, mapped_column

from hookline.assignments.child_models import Evidence, create_child_table_args
from hookline.database.column_types import IdColumn, NameColumn, TimestampColumn


class PoliceNotification(Evidence):
    __tablename__ = "police_notifications"
    __table_args__ = create_child_table_args()

    created_by: Mapped[IdColumn]
    agency: Mapped[NameColumn]
    officer: Mapped[NameColumn] = mapped_column(default="")
    reference: Mapped[NameColumn] = mapped_column(default="")
    notified_at: Mapped[TimestampColumn]
