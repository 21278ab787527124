openapi: 3.0.3
info:
  title: Criss API
  version: 1.0.0
paths:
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
components:
  schemas:
    BrokerEnum:
      enum:
      - up
      - down
      type: string
      description: |-
        * `up` - up
        * `down` - down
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
