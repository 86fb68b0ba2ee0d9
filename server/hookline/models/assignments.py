"""Assignments, their revisions and their timeline."""

from datetime import datetime
from operator import attrgetter
from typing import Literal, TypeVar

from sqlalchemy import JSON, Computed, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hookline import limits
from hookline.database import Base
from hookline.models.addresses import AssignmentAddress
from hookline.models.attachments import AssignmentAttachment
from hookline.models.children import AssignmentChild, create_child_table_args
from hookline.models.columns import (
    TABLE_OPTIONS,
    IdColumn,
    IdentifierColumn,
    NameColumn,
    NoteColumn,
    PlateColumn,
    PrimaryKeyColumn,
    SequenceColumn,
    ServerTimeColumn,
    TimestampColumn,
    create_company_foreign_key,
)
from hookline.models.contacts import AssignmentContact
from hookline.models.evidence import Attempt, ConditionReport, Photo, Signature
from hookline.models.hold_alerts import HoldAlert
from hookline.models.incidents import Incident
from hookline.models.inherited_warnings import InheritedWarning
from hookline.models.lots import (
    CustodyEvent,
    PropertyDisposition,
    PropertyInventory,
    PropertyItem,
)
from hookline.models.notices import Notice, NoticeEvent, TowJurisdiction
from hookline.models.releases import Handover, ReleaseAuthorization
from hookline.models.restrictions import AssignmentRestriction
from hookline.models.run_lists import RunList
from hookline.models.tow_requests import TowRequest
from hookline.models.towing import (
    AssignmentConfirmation,
    PoliceNotification,
    Recovery,
    TowEvent,
    VinVerification,
    VoidedRecovery,
)

MAX_SEARCH_TEXT_LENGTH = 600

AssignmentStatus = Literal["Open", "Located", "Recovered", "OnHold", "Closed"]
AssignmentType = Literal["involuntary", "voluntary", "impound"]
AssetType = Literal["car", "truck", "motorcycle", "boat", "equipment", "other"]
CloseReason = Literal["cancelled_by_client", "paid", "bankruptcy", "not_found", "other"]

# The statuses in which the asset may be recovered.
ACTIVE_STATUSES: tuple[AssignmentStatus, ...] = ("Open", "Located")
# The statuses in which a manager has forbidden that.
WITHDRAWN_STATUSES: tuple[AssignmentStatus, ...] = ("OnHold", "Closed")

# The notes that a manager must resolve.
FlagKind = Literal[
    "rejected_recovery",
    "former_agent_operation",
    "restored_assignment",
    "late_tow_event",
    "unseen_recovery",
    "released_recovery",
    "disputed_release",
    "vin_mismatch",
    "vin_change",
    "unconfirmed_handover",
    "unauthorized_handover",
    "duplicate_handover",
    "rejected_handover",
    "duplicate_disposition",
    "hold_after_handover",
    "hold_after_close",
]
TimelineNoteKind = Literal[
    "conflict",
    "field_edit",
    "reassignment",
    "deleted_attempt",
    "property_edit",
    "tow_request",
    FlagKind,
]
NoteValue = str | bool | int | float | None


class StatusEvent(AssignmentChild):
    __tablename__ = "status_events"
    __table_args__ = create_child_table_args(author_column="by")

    from_status: Mapped[AssignmentStatus]
    to_status: Mapped[AssignmentStatus]
    at: Mapped[ServerTimeColumn]
    by: Mapped[IdColumn]
    note: Mapped[NoteColumn]
    # The attempt that made it Located. No foreign key, since that may be deleted.
    attempt_id: Mapped[IdColumn | None]
    # The server made the transition, while it applied an operation of `by`.
    is_automatic: Mapped[bool] = mapped_column(default=False)
    # Set if the hold came through a hold link. It is then also automatic.
    clerk_name: Mapped[NameColumn | None]


class TimelineNote(AssignmentChild):
    """A structured history entry. The app renders it from `kind` and `entries`."""

    __tablename__ = "timeline_notes"
    __table_args__ = create_child_table_args(
        create_company_foreign_key("resolved_by", "users"),
        Index(
            "ix_timeline_notes_flags",
            "company_id",
            "is_flagged",
            "resolved_at",
            "assignment_id",
        ),
        author_column="by",
    )

    kind: Mapped[TimelineNoteKind]
    # The record that the note is about; a retried operation finds its note by these.
    source_table: Mapped[IdentifierColumn]
    source_record_id: Mapped[IdColumn]
    entries: Mapped[list[dict[str, NoteValue]]] = mapped_column(JSON, default=list)
    at: Mapped[ServerTimeColumn]
    by: Mapped[IdColumn]
    is_flagged: Mapped[bool] = mapped_column(default=False)
    resolved_at: Mapped[TimestampColumn | None]
    resolved_by: Mapped[IdColumn | None]


Child = TypeVar("Child", bound=AssignmentChild)


def relate_children(
    model: type[Child], arrival_order: Mapped[datetime] | Mapped[int]
) -> Mapped[list[Child]]:
    """Relate an assignment to its rows of `model`, oldest first."""
    return relationship(back_populates="assignment", order_by=[arrival_order, model.id])


