"""Routes with which the app's test suites set up and inspect the server."""

from http import HTTPStatus
from ipaddress import ip_address

from flask import Response, abort, request
from flask_openapi3.blueprint import APIBlueprint
from pydantic import BaseModel, Field, RootModel

from dev.server.backups import Backup, create_backup, restore_backup
from dev.server.generated_companies import (
    GeneratedCompanyRequest,
    create_generated_company,
)
from dev.server.message_senders import InMemoryMessageSender, SentMessage
from dev.server.time_shift import shift_company_timestamps
from hookline.api.responses import create_json_response
from hookline.api.schema_types import RecordId

MAX_SHIFT_SECONDS = 10 * 365 * 24 * 60 * 60


class CompanyPath(BaseModel):
    company_id: RecordId


class TimeShiftRequest(BaseModel):
    seconds: int = Field(gt=0, le=MAX_SHIFT_SECONDS)


class BackupReference(CompanyPath):
    index: int


class RestoreRequest(BackupReference):
    is_media_lost: bool = False


class MessageQuery(BaseModel):
    recipient: str | None = None


class RecipientRequest(BaseModel):
    recipient: str


def require_loopback_caller() -> None:
    if not request.remote_addr or not ip_address(request.remote_addr).is_loopback:
        abort(HTTPStatus.NOT_FOUND)


def create_dev_blueprint(message_sender: InMemoryMessageSender) -> APIBlueprint:
    blueprint = APIBlueprint("dev", __name__, url_prefix="/dev", doc_ui=False)
    blueprint.before_request(require_loopback_caller)
    backups: list[Backup] = []

    @blueprint.post("/companies")
    def generate_company(body: GeneratedCompanyRequest) -> Response:
        return create_json_response(create_generated_company(body))

    @blueprint.post("/companies/<company_id>/shift-time")
    def shift_time(path: CompanyPath, body: TimeShiftRequest) -> Response:
        shift_company_timestamps(path.company_id, body.seconds)
        return Response(status=HTTPStatus.NO_CONTENT)

    @blueprint.post("/companies/<company_id>/backups")
    def back_up_company(path: CompanyPath) -> Response:
        backups.append(create_backup(path.company_id))
        return create_json_response(
            BackupReference(company_id=path.company_id, index=len(backups) - 1)
        )

    @blueprint.post("/restores")
    def restore_company(body: RestoreRequest) -> Response:
        backup = backups[body.index]
        restore_backup(body.company_id, backup, is_media_lost=body.is_media_lost)
        return Response(status=HTTPStatus.NO_CONTENT)

    @blueprint.get("/messages")
    def list_messages(query: MessageQuery) -> Response:
        messages = [
            message
            for message in message_sender.messages
            if query.recipient in (None, message.recipient)
        ]
        return create_json_response(RootModel[list[SentMessage]](messages))

    @blueprint.post("/undeliverable-recipients")
    def add_undeliverable_recipient(body: RecipientRequest) -> Response:
        message_sender.undeliverable_recipients.add(body.recipient)
        return Response(status=HTTPStatus.NO_CONTENT)

    return blueprint
