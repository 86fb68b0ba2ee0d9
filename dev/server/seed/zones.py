"""Give the seeded company its zones."""

from collections.abc import Mapping

from dev.server.seed.accounts import MANAGER_USERNAME
from dev.server.seed.data_files import PROFILES
from dev.server.seed.device import SeedDevice
from hookline.zones.editing import create_zone
from hookline.zones.schemas import ZoneCreationRequest


def create_zones(devices: Mapping[str, SeedDevice]) -> None:
    for username, fields in PROFILES["zones"].items():
        request = ZoneCreationRequest(agent_id=devices[username].user.id, **fields)
        create_zone(devices[MANAGER_USERNAME].user, request)
