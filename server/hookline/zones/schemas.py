from typing import Annotated

from pydantic import ConfigDict, Field, RootModel, with_config
from typing_extensions import TypedDict

from hookline import limits
from hookline.api.schema_types import (
    Address,
    Latitude,
    Longitude,
    RecordId,
    RequestSchema,
    RequiredIdentifier,
    ResponseSchema,
)

RadiusMiles = Annotated[int, Field(ge=1, le=limits.MAX_ZONE_RADIUS_MILES)]


class ZoneRecord(ResponseSchema):
    id: str
    name: str
    lat: float
    lng: float
    radius_miles: int
    agent_id: str | None = Field(description="Gets nothing unless an active agent")


class ZonesResponse(ResponseSchema):
    zones: list[ZoneRecord]


class ZonePath(RequestSchema):
    zone_id: RecordId


class ZoneCreationRequest(RequestSchema):
    name: RequiredIdentifier
    lat: Latitude
    lng: Longitude
    radius_miles: RadiusMiles
    agent_id: RecordId | None = None


@with_config(RequestSchema.model_config | ConfigDict(extra="forbid"))
class ZoneChanges(TypedDict, total=False):
    name: RequiredIdentifier
    lat: Latitude
    lng: Longitude
    radius_miles: RadiusMiles
    agent_id: RecordId | None


class ZonePatchRequest(RootModel[ZoneChanges]):
    """Only the fields that the user changed."""


class ZoneMatchRequest(RequestSchema):
    address: Address
    lat: Latitude | None = None
    lng: Longitude | None = None


class ZoneMatchResponse(ResponseSchema):
    zone: ZoneRecord | None
