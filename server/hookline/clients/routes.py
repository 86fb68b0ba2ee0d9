"""The routes under /clients. Phones read clients from their pulls."""

from flask import Response

from hookline.access.authentication import get_current_user
from hookline.access.blueprints import create_manager_blueprint
from hookline.api.errors import ErrorResponse
from hookline.api.responses import create_json_response
from hookline.clients.editing import create_client, update_client
from hookline.clients.merging import merge_clients
from hookline.clients.schemas import (
    ClientCreationRequest,
    ClientMergeRequest,
    ClientPatchRequest,
    ClientPath,
    ClientRecord,
)

blueprint = create_manager_blueprint("clients")


@blueprint.post("/clients", responses={200: ClientRecord, 409: ErrorResponse})
def add_client(body: ClientCreationRequest) -> Response:
    """Create a client before its first assignment, which would also create it."""
    client = create_client(get_current_user(), body)
    return create_json_response(ClientRecord.model_validate(client))


@blueprint.patch(
    "/clients/<client_id>", responses={200: ClientRecord, 409: ErrorResponse}
)
def change_client(path: ClientPath, body: ClientPatchRequest) -> Response:
    """Change the given fields. A new name is copied to the client's assignments."""
    client = update_client(get_current_user(), path.client_id, body.root)
    return create_json_response(ClientRecord.model_validate(client))


@blueprint.post("/clients/<client_id>/merge", responses={200: ClientRecord})
def merge_client(path: ClientPath, body: ClientMergeRequest) -> Response:
    """Move a client's records to the target, and return the target."""
    client = merge_clients(get_current_user(), path.client_id, body.target_id)
    return create_json_response(ClientRecord.model_validate(client))
