overlay: 1.0.0
info:
  title: Pointers for the nullable fields of a forecast
  version: 1.0.0
# nullable.Nullable allocates a map per value, and one run has about 3,000 values.
actions:
  - target: $.components.schemas['ForecastRun','ForecastStep','HazardPeriod'].properties[?(@.nullable == true && @.type == 'number')]
    update: { nullable: false, x-go-type: '*float64' }
  - target: $.components.schemas.ForecastRun.properties.latestObservationAt
    update: { nullable: false, x-go-type: '*time.Time' }
  - target: $.components.schemas.ForecastStep.properties.precipType
    update: { nullable: false, x-go-type: '*PrecipType' }
  - target: $.components.schemas.ForecastStep.properties.cloudType
    update: { nullable: false, x-go-type: '*CloudType' }
