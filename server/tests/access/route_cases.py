"""For each route: a valid request and each caller's expected outcome."""

from collections.abc import Callable
from dataclasses import dataclass
from io import BytesIO

from hookline.clock import get_current_time
from hookline.models.columns import generate_id
from tests.access.scenario import AGENTS, FOREIGN_CALLERS
from tests.support.accounts import NEW_PASSWORD
from tests.support.audit_exports import ALL_DATES
from tests.support.client_updates import build_approval
from tests.support.factories import USER_PASSWORD
from tests.support.hold_links import HOLD_FIELDS
from tests.support.images import create_jpeg
from tests.support.notices import RULE, build_print_request
from tests.support.operations import build_attempt
from tests.support.shifts import SHIFT_REPORT
from tests.support.spreadsheets import PREVIEW_DEFAULTS, build_csv
from tests.support.zones import MESA_ADDRESS, MESA_ZONE

UNRELATED_CALLERS = ["other_agent", *FOREIGN_CALLERS]
# A 2xx response that reads and changes only the caller's own records.
OWN_DATA = "own_data"


@dataclass(frozen=True)
class AccessRule:
    permitted_caller: str | None
    expected_outcomes: dict[str, int | str]


PUBLIC = AccessRule(None, {})
# The rejections of a link's routes are tested in tests/hold_links.
HOLD_LINK = AccessRule("hold_link", {})
ANY_USER = AccessRule("agent", dict.fromkeys(UNRELATED_CALLERS, OWN_DATA))
ASSIGNED_AGENT = AccessRule("agent", dict.fromkeys(UNRELATED_CALLERS, 404))
ANY_MANAGER = AccessRule(
    "manager", dict.fromkeys(AGENTS, 403) | {"foreign_manager": OWN_DATA}
)
COMPANY_MANAGER = AccessRule(
    "manager", dict.fromkeys(AGENTS, 403) | {"foreign_manager": 404}
)
UPLOADING_MANAGER = AccessRule(
    "manager", COMPANY_MANAGER.expected_outcomes | {"other_manager": 404}
)


@dataclass(frozen=True)
class RouteCase:
    rule: AccessRule
    build_json: Callable = lambda scenario: None
    build_form: Callable = lambda scenario: None
    query: str = ""
    build_path_parameters: Callable = lambda scenario: {}


UPLOADED_ROWS = [["Case", "Debtor", "Address"], ["B-1", "Lee Park", "9 Oak St"]]
CONTACT = {"display_name": "Kim", "email": "kim@example.com", "phone": "+16025550177"}
CLIENT = {
    "name": "Renamed Bank",
    "address": "1 Main St",
    "phone": "+16025550188",
    "email": "desk@example.com",
}
COMPANY_SETTINGS = {
    "name": "Renamed Recovery",
    "office_phone": None,
    "address": "",
    "licence_number": "",
    "time_zone": "America/Denver",
    "police_deadline_minutes": 60,
    "report_footer_text": "",
}
STORAGE_LOT = {
    "name": "North lot",
    "address": "1 Main St",
    "phone": "+16025550188",
    "hours": "8 to 5",
}
# Includes the scenario's records, which have the current time.
YEAR = get_current_time().year
STATISTICS_QUERY = f"start_date={YEAR - 1}-12-31&end_date={YEAR + 1}-01-01"

