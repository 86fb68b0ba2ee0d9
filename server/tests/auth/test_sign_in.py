import pytest

from hookline.accounts import credentials, passwords
from hookline.database import db
from tests.support.accounts import WRONG_PASSWORD, sign_in
from tests.support.factories import (
    USER_PASSWORD,
    create_company_fixture,
    create_user_fixture,
)
from tests.support.statements import record_statements


def test_sign_in_returns_the_user_and_a_working_token(app, agent):
    body = sign_in(app, agent.username).json

    headers = {"Authorization": f"Bearer {body['token']}"}
    assert body["user"]["id"] == agent.id
    assert app.test_client().get("/sync?since=0", headers=headers).status_code == 200


def test_username_ignores_letter_case_and_outer_spaces(app, agent):
    assert sign_in(app, f" {agent.username.upper()} ").status_code == 200


def test_password_keeps_its_outer_spaces(app, agent):
    assert sign_in(app, agent.username, f" {USER_PASSWORD} ").status_code == 401


def test_accented_variant_of_a_username_is_unknown(app, agent):
    assert sign_in(app, agent.username.replace("a", "á")).status_code == 401


def test_wrong_password_and_unknown_username_get_the_same_response(app, agent):
    known_response = sign_in(app, agent.username, WRONG_PASSWORD)
    unknown_response = sign_in(app, "unknown", WRONG_PASSWORD)

    assert known_response.status_code == unknown_response.status_code == 401
    assert known_response.json == unknown_response.json
    assert known_response.json["code"] == "invalid_credentials"


def test_unknown_username_computes_one_scrypt_hash(app, monkeypatch):
    methods = []
    monkeypatch.setattr(
        passwords, "generate_password_hash", lambda _, method: methods.append(method)
    )

    sign_in(app, "unknown")

    assert methods == ["scrypt"]


def test_unknown_username_runs_as_many_statements_as_a_known_one(app, agent):
    with record_statements(app) as known_statements:
        sign_in(app, agent.username, WRONG_PASSWORD)
    with record_statements(app) as unknown_statements:
        sign_in(app, "unknown", WRONG_PASSWORD)

    assert len(unknown_statements) == len(known_statements)


def test_deactivated_user_with_the_right_password_gets_the_office_phone(app):
    company = create_company_fixture(app, office_phone="+16025550100")
    user = create_user_fixture(app, company, active=False)

    response = sign_in(app, user.username)

    assert (response.status_code, response.json["code"]) == (403, "account_deactivated")
    assert response.json["office_phone"] == "+16025550100"


def test_wrong_passwords_do_not_reveal_a_deactivated_account(app, company, frozen_time):
    user = create_user_fixture(app, company, active=False)

    deactivated_errors, unknown_errors = (
        [sign_in(app, username, WRONG_PASSWORD).json for _ in range(6)]
        for username in (user.username, "unknown")
    )

    assert deactivated_errors == unknown_errors


def test_right_password_never_locks_a_deactivated_account(app, company):
    user = create_user_fixture(app, company, active=False)

    assert {sign_in(app, user.username).status_code for _ in range(6)} == {403}


def test_no_connection_is_held_during_hashing(app, agent, monkeypatch):
    connection_counts = []
    monkeypatch.setattr(
        credentials,
        "verify_password",
        lambda *_: connection_counts.append(db.engine.pool.checkedout()),
    )

    sign_in(app, agent.username)

    assert connection_counts == [0]


def test_password_changed_during_hashing_creates_no_session(app, agent, monkeypatch):
    def change_password_and_match(*_):
        with db.engine.begin() as connection:
            connection.exec_driver_sql("UPDATE users SET password_hash = 'changed'")
        return True

    monkeypatch.setattr(credentials, "verify_password", change_password_and_match)

    assert sign_in(app, agent.username).status_code == 401


@pytest.mark.parametrize(
    ("username", "password", "expected_field"),
    [
        (" ", USER_PASSWORD, "username"),
        ("a" * 65, USER_PASSWORD, "username"),
        ("\ud83d", USER_PASSWORD, "username"),
        ("agent", "", "password"),
        ("agent", "a" * 129, "password"),
        ("agent", "\ud83d", "password"),
    ],
)
def test_invalid_input_names_its_field(app, username, password, expected_field):
    response = sign_in(app, username, password)

    assert response.status_code == 422
    assert list(response.json["fields"]) == [expected_field]
