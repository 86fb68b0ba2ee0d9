"""The assignment aggregate: the unit in which an assignment syncs."""

from hookline.assignments.address_operations import AddressRecord
from hookline.assignments.contacts import ContactRecord
from hookline.assignments.inherited_warnings import InheritedWarningRecord
from hookline.assignments.restriction_operations import RestrictionRecord
from hookline.assignments.schemas import AssignmentRecord
from hookline.assignments.status_transitions import StatusEventRecord
from hookline.assignments.timeline import TimelineNoteRecord
from hookline.attachments.service import AttachmentRecord
from hookline.evidence.attempts import AttemptRecord
from hookline.evidence.condition_reports import ConditionReportRecord
from hookline.evidence.photos import PhotoRecord
from hookline.evidence.signatures import SignatureRecord
from hookline.lots.custody_events import CustodyEventRecord
from hookline.lots.handovers import HandoverRecord
from hookline.lots.property_dispositions import PropertyDispositionRecord
from hookline.lots.property_items import PropertyInventoryRecord, PropertyItemRecord
from hookline.lots.release_authorizations import ReleaseAuthorizationRecord
from hookline.towing.confirmations import AssignmentConfirmationRecord
from hookline.towing.incidents import IncidentRecord
from hookline.towing.jurisdictions import TowJurisdictionRecord
from hookline.towing.notices import NoticeEventRecord, NoticeRecord
from hookline.towing.police_notifications import PoliceNotificationRecord
from hookline.towing.recoveries import RecoveryRecord
from hookline.towing.tow_events import TowEventRecord
from hookline.towing.tow_requests import TowRequestRecord
from hookline.towing.vin_verifications import VinVerificationRecord
from hookline.towing.voided_recoveries import VoidedRecoveryRecord


class AssignmentAggregate(AssignmentRecord):
    """Each list is in the order that the server received it, oldest first."""

    assignment_addresses: list[AddressRecord]
    status_events: list[StatusEventRecord]
    timeline_notes: list[TimelineNoteRecord]
    attempts: list[AttemptRecord]
    photos: list[PhotoRecord]
    condition_reports: list[ConditionReportRecord]
    signatures: list[SignatureRecord]
    recovery: RecoveryRecord | None
    voided_recoveries: list[VoidedRecoveryRecord]
    assignment_confirmations: list[AssignmentConfirmationRecord]
    tow_events: list[TowEventRecord]
    vin_verifications: list[VinVerificationRecord]
    police_notifications: list[PoliceNotificationRecord]
    assignment_restrictions: list[RestrictionRecord]
    assignment_contacts: list[ContactRecord]
    assignment_attachments: list[AttachmentRecord]
    incidents: list[IncidentRecord]
    inherited_warnings: list[InheritedWarningRecord]
    tow_requests: list[TowRequestRecord]
    tow_jurisdictions: list[TowJurisdictionRecord]
    notices: list[NoticeRecord]
    notice_events: list[NoticeEventRecord]
    custody_events: list[CustodyEventRecord]
    property_inventories: list[PropertyInventoryRecord]
    property_items: list[PropertyItemRecord]
    property_dispositions: list[PropertyDispositionRecord]
    release_authorizations: list[ReleaseAuthorizationRecord]
    handovers: list[HandoverRecord]
