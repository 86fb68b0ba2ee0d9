import pytest

from tests.support.documents import download_pdf, download_text
from tests.support.factories import create_company_fixture
from tests.support.operations import build_report
from tests.support.sync import push_accepted


def submit_report(client, assignment_id, property_list, **fields):
    report = build_report(
        assignment_id,
        state="submitted",
        personal_property=bool(property_list),
        property_list=property_list,
        **fields,
    )
    push_accepted(client, report)


def download_inventory(client, assignment_id):
    return download_text(client, assignment_id, "property-inventory")


def test_lists_the_items_and_how_to_collect_them(agent_client, assignment_id):
    submit_report(agent_client, assignment_id, "Child seat\r\n\r\nBlue bag")

    text = download_inventory(agent_client, assignment_id)

    assert "PREPARED FOR Dana Whitlock" in text
    assert (
        "Child seat Blue bag To collect your property, call us at (602) 555-0100"
        in text
    )


def test_uses_the_latest_submitted_report(agent_client, assignment_id):
    submit_report(agent_client, assignment_id, "Red toolbox")
    submit_report(agent_client, assignment_id, "Green toolbox")

    text = download_inventory(agent_client, assignment_id)

    assert "Green toolbox" in text
    assert "Red toolbox" not in text


def test_states_that_no_property_was_found(agent_client, assignment_id):
    submit_report(agent_client, assignment_id, "")

    text = download_inventory(agent_client, assignment_id)

    assert "No personal property was found." in text


def test_omits_the_condition_notes(agent_client, assignment_id):
    submit_report(agent_client, assignment_id, "Umbrella", notes="Neighbour called us")

    assert "Neighbour" not in download_inventory(agent_client, assignment_id)


def test_long_list_continues_on_later_pages(agent_client, assignment_id):
    submit_report(agent_client, assignment_id, "Wrench\n" * 200)

    assert download_inventory(agent_client, assignment_id).count("Wrench") == 200


class TestCompanyFooter:
    @pytest.fixture(params=[20, 250])
    def company(self, app, request):
        return create_company_fixture(app, report_footer_text="§\n" * request.param)

    @pytest.mark.parametrize("item_count", [6, 9, 10])
    def test_is_not_alone_on_the_last_page(
        self, agent_client, assignment_id, item_count
    ):
        submit_report(agent_client, assignment_id, "Wrench\n" * item_count)

        pdf = download_pdf(agent_client, assignment_id, "property-inventory")

        last_page_text = pdf.pages[-1].extract_text()
        assert "§" in last_page_text
        assert "Receipt" in last_page_text
