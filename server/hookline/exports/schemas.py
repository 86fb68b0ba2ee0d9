from pydantic import Field

from hookline import limits
from hookline.api.schema_types import RecordId, RequestSchema


class AssignmentExportRequest(RequestSchema):
    assignment_ids: list[RecordId] = Field(
        min_length=1, max_length=limits.MAX_EXPORT_ROWS
    )
