package observation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/apitest"
	"rimeline/server/internal/httpapi/oapi"
)

var optionalFields = apitest.Fields{"surfaceTempC": -3, "snowDepthCm": 12, "note": "Drifts"}

func TestPatchKeepsAbsentFields(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	expected := server.CreateObservation(t, token, optionalFields)
	server.Clock.Advance(time.Minute)
	expected.SurfaceState, expected.UpdatedAt = oapi.ObservedStateIce, server.Clock.Now()

	response := server.PatchObservation(t, token, expected.Id, apitest.Fields{"surfaceState": "ice"})

	assert.Equal(t, expected, apitest.Decode[oapi.Observation](t, response, http.StatusOK))
	assert.Equal(t, []oapi.Observation{expected}, server.ListOwnObservations(t, token))
}

func TestPatchClearsNullFields(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	id := server.CreateObservation(t, token, optionalFields).Id
	nullFields := apitest.Fields{"surfaceTempC": nil, "snowDepthCm": nil, "note": nil}

	response := server.PatchObservation(t, token, id, nullFields)

	assert.Subset(t, apitest.Decode[apitest.Fields](t, response, http.StatusOK), nullFields)
	assert.Equal(t, apitest.Decode[oapi.Observation](t, response, http.StatusOK), server.ListOwnObservations(t, token)[0])
}

func TestPatchLeavesOtherObservationsUnchanged(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	unchanged, edited := server.CreateObservation(t, token, nil), server.CreateObservation(t, token, nil)

	require.Equal(t, http.StatusOK, server.PatchObservation(t, token, edited.Id, optionalFields).Status)

	assert.Contains(t, server.ListOwnObservations(t, token), unchanged)
}

func TestConcurrentPatchesOfDifferentFieldsAllApply(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	id := server.CreateObservation(t, token, nil).Id
	patches := []apitest.Fields{{"lat": 62.0}, {"lon": 11.0}, {"surfaceTempC": -1.0}, {"note": "Salted"}}

	apitest.CountStatuses(len(patches), func(index int) apitest.Response { return server.PatchObservation(t, token, id, patches[index]) })

	stored := apitest.Decode[[]apitest.Fields](t, server.Get(t, "/observations?lat=62&lon=11"), http.StatusOK)
	require.Len(t, stored, 1)
	for _, patch := range patches {
		assert.Subset(t, stored[0], patch)
	}
}

func TestObservationOlderThan30DaysStaysEditable(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	original := server.CreateObservation(t, token, nil)
	server.Clock.Advance(40 * 24 * time.Hour)

	response := server.PatchObservation(t, token, original.Id, apitest.Fields{"observedAt": original.ObservedAt, "note": "Edited"})

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestOnlyTheAuthorCanEditOrDelete(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	authorToken, otherToken := server.CreateUser(t), server.CreateUser(t)
	original := server.CreateObservation(t, authorToken, nil)

	assert.Equal(t, http.StatusNotFound, server.PatchObservation(t, otherToken, original.Id, optionalFields).Status)
	assert.Equal(t, http.StatusNotFound, deleteObservation(t, server, otherToken, original.Id))
	assert.Equal(t, []oapi.Observation{original}, server.ListOwnObservations(t, authorToken))
}

func TestDeletedObservationIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	kept, deleted := server.CreateObservation(t, token, nil), server.CreateObservation(t, token, nil)

	require.Equal(t, http.StatusNoContent, deleteObservation(t, server, token, deleted.Id))

	assert.Equal(t, http.StatusNotFound, server.PatchObservation(t, token, deleted.Id, optionalFields).Status)
	assert.Equal(t, http.StatusNotFound, deleteObservation(t, server, token, deleted.Id))
	assert.Equal(t, []oapi.Observation{kept}, server.ListOwnObservations(t, token))
}
