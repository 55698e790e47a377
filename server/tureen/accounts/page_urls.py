from django.urls import path
from django.views.generic import RedirectView

from tureen.accounts.onboarding import pages

urlpatterns = [
    path("", RedirectView.as_view(pattern_name="sign_up", query_string=True)),
    path("signup", pages.CountryPage.as_view(), name="sign_up"),
    path("signup/<str:country>", pages.SignUpPage.as_view(), name="sign_up_details"),
    path("signup/verify/<str:token>", pages.SignUpLinkPage.as_view(), name="sign_up_link"),
    path("password-reset", pages.PasswordResetPage.as_view(), name="password_reset"),
    path("password-reset/<str:token>", pages.PasswordResetLinkPage.as_view(), name="password_reset_link"),
    path("invitation/<str:token>", pages.InvitationLinkPage.as_view(), name="invitation_link"),
]
