package httpapi

import (
	"context"

	"rimeline/server/internal/gazetteer"
	"rimeline/server/internal/geo"
	"rimeline/server/internal/httpapi/oapi"
)

// SearchHandlers serves the gazetteer's operations.
type SearchHandlers struct {
	// LoadIndex returns the shared index, and blocks while it is being built.
	LoadIndex func() (*gazetteer.Index, error)
}

// SearchPlaces serves GET /places/search.
func (h *SearchHandlers) SearchPlaces(_ context.Context, request oapi.SearchPlacesRequestObject) (oapi.SearchPlacesResponseObject, error) {
	index, err := h.LoadIndex()
	if err != nil {
		return nil, err
	}
	entries := index.Search(request.Params.Q)
	response := make(oapi.SearchPlaces200JSONResponse, 0, len(entries))
	for _, entry := range entries {
		response = append(response, oapi.GazetteerEntry{
			Name:    entry.Name,
			Lat:     entry.Position.Lat,
			Lon:     entry.Position.Lon,
			Region:  entry.Region,
			Country: entry.Country,
		})
	}
	return response, nil
}

// GetNearestPlace serves GET /places/nearest.
func (h *SearchHandlers) GetNearestPlace(_ context.Context, request oapi.GetNearestPlaceRequestObject) (oapi.GetNearestPlaceResponseObject, error) {
	index, err := h.LoadIndex()
	if err != nil {
		return nil, err
	}
	entry, distanceKm := index.FindNearest(geo.Position{Lat: request.Params.Lat, Lon: request.Params.Lon})
	return oapi.GetNearestPlace200JSONResponse{
		Name:       entry.Name,
		Lat:        entry.Position.Lat,
		Lon:        entry.Position.Lon,
		Region:     entry.Region,
		Country:    entry.Country,
		DistanceKm: distanceKm,
	}, nil
}
