from datetime import date, datetime

from pydantic import Field

from hookline.api.schema_types import RangeDate, RecordId, RequestSchema, ResponseSchema
from hookline.models.audit_exports import AuditExportState


class AuditExportPath(RequestSchema):
    audit_export_id: RecordId


class AuditExportRequest(RequestSchema):
    client_id: RecordId
    start_date: RangeDate
    end_date: RangeDate


class AuditExportRecord(ResponseSchema):
    id: str
    client_id: str
    start_date: date
    end_date: date
    state: AuditExportState
    total_count: int
    completed_count: int
    byte_count: int | None = Field(description="The ZIP's size, once it is ready")
    created_at: datetime
    expires_at: datetime


class AuditExportsResponse(ResponseSchema):
    audit_exports: list[AuditExportRecord]
