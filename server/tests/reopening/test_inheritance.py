"""A successor's aggregate has its predecessors' addresses, contacts and warnings."""

from operator import itemgetter

from hookline.models.columns import generate_id
from tests.support.addresses import build_address, build_address_update, fetch_addresses
from tests.support.contacts import build_contact
from tests.support.incidents import build_incident
from tests.support.operations import (
    VALID_VIN,
    build_assignment_delete,
    build_delete,
    build_restriction,
)
from tests.support.reopening import (
    close_and_reopen,
    close_assignment,
    reopen_assignment,
)
from tests.support.restrictions import build_first_clearance, get_restriction_state
from tests.support.sync import (
    create_assignment,
    fetch_assignment,
    pull_changes,
    push_accepted,
)

get_address_values = itemgetter(
    "address_text",
    "address_type",
    "lat",
    "coordinate_precision",
    "notes",
    "verification_status",
    "bad_reason",
)


def list_warning_types(assignment):
    return sorted(row["incident_type"] for row in assignment["inherited_warnings"])


def test_addresses_keep_their_pins_notes_and_statuses(
    manager_client, agent_client, assignment_id
):
    push_accepted(agent_client, build_address(assignment_id, notes="Rear lot"))
    home, work = fetch_addresses(agent_client, assignment_id)
    push_accepted(
        agent_client,
        build_address_update(home, verification_status="bad", bad_reason="moved"),
        build_address_update(home, lat=33.41, lng=-111.84),
        build_address_update(work, lat=33.42, lng=-111.93),
    )
    expected_addresses = fetch_addresses(agent_client, assignment_id)

    successor = close_and_reopen(manager_client, assignment_id)

    assert list(map(get_address_values, successor["assignment_addresses"])) == list(
        map(get_address_values, expected_addresses)
    )


def test_removed_contact_is_not_copied(manager_client, assignment_id):
    removed = build_contact(assignment_id, name="Former employer")
    current = build_contact(assignment_id, name="Current employer")
    push_accepted(manager_client, removed, current, build_delete(removed))

    [contact] = close_and_reopen(manager_client, assignment_id)["assignment_contacts"]

    assert contact["name"] == "Current employer"


def test_new_agent_pulls_a_threat_with_its_address(
    manager_client, agent_client, other_agent, other_agent_client, assignment_id
):
    threat = build_incident(assignment_id, address_id=assignment_id)
    damage = build_incident(assignment_id, incident_type="damage")
    push_accepted(agent_client, threat, damage)

    close_and_reopen(manager_client, assignment_id, agent_id=other_agent.id)

    [successor] = pull_changes(other_agent_client)["assignments"]
    assert list_warning_types(successor) == ["threat"]
    assert successor["inherited_warnings"][0]["location_text"] == successor["address"]


def test_warnings_reach_the_end_of_a_chain_even_if_they_arrive_late(
    manager_client, agent_client, assignment_id
):
    push_accepted(agent_client, build_incident(assignment_id))
    second_id = close_and_reopen(manager_client, assignment_id)["id"]
    third_id = close_and_reopen(manager_client, second_id)["id"]

    push_accepted(
        agent_client, build_incident(assignment_id, incident_type="objection")
    )

    third = fetch_assignment(manager_client, third_id)
    assert list_warning_types(third) == ["objection", "threat"]


def test_inherited_records_do_not_prevent_deletion(manager_client, assignment_id):
    push_accepted(
        manager_client, build_incident(assignment_id), build_contact(assignment_id)
    )
    successor_id = close_and_reopen(manager_client, assignment_id)["id"]

    push_accepted(manager_client, build_assignment_delete(successor_id))

    assert manager_client.get(f"/assignments/{successor_id}").status_code == 404


def test_each_uncleared_restriction_holds_the_successor_without_an_alert(
    manager_client, other_agent, other_agent_client, assignment_id
):
    kinds = ["tribal_land", "bankruptcy", "other_legal"]
    push_accepted(
        manager_client, *(build_restriction(assignment_id, kind) for kind in kinds)
    )

    successor = close_and_reopen(manager_client, assignment_id, agent_id=other_agent.id)

    status, *inherited_kinds = get_restriction_state(manager_client, successor["id"])
    assert (status, sorted(inherited_kinds)) == ("OnHold", sorted(kinds))
    assert pull_changes(other_agent_client)["hold_alerts"] == []


def test_vin_that_was_restricted_after_the_close_holds_the_successor(
    manager_client, assignment_id
):
    close_assignment(manager_client, assignment_id)
    other_id = create_assignment(manager_client, vin=VALID_VIN)
    push_accepted(manager_client, build_restriction(other_id))

    successor_id = reopen_assignment(manager_client, assignment_id)["id"]

    assert get_restriction_state(manager_client, successor_id) == [
        "OnHold",
        "bankruptcy",
    ]


def test_cleared_restriction_is_not_inherited(manager_client, assignment_id):
    close_assignment(manager_client, assignment_id, "bankruptcy")
    push_accepted(manager_client, build_first_clearance(manager_client, assignment_id))

    assert reopen_assignment(manager_client, assignment_id)["status"] == "Open"


def test_successor_that_is_added_back_inherits_again(manager_client, assignment_id):
    push_accepted(manager_client, build_incident(assignment_id))

    successor_id = create_assignment(
        manager_client, previous_assignment_id=assignment_id
    )

    assert list_warning_types(fetch_assignment(manager_client, successor_id)) == [
        "threat"
    ]


def test_successor_is_added_back_without_its_lost_predecessor(manager_client):
    successor_id = create_assignment(
        manager_client, previous_assignment_id=generate_id()
    )

    assert (
        fetch_assignment(manager_client, successor_id)["previous_assignment_id"] is None
    )
