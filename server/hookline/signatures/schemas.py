from datetime import datetime

from hookline.api.schema_types import DeviceTime, RecordId, RequiredName
from hookline.assignments.child_schemas import EvidencePayload, EvidenceRecord
from hookline.signatures.models import SignerRole


class SignaturePayload(EvidencePayload):
    signer_name: RequiredName
    signer_role: SignerRole
    image_photo_id: RecordId
    signed_at: DeviceTime


class SignatureRecord(EvidenceRecord):
    created_by: str
    signer_name: str
    signer_role: SignerRole
    image_photo_id: str
    signed_at: datetime
