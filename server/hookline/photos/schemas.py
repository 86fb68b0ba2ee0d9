from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from hookline import limits
from hookline.api.schema_types import (
    DeviceTime,
    Latitude,
    Longitude,
    QuerySchema,
    RecordId,
    RequestSchema,
    ResponseSchema,
    UploadedFile,
)
from hookline.assignments.child_schemas import EvidencePayload, EvidenceRecord
from hookline.photos.models import CaptureSource, PhotoType, UploadState

Caption = Annotated[str, Field(max_length=limits.MAX_CAPTION_LENGTH)]
PhotoSize = Literal["thumbnail", "full"]


class PhotoPayload(EvidencePayload):
    caption: Caption = ""
    photo_type: PhotoType = "asset"
    capture_source: CaptureSource = "camera"
    taken_at: DeviceTime
    lat: Latitude | None = None
    lng: Longitude | None = None


class PhotoCaptionPayload(EvidencePayload):
    caption: Caption


class PhotoRecord(EvidenceRecord):
    created_by: str
    report_id: str | None
    caption: str
    photo_type: PhotoType
    capture_source: CaptureSource
    taken_at: datetime
    lat: float | None
    lng: float | None
    upload_state: UploadState
    remote_id: str | None


class PhotoPath(RequestSchema):
    photo_id: str


class PhotoQuery(QuerySchema):
    size: PhotoSize = "full"


class PhotoUploadForm(RequestSchema):
    photo_id: RecordId
    file: UploadedFile


class PhotoUploadResponse(ResponseSchema):
    remote_id: str
