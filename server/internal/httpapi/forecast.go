package httpapi

import (
	"context"

	"rimeline/server/internal/forecast"
	"rimeline/server/internal/geo"
	"rimeline/server/internal/httpapi/oapi"
	"rimeline/server/internal/surface"
)

// ForecastHandlers serves forecast runs.
type ForecastHandlers struct {
	Forecasts *forecast.Service
}

// GetForecast returns the run for a position.
func (h *ForecastHandlers) GetForecast(ctx context.Context, request oapi.GetForecastRequestObject) (oapi.GetForecastResponseObject, error) {
	run, err := h.Forecasts.GetRun(ctx, forecast.Query{
		Position:  geo.Position{Lat: request.Params.Lat, Lon: request.Params.Lon},
		Refine:    request.Params.Refine != nil && *request.Params.Refine,
		CallerID:  getCallerID(ctx),
		ClientKey: getClientKey(ctx),
	})
	if err != nil {
		return nil, err
	}
	return oapi.GetForecast200JSONResponse{
		Lat:                 run.Position.Lat,
		Lon:                 run.Position.Lon,
		ElevationM:          run.ElevationM,
		TimeZone:            run.TimeZone,
		FetchedAt:           run.FetchedAt,
		Source:              run.Source,
		Refined:             run.Refined,
		ObservationCount:    run.ObservationCount,
		LatestObservationAt: run.LatestObservationAt,
		Hazards:             convertElements(run.Hazards, toHazardPeriod),
		Steps:               convertElements(run.Steps, toForecastStep),
	}, nil
}

func toForecastStep(step *surface.Step) oapi.ForecastStep {
	return oapi.ForecastStep{
		Time:                step.Time,
		UtcOffsetSeconds:    step.UTCOffsetSeconds,
		AirTempC:            surface.ToNullable(&step.AirTempC),
		DewPointC:           surface.ToNullable(&step.DewPointC),
		HumidityPct:         surface.ToNullable(&step.HumidityPct),
		PressureHpa:         surface.ToNullable(&step.PressureHpa),
		VisibilityM:         surface.ToNullable(&step.VisibilityM),
		WindMs:              surface.ToNullable(&step.WindMs),
		GustMs:              surface.ToNullable(&step.GustMs),
		WindDirDeg:          surface.ToNullable(&step.WindDirDeg),
		PrecipMm:            surface.ToNullable(&step.PrecipMm),
		PrecipType:          toNullableEnum((*oapi.PrecipType)(&step.PrecipType)),
		CloudCoverPct:       surface.ToNullable(&step.CloudCoverPct),
		CloudType:           toNullableEnum((*oapi.CloudType)(&step.CloudType)),
		SurfaceTempC:        surface.ToNullable(&step.SurfaceTempC),
		SurfaceTempMinC:     surface.ToNullable(&step.SurfaceTempMinC),
		PavementCorrectionC: surface.ToNullable(&step.PavementCorrectionC),
		DewDeficitC:         surface.ToNullable(&step.DewDeficitC),
		Frost:               step.Frost,
		IceLevel:            oapi.IceLevel(step.IceLevel),
		SurfaceState:        oapi.SurfaceState(step.SurfaceState),
		SurfaceWaterMm:      surface.ToNullable(&step.SurfaceWaterMm),
		EvaporationMm:       surface.ToNullable(&step.EvaporationMm),
		NewSnowCm:           surface.ToNullable(&step.NewSnowCm),
		SnowDepthCm:         surface.ToNullable(&step.SnowDepthCm),
		MeltMm:              surface.ToNullable(&step.MeltMm),
		RunoffMm:            surface.ToNullable(&step.RunoffMm),
		TempTrend:           oapi.TempTrend(step.TempTrend),
		Alerts:              convertElements(step.Alerts, toSurfaceAlert),
		ObservationAdjusted: step.ObservationAdjusted,
	}
}

func toHazardPeriod(period *surface.HazardPeriod) oapi.HazardPeriod {
	return oapi.HazardPeriod{
		Type:            oapi.HazardType(period.Type),
		IceLevel:        oapi.IceLevel(period.IceLevel),
		StartTime:       period.StartTime,
		EndTime:         period.EndTime,
		MinSurfaceTempC: surface.ToNullable(&period.MinSurfaceTempC),
		Cause:           oapi.HazardCause(period.Cause),
	}
}

func toSurfaceAlert(alert *surface.Alert) oapi.SurfaceAlert {
	return oapi.SurfaceAlert(*alert)
}

func toNullableEnum[T ~string](value *T) *T {
	if *value == "" {
		return nil
	}
	return value
}

// convertElements never returns nil, so an empty list encodes as [].
func convertElements[From, To any](elements []From, convert func(*From) To) []To {
	converted := make([]To, len(elements))
	for index := range elements {
		converted[index] = convert(&elements[index])
	}
	return converted
}
