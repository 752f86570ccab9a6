openapi: 3.0.3
info:
  title: Aplomb API
  version: 1.1.0
  description: >-
    Accounts, sync, documents, job offers and support for the Aplomb phone app.
    JSON bodies are limited to 1 MB. Every failure is an ApiFailure object.
    An account's synced records, with their history, are limited to 250 MB. A write past that
    gets 413 record_quota_exceeded, and a deletion never does.
security:
  - sessionToken: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report whether the database is reachable.
      security: []
      responses:
        '200': { description: Healthy., content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } } }
        default: { $ref: '#/components/responses/Failure' }

  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Email a single-use 6-digit code that is valid for 10 minutes.
      security: []
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/CodeRequest' } } } }
      responses:
        '202': { description: The mail server accepted the message. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a code for a session token. Five wrong codes lock the email for 15 minutes.
      security: []
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/CodeVerification' } } } }
      responses:
        '200': { description: Signed in., content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Issue a new token for the same session. The old token stays valid.
      responses:
        '200': { description: Renewed., content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/session:
    delete:
      operationId: revokeSession
      summary: Revoke this session and its push token.
      responses:
        '204': { description: Revoked. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/other-sessions:
    delete:
      operationId: revokeOtherSessions
      summary: Revoke every other session of the account, with their push tokens.
      responses:
        '204': { description: Revoked. }
        default: { $ref: '#/components/responses/Failure' }

  /profile:
    patch:
      operationId: updateProfile
      summary: Change the given fields. The whole profile is returned by /changes.
      parameters: [{ $ref: '#/components/parameters/LostRevision' }]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ProfileFields' } } } }
      responses:
        '200': { $ref: '#/components/responses/Written' }
        default: { $ref: '#/components/responses/Failure' }
  /account:
    delete:
      operationId: deleteAccount
      summary: Invalidate all tokens, free the email and queue the removal of all data.
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /account/export:
    get:
      operationId: exportAccount
      summary: Download every record and photo as one ZIP archive.
      responses:
        '200': { description: The archive., content: { application/zip: { schema: { type: string, format: binary } } } }
        default: { $ref: '#/components/responses/Failure' }

  /sites/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    put:
      operationId: putSite
      summary: Store a site. The last write to arrive wins.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/SiteWrite' } } } }
      responses:
        '200': { $ref: '#/components/responses/Written' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteSite
      summary: Delete a site. Its entries are kept.
      parameters: [{ $ref: '#/components/parameters/BaseRevision' }, { $ref: '#/components/parameters/LostRevision' }, { $ref: '#/components/parameters/MutationId' }]
      responses:
        '200': { $ref: '#/components/responses/Written' }
        default: { $ref: '#/components/responses/Failure' }
  /punches/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    put:
      operationId: putPunch
      summary: >-
        Store a punch. The last write to arrive wins, except that a closed punch never reopens:
        an open write leaves the closed content in place under a new revision, which the phone then pulls.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PunchWrite' } } } }
      responses:
        '200': { $ref: '#/components/responses/Written' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deletePunch
      summary: Delete a punch.
      parameters: [{ $ref: '#/components/parameters/BaseRevision' }, { $ref: '#/components/parameters/LostRevision' }, { $ref: '#/components/parameters/MutationId' }]
      responses:
        '200': { $ref: '#/components/responses/Written' }
        default: { $ref: '#/components/responses/Failure' }
  /entries/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    put:
      operationId: putEntry
      summary: >-
        Store an entry if baseRevision is its stored revision or the server has no such entry.
        Content equal to the stored content, updatedAt aside, is never a conflict.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/EntryWrite' } } } }
      responses:
        '200': { $ref: '#/components/responses/Written' }
        '409': { $ref: '#/components/responses/Conflicted' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteEntry
      summary: Delete an entry if baseRevision is its stored revision. Deleting an absent or deleted entry succeeds.
      parameters: [{ $ref: '#/components/parameters/BaseRevision' }, { $ref: '#/components/parameters/LostRevision' }, { $ref: '#/components/parameters/MutationId' }]
      responses:
        '200': { $ref: '#/components/responses/Written' }
        '409': { $ref: '#/components/responses/Conflicted' }
        default: { $ref: '#/components/responses/Failure' }
  /declared-hours/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    put:
      operationId: putDeclaredHours
      summary: Store the hours declared by one employer for one period. The last write to arrive wins.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/DeclaredHoursWrite' } } } }
      responses:
        '200': { $ref: '#/components/responses/Written' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteDeclaredHours
      summary: Delete a declaration.
      parameters: [{ $ref: '#/components/parameters/BaseRevision' }, { $ref: '#/components/parameters/LostRevision' }, { $ref: '#/components/parameters/MutationId' }]
      responses:
        '200': { $ref: '#/components/responses/Written' }
        default: { $ref: '#/components/responses/Failure' }
  /employer-aliases/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    put:
      operationId: putEmployerAlias
      summary: Store the link from a name on a statement to an employer in the log. The last write to arrive wins.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/EmployerAliasWrite' } } } }
      responses:
        '200': { $ref: '#/components/responses/Written' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteEmployerAlias
      summary: Delete an employer alias.
      parameters: [{ $ref: '#/components/parameters/BaseRevision' }, { $ref: '#/components/parameters/LostRevision' }, { $ref: '#/components/parameters/MutationId' }]
      responses:
        '200': { $ref: '#/components/responses/Written' }
        default: { $ref: '#/components/responses/Failure' }
  /changes:
    get:
      operationId: listChanges
      summary: List the current state of each record written after the cursor, in revision order.
      parameters:
        - { name: cursor, in: query, schema: { type: integer, format: int64, minimum: 0, default: 0 } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 1000, default: 1000 } }
      responses:
        '200': { description: One page., content: { application/json: { schema: { $ref: '#/components/schemas/ChangePage' } } } }
        default: { $ref: '#/components/responses/Failure' }

  /photos:
    post:
      operationId: uploadPhoto
      summary: Store a JPEG, PNG or WebP image of at most 5 MB. Repeating an id returns the same key.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [id, entryId, file]
              properties:
                id: { $ref: '#/components/schemas/Uuid' }
                entryId: { $ref: '#/components/schemas/Uuid' }
                file: { type: string, format: binary }
      responses:
        '200': { description: Stored., content: { application/json: { schema: { $ref: '#/components/schemas/StoredPhoto' } } } }
        default: { $ref: '#/components/responses/Failure' }
  /photos/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    get:
      operationId: downloadPhoto
      summary: Download one of the user's photos.
      responses:
        '200': { description: The image., content: { image/*: { schema: { type: string, format: binary } } } }
        default: { $ref: '#/components/responses/Failure' }

  /declared-hours/preview:
    post:
      operationId: previewDeclaredHours
      summary: Parse a CSV, TSV or XLSX file of at most 2 MB and 10,000 rows. Nothing is stored.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '200': { description: One row or error per line., content: { application/json: { schema: { $ref: '#/components/schemas/ImportPreview' } } } }
        default: { $ref: '#/components/responses/Failure' }
  /hours-check:
    get:
      operationId: getHoursCheck
      summary: Compare logged and declared hours per employer for one period.
      parameters:
        - { name: period, in: query, required: true, schema: { $ref: '#/components/schemas/Period' } }
        - { name: periodBasis, in: query, schema: { $ref: '#/components/schemas/PeriodBasis' } }
      responses:
        '200': { description: The comparison., content: { application/json: { schema: { $ref: '#/components/schemas/HoursCheck' } } } }
        default: { $ref: '#/components/responses/Failure' }
  /reports:
    post:
      operationId: createReport
      summary: Queue a complaint PDF or an Excel workbook for email. A repeated id sends nothing.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/ReportRequest' } } } }
      responses:
        '202': { description: Queued., content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } } }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: listReports
      summary: List the user's reports, newest first.
      responses:
        '200': { description: The reports., content: { application/json: { schema: { $ref: '#/components/schemas/ReportList' } } } }
        default: { $ref: '#/components/responses/Failure' }
  /reports/{id}/file:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    get:
      operationId: downloadReport
      summary: Download the file that was built for a report.
      responses:
        '200': { description: The PDF or workbook., content: { application/*: { schema: { type: string, format: binary } } } }
        default: { $ref: '#/components/responses/Failure' }

  /geo/geocode:
    post:
      operationId: geocodeAddress
      summary: Find up to 8 positions for an address, best first.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/GeocodeRequest' } } } }
      responses:
        '200': { description: 'The matches, possibly none.', content: { application/json: { schema: { $ref: '#/components/schemas/GeocodeResultList' } } } }
        default: { $ref: '#/components/responses/Failure' }
  /geo/distance:
    post:
      operationId: estimateDistance
      summary: Estimate a driving distance as the straight line × 1.2, rounded to 0.1 km.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/DistanceRequest' } } } }
      responses:
        '200': { description: The estimate., content: { application/json: { schema: { $ref: '#/components/schemas/Distance' } } } }
        default: { $ref: '#/components/responses/Failure' }

  /subscription:
    get:
      operationId: getSubscription
      summary: Read the job alert settings and today's availability.
      responses:
        '200': { $ref: '#/components/responses/CurrentSubscription' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: putSubscription
      summary: Replace the job alert settings.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/SubscriptionWrite' } } } }
      responses:
        '200': { $ref: '#/components/responses/CurrentSubscription' }
        default: { $ref: '#/components/responses/Failure' }
  /availability:
    put:
      operationId: putAvailability
      summary: Confirm or withdraw availability for the current day in timeZone.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/AvailabilityWrite' } } } }
      responses:
        '200': { $ref: '#/components/responses/CurrentSubscription' }
        default: { $ref: '#/components/responses/Failure' }
  /push-token:
    put:
      operationId: putPushToken
      summary: Attach a push token to this session.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/PushTokenWrite' } } } }
      responses:
        '204': { description: Stored. }
        default: { $ref: '#/components/responses/Failure' }
  /push-messages:
    get:
      operationId: listPushMessages
      summary: List the unexpired in-app alerts with a sequence above the cursor, oldest first.
      parameters:
        - { name: cursor, in: query, schema: { type: integer, format: int64, minimum: 0, default: 0 } }
      responses:
        '200': { description: The alerts., content: { application/json: { schema: { $ref: '#/components/schemas/PushMessagePage' } } } }
        default: { $ref: '#/components/responses/Failure' }
  /offers:
    get:
      operationId: listOffers
      summary: List the 200 newest offers that the user received.
      responses:
        '200': { description: The offers., content: { application/json: { schema: { $ref: '#/components/schemas/JobOfferList' } } } }
        default: { $ref: '#/components/responses/Failure' }
  /offers/{id}/read:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    put:
      operationId: markOfferRead
      summary: Mark an offer as read.
      responses:
        '204': { description: Marked. }
        default: { $ref: '#/components/responses/Failure' }
  /admin/offers:
    post:
      operationId: publishOffer
      summary: Publish an offer and queue its alerts. A repeated externalId queues nothing.
      security: [{ adminToken: [] }]
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/OfferIntake' } } } }
      responses:
        '200': { description: Published., content: { application/json: { schema: { $ref: '#/components/schemas/PublishedOffer' } } } }
        default: { $ref: '#/components/responses/Failure' }

  /support/tickets:
    post:
      operationId: createTicket
      summary: Open a support ticket. A repeated id opens nothing. Past 500 tickets, 413 ticket_quota_exceeded.
      requestBody: { required: true, content: { application/json: { schema: { $ref: '#/components/schemas/TicketRequest' } } } }
      responses:
        '201': { description: Opened., content: { application/json: { schema: { $ref: '#/components/schemas/SupportTicket' } } } }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: listTickets
      summary: List the user's tickets with their replies, newest first.
      responses:
        '200': { description: The tickets., content: { application/json: { schema: { $ref: '#/components/schemas/SupportTicketList' } } } }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
    adminToken: { type: http, scheme: bearer }

  parameters:
    RecordId: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    BaseRevision: { name: baseRevision, in: query, required: true, schema: { $ref: '#/components/schemas/Revision' } }
    LostRevision: { name: lostRevision, in: query, schema: { $ref: '#/components/schemas/LostRevision' } }
    MutationId: { name: mutationId, in: query, required: true, schema: { $ref: '#/components/schemas/Uuid' } }

  responses:
    Failure: { description: The request failed., content: { application/json: { schema: { $ref: '#/components/schemas/ApiFailure' } } } }
    Written: { description: The write is durable., content: { application/json: { schema: { $ref: '#/components/schemas/WriteResult' } } } }
    Conflicted: { description: The stored revision is not baseRevision., content: { application/json: { schema: { $ref: '#/components/schemas/EntryConflict' } } } }
    CurrentSubscription: { description: The current settings., content: { application/json: { schema: { $ref: '#/components/schemas/Subscription' } } } }

  schemas:
    Uuid: { type: string, pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$' }
    Revision: { type: integer, format: int64, minimum: 0 }
    LostRevision:
      type: integer
      format: int64
      minimum: 0
      x-go-type-skip-optional-pointer: true
      description: >-
        The revision that this unedited version had before a restore. The version is stored under that number,
        unless the record already has that revision or a later one. Ignored for an entry.
    Instant: { type: string, format: date-time, x-go-type: string, description: An RFC 3339 timestamp. }
    LocalDate: { type: string, pattern: '^\d{4}-\d{2}-\d{2}$', description: 'A calendar date as entered, in no time zone.' }
    LocalTime: { type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$', description: 'HH:mm as entered, in no time zone.' }
    Period: { type: string, pattern: '^\d{4}-(0[1-9]|1[0-2])$' }
    Name: { type: string, minLength: 1, maxLength: 200 }
    EmployerKey: { type: string, minLength: 1, maxLength: 600, description: The employer name as normalized by the phone. }
    Address: { type: string, maxLength: 300 }
    Notes: { type: string, maxLength: 5000 }
    EmailAddress: { type: string, minLength: 3, maxLength: 254 }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    OvertimeThreshold: { type: number, format: double, minimum: 6, maximum: 12 }
    Locale: { type: string, enum: [en, fr] }
    Sector: { type: string, enum: [residential, commercial, institutional, industrial, civil] }
    PeriodBasis: { type: string, enum: [regulator, calendar], description: A regulator period ends on the month's last Saturday. It is the default. }
    PositionPrecision: { type: string, enum: [exact, town] }
    DistanceUnit: { type: string, enum: [km, mi] }
    EntrySource: { type: string, enum: [punch, geofence, manual, edited_punch] }
    PunchSource: { type: string, enum: [punch, geofence] }
    PunchStatus: { type: string, enum: [open, closed] }
    DeclarationSource: { type: string, enum: [manual, import] }
    ExpenseCategory: { type: string, enum: [meal, tools, parking, lodging, other] }
    AlertChannel: { type: string, enum: [email, sms, push] }
    ReportFormat: { type: string, enum: [pdf, xlsx] }
    ReportStatus: { type: string, enum: [queued, sent, failed] }
    ReportFailureCode: { type: string, enum: [recipient_rejected, mail_unavailable, attachment_too_large, build_failed] }
    TicketStatus: { type: string, enum: [open, answered, closed] }
    TradeId: { type: string, pattern: '^[a-z_]{1,60}$', description: An id from the trade list. }
    RegionId: { type: string, pattern: '^[a-z_]{1,60}$', description: An id from the region list. }

    ErrorCode:
      type: string
      enum:
        - invalid_request
        - unauthorized
        - account_deleted
        - not_found
        - conflict
        - payload_too_large
        - rate_limited
        - internal_error
        - storage_unavailable
        - invalid_email
        - invalid_code
        - code_expired
        - email_locked
        - mail_unavailable
        - invalid_image
        - photo_quota_exceeded
        - record_quota_exceeded
        - ticket_quota_exceeded
        - unsupported_file
        - missing_header
        - ambiguous_header
        - too_many_rows
        - empty_report
        - overlapping_entries
        - geocoder_unavailable
        - invalid_phone
        - phone_required
        - sms_unavailable
    ApiFailure:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical English. The app shows a translation of code. }
        field: { type: string }
        retryAfterSeconds: { type: integer, description: 'Set with rate_limited, email_locked and record_quota_exceeded.' }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }

    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        locale: { $ref: '#/components/schemas/Locale' }
    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code: { type: string, maxLength: 20, description: Whitespace is ignored. }
        previousToken:
          type: string
          maxLength: 2000
          description: >-
            The phone's last token for this email, expired or not. If a restore lost the account,
            it is created again with the same user id, so that the phone uploads its log.
    Session:
      type: object
      required: [token, userId]
      properties:
        token: { type: string }
        userId: { $ref: '#/components/schemas/Uuid' }

    Position:
      type: object
      required: [lat, lng]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    ProfileFields:
      type: object
      description: An absent field was never set. The profile is complete once it has a trade.
      properties:
        name: { type: string, maxLength: 200 }
        phone: { type: string, maxLength: 30, description: 'A Canadian number, stored in E.164, or empty.' }
        trade: { $ref: '#/components/schemas/TradeId' }
        certificateNo: { type: string, maxLength: 200 }
        homeLat: { $ref: '#/components/schemas/Latitude' }
        homeLng: { $ref: '#/components/schemas/Longitude' }
        homeAddress: { $ref: '#/components/schemas/Address' }
        homePrecision: { $ref: '#/components/schemas/PositionPrecision' }
        regions: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/RegionId' } }
        overtimeThresholdHours: { $ref: '#/components/schemas/OvertimeThreshold' }
        distanceUnit: { $ref: '#/components/schemas/DistanceUnit' }
        locale: { $ref: '#/components/schemas/Locale' }
        periodBasis: { $ref: '#/components/schemas/PeriodBasis' }
        hourlyRateCents: { type: integer, minimum: 0, maximum: 100000, description: 0 means no rate. }
        apprenticePeriodCount: { type: integer, minimum: 0, maximum: 10, description: 0 means not an apprentice. }
        openingBalanceHours: { type: number, format: double, minimum: 0, maximum: 20000 }
        openingBalancePeriod: { $ref: '#/components/schemas/Period' }
    Profile:
      allOf:
        - $ref: '#/components/schemas/ProfileFields'
        - type: object
          required: [email, createdAt]
          properties:
            email: { $ref: '#/components/schemas/EmailAddress' }
            createdAt: { $ref: '#/components/schemas/Instant' }

    FormerEmployer:
      type: object
      required: [employer, employerKey, lastDate]
      properties:
        employer: { $ref: '#/components/schemas/Name' }
        employerKey: { $ref: '#/components/schemas/EmployerKey' }
        lastDate: { $ref: '#/components/schemas/LocalDate' }
    Site:
      type: object
      required: [name, employer, employerKey, sector, address, isOdometerKm, isDriven, notes, archived, updatedAt]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        employer: { $ref: '#/components/schemas/Name' }
        employerKey: { $ref: '#/components/schemas/EmployerKey' }
        formerEmployers: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/FormerEmployer' }, description: Oldest first. }
        sector: { $ref: '#/components/schemas/Sector' }
        address: { $ref: '#/components/schemas/Address' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        positionPrecision: { $ref: '#/components/schemas/PositionPrecision' }
        oneWayKm: { type: number, format: double, minimum: 0, maximum: 25000, description: Absent until known. }
        isOdometerKm: { type: boolean, description: 'The user typed oneWayKm, so it is never recalculated.' }
        isDriven: { type: boolean, description: False makes entries default to 0 km. }
        notes: { $ref: '#/components/schemas/Notes' }
        archived: { type: boolean }
        updatedAt: { $ref: '#/components/schemas/Instant' }
    BreakInterval:
      type: object
      required: [startAt]
      properties:
        startAt: { $ref: '#/components/schemas/Instant' }
        endAt: { $ref: '#/components/schemas/Instant' }
    Punch:
      type: object
      description: Raw evidence. Timestamps are the phone's clock with its UTC offset, and are stored as sent.
      required: [siteId, inAt, status, source, breaks, updatedAt]
      properties:
        siteId: { $ref: '#/components/schemas/Uuid' }
        inAt: { $ref: '#/components/schemas/Instant' }
        outAt: { $ref: '#/components/schemas/Instant' }
        inLat: { $ref: '#/components/schemas/Latitude' }
        inLng: { $ref: '#/components/schemas/Longitude' }
        siteDistanceMeters: { type: integer, minimum: 0, description: Absent without a position or when the site is known only to town level. }
        status: { $ref: '#/components/schemas/PunchStatus' }
        source: { $ref: '#/components/schemas/PunchSource' }
        breaks: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/BreakInterval' } }
        updatedAt: { $ref: '#/components/schemas/Instant' }
    Expense:
      type: object
      required: [id, category, amountCents, note]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        category: { $ref: '#/components/schemas/ExpenseCategory' }
        amountCents: { type: integer, minimum: 0, maximum: 10000000 }
        note: { $ref: '#/components/schemas/Notes' }
        photoId: { $ref: '#/components/schemas/Uuid' }
    Entry:
      type: object
      description: regularHours + overtimeHours is a multiple of 0.25 and at most 16.
      required:
        [siteId, siteName, siteAddress, employer, employerKey, sector, date, start, end, breakMin, regularHours,
         overtimeHours, isManualOvertime, overtimeThresholdHours, km, notes, entrySource, punchIds, photoIds,
         expenses, updatedAt]
      properties:
        siteId: { $ref: '#/components/schemas/Uuid' }
        siteName: { $ref: '#/components/schemas/Name' }
        siteAddress: { $ref: '#/components/schemas/Address' }
        employer: { $ref: '#/components/schemas/Name' }
        employerKey: { $ref: '#/components/schemas/EmployerKey' }
        sector: { $ref: '#/components/schemas/Sector' }
        oneWayKm: { type: number, format: double, minimum: 0, maximum: 25000 }
        date: { $ref: '#/components/schemas/LocalDate' }
        start: { $ref: '#/components/schemas/LocalTime' }
        end: { $ref: '#/components/schemas/LocalTime' }
        breakMin: { type: integer, minimum: 0, maximum: 960 }
        regularHours: { type: number, format: double, minimum: 0, maximum: 16 }
        overtimeHours: { type: number, format: double, minimum: 0, maximum: 16 }
        isManualOvertime: { type: boolean }
        overtimeThresholdHours: { $ref: '#/components/schemas/OvertimeThreshold' }
        km: { type: number, format: double, minimum: 0, maximum: 1000 }
        notes: { $ref: '#/components/schemas/Notes' }
        entrySource: { $ref: '#/components/schemas/EntrySource' }
        punchIds: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/Uuid' } }
        photoIds: { type: array, maxItems: 10, items: { $ref: '#/components/schemas/Uuid' } }
        expenses: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/Expense' } }
        updatedAt: { $ref: '#/components/schemas/Instant' }
    DeclaredHours:
      type: object
      description: Its id is a UUIDv5 of period and employerKey.
      required: [period, employer, employerKey, hours, source, updatedAt]
      properties:
        period: { $ref: '#/components/schemas/Period' }
        employer: { $ref: '#/components/schemas/Name' }
        employerKey: { $ref: '#/components/schemas/EmployerKey' }
        statementEmployer: { $ref: '#/components/schemas/Name' }
        hours: { type: number, format: double, minimum: 0, maximum: 744 }
        source: { $ref: '#/components/schemas/DeclarationSource' }
        settledDifferenceHours: { type: number, format: double, description: The difference that the user marked as settled. }
        updatedAt: { $ref: '#/components/schemas/Instant' }
    EmployerAlias:
      type: object
      description: Its id is a UUIDv5 of aliasKey.
      required: [alias, aliasKey, employer, employerKey, updatedAt]
      properties:
        alias: { $ref: '#/components/schemas/Name' }
        aliasKey: { $ref: '#/components/schemas/EmployerKey' }
        employer: { $ref: '#/components/schemas/Name' }
        employerKey: { $ref: '#/components/schemas/EmployerKey' }
        updatedAt: { $ref: '#/components/schemas/Instant' }

    Mutation:
      type: object
      required: [baseRevision, mutationId]
      properties:
        baseRevision: { $ref: '#/components/schemas/Revision' }
        lostRevision: { $ref: '#/components/schemas/LostRevision' }
        mutationId: { $ref: '#/components/schemas/Uuid' }
    SiteWrite:
      allOf: [{ $ref: '#/components/schemas/Site' }, { $ref: '#/components/schemas/Mutation' }]
    PunchWrite:
      allOf: [{ $ref: '#/components/schemas/Punch' }, { $ref: '#/components/schemas/Mutation' }]
    EntryWrite:
      allOf: [{ $ref: '#/components/schemas/Entry' }, { $ref: '#/components/schemas/Mutation' }]
    DeclaredHoursWrite:
      allOf: [{ $ref: '#/components/schemas/DeclaredHours' }, { $ref: '#/components/schemas/Mutation' }]
    EmployerAliasWrite:
      allOf: [{ $ref: '#/components/schemas/EmployerAlias' }, { $ref: '#/components/schemas/Mutation' }]
    WriteResult:
      type: object
      required: [revision, databaseEpoch]
      properties:
        revision: { $ref: '#/components/schemas/Revision' }
        databaseEpoch: { type: string }
    EntryConflict:
      type: object
      required: [code, message, revision, deleted, databaseEpoch]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        revision: { $ref: '#/components/schemas/Revision' }
        deleted: { type: boolean }
        record: { $ref: '#/components/schemas/Entry' }
        databaseEpoch: { type: string }
    RecordType: { type: string, enum: [profile, site, punch, entry, declaredHours, employerAlias] }
    Change:
      type: object
      description: The id of a profile is the user id. A tombstone has no record.
      required: [type, id, revision, deleted]
      properties:
        type: { $ref: '#/components/schemas/RecordType' }
        id: { $ref: '#/components/schemas/Uuid' }
        revision: { $ref: '#/components/schemas/Revision' }
        deleted: { type: boolean }
        record:
          x-go-type: json.RawMessage
          x-go-type-skip-optional-pointer: true
          anyOf:
            - $ref: '#/components/schemas/Profile'
            - $ref: '#/components/schemas/Site'
            - $ref: '#/components/schemas/Punch'
            - $ref: '#/components/schemas/Entry'
            - $ref: '#/components/schemas/DeclaredHours'
            - $ref: '#/components/schemas/EmployerAlias'
    ChangePage:
      type: object
      required: [changes, cursor, hasMore, latestRevision, databaseEpoch]
      properties:
        changes: { type: array, items: { $ref: '#/components/schemas/Change' } }
        cursor: { $ref: '#/components/schemas/Revision' }
        hasMore: { type: boolean }
        latestRevision: { $ref: '#/components/schemas/Revision' }
        databaseEpoch: { type: string, description: A restore changes it. }
    StoredPhoto:
      type: object
      required: [remoteKey]
      properties:
        remoteKey: { type: string }

    ImportRow:
      type: object
      required: [lineNumber, period, employer, hours]
      properties:
        lineNumber: { type: integer }
        period: { $ref: '#/components/schemas/Period' }
        employer: { $ref: '#/components/schemas/Name' }
        hours: { type: number, format: double }
    ImportErrorCode:
      type: string
      enum:
        [missing_period, invalid_period, ambiguous_period, missing_employer, employer_too_long, missing_hours,
         invalid_hours, ambiguous_hours, hours_out_of_range, malformed_line]
    ImportLineError:
      type: object
      required: [lineNumber, code, value]
      properties:
        lineNumber: { type: integer }
        code: { $ref: '#/components/schemas/ImportErrorCode' }
        value: { type: string, description: 'The offending cell, shortened to 60 characters.' }
    ImportPreview:
      type: object
      required: [rows, errors]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/ImportRow' } }
        errors: { type: array, items: { $ref: '#/components/schemas/ImportLineError' } }
    EmployerComparison:
      type: object
      description: differenceHours is loggedHours − declaredHours. Both nullable fields are null when no figure was entered.
      required: [employer, employerKey, loggedHours, declaredHours, differenceHours]
      properties:
        employer: { type: string }
        employerKey: { type: string }
        loggedHours: { type: number, format: double }
        declaredHours: { type: number, format: double, nullable: true }
        differenceHours: { type: number, format: double, nullable: true }
    HoursCheck:
      type: object
      required: [startDate, endDate, employers]
      properties:
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endDate: { $ref: '#/components/schemas/LocalDate' }
        employers: { type: array, items: { $ref: '#/components/schemas/EmployerComparison' } }
    ReportRequest:
      type: object
      description: A PDF's range widens to whole periods.
      required: [id, startDate, endDate, format, recipient]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endDate: { $ref: '#/components/schemas/LocalDate' }
        format: { $ref: '#/components/schemas/ReportFormat' }
        recipient: { $ref: '#/components/schemas/EmailAddress' }
        periodBasis: { $ref: '#/components/schemas/PeriodBasis' }
        employerKey: { $ref: '#/components/schemas/EmployerKey' }
        locale: { $ref: '#/components/schemas/Locale' }
        timeZone: { type: string, maxLength: 100, description: The IANA zone in which server times are printed. Default America/Toronto. }
    Report:
      type: object
      required: [id, startDate, endDate, format, recipient, status, fileName, hasFile, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endDate: { $ref: '#/components/schemas/LocalDate' }
        format: { $ref: '#/components/schemas/ReportFormat' }
        recipient: { $ref: '#/components/schemas/EmailAddress' }
        employerKey: { $ref: '#/components/schemas/EmployerKey' }
        status: { $ref: '#/components/schemas/ReportStatus' }
        failureCode: { $ref: '#/components/schemas/ReportFailureCode' }
        fileName: { type: string }
        hasFile: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Instant' }
    ReportList:
      type: object
      required: [reports]
      properties:
        reports: { type: array, items: { $ref: '#/components/schemas/Report' } }

    GeocodeRequest:
      type: object
      required: [address]
      properties:
        address: { type: string, minLength: 1, maxLength: 300 }
        locale: { $ref: '#/components/schemas/Locale' }
    GeocodeResult:
      type: object
      required: [label, lat, lng, precision]
      properties:
        label: { type: string, description: 'The address or town, with its region.' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        precision: { $ref: '#/components/schemas/PositionPrecision' }
    GeocodeResultList:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/GeocodeResult' } }
    DistanceRequest:
      type: object
      required: [from, to]
      properties:
        from: { $ref: '#/components/schemas/Position' }
        to: { $ref: '#/components/schemas/Position' }
    Distance:
      type: object
      required: [oneWayKm]
      properties:
        oneWayKm: { type: number, format: double }

    SubscriptionWrite:
      type: object
      description: Subscribing with the sms channel requires a phone number in the profile. Unsubscribing always succeeds.
      required: [subscribed, channels]
      properties:
        subscribed: { type: boolean }
        channels: { type: array, maxItems: 3, uniqueItems: true, items: { $ref: '#/components/schemas/AlertChannel' } }
    Subscription:
      type: object
      required: [subscribed, channels, isSmsAvailable]
      properties:
        subscribed: { type: boolean }
        channels: { type: array, items: { $ref: '#/components/schemas/AlertChannel' } }
        availableDate: { $ref: '#/components/schemas/LocalDate' }
        isSmsAvailable: { type: boolean, description: False when the server has no SMS gateway. }
    AvailabilityWrite:
      type: object
      required: [available, timeZone]
      properties:
        available: { type: boolean }
        timeZone: { type: string, minLength: 1, maxLength: 100, description: An IANA zone name. }
    PushTokenWrite:
      type: object
      required: [pushToken]
      properties:
        pushToken: { type: string, minLength: 1, maxLength: 200 }
    OfferContent:
      type: object
      required: [trade, region, employer, startDate, description, contactInstructions]
      properties:
        trade: { $ref: '#/components/schemas/TradeId' }
        region: { $ref: '#/components/schemas/RegionId' }
        employer: { $ref: '#/components/schemas/Name' }
        startDate: { $ref: '#/components/schemas/LocalDate' }
        description: { $ref: '#/components/schemas/Notes' }
        contactInstructions: { type: string, minLength: 1, maxLength: 1000 }
        contactPhone: { type: string, maxLength: 30 }
        contactEmail: { $ref: '#/components/schemas/EmailAddress' }
    OfferIntake:
      allOf:
        - $ref: '#/components/schemas/OfferContent'
        - type: object
          required: [externalId]
          properties:
            externalId: { $ref: '#/components/schemas/Name' }
    PublishedOffer:
      type: object
      required: [id, recipientCount]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        recipientCount: { type: integer }
    JobOffer:
      allOf:
        - $ref: '#/components/schemas/OfferContent'
        - type: object
          required: [id, publishedAt, read]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            publishedAt: { $ref: '#/components/schemas/Instant' }
            read: { type: boolean }
    JobOfferList:
      type: object
      required: [offers]
      properties:
        offers: { type: array, items: { $ref: '#/components/schemas/JobOffer' } }
    PushMessagePage:
      type: object
      required: [offers, cursor]
      properties:
        offers: { type: array, items: { $ref: '#/components/schemas/JobOffer' } }
        cursor: { type: integer, format: int64 }

    TicketRequest:
      type: object
      required: [id, subject, body]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        subject: { $ref: '#/components/schemas/Name' }
        body: { type: string, minLength: 1, maxLength: 5000 }
        diagnosticLog: { type: string, maxLength: 50000 }
    TicketReply:
      type: object
      required: [body, createdAt]
      properties:
        body: { type: string }
        createdAt: { $ref: '#/components/schemas/Instant' }
    SupportTicket:
      type: object
      required: [id, subject, body, status, replies, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        subject: { type: string }
        body: { type: string }
        status: { $ref: '#/components/schemas/TicketStatus' }
        replies: { type: array, items: { $ref: '#/components/schemas/TicketReply' } }
        createdAt: { $ref: '#/components/schemas/Instant' }
    SupportTicketList:
      type: object
      required: [tickets]
      properties:
        tickets: { type: array, items: { $ref: '#/components/schemas/SupportTicket' } }
