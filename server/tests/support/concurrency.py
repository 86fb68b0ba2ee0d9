"""Send requests concurrently."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(function, arguments):
    """Call `function` with each argument on its own thread; return the results."""
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))


def list_sorted_statuses(responses):
    return sorted(response.status_code for response in responses)
