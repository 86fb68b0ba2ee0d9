"""Keep CPU-bound work from stalling the other requests of a gevent worker."""

from collections.abc import Callable
from typing import ParamSpec, TypeVar

from gevent import get_hub, monkey

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def run_in_thread_pool(
    function: Callable[Parameters, Result],
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> Result:
    """Call `function` on a native thread; it has no Flask context or database there.

    Outside gevent each request already has its own thread, so the call is direct.
    """
    if not monkey.is_module_patched("socket"):
        return function(*args, **kwargs)
    return get_hub().threadpool.apply(lambda: function(*args, **kwargs))
