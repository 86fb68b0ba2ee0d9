"""Base schemas for the records inside an assignment aggregate."""

from datetime import datetime

from hookline.api.schema_types import RecordId, RequestSchema, ResponseSchema


class EvidencePayload(RequestSchema):
    assignment_id: RecordId


class ChildRecord(ResponseSchema):
    id: str
    assignment_id: str


class EvidenceRecord(ChildRecord):
    received_at: datetime
