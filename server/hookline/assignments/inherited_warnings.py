"""Copy objections and threats to the successors of their assignment."""

from datetime import datetime

from hookline.assignments.children import add_child, find_child
from hookline.assignments.schemas import ChildRecord
from hookline.assignments.successors import list_descendants
from hookline.changes.transaction import ChangeContext
from hookline.models.assignments import Assignment
from hookline.models.incidents import Incident, IncidentType
from hookline.models.inherited_warnings import InheritedWarning

WARNING_TYPES: tuple[IncidentType, ...] = ("objection", "threat")
# Bounds what a chain of successors accumulates.
MAX_COPIES_PER_TYPE = 20


class InheritedWarningRecord(ChildRecord):
    incident_type: IncidentType
    description: str
    at: datetime
    location_text: str
    created_by: str


def build_warning(source: Incident | InheritedWarning) -> InheritedWarning:
    address_id = source.address_id if isinstance(source, Incident) else None
    address = find_child(source.assignment.assignment_addresses, address_id)
    return InheritedWarning(
        incident_type=source.incident_type,
        description=source.description,
        at=source.at,
        location_text=address.address_text if address else source.location_text,
        created_by=source.created_by,
    )


def inherit_warnings(
    context: ChangeContext, predecessor: Assignment, successor: Assignment
) -> None:
    sources: list[Incident | InheritedWarning] = [
        *predecessor.inherited_warnings,
        *predecessor.incidents,
    ]
    for incident_type in WARNING_TYPES:
        matches = [row for row in sources if row.incident_type == incident_type]
        for source in matches[-MAX_COPIES_PER_TYPE:]:
            add_child(context, successor, build_warning(source))


def propagate_warning(context: ChangeContext, incident: Incident) -> None:
    """Copy an incident that has arrived after its assignment was reopened."""
    if incident.incident_type in WARNING_TYPES:
        for successor in list_descendants(incident.assignment):
            add_child(context, successor, build_warning(incident))
