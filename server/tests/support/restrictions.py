"""Read and clear restrictions through the API."""

from tests.support.operations import build_assignment_update, build_clearance
from tests.support.sync import fetch_assignment

OTHER_VIN = "1FTFW1E50KFA00017"


def get_restriction_state(client, assignment_id):
    """Return the status, followed by the kind of each active restriction."""
    assignment = fetch_assignment(client, assignment_id)
    rows = assignment["assignment_restrictions"]
    return [
        assignment["status"],
        *(row["kind"] for row in rows if not row["cleared_at"]),
    ]


def build_current_update(client, assignment_id, **changes):
    version = fetch_assignment(client, assignment_id)["version"]
    return build_assignment_update(assignment_id, version, **changes)


def build_first_clearance(client, assignment_id, **fields):
    assignment = fetch_assignment(client, assignment_id)
    restriction_id = assignment["assignment_restrictions"][0]["id"]
    return build_clearance(
        assignment_id, restriction_id, assignment["version"], **fields
    )
