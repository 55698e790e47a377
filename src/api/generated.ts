import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "account",
  "accounting",
  "auth",
  "bookings",
  "business",
  "clients",
  "countries",
  "currencies",
  "devices",
  "documents",
  "event-activities",
  "event-charges",
  "event-dishes",
  "events",
  "guests",
  "ingredients",
  "invoices",
  "leads",
  "library-summary",
  "locations",
  "media",
  "notifications",
  "open-events",
  "order-link",
  "packages",
  "payments",
  "prep-sheet",
  "prep-tasks",
  "price-list",
  "purchase-orders",
  "questionnaire",
  "recipes",
  "reports",
  "requests",
  "run-sheet-items",
  "shifts",
  "stock-items",
  "stock-movements",
  "supply-costs",
  "tax-summary",
  "team-members",
  "time-zones",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/account` }),
        providesTags: ["account"],
      }),
      updateAccount: build.mutation<
        UpdateAccountApiResponse,
        UpdateAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/account`,
          method: "PATCH",
          body: queryArg.patchedAccountRequest,
        }),
        invalidatesTags: ["account"],
      }),
      startAccountingAuthorization: build.mutation<
        StartAccountingAuthorizationApiResponse,
        StartAccountingAuthorizationApiArg
      >({
        query: (queryArg) => ({
          url: `/accounting/authorizations`,
          method: "POST",
          body: queryArg.accountingAuthorizationRequest,
        }),
        invalidatesTags: ["accounting"],
      }),
      getAccountingOverview: build.query<
        GetAccountingOverviewApiResponse,
        GetAccountingOverviewApiArg
      >({
        query: () => ({ url: `/accounting/connection` }),
        providesTags: ["accounting"],
      }),
      disconnectAccounting: build.mutation<
        DisconnectAccountingApiResponse,
        DisconnectAccountingApiArg
      >({
        query: () => ({ url: `/accounting/connection`, method: "DELETE" }),
        invalidatesTags: ["accounting"],
      }),
      getAccountingMapping: build.query<
        GetAccountingMappingApiResponse,
        GetAccountingMappingApiArg
      >({
        query: () => ({ url: `/accounting/mapping` }),
        providesTags: ["accounting"],
      }),
      saveAccountingMapping: build.mutation<
        SaveAccountingMappingApiResponse,
        SaveAccountingMappingApiArg
      >({
        query: (queryArg) => ({
          url: `/accounting/mapping`,
          method: "PUT",
          body: queryArg.accountingMappingRequest,
        }),
        invalidatesTags: ["accounting"],
      }),
      selectAccountingOrganisation: build.mutation<
        SelectAccountingOrganisationApiResponse,
        SelectAccountingOrganisationApiArg
      >({
        query: (queryArg) => ({
          url: `/accounting/organisation`,
          method: "PUT",
          body: queryArg.accountingOrganisationRequest,
        }),
        invalidatesTags: ["accounting"],
      }),
      listAccountingSyncs: build.query<
        ListAccountingSyncsApiResponse,
        ListAccountingSyncsApiArg
      >({
        query: (queryArg) => ({
          url: `/accounting/syncs`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
            status: queryArg.status,
          },
        }),
        providesTags: ["accounting"],
      }),
      retryAccountingSync: build.mutation<
        RetryAccountingSyncApiResponse,
        RetryAccountingSyncApiArg
      >({
        query: (queryArg) => ({
          url: `/accounting/syncs/${queryArg.id}/retry`,
          method: "POST",
        }),
        invalidatesTags: ["accounting"],
      }),
      retryFailedAccountingSyncs: build.mutation<
        RetryFailedAccountingSyncsApiResponse,
        RetryFailedAccountingSyncsApiArg
      >({
        query: () => ({ url: `/accounting/syncs/retry`, method: "POST" }),
        invalidatesTags: ["accounting"],
      }),
      startSignIn: build.mutation<StartSignInApiResponse, StartSignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: "POST",
          body: queryArg.credentialsRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      refreshTokens: build.mutation<
        RefreshTokensApiResponse,
        RefreshTokensApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: "POST",
          body: queryArg.refreshTokenRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      resendCode: build.mutation<ResendCodeApiResponse, ResendCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/resend`,
          method: "POST",
          body: queryArg.challengeRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.codeVerificationRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      listBookings: build.query<ListBookingsApiResponse, ListBookingsApiArg>({
        query: (queryArg) => ({
          url: `/bookings`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
            search: queryArg.search,
          },
        }),
        providesTags: ["bookings"],
      }),
      getBooking: build.query<GetBookingApiResponse, GetBookingApiArg>({
        query: (queryArg) => ({ url: `/bookings/${queryArg.id}` }),
        providesTags: ["bookings"],
      }),
      listPastClientNames: build.query<
        ListPastClientNamesApiResponse,
        ListPastClientNamesApiArg
      >({
        query: () => ({ url: `/bookings/client-names` }),
        providesTags: ["bookings"],
      }),
      getBusiness: build.query<GetBusinessApiResponse, GetBusinessApiArg>({
        query: () => ({ url: `/business` }),
        providesTags: ["business"],
      }),
      updateBusiness: build.mutation<
        UpdateBusinessApiResponse,
        UpdateBusinessApiArg
      >({
        query: (queryArg) => ({
          url: `/business`,
          method: "PATCH",
          body: queryArg.patchedBusinessRequest,
        }),
        invalidatesTags: ["business"],
      }),
      getBankDetails: build.query<
        GetBankDetailsApiResponse,
        GetBankDetailsApiArg
      >({
        query: () => ({ url: `/business/bank-details` }),
        providesTags: ["business"],
      }),
      updateBankDetails: build.mutation<
        UpdateBankDetailsApiResponse,
        UpdateBankDetailsApiArg
      >({
        query: (queryArg) => ({
          url: `/business/bank-details`,
          method: "PATCH",
          body: queryArg.patchedBankDetailsRequest,
        }),
        invalidatesTags: ["business"],
      }),
      exportBusinessData: build.query<
        ExportBusinessDataApiResponse,
        ExportBusinessDataApiArg
      >({
        query: () => ({ url: `/business/export` }),
        providesTags: ["business"],
      }),
      getTaxProposal: build.query<
        GetTaxProposalApiResponse,
        GetTaxProposalApiArg
      >({
        query: () => ({ url: `/business/tax-proposal` }),
        providesTags: ["business"],
      }),
      listClients: build.query<ListClientsApiResponse, ListClientsApiArg>({
        query: (queryArg) => ({
          url: `/clients`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
            search: queryArg.search,
          },
        }),
        providesTags: ["clients"],
      }),
      createClient: build.mutation<CreateClientApiResponse, CreateClientApiArg>(
        {
          query: (queryArg) => ({
            url: `/clients`,
            method: "POST",
            body: queryArg.clientRequest,
          }),
          invalidatesTags: ["clients"],
        },
      ),
      getClient: build.query<GetClientApiResponse, GetClientApiArg>({
        query: (queryArg) => ({ url: `/clients/${queryArg.id}` }),
        providesTags: ["clients"],
      }),
      updateClient: build.mutation<UpdateClientApiResponse, UpdateClientApiArg>(
        {
          query: (queryArg) => ({
            url: `/clients/${queryArg.id}`,
            method: "PATCH",
            body: queryArg.patchedClientRequest,
          }),
          invalidatesTags: ["clients"],
        },
      ),
      deleteClient: build.mutation<DeleteClientApiResponse, DeleteClientApiArg>(
        {
          query: (queryArg) => ({
            url: `/clients/${queryArg.id}`,
            method: "DELETE",
          }),
          invalidatesTags: ["clients"],
        },
      ),
      mergeClients: build.mutation<MergeClientsApiResponse, MergeClientsApiArg>(
        {
          query: (queryArg) => ({
            url: `/clients/${queryArg.id}/merge`,
            method: "POST",
            body: queryArg.clientMergeRequest,
          }),
          invalidatesTags: ["clients"],
        },
      ),
      getClientTotals: build.query<
        GetClientTotalsApiResponse,
        GetClientTotalsApiArg
      >({
        query: (queryArg) => ({ url: `/clients/${queryArg.id}/totals` }),
        providesTags: ["clients"],
      }),
      listCountries: build.query<ListCountriesApiResponse, ListCountriesApiArg>(
        {
          query: () => ({ url: `/countries` }),
          providesTags: ["countries"],
        },
      ),
      listCurrencies: build.query<
        ListCurrenciesApiResponse,
        ListCurrenciesApiArg
      >({
        query: () => ({ url: `/currencies` }),
        providesTags: ["currencies"],
      }),
      listDeviceSessions: build.query<
        ListDeviceSessionsApiResponse,
        ListDeviceSessionsApiArg
      >({
        query: (queryArg) => ({
          url: `/devices`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
          },
        }),
        providesTags: ["devices"],
      }),
      deleteDeviceSession: build.mutation<
        DeleteDeviceSessionApiResponse,
        DeleteDeviceSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/devices/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["devices"],
      }),
      getDocument: build.query<GetDocumentApiResponse, GetDocumentApiArg>({
        query: (queryArg) => ({ url: `/documents/${queryArg.id}` }),
        providesTags: ["documents"],
      }),
      deleteDocument: build.mutation<
        DeleteDocumentApiResponse,
        DeleteDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/documents/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["documents"],
      }),
      updateDocumentNote: build.mutation<
        UpdateDocumentNoteApiResponse,
        UpdateDocumentNoteApiArg
      >({
        query: (queryArg) => ({
          url: `/documents/${queryArg.id}/note`,
          method: "PUT",
          body: queryArg.documentNoteRequest,
        }),
        invalidatesTags: ["documents"],
      }),
      getDocumentPages: build.query<
        GetDocumentPagesApiResponse,
        GetDocumentPagesApiArg
      >({
        query: (queryArg) => ({ url: `/documents/${queryArg.id}/pages` }),
        providesTags: ["documents"],
      }),
      getPageImage: build.query<GetPageImageApiResponse, GetPageImageApiArg>({
        query: (queryArg) => ({
          url: `/documents/${queryArg.id}/pages/${queryArg.index}`,
        }),
        providesTags: ["documents"],
      }),
      downloadDocument: build.query<
        DownloadDocumentApiResponse,
        DownloadDocumentApiArg
      >({
        query: (queryArg) => ({ url: `/documents/${queryArg.id}/pdf` }),
        providesTags: ["documents"],
      }),
      reviseDocument: build.mutation<
        ReviseDocumentApiResponse,
        ReviseDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/documents/${queryArg.id}/revise`,
          method: "POST",
        }),
        invalidatesTags: ["documents"],
      }),
      sendDocument: build.mutation<SendDocumentApiResponse, SendDocumentApiArg>(
        {
          query: (queryArg) => ({
            url: `/documents/${queryArg.id}/send`,
            method: "POST",
            body: queryArg.documentSendRequest,
          }),
          invalidatesTags: ["documents"],
        },
      ),
      signContract: build.mutation<SignContractApiResponse, SignContractApiArg>(
        {
          query: (queryArg) => ({
            url: `/documents/${queryArg.id}/sign`,
            method: "POST",
            body: queryArg.inPersonSignatureRequest,
          }),
          invalidatesTags: ["documents"],
        },
      ),
      listEventActivities: build.query<
        ListEventActivitiesApiResponse,
        ListEventActivitiesApiArg
      >({
        query: (queryArg) => ({
          url: `/event-activities`,
          params: {
            cursor: queryArg.cursor,
            eventId: queryArg.eventId,
            pageSize: queryArg.pageSize,
          },
        }),
        providesTags: ["event-activities"],
      }),
      createEventCharge: build.mutation<
        CreateEventChargeApiResponse,
        CreateEventChargeApiArg
      >({
        query: (queryArg) => ({
          url: `/event-charges`,
          method: "POST",
          body: queryArg.newEventChargeRequest,
        }),
        invalidatesTags: ["event-charges"],
      }),
      updateEventCharge: build.mutation<
        UpdateEventChargeApiResponse,
        UpdateEventChargeApiArg
      >({
        query: (queryArg) => ({
          url: `/event-charges/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedEventChargeRequest,
        }),
        invalidatesTags: ["event-charges"],
      }),
      deleteEventCharge: build.mutation<
        DeleteEventChargeApiResponse,
        DeleteEventChargeApiArg
      >({
        query: (queryArg) => ({
          url: `/event-charges/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["event-charges"],
      }),
      createEventDish: build.mutation<
        CreateEventDishApiResponse,
        CreateEventDishApiArg
      >({
        query: (queryArg) => ({
          url: `/event-dishes`,
          method: "POST",
          body: queryArg.newEventDishRequest,
        }),
        invalidatesTags: ["event-dishes"],
      }),
      updateEventDish: build.mutation<
        UpdateEventDishApiResponse,
        UpdateEventDishApiArg
      >({
        query: (queryArg) => ({
          url: `/event-dishes/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedEventDishRequest,
        }),
        invalidatesTags: ["event-dishes"],
      }),
      deleteEventDish: build.mutation<
        DeleteEventDishApiResponse,
        DeleteEventDishApiArg
      >({
        query: (queryArg) => ({
          url: `/event-dishes/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["event-dishes"],
      }),
      listEvents: build.query<ListEventsApiResponse, ListEventsApiArg>({
        query: (queryArg) => ({
          url: `/events`,
          params: {
            clientId: queryArg.clientId,
            cursor: queryArg.cursor,
            dateFrom: queryArg.dateFrom,
            dateTo: queryArg.dateTo,
            isCancelled: queryArg.isCancelled,
            isNewestFirst: queryArg.isNewestFirst,
            pageSize: queryArg.pageSize,
            search: queryArg.search,
            status: queryArg.status,
          },
        }),
        providesTags: ["events"],
      }),
      getEvent: build.query<GetEventApiResponse, GetEventApiArg>({
        query: (queryArg) => ({ url: `/events/${queryArg.id}` }),
        providesTags: ["events"],
      }),
      updateEvent: build.mutation<UpdateEventApiResponse, UpdateEventApiArg>({
        query: (queryArg) => ({
          url: `/events/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedEventChangesRequest,
        }),
        invalidatesTags: ["events"],
      }),
      getAllergenMatrix: build.query<
        GetAllergenMatrixApiResponse,
        GetAllergenMatrixApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${queryArg.id}/allergen-matrix`,
        }),
        providesTags: ["events"],
      }),
      downloadAllergenMatrix: build.query<
        DownloadAllergenMatrixApiResponse,
        DownloadAllergenMatrixApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${queryArg.id}/allergen-matrix/pdf`,
        }),
        providesTags: ["events"],
      }),
      downloadBeo: build.query<DownloadBeoApiResponse, DownloadBeoApiArg>({
        query: (queryArg) => ({ url: `/events/${queryArg.id}/beo/pdf` }),
        providesTags: ["events"],
      }),
      getEventBilling: build.query<
        GetEventBillingApiResponse,
        GetEventBillingApiArg
      >({
        query: (queryArg) => ({ url: `/events/${queryArg.id}/billing` }),
        providesTags: ["events"],
      }),
      getEventBriefing: build.query<
        GetEventBriefingApiResponse,
        GetEventBriefingApiArg
      >({
        query: (queryArg) => ({ url: `/events/${queryArg.id}/briefing` }),
        providesTags: ["events"],
      }),
      cancelEvent: build.mutation<CancelEventApiResponse, CancelEventApiArg>({
        query: (queryArg) => ({
          url: `/events/${queryArg.id}/cancel`,
          method: "POST",
          body: queryArg.eventCancellationRequest,
        }),
        invalidatesTags: ["events"],
      }),
      getClientLink: build.query<GetClientLinkApiResponse, GetClientLinkApiArg>(
        {
          query: (queryArg) => ({ url: `/events/${queryArg.id}/client-link` }),
          providesTags: ["events"],
        },
      ),
      replaceClientLink: build.mutation<
        ReplaceClientLinkApiResponse,
        ReplaceClientLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${queryArg.id}/client-link`,
          method: "POST",
        }),
        invalidatesTags: ["events"],
      }),
      completeEvent: build.mutation<
        CompleteEventApiResponse,
        CompleteEventApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${queryArg.id}/complete`,
          method: "POST",
        }),
        invalidatesTags: ["events"],
      }),
      confirmEvent: build.mutation<ConfirmEventApiResponse, ConfirmEventApiArg>(
        {
          query: (queryArg) => ({
            url: `/events/${queryArg.id}/confirm`,
            method: "POST",
          }),
          invalidatesTags: ["events"],
        },
      ),
      listDietaryNotes: build.query<
        ListDietaryNotesApiResponse,
        ListDietaryNotesApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${queryArg.id}/dietary-notes`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
          },
        }),
        providesTags: ["events"],
      }),
      listEventDocuments: build.query<
        ListEventDocumentsApiResponse,
        ListEventDocumentsApiArg
      >({
        query: (queryArg) => ({ url: `/events/${queryArg.id}/documents` }),
        providesTags: ["events"],
      }),
      openDocument: build.mutation<OpenDocumentApiResponse, OpenDocumentApiArg>(
        {
          query: (queryArg) => ({
            url: `/events/${queryArg.id}/documents`,
            method: "POST",
            body: queryArg.documentKindRequest,
          }),
          invalidatesTags: ["events"],
        },
      ),
      importGuests: build.mutation<ImportGuestsApiResponse, ImportGuestsApiArg>(
        {
          query: (queryArg) => ({
            url: `/events/${queryArg.id}/guest-import`,
            method: "POST",
            body: queryArg.guestImportRequest,
          }),
          invalidatesTags: ["events"],
        },
      ),
      parseGuestFile: build.mutation<
        ParseGuestFileApiResponse,
        ParseGuestFileApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${queryArg.id}/guest-import/file`,
          method: "POST",
          body: queryArg.guestFileRequest,
        }),
        invalidatesTags: ["events"],
      }),
      parseGuestText: build.mutation<
        ParseGuestTextApiResponse,
        ParseGuestTextApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${queryArg.id}/guest-import/text`,
          method: "POST",
          body: queryArg.guestTextRequest,
        }),
        invalidatesTags: ["events"],
      }),
      sendGuestInvitations: build.mutation<
        SendGuestInvitationsApiResponse,
        SendGuestInvitationsApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${queryArg.id}/guest-invitations`,
          method: "POST",
        }),
        invalidatesTags: ["events"],
      }),
      sendGuestReminders: build.mutation<
        SendGuestRemindersApiResponse,
        SendGuestRemindersApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${queryArg.id}/guest-reminders`,
          method: "POST",
        }),
        invalidatesTags: ["events"],
      }),
      getGuestSummary: build.query<
        GetGuestSummaryApiResponse,
        GetGuestSummaryApiArg
      >({
        query: (queryArg) => ({ url: `/events/${queryArg.id}/guest-summary` }),
        providesTags: ["events"],
      }),
      openInvoice: build.mutation<OpenInvoiceApiResponse, OpenInvoiceApiArg>({
        query: (queryArg) => ({
          url: `/events/${queryArg.id}/invoices`,
          method: "POST",
          body: queryArg.invoiceOpeningRequest,
        }),
        invalidatesTags: ["events"],
      }),
      requestPayment: build.mutation<
        RequestPaymentApiResponse,
        RequestPaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${queryArg.id}/payment-requests`,
          method: "POST",
          body: queryArg.paymentKindRequest,
        }),
        invalidatesTags: ["events"],
      }),
      withdrawPaymentRequest: build.mutation<
        WithdrawPaymentRequestApiResponse,
        WithdrawPaymentRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${queryArg.id}/payment-requests`,
          method: "DELETE",
        }),
        invalidatesTags: ["events"],
      }),
      recordPayment: build.mutation<
        RecordPaymentApiResponse,
        RecordPaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${queryArg.id}/payments`,
          method: "POST",
          body: queryArg.paymentReceiptRequest,
        }),
        invalidatesTags: ["events"],
      }),
      getEventPricing: build.query<
        GetEventPricingApiResponse,
        GetEventPricingApiArg
      >({
        query: (queryArg) => ({ url: `/events/${queryArg.id}/pricing` }),
        providesTags: ["events"],
      }),
      getEventProfit: build.query<
        GetEventProfitApiResponse,
        GetEventProfitApiArg
      >({
        query: (queryArg) => ({ url: `/events/${queryArg.id}/profit` }),
        providesTags: ["events"],
      }),
      getEventRoster: build.query<
        GetEventRosterApiResponse,
        GetEventRosterApiArg
      >({
        query: (queryArg) => ({ url: `/events/${queryArg.id}/roster` }),
        providesTags: ["events"],
      }),
      getRsvpLink: build.query<GetRsvpLinkApiResponse, GetRsvpLinkApiArg>({
        query: (queryArg) => ({ url: `/events/${queryArg.id}/rsvp-link` }),
        providesTags: ["events"],
      }),
      replaceRsvpLink: build.mutation<
        ReplaceRsvpLinkApiResponse,
        ReplaceRsvpLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${queryArg.id}/rsvp-link/replace`,
          method: "POST",
        }),
        invalidatesTags: ["events"],
      }),
      downloadRunSheet: build.query<
        DownloadRunSheetApiResponse,
        DownloadRunSheetApiArg
      >({
        query: (queryArg) => ({ url: `/events/${queryArg.id}/run-sheet/pdf` }),
        providesTags: ["events"],
      }),
      addRunSheetStarterItems: build.mutation<
        AddRunSheetStarterItemsApiResponse,
        AddRunSheetStarterItemsApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${queryArg.id}/run-sheet/starter-items`,
          method: "POST",
        }),
        invalidatesTags: ["events"],
      }),
      settleCancellation: build.mutation<
        SettleCancellationApiResponse,
        SettleCancellationApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${queryArg.id}/settlement`,
          method: "POST",
          body: queryArg.settlementOrderRequest,
        }),
        invalidatesTags: ["events"],
      }),
      previewSettlement: build.query<
        PreviewSettlementApiResponse,
        PreviewSettlementApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${queryArg.id}/settlement-preview`,
          method: "POST",
          body: queryArg.settlementTermsRequest,
        }),
        providesTags: ["events"],
      }),
      listEventBriefings: build.query<
        ListEventBriefingsApiResponse,
        ListEventBriefingsApiArg
      >({
        query: (queryArg) => ({
          url: `/events/briefings`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
          },
        }),
        providesTags: ["events"],
      }),
      listCalendarDays: build.query<
        ListCalendarDaysApiResponse,
        ListCalendarDaysApiArg
      >({
        query: (queryArg) => ({
          url: `/events/calendar`,
          params: {
            dateFrom: queryArg.dateFrom,
            dateTo: queryArg.dateTo,
          },
        }),
        providesTags: ["events"],
      }),
      getUpcomingTotals: build.query<
        GetUpcomingTotalsApiResponse,
        GetUpcomingTotalsApiArg
      >({
        query: () => ({ url: `/events/upcoming-totals` }),
        providesTags: ["events"],
      }),
      listGuests: build.query<ListGuestsApiResponse, ListGuestsApiArg>({
        query: (queryArg) => ({
          url: `/guests`,
          params: {
            cursor: queryArg.cursor,
            eventId: queryArg.eventId,
            hasMeal: queryArg.hasMeal,
            hasNote: queryArg.hasNote,
            mealRecipeId: queryArg.mealRecipeId,
            pageSize: queryArg.pageSize,
            rsvp: queryArg.rsvp,
            search: queryArg.search,
          },
        }),
        providesTags: ["guests"],
      }),
      createGuest: build.mutation<CreateGuestApiResponse, CreateGuestApiArg>({
        query: (queryArg) => ({
          url: `/guests`,
          method: "POST",
          body: queryArg.newGuestRequest,
        }),
        invalidatesTags: ["guests"],
      }),
      updateGuest: build.mutation<UpdateGuestApiResponse, UpdateGuestApiArg>({
        query: (queryArg) => ({
          url: `/guests/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedGuestDetailsRequest,
        }),
        invalidatesTags: ["guests"],
      }),
      deleteGuest: build.mutation<DeleteGuestApiResponse, DeleteGuestApiArg>({
        query: (queryArg) => ({
          url: `/guests/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["guests"],
      }),
      inviteGuest: build.mutation<InviteGuestApiResponse, InviteGuestApiArg>({
        query: (queryArg) => ({
          url: `/guests/${queryArg.id}/invitation`,
          method: "POST",
        }),
        invalidatesTags: ["guests"],
      }),
      getGuestLink: build.query<GetGuestLinkApiResponse, GetGuestLinkApiArg>({
        query: (queryArg) => ({ url: `/guests/${queryArg.id}/link` }),
        providesTags: ["guests"],
      }),
      replaceGuestLink: build.mutation<
        ReplaceGuestLinkApiResponse,
        ReplaceGuestLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/guests/${queryArg.id}/link/replace`,
          method: "POST",
        }),
        invalidatesTags: ["guests"],
      }),
      listIngredients: build.query<
        ListIngredientsApiResponse,
        ListIngredientsApiArg
      >({
        query: (queryArg) => ({
          url: `/ingredients`,
          params: {
            allergen: queryArg.allergen,
            allergensVerified: queryArg.allergensVerified,
            cursor: queryArg.cursor,
            hasPrice: queryArg.hasPrice,
            isArchived: queryArg.isArchived,
            pageSize: queryArg.pageSize,
            search: queryArg.search,
            supplier: queryArg.supplier,
          },
        }),
        providesTags: ["ingredients"],
      }),
      createIngredient: build.mutation<
        CreateIngredientApiResponse,
        CreateIngredientApiArg
      >({
        query: (queryArg) => ({
          url: `/ingredients`,
          method: "POST",
          body: queryArg.ingredientRequest,
        }),
        invalidatesTags: ["ingredients"],
      }),
      getIngredient: build.query<GetIngredientApiResponse, GetIngredientApiArg>(
        {
          query: (queryArg) => ({ url: `/ingredients/${queryArg.id}` }),
          providesTags: ["ingredients"],
        },
      ),
      updateIngredient: build.mutation<
        UpdateIngredientApiResponse,
        UpdateIngredientApiArg
      >({
        query: (queryArg) => ({
          url: `/ingredients/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedIngredientRequest,
        }),
        invalidatesTags: ["ingredients"],
      }),
      deleteIngredient: build.mutation<
        DeleteIngredientApiResponse,
        DeleteIngredientApiArg
      >({
        query: (queryArg) => ({
          url: `/ingredients/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["ingredients"],
      }),
      duplicateIngredient: build.mutation<
        DuplicateIngredientApiResponse,
        DuplicateIngredientApiArg
      >({
        query: (queryArg) => ({
          url: `/ingredients/${queryArg.id}/duplicate`,
          method: "POST",
        }),
        invalidatesTags: ["ingredients"],
      }),
      listInvoices: build.query<ListInvoicesApiResponse, ListInvoicesApiArg>({
        query: (queryArg) => ({
          url: `/invoices`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
            search: queryArg.search,
            status: queryArg.status,
          },
        }),
        providesTags: ["invoices"],
      }),
      getInvoice: build.query<GetInvoiceApiResponse, GetInvoiceApiArg>({
        query: (queryArg) => ({ url: `/invoices/${queryArg.id}` }),
        providesTags: ["invoices"],
      }),
      deleteInvoice: build.mutation<
        DeleteInvoiceApiResponse,
        DeleteInvoiceApiArg
      >({
        query: (queryArg) => ({
          url: `/invoices/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["invoices"],
      }),
      listInvoiceSyncs: build.query<
        ListInvoiceSyncsApiResponse,
        ListInvoiceSyncsApiArg
      >({
        query: (queryArg) => ({
          url: `/invoices/${queryArg.id}/accounting-syncs`,
        }),
        providesTags: ["invoices"],
      }),
      updateInvoiceBuyer: build.mutation<
        UpdateInvoiceBuyerApiResponse,
        UpdateInvoiceBuyerApiArg
      >({
        query: (queryArg) => ({
          url: `/invoices/${queryArg.id}/buyer`,
          method: "PATCH",
          body: queryArg.patchedInvoiceBuyerUpdateRequest,
        }),
        invalidatesTags: ["invoices"],
      }),
      createCreditNote: build.mutation<
        CreateCreditNoteApiResponse,
        CreateCreditNoteApiArg
      >({
        query: (queryArg) => ({
          url: `/invoices/${queryArg.id}/credit-notes`,
          method: "POST",
          body: queryArg.creditNoteRequest,
        }),
        invalidatesTags: ["invoices"],
      }),
      sendInvoiceReminder: build.mutation<
        SendInvoiceReminderApiResponse,
        SendInvoiceReminderApiArg
      >({
        query: (queryArg) => ({
          url: `/invoices/${queryArg.id}/reminders`,
          method: "POST",
        }),
        invalidatesTags: ["invoices"],
      }),
      downloadInvoiceUbl: build.query<
        DownloadInvoiceUblApiResponse,
        DownloadInvoiceUblApiArg
      >({
        query: (queryArg) => ({ url: `/invoices/${queryArg.id}/ubl` }),
        providesTags: ["invoices"],
      }),
      getReceivables: build.query<
        GetReceivablesApiResponse,
        GetReceivablesApiArg
      >({
        query: () => ({ url: `/invoices/receivables` }),
        providesTags: ["invoices"],
      }),
      listLeads: build.query<ListLeadsApiResponse, ListLeadsApiArg>({
        query: (queryArg) => ({
          url: `/leads`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
            search: queryArg.search,
            stage: queryArg.stage,
          },
        }),
        providesTags: ["leads"],
      }),
      createLead: build.mutation<CreateLeadApiResponse, CreateLeadApiArg>({
        query: (queryArg) => ({
          url: `/leads`,
          method: "POST",
          body: queryArg.leadRequest,
        }),
        invalidatesTags: ["leads"],
      }),
      updateLead: build.mutation<UpdateLeadApiResponse, UpdateLeadApiArg>({
        query: (queryArg) => ({
          url: `/leads/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedLeadRequest,
        }),
        invalidatesTags: ["leads"],
      }),
      deleteLead: build.mutation<DeleteLeadApiResponse, DeleteLeadApiArg>({
        query: (queryArg) => ({
          url: `/leads/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["leads"],
      }),
      getPipelineSummary: build.query<
        GetPipelineSummaryApiResponse,
        GetPipelineSummaryApiArg
      >({
        query: () => ({ url: `/leads/summary` }),
        providesTags: ["leads"],
      }),
      getLibrarySummary: build.query<
        GetLibrarySummaryApiResponse,
        GetLibrarySummaryApiArg
      >({
        query: () => ({ url: `/library-summary` }),
        providesTags: ["library-summary"],
      }),
      listLocations: build.query<ListLocationsApiResponse, ListLocationsApiArg>(
        {
          query: () => ({ url: `/locations` }),
          providesTags: ["locations"],
        },
      ),
      createLocation: build.mutation<
        CreateLocationApiResponse,
        CreateLocationApiArg
      >({
        query: (queryArg) => ({
          url: `/locations`,
          method: "POST",
          body: queryArg.locationRequest,
        }),
        invalidatesTags: ["locations"],
      }),
      updateLocation: build.mutation<
        UpdateLocationApiResponse,
        UpdateLocationApiArg
      >({
        query: (queryArg) => ({
          url: `/locations/${queryArg.id}`,
          method: "PUT",
          body: queryArg.locationRequest,
        }),
        invalidatesTags: ["locations"],
      }),
      deleteLocation: build.mutation<
        DeleteLocationApiResponse,
        DeleteLocationApiArg
      >({
        query: (queryArg) => ({
          url: `/locations/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["locations"],
      }),
      buildPurchaseOrders: build.mutation<
        BuildPurchaseOrdersApiResponse,
        BuildPurchaseOrdersApiArg
      >({
        query: (queryArg) => ({
          url: `/locations/${queryArg.id}/build-orders`,
          method: "POST",
          body: queryArg.eventSelectionRequest,
        }),
        invalidatesTags: ["locations"],
      }),
      getShortfalls: build.query<GetShortfallsApiResponse, GetShortfallsApiArg>(
        {
          query: (queryArg) => ({
            url: `/locations/${queryArg.id}/shortfalls`,
            params: {
              eventIds: queryArg.eventIds,
            },
          }),
          providesTags: ["locations"],
        },
      ),
      getStockSummary: build.query<
        GetStockSummaryApiResponse,
        GetStockSummaryApiArg
      >({
        query: (queryArg) => ({
          url: `/locations/${queryArg.id}/stock-summary`,
        }),
        providesTags: ["locations"],
      }),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg.mediaUploadRequest,
        }),
        invalidatesTags: ["media"],
      }),
      downloadMedia: build.query<DownloadMediaApiResponse, DownloadMediaApiArg>(
        {
          query: (queryArg) => ({ url: `/media/${queryArg.id}` }),
          providesTags: ["media"],
        },
      ),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
          },
        }),
        providesTags: ["notifications"],
      }),
      markNotificationRead: build.mutation<
        MarkNotificationReadApiResponse,
        MarkNotificationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/${queryArg.id}/read`,
          method: "POST",
        }),
        invalidatesTags: ["notifications"],
      }),
      markAllNotificationsRead: build.mutation<
        MarkAllNotificationsReadApiResponse,
        MarkAllNotificationsReadApiArg
      >({
        query: () => ({ url: `/notifications/read`, method: "POST" }),
        invalidatesTags: ["notifications"],
      }),
      getUnreadNotifications: build.query<
        GetUnreadNotificationsApiResponse,
        GetUnreadNotificationsApiArg
      >({
        query: () => ({ url: `/notifications/unread` }),
        providesTags: ["notifications"],
      }),
      listOpenEvents: build.query<
        ListOpenEventsApiResponse,
        ListOpenEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/open-events`,
          params: {
            cursor: queryArg.cursor,
            locationId: queryArg.locationId,
            pageSize: queryArg.pageSize,
          },
        }),
        providesTags: ["open-events"],
      }),
      getOrderLink: build.query<GetOrderLinkApiResponse, GetOrderLinkApiArg>({
        query: () => ({ url: `/order-link` }),
        providesTags: ["order-link"],
      }),
      listPackages: build.query<ListPackagesApiResponse, ListPackagesApiArg>({
        query: (queryArg) => ({
          url: `/packages`,
          params: {
            cursor: queryArg.cursor,
            isArchived: queryArg.isArchived,
            pageSize: queryArg.pageSize,
            published: queryArg.published,
            search: queryArg.search,
          },
        }),
        providesTags: ["packages"],
      }),
      createPackage: build.mutation<
        CreatePackageApiResponse,
        CreatePackageApiArg
      >({
        query: (queryArg) => ({
          url: `/packages`,
          method: "POST",
          body: queryArg.packageInputRequest,
        }),
        invalidatesTags: ["packages"],
      }),
      getPackage: build.query<GetPackageApiResponse, GetPackageApiArg>({
        query: (queryArg) => ({ url: `/packages/${queryArg.id}` }),
        providesTags: ["packages"],
      }),
      updatePackage: build.mutation<
        UpdatePackageApiResponse,
        UpdatePackageApiArg
      >({
        query: (queryArg) => ({
          url: `/packages/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedPackageInputRequest,
        }),
        invalidatesTags: ["packages"],
      }),
      deletePackage: build.mutation<
        DeletePackageApiResponse,
        DeletePackageApiArg
      >({
        query: (queryArg) => ({
          url: `/packages/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["packages"],
      }),
      duplicatePackage: build.mutation<
        DuplicatePackageApiResponse,
        DuplicatePackageApiArg
      >({
        query: (queryArg) => ({
          url: `/packages/${queryArg.id}/duplicate`,
          method: "POST",
        }),
        invalidatesTags: ["packages"],
      }),
      previewPackageCost: build.query<
        PreviewPackageCostApiResponse,
        PreviewPackageCostApiArg
      >({
        query: (queryArg) => ({
          url: `/packages/cost-preview`,
          method: "POST",
          body: queryArg.packageCostInputRequest,
        }),
        providesTags: ["packages"],
      }),
      refundPayment: build.mutation<
        RefundPaymentApiResponse,
        RefundPaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/payments/${queryArg.id}/refunds`,
          method: "POST",
          body: queryArg.refundRequest,
        }),
        invalidatesTags: ["payments"],
      }),
      emailPrepSheet: build.mutation<
        EmailPrepSheetApiResponse,
        EmailPrepSheetApiArg
      >({
        query: (queryArg) => ({
          url: `/prep-sheet/email`,
          method: "POST",
          body: queryArg.prepSheetEmailRequest,
        }),
        invalidatesTags: ["prep-sheet"],
      }),
      downloadPrepSheet: build.query<
        DownloadPrepSheetApiResponse,
        DownloadPrepSheetApiArg
      >({
        query: () => ({ url: `/prep-sheet/pdf` }),
        providesTags: ["prep-sheet"],
      }),
      listPrepTasks: build.query<ListPrepTasksApiResponse, ListPrepTasksApiArg>(
        {
          query: (queryArg) => ({
            url: `/prep-tasks`,
            params: {
              cursor: queryArg.cursor,
              pageSize: queryArg.pageSize,
            },
          }),
          providesTags: ["prep-tasks"],
        },
      ),
      updatePrepTask: build.mutation<
        UpdatePrepTaskApiResponse,
        UpdatePrepTaskApiArg
      >({
        query: (queryArg) => ({
          url: `/prep-tasks/${queryArg.id}`,
          method: "PUT",
          body: queryArg.prepTaskTickRequest,
        }),
        invalidatesTags: ["prep-tasks"],
      }),
      setPrepTaskDuration: build.mutation<
        SetPrepTaskDurationApiResponse,
        SetPrepTaskDurationApiArg
      >({
        query: (queryArg) => ({
          url: `/prep-tasks/${queryArg.id}/duration`,
          method: "PUT",
          body: queryArg.prepTaskDurationRequest,
        }),
        invalidatesTags: ["prep-tasks"],
      }),
      getScaledRecipe: build.query<
        GetScaledRecipeApiResponse,
        GetScaledRecipeApiArg
      >({
        query: (queryArg) => ({ url: `/prep-tasks/${queryArg.id}/recipe` }),
        providesTags: ["prep-tasks"],
      }),
      listPlannedRecipes: build.query<
        ListPlannedRecipesApiResponse,
        ListPlannedRecipesApiArg
      >({
        query: (queryArg) => ({
          url: `/prep-tasks/library-recipes`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
          },
        }),
        providesTags: ["prep-tasks"],
      }),
      listScaledRecipes: build.query<
        ListScaledRecipesApiResponse,
        ListScaledRecipesApiArg
      >({
        query: (queryArg) => ({
          url: `/prep-tasks/recipes`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
          },
        }),
        providesTags: ["prep-tasks"],
      }),
      applyPriceList: build.mutation<
        ApplyPriceListApiResponse,
        ApplyPriceListApiArg
      >({
        query: (queryArg) => ({
          url: `/price-list/apply`,
          method: "POST",
          body: queryArg.priceListFileRequest,
          params: {
            decimalSeparator: queryArg.decimalSeparator,
            defaultSupplier: queryArg.defaultSupplier,
            nameColumn: queryArg.nameColumn,
            packCountColumn: queryArg.packCountColumn,
            packPriceColumn: queryArg.packPriceColumn,
            packSizeColumn: queryArg.packSizeColumn,
            skipNew: queryArg.skipNew,
            skipRejected: queryArg.skipRejected,
            supplierColumn: queryArg.supplierColumn,
            unitColumn: queryArg.unitColumn,
            unitCostColumn: queryArg.unitCostColumn,
          },
        }),
        invalidatesTags: ["price-list"],
      }),
      exportPriceList: build.query<
        ExportPriceListApiResponse,
        ExportPriceListApiArg
      >({
        query: () => ({ url: `/price-list/export` }),
        providesTags: ["price-list"],
      }),
      reviewPriceList: build.mutation<
        ReviewPriceListApiResponse,
        ReviewPriceListApiArg
      >({
        query: (queryArg) => ({
          url: `/price-list/review`,
          method: "POST",
          body: queryArg.priceListFileRequest,
          params: {
            decimalSeparator: queryArg.decimalSeparator,
            defaultSupplier: queryArg.defaultSupplier,
            nameColumn: queryArg.nameColumn,
            packCountColumn: queryArg.packCountColumn,
            packPriceColumn: queryArg.packPriceColumn,
            packSizeColumn: queryArg.packSizeColumn,
            skipNew: queryArg.skipNew,
            supplierColumn: queryArg.supplierColumn,
            unitColumn: queryArg.unitColumn,
            unitCostColumn: queryArg.unitCostColumn,
          },
        }),
        invalidatesTags: ["price-list"],
      }),
      listPurchaseOrders: build.query<
        ListPurchaseOrdersApiResponse,
        ListPurchaseOrdersApiArg
      >({
        query: (queryArg) => ({
          url: `/purchase-orders`,
          params: {
            cursor: queryArg.cursor,
            locationId: queryArg.locationId,
            pageSize: queryArg.pageSize,
            status: queryArg.status,
          },
        }),
        providesTags: ["purchase-orders"],
      }),
      createPurchaseOrder: build.mutation<
        CreatePurchaseOrderApiResponse,
        CreatePurchaseOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/purchase-orders`,
          method: "POST",
          body: queryArg.purchaseOrderCreationRequest,
        }),
        invalidatesTags: ["purchase-orders"],
      }),
      getPurchaseOrder: build.query<
        GetPurchaseOrderApiResponse,
        GetPurchaseOrderApiArg
      >({
        query: (queryArg) => ({ url: `/purchase-orders/${queryArg.id}` }),
        providesTags: ["purchase-orders"],
      }),
      updatePurchaseOrder: build.mutation<
        UpdatePurchaseOrderApiResponse,
        UpdatePurchaseOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/purchase-orders/${queryArg.id}`,
          method: "PUT",
          body: queryArg.purchaseOrderChangesRequest,
        }),
        invalidatesTags: ["purchase-orders"],
      }),
      deletePurchaseOrder: build.mutation<
        DeletePurchaseOrderApiResponse,
        DeletePurchaseOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/purchase-orders/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["purchase-orders"],
      }),
      downloadPurchaseOrder: build.query<
        DownloadPurchaseOrderApiResponse,
        DownloadPurchaseOrderApiArg
      >({
        query: (queryArg) => ({ url: `/purchase-orders/${queryArg.id}/pdf` }),
        providesTags: ["purchase-orders"],
      }),
      receivePurchaseOrder: build.mutation<
        ReceivePurchaseOrderApiResponse,
        ReceivePurchaseOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/purchase-orders/${queryArg.id}/receive`,
          method: "POST",
          body: queryArg.purchaseOrderReceiptRequest,
        }),
        invalidatesTags: ["purchase-orders"],
      }),
      sendPurchaseOrder: build.mutation<
        SendPurchaseOrderApiResponse,
        SendPurchaseOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/purchase-orders/${queryArg.id}/send`,
          method: "POST",
          body: queryArg.purchaseOrderSendRequest,
        }),
        invalidatesTags: ["purchase-orders"],
      }),
      previewAnswers: build.query<
        PreviewAnswersApiResponse,
        PreviewAnswersApiArg
      >({
        query: (queryArg) => ({
          url: `/questionnaire/answers-preview`,
          method: "POST",
          body: queryArg.prefillSourceRequest,
        }),
        providesTags: ["questionnaire"],
      }),
      listPackageOffers: build.query<
        ListPackageOffersApiResponse,
        ListPackageOffersApiArg
      >({
        query: (queryArg) => ({
          url: `/questionnaire/packages`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
          },
        }),
        providesTags: ["questionnaire"],
      }),
      previewRequestTotal: build.query<
        PreviewRequestTotalApiResponse,
        PreviewRequestTotalApiArg
      >({
        query: (queryArg) => ({
          url: `/questionnaire/total-preview`,
          method: "POST",
          body: queryArg.priceQueryRequest,
        }),
        providesTags: ["questionnaire"],
      }),
      listRecipes: build.query<ListRecipesApiResponse, ListRecipesApiArg>({
        query: (queryArg) => ({
          url: `/recipes`,
          params: {
            cursor: queryArg.cursor,
            isArchived: queryArg.isArchived,
            pageSize: queryArg.pageSize,
            search: queryArg.search,
            station: queryArg.station,
          },
        }),
        providesTags: ["recipes"],
      }),
      createRecipe: build.mutation<CreateRecipeApiResponse, CreateRecipeApiArg>(
        {
          query: (queryArg) => ({
            url: `/recipes`,
            method: "POST",
            body: queryArg.recipeInputRequest,
          }),
          invalidatesTags: ["recipes"],
        },
      ),
      getRecipe: build.query<GetRecipeApiResponse, GetRecipeApiArg>({
        query: (queryArg) => ({ url: `/recipes/${queryArg.id}` }),
        providesTags: ["recipes"],
      }),
      updateRecipe: build.mutation<UpdateRecipeApiResponse, UpdateRecipeApiArg>(
        {
          query: (queryArg) => ({
            url: `/recipes/${queryArg.id}`,
            method: "PATCH",
            body: queryArg.patchedRecipeInputRequest,
          }),
          invalidatesTags: ["recipes"],
        },
      ),
      deleteRecipe: build.mutation<DeleteRecipeApiResponse, DeleteRecipeApiArg>(
        {
          query: (queryArg) => ({
            url: `/recipes/${queryArg.id}`,
            method: "DELETE",
          }),
          invalidatesTags: ["recipes"],
        },
      ),
      duplicateRecipe: build.mutation<
        DuplicateRecipeApiResponse,
        DuplicateRecipeApiArg
      >({
        query: (queryArg) => ({
          url: `/recipes/${queryArg.id}/duplicate`,
          method: "POST",
        }),
        invalidatesTags: ["recipes"],
      }),
      previewRecipeCost: build.query<
        PreviewRecipeCostApiResponse,
        PreviewRecipeCostApiArg
      >({
        query: (queryArg) => ({
          url: `/recipes/cost-preview`,
          method: "POST",
          body: queryArg.recipeCostInputRequest,
        }),
        providesTags: ["recipes"],
      }),
      createImportedRecipe: build.mutation<
        CreateImportedRecipeApiResponse,
        CreateImportedRecipeApiArg
      >({
        query: (queryArg) => ({
          url: `/recipes/import`,
          method: "POST",
          body: queryArg.reviewedRecipeRequest,
        }),
        invalidatesTags: ["recipes"],
      }),
      importRecipePhoto: build.mutation<
        ImportRecipePhotoApiResponse,
        ImportRecipePhotoApiArg
      >({
        query: (queryArg) => ({
          url: `/recipes/import-photo`,
          method: "POST",
          body: queryArg.recipePhotoRequest,
        }),
        invalidatesTags: ["recipes"],
      }),
      importRecipeText: build.mutation<
        ImportRecipeTextApiResponse,
        ImportRecipeTextApiArg
      >({
        query: (queryArg) => ({
          url: `/recipes/import-text`,
          method: "POST",
          body: queryArg.recipeTextRequest,
        }),
        invalidatesTags: ["recipes"],
      }),
      importRecipeUrl: build.mutation<
        ImportRecipeUrlApiResponse,
        ImportRecipeUrlApiArg
      >({
        query: (queryArg) => ({
          url: `/recipes/import-url`,
          method: "POST",
          body: queryArg.recipeUrlRequest,
        }),
        invalidatesTags: ["recipes"],
      }),
      getProfitReport: build.query<
        GetProfitReportApiResponse,
        GetProfitReportApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/profit`,
          params: {
            isCompletedOnly: queryArg.isCompletedOnly,
            startDate: queryArg.startDate,
          },
        }),
        providesTags: ["reports"],
      }),
      listQuoteRequests: build.query<
        ListQuoteRequestsApiResponse,
        ListQuoteRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/requests`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
            search: queryArg.search,
            status: queryArg.status,
          },
        }),
        providesTags: ["requests"],
      }),
      createQuoteRequest: build.mutation<
        CreateQuoteRequestApiResponse,
        CreateQuoteRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/requests`,
          method: "POST",
          body: queryArg.questionnaireSubmissionRequest,
        }),
        invalidatesTags: ["requests"],
      }),
      getQuoteRequest: build.query<
        GetQuoteRequestApiResponse,
        GetQuoteRequestApiArg
      >({
        query: (queryArg) => ({ url: `/requests/${queryArg.id}` }),
        providesTags: ["requests"],
      }),
      updateQuoteRequest: build.mutation<
        UpdateQuoteRequestApiResponse,
        UpdateQuoteRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/requests/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedAnswerChangesRequest,
        }),
        invalidatesTags: ["requests"],
      }),
      approveRequest: build.mutation<
        ApproveRequestApiResponse,
        ApproveRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/requests/${queryArg.id}/approve`,
          method: "POST",
          body: queryArg.approvalRequest,
        }),
        invalidatesTags: ["requests"],
      }),
      declineRequest: build.mutation<
        DeclineRequestApiResponse,
        DeclineRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/requests/${queryArg.id}/decline`,
          method: "POST",
          body: queryArg.declineRequest,
        }),
        invalidatesTags: ["requests"],
      }),
      getRequestOverview: build.query<
        GetRequestOverviewApiResponse,
        GetRequestOverviewApiArg
      >({
        query: () => ({ url: `/requests/overview` }),
        providesTags: ["requests"],
      }),
      getSetupProgress: build.query<
        GetSetupProgressApiResponse,
        GetSetupProgressApiArg
      >({
        query: () => ({ url: `/requests/setup-progress` }),
        providesTags: ["requests"],
      }),
      createRunSheetItem: build.mutation<
        CreateRunSheetItemApiResponse,
        CreateRunSheetItemApiArg
      >({
        query: (queryArg) => ({
          url: `/run-sheet-items`,
          method: "POST",
          body: queryArg.newRunSheetItemRequest,
        }),
        invalidatesTags: ["run-sheet-items"],
      }),
      updateRunSheetItem: build.mutation<
        UpdateRunSheetItemApiResponse,
        UpdateRunSheetItemApiArg
      >({
        query: (queryArg) => ({
          url: `/run-sheet-items/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedRunSheetItemRequest,
        }),
        invalidatesTags: ["run-sheet-items"],
      }),
      deleteRunSheetItem: build.mutation<
        DeleteRunSheetItemApiResponse,
        DeleteRunSheetItemApiArg
      >({
        query: (queryArg) => ({
          url: `/run-sheet-items/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["run-sheet-items"],
      }),
      listShifts: build.query<ListShiftsApiResponse, ListShiftsApiArg>({
        query: (queryArg) => ({
          url: `/shifts`,
          params: {
            cursor: queryArg.cursor,
            eventId: queryArg.eventId,
            pageSize: queryArg.pageSize,
            userId: queryArg.userId,
          },
        }),
        providesTags: ["shifts"],
      }),
      createShift: build.mutation<CreateShiftApiResponse, CreateShiftApiArg>({
        query: (queryArg) => ({
          url: `/shifts`,
          method: "POST",
          body: queryArg.shiftCreationRequest,
        }),
        invalidatesTags: ["shifts"],
      }),
      updateShift: build.mutation<UpdateShiftApiResponse, UpdateShiftApiArg>({
        query: (queryArg) => ({
          url: `/shifts/${queryArg.id}`,
          method: "PUT",
          body: queryArg.shiftDetailsRequest,
        }),
        invalidatesTags: ["shifts"],
      }),
      deleteShift: build.mutation<DeleteShiftApiResponse, DeleteShiftApiArg>({
        query: (queryArg) => ({
          url: `/shifts/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["shifts"],
      }),
      listRosterShifts: build.query<
        ListRosterShiftsApiResponse,
        ListRosterShiftsApiArg
      >({
        query: (queryArg) => ({
          url: `/shifts/roster`,
          params: {
            cursor: queryArg.cursor,
            pageSize: queryArg.pageSize,
            startDate: queryArg.startDate,
          },
        }),
        providesTags: ["shifts"],
      }),
      getRosterTotals: build.query<
        GetRosterTotalsApiResponse,
        GetRosterTotalsApiArg
      >({
        query: (queryArg) => ({
          url: `/shifts/roster-totals`,
          params: {
            startDate: queryArg.startDate,
          },
        }),
        providesTags: ["shifts"],
      }),
      listStockItems: build.query<
        ListStockItemsApiResponse,
        ListStockItemsApiArg
      >({
        query: (queryArg) => ({
          url: `/stock-items`,
          params: {
            cursor: queryArg.cursor,
            locationId: queryArg.locationId,
            pageSize: queryArg.pageSize,
            search: queryArg.search,
          },
        }),
        providesTags: ["stock-items"],
      }),
      getStockItem: build.query<GetStockItemApiResponse, GetStockItemApiArg>({
        query: (queryArg) => ({ url: `/stock-items/${queryArg.id}` }),
        providesTags: ["stock-items"],
      }),
      recordStockCount: build.mutation<
        RecordStockCountApiResponse,
        RecordStockCountApiArg
      >({
        query: (queryArg) => ({
          url: `/stock-items/count`,
          method: "POST",
          body: queryArg.stockCountRequest,
        }),
        invalidatesTags: ["stock-items"],
      }),
      recordStockTransfer: build.mutation<
        RecordStockTransferApiResponse,
        RecordStockTransferApiArg
      >({
        query: (queryArg) => ({
          url: `/stock-items/transfer`,
          method: "POST",
          body: queryArg.stockTransferRequest,
        }),
        invalidatesTags: ["stock-items"],
      }),
      recordStockWaste: build.mutation<
        RecordStockWasteApiResponse,
        RecordStockWasteApiArg
      >({
        query: (queryArg) => ({
          url: `/stock-items/waste`,
          method: "POST",
          body: queryArg.stockRemovalRequest,
        }),
        invalidatesTags: ["stock-items"],
      }),
      listStockMovements: build.query<
        ListStockMovementsApiResponse,
        ListStockMovementsApiArg
      >({
        query: (queryArg) => ({
          url: `/stock-movements`,
          params: {
            cursor: queryArg.cursor,
            itemId: queryArg.itemId,
            pageSize: queryArg.pageSize,
          },
        }),
        providesTags: ["stock-movements"],
      }),
      createSupplyCost: build.mutation<
        CreateSupplyCostApiResponse,
        CreateSupplyCostApiArg
      >({
        query: (queryArg) => ({
          url: `/supply-costs`,
          method: "POST",
          body: queryArg.newSupplyCostRequest,
        }),
        invalidatesTags: ["supply-costs"],
      }),
      updateSupplyCost: build.mutation<
        UpdateSupplyCostApiResponse,
        UpdateSupplyCostApiArg
      >({
        query: (queryArg) => ({
          url: `/supply-costs/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedSupplyCostRequest,
        }),
        invalidatesTags: ["supply-costs"],
      }),
      deleteSupplyCost: build.mutation<
        DeleteSupplyCostApiResponse,
        DeleteSupplyCostApiArg
      >({
        query: (queryArg) => ({
          url: `/supply-costs/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["supply-costs"],
      }),
      getTaxSummary: build.query<GetTaxSummaryApiResponse, GetTaxSummaryApiArg>(
        {
          query: (queryArg) => ({
            url: `/tax-summary`,
            params: {
              dateFrom: queryArg.dateFrom,
              dateTo: queryArg.dateTo,
            },
          }),
          providesTags: ["tax-summary"],
        },
      ),
      downloadTaxSummary: build.query<
        DownloadTaxSummaryApiResponse,
        DownloadTaxSummaryApiArg
      >({
        query: (queryArg) => ({
          url: `/tax-summary/csv`,
          params: {
            dateFrom: queryArg.dateFrom,
            dateTo: queryArg.dateTo,
          },
        }),
        providesTags: ["tax-summary"],
      }),
      listTeamMembers: build.query<
        ListTeamMembersApiResponse,
        ListTeamMembersApiArg
      >({
        query: (queryArg) => ({
          url: `/team-members`,
          params: {
            cursor: queryArg.cursor,
            isActive: queryArg.isActive,
            pageSize: queryArg.pageSize,
            role: queryArg.role,
            search: queryArg.search,
          },
        }),
        providesTags: ["team-members"],
      }),
      inviteTeamMember: build.mutation<
        InviteTeamMemberApiResponse,
        InviteTeamMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/team-members`,
          method: "POST",
          body: queryArg.invitationRequest,
        }),
        invalidatesTags: ["team-members"],
      }),
      updateTeamMember: build.mutation<
        UpdateTeamMemberApiResponse,
        UpdateTeamMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/team-members/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedTeamMemberRequest,
        }),
        invalidatesTags: ["team-members"],
      }),
      deactivateTeamMember: build.mutation<
        DeactivateTeamMemberApiResponse,
        DeactivateTeamMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/team-members/${queryArg.id}/deactivate`,
          method: "POST",
        }),
        invalidatesTags: ["team-members"],
      }),
      resendInvitation: build.mutation<
        ResendInvitationApiResponse,
        ResendInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/team-members/${queryArg.id}/invitation`,
          method: "POST",
        }),
        invalidatesTags: ["team-members"],
      }),
      cancelInvitation: build.mutation<
        CancelInvitationApiResponse,
        CancelInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/team-members/${queryArg.id}/invitation`,
          method: "DELETE",
        }),
        invalidatesTags: ["team-members"],
      }),
      reactivateTeamMember: build.mutation<
        ReactivateTeamMemberApiResponse,
        ReactivateTeamMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/team-members/${queryArg.id}/reactivate`,
          method: "POST",
        }),
        invalidatesTags: ["team-members"],
      }),
      listTimeZones: build.query<ListTimeZonesApiResponse, ListTimeZonesApiArg>(
        {
          query: () => ({ url: `/time-zones` }),
          providesTags: ["time-zones"],
        },
      ),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetAccountApiResponse = /** status 200  */ Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200  */ Account;
