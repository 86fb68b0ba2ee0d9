"""Remember the phone number and address of each agency, for the whole company."""

from operator import attrgetter

from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.accounts import Company
from hookline.models.assignments import Assignment
from hookline.models.jurisdictions import PoliceAgency

MAX_POLICE_AGENCY_COUNT = 300
# About 7 miles.
AREA_DECIMAL_COUNT = 1


def save_police_agency(
    context: ChangeContext, assignment: Assignment, name: str, **values: str
) -> None:
    """Past the limit, a new agency replaces the one that changed longest ago."""
    agency = db.session.get(PoliceAgency, (assignment.company_id, name))
    if agency and all(getattr(agency, field) == values[field] for field in values):
        return
    company = db.session.get_one(Company, assignment.company_id)
    if agency is None:
        agency = create_agency(assignment, name)
        agencies = company.police_agencies
        if len(agencies) >= MAX_POLICE_AGENCY_COUNT:
            agencies.remove(min(agencies, key=attrgetter("updated_at")))
        agencies.append(agency)
    for field, value in values.items():
        setattr(agency, field, value)
    agency.updated_at = get_current_time()
    context.transaction.mark_changed(company)


def create_agency(assignment: Assignment, name: str) -> PoliceAgency:
    positions = [
        *((event.lat, event.lng) for event in reversed(assignment.tow_events)),
        (assignment.zip_lat, assignment.zip_lng),
    ]
    for lat, lng in positions:
        if lat is not None and lng is not None:
            return PoliceAgency(
                name=name,
                lat=round(lat, AREA_DECIMAL_COUNT),
                lng=round(lng, AREA_DECIMAL_COUNT),
            )
    return PoliceAgency(name=name)
