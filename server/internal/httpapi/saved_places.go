package httpapi

import (
	"context"

	"rimeline/server/internal/apperror"
	"rimeline/server/internal/geo"
	"rimeline/server/internal/httpapi/oapi"
	"rimeline/server/internal/place"
)

// ListSavedPlaces serves GET /places.
func (h *AccountHandlers) ListSavedPlaces(
	ctx context.Context, _ oapi.ListSavedPlacesRequestObject,
) (oapi.ListSavedPlacesResponseObject, error) {
	places, err := h.Places.List(ctx, getCallerID(ctx))
	if err != nil {
		return nil, err
	}
	return oapi.ListSavedPlaces200JSONResponse(convertElements(places, toSavedPlaceBody)), nil
}

// PutSavedPlace serves PUT /places/{id}.
func (h *AccountHandlers) PutSavedPlace(
	ctx context.Context, request oapi.PutSavedPlaceRequestObject,
) (oapi.PutSavedPlaceResponseObject, error) {
	savePlace := h.Places.Put
	if ifMatch := request.Params.IfMatch; ifMatch != nil {
		if *ifMatch != "*" {
			return nil, apperror.New(apperror.CodePreconditionFailed, "If-Match must be *, because places have no entity tag")
		}
		savePlace = h.Places.Replace
	}
	stored, err := savePlace(ctx, place.Place{
		UserID:   getCallerID(ctx),
		ID:       request.Id,
		Name:     request.Body.Name,
		Position: geo.Position{Lat: *request.Body.Lat, Lon: *request.Body.Lon},
	})
	if err != nil {
		return nil, err
	}
	return oapi.PutSavedPlace200JSONResponse(toSavedPlaceBody(&stored)), nil
}

// DeleteSavedPlace serves DELETE /places/{id}.
func (h *AccountHandlers) DeleteSavedPlace(
	ctx context.Context, request oapi.DeleteSavedPlaceRequestObject,
) (oapi.DeleteSavedPlaceResponseObject, error) {
	return oapi.DeleteSavedPlace204Response{}, h.Places.Delete(ctx, getCallerID(ctx), request.Id)
}

func toSavedPlaceBody(stored *place.Place) oapi.SavedPlace {
	return oapi.SavedPlace{Id: stored.ID, Name: stored.Name, Lat: stored.Lat, Lon: stored.Lon, CreatedAt: stored.CreatedAt.UTC()}
}
