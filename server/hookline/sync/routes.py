"""The routes under /sync."""

from flask import Response

from hookline.access.authentication import get_current_session, get_current_user
from hookline.access.blueprints import create_authenticated_blueprint
from hookline.access.sessions import store_synced_role_version, store_unsent_count
from hookline.api.errors import ErrorResponse
from hookline.api.responses import create_json_response
from hookline.sync import push
from hookline.sync.pull import PullQuery, PullResponse, create_empty_response, pull_page
from hookline.sync.push import PushRequest, PushResponse

blueprint = create_authenticated_blueprint("sync")


@blueprint.get("/sync", responses={200: PullResponse})
def pull_changes(query: PullQuery) -> Response:
    """Return one page of the records that changed after `since`."""
    session = get_current_session()
    if query.device_id and query.unsent_count is not None:
        store_unsent_count(session, query.device_id, query.unsent_count)
    epoch = session.last_sequences.epoch
    if query.epoch not in (None, epoch) or (
        session.has_role_changed and query.since > 0
    ):
        return create_json_response(
            create_empty_response(epoch, cursor=0, requires_full_sync=True)
        )
    if session.has_role_changed:
        store_synced_role_version(session)
    return create_json_response(
        pull_page(session.user, session.last_sequences, query.since)
    )


@blueprint.post("/sync/ops", responses={200: PushResponse, 409: ErrorResponse})
def push_operations(body: PushRequest) -> Response:
    """Apply operations in order, each exactly once."""
    outcome = push.push_operations(get_current_user(), body)
    return create_json_response(outcome.serialize_response())
