from typing import Any

from rest_framework import serializers

from tureen.core.api.fields import DATE_VALIDATORS, MoneyField, QuantityField
from tureen.core.api.rows import RowSerializer
from tureen.events.models import Event
from tureen.events.serializers import SupplyCostSerializer


class ProfitFiguresSerializer(RowSerializer[Any]):
    revenue = MoneyField()
    food = MoneyField()
    labour = MoneyField()
    supplies = MoneyField()
    profit = MoneyField()
    margin_percent = QuantityField(allow_null=True, help_text="Each percentage is of revenue, and null without any.")
    food_percent = QuantityField(allow_null=True)
    labour_percent = QuantityField(allow_null=True)
    supplies_percent = QuantityField(allow_null=True)


class DishCostSerializer(RowSerializer[Any]):
    recipe_id = serializers.UUIDField()
    name = serializers.CharField()
    portions = serializers.IntegerField()
    cost = MoneyField(allow_null=True, help_text="Null when the recipe's cost is incomplete.")
    cost_per_portion = MoneyField(allow_null=True)


class ProfitAndLossSerializer(ProfitFiguresSerializer):
    dishes = DishCostSerializer(many=True)
    incomplete_dish_names = serializers.ListField(child=serializers.CharField())


class EventProfitSerializer(RowSerializer[Any]):
    status = serializers.ChoiceField(Event.Status.choices, source="event.status")
    headcount = serializers.IntegerField(source="event.headcount")
    price_per_head = MoneyField(source="event.price_per_head")
    actual = ProfitAndLossSerializer(help_text="From the meals chosen, once any guest has chosen.")
    projected = ProfitAndLossSerializer(help_text="Also feeds the guests who have not chosen.")
    chosen_count = serializers.IntegerField()
    undecided_count = serializers.IntegerField(help_text="The portions that `projected` adds to `actual`.")
    charge_count = serializers.IntegerField()
    credited_net = MoneyField()
    shift_count = serializers.IntegerField()
    shift_hours = QuantityField(decimal_places=1)
    supply_costs = SupplyCostSerializer(many=True)


class ProfitReportQuerySerializer(serializers.Serializer[Any]):
    start_date = serializers.DateField(validators=DATE_VALIDATORS, help_text="Any date in the first of twelve months.")
    is_completed_only = serializers.BooleanField(default=False)


class ReportFiguresSerializer(ProfitFiguresSerializer):
    event_count = serializers.IntegerField()


class ReportRowFiguresSerializer(RowSerializer[Any]):
    event_count = serializers.IntegerField()
    revenue = MoneyField()
    profit = MoneyField()
    margin_percent = QuantityField(allow_null=True, help_text="Null without revenue.")


class MonthReportSerializer(RowSerializer[Any]):
    month = serializers.DateField(help_text="The first day of the month.")
    figures = ReportRowFiguresSerializer()


class PackageReportSerializer(RowSerializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    figures = ReportRowFiguresSerializer()


class ProfitReportSerializer(RowSerializer[Any]):
    total = ReportFiguresSerializer()
    months = MonthReportSerializer(many=True)
    packages = PackageReportSerializer(many=True)
    incomplete_dish_names = serializers.ListField(child=serializers.CharField())
