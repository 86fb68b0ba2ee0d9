"""A company's rules by state. Phones read them from the company's record."""

from datetime import datetime
from http import HTTPStatus
from typing import Annotated

from flask import Response
from pydantic import ConfigDict, Field, RootModel, with_config
from typing_extensions import TypedDict

from hookline.access.authentication import get_current_user
from hookline.access.blueprints import create_manager_blueprint
from hookline.api.responses import create_json_response
from hookline.api.schema_types import Identifier, Note, RequestSchema, ResponseSchema
from hookline.assignments.locality_types import StateCode
from hookline.changes.transaction import begin_company_transaction
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.accounts import Company, User
from hookline.models.jurisdictions import JurisdictionRule

MAX_POLICE_DEADLINE_MINUTES = 72 * 60
MAX_NOTICE_BUSINESS_DAYS = 30
MAX_NOTICE_HOURS = 30 * 24
MAX_PROPERTY_RETENTION_DAYS = 730

blueprint = create_manager_blueprint("jurisdiction_rules")

PoliceDeadlineMinutes = Annotated[int, Field(ge=1, le=MAX_POLICE_DEADLINE_MINUTES)]
BusinessDayCount = Annotated[int, Field(ge=1, le=MAX_NOTICE_BUSINESS_DAYS)]
NoticeHours = Annotated[int, Field(ge=1, le=MAX_NOTICE_HOURS)]


class JurisdictionRuleRecord(ResponseSchema):
    """A deadline that is null means that the state has no such duty."""

    state_code: str
    police_deadline_minutes: int | None
    police_notice_business_days: int | None
    seizure_notice_hours: int | None
    inventory_notice_hours: int | None
    has_weekend_extension: bool = Field(
        description="Adds 24 hours across a weekend day or postal holiday, 48 for both"
    )
    property_retention_days: int
    licence_number: str
    seizure_notice_text: str
    inventory_notice_text: str
    police_notice_text: str
    confirmed_by: str
    confirmed_at: datetime


class PoliceAgencyRecord(ResponseSchema):
    name: str
    phone: str | None
    address: str
    lat: float | None
    lng: float | None


class JurisdictionRulePath(RequestSchema):
    state_code: StateCode


@with_config(RequestSchema.model_config | ConfigDict(extra="forbid"))
class JurisdictionRuleChanges(TypedDict, total=False):
    police_deadline_minutes: PoliceDeadlineMinutes | None
    police_notice_business_days: BusinessDayCount | None
    seizure_notice_hours: NoticeHours | None
    inventory_notice_hours: NoticeHours | None
    has_weekend_extension: bool
    property_retention_days: Annotated[int, Field(ge=1, le=MAX_PROPERTY_RETENTION_DAYS)]
    licence_number: Identifier
    seizure_notice_text: Note
    inventory_notice_text: Note
    police_notice_text: Note


class JurisdictionRulePatchRequest(RootModel[JurisdictionRuleChanges]):
    """Only the fields that the user changed."""


def save_rule(
    manager: User, state_code: str, changes: JurisdictionRuleChanges
) -> JurisdictionRule:
    with begin_company_transaction(manager.company_id) as transaction:
        company = db.session.get_one(Company, manager.company_id)
        rule = db.session.get(JurisdictionRule, (company.id, state_code))
        if rule is None:
            rule = JurisdictionRule(
                company_id=company.id,
                state_code=state_code,
                police_deadline_minutes=company.police_deadline_minutes,
            )
        for field_name, value in changes.items():
            setattr(rule, field_name, value)
        rule.confirmed_by, rule.confirmed_at = manager.id, get_current_time()
        db.session.add(rule)
        transaction.mark_changed(company)
    return rule


def delete_rule(manager: User, state_code: str) -> None:
    with begin_company_transaction(manager.company_id) as transaction:
        if rule := db.session.get(JurisdictionRule, (manager.company_id, state_code)):
            db.session.delete(rule)
            transaction.mark_changed(db.session.get_one(Company, manager.company_id))


@blueprint.patch(
    "/jurisdiction-rules/<state_code>", responses={200: JurisdictionRuleRecord}
)
def confirm_jurisdiction_rule(
    path: JurisdictionRulePath, body: JurisdictionRulePatchRequest
) -> Response:
    """Create or change a state's rule. Its deadlines apply to later tows."""
    rule = save_rule(get_current_user(), path.state_code, body.root)
    return create_json_response(JurisdictionRuleRecord.model_validate(rule))


@blueprint.delete("/jurisdiction-rules/<state_code>", responses={204: None})
def remove_jurisdiction_rule(path: JurisdictionRulePath) -> Response:
    """Give the state's later tows the company's police deadline, and no notices."""
    delete_rule(get_current_user(), path.state_code)
    return Response(status=HTTPStatus.NO_CONTENT)
