from tests.support.pdf_text import extract_pdf_text
from tureen.pdf.rendering import render_pdf


def test_columns_at_the_end_of_a_page_lose_no_row():
    rows = "".join(f'<p class="term">Row {index}</p>' for index in range(5))
    columns = f'<div class="columns panel"><div class="column subject">{rows}</div></div>'
    pdfs = [render_pdf(f'<p style="height: {height}pt">Text</p>{columns}') for height in range(600, 740, 10)]
    assert {extract_pdf_text(pdf).count("Row") for pdf in pdfs} == {5}
