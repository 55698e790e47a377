from django.urls import path

from tureen.accounting.connections.pages import handle_callback

urlpatterns = [path("accounting/<slug:provider>/callback", handle_callback, name="accounting_callback")]
