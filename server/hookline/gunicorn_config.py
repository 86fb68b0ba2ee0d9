"""gunicorn's configuration: `gunicorn --config python:hookline.gunicorn_config`.

Command-line options, such as `--bind` and `--workers`, override these values.
"""

from multiprocessing import forkserver

from hookline.settings import Settings, load_settings

wsgi_app = "hookline.wsgi:app"
# With threaded workers, each websocket would occupy a request thread.
worker_class = "gevent"
workers = 2
# A phone holds one websocket and one HTTP connection.
worker_connections = 2000
# Longer than the 60 seconds for which nginx keeps an idle upstream connection.
keepalive = 75
# Websockets never finish, so a restart waits this long: the app's request timeout.
graceful_timeout = 15
control_socket_disable = True


def on_starting(_arbiter: object) -> None:
    """Report invalid settings once, before any worker starts."""
    load_settings(Settings)


def post_worker_init(_worker: object) -> None:
    """Start the fork server now, so that no request waits for its imports."""
    forkserver.ensure_running()
