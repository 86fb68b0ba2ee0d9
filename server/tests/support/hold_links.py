"""Create a hold link, and use it as a client's clerk or system would."""

from hookline.hold_links.emails import scan_client_holds
from tests.support.sync import find_client_id

CLIENT_NAME = "Mesa Credit Union"
ACCOUNT_NUMBER = "0048-2210"
HOLD_FIELDS = {
    "account_or_vin": ACCOUNT_NUMBER,
    "reason": "Paid in full",
    "clerk_name": "Joan Reyes",
}


class HoldLinkDriver:
    def __init__(self, manager_client, client_name=CLIENT_NAME):
        # The response is 409 if an assignment has already created the client.
        manager_client.post("/clients", json={"name": client_name})
        self.client_id = find_client_id(manager_client, client_name)
        link = manager_client.post(f"/clients/{self.client_id}/hold-links").json
        self.id, self.token = link["id"], link["token"]
        self.page_url = f"/hold?token={self.token}"
        self.api_client = manager_client.application.test_client()
        self.api_client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {self.token}"

    def request_hold(self, **fields):
        return self.api_client.post("/holds", json=HOLD_FIELDS | fields)

    def place_hold(self, **fields):
        response = self.request_hold(**fields)
        assert response.status_code == 200, response.text
        return response.json

    def fetch_hold(self, hold):
        return self.api_client.get(f"/holds/{hold['id']}").json


def run_email_scan(app):
    with app.app_context():
        scan_client_holds()
