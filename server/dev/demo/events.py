from dev.demo.business import Demo
from tureen.events.models import Event


def seed_event_costs(demo: Demo) -> None:
    pass


def seed_event_statuses(demo: Demo) -> None:
    for title, event in demo.events.items():
        Event.objects.filter(id=event.id).update(status=demo.final_statuses[title])
