from tureen.core.links import build_public_url
from tureen.core.models import generate_link_token
from tureen.events.models import Event


def build_client_page_url(event: Event) -> str:
    return build_public_url("client_page", event.client_token)


def replace_client_link(*, event: Event) -> None:
    """Revoke the link that earlier emails contain and create a new one."""
    event.client_token = generate_link_token()
    event.save(update_fields=["client_token"])
