from flask import Response

from hookline.api.blueprints import create_authenticated_blueprint
from hookline.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse

blueprint = create_authenticated_blueprint("sync")


@blueprint.get("/sync", responses={200: PullResponse})
def pull_changes(query: PullQuery) -> Response:
    """Return one page of the records that changed after `since`."""
    raise NotImplementedError


@blueprint.post("/sync/ops", responses={200: PushResponse})
def push_operations(body: PushRequest) -> Response:
    """Apply operations in order, each exactly once."""
    raise NotImplementedError
