"""Create the companies and users of dev/accounts.json."""

import json
from pathlib import Path

from werkzeug.security import generate_password_hash

from dev.server.seed.data_files import PROFILES
from hookline.accounts.companies import create_company
from hookline.accounts.storage_lots import StorageLotCreationRequest, add_lot
from hookline.models.accounts import Company, User

ACCOUNTS_PATH = Path(__file__).parents[2] / "accounts.json"
MANAGER_USERNAME = "d.price"
# These passwords are public, so a costly hash would only delay the first start.
HASH_METHOD = "scrypt:1024:8:1"


def create_accounts() -> list[User]:
    accounts = json.loads(ACCOUNTS_PATH.read_text("utf-8"))
    all_users = []
    for name, settings in PROFILES["companies"].items():
        users = [
            build_user(account) for account in accounts if account["company"] == name
        ]
        company = Company(name=name, **settings)
        for lot in PROFILES["storage_lots"].get(name, []):
            add_lot(company, StorageLotCreationRequest(**lot))
        create_company(company, users)
        all_users += users
    return all_users


def build_user(account: dict[str, str]) -> User:
    username = account["username"]
    return User(
        username=username,
        email=f"{username}@example.com",
        role=account["role"],
        password_hash=generate_password_hash(account["password"], HASH_METHOD),
        **PROFILES["users"][username],
    )
