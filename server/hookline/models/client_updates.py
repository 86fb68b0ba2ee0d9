"""The updates that a client is owed, and the e-mails sent to it.

Neither is part of an assignment's aggregate, so phones do not pull them.
"""

from datetime import datetime
from typing import Literal

from sqlalchemy import (
    ColumnElement,
    Computed,
    Index,
    String,
    Text,
    UniqueConstraint,
    and_,
    func,
    literal,
    or_,
)
from sqlalchemy.orm import Mapped, mapped_column

from hookline.clock import get_current_time
from hookline.database import Base
from hookline.models.columns import (
    TABLE_OPTIONS,
    EmailColumn,
    IdColumn,
    PrimaryKeyColumn,
    ServerTimeColumn,
    TimestampColumn,
    UtcDateTime,
    create_company_foreign_key,
)

DIGEST_LENGTH = 16
MAX_SMTP_REPLY_LENGTH = 300

# `release` corrects a mailed hook or report, after a release or a void.
ClientEmailKind = Literal["updates", "hook", "release", "recovery_report"]
# `unknown` may have been delivered, so only a manager sends it again.
ClientEmailStatus = Literal[
    "waiting", "queued", "sending", "accepted", "failed", "unknown", "canceled"
]
UNSENT_EMAIL_STATUSES: tuple[ClientEmailStatus, ...] = ("waiting", "queued", "failed")
ClientEmailReason = Literal[
    "flagged",
    "photos_missing",
    "no_address",
    "rejected",
    "unreachable",
    "report_too_large",
    "render_failed",
    "interrupted",
    "restored",
    "outdated",
    "dismissed",
]


class ClientEmail(Base):
    __tablename__ = "client_emails"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        UniqueConstraint("source_id", "kind"),
        create_company_foreign_key("client_id", "clients"),
        create_company_foreign_key("assignment_id", "assignments"),
        create_company_foreign_key("approved_by", "users"),
        Index(None, "status", "company_id"),
        Index(None, "company_id", "created_at"),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn]
    client_id: Mapped[IdColumn]
    kind: Mapped[ClientEmailKind]
    # An automatic e-mail's assignment, and its tow event or recovery.
    assignment_id: Mapped[IdColumn | None]
    source_id: Mapped[IdColumn | None]
    update_count: Mapped[int] = mapped_column(default=0)
    # The client's address at the last attempt.
    recipient: Mapped[EmailColumn | None]
    status: Mapped[ClientEmailStatus]
    reason: Mapped[ClientEmailReason | None]
    smtp_reply: Mapped[str] = mapped_column(String(MAX_SMTP_REPLY_LENGTH), default="")
    # The attempts since a manager last asked for it to be sent.
    attempt_count: Mapped[int] = mapped_column(default=0)
    approved_by: Mapped[IdColumn | None]
    created_at: Mapped[ServerTimeColumn]
    status_changed_at: Mapped[ServerTimeColumn]
    # When the scan next queues a job for it, while its status is `queued`.
    enqueue_at: Mapped[ServerTimeColumn]

    def set_status(
        self,
        status: ClientEmailStatus,
        reason: ClientEmailReason | None = None,
        smtp_reply: str = "",
    ) -> None:
        self.status = status
        self.reason = reason
        self.smtp_reply = smtp_reply[:MAX_SMTP_REPLY_LENGTH]
        self.status_changed_at = get_current_time()


class ClientUpdate(Base):
    """One update on one assignment. It is a draft until it has an `email_id`."""

    __tablename__ = "client_updates"
    __table_args__ = (
        UniqueConstraint("company_id", "is_open", "assignment_id"),
        create_company_foreign_key("assignment_id", "assignments"),
        create_company_foreign_key("client_id", "clients"),
        create_company_foreign_key("email_id", "client_emails"),
        Index(None, "company_id", "assignment_id", "sent_at"),
        Index(
            "ix_client_updates_time",
            "company_id",
            "due_at",
            "assignment_id",
            "sent_at",
            "canceled_at",
        ),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKeyColumn]
    company_id: Mapped[IdColumn]
    assignment_id: Mapped[IdColumn]
    # A merge moves only open updates.
    client_id: Mapped[IdColumn]
    # The last instant of the day on which it is due, in the company's time zone.
    due_at: Mapped[TimestampColumn]
    # It reports the attempts received after this, or all of them.
    period_start: Mapped[TimestampColumn | None]
    # NULL until a manager edits or approves the generated text.
    text: Mapped[str | None] = mapped_column(Text)
    # The digest of the generated text on which `text` is based.
    source_digest: Mapped[str | None] = mapped_column(String(DIGEST_LENGTH))
    email_id: Mapped[IdColumn | None]
    approved_at: Mapped[TimestampColumn | None]
    # When the SMTP server accepted its e-mail.
    sent_at: Mapped[TimestampColumn | None]
    # When it stopped being owed, as by a hold.
    canceled_at: Mapped[TimestampColumn | None]
    # TRUE or NULL, so that the unique index allows one open update per assignment.
    is_open: Mapped[bool | None] = mapped_column(
        Computed("if(sent_at is null and canceled_at is null, 1, NULL)", persisted=True)
    )


def build_on_time_condition() -> ColumnElement[bool]:
    return and_(
        ClientUpdate.sent_at.is_not(None), ClientUpdate.sent_at <= ClientUpdate.due_at
    )


def build_scored_condition(now: datetime) -> ColumnElement[bool]:
    """Match an update that was sent, or was still owed when `due_at` passed."""
    return or_(
        ClientUpdate.sent_at.is_not(None),
        ClientUpdate.due_at
        < func.coalesce(ClientUpdate.canceled_at, literal(now, UtcDateTime)),
    )
