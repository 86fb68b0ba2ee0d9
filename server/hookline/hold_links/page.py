"""The web page of a hold link.

The token is in the query string, which no log holds, and the page needs no script.
"""

from collections.abc import Mapping
from http import HTTPStatus
from pathlib import Path

from flask import (
    Blueprint,
    Response,
    abort,
    redirect,
    render_template,
    request,
    send_file,
    url_for,
)
from flask.typing import ResponseReturnValue
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from hookline.api.error_handlers import handle_database_error
from hookline.api.errors import NotFoundError, UnauthenticatedError
from hookline.api.request_limits import limit_public_request_size
from hookline.documents.formatting import format_phone, format_time
from hookline.hold_links.placement import place_hold
from hookline.hold_links.schemas import HoldRequest
from hookline.hold_links.status import build_hold_status, get_link_hold
from hookline.hold_links.tokens import (
    RevokedLinkError,
    find_request_link,
    get_live_link,
    load_request_link,
)

ASSET_DIRECTORY = Path(__file__).parent / "assets"
FONT_DIRECTORY = Path(__file__).parents[1] / "documents" / "assets"
ASSET_PATHS_BY_NAME = {
    path.name: path
    for path in [*ASSET_DIRECTORY.iterdir(), *FONT_DIRECTORY.glob("*.ttf")]
}
ASSET_CACHE_CONTROL = "private, max-age=3600"
SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; base-uri 'none'; form-action 'self'; "
        "frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}
MISSING_VALUE_MESSAGES = {
    "account_or_vin": "Enter the account number or VIN.",
    "reason": "Enter the reason for the hold.",
    "clerk_name": "Enter your name.",
}

blueprint = Blueprint("hold_page", __name__, template_folder="templates")
blueprint.before_request(limit_public_request_size)
asset_blueprint = Blueprint("hold_page_assets", __name__)


@asset_blueprint.get("/hold/assets/<name>")
def get_asset(name: str) -> Response:
    if name not in ASSET_PATHS_BY_NAME:
        abort(HTTPStatus.NOT_FOUND)
    response = send_file(ASSET_PATHS_BY_NAME[name])
    response.headers["Cache-Control"] = ASSET_CACHE_CONTROL
    return response


@blueprint.url_value_preprocessor
def load_query_link(_endpoint: str | None, _values: object) -> None:
    """Runs before the rate limiter, which counts by link."""
    load_request_link(request.args.get("token", ""))


@blueprint.after_request
def add_security_headers(response: Response) -> Response:
    response.headers.update(SECURITY_HEADERS)
    return response


@blueprint.get("/hold")
def show_page() -> str:
    link = get_live_link()
    if "id" not in request.args:
        return render_form({"clerk_name": request.args.get("clerk_name", "")}, {})
    hold = get_link_hold(link, request.args["id"])
    return render_page("status.html", hold=build_hold_status(link, hold))


@blueprint.post("/hold")
def submit_form() -> ResponseReturnValue:
    link = get_live_link()
    try:
        hold_request = HoldRequest.model_validate(request.form.to_dict())
    except ValidationError as error:
        page = render_form(request.form, describe_field_errors(error))
        return page, HTTPStatus.UNPROCESSABLE_ENTITY
    hold = place_hold(link, hold_request)
    status_url = url_for(".show_page", token=request.args["token"], id=hold.id)
    return redirect(status_url, HTTPStatus.SEE_OTHER)


@blueprint.errorhandler(RevokedLinkError)
def show_revoked_link(_error: RevokedLinkError) -> tuple[str, int]:
    return render_error(HTTPStatus.GONE)


@blueprint.errorhandler(NotFoundError)
@blueprint.errorhandler(UnauthenticatedError)
def show_invalid_link(_error: Exception) -> tuple[str, int]:
    return render_error(HTTPStatus.NOT_FOUND)


@blueprint.errorhandler(OperationalError)
@blueprint.errorhandler(PoolTimeoutError)
def show_database_error(error: OperationalError | PoolTimeoutError) -> tuple[str, int]:
    return render_error(handle_database_error(error).status_code)


@blueprint.errorhandler(HTTPException)
def show_http_error(error: HTTPException) -> tuple[str, int]:
    return render_error(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)


def describe_field_errors(error: ValidationError) -> dict[str, str]:
    messages = {}
    for detail in error.errors():
        name = str(detail["loc"][0])
        if detail["type"] == "string_too_long":
            messages[name] = f"Use at most {detail['ctx']['max_length']} characters."
        else:
            messages[name] = MISSING_VALUE_MESSAGES[name]
    return messages


def render_form(values: Mapping[str, str], errors: Mapping[str, str]) -> str:
    return render_page("form.html", values=values, errors=errors)


def render_error(status_code: int) -> tuple[str, int]:
    return render_page("error.html", status_code=status_code), status_code


def render_page(template_name: str, **variables: object) -> str:
    """Flask escapes every value of a template whose name ends in `.html`."""
    return render_template(
        f"hold_page/{template_name}",
        link=find_request_link(),
        format_phone=format_phone,
        format_time=format_time,
        **variables,
    )
