from dataclasses import dataclass
from decimal import Decimal

from django.db.models import Count, Sum

from tureen.accounts.models import Business
from tureen.core.money import ZERO
from tureen.crm.models import Lead

OPEN_STAGES = (Lead.Stage.NEW, Lead.Stage.CONTACTED, Lead.Stage.QUOTED)


@dataclass(frozen=True)
class StageTotal:
    stage: str
    count: int = 0
    value: Decimal = ZERO


@dataclass(frozen=True)
class PipelineSummary:
    stages: list[StageTotal]
    open_count: int
    open_value: Decimal


def get_pipeline_summary(*, business: Business) -> PipelineSummary:
    rows = Lead.objects.filter(business=business).values_list("stage").annotate(count=Count("*"), total=Sum("value"))
    totals = {stage: StageTotal(stage) for stage in Lead.Stage.values} | {row[0]: StageTotal(*row) for row in rows}
    return PipelineSummary(
        stages=list(totals.values()),
        open_count=sum(totals[stage].count for stage in OPEN_STAGES),
        open_value=sum((totals[stage].value for stage in OPEN_STAGES), ZERO),
    )
