"""A spotter's request for a driver who can tow the vehicle."""

from typing import Literal

from sqlalchemy import JSON, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from hookline import limits
from hookline.models.children import Evidence, create_child_table_args
from hookline.models.columns import (
    IdColumn,
    ServerTimeColumn,
    TimestampColumn,
    create_company_foreign_key,
)

TowRequestState = Literal[
    "requested",
    "dispatched",
    "accepted",
    "completed",
    "canceled",
    "superseded",
    "expired",
]
OPEN_STATES: tuple[TowRequestState, ...] = ("requested", "dispatched", "accepted")


class TowRequest(Evidence):
    """Its author is the spotter. An assignment has at most one in `OPEN_STATES`."""

    __tablename__ = "tow_requests"
    __table_args__ = create_child_table_args(
        create_company_foreign_key("driver_id", "users"),
        Index(None, "state", "updated_at"),
    )

    state: Mapped[TowRequestState]
    at: Mapped[TimestampColumn]
    note: Mapped[str] = mapped_column(String(limits.MAX_CAPTION_LENGTH), default="")
    driver_id: Mapped[IdColumn | None]
    declined_driver_ids: Mapped[list[str]] = mapped_column(JSON, default=list)
    # When `state` or `driver_id` last changed.
    updated_at: Mapped[ServerTimeColumn]
    # These three concern the current driver. The first is a worker's claim.
    sms_attempted_at: Mapped[TimestampColumn | None]
    driver_sms_sent_at: Mapped[TimestampColumn | None]
    spotter_sms_sent_at: Mapped[TimestampColumn | None]
