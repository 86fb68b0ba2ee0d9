from typing import Literal

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from hookline import limits
from hookline.assignments.child_models import Evidence, create_child_table_args
from hookline.database.base import create_company_foreign_key
from hookline.database.column_types import (
    CoordinateColumn,
    IdColumn,
    IdentifierColumn,
    TimestampColumn,
)

PhotoType = Literal["asset", "signature"]
CaptureSource = Literal["camera", "gallery"]
UploadState = Literal["queued", "uploading", "done", "failed"]

SHA256_HEX_LENGTH = 64


class Photo(Evidence):
    """A photo's record. Its file arrives later and sets `remote_id`."""

    __tablename__ = "photos"
    __table_args__ = create_child_table_args(
        create_company_foreign_key("report_id", "condition_reports")
    )

    created_by: Mapped[IdColumn]
    report_id: Mapped[IdColumn | None]
    caption: Mapped[str] = mapped_column(String(limits.MAX_CAPTION_LENGTH), default="")
    photo_type: Mapped[PhotoType] = mapped_column(default="asset")
    capture_source: Mapped[CaptureSource] = mapped_column(default="camera")
    taken_at: Mapped[TimestampColumn]
    lat: Mapped[CoordinateColumn]
    lng: Mapped[CoordinateColumn]
    # The server knows only queued and done; the author's phone adds the other two.
    upload_state: Mapped[UploadState] = mapped_column(default="queued")
    remote_id: Mapped[IdentifierColumn | None]
    sha256: Mapped[str | None] = mapped_column(String(SHA256_HEX_LENGTH))
