from datetime import datetime

from hookline.api.schema_types import RecordId, RequestSchema, ResponseSchema
from hookline.users.schemas import UserRecord


class TeamMemberPath(RequestSchema):
    user_id: RecordId


class ReassignmentTarget(RequestSchema):
    """An `agent_id` of null leaves the assignments unassigned."""

    agent_id: RecordId | None


class DeactivationRequest(RequestSchema):
    """Without `reassignment`, the assignments stay with the deactivated agent."""

    reassignment: ReassignmentTarget | None = None


class DeactivationResponse(ResponseSchema):
    user: UserRecord
    reassigned_count: int


class TeamMemberRecord(UserRecord):
    last_sync_at: datetime | None
    active_assignment_count: int


class TeamResponse(ResponseSchema):
    members: list[TeamMemberRecord]
