"""Give the seeded company's clients their contact details and daily updates."""

from dev.server.seed.data_files import PROFILES
from hookline.clients.editing import create_client, update_client
from hookline.clients.schemas import ClientCreationRequest
from hookline.models.accounts import User


def create_clients(manager: User) -> None:
    for name, details in PROFILES["clients"].items():
        client = create_client(manager, ClientCreationRequest(name=name, **details))
        if client.email:
            update_client(manager, client.id, {"update_interval_days": 1})
