"""Everything that a document prints, detached from the database and from Flask."""

from datetime import datetime
from pathlib import Path

from pydantic import BaseModel

from hookline.accounts.companies import CompanyRecord
from hookline.aggregates.schemas import AssignmentAggregate
from hookline.documents.formatting import format_time
from hookline.evidence.condition_reports import ConditionReportRecord
from hookline.evidence.photos import PhotoRecord
from hookline.media.images import resize_jpeg
from hookline.media.storage import is_file_intact

# 1024 pixels print at over 300 dpi in the photo grid.
EMBEDDED_EDGE_PIXELS = 1024
EMBEDDED_JPEG_QUALITY = 72


class PhotoFile(BaseModel):
    path: Path
    sha256: str


class DocumentSource(BaseModel):
    company: CompanyRecord
    assignment: AssignmentAggregate
    user_names_by_id: dict[str, str]
    # Only the photos whose file has been uploaded.
    photo_files_by_id: dict[str, PhotoFile]
    generated_at: datetime
    include_internal_notes: bool

    def get_submitted_reports(self) -> list[ConditionReportRecord]:
        reports = self.assignment.condition_reports
        return [report for report in reports if report.state == "submitted"]

    def get_asset_photos(self) -> list[PhotoRecord]:
        return [
            photo
            for photo in self.assignment.photos
            if photo.photo_type == "asset" and photo.withdrawn_at is None
        ]

    def load_jpegs_by_photo_id(
        self, edge_pixels: int = EMBEDDED_EDGE_PIXELS
    ) -> dict[str, bytes]:
        """Return a print-size copy of each file that matches its SHA-256."""
        return {
            photo_id: resize_jpeg(
                file.path.read_bytes(), edge_pixels, EMBEDDED_JPEG_QUALITY
            )
            for photo_id, file in self.photo_files_by_id.items()
            if is_file_intact(file.path, file.sha256)
        }

    def format_time(self, time: datetime) -> str:
        return format_time(time, self.company.time_zone)


def select_photo_files(source: DocumentSource, photo_ids: set[str]) -> DocumentSource:
    files_by_id = {
        photo_id: file
        for photo_id, file in source.photo_files_by_id.items()
        if photo_id in photo_ids
    }
    return source.model_copy(update={"photo_files_by_id": files_by_id})
