"""Keeps a request's lead in the sales pipeline. After approval, the lead moves with its event."""

from django.utils import timezone

from tureen.crm.models import Lead
from tureen.orders.models import QuoteRequest


def link_lead(quote_request: QuoteRequest, lead: Lead | None) -> None:
    """Set `quote_request.lead` to `lead`, else to an open lead of that name with no request, else to a new one."""
    lead = lead or find_open_lead(quote_request) or Lead(business=quote_request.business, name=quote_request.end_client)
    lead.contact_name = lead.contact_name or quote_request.contact_name
    lead.email = lead.email or quote_request.contact_email
    lead.phone = lead.phone or quote_request.contact_phone
    lead.value = quote_request.totals.net
    if lead.stage == Lead.Stage.LOST:
        lead.stage = Lead.Stage.NEW
    lead.save()
    quote_request.lead = lead


def find_open_lead(quote_request: QuoteRequest) -> Lead | None:
    return Lead.objects.filter(
        business=quote_request.business,
        name__iexact=quote_request.end_client,
        stage__in=[Lead.Stage.NEW, Lead.Stage.CONTACTED],
        quote_requests=None,
    ).first()


def update_lead_value(quote_request: QuoteRequest) -> None:
    Lead.objects.filter(quote_requests=quote_request).update(value=quote_request.totals.net)


def mark_lead_lost(declined_request: QuoteRequest) -> None:
    """A lead that has another pending or approved request keeps its stage."""
    active_statuses = [QuoteRequest.Status.PENDING, QuoteRequest.Status.APPROVED]
    leads = Lead.objects.filter(quote_requests=declined_request).exclude(quote_requests__status__in=active_statuses)
    leads.update(stage=Lead.Stage.LOST, updated_at=timezone.now())
