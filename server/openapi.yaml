openapi: 3.0.3
info:
  title: Tureen API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: getAccount
      tags:
      - account
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateAccount
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /accounting/authorizations:
    post:
      operationId: startAccountingAuthorization
      tags:
      - accounting
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountingAuthorizationRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountingAuthorization'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /accounting/connection:
    get:
      operationId: getAccountingOverview
      tags:
      - accounting
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountingOverview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: disconnectAccounting
      tags:
      - accounting
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /accounting/mapping:
    get:
      operationId: getAccountingMapping
      description: Return the provider's current accounts and tax codes, with the
        saved or suggested mapping.
      tags:
      - accounting
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountingMappingForm'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: saveAccountingMapping
      description: Save the mapping, and queue every record from the start date that
        has not synced.
      tags:
      - accounting
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountingMappingRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /accounting/organisation:
    put:
      operationId: selectAccountingOrganisation
      tags:
      - accounting
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountingOrganisationRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /accounting/syncs:
    get:
      operationId: listAccountingSyncs
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 0c3c598141e500b1
          enum:
          - failed
          - queued
          - synced
        description: |-
          * `queued` - Queued
          * `synced` - Synced
          * `failed` - Failed
      tags:
      - accounting
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAccountingSyncList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /accounting/syncs/{id}/retry:
    post:
      operationId: retryAccountingSync
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - accounting
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /accounting/syncs/retry:
    post:
      operationId: retryFailedAccountingSyncs
      tags:
      - accounting
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/login:
    post:
      operationId: startSignIn
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CredentialsRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Challenge'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/logout:
    post:
      operationId: signOut
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/refresh:
    post:
      operationId: refreshTokens
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/resend:
    post:
      operationId: resendCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChallengeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Challenge'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/verify:
    post:
      operationId: verifyCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /bookings:
    get:
      operationId: listBookings
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - bookings
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBookingSummaryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /bookings/{id}:
    get:
      operationId: getBooking
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /bookings/client-names:
    get:
      operationId: listPastClientNames
      tags:
      - bookings
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  type: string
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /business:
    get:
      operationId: getBusiness
      tags:
      - business
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Business'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateBusiness
      tags:
      - business
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedBusinessRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Business'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /business/bank-details:
    get:
      operationId: getBankDetails
      tags:
      - business
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankDetails'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateBankDetails
      tags:
      - business
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedBankDetailsRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankDetails'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /business/export:
    get:
      operationId: exportBusinessData
      tags:
      - business
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /business/tax-proposal:
    get:
      operationId: getTaxProposal
      description: The settings that sign-up proposes for the business's country.
      tags:
      - business
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaxProposal'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /clients:
    get:
      operationId: listClients
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - clients
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedClientSummaryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createClient
      tags:
      - clients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Client'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /clients/{id}:
    get:
      operationId: getClient
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clients
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Client'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateClient
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedClientRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Client'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteClient
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clients
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /clients/{id}/merge:
    post:
      operationId: mergeClients
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientMergeRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Client'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /clients/{id}/totals:
    get:
      operationId: getClientTotals
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clients
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientTotals'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /countries:
    get:
      operationId: listCountries
      tags:
      - countries
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RegionOption'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /currencies:
    get:
      operationId: listCurrencies
      tags:
      - currencies
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RegionOption'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /devices:
    get:
      operationId: listDeviceSessions
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - devices
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDeviceSessionList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /devices/{id}:
    delete:
      operationId: deleteDeviceSession
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /documents/{id}:
    get:
      operationId: getDocument
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteDocument
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /documents/{id}/note:
    put:
      operationId: updateDocumentNote
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentNoteRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /documents/{id}/pages:
    get:
      operationId: getDocumentPages
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentPages'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /documents/{id}/pages/{index}:
    get:
      operationId: getPageImage
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: index
        schema:
          type: integer
        required: true
      tags:
      - documents
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            image/png:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /documents/{id}/pdf:
    get:
      operationId: downloadDocument
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /documents/{id}/revise:
    post:
      operationId: reviseDocument
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /documents/{id}/send:
    post:
      operationId: sendDocument
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentSendRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /documents/{id}/sign:
    post:
      operationId: signContract
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InPersonSignatureRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /event-activities:
    get:
      operationId: listEventActivities
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - event-activities
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEventActivityList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /event-charges:
    post:
      operationId: createEventCharge
      tags:
      - event-charges
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewEventChargeRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewEventCharge'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /event-charges/{id}:
    patch:
      operationId: updateEventCharge
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - event-charges
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedEventChargeRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventCharge'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteEventCharge
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - event-charges
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /event-dishes:
    post:
      operationId: createEventDish
      tags:
      - event-dishes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewEventDishRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewEventDish'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /event-dishes/{id}:
    patch:
      operationId: updateEventDish
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - event-dishes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedEventDishRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventDish'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteEventDish
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - event-dishes
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events:
    get:
      operationId: listEvents
      description: Crew get no `revenue`.
      parameters:
      - in: query
        name: clientId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: dateFrom
        schema:
          type: string
          format: date
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
      - in: query
        name: isCancelled
        schema:
          type: boolean
      - in: query
        name: isNewestFirst
        schema:
          type: boolean
          default: false
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 1b15825e11ecc283
          enum:
          - cancelled
          - completed
          - confirmed
          - contracted
          - draft
          - quoted
        description: |-
          * `draft` - Draft
          * `quoted` - Quoted
          * `contracted` - Contracted
          * `confirmed` - Confirmed
          * `completed` - Completed
          * `cancelled` - Cancelled
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEventSummaryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}:
    get:
      operationId: getEvent
      description: 'Crew get only the fields from `id` to `dishes`: no money, internal
        notes or contact details.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateEvent
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedEventChangesRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventOutline'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/allergen-matrix:
    get:
      operationId: getAllergenMatrix
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AllergenMatrix'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/allergen-matrix/pdf:
    get:
      operationId: downloadAllergenMatrix
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/beo/pdf:
    get:
      operationId: downloadBeo
      description: The banquet event order from current data, in the caller's language.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/billing:
    get:
      operationId: getEventBilling
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventBilling'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/briefing:
    get:
      operationId: getEventBriefing
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventBriefing'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/cancel:
    post:
      operationId: cancelEvent
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventCancellationRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventOutline'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/client-link:
    get:
      operationId: getClientLink
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientLink'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: replaceClientLink
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientLink'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/complete:
    post:
      operationId: completeEvent
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventOutline'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/confirm:
    post:
      operationId: confirmEvent
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventOutline'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/dietary-notes:
    get:
      operationId: listDietaryNotes
      description: List every note, matched or not, most urgent first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          default: '0'
          pattern: ^[0-9]{1,5}$
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: pageSize
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DietaryNotePage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/documents:
    get:
      operationId: listEventDocuments
      description: Returns the newest version of each kind first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DocumentSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: openDocument
      description: Returns the newest version of the kind, or a new draft if there
        is none.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentKindRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/guest-import:
    post:
      operationId: importGuests
      description: Save the reviewed rows, all or none.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuestImportRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuestCount'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/guest-import/file:
    post:
      operationId: parseGuestFile
      description: Read a CSV or XLSX file for review. Nothing is saved.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/GuestFileRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuestListReview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/guest-import/text:
    post:
      operationId: parseGuestText
      description: Read a pasted list for review. Nothing is saved.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuestTextRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuestListReview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/guest-invitations:
    post:
      operationId: sendGuestInvitations
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuestCount'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/guest-reminders:
    post:
      operationId: sendGuestReminders
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuestCount'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/guest-summary:
    get:
      operationId: getGuestSummary
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuestSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/invoices:
    post:
      operationId: openInvoice
      description: Return the event's current invoice of this kind, or a new draft.
        Sending its document issues it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvoiceOpeningRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoiceDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/payment-requests:
    post:
      operationId: requestPayment
      description: Email the client a request for the deposit or the balance. A deposit
        needs a signed contract.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentKindRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: withdrawPaymentRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/payments:
    post:
      operationId: recordPayment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentReceiptRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/pricing:
    get:
      operationId: getEventPricing
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventPricing'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/profit:
    get:
      operationId: getEventProfit
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventProfit'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/roster:
    get:
      operationId: getEventRoster
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventRoster'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/rsvp-link:
    get:
      operationId: getRsvpLink
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RsvpLink'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/rsvp-link/replace:
    post:
      operationId: replaceRsvpLink
      description: Revoke the shared link. Personal links keep working.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RsvpLink'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/run-sheet/pdf:
    get:
      operationId: downloadRunSheet
      description: The run sheet from current data, in the caller's language.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/run-sheet/starter-items:
    post:
      operationId: addRunSheetStarterItems
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/settlement:
    post:
      operationId: settleCancellation
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SettlementOrderRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Settlement'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/{id}/settlement-preview:
    post:
      operationId: previewSettlement
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SettlementTermsRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Settlement'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/briefings:
    get:
      operationId: listEventBriefings
      description: The events that are served, prepared for or worked by the caller
        in the next seven days.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEventBriefingList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/calendar:
    get:
      operationId: listCalendarDays
      parameters:
      - in: query
        name: dateFrom
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CalendarDay'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /events/upcoming-totals:
    get:
      operationId: getUpcomingTotals
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UpcomingTotals'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /guests:
    get:
      operationId: listGuests
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: eventId
        schema:
          type: string
          format: uuid
      - in: query
        name: hasMeal
        schema:
          type: boolean
      - in: query
        name: hasNote
        schema:
          type: boolean
      - in: query
        name: mealRecipeId
        schema:
          type: string
          format: uuid
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: rsvp
        schema:
          type: string
          x-spec-enum-id: b410706eaf1ad3d3
          enum:
          - invited
          - 'no'
          - 'yes'
        description: |-
          * `invited` - Invited
          * `yes` - Yes
          * `no` - No
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - guests
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedGuestList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createGuest
      tags:
      - guests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewGuestRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Guest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /guests/{id}:
    patch:
      operationId: updateGuest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - guests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedGuestDetailsRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Guest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteGuest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - guests
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /guests/{id}/invitation:
    post:
      operationId: inviteGuest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - guests
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuestCount'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /guests/{id}/link:
    get:
      operationId: getGuestLink
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - guests
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuestLink'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /guests/{id}/link/replace:
    post:
      operationId: replaceGuestLink
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - guests
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuestLink'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ingredients:
    get:
      operationId: listIngredients
      parameters:
      - in: query
        name: allergen
        schema:
          type: string
          enum:
          - celery
          - egg
          - fish
          - gluten
          - lupin
          - milk
          - mollusc
          - mustard
          - peanut
          - sesame
          - shellfish
          - soy
          - sulphite
          - tree_nut
          - wheat
        description: |-
          * `milk` - Milk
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
          * `sulphite` - Sulphites
      - in: query
        name: allergensVerified
        schema:
          type: boolean
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: hasPrice
        schema:
          type: boolean
      - in: query
        name: isArchived
        schema:
          type: boolean
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: supplier
        schema:
          type: string
      tags:
      - ingredients
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedIngredientList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createIngredient
      tags:
      - ingredients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IngredientRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ingredient'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ingredients/{id}:
    get:
      operationId: getIngredient
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ingredients
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ingredient'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateIngredient
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ingredients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedIngredientRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ingredient'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteIngredient
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ingredients
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ingredients/{id}/duplicate:
    post:
      operationId: duplicateIngredient
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ingredients
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ingredient'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices:
    get:
      operationId: listInvoices
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          enum:
          - outstanding
          - overdue
          - paid
        description: |-
          * `outstanding` - Outstanding
          * `overdue` - Overdue
          * `paid` - Paid
      tags:
      - invoices
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInvoiceSummaryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices/{id}:
    get:
      operationId: getInvoice
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoiceDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteInvoice
      description: Delete a draft. An issued invoice is never deleted.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices/{id}/accounting-syncs:
    get:
      operationId: listInvoiceSyncs
      description: Return the invoice's row, and the failed rows of its event and
        client.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AccountingSync'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices/{id}/buyer:
    patch:
      operationId: updateInvoiceBuyer
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedInvoiceBuyerUpdateRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoiceDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices/{id}/credit-notes:
    post:
      operationId: createCreditNote
      description: Draft a credit note. Sending its document issues it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreditNoteRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoiceDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices/{id}/reminders:
    post:
      operationId: sendInvoiceReminder
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoiceDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices/{id}/ubl:
    get:
      operationId: downloadInvoiceUbl
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/xml:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices/receivables:
    get:
      operationId: getReceivables
      tags:
      - invoices
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Receivables'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /leads:
    get:
      operationId: listLeads
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: stage
        schema:
          type: string
          x-spec-enum-id: 9cfa5d00eee6f450
          enum:
          - contacted
          - lost
          - new
          - quoted
          - won
        description: |-
          * `new` - New
          * `contacted` - Contacted
          * `quoted` - Quoted
          * `won` - Won
          * `lost` - Lost
      tags:
      - leads
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLeadList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createLead
      tags:
      - leads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LeadRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lead'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /leads/{id}:
    patch:
      operationId: updateLead
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedLeadRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lead'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteLead
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leads
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /leads/summary:
    get:
      operationId: getPipelineSummary
      tags:
      - leads
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PipelineSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /library-summary:
    get:
      operationId: getLibrarySummary
      tags:
      - library-summary
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LibrarySummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /locations:
    get:
      operationId: listLocations
      tags:
      - locations
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Location'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createLocation
      tags:
      - locations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LocationRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Location'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /locations/{id}:
    put:
      operationId: updateLocation
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - locations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LocationRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Location'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteLocation
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - locations
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /locations/{id}/build-orders:
    post:
      operationId: buildPurchaseOrders
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - locations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventSelectionRequest'
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /locations/{id}/shortfalls:
    get:
      operationId: getShortfalls
      description: Without `eventIds`, covers the contracted and confirmed events
        whose prep starts before today + 7 days.
      parameters:
      - in: query
        name: eventIds
        schema:
          type: array
          items:
            type: string
            format: uuid
        explode: false
        style: form
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - locations
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShortfallReport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /locations/{id}/stock-summary:
    get:
      operationId: getStockSummary
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - locations
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /media:
    post:
      operationId: uploadMedia
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/MediaUploadRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MediaFile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /media/{id}:
    get:
      operationId: downloadMedia
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications:
    get:
      operationId: listNotifications
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - notifications
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      tags:
      - notifications
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications/unread:
    get:
      operationId: getUnreadNotifications
      tags:
      - notifications
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadNotifications'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /open-events:
    get:
      operationId: listOpenEvents
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: locationId
        schema:
          type: string
          format: uuid
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - open-events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOpenEventList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /order-link:
    get:
      operationId: getOrderLink
      tags:
      - order-link
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderLink'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /packages:
    get:
      operationId: listPackages
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: isArchived
        schema:
          type: boolean
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: published
        schema:
          type: boolean
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - packages
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPackageSummaryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createPackage
      tags:
      - packages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PackageInputRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Package'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /packages/{id}:
    get:
      operationId: getPackage
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packages
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Package'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updatePackage
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPackageInputRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Package'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deletePackage
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packages
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /packages/{id}/duplicate:
    post:
      operationId: duplicatePackage
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packages
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Package'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /packages/cost-preview:
    post:
      operationId: previewPackageCost
      tags:
      - packages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PackageCostInputRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PackageCostPreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payments/{id}/refunds:
    post:
      operationId: refundPayment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefundRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refund'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /prep-sheet/email:
    post:
      operationId: emailPrepSheet
      description: Queue an email to each user with the prep sheet of the next seven
        days and its calendar file.
      tags:
      - prep-sheet
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PrepSheetEmailRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /prep-sheet/pdf:
    get:
      operationId: downloadPrepSheet
      tags:
      - prep-sheet
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /prep-tasks:
    get:
      operationId: listPrepTasks
      description: The tasks of the next seven days and the overdue ones, by start
        time.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - prep-tasks
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPrepTaskList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /prep-tasks/{id}:
    put:
      operationId: updatePrepTask
      description: Tick or untick a task. The last write wins.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - prep-tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PrepTaskTickRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrepTask'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /prep-tasks/{id}/duration:
    put:
      operationId: setPrepTaskDuration
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - prep-tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PrepTaskDurationRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrepTask'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /prep-tasks/{id}/recipe:
    get:
      operationId: getScaledRecipe
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - prep-tasks
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScaledRecipe'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /prep-tasks/library-recipes:
    get:
      operationId: listPlannedRecipes
      description: The costed library recipes of the listed tasks, for offline use.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - prep-tasks
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRecipeList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /prep-tasks/recipes:
    get:
      operationId: listScaledRecipes
      description: The recipe of every listed task, by service time, for offline use.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - prep-tasks
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedScaledRecipeList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /price-list/apply:
    post:
      operationId: applyPriceList
      parameters:
      - in: query
        name: decimalSeparator
        schema:
          enum:
          - .
          - ','
          type: string
          x-spec-enum-id: c9fd0364d1878ff7
          minLength: 1
        description: |-
          * `.` - .
          * `,` - ,
      - in: query
        name: defaultSupplier
        schema:
          type: string
          default: ''
          maxLength: 200
      - in: query
        name: nameColumn
        schema:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
      - in: query
        name: packCountColumn
        schema:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
      - in: query
        name: packPriceColumn
        schema:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
      - in: query
        name: packSizeColumn
        schema:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
      - in: query
        name: skipNew
        schema:
          type: boolean
          default: false
      - in: query
        name: skipRejected
        schema:
          type: boolean
          default: false
        description: Otherwise one rejected row refuses the file.
      - in: query
        name: supplierColumn
        schema:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
      - in: query
        name: unitColumn
        schema:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
      - in: query
        name: unitCostColumn
        schema:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
      tags:
      - price-list
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PriceListFileRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceListCounts'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /price-list/export:
    get:
      operationId: exportPriceList
      tags:
      - price-list
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /price-list/review:
    post:
      operationId: reviewPriceList
      parameters:
      - in: query
        name: decimalSeparator
        schema:
          enum:
          - .
          - ','
          type: string
          x-spec-enum-id: c9fd0364d1878ff7
          minLength: 1
        description: |-
          * `.` - .
          * `,` - ,
      - in: query
        name: defaultSupplier
        schema:
          type: string
          default: ''
          maxLength: 200
      - in: query
        name: nameColumn
        schema:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
      - in: query
        name: packCountColumn
        schema:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
      - in: query
        name: packPriceColumn
        schema:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
      - in: query
        name: packSizeColumn
        schema:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
      - in: query
        name: skipNew
        schema:
          type: boolean
          default: false
      - in: query
        name: supplierColumn
        schema:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
      - in: query
        name: unitColumn
        schema:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
      - in: query
        name: unitCostColumn
        schema:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
      tags:
      - price-list
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PriceListFileRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceListReview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /purchase-orders:
    get:
      operationId: listPurchaseOrders
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: locationId
        schema:
          type: string
          format: uuid
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 3d440a9c84ec2248
          enum:
          - draft
          - received
          - sent
        description: |-
          * `draft` - Draft
          * `sent` - Sent
          * `received` - Received
      tags:
      - purchase-orders
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPurchaseOrderSummaryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createPurchaseOrder
      tags:
      - purchase-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseOrderCreationRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PurchaseOrder'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /purchase-orders/{id}:
    get:
      operationId: getPurchaseOrder
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - purchase-orders
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PurchaseOrder'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: updatePurchaseOrder
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - purchase-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseOrderChangesRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PurchaseOrder'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deletePurchaseOrder
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - purchase-orders
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /purchase-orders/{id}/pdf:
    get:
      operationId: downloadPurchaseOrder
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - purchase-orders
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /purchase-orders/{id}/receive:
    post:
      operationId: receivePurchaseOrder
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - purchase-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseOrderReceiptRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PurchaseOrder'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /purchase-orders/{id}/send:
    post:
      operationId: sendPurchaseOrder
      description: Queues the email. The order stays a draft until the SMTP server
        accepts it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - purchase-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseOrderSendRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PurchaseOrder'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /questionnaire/answers-preview:
    post:
      operationId: previewAnswers
      tags:
      - questionnaire
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PrefillSourceRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Prefill'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /questionnaire/packages:
    get:
      operationId: listPackageOffers
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - questionnaire
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPackageOfferList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /questionnaire/total-preview:
    post:
      operationId: previewRequestTotal
      tags:
      - questionnaire
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PriceQueryRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceTotals'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recipes:
    get:
      operationId: listRecipes
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: isArchived
        schema:
          type: boolean
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: station
        schema:
          type: string
          x-spec-enum-id: 7c503863dc55db67
          enum:
          - bakery
          - butchery
          - cold
          - hot
          - other
          - pastry
        description: |-
          * `cold` - Cold
          * `hot` - Hot
          * `pastry` - Pastry
          * `bakery` - Bakery
          * `butchery` - Butchery
          * `other` - Other
      tags:
      - recipes
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRecipeSummaryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createRecipe
      tags:
      - recipes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecipeInputRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recipe'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recipes/{id}:
    get:
      operationId: getRecipe
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recipes
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recipe'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateRecipe
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recipes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRecipeInputRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recipe'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteRecipe
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recipes
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recipes/{id}/duplicate:
    post:
      operationId: duplicateRecipe
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recipes
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recipe'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recipes/cost-preview:
    post:
      operationId: previewRecipeCost
      tags:
      - recipes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecipeCostInputRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecipeCost'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recipes/import:
    post:
      operationId: createImportedRecipe
      tags:
      - recipes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewedRecipeRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recipe'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recipes/import-photo:
    post:
      operationId: importRecipePhoto
      tags:
      - recipes
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/RecipePhotoRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecipeDraft'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recipes/import-text:
    post:
      operationId: importRecipeText
      tags:
      - recipes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecipeTextRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecipeDraft'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recipes/import-url:
    post:
      operationId: importRecipeUrl
      tags:
      - recipes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecipeUrlRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecipeDraft'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reports/profit:
    get:
      operationId: getProfitReport
      parameters:
      - in: query
        name: isCompletedOnly
        schema:
          type: boolean
          default: false
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: Any date in the first of twelve months.
        required: true
      tags:
      - reports
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfitReport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /requests:
    get:
      operationId: listQuoteRequests
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 32b32004057a651c
          enum:
          - approved
          - declined
          - pending
        description: |-
          * `pending` - Pending
          * `approved` - Approved
          * `declined` - Declined
      tags:
      - requests
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedQuoteRequestSummaryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createQuoteRequest
      tags:
      - requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuestionnaireSubmissionRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RequestReceipt'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /requests/{id}:
    get:
      operationId: getQuoteRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuoteRequestDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateQuoteRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAnswerChangesRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RequestReceipt'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /requests/{id}/approve:
    post:
      operationId: approveRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApprovalRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApprovalResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /requests/{id}/decline:
    post:
      operationId: declineRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeclineRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RequestReceipt'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /requests/overview:
    get:
      operationId: getRequestOverview
      tags:
      - requests
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RequestOverview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /requests/setup-progress:
    get:
      operationId: getSetupProgress
      tags:
      - requests
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SetupProgress'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /run-sheet-items:
    post:
      operationId: createRunSheetItem
      tags:
      - run-sheet-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewRunSheetItemRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RunSheetItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /run-sheet-items/{id}:
    patch:
      operationId: updateRunSheetItem
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - run-sheet-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRunSheetItemRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RunSheetItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteRunSheetItem
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - run-sheet-items
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /shifts:
    get:
      operationId: listShifts
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: eventId
        schema:
          type: string
          format: uuid
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - shifts
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedShiftList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createShift
      description: Create `count` equal shifts and return them.
      tags:
      - shifts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShiftCreationRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Roster'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /shifts/{id}:
    put:
      operationId: updateShift
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shifts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShiftDetailsRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CostedShift'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteShift
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shifts
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /shifts/roster:
    get:
      operationId: listRosterShifts
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: The first of seven days. Defaults to today.
      tags:
      - shifts
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRosterShiftList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /shifts/roster-totals:
    get:
      operationId: getRosterTotals
      parameters:
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: The first of seven days. Defaults to today.
      tags:
      - shifts
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RosterTotals'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /stock-items:
    get:
      operationId: listStockItems
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: locationId
        schema:
          type: string
          format: uuid
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - stock-items
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStockItemList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /stock-items/{id}:
    get:
      operationId: getStockItem
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stock-items
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /stock-items/count:
    post:
      operationId: recordStockCount
      tags:
      - stock-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StockCountRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /stock-items/transfer:
    post:
      operationId: recordStockTransfer
      tags:
      - stock-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StockTransferRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /stock-items/waste:
    post:
      operationId: recordStockWaste
      tags:
      - stock-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StockRemovalRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /stock-movements:
    get:
      operationId: listStockMovements
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: itemId
        schema:
          type: string
          format: uuid
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - stock-movements
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStockMovementList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /supply-costs:
    post:
      operationId: createSupplyCost
      tags:
      - supply-costs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSupplyCostRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewSupplyCost'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /supply-costs/{id}:
    patch:
      operationId: updateSupplyCost
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - supply-costs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSupplyCostRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupplyCost'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteSupplyCost
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - supply-costs
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /tax-summary:
    get:
      operationId: getTaxSummary
      parameters:
      - in: query
        name: dateFrom
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
        required: true
      tags:
      - tax-summary
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaxSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /tax-summary/csv:
    get:
      operationId: downloadTaxSummary
      parameters:
      - in: query
        name: dateFrom
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
        required: true
      tags:
      - tax-summary
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /team-members:
    get:
      operationId: listTeamMembers
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: isActive
        schema:
          type: boolean
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: role
        schema:
          type: array
          items:
            type: string
            x-spec-enum-id: 15cd7f8af325d287
            enum:
            - booker
            - crew
            - manager
            - owner
        description: |-
          Multiple values may be separated by commas.

          * `owner` - Owner
          * `manager` - Manager
          * `crew` - Crew
          * `booker` - Booker
        explode: false
        style: form
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - team-members
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTeamMemberList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: inviteTeamMember
      tags:
      - team-members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TeamMember'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /team-members/{id}:
    patch:
      operationId: updateTeamMember
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - team-members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTeamMemberRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TeamMember'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /team-members/{id}/deactivate:
    post:
      operationId: deactivateTeamMember
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - team-members
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TeamMember'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /team-members/{id}/invitation:
    post:
      operationId: resendInvitation
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - team-members
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: cancelInvitation
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - team-members
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /team-members/{id}/reactivate:
    post:
      operationId: reactivateTeamMember
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - team-members
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TeamMember'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /time-zones:
    get:
      operationId: listTimeZones
      tags:
      - time-zones
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RegionOption'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
        role:
          enum:
          - owner
          - manager
          - crew
          - booker
          type: string
          description: |-
            * `owner` - Owner
            * `manager` - Manager
            * `crew` - Crew
            * `booker` - Booker
          x-spec-enum-id: 15cd7f8af325d287
        name:
          type: string
          maxLength: 200
        email:
          type: string
          format: email
        phone:
          type: string
          maxLength: 40
        company:
          type: string
          description: A booker's agency, employer or venue.
          maxLength: 200
        locale:
          enum:
          - en
          - ar
          - da
          - de
          - es
          - fr
          - hi
          - it
          - ja
          - ko
          - nl
          - pl
          - pt
          - ru
          - sv
          - tr
          - zh-Hans
          type: string
          description: |-
            * `en` - English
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
            * `zh-Hans` - 简体中文
          x-spec-enum-id: 24ac4d4b16c63906
        business:
          allOf:
          - $ref: '#/components/schemas/BusinessSummary'
      required:
      - business
      - company
      - email
      - id
      - locale
      - name
      - phone
      - role
    AccountingAuthorization:
      type: object
      properties:
        url:
          type: string
          format: uri
      required:
      - url
    AccountingAuthorizationRequest:
      type: object
      properties:
        provider:
          enum:
          - quickbooks
          - xero
          type: string
          description: |-
            * `quickbooks` - quickbooks
            * `xero` - xero
          x-spec-enum-id: d836e68a0bb6f5ad
          writeOnly: true
      required:
      - provider
    AccountingConnection:
      type: object
      properties:
        id:
          type: string
          format: uuid
        provider:
          enum:
          - quickbooks
          - xero
          type: string
          description: |-
            * `quickbooks` - quickbooks
            * `xero` - xero
          x-spec-enum-id: d836e68a0bb6f5ad
        providerName:
          type: string
        status:
          enum:
          - needs_organisation
          - needs_mapping
          - needs_reconnect
          - active
          type: string
          description: |-
            * `needs_organisation` - Needs Organisation
            * `needs_mapping` - Needs Mapping
            * `needs_reconnect` - Needs Reconnect
            * `active` - Active
          x-spec-enum-id: 6f55971749a18ece
        organisationId:
          type: string
          nullable: true
        organisationName:
          type: string
          nullable: true
        organisationOptions:
          type: array
          items:
            $ref: '#/components/schemas/AccountingOption'
        startDate:
          type: string
          format: date
          nullable: true
        nextAttemptAt:
          type: string
          format: date-time
          nullable: true
      required:
      - id
      - nextAttemptAt
      - organisationId
      - organisationName
      - organisationOptions
      - provider
      - providerName
      - startDate
      - status
    AccountingMapping:
      type: object
      properties:
        startDate:
          type: string
          format: date
        revenueAccountId:
          type: string
          maxLength: 100
        paymentAccountId:
          type: string
          maxLength: 100
        taxMappings:
          type: array
          items:
            $ref: '#/components/schemas/AccountingTaxMapping'
      required:
      - paymentAccountId
      - revenueAccountId
      - startDate
      - taxMappings
    AccountingMappingForm:
      type: object
      properties:
        provider:
          enum:
          - quickbooks
          - xero
          type: string
          description: |-
            * `quickbooks` - quickbooks
            * `xero` - xero
          x-spec-enum-id: d836e68a0bb6f5ad
        providerName:
          type: string
        organisationName:
          type: string
        revenueAccounts:
          type: array
          items:
            $ref: '#/components/schemas/AccountingOption'
        paymentAccounts:
          type: array
          items:
            $ref: '#/components/schemas/AccountingOption'
        taxCodes:
          type: array
          items:
            $ref: '#/components/schemas/AccountingTaxCode'
        mapping:
          $ref: '#/components/schemas/AccountingMapping'
      required:
      - mapping
      - organisationName
      - paymentAccounts
      - provider
      - providerName
      - revenueAccounts
      - taxCodes
    AccountingMappingRequest:
      type: object
      properties:
        startDate:
          type: string
          format: date
        revenueAccountId:
          type: string
          maxLength: 100
        paymentAccountId:
          type: string
          maxLength: 100
        taxMappings:
          type: array
          items:
            $ref: '#/components/schemas/AccountingTaxMappingRequest'
      required:
      - paymentAccountId
      - revenueAccountId
      - startDate
      - taxMappings
    AccountingOption:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
      required:
      - id
      - name
    AccountingOrganisationRequest:
      type: object
      properties:
        organisationId:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - organisationId
    AccountingOverview:
      type: object
      properties:
        providers:
          type: array
          items:
            $ref: '#/components/schemas/AccountingProvider'
        connection:
          allOf:
          - $ref: '#/components/schemas/AccountingConnection'
          nullable: true
        counts:
          $ref: '#/components/schemas/AccountingSyncCounts'
      required:
      - connection
      - counts
      - providers
    AccountingProvider:
      type: object
      properties:
        id:
          enum:
          - quickbooks
          - xero
          type: string
          description: |-
            * `quickbooks` - quickbooks
            * `xero` - xero
          x-spec-enum-id: d836e68a0bb6f5ad
        name:
          type: string
        isConfigured:
          type: boolean
      required:
      - id
      - isConfigured
      - name
    AccountingSync:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        provider:
          enum:
          - quickbooks
          - xero
          type: string
          description: |-
            * `quickbooks` - quickbooks
            * `xero` - xero
          x-spec-enum-id: d836e68a0bb6f5ad
        providerName:
          type: string
        kind:
          enum:
          - contact
          - invoice
          - credit_note
          - payment
          - refund
          type: string
          description: |-
            * `contact` - Contact
            * `invoice` - Invoice
            * `credit_note` - Credit Note
            * `payment` - Payment
            * `refund` - Refund
          x-spec-enum-id: c2f10a9ec73f3c54
        status:
          enum:
          - queued
          - synced
          - failed
          type: string
          description: |-
            * `queued` - Queued
            * `synced` - Synced
            * `failed` - Failed
          x-spec-enum-id: 0c3c598141e500b1
        error:
          type: string
          nullable: true
        clientName:
          type: string
        eventId:
          type: string
          format: uuid
          nullable: true
        invoiceId:
          type: string
          format: uuid
          nullable: true
        documentId:
          type: string
          format: uuid
          nullable: true
        number:
          type: string
          nullable: true
        date:
          type: string
          format: date
          nullable: true
        amount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        syncedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - amount
      - clientName
      - date
      - documentId
      - error
      - eventId
      - id
      - invoiceId
      - kind
      - number
      - provider
      - providerName
      - status
      - syncedAt
    AccountingSyncCounts:
      type: object
      properties:
        queued:
          type: integer
        synced:
          type: integer
        failed:
          type: integer
      required:
      - failed
      - queued
      - synced
    AccountingTaxCode:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        rate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - id
      - name
      - rate
    AccountingTaxMapping:
      type: object
      properties:
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        taxCodeId:
          type: string
          maxLength: 100
      required:
      - taxCodeId
      - taxRate
    AccountingTaxMappingRequest:
      type: object
      properties:
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        taxCodeId:
          type: string
          maxLength: 100
      required:
      - taxCodeId
      - taxRate
    AllergenMatch:
      type: object
      properties:
        allergen:
          enum:
          - milk
          - egg
          - fish
          - shellfish
          - tree_nut
          - peanut
          - wheat
          - soy
          - sesame
          - gluten
          - celery
          - mustard
          - lupin
          - mollusc
          - sulphite
          type: string
          description: |-
            * `milk` - milk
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
            * `sulphite` - sulphite
          x-spec-enum-id: 7a9a8204930810fd
        dishCount:
          type: integer
      required:
      - allergen
      - dishCount
    AllergenMatrix:
      type: object
      properties:
        headcount:
          type: integer
        rows:
          type: array
          items:
            $ref: '#/components/schemas/MatrixRow'
        columns:
          type: array
          items:
            $ref: '#/components/schemas/MatrixColumn'
        otherColumns:
          type: array
          items:
            $ref: '#/components/schemas/MatrixColumn'
        atRiskGuestCount:
          type: integer
        reviewCount:
          type: integer
      required:
      - atRiskGuestCount
      - columns
      - headcount
      - otherColumns
      - reviewCount
      - rows
    ApprovalRequest:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          nullable: true
          description: Null creates a client named after the request's end client.
        title:
          type: string
          maxLength: 200
    ApprovalResult:
      type: object
      properties:
        eventId:
          type: string
          format: uuid
      required:
      - eventId
    BankDetails:
      type: object
      properties:
        bankAccountName:
          type: string
          maxLength: 70
        bankAccountNumber:
          type: string
          description: An IBAN or a domestic number.
          maxLength: 50
        bankCode:
          type: string
          description: A BIC or a domestic routing code.
          maxLength: 30
        paymentLinkUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 500
          - type: string
            maxLength: 0
      required:
      - bankAccountName
      - bankAccountNumber
      - bankCode
      - paymentLinkUrl
    BillingMilestones:
      type: object
      properties:
        contractSignedAt:
          type: string
          format: date-time
          nullable: true
        depositRequestedAt:
          type: string
          format: date-time
          nullable: true
        depositPaidOn:
          type: string
          format: date
          nullable: true
        invoicedOn:
          type: string
          format: date
          nullable: true
      required:
      - contractSignedAt
      - depositPaidOn
      - depositRequestedAt
      - invoicedOn
    BillingRateTotal:
      type: object
      properties:
        net:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        tax:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        gross:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - gross
      - net
      - tax
      - taxRate
    BillingTotals:
      type: object
      properties:
        net:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        tax:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        gross:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        byRate:
          type: array
          items:
            $ref: '#/components/schemas/BillingRateTotal'
      required:
      - byRate
      - gross
      - net
      - tax
    BookedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - draft
          - quoted
          - contracted
          - confirmed
          - completed
          - cancelled
          type: string
          description: |-
            * `draft` - Draft
            * `quoted` - Quoted
            * `contracted` - Contracted
            * `confirmed` - Confirmed
            * `completed` - Completed
            * `cancelled` - Cancelled
          x-spec-enum-id: 1b15825e11ecc283
      required:
      - id
      - status
    BookingDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
        requestStatus:
          enum:
          - pending
          - approved
          - declined
          type: string
          description: |-
            * `pending` - Pending
            * `approved` - Approved
            * `declined` - Declined
          x-spec-enum-id: 32b32004057a651c
        declineReason:
          type: string
        event:
          allOf:
          - $ref: '#/components/schemas/BookedEvent'
          nullable: true
        title:
          type: string
        serviceAt:
          type: string
          format: date-time
        headcount:
          type: integer
        packageName:
          type: string
        totals:
          $ref: '#/components/schemas/PriceTotals'
        endClient:
          type: string
        venue:
          type: string
        dietary:
          type: string
        pricePerHead:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        dishNames:
          type: array
          items:
            type: string
        clientPageUrl:
          type: string
          format: uri
          nullable: true
          description: Where the client signs and pays.
        rsvpUrl:
          type: string
          format: uri
          nullable: true
      required:
      - clientPageUrl
      - declineReason
      - dietary
      - dishNames
      - endClient
      - event
      - headcount
      - id
      - number
      - packageName
      - pricePerHead
      - requestStatus
      - rsvpUrl
      - serviceAt
      - title
      - totals
      - venue
    BookingSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
        requestStatus:
          enum:
          - pending
          - approved
          - declined
          type: string
          description: |-
            * `pending` - Pending
            * `approved` - Approved
            * `declined` - Declined
          x-spec-enum-id: 32b32004057a651c
        declineReason:
          type: string
        event:
          allOf:
          - $ref: '#/components/schemas/BookedEvent'
          nullable: true
        title:
          type: string
        serviceAt:
          type: string
          format: date-time
        headcount:
          type: integer
        packageName:
          type: string
        totals:
          $ref: '#/components/schemas/PriceTotals'
      required:
      - declineReason
      - event
      - headcount
      - id
      - number
      - packageName
      - requestStatus
      - serviceAt
      - title
      - totals
    BriefingDish:
      type: object
      properties:
        recipeId:
          type: string
          format: uuid
        name:
          type: string
        station:
          enum:
          - cold
          - hot
          - pastry
          - bakery
          - butchery
          - other
          type: string
          description: |-
            * `cold` - Cold
            * `hot` - Hot
            * `pastry` - Pastry
            * `bakery` - Bakery
            * `butchery` - Butchery
            * `other` - Other
          x-spec-enum-id: 7c503863dc55db67
        portions:
          type: integer
        chosenCount:
          type: integer
        undecidedCount:
          type: integer
        allergens:
          type: array
          items:
            enum:
            - milk
            - egg
            - fish
            - shellfish
            - tree_nut
            - peanut
            - wheat
            - soy
            - sesame
            - gluten
            - celery
            - mustard
            - lupin
            - mollusc
            - sulphite
            type: string
            description: |-
              * `milk` - milk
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
              * `sulphite` - sulphite
            x-spec-enum-id: 7a9a8204930810fd
        allergensVerified:
          type: boolean
        courseName:
          type: string
        matchCount:
          type: integer
          description: Notes that mention an allergen of this dish.
      required:
      - allergens
      - allergensVerified
      - chosenCount
      - courseName
      - matchCount
      - name
      - portions
      - recipeId
      - station
      - undecidedCount
    Business:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        logo:
          allOf:
          - $ref: '#/components/schemas/BusinessLogo'
          nullable: true
        contactEmail:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        contactPhone:
          type: string
          maxLength: 40
        addressLine1:
          type: string
          maxLength: 200
        addressLine2:
          type: string
          maxLength: 200
        city:
          type: string
          maxLength: 100
        region:
          type: string
          maxLength: 100
        postalCode:
          type: string
          maxLength: 20
        country:
          type: string
          maxLength: 2
        timeZone:
          type: string
          maxLength: 64
        locale:
          enum:
          - en
          - ar
          - da
          - de
          - es
          - fr
          - hi
          - it
          - ja
          - ko
          - nl
          - pl
          - pt
          - ru
          - sv
          - tr
          - zh-Hans
          type: string
          description: |-
            * `en` - English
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
            * `zh-Hans` - 简体中文
          x-spec-enum-id: 24ac4d4b16c63906
        currency:
          type: string
          maxLength: 3
        isCurrencyLocked:
          type: boolean
        taxLabel:
          type: string
          maxLength: 40
        registrationLabel:
          type: string
          maxLength: 60
        taxRegNo:
          type: string
          maxLength: 40
        isTaxRegNoUnusual:
          type: boolean
        reducedTaxRate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        standardTaxRate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        orderSlug:
          type: string
          maxLength: 60
          pattern: ^[-a-zA-Z0-9_]+$
        depositPercent:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        paymentTermDays:
          type: integer
          maximum: 365
          minimum: 0
        hasPaymentMethod:
          type: boolean
        contractTerms:
          type: string
          description: Empty selects the default terms.
          maxLength: 20000
        defaultContractTerms:
          type: string
      required:
      - addressLine1
      - addressLine2
      - city
      - contactEmail
      - contactPhone
      - contractTerms
      - country
      - currency
      - defaultContractTerms
      - depositPercent
      - hasPaymentMethod
      - id
      - isCurrencyLocked
      - isTaxRegNoUnusual
      - locale
      - logo
      - name
      - orderSlug
      - paymentTermDays
      - postalCode
      - reducedTaxRate
      - region
      - registrationLabel
      - standardTaxRate
      - taxLabel
      - taxRegNo
      - timeZone
    BusinessLogo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          format: uri
      required:
      - id
      - url
    BusinessLogoRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          format: uri
          minLength: 1
      required:
      - id
      - url
    BusinessSummary:
      type: object
      description: What every role needs to format dates and amounts. It holds no
        rate or price.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        country:
          type: string
          maxLength: 2
        currency:
          type: string
          maxLength: 3
        timeZone:
          type: string
          maxLength: 64
        taxLabel:
          type: string
          maxLength: 40
        registrationLabel:
          type: string
          maxLength: 60
      required:
      - country
      - currency
      - id
      - name
      - registrationLabel
      - taxLabel
      - timeZone
    BusinessSummaryRequest:
      type: object
      description: What every role needs to format dates and amounts. It holds no
        rate or price.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        country:
          type: string
          maxLength: 2
        currency:
          type: string
          minLength: 1
          maxLength: 3
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        taxLabel:
          type: string
          minLength: 1
          maxLength: 40
        registrationLabel:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - currency
      - name
      - registrationLabel
      - taxLabel
      - timeZone
    CalendarDay:
      type: object
      properties:
        date:
          type: string
          format: date
        eventCount:
          type: integer
        guestCount:
          type: integer
        confirmedCount:
          type: integer
        completedCount:
          type: integer
      required:
      - completedCount
      - confirmedCount
      - date
      - eventCount
      - guestCount
    CategoryTaxRate:
      type: object
      properties:
        taxCategory:
          enum:
          - reduced
          - standard
          - zero
          type: string
          description: |-
            * `reduced` - Reduced
            * `standard` - Standard
            * `zero` - Zero
          x-spec-enum-id: d91ccdf694ac3e24
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - taxCategory
      - taxRate
    Challenge:
      type: object
      properties:
        challengeId:
          type: string
          format: uuid
      required:
      - challengeId
    ChallengeRequest:
      type: object
      properties:
        challengeId:
          type: string
          format: uuid
      required:
      - challengeId
    Client:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        contactName:
          type: string
          maxLength: 200
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          maxLength: 40
        billingName:
          type: string
          description: The legal name, if it differs from `name`.
          maxLength: 200
        taxRegNo:
          type: string
          maxLength: 40
        addressLine1:
          type: string
          maxLength: 200
        addressLine2:
          type: string
          maxLength: 200
        city:
          type: string
          maxLength: 100
        region:
          type: string
          maxLength: 100
        postalCode:
          type: string
          maxLength: 20
        country:
          type: string
          maxLength: 2
        language:
          enum:
          - en
          - ar
          - da
          - de
          - es
          - fr
          - hi
          - it
          - ja
          - ko
          - nl
          - pl
          - pt
          - ru
          - sv
          - tr
          - zh-Hans
          type: string
          description: |-
            * `en` - English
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
            * `zh-Hans` - 简体中文
          x-spec-enum-id: 24ac4d4b16c63906
        notes:
          type: string
          maxLength: 5000
      required:
      - addressLine1
      - addressLine2
      - billingName
      - city
      - contactName
      - country
      - email
      - id
      - language
      - name
      - notes
      - phone
      - postalCode
      - region
      - taxRegNo
    ClientLink:
      type: object
      properties:
        url:
          type: string
      required:
      - url
    ClientMergeRequest:
      type: object
      properties:
        duplicateId:
          type: string
          format: uuid
      required:
      - duplicateId
    ClientRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        contactName:
          type: string
          maxLength: 200
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          maxLength: 40
        billingName:
          type: string
          description: The legal name, if it differs from `name`.
          maxLength: 200
        taxRegNo:
          type: string
          maxLength: 40
        addressLine1:
          type: string
          maxLength: 200
        addressLine2:
          type: string
          maxLength: 200
        city:
          type: string
          maxLength: 100
        region:
          type: string
          maxLength: 100
        postalCode:
          type: string
          maxLength: 20
        country:
          type: string
          maxLength: 2
        language:
          enum:
          - en
          - ar
          - da
          - de
          - es
          - fr
          - hi
          - it
          - ja
          - ko
          - nl
          - pl
          - pt
          - ru
          - sv
          - tr
          - zh-Hans
          type: string
          description: |-
            * `en` - English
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
            * `zh-Hans` - 简体中文
          x-spec-enum-id: 24ac4d4b16c63906
        notes:
          type: string
          maxLength: 5000
      required:
      - name
    ClientSummary:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        contactName:
          type: string
          maxLength: 200
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        eventCount:
          type: integer
      required:
      - contactName
      - email
      - eventCount
      - id
      - name
    ClientTotals:
      type: object
      properties:
        eventCount:
          type: integer
          description: Without cancelled events.
        revenue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          description: Of the confirmed and completed events.
        bookerNames:
          type: array
          items:
            type: string
      required:
      - bookerNames
      - eventCount
      - revenue
    CodeVerificationRequest:
      type: object
      properties:
        challengeId:
          type: string
          format: uuid
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        device:
          $ref: '#/components/schemas/DeviceRequest'
      required:
      - challengeId
      - code
      - device
    CostedCourse:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        selectionCount:
          type: integer
          nullable: true
        isMealChoice:
          type: boolean
        dishes:
          type: array
          items:
            $ref: '#/components/schemas/RecipeSummary'
      required:
      - dishes
      - id
      - isMealChoice
      - name
      - selectionCount
    CostedLine:
      type: object
      properties:
        ingredient:
          $ref: '#/components/schemas/Ingredient'
        qty:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        unit:
          enum:
          - g
          - kg
          - ml
          - l
          - each
          type: string
          description: |-
            * `g` - g
            * `kg` - kg
            * `ml` - ml
            * `l` - l
            * `each` - each
          x-spec-enum-id: e0f5390f2cc1bedf
        cost:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        incompleteReason:
          enum:
          - no_price
          - unconvertible_unit
          - null
          type: string
          description: |-
            * `no_price` - No Price
            * `unconvertible_unit` - Unconvertible Unit
          x-spec-enum-id: 55cf9b6975d33776
          nullable: true
      required:
      - cost
      - incompleteReason
      - ingredient
      - qty
      - unit
    CostedShift:
      type: object
      properties:
        id:
          type: string
          format: uuid
        event:
          $ref: '#/components/schemas/EventReference'
        userId:
          type: string
          format: uuid
          nullable: true
        userName:
          type: string
          nullable: true
        duty:
          type: string
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        hours:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        hourlyRate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        cost:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - cost
      - duty
      - end
      - event
      - hourlyRate
      - hours
      - id
      - start
      - userId
      - userName
    CourseChoiceRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
        isMealChoice:
          type: boolean
          default: false
        recipeIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
      required:
      - name
      - recipeIds
    CourseDraftRequest:
      type: object
      description: A row of a list that is replaced whole. DRF skips the required
        check of nested fields in a PATCH.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        selectionCount:
          type: integer
          maximum: 200
          minimum: 1
          nullable: true
        isMealChoice:
          type: boolean
        recipeIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - recipeIds
    CourseInputRequest:
      type: object
      description: A row of a list that is replaced whole. DRF skips the required
        check of nested fields in a PATCH.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        selectionCount:
          type: integer
          maximum: 200
          minimum: 1
          nullable: true
        isMealChoice:
          type: boolean
        recipeIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - name
      - recipeIds
    CourseOffer:
      type: object
      properties:
        name:
          type: string
        isMealChoice:
          type: boolean
        selectionCount:
          type: integer
          nullable: true
          description: Null when every dish is served.
        dishes:
          type: array
          items:
            $ref: '#/components/schemas/DishOffer'
      required:
      - dishes
      - isMealChoice
      - name
      - selectionCount
    CredentialsRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
        password:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - email
      - password
    CreditNoteRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 300
        amount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          description: With tax. Omit it to credit all that remains.
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          description: Omit it to split `amount` across all rates.
      required:
      - reason
    DeclineRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - reason
    DeliveredLineRequest:
      type: object
      properties:
        ingredientId:
          type: string
          format: uuid
        qty:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        unit:
          enum:
          - g
          - kg
          - ml
          - l
          - each
          type: string
          x-spec-enum-id: e0f5390f2cc1bedf
          description: |-
            Must be the ingredient's current unit.

            * `g` - g
            * `kg` - kg
            * `ml` - ml
            * `l` - l
            * `each` - each
        unitPrice:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
      required:
      - ingredientId
      - qty
      - unit
      - unitPrice
    DeviceRequest:
      type: object
      properties:
        deviceName:
          type: string
          minLength: 1
          maxLength: 200
        operatingSystem:
          type: string
          minLength: 1
          maxLength: 100
        appVersion:
          type: string
          minLength: 1
          maxLength: 50
      required:
      - appVersion
      - deviceName
      - operatingSystem
    DeviceSession:
      type: object
      properties:
        id:
          type: string
          format: uuid
        deviceName:
          type: string
          maxLength: 200
        operatingSystem:
          type: string
          maxLength: 100
        appVersion:
          type: string
          maxLength: 50
        refreshedAt:
          type: string
          format: date-time
        isCurrent:
          type: boolean
      required:
      - appVersion
      - deviceName
      - id
      - isCurrent
      - operatingSystem
      - refreshedAt
    DietaryAlert:
      type: object
      properties:
        guestId:
          type: string
          format: uuid
          nullable: true
          description: Null for the client’s note.
        guestName:
          type: string
        note:
          type: string
        severity:
          enum:
          - own_meal
          - menu
          - review
          type: string
          description: |-
            * `own_meal` - own_meal
            * `menu` - menu
            * `review` - review
          x-spec-enum-id: 05c815cc6f62c255
        mentionedAllergens:
          type: array
          items:
            enum:
            - milk
            - egg
            - fish
            - shellfish
            - tree_nut
            - peanut
            - wheat
            - soy
            - sesame
            - gluten
            - celery
            - mustard
            - lupin
            - mollusc
            - sulphite
            type: string
            description: |-
              * `milk` - milk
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
              * `sulphite` - sulphite
            x-spec-enum-id: 7a9a8204930810fd
        allergens:
          type: array
          items:
            enum:
            - milk
            - egg
            - fish
            - shellfish
            - tree_nut
            - peanut
            - wheat
            - soy
            - sesame
            - gluten
            - celery
            - mustard
            - lupin
            - mollusc
            - sulphite
            type: string
            description: |-
              * `milk` - milk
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
              * `sulphite` - sulphite
            x-spec-enum-id: 7a9a8204930810fd
          description: The mentioned allergens that are on the menu.
        dishNames:
          type: array
          items:
            type: string
        mealName:
          type: string
      required:
      - allergens
      - dishNames
      - guestId
      - guestName
      - mealName
      - mentionedAllergens
      - note
      - severity
    DietaryNote:
      type: object
      properties:
        guestId:
          type: string
          format: uuid
          nullable: true
          description: Null for the client’s note.
        guestName:
          type: string
        note:
          type: string
        severity:
          enum:
          - own_meal
          - menu
          - review
          type: string
          description: |-
            * `own_meal` - own_meal
            * `menu` - menu
            * `review` - review
          x-spec-enum-id: 05c815cc6f62c255
        mentionedAllergens:
          type: array
          items:
            enum:
            - milk
            - egg
            - fish
            - shellfish
            - tree_nut
            - peanut
            - wheat
            - soy
            - sesame
            - gluten
            - celery
            - mustard
            - lupin
            - mollusc
            - sulphite
            type: string
            description: |-
              * `milk` - milk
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
              * `sulphite` - sulphite
            x-spec-enum-id: 7a9a8204930810fd
        allergens:
          type: array
          items:
            enum:
            - milk
            - egg
            - fish
            - shellfish
            - tree_nut
            - peanut
            - wheat
            - soy
            - sesame
            - gluten
            - celery
            - mustard
            - lupin
            - mollusc
            - sulphite
            type: string
            description: |-
              * `milk` - milk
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
              * `sulphite` - sulphite
            x-spec-enum-id: 7a9a8204930810fd
          description: The mentioned allergens that are on the menu.
        dishNames:
          type: array
          items:
            type: string
        mealName:
          type: string
        id:
          type: string
          description: The guest’s ID, or `client` for the client’s note.
      required:
      - allergens
      - dishNames
      - guestId
      - guestName
      - id
      - mealName
      - mentionedAllergens
      - note
      - severity
    DietaryNotePage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/DietaryNote'
      required:
      - nextCursor
      - results
    DishCost:
      type: object
      properties:
        recipeId:
          type: string
          format: uuid
        name:
          type: string
        portions:
          type: integer
        cost:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
          description: Null when the recipe's cost is incomplete.
        costPerPortion:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
      required:
      - cost
      - costPerPortion
      - name
      - portions
      - recipeId
    DishFoodCost:
      type: object
      properties:
        percent:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        level:
          enum:
          - on_target
          - warning
          - high
          type: string
          description: |-
            * `on_target` - On Target
            * `warning` - Warning
            * `high` - High
          x-spec-enum-id: 31be73bc94c4b1e9
      required:
      - level
      - percent
    DishOffer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        allergens:
          type: array
          items:
            enum:
            - milk
            - egg
            - fish
            - shellfish
            - tree_nut
            - peanut
            - wheat
            - soy
            - sesame
            - gluten
            - celery
            - mustard
            - lupin
            - mollusc
            - sulphite
            type: string
            description: |-
              * `milk` - milk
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
              * `sulphite` - sulphite
            x-spec-enum-id: 7a9a8204930810fd
        allergensVerified:
          type: boolean
      required:
      - allergens
      - allergensVerified
      - id
      - name
    DishOverTarget:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        previousPercent:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        percent:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - id
      - name
      - percent
      - previousPercent
    DocumentDetail:
      type: object
      description: Every role reads this, so it has no amount and no email address.
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        kind:
          enum:
          - proposal
          - contract
          - beo
          - runsheet
          - invoice
          type: string
          description: |-
            * `proposal` - proposal
            * `contract` - contract
            * `beo` - beo
            * `runsheet` - runsheet
            * `invoice` - invoice
          x-spec-enum-id: 02f632cb665ab0a8
        version:
          type: integer
        title:
          type: string
          description: In the document's language. Empty before the first send.
        status:
          enum:
          - draft
          - sent
          - viewed
          - signed
          type: string
          description: |-
            * `draft` - draft
            * `sent` - sent
            * `viewed` - viewed
            * `signed` - signed
          x-spec-enum-id: db8a24405dc66d91
        deliveryState:
          enum:
          - sending
          - failed
          - unknown
          - null
          type: string
          description: |-
            * `sending` - sending
            * `failed` - failed
            * `unknown` - unknown
          x-spec-enum-id: 536c520195d056fe
          nullable: true
        recipientCount:
          type: integer
        sentAt:
          type: string
          format: date-time
          nullable: true
        viewedAt:
          type: string
          format: date-time
          nullable: true
        signedAt:
          type: string
          format: date-time
          nullable: true
        signerName:
          type: string
          nullable: true
        eventTitle:
          type: string
        note:
          type: string
        isFrozen:
          type: boolean
        isReleased:
          type: boolean
          description: It was or may have been sent, so a send needs `isResend`.
        isEventOpen:
          type: boolean
        isLatest:
          type: boolean
        isOutdated:
          type: boolean
        contentVersion:
          type: string
        deliveryError:
          type: string
        recipients:
          type: array
          items:
            $ref: '#/components/schemas/Recipient'
        totals:
          allOf:
          - $ref: '#/components/schemas/QuotedTotals'
          nullable: true
      required:
      - contentVersion
      - deliveryError
      - deliveryState
      - eventId
      - eventTitle
      - id
      - isEventOpen
      - isFrozen
      - isLatest
      - isOutdated
      - isReleased
      - kind
      - note
      - recipientCount
      - recipients
      - sentAt
      - signedAt
      - signerName
      - status
      - title
      - totals
      - version
      - viewedAt
    DocumentKindRequest:
      type: object
      properties:
        kind:
          enum:
          - proposal
          - contract
          - beo
          - runsheet
          type: string
          description: |-
            * `proposal` - proposal
            * `contract` - contract
            * `beo` - beo
            * `runsheet` - runsheet
          x-spec-enum-id: ea345b8af84df14b
      required:
      - kind
    DocumentNoteRequest:
      type: object
      properties:
        note:
          type: string
          default: ''
          maxLength: 2000
    DocumentPages:
      type: object
      properties:
        title:
          type: string
        fileName:
          type: string
        pageUrls:
          type: array
          items:
            type: string
      required:
      - fileName
      - pageUrls
      - title
    DocumentSendRequest:
      type: object
      properties:
        note:
          type: string
          default: ''
          maxLength: 2000
        recipients:
          type: array
          items:
            type: string
            minLength: 1
            format: email
            maxLength: 254
          maxItems: 20
        contentVersion:
          type: string
          minLength: 1
          maxLength: 64
        isResend:
          type: boolean
          default: false
      required:
      - contentVersion
      - recipients
    DocumentSummary:
      type: object
      description: Every role reads this, so it has no amount and no email address.
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        kind:
          enum:
          - proposal
          - contract
          - beo
          - runsheet
          - invoice
          type: string
          description: |-
            * `proposal` - proposal
            * `contract` - contract
            * `beo` - beo
            * `runsheet` - runsheet
            * `invoice` - invoice
          x-spec-enum-id: 02f632cb665ab0a8
        version:
          type: integer
        title:
          type: string
          description: In the document's language. Empty before the first send.
        status:
          enum:
          - draft
          - sent
          - viewed
          - signed
          type: string
          description: |-
            * `draft` - draft
            * `sent` - sent
            * `viewed` - viewed
            * `signed` - signed
          x-spec-enum-id: db8a24405dc66d91
        deliveryState:
          enum:
          - sending
          - failed
          - unknown
          - null
          type: string
          description: |-
            * `sending` - sending
            * `failed` - failed
            * `unknown` - unknown
          x-spec-enum-id: 536c520195d056fe
          nullable: true
        recipientCount:
          type: integer
        sentAt:
          type: string
          format: date-time
          nullable: true
        viewedAt:
          type: string
          format: date-time
          nullable: true
        signedAt:
          type: string
          format: date-time
          nullable: true
        signerName:
          type: string
          nullable: true
      required:
      - deliveryState
      - eventId
      - id
      - kind
      - recipientCount
      - sentAt
      - signedAt
      - signerName
      - status
      - title
      - version
      - viewedAt
    ErrorBody:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
      required:
      - code
      - fieldErrors
      - message
    EventActivity:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - status
          - headcount
          - price_per_head
          - service_at
          type: string
          description: |-
            * `status` - Status
            * `headcount` - Headcount
            * `price_per_head` - Price Per Head
            * `service_at` - Service At
          x-spec-enum-id: 207363da110a639f
        oldValue:
          type: string
          maxLength: 50
        newValue:
          type: string
          maxLength: 50
        userName:
          type: string
          nullable: true
          description: Null for a client's action.
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - kind
      - newValue
      - oldValue
      - userName
    EventBilling:
      type: object
      properties:
        total:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        paid:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        balance:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          description: Negative when more was paid than is owed.
        overpaidAmount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        paidPercent:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        unpaidDepositAmount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        requestedAmount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          description: What `openRequest` now asks for.
        payerEmail:
          type: string
        openRequest:
          allOf:
          - $ref: '#/components/schemas/Payment'
          nullable: true
        payments:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
        invoices:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceSummary'
          description: The drafts, then the issued ones from the newest.
        milestones:
          $ref: '#/components/schemas/BillingMilestones'
        availableActions:
          type: array
          items:
            enum:
            - request_deposit
            - request_balance
            - record_payment
            - invoice_deposit
            - invoice_event
            - settle_cancellation
            - withdraw_request
            type: string
            description: |-
              * `request_deposit` - request_deposit
              * `request_balance` - request_balance
              * `record_payment` - record_payment
              * `invoice_deposit` - invoice_deposit
              * `invoice_event` - invoice_event
              * `settle_cancellation` - settle_cancellation
              * `withdraw_request` - withdraw_request
            x-spec-enum-id: 03345ec564967c0d
        nextAction:
          enum:
          - request_deposit
          - request_balance
          - record_payment
          - invoice_deposit
          - invoice_event
          - settle_cancellation
          - withdraw_request
          - null
          type: string
          description: |-
            * `request_deposit` - request_deposit
            * `request_balance` - request_balance
            * `record_payment` - record_payment
            * `invoice_deposit` - invoice_deposit
            * `invoice_event` - invoice_event
            * `settle_cancellation` - settle_cancellation
            * `withdraw_request` - withdraw_request
          x-spec-enum-id: 03345ec564967c0d
          nullable: true
      required:
      - availableActions
      - balance
      - invoices
      - milestones
      - nextAction
      - openRequest
      - overpaidAmount
      - paid
      - paidPercent
      - payerEmail
      - payments
      - requestedAmount
      - total
      - unpaidDepositAmount
    EventBriefing:
      type: object
      properties:
        event:
          $ref: '#/components/schemas/EventReference'
        headcount:
          type: integer
        packageName:
          type: string
        locationName:
          type: string
        dietaryNotes:
          type: string
        dishes:
          type: array
          items:
            $ref: '#/components/schemas/BriefingDish'
        runSheetItems:
          type: array
          items:
            $ref: '#/components/schemas/RunSheetItem'
        alerts:
          type: array
          items:
            $ref: '#/components/schemas/DietaryAlert'
          description: The first 30 of `noteCount`.
        noteCount:
          type: integer
        matchCount:
          type: integer
          description: Notes that mention an allergen on the menu.
        matchedAllergens:
          type: array
          items:
            enum:
            - milk
            - egg
            - fish
            - shellfish
            - tree_nut
            - peanut
            - wheat
            - soy
            - sesame
            - gluten
            - celery
            - mustard
            - lupin
            - mollusc
            - sulphite
            type: string
            description: |-
              * `milk` - milk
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
              * `sulphite` - sulphite
            x-spec-enum-id: 7a9a8204930810fd
      required:
      - alerts
      - dietaryNotes
      - dishes
      - event
      - headcount
      - locationName
      - matchCount
      - matchedAllergens
      - noteCount
      - packageName
      - runSheetItems
    EventCancellationRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - reason
    EventCharge:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        label:
          type: string
          maxLength: 200
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        unitPrice:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        taxCategory:
          enum:
          - reduced
          - standard
          - zero
          type: string
          description: |-
            * `reduced` - Reduced
            * `standard` - Standard
            * `zero` - Zero
          x-spec-enum-id: d91ccdf694ac3e24
        recipeId:
          type: string
          format: uuid
          nullable: true
        recipeName:
          type: string
          nullable: true
      required:
      - id
      - label
      - quantity
      - recipeId
      - recipeName
      - taxCategory
      - unitPrice
    EventDemand:
      type: object
      properties:
        eventId:
          type: string
          format: uuid
        qty:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - eventId
      - qty
    EventDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        status:
          enum:
          - draft
          - quoted
          - contracted
          - confirmed
          - completed
          - cancelled
          type: string
          description: |-
            * `draft` - Draft
            * `quoted` - Quoted
            * `contracted` - Contracted
            * `confirmed` - Confirmed
            * `completed` - Completed
            * `cancelled` - Cancelled
          x-spec-enum-id: 1b15825e11ecc283
        serviceAt:
          type: string
          format: date-time
        headcount:
          type: integer
        venue:
          type: string
        packageName:
          type: string
        clientName:
          type: string
        locationName:
          type: string
        dietaryNotes:
          type: string
        hasAllergyAlert:
          type: boolean
        dishes:
          type: array
          items:
            $ref: '#/components/schemas/ServedDish'
        clientId:
          type: string
          format: uuid
        locationId:
          type: string
          format: uuid
        contactName:
          type: string
        contactEmail:
          type: string
        contactPhone:
          type: string
        notes:
          type: string
        cancelReason:
          type: string
        pricePerHead:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        revenue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        marginPercent:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
          description: On projected portions.
        incompleteDishNames:
          type: array
          items:
            type: string
        nextStep:
          enum:
          - send_proposal
          - send_contract
          - await_signature
          - request_deposit
          - await_deposit
          - confirm
          - send_deposit_invoice
          - send_invoice
          - complete
          - collect_balance
          - settle_cancellation
          - null
          type: string
          description: |-
            * `send_proposal` - Send Proposal
            * `send_contract` - Send Contract
            * `await_signature` - Await Signature
            * `request_deposit` - Request Deposit
            * `await_deposit` - Await Deposit
            * `confirm` - Confirm
            * `send_deposit_invoice` - Send Deposit Invoice
            * `send_invoice` - Send Invoice
            * `complete` - Complete
            * `collect_balance` - Collect Balance
            * `settle_cancellation` - Settle Cancellation
          x-spec-enum-id: aeaa79982e3bbf1a
          nullable: true
        depositAmount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        balanceDue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - balanceDue
      - cancelReason
      - clientId
      - clientName
      - contactEmail
      - contactName
      - contactPhone
      - depositAmount
      - dietaryNotes
      - dishes
      - hasAllergyAlert
      - headcount
      - id
      - incompleteDishNames
      - locationId
      - locationName
      - marginPercent
      - nextStep
      - notes
      - packageName
      - pricePerHead
      - revenue
      - serviceAt
      - status
      - title
      - venue
    EventDish:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        recipeId:
          type: string
          format: uuid
        courseName:
          type: string
          maxLength: 100
        isMealChoice:
          type: boolean
        portionsOverride:
          type: integer
          maximum: 100000
          minimum: 0
          nullable: true
          description: Null derives the portions.
      required:
      - courseName
      - id
      - isMealChoice
      - portionsOverride
      - recipeId
    EventOutline:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        status:
          enum:
          - draft
          - quoted
          - contracted
          - confirmed
          - completed
          - cancelled
          type: string
          description: |-
            * `draft` - Draft
            * `quoted` - Quoted
            * `contracted` - Contracted
            * `confirmed` - Confirmed
            * `completed` - Completed
            * `cancelled` - Cancelled
          x-spec-enum-id: 1b15825e11ecc283
        serviceAt:
          type: string
          format: date-time
        headcount:
          type: integer
        venue:
          type: string
        packageName:
          type: string
      required:
      - headcount
      - id
      - packageName
      - serviceAt
      - status
      - title
      - venue
    EventPricing:
      type: object
      properties:
        packageNet:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        charges:
          type: array
          items:
            $ref: '#/components/schemas/PricedCharge'
        net:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        taxes:
          type: array
          items:
            $ref: '#/components/schemas/EventTax'
        gross:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        taxRates:
          type: array
          items:
            $ref: '#/components/schemas/CategoryTaxRate'
        hasReducedRate:
          type: boolean
      required:
      - charges
      - gross
      - hasReducedRate
      - net
      - packageNet
      - taxRates
      - taxes
    EventProfit:
      type: object
      properties:
        status:
          enum:
          - draft
          - quoted
          - contracted
          - confirmed
          - completed
          - cancelled
          type: string
          description: |-
            * `draft` - Draft
            * `quoted` - Quoted
            * `contracted` - Contracted
            * `confirmed` - Confirmed
            * `completed` - Completed
            * `cancelled` - Cancelled
          x-spec-enum-id: 1b15825e11ecc283
        headcount:
          type: integer
        pricePerHead:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        actual:
          allOf:
          - $ref: '#/components/schemas/ProfitAndLoss'
          description: From the meals chosen, once any guest has chosen.
        projected:
          allOf:
          - $ref: '#/components/schemas/ProfitAndLoss'
          description: Also feeds the guests who have not chosen.
        chosenCount:
          type: integer
        undecidedCount:
          type: integer
          description: The portions that `projected` adds to `actual`.
        chargeCount:
          type: integer
        creditedNet:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        shiftCount:
          type: integer
        shiftHours:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        supplyCosts:
          type: array
          items:
            $ref: '#/components/schemas/SupplyCost'
      required:
      - actual
      - chargeCount
      - chosenCount
      - creditedNet
      - headcount
      - pricePerHead
      - projected
      - shiftCount
      - shiftHours
      - status
      - supplyCosts
      - undecidedCount
    EventReference:
      type: object
      description: The event of a shift or a prep task.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        status:
          enum:
          - draft
          - quoted
          - contracted
          - confirmed
          - completed
          - cancelled
          type: string
          description: |-
            * `draft` - Draft
            * `quoted` - Quoted
            * `contracted` - Contracted
            * `confirmed` - Confirmed
            * `completed` - Completed
            * `cancelled` - Cancelled
          x-spec-enum-id: 1b15825e11ecc283
        serviceAt:
          type: string
          format: date-time
        venue:
          type: string
      required:
      - id
      - serviceAt
      - status
      - title
      - venue
    EventRoster:
      type: object
      properties:
        shiftCount:
          type: integer
        unassignedCount:
          type: integer
        totalHours:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        totalCost:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        shifts:
          type: array
          items:
            $ref: '#/components/schemas/RosterShift'
        event:
          $ref: '#/components/schemas/EventReference'
      required:
      - event
      - shiftCount
      - shifts
      - totalCost
      - totalHours
      - unassignedCount
    EventSelectionRequest:
      type: object
      properties:
        eventIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
    EventSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        status:
          enum:
          - draft
          - quoted
          - contracted
          - confirmed
          - completed
          - cancelled
          type: string
          description: |-
            * `draft` - Draft
            * `quoted` - Quoted
            * `contracted` - Contracted
            * `confirmed` - Confirmed
            * `completed` - Completed
            * `cancelled` - Cancelled
          x-spec-enum-id: 1b15825e11ecc283
        serviceAt:
          type: string
          format: date-time
        headcount:
          type: integer
        venue:
          type: string
        packageName:
          type: string
        revenue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - headcount
      - id
      - packageName
      - revenue
      - serviceAt
      - status
      - title
      - venue
    EventTax:
      type: object
      properties:
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        tax:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - tax
      - taxRate
    FieldError:
      type: object
      properties:
        field:
          type: string
          description: Path of the input, such as `lines[0].qty`. Empty for the whole
            body.
        message:
          type: string
      required:
      - field
      - message
    Guest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        rsvp:
          enum:
          - invited
          - 'yes'
          - 'no'
          type: string
          description: |-
            * `invited` - invited
            * `yes` - yes
            * `no` - no
          x-spec-enum-id: 0ffbaf57e3ac1440
        mealRecipeId:
          type: string
          format: uuid
          nullable: true
        dietary:
          type: string
        hasSharedEmail:
          type: boolean
      required:
      - dietary
      - email
      - hasSharedEmail
      - id
      - mealRecipeId
      - name
      - rsvp
    GuestCount:
      type: object
      properties:
        guestCount:
          type: integer
      required:
      - guestCount
    GuestDraft:
      type: object
      properties:
        rowNumber:
          type: integer
        guestId:
          type: string
          format: uuid
          nullable: true
          description: The guest on the list whom this row repeats.
        name:
          type: string
        email:
          type: string
        rsvp:
          enum:
          - invited
          - 'yes'
          - 'no'
          type: string
          description: |-
            * `invited` - invited
            * `yes` - yes
            * `no` - no
          x-spec-enum-id: 0ffbaf57e3ac1440
        mealRecipeId:
          type: string
          format: uuid
          nullable: true
        dietary:
          type: string
        error:
          type: string
          description: What must be corrected before the import, or an empty string.
        warnings:
          type: array
          items:
            type: string
      required:
      - dietary
      - email
      - error
      - guestId
      - mealRecipeId
      - name
      - rowNumber
      - rsvp
      - warnings
    GuestFileRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    GuestImportRequest:
      type: object
      properties:
        guests:
          type: array
          items:
            $ref: '#/components/schemas/ImportedGuestRequest'
      required:
      - guests
    GuestLink:
      type: object
      properties:
        url:
          type: string
          format: uri
      required:
      - url
    GuestListReview:
      type: object
      properties:
        drafts:
          type: array
          items:
            $ref: '#/components/schemas/GuestDraft'
        ignoredHeadings:
          type: array
          items:
            type: string
      required:
      - drafts
      - ignoredHeadings
    GuestSummary:
      type: object
      properties:
        headcount:
          type: integer
        guestCount:
          type: integer
        yesCount:
          type: integer
        noCount:
          type: integer
        unansweredCount:
          type: integer
        undecidedCount:
          type: integer
          description: The expected guests who have not chosen a meal.
        excessCount:
          type: integer
          description: The acceptances beyond the headcount.
        invitableCount:
          type: integer
        remindableCount:
          type: integer
        meals:
          type: array
          items:
            $ref: '#/components/schemas/PlateCount'
        isEditable:
          type: boolean
        isRsvpOpen:
          type: boolean
      required:
      - excessCount
      - guestCount
      - headcount
      - invitableCount
      - isEditable
      - isRsvpOpen
      - meals
      - noCount
      - remindableCount
      - unansweredCount
      - undecidedCount
      - yesCount
    GuestTextRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
      required:
      - text
    ImportedGuestRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        guestId:
          type: string
          format: uuid
          nullable: true
          description: The guest to add these details to.
        name:
          type: string
          minLength: 1
          maxLength: 200
        email:
          description: 'Not unique: a household can share one address.'
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        rsvp:
          enum:
          - invited
          - 'yes'
          - 'no'
          type: string
          description: |-
            * `invited` - Invited
            * `yes` - Yes
            * `no` - No
          x-spec-enum-id: b410706eaf1ad3d3
        mealRecipeId:
          type: string
          format: uuid
          nullable: true
        dietary:
          type: string
          maxLength: 500
      required:
      - name
    InPersonSignatureRequest:
      type: object
      properties:
        signerName:
          type: string
          minLength: 1
          maxLength: 200
        drawing:
          type: string
          minLength: 1
          description: A PNG data URI.
          maxLength: 700000
        contentVersion:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - contentVersion
      - drawing
      - signerName
    Ingredient:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        supplier:
          type: string
          maxLength: 200
        unit:
          enum:
          - g
          - kg
          - ml
          - l
          - each
          type: string
          description: |-
            * `g` - g
            * `kg` - kg
            * `ml` - ml
            * `l` - l
            * `each` - each
          x-spec-enum-id: e0f5390f2cc1bedf
        unitCost:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        packSize:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
          description: In the ingredient's unit.
        packPrice:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        gramsPerMl:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        gramsPerEach:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        allergens:
          type: array
          items:
            enum:
            - milk
            - egg
            - fish
            - shellfish
            - tree_nut
            - peanut
            - wheat
            - soy
            - sesame
            - gluten
            - celery
            - mustard
            - lupin
            - mollusc
            - sulphite
            type: string
            description: |-
              * `milk` - Milk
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
              * `sulphite` - Sulphites
            x-spec-enum-id: 47a2c240849f40b3
        allergensVerified:
          type: boolean
        isArchived:
          type: boolean
      required:
      - allergens
      - allergensVerified
      - gramsPerEach
      - gramsPerMl
      - id
      - isArchived
      - name
      - packPrice
      - packSize
      - supplier
      - unit
      - unitCost
    IngredientMatch:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        isExact:
          type: boolean
      required:
      - id
      - isExact
      - name
    IngredientRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        supplier:
          type: string
          maxLength: 200
        unit:
          enum:
          - g
          - kg
          - ml
          - l
          - each
          type: string
          description: |-
            * `g` - g
            * `kg` - kg
            * `ml` - ml
            * `l` - l
            * `each` - each
          x-spec-enum-id: e0f5390f2cc1bedf
        unitCost:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        packSize:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
          description: In the ingredient's unit.
        packPrice:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        gramsPerMl:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        gramsPerEach:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        allergens:
          type: array
          items:
            enum:
            - milk
            - egg
            - fish
            - shellfish
            - tree_nut
            - peanut
            - wheat
            - soy
            - sesame
            - gluten
            - celery
            - mustard
            - lupin
            - mollusc
            - sulphite
            type: string
            description: |-
              * `milk` - Milk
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
              * `sulphite` - Sulphites
            x-spec-enum-id: 47a2c240849f40b3
        allergensVerified:
          type: boolean
        isArchived:
          type: boolean
      required:
      - name
      - unit
    InvitationRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        role:
          enum:
          - owner
          - manager
          - crew
          - booker
          type: string
          description: |-
            * `owner` - Owner
            * `manager` - Manager
            * `crew` - Crew
            * `booker` - Booker
          x-spec-enum-id: 15cd7f8af325d287
        name:
          type: string
          minLength: 1
          maxLength: 200
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        phone:
          type: string
          maxLength: 40
        company:
          type: string
          description: A booker's agency, employer or venue.
          maxLength: 200
        locale:
          enum:
          - en
          - ar
          - da
          - de
          - es
          - fr
          - hi
          - it
          - ja
          - ko
          - nl
          - pl
          - pt
          - ru
          - sv
          - tr
          - zh-Hans
          type: string
          description: |-
            * `en` - English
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
            * `zh-Hans` - 简体中文
          x-spec-enum-id: 24ac4d4b16c63906
        hourlyRate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
      required:
      - email
      - name
      - role
    Invoice:
      type: object
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        eventTitle:
          type: string
        documentId:
          type: string
          format: uuid
        kind:
          enum:
          - final
          - deposit
          - cancellation
          - credit_note
          type: string
          description: |-
            * `final` - final
            * `deposit` - deposit
            * `cancellation` - cancellation
            * `credit_note` - credit_note
          x-spec-enum-id: 85ea6a5693f0a03a
        status:
          enum:
          - draft
          - outstanding
          - overdue
          - paid
          - credited
          - issued
          type: string
          description: |-
            * `draft` - draft
            * `outstanding` - outstanding
            * `overdue` - overdue
            * `paid` - paid
            * `credited` - credited
            * `issued` - issued
          x-spec-enum-id: 46e7c466cda93a26
        number:
          type: string
          description: Empty until the invoice is issued.
        buyerName:
          type: string
        issueDate:
          type: string
          format: date
        dueDate:
          type: string
          format: date
        gross:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        amountDue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        buyer:
          $ref: '#/components/schemas/InvoiceBuyer'
        sellerTaxRegNo:
          type: string
        totals:
          $ref: '#/components/schemas/BillingTotals'
        reducedTaxRate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        amountPaid:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        creditReason:
          type: string
        remindedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - amountDue
      - amountPaid
      - buyer
      - buyerName
      - creditReason
      - documentId
      - dueDate
      - eventId
      - eventTitle
      - gross
      - id
      - issueDate
      - kind
      - number
      - reducedTaxRate
      - remindedAt
      - sellerTaxRegNo
      - status
      - totals
    InvoiceBuyer:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
        contactName:
          type: string
          default: ''
          maxLength: 200
        addressLine1:
          type: string
          default: ''
          maxLength: 200
        addressLine2:
          type: string
          default: ''
          maxLength: 200
        city:
          type: string
          default: ''
          maxLength: 100
        region:
          type: string
          default: ''
          maxLength: 100
        postalCode:
          type: string
          default: ''
          maxLength: 20
        country:
          type: string
          default: ''
        taxRegNo:
          type: string
          default: ''
          maxLength: 40
        reference:
          type: string
          default: ''
          maxLength: 100
        placeOfSupply:
          type: string
          default: ''
          description: 'India: the venue''s state, if it is not the seller''s.'
          maxLength: 100
      required:
      - addressLine1
      - addressLine2
      - city
      - contactName
      - country
      - name
      - placeOfSupply
      - postalCode
      - reference
      - region
      - taxRegNo
    InvoiceCorrections:
      type: object
      properties:
        creditedAmount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        creditableAmount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        canCredit:
          type: boolean
        reissueKind:
          enum:
          - final
          - deposit
          - null
          type: string
          description: |-
            * `final` - final
            * `deposit` - deposit
          x-spec-enum-id: 368e0eb308501fca
          nullable: true
        isOutdated:
          type: boolean
          description: The event's price has changed since this invoice was issued.
        relatedInvoices:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceSummary'
          description: Its credit notes, or the invoice it credits.
      required:
      - canCredit
      - creditableAmount
      - creditedAmount
      - isOutdated
      - reissueKind
      - relatedInvoices
    InvoiceDetail:
      type: object
      properties:
        invoice:
          $ref: '#/components/schemas/Invoice'
        corrections:
          $ref: '#/components/schemas/InvoiceCorrections'
      required:
      - corrections
      - invoice
    InvoiceOpeningRequest:
      type: object
      properties:
        kind:
          enum:
          - final
          - deposit
          type: string
          description: |-
            * `final` - final
            * `deposit` - deposit
          x-spec-enum-id: 368e0eb308501fca
          default: final
    InvoiceSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        eventTitle:
          type: string
        documentId:
          type: string
          format: uuid
        kind:
          enum:
          - final
          - deposit
          - cancellation
          - credit_note
          type: string
          description: |-
            * `final` - final
            * `deposit` - deposit
            * `cancellation` - cancellation
            * `credit_note` - credit_note
          x-spec-enum-id: 85ea6a5693f0a03a
        status:
          enum:
          - draft
          - outstanding
          - overdue
          - paid
          - credited
          - issued
          type: string
          description: |-
            * `draft` - draft
            * `outstanding` - outstanding
            * `overdue` - overdue
            * `paid` - paid
            * `credited` - credited
            * `issued` - issued
          x-spec-enum-id: 46e7c466cda93a26
        number:
          type: string
          description: Empty until the invoice is issued.
        buyerName:
          type: string
        issueDate:
          type: string
          format: date
        dueDate:
          type: string
          format: date
        gross:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        amountDue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - amountDue
      - buyerName
      - documentId
      - dueDate
      - eventId
      - eventTitle
      - gross
      - id
      - issueDate
      - kind
      - number
      - status
    KitchenDish:
      type: object
      properties:
        recipeId:
          type: string
          format: uuid
        name:
          type: string
        station:
          enum:
          - cold
          - hot
          - pastry
          - bakery
          - butchery
          - other
          type: string
          description: |-
            * `cold` - Cold
            * `hot` - Hot
            * `pastry` - Pastry
            * `bakery` - Bakery
            * `butchery` - Butchery
            * `other` - Other
          x-spec-enum-id: 7c503863dc55db67
        portions:
          type: integer
        chosenCount:
          type: integer
        undecidedCount:
          type: integer
        allergens:
          type: array
          items:
            enum:
            - milk
            - egg
            - fish
            - shellfish
            - tree_nut
            - peanut
            - wheat
            - soy
            - sesame
            - gluten
            - celery
            - mustard
            - lupin
            - mollusc
            - sulphite
            type: string
            description: |-
              * `milk` - milk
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
              * `sulphite` - sulphite
            x-spec-enum-id: 7a9a8204930810fd
        allergensVerified:
          type: boolean
      required:
      - allergens
      - allergensVerified
      - chosenCount
      - name
      - portions
      - recipeId
      - station
      - undecidedCount
    Lead:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        contactName:
          type: string
          maxLength: 200
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          maxLength: 40
        stage:
          enum:
          - new
          - contacted
          - quoted
          - won
          - lost
          type: string
          description: |-
            * `new` - New
            * `contacted` - Contacted
            * `quoted` - Quoted
            * `won` - Won
            * `lost` - Lost
          x-spec-enum-id: 9cfa5d00eee6f450
        value:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        notes:
          type: string
          maxLength: 5000
        requestId:
          type: string
          format: uuid
          nullable: true
          description: The lead's newest request.
      required:
      - contactName
      - email
      - id
      - name
      - notes
      - phone
      - requestId
      - stage
      - value
    LeadRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        contactName:
          type: string
          maxLength: 200
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          maxLength: 40
        stage:
          enum:
          - new
          - contacted
          - quoted
          - won
          - lost
          type: string
          description: |-
            * `new` - New
            * `contacted` - Contacted
            * `quoted` - Quoted
            * `won` - Won
            * `lost` - Lost
          x-spec-enum-id: 9cfa5d00eee6f450
        value:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        notes:
          type: string
          maxLength: 5000
      required:
      - name
    LibrarySummary:
      type: object
      properties:
        ingredientCount:
          type: integer
        recipeCount:
          type: integer
        publishedPackageCount:
          type: integer
        draftPackageCount:
          type: integer
        suppliers:
          type: array
          items:
            type: string
      required:
      - draftPackageCount
      - ingredientCount
      - publishedPackageCount
      - recipeCount
      - suppliers
    Location:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 100
        address:
          type: string
          description: Where suppliers deliver.
          maxLength: 300
        isDefault:
          type: boolean
          default: false
      required:
      - address
      - id
      - isDefault
      - name
    LocationRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        address:
          type: string
          description: Where suppliers deliver.
          maxLength: 300
        isDefault:
          type: boolean
          default: false
      required:
      - name
    MatrixColumn:
      type: object
      properties:
        allergen:
          enum:
          - milk
          - egg
          - fish
          - shellfish
          - tree_nut
          - peanut
          - wheat
          - soy
          - sesame
          - gluten
          - celery
          - mustard
          - lupin
          - mollusc
          - sulphite
          type: string
          description: |-
            * `milk` - milk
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
            * `sulphite` - sulphite
          x-spec-enum-id: 7a9a8204930810fd
        dishNames:
          type: array
          items:
            type: string
        guestCount:
          type: integer
          description: The guests at risk. A minimum when `isInClientNote`.
        isInClientNote:
          type: boolean
      required:
      - allergen
      - dishNames
      - guestCount
      - isInClientNote
    MatrixRow:
      type: object
      properties:
        recipeId:
          type: string
          format: uuid
        name:
          type: string
        allergens:
          type: array
          items:
            enum:
            - milk
            - egg
            - fish
            - shellfish
            - tree_nut
            - peanut
            - wheat
            - soy
            - sesame
            - gluten
            - celery
            - mustard
            - lupin
            - mollusc
            - sulphite
            type: string
            description: |-
              * `milk` - milk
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
              * `sulphite` - sulphite
            x-spec-enum-id: 7a9a8204930810fd
        allergensVerified:
          type: boolean
        portions:
          type: integer
      required:
      - allergens
      - allergensVerified
      - name
      - portions
      - recipeId
    MediaFile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          format: uri
      required:
      - id
      - url
    MediaUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        purpose:
          enum:
          - logo
          - package_photo
          - recipe_photo
          - attachment
          type: string
          description: |-
            * `logo` - Logo
            * `package_photo` - Package Photo
            * `recipe_photo` - Recipe Photo
            * `attachment` - Attachment
          x-spec-enum-id: ca95671cdad9cb0b
      required:
      - file
      - purpose
    MonthReport:
      type: object
      properties:
        month:
          type: string
          format: date
          description: The first day of the month.
        figures:
          $ref: '#/components/schemas/ReportRowFigures'
      required:
      - figures
      - month
    NewEventCharge:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        label:
          type: string
          maxLength: 200
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        unitPrice:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        taxCategory:
          enum:
          - reduced
          - standard
          - zero
          type: string
          description: |-
            * `reduced` - Reduced
            * `standard` - Standard
            * `zero` - Zero
          x-spec-enum-id: d91ccdf694ac3e24
        recipeId:
          type: string
          format: uuid
          nullable: true
        recipeName:
          type: string
          nullable: true
        eventId:
          type: string
          format: uuid
      required:
      - eventId
      - id
      - label
      - quantity
      - recipeId
      - recipeName
      - taxCategory
      - unitPrice
    NewEventChargeRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 200
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        unitPrice:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        taxCategory:
          enum:
          - reduced
          - standard
          - zero
          type: string
          description: |-
            * `reduced` - Reduced
            * `standard` - Standard
            * `zero` - Zero
          x-spec-enum-id: d91ccdf694ac3e24
        recipeId:
          type: string
          format: uuid
          nullable: true
        eventId:
          type: string
          format: uuid
      required:
      - eventId
      - label
      - quantity
      - taxCategory
      - unitPrice
    NewEventDish:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        recipeId:
          type: string
          format: uuid
        courseName:
          type: string
          maxLength: 100
        isMealChoice:
          type: boolean
        portionsOverride:
          type: integer
          maximum: 100000
          minimum: 0
          nullable: true
          description: Null derives the portions.
        eventId:
          type: string
          format: uuid
      required:
      - courseName
      - eventId
      - id
      - isMealChoice
      - portionsOverride
      - recipeId
    NewEventDishRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        recipeId:
          type: string
          format: uuid
        courseName:
          type: string
          maxLength: 100
        isMealChoice:
          type: boolean
        portionsOverride:
          type: integer
          maximum: 100000
          minimum: 0
          nullable: true
          description: Null derives the portions.
        eventId:
          type: string
          format: uuid
      required:
      - eventId
      - recipeId
    NewGuestRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        eventId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 200
        email:
          description: 'Not unique: a household can share one address.'
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        rsvp:
          enum:
          - invited
          - 'yes'
          - 'no'
          type: string
          description: |-
            * `invited` - Invited
            * `yes` - Yes
            * `no` - No
          x-spec-enum-id: b410706eaf1ad3d3
        mealRecipeId:
          type: string
          format: uuid
          nullable: true
        dietary:
          type: string
          maxLength: 500
      required:
      - eventId
      - name
    NewRunSheetItemRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        offsetMin:
          type: integer
          maximum: 2880
          minimum: -2880
          description: Minutes after the service time. Negative before it.
        eventId:
          type: string
          format: uuid
      required:
      - eventId
      - offsetMin
      - title
    NewSupplyCost:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        label:
          type: string
          maxLength: 200
        amount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        eventId:
          type: string
          format: uuid
      required:
      - amount
      - eventId
      - id
      - label
    NewSupplyCostRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 200
        amount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        eventId:
          type: string
          format: uuid
      required:
      - amount
      - eventId
      - label
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - request_received
          - request_decided
          - contract_signed
          - payment_received
          - send_failed
          - order_send_failed
          - allergy_alert
          - event_cancelled
          - shift_assigned
          - shift_changed
          - shift_cancelled
          - shift_overlap
          type: string
          description: |-
            * `request_received` - Request Received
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
            * `shift_overlap` - Shift Overlap
          x-spec-enum-id: 77bac759c6ded7c8
        title:
          type: string
        body:
          type: string
        targetId:
          type: string
          format: uuid
          description: The ID of the request (`request_*`), purchase order (`order_*`)
            or event.
        createdAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
          nullable: true
      required:
      - body
      - createdAt
      - id
      - kind
      - readAt
      - targetId
      - title
    OfferedPackage:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 1000
        icon:
          enum:
          - utensils
          - martini
          - sandwich
          - salad
          - flame
          - beef
          type: string
          x-spec-enum-id: 643916b10f7a0d3c
          description: |-
            Shown without a photo.

            * `utensils` - Utensils
            * `martini` - Martini
            * `sandwich` - Sandwich
            * `salad` - Salad
            * `flame` - Flame
            * `beef` - Beef
        photo:
          allOf:
          - $ref: '#/components/schemas/MediaFile'
          nullable: true
        pricePerHead:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        minGuests:
          type: integer
          maximum: 5000
          minimum: 1
        published:
          type: boolean
      required:
      - description
      - icon
      - id
      - minGuests
      - name
      - photo
      - pricePerHead
      - published
    OpenEvent:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 200
        status:
          enum:
          - draft
          - quoted
          - contracted
          - confirmed
          - completed
          - cancelled
          type: string
          description: |-
            * `draft` - Draft
            * `quoted` - Quoted
            * `contracted` - Contracted
            * `confirmed` - Confirmed
            * `completed` - Completed
            * `cancelled` - Cancelled
          x-spec-enum-id: 1b15825e11ecc283
        serviceAt:
          type: string
          format: date-time
        headcount:
          type: integer
          maximum: 5000
          minimum: 1
      required:
      - headcount
      - id
      - serviceAt
      - status
      - title
    OrderLink:
      type: object
      properties:
        url:
          type: string
          format: uri
        qrCode:
          type: string
          description: A PNG data URI.
      required:
      - qrCode
      - url
    OrderedLineRequest:
      type: object
      properties:
        ingredientId:
          type: string
          format: uuid
        qty:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        unit:
          enum:
          - g
          - kg
          - ml
          - l
          - each
          type: string
          x-spec-enum-id: e0f5390f2cc1bedf
          description: |-
            Must be the ingredient's current unit.

            * `g` - g
            * `kg` - kg
            * `ml` - ml
            * `l` - l
            * `each` - each
        unitPrice:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
      required:
      - ingredientId
      - qty
      - unit
      - unitPrice
    Package:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        icon:
          enum:
          - utensils
          - martini
          - sandwich
          - salad
          - flame
          - beef
          type: string
          description: |-
            * `utensils` - Utensils
            * `martini` - Martini
            * `sandwich` - Sandwich
            * `salad` - Salad
            * `flame` - Flame
            * `beef` - Beef
          x-spec-enum-id: 643916b10f7a0d3c
        photo:
          allOf:
          - $ref: '#/components/schemas/MediaFile'
          nullable: true
        pricePerHead:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        minGuests:
          type: integer
        published:
          type: boolean
        isArchived:
          type: boolean
        dishCount:
          type: integer
        description:
          type: string
        courses:
          type: array
          items:
            $ref: '#/components/schemas/CostedCourse'
        cost:
          $ref: '#/components/schemas/PackageCost'
      required:
      - cost
      - courses
      - description
      - dishCount
      - icon
      - id
      - isArchived
      - minGuests
      - name
      - photo
      - pricePerHead
      - published
    PackageCost:
      type: object
      properties:
        minCostPerHead:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        maxCostPerHead:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        foodCost:
          allOf:
          - $ref: '#/components/schemas/DishFoodCost'
          nullable: true
          description: Of `maxCostPerHead`.
        incompleteDishNames:
          type: array
          items:
            type: string
      required:
      - foodCost
      - incompleteDishNames
      - maxCostPerHead
      - minCostPerHead
    PackageCostInputRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        pricePerHead:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        courses:
          type: array
          items:
            $ref: '#/components/schemas/CourseDraftRequest'
      required:
      - courses
    PackageCostPreview:
      type: object
      properties:
        cost:
          $ref: '#/components/schemas/PackageCost'
        dishes:
          type: array
          items:
            $ref: '#/components/schemas/RecipeSummary'
      required:
      - cost
      - dishes
    PackageInputRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        pricePerHead:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        courses:
          type: array
          items:
            $ref: '#/components/schemas/CourseInputRequest'
        description:
          type: string
          maxLength: 1000
        icon:
          enum:
          - utensils
          - martini
          - sandwich
          - salad
          - flame
          - beef
          type: string
          x-spec-enum-id: 643916b10f7a0d3c
          description: |-
            Shown without a photo.

            * `utensils` - Utensils
            * `martini` - Martini
            * `sandwich` - Sandwich
            * `salad` - Salad
            * `flame` - Flame
            * `beef` - Beef
        photoId:
          type: string
          format: uuid
          nullable: true
        minGuests:
          type: integer
          maximum: 5000
          minimum: 1
        published:
          type: boolean
        isArchived:
          type: boolean
      required:
      - name
    PackageOffer:
      type: object
      properties:
        package:
          $ref: '#/components/schemas/OfferedPackage'
        courses:
          type: array
          items:
            $ref: '#/components/schemas/CourseOffer'
      required:
      - courses
      - package
    PackageReport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        figures:
          $ref: '#/components/schemas/ReportRowFigures'
      required:
      - figures
      - id
      - name
    PackageSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        icon:
          enum:
          - utensils
          - martini
          - sandwich
          - salad
          - flame
          - beef
          type: string
          description: |-
            * `utensils` - Utensils
            * `martini` - Martini
            * `sandwich` - Sandwich
            * `salad` - Salad
            * `flame` - Flame
            * `beef` - Beef
          x-spec-enum-id: 643916b10f7a0d3c
        photo:
          allOf:
          - $ref: '#/components/schemas/MediaFile'
          nullable: true
        pricePerHead:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        minGuests:
          type: integer
        published:
          type: boolean
        isArchived:
          type: boolean
        dishCount:
          type: integer
      required:
      - dishCount
      - icon
      - id
      - isArchived
      - minGuests
      - name
      - photo
      - pricePerHead
      - published
    PaginatedAccountingSyncList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/AccountingSync'
      required:
      - nextCursor
      - results
    PaginatedBookingSummaryList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/BookingSummary'
      required:
      - nextCursor
      - results
    PaginatedClientSummaryList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ClientSummary'
      required:
      - nextCursor
      - results
    PaginatedDeviceSessionList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/DeviceSession'
      required:
      - nextCursor
      - results
    PaginatedEventActivityList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/EventActivity'
      required:
      - nextCursor
      - results
    PaginatedEventBriefingList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/EventBriefing'
      required:
      - nextCursor
      - results
    PaginatedEventSummaryList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/EventSummary'
      required:
      - nextCursor
      - results
    PaginatedGuestList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Guest'
      required:
      - nextCursor
      - results
    PaginatedIngredientList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Ingredient'
      required:
      - nextCursor
      - results
    PaginatedInvoiceSummaryList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceSummary'
      required:
      - nextCursor
      - results
    PaginatedLeadList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Lead'
      required:
      - nextCursor
      - results
    PaginatedNotificationList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
      required:
      - nextCursor
      - results
    PaginatedOpenEventList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/OpenEvent'
      required:
      - nextCursor
      - results
    PaginatedPackageOfferList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/PackageOffer'
      required:
      - nextCursor
      - results
    PaginatedPackageSummaryList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/PackageSummary'
      required:
      - nextCursor
      - results
    PaginatedPrepTaskList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/PrepTask'
      required:
      - nextCursor
      - results
    PaginatedPurchaseOrderSummaryList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/PurchaseOrderSummary'
      required:
      - nextCursor
      - results
    PaginatedQuoteRequestSummaryList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/QuoteRequestSummary'
      required:
      - nextCursor
      - results
    PaginatedRecipeList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Recipe'
      required:
      - nextCursor
      - results
    PaginatedRecipeSummaryList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/RecipeSummary'
      required:
      - nextCursor
      - results
    PaginatedRosterShiftList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/RosterShift'
      required:
      - nextCursor
      - results
    PaginatedScaledRecipeList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ScaledRecipe'
      required:
      - nextCursor
      - results
    PaginatedShiftList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Shift'
      required:
      - nextCursor
      - results
    PaginatedStockItemList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/StockItem'
      required:
      - nextCursor
      - results
    PaginatedStockMovementList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/StockMovement'
      required:
      - nextCursor
      - results
    PaginatedTeamMemberList:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/TeamMember'
      required:
      - nextCursor
      - results
    PatchedAccountRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        phone:
          type: string
          maxLength: 40
        company:
          type: string
          description: A booker's agency, employer or venue.
          maxLength: 200
        locale:
          enum:
          - en
          - ar
          - da
          - de
          - es
          - fr
          - hi
          - it
          - ja
          - ko
          - nl
          - pl
          - pt
          - ru
          - sv
          - tr
          - zh-Hans
          type: string
          description: |-
            * `en` - English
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
            * `zh-Hans` - 简体中文
          x-spec-enum-id: 24ac4d4b16c63906
    PatchedAnswerChangesRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        packageId:
          type: string
          format: uuid
        pricePerHead:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          description: The price that the client saw.
        courses:
          type: array
          items:
            $ref: '#/components/schemas/CourseChoiceRequest'
          description: Defaults to the first dishes of each of the package's courses.
          maxItems: 200
        date:
          type: string
          format: date
        serviceTime:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
        headcount:
          type: integer
          maximum: 5000
          minimum: 1
        dietary:
          type: string
          maxLength: 500
        endClient:
          type: string
          minLength: 1
          maxLength: 200
        venue:
          type: string
          maxLength: 300
        contactName:
          type: string
          maxLength: 200
        contactEmail:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        contactPhone:
          type: string
          maxLength: 40
        language:
          enum:
          - en
          - ar
          - da
          - de
          - es
          - fr
          - hi
          - it
          - ja
          - ko
          - nl
          - pl
          - pt
          - ru
          - sv
          - tr
          - zh-Hans
          type: string
          description: |-
            * `en` - English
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
            * `zh-Hans` - 简体中文
          x-spec-enum-id: 24ac4d4b16c63906
    PatchedBankDetailsRequest:
      type: object
      properties:
        bankAccountName:
          type: string
          maxLength: 70
        bankAccountNumber:
          type: string
          description: An IBAN or a domestic number.
          maxLength: 50
        bankCode:
          type: string
          description: A BIC or a domestic routing code.
          maxLength: 30
        paymentLinkUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 500
          - type: string
            maxLength: 0
    PatchedBusinessRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        logoId:
          type: string
          format: uuid
          writeOnly: true
          nullable: true
        contactEmail:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        contactPhone:
          type: string
          maxLength: 40
        addressLine1:
          type: string
          maxLength: 200
        addressLine2:
          type: string
          maxLength: 200
        city:
          type: string
          maxLength: 100
        region:
          type: string
          maxLength: 100
        postalCode:
          type: string
          maxLength: 20
        country:
          type: string
          minLength: 1
          maxLength: 2
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        locale:
          enum:
          - en
          - ar
          - da
          - de
          - es
          - fr
          - hi
          - it
          - ja
          - ko
          - nl
          - pl
          - pt
          - ru
          - sv
          - tr
          - zh-Hans
          type: string
          description: |-
            * `en` - English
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
            * `zh-Hans` - 简体中文
          x-spec-enum-id: 24ac4d4b16c63906
        currency:
          type: string
          minLength: 1
          maxLength: 3
        taxLabel:
          type: string
          minLength: 1
          maxLength: 40
        registrationLabel:
          type: string
          minLength: 1
          maxLength: 60
        taxRegNo:
          type: string
          maxLength: 40
        reducedTaxRate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        standardTaxRate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        orderSlug:
          type: string
          minLength: 1
          maxLength: 60
          pattern: ^[-a-zA-Z0-9_]+$
        depositPercent:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        paymentTermDays:
          type: integer
          maximum: 365
          minimum: 0
        contractTerms:
          type: string
          description: Empty selects the default terms.
          maxLength: 20000
    PatchedClientRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        contactName:
          type: string
          maxLength: 200
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          maxLength: 40
        billingName:
          type: string
          description: The legal name, if it differs from `name`.
          maxLength: 200
        taxRegNo:
          type: string
          maxLength: 40
        addressLine1:
          type: string
          maxLength: 200
        addressLine2:
          type: string
          maxLength: 200
        city:
          type: string
          maxLength: 100
        region:
          type: string
          maxLength: 100
        postalCode:
          type: string
          maxLength: 20
        country:
          type: string
          maxLength: 2
        language:
          enum:
          - en
          - ar
          - da
          - de
          - es
          - fr
          - hi
          - it
          - ja
          - ko
          - nl
          - pl
          - pt
          - ru
          - sv
          - tr
          - zh-Hans
          type: string
          description: |-
            * `en` - English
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
            * `zh-Hans` - 简体中文
          x-spec-enum-id: 24ac4d4b16c63906
        notes:
          type: string
          maxLength: 5000
    PatchedEventChangesRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        venue:
          type: string
          maxLength: 300
        serviceDate:
          type: string
          format: date
        serviceTime:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
        headcount:
          type: integer
          maximum: 5000
          minimum: 1
        pricePerHead:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        notes:
          type: string
          description: Seen by owners and managers only.
          maxLength: 5000
        dietaryNotes:
          type: string
          maxLength: 500
        locationId:
          type: string
          format: uuid
        contactName:
          type: string
          maxLength: 200
        contactEmail:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        contactPhone:
          type: string
          maxLength: 40
    PatchedEventChargeRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 200
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        unitPrice:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        taxCategory:
          enum:
          - reduced
          - standard
          - zero
          type: string
          description: |-
            * `reduced` - Reduced
            * `standard` - Standard
            * `zero` - Zero
          x-spec-enum-id: d91ccdf694ac3e24
        recipeId:
          type: string
          format: uuid
          nullable: true
    PatchedEventDishRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        recipeId:
          type: string
          format: uuid
        courseName:
          type: string
          maxLength: 100
        isMealChoice:
          type: boolean
        portionsOverride:
          type: integer
          maximum: 100000
          minimum: 0
          nullable: true
          description: Null derives the portions.
    PatchedGuestDetailsRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        email:
          description: 'Not unique: a household can share one address.'
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        rsvp:
          enum:
          - invited
          - 'yes'
          - 'no'
          type: string
          description: |-
            * `invited` - Invited
            * `yes` - Yes
            * `no` - No
          x-spec-enum-id: b410706eaf1ad3d3
        mealRecipeId:
          type: string
          format: uuid
          nullable: true
        dietary:
          type: string
          maxLength: 500
    PatchedIngredientRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        supplier:
          type: string
          maxLength: 200
        unit:
          enum:
          - g
          - kg
          - ml
          - l
          - each
          type: string
          description: |-
            * `g` - g
            * `kg` - kg
            * `ml` - ml
            * `l` - l
            * `each` - each
          x-spec-enum-id: e0f5390f2cc1bedf
        unitCost:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        packSize:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
          description: In the ingredient's unit.
        packPrice:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        gramsPerMl:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        gramsPerEach:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        allergens:
          type: array
          items:
            enum:
            - milk
            - egg
            - fish
            - shellfish
            - tree_nut
            - peanut
            - wheat
            - soy
            - sesame
            - gluten
            - celery
            - mustard
            - lupin
            - mollusc
            - sulphite
            type: string
            description: |-
              * `milk` - Milk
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
              * `sulphite` - Sulphites
            x-spec-enum-id: 47a2c240849f40b3
        allergensVerified:
          type: boolean
        isArchived:
          type: boolean
    PatchedInvoiceBuyerUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        contactName:
          type: string
          default: ''
          maxLength: 200
        addressLine1:
          type: string
          default: ''
          maxLength: 200
        addressLine2:
          type: string
          default: ''
          maxLength: 200
        city:
          type: string
          default: ''
          maxLength: 100
        region:
          type: string
          default: ''
          maxLength: 100
        postalCode:
          type: string
          default: ''
          maxLength: 20
        country:
          type: string
          default: ''
        taxRegNo:
          type: string
          default: ''
          maxLength: 40
        reference:
          type: string
          default: ''
          maxLength: 100
        placeOfSupply:
          type: string
          default: ''
          description: 'India: the venue''s state, if it is not the seller''s.'
          maxLength: 100
        shouldUpdateClient:
          type: boolean
          default: false
    PatchedLeadRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        contactName:
          type: string
          maxLength: 200
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          maxLength: 40
        stage:
          enum:
          - new
          - contacted
          - quoted
          - won
          - lost
          type: string
          description: |-
            * `new` - New
            * `contacted` - Contacted
            * `quoted` - Quoted
            * `won` - Won
            * `lost` - Lost
          x-spec-enum-id: 9cfa5d00eee6f450
        value:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        notes:
          type: string
          maxLength: 5000
    PatchedPackageInputRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        pricePerHead:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        courses:
          type: array
          items:
            $ref: '#/components/schemas/CourseInputRequest'
        description:
          type: string
          maxLength: 1000
        icon:
          enum:
          - utensils
          - martini
          - sandwich
          - salad
          - flame
          - beef
          type: string
          x-spec-enum-id: 643916b10f7a0d3c
          description: |-
            Shown without a photo.

            * `utensils` - Utensils
            * `martini` - Martini
            * `sandwich` - Sandwich
            * `salad` - Salad
            * `flame` - Flame
            * `beef` - Beef
        photoId:
          type: string
          format: uuid
          nullable: true
        minGuests:
          type: integer
          maximum: 5000
          minimum: 1
        published:
          type: boolean
        isArchived:
          type: boolean
    PatchedRecipeInputRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        yieldPortions:
          type: integer
          maximum: 100000
          minimum: 1
        sellPrice:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        lines:
          type: array
          items:
            $ref: '#/components/schemas/RecipeLineInputRequest'
        station:
          enum:
          - cold
          - hot
          - pastry
          - bakery
          - butchery
          - other
          type: string
          description: |-
            * `cold` - Cold
            * `hot` - Hot
            * `pastry` - Pastry
            * `bakery` - Bakery
            * `butchery` - Butchery
            * `other` - Other
          x-spec-enum-id: 7c503863dc55db67
        activeMinutes:
          type: integer
          maximum: 1440
          minimum: 0
        leadHours:
          type: integer
          maximum: 720
          minimum: 0
        overnight:
          type: boolean
        method:
          type: string
          maxLength: 20000
        sourceUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 2000
          - type: string
            maxLength: 0
        photoId:
          type: string
          format: uuid
          nullable: true
        isArchived:
          type: boolean
    PatchedRunSheetItemRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        offsetMin:
          type: integer
          maximum: 2880
          minimum: -2880
          description: Minutes after the service time. Negative before it.
    PatchedSupplyCostRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 200
        amount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
    PatchedTeamMemberRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        role:
          enum:
          - owner
          - manager
          - crew
          - booker
          type: string
          description: |-
            * `owner` - Owner
            * `manager` - Manager
            * `crew` - Crew
            * `booker` - Booker
          x-spec-enum-id: 15cd7f8af325d287
        name:
          type: string
          minLength: 1
          maxLength: 200
        phone:
          type: string
          maxLength: 40
        company:
          type: string
          description: A booker's agency, employer or venue.
          maxLength: 200
        locale:
          enum:
          - en
          - ar
          - da
          - de
          - es
          - fr
          - hi
          - it
          - ja
          - ko
          - nl
          - pl
          - pt
          - ru
          - sv
          - tr
          - zh-Hans
          type: string
          description: |-
            * `en` - English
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
            * `zh-Hans` - 简体中文
          x-spec-enum-id: 24ac4d4b16c63906
        hourlyRate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
    Payment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - deposit
          - balance
          type: string
          description: |-
            * `deposit` - deposit
            * `balance` - balance
          x-spec-enum-id: f11f916c10898b2a
        status:
          enum:
          - pending
          - failed
          - paid
          - refunded
          - cancelled
          type: string
          description: |-
            * `pending` - pending
            * `failed` - failed
            * `paid` - paid
            * `refunded` - refunded
            * `cancelled` - cancelled
          x-spec-enum-id: 10ae53b578006dd2
        amount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        date:
          type: string
          format: date
          description: The due date of a request, then the date on which it was paid.
        method:
          enum:
          - card
          - transfer
          - cash
          - other
          - ''
          type: string
          description: |-
            * `card` - card
            * `transfer` - transfer
            * `cash` - cash
            * `other` - other
          x-spec-enum-id: f74ffceef9ac6db8
        providerRef:
          type: string
        refundableAmount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        refunds:
          type: array
          items:
            $ref: '#/components/schemas/Refund'
      required:
      - amount
      - date
      - id
      - kind
      - method
      - providerRef
      - refundableAmount
      - refunds
      - status
    PaymentKindRequest:
      type: object
      properties:
        kind:
          enum:
          - deposit
          - balance
          type: string
          description: |-
            * `deposit` - deposit
            * `balance` - balance
          x-spec-enum-id: f11f916c10898b2a
      required:
      - kind
    PaymentReceiptRequest:
      type: object
      properties:
        amount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        method:
          enum:
          - transfer
          - cash
          - other
          type: string
          description: |-
            * `transfer` - transfer
            * `cash` - cash
            * `other` - other
          x-spec-enum-id: a28b8145fc1f4dfc
        date:
          type: string
          format: date
        providerRef:
          type: string
          default: ''
          maxLength: 200
      required:
      - amount
      - date
      - method
    PipelineSummary:
      type: object
      properties:
        stages:
          type: array
          items:
            $ref: '#/components/schemas/StageTotal'
        openCount:
          type: integer
        openValue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - openCount
      - openValue
      - stages
    PlateCount:
      type: object
      properties:
        recipeId:
          type: string
          format: uuid
        name:
          type: string
        chosenCount:
          type: integer
        projectedCount:
          type: integer
      required:
      - chosenCount
      - name
      - projectedCount
      - recipeId
    Prefill:
      type: object
      properties:
        package:
          allOf:
          - $ref: '#/components/schemas/OfferedPackage'
          nullable: true
        pricePerHead:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        courses:
          type: array
          items:
            $ref: '#/components/schemas/PrefilledCourse'
        date:
          type: string
          format: date
          nullable: true
        serviceTime:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
          nullable: true
        headcount:
          type: integer
          nullable: true
        dietary:
          type: string
        endClient:
          type: string
        venue:
          type: string
        contactName:
          type: string
        contactEmail:
          type: string
        contactPhone:
          type: string
        language:
          enum:
          - en
          - ar
          - da
          - de
          - es
          - fr
          - hi
          - it
          - ja
          - ko
          - nl
          - pl
          - pt
          - ru
          - sv
          - tr
          - zh-Hans
          type: string
          description: |-
            * `en` - English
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
            * `zh-Hans` - 简体中文
          x-spec-enum-id: 24ac4d4b16c63906
        previousPricePerHead:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
          description: The repeated event's price, if it differs.
        unavailablePackageName:
          type: string
        unavailableDishNames:
          type: array
          items:
            type: string
      required:
      - contactEmail
      - contactName
      - contactPhone
      - courses
      - date
      - dietary
      - endClient
      - headcount
      - language
      - package
      - previousPricePerHead
      - pricePerHead
      - serviceTime
      - unavailableDishNames
      - unavailablePackageName
      - venue
    PrefillSourceRequest:
      type: object
      properties:
        eventId:
          type: string
          format: uuid
        leadId:
          type: string
          format: uuid
        requestId:
          type: string
          format: uuid
    PrefilledCourse:
      type: object
      properties:
        name:
          type: string
        isMealChoice:
          type: boolean
        selectionCount:
          type: integer
          nullable: true
          description: Null when every dish is served.
        dishes:
          type: array
          items:
            $ref: '#/components/schemas/DishOffer'
        recipeIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - dishes
      - isMealChoice
      - name
      - recipeIds
      - selectionCount
    PrepSheetEmailRequest:
      type: object
      properties:
        userIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
      required:
      - userIds
    PrepTask:
      type: object
      properties:
        id:
          type: string
          format: uuid
        event:
          $ref: '#/components/schemas/EventReference'
        dish:
          $ref: '#/components/schemas/KitchenDish'
        station:
          enum:
          - cold
          - hot
          - pastry
          - bakery
          - butchery
          - other
          type: string
          description: |-
            * `cold` - Cold
            * `hot` - Hot
            * `pastry` - Pastry
            * `bakery` - Bakery
            * `butchery` - Butchery
            * `other` - Other
          x-spec-enum-id: 7c503863dc55db67
        startAt:
          type: string
          format: date-time
        firstListedDate:
          type: string
          format: date
          description: The task is listed from this day until the day of its start.
        durationMin:
          type: integer
        overnight:
          type: boolean
        done:
          type: boolean
        doneAt:
          type: string
          format: date-time
          nullable: true
        missingPortions:
          type: integer
          description: Portions that were added after the task was done.
      required:
      - dish
      - done
      - doneAt
      - durationMin
      - event
      - firstListedDate
      - id
      - missingPortions
      - overnight
      - startAt
      - station
    PrepTaskDurationRequest:
      type: object
      properties:
        durationMin:
          type: integer
          maximum: 1440
          minimum: 0
      required:
      - durationMin
    PrepTaskTickRequest:
      type: object
      properties:
        done:
          type: boolean
        portions:
          type: integer
          maximum: 1000000000
          minimum: 0
          description: The portions made. Defaults to all of them.
      required:
      - done
    PriceListColumn:
      type: object
      properties:
        heading:
          type: string
        example:
          type: string
      required:
      - example
      - heading
    PriceListCounts:
      type: object
      properties:
        new:
          type: integer
        changed:
          type: integer
        unchanged:
          type: integer
        rejected:
          type: integer
      required:
      - changed
      - new
      - rejected
      - unchanged
    PriceListFileRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    PriceListMapping:
      type: object
      description: The index of each column in the file, counting from 0.
      properties:
        nameColumn:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
        packPriceColumn:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
        packSizeColumn:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
        unitColumn:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
        packCountColumn:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
        unitCostColumn:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
        supplierColumn:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
      required:
      - nameColumn
      - packCountColumn
      - packPriceColumn
      - packSizeColumn
      - supplierColumn
      - unitColumn
      - unitCostColumn
    PriceListPrice:
      type: object
      properties:
        supplier:
          type: string
        unit:
          enum:
          - g
          - kg
          - ml
          - l
          - each
          type: string
          description: |-
            * `g` - g
            * `kg` - kg
            * `ml` - ml
            * `l` - l
            * `each` - each
          x-spec-enum-id: e0f5390f2cc1bedf
        unitCost:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        packSize:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        packPrice:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
      required:
      - packPrice
      - packSize
      - supplier
      - unit
      - unitCost
    PriceListReview:
      type: object
      properties:
        columns:
          type: array
          items:
            $ref: '#/components/schemas/PriceListColumn'
        mapping:
          $ref: '#/components/schemas/PriceListMapping'
        isMappingComplete:
          type: boolean
        counts:
          $ref: '#/components/schemas/PriceListCounts'
        rows:
          type: array
          items:
            $ref: '#/components/schemas/PriceListRow'
          description: The first 500 new, changed and rejected rows.
        dishesOverTarget:
          type: array
          items:
            $ref: '#/components/schemas/DishOverTarget'
      required:
      - columns
      - counts
      - dishesOverTarget
      - isMappingComplete
      - mapping
      - rows
    PriceListRow:
      type: object
      properties:
        rowNumber:
          type: integer
        name:
          type: string
        status:
          enum:
          - new
          - changed
          - unchanged
          - rejected
          type: string
          description: |-
            * `new` - New
            * `changed` - Changed
            * `unchanged` - Unchanged
            * `rejected` - Rejected
          x-spec-enum-id: c6406586758c6da9
        before:
          allOf:
          - $ref: '#/components/schemas/PriceListPrice'
          nullable: true
        after:
          allOf:
          - $ref: '#/components/schemas/PriceListPrice'
          nullable: true
        error:
          type: string
      required:
      - after
      - before
      - error
      - name
      - rowNumber
      - status
    PriceQueryRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        pricePerHead:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          description: The price that the client saw.
        headcount:
          type: integer
          maximum: 5000
          minimum: 1
      required:
      - headcount
      - pricePerHead
    PriceTotals:
      type: object
      properties:
        net:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        tax:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        gross:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - gross
      - net
      - tax
    PricedCharge:
      type: object
      properties:
        charge:
          $ref: '#/components/schemas/EventCharge'
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        net:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - charge
      - net
      - taxRate
    ProfitAndLoss:
      type: object
      properties:
        revenue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        food:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        labour:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        supplies:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        profit:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        marginPercent:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
          description: Each percentage is of revenue, and null without any.
        foodPercent:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        labourPercent:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        suppliesPercent:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        dishes:
          type: array
          items:
            $ref: '#/components/schemas/DishCost'
        incompleteDishNames:
          type: array
          items:
            type: string
      required:
      - dishes
      - food
      - foodPercent
      - incompleteDishNames
      - labour
      - labourPercent
      - marginPercent
      - profit
      - revenue
      - supplies
      - suppliesPercent
    ProfitReport:
      type: object
      properties:
        total:
          $ref: '#/components/schemas/ReportFigures'
        months:
          type: array
          items:
            $ref: '#/components/schemas/MonthReport'
        packages:
          type: array
          items:
            $ref: '#/components/schemas/PackageReport'
        incompleteDishNames:
          type: array
          items:
            type: string
      required:
      - incompleteDishNames
      - months
      - packages
      - total
    PurchaseOrder:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
          maxLength: 20
        status:
          enum:
          - draft
          - sent
          - received
          type: string
          description: |-
            * `draft` - Draft
            * `sent` - Sent
            * `received` - Received
          x-spec-enum-id: 3d440a9c84ec2248
        locationId:
          type: string
          format: uuid
        locationName:
          type: string
        supplier:
          type: string
          maxLength: 200
        supplierEmail:
          type: string
        note:
          type: string
          maxLength: 500
        deliveryState:
          enum:
          - sending
          - failed
          - unknown
          - null
          type: string
          description: |-
            * `sending` - sending
            * `failed` - failed
            * `unknown` - unknown
          x-spec-enum-id: 536c520195d056fe
          nullable: true
        deliveryError:
          type: string
        createdAt:
          type: string
          format: date-time
        sentAt:
          type: string
          format: date-time
          nullable: true
        receivedAt:
          type: string
          format: date-time
          nullable: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/PurchaseOrderLine'
        total:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - createdAt
      - deliveryError
      - deliveryState
      - id
      - lines
      - locationId
      - locationName
      - note
      - number
      - receivedAt
      - sentAt
      - status
      - supplier
      - supplierEmail
      - total
    PurchaseOrderChangesRequest:
      type: object
      properties:
        supplier:
          type: string
          maxLength: 200
        lines:
          type: array
          items:
            $ref: '#/components/schemas/OrderedLineRequest'
      required:
      - lines
      - supplier
    PurchaseOrderCreationRequest:
      type: object
      properties:
        supplier:
          type: string
          maxLength: 200
        lines:
          type: array
          items:
            $ref: '#/components/schemas/OrderedLineRequest'
        locationId:
          type: string
          format: uuid
      required:
      - lines
      - locationId
      - supplier
    PurchaseOrderLine:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        ingredient:
          $ref: '#/components/schemas/StockIngredient'
        qty:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        orderedQty:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
          description: Null until received.
        unitPrice:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        amount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
      required:
      - amount
      - ingredient
      - orderedQty
      - qty
      - unitPrice
    PurchaseOrderReceiptRequest:
      type: object
      properties:
        lines:
          type: array
          items:
            $ref: '#/components/schemas/DeliveredLineRequest'
        shouldUpdatePrices:
          type: boolean
          default: false
      required:
      - lines
    PurchaseOrderSendRequest:
      type: object
      properties:
        recipient:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        note:
          type: string
          default: ''
          maxLength: 500
        isResend:
          type: boolean
          default: false
      required:
      - recipient
    PurchaseOrderSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
        status:
          enum:
          - draft
          - sent
          - received
          type: string
          description: |-
            * `draft` - Draft
            * `sent` - Sent
            * `received` - Received
          x-spec-enum-id: 3d440a9c84ec2248
        supplier:
          type: string
        deliveryState:
          enum:
          - sending
          - failed
          - unknown
          - null
          type: string
          description: |-
            * `sending` - sending
            * `failed` - failed
            * `unknown` - unknown
          x-spec-enum-id: 536c520195d056fe
          nullable: true
        createdAt:
          type: string
          format: date-time
        sentAt:
          type: string
          format: date-time
          nullable: true
        receivedAt:
          type: string
          format: date-time
          nullable: true
        total:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        hasBuiltLines:
          type: boolean
          description: Some lines were built from shortfalls and not edited.
      required:
      - createdAt
      - deliveryState
      - hasBuiltLines
      - id
      - number
      - receivedAt
      - sentAt
      - status
      - supplier
      - total
    QuestionnaireSubmissionRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        packageId:
          type: string
          format: uuid
        pricePerHead:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          description: The price that the client saw.
        courses:
          type: array
          items:
            $ref: '#/components/schemas/CourseChoiceRequest'
          description: Defaults to the first dishes of each of the package's courses.
          maxItems: 200
        date:
          type: string
          format: date
        serviceTime:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
        headcount:
          type: integer
          maximum: 5000
          minimum: 1
        dietary:
          type: string
          maxLength: 500
        endClient:
          type: string
          minLength: 1
          maxLength: 200
        venue:
          type: string
          maxLength: 300
        contactName:
          type: string
          maxLength: 200
        contactEmail:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        contactPhone:
          type: string
          maxLength: 40
        language:
          enum:
          - en
          - ar
          - da
          - de
          - es
          - fr
          - hi
          - it
          - ja
          - ko
          - nl
          - pl
          - pt
          - ru
          - sv
          - tr
          - zh-Hans
          type: string
          description: |-
            * `en` - English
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
            * `zh-Hans` - 简体中文
          x-spec-enum-id: 24ac4d4b16c63906
        leadId:
          type: string
          format: uuid
        sourceEventId:
          type: string
          format: uuid
      required:
      - date
      - endClient
      - headcount
      - packageId
      - serviceTime
    QuoteRequestDetail:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
          maxLength: 20
        status:
          enum:
          - pending
          - approved
          - declined
          type: string
          description: |-
            * `pending` - Pending
            * `approved` - Approved
            * `declined` - Declined
          x-spec-enum-id: 32b32004057a651c
        channel:
          enum:
          - order_link
          - booker
          - staff
          type: string
          description: |-
            * `order_link` - Order Link
            * `booker` - Booker
            * `staff` - Staff
          x-spec-enum-id: ff2d7a26dda625d9
        createdAt:
          type: string
          format: date-time
        endClient:
          type: string
          maxLength: 200
        serviceAt:
          type: string
          format: date-time
        headcount:
          type: integer
          maximum: 5000
          minimum: 1
        packageName:
          type: string
        revenue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        booker:
          allOf:
          - $ref: '#/components/schemas/RequestBooker'
          nullable: true
        sourceEventId:
          type: string
          format: uuid
          nullable: true
        review:
          $ref: '#/components/schemas/RequestReview'
        pricePerHead:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          description: The price that the client saw.
        venue:
          type: string
          maxLength: 300
        dietary:
          type: string
          maxLength: 500
        contactName:
          type: string
          maxLength: 200
        contactEmail:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        contactPhone:
          type: string
          maxLength: 40
        declineReason:
          type: string
          maxLength: 1000
        eventId:
          type: string
          format: uuid
          nullable: true
        suggestedClient:
          allOf:
          - $ref: '#/components/schemas/SuggestedClient'
          nullable: true
      required:
      - booker
      - channel
      - contactEmail
      - contactName
      - contactPhone
      - createdAt
      - declineReason
      - dietary
      - endClient
      - eventId
      - headcount
      - id
      - number
      - packageName
      - pricePerHead
      - revenue
      - review
      - serviceAt
      - sourceEventId
      - status
      - suggestedClient
      - venue
    QuoteRequestSummary:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
          maxLength: 20
        status:
          enum:
          - pending
          - approved
          - declined
          type: string
          description: |-
            * `pending` - Pending
            * `approved` - Approved
            * `declined` - Declined
          x-spec-enum-id: 32b32004057a651c
        channel:
          enum:
          - order_link
          - booker
          - staff
          type: string
          description: |-
            * `order_link` - Order Link
            * `booker` - Booker
            * `staff` - Staff
          x-spec-enum-id: ff2d7a26dda625d9
        createdAt:
          type: string
          format: date-time
        endClient:
          type: string
          maxLength: 200
        serviceAt:
          type: string
          format: date-time
        headcount:
          type: integer
          maximum: 5000
          minimum: 1
        packageName:
          type: string
        revenue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        booker:
          allOf:
          - $ref: '#/components/schemas/RequestBooker'
          nullable: true
        sourceEventId:
          type: string
          format: uuid
          nullable: true
        review:
          allOf:
          - $ref: '#/components/schemas/RequestReviewSummary'
          nullable: true
          description: Null unless the request is pending.
      required:
      - booker
      - channel
      - createdAt
      - endClient
      - headcount
      - id
      - number
      - packageName
      - revenue
      - review
      - serviceAt
      - sourceEventId
      - status
    QuotedTax:
      type: object
      properties:
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        tax:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        isReduced:
          type: boolean
      required:
      - isReduced
      - tax
      - taxRate
    QuotedTotals:
      type: object
      properties:
        net:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        byRate:
          type: array
          items:
            $ref: '#/components/schemas/QuotedTax'
        gross:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - byRate
      - gross
      - net
    Receivables:
      type: object
      properties:
        outstandingAmount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        outstandingCount:
          type: integer
        overdueAmount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        overdueCount:
          type: integer
        paidAmount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - outstandingAmount
      - outstandingCount
      - overdueAmount
      - overdueCount
      - paidAmount
    Recipe:
      type: object
      properties:
        costPerPortion:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          description: Of the lines that have a cost.
        isCostComplete:
          type: boolean
        foodCost:
          allOf:
          - $ref: '#/components/schemas/DishFoodCost'
          nullable: true
        allergens:
          type: array
          items:
            enum:
            - milk
            - egg
            - fish
            - shellfish
            - tree_nut
            - peanut
            - wheat
            - soy
            - sesame
            - gluten
            - celery
            - mustard
            - lupin
            - mollusc
            - sulphite
            type: string
            description: |-
              * `milk` - Milk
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
              * `sulphite` - Sulphites
            x-spec-enum-id: 47a2c240849f40b3
        allergensVerified:
          type: boolean
        id:
          type: string
          format: uuid
        name:
          type: string
        station:
          enum:
          - cold
          - hot
          - pastry
          - bakery
          - butchery
          - other
          type: string
          description: |-
            * `cold` - Cold
            * `hot` - Hot
            * `pastry` - Pastry
            * `bakery` - Bakery
            * `butchery` - Butchery
            * `other` - Other
          x-spec-enum-id: 7c503863dc55db67
        sellPrice:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        overnight:
          type: boolean
        isArchived:
          type: boolean
        lines:
          type: array
          items:
            $ref: '#/components/schemas/CostedLine'
        yieldPortions:
          type: integer
        activeMinutes:
          type: integer
        leadHours:
          type: integer
        method:
          type: string
        sourceUrl:
          type: string
        photo:
          allOf:
          - $ref: '#/components/schemas/MediaFile'
          nullable: true
      required:
      - activeMinutes
      - allergens
      - allergensVerified
      - costPerPortion
      - foodCost
      - id
      - isArchived
      - isCostComplete
      - leadHours
      - lines
      - method
      - name
      - overnight
      - photo
      - sellPrice
      - sourceUrl
      - station
      - yieldPortions
    RecipeCost:
      type: object
      properties:
        costPerPortion:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          description: Of the lines that have a cost.
        isCostComplete:
          type: boolean
        foodCost:
          allOf:
          - $ref: '#/components/schemas/DishFoodCost'
          nullable: true
        allergens:
          type: array
          items:
            enum:
            - milk
            - egg
            - fish
            - shellfish
            - tree_nut
            - peanut
            - wheat
            - soy
            - sesame
            - gluten
            - celery
            - mustard
            - lupin
            - mollusc
            - sulphite
            type: string
            description: |-
              * `milk` - Milk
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
              * `sulphite` - Sulphites
            x-spec-enum-id: 47a2c240849f40b3
        allergensVerified:
          type: boolean
        lines:
          type: array
          items:
            $ref: '#/components/schemas/CostedLine'
      required:
      - allergens
      - allergensVerified
      - costPerPortion
      - foodCost
      - isCostComplete
      - lines
    RecipeCostInputRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        yieldPortions:
          type: integer
          maximum: 100000
          minimum: 1
        sellPrice:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        lines:
          type: array
          items:
            $ref: '#/components/schemas/RecipeLineDraftRequest'
      required:
      - lines
      - yieldPortions
    RecipeDraft:
      type: object
      properties:
        name:
          type: string
        yieldPortions:
          type: integer
          nullable: true
        method:
          type: string
        sourceUrl:
          type: string
        lines:
          type: array
          items:
            $ref: '#/components/schemas/RecipeDraftLine'
      required:
      - lines
      - method
      - name
      - sourceUrl
      - yieldPortions
    RecipeDraftLine:
      type: object
      properties:
        originalText:
          type: string
        qty:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        unit:
          enum:
          - g
          - kg
          - ml
          - l
          - each
          - null
          type: string
          description: |-
            * `g` - g
            * `kg` - kg
            * `ml` - ml
            * `l` - l
            * `each` - each
          x-spec-enum-id: e0f5390f2cc1bedf
          nullable: true
        name:
          type: string
        suggestedAllergens:
          type: array
          items:
            enum:
            - milk
            - egg
            - fish
            - shellfish
            - tree_nut
            - peanut
            - wheat
            - soy
            - sesame
            - gluten
            - celery
            - mustard
            - lupin
            - mollusc
            - sulphite
            type: string
            description: |-
              * `milk` - Milk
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
              * `sulphite` - Sulphites
            x-spec-enum-id: 47a2c240849f40b3
        match:
          allOf:
          - $ref: '#/components/schemas/IngredientMatch'
          nullable: true
        reviewReason:
          enum:
          - no_quantity
          - unknown_unit
          - range
          - uncertain_quantity
          - null
          type: string
          description: |-
            * `no_quantity` - No Quantity
            * `unknown_unit` - Unknown Unit
            * `range` - Range
            * `uncertain_quantity` - Uncertain Quantity
          x-spec-enum-id: 2bef02936f831bdf
          nullable: true
      required:
      - match
      - name
      - originalText
      - qty
      - reviewReason
      - suggestedAllergens
      - unit
    RecipeInputRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        yieldPortions:
          type: integer
          maximum: 100000
          minimum: 1
        sellPrice:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        lines:
          type: array
          items:
            $ref: '#/components/schemas/RecipeLineInputRequest'
        station:
          enum:
          - cold
          - hot
          - pastry
          - bakery
          - butchery
          - other
          type: string
          description: |-
            * `cold` - Cold
            * `hot` - Hot
            * `pastry` - Pastry
            * `bakery` - Bakery
            * `butchery` - Butchery
            * `other` - Other
          x-spec-enum-id: 7c503863dc55db67
        activeMinutes:
          type: integer
          maximum: 1440
          minimum: 0
        leadHours:
          type: integer
          maximum: 720
          minimum: 0
        overnight:
          type: boolean
        method:
          type: string
          maxLength: 20000
        sourceUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 2000
          - type: string
            maxLength: 0
        photoId:
          type: string
          format: uuid
          nullable: true
        isArchived:
          type: boolean
      required:
      - name
      - yieldPortions
    RecipeLineDraftRequest:
      type: object
      description: A row of a list that is replaced whole. DRF skips the required
        check of nested fields in a PATCH.
      properties:
        ingredientId:
          type: string
          format: uuid
        qty:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          description: Zero until it is entered.
        unit:
          enum:
          - g
          - kg
          - ml
          - l
          - each
          type: string
          description: |-
            * `g` - g
            * `kg` - kg
            * `ml` - ml
            * `l` - l
            * `each` - each
          x-spec-enum-id: e0f5390f2cc1bedf
      required:
      - ingredientId
      - qty
      - unit
    RecipeLineInputRequest:
      type: object
      description: A row of a list that is replaced whole. DRF skips the required
        check of nested fields in a PATCH.
      properties:
        ingredientId:
          type: string
          format: uuid
        qty:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        unit:
          enum:
          - g
          - kg
          - ml
          - l
          - each
          type: string
          description: |-
            * `g` - g
            * `kg` - kg
            * `ml` - ml
            * `l` - l
            * `each` - each
          x-spec-enum-id: e0f5390f2cc1bedf
      required:
      - ingredientId
      - qty
      - unit
    RecipePhotoRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    RecipeSummary:
      type: object
      properties:
        costPerPortion:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          description: Of the lines that have a cost.
        isCostComplete:
          type: boolean
        foodCost:
          allOf:
          - $ref: '#/components/schemas/DishFoodCost'
          nullable: true
        allergens:
          type: array
          items:
            enum:
            - milk
            - egg
            - fish
            - shellfish
            - tree_nut
            - peanut
            - wheat
            - soy
            - sesame
            - gluten
            - celery
            - mustard
            - lupin
            - mollusc
            - sulphite
            type: string
            description: |-
              * `milk` - Milk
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
              * `sulphite` - Sulphites
            x-spec-enum-id: 47a2c240849f40b3
        allergensVerified:
          type: boolean
        id:
          type: string
          format: uuid
        name:
          type: string
        station:
          enum:
          - cold
          - hot
          - pastry
          - bakery
          - butchery
          - other
          type: string
          description: |-
            * `cold` - Cold
            * `hot` - Hot
            * `pastry` - Pastry
            * `bakery` - Bakery
            * `butchery` - Butchery
            * `other` - Other
          x-spec-enum-id: 7c503863dc55db67
        sellPrice:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        overnight:
          type: boolean
        isArchived:
          type: boolean
      required:
      - allergens
      - allergensVerified
      - costPerPortion
      - foodCost
      - id
      - isArchived
      - isCostComplete
      - name
      - overnight
      - sellPrice
      - station
    RecipeTextRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 20000
      required:
      - text
    RecipeUrlRequest:
      type: object
      properties:
        url:
          type: string
          minLength: 1
          format: uri
          maxLength: 2000
      required:
      - url
    Recipient:
      type: object
      properties:
        email:
          type: string
        name:
          type: string
      required:
      - email
      - name
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - refreshToken
    Refund:
      type: object
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        amount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - amount
      - date
      - id
    RefundRequest:
      type: object
      properties:
        amount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - amount
    RegionOption:
      type: object
      properties:
        value:
          type: string
        label:
          type: string
      required:
      - label
      - value
    ReportFigures:
      type: object
      properties:
        revenue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        food:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        labour:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        supplies:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        profit:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        marginPercent:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
          description: Each percentage is of revenue, and null without any.
        foodPercent:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        labourPercent:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        suppliesPercent:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        eventCount:
          type: integer
      required:
      - eventCount
      - food
      - foodPercent
      - labour
      - labourPercent
      - marginPercent
      - profit
      - revenue
      - supplies
      - suppliesPercent
    ReportRowFigures:
      type: object
      properties:
        eventCount:
          type: integer
        revenue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        profit:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        marginPercent:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
          description: Null without revenue.
      required:
      - eventCount
      - marginPercent
      - profit
      - revenue
    RequestBooker:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
        company:
          type: string
          description: A booker's agency, employer or venue.
          maxLength: 200
      required:
      - company
      - name
    RequestOverview:
      type: object
      properties:
        pendingCount:
          type: integer
        approvedCount:
          type: integer
        declinedCount:
          type: integer
        pendingValue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - approvedCount
      - declinedCount
      - pendingCount
      - pendingValue
    RequestReceipt:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
          maxLength: 20
        status:
          enum:
          - pending
          - approved
          - declined
          type: string
          description: |-
            * `pending` - Pending
            * `approved` - Approved
            * `declined` - Declined
          x-spec-enum-id: 32b32004057a651c
      required:
      - id
      - number
      - status
    RequestReview:
      type: object
      properties:
        marginPercent:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        hasCostHistory:
          type: boolean
          description: False when the margin is after food only.
        isCostIncomplete:
          type: boolean
        allergenMatches:
          type: array
          items:
            $ref: '#/components/schemas/AllergenMatch'
        sameDayEvents:
          type: array
          items:
            $ref: '#/components/schemas/SameDayEvent'
        dishes:
          type: array
          items:
            $ref: '#/components/schemas/RequestedDish'
        draftProfit:
          $ref: '#/components/schemas/ProfitAndLoss'
      required:
      - allergenMatches
      - dishes
      - draftProfit
      - hasCostHistory
      - isCostIncomplete
      - marginPercent
      - sameDayEvents
    RequestReviewSummary:
      type: object
      properties:
        marginPercent:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        hasCostHistory:
          type: boolean
          description: False when the margin is after food only.
        isCostIncomplete:
          type: boolean
        allergenMatches:
          type: array
          items:
            $ref: '#/components/schemas/AllergenMatch'
        sameDayEvents:
          type: array
          items:
            $ref: '#/components/schemas/SameDayEvent'
      required:
      - allergenMatches
      - hasCostHistory
      - isCostIncomplete
      - marginPercent
      - sameDayEvents
    RequestedDish:
      type: object
      properties:
        name:
          type: string
        isMealChoice:
          type: boolean
        portions:
          type: integer
        allergensVerified:
          type: boolean
      required:
      - allergensVerified
      - isMealChoice
      - name
      - portions
    ReviewedLineRequest:
      type: object
      description: A row of a list that is replaced whole. DRF skips the required
        check of nested fields in a PATCH.
      properties:
        ingredientId:
          type: string
          format: uuid
          nullable: true
          description: Null creates an ingredient called `name`.
        qty:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        unit:
          enum:
          - g
          - kg
          - ml
          - l
          - each
          type: string
          description: |-
            * `g` - g
            * `kg` - kg
            * `ml` - ml
            * `l` - l
            * `each` - each
          x-spec-enum-id: e0f5390f2cc1bedf
        name:
          type: string
          maxLength: 200
      required:
      - ingredientId
      - name
      - qty
      - unit
    ReviewedRecipeRequest:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        yieldPortions:
          type: integer
          maximum: 100000
          minimum: 1
        method:
          type: string
          maxLength: 20000
        sourceUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 2000
          - type: string
            maxLength: 0
        lines:
          type: array
          items:
            $ref: '#/components/schemas/ReviewedLineRequest'
      required:
      - lines
      - name
      - yieldPortions
    Roster:
      type: object
      properties:
        shiftCount:
          type: integer
        unassignedCount:
          type: integer
        totalHours:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        totalCost:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        shifts:
          type: array
          items:
            $ref: '#/components/schemas/CostedShift'
      required:
      - shiftCount
      - shifts
      - totalCost
      - totalHours
      - unassignedCount
    RosterShift:
      type: object
      properties:
        id:
          type: string
          format: uuid
        event:
          $ref: '#/components/schemas/EventReference'
        userId:
          type: string
          format: uuid
          nullable: true
        userName:
          type: string
          nullable: true
        duty:
          type: string
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        hours:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        hourlyRate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        cost:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        hasOverlap:
          type: boolean
          description: The user has another shift at the same time.
      required:
      - cost
      - duty
      - end
      - event
      - hasOverlap
      - hourlyRate
      - hours
      - id
      - start
      - userId
      - userName
    RosterTotals:
      type: object
      properties:
        shiftCount:
          type: integer
        unassignedCount:
          type: integer
        totalHours:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        totalCost:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - shiftCount
      - totalCost
      - totalHours
      - unassignedCount
    RsvpLink:
      type: object
      properties:
        url:
          type: string
        qrCode:
          type: string
          description: A PNG data URI.
      required:
      - qrCode
      - url
    RunSheetItem:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 200
        offsetMin:
          type: integer
          maximum: 2880
          minimum: -2880
          description: Minutes after the service time. Negative before it.
        startAt:
          type: string
          format: date-time
      required:
      - id
      - offsetMin
      - startAt
      - title
    SameDayEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
      required:
      - id
      - title
    ScaledLine:
      type: object
      properties:
        name:
          type: string
        allergens:
          type: array
          items:
            enum:
            - milk
            - egg
            - fish
            - shellfish
            - tree_nut
            - peanut
            - wheat
            - soy
            - sesame
            - gluten
            - celery
            - mustard
            - lupin
            - mollusc
            - sulphite
            type: string
            description: |-
              * `milk` - milk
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
              * `sulphite` - sulphite
            x-spec-enum-id: 7a9a8204930810fd
        allergensVerified:
          type: boolean
        qty:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        unit:
          enum:
          - g
          - kg
          - ml
          - l
          - each
          type: string
          description: |-
            * `g` - g
            * `kg` - kg
            * `ml` - ml
            * `l` - l
            * `each` - each
          x-spec-enum-id: e0f5390f2cc1bedf
      required:
      - allergens
      - allergensVerified
      - name
      - qty
      - unit
    ScaledRecipe:
      type: object
      properties:
        taskId:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
          description: Its briefing has the dietary alerts.
        dish:
          $ref: '#/components/schemas/KitchenDish'
        lines:
          type: array
          items:
            $ref: '#/components/schemas/ScaledLine'
        method:
          type: string
      required:
      - dish
      - eventId
      - lines
      - method
      - taskId
    ServedDish:
      type: object
      properties:
        recipeId:
          type: string
          format: uuid
        name:
          type: string
        station:
          enum:
          - cold
          - hot
          - pastry
          - bakery
          - butchery
          - other
          type: string
          description: |-
            * `cold` - Cold
            * `hot` - Hot
            * `pastry` - Pastry
            * `bakery` - Bakery
            * `butchery` - Butchery
            * `other` - Other
          x-spec-enum-id: 7c503863dc55db67
        dishId:
          type: string
          format: uuid
          nullable: true
          description: Null for a recipe that only an extra charge names.
        courseName:
          type: string
          default: ''
        isMealChoice:
          type: boolean
        portionsOverride:
          type: integer
          nullable: true
        portions:
          type: integer
        chosenCount:
          type: integer
        undecidedCount:
          type: integer
      required:
      - chosenCount
      - courseName
      - dishId
      - isMealChoice
      - name
      - portions
      - portionsOverride
      - recipeId
      - station
      - undecidedCount
    Settlement:
      type: object
      properties:
        creditedInvoices:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceSummary'
        keptTotals:
          $ref: '#/components/schemas/BillingTotals'
        refundAmount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        manualRefundAmount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        amountDue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - amountDue
      - creditedInvoices
      - keptTotals
      - manualRefundAmount
      - refundAmount
    SettlementOrderRequest:
      type: object
      properties:
        keptAmount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          description: What the caterer keeps or charges, with tax.
        recipient:
          type: string
          format: email
          minLength: 1
          description: Receives the credit notes and the invoice.
          maxLength: 254
      required:
      - keptAmount
      - recipient
    SettlementTermsRequest:
      type: object
      properties:
        keptAmount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          description: What the caterer keeps or charges, with tax.
      required:
      - keptAmount
    SetupProgress:
      type: object
      properties:
        hasIngredient:
          type: boolean
        hasRecipe:
          type: boolean
        hasPublishedPackage:
          type: boolean
        draftPackageId:
          type: string
          format: uuid
          nullable: true
      required:
      - draftPackageId
      - hasIngredient
      - hasPublishedPackage
      - hasRecipe
    Shift:
      type: object
      properties:
        id:
          type: string
          format: uuid
        event:
          $ref: '#/components/schemas/EventReference'
        userId:
          type: string
          format: uuid
          nullable: true
        userName:
          type: string
          nullable: true
        duty:
          type: string
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        hours:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - duty
      - end
      - event
      - hours
      - id
      - start
      - userId
      - userName
    ShiftCreationRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
          nullable: true
        duty:
          type: string
          maxLength: 100
        date:
          type: string
          format: date
        startTime:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
        endTime:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
          description: A time before `startTime` is on the next day.
        hourlyRate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
          description: Defaults to the user's rate.
        allowOverlap:
          type: boolean
          description: Confirms a `shift_overlap` refusal.
        eventId:
          type: string
          format: uuid
        count:
          type: integer
          maximum: 50
          minimum: 1
          default: 1
      required:
      - date
      - endTime
      - eventId
      - startTime
    ShiftDetailsRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
          nullable: true
        duty:
          type: string
          maxLength: 100
        date:
          type: string
          format: date
        startTime:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
        endTime:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$
          description: A time before `startTime` is on the next day.
        hourlyRate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
          description: Defaults to the user's rate.
        allowOverlap:
          type: boolean
          description: Confirms a `shift_overlap` refusal.
      required:
      - date
      - endTime
      - startTime
    Shortfall:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The ingredient's ID.
        name:
          type: string
        supplier:
          type: string
        unit:
          enum:
          - g
          - kg
          - ml
          - l
          - each
          type: string
          description: |-
            * `g` - g
            * `kg` - kg
            * `ml` - ml
            * `l` - l
            * `each` - each
          x-spec-enum-id: e0f5390f2cc1bedf
        requiredQty:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        stockQty:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        orderedQty:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        shortQty:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        events:
          type: array
          items:
            $ref: '#/components/schemas/EventDemand'
      required:
      - events
      - id
      - name
      - orderedQty
      - requiredQty
      - shortQty
      - stockQty
      - supplier
      - unit
    ShortfallReport:
      type: object
      properties:
        events:
          type: array
          items:
            $ref: '#/components/schemas/OpenEvent'
        items:
          type: array
          items:
            $ref: '#/components/schemas/Shortfall'
        unconvertedLines:
          type: array
          items:
            $ref: '#/components/schemas/UnconvertedLine'
        isCoveredByDrafts:
          type: boolean
      required:
      - events
      - isCoveredByDrafts
      - items
      - unconvertedLines
    SignInResult:
      type: object
      properties:
        refreshToken:
          type: string
          maxLength: 200
        accessToken:
          type: string
        account:
          $ref: '#/components/schemas/Account'
      required:
      - accessToken
      - account
      - refreshToken
    StageTotal:
      type: object
      properties:
        stage:
          enum:
          - new
          - contacted
          - quoted
          - won
          - lost
          type: string
          description: |-
            * `new` - New
            * `contacted` - Contacted
            * `quoted` - Quoted
            * `won` - Won
            * `lost` - Lost
          x-spec-enum-id: 9cfa5d00eee6f450
        count:
          type: integer
        value:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - count
      - stage
      - value
    StockCountRequest:
      type: object
      properties:
        ingredientId:
          type: string
          format: uuid
        qty:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        unit:
          enum:
          - g
          - kg
          - ml
          - l
          - each
          type: string
          x-spec-enum-id: e0f5390f2cc1bedf
          description: |-
            Must be the ingredient's current unit.

            * `g` - g
            * `kg` - kg
            * `ml` - ml
            * `l` - l
            * `each` - each
        locationId:
          type: string
          format: uuid
        note:
          type: string
          default: ''
          maxLength: 500
      required:
      - ingredientId
      - locationId
      - qty
      - unit
    StockIngredient:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        supplier:
          type: string
          maxLength: 200
        unit:
          enum:
          - g
          - kg
          - ml
          - l
          - each
          type: string
          description: |-
            * `g` - g
            * `kg` - kg
            * `ml` - ml
            * `l` - l
            * `each` - each
          x-spec-enum-id: e0f5390f2cc1bedf
        unitCost:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        packSize:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
          description: In the ingredient's unit.
      required:
      - id
      - name
      - packSize
      - supplier
      - unit
      - unitCost
    StockItem:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        locationId:
          type: string
          format: uuid
        locationName:
          type: string
        ingredient:
          $ref: '#/components/schemas/StockIngredient'
        qty:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          description: The sum of the movements.
        value:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
      required:
      - id
      - ingredient
      - locationId
      - locationName
      - qty
      - value
    StockMovement:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - count
          - waste
          - transfer
          - delivery
          - event
          type: string
          description: |-
            * `count` - Count
            * `waste` - Waste
            * `transfer` - Transfer
            * `delivery` - Delivery
            * `event` - Event
          x-spec-enum-id: 4183dbd92755c247
        qty:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          description: Negative when stock is removed.
        note:
          type: string
          maxLength: 500
        createdAt:
          type: string
          format: date-time
        userName:
          type: string
        eventTitle:
          type: string
          nullable: true
        orderNumber:
          type: string
          nullable: true
        otherLocationName:
          type: string
          nullable: true
      required:
      - createdAt
      - eventTitle
      - id
      - kind
      - note
      - orderNumber
      - otherLocationName
      - qty
      - userName
    StockRemovalRequest:
      type: object
      properties:
        ingredientId:
          type: string
          format: uuid
        qty:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        unit:
          enum:
          - g
          - kg
          - ml
          - l
          - each
          type: string
          x-spec-enum-id: e0f5390f2cc1bedf
          description: |-
            Must be the ingredient's current unit.

            * `g` - g
            * `kg` - kg
            * `ml` - ml
            * `l` - l
            * `each` - each
        locationId:
          type: string
          format: uuid
        note:
          type: string
          default: ''
          maxLength: 500
      required:
      - ingredientId
      - locationId
      - qty
      - unit
    StockSummary:
      type: object
      properties:
        value:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        itemCount:
          type: integer
        unpricedCount:
          type: integer
      required:
      - itemCount
      - unpricedCount
      - value
    StockTransferRequest:
      type: object
      properties:
        ingredientId:
          type: string
          format: uuid
        qty:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        unit:
          enum:
          - g
          - kg
          - ml
          - l
          - each
          type: string
          x-spec-enum-id: e0f5390f2cc1bedf
          description: |-
            Must be the ingredient's current unit.

            * `g` - g
            * `kg` - kg
            * `ml` - ml
            * `l` - l
            * `each` - each
        locationId:
          type: string
          format: uuid
        note:
          type: string
          default: ''
          maxLength: 500
        targetLocationId:
          type: string
          format: uuid
      required:
      - ingredientId
      - locationId
      - qty
      - targetLocationId
      - unit
    SuggestedClient:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
      required:
      - email
      - id
      - name
    SupplyCost:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        label:
          type: string
          maxLength: 200
        amount:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
      required:
      - amount
      - id
      - label
    TaxProposal:
      type: object
      properties:
        currency:
          type: string
        taxLabel:
          type: string
        registrationLabel:
          type: string
        reducedTaxRate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
          description: Null where the owner must enter the rate.
        standardTaxRate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
      required:
      - currency
      - reducedTaxRate
      - registrationLabel
      - standardTaxRate
      - taxLabel
    TaxSummary:
      type: object
      properties:
        totals:
          $ref: '#/components/schemas/BillingTotals'
        isTaxDueOnReceipt:
          type: boolean
      required:
      - isTaxDueOnReceipt
      - totals
    TeamMember:
      type: object
      description: Formats decimals, scopes related IDs and creates rows in the caller's
        business.
      properties:
        id:
          type: string
          format: uuid
        role:
          enum:
          - owner
          - manager
          - crew
          - booker
          type: string
          description: |-
            * `owner` - Owner
            * `manager` - Manager
            * `crew` - Crew
            * `booker` - Booker
          x-spec-enum-id: 15cd7f8af325d287
        name:
          type: string
          maxLength: 200
        email:
          type: string
          format: email
        phone:
          type: string
          maxLength: 40
        company:
          type: string
          description: A booker's agency, employer or venue.
          maxLength: 200
        locale:
          enum:
          - en
          - ar
          - da
          - de
          - es
          - fr
          - hi
          - it
          - ja
          - ko
          - nl
          - pl
          - pt
          - ru
          - sv
          - tr
          - zh-Hans
          type: string
          description: |-
            * `en` - English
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
            * `zh-Hans` - 简体中文
          x-spec-enum-id: 24ac4d4b16c63906
        hourlyRate:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
          nullable: true
        status:
          enum:
          - active
          - invited
          - deactivated
          type: string
          description: |-
            * `active` - Active
            * `invited` - Invited
            * `deactivated` - Deactivated
          x-spec-enum-id: cf988fa76c8bd24b
        canManage:
          type: boolean
          description: Whether the caller may edit or deactivate this member.
      required:
      - canManage
      - company
      - email
      - hourlyRate
      - id
      - locale
      - name
      - phone
      - role
      - status
    TokenPair:
      type: object
      properties:
        refreshToken:
          type: string
          maxLength: 200
        accessToken:
          type: string
      required:
      - accessToken
      - refreshToken
    UnconvertedLine:
      type: object
      properties:
        ingredientName:
          type: string
        recipeId:
          type: string
          format: uuid
        recipeName:
          type: string
        qty:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        unit:
          enum:
          - g
          - kg
          - ml
          - l
          - each
          type: string
          description: |-
            * `g` - g
            * `kg` - kg
            * `ml` - ml
            * `l` - l
            * `each` - each
          x-spec-enum-id: e0f5390f2cc1bedf
        eventIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - eventIds
      - ingredientName
      - qty
      - recipeId
      - recipeName
      - unit
    UnreadNotifications:
      type: object
      properties:
        count:
          type: integer
        newest:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
      required:
      - count
      - newest
    UpcomingTotals:
      type: object
      properties:
        eventCount:
          type: integer
        revenue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d+)?$
        hasAnyEvent:
          type: boolean
          description: Of any date and status.
      required:
      - eventCount
      - hasAnyEvent
      - revenue
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
servers:
- url: /api/v1
