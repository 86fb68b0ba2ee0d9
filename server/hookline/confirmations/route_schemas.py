"""Separate from schemas.py to avoid an import cycle with the assignment aggregate."""

from pydantic import Field

from hookline.api.schema_types import RecordId, RequestSchema, ResponseSchema
from hookline.assignments.aggregate_schema import AssignmentAggregate
from hookline.confirmations.schemas import AssignmentConfirmationRecord


class ConfirmationRequest(RequestSchema):
    id: RecordId = Field(description="A repeat of this id returns the stored answer")


class ConfirmationResponse(ResponseSchema):
    confirmation: AssignmentConfirmationRecord
    assignment: AssignmentAggregate
