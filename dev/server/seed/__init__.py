"""Fictional development data, written through the server's own services."""

from dev.server.seed.accounts import create_accounts
from dev.server.seed.clock import SeedClock
from dev.server.seed.data_files import load_assignments
from dev.server.seed.device import SeedDevice
from dev.server.seed.history import AssignmentHistory
from dev.server.seed.run_lists import create_run_lists


def seed_database() -> None:
    """Fill an empty database. Needs an application context."""
    clock = SeedClock()
    devices = {user.username: SeedDevice(user, clock) for user in create_accounts()}
    assignments = load_assignments()
    histories = [AssignmentHistory(assignment, devices) for assignment in assignments]
    for history in histories:
        history.create_assignment()
    # A run list accepts only assignments that are still Open or Located.
    for device in devices.values():
        if device.user.role == "agent":
            create_run_lists(device, assignments)
    for history in histories:
        history.replay_steps()
