"""What the background processes last did, for the whole deployment."""

from typing import Literal

from sqlalchemy.orm import Mapped, mapped_column

from hookline.database import Base
from hookline.models.columns import TABLE_OPTIONS, TimestampColumn

ServiceEventName = Literal[
    "hold_queue_heartbeat",
    "default_queue_heartbeat",
    "sms_accepted",
    "sms_rejected",
    "sms_failed",
]


class ServiceEvent(Base):
    """The latest occurrence of one kind of event."""

    __tablename__ = "service_events"
    __table_args__ = (TABLE_OPTIONS,)

    name: Mapped[ServiceEventName] = mapped_column(primary_key=True)
    occurred_at: Mapped[TimestampColumn]
