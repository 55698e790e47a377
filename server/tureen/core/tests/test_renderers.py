import json

from django.utils.translation import gettext_lazy

from tureen.core.api.renderers import CamelCaseJSONRenderer


def test_nested_keys_are_camelized_and_values_are_unchanged():
    data = {
        "field_errors": [{"address_line1": "tree_nut", "by_rate": ({"tax_rate": None},)}],
        "label": gettext_lazy("Milk"),
    }

    assert json.loads(CamelCaseJSONRenderer().render(data)) == {
        "fieldErrors": [{"addressLine1": "tree_nut", "byRate": [{"taxRate": None}]}],
        "label": "Milk",
    }


def test_none_renders_an_empty_body():
    assert CamelCaseJSONRenderer().render(None) == b""
