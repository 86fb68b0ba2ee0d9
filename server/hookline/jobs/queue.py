"""Hand a job to the Celery workers."""

from collections.abc import Callable
from datetime import datetime
from http import HTTPStatus

from flask import current_app
from kombu.exceptions import OperationalError

from hookline.api.errors import ApiError

Job = Callable[..., None]


def get_task_name(job: Job) -> str:
    return f"hookline.{job.__name__}"


def enqueue_job(job: Job, *arguments: str, expires_at: datetime) -> None:
    """Queue a call of `job`, which `jobs/celery_app.py` must register.

    A call that has not succeeded by `expires_at` is discarded.
    """
    task = current_app.extensions["celery"].tasks[get_task_name(job)]
    try:
        task.apply_async(arguments, expires=expires_at)
    except OperationalError as error:
        current_app.logger.warning("job queue unavailable: %s", error)
        raise ApiError(
            "service_unavailable",
            "the job queue is unavailable; retry the request",
            status=HTTPStatus.SERVICE_UNAVAILABLE,
        ) from error
