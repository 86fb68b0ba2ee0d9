"""Start the development server: `npm run dev:server`."""

import gc
import sys

# Under PYTHONDONTWRITEBYTECODE, every start would compile every library again.
sys.dont_write_bytecode = False
# At the default threshold, collections slow the imports and the seed.
gc.set_threshold(50_000)

try:
    from gevent import monkey

    # gunicorn's gevent worker also patches before it imports the application.
    monkey.patch_all()

    from dev.server.cli import run_dev_server
except ModuleNotFoundError as error:
    raise SystemExit(
        f"The Python module {error.name} is missing. Run: poetry -C server install"
    ) from None

run_dev_server()
