import pytest

from tests.support.restores import start_company_epoch


@pytest.fixture
def epoch(app, company, assignment_id):
    """The epoch of a restored database. Operations are built in the initial one."""
    return start_company_epoch(app, company)
