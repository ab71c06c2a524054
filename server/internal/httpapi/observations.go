package httpapi

import (
	"context"
	"math"

	"rimeline/server/internal/geo"
	"rimeline/server/internal/httpapi/oapi"
	"rimeline/server/internal/observation"
	"rimeline/server/internal/surface"
)

const (
	defaultObservationPageSize = 100
	// publicCoordinateScale rounds the coordinates that other users see to 3 decimals.
	publicCoordinateScale = 1000
)

// CreateObservation serves POST /observations.
func (h *AccountHandlers) CreateObservation(
	ctx context.Context, request oapi.CreateObservationRequestObject,
) (oapi.CreateObservationResponseObject, error) {
	body := request.Body
	candidate := observation.Observation{
		ID:           body.Id,
		UserID:       getCallerID(ctx),
		Position:     geo.Position{Lat: *body.Lat, Lon: *body.Lon},
		ObservedAt:   body.ObservedAt,
		SurfaceState: surface.State(body.SurfaceState),
	}
	assignIfSpecified(&candidate.SurfaceTempC, body.SurfaceTempC)
	assignIfSpecified(&candidate.SnowDepthCm, body.SnowDepthCm)
	assignIfSpecified(&candidate.Note, body.Note)

	stored, isNew, err := h.Observations.Create(ctx, candidate, getClientKey(ctx))
	if err != nil {
		return nil, err
	}
	if isNew {
		return oapi.CreateObservation201JSONResponse(toObservationBody(&stored)), nil
	}
	return oapi.CreateObservation200JSONResponse(toObservationBody(&stored)), nil
}

// UpdateObservation serves PATCH /observations/{id}.
func (h *AccountHandlers) UpdateObservation(
	ctx context.Context, request oapi.UpdateObservationRequestObject,
) (oapi.UpdateObservationResponseObject, error) {
	patch := request.Body
	applyPatch := func(edited *observation.Observation) {
		assignIfPresent(&edited.Lat, patch.Lat)
		assignIfPresent(&edited.Lon, patch.Lon)
		assignIfPresent(&edited.ObservedAt, patch.ObservedAt)
		assignIfPresent(&edited.SurfaceState, (*surface.State)(patch.SurfaceState))
		assignIfSpecified(&edited.SurfaceTempC, patch.SurfaceTempC)
		assignIfSpecified(&edited.SnowDepthCm, patch.SnowDepthCm)
		assignIfSpecified(&edited.Note, patch.Note)
	}
	stored, err := h.Observations.Update(ctx, getCallerID(ctx), request.Id, applyPatch, getClientKey(ctx))
	if err != nil {
		return nil, err
	}
	return oapi.UpdateObservation200JSONResponse(toObservationBody(&stored)), nil
}

// DeleteObservation serves DELETE /observations/{id}.
func (h *AccountHandlers) DeleteObservation(
	ctx context.Context, request oapi.DeleteObservationRequestObject,
) (oapi.DeleteObservationResponseObject, error) {
	return oapi.DeleteObservation204Response{}, h.Observations.Delete(ctx, getCallerID(ctx), request.Id)
}

// ListOwnObservations serves GET /observations/mine.
func (h *AccountHandlers) ListOwnObservations(
	ctx context.Context, request oapi.ListOwnObservationsRequestObject,
) (oapi.ListOwnObservationsResponseObject, error) {
	limit, offset := defaultObservationPageSize, 0
	assignIfPresent(&limit, request.Params.Limit)
	assignIfPresent(&offset, request.Params.Offset)
	page, err := h.Observations.ListOwn(ctx, getCallerID(ctx), limit, offset)
	if err != nil {
		return nil, err
	}
	return oapi.ListOwnObservations200JSONResponse(convertElements(page, toObservationBody)), nil
}

// ListNearbyObservations serves GET /observations.
func (h *AccountHandlers) ListNearbyObservations(
	ctx context.Context, request oapi.ListNearbyObservationsRequestObject,
) (oapi.ListNearbyObservationsResponseObject, error) {
	params := request.Params
	nearby, err := h.Observations.ListNearby(ctx, geo.Position{Lat: params.Lat, Lon: params.Lon}, params.Since)
	if err != nil {
		return nil, err
	}
	return oapi.ListNearbyObservations200JSONResponse(convertElements(nearby, toNearbyObservationBody)), nil
}

func toObservationBody(stored *observation.Observation) oapi.Observation {
	return oapi.Observation{
		Id:           stored.ID,
		UserId:       stored.UserID,
		Lat:          stored.Lat,
		Lon:          stored.Lon,
		ObservedAt:   stored.ObservedAt.UTC(),
		SurfaceState: oapi.ObservedState(stored.SurfaceState),
		SurfaceTempC: toNullable(stored.SurfaceTempC),
		SnowDepthCm:  toNullable(stored.SnowDepthCm),
		Note:         toNullable(stored.Note),
		CreatedAt:    stored.CreatedAt.UTC(),
		UpdatedAt:    stored.UpdatedAt.UTC(),
	}
}

func toNearbyObservationBody(stored *observation.Observation) oapi.NearbyObservation {
	return oapi.NearbyObservation{
		Id:           stored.ID,
		Lat:          math.Round(stored.Lat*publicCoordinateScale) / publicCoordinateScale,
		Lon:          math.Round(stored.Lon*publicCoordinateScale) / publicCoordinateScale,
		ObservedAt:   stored.ObservedAt.UTC(),
		SurfaceState: oapi.ObservedState(stored.SurfaceState),
		SurfaceTempC: toNullable(stored.SurfaceTempC),
		SnowDepthCm:  toNullable(stored.SnowDepthCm),
		Note:         toNullable(stored.Note),
	}
}
