from tests.support.client_updates import (
    CLIENT_ADDRESS,
    list_email_states,
    update_client,
)
from tests.support.documents import recover_assignment
from tests.support.images import create_jpeg, upload_photo
from tests.support.operations import build_tow_event
from tests.support.processes import wait_until
from tests.support.sync import push_accepted


def test_worker_mails_the_hook_and_renders_the_report(
    deployment, manager_client, agent_client, assignment_id
):
    update_client(
        manager_client,
        email=CLIENT_ADDRESS,
        gets_hook_emails=True,
        gets_report_emails=True,
    )

    push_accepted(agent_client, build_tow_event(assignment_id))
    for photo_id in recover_assignment(agent_client, assignment_id):
        upload_photo(agent_client, photo_id, create_jpeg())

    wait_until(lambda: list_email_states(manager_client) == [("accepted", None)] * 2)
    assert sorted(
        [part.get_content_type() for part in message.iter_attachments()]
        for message in deployment.mailbox.messages
    ) == [[], ["application/pdf"]]
