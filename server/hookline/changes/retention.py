"""How long finished records and acknowledged operations stay on phones."""

from datetime import datetime, timedelta

from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.accounts import Company

# Far longer than the session idle timeout. A phone that was offline this long has to
# sign in and pull from zero, so it keeps no stale state of an omitted record.
RETENTION_PERIOD = timedelta(days=30)
# How long after a restore the server trusts what a phone reports of the lost state.
RESEND_PERIOD = timedelta(days=7)


def get_retention_cutoff() -> datetime:
    return get_current_time() - RETENTION_PERIOD


def is_recently_restored(company_id: str) -> bool:
    restored_at = db.session.get_one(Company, company_id).restored_at
    return restored_at is not None and get_current_time() < restored_at + RESEND_PERIOD
