"""Drive client updates and e-mails through the API, and run their scans."""

from hookline.client_updates.automatic import scan_tow_emails
from hookline.client_updates.sending import scan_queued_emails
from tests.support.sync import find_client_id

CLIENT_NAME = "Mesa Credit Union"
CLIENT_ADDRESS = "repo@mesa.example.com"


def update_client(manager_client, name=CLIENT_NAME, **changes):
    client_id = find_client_id(manager_client, name)
    response = manager_client.patch(f"/clients/{client_id}", json=changes)
    assert response.status_code == 200, response.text
    return client_id


def enable_updates(manager_client, name=CLIENT_NAME, **changes):
    defaults = {"email": CLIENT_ADDRESS, "update_interval_days": 1}
    return update_client(manager_client, name, **defaults | changes)


def list_drafts(manager_client):
    return manager_client.get("/client-updates").json["drafts"]


def edit_draft(manager_client, draft, text):
    body = {"text": text, "source_digest": draft["source_digest"]}
    return manager_client.put(f"/client-updates/{draft['id']}/text", json=body)


def build_approval(drafts):
    return {
        "drafts": [
            {"id": row["id"], "text_digest": row["text_digest"]} for row in drafts
        ]
    }


def approve_drafts(manager_client, drafts=None):
    """Approve `drafts`, or all current ones, and return how many were approved."""
    body = build_approval(drafts or list_drafts(manager_client))
    response = manager_client.post("/client-updates/approvals", json=body)
    assert response.status_code == 200, response.text
    return response.json["approved_count"]


def list_emails(manager_client):
    return manager_client.get("/client-emails").json["emails"]


def list_email_states(manager_client):
    return [(email["status"], email["reason"]) for email in list_emails(manager_client)]


def apply_action(manager_client, email, action):
    body = {"action": action, "status_changed_at": email["status_changed_at"]}
    response = manager_client.post(f"/client-emails/{email['id']}/actions", json=body)
    return response.json["is_applied"]


def run_mail_scans(app):
    for scan in (scan_tow_emails, scan_queued_emails):
        with app.app_context():
            scan()
