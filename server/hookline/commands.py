"""The operator's `flask` commands."""

import click
import flask_migrate
from flask.cli import with_appcontext
from pydantic import ValidationError

from hookline.accounts.companies import create_company
from hookline.accounts.field_types import NewPassword, Username
from hookline.accounts.passwords import hash_password
from hookline.accounts.restores import finish_restore
from hookline.accounts.revocation import revoke_all_sessions
from hookline.accounts.users import ContactDetails, DuplicateValueError
from hookline.api.errors import convert_validation_error
from hookline.api.schema_types import RequiredName
from hookline.assignments.locality_types import TimeZoneName
from hookline.health.commands import run_send_test_messages
from hookline.models.accounts import DEFAULT_TIME_ZONE, Company, User


class CreateCompanyOptions(ContactDetails):
    name: RequiredName
    time_zone: TimeZoneName
    username: Username
    password: NewPassword


@click.command("create-company")
@click.option("--name", prompt="Company name")
@click.option("--time-zone", prompt="Time zone", default=DEFAULT_TIME_ZONE)
@click.option("--display-name", prompt="Manager's name")
@click.option("--email", prompt="Manager's e-mail address")
@click.option("--phone", prompt="Manager's mobile number")
@click.option("--username", prompt="Manager's username")
@with_appcontext
def run_create_company(**arguments: str) -> None:
    """Create a company and its first manager."""
    # Not an option, which would leave it in the shell history and the process list.
    password = click.prompt("Password", hide_input=True, confirmation_prompt=True)
    try:
        options = CreateCompanyOptions(**arguments, password=password)
    except ValidationError as error:
        raise click.ClickException(str(convert_validation_error(error))) from error

    manager = User(
        username=options.username,
        display_name=options.display_name,
        email=options.email,
        phone=options.phone,
        role="manager",
        password_hash=hash_password(options.password),
    )
    company = Company(name=options.name, time_zone=options.time_zone)
    try:
        create_company(company, [manager])
    except DuplicateValueError as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"Created {company.name} with the manager {manager.username}.")


@click.command("revoke-sessions")
@with_appcontext
def run_revoke_sessions() -> None:
    """Sign every user out."""
    click.echo(f"Sessions revoked: {revoke_all_sessions()}")


@click.command("finish-restore")
@with_appcontext
def run_finish_restore() -> None:
    """Migrate a restored database, sign every user out, and start a new epoch."""
    flask_migrate.upgrade()
    finish_restore()
    click.echo("Start the server, then have a manager of each company open Dispatch.")


COMMANDS = [
    run_create_company,
    run_finish_restore,
    run_revoke_sessions,
    run_send_test_messages,
]
