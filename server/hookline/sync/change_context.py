"""Who makes a change, and in which transaction."""

from dataclasses import dataclass

from hookline.sync.company_transaction import CompanyTransaction
from hookline.users.models import User


@dataclass
class ChangeContext:
    transaction: CompanyTransaction
    user: User
    # None for a change made outside the sync queue; it conflicts with every device.
    device_id: str | None = None
