"""Fictional development data, written through the server's own services."""

import multiprocessing
from collections.abc import Iterator
from contextlib import contextmanager

from dev.server.seed.accounts import MANAGER_USERNAME, create_accounts
from dev.server.seed.assignments import create_assignments
from dev.server.seed.clients import create_clients
from dev.server.seed.clock import SeedClock
from dev.server.seed.data_files import PROFILES, load_assignments
from dev.server.seed.device import SeedDevice
from dev.server.seed.history import AssignmentHistory
from dev.server.seed.lots import store_recovered_vehicles
from dev.server.seed.run_lists import create_run_lists
from dev.server.seed.zones import create_zones
from hookline.accounts.jurisdiction_rules import save_rule

# A rule schedules notices for the tows that follow it. Earlier ones would be overdue.
FIRST_CASE_NUMBER_WITH_NOTICES = "27-01083"


@contextmanager
def disable_child_processes() -> Iterator[None]:
    """In a daemon process, `run_in_child_process` calls its function directly.

    Starting the fork server for the seed's one attachment would take seconds.
    """
    process = multiprocessing.current_process()
    was_daemon, process.daemon = process.daemon, True
    try:
        yield
    finally:
        process.daemon = was_daemon


@disable_child_processes()
def seed_database() -> None:
    """Fill an empty database. Needs an application context."""
    clock = SeedClock()
    devices = {user.username: SeedDevice(user, clock) for user in create_accounts()}
    create_clients(devices[MANAGER_USERNAME].user)
    create_zones(devices)
    assignments = load_assignments()
    create_assignments(assignments, devices)
    # A run list accepts only assignments that are still Open or Located.
    for device in devices.values():
        if device.user.role == "agent":
            create_run_lists(device, assignments)
    for assignment in assignments:
        if assignment.fields.case_number == FIRST_CASE_NUMBER_WITH_NOTICES:
            for state_code, rule in PROFILES["jurisdiction_rules"].items():
                save_rule(devices[MANAGER_USERNAME].user, state_code, rule)
        if assignment.history:
            AssignmentHistory(assignment, devices).replay_steps()
    store_recovered_vehicles(devices)
