"""Start an epoch in a restored database, and record a manager's review of that."""

from collections.abc import Iterable

from sqlalchemy import select, update

from hookline.accounts.revocation import revoke_all_sessions
from hookline.changes.transaction import begin_company_transaction
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.accounts import Company, Invitation
from hookline.models.change_log import ChangeCounter
from hookline.models.client_updates import UNSENT_EMAIL_STATUSES, ClientEmail
from hookline.models.columns import generate_id
from hookline.models.releases import ReleaseAuthorization


def finish_restore() -> None:
    """For use while the server is stopped. An interrupted call can be repeated."""
    revoke_all_sessions()
    start_epoch(db.session.scalars(select(Company.id)).all())


def start_epoch(company_ids: Iterable[str]) -> None:
    epoch, now = generate_id(), get_current_time()
    for company_id in company_ids:
        with begin_company_transaction(company_id) as transaction:
            db.session.get_one(ChangeCounter, company_id).epoch = epoch
            company = db.session.get_one(Company, company_id)
            company.restored_at = now
            company.restore_reviewed_at = None
            transaction.mark_changed(company)
            # Any invitation may have been revoked since the backup.
            db.session.execute(
                update(Invitation)
                .where(Invitation.company_id == company_id, Invitation.expires_at > now)
                .values(expires_at=now)
            )
            # A client may have stopped any release since the backup.
            db.session.execute(
                update(ReleaseAuthorization)
                .filter_by(company_id=company_id)
                .values(is_from_other_epoch=True)
            )
            # Any e-mail may have been sent since the backup.
            db.session.execute(
                update(ClientEmail)
                .filter_by(company_id=company_id)
                .where(ClientEmail.status.in_(UNSENT_EMAIL_STATUSES))
                .values(status="unknown", reason="restored", status_changed_at=now)
            )


def mark_restore_reviewed(company_id: str) -> Company:
    with begin_company_transaction(company_id) as transaction:
        company = db.session.get_one(Company, company_id)
        if company.has_unreviewed_restore:
            company.restore_reviewed_at = get_current_time()
            transaction.mark_changed(company)
    return company
