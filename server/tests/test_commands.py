import pytest
from sqlalchemy import select

from hookline.database import db
from hookline.models.accounts import Company, User
from tests.support.accounts import NEW_PASSWORD, get_sync_status, sign_in


def run_create_company(app, password=NEW_PASSWORD, **overrides):
    inputs = {
        "name": "Saguaro Recovery",
        "time_zone": "America/Phoenix",
        "display_name": "Kim Adair",
        "email": "kim@example.com",
        "phone": "(602) 555-0142",
        "username": "Kim",
    } | overrides
    typed_input = "\n".join([*inputs.values(), password, password, ""])
    return app.test_cli_runner().invoke(args="create-company", input=typed_input)


def test_created_manager_can_sign_in(app):
    run_create_company(app)

    user = sign_in(app, "kim", NEW_PASSWORD).json["user"]
    assert (user["role"], user["phone"]) == ("manager", "+16025550142")


def test_password_is_not_echoed(app):
    result = run_create_company(app)

    assert result.exit_code == 0
    assert NEW_PASSWORD not in result.output


def test_password_is_stored_as_a_scrypt_hash(app):
    run_create_company(app)

    with app.app_context():
        assert db.session.scalar(select(User.password_hash)).startswith("scrypt:")


@pytest.mark.parametrize("field", ["time_zone", "email", "phone", "password"])
def test_invalid_input_is_named(app, field):
    result = run_create_company(app, **{field: "invalid"})

    assert result.exit_code == 1
    assert f"Error: {field}: " in result.output


def test_duplicate_username_creates_no_company(app, company, agent):
    result = run_create_company(app, username=agent.username)

    assert "already in use: username" in result.output
    with app.app_context():
        assert db.session.scalars(select(Company.id)).all() == [company.id]


def test_revoke_sessions_signs_every_company_out(
    app, agent_client, foreign_manager_client
):
    app.test_cli_runner().invoke(args="revoke-sessions")

    assert get_sync_status(agent_client) == 401
    assert get_sync_status(foreign_manager_client) == 401
