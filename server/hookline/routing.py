"""The API's blueprints."""

from hookline.archive import routes as archive_routes
from hookline.assignments import routes as assignment_routes
from hookline.auth import routes as auth_routes
from hookline.companies import routes as company_routes
from hookline.confirmations import routes as confirmation_routes
from hookline.documents import routes as document_routes
from hookline.exports import routes as export_routes
from hookline.health import routes as health_routes
from hookline.imports import routes as import_routes
from hookline.invitations import routes as invitation_routes
from hookline.password_reset import routes as password_reset_routes
from hookline.photos import routes as photo_routes
from hookline.sync import routes as sync_routes
from hookline.team import routes as team_routes

BLUEPRINTS = [
    archive_routes.blueprint,
    assignment_routes.blueprint,
    auth_routes.public_blueprint,
    auth_routes.blueprint,
    company_routes.blueprint,
    confirmation_routes.blueprint,
    export_routes.blueprint,
    health_routes.blueprint,
    import_routes.upload_blueprint,
    import_routes.blueprint,
    invitation_routes.public_blueprint,
    invitation_routes.blueprint,
    password_reset_routes.blueprint,
    document_routes.blueprint,
    photo_routes.blueprint,
    sync_routes.blueprint,
    team_routes.blueprint,
]
