"""Run blocking calls outside the event loop of a gevent worker.

Pebble runs each heavy call in a process of its own, which returns its memory when it
exits. The processes come from multiprocessing's fork server, a spawned interpreter that
holds the application's modules and none of its connections.
"""

import gc
import logging
import multiprocessing
import os
import resource
import signal
import sys
import traceback
from collections.abc import Callable, Iterator
from concurrent.futures import Future, wait
from contextlib import ExitStack, contextmanager
from functools import partial
from pathlib import Path
from tempfile import gettempdir
from threading import BoundedSemaphore, Thread
from typing import TypeVar, TypeVarTuple

import filelock
import pebble
from gevent import get_hub, monkey

from hookline import limits
from hookline.api.errors import ServiceUnavailableError
from hookline.database import db
from hookline.keyed_hashes import compute_keyed_hash
from hookline.log_redaction import describe_error, install_log_redaction
from hookline.settings import get_settings

# Shorter than the app's 15-second request timeout, so that a phone gets the 503.
QUEUE_TIMEOUT_SECONDS = 10
# The fork server imports these once. Every child runs the imports of the main script,
# which in production is gunicorn's.
PRELOADED_MODULES = [
    "hookline.app",
    "hookline.documents.printing",
    "gunicorn.app.wsgiapp",
]

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

logger = logging.getLogger(__name__)
process_context = multiprocessing.get_context("forkserver")
process_context.set_forkserver_preload(PRELOADED_MODULES)
# A native lock. Under gevent, one of two threads that start processes at once can stall
# after it has connected to the fork server, which then serves no other request.
process_start_lock = monkey.get_original("_thread", "allocate_lock")()


class ResourceLimitError(ServiceUnavailableError):
    """A child process reached its timeout or failed to allocate memory."""


class ProcessPool:
    """The limits on one kind of child process, within one API worker."""

    def __init__(
        self,
        name: str,
        *,
        process_count: int,
        queue_length: int,
        timeout_seconds: float,
        max_memory_bytes: int | None = None,
        is_host_exclusive: bool = False,
    ) -> None:
        self.name = name
        self.timeout_seconds = timeout_seconds
        self.max_memory_bytes = max_memory_bytes
        self._is_host_exclusive = is_host_exclusive
        self._call_slots = BoundedSemaphore(process_count + queue_length)
        self._process_slots = BoundedSemaphore(process_count)

    @contextmanager
    def reserve_process(self) -> Iterator[None]:
        with ExitStack() as exit_stack:
            if not self._call_slots.acquire(blocking=False):
                logger.warning("%s: queue is full", self.name)
                raise ServiceUnavailableError(self.name)
            exit_stack.callback(self._call_slots.release)
            if not self._process_slots.acquire(timeout=QUEUE_TIMEOUT_SECONDS):
                logger.warning("%s: queued call timed out", self.name)
                raise ServiceUnavailableError(self.name)
            exit_stack.callback(self._process_slots.release)
            if self._is_host_exclusive:
                try:
                    exit_stack.enter_context(create_host_lock())
                except filelock.Timeout as error:
                    logger.warning("%s: another worker holds the lock", self.name)
                    raise ServiceUnavailableError(self.name) from error
            yield


def create_host_lock() -> filelock.BaseFileLock:
    """Return the lock that all workers of this deployment on this host share."""
    deployment_key = compute_keyed_hash(
        "host_lock", str(get_settings().media_directory)
    )
    path = Path(gettempdir()) / f"hookline-{deployment_key}.lock"
    return filelock.FileLock(path, timeout=QUEUE_TIMEOUT_SECONDS)


# Separate pools, so that no kind of work waits for another.
DOCUMENT_POOL = ProcessPool(
    "document rendering", process_count=2, queue_length=8, timeout_seconds=120
)
PHOTO_POOL = ProcessPool(
    "photo processing", process_count=1, queue_length=32, timeout_seconds=30
)
# A small spreadsheet or oversized JPEG can take hundreds of megabytes to decode.
LARGE_FILE_POOL = ProcessPool(
    "large file processing",
    process_count=1,
    queue_length=12,
    timeout_seconds=30,
    max_memory_bytes=limits.MAX_IMPORT_READER_MEMORY_BYTES,
    is_host_exclusive=True,
)


