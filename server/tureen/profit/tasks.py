from procrastinate.contrib.django import app

from tureen.accounts.models import Business
from tureen.core.models import PendingChange
from tureen.profit.figures.storage import store_figures


@app.periodic(cron="* * * * *")
@app.task(name="queue_figure_jobs")
def queue_figure_jobs(timestamp: int) -> None:
    """Queue one job per business with pending changes, so that a failure affects no other business."""
    for business_id in PendingChange.objects.values_list("business_id", flat=True).distinct():
        store_business_figures.defer(business_id=str(business_id))


@app.task(name="store_business_figures", priority=-1)  # After emails, which someone may be waiting for.
def store_business_figures(business_id: str) -> None:
    store_figures(Business.objects.get(id=business_id))
