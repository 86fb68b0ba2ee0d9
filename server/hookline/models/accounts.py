"""Companies, users and their credentials."""

from datetime import timedelta
from typing import Literal

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hookline.database import Base
from hookline.messaging.delivery import MessageChannel
from hookline.models.columns import (
    TABLE_OPTIONS,
    AddressColumn,
    EmailColumn,
    IdColumn,
    IdentifierColumn,
    KeyedHashColumn,
    NameColumn,
    NoteColumn,
    PhoneColumn,
    PrimaryKeyColumn,
    SequenceColumn,
    ServerTimeColumn,
    TimestampColumn,
    create_company_foreign_key,
)
from hookline.models.jurisdictions import JurisdictionRule, PoliceAgency
from hookline.models.storage_lots import StorageLot

DEFAULT_TIME_ZONE = "America/New_York"
DEFAULT_POLICE_DEADLINE_MINUTES = 60


class Company(Base):
    __tablename__ = "companies"
    __table_args__ = (TABLE_OPTIONS,)

    id: Mapped[PrimaryKeyColumn]
    name: Mapped[NameColumn]
    created_at: Mapped[ServerTimeColumn]
    office_phone: Mapped[PhoneColumn | None]
    address: Mapped[AddressColumn] = mapped_column(default="")
    licence_number: Mapped[IdentifierColumn] = mapped_column(default="")
    time_zone: Mapped[IdentifierColumn] = mapped_column(default=DEFAULT_TIME_ZONE)
    # The default for states without a rule.
    police_deadline_minutes: Mapped[int] = mapped_column(
        default=DEFAULT_POLICE_DEADLINE_MINUTES
    )
    report_footer_text: Mapped[NoteColumn]
    surrender_form_text: Mapped[NoteColumn]
    restored_at: Mapped[TimestampColumn | None]
    restore_reviewed_at: Mapped[TimestampColumn | None]
    change_sequence: Mapped[SequenceColumn]

    @property
    def has_unreviewed_restore(self) -> bool:
        return self.restored_at is not None and self.restore_reviewed_at is None

    lots: Mapped[list[StorageLot]] = relationship(order_by=StorageLot.position)
    jurisdiction_rules: Mapped[list[JurisdictionRule]] = relationship(
        order_by=JurisdictionRule.state_code
    )
    police_agencies: Mapped[list[PoliceAgency]] = relationship(
        order_by=PoliceAgency.name, cascade="all, delete-orphan"
    )

    @property
    def storage_lots(self) -> list[str]:
        return [lot.label for lot in self.lots if lot.active]


SESSION_IDLE_TIMEOUT = timedelta(hours=12)

UserRole = Literal["agent", "manager"]


class LockoutState:
    """The columns that count wrong passwords."""

    failed_logins: Mapped[int] = mapped_column(default=0)
    last_failed_login_at: Mapped[TimestampColumn | None]
    locked_until: Mapped[TimestampColumn | None]
    running_check_count: Mapped[int] = mapped_column(default=0)
    last_check_started_at: Mapped[TimestampColumn | None]


class User(LockoutState, Base):
    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        UniqueConstraint("email", "company_id"),
        UniqueConstraint("phone", "company_id"),
        Index(None, "company_id", "change_sequence"),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn] = mapped_column(ForeignKey("companies.id"))
    username: Mapped[IdentifierColumn] = mapped_column(unique=True)
    display_name: Mapped[NameColumn]
    email: Mapped[EmailColumn]
    phone: Mapped[PhoneColumn]
    role: Mapped[UserRole]
    # Counts the changes of `role`.
    role_version: Mapped[int] = mapped_column(default=0)
    active: Mapped[bool] = mapped_column(default=True)
    # A phone on which the user signed in before this erases their cached records.
    devices_revoked_at: Mapped[TimestampColumn | None]
    password_hash: Mapped[str] = mapped_column(String(255))
    change_sequence: Mapped[SequenceColumn]


class UserSession(Base):
    """The row that a bearer token names, so that it can expire and be revoked."""

    __tablename__ = "user_sessions"
    __table_args__ = (create_company_foreign_key("user_id", "users"), TABLE_OPTIONS)

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn]
    user_id: Mapped[IdColumn]
    created_at: Mapped[ServerTimeColumn]
    last_seen_at: Mapped[ServerTimeColumn]
    revoked_at: Mapped[TimestampColumn | None]
    # The user's `role_version` when this session last started a full sync.
    synced_role_version: Mapped[int] = mapped_column(default=0)
    # As reported by the session's last pull.
    device_id: Mapped[IdentifierColumn | None]
    unsent_count: Mapped[int | None]


class UnknownUsername(LockoutState, Base):
    """Locks a username without an account, so that sign-in reveals no usernames.

    The name is hashed because it can be a password typed into the wrong field.
    """

    __tablename__ = "unknown_usernames"
    __table_args__ = (TABLE_OPTIONS,)

    username_hash: Mapped[KeyedHashColumn] = mapped_column(primary_key=True)


class PasswordResetCode(Base):
    """One reset request. The row outlives its code, to count in the hourly limit."""

    __tablename__ = "password_reset_codes"
    __table_args__ = (create_company_foreign_key("user_id", "users"), TABLE_OPTIONS)

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn]
    user_id: Mapped[IdColumn]
    code_hash: Mapped[KeyedHashColumn]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[ServerTimeColumn]


DeliveryStatus = Literal["pending", "sent", "failed"]


class InvitationDelivery(Base):
    """The result of the last attempt to send one code on one channel.

    It has no foreign key to its invitation, which may not have been committed yet.
    """

    __tablename__ = "invitation_deliveries"
    __table_args__ = (TABLE_OPTIONS,)

    code_hash: Mapped[KeyedHashColumn] = mapped_column(primary_key=True)
    channel: Mapped[MessageChannel] = mapped_column(primary_key=True)
    company_id: Mapped[IdColumn] = mapped_column(ForeignKey("companies.id"))
    status: Mapped[DeliveryStatus] = mapped_column(default="pending")
    created_at: Mapped[ServerTimeColumn]


class Invitation(Base):
    """A pending invitation. Accepting or revoking it deletes the row."""

    __tablename__ = "invitations"
    __table_args__ = (
        create_company_foreign_key("sent_by", "users"),
        UniqueConstraint("company_id", "email"),
        UniqueConstraint("company_id", "phone"),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn]
    display_name: Mapped[NameColumn]
    email: Mapped[EmailColumn]
    phone: Mapped[PhoneColumn]
    role: Mapped[UserRole]
    code_hash: Mapped[KeyedHashColumn] = mapped_column(unique=True)
    sent_by: Mapped[IdColumn]
    sent_at: Mapped[TimestampColumn]
    expires_at: Mapped[TimestampColumn]
    # Its sender is no longer an active manager. A resend renews it.
    is_canceled: Mapped[bool] = mapped_column(default=False)

    deliveries: Mapped[list[InvitationDelivery]] = relationship(
        primaryjoin="foreign(InvitationDelivery.code_hash) == Invitation.code_hash",
        viewonly=True,
    )

    @property
    def email_status(self) -> DeliveryStatus:
        return self._get_delivery_status("email")

    @property
    def sms_status(self) -> DeliveryStatus:
        return self._get_delivery_status("mobile")

    def _get_delivery_status(self, channel: MessageChannel) -> DeliveryStatus:
        statuses = {delivery.channel: delivery.status for delivery in self.deliveries}
        return statuses.get(channel, "pending")
