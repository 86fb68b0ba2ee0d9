"""Create assignments, singly or in bulk."""

from collections.abc import Mapping

from sqlalchemy import insert

from hookline.assignments.models import Assignment
from hookline.assignments.revisions import record_first_revisions
from hookline.assignments.schemas import AssignmentPayload
from hookline.assignments.zip_centroids import find_zip_centroid
from hookline.clock import get_current_time
from hookline.database.base import db
from hookline.sync.change_context import ChangeContext


def create_assignments(
    context: ChangeContext, payloads_by_id: Mapping[str, AssignmentPayload]
) -> None:
    """Insert Open assignments. The caller has checked case numbers and agents.

    No ORM objects are built, because they would double an import's lock time.
    """
    if not payloads_by_id:
        return
    now = get_current_time()
    rows = []
    for assignment_id, payload in payloads_by_id.items():
        zip_lat, zip_lng = find_zip_centroid(payload.address)
        rows.append(
            {
                **payload.model_dump(),
                "id": assignment_id,
                "company_id": context.user.company_id,
                "zip_lat": zip_lat,
                "zip_lng": zip_lng,
                "created_at": now,
                "updated_at": now,
                "updated_by": context.user.id,
                "change_sequence": context.transaction.allocate_sequence(
                    payload.agent_id
                ),
            }
        )
    db.session.flush()
    db.session.connection().execute(insert(Assignment), rows)
    record_first_revisions(context, payloads_by_id.keys())
