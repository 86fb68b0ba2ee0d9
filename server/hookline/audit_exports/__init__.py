"""Export one client's case files as a ZIP, on the Celery worker."""