export type UpdateAccountApiArg = {
  patchedAccountRequest: PatchedAccountRequest;
};
export type StartAccountingAuthorizationApiResponse =
  /** status 200  */ AccountingAuthorization;
export type StartAccountingAuthorizationApiArg = {
  accountingAuthorizationRequest: AccountingAuthorizationRequestWrite;
};
export type GetAccountingOverviewApiResponse =
  /** status 200  */ AccountingOverview;
export type GetAccountingOverviewApiArg = void;
export type DisconnectAccountingApiResponse = unknown;
export type DisconnectAccountingApiArg = void;
export type GetAccountingMappingApiResponse =
  /** status 200  */ AccountingMappingForm;
export type GetAccountingMappingApiArg = void;
export type SaveAccountingMappingApiResponse = unknown;
export type SaveAccountingMappingApiArg = {
  accountingMappingRequest: AccountingMappingRequest;
};
export type SelectAccountingOrganisationApiResponse = unknown;
export type SelectAccountingOrganisationApiArg = {
  accountingOrganisationRequest: AccountingOrganisationRequest;
};
export type ListAccountingSyncsApiResponse =
  /** status 200  */ PaginatedAccountingSyncList;
export type ListAccountingSyncsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  /** * `queued` - Queued
   * `synced` - Synced
   * `failed` - Failed */
  status?: "failed" | "queued" | "synced";
};
export type RetryAccountingSyncApiResponse = unknown;
export type RetryAccountingSyncApiArg = {
  id: string;
};
export type RetryFailedAccountingSyncsApiResponse = unknown;
export type RetryFailedAccountingSyncsApiArg = void;
export type StartSignInApiResponse = /** status 200  */ Challenge;
export type StartSignInApiArg = {
  credentialsRequest: CredentialsRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type RefreshTokensApiResponse = /** status 200  */ TokenPair;
export type RefreshTokensApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type ResendCodeApiResponse = /** status 200  */ Challenge;
export type ResendCodeApiArg = {
  challengeRequest: ChallengeRequest;
};
export type VerifyCodeApiResponse = /** status 200  */ SignInResult;
export type VerifyCodeApiArg = {
  codeVerificationRequest: CodeVerificationRequest;
};
export type ListBookingsApiResponse =
  /** status 200  */ PaginatedBookingSummaryList;
export type ListBookingsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  /** A search term. */
  search?: string;
};
export type GetBookingApiResponse = /** status 200  */ BookingDetail;
export type GetBookingApiArg = {
  id: string;
};
export type ListPastClientNamesApiResponse = /** status 200  */ string[];
export type ListPastClientNamesApiArg = void;
export type GetBusinessApiResponse = /** status 200  */ Business;
export type GetBusinessApiArg = void;
export type UpdateBusinessApiResponse = /** status 200  */ Business;
export type UpdateBusinessApiArg = {
  patchedBusinessRequest: PatchedBusinessRequestWrite;
};
export type GetBankDetailsApiResponse = /** status 200  */ BankDetails;
export type GetBankDetailsApiArg = void;
export type UpdateBankDetailsApiResponse = /** status 200  */ BankDetails;
export type UpdateBankDetailsApiArg = {
  patchedBankDetailsRequest: PatchedBankDetailsRequest;
};
export type ExportBusinessDataApiResponse = /** status 200  */ Blob;
export type ExportBusinessDataApiArg = void;
export type GetTaxProposalApiResponse = /** status 200  */ TaxProposal;
export type GetTaxProposalApiArg = void;
export type ListClientsApiResponse =
  /** status 200  */ PaginatedClientSummaryList;