def run_in_thread_pool(
    function: Callable[[*Arguments], Result], *args: *Arguments
) -> Result:
    """Call a `function` that releases the GIL, such as scrypt, on a native thread."""
    # Without gevent, each request already has a native thread.
    if not monkey.is_module_patched("socket"):
        return function(*args)
    return get_hub().threadpool.apply(lambda: function(*args))


def run_in_child_process(
    function: Callable[[*Arguments], Result],
    *args: *Arguments,
    pool: ProcessPool = DOCUMENT_POOL,
) -> Result:
    """Call `function` in a process that has no Flask context or database.

    Its arguments, result and exceptions must be picklable. A full queue, a timeout, a
    crash or a lack of memory raises `ServiceUnavailableError`.
    """
    if db.session().in_transaction():
        raise RuntimeError(
            f"db.session must not be in a transaction during {pool.name}"
        )
    if multiprocessing.current_process().daemon:
        # A Celery pool process cannot have children, and runs only this job.
        return function(*args)
    with pool.reserve_process():
        try:
            # multiprocessing's pipes block, so a native thread reads and writes them.
            future = run_in_thread_pool(_run_process, partial(function, *args), pool)
        except (EOFError, MemoryError, OSError) as error:
            logger.error("%s: cannot start: %s", pool.name, describe_error(error))
            if isinstance(error, ChildProcessError):
                # multiprocessing cannot replace a fork server that gevent has reaped,
                # so this worker shuts down and gunicorn starts another.
                signal.raise_signal(signal.SIGTERM)
            raise ServiceUnavailableError(pool.name) from error
    try:
        return future.result()
    except (MemoryError, TimeoutError) as error:
        logger.warning("%s: %s", pool.name, describe_error(error))
        raise ResourceLimitError(pool.name) from error
    except pebble.ProcessExpired as error:
        logger.warning("%s: process exited with code %s", pool.name, error.exitcode)
        # Rust and GLib abort when an allocation fails.
        if error.exitcode == -signal.SIGABRT:
            raise ResourceLimitError(pool.name) from error
        raise ServiceUnavailableError(pool.name) from error


def _run_process(function: Callable[[], Result], pool: ProcessPool) -> Future[Result]:
    """Return the future of `function` once its process has exited."""
    decorate = pebble.concurrent.process(  # type: ignore[call-overload]  # its overload misnames `context`
        timeout=pool.timeout_seconds, context=process_context
    )
    start_process = decorate(_call_in_child)
    with process_start_lock:
        future: Future[Result] = start_process(function, pool.max_memory_bytes)
    wait([future])
    return future


def _call_in_child(
    function: Callable[[], Result], max_memory_bytes: int | None
) -> Result:
    # A full garbage collection would scan, and thereby copy, the preloaded modules.
    gc.freeze()
    Thread(target=_exit_with_parent, daemon=True).start()
    _restrict_error_output()
    # Only Linux enforces RLIMIT_AS.
    if max_memory_bytes and sys.platform == "linux":
        _limit_memory_growth(max_memory_bytes)
    try:
        return function()
    except Exception as error:
        # Pickling drops the traceback and keeps notes.
        error.add_note("".join(traceback.format_tb(error.__traceback__)))
        raise


def _exit_with_parent() -> None:
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)


def _restrict_error_output() -> None:
    """Keep only redacted log records: a warning, panic or core dump can quote input."""
    install_log_redaction()
    log_stream = os.fdopen(os.dup(sys.stderr.fileno()), "w")
    logging.getLogger("hookline").addHandler(logging.StreamHandler(log_stream))
    os.dup2(os.open(os.devnull, os.O_WRONLY), sys.stderr.fileno())
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))


def _limit_memory_growth(max_growth_bytes: int) -> None:
    page_count = int(Path("/proc/self/statm").read_text().split()[0])
    max_bytes = page_count * resource.getpagesize() + max_growth_bytes
    inherited_max_bytes, _ = resource.getrlimit(resource.RLIMIT_AS)
    if inherited_max_bytes == resource.RLIM_INFINITY or max_bytes < inherited_max_bytes:
        resource.setrlimit(resource.RLIMIT_AS, (max_bytes, max_bytes))
