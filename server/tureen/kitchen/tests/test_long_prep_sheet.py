import re

import pypdfium2
import pytest

from tureen.events.tests.factories import EventFactory
from tureen.kitchen.prep_sheets.content import build_prep_sheet, render_prep_sheet
from tureen.kitchen.tests.factories import create_prep_task
from tureen.pdf import parts


@pytest.fixture
def page_texts(db, monkeypatch):
    monkeypatch.setattr(parts, "MAX_PART_LENGTH", 1)
    event = EventFactory(dietary_notes="no kiwi")
    create_prep_task(event, name="Soup", lead_hours=24)
    create_prep_task(event, name="Tart", lead_hours=1)
    pdf = render_prep_sheet(build_prep_sheet(event.business))
    return [page.get_textpage().get_text_bounded() for page in pypdfium2.PdfDocument(pdf)]


def test_split_sheet_prints_everything_once(page_texts):
    phrases = ["Prep sheet", "Soup", "Tart", "no kiwi"]
    phrases_by_page = [[phrase for phrase in phrases if phrase in text] for text in page_texts]
    assert phrases_by_page == [["Prep sheet", "Soup"], ["Tart"], ["no kiwi"]]


def test_split_sheet_continues_its_page_numbers(page_texts):
    assert [re.findall(r"\d:\d\d · (\d+)", text) for text in page_texts] == [["1"], ["2"], ["3"]]
