import datetime as dt

from pydantic import Field

from hookline import limits
from hookline.api.schema_types import (
    RecordId,
    RequestSchema,
    RequiredName,
    ResponseSchema,
)


class RunStopPayload(RequestSchema):
    id: RecordId
    assignment_id: RecordId
    position: int = Field(description="Sort key; the server renumbers to 1..n")


class RunListPayload(RequestSchema):
    """The whole run list; it replaces the stored one."""

    name: RequiredName
    date: dt.date
    stops: list[RunStopPayload] = Field(
        default=[], max_length=limits.MAX_STOPS_PER_RUN_LIST
    )


class RunStopRecord(ResponseSchema):
    id: str
    run_list_id: str
    assignment_id: str
    position: int
    done: bool


class RunListAggregate(ResponseSchema):
    id: str
    agent_id: str
    name: str
    date: dt.date
    created_at: dt.datetime
    change_sequence: int
    stops: list[RunStopRecord]
