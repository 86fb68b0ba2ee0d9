"""Keep CPU-bound work from stalling the other requests of a gevent worker.

The work has no Flask context or database. Outside gevent each request already has its
own thread, so the call is direct.
"""

import traceback
from collections.abc import Callable
from functools import partial
from typing import ParamSpec, Protocol, TypeVar

import gipc
from gevent import Timeout, get_hub, monkey
from gevent.lock import BoundedSemaphore

MAX_CHILD_PROCESS_COUNT = 2
CHILD_PROCESS_TIMEOUT_SECONDS = 120

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

child_process_slots = BoundedSemaphore(MAX_CHILD_PROCESS_COUNT)


class PipeWriter(Protocol):
    def put(self, value: object, /) -> None: ...


def run_in_thread_pool(
    function: Callable[Parameters, Result],
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> Result:
    """Call a `function` that releases the GIL, such as scrypt, on a native thread."""
    if not monkey.is_module_patched("socket"):
        return function(*args, **kwargs)
    return get_hub().threadpool.apply(lambda: function(*args, **kwargs))


def run_in_child_process(
    function: Callable[Parameters, Result],
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> Result:
    """Call a `function` that holds the GIL. All that goes in or out must be picklable.

    On a thread it would delay each socket call of the worker by the GIL's switch
    interval, and its peak memory would stay with the worker.
    """
    if not monkey.is_module_patched("socket"):
        return function(*args, **kwargs)
    timeout_error = TimeoutError(
        f"{function.__name__} took over {CHILD_PROCESS_TIMEOUT_SECONDS} seconds"
    )
    with child_process_slots, gipc.pipe() as (reader, writer):
        process = gipc.start_process(
            _send_outcome, (writer, partial(function, *args, **kwargs))
        )
        try:
            with Timeout(CHILD_PROCESS_TIMEOUT_SECONDS, timeout_error):
                outcome: Result | Exception = reader.get()
        finally:
            if process.is_alive():
                process.kill()
            process.join()
            process.close()
    if isinstance(outcome, Exception):
        raise outcome
    return outcome


def _send_outcome(writer: PipeWriter, function: Callable[[], object]) -> None:
    try:
        outcome = function()
    except Exception as error:  # noqa: BLE001 - the parent raises it
        # Pickling drops the traceback and keeps notes.
        error.add_note("".join(traceback.format_tb(error.__traceback__)))
        outcome = error
    writer.put(outcome)
