import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from tureen.guests.list_import.review import EmptyGuestListError, review_guest_text
from tureen.guests.rules import TooManyGuestsError
from tureen.guests.tests.factories import GuestFactory, add_dish


@pytest.fixture
def parse_drafts(event):
    return lambda text: review_guest_text(event=event, text=text).drafts


@pytest.fixture
def import_file(event, owner_api):
    def upload_and_import(text):
        path = f"/api/v1/events/{event.id}/guest-import"
        upload = {"file": SimpleUploadedFile("guests.csv", text.encode())}
        review = owner_api.post(f"{path}/file", upload, format="multipart").json()
        return owner_api.post(path, {"guests": review["drafts"]})

    return upload_and_import


@pytest.mark.parametrize(
    "text",
    [
        "Name,Email,Dietary\nAnn Lee,ann@guest.example,no nuts",
        "Guests\nSurname;First name;E-mail address;Any allergies?\nLee;Ann;ANN@guest.example;no nuts",
        "Nom\tPrénom\tCourriel\tRégime\nLee\tAnn\tann@guest.example\tno nuts",
        "Nombre,Apellidos,Correo,Alergias\nAnn,Lee,ann@guest.example,no nuts",
        "氏名,メールアドレス,アレルギー\nAnn Lee,ann@guest.example,no nuts",
        "Ann Lee, ann@guest.example, no nuts",
        "Ann Lee (no nuts) ann@guest.example",
        "Ann Lee <ann@guest.example> - no nuts",
    ],
)
def test_list_layouts_give_the_same_guest(parse_drafts, text):
    assert [(draft.name, draft.email, draft.dietary) for draft in parse_drafts(text)] == [
        ("Ann Lee", "ann@guest.example", "no nuts")
    ]


@pytest.mark.parametrize(
    ("text", "expected_note"),
    [
        ("Name,Allergies,Notes\nAnn,sesame,no kiwi", "sesame; no kiwi"),
        ("Name,Gluten free,Nut allergy,Vegan\nAnn,x,severe,no", "Gluten free; Nut allergy: severe"),
        ("Name,Allergies\nAnn,nuts, eggs", "nuts; eggs"),
        ("Name,Allergies\nAnn,N/A", ""),
        ("Name,Meal\nAnn,Gluten-free", "Meal: Gluten-free"),
        ("Name,RSVP\nAnn,Yes but no nuts", "Yes but no nuts"),
        ("Name,Other\nAnn,peanut allergy", "Other: peanut allergy"),
        ("Ann, kiwi allergy", "kiwi allergy"),
        ("Ann (no kiwi)", "no kiwi"),
        ("Ann Lee nut allergy", "Ann Lee nut allergy"),
    ],
)
def test_dietary_information_is_never_dropped(parse_drafts, text, expected_note):
    assert [draft.dietary for draft in parse_drafts(text)] == [expected_note]


def test_recipients_on_one_line_are_separate_guests(parse_drafts):
    assert [draft.name for draft in parse_drafts("Ann Lee <a@guest.example>; ben@guest.example")] == ["Ann Lee", "ben"]


def test_meal_is_found_by_part_of_its_name_and_implies_yes(event, parse_drafts):
    hake = add_dish(event, "Miso hake", is_meal_choice=True)
    assert [(draft.meal_recipe_id, draft.rsvp) for draft in parse_drafts("Name,Main\nAnn,HAKE")] == [(hake.id, "yes")]


def test_answers_are_recognized(parse_drafts):
    drafts = parse_drafts("Name,RSVP\nAnn,Attending\nBen,nein\nCal,\nDee,ask Ann")
    assert [(draft.rsvp, len(draft.warnings)) for draft in drafts] == [
        ("yes", 0),
        ("no", 0),
        ("invited", 0),
        ("invited", 1),
    ]


def test_invalid_email_is_reported(parse_drafts):
    [draft] = parse_drafts("Name,Email\nAnn,ann@")
    assert (draft.email, draft.warnings) == ("", ["“ann@” isn’t an email address, so it’s left out."])


def test_missing_name_and_long_note_are_errors(parse_drafts):
    drafts = parse_drafts(f"Name,Dietary\n,no nuts\nAnn,{'x' * 501}\nBen,{'x' * 500}")
    assert [bool(draft.error) for draft in drafts] == [True, True, False]


def test_repeated_row_is_reported(parse_drafts):
    assert [draft.warnings for draft in parse_drafts("Ann Lee\nANN LEE")] == [[], ["Row 1 has the same guest."]]


def test_unknown_columns_are_reported(event):
    assert review_guest_text(event=event, text="Name,Table\nAnn,4").ignored_headings == ["Table"]


def test_list_without_guests_is_refused(parse_drafts):
    with pytest.raises(EmptyGuestListError):
        parse_drafts("Name,Email\n")


def test_list_past_the_guest_limit_is_refused(parse_drafts):
    with pytest.raises(TooManyGuestsError):
        parse_drafts("Ann\n" * 5001)


def test_importing_a_file_twice_changes_nothing(event, import_file):
    for _ in range(2):
        import_file("Name,Allergies\nAnn,sesame\nPlus one,\nPlus one,")
    assert sorted(event.guests.values_list("name", "dietary")) == [
        ("Ann", "sesame"),
        ("Plus one", ""),
        ("Plus one", ""),
    ]


def test_import_adds_to_an_existing_note_and_keeps_the_answer(event, import_file):
    GuestFactory(event=event, name="Ann", email="ann@guest.example", rsvp="yes", dietary="no coconut")
    import_file("Name,RSVP,Allergies\nann,no,nut")
    assert list(event.guests.values_list("rsvp", "dietary")) == [("yes", "no coconut; nut")]


def test_failed_row_is_identified_and_nothing_is_saved(event, import_file):
    GuestFactory(event=event, name="Ann", dietary="x" * 500)
    response = import_file("Name,Allergies\nBen,\nAnn,nuts")
    assert (response.json()["fieldErrors"][0]["field"], event.guests.count()) == ("guests[1].dietary", 1)
