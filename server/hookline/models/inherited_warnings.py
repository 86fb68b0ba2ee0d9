"""The objections and threats of an assignment's predecessors."""

from sqlalchemy.orm import Mapped

from hookline.models.children import AssignmentChild, create_child_table_args
from hookline.models.columns import (
    AddressColumn,
    IdColumn,
    NoteColumn,
    TimestampColumn,
)
from hookline.models.incidents import IncidentType


class InheritedWarning(AssignmentChild):
    """A copy of an incident, for phones that never receive the predecessor."""

    __tablename__ = "inherited_warnings"
    __table_args__ = create_child_table_args()

    incident_type: Mapped[IncidentType]
    description: Mapped[NoteColumn]
    at: Mapped[TimestampColumn]
    location_text: Mapped[AddressColumn]
    # The incident's author.
    created_by: Mapped[IdColumn]
