package forecast_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/apitest"
	"rimeline/server/internal/httpapi/oapi"
)

const (
	// observedPlacePath is the forecast at the default position of apitest's observations.
	observedPlacePath = "/forecast?lat=61&lon=10"
	// currentStepIndex is the step from 09:00 to 12:00, which contains the test clock's start.
	currentStepIndex = 3
	anonymousToken   = ""
)

func getRunAs(t *testing.T, server *apitest.Server, token string) oapi.ForecastRun {
	t.Helper()
	return apitest.Decode[oapi.ForecastRun](t, server.Send(t, apitest.Request{Path: observedPlacePath, Token: token}), http.StatusOK)
}

func TestAcknowledgedChangeShowsInTheNextRunOfAnotherReplica(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t, apitest.UseDryWeather)
	replica, token := server.StartReplica(), server.CreateUser(t)
	uncorrected := getRunAs(t, replica, token)

	observation := server.CreateObservation(t, token, apitest.Fields{"surfaceState": "snow", "snowDepthCm": 12})
	corrected := getRunAs(t, replica, token)
	assert.Equal(t, new(12.0), corrected.Steps[currentStepIndex].SnowDepthCm)
	assert.True(t, corrected.Steps[currentStepIndex].ObservationAdjusted)
	assert.Equal(t, new(server.Clock.Now()), corrected.LatestObservationAt)

	require.Equal(t, http.StatusOK, server.PatchObservation(t, token, observation.Id, apitest.Fields{"snowDepthCm": 20}).Status)
	assert.Equal(t, new(20.0), getRunAs(t, replica, token).Steps[currentStepIndex].SnowDepthCm)

	require.Equal(t, http.StatusNoContent, server.Delete(t, token, "/observations/"+observation.Id.String()).Status)
	assert.Equal(t, uncorrected, getRunAs(t, replica, token))
}

func TestReportedIceWarnsAnonymousCallers(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t, apitest.UseDryWeather)
	server.CreateObservation(t, server.CreateUser(t), apitest.Fields{"surfaceState": "ice"})

	run := getRunAs(t, server.Server, anonymousToken)

	stepStart := run.Steps[currentStepIndex].Time
	assert.Equal(t, []oapi.HazardPeriod{{
		Type: oapi.HazardTypeIce, IceLevel: oapi.IceLevelBlack, Cause: oapi.HazardCauseObservation,
		StartTime: stepStart, EndTime: stepStart.Add(6 * time.Hour), MinSurfaceTempC: new(5.0),
	}}, run.Hazards)
}

func TestObservationOlderThanSixHoursAppliesToItsAuthorOnly(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t, apitest.UseDryWeather)
	authorToken := server.CreateUser(t)
	server.CreateObservation(t, authorToken, nil)
	server.Clock.Advance(7 * time.Hour)

	assert.Equal(t, 1, getRunAs(t, server.Server, authorToken).ObservationCount)
	assert.Equal(t, 0, getRunAs(t, server.Server, server.CreateUser(t)).ObservationCount)
	assert.Equal(t, 0, getRunAs(t, server.Server, anonymousToken).ObservationCount)
}

func TestInvalidTokenGets401InsteadOfAnAnonymousRun(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.UseDryWeather)

	response := server.Send(t, apitest.Request{Path: observedPlacePath, Token: "invalid"})

	assert.Equal(t, http.StatusUnauthorized, response.Status)
}
