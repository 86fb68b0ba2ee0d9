"""Everything that a document prints, detached from the database and from Flask."""

from datetime import datetime
from functools import cached_property
from pathlib import Path
from zoneinfo import ZoneInfo

from pydantic import BaseModel

from hookline.accounts.companies import CompanyRecord
from hookline.aggregates.schemas import AssignmentAggregate
from hookline.evidence.condition_reports import ConditionReportRecord
from hookline.media.images import resize_jpeg
from hookline.media.storage import is_file_intact

# 1024 pixels print at over 300 dpi in the photo grid.
EMBEDDED_EDGE_PIXELS = 1024
EMBEDDED_JPEG_QUALITY = 72


class PhotoFile(BaseModel):
    path: Path
    sha256: str

    @cached_property
    def is_intact(self) -> bool:
        return is_file_intact(self.path, self.sha256)


class DocumentSource(BaseModel):
    company: CompanyRecord
    assignment: AssignmentAggregate
    user_names_by_id: dict[str, str]
    # Only the photos whose file has been uploaded.
    photo_files_by_id: dict[str, PhotoFile]
    generated_at: datetime

    def get_submitted_reports(self) -> list[ConditionReportRecord]:
        reports = self.assignment.condition_reports
        return [report for report in reports if report.state == "submitted"]

    def load_jpeg(self, photo_id: str) -> bytes | None:
        photo_file = self.photo_files_by_id.get(photo_id)
        if photo_file is None or not photo_file.is_intact:
            return None
        content = photo_file.path.read_bytes()
        return resize_jpeg(content, EMBEDDED_EDGE_PIXELS, EMBEDDED_JPEG_QUALITY)

    def get_placeholder_text(self, photo_id: str) -> str:
        """Return what to print where `load_jpeg` gives no image."""
        is_uploaded = photo_id in self.photo_files_by_id
        return "File missing or damaged" if is_uploaded else "Not received yet"

    def format_time(self, time: datetime) -> str:
        """Return `time` in the company's time zone, as `Jan 8, 2027, 1:05 AM MST`."""
        local_time = time.astimezone(ZoneInfo(self.company.time_zone))
        hour = local_time.hour % 12 or 12
        date_text = f"{local_time:%b} {local_time.day}, {local_time.year}"
        return f"{date_text}, {hour}:{local_time:%M %p %Z}"
