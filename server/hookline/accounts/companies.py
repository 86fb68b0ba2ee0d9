"""Create companies and change their settings."""

from collections.abc import Iterable, Mapping
from datetime import datetime
from typing import Annotated

from flask import Response
from pydantic import AfterValidator, ConfigDict, Field, RootModel, with_config
from typing_extensions import TypedDict

from hookline.access.authentication import get_current_user
from hookline.access.blueprints import create_manager_blueprint
from hookline.accounts.field_types import PhoneNumber
from hookline.accounts.jurisdiction_rules import (
    JurisdictionRuleRecord,
    PoliceAgencyRecord,
    PoliceDeadlineMinutes,
)
from hookline.accounts.restores import mark_restore_reviewed
from hookline.accounts.storage_lots import (
    MAX_STORAGE_LOT_COUNT,
    StorageLotRecord,
    replace_lots,
)
from hookline.accounts.users import add_user
from hookline.api.responses import create_json_response
from hookline.api.schema_types import (
    Address,
    Identifier,
    RequestSchema,
    RequiredAddress,
    RequiredName,
    ResponseSchema,
)
from hookline.assignments.locality_types import TimeZoneName
from hookline.changes.transaction import begin_company_transaction
from hookline.database import db
from hookline.models.accounts import Company, User
from hookline.models.change_log import ChangeCounter

MAX_REPORT_FOOTER_LENGTH = 500
# Leaves room in a signature's `surrender_statement` for the assignment's details.
MAX_SURRENDER_FORM_TEXT_LENGTH = 3000

blueprint = create_manager_blueprint("company")


def remove_duplicates(values: list[str]) -> list[str]:
    return list(dict.fromkeys(values))


ReportFooterText = Annotated[str, Field(max_length=MAX_REPORT_FOOTER_LENGTH)]


class CompanyUpdateRequest(RequestSchema):
    name: RequiredName
    office_phone: PhoneNumber | None
    address: Address
    licence_number: Identifier
    time_zone: TimeZoneName
    storage_lots: Annotated[
        list[RequiredAddress],
        Field(max_length=MAX_STORAGE_LOT_COUNT),
        AfterValidator(remove_duplicates),
    ]
    police_deadline_minutes: PoliceDeadlineMinutes
    report_footer_text: ReportFooterText


@with_config(RequestSchema.model_config | ConfigDict(extra="forbid"))
class CompanyChanges(TypedDict, total=False):
    name: RequiredName
    office_phone: PhoneNumber | None
    address: Address
    licence_number: Identifier
    time_zone: TimeZoneName
    police_deadline_minutes: PoliceDeadlineMinutes
    report_footer_text: ReportFooterText
    surrender_form_text: Annotated[
        str, Field(max_length=MAX_SURRENDER_FORM_TEXT_LENGTH)
    ]


class CompanyPatchRequest(RootModel[CompanyChanges]):
    """Only the settings that the user changed."""


class CompanyRecord(ResponseSchema):
    id: str
    name: str
    created_at: datetime
    office_phone: str | None
    address: str
    licence_number: str
    time_zone: str
    storage_lots: list[str] = Field(description="The labels of the active `lots`")
    lots: list[StorageLotRecord]
    jurisdiction_rules: list[JurisdictionRuleRecord]
    police_agencies: list[PoliceAgencyRecord]
    police_deadline_minutes: int
    report_footer_text: str
    surrender_form_text: str
    restored_at: datetime | None = None
    restore_reviewed_at: datetime | None = None


def create_company(company: Company, users: Iterable[User]) -> None:
    """Store `company` with its first `users` in one transaction, and set their ids."""
    db.session.add(company)
    db.session.flush()
    db.session.add(ChangeCounter(company_id=company.id))
    with begin_company_transaction(company.id) as transaction:
        transaction.mark_changed(company)
        for user in users:
            user.company_id = company.id
            add_user(transaction, user)


def update_company(
    company_id: str, values: Mapping[str, object], lot_labels: list[str] | None = None
) -> Company:
    with begin_company_transaction(company_id) as transaction:
        company = db.session.get_one(Company, company_id)
        for field_name, value in values.items():
            setattr(company, field_name, value)
        if lot_labels is not None:
            replace_lots(company, lot_labels)
        transaction.mark_changed(company)
    return company


@blueprint.put("/company", responses={200: CompanyRecord})
def replace_company_settings(body: CompanyUpdateRequest) -> Response:
    """Replace the settings of the caller's company."""
    values = body.model_dump(exclude={"storage_lots"})
    company = update_company(get_current_user().company_id, values, body.storage_lots)
    return create_json_response(CompanyRecord.model_validate(company))


@blueprint.patch("/company", responses={200: CompanyRecord})
def change_company_settings(body: CompanyPatchRequest) -> Response:
    """Change the given settings, and keep the others."""
    company = update_company(get_current_user().company_id, body.root)
    return create_json_response(CompanyRecord.model_validate(company))


@blueprint.post("/company/restore-review", responses={200: CompanyRecord})
def finish_restore_review() -> Response:
    """Record that a manager has reviewed the restore, so orders can be confirmed."""
    company = mark_restore_reviewed(get_current_user().company_id)
    return create_json_response(CompanyRecord.model_validate(company))
