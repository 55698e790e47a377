from collections.abc import Callable
from typing import TypeVar

from recipe_scrapers import AbstractScraper, scrape_html

ValueT = TypeVar("ValueT")


class PlainPageScraper(AbstractScraper):
    """Holds the parsed tree of a page from an unknown site that has no structured recipe."""

    @classmethod
    def host(cls) -> str:
        return ""


def call_scraper(read_value: Callable[[], ValueT | None]) -> ValueT | None:
    """Return None for a missing field. A site's scraper raises whatever its selectors cause on unexpected markup."""
    try:
        return read_value()
    except Exception:
        return None


def create_scraper(html: str, url: str) -> AbstractScraper:
    return call_scraper(lambda: scrape_html(html, url, supported_only=False)) or PlainPageScraper(html, url)
