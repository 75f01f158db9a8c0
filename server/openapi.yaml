openapi: 3.1.0
info:
  title: Kinpulse recognition API
  version: 1.0.0
  description: |
    Reads photos of home blood pressure monitors and glucose meters. A photo stays in memory and is discarded
    after the reply. There are no accounts, cookies or credentials.

    Any other path or method gets the `NotFound` reply.
security: []
paths:
  /ocr:
    post:
      operationId: recognizePhoto
      summary: Read the values on a photographed display
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [image]
              properties:
                image:
                  type: string
                  format: binary
                  description: One JPEG file of at most 5 MB (5,242,880 bytes) and 16 megapixels.
            encoding:
              image:
                contentType: image/jpeg
      responses:
        '200':
          description: The photo was read. `lines` is empty when no value could be read with confidence.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recognition'
        '400':
          $ref: '#/components/responses/BadRequest'
        '408':
          $ref: '#/components/responses/RequestTimeout'
        '413':
          $ref: '#/components/responses/ContentTooLarge'
        '415':
          $ref: '#/components/responses/UnsupportedMediaType'
        '422':
          $ref: '#/components/responses/UnprocessableContent'
        '429':
          $ref: '#/components/responses/TooManyRequests'
        '500':
          $ref: '#/components/responses/InternalServerError'
        '503':
          $ref: '#/components/responses/ServiceUnavailable'
  /health:
    get:
      operationId: getHealth
      summary: Report the state of this instance
      responses:
        '200':
          description: |
            The instance recognizes photos. It does so without PostgreSQL too, so an outage is reported in the
            body and does not take the instance out of a load balancer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
components:
  schemas:
    Recognition:
      type: object
      additionalProperties: false
      required: [lines]
      properties:
        lines:
          type: array
          description: |
            `SYS`, `DIA` and, if legible, `PUL` lines for a pressure monitor, or one line with its unit for a
            glucose meter.
          items:
            type: string
          examples:
            - ['SYS 128', 'DIA 84', 'PUL 72']
            - ['6.1 mmol/L']
            - ['110 mg/dL']
            - []
    Health:
      type: object
      additionalProperties: false
      required: [status, database, modelVersion]
      properties:
        status:
          type: string
          enum: [ok, degraded]
        database:
          type: string
          enum: [up, down]
        modelVersion:
          type: string
    ErrorReply:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code:
          type: string
          enum:
            - missing_image
            - empty_image
            - malformed_upload
            - not_found
            - upload_timeout
            - file_too_large
            - too_many_pixels
            - not_jpeg
            - corrupt_image
            - rate_limited
            - internal_error
            - overloaded
        message:
          type: string
          description: The cause in technical English, for developers.
  headers:
    RetryAfter:
      description: Seconds to wait before the next attempt.
      required: true
      schema:
        type: integer
        minimum: 1
  responses:
    BadRequest:
      description: '`missing_image`, `empty_image` or `malformed_upload`: the body is not one `image` file.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorReply'
    NotFound:
      description: '`not_found`: the path or method does not exist.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorReply'
    RequestTimeout:
      description: '`upload_timeout`: the body did not arrive within 15 seconds.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorReply'
    ContentTooLarge:
      description: '`file_too_large` or `too_many_pixels`: the photo exceeds 5 MB or 16 megapixels.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorReply'
    UnsupportedMediaType:
      description: '`not_jpeg`: the file is not a JPEG, whatever its declared type.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorReply'
    UnprocessableContent:
      description: '`corrupt_image`: the JPEG is truncated or cannot be decoded.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorReply'
    TooManyRequests:
      description: '`rate_limited`: the client exceeded its requests per minute.'
      headers:
        Retry-After:
          $ref: '#/components/headers/RetryAfter'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorReply'
    InternalServerError:
      description: '`internal_error`: an unexpected failure.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorReply'
    ServiceUnavailable:
      description: '`overloaded`: the recognition queue is full.'
      headers:
        Retry-After:
          $ref: '#/components/headers/RetryAfter'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorReply'
