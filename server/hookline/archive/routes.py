from flask import Response

from hookline.api.blueprints import create_authenticated_blueprint
from hookline.api.responses import create_json_response
from hookline.archive.pages import load_archive_page
from hookline.archive.schemas import ArchivePage, ArchiveQuery
from hookline.auth.authentication import get_current_user

blueprint = create_authenticated_blueprint("archive")


@blueprint.get("/archive/assignments", responses={200: ArchivePage})
def list_archived_assignments(query: ArchiveQuery) -> Response:
    """Return one page of the assignments that were closed over 30 days ago."""
    return create_json_response(load_archive_page(get_current_user(), query))
