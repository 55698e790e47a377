from tureen.accounts.models import Role, User
from tureen.accounts.serializers import AccountSerializer
from tureen.crm.models import Lead
from tureen.crm.serializers import LeadSerializer
from tureen.crm.tests.factories import LeadFactory


def update_during_validation(monkeypatch, serializer_class, rows, **values):
    """Simulate another request that commits after the view has loaded its row."""

    def validate(self, attrs):
        rows.update(**values)
        return attrs

    monkeypatch.setattr(serializer_class, "validate", validate)


def test_account_update_keeps_a_concurrent_demotion(manager, manager_api, monkeypatch):
    users = User.objects.filter(id=manager.id)
    update_during_validation(monkeypatch, AccountSerializer, users, role=Role.CREW)
    manager_api.patch("/api/v1/account", {"locale": "de"})
    assert users.values_list("role", "locale").get() == (Role.CREW, "de")


def test_patch_keeps_a_concurrent_change_to_another_field(business, owner_api, monkeypatch):
    lead = LeadFactory(business=business)
    update_during_validation(monkeypatch, LeadSerializer, Lead.objects.all(), stage=Lead.Stage.WON)
    owner_api.patch(f"/api/v1/leads/{lead.id}", {"notes": "Call back"})
    assert Lead.objects.values_list("stage", "notes").get() == (Lead.Stage.WON, "Call back")
