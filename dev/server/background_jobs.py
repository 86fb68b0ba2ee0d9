"""Run the Celery worker and scheduler inside the server's process."""

from collections.abc import Iterator
from contextlib import contextmanager

import gevent
from celery import Celery
from celery.beat import Scheduler, Service

from hookline.health.texts import (
    record_default_queue_heartbeat,
    record_hold_queue_heartbeat,
)
from hookline.job_queue import get_task_name

BROKER_POLL_INTERVAL_SECONDS = 0.1


@contextmanager
def run_background_jobs(celery: Celery) -> Iterator[None]:
    """The jobs end with the block, so that none runs on a dropped database."""
    celery.set_default()
    celery.conf.broker_transport_options = {
        "polling_interval": BROKER_POLL_INTERVAL_SECONDS
    }
    # The scheduler waits one interval before its first heartbeat.
    for job in (record_default_queue_heartbeat, record_hold_queue_heartbeat):
        celery.tasks[get_task_name(job)].apply()
    worker = celery.WorkController(
        pool_cls="solo",
        without_gossip=True,
        without_heartbeat=True,
        without_mingle=True,
    )
    scheduler = Service(celery, scheduler_cls=Scheduler)
    worker_greenlet = gevent.spawn(worker.start)
    scheduler_greenlet = gevent.spawn(scheduler.start)
    try:
        yield
    finally:
        gevent.killall([worker_greenlet, scheduler_greenlet])
