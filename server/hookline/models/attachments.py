"""The client's written order for an assignment."""

from typing import Literal

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from hookline.models.children import AssignmentChild, create_child_table_args
from hookline.models.columns import (
    IdColumn,
    ServerTimeColumn,
    TimestampColumn,
    create_company_foreign_key,
)
from hookline.models.evidence import SHA256_HEX_LENGTH

AttachmentFormat = Literal["pdf", "jpg"]


class AssignmentAttachment(AssignmentChild):
    """An assignment has at most one without `removed_at`."""

    __tablename__ = "assignment_attachments"
    __table_args__ = create_child_table_args(
        create_company_foreign_key("removed_by", "users")
    )

    file_format: Mapped[AttachmentFormat]
    page_count: Mapped[int]
    sha256: Mapped[str] = mapped_column(String(SHA256_HEX_LENGTH))
    created_by: Mapped[IdColumn]
    created_at: Mapped[ServerTimeColumn]
    # Also set by a replacement. The files stay, since an agent may have shown them.
    removed_at: Mapped[TimestampColumn | None]
    removed_by: Mapped[IdColumn | None]
