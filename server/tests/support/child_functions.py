"""Functions for child processes, which cannot import a test module."""

import logging
import os
import resource
import signal
import warnings

import psutil

from hookline.media.images import process_image


def block_forever(*_arguments):
    signal.pause()


def print_pid_and_block():
    print(os.getpid(), flush=True)
    block_forever()


def kill_own_process(*_arguments):
    """Send the signal of the kernel's out-of-memory killer."""
    signal.raise_signal(signal.SIGKILL)


def list_socket_addresses():
    return [item.raddr for item in psutil.Process().net_connections("all")]


def report_invalid_number(text):
    warnings.warn(text, stacklevel=1)
    try:
        int(text)
    except ValueError:
        logging.getLogger("hookline.fixture").exception("parsing failed")


def process_image_with_free_memory(free_bytes, content):
    max_bytes = psutil.Process().memory_info().data + free_bytes
    resource.setrlimit(resource.RLIMIT_DATA, (max_bytes, max_bytes))
    return process_image(content)
