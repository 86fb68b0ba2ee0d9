"""Two deployments, with different secret keys, on one Redis database."""

import secrets

import pytest
from redis import Redis

from hookline import rate_limits
from hookline.jobs import DEFAULT_QUEUE, get_celery_app
from tests.support.accounts import request_reset
from tests.support.processes import WAIT_TIMEOUT_SECONDS
from tests.support.redis_server import run_redis_server
from tests.support.settings import create_test_settings


@pytest.fixture
def redis_url(tmp_path):
    with run_redis_server(tmp_path) as server:
        yield server.url


@pytest.fixture
def apps(create_app_variant, redis_url, monkeypatch):
    monkeypatch.setattr(rate_limits, "CODE_RATE", "1 per hour")
    return [
        create_app_variant(
            redis_url=redis_url,
            secret_key=secrets.token_urlsafe(),
            rate_limits_enabled=True,
        )
        for _ in range(2)
    ]


def has_queued_job(app):
    with get_celery_app(app).connection_for_read() as connection:
        return connection.default_channel.basic_get(DEFAULT_QUEUE) is not None


def test_jobs_are_separate(apps):
    app, other_app = apps

    request_reset(app, "kim@example.com")

    assert not has_queued_job(other_app)
    assert has_queued_job(app)


def test_rate_limits_are_separate(apps):
    app, other_app = apps

    statuses = [
        request_reset(target_app, "kim@example.com").status_code
        for target_app in (app, app, other_app)
    ]

    assert statuses == [202, 429, 202]


def test_socket_events_use_separate_channels(apps, redis_url):
    with Redis.from_url(redis_url) as redis, redis.pubsub() as subscription:
        subscription.psubscribe("*")
        subscription.get_message(timeout=WAIT_TIMEOUT_SECONDS)

        for app in apps:
            app.extensions["socketio"].emit("changes_available")

        events = [subscription.get_message(timeout=WAIT_TIMEOUT_SECONDS) for _ in apps]

    assert events[0]["channel"] != events[1]["channel"]


@pytest.mark.parametrize(
    ("changes", "is_same_deployment"),
    [
        ({"database_url": "mysql+pymysql://api@localhost/hookline"}, True),
        ({"redis_url": "redis://localhost"}, True),
        ({"database_url": "mysql+pymysql://api@127.0.0.1/staging"}, False),
        ({"redis_url": "redis://127.0.0.1/1"}, False),
    ],
)
def test_namespace_ignores_only_host_names(tmp_path, changes, is_same_deployment):
    fields = {
        "database_url": "mysql+pymysql://api@127.0.0.1/hookline",
        "redis_url": "redis://127.0.0.1/0",
        "media_directory": tmp_path,
    }

    namespace = create_test_settings(**fields).get_redis_namespace()
    other_namespace = create_test_settings(**fields | changes).get_redis_namespace()

    assert (namespace == other_namespace) == is_same_deployment
