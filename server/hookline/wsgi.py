"""The production application, for gunicorn and for `flask --app hookline.wsgi`."""

from hookline.app import create_app
from hookline.assignments.zip_centroids import preload_zip_centroids
from hookline.log_redaction import install_log_redaction
from hookline.settings import Settings, load_settings

app = create_app(load_settings(Settings))
preload_zip_centroids()
install_log_redaction()
