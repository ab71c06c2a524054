package forecast_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/apitest"
	"rimeline/server/internal/openmeteo/openmeteotest"
)

const refinedOsloQuery = osloQuery + "&refine=true"

func TestRefineAppliesTheLapseRateFromTheResponseElevation(t *testing.T) {
	t.Parallel()
	server, provider := apitest.StartWithProvider(t)
	provider.SetResponse(elevationPath, http.StatusOK, `{"elevation":[500.0]}`)

	run := server.GetRun(t, refinedOsloQuery)

	assert.True(t, run.Refined)
	assert.Equal(t, new(500.0), run.ElevationM)
	assert.Equal(t, new(2.4), run.Steps[0].SurfaceTempC)
	assert.Equal(t, new(2.4), run.Steps[0].AirTempC)
	assert.Equal(t, new(-22.6), run.Steps[0].DewPointC)
}

func TestRefineAtTheResponseElevationChangesNoStep(t *testing.T) {
	t.Parallel()
	server, provider := apitest.StartWithProvider(t)
	forecast := server.NewForecast()
	forecast.Elevation = 1200
	provider.SetForecast(forecast)
	provider.SetResponse(elevationPath, http.StatusOK, `{"elevation":[1200.0]}`)

	refined := server.GetRun(t, refinedOsloQuery)

	assert.True(t, refined.Refined)
	assert.Equal(t, server.GetRun(t, osloQuery).Steps, refined.Steps)
}

func TestRefineReusesTheAreaResponseWithoutChangingIt(t *testing.T) {
	t.Parallel()
	server, provider := apitest.StartWithProvider(t)
	provider.SetResponse(elevationPath, http.StatusOK, `{"elevation":[0]}`)
	area := server.GetRun(t, osloQuery)

	assert.True(t, server.GetRun(t, refinedOsloQuery).Refined)

	assert.Equal(t, area, server.GetRun(t, osloQuery))
	assert.Len(t, provider.GetRequests(forecastPath), 1)
}

func TestRefineLooksUpTheExactPositionOnce(t *testing.T) {
	t.Parallel()
	server, provider := apitest.StartWithProvider(t)
	provider.SetResponse(elevationPath, http.StatusOK, `{"elevation":[500.0]}`)

	server.GetRun(t, refinedOsloQuery)
	server.GetRun(t, refinedOsloQuery)

	requests := provider.GetRequests(elevationPath)
	require.Len(t, requests, 1)
	assert.Equal(t, "latitude=59.9139&longitude=10.7522", requests[0].URL.RawQuery)
}

func TestRefineWithoutTheExactElevationGivesTheAreaRun(t *testing.T) {
	t.Parallel()
	for name, handler := range map[string]http.HandlerFunc{
		"nan":        openmeteotest.NewHandler(http.StatusOK, `{"elevation":[nan]}`),
		"sentinel":   openmeteotest.NewHandler(http.StatusOK, `{"elevation":[-999]}`),
		"empty list": openmeteotest.NewHandler(http.StatusOK, `{"elevation":[]}`),
		"outage":     openmeteotest.NewHandler(http.StatusBadGateway, ""),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, provider := apitest.StartWithProvider(t)
			provider.SetHandler(elevationPath, handler)

			assert.Equal(t, server.GetRun(t, osloQuery), server.GetRun(t, refinedOsloQuery))
		})
	}
}

func TestFailedElevationLookupIsNotCached(t *testing.T) {
	t.Parallel()
	server, provider := apitest.StartWithProvider(t)
	require.False(t, server.GetRun(t, refinedOsloQuery).Refined)

	provider.SetResponse(elevationPath, http.StatusOK, `{"elevation":[500.0]}`)

	assert.True(t, server.GetRun(t, refinedOsloQuery).Refined)
}

func TestRefineWithoutTheResponseElevationGivesTheAreaRun(t *testing.T) {
	t.Parallel()
	server, provider := apitest.StartWithProvider(t)
	forecast := server.NewForecast()
	forecast.Elevation = nil
	provider.SetForecast(forecast)
	provider.SetResponse(elevationPath, http.StatusOK, `{"elevation":[500.0]}`)

	run := server.GetRun(t, refinedOsloQuery)

	assert.False(t, run.Refined)
	assert.Nil(t, run.ElevationM)
}
