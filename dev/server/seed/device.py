"""A simulated client that calls the real push and upload services."""

import time_machine
from pydantic_core import to_jsonable_python

from dev.server.seed.clock import SeedClock
from hookline.media.upload import store_photo_file
from hookline.models.accounts import User
from hookline.models.columns import generate_id
from hookline.sync.push import PushRequest, push_operations


class SeedDevice:
    def __init__(self, user: User, clock: SeedClock) -> None:
        self.user = user
        self.clock = clock
        self.run_list_ids_by_day: dict[str, str] = {}
        self._operations: list[dict[str, object]] = []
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
        """Push the queue with the system time set to `clock.time`."""
        if not self._operations:
            return
        body = {
            "device_id": f"seed-{self.user.username}",
            "operations": self._operations,
        }
        request = PushRequest.model_validate(to_jsonable_python(body))
        with time_machine.travel(self.clock.time.timestamp()):
            for result in push_operations(self.user, request).results:
                if result.result == "rejected":
                    raise RuntimeError(f"seed operation was rejected: {result.error}")
            for photo_id, content in self._files_by_photo_id.items():
                store_photo_file(self.user, photo_id, content)
        self._operations.clear()
        self._files_by_photo_id.clear()

    def _enqueue_operation(self, **fields: object) -> None:
        self._operations.append({"id": generate_id(), **fields})
