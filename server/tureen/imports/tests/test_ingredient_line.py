from decimal import Decimal

import pytest
from hypothesis import given, strategies

from tureen.core.languages import LANGUAGE_NAMES
from tureen.imports.drafts import ReviewReason
from tureen.imports.ingredient_line import parse_ingredient_line
from tureen.imports.parsing.measures import MULTIPLES
from tureen.imports.parsing.vocabulary import load_vocabulary


@pytest.mark.parametrize(
    ("language", "text", "quantity", "unit", "name"),
    [
        ("en", "1½ kg potatoes", "1.5", "kg", "potatoes"),
        ("en", "1,000 g flour", "1000", "g", "flour"),
        ("en", "2 (14 oz) cans tomatoes", "28", "oz", "tomatoes"),
        ("en", "2 x 400g tins chickpeas, drained", "800", "g", "chickpeas"),
        ("en", "1 can (400 ml) coconut milk", "400", "ml", "coconut milk"),
        ("en", "1-1/2 heaped tblsp. sugar", "1.5", "tbsp", "sugar"),
        ("en", "1 lb 4 oz lamb", "1.25", "lb", "lamb"),
        ("en", "1 cup plus 2 tablespoons milk", "1.125", "cup", "milk"),
        ("en", "• 200g/7oz butter, softened", "200", "g", "butter"),
        ("en", "2 T honey", "2", "tbsp", "honey"),
        ("en", "2 t honey", "2", "tsp", "honey"),
        ("en", "2 T-bone steaks", "2", "each", "T-bone steaks"),
        ("en", "4 fl oz cream", "118.294", "ml", "cream"),
        ("en", "half a cup of rice", "0.5", "cup", "rice"),
        ("en", "1 heaping 1/2 cup oats", "0.5", "cup", "oats"),
        ("en", "2 dozen oysters", "24", "each", "oysters"),
        ("en", "2 (9-inch) pie crusts", "2", "each", "pie crusts"),
        ("ar", "٢ ملعقة كبيرة من السكر", "2", "tbsp", "السكر"),
        ("ar", "كوب ونصف دقيق", "1.5", "cup", "دقيق"),
        ("ar", "ملعقتان صغيرتان ملح", "2", "tsp", "ملح"),
        ("da", "1,5 dl fløde", "150", "ml", "fløde"),
        ("de", "1,25 kg Mehl", "1.25", "kg", "Mehl"),
        ("de", "1.000 g Mehl", "1000", "g", "Mehl"),
        ("de", "2 gestr. TL Salz", "2", "tsp", "Salz"),
        ("de", "Saft von 1 Zitrone(n)", "1", "each", "Zitrone"),
        ("es", "1 taza y media de leche", "1.5", "cup", "leche"),
        ("es", "1/2 de taza de arroz", "0.5", "cup", "arroz"),
        ("fr", "3 cuil. à soupe d’huile", "3", "tbsp", "huile"),
        ("es", "Zumo de medio limón", "0.5", "each", "limón"),
        ("fr", "1 c-à-c rase de sel", "1", "tsp", "sel"),
        ("fr", "1 500 g de farine", "1500", "g", "farine"),
        ("hi", "चीनी - २ बड़े चम्मच", "2", "tbsp", "चीनी"),
        ("hi", "डेढ़ कप आटा", "1.5", "cup", "आटा"),
        ("it", "Farina 00 300 g", "300", "g", "Farina 00"),
        ("it", "burro gr. 80", "80", "g", "burro"),
        ("it", "Uova (medie) 3", "3", "each", "Uova"),
        ("ja", "★みりん　大さじ２と１/２", "2.5", "tbsp", "みりん"),
        ("ja", "酢 大さじ2杯", "2", "tbsp", "酢"),
        ("ja", "卵3個", "3", "each", "卵"),
        ("ja", "三つ葉 10g", "10", "g", "三つ葉"),
        ("ko", "간장 2큰술", "2", "tbsp", "간장"),
        ("ko", "두부 300g", "300", "g", "두부"),
        ("nl", "een halve eetlepel mosterd", "0.5", "tbsp", "mosterd"),
        ("pl", "25 dag mąki", "250", "g", "mąki"),
        ("pl", "łyżka masła", "1", "tbsp", "masła"),
        ("pt", "1 e meia xícara (chá) de leite", "1.5", "cup", "leite"),
        ("ru", "Сахар — 3 ст. л.", "3", "tbsp", "Сахар"),
        ("sv", "ca 2 msk smör", "2", "tbsp", "smör"),
        ("tr", "YARIM su bardağı süt", "0.5", "cup", "süt"),
        ("zh-Hans", "五花肉半斤", "250", "g", "五花肉"),
        ("zh-Hans", "生抽两汤匙", "2", "tbsp", "生抽"),
    ],
)
def test_reads_quantity_unit_and_name(language, text, quantity, unit, name):
    line = parse_ingredient_line(text, language)
    assert (line.quantity, line.unit, line.name, line.needs_review) == (Decimal(quantity), unit, name, False)


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "1 pint milk"),
        ("en", "2 cans beans"),
        ("en", "3 garlic cloves"),
        ("de", "1 Bund Dill"),
        ("ja", "豆腐 1丁"),
    ],
)
def test_unit_without_fixed_size_never_becomes_each(language, text):
    line = parse_ingredient_line(text, language)
    assert (line.unit, line.review_reason) == (None, ReviewReason.UNKNOWN_UNIT)


@pytest.mark.parametrize("text", ["2-3 tbsp oil", "2 to 3 tbsp oil", "2 tbsp – 3 tbsp oil"])
def test_range_is_marked_and_takes_its_maximum(text):
    line = parse_ingredient_line(text, "en")
    assert (line.quantity, line.review_reason) == (3, ReviewReason.RANGE)


@pytest.mark.parametrize(
    "text", ["1,250 kg flour", "2 cans (400 g) beans", "2 tbsp oil, plus 1 tbsp", "11/2 cups milk"]
)
def test_ambiguous_quantity_is_marked(text):
    assert parse_ingredient_line(text, "en").review_reason == ReviewReason.UNCERTAIN_QUANTITY


@pytest.mark.parametrize(
    ("language", "text"),
    [("en", "2% milk"), ("en", "half-and-half"), ("de", "Mehl Type 405"), ("fr", "un peu de sel"), ("en", "1/0 cup")],
)
def test_other_numbers_are_not_quantities(language, text):
    assert parse_ingredient_line(text, language).review_reason == ReviewReason.NO_QUANTITY


@pytest.mark.parametrize("language", LANGUAGE_NAMES)
def test_every_unit_term_is_read_as_its_unit(language):
    for unit, terms in load_vocabulary(language).units.items():
        expected_unit = None if unit == "unknown" else MULTIPLES.get(unit, [unit])[0]
        actual_units = {term: parse_ingredient_line(f"2 {term}", language).unit for term in terms}
        assert actual_units == dict.fromkeys(terms, expected_unit)


@given(
    strategies.lists(strategies.sampled_from([*"0129/.,-()x½ ", " cup", " g", " can", " plus ", " half", " egg"])),
    strategies.sampled_from(["en", "fr"]),
)
def test_any_text_gives_a_quantity_or_a_mark(tokens, language):
    line = parse_ingredient_line("".join(tokens), language)
    assert line.needs_review or (line.quantity is not None and line.unit is not None)
