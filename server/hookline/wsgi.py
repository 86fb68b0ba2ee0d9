"""The production application, for gunicorn and for `flask --app hookline.wsgi`."""

import gc

from hookline.app import create_app
from hookline.assignments.zip_centroids import load_centroid
from hookline.log_redaction import install_log_redaction
from hookline.settings import Settings, load_settings

app = create_app(load_settings(Settings))
# The first lookup loads the ZIP code data, which must not occur under a company lock.
load_centroid("10001")
# A full garbage collection stops every request, and need not scan the loaded modules.
gc.collect()
gc.freeze()
install_log_redaction()
