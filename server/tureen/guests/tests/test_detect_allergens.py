import tomllib

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tureen.core.languages import LANGUAGE_NAMES
from tureen.guests.allergens import detect_allergens
from tureen.guests.allergens.terms import VOCABULARY_DIRECTORY, load_vocabulary, parse_terms
from tureen.library.allergens import ALLERGEN_CODES

GLUTEN = "wheat gluten"
NUTS = "tree_nut peanut"
SHELLFISH = "shellfish mollusc"

NOTES_BY_ALLERGENS = {
    "milk": [
        "no dairy",
        "Lactose-intolerant",
        "lactoes intolerant",
        "no diary",
        "Kuhmilcheiweißallergie",
        "koemelkallergie",
        "Soy intolerante a la lactosa",
        "bez nabiału",
        "dziecko ma skazę białkową",
        "не переношу лактозу",
        "حساسية من الألبان",
        "乳製品は食べられません",
        "牛奶蛋白过敏",
        "유당불내증",
        "SÜT ÜRÜNLERİ",
        "Milk causes stomach pain",
    ],
    "egg": [
        "Hühnereiweiß",
        "pas d’œufs",
        "äggallergi",
        "jeg tåler ikke æg",
        "मुझे अंडे से एलर्जी है",
        "ｅｇｇアレルギー",
        "eggplant and eggs",
        "aeggeallergi",
    ],
    "fish": ["no anchovies", "geen vis", "Balığa alerjim var", "لا آكل السمك", "Thunfisch", "생선 못 먹어요"],
    SHELLFISH: [
        "shellfish",
        "shell fish",
        "shelfish",
        "skaldjursallergi",
        "えび・かに",
        "게 알레르기",
        "鱿鱼",
        "Tintenfisch",
    ],
    "tree_nut": ["Severe tree nut allergy", "Haselnüsse", "Haselnuesse", "pistacios", "noix de cajou", "грецкие орехи"],
    "peanut": [
        "Erdnussallergie",
        "peanut butter",
        "penuts",
        "jordnötsallergi",
        "orzeszki ziemne",
        "yer fıstığı",
        "pindakaas",
        "وللفول السوداني",
        "मूँगफली",
        "ピーナッツ",
        "땅콩",
        "cacahuéte",
    ],
    NUTS: [
        "nut allergy",
        "Nussallergie",
        "nöt",
        "🥜",
        "Erd- und Haselnüsse",
        "frutos secos",
        "견과류",
        "coconut and nuts",
    ],
    GLUTEN: [
        "coeliac",
        "GF",
        "G/F",
        "Soy celíaca",
        "Zöliakie",
        "gulten free",
        "безглютеновая диета",
        "乳糜泻",
        "밀 알레르기",
    ],
    "soy": [
        "soy",
        "no soy",
        "I’m allergic to soy",
        "Soy alérgica al soy",
        "豆乳",
        "콩알레르기있어요",
        "uczulenie na soję",
    ],
    "sesame": ["tahini", "seasme", "ajonjolí", "حَسَاسِيَّة السِّمْسِم", "तिल", "mujhe til se allergy hai"],
    "peanut milk": ["peanut, butter", "peanut\nbutter", "花生和牛奶"],
    f"fish {SHELLFISH}": ["seafood", "Meeresfrüchte", "海鲜过敏", "fish and shellfish"],
    f"milk egg fish {SHELLFISH}": ["Vegan", "Soy vegana", "weganka", "ヴィーガン"],
    "celery mustard lupin sulphite": ["celeriac, Dijon, lupin, sulfites"],
    "": [
        "",
        "no kiwi",
        "Eggplant",
        "nutmeg",
        "buckwheat",
        "butternut squash",
        "coconut milk",
        "water chestnuts",
        "I do not eat pork",
        "Soy diabético",
        "Muskatnuss",
        "Buchweizen",
        "noix de coco",
        "trigo sarraceno",
        "Jeg kommer til middag",
        "Hindistan cevizi",
        "جوز الهند",
        "スイカ",
        "ココナッツ",
        "荞麦",
        "牛油果",
        "메밀",
        "Halal",
        "Please make it mild",
    ],
}
CASES = [(note, set(codes.split())) for codes, notes in NOTES_BY_ALLERGENS.items() for note in notes]


@pytest.mark.parametrize(("note", "expected"), CASES)
def test_detect_allergens(note, expected):
    assert detect_allergens(note) == expected


@pytest.mark.parametrize("language", LANGUAGE_NAMES)
def test_each_language_names_every_allergen(language):
    content = tomllib.loads((VOCABULARY_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8"))
    assert {code for _, term in parse_terms(content) for code in term.allergens} == set(ALLERGEN_CODES)


def test_every_term_is_detected_alone():
    vocabulary = load_vocabulary()
    undetected_spellings = [
        spelling
        for spelling, terms in vocabulary.terms_by_spelling.items()
        if spelling not in vocabulary.false_friends_by_word
        and not all(term.allergens <= detect_allergens(spelling) for term in terms)
    ]
    assert undetected_spellings == []


@given(st.text(max_size=60), st.text(max_size=60))
def test_surrounding_text_never_hides_an_allergen(text_before, text_after):
    assert "peanut" in detect_allergens(f"{text_before}, peanuts, {text_after}")
