"""The application factory."""

from importlib.metadata import version
from pathlib import Path

from flask_jwt_extended import JWTManager
from flask_migrate import Migrate
from flask_openapi3.models.info import Info
from flask_openapi3.openapi import OpenAPI

from hookline.api.blueprints import SECURITY_SCHEME_NAME
from hookline.api.error_handlers import (
    handle_request_validation_error,
    register_error_handlers,
)
from hookline.api.errors import ErrorResponse
from hookline.database.base import db
from hookline.routing import BLUEPRINTS
from hookline.settings import Settings

MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"


def create_app(settings: Settings) -> OpenAPI:
    app = OpenAPI(
        __name__,
        info=Info(title="Hookline API", version=version("hookline")),
        security_schemes={SECURITY_SCHEME_NAME: {"type": "http", "scheme": "bearer"}},
        validation_error_model=ErrorResponse,
        validation_error_callback=handle_request_validation_error,
        doc_ui=False,
        static_folder=None,
    )
    app.extensions["settings"] = settings
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        SQLALCHEMY_DATABASE_URI=settings.database_url.get_secret_value(),
        SQLALCHEMY_ENGINE_OPTIONS={
            # Under REPEATABLE READ, the authentication query makes later reads stale.
            "isolation_level": "READ COMMITTED",
            # Keeps debtor details out of logged exceptions.
            "hide_parameters": True,
        },
    )
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY), render_as_batch=False)
    JWTManager(app)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_api(blueprint)
    return app
