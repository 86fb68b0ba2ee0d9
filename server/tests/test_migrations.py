from unittest.mock import patch

import flask_migrate
import pymysql
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from hookline.database import Base, db


def test_migrations_build_the_schema_of_the_models(app):
    with app.app_context(), db.engine.connect() as connection:
        context = MigrationContext.configure(connection)
        differences = compare_metadata(context, Base.metadata)

    assert differences == []


def test_migrations_connect_without_a_read_timeout(create_app_variant):
    with (
        create_app_variant().app_context(),
        patch.object(pymysql, "connect", wraps=pymysql.connect) as connect,
    ):
        flask_migrate.upgrade()

    assert "read_timeout" not in connect.call_args.kwargs
