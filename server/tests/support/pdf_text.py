import pypdfium2


def extract_pdf_text(pdf):
    """Return the text of all pages with whitespace collapsed."""
    with pypdfium2.PdfDocument(pdf) as document:
        return " ".join(" ".join(page.get_textpage().get_text_bounded() for page in document).split())
