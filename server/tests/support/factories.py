"""Rows that tests create directly, without the API."""

from itertools import count

from werkzeug.security import generate_password_hash

from hookline.access.sessions import create_session_token
from hookline.accounts.companies import create_company
from hookline.accounts.users import add_user
from hookline.changes.transaction import begin_company_transaction
from hookline.models.accounts import Company, User

USER_PASSWORD = "fixture-password-1"
# One PBKDF2 iteration minimizes CPU time; production hashes use scrypt.
USER_PASSWORD_HASH = generate_password_hash(USER_PASSWORD, "pbkdf2:sha256:1")

user_numbers = count(1)


def create_company_fixture(app, **fields):
    company = Company(**{"name": "Fixture Recovery"} | fields)
    with app.app_context():
        create_company(company, users=[])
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
        add_user(transaction, user)
    return user


def create_signed_in_client(app, user):
    with app.app_context():
        token = create_session_token(user)
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client
