"""Create the assignments in one batch for each day, as clients send them."""

from itertools import groupby

from dev.server.seed.accounts import MANAGER_USERNAME
from dev.server.seed.addresses import enqueue_addresses
from dev.server.seed.clock import OFFICE_HOUR
from dev.server.seed.contacts import enqueue_contacts, set_appointment
from dev.server.seed.data_files import SeedAssignment
from dev.server.seed.device import SeedDevice

LATEST_BATCH_AGE_MINUTES = 185


def create_assignments(
    assignments: list[SeedAssignment], devices: dict[str, SeedDevice]
) -> None:
    manager_device = devices[MANAGER_USERNAME]
    for age_days, batch in groupby(assignments, lambda assignment: assignment.age_days):
        if age_days:
            manager_device.clock.set_days_ago(age_days, OFFICE_HOUR)
        else:
            manager_device.clock.set_minutes_ago(LATEST_BATCH_AGE_MINUTES)
        for assignment in batch:
            if assignment.agent_username:
                assignment.fields.agent_id = devices[assignment.agent_username].user.id
            set_appointment(assignment, manager_device)
            manager_device.enqueue_create(
                "assignments", assignment.fields, assignment.id
            )
            enqueue_addresses(assignment, manager_device)
            enqueue_contacts(assignment, manager_device)
        manager_device.flush_queue()
