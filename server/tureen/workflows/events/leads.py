from tureen.crm.models import Lead
from tureen.events.models import Event
from tureen.events.pricing import calculate_event_totals


def sync_lead_value(event: Event) -> None:
    if event.lead_id:
        Lead.objects.filter(id=event.lead_id).update(value=calculate_event_totals(event).net)
