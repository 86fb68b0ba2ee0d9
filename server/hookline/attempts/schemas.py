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
from hookline.attempts.models import AttemptResult


class AttemptPayload(EvidencePayload):
    result: AttemptResult
    note: Note = ""
    at: DeviceTime
    lat: Latitude | None = None
    lng: Longitude | None = None
    location_text: Address = ""
    photo_id: RecordId | None = None


class AttemptRecord(EvidenceRecord):
    agent_id: str
    result: AttemptResult
    note: str
    at: datetime
    lat: float | None
    lng: float | None
    location_text: str
    photo_id: str | None
