"""Rows that tests create directly, without the API."""

from itertools import count

from werkzeug.security import generate_password_hash

from hookline.auth.sessions import create_session_token
from hookline.companies.models import Company
from hookline.database.base import db
from hookline.database.column_types import generate_id
from hookline.database.transaction import begin_transaction
from hookline.sync.company_transaction import begin_company_transaction
from hookline.sync.models import ChangeCounter
from hookline.users.models import User

USER_PASSWORD = "fixture-password-1"
# One iteration keeps the suite quick; production hashes use scrypt.
USER_PASSWORD_HASH = generate_password_hash(USER_PASSWORD, "pbkdf2:sha256:1")

user_numbers = count(1)


def create_company_fixture(app, **fields):
    defaults = {"id": generate_id(), "name": "Fixture Recovery", "change_sequence": 1}
    company = Company(**defaults | fields)
    with app.app_context(), begin_transaction():
        db.session.add_all([company, ChangeCounter(company_id=company.id, value=1)])
    return company


def create_user_fixture(app, company, role="agent", **fields):
    number = next(user_numbers)
    defaults = {
        "username": f"{role}{number}",
        "display_name": f"{role.title()} {number}",
        "email": f"{role}{number}@example.com",
        "phone": f"+1480555{number % 10_000:04}",
        "password_hash": USER_PASSWORD_HASH,
    }
    user = User(company_id=company.id, role=role, **defaults | fields)
    with app.app_context(), begin_company_transaction(company.id) as transaction:
        db.session.add(user)
        transaction.mark_changed(user)
    return user


def create_signed_in_client(app, user):
    with app.app_context():
        token = create_session_token(user)
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client
