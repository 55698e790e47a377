import io

from django.template.loader import render_to_string

from tureen.core.files import read_stored_file
from tureen.documents.content import DocumentPdf
from tureen.documents.models import Signature
from tureen.documents.quotes.types import build_letterhead_context
from tureen.documents.types import use_document_type
from tureen.pdf.rendering import RENDER_LOCK, render_pdf


def build_signed_copy(signature: Signature) -> DocumentPdf:
    """Append the evidence page to the stored PDF, whose pages are not rendered again."""
    import pypdfium2

    document = signature.document
    with use_document_type(document):
        context = {**build_letterhead_context(document), "signature": signature}
        evidence_content = render_pdf(render_to_string("documents/pdf/evidence.html", context))
    signed_content = read_stored_file(document.pdf)
    output = io.BytesIO()
    with RENDER_LOCK, pypdfium2.PdfDocument(signed_content) as pdf, pypdfium2.PdfDocument(evidence_content) as evidence:
        pdf.import_pages(evidence)
        pdf.save(output)
        return DocumentPdf(output.getvalue(), page_count=len(pdf))
