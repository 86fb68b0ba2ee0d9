"""Fixtures for all server tests.

No application context stays open, so each request has its own database session, as
in production. Use `with app.app_context()` to read or change rows directly.
"""

import secrets

import flask_migrate
import pytest

from hookline.app import create_app
from hookline.database.base import db
from hookline.settings import Settings
from tests.support.database import create_temporary_database, delete_all_rows
from tests.support.factories import (
    create_company_fixture,
    create_signed_in_client,
    create_user_fixture,
)


@pytest.fixture(scope="session")
def migrated_app(tmp_path_factory):
    with create_temporary_database() as database_url:
        app = create_app(
            Settings(
                database_url=database_url,
                secret_key=secrets.token_urlsafe(),
                media_directory=tmp_path_factory.mktemp("media"),
            )
        )
        with app.app_context():
            flask_migrate.upgrade()
        yield app
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def app(migrated_app):
    yield migrated_app
    with migrated_app.app_context():
        delete_all_rows(db.engine)


@pytest.fixture
def company(app):
    return create_company_fixture(app)


@pytest.fixture
def manager(app, company):
    return create_user_fixture(app, company, "manager")


@pytest.fixture
def agent(app, company):
    return create_user_fixture(app, company, "agent")


@pytest.fixture
def other_agent(app, company):
    return create_user_fixture(app, company, "agent")


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def manager_client(app, manager):
    return create_signed_in_client(app, manager)


@pytest.fixture
def agent_client(app, agent):
    return create_signed_in_client(app, agent)


@pytest.fixture
def other_agent_client(app, other_agent):
    return create_signed_in_client(app, other_agent)
