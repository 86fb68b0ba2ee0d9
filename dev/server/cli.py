"""Prepare the database and serve the API until SIGINT or SIGTERM."""

import logging
import signal
import socket
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import click
import flask_migrate
import gevent
from flask import Flask
from gevent.event import Event
from gevent.pool import Pool
from gevent.pywsgi import WSGIServer
from pydantic import SecretStr
from sqlalchemy import make_url, select
from sqlalchemy.exc import OperationalError

from dev.server.app import create_dev_app
from dev.server.background_jobs import run_background_jobs
from dev.server.database import create_database_if_missing, create_temporary_database
from dev.server.seed import seed_database
from dev.server.settings import DEV_SECRET_KEY, DevSettings
from hookline.database import db
from hookline.jobs import get_celery_app
from hookline.models.accounts import Company
from hookline.settings import Settings, load_settings

LOOPBACK_HOST = "127.0.0.1"


@click.command()
@click.option(
    "--temporary",
    "is_temporary",
    is_flag=True,
    help="Serve an empty database on loopback without rate limits; drop it on exit.",
)
@click.option("--seed", "needs_seed", is_flag=True, help="Seed a temporary database.")
@click.option(
    "--jobs/--no-jobs",
    "runs_jobs",
    default=True,
    help="Run background jobs. They use the real clock, not a request's Dev-Time.",
)
def run_dev_server(is_temporary: bool, needs_seed: bool, runs_jobs: bool) -> None:
    """Serve the Hookline API for development."""
    logging.basicConfig(format="%(message)s")
    logging.getLogger("dev").setLevel(logging.INFO)
    # A signal only sets the event, so none can interrupt a migration, the seed or the
    # removal of a temporary database.
    stop_event = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        gevent.signal_handler(signal_number, stop_event.set)

    dev_settings = load_settings(DevSettings)
    with ExitStack() as exit_stack:
        app = create_dev_app(prepare_storage(dev_settings, is_temporary, exit_stack))
        with app.app_context():
            flask_migrate.upgrade()
            is_empty = db.session.scalar(select(Company.id).limit(1)) is None
            if is_empty and (needs_seed or not is_temporary):
                click.echo("Seeding the database; a stop request waits for this.")
                seed_database()
        if runs_jobs:
            exit_stack.enter_context(run_background_jobs(get_celery_app(app)))
        host = LOOPBACK_HOST if is_temporary else dev_settings.api_host
        serve_requests(app, host, dev_settings.api_port, stop_event)


def prepare_storage(
    dev_settings: DevSettings, is_temporary: bool, exit_stack: ExitStack
) -> Settings:
    """Create the database and media directory, and return settings that name them."""
    url = make_url(dev_settings.database_url.get_secret_value())
    media_directory = dev_settings.media_directory.resolve()
    try:
        if is_temporary:
            url = exit_stack.enter_context(create_temporary_database(url))
            media_directory = Path(exit_stack.enter_context(TemporaryDirectory()))
        else:
            create_database_if_missing(url)
            media_directory.mkdir(parents=True, exist_ok=True)
    except OperationalError as error:
        raise click.ClickException(
            f"cannot open the database {url}: {error.orig}\n"
            "Start MySQL, or set DATABASE_URL in the environment or in .env."
        ) from error
    return Settings(
        database_url=SecretStr(url.render_as_string(hide_password=False)),
        secret_key=DEV_SECRET_KEY,
        media_directory=media_directory,
        redis_url=None,
        trusted_proxy_count=0,
        rate_limits_enabled=not is_temporary,
    )


def serve_requests(app: Flask, host: str, port: int, stop_event: Event) -> None:
    # With a pool, `stop` also ends open requests, which releases their table locks.
    server = WSGIServer((host, port), app, spawn=Pool(), log=None)
    try:
        server.start()
    except OSError as error:
        raise click.ClickException(
            f"cannot listen on {host}:{port}: {error.strerror}\n"
            "Stop the process that uses the port, or set API_PORT."
        ) from error
    # Nagle's algorithm would delay each response on a keep-alive connection by 40 ms.
    server.socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    click.echo(f"Hookline API listening on http://{host}:{server.server_port}")
    stop_event.wait()
    server.stop(timeout=0)