export type ListClientsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  /** A search term. */
  search?: string;
};
export type CreateClientApiResponse = /** status 201  */ Client;
export type CreateClientApiArg = {
  clientRequest: ClientRequest;
};
export type GetClientApiResponse = /** status 200  */ Client;
export type GetClientApiArg = {
  id: string;
};
export type UpdateClientApiResponse = /** status 200  */ Client;
export type UpdateClientApiArg = {
  id: string;
  patchedClientRequest: PatchedClientRequest;
};
export type DeleteClientApiResponse = unknown;
export type DeleteClientApiArg = {
  id: string;
};
export type MergeClientsApiResponse = /** status 200  */ Client;
export type MergeClientsApiArg = {
  id: string;
  clientMergeRequest: ClientMergeRequest;
};
export type GetClientTotalsApiResponse = /** status 200  */ ClientTotals;
export type GetClientTotalsApiArg = {
  id: string;
};
export type ListCountriesApiResponse = /** status 200  */ RegionOption[];
export type ListCountriesApiArg = void;
export type ListCurrenciesApiResponse = /** status 200  */ RegionOption[];
export type ListCurrenciesApiArg = void;
export type ListDeviceSessionsApiResponse =
  /** status 200  */ PaginatedDeviceSessionList;
export type ListDeviceSessionsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
};
export type DeleteDeviceSessionApiResponse = unknown;
export type DeleteDeviceSessionApiArg = {
  id: string;
};
export type GetDocumentApiResponse = /** status 200  */ DocumentDetail;
export type GetDocumentApiArg = {
  id: string;
};
export type DeleteDocumentApiResponse = unknown;
export type DeleteDocumentApiArg = {
  id: string;
};
export type UpdateDocumentNoteApiResponse = /** status 200  */ DocumentDetail;
export type UpdateDocumentNoteApiArg = {
  id: string;
  documentNoteRequest: DocumentNoteRequest;
};
export type GetDocumentPagesApiResponse = /** status 200  */ DocumentPages;
export type GetDocumentPagesApiArg = {
  id: string;
};
export type GetPageImageApiResponse = /** status 200  */ Blob;
export type GetPageImageApiArg = {
  id: string;
  index: number;
};
export type DownloadDocumentApiResponse = /** status 200  */ Blob;
export type DownloadDocumentApiArg = {
  id: string;
};
export type ReviseDocumentApiResponse = /** status 200  */ DocumentDetail;
export type ReviseDocumentApiArg = {
  id: string;
};
export type SendDocumentApiResponse = /** status 200  */ DocumentDetail;
export type SendDocumentApiArg = {
  id: string;
  documentSendRequest: DocumentSendRequest;
};
export type SignContractApiResponse = /** status 200  */ DocumentDetail;
export type SignContractApiArg = {
  id: string;
  inPersonSignatureRequest: InPersonSignatureRequest;
};
export type ListEventActivitiesApiResponse =
  /** status 200  */ PaginatedEventActivityList;
export type ListEventActivitiesApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  eventId: string;
  /** Number of results to return per page. */
  pageSize?: number;
};
export type CreateEventChargeApiResponse = /** status 201  */ NewEventCharge;
export type CreateEventChargeApiArg = {
  newEventChargeRequest: NewEventChargeRequest;
};
export type UpdateEventChargeApiResponse = /** status 200  */ EventCharge;
export type UpdateEventChargeApiArg = {
  id: string;
  patchedEventChargeRequest: PatchedEventChargeRequest;
};
export type DeleteEventChargeApiResponse = unknown;
export type DeleteEventChargeApiArg = {
  id: string;
};
export type CreateEventDishApiResponse = /** status 201  */ NewEventDish;
export type CreateEventDishApiArg = {
  newEventDishRequest: NewEventDishRequest;
};
export type UpdateEventDishApiResponse = /** status 200  */ EventDish;
export type UpdateEventDishApiArg = {
  id: string;
  patchedEventDishRequest: PatchedEventDishRequest;
};
export type DeleteEventDishApiResponse = unknown;
export type DeleteEventDishApiArg = {
  id: string;
};
export type ListEventsApiResponse =
  /** status 200  */ PaginatedEventSummaryList;
export type ListEventsApiArg = {
  clientId?: string;
  /** The pagination cursor value. */
  cursor?: string;
  dateFrom?: string;
  dateTo?: string;
  isCancelled?: boolean;
  isNewestFirst?: boolean;
  /** Number of results to return per page. */
  pageSize?: number;
  /** A search term. */
  search?: string;
  /** * `draft` - Draft
   * `quoted` - Quoted
   * `contracted` - Contracted
   * `confirmed` - Confirmed
   * `completed` - Completed
   * `cancelled` - Cancelled */
  status?:
    "cancelled" | "completed" | "confirmed" | "contracted" | "draft" | "quoted";
};
export type GetEventApiResponse = /** status 200  */ EventDetail;
export type GetEventApiArg = {
  id: string;
};
export type UpdateEventApiResponse = /** status 200  */ EventOutline;
export type UpdateEventApiArg = {
  id: string;
  patchedEventChangesRequest: PatchedEventChangesRequest;
};
export type GetAllergenMatrixApiResponse = /** status 200  */ AllergenMatrix;
export type GetAllergenMatrixApiArg = {
  id: string;
};
export type DownloadAllergenMatrixApiResponse = /** status 200  */ Blob;
export type DownloadAllergenMatrixApiArg = {
  id: string;
};
export type DownloadBeoApiResponse = /** status 200  */ Blob;
export type DownloadBeoApiArg = {
  id: string;
};
export type GetEventBillingApiResponse = /** status 200  */ EventBilling;
export type GetEventBillingApiArg = {
  id: string;
};
export type GetEventBriefingApiResponse = /** status 200  */ EventBriefing;
export type GetEventBriefingApiArg = {
  id: string;
};
export type CancelEventApiResponse = /** status 200  */ EventOutline;
export type CancelEventApiArg = {
  id: string;
  eventCancellationRequest: EventCancellationRequest;
};
export type GetClientLinkApiResponse = /** status 200  */ ClientLink;
export type GetClientLinkApiArg = {
  id: string;
};
export type ReplaceClientLinkApiResponse = /** status 200  */ ClientLink;
export type ReplaceClientLinkApiArg = {
  id: string;
};
export type CompleteEventApiResponse = /** status 200  */ EventOutline;
export type CompleteEventApiArg = {
  id: string;
};
export type ConfirmEventApiResponse = /** status 200  */ EventOutline;
export type ConfirmEventApiArg = {
  id: string;
};
export type ListDietaryNotesApiResponse = /** status 200  */ DietaryNotePage;
export type ListDietaryNotesApiArg = {
  cursor?: string;
  id: string;
  pageSize?: number;
};
export type ListEventDocumentsApiResponse =
  /** status 200  */ DocumentSummary[];
export type ListEventDocumentsApiArg = {
  id: string;
};
export type OpenDocumentApiResponse = /** status 200  */ DocumentSummary;
export type OpenDocumentApiArg = {
  id: string;
  documentKindRequest: DocumentKindRequest;
};
export type ImportGuestsApiResponse = /** status 200  */ GuestCount;
export type ImportGuestsApiArg = {
  id: string;
  guestImportRequest: GuestImportRequest;
};
export type ParseGuestFileApiResponse = /** status 200  */ GuestListReview;
export type ParseGuestFileApiArg = {
  id: string;
  guestFileRequest: GuestFileRequest;
};
export type ParseGuestTextApiResponse = /** status 200  */ GuestListReview;
export type ParseGuestTextApiArg = {
  id: string;
  guestTextRequest: GuestTextRequest;
};
export type SendGuestInvitationsApiResponse = /** status 200  */ GuestCount;
export type SendGuestInvitationsApiArg = {
  id: string;
};
export type SendGuestRemindersApiResponse = /** status 200  */ GuestCount;
export type SendGuestRemindersApiArg = {
  id: string;
};
export type GetGuestSummaryApiResponse = /** status 200  */ GuestSummary;
export type GetGuestSummaryApiArg = {
  id: string;
};
export type OpenInvoiceApiResponse = /** status 200  */ InvoiceDetail;
export type OpenInvoiceApiArg = {
  id: string;
  invoiceOpeningRequest: InvoiceOpeningRequest;
};
export type RequestPaymentApiResponse = /** status 201  */ Payment;
export type RequestPaymentApiArg = {
  id: string;
  paymentKindRequest: PaymentKindRequest;
};
export type WithdrawPaymentRequestApiResponse = unknown;
export type WithdrawPaymentRequestApiArg = {
  id: string;
};
export type RecordPaymentApiResponse = /** status 201  */ Payment;
export type RecordPaymentApiArg = {
  id: string;
  paymentReceiptRequest: PaymentReceiptRequest;
};
export type GetEventPricingApiResponse = /** status 200  */ EventPricing;
export type GetEventPricingApiArg = {
  id: string;
};
export type GetEventProfitApiResponse = /** status 200  */ EventProfit;
export type GetEventProfitApiArg = {
  id: string;
};
export type GetEventRosterApiResponse = /** status 200  */ EventRoster;
export type GetEventRosterApiArg = {
  id: string;
};
export type GetRsvpLinkApiResponse = /** status 200  */ RsvpLink;
export type GetRsvpLinkApiArg = {
  id: string;
};
export type ReplaceRsvpLinkApiResponse = /** status 200  */ RsvpLink;
export type ReplaceRsvpLinkApiArg = {
  id: string;
};
export type DownloadRunSheetApiResponse = /** status 200  */ Blob;
export type DownloadRunSheetApiArg = {
  id: string;
};
export type AddRunSheetStarterItemsApiResponse = unknown;
export type AddRunSheetStarterItemsApiArg = {
  id: string;
};
export type SettleCancellationApiResponse = /** status 200  */ Settlement;
export type SettleCancellationApiArg = {
  id: string;
  settlementOrderRequest: SettlementOrderRequest;
};
export type PreviewSettlementApiResponse = /** status 200  */ Settlement;
export type PreviewSettlementApiArg = {
  id: string;
  settlementTermsRequest: SettlementTermsRequest;
};
export type ListEventBriefingsApiResponse =
  /** status 200  */ PaginatedEventBriefingList;
