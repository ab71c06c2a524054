package httpapi_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/apitest"
	"rimeline/server/internal/httpapi/oapi"
)

func getSearchResponse(t *testing.T, server *apitest.Server, query string) apitest.Response {
	t.Helper()
	return server.Get(t, "/places/search?q="+url.QueryEscape(query))
}

func searchPlaces(t *testing.T, server *apitest.Server, query string) []oapi.GazetteerEntry {
	t.Helper()
	return apitest.Decode[[]oapi.GazetteerEntry](t, getSearchResponse(t, server, query), http.StatusOK)
}

func TestSearchReturnsNamePositionRegionAndCountry(t *testing.T) {
	t.Parallel()

	entries := searchPlaces(t, apitest.Start(t, apitest.LoadGazetteer), "tromso")

	require.NotEmpty(t, entries)
	assert.Equal(t, "Tromsø", entries[0].Name)
	assert.InDelta(t, 69.65, entries[0].Lat, 0.01)
	assert.InDelta(t, 18.96, entries[0].Lon, 0.01)
	assert.Equal(t, "Troms og Finnmark", entries[0].Region)
	assert.Equal(t, "Norway", entries[0].Country)
}

func TestSearchReturnsAtMostTwentyEntries(t *testing.T) {
	t.Parallel()

	assert.Len(t, searchPlaces(t, apitest.Start(t, apitest.LoadGazetteer), "s"), 20)
}

func TestSearchReturnsPastedCoordinatesUnderTheNearestName(t *testing.T) {
	t.Parallel()

	entries := searchPlaces(t, apitest.Start(t, apitest.LoadGazetteer), "61,1234; 10,4567")

	expected := oapi.GazetteerEntry{Name: "Lillehammer", Lat: 61.1234, Lon: 10.4567, Region: "Innlandet", Country: "Norway"}
	assert.Equal(t, []oapi.GazetteerEntry{expected}, entries)
}

func TestSearchReturnsAnEmptyArrayWithoutAMatch(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.LoadGazetteer)

	for _, query := range []string{"", "  ", "zzzzqqqq", "%", "95, 10"} {
		response := getSearchResponse(t, server, query)

		assert.Equal(t, http.StatusOK, response.Status, "query %q", query)
		assert.JSONEq(t, "[]", string(response.Body), "query %q", query)
	}
}

func TestSearchLimitsTheQueryToOneHundredCharacters(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.LoadGazetteer)

	assert.Empty(t, searchPlaces(t, server, strings.Repeat("ø", 100)))
	assert.Contains(t, apitest.DecodeFieldErrors(t, getSearchResponse(t, server, strings.Repeat("o", 101))), "q")
}

func TestNearestPlaceHasItsOwnPositionAndTheDistance(t *testing.T) {
	t.Parallel()

	response := apitest.Start(t, apitest.LoadGazetteer).Get(t, "/places/nearest?lat=62.554&lon=-114.372")

	nearest := apitest.Decode[oapi.NearestPlace](t, response, http.StatusOK)
	assert.Equal(t, "Yellowknife", nearest.Name)
	assert.Equal(t, "Northwest Territories", nearest.Region)
	assert.Equal(t, "Canada", nearest.Country)
	assert.InDelta(t, 62.454, nearest.Lat, 0.005)
	assert.InDelta(t, -114.372, nearest.Lon, 0.005)
	assert.InDelta(t, 11.1, nearest.DistanceKm, 0.1)
}

func TestNearestPlaceRejectsAnInvalidPosition(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	for parameters, expectedField := range map[string]string{"lat=91&lon=0": "lat", "lat=0&lon=NaN": "lon", "lat=0": "lon"} {
		assert.Contains(t, apitest.DecodeFieldErrors(t, server.Get(t, "/places/nearest?"+parameters)), expectedField)
	}
}
