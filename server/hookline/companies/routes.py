from flask import Response

from hookline.api.blueprints import create_manager_blueprint
from hookline.api.responses import create_json_response
from hookline.auth.authentication import get_current_user
from hookline.companies.schemas import CompanyRecord, CompanyUpdateRequest
from hookline.companies.service import update_company

blueprint = create_manager_blueprint("company")


@blueprint.put("/company", responses={200: CompanyRecord})
def replace_company_settings(body: CompanyUpdateRequest) -> Response:
    """Replace the settings of the caller's company."""
    company = update_company(get_current_user().company_id, body)
    return create_json_response(CompanyRecord.model_validate(company))
