"""The requests and responses of the statistics routes."""

from datetime import date, datetime
from typing import Literal

from pydantic import Field, ValidationInfo, field_validator

from hookline import limits
from hookline.api.schema_types import (
    DeviceTime,
    QuerySchema,
    RangeDate,
    RecordId,
    ResponseSchema,
)
from hookline.models.assignments import AssetType, AssignmentStatus

FigureName = Literal[
    "received",
    "recovered",
    "recovery_rate",
    "time_to_recover",
    "time_to_first_attempt",
    "updates_on_time",
    "tows_confirmed",
    "time_to_acknowledge",
]


class StatisticsQuery(QuerySchema):
    start_date: RangeDate
    end_date: RangeDate
    client_id: RecordId | None = None
    agent_id: RecordId | Literal["unassigned"] | None = None

    @field_validator("end_date")
    @classmethod
    def validate_day_count(cls, end_date: date, info: ValidationInfo) -> date:
        day_count = (end_date - info.data.get("start_date", end_date)).days + 1
        if not 1 <= day_count <= limits.MAX_STATISTICS_DAY_COUNT:
            raise ValueError(
                f"the range must have 1 to {limits.MAX_STATISTICS_DAY_COUNT} days, "
                f"got {day_count}"
            )
        return end_date


class FigureRecord(ResponseSchema):
    value: float | None = Field(
        description="A count, a ratio from 0 to 1, or a median in seconds"
    )
    sample_count: int
    missed_count: int = Field(
        description="The samples that lower a ratio, or have no duration for a median"
    )


class Figures(ResponseSchema):
    received: FigureRecord
    recovered: FigureRecord
    recovery_rate: FigureRecord
    time_to_recover: FigureRecord
    time_to_first_attempt: FigureRecord
    updates_on_time: FigureRecord
    tows_confirmed: FigureRecord
    time_to_acknowledge: FigureRecord


class StatisticsGroup(ResponseSchema):
    id: str = Field(description="The client_id or agent_id that selects this group")
    name: str
    figures: Figures


class MonthlyRecoveryCount(ResponseSchema):
    start_date: date
    end_date: date
    recovery_count: int


class Statistics(ResponseSchema):
    """`clients` and `agents` have those with a sample, the most recoveries first."""

    time_zone: str
    figures: Figures
    definitions: dict[FigureName, str]
    clients: list[StatisticsGroup]
    agents: list[StatisticsGroup]
    months: list[MonthlyRecoveryCount] = Field(
        description="The last 12 months, or the 12 up to an earlier end_date"
    )


class SampleQuery(StatisticsQuery):
    figure: FigureName
    only_missed: bool = Field(default=False, description="List those of missed_count")
    before_time: DeviceTime | None = Field(
        default=None, description="The occurred_at of the previous page's last sample"
    )
    before_id: RecordId | None = Field(default=None, description="That sample's id")


class SampleRecord(ResponseSchema):
    """An assignment, update, tow or alert that a figure counts, with its assignment."""

    id: str
    occurred_at: datetime
    value: int | None = Field(description="Seconds for a median, otherwise 1 or 0")
    agent_id: str | None
    assignment_id: str
    case_number: str
    client_name: str
    status: AssignmentStatus
    asset_type: AssetType
    year: int | None
    make: str
    model: str


class SamplePage(ResponseSchema):
    """The latest come first."""

    samples: list[SampleRecord]
    has_more: bool
