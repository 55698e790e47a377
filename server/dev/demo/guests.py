from itertools import cycle
from typing import Any

from django.utils.text import slugify

from dev.demo.business import Demo
from tureen.guests.models import Guest
from tureen.workflows.rsvp.guest_list import import_guests

# fmt: off
# The lengths are coprime, so cycling through both lists repeats no name within an event.
FIRST_NAMES = [
    "Ada", "Brian", "Clodagh", "Daniel", "Elif", "Fionn", "Grace", "Hugo", "Isla", "Jonas", "Keira", "Liam", "Mei",
    "Niall", "Orla", "Rafael", "Sinéad", "Alan", "Amira", "Anna", "Arjun", "Beth", "Cian", "Dara", "Emma", "Femi",
    "Gavin", "Hana", "Ivan", "Julia", "Kemi", "Lucy", "Mark", "Nora", "Oscar", "Paula", "Ruth", "Sam", "Tara", "Una",
    "Victor", "Will", "Yara", "Zoe", "Áine",
]
LAST_NAMES = [
    "Byrne", "Okafor", "Nowak", "Murphy", "Haddad", "Keane", "Silva", "Doyle", "Chen", "Quinn", "Larsen", "Healy",
    "Moreau", "Nolan", "Rossi", "Sheehan",
]
# fmt: on
YES, NO, INVITED = Guest.Rsvp.YES, Guest.Rsvp.NO, Guest.Rsvp.INVITED

# Name, RSVP, meal and note.
NAMED_GUESTS = {
    "Halden Labs awards dinner": [
        ("Aoife Brennan", YES, "Miso hake", "No dairy"),
        ("Tomás Reid", YES, "Short rib", "Severe tree nut allergy"),
        ("Priya Nair", YES, "Short rib", "Allergic to sesame"),
        ("Owen Gallagher", YES, "Short rib", "No kiwi, please"),
    ],
    "Okafor–Byrne wedding": [
        ("Katrin Vogel", YES, "Short rib", "Zöliakie, bitte glutenfrei"),
        ("Chidi Okafor", YES, "Short rib", "Prawns and crab"),
        ("Nuala Byrne", INVITED, "", "Egg allergy"),
        ("Marta Ibáñez", YES, "Miso hake", "Soy alérgica al cacahuete"),
        ("Aisha Bello", YES, "Miso hake", "Halal"),
    ],
}
# Number of guests, RSVP and meal.
GUEST_GROUPS = {
    "Halden Labs awards dinner": [(69, YES, "Short rib"), (47, YES, "Miso hake"), (6, NO, "")],
    "Okafor–Byrne wedding": [
        (42, YES, "Short rib"),
        (30, YES, "Miso hake"),
        (5, YES, ""),
        (9, NO, ""),
        (57, INVITED, ""),
    ],
}


def seed_guests(demo: Demo) -> None:
    for title, named_guests in NAMED_GUESTS.items():
        names = map(" ".join, zip(cycle(FIRST_NAMES), cycle(LAST_NAMES)))
        other_guests = [
            (next(names), rsvp, meal, "") for count, rsvp, meal in GUEST_GROUPS[title] for _ in range(count)
        ]
        guests = [build_guest(demo, *values) for values in named_guests + other_guests]
        import_guests(business=demo.business, event_id=demo.events[title].id, guests=guests)


def build_guest(demo: Demo, name: str, rsvp: str, meal: str, dietary: str) -> dict[str, Any]:
    return {
        "name": name,
        "email": f"{slugify(name)}@guest.example",
        "rsvp": rsvp,
        "meal_recipe_id": demo.recipes[meal].id if meal else None,
        "dietary": dietary,
    }
