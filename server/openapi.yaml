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
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - refreshToken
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
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
servers:
- url: /api/v1
