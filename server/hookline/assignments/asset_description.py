"""Describe an assignment's asset in a few words."""

from hookline.assignments.schemas import AssignmentRecord
from hookline.models.assignments import Assignment


def describe_asset(assignment: Assignment | AssignmentRecord) -> str:
    """Return "2019 Ford F-150"; `asset_type` replaces an empty make and model."""
    name = " ".join(filter(None, [assignment.make, assignment.model]))
    if not name:
        is_other = assignment.asset_type == "other"
        name = "Asset" if is_other else assignment.asset_type.capitalize()
    return f"{assignment.year} {name}" if assignment.year else name
