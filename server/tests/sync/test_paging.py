from concurrent.futures import ThreadPoolExecutor

import pytest

from hookline.sync import pull
from tests.support.factories import create_signed_in_client
from tests.support.operations import (
    build_assignment,
    build_assignment_delete,
    build_assignment_update,
    build_attempt,
    build_hold,
)
from tests.support.sync import (
    create_assignment,
    fetch_assignment,
    pull_changes,
    push_accepted,
)

PAGE_SIZE = 3


class InMemoryReplica:
    """Stores pulled assignments as a phone does."""

    def __init__(self, client):
        self.client = client
        self.cursor = 0
        self.assignments = {}

    def pull_page(self):
        body = pull_changes(self.client, self.cursor)
        for tombstone in body["tombstones"]:
            self.assignments.pop(tombstone["record_id"], None)
        self.assignments |= {record["id"]: record for record in body["assignments"]}
        self.cursor = body["cursor"]
        return body

    def pull_all_pages(self):
        while self.pull_page()["has_more"]:
            pass
        return self.assignments


@pytest.fixture(autouse=True)
def reduce_page_size(monkeypatch):
    monkeypatch.setattr(pull, "PULL_PAGE_SIZE", PAGE_SIZE)


def test_page_is_bounded(manager_client):
    push_accepted(manager_client, *[build_assignment() for _ in range(PAGE_SIZE + 1)])

    body = pull_changes(manager_client)

    assert (len(body["assignments"]), body["has_more"]) == (PAGE_SIZE, True)


def test_writes_between_pages_lose_nothing(manager_client, agent_client, agent):
    ids = [create_assignment(manager_client, agent) for _ in range(8)]
    replica = InMemoryReplica(agent_client)
    replica.pull_page()

    push_accepted(
        manager_client,
        build_attempt(ids[0]),
        build_assignment_update(ids[1], agent_id=None),
        build_assignment_delete(ids[2]),
        build_hold(ids[3]),
    )

    assert replica.pull_all_pages() == {
        assignment_id: fetch_assignment(agent_client, assignment_id)
        for assignment_id in [ids[0], *ids[3:]]
    }


def test_pulls_during_concurrent_writes_lose_nothing(app, manager, agent, agent_client):
    def write_assignments():
        client = create_signed_in_client(app, manager)
        for _ in range(5):
            push_accepted(client, build_attempt(create_assignment(client, agent)))

    replica = InMemoryReplica(agent_client)
    with ThreadPoolExecutor() as executor:
        writers = [executor.submit(write_assignments) for _ in range(4)]
        while not all(writer.done() for writer in writers):
            replica.pull_page()
    for writer in writers:
        writer.result()

    assignments = replica.pull_all_pages().values()
    assert [len(assignment["attempts"]) for assignment in assignments] == [1] * 20
