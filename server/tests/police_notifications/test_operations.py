from tests.support.operations import build_close, build_police_notification
from tests.support.sync import push_accepted, push_rejected


def test_notification_is_stored_after_the_assignment_closed(
    manager_client, agent_client, assignment_id
):
    push_accepted(manager_client, build_close(assignment_id))
    fields = {"agency": "Mesa Police", "officer": "Badge 412", "reference": "27-0031"}

    body = push_accepted(
        agent_client, build_police_notification(assignment_id, **fields)
    )

    [notification] = body["assignments"][0]["police_notifications"]
    assert fields.items() <= notification.items()


def test_agency_is_required(agent_client, assignment_id):
    error = push_rejected(
        agent_client, build_police_notification(assignment_id, agency=" ")
    )

    assert list(error["fields"]) == ["agency"]
