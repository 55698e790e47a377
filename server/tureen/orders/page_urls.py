from django.urls import path

from tureen.orders.order_page.views import show_confirmation, show_order_page, show_total

urlpatterns = [
    path("order/<slug:slug>", show_order_page, name="order_page"),
    path("order/<slug:slug>/total", show_total, name="order_total"),
    path("order/<slug:slug>/sent/<slug:submission_key>", show_confirmation, name="order_confirmation"),
]
