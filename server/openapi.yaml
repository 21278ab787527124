openapi: 3.0.3
info:
  title: Criss API
  version: 1.0.0
paths:
  /alerts:
    put:
      operationId: updateAlerts
      tags:
      - alerts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AlertStateRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertStatus'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /alerts/messages:
    get:
      operationId: listAlertMessages
      tags:
      - alerts
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AlertMessage'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /alerts/messages/{id}:
    delete:
      operationId: acknowledgeAlertMessage
      description: Idempotent. The response is 404 only when `id` is not a UUID.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alerts
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /certificates/fetch:
    post:
      operationId: fetchCertificate
      tags:
      - certificates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CertificateQueryRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Certificate'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '502':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '504':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: getHealth
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /passes:
    post:
      operationId: createPass
      tags:
      - passes
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/NewPassRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreatedPass'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /passes/{id}:
    get:
      operationId: getPass
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - passes
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pass'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: revokePass
      description: Idempotent. Deletes the files and the renter's name.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - passes
      security:
      - ownerSecret: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /passes/{id}/activity:
    get:
      operationId: getPassActivity
      description: Also answers after the pass has expired or been revoked.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - passes
      security:
      - ownerSecret: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PassActivity'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /passes/{id}/files/{index}:
    get:
      operationId: getPassFile
      description: Each request for the manifest (index 0) counts as one view.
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
      - passes
      security:
      - {}
      responses:
        '200':
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /tickets/lookup:
    post:
      operationId: lookupTickets
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LicenceRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Ticket'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '502':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '504':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    AlertMessage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
    AlertStateRequest:
      type: object
      description: '`licenceNo` and `dob` are required when `alertsOn` is true.'
      properties:
        licenceNo:
          type: string
          nullable: true
          description: 9 digits; separators are ignored.
        dob:
          type: string
          format: date
          nullable: true
        controlNo:
          type: string
          nullable: true
          description: 10 digits; separators are ignored.
        originalIssueDate:
          type: string
          format: date
          nullable: true
        alertsOn:
          type: boolean
        knownTicketNos:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 64
          nullable: true
          description: 'Added to the baseline: these tickets never alert.'
          maxItems: 5000
      required:
      - alertsOn
    AlertStatus:
      type: object
      properties:
        lastSuccessfulCheckAt:
          type: string
          format: date-time
          nullable: true
      required:
      - lastSuccessfulCheckAt
    BrokerEnum:
      enum:
      - up
      - down
      type: string
      description: |-
        * `up` - up
        * `down` - down
    Certificate:
      type: object
      properties:
        pdfBase64:
          type: string
        expiryDate:
          type: string
          format: date
        certificateNo:
          type: string
      required:
      - certificateNo
      - expiryDate
      - pdfBase64
    CertificateQueryRequest:
      type: object
      description: Requires `chassisNo`, `mvId` or both. A match on either is enough.
      properties:
        type:
          $ref: '#/components/schemas/CertificateType'
        certificateNo:
          type: string
          minLength: 1
          maxLength: 64
        chassisNo:
          type: string
          nullable: true
          maxLength: 64
        mvId:
          type: string
          nullable: true
          maxLength: 64
      required:
      - certificateNo
      - type
    CertificateType:
      enum:
      - fitness
      - registration
      type: string
      description: |-
        * `fitness` - fitness
        * `registration` - registration
    CreatedPass:
      type: object
      properties:
        serverPassId:
          type: string
          format: uuid
        ownerSecret:
          type: string
          description: Returned once; the server stores its hash.
      required:
      - ownerSecret
      - serverPassId
    Error:
      type: object
      properties:
        code:
          type: string
          description: Stable identifier that clients branch on.
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties: {}
      required:
      - code
      - message
    Health:
      type: object
      properties:
        database:
          type: string
          description: Always `up`; otherwise the response is 503.
        broker:
          $ref: '#/components/schemas/BrokerEnum'
      required:
      - broker
      - database
    LicenceRequest:
      type: object
      properties:
        licenceNo:
          type: string
          minLength: 1
          description: 9 digits; separators are ignored.
        dob:
          type: string
          format: date
        controlNo:
          type: string
          nullable: true
          description: 10 digits; separators are ignored.
        originalIssueDate:
          type: string
          format: date
          nullable: true
      required:
      - dob
      - licenceNo
    NewPassRequest:
      type: object
      properties:
        renterName:
          type: string
          minLength: 1
          maxLength: 80
        expiresAt:
          type: string
          format: date-time
          description: Between 1 hour and 90 days from now.
        installId:
          type: string
          format: uuid
        files:
          type: array
          items:
            type: string
            format: binary
          description: Ciphertext of the manifest, then of at most 40 pages; at most
            20971520 bytes in total.
          minItems: 1
      required:
      - expiresAt
      - files
      - installId
      - renterName
    Pass:
      type: object
      properties:
        expiresAt:
          type: string
          format: date-time
        fileCount:
          type: integer
      required:
      - expiresAt
      - fileCount
    PassActivity:
      type: object
      properties:
        viewCount:
          type: integer
        lastViewedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - lastViewedAt
      - viewCount
    Ticket:
      type: object
      properties:
        ticketNo:
          type: string
        offence:
          type: string
        fineJmd:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        demeritPoints:
          type: integer
        courtDate:
          type: string
          format: date
          nullable: true
        status:
          $ref: '#/components/schemas/TicketStatus'
        statusText:
          type: string
          description: The portal's own word.
        paymentDueDate:
          type: string
          format: date
          nullable: true
        courtLocation:
          type: string
          nullable: true
        issueDate:
          type: string
          format: date
          nullable: true
      required:
      - courtDate
      - courtLocation
      - demeritPoints
      - fineJmd
      - issueDate
      - offence
      - paymentDueDate
      - status
      - statusText
      - ticketNo
    TicketStatus:
      enum:
      - outstanding
      - paid
      - court
      - warrant
      - other
      type: string
      description: |-
        * `outstanding` - outstanding
        * `paid` - paid
        * `court` - court
        * `warrant` - warrant
        * `other` - other
  securitySchemes:
    deviceToken:
      type: http
      scheme: bearer
      description: 32 random bytes in hex, generated by the phone.
    ownerSecret:
      type: http
      scheme: bearer