# The fields of an assignment's record that its primary address stores.
PRIMARY_ADDRESS_COLUMNS = {
    "address": "address_text",
    "lat": "lat",
    "lng": "lng",
    "zip_lat": "centroid_lat",
    "zip_lng": "centroid_lng",
}


def delegate_to_primary_address(field: str) -> property:
    return property(attrgetter(f"primary_address.{PRIMARY_ADDRESS_COLUMNS[field]}"))


class Assignment(Base):
    __tablename__ = "assignments"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        UniqueConstraint("company_id", "reserved_case_number"),
        create_company_foreign_key("agent_id", "users"),
        create_company_foreign_key("updated_by", "users"),
        create_company_foreign_key("custodian_id", "users"),
        create_company_foreign_key("spotter_id", "users"),
        create_company_foreign_key("client_id", "clients"),
        Index(None, "company_id", "client_id", "client_reference"),
        Index(None, "company_id", "vin"),
        # Covers the statistics of the assignments received in a range.
        Index(
            "ix_assignments_time",
            "company_id",
            "created_at",
            "client_id",
            "agent_id",
            "deleted_at",
        ),
        Index(None, "company_id", "custodian_id", "change_sequence"),
        Index(None, "company_id", "spotter_id"),
        # With closed_at in the index, a pull skips the archive without reading rows.
        Index(None, "company_id", "change_sequence", "closed_at"),
        Index(None, "company_id", "agent_id", "change_sequence", "closed_at"),
        # Lists one agent's archive, and their assignments that are not closed.
        Index(None, "company_id", "agent_id", "closed_at", "id"),
        # Covers an archive search, which then reads no rows.
        Index(
            "ix_assignments_archive",
            "company_id",
            "closed_at",
            "id",
            "agent_id",
            "deleted_at",
            "client_name",
            "search_text",
        ),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn] = mapped_column(ForeignKey("companies.id"))
    case_number: Mapped[IdentifierColumn]
    # NULL after deletion, which frees the case number for another assignment.
    reserved_case_number: Mapped[IdentifierColumn | None] = mapped_column(
        Computed("if(deleted_at is null, case_number, NULL)", persisted=True)
    )
    client_id: Mapped[IdColumn]
    # A copy of the client's name, kept by clients/assignment_names.py.
    client_name: Mapped[NameColumn]
    # The client's own number for the account, by which its holds find the assignment.
    client_reference: Mapped[IdentifierColumn]
    # The legal owner, if that is not the client.
    lienholder_name: Mapped[NameColumn | None]
    debtor_name: Mapped[NameColumn]
    assignment_type: Mapped[AssignmentType] = mapped_column(default="involuntary")
    appointment_at: Mapped[TimestampColumn | None]
    asset_type: Mapped[AssetType]
    make: Mapped[IdentifierColumn] = mapped_column(default="")
    model: Mapped[IdentifierColumn] = mapped_column(default="")
    year: Mapped[int | None]
    vin: Mapped[str | None] = mapped_column(String(limits.VIN_LENGTH))
    serial_number: Mapped[IdentifierColumn | None]
    plate: Mapped[PlateColumn]
    colour: Mapped[IdentifierColumn | None]
    notes: Mapped[NoteColumn]
    agent_id: Mapped[IdColumn | None]
    # The agent or manager who has the vehicle, kept by assignments/custody.py.
    custodian_id: Mapped[IdColumn | None]
    # The author of the open tow request, who receives the assignment until it ends.
    spotter_id: Mapped[IdColumn | None]
    # The closed assignment of the same account that this one reopens.
    previous_assignment_id: Mapped[IdColumn | None] = mapped_column(index=True)
    status: Mapped[AssignmentStatus] = mapped_column(default="Open")
    close_reason: Mapped[CloseReason | None]
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[ServerTimeColumn]
    updated_at: Mapped[ServerTimeColumn]
    updated_by: Mapped[IdColumn]
    # NULL for a revision made outside the sync queue, such as by an import.
    updated_by_device_id: Mapped[IdentifierColumn | None]
    # The last version by another user or device than the current one's, or 0.
    previous_author_version: Mapped[int] = mapped_column(default=0)
    # The upload times of the client's last files that listed it as active and as
    # stopped. Neither moves `change_sequence`, so a phone's copy can be older.
    client_confirmed_active_at: Mapped[TimestampColumn | None]
    client_confirmed_hold_at: Mapped[TimestampColumn | None]
    closed_at: Mapped[TimestampColumn | None]
    deleted_at: Mapped[TimestampColumn | None]
    change_sequence: Mapped[SequenceColumn]
    # The number of records in the aggregate, kept by assignments/children.py.
    child_count: Mapped[int] = mapped_column(default=0)
    # What an archive search matches; written when the assignment closes.
    search_text: Mapped[str] = mapped_column(
        String(MAX_SEARCH_TEXT_LENGTH, collation="utf8mb4_bin"), default=""
    )

    revisions: Mapped[list["AssignmentRevision"]] = relationship(
        back_populates="assignment", order_by="AssignmentRevision.version"
    )
    hold_alerts: Mapped[list[HoldAlert]] = relationship(backref="assignment")
    run_lists: Mapped[list[RunList]] = relationship(
        secondary="run_stops", viewonly=True
    )
    recovery: Mapped[Recovery | None] = relationship(back_populates="assignment")
    voided_recoveries: Mapped[list[VoidedRecovery]] = relate_children(
        VoidedRecovery, VoidedRecovery.position
    )
    inherited_warnings: Mapped[list[InheritedWarning]] = relate_children(
        InheritedWarning, InheritedWarning.at
    )
    assignment_addresses: Mapped[list[AssignmentAddress]] = relate_children(
        AssignmentAddress, AssignmentAddress.position
    )
    status_events: Mapped[list[StatusEvent]] = relate_children(
        StatusEvent, StatusEvent.at
    )
    timeline_notes: Mapped[list[TimelineNote]] = relate_children(
        TimelineNote, TimelineNote.at
    )
    attempts: Mapped[list[Attempt]] = relate_children(Attempt, Attempt.received_at)
    photos: Mapped[list[Photo]] = relate_children(Photo, Photo.received_at)
    condition_reports: Mapped[list[ConditionReport]] = relate_children(
        ConditionReport, ConditionReport.received_at
    )
    signatures: Mapped[list[Signature]] = relate_children(
        Signature, Signature.received_at
    )
    assignment_confirmations: Mapped[list[AssignmentConfirmation]] = relate_children(
        AssignmentConfirmation, AssignmentConfirmation.received_at
    )
    tow_events: Mapped[list[TowEvent]] = relate_children(TowEvent, TowEvent.position)
    vin_verifications: Mapped[list[VinVerification]] = relate_children(
        VinVerification, VinVerification.received_at
    )
    police_notifications: Mapped[list[PoliceNotification]] = relate_children(
        PoliceNotification, PoliceNotification.position
    )
    incidents: Mapped[list[Incident]] = relate_children(Incident, Incident.received_at)
    tow_requests: Mapped[list[TowRequest]] = relate_children(
        TowRequest, TowRequest.received_at
    )
    tow_jurisdictions: Mapped[list[TowJurisdiction]] = relate_children(
        TowJurisdiction, TowJurisdiction.position
    )
    notices: Mapped[list[Notice]] = relate_children(Notice, Notice.due_at)
    notice_events: Mapped[list[NoticeEvent]] = relate_children(
        NoticeEvent, NoticeEvent.position
    )
    custody_events: Mapped[list[CustodyEvent]] = relate_children(
        CustodyEvent, CustodyEvent.position
    )
    property_inventories: Mapped[list[PropertyInventory]] = relate_children(
        PropertyInventory, PropertyInventory.position
    )
    property_items: Mapped[list[PropertyItem]] = relate_children(
        PropertyItem, PropertyItem.position
    )
    property_dispositions: Mapped[list[PropertyDisposition]] = relate_children(
        PropertyDisposition, PropertyDisposition.position
    )
    release_authorizations: Mapped[list[ReleaseAuthorization]] = relate_children(
        ReleaseAuthorization, ReleaseAuthorization.position
    )
    handovers: Mapped[list[Handover]] = relate_children(Handover, Handover.position)
    assignment_contacts: Mapped[list[AssignmentContact]] = relate_children(
        AssignmentContact, AssignmentContact.received_at
    )
    assignment_attachments: Mapped[list[AssignmentAttachment]] = relate_children(
        AssignmentAttachment, AssignmentAttachment.created_at
    )
    assignment_restrictions: Mapped[list[AssignmentRestriction]] = relate_children(
        AssignmentRestriction, AssignmentRestriction.received_at
    )

    @property
    def primary_address(self) -> AssignmentAddress:
        return self.assignment_addresses[0]

    address = delegate_to_primary_address("address")
    lat = delegate_to_primary_address("lat")
    lng = delegate_to_primary_address("lng")
    zip_lat = delegate_to_primary_address("zip_lat")
    zip_lng = delegate_to_primary_address("zip_lng")

    @property
    def current_contacts(self) -> list[AssignmentContact]:
        return [row for row in self.assignment_contacts if row.removed_at is None]

    @property
    def voided_evidence_ids(self) -> set[str]:
        return set().union(*(row.evidence_ids for row in self.voided_recoveries))

    @property
    def active_restrictions(self) -> list[AssignmentRestriction]:
        return [row for row in self.assignment_restrictions if row.cleared_at is None]


class AssignmentRevision(Base):
    """Which device made each version of an assignment, and who held it afterwards."""

    __tablename__ = "assignment_revisions"
    __table_args__ = (
        create_company_foreign_key("assignment_id", "assignments"),
        TABLE_OPTIONS,
    )

    assignment_id: Mapped[IdColumn] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    company_id: Mapped[IdColumn]
    device_id: Mapped[IdentifierColumn | None]
    created_by: Mapped[IdColumn]
    created_at: Mapped[ServerTimeColumn]
    agent_id: Mapped[IdColumn | None]
    status: Mapped[AssignmentStatus]

    assignment: Mapped[Assignment] = relationship(back_populates="revisions")
