"""Who may read run lists."""

from sqlalchemy import Select, select

from hookline.run_lists.models import RunList
from hookline.users.models import User


def select_visible_run_lists(user: User) -> Select[RunList]:
    statement = select(RunList).where(RunList.company_id == user.company_id)
    if user.role == "manager":
        return statement
    return statement.where(RunList.agent_id == user.id)
