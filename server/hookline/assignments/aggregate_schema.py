"""The assignment aggregate: the unit in which an assignment syncs."""

from hookline.assignments.schemas import AssignmentRecord
from hookline.attempts.schemas import AttemptRecord
from hookline.condition_reports.schemas import ConditionReportRecord
from hookline.confirmations.schemas import AssignmentConfirmationRecord
from hookline.photos.schemas import PhotoRecord
from hookline.police_notifications.schemas import PoliceNotificationRecord
from hookline.recoveries.schemas import RecoveryRecord
from hookline.signatures.schemas import SignatureRecord
from hookline.timeline.schemas import StatusEventRecord, TimelineNoteRecord
from hookline.tow_events.schemas import TowEventRecord
from hookline.vin_verifications.schemas import VinVerificationRecord


class AssignmentAggregate(AssignmentRecord):
    """Each list is in the order that the server received it, oldest first."""

    status_events: list[StatusEventRecord]
    timeline_notes: list[TimelineNoteRecord]
    attempts: list[AttemptRecord]
    photos: list[PhotoRecord]
    condition_reports: list[ConditionReportRecord]
    signatures: list[SignatureRecord]
    recovery: RecoveryRecord | None
    assignment_confirmations: list[AssignmentConfirmationRecord]
    tow_events: list[TowEventRecord]
    vin_verifications: list[VinVerificationRecord]
    police_notifications: list[PoliceNotificationRecord]
