import pytest

from dev.server.app import create_dev_app
from hookline.jobs import get_celery_app
from tests.support.accounts import get_sync_status, request_reset, sign_in


@pytest.fixture
def dev_app(create_app_variant):
    variant = create_app_variant(create_dev_app)
    get_celery_app(variant).conf.task_always_eager = True
    return variant


def generate_users(dev_app):
    body = {"users": [{"role": "manager"}, {"role": "agent", "display_name": "Kim"}]}
    return dev_app.test_client().post("/dev/companies", json=body).json["users"]


def test_generated_user_can_sign_in(dev_app):
    _, agent = generate_users(dev_app)

    user = sign_in(dev_app, agent["username"], agent["password"]).json["user"]

    assert (user["role"], user["display_name"]) == ("agent", "Kim")


def test_messages_are_listed_by_recipient(dev_app):
    phones = [user["phone"] for user in generate_users(dev_app)]
    for phone in phones:
        request_reset(dev_app, phone, "mobile")

    query = {"recipient": phones[0]}
    messages = dev_app.test_client().get("/dev/messages", query_string=query).json

    assert [message["recipient"] for message in messages] == phones[:1]


def test_time_shift_affects_only_one_company(
    dev_app, company, agent_client, foreign_manager_client
):
    path = f"/dev/companies/{company.id}/shift-time"

    dev_app.test_client().post(path, json={"seconds": 12 * 3600})

    assert get_sync_status(agent_client) == 401
    assert get_sync_status(foreign_manager_client) == 200


def test_time_header_affects_only_its_request(dev_app, frozen_time):
    _, agent = generate_users(dev_app)
    token = sign_in(dev_app, agent["username"], agent["password"]).json["token"]
    client, headers = dev_app.test_client(), {"Authorization": f"Bearer {token}"}

    responses = [
        client.get("/sync", headers=headers | {"Dev-Time": "2027-01-08T15:00:00Z"}),
        client.get("/sync", headers=headers),
    ]

    times = [response.json["server_time"][:19] for response in responses]
    assert times == ["2027-01-08T15:00:00", "2027-01-08T12:00:00"]


def test_dev_routes_reject_a_non_loopback_address(dev_app):
    response = dev_app.test_client().get(
        "/dev/messages",
        environ_overrides={"REMOTE_ADDR": "192.0.2.1"},
        headers={"X-Forwarded-For": "127.0.0.1"},
    )

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://localhost:8081", True), ("http://localhost.example.com", False)],
)
def test_only_a_local_preview_gets_cors_headers(dev_app, origin, is_allowed):
    response = dev_app.test_client().options("/sync", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


def test_preflight_of_a_manager_route_has_an_empty_success_response(dev_app):
    response = dev_app.test_client().options("/team")

    assert (response.status_code, response.data) == (200, b"")


def test_product_has_no_dev_routes(app):
    assert [rule for rule in app.url_map.iter_rules() if "/dev/" in rule.rule] == []
