"""The API's blueprints."""

from hookline.auth import routes as auth_routes
from hookline.photos import routes as photo_routes
from hookline.sync import routes as sync_routes

BLUEPRINTS = [
    auth_routes.public_blueprint,
    photo_routes.blueprint,
    sync_routes.blueprint,
]
