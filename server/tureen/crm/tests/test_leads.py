from tests.support.responses import list_error_fields
from tureen.crm.models import Lead
from tureen.crm.tests.factories import LeadFactory
from tureen.orders.tests.factories import QuoteRequestFactory


def test_created_lead_starts_in_the_new_stage(owner_api):
    lead = owner_api.post("/api/v1/leads", {"name": "Launch party", "value": "2240"}).json()
    assert (lead["stage"], lead["value"], lead["requestId"]) == ("new", "2240.00", None)


def test_negative_value_is_rejected(owner_api):
    response = owner_api.post("/api/v1/leads", {"name": "Launch party", "value": "-1"})
    assert list_error_fields(response) == ["value"]


def test_moved_lead_is_listed_first_in_its_stage(business, owner_api):
    moved_lead, quoted_lead = LeadFactory(business=business), LeadFactory(business=business, stage="quoted")
    owner_api.patch(f"/api/v1/leads/{moved_lead.id}", {"stage": "quoted"})
    leads = owner_api.get("/api/v1/leads?stage=quoted").json()["results"]
    assert [lead["name"] for lead in leads] == [moved_lead.name, quoted_lead.name]


def test_lead_links_to_its_newest_request(business, owner_api):
    lead = LeadFactory(business=business)
    newest_request = QuoteRequestFactory.create_batch(2, business=business, lead=lead)[-1]
    assert [row["requestId"] for row in owner_api.get("/api/v1/leads").json()["results"]] == [str(newest_request.id)]


def test_summary_has_a_total_for_every_stage(business, other_business, owner_api):
    LeadFactory.create_batch(2, business=business, stage="contacted", value=100)
    LeadFactory(business=other_business, stage="contacted", value=999)
    stages = owner_api.get("/api/v1/leads/summary").json()["stages"]
    assert [(stage["count"], stage["value"]) for stage in stages] == [(0, "0.00"), (2, "200.00"), *[(0, "0.00")] * 3]


def test_open_totals_exclude_won_and_lost_leads(business, owner_api):
    for stage in Lead.Stage.values:
        LeadFactory(business=business, stage=stage, value=100)
    summary = owner_api.get("/api/v1/leads/summary").json()
    assert (summary["openCount"], summary["openValue"]) == (3, "300.00")
