"""Background jobs, run by Celery."""
