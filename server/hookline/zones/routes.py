from http import HTTPStatus

from flask import Response

from hookline.access.authentication import get_current_user
from hookline.access.blueprints import create_manager_blueprint
from hookline.api.errors import ErrorResponse
from hookline.api.responses import create_json_response
from hookline.assignments.addresses import NewAddress
from hookline.zones.editing import create_zone, delete_zone, update_zone
from hookline.zones.matching import find_coordinates, find_zone, list_zones
from hookline.zones.schemas import (
    ZoneCreationRequest,
    ZoneMatchRequest,
    ZoneMatchResponse,
    ZonePatchRequest,
    ZonePath,
    ZoneRecord,
    ZonesResponse,
)

blueprint = create_manager_blueprint("zones")


@blueprint.get("/zones", responses={200: ZonesResponse})
def get_zones() -> Response:
    """List the company's zones by name."""
    zones = list_zones(get_current_user())
    return create_json_response(ZonesResponse.model_validate({"zones": zones}))


@blueprint.post("/zones", responses={200: ZoneRecord, 409: ErrorResponse})
def add_zone(body: ZoneCreationRequest) -> Response:
    """Add a zone. Changes no assignment."""
    zone = create_zone(get_current_user(), body)
    return create_json_response(ZoneRecord.model_validate(zone))


@blueprint.patch("/zones/<zone_id>", responses={200: ZoneRecord, 409: ErrorResponse})
def change_zone(path: ZonePath, body: ZonePatchRequest) -> Response:
    """Change the given fields, and keep the others. Changes no assignment."""
    zone = update_zone(get_current_user(), path.zone_id, body.root)
    return create_json_response(ZoneRecord.model_validate(zone))


@blueprint.delete("/zones/<zone_id>", responses={204: None})
def remove_zone(path: ZonePath) -> Response:
    """Delete a zone. Its assignments keep their agents."""
    delete_zone(get_current_user(), path.zone_id)
    return Response(status=HTTPStatus.NO_CONTENT)


@blueprint.post("/zones/match", responses={200: ZoneMatchResponse})
def match_zone(body: ZoneMatchRequest) -> Response:
    """Return the zone that an assignment with this address would be in."""
    coordinates = find_coordinates(
        [NewAddress(body.address, "home", body.lat, body.lng)]
    )
    zone = coordinates and find_zone(list_zones(get_current_user()), coordinates)
    return create_json_response(ZoneMatchResponse.model_validate({"zone": zone}))
