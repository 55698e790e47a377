from tureen.events.models import Event


def get_contact_email(event: Event) -> str:
    return event.contact_email or event.client.email
