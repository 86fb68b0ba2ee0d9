from datetime import datetime

from hookline.api.schema_types import ResponseSchema


class CompanyRecord(ResponseSchema):
    id: str
    name: str
    created_at: datetime
    office_phone: str | None
    address: str
    licence_number: str
    time_zone: str
    storage_lots: list[str]
    police_deadline_minutes: int
    report_footer_text: str
