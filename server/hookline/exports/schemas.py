from pydantic import Field

from hookline import limits
from hookline.api.schema_types import RecordId, RequestSchema
from hookline.archive import ArchiveFilter


class AssignmentExportRequest(RequestSchema):
    assignment_ids: list[RecordId] = Field(max_length=limits.MAX_EXPORT_ROWS)
    archive_filter: ArchiveFilter | None = Field(
        default=None, description="Append every archived assignment that matches."
    )
