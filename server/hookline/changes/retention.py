"""How long finished records stay on phones."""

from datetime import datetime, timedelta

from hookline.clock import get_current_time

# Far longer than the session idle timeout. A phone that was offline this long has to
# sign in and pull from zero, so it keeps no stale state of an omitted record.
RETENTION_PERIOD = timedelta(days=30)


def get_retention_cutoff() -> datetime:
    return get_current_time() - RETENTION_PERIOD
