import io

from flask import Response, send_file

from hookline.access.authentication import get_current_user
from hookline.access.blueprints import create_manager_blueprint
from hookline.api.responses import create_json_response, describe_file_response
from hookline.blocking import LARGE_FILE_POOL, run_in_child_process
from hookline.exports.workbook import XLSX_MEDIA_TYPE
from hookline.statistics.samples import load_sample_page
from hookline.statistics.schemas import (
    SamplePage,
    SampleQuery,
    Statistics,
    StatisticsQuery,
)
from hookline.statistics.scope import load_scope
from hookline.statistics.service import compute_statistics
from hookline.statistics.workbook import build_statistics_workbook

blueprint = create_manager_blueprint("statistics")


@blueprint.get("/statistics", responses={200: Statistics})
def get_statistics(query: StatisticsQuery) -> Response:
    """Return the figures of a date range, archived assignments included."""
    scope = load_scope(get_current_user().company_id, query)
    return create_json_response(compute_statistics(scope))


@blueprint.get("/statistics/samples", responses={200: SamplePage})
def list_samples(query: SampleQuery) -> Response:
    """Return one page of the records that `figure` counts."""
    scope = load_scope(get_current_user().company_id, query)
    return create_json_response(load_sample_page(scope, query))


@blueprint.get(
    "/statistics/export", responses={200: describe_file_response(XLSX_MEDIA_TYPE)}
)
def export_statistics(query: StatisticsQuery) -> Response:
    """Return the result of GET /statistics as XLSX."""
    scope = load_scope(get_current_user().company_id, query)
    content = run_in_child_process(
        build_statistics_workbook,
        scope,
        compute_statistics(scope),
        pool=LARGE_FILE_POOL,
    )
    return send_file(
        io.BytesIO(content),
        XLSX_MEDIA_TYPE,
        as_attachment=True,
        download_name="statistics.xlsx",
    )
