"""The routes under /holds, for a client's own system."""

from flask import Response, request
from flask_openapi3.blueprint import APIBlueprint
from flask_openapi3.models.tag import Tag

from hookline.api.errors import ErrorResponse
from hookline.api.request_limits import limit_public_request_size
from hookline.api.responses import create_json_response
from hookline.hold_links.placement import place_hold
from hookline.hold_links.schemas import HoldPath, HoldRequest, HoldStatus
from hookline.hold_links.status import build_hold_status, get_link_hold
from hookline.hold_links.tokens import get_live_link, load_request_link

SECURITY_SCHEME_NAME = "hold_link_token"

blueprint = APIBlueprint(
    "holds",
    __name__,
    abp_tags=[Tag(name="holds")],
    abp_security=[{SECURITY_SCHEME_NAME: []}],
    abp_responses={401: ErrorResponse, 429: ErrorResponse},
)
blueprint.before_request(limit_public_request_size)


@blueprint.url_value_preprocessor
def load_bearer_link(_endpoint: str | None, _values: object) -> None:
    """Runs before the rate limiter, which counts by link."""
    header = request.authorization
    load_request_link((header.token or "") if header else "")


@blueprint.before_request
def require_live_link() -> None:
    get_live_link()


@blueprint.post("/holds", responses={200: HoldStatus})
def add_hold(body: HoldRequest) -> Response:
    """Hold the client's matching orders, or keep the hold. It is safe to repeat."""
    link = get_live_link()
    return create_json_response(build_hold_status(link, place_hold(link, body)))


@blueprint.get("/holds/<hold_id>", responses={200: HoldStatus, 404: ErrorResponse})
def get_hold(path: HoldPath) -> Response:
    """Return the current state of a hold that was placed with the same token."""
    link = get_live_link()
    hold = get_link_hold(link, path.hold_id)
    return create_json_response(build_hold_status(link, hold))
