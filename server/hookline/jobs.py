"""The Celery application: its broker, tasks and schedule."""

from datetime import timedelta
from functools import wraps

from celery import Celery
from celery.exceptions import SoftTimeLimitExceeded
from flask import Flask
from kombu import Queue
from sqlalchemy.exc import OperationalError

from hookline.accounts.invitation_delivery import deliver_invitation
from hookline.accounts.invitations import purge_expired_invitations
from hookline.accounts.lockout import purge_unknown_usernames
from hookline.accounts.password_reset import issue_reset_codes, purge_reset_codes
from hookline.accounts.revocation import purge_expired_sessions
from hookline.audit_exports.maintenance import (
    STALL_SCAN_INTERVAL,
    purge_audit_exports,
    restart_stalled_audit_exports,
)
from hookline.audit_exports.steps import advance_audit_export
from hookline.client_updates.automatic import TOW_EMAIL_SCAN_INTERVAL, scan_tow_emails
from hookline.client_updates.schedule import DUE_UPDATE_SCAN_INTERVAL, scan_due_updates
from hookline.client_updates.sending import (
    QUEUED_EMAIL_SCAN_INTERVAL,
    scan_queued_emails,
    send_client_email,
)
from hookline.health.texts import (
    HEARTBEAT_INTERVAL,
    record_default_queue_heartbeat,
    record_hold_queue_heartbeat,
)
from hookline.hold_alerts.manager_escalation import (
    MANAGER_SCAN_INTERVAL,
    scan_overdue_alerts,
    send_manager_sms,
)
from hookline.hold_alerts.sms_escalation import (
    SCAN_INTERVAL,
    scan_hold_alerts,
    send_hold_alert_sms,
    send_hold_release_sms,
)
from hookline.hold_alerts.tow_request_sms import (
    TOW_REQUEST_SCAN_INTERVAL,
    scan_tow_requests,
    send_tow_request_sms,
)
from hookline.hold_links.emails import EMAIL_SCAN_INTERVAL, scan_client_holds
from hookline.imports.staging import purge_expired_imports
from hookline.job_queue import Job, get_task_name
from hookline.media.pending_uploads import purge_abandoned_uploads
from hookline.messaging.delivery import deliver_message
from hookline.messaging.senders import DeliveryError
from hookline.settings import REDIS_TIMEOUT_SECONDS, Settings
from hookline.shifts import POSITION_PURGE_INTERVAL, purge_off_shift_positions
from hookline.towing.tow_requests import EXPIRY_SCAN_INTERVAL, expire_tow_requests

PURGE_INTERVAL = timedelta(hours=1)
# Discards the runs that accumulate while no worker is running.
SCHEDULED_JOB_EXPIRY_SECONDS = 60
MAX_RETRY_COUNT = 60
MAX_RETRY_DELAY_SECONDS = 60
QUEUED_JOB_TIMEOUT_SECONDS = 45
# A killed worker's jobs are queued again after this. It exceeds a retry's delay plus
# its timeout, or a live worker's job would run twice.
VISIBILITY_TIMEOUT_SECONDS = 180
# A pool process is replaced after a job that leaves it larger. It has about 230 MB
# after its first PDFs, so a lower limit would replace it after each one.
MAX_POOL_PROCESS_KILOBYTES = 280_000

DEFAULT_QUEUE = "default"
HOLD_TEXT_QUEUE = "hold_texts"
# These have their own worker, so that no other job can delay them.
HOLD_TEXT_JOBS: list[Job] = [
    record_hold_queue_heartbeat,
    scan_hold_alerts,
    scan_overdue_alerts,
    scan_tow_requests,
    send_hold_alert_sms,
    send_hold_release_sms,
    send_manager_sms,
    send_tow_request_sms,
]

