"""HTML to PDF, and PDF pages to images. The libraries load on first use, so processes without PDFs stay small."""

import atexit
import gc
import io
import threading
from collections.abc import Callable, Sequence
from functools import cache
from pathlib import Path
from typing import Any

import fontpkg_figtree

from tureen.core.files import encode_data_uri

STYLESHEET_PATH = Path(__file__).parent / "document.css"
FONT_PATH = fontpkg_figtree.ROOT / "files" / "Figtree[wght].ttf"
PAGE_IMAGE_SCALE = 2  # 144 dots per inch.

# PDFium and the shared Pango font map are not thread-safe.
RENDER_LOCK = threading.Lock()


def build_font_uri(weight: int) -> str:
    """Return one weight of the variable font as a data URI. WeasyPrint would instantiate it again for every PDF."""
    from fontTools.ttLib import TTFont
    from fontTools.varLib.instancer import instantiateVariableFont

    output = io.BytesIO()
    instantiateVariableFont(TTFont(FONT_PATH), {"wght": weight}, inplace=True, updateFontNames=True).save(output)
    return encode_data_uri(output.getvalue(), "font/ttf")


@cache
def load_stylesheet() -> tuple[Any, Any]:
    """Return the parsed stylesheet and its font configuration."""
    from weasyprint import CSS
    from weasyprint.text.fonts import FontConfiguration

    font_config = FontConfiguration()
    font_faces = "".join(
        f'@font-face {{ font-family: Figtree; font-weight: {weight}; src: url("{build_font_uri(weight)}") }}'
        for weight in (400, 600, 700)
    )
    return CSS(string=font_faces + STYLESHEET_PATH.read_text(encoding="utf-8"), font_config=font_config), font_config


# FontConfiguration deletes its temporary files in __del__, which fails once the interpreter has unloaded its module.
atexit.register(load_stylesheet.cache_clear)


def render_pdf(html: str, **options: Any) -> bytes:
    """Render `html`, which extends `pdf/base.html` and can load only `data:` URLs. `options` go to `write_pdf`."""
    from weasyprint import HTML
    from weasyprint.urls import URLFetcher

    with RENDER_LOCK:
        stylesheet, font_config = load_stylesheet()
        document = HTML(string=html, url_fetcher=URLFetcher(allowed_protocols={"data"}))
        return bytes(document.write_pdf(stylesheets=[stylesheet], font_config=font_config, **options))


def render_pdf_parts(parts: Sequence[Callable[[int], str]]) -> bytes:
    """Render and join `parts`, each of which returns its HTML for the number of its first page.

    WeasyPrint holds several megabytes per page until a document is written, so parts bound the memory of a long one.
    """
    pdf = render_pdf(parts[0](1))
    for render_html in parts[1:]:
        gc.collect()  # The previous part's boxes form reference cycles.
        pdf = join_pdfs(pdf, render_pdf(render_html(count_pages(pdf) + 1)))
    return pdf


def join_pdfs(first_pdf: bytes, second_pdf: bytes) -> bytes:
    import pypdfium2

    output = io.BytesIO()
    with RENDER_LOCK, pypdfium2.PdfDocument(first_pdf) as document, pypdfium2.PdfDocument(second_pdf) as appendix:
        document.import_pages(appendix)
        document.save(output)
    return output.getvalue()


def count_pages(pdf: bytes) -> int:
    import pypdfium2

    with RENDER_LOCK, pypdfium2.PdfDocument(pdf) as document:
        return len(document)


def render_page_image(pdf: bytes, page_index: int) -> bytes:
    """Return the page at the zero-based `page_index` as a PNG image."""
    import pypdfium2

    output = io.BytesIO()
    with RENDER_LOCK, pypdfium2.PdfDocument(pdf) as document:
        document[page_index].render(scale=PAGE_IMAGE_SCALE).to_pil().save(output, "PNG", compress_level=3)
    return output.getvalue()
