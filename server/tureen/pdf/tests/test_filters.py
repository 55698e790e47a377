import pytest
from django.utils import translation

from tureen.pdf.templatetags.pdf import isolate_mixed_text


@pytest.mark.parametrize(("language", "text"), [("en", "Acme Ltd."), ("en", "100-234"), ("ar", "مطبخ الياسمين")])
def test_text_in_the_direction_of_the_document_gets_no_element(language, text):
    with translation.override(language):
        assert isolate_mixed_text(text) == text


@pytest.mark.parametrize(
    ("language", "text", "direction"),
    [
        ("en", "مطبخ الياسمين", "rtl"),
        ("en", "Acme \N{RIGHT-TO-LEFT OVERRIDE}Ltd", "ltr"),
        ("ar", "Acme Ltd.", "ltr"),
        ("ar", "100-234", "ltr"),
        ("ar", "مطبخ Acme", "rtl"),
    ],
)
def test_other_text_is_isolated(language, text, direction):
    with translation.override(language):
        assert isolate_mixed_text(text) == f'<bdi dir="{direction}">{text}</bdi>'


def test_text_is_escaped():
    assert isolate_mixed_text("<!-- split point -->") == "&lt;!-- split point --&gt;"
