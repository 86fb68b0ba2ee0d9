"""Companies with generated accounts, which isolate the data of each test."""

import secrets

from pydantic import BaseModel
from werkzeug.security import generate_password_hash

from hookline.accounts.companies import create_company
from hookline.accounts.users import UserRecord
from hookline.api.schema_types import RequiredName
from hookline.models.accounts import Company, User, UserRole

# One PBKDF2 iteration minimizes CPU time; the product hashes with scrypt.
FAST_HASH_METHOD = "pbkdf2:sha256:1"


class GeneratedUserRequest(BaseModel):
    role: UserRole
    display_name: RequiredName | None = None


class GeneratedCompanyRequest(BaseModel):
    name: RequiredName = "Example Recovery"
    users: list[GeneratedUserRequest]


class GeneratedUser(UserRecord):
    password: str


class GeneratedCompany(BaseModel):
    company_id: str
    users: list[GeneratedUser]


def create_generated_company(request: GeneratedCompanyRequest) -> GeneratedCompany:
    password = f"password-1-{secrets.token_hex(6)}"
    users = [_build_user(user_request, password) for user_request in request.users]
    company = Company(name=request.name)
    create_company(company, users)
    return GeneratedCompany(
        company_id=company.id,
        users=[
            GeneratedUser(**dict(UserRecord.model_validate(user)), password=password)
            for user in users
        ],
    )


def _build_user(request: GeneratedUserRequest, password: str) -> User:
    suffix = secrets.token_hex(5)
    username = f"{request.role}-{suffix}"
    return User(
        username=username,
        display_name=request.display_name or f"{request.role.title()} {suffix[:4]}",
        email=f"{username}@example.com",
        # The area code 555 is unassigned.
        phone=f"+1555{2_000_000 + secrets.randbelow(8_000_000)}",
        role=request.role,
        password_hash=generate_password_hash(password, FAST_HASH_METHOD),
    )
