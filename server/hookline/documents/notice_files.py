"""Print notices, and store each PDF under its SHA-256, so that it never changes."""

from dataclasses import dataclass
from hashlib import sha256
from http import HTTPStatus
from pathlib import Path

from pydantic import Field

from hookline.access.visibility import get_visible_child
from hookline.api.errors import ApiError, NotFoundError
from hookline.api.schema_types import (
    RecordId,
    RequestSchema,
    RequiredAddress,
    RequiredName,
)
from hookline.assignments.notice_state import list_open_notices
from hookline.blocking import run_in_child_process, run_in_thread_pool
from hookline.changes.transaction import ChangeContext, begin_company_transaction
from hookline.clock import get_current_time
from hookline.database import begin_transaction
from hookline.documents.notice_letters import NoticeLetter, Party, build_letter
from hookline.documents.notice_rendering import join_files, render_letters
from hookline.documents.service import PdfFile
from hookline.media.storage import (
    convert_storage_errors,
    get_shard_directory,
    is_file_intact,
    write_files,
)
from hookline.models.accounts import User
from hookline.models.notices import Notice, NoticeEvent
from hookline.towing.notices import add_notice_event, list_prints

MAX_NOTICES_PER_PRINT = 200
# Keeps the company lock short, since holds wait for it.
PRINTS_PER_TRANSACTION = 10


class AddressedNotice(RequestSchema):
    notice_id: RecordId
    recipient_name: RequiredName
    recipient_address: RequiredAddress


class NoticePrintRequest(RequestSchema):
    notices: list[AddressedNotice] = Field(
        min_length=1, max_length=MAX_NOTICES_PER_PRINT
    )
    is_duplex: bool = Field(
        default=True, description="Adds blank pages, so that each notice starts a sheet"
    )


@dataclass
class PrintJob:
    item: AddressedNotice
    letter: NoticeLetter
    # None until it is rendered, unless the last print has the content of `letter`.
    file_sha256: str | None
    file: bytes = b""


def print_notices(manager: User, request: NoticePrintRequest) -> PdfFile:
    items = {item.notice_id: item for item in request.notices}.values()
    with begin_transaction():
        jobs = [load_print_job(manager, item) for item in items]
    for job in jobs:
        job.file = read_file(manager.company_id, job.file_sha256)
    if new_jobs := [job for job in jobs if not job.file]:
        render_and_store(manager, new_jobs)
    files = [job.file for job in jobs]
    if len(files) == 1:
        return PdfFile("notice.pdf", files[0])
    content = run_in_child_process(join_files, files, request.is_duplex)
    return PdfFile("notices.pdf", content)


def load_print_job(manager: User, item: AddressedNotice) -> PrintJob:
    notice = get_visible_child(manager, Notice, item.notice_id)
    if notice not in list_open_notices(notice.assignment):
        message = f"notice {notice.id} is sent, waived or canceled"
        raise ApiError("nothing_to_report", message, status=HTTPStatus.CONFLICT)
    recipient = Party(name=item.recipient_name, address=item.recipient_address)
    letter = build_letter(notice, recipient)
    prints = list_prints(notice)
    is_unchanged = prints and prints[0].content_sha256 == letter.compute_sha256()
    return PrintJob(item, letter, prints[0].file_sha256 if is_unchanged else None)


def render_and_store(manager: User, jobs: list[PrintJob]) -> None:
    files = run_in_child_process(render_letters, [job.letter for job in jobs])
    for job, file in zip(jobs, files, strict=True):
        job.file, job.file_sha256 = file, store_file(manager.company_id, file)
    for start in range(0, len(jobs), PRINTS_PER_TRANSACTION):
        with begin_company_transaction(manager.company_id) as transaction:
            for job in jobs[start : start + PRINTS_PER_TRANSACTION]:
                record_print(ChangeContext(transaction, manager), job)


def record_print(context: ChangeContext, job: PrintJob) -> None:
    notice = get_visible_child(context.user, Notice, job.item.notice_id)
    event = NoticeEvent(
        event_type="printed",
        at=get_current_time(),
        recipient_name=job.item.recipient_name,
        recipient_address=job.item.recipient_address,
        file_sha256=job.file_sha256,
        content_sha256=job.letter.compute_sha256(),
    )
    add_notice_event(context, notice, event)


def get_event_file(manager: User, event_id: str) -> PdfFile:
    event = get_visible_child(manager, NoticeEvent, event_id)
    content = read_file(manager.company_id, event.file_sha256)
    if not content:
        raise NotFoundError("notice files", event_id)
    return PdfFile("notice.pdf", content)


def get_file_path(company_id: str, file_sha256: str) -> Path:
    return get_shard_directory(company_id, file_sha256) / f"{file_sha256}.pdf"


def store_file(company_id: str, content: bytes) -> str:
    """Return the SHA-256 of `content`."""
    file_sha256 = sha256(content).hexdigest()
    with convert_storage_errors():
        run_in_thread_pool(
            write_files, {get_file_path(company_id, file_sha256): content}
        )
    return file_sha256


def read_file(company_id: str, file_sha256: str | None) -> bytes:
    """Return no bytes for None, and for a file that is missing or altered."""
    if file_sha256 is None:
        return b""
    path = get_file_path(company_id, file_sha256)
    with convert_storage_errors():
        return path.read_bytes() if is_file_intact(path, file_sha256) else b""
