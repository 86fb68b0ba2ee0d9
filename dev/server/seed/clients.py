"""Give the seeded company's clients their contact details."""

from dev.server.seed.data_files import PROFILES
from hookline.clients.editing import create_client
from hookline.clients.schemas import ClientCreationRequest
from hookline.models.accounts import User


def create_clients(manager: User) -> None:
    for name, details in PROFILES["clients"].items():
        create_client(manager, ClientCreationRequest(name=name, **details))
