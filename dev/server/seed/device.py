"""A simulated client whose operations go through the real handlers."""

from hashlib import sha256

from pydantic_core import to_jsonable_python

from dev.server.seed.clock import SeedClock
from hookline.changes.transaction import ChangeContext, begin_company_transaction
from hookline.database import db
from hookline.media.images import ProcessedImage
from hookline.media.storage import get_photo_paths, write_photo_files
from hookline.models.accounts import User
from hookline.models.columns import generate_id
from hookline.models.evidence import Photo
from hookline.sync.handlers import OperationEnvelope, get_handler


def store_drawn_photo(photo: Photo, jpeg: bytes) -> None:
    """A drawn `jpeg` needs no validation, and is small enough to be its thumbnail."""
    image = ProcessedImage(full=jpeg, thumbnail=jpeg, sha256=sha256(jpeg).hexdigest())
    photo.remote_id = generate_id()
    photo.sha256 = image.sha256
    photo.upload_state = "done"
    write_photo_files(get_photo_paths(photo.company_id, photo.remote_id), image)


class SeedDevice:
    def __init__(self, user: User, clock: SeedClock) -> None:
        self.user = user
        self.clock = clock
        self.run_list_ids_by_day: dict[str, str] = {}
        self._operations: list[OperationEnvelope] = []
        self._files_by_photo_id: dict[str, bytes] = {}

    def enqueue_create(
        self, table: str, payload: object, record_id: str = "", **fields: object
    ) -> str:
        record_id = record_id or generate_id()
        self._enqueue_operation(
            table=table, op="create", record_id=record_id, payload=payload, **fields
        )
        return record_id

    def enqueue_update(
        self, table: str, record_id: str, payload: object, version: int = 0
    ) -> None:
        self._enqueue_operation(
            table=table,
            op="update",
            record_id=record_id,
            payload=payload,
            version=version,
        )

    def enqueue_upload(self, photo_id: str, content: bytes) -> None:
        self._files_by_photo_id[photo_id] = content

    def flush_queue(self) -> None:
        """Apply the queue with the system time set to `clock.time`."""
        if not self._operations:
            return
        with (
            self.clock.patch_system_time(),
            begin_company_transaction(self.user.company_id) as transaction,
        ):
            context = ChangeContext(
                transaction, self.user, f"seed-{self.user.username}"
            )
            # A rejection ends the seed, so no operation needs a savepoint.
            for envelope in self._operations:
                get_handler(envelope).apply_envelope(context, envelope)
                db.session.flush()
            for photo_id, content in self._files_by_photo_id.items():
                store_drawn_photo(db.session.get_one(Photo, photo_id), content)
        self._operations.clear()
        self._files_by_photo_id.clear()

    def _enqueue_operation(self, **fields: object) -> None:
        operation = to_jsonable_python({"id": generate_id(), **fields})
        self._operations.append(OperationEnvelope.model_validate(operation))
