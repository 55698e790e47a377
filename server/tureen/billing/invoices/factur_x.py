"""A Factur-X invoice is a PDF/A-3 document with the invoice's XML attached, and XMP metadata that describes it."""

import io
from functools import cache
from xml.etree import ElementTree

from tureen.billing.invoices.e_invoice import generate_invoice_xml, replace_non_xml_characters
from tureen.billing.models import Invoice
from tureen.pdf.rendering import render_pdf

RDF_NAMESPACE = "{http://www.w3.org/1999/02/22-rdf-syntax-ns#}"


def render_factur_x_pdf(html: str, invoice: Invoice) -> bytes:
    from weasyprint import Attachment

    xml = generate_invoice_xml(invoice, "factur-x")
    attachment = Attachment(string=xml, name="factur-x.xml", description="Factur-X", relationship="Alternative")
    return render_pdf(
        replace_non_xml_characters(html),  # Its title and author are copied into the XMP metadata.
        pdf_variant="pdf/a-3b",
        attachments=[attachment],
        xmp_metadata=[io.BytesIO(build_xmp_extension())],
    )


@cache
def build_xmp_extension() -> bytes:
    """Return the Factur-X schema and its values as RDF. WeasyPrint writes the rest of the metadata."""
    import facturx

    metadata = ElementTree.fromstring(facturx.generate_xmp_bytes("factur-x", "en16931", None, {}))
    # WeasyPrint serializes the RDF with ElementTree, which would otherwise replace the prefix that the schema declares.
    ElementTree.register_namespace("fx", metadata.findtext(".//{*}namespaceURI", ""))
    extension = ElementTree.Element(f"{RDF_NAMESPACE}RDF")
    for description in [*metadata.findall(".//{*}schemas/.."), *metadata.findall(".//{*}DocumentType/..")]:
        description.set(f"{RDF_NAMESPACE}about", "")
        extension.append(description)
    return ElementTree.tostring(extension)
