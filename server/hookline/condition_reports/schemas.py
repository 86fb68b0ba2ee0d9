from datetime import datetime
from typing import Annotated

from pydantic import Field

from hookline import limits
from hookline.api.schema_types import (
    DeviceTime,
    Note,
    RecordId,
    RequestSchema,
    RequiredName,
    ResponseSchema,
)
from hookline.assignments.child_schemas import EvidencePayload, EvidenceRecord
from hookline.condition_reports.models import DamageSeverity, ReportState

Odometer = Annotated[int, Field(ge=0, le=limits.MAX_ODOMETER)]
FuelPercent = Annotated[int, Field(ge=0, le=100, multiple_of=limits.FUEL_STEP_PERCENT)]


class DamageItemPayload(RequestSchema):
    id: RecordId
    area: RequiredName
    severity: DamageSeverity
    note: Note = ""
    photo_id: RecordId | None = None


class ConditionReportPayload(EvidencePayload):
    """The whole report; it replaces the stored draft."""

    odometer: Odometer | None = None
    fuel_pct: FuelPercent | None = None
    keys_present: bool | None = None
    personal_property: bool | None = None
    property_list: Note = ""
    notes: Note = ""
    state: ReportState = "draft"
    submitted_at: DeviceTime | None = None
    signature_ids: list[RecordId] = Field(
        default=[], max_length=limits.MAX_SIGNATURES_PER_REPORT
    )
    damage_items: list[DamageItemPayload] = Field(
        default=[], max_length=limits.MAX_DAMAGE_ITEMS_PER_REPORT
    )


class DamageItemRecord(ResponseSchema):
    id: str
    report_id: str
    area: str
    severity: DamageSeverity
    note: str
    photo_id: str | None


class ConditionReportRecord(EvidenceRecord):
    created_by: str
    odometer: int | None
    fuel_pct: int | None
    keys_present: bool | None
    personal_property: bool | None
    property_list: str
    notes: str
    state: ReportState
    submitted_at: datetime | None
    signature_ids: list[str]
    damage_items: list[DamageItemRecord]
