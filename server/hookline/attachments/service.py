"""Store, replace and remove an assignment's attachment."""

from datetime import datetime
from hashlib import sha256
from pathlib import Path

from hookline.access.visibility import (
    get_visible_assignment,
    get_visible_attachment,
    require_manager,
)
from hookline.api.errors import ApiError
from hookline.assignments.children import add_child, require_child_capacity
from hookline.assignments.schemas import ChildRecord
from hookline.assignments.validation import require_not_closed
from hookline.attachments.pages import detect_format, render_pages
from hookline.blocking import LARGE_FILE_POOL, run_in_child_process, run_in_thread_pool
from hookline.changes.transaction import ChangeContext, begin_company_transaction
from hookline.clock import get_current_time
from hookline.database import begin_transaction
from hookline.media.storage import (
    convert_storage_errors,
    delete_files,
    get_shard_directory,
    write_files,
)
from hookline.models.accounts import User
from hookline.models.attachments import AssignmentAttachment, AttachmentFormat
from hookline.models.columns import generate_id


class AttachmentRecord(ChildRecord):
    file_format: AttachmentFormat
    page_count: int
    created_by: str
    created_at: datetime
    removed_at: datetime | None
    removed_by: str | None


def get_original_path(attachment: AssignmentAttachment) -> Path:
    directory = get_shard_directory(attachment.company_id, attachment.id)
    return directory / f"{attachment.id}.{attachment.file_format}"


def get_page_path(attachment: AssignmentAttachment, page_number: int) -> Path:
    return get_original_path(attachment).with_suffix(f".page-{page_number}.jpg")


def store_attachment(manager: User, assignment_id: str, content: bytes) -> None:
    """Make `content` the assignment's attachment, unless it already is."""
    with begin_transaction():
        require_not_closed(get_visible_assignment(manager, assignment_id))
    file_format = detect_format(content)
    pages = run_in_child_process(
        render_pages, content, file_format, pool=LARGE_FILE_POOL
    )
    attachment = AssignmentAttachment(
        id=generate_id(),
        company_id=manager.company_id,
        created_by=manager.id,
        file_format=file_format,
        page_count=len(pages),
        sha256=sha256(content).hexdigest(),
    )
    contents_by_path = {get_original_path(attachment): content} | {
        get_page_path(attachment, number): page for number, page in enumerate(pages, 1)
    }
    with convert_storage_errors():
        run_in_thread_pool(write_files, contents_by_path)
    # After a database error the commit may have succeeded, so the files then stay.
    try:
        is_recorded = record_attachment(manager, assignment_id, attachment)
    except ApiError:
        delete_files(contents_by_path)
        raise
    if not is_recorded:
        delete_files(contents_by_path)


def record_attachment(
    manager: User, assignment_id: str, attachment: AssignmentAttachment
) -> bool:
    """Return False for a repeat of the current attachment."""
    with begin_company_transaction(manager.company_id) as transaction:
        context = ChangeContext(transaction, manager)
        assignment = get_visible_assignment(manager, assignment_id)
        require_not_closed(assignment)
        require_child_capacity(assignment)
        attachment.created_at = get_current_time()
        for previous in assignment.assignment_attachments:
            if previous.removed_at is None and previous.sha256 == attachment.sha256:
                return False
            mark_removed(context, previous, attachment.created_at)
        add_child(context, assignment, attachment)
    return True


def remove_attachment(manager: User, attachment_id: str) -> None:
    require_manager(manager)
    with begin_company_transaction(manager.company_id) as transaction:
        attachment = get_visible_attachment(manager, attachment_id)
        require_not_closed(attachment.assignment)
        context = ChangeContext(transaction, manager)
        mark_removed(context, attachment, get_current_time())


def mark_removed(
    context: ChangeContext, attachment: AssignmentAttachment, removed_at: datetime
) -> None:
    if attachment.removed_at is None:
        attachment.removed_at = removed_at
        attachment.removed_by = context.user.id
        context.transaction.mark_changed(attachment.assignment)
