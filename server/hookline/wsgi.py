"""The production application, for gunicorn and for `flask --app hookline.wsgi`."""

import gc

from hookline.app import create_app
from hookline.assignments.address_parsing import load_zip_codes
from hookline.log_redaction import install_log_redaction
from hookline.settings import Settings, load_settings

app = create_app(load_settings(Settings))
# Otherwise the first lookup would load the data under a company lock.
load_zip_codes()
# A full garbage collection stops every request, and need not scan the loaded modules.
gc.collect()
gc.freeze()
install_log_redaction()
