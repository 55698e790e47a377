from collections.abc import Callable
from typing import TypeVar

from recipe_scrapers import AbstractScraper, scrape_html

ValueT = TypeVar("ValueT")


class GenericScraper(AbstractScraper):
    """Reads a page of any site. Unlike `scrape_html`, it keeps the parsed tree if there is no schema.org recipe."""

    @classmethod
    def host(cls) -> str:
        return ""

    def title(self) -> str | None:
        return self.schema.title()


def call_scraper(read_value: Callable[[], ValueT | None]) -> ValueT | None:
    """Return None for a missing field. A site's scraper raises whatever its selectors cause on unexpected markup."""
    try:
        return read_value()
    except Exception:
        return None


def create_scraper(html: str, url: str) -> AbstractScraper:
    """Return the site's own scraper. `scrape_html` raises for an unknown site before it parses `html`."""
    return call_scraper(lambda: scrape_html(html, url)) or GenericScraper(html, url)
