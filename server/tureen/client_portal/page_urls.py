from django.urls import path

from tureen.client_portal.payments.views import submit_card_payment
from tureen.client_portal.views import open_client_document, show_client_page, submit_signature

urlpatterns = [
    path("client/<slug:token>", show_client_page, name="client_page"),
    path("client/<slug:token>/documents/<uuid:document_id>", open_client_document, name="client_document"),
    path("client/<slug:token>/documents/<uuid:document_id>/sign", submit_signature, name="client_signature"),
    path("client/<slug:token>/pay", submit_card_payment, name="client_payment"),
]