export type ListEventBriefingsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
};
export type ListCalendarDaysApiResponse = /** status 200  */ CalendarDay[];
export type ListCalendarDaysApiArg = {
  dateFrom: string;
  dateTo: string;
};
export type GetUpcomingTotalsApiResponse = /** status 200  */ UpcomingTotals;
export type GetUpcomingTotalsApiArg = void;
export type ListGuestsApiResponse = /** status 200  */ PaginatedGuestList;
export type ListGuestsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  eventId?: string;
  hasMeal?: boolean;
  hasNote?: boolean;
  mealRecipeId?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  /** * `invited` - Invited
   * `yes` - Yes
   * `no` - No */
  rsvp?: "invited" | "no" | "yes";
  /** A search term. */
  search?: string;
};
export type CreateGuestApiResponse = /** status 201  */ Guest;
export type CreateGuestApiArg = {
  newGuestRequest: NewGuestRequest;
};
export type UpdateGuestApiResponse = /** status 200  */ Guest;
export type UpdateGuestApiArg = {
  id: string;
  patchedGuestDetailsRequest: PatchedGuestDetailsRequest;
};
export type DeleteGuestApiResponse = unknown;
export type DeleteGuestApiArg = {
  id: string;
};
export type InviteGuestApiResponse = /** status 200  */ GuestCount;
export type InviteGuestApiArg = {
  id: string;
};
export type GetGuestLinkApiResponse = /** status 200  */ GuestLink;
export type GetGuestLinkApiArg = {
  id: string;
};
export type ReplaceGuestLinkApiResponse = /** status 200  */ GuestLink;
export type ReplaceGuestLinkApiArg = {
  id: string;
};
export type ListIngredientsApiResponse =
  /** status 200  */ PaginatedIngredientList;
export type ListIngredientsApiArg = {
  /** * `milk` - Milk
   * `egg` - Eggs
   * `fish` - Fish
   * `shellfish` - Shellfish
   * `tree_nut` - Tree nuts
   * `peanut` - Peanuts
   * `wheat` - Wheat
   * `soy` - Soy
   * `sesame` - Sesame
   * `gluten` - Gluten
   * `celery` - Celery
   * `mustard` - Mustard
   * `lupin` - Lupin
   * `mollusc` - Molluscs
   * `sulphite` - Sulphites */
  allergen?:
    | "celery"
    | "egg"
    | "fish"
    | "gluten"
    | "lupin"
    | "milk"
    | "mollusc"
    | "mustard"
    | "peanut"
    | "sesame"
    | "shellfish"
    | "soy"
    | "sulphite"
    | "tree_nut"
    | "wheat";
  allergensVerified?: boolean;
  /** The pagination cursor value. */
  cursor?: string;
  hasPrice?: boolean;
  isArchived?: boolean;
  /** Number of results to return per page. */
  pageSize?: number;
  /** A search term. */
  search?: string;
  supplier?: string;
};
export type CreateIngredientApiResponse = /** status 201  */ Ingredient;
export type CreateIngredientApiArg = {
  ingredientRequest: IngredientRequest;
};
export type GetIngredientApiResponse = /** status 200  */ Ingredient;
export type GetIngredientApiArg = {
  id: string;
};
export type UpdateIngredientApiResponse = /** status 200  */ Ingredient;
export type UpdateIngredientApiArg = {
  id: string;
  patchedIngredientRequest: PatchedIngredientRequest;
};
export type DeleteIngredientApiResponse = unknown;
export type DeleteIngredientApiArg = {
  id: string;
};
export type DuplicateIngredientApiResponse = /** status 201  */ Ingredient;
export type DuplicateIngredientApiArg = {
  id: string;
};
export type ListInvoicesApiResponse =
  /** status 200  */ PaginatedInvoiceSummaryList;
export type ListInvoicesApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  /** A search term. */
  search?: string;
  /** * `outstanding` - Outstanding
   * `overdue` - Overdue
   * `paid` - Paid */
  status?: "outstanding" | "overdue" | "paid";
};
export type GetInvoiceApiResponse = /** status 200  */ InvoiceDetail;
export type GetInvoiceApiArg = {
  id: string;
};
export type DeleteInvoiceApiResponse = unknown;
export type DeleteInvoiceApiArg = {
  id: string;
};
export type ListInvoiceSyncsApiResponse = /** status 200  */ AccountingSync[];
export type ListInvoiceSyncsApiArg = {
  id: string;
};
export type UpdateInvoiceBuyerApiResponse = /** status 200  */ InvoiceDetail;
export type UpdateInvoiceBuyerApiArg = {
  id: string;
  patchedInvoiceBuyerUpdateRequest: PatchedInvoiceBuyerUpdateRequest;
};
export type CreateCreditNoteApiResponse = /** status 201  */ InvoiceDetail;
export type CreateCreditNoteApiArg = {
  id: string;
  creditNoteRequest: CreditNoteRequest;
};
export type SendInvoiceReminderApiResponse = /** status 200  */ InvoiceDetail;
export type SendInvoiceReminderApiArg = {
  id: string;
};
export type DownloadInvoiceUblApiResponse = /** status 200  */ Blob;
export type DownloadInvoiceUblApiArg = {
  id: string;
};
export type GetReceivablesApiResponse = /** status 200  */ Receivables;
export type GetReceivablesApiArg = void;
export type ListLeadsApiResponse = /** status 200  */ PaginatedLeadList;
export type ListLeadsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  /** A search term. */
  search?: string;
  /** * `new` - New
   * `contacted` - Contacted
   * `quoted` - Quoted
   * `won` - Won
   * `lost` - Lost */
  stage?: "contacted" | "lost" | "new" | "quoted" | "won";
};
export type CreateLeadApiResponse = /** status 201  */ Lead;
export type CreateLeadApiArg = {
  leadRequest: LeadRequest;
};
export type UpdateLeadApiResponse = /** status 200  */ Lead;
export type UpdateLeadApiArg = {
  id: string;
  patchedLeadRequest: PatchedLeadRequest;
};
export type DeleteLeadApiResponse = unknown;
export type DeleteLeadApiArg = {
  id: string;
};
export type GetPipelineSummaryApiResponse = /** status 200  */ PipelineSummary;
export type GetPipelineSummaryApiArg = void;
export type GetLibrarySummaryApiResponse = /** status 200  */ LibrarySummary;
export type GetLibrarySummaryApiArg = void;
export type ListLocationsApiResponse = /** status 200  */ Location[];
export type ListLocationsApiArg = void;
export type CreateLocationApiResponse = /** status 201  */ Location;
export type CreateLocationApiArg = {
  locationRequest: LocationRequest;
};
export type UpdateLocationApiResponse = /** status 200  */ Location;
export type UpdateLocationApiArg = {
  id: string;
  locationRequest: LocationRequest;
};
export type DeleteLocationApiResponse = unknown;
export type DeleteLocationApiArg = {
  id: string;
};
export type BuildPurchaseOrdersApiResponse = unknown;
export type BuildPurchaseOrdersApiArg = {
  id: string;
  eventSelectionRequest: EventSelectionRequest;
};
export type GetShortfallsApiResponse = /** status 200  */ ShortfallReport;
export type GetShortfallsApiArg = {
  eventIds?: string[];
  id: string;
};
export type GetStockSummaryApiResponse = /** status 200  */ StockSummary;
export type GetStockSummaryApiArg = {
  id: string;
};
export type UploadMediaApiResponse = /** status 201  */ MediaFile;
export type UploadMediaApiArg = {
  mediaUploadRequest: MediaUploadRequest;
};
export type DownloadMediaApiResponse = /** status 200  */ Blob;
export type DownloadMediaApiArg = {
  id: string;
};
export type ListNotificationsApiResponse =
  /** status 200  */ PaginatedNotificationList;
export type ListNotificationsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
};
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  id: string;
};
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = void;
export type GetUnreadNotificationsApiResponse =
  /** status 200  */ UnreadNotifications;
export type GetUnreadNotificationsApiArg = void;
export type ListOpenEventsApiResponse =
  /** status 200  */ PaginatedOpenEventList;
export type ListOpenEventsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  locationId?: string;
  /** Number of results to return per page. */
  pageSize?: number;
};
export type GetOrderLinkApiResponse = /** status 200  */ OrderLink;
export type GetOrderLinkApiArg = void;
export type ListPackagesApiResponse =
  /** status 200  */ PaginatedPackageSummaryList;
export type ListPackagesApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  isArchived?: boolean;
  /** Number of results to return per page. */
  pageSize?: number;
  published?: boolean;
  /** A search term. */
  search?: string;
};
export type CreatePackageApiResponse = /** status 201  */ Package;
export type CreatePackageApiArg = {
  packageInputRequest: PackageInputRequest;
};
export type GetPackageApiResponse = /** status 200  */ Package;
export type GetPackageApiArg = {
  id: string;
};
export type UpdatePackageApiResponse = /** status 200  */ Package;
export type UpdatePackageApiArg = {
  id: string;
  patchedPackageInputRequest: PatchedPackageInputRequest;
};
export type DeletePackageApiResponse = unknown;
export type DeletePackageApiArg = {
  id: string;
};
export type DuplicatePackageApiResponse = /** status 201  */ Package;
export type DuplicatePackageApiArg = {
  id: string;
};
export type PreviewPackageCostApiResponse =
  /** status 200  */ PackageCostPreview;
export type PreviewPackageCostApiArg = {
  packageCostInputRequest: PackageCostInputRequest;
};
export type RefundPaymentApiResponse = /** status 201  */ Refund;
export type RefundPaymentApiArg = {
  id: string;
  refundRequest: RefundRequest;
};
export type EmailPrepSheetApiResponse = unknown;
export type EmailPrepSheetApiArg = {
  prepSheetEmailRequest: PrepSheetEmailRequest;
};
export type DownloadPrepSheetApiResponse = /** status 200  */ Blob;
export type DownloadPrepSheetApiArg = void;
export type ListPrepTasksApiResponse = /** status 200  */ PaginatedPrepTaskList;
export type ListPrepTasksApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
};
export type UpdatePrepTaskApiResponse = /** status 200  */ PrepTask;
export type UpdatePrepTaskApiArg = {
  id: string;
  prepTaskTickRequest: PrepTaskTickRequest;
};
export type SetPrepTaskDurationApiResponse = /** status 200  */ PrepTask;
export type SetPrepTaskDurationApiArg = {
  id: string;
  prepTaskDurationRequest: PrepTaskDurationRequest;
};
export type GetScaledRecipeApiResponse = /** status 200  */ ScaledRecipe;
export type GetScaledRecipeApiArg = {
  id: string;
};
export type ListPlannedRecipesApiResponse =
  /** status 200  */ PaginatedRecipeList;
export type ListPlannedRecipesApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
};
export type ListScaledRecipesApiResponse =
  /** status 200  */ PaginatedScaledRecipeList;
export type ListScaledRecipesApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
};
export type ApplyPriceListApiResponse = /** status 200  */ PriceListCounts;
export type ApplyPriceListApiArg = {
  /** * `.` - .
   * `,` - , */
  decimalSeparator?: "." | ",";
  defaultSupplier?: string;
  nameColumn?: number | null;
  packCountColumn?: number | null;
  packPriceColumn?: number | null;
  packSizeColumn?: number | null;
  skipNew?: boolean;
  /** Otherwise one rejected row refuses the file. */
  skipRejected?: boolean;
  supplierColumn?: number | null;
  unitColumn?: number | null;
  unitCostColumn?: number | null;
  priceListFileRequest: PriceListFileRequest;
};
export type ExportPriceListApiResponse = /** status 200  */ Blob;
export type ExportPriceListApiArg = void;
export type ReviewPriceListApiResponse = /** status 200  */ PriceListReview;
export type ReviewPriceListApiArg = {
  /** * `.` - .
   * `,` - , */
  decimalSeparator?: "." | ",";
  defaultSupplier?: string;
  nameColumn?: number | null;
  packCountColumn?: number | null;
  packPriceColumn?: number | null;
  packSizeColumn?: number | null;
  skipNew?: boolean;
  supplierColumn?: number | null;
  unitColumn?: number | null;
  unitCostColumn?: number | null;
  priceListFileRequest: PriceListFileRequest;
};
export type ListPurchaseOrdersApiResponse =
  /** status 200  */ PaginatedPurchaseOrderSummaryList;
export type ListPurchaseOrdersApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  locationId?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  /** * `draft` - Draft
   * `sent` - Sent
   * `received` - Received */
  status?: "draft" | "received" | "sent";
};
export type CreatePurchaseOrderApiResponse = /** status 201  */ PurchaseOrder;
export type CreatePurchaseOrderApiArg = {
  purchaseOrderCreationRequest: PurchaseOrderCreationRequest;
};
export type GetPurchaseOrderApiResponse = /** status 200  */ PurchaseOrder;
export type GetPurchaseOrderApiArg = {
  id: string;
};
export type UpdatePurchaseOrderApiResponse = /** status 200  */ PurchaseOrder;
export type UpdatePurchaseOrderApiArg = {
  id: string;
  purchaseOrderChangesRequest: PurchaseOrderChangesRequest;
};
export type DeletePurchaseOrderApiResponse = unknown;
export type DeletePurchaseOrderApiArg = {
  id: string;
};
export type DownloadPurchaseOrderApiResponse = /** status 200  */ Blob;
export type DownloadPurchaseOrderApiArg = {
  id: string;
};
export type ReceivePurchaseOrderApiResponse = /** status 200  */ PurchaseOrder;
export type ReceivePurchaseOrderApiArg = {
  id: string;
  purchaseOrderReceiptRequest: PurchaseOrderReceiptRequest;
};
export type SendPurchaseOrderApiResponse = /** status 200  */ PurchaseOrder;
export type SendPurchaseOrderApiArg = {
  id: string;
  purchaseOrderSendRequest: PurchaseOrderSendRequest;
};
export type PreviewAnswersApiResponse = /** status 200  */ Prefill;
export type PreviewAnswersApiArg = {
  prefillSourceRequest: PrefillSourceRequest;
};
export type ListPackageOffersApiResponse =
  /** status 200  */ PaginatedPackageOfferList;
export type ListPackageOffersApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
};
export type PreviewRequestTotalApiResponse = /** status 200  */ PriceTotals;
export type PreviewRequestTotalApiArg = {
  priceQueryRequest: PriceQueryRequest;
};
export type ListRecipesApiResponse =
  /** status 200  */ PaginatedRecipeSummaryList;
export type ListRecipesApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  isArchived?: boolean;
  /** Number of results to return per page. */
  pageSize?: number;
  /** A search term. */
  search?: string;
  /** * `cold` - Cold
   * `hot` - Hot
   * `pastry` - Pastry
   * `bakery` - Bakery
   * `butchery` - Butchery
   * `other` - Other */
  station?: "bakery" | "butchery" | "cold" | "hot" | "other" | "pastry";
};
export type CreateRecipeApiResponse = /** status 201  */ Recipe;
export type CreateRecipeApiArg = {
  recipeInputRequest: RecipeInputRequest;
};
export type GetRecipeApiResponse = /** status 200  */ Recipe;
export type GetRecipeApiArg = {
  id: string;
};
export type UpdateRecipeApiResponse = /** status 200  */ Recipe;
export type UpdateRecipeApiArg = {
  id: string;
  patchedRecipeInputRequest: PatchedRecipeInputRequest;
};
export type DeleteRecipeApiResponse = unknown;
export type DeleteRecipeApiArg = {
  id: string;
};
export type DuplicateRecipeApiResponse = /** status 201  */ Recipe;
export type DuplicateRecipeApiArg = {
  id: string;
};
export type PreviewRecipeCostApiResponse = /** status 200  */ RecipeCost;
export type PreviewRecipeCostApiArg = {
  recipeCostInputRequest: RecipeCostInputRequest;
};
export type CreateImportedRecipeApiResponse = /** status 201  */ Recipe;
export type CreateImportedRecipeApiArg = {
  reviewedRecipeRequest: ReviewedRecipeRequest;
};
export type ImportRecipePhotoApiResponse = /** status 200  */ RecipeDraft;
export type ImportRecipePhotoApiArg = {
  recipePhotoRequest: RecipePhotoRequest;
};
export type ImportRecipeTextApiResponse = /** status 200  */ RecipeDraft;
export type ImportRecipeTextApiArg = {
  recipeTextRequest: RecipeTextRequest;
};
export type ImportRecipeUrlApiResponse = /** status 200  */ RecipeDraft;
export type ImportRecipeUrlApiArg = {
  recipeUrlRequest: RecipeUrlRequest;
};
export type GetProfitReportApiResponse = /** status 200  */ ProfitReport;
export type GetProfitReportApiArg = {
  isCompletedOnly?: boolean;
  /** Any date in the first of twelve months. */
  startDate: string;
};
export type ListQuoteRequestsApiResponse =
  /** status 200  */ PaginatedQuoteRequestSummaryList;
export type ListQuoteRequestsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  /** A search term. */
  search?: string;
  /** * `pending` - Pending
   * `approved` - Approved
   * `declined` - Declined */
  status?: "approved" | "declined" | "pending";
};
export type CreateQuoteRequestApiResponse = /** status 201  */ RequestReceipt;
export type CreateQuoteRequestApiArg = {
  questionnaireSubmissionRequest: QuestionnaireSubmissionRequest;
};
export type GetQuoteRequestApiResponse = /** status 200  */ QuoteRequestDetail;
export type GetQuoteRequestApiArg = {
  id: string;
};
export type UpdateQuoteRequestApiResponse = /** status 200  */ RequestReceipt;
export type UpdateQuoteRequestApiArg = {
  id: string;
  patchedAnswerChangesRequest: PatchedAnswerChangesRequest;
};
export type ApproveRequestApiResponse = /** status 200  */ ApprovalResult;
export type ApproveRequestApiArg = {
  id: string;
  approvalRequest: ApprovalRequest;
};
export type DeclineRequestApiResponse = /** status 200  */ RequestReceipt;
export type DeclineRequestApiArg = {
  id: string;
  declineRequest: DeclineRequest;
};
export type GetRequestOverviewApiResponse = /** status 200  */ RequestOverview;
export type GetRequestOverviewApiArg = void;
export type GetSetupProgressApiResponse = /** status 200  */ SetupProgress;
export type GetSetupProgressApiArg = void;
export type CreateRunSheetItemApiResponse = /** status 201  */ RunSheetItem;
export type CreateRunSheetItemApiArg = {
  newRunSheetItemRequest: NewRunSheetItemRequest;
};
export type UpdateRunSheetItemApiResponse = /** status 200  */ RunSheetItem;
export type UpdateRunSheetItemApiArg = {
  id: string;
  patchedRunSheetItemRequest: PatchedRunSheetItemRequest;
};
export type DeleteRunSheetItemApiResponse = unknown;
export type DeleteRunSheetItemApiArg = {
  id: string;
};
export type ListShiftsApiResponse = /** status 200  */ PaginatedShiftList;
export type ListShiftsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  eventId?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  userId?: string;
};
export type CreateShiftApiResponse = /** status 201  */ Roster;
export type CreateShiftApiArg = {
  shiftCreationRequest: ShiftCreationRequest;
};
export type UpdateShiftApiResponse = /** status 200  */ CostedShift;
export type UpdateShiftApiArg = {
  id: string;
  shiftDetailsRequest: ShiftDetailsRequest;
};
export type DeleteShiftApiResponse = unknown;
export type DeleteShiftApiArg = {
  id: string;
};
export type ListRosterShiftsApiResponse =
  /** status 200  */ PaginatedRosterShiftList;
export type ListRosterShiftsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  /** The first of seven days. Defaults to today. */
  startDate?: string;
};
export type GetRosterTotalsApiResponse = /** status 200  */ RosterTotals;
export type GetRosterTotalsApiArg = {
  /** The first of seven days. Defaults to today. */
  startDate?: string;
};
export type ListStockItemsApiResponse =
  /** status 200  */ PaginatedStockItemList;
export type ListStockItemsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  locationId?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  /** A search term. */
  search?: string;
};
export type GetStockItemApiResponse = /** status 200  */ StockItem;
export type GetStockItemApiArg = {
  id: string;
};
export type RecordStockCountApiResponse = /** status 200  */ StockItem;
export type RecordStockCountApiArg = {
  stockCountRequest: StockCountRequest;
};
export type RecordStockTransferApiResponse = /** status 200  */ StockItem;
export type RecordStockTransferApiArg = {
  stockTransferRequest: StockTransferRequest;
};
export type RecordStockWasteApiResponse = /** status 200  */ StockItem;
export type RecordStockWasteApiArg = {
  stockRemovalRequest: StockRemovalRequest;
};
export type ListStockMovementsApiResponse =
  /** status 200  */ PaginatedStockMovementList;
export type ListStockMovementsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  itemId?: string;
  /** Number of results to return per page. */
  pageSize?: number;
};
export type CreateSupplyCostApiResponse = /** status 201  */ NewSupplyCost;
export type CreateSupplyCostApiArg = {
  newSupplyCostRequest: NewSupplyCostRequest;
};
export type UpdateSupplyCostApiResponse = /** status 200  */ SupplyCost;
export type UpdateSupplyCostApiArg = {
  id: string;
  patchedSupplyCostRequest: PatchedSupplyCostRequest;
};
export type DeleteSupplyCostApiResponse = unknown;
export type DeleteSupplyCostApiArg = {
  id: string;
};
export type GetTaxSummaryApiResponse = /** status 200  */ TaxSummary;
export type GetTaxSummaryApiArg = {
  dateFrom: string;
  dateTo: string;
};
export type DownloadTaxSummaryApiResponse = /** status 200  */ Blob;
export type DownloadTaxSummaryApiArg = {
  dateFrom: string;
  dateTo: string;
};
export type ListTeamMembersApiResponse =
  /** status 200  */ PaginatedTeamMemberList;
