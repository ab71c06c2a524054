openapi: 3.0.3
info:
  title: Rimeline API
  version: 1.0.0
  description: Road surface forecasts corrected by observations. Units are metric and times are RFC 3339.
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the server can serve.
      responses:
        '200':
          description: The server can serve.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /forecast:
    get:
      operationId: getForecast
      summary: Forecast the road surface for 16 days.
      description: >-
        With a bearer token, the caller's observations of the last 48 hours apply too.
      security: [{}, bearerAuth: []]
      parameters:
        - $ref: '#/components/parameters/Latitude'
        - $ref: '#/components/parameters/Longitude'
        - {
            name: refine,
            in: query,
            description: Correct for the elevation of the exact position.,
            schema: { type: boolean, default: false },
          }
      responses:
        '200':
          description: The run, corrected by nearby observations.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ForecastRun' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '422': { $ref: '#/components/responses/InvalidInput' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /places/search:
    get:
      operationId: searchPlaces
      summary: Search the gazetteer by name or coordinates.
      parameters:
        - {
            name: q,
            in: query,
            required: true,
            schema: { type: string, maxLength: 100 },
            x-oapi-codegen-extra-tags: { validate: 'max=100,text' },
          }
      responses:
        '200':
          description: At most 20 entries, best match first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/GazetteerEntry' } }
        '400': { $ref: '#/components/responses/BadRequest' }
        '422': { $ref: '#/components/responses/InvalidInput' }
        '429': { $ref: '#/components/responses/RateLimited' }
  /places/nearest:
    get:
      operationId: getNearestPlace
      summary: Find the gazetteer entry nearest to a position.
      parameters:
        - $ref: '#/components/parameters/Latitude'
        - $ref: '#/components/parameters/Longitude'
      responses:
        '200':
          description: The nearest entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NearestPlace' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '422': { $ref: '#/components/responses/InvalidInput' }
        '429': { $ref: '#/components/responses/RateLimited' }
  /places:
    get:
      operationId: listSavedPlaces
      summary: List the account's saved places.
      security: [bearerAuth: []]
      responses:
        '200':
          description: Oldest first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/SavedPlace' } }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /places/{id}:
    put:
      operationId: putSavedPlace
      summary: Create or replace a saved place.
      security: [bearerAuth: []]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: If-Match
          in: header
          description: >-
            With `*`, only an existing place is replaced, so a rename cannot undo a deletion. Places
            have no entity tag, so any other value gets 412.
          schema: { type: string }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SavedPlaceInput' }
      responses:
        '200':
          description: The stored place.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedPlace' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '412': { $ref: '#/components/responses/PreconditionFailed' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '422': { $ref: '#/components/responses/InvalidInput' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
    delete:
      operationId: deleteSavedPlace
      summary: Delete a saved place.
      security: [bearerAuth: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The account has no place with this id any more.
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /auth/code:
    post:
      operationId: requestCode
      summary: Send a six-digit sign-in code by e-mail.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '202':
          description: Sent, whether or not the account exists.
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '422': { $ref: '#/components/responses/InvalidInput' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /auth/verify:
    post:
      operationId: verifyCode
      summary: Sign in with a code, creating the account at first use.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeCredentials' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '422': { $ref: '#/components/responses/InvalidInput' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /auth/password:
    post:
      operationId: signInWithPassword
      summary: Sign in with a password.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordCredentials' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '422': { $ref: '#/components/responses/InvalidInput' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /auth/session:
    delete:
      operationId: deleteSession
      summary: Sign out.
      security: [bearerAuth: []]
      responses:
        '204':
          description: The token no longer works.
        '401': { $ref: '#/components/responses/Unauthorized' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account with its observations, places and sessions.
      security: [bearerAuth: []]
      responses:
        '204':
          description: Deleted.
        '401': { $ref: '#/components/responses/Unauthorized' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /account/password:
    put:
      operationId: setPassword
      summary: Set the password and end all other sessions.
      description: >-
        Answers 403 unless the session began within the last 15 minutes.
      security: [bearerAuth: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordInput' }
      responses:
        '204':
          description: Set.
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '422': { $ref: '#/components/responses/InvalidInput' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /observations:
    get:
      operationId: listNearbyObservations
      summary: List observations within 10 km from the last 6 hours.
      parameters:
        - $ref: '#/components/parameters/Latitude'
        - $ref: '#/components/parameters/Longitude'
        - {
            name: since,
            in: query,
            description: Narrows the 6 hours.,
            schema: { type: string, format: date-time },
          }
      responses:
        '200':
          description: At most 200, newest first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/NearbyObservation' } }
        '400': { $ref: '#/components/responses/BadRequest' }
        '422': { $ref: '#/components/responses/InvalidInput' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
    post:
      operationId: createObservation
      summary: Submit an observation.
      security: [bearerAuth: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ObservationInput' }
      responses:
        '200':
          description: The author has already submitted this id.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Observation' }
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Observation' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '422': { $ref: '#/components/responses/InvalidInput' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /observations/mine:
    get:
      operationId: listOwnObservations
      summary: List the caller's observations.
      security: [bearerAuth: []]
      parameters:
        - {
            name: limit,
            in: query,
            schema: { type: integer, minimum: 1, maximum: 500, default: 100 },
            x-oapi-codegen-extra-tags: { validate: 'omitnil,gte=1,lte=500' },
          }
        - {
            name: offset,
            in: query,
            schema: { type: integer, minimum: 0, default: 0 },
            x-oapi-codegen-extra-tags: { validate: 'omitnil,gte=0' },
          }
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Observation' } }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '422': { $ref: '#/components/responses/InvalidInput' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /observations/live:
    get:
      operationId: watchObservations
      summary: Open a WebSocket for changes within 10 km.
      description: >-
        The server closes the socket whenever a change could be missed, so a client refetches after
        reconnecting.
      parameters:
        - $ref: '#/components/parameters/Latitude'
        - $ref: '#/components/parameters/Longitude'
      responses:
        '101':
          description: One ObservationChange text message follows for each change.
        '400': { $ref: '#/components/responses/BadRequest' }
        '422': { $ref: '#/components/responses/InvalidInput' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /observations/{id}:
    patch:
      operationId: updateObservation
      summary: Edit one of the caller's observations.
      security: [bearerAuth: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ObservationPatch' }
      responses:
        '200':
          description: The edited observation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Observation' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '422': { $ref: '#/components/responses/InvalidInput' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
    delete:
      operationId: deleteObservation
      summary: Delete one of the caller's observations.
      security: [bearerAuth: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Deleted.
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Latitude:
      {
        name: lat,
        in: query,
        required: true,
        schema: { type: number, format: double, minimum: -90, maximum: 90 },
        x-oapi-codegen-extra-tags: { validate: 'gte=-90,lte=90' },
      }
    Longitude:
      {
        name: lon,
        in: query,
        required: true,
        schema: { type: number, format: double, minimum: -180, maximum: 180 },
        x-oapi-codegen-extra-tags: { validate: 'gte=-180,lte=180' },
      }
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
  responses:
    BadRequest:
      description: The request cannot be parsed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unauthorized:
      description: The token or the credentials are missing, wrong or expired.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Forbidden:
      description: The session is too old for this call.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    NotFound:
      description: The caller has no record with this id.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Conflict:
      description: The id belongs to another user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    PreconditionFailed:
      description: If-Match matches no record of the caller. Nothing was changed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    BodyTooLarge:
      description: The body exceeds 16 kB.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    InvalidInput:
      description: A value is invalid; fieldErrors names it.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    RateLimited:
      description: A rate limit is exceeded.
      headers:
        Retry-After: { description: Seconds to wait., required: true, schema: { type: integer } }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unavailable:
      description: A service that the call needs is unavailable.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        fieldErrors: { type: object, additionalProperties: { type: string } }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    SurfaceState:
      type: string
      enum: [dry, wet, frost, slush, snow, ice, unknown]
    ObservedState:
      type: string
      enum: [dry, wet, slush, snow, frost, ice]
    IceLevel:
      type: string
      enum: [none, local, moderate, black]
    PrecipType:
      type: string
      enum: [none, rain, sleet, snow, freezingRain]
    CloudType:
      type: string
      enum: [clear, cumulus, stratus, cirrus, cumulonimbus, fog]
    TempTrend:
      type: string
      enum: [cold, neutral, warm]
    SurfaceAlert:
      type: string
      enum: [ice, frost]
    HazardType:
      type: string
      enum: [ice, snow, frost]
    HazardCause:
      type: string
      enum: [observation, snowfall, freezingRain, wetRoad, condensation]
    ForecastStep:
      type: object
      description: A value that the provider lacks is null. Without any data, surfaceState is unknown.
      required:
        [
          time,
          utcOffsetSeconds,
          airTempC,
          dewPointC,
          humidityPct,
          pressureHpa,
          visibilityM,
          windMs,
          gustMs,
          windDirDeg,
          precipMm,
          precipType,
          cloudCoverPct,
          cloudType,
          surfaceTempC,
          surfaceTempMinC,
          pavementCorrectionC,
          dewDeficitC,
          frost,
          iceLevel,
          surfaceState,
          surfaceWaterMm,
          evaporationMm,
          newSnowCm,
          snowDepthCm,
          meltMm,
          runoffMm,
          tempTrend,
          alerts,
          observationAdjusted,
        ]
      properties:
        time: { type: string, format: date-time, description: Start of the three hours. }
        utcOffsetSeconds: { type: integer, description: UTC offset of the place at this step. }
        airTempC: { type: number, format: double, nullable: true }
        dewPointC: { type: number, format: double, nullable: true }
        humidityPct: { type: number, format: double, nullable: true }
        pressureHpa: { type: number, format: double, nullable: true }
        visibilityM: { type: number, format: double, nullable: true, description: 'Minimum.' }
        windMs: { type: number, format: double, nullable: true }
        gustMs: { type: number, format: double, nullable: true, description: 'Maximum.' }
        windDirDeg:
          {
            type: number,
            format: double,
            nullable: true,
            description: 'Direction that the wind comes from.',
          }
        precipMm: { type: number, format: double, nullable: true }
        precipType: { allOf: [$ref: '#/components/schemas/PrecipType'], nullable: true }
        cloudCoverPct: { type: number, format: double, nullable: true }
        cloudType: { allOf: [$ref: '#/components/schemas/CloudType'], nullable: true }
        surfaceTempC: { type: number, format: double, nullable: true }
        surfaceTempMinC:
          { type: number, format: double, nullable: true, description: 'Coldest hour.' }
        pavementCorrectionC:
          { type: number, format: double, nullable: true, description: 'Included in surfaceTempC.' }
        dewDeficitC: { type: number, format: double, nullable: true }
        frost: { type: boolean }
        iceLevel: { $ref: '#/components/schemas/IceLevel' }
        surfaceState: { $ref: '#/components/schemas/SurfaceState' }
        surfaceWaterMm:
          { type: number, format: double, nullable: true, description: 'At the end of the step.' }
        evaporationMm: { type: number, format: double, nullable: true }
        newSnowCm: { type: number, format: double, nullable: true }
        snowDepthCm:
          {
            type: number,
            format: double,
            nullable: true,
            description: 'Unploughed depth at the end of the step.',
          }
        meltMm: { type: number, format: double, nullable: true }
        runoffMm: { type: number, format: double, nullable: true }
        tempTrend: { $ref: '#/components/schemas/TempTrend' }
        alerts: { type: array, items: { $ref: '#/components/schemas/SurfaceAlert' } }
        observationAdjusted: { type: boolean }
    HazardPeriod:
      type: object
      description: Consecutive hours with one hazard. Periods of different types may overlap.
      required: [type, iceLevel, startTime, endTime, minSurfaceTempC, cause]
      properties:
        type: { $ref: '#/components/schemas/HazardType' }
        iceLevel: { $ref: '#/components/schemas/IceLevel' }
        startTime: { type: string, format: date-time }
        endTime: { type: string, format: date-time }
        minSurfaceTempC:
          {
            type: number,
            format: double,
            nullable: true,
            description: 'Null where an observation forces a hazard on hours without data.',
          }
        cause: { $ref: '#/components/schemas/HazardCause' }
    ForecastRun:
      type: object
      required:
        [
          lat,
          lon,
          elevationM,
          timeZone,
          fetchedAt,
          source,
          refined,
          observationCount,
          latestObservationAt,
          hazards,
          steps,
        ]
      properties:
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
        elevationM: { type: number, format: double, nullable: true }
        timeZone: { type: string, description: IANA name. }
        fetchedAt: { type: string, format: date-time, description: When the provider answered. }
        source: { type: string }
        refined: { type: boolean }
        observationCount: { type: integer, description: Observations applied. }
        latestObservationAt: { type: string, format: date-time, nullable: true }
        hazards: { type: array, items: { $ref: '#/components/schemas/HazardPeriod' } }
        steps:
          {
            type: array,
            minItems: 128,
            maxItems: 128,
            items: { $ref: '#/components/schemas/ForecastStep' },
          }
    GazetteerEntry:
      type: object
      required: [name, lat, lon, region, country]
      properties:
        name: { type: string }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
        region: { type: string, description: Empty where the gazetteer has none. }
        country: { type: string }
    NearestPlace:
      type: object
      required: [name, lat, lon, region, country, distanceKm]
      properties:
        name: { type: string }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
        region: { type: string, description: Empty where the gazetteer has none. }
        country: { type: string }
        distanceKm: { type: number, format: double }
    SavedPlaceInput:
      type: object
      required: [name, lat, lon]
      properties:
        name:
          {
            type: string,
            minLength: 1,
            maxLength: 100,
            x-oapi-codegen-extra-tags: { validate: 'notblank,max=100,text' },
          }
        lat:
          {
            type: number,
            format: double,
            minimum: -90,
            maximum: 90,
            x-go-type: '*float64',
            x-oapi-codegen-extra-tags: { validate: 'required,gte=-90,lte=90' },
          }
        lon:
          {
            type: number,
            format: double,
            minimum: -180,
            maximum: 180,
            x-go-type: '*float64',
            x-oapi-codegen-extra-tags: { validate: 'required,gte=-180,lte=180' },
          }
    SavedPlace:
      type: object
      required: [id, name, lat, lon, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 100 }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
        createdAt: { type: string, format: date-time }
    CodeRequest:
      type: object
      required: [email]
      properties:
        email:
          {
            type: string,
            maxLength: 254,
            x-oapi-codegen-extra-tags: { validate: 'notblank,max=254,text' },
          }
    CodeCredentials:
      type: object
      required: [email, code]
      properties:
        email:
          {
            type: string,
            maxLength: 254,
            x-oapi-codegen-extra-tags: { validate: 'notblank,max=254,text' },
          }
        code: { type: string, x-oapi-codegen-extra-tags: { validate: 'notblank,text' } }
    PasswordCredentials:
      type: object
      required: [email, password]
      properties:
        email:
          {
            type: string,
            maxLength: 254,
            x-oapi-codegen-extra-tags: { validate: 'notblank,max=254,text' },
          }
        password: { type: string, x-oapi-codegen-extra-tags: { validate: 'required' } }
    PasswordInput:
      type: object
      required: [password]
      properties:
        password:
          {
            type: string,
            minLength: 8,
            description: 8 characters to 72 bytes.,
            x-oapi-codegen-extra-tags: { validate: 'min=8' },
          }
    User:
      type: object
      required: [id, email, hasPassword]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        hasPassword: { type: boolean }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    ObservationInput:
      type: object
      description: observedAt is from 30 days ago to 5 minutes ahead.
      required: [id, lat, lon, observedAt, surfaceState]
      properties:
        id: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: 'required' } }
        lat:
          {
            type: number,
            format: double,
            minimum: -90,
            maximum: 90,
            x-go-type: '*float64',
            x-oapi-codegen-extra-tags: { validate: 'required,gte=-90,lte=90' },
          }
        lon:
          {
            type: number,
            format: double,
            minimum: -180,
            maximum: 180,
            x-go-type: '*float64',
            x-oapi-codegen-extra-tags: { validate: 'required,gte=-180,lte=180' },
          }
        observedAt:
          { type: string, format: date-time, x-oapi-codegen-extra-tags: { validate: 'required' } }
        surfaceState:
          {
            allOf: [$ref: '#/components/schemas/ObservedState'],
            x-oapi-codegen-extra-tags: { validate: 'required,enum' },
          }
        surfaceTempC:
          {
            type: number,
            format: double,
            nullable: true,
            minimum: -60,
            maximum: 80,
            x-oapi-codegen-extra-tags: { validate: 'omitempty,gte=-60,lte=80' },
          }
        snowDepthCm:
          {
            type: number,
            format: double,
            nullable: true,
            minimum: 0,
            maximum: 1000,
            x-oapi-codegen-extra-tags: { validate: 'omitempty,gte=0,lte=1000' },
          }
        note:
          {
            type: string,
            nullable: true,
            maxLength: 280,
            x-oapi-codegen-extra-tags: { validate: 'omitempty,max=280,text' },
          }
    ObservationPatch:
      type: object
      description: An absent field is kept, null clears it, and 0 is a value.
      properties:
        lat:
          {
            type: number,
            format: double,
            minimum: -90,
            maximum: 90,
            x-oapi-codegen-extra-tags: { validate: 'omitnil,gte=-90,lte=90' },
          }
        lon:
          {
            type: number,
            format: double,
            minimum: -180,
            maximum: 180,
            x-oapi-codegen-extra-tags: { validate: 'omitnil,gte=-180,lte=180' },
          }
        observedAt: { type: string, format: date-time }
        surfaceState:
          {
            allOf: [$ref: '#/components/schemas/ObservedState'],
            x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' },
          }
        surfaceTempC:
          {
            type: number,
            format: double,
            nullable: true,
            minimum: -60,
            maximum: 80,
            x-oapi-codegen-extra-tags: { validate: 'omitempty,gte=-60,lte=80' },
          }
        snowDepthCm:
          {
            type: number,
            format: double,
            nullable: true,
            minimum: 0,
            maximum: 1000,
            x-oapi-codegen-extra-tags: { validate: 'omitempty,gte=0,lte=1000' },
          }
        note:
          {
            type: string,
            nullable: true,
            maxLength: 280,
            x-oapi-codegen-extra-tags: { validate: 'omitempty,max=280,text' },
          }
    Observation:
      type: object
      required:
        [
          id,
          userId,
          lat,
          lon,
          observedAt,
          surfaceState,
          surfaceTempC,
          snowDepthCm,
          note,
          createdAt,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
        observedAt: { type: string, format: date-time }
        surfaceState: { $ref: '#/components/schemas/ObservedState' }
        surfaceTempC: { type: number, format: double, nullable: true, minimum: -60, maximum: 80 }
        snowDepthCm: { type: number, format: double, nullable: true, minimum: 0, maximum: 1000 }
        note: { type: string, nullable: true, maxLength: 280 }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    NearbyObservation:
      type: object
      description: Has no author, and coordinates rounded to 3 decimals.
      required: [id, lat, lon, observedAt, surfaceState, surfaceTempC, snowDepthCm, note]
      properties:
        id: { type: string, format: uuid }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
        observedAt: { type: string, format: date-time }
        surfaceState: { $ref: '#/components/schemas/ObservedState' }
        surfaceTempC: { type: number, format: double, nullable: true, minimum: -60, maximum: 80 }
        snowDepthCm: { type: number, format: double, nullable: true, minimum: 0, maximum: 1000 }
        note: { type: string, nullable: true, maxLength: 280 }
    ObservationChangeType:
      type: string
      enum: [created, updated, deleted]
    ObservationChange:
      type: object
      required: [type, id]
      properties:
        type: { $ref: '#/components/schemas/ObservationChangeType' }
        id: { type: string, format: uuid }
