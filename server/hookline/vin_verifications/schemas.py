from datetime import datetime

from pydantic import Field

from hookline.api.schema_types import DeviceTime
from hookline.assignments.child_schemas import EvidencePayload, EvidenceRecord
from hookline.assignments.schemas import Vin
from hookline.vin_verifications.models import VinEntryMethod


class VinVerificationPayload(EvidencePayload):
    method: VinEntryMethod
    observed_vin: str = Field(
        pattern=r"^[A-HJ-NPR-Z0-9]{6,17}$", description="A whole VIN or its suffix"
    )
    expected_vin: Vin
    at: DeviceTime


class VinVerificationRecord(EvidenceRecord):
    created_by: str
    method: VinEntryMethod
    observed_vin: str
    expected_vin: str
    is_match: bool
    at: datetime
