import pypdfium2

from tureen.events.tests.factories import EventFactory
from tureen.kitchen.prep_sheets import content
from tureen.kitchen.tests.factories import create_prep_task


def test_split_sheet_keeps_every_task_and_continues_its_page_numbers(db, monkeypatch):
    monkeypatch.setattr(content, "MAX_TASKS_PER_PART", 1)
    monkeypatch.setattr(content, "MAX_EVENTS_PER_PART", 1)
    event = EventFactory()
    create_prep_task(event, name="Soup", lead_hours=2)
    create_prep_task(EventFactory(business=event.business), name="Tart", lead_hours=1)

    pdf = content.render_prep_sheet(content.build_prep_sheet(event.business))

    pages = [page.get_textpage().get_text_bounded() for page in pypdfium2.PdfDocument(pdf)]
    assert [("Soup" in text, "Tart" in text, "Dietary alerts" in text) for text in pages] == [
        (True, False, False),
        (False, True, True),
        (False, False, True),
    ]
    assert [text.split()[-1] for text in pages] == ["1", "2", "3"]
    assert "There is no prep" not in pages[2]
