"""The requests and responses of hold links."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from hookline import limits
from hookline.api.schema_types import (
    RecordId,
    RequestSchema,
    RequiredIdentifier,
    RequiredName,
    ResponseSchema,
)

OrderStatus = Literal["on_hold", "released", "closed"]
AgentState = Literal["waiting", "acknowledged", "unassigned", "not_working"]
VehicleState = Literal["not_taken", "on_hook", "recovered", "released"]
# In order of precedence, for a hold whose orders differ.
HoldState = Literal[
    "released",
    "on_hook",
    "recovered",
    "waiting_for_agent",
    "acknowledged",
    "held",
    "closed",
    "unmatched",
    "ended",
]


def normalize_line(text: str) -> str:
    if not any(map(str.isalnum, text)):
        raise ValueError("must contain a letter or digit")
    return " ".join(text.split())


class HoldRequest(RequestSchema):
    account_or_vin: Annotated[RequiredIdentifier, AfterValidator(normalize_line)]
    reason: Annotated[
        str,
        Field(min_length=1, max_length=limits.MAX_HOLD_REASON_LENGTH),
        AfterValidator(normalize_line),
    ]
    clerk_name: Annotated[RequiredName, AfterValidator(normalize_line)]


class HoldPath(RequestSchema):
    hold_id: RecordId


class MatchedOrder(ResponseSchema):
    status: OrderStatus
    agent: AgentState
    vehicle: VehicleState


class HoldStatus(ResponseSchema):
    id: str
    account_or_vin: str
    reason: str
    clerk_name: str
    created_at: datetime
    state: HoldState = Field(description="The first listed value that any order has")
    is_pending: bool = Field(description="It is kept for an order that arrives later")
    orders: list[MatchedOrder]
    office_phone: str | None


class HoldLinkPath(RequestSchema):
    hold_link_id: RecordId


class HoldLinkRecord(ResponseSchema):
    id: str
    created_at: datetime
    created_by: str
    last_used_at: datetime | None


class HoldLinkListResponse(ResponseSchema):
    hold_links: list[HoldLinkRecord]


class HoldLinkCreationResponse(ResponseSchema):
    id: str
    token: str = Field(description="Returned only here. The page is /hold?token=TOKEN")


class HoldReviewRequest(RequestSchema):
    hold_ids: list[RecordId] = Field(max_length=limits.MAX_HOLDS_PER_REVIEW)
