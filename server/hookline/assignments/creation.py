"""Create assignments, singly or in bulk."""

from collections.abc import Mapping

from hookline.assignments.models import Assignment
from hookline.assignments.revisions import record_revision
from hookline.assignments.schemas import AssignmentPayload
from hookline.assignments.zip_centroids import find_zip_centroid
from hookline.clock import get_current_time
from hookline.database.base import db
from hookline.sync.change_context import ChangeContext


def create_assignments(
    context: ChangeContext, payloads_by_id: Mapping[str, AssignmentPayload]
) -> list[Assignment]:
    """Insert Open assignments. The caller has checked case numbers and agents."""
    assignments = []
    for assignment_id, payload in payloads_by_id.items():
        zip_lat, zip_lng = find_zip_centroid(payload.address)
        now = get_current_time()
        assignment = Assignment(
            **payload.model_dump(),
            id=assignment_id,
            company_id=context.user.company_id,
            zip_lat=zip_lat,
            zip_lng=zip_lng,
            created_at=now,
            updated_at=now,
            updated_by=context.user.id,
        )
        context.transaction.mark_changed(assignment)
        assignments.append(assignment)
    db.session.add_all(assignments)
    # Without relationships, a flush does not order inserts by foreign key.
    db.session.flush()
    for assignment in assignments:
        record_revision(context, assignment)
    return assignments
