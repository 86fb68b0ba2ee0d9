"""Write a migration for the models' changes: `npm run generate:migration`."""

from contextlib import ExitStack

import click
import flask_migrate

from dev.server.cli import prepare_storage
from dev.server.settings import DevSettings
from hookline.app import create_app
from hookline.settings import load_settings


@click.command()
@click.argument("message")
def generate_migration(message: str) -> None:
    """Compare the models with a temporary database that the migrations built."""
    with ExitStack() as exit_stack:
        settings = prepare_storage(
            load_settings(DevSettings), is_temporary=True, exit_stack=exit_stack
        )
        with create_app(settings).app_context():
            flask_migrate.upgrade()
            flask_migrate.migrate(message=message)


if __name__ == "__main__":
    generate_migration()
