from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from hookline.database import Base, db


def test_migrations_build_the_schema_of_the_models(app):
    with app.app_context(), db.engine.connect() as connection:
        context = MigrationContext.configure(connection)
        differences = compare_metadata(context, Base.metadata)

    assert differences == []
