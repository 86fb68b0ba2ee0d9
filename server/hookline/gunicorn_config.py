"""gunicorn's configuration: `gunicorn --config python:hookline.gunicorn_config`.

Command-line options, such as `--bind` and `--workers`, override these values.
"""

import subprocess
import sys
from multiprocessing import forkserver

from hookline.settings import Settings, load_settings

wsgi_app = "hookline.wsgi:app"
# With threaded workers, each websocket would occupy a request thread.
worker_class = "gevent"
workers = 2
# A phone holds a websocket and up to two HTTP connections. At this limit a worker would
# accept no request at all, so it is far above the load at which pulls are shed.
worker_connections = 15_000
# Longer than the 60 seconds for which nginx keeps an idle upstream connection.
keepalive = 75
# Websockets never finish, so a restart waits this long: the app's request timeout.
graceful_timeout = 15
control_socket_disable = True


def on_starting(_arbiter: object) -> None:
    """Report invalid settings or a missing Pango once, before any worker starts."""
    load_settings(Settings)
    # In another process, because gevent must patch each worker before such imports.
    result = subprocess.run([sys.executable, "-c", "import weasyprint"], check=False)
    if result.returncode != 0:
        raise SystemExit("WeasyPrint cannot be imported; check that Pango is installed")


def post_worker_init(_worker: object) -> None:
    """Start the fork server now, so that no request waits for its imports."""
    forkserver.ensure_running()