QUEUED_JOBS: list[Job] = [
    advance_audit_export,
    deliver_invitation,
    deliver_message,
    issue_reset_codes,
    send_client_email,
    send_hold_alert_sms,
    send_hold_release_sms,
    send_manager_sms,
    send_tow_request_sms,
]
SCHEDULED_JOB_INTERVALS: dict[Job, timedelta] = {
    expire_tow_requests: EXPIRY_SCAN_INTERVAL,
    purge_abandoned_uploads: PURGE_INTERVAL,
    purge_audit_exports: PURGE_INTERVAL,
    purge_expired_imports: PURGE_INTERVAL,
    purge_expired_invitations: PURGE_INTERVAL,
    purge_expired_sessions: PURGE_INTERVAL,
    purge_off_shift_positions: POSITION_PURGE_INTERVAL,
    purge_reset_codes: PURGE_INTERVAL,
    purge_unknown_usernames: PURGE_INTERVAL,
    record_default_queue_heartbeat: HEARTBEAT_INTERVAL,
    record_hold_queue_heartbeat: HEARTBEAT_INTERVAL,
    restart_stalled_audit_exports: STALL_SCAN_INTERVAL,
    scan_client_holds: EMAIL_SCAN_INTERVAL,
    scan_due_updates: DUE_UPDATE_SCAN_INTERVAL,
    scan_hold_alerts: SCAN_INTERVAL,
    scan_overdue_alerts: MANAGER_SCAN_INTERVAL,
    scan_queued_emails: QUEUED_EMAIL_SCAN_INTERVAL,
    scan_tow_emails: TOW_EMAIL_SCAN_INTERVAL,
    scan_tow_requests: TOW_REQUEST_SCAN_INTERVAL,
}


def register_jobs(app: Flask, settings: Settings) -> None:
    celery = Celery("hookline", set_as_current=False)
    celery.conf.update(
        broker_url=settings.get_redis_url() or "memory://localhost",
        broker_connection_max_retries=None,
        # A request that cannot queue its job fails at once, and the user retries.
        task_publish_retry=False,
        broker_transport_options={
            "max_retries": 0,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "global_keyprefix": f"{settings.get_redis_namespace()}:",
            "visibility_timeout": VISIBILITY_TIMEOUT_SECONDS,
            # Checks that timeout every 10 seconds, instead of every 100.
            "unacked_restore_throttle": 1,
        },
        task_default_queue=DEFAULT_QUEUE,
        # A worker that is started without --queues consumes both.
        task_queues=[
            Queue(name, routing_key=name) for name in (DEFAULT_QUEUE, HOLD_TEXT_QUEUE)
        ],
        task_routes={get_task_name(job): HOLD_TEXT_QUEUE for job in HOLD_TEXT_JOBS},
        # A job stays in Redis until it ends, and is received only when it can start.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
        worker_max_memory_per_child=MAX_POOL_PROCESS_KILOBYTES,
        task_ignore_result=True,
    )
    for job in QUEUED_JOBS:
        celery.task(
            name=get_task_name(job),
            shared=False,
            autoretry_for=(DeliveryError, OperationalError, SoftTimeLimitExceeded),
            soft_time_limit=QUEUED_JOB_TIMEOUT_SECONDS,
            max_retries=MAX_RETRY_COUNT,
            retry_backoff=True,
            retry_backoff_max=MAX_RETRY_DELAY_SECONDS,
        )(_wrap_in_app_context(app, job))
    for job, interval in SCHEDULED_JOB_INTERVALS.items():
        name = get_task_name(job)
        celery.task(name=name, shared=False)(_wrap_in_app_context(app, job))
        celery.conf.beat_schedule[name] = {
            "task": name,
            "schedule": interval,
            "options": {"expires": SCHEDULED_JOB_EXPIRY_SECONDS},
        }
    app.extensions["celery"] = celery


def get_celery_app(app: Flask) -> Celery:
    celery: Celery = app.extensions["celery"]
    return celery


def _wrap_in_app_context(app: Flask, job: Job) -> Job:
    @wraps(job)
    def run_job(*arguments: str) -> None:
        with app.app_context():
            job(*arguments)

    return run_job
