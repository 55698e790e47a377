from tests.support.routes import PUBLIC, Route, use_factory
from tureen.accounts.models import ALL_ROLES, MANAGEMENT_ROLES, OWNER_ROLES, Role
from tureen.accounts.tests.factories import DeviceSessionFactory, UserFactory

create_invited_crew = use_factory(UserFactory, role=Role.CREW, email_verified_at=None)

ROUTES = {
    "startSignIn": Route(PUBLIC, 422),
    "resendCode": Route(PUBLIC, 422),
    "verifyCode": Route(PUBLIC, 422),
    "refreshTokens": Route(PUBLIC, 422),
    "signOut": Route(ALL_ROLES, 204),
    "getAccount": Route(ALL_ROLES, 200),
    "updateAccount": Route(ALL_ROLES, 200),
    "listDeviceSessions": Route(ALL_ROLES, 200),
    "deleteDeviceSession": Route(ALL_ROLES, 204, lambda user: DeviceSessionFactory(user=user)),
    "getBusiness": Route(MANAGEMENT_ROLES, 200),
    "updateBusiness": Route(MANAGEMENT_ROLES, 200),
    "getBankDetails": Route(OWNER_ROLES, 200),
    "updateBankDetails": Route(OWNER_ROLES, 200),
    "getTaxProposal": Route(MANAGEMENT_ROLES, 200),
    "listCountries": Route(ALL_ROLES, 200),
    "listCurrencies": Route(ALL_ROLES, 200),
    "listTimeZones": Route(ALL_ROLES, 200),
    "listTeamMembers": Route(MANAGEMENT_ROLES, 200),
    "inviteTeamMember": Route(MANAGEMENT_ROLES, 422),
    "updateTeamMember": Route(MANAGEMENT_ROLES, 200, create_invited_crew),
    "resendInvitation": Route(MANAGEMENT_ROLES, 204, create_invited_crew),
    "cancelInvitation": Route(MANAGEMENT_ROLES, 204, create_invited_crew),
    "deactivateTeamMember": Route(MANAGEMENT_ROLES, 200, create_invited_crew),
    "reactivateTeamMember": Route(MANAGEMENT_ROLES, 200, create_invited_crew),
}
