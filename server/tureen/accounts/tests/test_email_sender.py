from django.test import Client

from tureen.accounts.tests.factories import BusinessFactory
from tureen.mail.content import EmailContent
from tureen.mail.services import enqueue_email
from tureen.media.tests.factories import MediaFileFactory


def enqueue_business_email(business):
    content = EmailContent(subject="Subject", heading="Heading")
    return enqueue_email(recipients=["client@client.example"], content=content, sender=business.email_sender)


def test_email_shows_a_logo_that_needs_no_token(business):
    business.logo = MediaFileFactory(business=business, purpose="logo")
    logo_url = business.email_sender.logo_url
    assert f'<img src="{logo_url}"' in enqueue_business_email(business).html_body
    assert Client().get(logo_url).status_code == 200


def test_email_without_a_logo_shows_the_initials(db):
    assert ">FF</div>" in enqueue_business_email(BusinessFactory(name="Fennel & Fig")).html_body


def test_text_part_ends_with_the_contact_details(db):
    business = BusinessFactory(name="Fennel & Fig", contact_email="hello@fennel.example", contact_phone="01 555 0100")
    assert enqueue_business_email(business).text_body.endswith("Fennel & Fig\nhello@fennel.example\n01 555 0100\n")
