openapi: 3.0.3
info:
  title: Regulars API
  version: 1.0.0
  description: Email sign-in and one backup snapshot for each account.
security:
  - bearerToken: []
paths:
  /auth/request-code:
    post:
      operationId: requestCode
      summary: Email a six-digit sign-in code
      description: >-
        The response is the same for known and unknown addresses. A new code replaces the previous
        one and expires after 10 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RequestCodeRequest'
      responses:
        '204':
          description: The SMTP server accepted the message.
        '400':
          $ref: '#/components/responses/BadRequest'
        '413':
          $ref: '#/components/responses/PayloadTooLarge'
        '415':
          $ref: '#/components/responses/UnsupportedEncoding'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          description: '`mail_unavailable`: the message was not sent, and no limit was consumed.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a sign-in code for a bearer token
      description: The first successful call for an address creates its account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
      responses:
        '200':
          description: The code was correct and is now consumed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VerifyCodeResponse'
        '400':
          $ref: '#/components/responses/BadRequest'
        '401':
          description: '`invalid_code`: the code is wrong, used, expired or out of attempts.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '413':
          $ref: '#/components/responses/PayloadTooLarge'
        '415':
          $ref: '#/components/responses/UnsupportedEncoding'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'
  /backup:
    put:
      operationId: putBackup
      summary: Replace the account's snapshot
      description: >-
        The body may be 16 MiB as sent and 64 MiB decompressed. The precondition and the write are
        atomic. Without a precondition header the write is unconditional. A failed request leaves
        the stored snapshot unchanged.
      parameters:
        - name: If-Match
          in: header
          description: Write only if the stored snapshot has this `ETag`, quotes included.
          schema:
            type: string
        - name: If-None-Match
          in: header
          description: Write only if no snapshot is stored. Cannot be combined with `If-Match`.
          schema:
            type: string
            enum: ['*']
        - name: Content-Encoding
          in: header
          schema:
            type: string
            enum: [gzip]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Snapshot'
      responses:
        '204':
          description: The snapshot is stored.
          headers:
            ETag:
              $ref: '#/components/headers/ETag'
        '400':
          $ref: '#/components/responses/BadRequest'
        '401':
          $ref: '#/components/responses/InvalidToken'
        '412':
          description: '`precondition_failed`: `If-Match` or `If-None-Match` does not hold.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '413':
          $ref: '#/components/responses/PayloadTooLarge'
        '415':
          $ref: '#/components/responses/UnsupportedEncoding'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          description: '`server_busy`: no upload slot became free in time.'
          headers:
            Retry-After:
              $ref: '#/components/headers/RetryAfter'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    get:
      operationId: getBackup
      summary: Download the account's snapshot
      responses:
        '200':
          description: The uploaded JSON, byte for byte. Gzipped if `Accept-Encoding` allows it.
          headers:
            ETag:
              $ref: '#/components/headers/ETag'
            Cache-Control:
              required: true
              schema:
                type: string
                enum: [no-store]
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Snapshot'
        '401':
          $ref: '#/components/responses/InvalidToken'
        '404':
          description: '`snapshot_not_found`: the account has no snapshot.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '500':
          $ref: '#/components/responses/InternalError'
  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account, its sign-in code and its snapshot
      responses:
        '204':
          description: The account is deleted and its tokens are invalid.
        '401':
          $ref: '#/components/responses/InvalidToken'
        '500':
          $ref: '#/components/responses/InternalError'
  /healthz:
    get:
      operationId: getHealth
      summary: Report whether the server can reach its database
      security: []
      responses:
        '200':
          description: The database is reachable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
        '503':
          description: '`database_unavailable`: the database is unreachable.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
  headers:
    ETag:
      description: Opaque, quoted identifier of the snapshot's content.
      required: true
      schema:
        type: string
    RetryAfter:
      description: Seconds to wait before retrying.
      required: true
      schema:
        type: integer
        minimum: 1
  responses:
    BadRequest:
      description: '`invalid_request`, `invalid_email` or `invalid_snapshot`.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    InvalidToken:
      description: '`invalid_token`: missing, malformed, expired, or for a deleted account.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    PayloadTooLarge:
      description: '`payload_too_large`: the body exceeds the limit of the route.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    UnsupportedEncoding:
      description: '`unsupported_encoding`: only `PUT /backup` accepts an encoding, and only gzip.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    RateLimited:
      description: '`rate_limited`: too many requests for the email address or the IP address.'
      headers:
        Retry-After:
          $ref: '#/components/headers/RetryAfter'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    InternalError:
      description: '`internal_error`: an unexpected failure, such as a lost database connection.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
  schemas:
    Email:
      type: string
      description: Trimmed and lowercased by the server.
      maxLength: 254
      example: anna@example.com
    RequestCodeRequest:
      type: object
      required: [email]
      properties:
        email:
          $ref: '#/components/schemas/Email'
    VerifyCodeRequest:
      type: object
      required: [email, code]
      properties:
        email:
          $ref: '#/components/schemas/Email'
        code:
          type: string
          pattern: '^[0-9]{6}$'
    VerifyCodeResponse:
      type: object
      additionalProperties: false
      required: [token, userId]
      properties:
        token:
          type: string
          description: Bearer token, valid for 90 days.
        userId:
          type: string
          format: uuid
    Snapshot:
      type: object
      description: The server validates only `updatedAt`. The app defines every other property.
      additionalProperties: true
      required: [updatedAt]
      properties:
        updatedAt:
          type: string
          format: date-time
    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status:
          type: string
          enum: [ok]
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_email
        - invalid_snapshot
        - invalid_code
        - invalid_token
        - snapshot_not_found
        - route_not_found
        - precondition_failed
        - payload_too_large
        - unsupported_encoding
        - rate_limited
        - mail_unavailable
        - server_busy
        - database_unavailable
        - internal_error
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: Technical detail for developers, not for display.
