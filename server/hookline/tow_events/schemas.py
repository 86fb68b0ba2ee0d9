from datetime import datetime

from hookline.api.schema_types import (
    Address,
    DeviceTime,
    Latitude,
    Longitude,
    Note,
    RecordId,
)
from hookline.assignments.child_schemas import EvidencePayload, EvidenceRecord
from hookline.tow_events.models import TowEventType


class TowEventPayload(EvidencePayload):
    event_type: TowEventType
    at: DeviceTime
    lat: Latitude | None = None
    lng: Longitude | None = None
    location_text: Address = ""
    confirmation_id: RecordId | None = None
    release_reason: Note = ""


class TowEventRecord(EvidenceRecord):
    created_by: str
    event_type: TowEventType
    at: datetime
    lat: float | None
    lng: float | None
    location_text: str
    confirmation_id: str | None
    release_reason: str
