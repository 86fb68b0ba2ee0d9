"""The API's blueprints."""

from hookline.auth import routes as auth_routes
from hookline.sync import routes as sync_routes

BLUEPRINTS = [
    auth_routes.public_blueprint,
    sync_routes.blueprint,
]
