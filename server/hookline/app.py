"""The application factory."""

from importlib.metadata import version
from pathlib import Path

import jwt
from flask_compress import Compress
from flask_jwt_extended import JWTManager
from flask_migrate import Migrate
from flask_openapi3.models.info import Info
from flask_openapi3.openapi import OpenAPI

from hookline import archive, shifts
from hookline.access.blueprints import SECURITY_SCHEME_NAME
from hookline.accounts import (
    companies,
    credentials,
    invitations,
    jurisdiction_rules,
    password_reset,
    storage_lots,
)
from hookline.aggregates import reopening_routes
from hookline.aggregates import routes as aggregate_routes
from hookline.api.error_handlers import (
    handle_request_validation_error,
    register_error_handlers,
)
from hookline.api.errors import ErrorResponse
from hookline.api.request_limits import MAX_REQUEST_BYTES, LimitedJsonRequest
from hookline.api.responses import prevent_caching
from hookline.attachments import routes as attachment_routes
from hookline.audit_exports import routes as audit_export_routes
from hookline.case_files import routes as case_file_routes
from hookline.client_updates import routes as client_update_routes
from hookline.clients import routes as client_routes
from hookline.commands import COMMANDS
from hookline.database import ENGINE_OPTIONS, db
from hookline.documents import notice_routes
from hookline.documents import routes as document_routes
from hookline.exports import routes as export_routes
from hookline.health import routes as health_routes
from hookline.hold_alerts import receipts as alert_receipts
from hookline.hold_links import json_routes as hold_routes
from hookline.hold_links import management as hold_link_management
from hookline.hold_links import page as hold_page
from hookline.imports import routes as import_routes
from hookline.jobs import register_jobs
from hookline.media import routes as media_routes
from hookline.rate_limits import register_rate_limits, trust_proxies
from hookline.settings import Settings
from hookline.statistics import routes as statistics_routes
from hookline.sync import routes as sync_routes
from hookline.sync.admission import register_pull_admission
from hookline.sync.live_updates import register_live_updates
from hookline.team import routes as team_routes
from hookline.zones import routes as zone_routes

MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"
BLUEPRINTS = [
    aggregate_routes.blueprint,
    aggregate_routes.confirmation_blueprint,
    reopening_routes.blueprint,
    alert_receipts.blueprint,
    archive.blueprint,
    attachment_routes.blueprint,
    attachment_routes.manager_blueprint,
    audit_export_routes.blueprint,
    case_file_routes.blueprint,
    client_routes.blueprint,
    client_update_routes.blueprint,
    companies.blueprint,
    credentials.public_blueprint,
    credentials.blueprint,
    document_routes.blueprint,
    export_routes.blueprint,
    health_routes.blueprint,
    hold_link_management.blueprint,
    hold_routes.blueprint,
    import_routes.upload_blueprint,
    import_routes.blueprint,
    invitations.public_blueprint,
    invitations.blueprint,
    jurisdiction_rules.blueprint,
    media_routes.blueprint,
    notice_routes.blueprint,
    password_reset.blueprint,
    shifts.blueprint,
    shifts.manager_blueprint,
    statistics_routes.blueprint,
    storage_lots.blueprint,
    sync_routes.blueprint,
    team_routes.blueprint,
    zone_routes.blueprint,
]


def create_app(settings: Settings) -> OpenAPI:
    app = OpenAPI(
        __name__,
        info=Info(title="Hookline API", version=version("hookline")),
        security_schemes={
            name: {"type": "http", "scheme": "bearer"}
            for name in (SECURITY_SCHEME_NAME, hold_routes.SECURITY_SCHEME_NAME)
        },
        validation_error_model=ErrorResponse,
        validation_error_callback=handle_request_validation_error,
        doc_ui=False,
        static_folder=None,
    )
    app.extensions["settings"] = settings
    app.request_class = LimitedJsonRequest
    app.config.update(
        JWT_SECRET_KEY=jwt.Key.load(settings.secret_key.get_secret_value(), "HS256"),
        MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES,
        SQLALCHEMY_DATABASE_URI=settings.database_url.get_secret_value(),
        SQLALCHEMY_ENGINE_OPTIONS=ENGINE_OPTIONS,
        COMPRESS_ALGORITHM="gzip",
        # The default of 6 saves a sixth more, but stops the worker 2.5 times as long.
        COMPRESS_LEVEL=3,
        COMPRESS_MIMETYPES=["application/json"],
    )
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY), render_as_batch=False)
    JWTManager(app)
    Compress(app)
    app.after_request(prevent_caching)
    register_error_handlers(app)
    register_pull_admission(app)
    register_rate_limits(app, settings)
    register_jobs(app, settings)
    register_live_updates(app, settings)
    for blueprint in BLUEPRINTS:
        app.register_api(blueprint)
    app.register_blueprint(hold_page.blueprint)
    app.register_blueprint(hold_page.asset_blueprint)
    for command in COMMANDS:
        app.cli.add_command(command)
    app.wsgi_app = trust_proxies(  # type: ignore[method-assign, assignment]  # Flask's documented hook
        app.wsgi_app, settings.trusted_proxy_count
    )
    return app
