"""HTML to PDF, and PDF pages to images. The libraries load on first use, so processes without PDFs stay small."""

import atexit
import gc
import io
import re
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from pathlib import Path
from typing import Any

from tureen.pdf.fonts import build_font_faces
from tureen.pdf.parts import split_html

STYLESHEET_PATHS = sorted(Path(__file__).parent.glob("stylesheets/*.css"))  # base.css is first.
PAGE_IMAGE_SCALE = 2  # 144 dots per inch.
BLOCK_TAG = re.compile(r"(</?(?:body|section|div|p|h1|h2|table|thead|tbody|tr|th|td)\b[^>]*>)")

# A part continues the page numbers, but does not know their total.
PART_STYLE = "<style>@page :first { counter-reset: page %d } html { --page-number: counter(page) }</style>"

# PDFium and the shared Pango font map are not thread-safe.
RENDER_LOCK = threading.Lock()


@cache
def load_stylesheet() -> tuple[Any, Any]:
    """Return the parsed stylesheet and its font configuration."""
    from weasyprint import CSS
    from weasyprint.text.fonts import FontConfiguration

    font_config = FontConfiguration()
    rules = "".join(path.read_text(encoding="utf-8") for path in STYLESHEET_PATHS)
    return CSS(string=build_font_faces() + rules, font_config=font_config), font_config


# FontConfiguration deletes its temporary files in __del__, which fails once the interpreter has unloaded its module.
atexit.register(load_stylesheet.cache_clear)


@cache
def create_url_fetcher() -> Any:
    from weasyprint.urls import URLFetcher

    return URLFetcher(allowed_protocols={"data"})


@contextmanager
def pause_garbage_collection() -> Iterator[None]:
    """WeasyPrint's boxes live until the PDF is written, so one collection at the end frees them with the least work."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()


def strip_indentation(html: str) -> str:
    """Remove the whitespace around block tags. WeasyPrint would build boxes for it, and reshape text to trim it."""
    return "".join(piece.strip(" \n") for piece in BLOCK_TAG.split(re.sub(r"\n +", "\n", html)))


def render_pdf(html: str, **options: Any) -> bytes:
    """Render `html`, which extends `pdf/base.html` and can load only `data:` URLs. `options` go to `write_pdf`."""
    html = strip_indentation(html)
    parts = split_html(html)
    if len(parts) == 1 or "pdf_variant" in options:  # Joined parts would not conform to the variant.
        return render_part(html, options)
    pdfs, first_page_number = [], 1
    for part in parts:
        pdfs.append(render_part(part + PART_STYLE % first_page_number, options))
        first_page_number += count_pages(pdfs[-1])
    return join_pdfs(*pdfs)


def render_part(html: str, options: dict[str, Any]) -> bytes:
    from weasyprint import HTML

    with RENDER_LOCK:
        stylesheet, font_config = load_stylesheet()
        with pause_garbage_collection():
            document = HTML(string=html, url_fetcher=create_url_fetcher())
            return bytes(document.write_pdf(stylesheets=[stylesheet], font_config=font_config, **options))


def join_pdfs(first_pdf: bytes, *other_pdfs: bytes) -> bytes:
    import pypdfium2

    output = io.BytesIO()
    with RENDER_LOCK, pypdfium2.PdfDocument(first_pdf) as document:
        for pdf in other_pdfs:
            with pypdfium2.PdfDocument(pdf) as appendix:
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
