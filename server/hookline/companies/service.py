"""Create companies and change their settings."""

from collections.abc import Iterable

from hookline.companies.models import Company
from hookline.companies.schemas import CompanyUpdateRequest
from hookline.database.base import db
from hookline.sync.company_transaction import begin_company_transaction
from hookline.sync.models import ChangeCounter
from hookline.users.models import User
from hookline.users.service import add_user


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


def update_company(company_id: str, changes: CompanyUpdateRequest) -> Company:
    with begin_company_transaction(company_id) as transaction:
        company = db.session.get_one(Company, company_id)
        for field_name, value in changes:
            setattr(company, field_name, value)
        transaction.mark_changed(company)
    return company
