"""Simulated agents that send requests through the proxy and retry failures."""

import os
import time
from collections import Counter
from dataclasses import dataclass
from hashlib import sha256
from threading import Event

import requests
from PIL import Image

from hookline.access.sessions import create_session_token
from tests.support.images import encode_image
from tests.support.operations import build_assignment, build_attempt, build_photo
from tests.support.processes import wait_until
from tests.support.sync import list_results

REQUEST_TIMEOUT_SECONDS = 15
RETRY_DELAY_SECONDS = 0.2
MAX_CYCLE_COUNT = 1000
PROGRESS_CYCLE_COUNT = 5
PHOTO_SIZE = (800, 600)


@dataclass(frozen=True)
class AcknowledgedWork:
    assignment_id: str
    attempt_id: str
    photo_id: str
    sha256: str


def create_unique_jpeg():
    pixels = os.urandom(PHOTO_SIZE[0] * PHOTO_SIZE[1])
    return encode_image(Image.frombytes("L", PHOTO_SIZE, pixels))


class AgentTraffic:
    def __init__(self, app, proxy, manager, agent):
        self.acknowledged_work = []
        # The client-side replica, filled only by incremental pulls.
        self.pulled_assignments = {}
        self.status_counts = Counter()
        self._agent, self._cursor = agent, 0
        self._url, self._session = proxy.url, proxy.create_session()
        with app.app_context():
            self._manager_token = create_session_token(manager)
            self._agent_token = create_session_token(agent)

    def run_cycles(self, stop_event):
        while not stop_event.is_set() and len(self.acknowledged_work) < MAX_CYCLE_COUNT:
            work = self._create_work()
            assert self.download_sha256(work.photo_id) == work.sha256
            self.pull_changes()
            self.acknowledged_work.append(work)

    def download_sha256(self, photo_id):
        return sha256(
            self._send_request("GET", f"/photos/{photo_id}").content
        ).hexdigest()

    def pull_changes(self):
        has_more = True
        while has_more:
            page = self._send_request("GET", f"/sync?since={self._cursor}").json()
            assert not page["requires_full_sync"]
            self.pulled_assignments |= {row["id"]: row for row in page["assignments"]}
            self._cursor, has_more = page["cursor"], page["has_more"]

    def _create_work(self):
        assignment = build_assignment(agent_id=self._agent.id)
        self._push_operations(self._manager_token, assignment)
        attempt = build_attempt(assignment["record_id"])
        photo = build_photo(assignment["record_id"])
        self._push_operations(self._agent_token, attempt, photo)
        jpeg = create_unique_jpeg()
        form = {"photo_id": photo["record_id"]}
        self._send_request("POST", "/photos", data=form, files={"file": jpeg})
        record_ids = [item["record_id"] for item in (assignment, attempt, photo)]
        return AcknowledgedWork(*record_ids, sha256(jpeg).hexdigest())

    def _push_operations(self, token, *operations):
        body = {"device_id": self._agent.id, "operations": operations}
        response = self._send_request("POST", "/sync/ops", token, json=body)
        assert set(list_results(response.json())) == {"ok"}, response.text

    def _send_request(self, method, path, token=None, **options):
        options["headers"] = {"Authorization": f"Bearer {token or self._agent_token}"}
        return wait_until(lambda: self._try_request(method, path, options))

    def _try_request(self, method, path, options):
        try:
            response = self._session.request(
                method, self._url + path, timeout=REQUEST_TIMEOUT_SECONDS, **options
            )
        except requests.RequestException:
            self.status_counts["no_response"] += 1
        else:
            self.status_counts[response.status_code] += 1
            if response.ok:
                return response
        time.sleep(RETRY_DELAY_SECONDS)
        return None


class Traffic:
    def __init__(self, agents, executor):
        self.agents = agents
        self._stop_event = Event()
        self._futures = [
            executor.submit(agent.run_cycles, self._stop_event) for agent in agents
        ]

    def count_statuses(self):
        return sum((agent.status_counts.copy() for agent in self.agents), Counter())

    def wait_for_progress(self):
        """Return once every agent has completed `PROGRESS_CYCLE_COUNT` more cycles."""
        initial_counts = {agent: len(agent.acknowledged_work) for agent in self.agents}
        wait_until(
            lambda: all(
                len(agent.acknowledged_work) >= count + PROGRESS_CYCLE_COUNT
                for agent, count in initial_counts.items()
            )
        )

    def stop_agents(self):
        self._stop_event.set()
        for future in self._futures:
            future.result()
