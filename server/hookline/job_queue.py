"""Enqueue a job for the Celery workers."""

from collections.abc import Callable
from datetime import datetime

from flask import current_app
from kombu.exceptions import OperationalError

from hookline.api.errors import ServiceUnavailableError

Job = Callable[..., None]


def get_task_name(job: Job) -> str:
    return f"hookline.{job.__name__}"


def enqueue_job(job: Job, *arguments: str, expires_at: datetime) -> None:
    """Queue a call of `job`, which `jobs.py` must register.

    A call that has not succeeded by `expires_at` is discarded.
    """
    task = current_app.extensions["celery"].tasks[get_task_name(job)]
    try:
        task.apply_async(arguments, expires=expires_at)
    except OperationalError as error:
        current_app.logger.warning("job queue unavailable: %s", error)
        raise ServiceUnavailableError("the job queue") from error
