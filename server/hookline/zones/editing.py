"""Create, change and delete zones, under the company lock."""

from hookline import limits
from hookline.access.visibility import get_visible_zone
from hookline.api.errors import ApiError, DuplicateNameError
from hookline.assignments.validation import validate_agent_id
from hookline.changes.transaction import begin_company_transaction
from hookline.database import db
from hookline.models.accounts import User
from hookline.models.zones import Zone
from hookline.zones.matching import list_zones
from hookline.zones.schemas import ZoneChanges, ZoneCreationRequest


def require_unique_name(name: str, other_zones: list[Zone]) -> None:
    if name.casefold() in {zone.name.casefold() for zone in other_zones}:
        raise DuplicateNameError(name, "is the name of another zone")


def create_zone(manager: User, request: ZoneCreationRequest) -> Zone:
    """A repeated request returns the zone that it created."""
    with begin_company_transaction(manager.company_id):
        zones = list(list_zones(manager))
        for zone in zones:
            if all(getattr(zone, field) == value for field, value in request):
                return zone
        require_unique_name(request.name, zones)
        validate_agent_id(manager, request.agent_id)
        if len(zones) >= limits.MAX_ZONE_COUNT:
            raise ApiError(
                "limit_exceeded",
                f"the company has reached the limit of {limits.MAX_ZONE_COUNT} zones",
            )
        zone = Zone(company_id=manager.company_id, **dict(request))
        db.session.add(zone)
    return zone


def update_zone(manager: User, zone_id: str, changes: ZoneChanges) -> Zone:
    with begin_company_transaction(manager.company_id):
        zone = get_visible_zone(manager, zone_id)
        if "name" in changes:
            other_zones = [row for row in list_zones(manager) if row is not zone]
            require_unique_name(changes["name"], other_zones)
        validate_agent_id(manager, changes.get("agent_id"))
        for field_name, value in changes.items():
            setattr(zone, field_name, value)
    return zone


def delete_zone(manager: User, zone_id: str) -> None:
    with begin_company_transaction(manager.company_id):
        db.session.delete(get_visible_zone(manager, zone_id))
