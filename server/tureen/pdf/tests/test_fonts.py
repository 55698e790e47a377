import io

import pytest
from django.template.loader import render_to_string
from django.utils import translation
from pypdf import PdfReader

from tureen.pdf.rendering import render_pdf


@pytest.mark.parametrize(
    ("language", "title", "expected_font"),
    [("ja", "請求書", "CJK JP"), ("ko", "청구서", "CJK KR"), ("zh-hans", "发票", "CJK SC")],
)
def test_each_cjk_language_embeds_its_own_font(language, title, expected_font):
    with translation.override(language):
        html = render_to_string("pdf/base.html", {"title": title, "business": {"name": "Harbour Kitchen"}})

    fonts = PdfReader(io.BytesIO(render_pdf(html))).pages[0]["/Resources"]["/Font"]

    assert any(expected_font in font["/BaseFont"] for font in fonts.values())
