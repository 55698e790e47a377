from django.utils.text import slugify

from dev.demo.business import Demo
from tureen.crm.models import Lead

LEADS = [
    ("Kestrel Cycles product launch", "Eoin Marsh", Lead.Stage.CONTACTED, 2240),
    ("Rathmore Tennis Club gala", "Sinéad Tully", Lead.Stage.CONTACTED, 5800),
    ("Oakline Interiors open day", "Pavel Horak", Lead.Stage.CONTACTED, 740),
    ("Greystone Insurance away day", "Helen Moss", Lead.Stage.QUOTED, 1920),
    ("Doyle golden anniversary", "Ciarán Doyle", Lead.Stage.QUOTED, 4060),
    ("Bracken School leavers’ ball", "Nuala Finch", Lead.Stage.WON, 3600),
    ("Harbour Regatta lunch", "Tom Ashe", Lead.Stage.LOST, 2750),
]


def seed_crm(demo: Demo) -> None:
    for name, contact_name, stage, value in LEADS:
        email = f"{slugify(contact_name)}@leads.example"
        Lead.objects.create(
            business=demo.business, name=name, contact_name=contact_name, email=email, stage=stage, value=value
        )
    for street_number, event in enumerate(demo.events.values(), start=7):
        client = event.client
        client.address_line1, client.city, client.country = f"{street_number} Lockside Quay", "Dublin", "IE"
        client.save()
