import pytest

from tests.support.factories import create_company_fixture


@pytest.fixture
def company(app):
    return create_company_fixture(
        app,
        office_phone="+16025550100",
        address="12 Depot Rd, Phoenix",
        licence_number="RA-1234",
        time_zone="America/Phoenix",
        report_footer_text="Releases by appointment only.",
    )
