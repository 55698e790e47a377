import pypdfium2


def extract_pdf_text(pdf):
    """Return the text of all pages with whitespace collapsed."""
    with pypdfium2.PdfDocument(pdf) as document:
        return " ".join(" ".join(page.get_textpage().get_text_bounded() for page in document).split())


def find_horizontal_position(pdf, text):
    """Return the left edge in points of the first occurrence of `text` on the first page."""
    with pypdfium2.PdfDocument(pdf) as document:
        text_page = document[0].get_textpage()
        index, _ = text_page.search(text).get_next()
        return text_page.get_charbox(index)[0]