ROUTE_CASES = {
    "GET /health": RouteCase(PUBLIC),
    "GET /health/texts": RouteCase(PUBLIC),
    "POST /auth/login": RouteCase(
        PUBLIC,
        lambda scenario: {
            "username": scenario.users["agent"].username,
            "password": USER_PASSWORD,
        },
    ),
    "POST /auth/reset/request": RouteCase(
        PUBLIC,
        lambda scenario: {"channel": "email", "address": scenario.users["agent"].email},
    ),
    "POST /auth/reset/confirm": RouteCase(
        PUBLIC,
        lambda scenario: {
            "channel": "email",
            "address": scenario.users["agent"].email,
            "code": scenario.reset_code,
            "new_password": NEW_PASSWORD,
        },
    ),
    "POST /auth/invitation/accept": RouteCase(
        PUBLIC,
        lambda scenario: {
            "code": scenario.invitation_code,
            "username": "nia",
            "password": NEW_PASSWORD,
        },
    ),
    "POST /auth/device-check": RouteCase(
        PUBLIC,
        lambda scenario: {
            "user_id": scenario.users["agent"].id,
            "devices_revoked_at": None,
        },
    ),
    "POST /auth/logout": RouteCase(ANY_USER),
    "POST /auth/password": RouteCase(
        ANY_USER,
        lambda _: {"current_password": USER_PASSWORD, "new_password": NEW_PASSWORD},
    ),
    "GET /sync": RouteCase(ANY_USER),
    "POST /sync/ops": RouteCase(
        ANY_USER,
        lambda scenario: {
            "device_id": "test-device",
            "operations": [build_attempt(scenario.records["agent"].assignment_id)],
        },
    ),
    "PUT /shift": RouteCase(ANY_USER, lambda _: SHIFT_REPORT),
    "GET /shifts": RouteCase(ANY_MANAGER),
    "POST /hold-alerts/receipts": RouteCase(
        ANY_USER,
        lambda scenario: {"alert_ids": [scenario.records["agent"].hold_alert_id]},
    ),
    "GET /archive/assignments": RouteCase(ANY_USER),
    "GET /assignments/{assignment_id}": RouteCase(ASSIGNED_AGENT),
    "GET /assignments/{assignment_id}/recovery-report": RouteCase(ASSIGNED_AGENT),
    "GET /assignments/{assignment_id}/property-inventory": RouteCase(ASSIGNED_AGENT),
    "POST /assignments/{assignment_id}/confirmations": RouteCase(
        ASSIGNED_AGENT, lambda _: {"id": generate_id()}
    ),
    "POST /assignments/{assignment_id}/release-checks": RouteCase(
        COMPANY_MANAGER, lambda _: {"authorization_id": generate_id()}
    ),
    "GET /assignments/{assignment_id}/handover-receipt": RouteCase(COMPANY_MANAGER),
    "POST /assignments/{assignment_id}/successor": RouteCase(
        COMPANY_MANAGER,
        lambda _: {"id": generate_id()},
        build_path_parameters=lambda scenario: {
            "assignment_id": scenario.records["agent"].archived_assignment_id
        },
    ),
    "GET /assignments/{assignment_id}/predecessor": RouteCase(ASSIGNED_AGENT),
    "GET /assignments/{assignment_id}/surrender-form": RouteCase(ASSIGNED_AGENT),
    "PUT /assignments/{assignment_id}/attachment": RouteCase(
        COMPANY_MANAGER,
        build_form=lambda _: {"file": (BytesIO(create_jpeg(colour="red")), "a.jpg")},
    ),
    "GET /attachments/{attachment_id}": RouteCase(ASSIGNED_AGENT),
    "DELETE /attachments/{attachment_id}": RouteCase(COMPANY_MANAGER),
    "GET /photos/{photo_id}": RouteCase(ASSIGNED_AGENT),
    "POST /photos": RouteCase(
        ASSIGNED_AGENT,
        build_form=lambda scenario: {
            "photo_id": scenario.records["agent"].photo_id,
            "file": (BytesIO(create_jpeg()), "photo.jpg"),
        },
    ),
    "PUT /company": RouteCase(
        ANY_MANAGER, lambda _: COMPANY_SETTINGS | {"storage_lots": ["North lot"]}
    ),
    "POST /company/restore-review": RouteCase(ANY_MANAGER),
    "PATCH /company": RouteCase(
        ANY_MANAGER, lambda _: COMPANY_SETTINGS | {"surrender_form_text": "Terms"}
    ),
    "PATCH /jurisdiction-rules/{state_code}": RouteCase(ANY_MANAGER, lambda _: RULE),
    "DELETE /jurisdiction-rules/{state_code}": RouteCase(ANY_MANAGER),
    "POST /notices/print": RouteCase(
        COMPANY_MANAGER,
        lambda scenario: build_print_request([scenario.records["agent"].notice_id]),
    ),
    "GET /notice-events/{notice_event_id}/file": RouteCase(COMPANY_MANAGER),
    "POST /storage-lots": RouteCase(ANY_MANAGER, lambda _: STORAGE_LOT),
    "PATCH /storage-lots/{storage_lot_id}": RouteCase(
        COMPANY_MANAGER, lambda _: STORAGE_LOT
    ),
    "GET /zones": RouteCase(ANY_MANAGER),
    "POST /zones": RouteCase(ANY_MANAGER, lambda _: MESA_ZONE),
    "POST /zones/match": RouteCase(ANY_MANAGER, lambda _: {"address": MESA_ADDRESS}),
    "PATCH /zones/{zone_id}": RouteCase(COMPANY_MANAGER, lambda _: MESA_ZONE),
    "DELETE /zones/{zone_id}": RouteCase(COMPANY_MANAGER),
    "POST /clients": RouteCase(ANY_MANAGER, lambda _: CLIENT),
    "PATCH /clients/{client_id}": RouteCase(COMPANY_MANAGER, lambda _: CLIENT),
    "POST /clients/{client_id}/merge": RouteCase(
        COMPANY_MANAGER, lambda scenario: {"target_id": scenario.other_client_id}
    ),
    "GET /client-updates": RouteCase(ANY_MANAGER),
    "GET /client-updates/summary": RouteCase(ANY_MANAGER),
    "PUT /client-updates/{update_id}/text": RouteCase(
        COMPANY_MANAGER, lambda scenario: scenario.update_draft
    ),
    "POST /client-updates/approvals": RouteCase(
        ANY_MANAGER, lambda scenario: build_approval([scenario.update_draft])
    ),
    "GET /client-emails": RouteCase(ANY_MANAGER),
    "GET /client-emails/{email_id}/updates": RouteCase(COMPANY_MANAGER),
    "POST /client-emails/{email_id}/actions": RouteCase(
        COMPANY_MANAGER, lambda scenario: scenario.client_email | {"action": "cancel"}
    ),
    "GET /clients/{client_id}/hold-links": RouteCase(COMPANY_MANAGER),
    "POST /clients/{client_id}/hold-links": RouteCase(COMPANY_MANAGER),
    "DELETE /hold-links/{hold_link_id}": RouteCase(COMPANY_MANAGER),
    "POST /client-holds/review": RouteCase(
        COMPANY_MANAGER, lambda scenario: {"hold_ids": [scenario.hold_id]}
    ),
    "POST /client-holds/{hold_id}/dismiss": RouteCase(COMPANY_MANAGER),
    "POST /holds": RouteCase(HOLD_LINK, lambda _: HOLD_FIELDS),
    "GET /holds/{hold_id}": RouteCase(HOLD_LINK),
    "GET /team": RouteCase(ANY_MANAGER),
    "PUT /team/{user_id}": RouteCase(COMPANY_MANAGER, lambda _: CONTACT),
    "PATCH /team/{user_id}": RouteCase(COMPANY_MANAGER, lambda _: CONTACT),
    "PUT /team/{user_id}/role": RouteCase(
        COMPANY_MANAGER, lambda _: {"role": "manager"}
    ),
    "POST /team/{user_id}/deactivate": RouteCase(COMPANY_MANAGER, lambda _: {}),
    "POST /team/{user_id}/reactivate": RouteCase(COMPANY_MANAGER),
    "POST /team/{user_id}/revoke-devices": RouteCase(COMPANY_MANAGER),
    "GET /invitations": RouteCase(ANY_MANAGER),
    "POST /invitations": RouteCase(ANY_MANAGER, lambda _: CONTACT | {"role": "agent"}),
    "POST /invitations/{invitation_id}/resend": RouteCase(COMPANY_MANAGER),
    "DELETE /invitations/{invitation_id}": RouteCase(COMPANY_MANAGER),
    "GET /statistics": RouteCase(ANY_MANAGER, query=STATISTICS_QUERY),
    "GET /statistics/export": RouteCase(ANY_MANAGER, query=STATISTICS_QUERY),
    "GET /statistics/samples": RouteCase(
        ANY_MANAGER, query=f"{STATISTICS_QUERY}&figure=received"
    ),
    "POST /exports/assignments": RouteCase(
        ANY_MANAGER,
        lambda scenario: {
            "assignment_ids": [scenario.records["agent"].assignment_id],
            "archive_filter": {"search": "", "client_name": None, "similar_name": None},
        },
    ),
    "GET /assignments/{assignment_id}/case-file": RouteCase(COMPANY_MANAGER),
    "GET /audit-exports": RouteCase(ANY_MANAGER),
    "POST /audit-exports": RouteCase(
        COMPANY_MANAGER,
        lambda scenario: (
            ALL_DATES | {"client_id": scenario.path_parameters["client_id"]}
        ),
    ),
    "GET /audit-exports/{audit_export_id}/file": RouteCase(COMPANY_MANAGER),
    "DELETE /audit-exports/{audit_export_id}": RouteCase(COMPANY_MANAGER),
    "POST /imports": RouteCase(
        ANY_MANAGER,
        build_form=lambda _: {"file": (BytesIO(build_csv(UPLOADED_ROWS)), "a.csv")},
    ),
    "GET /imports/{import_id}": RouteCase(UPLOADING_MANAGER),
    "PUT /imports/{import_id}/preview": RouteCase(
        UPLOADING_MANAGER,
        lambda _: {
            **PREVIEW_DEFAULTS,
            "sheet_index": 0,
            "column_fields": ["case_number", "debtor_name", "address"],
            "status_answers": [{"id": "0" * 64, "answer": "hold"}],
        },
    ),
    "GET /imports/{import_id}/rows": RouteCase(UPLOADING_MANAGER, query="outcome=new"),
    "GET /imports/{import_id}/zones": RouteCase(UPLOADING_MANAGER),
    "GET /imports/{import_id}/changes": RouteCase(
        UPLOADING_MANAGER, query="group=changed"
    ),
    "PUT /imports/{import_id}/confirmation": RouteCase(
        UPLOADING_MANAGER,
        lambda _: {
            "agent_id": None,
            "selection": {"selected_numbers": [1], "deselected_numbers": [2]},
        },
    ),
    "POST /imports/{import_id}/batches": RouteCase(UPLOADING_MANAGER),
    "DELETE /imports/{import_id}": RouteCase(UPLOADING_MANAGER),
}


def build_request(scenario, route):
    """Return the arguments of `FlaskClient.open` for the route's valid request."""
    case = ROUTE_CASES[route]
    method, path = route.split()
    return {
        "method": method,
        "path": path.format(
            **scenario.path_parameters | case.build_path_parameters(scenario)
        ),
        "query_string": case.query,
        "json": case.build_json(scenario),
        "data": case.build_form(scenario),
    }


def send_request(scenario, request, token):
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    return scenario.app.test_client().open(**request, headers=headers)