export type ListTeamMembersApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  isActive?: boolean;
  /** Number of results to return per page. */
  pageSize?: number;
  /** Multiple values may be separated by commas.
    
    * `owner` - Owner
    * `manager` - Manager
    * `crew` - Crew
    * `booker` - Booker */
  role?: ("booker" | "crew" | "manager" | "owner")[];
  /** A search term. */
  search?: string;
};
export type InviteTeamMemberApiResponse = /** status 201  */ TeamMember;
export type InviteTeamMemberApiArg = {
  invitationRequest: InvitationRequest;
};
export type UpdateTeamMemberApiResponse = /** status 200  */ TeamMember;
export type UpdateTeamMemberApiArg = {
  id: string;
  patchedTeamMemberRequest: PatchedTeamMemberRequest;
};
export type DeactivateTeamMemberApiResponse = /** status 200  */ TeamMember;
export type DeactivateTeamMemberApiArg = {
  id: string;
};
export type ResendInvitationApiResponse = unknown;
export type ResendInvitationApiArg = {
  id: string;
};
export type CancelInvitationApiResponse = unknown;
export type CancelInvitationApiArg = {
  id: string;
};
export type ReactivateTeamMemberApiResponse = /** status 200  */ TeamMember;
export type ReactivateTeamMemberApiArg = {
  id: string;
};
export type ListTimeZonesApiResponse = /** status 200  */ RegionOption[];
export type ListTimeZonesApiArg = void;
export type BusinessSummary = {
  id: string;
  name: string;
  country: string;
  currency: string;
  timeZone: string;
  taxLabel: string;
  registrationLabel: string;
};
export type Account = {
  id: string;
  /** * `owner` - Owner
   * `manager` - Manager
   * `crew` - Crew
   * `booker` - Booker */
  role: "owner" | "manager" | "crew" | "booker";
  name: string;
  email: string;
  phone: string;
  /** A booker's agency, employer or venue. */
  company: string;
  /** * `en` - English
   * `ar` - العربية
   * `da` - Dansk
   * `de` - Deutsch
   * `es` - Español
   * `fr` - Français
   * `hi` - हिन्दी
   * `it` - Italiano
   * `ja` - 日本語
   * `ko` - 한국어
   * `nl` - Nederlands
   * `pl` - Polski
   * `pt` - Português
   * `ru` - Русский
   * `sv` - Svenska
   * `tr` - Türkçe
   * `zh-Hans` - 简体中文 */
  locale:
    | "en"
    | "ar"
    | "da"
    | "de"
    | "es"
    | "fr"
    | "hi"
    | "it"
    | "ja"
    | "ko"
    | "nl"
    | "pl"
    | "pt"
    | "ru"
    | "sv"
    | "tr"
    | "zh-Hans";
  business: BusinessSummary;
};
export type FieldError = {
  /** Path of the input, such as `lines[0].qty`. Empty for the whole body. */
  field: string;
  message: string;
};
export type ErrorBody = {
  code: string;
  message: string;
  fieldErrors: FieldError[];
};
export type PatchedAccountRequest = {
  name?: string;
  phone?: string;
  /** A booker's agency, employer or venue. */
  company?: string;
  /** * `en` - English
   * `ar` - العربية
   * `da` - Dansk
   * `de` - Deutsch
   * `es` - Español
   * `fr` - Français
   * `hi` - हिन्दी
   * `it` - Italiano
   * `ja` - 日本語
   * `ko` - 한국어
   * `nl` - Nederlands
   * `pl` - Polski
   * `pt` - Português
   * `ru` - Русский
   * `sv` - Svenska
   * `tr` - Türkçe
   * `zh-Hans` - 简体中文 */
  locale?:
    | "en"
    | "ar"
    | "da"
    | "de"
    | "es"
    | "fr"
    | "hi"
    | "it"
    | "ja"
    | "ko"
    | "nl"
    | "pl"
    | "pt"
    | "ru"
    | "sv"
    | "tr"
    | "zh-Hans";
};
export type AccountingAuthorization = {
  url: string;
};
export type AccountingAuthorizationRequest = {};
export type AccountingAuthorizationRequestWrite = {
  /** * `quickbooks` - quickbooks
   * `xero` - xero */
  provider: "quickbooks" | "xero";
};
export type AccountingProvider = {
  /** * `quickbooks` - quickbooks
   * `xero` - xero */
  id: "quickbooks" | "xero";
  name: string;
  isConfigured: boolean;
};
export type AccountingOption = {
  id: string;
  name: string;
};
export type AccountingConnection = {
  id: string;
  /** * `quickbooks` - quickbooks
   * `xero` - xero */
  provider: "quickbooks" | "xero";
  providerName: string;
  /** * `needs_organisation` - Needs Organisation
   * `needs_mapping` - Needs Mapping
   * `needs_reconnect` - Needs Reconnect
   * `active` - Active */
  status: "needs_organisation" | "needs_mapping" | "needs_reconnect" | "active";
  organisationId: string | null;
  organisationName: string | null;
  organisationOptions: AccountingOption[];
  startDate: string | null;
  nextAttemptAt: string | null;
};
export type AccountingSyncCounts = {
  queued: number;
  synced: number;
  failed: number;
};
export type AccountingOverview = {
  providers: AccountingProvider[];
  connection: AccountingConnection | null;
  counts: AccountingSyncCounts;
};
export type AccountingTaxCode = {
  id: string;
  name: string;
  rate: string;
};
export type AccountingTaxMapping = {
  taxRate: string;
  taxCodeId: string;
};
export type AccountingMapping = {
  startDate: string;
  revenueAccountId: string;
  paymentAccountId: string;
  taxMappings: AccountingTaxMapping[];
};
export type AccountingMappingForm = {
  /** * `quickbooks` - quickbooks
   * `xero` - xero */
  provider: "quickbooks" | "xero";
  providerName: string;
  organisationName: string;
  revenueAccounts: AccountingOption[];
  paymentAccounts: AccountingOption[];
  taxCodes: AccountingTaxCode[];
  mapping: AccountingMapping;
};
export type AccountingTaxMappingRequest = {
  taxRate: string;
  taxCodeId: string;
};
export type AccountingMappingRequest = {
  startDate: string;
  revenueAccountId: string;
  paymentAccountId: string;
  taxMappings: AccountingTaxMappingRequest[];
};
export type AccountingOrganisationRequest = {
  organisationId: string;
};
export type AccountingSync = {
  id: string;
  /** * `quickbooks` - quickbooks
   * `xero` - xero */
  provider: "quickbooks" | "xero";
  providerName: string;
  /** * `contact` - Contact
   * `invoice` - Invoice
   * `credit_note` - Credit Note
   * `payment` - Payment
   * `refund` - Refund */
  kind: "contact" | "invoice" | "credit_note" | "payment" | "refund";
  /** * `queued` - Queued
   * `synced` - Synced
   * `failed` - Failed */
  status: "queued" | "synced" | "failed";
  error: string | null;
  clientName: string;
  eventId: string | null;
  invoiceId: string | null;
  documentId: string | null;
  number: string | null;
  date: string | null;
  amount: string | null;
  syncedAt: string | null;
};
export type PaginatedAccountingSyncList = {
  nextCursor: string | null;
  results: AccountingSync[];
};
export type Challenge = {
  challengeId: string;
};
export type CredentialsRequest = {
  email: string;
  password: string;
};
export type TokenPair = {
  refreshToken: string;
  accessToken: string;
};
export type RefreshTokenRequest = {
  refreshToken: string;
};
export type ChallengeRequest = {
  challengeId: string;
};
export type SignInResult = {
  refreshToken: string;
  accessToken: string;
  account: Account;
};
export type DeviceRequest = {
  deviceName: string;
  operatingSystem: string;
  appVersion: string;
};
export type CodeVerificationRequest = {
  challengeId: string;
  code: string;
  device: DeviceRequest;
};
export type BookedEvent = {
  id: string;
  /** * `draft` - Draft
   * `quoted` - Quoted
   * `contracted` - Contracted
   * `confirmed` - Confirmed
   * `completed` - Completed
   * `cancelled` - Cancelled */
  status:
    "draft" | "quoted" | "contracted" | "confirmed" | "completed" | "cancelled";
};
export type PriceTotals = {
  net: string;
  tax: string;
  gross: string;
};
export type BookingSummary = {
  id: string;
  number: string;
  /** * `pending` - Pending
   * `approved` - Approved
   * `declined` - Declined */
  requestStatus: "pending" | "approved" | "declined";
  declineReason: string;
  event: BookedEvent | null;
  title: string;
  serviceAt: string;
  headcount: number;
  packageName: string;
  totals: PriceTotals;
};
export type PaginatedBookingSummaryList = {
  nextCursor: string | null;
  results: BookingSummary[];
};
export type BookingDetail = {
  id: string;
  number: string;
  /** * `pending` - Pending
   * `approved` - Approved
   * `declined` - Declined */
  requestStatus: "pending" | "approved" | "declined";
  declineReason: string;
  event: BookedEvent | null;
  title: string;
  serviceAt: string;
  headcount: number;
  packageName: string;
  totals: PriceTotals;
  endClient: string;
  venue: string;
  dietary: string;
  pricePerHead: string;
  dishNames: string[];
  /** Where the client signs and pays. */
  clientPageUrl: string | null;
  rsvpUrl: string | null;
};
export type BusinessLogo = {
  id: string;
  url: string;
};
export type Business = {
  id: string;
  name: string;
  logo: BusinessLogo | null;
  contactEmail: string;
  contactPhone: string;
  addressLine1: string;
  addressLine2: string;
  city: string;
  region: string;
  postalCode: string;
  country: string;
  timeZone: string;
  /** * `en` - English
   * `ar` - العربية
   * `da` - Dansk
   * `de` - Deutsch
   * `es` - Español
   * `fr` - Français
   * `hi` - हिन्दी
   * `it` - Italiano
   * `ja` - 日本語
   * `ko` - 한국어
   * `nl` - Nederlands
   * `pl` - Polski
   * `pt` - Português
   * `ru` - Русский
   * `sv` - Svenska
   * `tr` - Türkçe
   * `zh-Hans` - 简体中文 */
  locale:
    | "en"
    | "ar"
    | "da"
    | "de"
    | "es"
    | "fr"
    | "hi"
    | "it"
    | "ja"
    | "ko"
    | "nl"
    | "pl"
    | "pt"
    | "ru"
    | "sv"
    | "tr"
    | "zh-Hans";
  currency: string;
  isCurrencyLocked: boolean;
  taxLabel: string;
  registrationLabel: string;
  taxRegNo: string;
  isTaxRegNoUnusual: boolean;
  reducedTaxRate: string;
  standardTaxRate: string;
  orderSlug: string;
  depositPercent: string;
  paymentTermDays: number;
  hasPaymentMethod: boolean;
  /** Empty selects the default terms. */
  contractTerms: string;
  defaultContractTerms: string;
};
export type PatchedBusinessRequest = {
  name?: string;
  contactEmail?: string;
  contactPhone?: string;
  addressLine1?: string;
  addressLine2?: string;
  city?: string;
  region?: string;
  postalCode?: string;
  country?: string;
  timeZone?: string;
  /** * `en` - English
   * `ar` - العربية
   * `da` - Dansk
   * `de` - Deutsch
   * `es` - Español
   * `fr` - Français
   * `hi` - हिन्दी
   * `it` - Italiano
   * `ja` - 日本語
   * `ko` - 한국어
   * `nl` - Nederlands
   * `pl` - Polski
   * `pt` - Português
   * `ru` - Русский
   * `sv` - Svenska
   * `tr` - Türkçe
   * `zh-Hans` - 简体中文 */
  locale?:
    | "en"
    | "ar"
    | "da"
    | "de"
    | "es"
    | "fr"
    | "hi"
    | "it"
    | "ja"
    | "ko"
    | "nl"
    | "pl"
    | "pt"
    | "ru"
    | "sv"
    | "tr"
    | "zh-Hans";
  currency?: string;
  taxLabel?: string;
  registrationLabel?: string;
  taxRegNo?: string;
  reducedTaxRate?: string;
  standardTaxRate?: string;
  orderSlug?: string;
  depositPercent?: string;
  paymentTermDays?: number;
  /** Empty selects the default terms. */
  contractTerms?: string;
};
export type PatchedBusinessRequestWrite = {
  name?: string;
  logoId?: string | null;
  contactEmail?: string;
  contactPhone?: string;
  addressLine1?: string;
  addressLine2?: string;
  city?: string;
  region?: string;
  postalCode?: string;
  country?: string;
  timeZone?: string;
  /** * `en` - English
   * `ar` - العربية
   * `da` - Dansk
   * `de` - Deutsch
   * `es` - Español
   * `fr` - Français
   * `hi` - हिन्दी
   * `it` - Italiano
   * `ja` - 日本語
   * `ko` - 한국어
   * `nl` - Nederlands
   * `pl` - Polski
   * `pt` - Português
   * `ru` - Русский
   * `sv` - Svenska
   * `tr` - Türkçe
   * `zh-Hans` - 简体中文 */
  locale?:
    | "en"
    | "ar"
    | "da"
    | "de"
    | "es"
    | "fr"
    | "hi"
    | "it"
    | "ja"
    | "ko"
    | "nl"
    | "pl"
    | "pt"
    | "ru"
    | "sv"
    | "tr"
    | "zh-Hans";
  currency?: string;
  taxLabel?: string;
  registrationLabel?: string;
  taxRegNo?: string;
  reducedTaxRate?: string;
  standardTaxRate?: string;
  orderSlug?: string;
  depositPercent?: string;
  paymentTermDays?: number;
  /** Empty selects the default terms. */
  contractTerms?: string;
};
export type BankDetails = {
  bankAccountName: string;
  /** An IBAN or a domestic number. */
  bankAccountNumber: string;
  /** A BIC or a domestic routing code. */
  bankCode: string;
  paymentLinkUrl: string;
};
export type PatchedBankDetailsRequest = {
  bankAccountName?: string;
  /** An IBAN or a domestic number. */
  bankAccountNumber?: string;
  /** A BIC or a domestic routing code. */
  bankCode?: string;
  paymentLinkUrl?: string;
};
export type TaxProposal = {
  currency: string;
  taxLabel: string;
  registrationLabel: string;
  /** Null where the owner must enter the rate. */
  reducedTaxRate: string | null;
  standardTaxRate: string | null;
};
export type ClientSummary = {
  id: string;
  name: string;
  contactName: string;
  email: string;
  eventCount: number;
};
export type PaginatedClientSummaryList = {
  nextCursor: string | null;
  results: ClientSummary[];
};
export type Client = {
  id: string;
  name: string;
  contactName: string;
  email: string;
  phone: string;
  /** The legal name, if it differs from `name`. */
  billingName: string;
  taxRegNo: string;
  addressLine1: string;
  addressLine2: string;
  city: string;
  region: string;
  postalCode: string;
  country: string;
  /** * `en` - English
   * `ar` - العربية
   * `da` - Dansk
   * `de` - Deutsch
   * `es` - Español
   * `fr` - Français
   * `hi` - हिन्दी
   * `it` - Italiano
   * `ja` - 日本語
   * `ko` - 한국어
   * `nl` - Nederlands
   * `pl` - Polski
   * `pt` - Português
   * `ru` - Русский
   * `sv` - Svenska
   * `tr` - Türkçe
   * `zh-Hans` - 简体中文 */
  language:
    | "en"
    | "ar"
    | "da"
    | "de"
    | "es"
    | "fr"
    | "hi"
    | "it"
    | "ja"
    | "ko"
    | "nl"
    | "pl"
    | "pt"
    | "ru"
    | "sv"
    | "tr"
    | "zh-Hans";
  notes: string;
};
export type ClientRequest = {
  name: string;
  contactName?: string;
  email?: string;
  phone?: string;
  /** The legal name, if it differs from `name`. */
  billingName?: string;
  taxRegNo?: string;
  addressLine1?: string;
  addressLine2?: string;
  city?: string;
  region?: string;
  postalCode?: string;
  country?: string;
  /** * `en` - English
   * `ar` - العربية
   * `da` - Dansk
   * `de` - Deutsch
   * `es` - Español
   * `fr` - Français
   * `hi` - हिन्दी
   * `it` - Italiano
   * `ja` - 日本語
   * `ko` - 한국어
   * `nl` - Nederlands
   * `pl` - Polski
   * `pt` - Português
   * `ru` - Русский
   * `sv` - Svenska
   * `tr` - Türkçe
   * `zh-Hans` - 简体中文 */
  language?:
    | "en"
    | "ar"
    | "da"
    | "de"
    | "es"
    | "fr"
    | "hi"
    | "it"
    | "ja"
    | "ko"
    | "nl"
    | "pl"
    | "pt"
    | "ru"
    | "sv"
    | "tr"
    | "zh-Hans";
  notes?: string;
};
export type PatchedClientRequest = {
  name?: string;
  contactName?: string;
  email?: string;
  phone?: string;
  /** The legal name, if it differs from `name`. */
  billingName?: string;
  taxRegNo?: string;
  addressLine1?: string;
  addressLine2?: string;
  city?: string;
  region?: string;
  postalCode?: string;
  country?: string;
  /** * `en` - English
   * `ar` - العربية
   * `da` - Dansk
   * `de` - Deutsch
   * `es` - Español
   * `fr` - Français
   * `hi` - हिन्दी
   * `it` - Italiano
   * `ja` - 日本語
   * `ko` - 한국어
   * `nl` - Nederlands
   * `pl` - Polski
   * `pt` - Português
   * `ru` - Русский
   * `sv` - Svenska
   * `tr` - Türkçe
   * `zh-Hans` - 简体中文 */
  language?:
    | "en"
    | "ar"
    | "da"
    | "de"
    | "es"
    | "fr"
    | "hi"
    | "it"
    | "ja"
    | "ko"
    | "nl"
    | "pl"
    | "pt"
    | "ru"
    | "sv"
    | "tr"
    | "zh-Hans";
  notes?: string;
};
export type ClientMergeRequest = {
  duplicateId: string;
};
export type ClientTotals = {
  /** Without cancelled events. */
  eventCount: number;
  /** Of the confirmed and completed events. */
  revenue: string;
  bookerNames: string[];
};
export type RegionOption = {
  value: string;
  label: string;
};
export type DeviceSession = {
  id: string;
  deviceName: string;
  operatingSystem: string;
  appVersion: string;
  refreshedAt: string;
  isCurrent: boolean;
};
export type PaginatedDeviceSessionList = {
  nextCursor: string | null;
  results: DeviceSession[];
};
export type Recipient = {
  email: string;
  name: string;
};
export type QuotedTax = {
  taxRate: string;
  tax: string;
  isReduced: boolean;
};
export type QuotedTotals = {
  net: string;
  byRate: QuotedTax[];
  gross: string;
};
export type DocumentDetail = {
  id: string;
  eventId: string;
  /** * `proposal` - proposal
   * `contract` - contract
   * `beo` - beo
   * `runsheet` - runsheet
   * `invoice` - invoice */
  kind: "proposal" | "contract" | "beo" | "runsheet" | "invoice";
  version: number;
  /** In the document's language. Empty before the first send. */
  title: string;
  /** * `draft` - draft
   * `sent` - sent
   * `viewed` - viewed
   * `signed` - signed */
  status: "draft" | "sent" | "viewed" | "signed";
  /** * `sending` - sending
   * `failed` - failed
   * `unknown` - unknown */
  deliveryState: ("sending" | "failed" | "unknown" | null) | null;
  recipientCount: number;
  sentAt: string | null;
  viewedAt: string | null;
  signedAt: string | null;
  signerName: string | null;
  eventTitle: string;
  note: string;
  isFrozen: boolean;
  /** It was or may have been sent, so a send needs `isResend`. */
  isReleased: boolean;
  isEventOpen: boolean;
  isLatest: boolean;
  isOutdated: boolean;
  contentVersion: string;
  deliveryError: string;
  recipients: Recipient[];
  totals: QuotedTotals | null;
};
export type DocumentNoteRequest = {
  note?: string;
};
export type DocumentPages = {
  title: string;
  fileName: string;
  pageUrls: string[];
};
export type DocumentSendRequest = {
  note?: string;
  recipients: string[];
  contentVersion: string;
  isResend?: boolean;
};
export type InPersonSignatureRequest = {
  signerName: string;
  /** A PNG data URI. */
  drawing: string;
  contentVersion: string;
};
export type EventActivity = {
  id: string;
  /** * `status` - Status
   * `headcount` - Headcount
   * `price_per_head` - Price Per Head
   * `service_at` - Service At */
  kind: "status" | "headcount" | "price_per_head" | "service_at";
  oldValue: string;
  newValue: string;
  /** Null for a client's action. */
  userName: string | null;
  createdAt: string;
};
export type PaginatedEventActivityList = {
  nextCursor: string | null;
  results: EventActivity[];
};
export type NewEventCharge = {
  id: string;
  label: string;
  quantity: string;
  unitPrice: string;
  /** * `reduced` - Reduced
   * `standard` - Standard
   * `zero` - Zero */
  taxCategory: "reduced" | "standard" | "zero";
  recipeId: string | null;
  recipeName: string | null;
  eventId: string;
};
export type NewEventChargeRequest = {
  label: string;
  quantity: string;
  unitPrice: string;
  /** * `reduced` - Reduced
   * `standard` - Standard
   * `zero` - Zero */
  taxCategory: "reduced" | "standard" | "zero";
  recipeId?: string | null;
  eventId: string;
};
export type EventCharge = {
  id: string;
  label: string;
  quantity: string;
  unitPrice: string;
  /** * `reduced` - Reduced
   * `standard` - Standard
   * `zero` - Zero */
  taxCategory: "reduced" | "standard" | "zero";
  recipeId: string | null;
  recipeName: string | null;
};
export type PatchedEventChargeRequest = {
  label?: string;
  quantity?: string;
  unitPrice?: string;
  /** * `reduced` - Reduced
   * `standard` - Standard
   * `zero` - Zero */
  taxCategory?: "reduced" | "standard" | "zero";
  recipeId?: string | null;
};
export type NewEventDish = {
  id: string;
  recipeId: string;
  courseName: string;
  isMealChoice: boolean;
  /** Null derives the portions. */
  portionsOverride: number | null;
  eventId: string;
};
export type NewEventDishRequest = {
  recipeId: string;
  courseName?: string;
  isMealChoice?: boolean;
  /** Null derives the portions. */
  portionsOverride?: number | null;
  eventId: string;
};
export type EventDish = {
  id: string;
  recipeId: string;
  courseName: string;
  isMealChoice: boolean;
  /** Null derives the portions. */
  portionsOverride: number | null;
};
export type PatchedEventDishRequest = {
  recipeId?: string;
  courseName?: string;
  isMealChoice?: boolean;
  /** Null derives the portions. */
  portionsOverride?: number | null;
};
export type EventSummary = {
  id: string;
  title: string;
  /** * `draft` - Draft
   * `quoted` - Quoted
   * `contracted` - Contracted
   * `confirmed` - Confirmed
   * `completed` - Completed
   * `cancelled` - Cancelled */
  status:
    "draft" | "quoted" | "contracted" | "confirmed" | "completed" | "cancelled";
  serviceAt: string;
  headcount: number;
  venue: string;
  packageName: string;
  revenue: string;
};
export type PaginatedEventSummaryList = {
  nextCursor: string | null;
  results: EventSummary[];
};
export type ServedDish = {
  recipeId: string;
  name: string;
  /** * `cold` - Cold
   * `hot` - Hot
   * `pastry` - Pastry
   * `bakery` - Bakery
   * `butchery` - Butchery
   * `other` - Other */
  station: "cold" | "hot" | "pastry" | "bakery" | "butchery" | "other";
  /** Null for a recipe that only an extra charge names. */
  dishId: string | null;
  courseName: string;
  isMealChoice: boolean;
  portionsOverride: number | null;
  portions: number;
  chosenCount: number;
  undecidedCount: number;
};
export type EventDetail = {
  id: string;
  title: string;
  /** * `draft` - Draft
   * `quoted` - Quoted
   * `contracted` - Contracted
   * `confirmed` - Confirmed
   * `completed` - Completed
   * `cancelled` - Cancelled */
  status:
    "draft" | "quoted" | "contracted" | "confirmed" | "completed" | "cancelled";
  serviceAt: string;
  headcount: number;
  venue: string;
  packageName: string;
  clientName: string;
  locationName: string;
  dietaryNotes: string;
  hasAllergyAlert: boolean;
  dishes: ServedDish[];
  clientId: string;
  locationId: string;
  contactName: string;
  contactEmail: string;
  contactPhone: string;
  notes: string;
  cancelReason: string;
  pricePerHead: string;
  revenue: string;
  /** On projected portions. */
  marginPercent: string | null;
  incompleteDishNames: string[];
  /** * `send_proposal` - Send Proposal
   * `send_contract` - Send Contract
   * `await_signature` - Await Signature
   * `request_deposit` - Request Deposit
   * `await_deposit` - Await Deposit
   * `confirm` - Confirm
   * `send_deposit_invoice` - Send Deposit Invoice
   * `send_invoice` - Send Invoice
   * `complete` - Complete
   * `collect_balance` - Collect Balance
   * `settle_cancellation` - Settle Cancellation */
  nextStep:
    | (
        | "send_proposal"
        | "send_contract"
        | "await_signature"
        | "request_deposit"
        | "await_deposit"
        | "confirm"
        | "send_deposit_invoice"
        | "send_invoice"
        | "complete"
        | "collect_balance"
        | "settle_cancellation"
        | null
      )
    | null;
  depositAmount: string;
  balanceDue: string;
};
export type EventOutline = {
  id: string;
  title: string;
  /** * `draft` - Draft
   * `quoted` - Quoted
   * `contracted` - Contracted
   * `confirmed` - Confirmed
   * `completed` - Completed
   * `cancelled` - Cancelled */
  status:
    "draft" | "quoted" | "contracted" | "confirmed" | "completed" | "cancelled";
  serviceAt: string;
  headcount: number;
  venue: string;
  packageName: string;
};
export type PatchedEventChangesRequest = {
  title?: string;
  venue?: string;
  serviceDate?: string;
  serviceTime?: string;
  headcount?: number;
  pricePerHead?: string;
  /** Seen by owners and managers only. */
  notes?: string;
  dietaryNotes?: string;
  locationId?: string;
  contactName?: string;
  contactEmail?: string;
  contactPhone?: string;
};
export type MatrixRow = {
  recipeId: string;
  name: string;
  allergens: (
    | "milk"
    | "egg"
    | "fish"
    | "shellfish"
    | "tree_nut"
    | "peanut"
    | "wheat"
    | "soy"
    | "sesame"
    | "gluten"
    | "celery"
    | "mustard"
    | "lupin"
    | "mollusc"
    | "sulphite"
  )[];
  allergensVerified: boolean;
  portions: number;
};
export type MatrixColumn = {
  /** * `milk` - milk
   * `egg` - egg
   * `fish` - fish
   * `shellfish` - shellfish
   * `tree_nut` - tree_nut
   * `peanut` - peanut
   * `wheat` - wheat
   * `soy` - soy
   * `sesame` - sesame
   * `gluten` - gluten
   * `celery` - celery
   * `mustard` - mustard
   * `lupin` - lupin
   * `mollusc` - mollusc
   * `sulphite` - sulphite */
  allergen:
    | "milk"
    | "egg"
    | "fish"
    | "shellfish"
    | "tree_nut"
    | "peanut"
    | "wheat"
    | "soy"
    | "sesame"
    | "gluten"
    | "celery"
    | "mustard"
    | "lupin"
    | "mollusc"
    | "sulphite";
  dishNames: string[];
  /** The guests at risk. A minimum when `isInClientNote`. */
  guestCount: number;
  isInClientNote: boolean;
};
export type AllergenMatrix = {
  headcount: number;
  rows: MatrixRow[];
  columns: MatrixColumn[];
  otherColumns: MatrixColumn[];
  atRiskGuestCount: number;
  reviewCount: number;
};
export type Refund = {
  id: string;
  date: string;
  amount: string;
};
export type Payment = {
  id: string;
  /** * `deposit` - deposit
   * `balance` - balance */
  kind: "deposit" | "balance";
  /** * `pending` - pending
   * `failed` - failed
   * `paid` - paid
   * `refunded` - refunded
   * `cancelled` - cancelled */
  status: "pending" | "failed" | "paid" | "refunded" | "cancelled";
  amount: string;
  /** The due date of a request, then the date on which it was paid. */
  date: string;
  /** * `card` - card
   * `transfer` - transfer
   * `cash` - cash
   * `other` - other */
  method: "card" | "transfer" | "cash" | "other" | "";
  providerRef: string;
  refundableAmount: string;
  refunds: Refund[];
};
export type InvoiceSummary = {
  id: string;
  eventId: string;
  eventTitle: string;
  documentId: string;
  /** * `final` - final
   * `deposit` - deposit
   * `cancellation` - cancellation
   * `credit_note` - credit_note */
  kind: "final" | "deposit" | "cancellation" | "credit_note";
  /** * `draft` - draft
   * `outstanding` - outstanding
   * `overdue` - overdue
   * `paid` - paid
   * `credited` - credited
   * `issued` - issued */
  status: "draft" | "outstanding" | "overdue" | "paid" | "credited" | "issued";
  /** Empty until the invoice is issued. */
  number: string;
  buyerName: string;
  issueDate: string;
  dueDate: string;
  gross: string;
  amountDue: string;
};
export type BillingMilestones = {
  contractSignedAt: string | null;
  depositRequestedAt: string | null;
  depositPaidOn: string | null;
  invoicedOn: string | null;
};
export type EventBilling = {
  total: string;
  paid: string;
  /** Negative when more was paid than is owed. */
  balance: string;
  overpaidAmount: string;
  paidPercent: string | null;
  unpaidDepositAmount: string;
  /** What `openRequest` now asks for. */
  requestedAmount: string;
  payerEmail: string;
  openRequest: Payment | null;
  payments: Payment[];
  /** The drafts, then the issued ones from the newest. */
  invoices: InvoiceSummary[];
  milestones: BillingMilestones;
  availableActions: (
    | "request_deposit"
    | "request_balance"
    | "record_payment"
    | "invoice_deposit"
    | "invoice_event"
    | "settle_cancellation"
    | "withdraw_request"
  )[];
  /** * `request_deposit` - request_deposit
   * `request_balance` - request_balance
   * `record_payment` - record_payment
   * `invoice_deposit` - invoice_deposit
   * `invoice_event` - invoice_event
   * `settle_cancellation` - settle_cancellation
   * `withdraw_request` - withdraw_request */
  nextAction:
    | (
        | "request_deposit"
        | "request_balance"
        | "record_payment"
        | "invoice_deposit"
        | "invoice_event"
        | "settle_cancellation"
        | "withdraw_request"
        | null
      )
    | null;
};
export type EventReference = {
  id: string;
  title: string;
  /** * `draft` - Draft
   * `quoted` - Quoted
   * `contracted` - Contracted
   * `confirmed` - Confirmed
   * `completed` - Completed
   * `cancelled` - Cancelled */
  status:
    "draft" | "quoted" | "contracted" | "confirmed" | "completed" | "cancelled";
  serviceAt: string;
  venue: string;
};
export type BriefingDish = {
  recipeId: string;
  name: string;
  /** * `cold` - Cold
   * `hot` - Hot
   * `pastry` - Pastry
   * `bakery` - Bakery
   * `butchery` - Butchery
   * `other` - Other */
  station: "cold" | "hot" | "pastry" | "bakery" | "butchery" | "other";
  portions: number;
  chosenCount: number;
  undecidedCount: number;
  allergens: (
    | "milk"
    | "egg"
    | "fish"
    | "shellfish"
    | "tree_nut"
    | "peanut"
    | "wheat"
    | "soy"
    | "sesame"
    | "gluten"
    | "celery"
    | "mustard"
    | "lupin"
    | "mollusc"
    | "sulphite"
  )[];
  allergensVerified: boolean;
  courseName: string;
  /** Notes that mention an allergen of this dish. */
  matchCount: number;
};
export type RunSheetItem = {
  id: string;
  title: string;
  /** Minutes after the service time. Negative before it. */
  offsetMin: number;
  startAt: string;
};
export type DietaryAlert = {
  /** Null for the client’s note. */
  guestId: string | null;
  guestName: string;
  note: string;
  /** * `own_meal` - own_meal
   * `menu` - menu
   * `review` - review */
  severity: "own_meal" | "menu" | "review";
  mentionedAllergens: (
    | "milk"
    | "egg"
    | "fish"
    | "shellfish"
    | "tree_nut"
    | "peanut"
    | "wheat"
    | "soy"
    | "sesame"
    | "gluten"
    | "celery"
    | "mustard"
    | "lupin"
    | "mollusc"
    | "sulphite"
  )[];
  /** The mentioned allergens that are on the menu. */
  allergens: (
    | "milk"
    | "egg"
    | "fish"
    | "shellfish"
    | "tree_nut"
    | "peanut"
    | "wheat"
    | "soy"
    | "sesame"
    | "gluten"
    | "celery"
    | "mustard"
    | "lupin"
    | "mollusc"
    | "sulphite"
  )[];
  dishNames: string[];
  mealName: string;
};
export type EventBriefing = {
  event: EventReference;
  headcount: number;
  packageName: string;
  locationName: string;
  dietaryNotes: string;
  dishes: BriefingDish[];
  runSheetItems: RunSheetItem[];
  /** The first 30 of `noteCount`. */
  alerts: DietaryAlert[];
  noteCount: number;
  /** Notes that mention an allergen on the menu. */
  matchCount: number;
  matchedAllergens: (
    | "milk"
    | "egg"
    | "fish"
    | "shellfish"
    | "tree_nut"
    | "peanut"
    | "wheat"
    | "soy"
    | "sesame"
    | "gluten"
    | "celery"
    | "mustard"
    | "lupin"
    | "mollusc"
    | "sulphite"
  )[];
};
export type EventCancellationRequest = {
  reason: string;
};
export type ClientLink = {
  url: string;
};
export type DietaryNote = {
  /** Null for the client’s note. */
  guestId: string | null;
  guestName: string;
  note: string;
  /** * `own_meal` - own_meal
   * `menu` - menu
   * `review` - review */
  severity: "own_meal" | "menu" | "review";
  mentionedAllergens: (
    | "milk"
    | "egg"
    | "fish"
    | "shellfish"
    | "tree_nut"
    | "peanut"
    | "wheat"
    | "soy"
    | "sesame"
    | "gluten"
    | "celery"
    | "mustard"
    | "lupin"
    | "mollusc"
    | "sulphite"
  )[];
  /** The mentioned allergens that are on the menu. */
  allergens: (
    | "milk"
    | "egg"
    | "fish"
    | "shellfish"
    | "tree_nut"
    | "peanut"
    | "wheat"
    | "soy"
    | "sesame"
    | "gluten"
    | "celery"
    | "mustard"
    | "lupin"
    | "mollusc"
    | "sulphite"
  )[];
  dishNames: string[];
  mealName: string;
  /** The guest’s ID, or `client` for the client’s note. */
  id: string;
};
export type DietaryNotePage = {
  nextCursor: string | null;
  results: DietaryNote[];
};
export type DocumentSummary = {
  id: string;
  eventId: string;
  /** * `proposal` - proposal
   * `contract` - contract
   * `beo` - beo
   * `runsheet` - runsheet
   * `invoice` - invoice */
  kind: "proposal" | "contract" | "beo" | "runsheet" | "invoice";
  version: number;
  /** In the document's language. Empty before the first send. */
  title: string;
  /** * `draft` - draft
   * `sent` - sent
   * `viewed` - viewed
   * `signed` - signed */
  status: "draft" | "sent" | "viewed" | "signed";
  /** * `sending` - sending
   * `failed` - failed
   * `unknown` - unknown */
  deliveryState: ("sending" | "failed" | "unknown" | null) | null;
  recipientCount: number;
  sentAt: string | null;
  viewedAt: string | null;
  signedAt: string | null;
  signerName: string | null;
};
export type DocumentKindRequest = {
  /** * `proposal` - proposal
   * `contract` - contract
   * `beo` - beo
   * `runsheet` - runsheet */
  kind: "proposal" | "contract" | "beo" | "runsheet";
};
export type GuestCount = {
  guestCount: number;
};
export type ImportedGuestRequest = {
  /** The guest to add these details to. */
  guestId?: string | null;
  name: string;
  /** Not unique: a household can share one address. */
  email?: string;
  /** * `invited` - Invited
   * `yes` - Yes
   * `no` - No */
  rsvp?: "invited" | "yes" | "no";
  mealRecipeId?: string | null;
  dietary?: string;
};
export type GuestImportRequest = {
  guests: ImportedGuestRequest[];
};
export type GuestDraft = {
  rowNumber: number;
  /** The guest on the list whom this row repeats. */
  guestId: string | null;
  name: string;
  email: string;
  /** * `invited` - invited
   * `yes` - yes
   * `no` - no */
  rsvp: "invited" | "yes" | "no";
  mealRecipeId: string | null;
  dietary: string;
  /** What must be corrected before the import, or an empty string. */
  error: string;
  warnings: string[];
};
export type GuestListReview = {
  drafts: GuestDraft[];
  ignoredHeadings: string[];
};
export type GuestFileRequest = {
  file: Blob;
};
export type GuestTextRequest = {
  text: string;
};
export type PlateCount = {
  recipeId: string;
  name: string;
  chosenCount: number;
  projectedCount: number;
};
export type GuestSummary = {
  headcount: number;
  guestCount: number;
  yesCount: number;
  noCount: number;
  unansweredCount: number;
  /** The expected guests who have not chosen a meal. */
  undecidedCount: number;
  /** The acceptances beyond the headcount. */
  excessCount: number;
  invitableCount: number;
  remindableCount: number;
  meals: PlateCount[];
  isEditable: boolean;
  isRsvpOpen: boolean;
};
export type InvoiceBuyer = {
  name: string;
  contactName: string;
  addressLine1: string;
  addressLine2: string;
  city: string;
  region: string;
  postalCode: string;
  country: string;
  taxRegNo: string;
  reference: string;
  /** India: the venue's state, if it is not the seller's. */
  placeOfSupply: string;
};
export type BillingRateTotal = {
  net: string;
  tax: string;
  gross: string;
  taxRate: string;
};
export type BillingTotals = {
  net: string;
  tax: string;
  gross: string;
  byRate: BillingRateTotal[];
};
export type Invoice = {
  id: string;
  eventId: string;
  eventTitle: string;
  documentId: string;
  /** * `final` - final
   * `deposit` - deposit
   * `cancellation` - cancellation
   * `credit_note` - credit_note */
  kind: "final" | "deposit" | "cancellation" | "credit_note";
  /** * `draft` - draft
   * `outstanding` - outstanding
   * `overdue` - overdue
   * `paid` - paid
   * `credited` - credited
   * `issued` - issued */
  status: "draft" | "outstanding" | "overdue" | "paid" | "credited" | "issued";
  /** Empty until the invoice is issued. */
  number: string;
  buyerName: string;
  issueDate: string;
  dueDate: string;
  gross: string;
  amountDue: string;
  buyer: InvoiceBuyer;
  sellerTaxRegNo: string;
  totals: BillingTotals;
  reducedTaxRate: string | null;
  amountPaid: string;
  creditReason: string;
  remindedAt: string | null;
};
export type InvoiceCorrections = {
  creditedAmount: string;
  creditableAmount: string;
  canCredit: boolean;
  /** * `final` - final
   * `deposit` - deposit */
  reissueKind: ("final" | "deposit" | null) | null;
  /** The event's price has changed since this invoice was issued. */
  isOutdated: boolean;
  /** Its credit notes, or the invoice it credits. */
  relatedInvoices: InvoiceSummary[];
};
export type InvoiceDetail = {
  invoice: Invoice;
  corrections: InvoiceCorrections;
};
export type InvoiceOpeningRequest = {
  /** * `final` - final
   * `deposit` - deposit */
  kind?: "final" | "deposit";
};
export type PaymentKindRequest = {
  /** * `deposit` - deposit
   * `balance` - balance */
  kind: "deposit" | "balance";
};
export type PaymentReceiptRequest = {
  amount: string;
  /** * `transfer` - transfer
   * `cash` - cash
   * `other` - other */
  method: "transfer" | "cash" | "other";
  date: string;
  providerRef?: string;
};
export type PricedCharge = {
  charge: EventCharge;
  taxRate: string;
  net: string;
};
export type EventTax = {
  taxRate: string;
  tax: string;
};
export type CategoryTaxRate = {
  /** * `reduced` - Reduced
   * `standard` - Standard
   * `zero` - Zero */
  taxCategory: "reduced" | "standard" | "zero";
  taxRate: string;
};
export type EventPricing = {
  packageNet: string;
  charges: PricedCharge[];
  net: string;
  taxes: EventTax[];
  gross: string;
  taxRates: CategoryTaxRate[];
  hasReducedRate: boolean;
};
export type DishCost = {
  recipeId: string;
  name: string;
  portions: number;
  /** Null when the recipe's cost is incomplete. */
  cost: string | null;
  costPerPortion: string | null;
};
export type ProfitAndLoss = {
  revenue: string;
  food: string;
  labour: string;
  supplies: string;
  profit: string;
  /** Each percentage is of revenue, and null without any. */
  marginPercent: string | null;
  foodPercent: string | null;
  labourPercent: string | null;
  suppliesPercent: string | null;
  dishes: DishCost[];
  incompleteDishNames: string[];
};
export type SupplyCost = {
  id: string;
  label: string;
  amount: string;
};
export type EventProfit = {
  /** * `draft` - Draft
   * `quoted` - Quoted
   * `contracted` - Contracted
   * `confirmed` - Confirmed
   * `completed` - Completed
   * `cancelled` - Cancelled */
  status:
    "draft" | "quoted" | "contracted" | "confirmed" | "completed" | "cancelled";
  headcount: number;
  pricePerHead: string;
  /** From the meals chosen, once any guest has chosen. */
  actual: ProfitAndLoss;
  /** Also feeds the guests who have not chosen. */
  projected: ProfitAndLoss;
  chosenCount: number;
  /** The portions that `projected` adds to `actual`. */
  undecidedCount: number;
  chargeCount: number;
  creditedNet: string;
  shiftCount: number;
  shiftHours: string;
  supplyCosts: SupplyCost[];
};
export type RosterShift = {
  id: string;
  event: EventReference;
  userId: string | null;
  userName: string | null;
  duty: string;
  start: string;
  end: string;
  hours: string;
  hourlyRate: string;
  cost: string;
  /** The user has another shift at the same time. */
  hasOverlap: boolean;
};
export type EventRoster = {
  shiftCount: number;
  unassignedCount: number;
  totalHours: string;
  totalCost: string;
  shifts: RosterShift[];
  event: EventReference;
};
export type RsvpLink = {
  url: string;
  /** A PNG data URI. */
  qrCode: string;
};
export type Settlement = {
  creditedInvoices: InvoiceSummary[];
  keptTotals: BillingTotals;
  refundAmount: string;
  manualRefundAmount: string;
  amountDue: string;
};
export type SettlementOrderRequest = {
  /** What the caterer keeps or charges, with tax. */
  keptAmount: string;
  /** Receives the credit notes and the invoice. */
  recipient: string;
};
export type SettlementTermsRequest = {
  /** What the caterer keeps or charges, with tax. */
  keptAmount: string;
};
export type PaginatedEventBriefingList = {
  nextCursor: string | null;
  results: EventBriefing[];
};
export type CalendarDay = {
  date: string;
  eventCount: number;
  guestCount: number;
  confirmedCount: number;
  completedCount: number;
};
export type UpcomingTotals = {
  eventCount: number;
  revenue: string;
  /** Of any date and status. */
  hasAnyEvent: boolean;
};
export type Guest = {
  id: string;
  name: string;
  email: string;
  /** * `invited` - invited
   * `yes` - yes
   * `no` - no */
  rsvp: "invited" | "yes" | "no";
  mealRecipeId: string | null;
  dietary: string;
  hasSharedEmail: boolean;
};
export type PaginatedGuestList = {
  nextCursor: string | null;
  results: Guest[];
};
export type NewGuestRequest = {
  eventId: string;
  name: string;
  /** Not unique: a household can share one address. */
  email?: string;
  /** * `invited` - Invited
   * `yes` - Yes
   * `no` - No */
  rsvp?: "invited" | "yes" | "no";
  mealRecipeId?: string | null;
  dietary?: string;
};
export type PatchedGuestDetailsRequest = {
  name?: string;
  /** Not unique: a household can share one address. */
  email?: string;
  /** * `invited` - Invited
   * `yes` - Yes
   * `no` - No */
  rsvp?: "invited" | "yes" | "no";
  mealRecipeId?: string | null;
  dietary?: string;
};
export type GuestLink = {
  url: string;
};
export type Ingredient = {
  id: string;
  name: string;
  supplier: string;
  /** * `g` - g
   * `kg` - kg
   * `ml` - ml
   * `l` - l
   * `each` - each */
  unit: "g" | "kg" | "ml" | "l" | "each";
  unitCost: string | null;
  /** In the ingredient's unit. */
  packSize: string | null;
  packPrice: string | null;
  gramsPerMl: string | null;
  gramsPerEach: string | null;
  allergens: (
    | "milk"
    | "egg"
    | "fish"
    | "shellfish"
    | "tree_nut"
    | "peanut"
    | "wheat"
    | "soy"
    | "sesame"
    | "gluten"
    | "celery"
    | "mustard"
    | "lupin"
    | "mollusc"
    | "sulphite"
  )[];
  allergensVerified: boolean;
  isArchived: boolean;
};
export type PaginatedIngredientList = {
  nextCursor: string | null;
  results: Ingredient[];
};
export type IngredientRequest = {
  name: string;
  supplier?: string;
  /** * `g` - g
   * `kg` - kg
   * `ml` - ml
   * `l` - l
   * `each` - each */
  unit: "g" | "kg" | "ml" | "l" | "each";
  unitCost?: string | null;
  /** In the ingredient's unit. */
  packSize?: string | null;
  packPrice?: string | null;
  gramsPerMl?: string | null;
  gramsPerEach?: string | null;
  allergens?: (
    | "milk"
    | "egg"
    | "fish"
    | "shellfish"
    | "tree_nut"
    | "peanut"
    | "wheat"
    | "soy"
    | "sesame"
    | "gluten"
    | "celery"
    | "mustard"
    | "lupin"
    | "mollusc"
    | "sulphite"
  )[];
  allergensVerified?: boolean;
  isArchived?: boolean;
};
export type PatchedIngredientRequest = {
  name?: string;
  supplier?: string;
  /** * `g` - g
   * `kg` - kg
   * `ml` - ml
   * `l` - l
   * `each` - each */
  unit?: "g" | "kg" | "ml" | "l" | "each";
  unitCost?: string | null;
  /** In the ingredient's unit. */
  packSize?: string | null;
  packPrice?: string | null;
  gramsPerMl?: string | null;
  gramsPerEach?: string | null;
  allergens?: (
    | "milk"
    | "egg"
    | "fish"
    | "shellfish"
    | "tree_nut"
    | "peanut"
    | "wheat"
    | "soy"
    | "sesame"
    | "gluten"
    | "celery"
    | "mustard"
    | "lupin"
    | "mollusc"
    | "sulphite"
  )[];
  allergensVerified?: boolean;
  isArchived?: boolean;
};
export type PaginatedInvoiceSummaryList = {
  nextCursor: string | null;
  results: InvoiceSummary[];
};
export type PatchedInvoiceBuyerUpdateRequest = {
  name?: string;
  contactName?: string;
  addressLine1?: string;
  addressLine2?: string;
  city?: string;
  region?: string;
  postalCode?: string;
  country?: string;
  taxRegNo?: string;
  reference?: string;
  /** India: the venue's state, if it is not the seller's. */
  placeOfSupply?: string;
  shouldUpdateClient?: boolean;
};
export type CreditNoteRequest = {
  reason: string;
  /** With tax. Omit it to credit all that remains. */
  amount?: string;
  /** Omit it to split `amount` across all rates. */
  taxRate?: string;
};
export type Receivables = {
  outstandingAmount: string;
  outstandingCount: number;
  overdueAmount: string;
  overdueCount: number;
  paidAmount: string;
};
export type Lead = {
  id: string;
  name: string;
  contactName: string;
  email: string;
  phone: string;
  /** * `new` - New
   * `contacted` - Contacted
   * `quoted` - Quoted
   * `won` - Won
   * `lost` - Lost */
  stage: "new" | "contacted" | "quoted" | "won" | "lost";
  value: string;
  notes: string;
  /** The lead's newest request. */
  requestId: string | null;
};
export type PaginatedLeadList = {
  nextCursor: string | null;
  results: Lead[];
};
export type LeadRequest = {
  name: string;
  contactName?: string;
  email?: string;
  phone?: string;
  /** * `new` - New
   * `contacted` - Contacted
   * `quoted` - Quoted
   * `won` - Won
   * `lost` - Lost */
  stage?: "new" | "contacted" | "quoted" | "won" | "lost";
  value?: string;
  notes?: string;
};
export type PatchedLeadRequest = {
  name?: string;
  contactName?: string;
  email?: string;
  phone?: string;
  /** * `new` - New
   * `contacted` - Contacted
   * `quoted` - Quoted
   * `won` - Won
   * `lost` - Lost */
  stage?: "new" | "contacted" | "quoted" | "won" | "lost";
  value?: string;
  notes?: string;
};
export type StageTotal = {
  /** * `new` - New
   * `contacted` - Contacted
   * `quoted` - Quoted
   * `won` - Won
   * `lost` - Lost */
  stage: "new" | "contacted" | "quoted" | "won" | "lost";
  count: number;
  value: string;
};
export type PipelineSummary = {
  stages: StageTotal[];
  openCount: number;
  openValue: string;
};
export type LibrarySummary = {
  ingredientCount: number;
  recipeCount: number;
  publishedPackageCount: number;
  draftPackageCount: number;
  suppliers: string[];
};
export type Location = {
  id: string;
  name: string;
  /** Where suppliers deliver. */
  address: string;
  isDefault: boolean;
};
export type LocationRequest = {
  name: string;
  /** Where suppliers deliver. */
  address?: string;
  isDefault?: boolean;
};
export type EventSelectionRequest = {
  eventIds?: string[];
};
export type OpenEvent = {
  id: string;
  title: string;
  /** * `draft` - Draft
   * `quoted` - Quoted
   * `contracted` - Contracted
   * `confirmed` - Confirmed
   * `completed` - Completed
   * `cancelled` - Cancelled */
  status:
    "draft" | "quoted" | "contracted" | "confirmed" | "completed" | "cancelled";
  serviceAt: string;
  headcount: number;
};
export type EventDemand = {
  eventId: string;
  qty: string;
};
export type Shortfall = {
  /** The ingredient's ID. */
  id: string;
  name: string;
  supplier: string;
  /** * `g` - g
   * `kg` - kg
   * `ml` - ml
   * `l` - l
   * `each` - each */
  unit: "g" | "kg" | "ml" | "l" | "each";
  requiredQty: string;
  stockQty: string;
  orderedQty: string;
  shortQty: string;
  events: EventDemand[];
};
export type UnconvertedLine = {
  ingredientName: string;
  recipeId: string;
  recipeName: string;
  qty: string;
  /** * `g` - g
   * `kg` - kg
   * `ml` - ml
   * `l` - l
   * `each` - each */
  unit: "g" | "kg" | "ml" | "l" | "each";
  eventIds: string[];
};
export type ShortfallReport = {
  events: OpenEvent[];
  items: Shortfall[];
  unconvertedLines: UnconvertedLine[];
  isCoveredByDrafts: boolean;
};
export type StockSummary = {
  value: string;
  itemCount: number;
  unpricedCount: number;
};
export type MediaFile = {
  id: string;
  url: string;
};
export type MediaUploadRequest = {
  file: Blob;
  /** * `logo` - Logo
   * `package_photo` - Package Photo
   * `recipe_photo` - Recipe Photo
   * `attachment` - Attachment */
  purpose: "logo" | "package_photo" | "recipe_photo" | "attachment";
};
export type Notification = {
  id: string;
  /** * `request_received` - Request Received
   * `request_decided` - Request Decided
   * `contract_signed` - Contract Signed
   * `payment_received` - Payment Received
   * `send_failed` - Send Failed
   * `order_send_failed` - Order Send Failed
   * `allergy_alert` - Allergy Alert
   * `event_cancelled` - Event Cancelled
   * `shift_assigned` - Shift Assigned
   * `shift_changed` - Shift Changed
   * `shift_cancelled` - Shift Cancelled
   * `shift_overlap` - Shift Overlap */
  kind:
    | "request_received"
    | "request_decided"
    | "contract_signed"
    | "payment_received"
    | "send_failed"
    | "order_send_failed"
    | "allergy_alert"
    | "event_cancelled"
    | "shift_assigned"
    | "shift_changed"
    | "shift_cancelled"
    | "shift_overlap";
  title: string;
  body: string;
  /** The ID of the request (`request_*`), purchase order (`order_*`) or event. */
  targetId: string;
  createdAt: string;
  readAt: string | null;
};
export type PaginatedNotificationList = {
  nextCursor: string | null;
  results: Notification[];
};
export type UnreadNotifications = {
  count: number;
  newest: Notification[];
};
export type PaginatedOpenEventList = {
  nextCursor: string | null;
  results: OpenEvent[];
};
export type OrderLink = {
  url: string;
  /** A PNG data URI. */
  qrCode: string;
};
export type PackageSummary = {
  id: string;
  name: string;
  /** * `utensils` - Utensils
   * `martini` - Martini
   * `sandwich` - Sandwich
   * `salad` - Salad
   * `flame` - Flame
   * `beef` - Beef */
  icon: "utensils" | "martini" | "sandwich" | "salad" | "flame" | "beef";
  photo: MediaFile | null;
  pricePerHead: string;
  minGuests: number;
  published: boolean;
  isArchived: boolean;
  dishCount: number;
};
export type PaginatedPackageSummaryList = {
  nextCursor: string | null;
  results: PackageSummary[];
};
export type DishFoodCost = {
  percent: string;
  /** * `on_target` - On Target
   * `warning` - Warning
   * `high` - High */
  level: "on_target" | "warning" | "high";
};
export type RecipeSummary = {
  /** Of the lines that have a cost. */
  costPerPortion: string;
  isCostComplete: boolean;
  foodCost: DishFoodCost | null;
  allergens: (
    | "milk"
    | "egg"
    | "fish"
    | "shellfish"
    | "tree_nut"
    | "peanut"
    | "wheat"
    | "soy"
    | "sesame"
    | "gluten"
    | "celery"
    | "mustard"
    | "lupin"
    | "mollusc"
    | "sulphite"
  )[];
  allergensVerified: boolean;
  id: string;
  name: string;
  /** * `cold` - Cold
   * `hot` - Hot
   * `pastry` - Pastry
   * `bakery` - Bakery
   * `butchery` - Butchery
   * `other` - Other */
  station: "cold" | "hot" | "pastry" | "bakery" | "butchery" | "other";
  sellPrice: string;
  overnight: boolean;
  isArchived: boolean;
};
export type CostedCourse = {
  id: string;
  name: string;
  selectionCount: number | null;
  isMealChoice: boolean;
  dishes: RecipeSummary[];
};
export type PackageCost = {
  minCostPerHead: string;
  maxCostPerHead: string;
  /** Of `maxCostPerHead`. */
  foodCost: DishFoodCost | null;
  incompleteDishNames: string[];
};
export type Package = {
  id: string;
  name: string;
  /** * `utensils` - Utensils
   * `martini` - Martini
   * `sandwich` - Sandwich
   * `salad` - Salad
   * `flame` - Flame
   * `beef` - Beef */
  icon: "utensils" | "martini" | "sandwich" | "salad" | "flame" | "beef";
  photo: MediaFile | null;
  pricePerHead: string;
  minGuests: number;
  published: boolean;
  isArchived: boolean;
  dishCount: number;
  description: string;
  courses: CostedCourse[];
  cost: PackageCost;
};
export type CourseInputRequest = {
  name: string;
  selectionCount?: number | null;
  isMealChoice?: boolean;
  recipeIds: string[];
};
export type PackageInputRequest = {
  name: string;
  pricePerHead?: string;
  courses?: CourseInputRequest[];
  description?: string;
  /** Shown without a photo.
    
    * `utensils` - Utensils
    * `martini` - Martini
    * `sandwich` - Sandwich
    * `salad` - Salad
    * `flame` - Flame
    * `beef` - Beef */
  icon?: "utensils" | "martini" | "sandwich" | "salad" | "flame" | "beef";
  photoId?: string | null;
  minGuests?: number;
  published?: boolean;
  isArchived?: boolean;
};
export type PatchedPackageInputRequest = {
  name?: string;
  pricePerHead?: string;
  courses?: CourseInputRequest[];
  description?: string;
  /** Shown without a photo.
    
    * `utensils` - Utensils
    * `martini` - Martini
    * `sandwich` - Sandwich
    * `salad` - Salad
    * `flame` - Flame
    * `beef` - Beef */
  icon?: "utensils" | "martini" | "sandwich" | "salad" | "flame" | "beef";
  photoId?: string | null;
  minGuests?: number;
  published?: boolean;
  isArchived?: boolean;
};
export type PackageCostPreview = {
  cost: PackageCost;
  dishes: RecipeSummary[];
};
export type CourseDraftRequest = {
  name?: string;
  selectionCount?: number | null;
  isMealChoice?: boolean;
  recipeIds: string[];
};
export type PackageCostInputRequest = {
  pricePerHead?: string;
  courses: CourseDraftRequest[];
};
export type RefundRequest = {
  amount: string;
};
export type PrepSheetEmailRequest = {
  userIds: string[];
};
export type KitchenDish = {
  recipeId: string;
  name: string;
  /** * `cold` - Cold
   * `hot` - Hot
   * `pastry` - Pastry
   * `bakery` - Bakery
   * `butchery` - Butchery
   * `other` - Other */
  station: "cold" | "hot" | "pastry" | "bakery" | "butchery" | "other";
  portions: number;
  chosenCount: number;
  undecidedCount: number;
  allergens: (
    | "milk"
    | "egg"
    | "fish"
    | "shellfish"
    | "tree_nut"
    | "peanut"
    | "wheat"
    | "soy"
    | "sesame"
    | "gluten"
    | "celery"
    | "mustard"
    | "lupin"
    | "mollusc"
    | "sulphite"
  )[];
  allergensVerified: boolean;
};
export type PrepTask = {
  id: string;
  event: EventReference;
  dish: KitchenDish;
  /** * `cold` - Cold
   * `hot` - Hot
   * `pastry` - Pastry
   * `bakery` - Bakery
   * `butchery` - Butchery
   * `other` - Other */
  station: "cold" | "hot" | "pastry" | "bakery" | "butchery" | "other";
  startAt: string;
  /** The task is listed from this day until the day of its start. */
  firstListedDate: string;
  durationMin: number;
  overnight: boolean;
  done: boolean;
  doneAt: string | null;
  /** Portions that were added after the task was done. */
  missingPortions: number;
};
export type PaginatedPrepTaskList = {
  nextCursor: string | null;
  results: PrepTask[];
};
export type PrepTaskTickRequest = {
  done: boolean;
  /** The portions made. Defaults to all of them. */
  portions?: number;
};
export type PrepTaskDurationRequest = {
  durationMin: number;
};
export type ScaledLine = {
  name: string;
  allergens: (
    | "milk"
    | "egg"
    | "fish"
    | "shellfish"
    | "tree_nut"
    | "peanut"
    | "wheat"
    | "soy"
    | "sesame"
    | "gluten"
    | "celery"
    | "mustard"
    | "lupin"
    | "mollusc"
    | "sulphite"
  )[];
  allergensVerified: boolean;
  qty: string;
  /** * `g` - g
   * `kg` - kg
   * `ml` - ml
   * `l` - l
   * `each` - each */
  unit: "g" | "kg" | "ml" | "l" | "each";
};
export type ScaledRecipe = {
  taskId: string;
  /** Its briefing has the dietary alerts. */
  eventId: string;
  dish: KitchenDish;
  lines: ScaledLine[];
  method: string;
};
export type CostedLine = {
  ingredient: Ingredient;
  qty: string;
  /** * `g` - g
   * `kg` - kg
   * `ml` - ml
   * `l` - l
   * `each` - each */
  unit: "g" | "kg" | "ml" | "l" | "each";
  cost: string | null;
  /** * `no_price` - No Price
   * `unconvertible_unit` - Unconvertible Unit */
  incompleteReason: ("no_price" | "unconvertible_unit" | null) | null;
};
export type Recipe = {
  /** Of the lines that have a cost. */
  costPerPortion: string;
  isCostComplete: boolean;
  foodCost: DishFoodCost | null;
  allergens: (
    | "milk"
    | "egg"
    | "fish"
    | "shellfish"
    | "tree_nut"
    | "peanut"
    | "wheat"
    | "soy"
    | "sesame"
    | "gluten"
    | "celery"
    | "mustard"
    | "lupin"
    | "mollusc"
    | "sulphite"
  )[];
  allergensVerified: boolean;
  id: string;
  name: string;
  /** * `cold` - Cold
   * `hot` - Hot
   * `pastry` - Pastry
   * `bakery` - Bakery
   * `butchery` - Butchery
   * `other` - Other */
  station: "cold" | "hot" | "pastry" | "bakery" | "butchery" | "other";
  sellPrice: string;
  overnight: boolean;
  isArchived: boolean;
  lines: CostedLine[];
  yieldPortions: number;
  activeMinutes: number;
  leadHours: number;
  method: string;
  sourceUrl: string;
  photo: MediaFile | null;
};
export type PaginatedRecipeList = {
  nextCursor: string | null;
  results: Recipe[];
};
export type PaginatedScaledRecipeList = {
  nextCursor: string | null;
  results: ScaledRecipe[];
};
export type PriceListCounts = {
  new: number;
  changed: number;
  unchanged: number;
  rejected: number;
};
export type PriceListFileRequest = {
  file: Blob;
};
export type PriceListColumn = {
  heading: string;
  example: string;
};
export type PriceListMapping = {
  nameColumn: number | null;
  packPriceColumn: number | null;
  packSizeColumn: number | null;
  unitColumn: number | null;
  packCountColumn: number | null;
  unitCostColumn: number | null;
  supplierColumn: number | null;
};
export type PriceListPrice = {
  supplier: string;
  /** * `g` - g
   * `kg` - kg
   * `ml` - ml
   * `l` - l
   * `each` - each */
  unit: "g" | "kg" | "ml" | "l" | "each";
  unitCost: string | null;
  packSize: string | null;
  packPrice: string | null;
};
export type PriceListRow = {
  rowNumber: number;
  name: string;
  /** * `new` - New
   * `changed` - Changed
   * `unchanged` - Unchanged
   * `rejected` - Rejected */
  status: "new" | "changed" | "unchanged" | "rejected";
  before: PriceListPrice | null;
  after: PriceListPrice | null;
  error: string;
};
export type DishOverTarget = {
  id: string;
  name: string;
  previousPercent: string;
  percent: string;
};
export type PriceListReview = {
  columns: PriceListColumn[];
  mapping: PriceListMapping;
  isMappingComplete: boolean;
  counts: PriceListCounts;
  /** The first 500 new, changed and rejected rows. */
  rows: PriceListRow[];
  dishesOverTarget: DishOverTarget[];
};
export type PurchaseOrderSummary = {
  id: string;
  number: string;
  /** * `draft` - Draft
   * `sent` - Sent
   * `received` - Received */
  status: "draft" | "sent" | "received";
  supplier: string;
  /** * `sending` - sending
   * `failed` - failed
   * `unknown` - unknown */
  deliveryState: ("sending" | "failed" | "unknown" | null) | null;
  createdAt: string;
  sentAt: string | null;
  receivedAt: string | null;
  total: string;
  /** Some lines were built from shortfalls and not edited. */
  hasBuiltLines: boolean;
};
export type PaginatedPurchaseOrderSummaryList = {
  nextCursor: string | null;
  results: PurchaseOrderSummary[];
};
export type StockIngredient = {
  id: string;
  name: string;
  supplier: string;
  /** * `g` - g
   * `kg` - kg
   * `ml` - ml
   * `l` - l
   * `each` - each */
  unit: "g" | "kg" | "ml" | "l" | "each";
  unitCost: string | null;
  /** In the ingredient's unit. */
  packSize: string | null;
};
export type PurchaseOrderLine = {
  ingredient: StockIngredient;
  qty: string;
  /** Null until received. */
  orderedQty: string | null;
  unitPrice: string | null;
  amount: string | null;
};
export type PurchaseOrder = {
  id: string;
  number: string;
  /** * `draft` - Draft
   * `sent` - Sent
   * `received` - Received */
  status: "draft" | "sent" | "received";
  locationId: string;
  locationName: string;
  supplier: string;
  supplierEmail: string;
  note: string;
  /** * `sending` - sending
   * `failed` - failed
   * `unknown` - unknown */
  deliveryState: ("sending" | "failed" | "unknown" | null) | null;
  deliveryError: string;
  createdAt: string;
  sentAt: string | null;
  receivedAt: string | null;
  lines: PurchaseOrderLine[];
  total: string;
};
export type OrderedLineRequest = {
  ingredientId: string;
  qty: string;
  /** Must be the ingredient's current unit.
    
    * `g` - g
    * `kg` - kg
    * `ml` - ml
    * `l` - l
    * `each` - each */
  unit: "g" | "kg" | "ml" | "l" | "each";
  unitPrice: string | null;
};
export type PurchaseOrderCreationRequest = {
  supplier: string;
  lines: OrderedLineRequest[];
  locationId: string;
};
export type PurchaseOrderChangesRequest = {
  supplier: string;
  lines: OrderedLineRequest[];
};
export type DeliveredLineRequest = {
  ingredientId: string;
  qty: string;
  /** Must be the ingredient's current unit.
    
    * `g` - g
    * `kg` - kg
    * `ml` - ml
    * `l` - l
    * `each` - each */
  unit: "g" | "kg" | "ml" | "l" | "each";
  unitPrice: string | null;
};
export type PurchaseOrderReceiptRequest = {
  lines: DeliveredLineRequest[];
  shouldUpdatePrices?: boolean;
};
export type PurchaseOrderSendRequest = {
  recipient: string;
  note?: string;
  isResend?: boolean;
};
export type OfferedPackage = {
  id: string;
  name: string;
  description: string;
  /** Shown without a photo.
    
    * `utensils` - Utensils
    * `martini` - Martini
    * `sandwich` - Sandwich
    * `salad` - Salad
    * `flame` - Flame
    * `beef` - Beef */
  icon: "utensils" | "martini" | "sandwich" | "salad" | "flame" | "beef";
  photo: MediaFile | null;
  pricePerHead: string;
  minGuests: number;
  published: boolean;
};
export type DishOffer = {
  id: string;
  name: string;
  allergens: (
    | "milk"
    | "egg"
    | "fish"
    | "shellfish"
    | "tree_nut"
    | "peanut"
    | "wheat"
    | "soy"
    | "sesame"
    | "gluten"
    | "celery"
    | "mustard"
    | "lupin"
    | "mollusc"
    | "sulphite"
  )[];
  allergensVerified: boolean;
};
export type PrefilledCourse = {
  name: string;
  isMealChoice: boolean;
  /** Null when every dish is served. */
  selectionCount: number | null;
  dishes: DishOffer[];
  recipeIds: string[];
};
export type Prefill = {
  package: OfferedPackage | null;
  pricePerHead: string | null;
  courses: PrefilledCourse[];
  date: string | null;
  serviceTime: string | null;
  headcount: number | null;
  dietary: string;
  endClient: string;
  venue: string;
  contactName: string;
  contactEmail: string;
  contactPhone: string;
  /** * `en` - English
   * `ar` - العربية
   * `da` - Dansk
   * `de` - Deutsch
   * `es` - Español
   * `fr` - Français
   * `hi` - हिन्दी
   * `it` - Italiano
   * `ja` - 日本語
   * `ko` - 한국어
   * `nl` - Nederlands
   * `pl` - Polski
   * `pt` - Português
   * `ru` - Русский
   * `sv` - Svenska
   * `tr` - Türkçe
   * `zh-Hans` - 简体中文 */
  language:
    | "en"
    | "ar"
    | "da"
    | "de"
    | "es"
    | "fr"
    | "hi"
    | "it"
    | "ja"
    | "ko"
    | "nl"
    | "pl"
    | "pt"
    | "ru"
    | "sv"
    | "tr"
    | "zh-Hans";
  /** The repeated event's price, if it differs. */
  previousPricePerHead: string | null;
  unavailablePackageName: string;
  unavailableDishNames: string[];
};
export type PrefillSourceRequest = {
  eventId?: string;
  leadId?: string;
  requestId?: string;
};
export type CourseOffer = {
  name: string;
  isMealChoice: boolean;
  /** Null when every dish is served. */
  selectionCount: number | null;
  dishes: DishOffer[];
};
export type PackageOffer = {
  package: OfferedPackage;
  courses: CourseOffer[];
};
export type PaginatedPackageOfferList = {
  nextCursor: string | null;
  results: PackageOffer[];
};
export type PriceQueryRequest = {
  /** The price that the client saw. */
  pricePerHead: string;
  headcount: number;
};
export type PaginatedRecipeSummaryList = {
  nextCursor: string | null;
  results: RecipeSummary[];
};
export type RecipeLineInputRequest = {
  ingredientId: string;
  qty: string;
  /** * `g` - g
   * `kg` - kg
   * `ml` - ml
   * `l` - l
   * `each` - each */
  unit: "g" | "kg" | "ml" | "l" | "each";
};
export type RecipeInputRequest = {
  name: string;
  yieldPortions: number;
  sellPrice?: string;
  lines?: RecipeLineInputRequest[];
  /** * `cold` - Cold
   * `hot` - Hot
   * `pastry` - Pastry
   * `bakery` - Bakery
   * `butchery` - Butchery
   * `other` - Other */
  station?: "cold" | "hot" | "pastry" | "bakery" | "butchery" | "other";
  activeMinutes?: number;
  leadHours?: number;
  overnight?: boolean;
  method?: string;
  sourceUrl?: string;
  photoId?: string | null;
  isArchived?: boolean;
};
export type PatchedRecipeInputRequest = {
  name?: string;
  yieldPortions?: number;
  sellPrice?: string;
  lines?: RecipeLineInputRequest[];
  /** * `cold` - Cold
   * `hot` - Hot
   * `pastry` - Pastry
   * `bakery` - Bakery
   * `butchery` - Butchery
   * `other` - Other */
  station?: "cold" | "hot" | "pastry" | "bakery" | "butchery" | "other";
  activeMinutes?: number;
  leadHours?: number;
  overnight?: boolean;
  method?: string;
  sourceUrl?: string;
  photoId?: string | null;
  isArchived?: boolean;
};
export type RecipeCost = {
  /** Of the lines that have a cost. */
  costPerPortion: string;
  isCostComplete: boolean;
  foodCost: DishFoodCost | null;
  allergens: (
    | "milk"
    | "egg"
    | "fish"
    | "shellfish"
    | "tree_nut"
    | "peanut"
    | "wheat"
    | "soy"
    | "sesame"
    | "gluten"
    | "celery"
    | "mustard"
    | "lupin"
    | "mollusc"
    | "sulphite"
  )[];
  allergensVerified: boolean;
  lines: CostedLine[];
};
export type RecipeLineDraftRequest = {
  ingredientId: string;
  /** Zero until it is entered. */
  qty: string;
  /** * `g` - g
   * `kg` - kg
   * `ml` - ml
   * `l` - l
   * `each` - each */
  unit: "g" | "kg" | "ml" | "l" | "each";
};
export type RecipeCostInputRequest = {
  yieldPortions: number;
  sellPrice?: string;
  lines: RecipeLineDraftRequest[];
};
export type ReviewedLineRequest = {
  /** Null creates an ingredient called `name`. */
  ingredientId: string | null;
  qty: string;
  /** * `g` - g
   * `kg` - kg
   * `ml` - ml
   * `l` - l
   * `each` - each */
  unit: "g" | "kg" | "ml" | "l" | "each";
  name: string;
};
export type ReviewedRecipeRequest = {
  name: string;
  yieldPortions: number;
  method?: string;
  sourceUrl?: string;
  lines: ReviewedLineRequest[];
};
export type IngredientMatch = {
  id: string;
  name: string;
  isExact: boolean;
};
export type RecipeDraftLine = {
  originalText: string;
  qty: string | null;
  /** * `g` - g
   * `kg` - kg
   * `ml` - ml
   * `l` - l
   * `each` - each */
  unit: ("g" | "kg" | "ml" | "l" | "each" | null) | null;
  name: string;
  suggestedAllergens: (
    | "milk"
    | "egg"
    | "fish"
    | "shellfish"
    | "tree_nut"
    | "peanut"
    | "wheat"
    | "soy"
    | "sesame"
    | "gluten"
    | "celery"
    | "mustard"
    | "lupin"
    | "mollusc"
    | "sulphite"
  )[];
  match: IngredientMatch | null;
  /** * `no_quantity` - No Quantity
   * `unknown_unit` - Unknown Unit
   * `range` - Range
   * `uncertain_quantity` - Uncertain Quantity */
  reviewReason:
    | ("no_quantity" | "unknown_unit" | "range" | "uncertain_quantity" | null)
    | null;
};
export type RecipeDraft = {
  name: string;
  yieldPortions: number | null;
  method: string;
  sourceUrl: string;
  lines: RecipeDraftLine[];
};
export type RecipePhotoRequest = {
  file: Blob;
};
export type RecipeTextRequest = {
  text: string;
};
export type RecipeUrlRequest = {
  url: string;
};
export type ReportFigures = {
  revenue: string;
  food: string;
  labour: string;
  supplies: string;
  profit: string;
  /** Each percentage is of revenue, and null without any. */
  marginPercent: string | null;
  foodPercent: string | null;
  labourPercent: string | null;
  suppliesPercent: string | null;
  eventCount: number;
};
export type ReportRowFigures = {
  eventCount: number;
  revenue: string;
  profit: string;
  /** Null without revenue. */
  marginPercent: string | null;
};
export type MonthReport = {
  /** The first day of the month. */
  month: string;
  figures: ReportRowFigures;
};
export type PackageReport = {
  id: string;
  name: string;
  figures: ReportRowFigures;
};
export type ProfitReport = {
  total: ReportFigures;
  months: MonthReport[];
  packages: PackageReport[];
  incompleteDishNames: string[];
};
export type RequestBooker = {
  name: string;
  /** A booker's agency, employer or venue. */
  company: string;
};
export type AllergenMatch = {
  /** * `milk` - milk
   * `egg` - egg
   * `fish` - fish
   * `shellfish` - shellfish
   * `tree_nut` - tree_nut
   * `peanut` - peanut
   * `wheat` - wheat
   * `soy` - soy
   * `sesame` - sesame
   * `gluten` - gluten
   * `celery` - celery
   * `mustard` - mustard
   * `lupin` - lupin
   * `mollusc` - mollusc
   * `sulphite` - sulphite */
  allergen:
    | "milk"
    | "egg"
    | "fish"
    | "shellfish"
    | "tree_nut"
    | "peanut"
    | "wheat"
    | "soy"
    | "sesame"
    | "gluten"
    | "celery"
    | "mustard"
    | "lupin"
    | "mollusc"
    | "sulphite";
  dishCount: number;
};
export type SameDayEvent = {
  id: string;
  title: string;
};
export type RequestReviewSummary = {
  marginPercent: string | null;
  /** False when the margin is after food only. */
  hasCostHistory: boolean;
  isCostIncomplete: boolean;
  allergenMatches: AllergenMatch[];
  sameDayEvents: SameDayEvent[];
};
export type QuoteRequestSummary = {
  id: string;
  number: string;
  /** * `pending` - Pending
   * `approved` - Approved
   * `declined` - Declined */
  status: "pending" | "approved" | "declined";
  /** * `order_link` - Order Link
   * `booker` - Booker
   * `staff` - Staff */
  channel: "order_link" | "booker" | "staff";
  createdAt: string;
  endClient: string;
  serviceAt: string;
  headcount: number;
  packageName: string;
  revenue: string;
  booker: RequestBooker | null;
  sourceEventId: string | null;
  /** Null unless the request is pending. */
  review: RequestReviewSummary | null;
};
export type PaginatedQuoteRequestSummaryList = {
  nextCursor: string | null;
  results: QuoteRequestSummary[];
};
export type RequestReceipt = {
  id: string;
  number: string;
  /** * `pending` - Pending
   * `approved` - Approved
   * `declined` - Declined */
  status: "pending" | "approved" | "declined";
};
export type CourseChoiceRequest = {
  name: string;
  isMealChoice?: boolean;
  recipeIds: string[];
};
export type QuestionnaireSubmissionRequest = {
  packageId: string;
  /** The price that the client saw. */
  pricePerHead?: string;
  /** Defaults to the first dishes of each of the package's courses. */
  courses?: CourseChoiceRequest[];
  date: string;
  serviceTime: string;
  headcount: number;
  dietary?: string;
  endClient: string;
  venue?: string;
  contactName?: string;
  contactEmail?: string;
  contactPhone?: string;
  /** * `en` - English
   * `ar` - العربية
   * `da` - Dansk
   * `de` - Deutsch
   * `es` - Español
   * `fr` - Français
   * `hi` - हिन्दी
   * `it` - Italiano
   * `ja` - 日本語
   * `ko` - 한국어
   * `nl` - Nederlands
   * `pl` - Polski
   * `pt` - Português
   * `ru` - Русский
   * `sv` - Svenska
   * `tr` - Türkçe
   * `zh-Hans` - 简体中文 */
  language?:
    | "en"
    | "ar"
    | "da"
    | "de"
    | "es"
    | "fr"
    | "hi"
    | "it"
    | "ja"
    | "ko"
    | "nl"
    | "pl"
    | "pt"
    | "ru"
    | "sv"
    | "tr"
    | "zh-Hans";
  leadId?: string;
  sourceEventId?: string;
};
export type RequestedDish = {
  name: string;
  isMealChoice: boolean;
  portions: number;
  allergensVerified: boolean;
};
export type RequestReview = {
  marginPercent: string | null;
  /** False when the margin is after food only. */
  hasCostHistory: boolean;
  isCostIncomplete: boolean;
  allergenMatches: AllergenMatch[];
  sameDayEvents: SameDayEvent[];
  dishes: RequestedDish[];
  draftProfit: ProfitAndLoss;
};
export type SuggestedClient = {
  id: string;
  name: string;
  email: string;
};
export type QuoteRequestDetail = {
  id: string;
  number: string;
  /** * `pending` - Pending
   * `approved` - Approved
   * `declined` - Declined */
  status: "pending" | "approved" | "declined";
  /** * `order_link` - Order Link
   * `booker` - Booker
   * `staff` - Staff */
  channel: "order_link" | "booker" | "staff";
  createdAt: string;
  endClient: string;
  serviceAt: string;
  headcount: number;
  packageName: string;
  revenue: string;
  booker: RequestBooker | null;
  sourceEventId: string | null;
  review: RequestReview;
  /** The price that the client saw. */
  pricePerHead: string;
  venue: string;
  dietary: string;
  contactName: string;
  contactEmail: string;
  contactPhone: string;
  declineReason: string;
  eventId: string | null;
  suggestedClient: SuggestedClient | null;
};
export type PatchedAnswerChangesRequest = {
  packageId?: string;
  /** The price that the client saw. */
  pricePerHead?: string;
  /** Defaults to the first dishes of each of the package's courses. */
  courses?: CourseChoiceRequest[];
  date?: string;
  serviceTime?: string;
  headcount?: number;
  dietary?: string;
  endClient?: string;
  venue?: string;
  contactName?: string;
  contactEmail?: string;
  contactPhone?: string;
  /** * `en` - English
   * `ar` - العربية
   * `da` - Dansk
   * `de` - Deutsch
   * `es` - Español
   * `fr` - Français
   * `hi` - हिन्दी
   * `it` - Italiano
   * `ja` - 日本語
   * `ko` - 한국어
   * `nl` - Nederlands
   * `pl` - Polski
   * `pt` - Português
   * `ru` - Русский
   * `sv` - Svenska
   * `tr` - Türkçe
   * `zh-Hans` - 简体中文 */
  language?:
    | "en"
    | "ar"
    | "da"
    | "de"
    | "es"
    | "fr"
    | "hi"
    | "it"
    | "ja"
    | "ko"
    | "nl"
    | "pl"
    | "pt"
    | "ru"
    | "sv"
    | "tr"
    | "zh-Hans";
};
export type ApprovalResult = {
  eventId: string;
};
export type ApprovalRequest = {
  /** Null creates a client named after the request's end client. */
  clientId?: string | null;
  title?: string;
};
export type DeclineRequest = {
  reason: string;
};
export type RequestOverview = {
  pendingCount: number;
  approvedCount: number;
  declinedCount: number;
  pendingValue: string;
};
export type SetupProgress = {
  hasIngredient: boolean;
  hasRecipe: boolean;
  hasPublishedPackage: boolean;
  draftPackageId: string | null;
};
export type NewRunSheetItemRequest = {
  title: string;
  /** Minutes after the service time. Negative before it. */
  offsetMin: number;
  eventId: string;
};
export type PatchedRunSheetItemRequest = {
  title?: string;
  /** Minutes after the service time. Negative before it. */
  offsetMin?: number;
};
export type Shift = {
  id: string;
  event: EventReference;
  userId: string | null;
  userName: string | null;
  duty: string;
  start: string;
  end: string;
  hours: string;
};
export type PaginatedShiftList = {
  nextCursor: string | null;
  results: Shift[];
};
export type CostedShift = {
  id: string;
  event: EventReference;
  userId: string | null;
  userName: string | null;
  duty: string;
  start: string;
  end: string;
  hours: string;
  hourlyRate: string;
  cost: string;
};
export type Roster = {
  shiftCount: number;
  unassignedCount: number;
  totalHours: string;
  totalCost: string;
  shifts: CostedShift[];
};
export type ShiftCreationRequest = {
  userId?: string | null;
  duty?: string;
  date: string;
  startTime: string;
  /** A time before `startTime` is on the next day. */
  endTime: string;
  /** Defaults to the user's rate. */
  hourlyRate?: string | null;
  /** Confirms a `shift_overlap` refusal. */
  allowOverlap?: boolean;
  eventId: string;
  count?: number;
};
export type ShiftDetailsRequest = {
  userId?: string | null;
  duty?: string;
  date: string;
  startTime: string;
  /** A time before `startTime` is on the next day. */
  endTime: string;
  /** Defaults to the user's rate. */
  hourlyRate?: string | null;
  /** Confirms a `shift_overlap` refusal. */
  allowOverlap?: boolean;
};
export type PaginatedRosterShiftList = {
  nextCursor: string | null;
  results: RosterShift[];
};
export type RosterTotals = {
  shiftCount: number;
  unassignedCount: number;
  totalHours: string;
  totalCost: string;
};
export type StockItem = {
  id: string;
  locationId: string;
  locationName: string;
  ingredient: StockIngredient;
  /** The sum of the movements. */
  qty: string;
  value: string | null;
};
export type PaginatedStockItemList = {
  nextCursor: string | null;
  results: StockItem[];
};
export type StockCountRequest = {
  ingredientId: string;
  qty: string;
  /** Must be the ingredient's current unit.
    
    * `g` - g
    * `kg` - kg
    * `ml` - ml
    * `l` - l
    * `each` - each */
  unit: "g" | "kg" | "ml" | "l" | "each";
  locationId: string;
  note?: string;
};
export type StockTransferRequest = {
  ingredientId: string;
  qty: string;
  /** Must be the ingredient's current unit.
    
    * `g` - g
    * `kg` - kg
    * `ml` - ml
    * `l` - l
    * `each` - each */
  unit: "g" | "kg" | "ml" | "l" | "each";
  locationId: string;
  note?: string;
  targetLocationId: string;
};
export type StockRemovalRequest = {
  ingredientId: string;
  qty: string;
  /** Must be the ingredient's current unit.
    
    * `g` - g
    * `kg` - kg
    * `ml` - ml
    * `l` - l
    * `each` - each */
  unit: "g" | "kg" | "ml" | "l" | "each";
  locationId: string;
  note?: string;
};
export type StockMovement = {
  id: string;
  /** * `count` - Count
   * `waste` - Waste
   * `transfer` - Transfer
   * `delivery` - Delivery
   * `event` - Event */
  kind: "count" | "waste" | "transfer" | "delivery" | "event";
  /** Negative when stock is removed. */
  qty: string;
  note: string;
  createdAt: string;
  userName: string;
  eventTitle: string | null;
  orderNumber: string | null;
  otherLocationName: string | null;
};
export type PaginatedStockMovementList = {
  nextCursor: string | null;
  results: StockMovement[];
};
export type NewSupplyCost = {
  id: string;
  label: string;
  amount: string;
  eventId: string;
};
export type NewSupplyCostRequest = {
  label: string;
  amount: string;
  eventId: string;
};
export type PatchedSupplyCostRequest = {
  label?: string;
  amount?: string;
};
export type TaxSummary = {
  totals: BillingTotals;
  isTaxDueOnReceipt: boolean;
};
export type TeamMember = {
  id: string;
  /** * `owner` - Owner
   * `manager` - Manager
   * `crew` - Crew
   * `booker` - Booker */
  role: "owner" | "manager" | "crew" | "booker";
  name: string;
  email: string;
  phone: string;
  /** A booker's agency, employer or venue. */
  company: string;
  /** * `en` - English
   * `ar` - العربية
   * `da` - Dansk
   * `de` - Deutsch
   * `es` - Español
   * `fr` - Français
   * `hi` - हिन्दी
   * `it` - Italiano
   * `ja` - 日本語
   * `ko` - 한국어
   * `nl` - Nederlands
   * `pl` - Polski
   * `pt` - Português
   * `ru` - Русский
   * `sv` - Svenska
   * `tr` - Türkçe
   * `zh-Hans` - 简体中文 */
  locale:
    | "en"
    | "ar"
    | "da"
    | "de"
    | "es"
    | "fr"
    | "hi"
    | "it"
    | "ja"
    | "ko"
    | "nl"
    | "pl"
    | "pt"
    | "ru"
    | "sv"
    | "tr"
    | "zh-Hans";
  hourlyRate: string | null;
  /** * `active` - Active
   * `invited` - Invited
   * `deactivated` - Deactivated */
  status: "active" | "invited" | "deactivated";
  /** Whether the caller may edit or deactivate this member. */
  canManage: boolean;
};
export type PaginatedTeamMemberList = {
  nextCursor: string | null;
  results: TeamMember[];
};
export type InvitationRequest = {
  /** * `owner` - Owner
   * `manager` - Manager
   * `crew` - Crew
   * `booker` - Booker */
  role: "owner" | "manager" | "crew" | "booker";
  name: string;
  email: string;
  phone?: string;
  /** A booker's agency, employer or venue. */
  company?: string;
  /** * `en` - English
   * `ar` - العربية
   * `da` - Dansk
   * `de` - Deutsch
   * `es` - Español
   * `fr` - Français
   * `hi` - हिन्दी
   * `it` - Italiano
   * `ja` - 日本語
   * `ko` - 한국어
   * `nl` - Nederlands
   * `pl` - Polski
   * `pt` - Português
   * `ru` - Русский
   * `sv` - Svenska
   * `tr` - Türkçe
   * `zh-Hans` - 简体中文 */
  locale?:
    | "en"
    | "ar"
    | "da"
    | "de"
    | "es"
    | "fr"
    | "hi"
    | "it"
    | "ja"
    | "ko"
    | "nl"
    | "pl"
    | "pt"
    | "ru"
    | "sv"
    | "tr"
    | "zh-Hans";
  hourlyRate?: string | null;
};
export type PatchedTeamMemberRequest = {
  /** * `owner` - Owner
   * `manager` - Manager
   * `crew` - Crew
   * `booker` - Booker */
  role?: "owner" | "manager" | "crew" | "booker";
  name?: string;
  phone?: string;
  /** A booker's agency, employer or venue. */
  company?: string;
  /** * `en` - English
   * `ar` - العربية
   * `da` - Dansk
   * `de` - Deutsch
   * `es` - Español
   * `fr` - Français
   * `hi` - हिन्दी
   * `it` - Italiano
   * `ja` - 日本語
   * `ko` - 한국어
   * `nl` - Nederlands
   * `pl` - Polski
   * `pt` - Português
   * `ru` - Русский
   * `sv` - Svenska
   * `tr` - Türkçe
   * `zh-Hans` - 简体中文 */
  locale?:
    | "en"
    | "ar"
    | "da"
    | "de"
    | "es"
    | "fr"
    | "hi"
    | "it"
    | "ja"
    | "ko"
    | "nl"
    | "pl"
    | "pt"
    | "ru"
    | "sv"
    | "tr"
    | "zh-Hans";
  hourlyRate?: string | null;
};
export const {
  useGetAccountQuery,
  useUpdateAccountMutation,
  useStartAccountingAuthorizationMutation,
  useGetAccountingOverviewQuery,
  useDisconnectAccountingMutation,
  useGetAccountingMappingQuery,
  useSaveAccountingMappingMutation,
  useSelectAccountingOrganisationMutation,
  useListAccountingSyncsQuery,
  useRetryAccountingSyncMutation,
  useRetryFailedAccountingSyncsMutation,
  useStartSignInMutation,
  useSignOutMutation,
  useRefreshTokensMutation,
  useResendCodeMutation,
  useVerifyCodeMutation,
  useListBookingsQuery,
  useGetBookingQuery,
  useListPastClientNamesQuery,
  useGetBusinessQuery,
  useUpdateBusinessMutation,
  useGetBankDetailsQuery,
  useUpdateBankDetailsMutation,
  useExportBusinessDataQuery,
  useGetTaxProposalQuery,
  useListClientsQuery,
  useCreateClientMutation,
  useGetClientQuery,
  useUpdateClientMutation,
  useDeleteClientMutation,
  useMergeClientsMutation,
  useGetClientTotalsQuery,
  useListCountriesQuery,
  useListCurrenciesQuery,
  useListDeviceSessionsQuery,
  useDeleteDeviceSessionMutation,
  useGetDocumentQuery,
  useDeleteDocumentMutation,
  useUpdateDocumentNoteMutation,
  useGetDocumentPagesQuery,
  useGetPageImageQuery,
  useDownloadDocumentQuery,
  useReviseDocumentMutation,
  useSendDocumentMutation,
  useSignContractMutation,
  useListEventActivitiesQuery,
  useCreateEventChargeMutation,
  useUpdateEventChargeMutation,
  useDeleteEventChargeMutation,
  useCreateEventDishMutation,
  useUpdateEventDishMutation,
  useDeleteEventDishMutation,
  useListEventsQuery,
  useGetEventQuery,
  useUpdateEventMutation,
  useGetAllergenMatrixQuery,
  useDownloadAllergenMatrixQuery,
  useDownloadBeoQuery,
  useGetEventBillingQuery,
  useGetEventBriefingQuery,
  useCancelEventMutation,
  useGetClientLinkQuery,
  useReplaceClientLinkMutation,
  useCompleteEventMutation,
  useConfirmEventMutation,
  useListDietaryNotesQuery,
  useListEventDocumentsQuery,
  useOpenDocumentMutation,
  useImportGuestsMutation,
  useParseGuestFileMutation,
  useParseGuestTextMutation,
  useSendGuestInvitationsMutation,
  useSendGuestRemindersMutation,
  useGetGuestSummaryQuery,
  useOpenInvoiceMutation,
  useRequestPaymentMutation,
  useWithdrawPaymentRequestMutation,
  useRecordPaymentMutation,
  useGetEventPricingQuery,
  useGetEventProfitQuery,
  useGetEventRosterQuery,
  useGetRsvpLinkQuery,
  useReplaceRsvpLinkMutation,
  useDownloadRunSheetQuery,
  useAddRunSheetStarterItemsMutation,
  useSettleCancellationMutation,
  usePreviewSettlementQuery,
  useListEventBriefingsQuery,
  useListCalendarDaysQuery,
  useGetUpcomingTotalsQuery,
  useListGuestsQuery,
  useCreateGuestMutation,
  useUpdateGuestMutation,
  useDeleteGuestMutation,
  useInviteGuestMutation,
  useGetGuestLinkQuery,
  useReplaceGuestLinkMutation,
  useListIngredientsQuery,
  useCreateIngredientMutation,
  useGetIngredientQuery,
  useUpdateIngredientMutation,
  useDeleteIngredientMutation,
  useDuplicateIngredientMutation,
  useListInvoicesQuery,
  useGetInvoiceQuery,
  useDeleteInvoiceMutation,
  useListInvoiceSyncsQuery,
  useUpdateInvoiceBuyerMutation,
  useCreateCreditNoteMutation,
  useSendInvoiceReminderMutation,
  useDownloadInvoiceUblQuery,
  useGetReceivablesQuery,
  useListLeadsQuery,
  useCreateLeadMutation,
  useUpdateLeadMutation,
  useDeleteLeadMutation,
  useGetPipelineSummaryQuery,
  useGetLibrarySummaryQuery,
  useListLocationsQuery,
  useCreateLocationMutation,
  useUpdateLocationMutation,
  useDeleteLocationMutation,
  useBuildPurchaseOrdersMutation,
  useGetShortfallsQuery,
  useGetStockSummaryQuery,
  useUploadMediaMutation,
  useDownloadMediaQuery,
  useListNotificationsQuery,
  useMarkNotificationReadMutation,
  useMarkAllNotificationsReadMutation,
  useGetUnreadNotificationsQuery,
  useListOpenEventsQuery,
  useGetOrderLinkQuery,
  useListPackagesQuery,
  useCreatePackageMutation,
  useGetPackageQuery,
  useUpdatePackageMutation,
  useDeletePackageMutation,
  useDuplicatePackageMutation,
  usePreviewPackageCostQuery,
  useRefundPaymentMutation,
  useEmailPrepSheetMutation,
  useDownloadPrepSheetQuery,
  useListPrepTasksQuery,
  useUpdatePrepTaskMutation,
  useSetPrepTaskDurationMutation,
  useGetScaledRecipeQuery,
  useListPlannedRecipesQuery,
  useListScaledRecipesQuery,
  useApplyPriceListMutation,
  useExportPriceListQuery,
  useReviewPriceListMutation,
  useListPurchaseOrdersQuery,
  useCreatePurchaseOrderMutation,
  useGetPurchaseOrderQuery,
  useUpdatePurchaseOrderMutation,
  useDeletePurchaseOrderMutation,
  useDownloadPurchaseOrderQuery,
  useReceivePurchaseOrderMutation,
  useSendPurchaseOrderMutation,
  usePreviewAnswersQuery,
  useListPackageOffersQuery,
  usePreviewRequestTotalQuery,
  useListRecipesQuery,
  useCreateRecipeMutation,
  useGetRecipeQuery,
  useUpdateRecipeMutation,
  useDeleteRecipeMutation,
  useDuplicateRecipeMutation,
  usePreviewRecipeCostQuery,
  useCreateImportedRecipeMutation,
  useImportRecipePhotoMutation,
  useImportRecipeTextMutation,
  useImportRecipeUrlMutation,
  useGetProfitReportQuery,
  useListQuoteRequestsQuery,
  useCreateQuoteRequestMutation,
  useGetQuoteRequestQuery,
  useUpdateQuoteRequestMutation,
  useApproveRequestMutation,
  useDeclineRequestMutation,
  useGetRequestOverviewQuery,
  useGetSetupProgressQuery,
  useCreateRunSheetItemMutation,
  useUpdateRunSheetItemMutation,
  useDeleteRunSheetItemMutation,
  useListShiftsQuery,
  useCreateShiftMutation,
  useUpdateShiftMutation,
  useDeleteShiftMutation,
  useListRosterShiftsQuery,
  useGetRosterTotalsQuery,
  useListStockItemsQuery,
  useGetStockItemQuery,
  useRecordStockCountMutation,
  useRecordStockTransferMutation,
  useRecordStockWasteMutation,
  useListStockMovementsQuery,
  useCreateSupplyCostMutation,
  useUpdateSupplyCostMutation,
  useDeleteSupplyCostMutation,
  useGetTaxSummaryQuery,
  useDownloadTaxSummaryQuery,
  useListTeamMembersQuery,
  useInviteTeamMemberMutation,
  useUpdateTeamMemberMutation,
  useDeactivateTeamMemberMutation,
  useResendInvitationMutation,
  useCancelInvitationMutation,
  useReactivateTeamMemberMutation,
  useListTimeZonesQuery,
} = injectedRtkApi;
