from pydantic import Field

from hookline.api.schema_types import (
    Name,
    QuerySchema,
    RecordId,
    RequestSchema,
    ResponseSchema,
)
from hookline.assignments.aggregate_schema import AssignmentAggregate


class ArchiveFilter(RequestSchema):
    search: Name = Field(
        default="",
        description="Part of a case number, VIN, plate, serial number or debtor name",
    )
    agent_id: RecordId | None = None
    client_name: Name | None = Field(
        default=None, description="The whole name, in any letter case"
    )


class ArchiveQuery(ArchiveFilter, QuerySchema):
    cursor: RecordId | None = Field(
        default=None, description="The previous page's next_cursor"
    )


class ArchivePage(ResponseSchema):
    """The most recently closed come first. `next_cursor` is null on the last page."""

    assignments: list[AssignmentAggregate]
    next_cursor: str | None
