"""The latest change sequences, which tell whether a pull has anything to send."""

from typing import NamedTuple

from sqlalchemy import case, func, select

from hookline.sync.models import AgentChangeSequence, ChangeCounter
from hookline.users.models import User

OWN_CHANGE_COLUMN = (
    select(AgentChangeSequence.value)
    .where(AgentChangeSequence.agent_id == User.id)
    .scalar_subquery()
)
# For a statement that joins a user to their company's counter.
VISIBLE_CHANGE_COLUMN = case(
    (User.role == "manager", ChangeCounter.value),
    else_=func.greatest(
        ChangeCounter.company_wide_value, func.coalesce(OWN_CHANGE_COLUMN, 0)
    ),
)


class LastSequences(NamedTuple):
    any_change: int
    company_wide_change: int
    visible_change: int
