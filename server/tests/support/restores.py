"""Start an epoch, and build the operations that follow a restore."""

from hookline.accounts.restores import start_epoch
from hookline.database import db
from hookline.models.change_log import ChangeCounter
from tests.support.operations import build_operation


def start_company_epoch(app, company):
    """Return the new epoch. The sessions stay live."""
    with app.app_context():
        start_epoch([company.id])
        return db.session.get_one(ChangeCounter, company.id).epoch


def build_resend(operation, previous_result="ok"):
    return operation | {"previous_result": previous_result}


def build_reinstated_hold(assignment_id, **fields):
    payload = {"assignment_id": assignment_id} | fields
    return build_operation("reinstated_holds", "create", assignment_id, payload)
