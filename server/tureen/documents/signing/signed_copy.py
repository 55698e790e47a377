from django.template.loader import render_to_string

from tureen.core.files import read_stored_file
from tureen.documents.content import DocumentPdf
from tureen.documents.models import Signature
from tureen.documents.quotes.types import build_letterhead_context
from tureen.documents.types import use_document_type
from tureen.pdf.rendering import count_pages, join_pdfs, render_pdf


def build_signed_copy(signature: Signature) -> DocumentPdf:
    """Append the evidence page to the stored PDF, whose pages are not rendered again."""
    document = signature.document
    with use_document_type(document):
        context = {**build_letterhead_context(document), "signature": signature}
        evidence_content = render_pdf(render_to_string("documents/pdf/evidence.html", context))
    pdf = join_pdfs(read_stored_file(document.pdf), evidence_content)
    return DocumentPdf(pdf, page_count=count_pages(pdf))
