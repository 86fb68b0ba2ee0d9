from datetime import datetime

from hookline.api.schema_types import (
    Address,
    DeviceTime,
    Latitude,
    Longitude,
    Name,
    RecordId,
    RequiredAddress,
)
from hookline.assignments.child_schemas import EvidencePayload, EvidenceRecord


class RecoveryPayload(EvidencePayload):
    recovered_at: DeviceTime
    location_text: Address = ""
    lat: Latitude | None = None
    lng: Longitude | None = None
    storage_destination: RequiredAddress
    tow_reference: Name = ""
    # Optional here, so that the recovery gate can name everything that is missing.
    report_id: RecordId | None = None
    agent_signature_id: RecordId | None = None


class RecoveryRecord(EvidenceRecord):
    created_by: str
    recovered_at: datetime
    location_text: str
    lat: float | None
    lng: float | None
    storage_destination: str
    tow_reference: str
    report_id: str
    agent_signature_id: str
