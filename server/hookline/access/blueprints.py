"""Blueprint factories. The blueprint decides who may call its routes.

The check runs before request validation, so a caller without access learns nothing
about a route's input.
"""

from flask import request
from flask_openapi3.blueprint import APIBlueprint
from flask_openapi3.models.tag import Tag

from hookline.access.authentication import authenticate_request, get_current_user
from hookline.access.visibility import require_manager
from hookline.api.errors import ErrorResponse
from hookline.api.protocol import require_served_protocol
from hookline.api.request_limits import limit_public_request_size

SECURITY_SCHEME_NAME = "bearer_token"


def create_public_blueprint(name: str) -> APIBlueprint:
    blueprint = APIBlueprint(name, __name__, abp_tags=[Tag(name=name)])
    blueprint.before_request(limit_public_request_size)
    return blueprint


def create_authenticated_blueprint(name: str) -> APIBlueprint:
    blueprint = APIBlueprint(
        name,
        __name__,
        abp_tags=[Tag(name=name)],
        abp_security=[{SECURITY_SCHEME_NAME: []}],
        abp_responses={401: ErrorResponse, 403: ErrorResponse, 404: ErrorResponse},
    )
    blueprint.before_request(require_served_protocol)
    blueprint.before_request(authenticate_request)
    return blueprint


def authorize_manager_request() -> None:
    # An OPTIONS request has no current user, and never reaches the route.
    if request.method != "OPTIONS":
        require_manager(get_current_user())


def create_manager_blueprint(name: str) -> APIBlueprint:
    blueprint = create_authenticated_blueprint(name)
    blueprint.before_request(authorize_manager_request)
    return blueprint
