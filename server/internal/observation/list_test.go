package observation_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/apitest"
	"rimeline/server/internal/geo"
)

const nearbyPath = "/observations?lat=61&lon=10"

func listIDs(t *testing.T, server apitest.AccountServer, token, path string) []uuid.UUID {
	t.Helper()
	response := server.Send(t, apitest.Request{Method: http.MethodGet, Path: path, Token: token})
	var ids []uuid.UUID
	for _, entry := range apitest.Decode[[]struct{ ID uuid.UUID }](t, response, http.StatusOK) {
		ids = append(ids, entry.ID)
	}
	return ids
}

func TestNearbyHidesTheAuthorAndRoundsCoordinates(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	body := apitest.Fields{"lat": 61.00149, "lon": 10.00151, "surfaceTempC": 0, "snowDepthCm": 2, "note": "Bridge"}
	id := server.CreateObservation(t, server.CreateUser(t), body).Id

	assert.JSONEq(t, fmt.Sprintf(`[{
		"id": %q, "lat": 61.001, "lon": 10.002, "observedAt": "2027-01-12T10:20:00Z",
		"surfaceState": "wet", "surfaceTempC": 0, "snowDepthCm": 2, "note": "Bridge"
	}]`, id), string(server.Get(t, nearbyPath).Body))
}

func TestNearbyCovers10KmEverywhere(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	testCases := []struct {
		name                    string
		centre, inside, outside geo.Position
	}{
		{"north", geo.Position{Lat: 61, Lon: 10}, geo.Position{Lat: 61.0899, Lon: 10}, geo.Position{Lat: 61.09, Lon: 10}},
		{"diagonal at the origin", geo.Position{}, geo.Position{Lat: -0.063, Lon: -0.063}, geo.Position{Lat: -0.064, Lon: -0.064}},
		{"eastward across the antimeridian", geo.Position{Lon: 179.96}, geo.Position{Lon: -179.96}, geo.Position{Lon: -179.94}},
		{"westward across the antimeridian", geo.Position{Lon: -180}, geo.Position{Lon: 179.92}, geo.Position{Lon: 179.9}},
		{"across the North Pole", geo.Position{Lat: 89.96}, geo.Position{Lat: 89.96, Lon: 180}, geo.Position{Lat: 89.94, Lon: 180}},
		{"at the South Pole", geo.Position{Lat: -90}, geo.Position{Lat: -89.92, Lon: 77}, geo.Position{Lat: -89.9, Lon: 77}},
		{"coordinates whose product underflows", geo.Position{Lat: 1e-200}, geo.Position{Lat: 1e-200}, geo.Position{Lat: 0.1}},
	}
	for _, testCase := range testCases {
		inside := server.CreateObservation(t, token, apitest.Fields{"lat": testCase.inside.Lat, "lon": testCase.inside.Lon})
		outside := server.CreateObservation(t, token, apitest.Fields{"lat": testCase.outside.Lat, "lon": testCase.outside.Lon})

		ids := listIDs(t, server, "", fmt.Sprintf("/observations?lat=%v&lon=%v", testCase.centre.Lat, testCase.centre.Lon))

		assert.Contains(t, ids, inside.Id, testCase.name)
		assert.NotContains(t, ids, outside.Id, testCase.name)
	}
}

func TestNearbyFollowsAMovedObservation(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	id := server.CreateObservation(t, token, nil).Id

	require.Equal(t, http.StatusOK, server.PatchObservation(t, token, id, apitest.Fields{"lat": 63}).Status)

	assert.Empty(t, listIDs(t, server, "", nearbyPath))
	assert.Equal(t, []uuid.UUID{id}, listIDs(t, server, "", "/observations?lat=63&lon=10"))
}

func TestNearbyListsSixHoursNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	middleID := reportState(t, server, token, "wet", time.Hour)
	newestID := reportState(t, server, token, "wet", -5*time.Minute)
	oldestID := reportState(t, server, token, "wet", 6*time.Hour)
	reportState(t, server, token, "wet", 6*time.Hour+time.Second)

	assert.Equal(t, []uuid.UUID{newestID, middleID, oldestID}, listIDs(t, server, token, nearbyPath))
}

func TestSinceOnlyNarrowsTheSixHours(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	newerID, olderID := reportState(t, server, token, "wet", time.Hour), reportState(t, server, token, "wet", 3*time.Hour)
	reportState(t, server, token, "wet", 7*time.Hour)

	assert.Equal(t, []uuid.UUID{newerID}, listIDs(t, server, "", nearbyPath+"&since=2027-01-12T08:00:00Z"))
	assert.Equal(t, []uuid.UUID{newerID, olderID}, listIDs(t, server, "", nearbyPath+"&since=2020-01-01T00:00:00Z"))
}

func TestNearbyListsTheNewest200(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	oldestID := reportState(t, server, server.CreateUser(t), "wet", time.Hour)
	for range 4 {
		postObservations(t, server, server.CreateUser(t), 50)
	}

	ids := listIDs(t, server, "", nearbyPath)

	assert.Len(t, ids, 200)
	assert.NotContains(t, ids, oldestID)
}

func TestOwnObservationsArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	middleID := reportState(t, server, token, "wet", time.Hour)
	oldestID := reportState(t, server, token, "wet", 20*24*time.Hour)
	newestID := reportState(t, server, token, "wet", 0)
	reportState(t, server, server.CreateUser(t), "wet", 0)

	for query, expectedIDs := range map[string][]uuid.UUID{
		"":                            {newestID, middleID, oldestID},
		"?limit=2":                    {newestID, middleID},
		"?limit=2&offset=2":           {oldestID},
		"?offset=9223372036854775807": nil,
	} {
		assert.Equal(t, expectedIDs, listIDs(t, server, token, "/observations/mine"+query), query)
	}
}
