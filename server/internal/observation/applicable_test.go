package observation_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/apitest"
	"rimeline/server/internal/geo"
	"rimeline/server/internal/observation"
	"rimeline/server/internal/postgres"
)

func listApplicableStates(t *testing.T, server apitest.AccountServer, callerID uuid.UUID) []string {
	t.Helper()
	database, err := postgres.Open(t.Context(), server.Config.DatabaseURL)
	require.NoError(t, err)
	defer database.Close()
	service := observation.NewService(postgres.NewObservationStore(database), server.Clock.Now)
	applicable, err := service.ListApplicable(t.Context(), geo.Position{Lat: 61, Lon: 10}, callerID)
	require.NoError(t, err)
	states := make([]string, len(applicable))
	for index, entry := range applicable {
		states[index] = string(entry.State)
	}
	return states
}

func reportState(t *testing.T, server apitest.AccountServer, token, state string, age time.Duration) uuid.UUID {
	t.Helper()
	return server.CreateObservation(t, token, apitest.Fields{"surfaceState": state, "observedAt": server.Clock.Now().Add(-age)}).Id
}

func TestOwnObservationsApplyFor48HoursAndOthersFor6(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	caller, otherToken := server.SignIn(t, "kari@example.test"), server.CreateUser(t)
	reportState(t, server, caller.Token, "dry", 48*time.Hour+time.Second)
	reportState(t, server, caller.Token, "wet", 48*time.Hour)
	reportState(t, server, otherToken, "slush", 6*time.Hour+time.Second)
	reportState(t, server, otherToken, "snow", 6*time.Hour)

	assert.ElementsMatch(t, []string{"wet", "snow"}, listApplicableStates(t, server, caller.User.Id))
	assert.Equal(t, []string{"snow"}, listApplicableStates(t, server, uuid.Nil))
}

func TestApplicableObservationsWithTheSameTimeAreInOrderOfSubmission(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	expected := []string{"dry", "ice", "wet"}
	for index, state := range expected {
		reportState(t, server, token, state, time.Duration(index)*time.Second)
		server.Clock.Advance(time.Second)
	}

	assert.Equal(t, expected, listApplicableStates(t, server, uuid.Nil))
}

func TestManyNewerReportsDoNotDisplaceHazardsOrOwnObservations(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	caller, otherToken := server.SignIn(t, "kari@example.test"), server.CreateUser(t)
	reportState(t, server, caller.Token, "wet", time.Hour)
	reportState(t, server, otherToken, "ice", time.Hour)
	reportState(t, server, otherToken, "frost", time.Hour)
	apitest.QueryValue[uuid.UUID](t, server.Server, `
		INSERT INTO observations (id, user_id, lat, lon, grid_cell, observed_at, surface_state, created_at, updated_at)
		SELECT gen_random_uuid(), user_id, lat, lon, grid_cell, observed_at, surface_state, created_at, updated_at
		FROM observations, generate_series(1, 5000) WHERE id = $1
		RETURNING id`, reportState(t, server, otherToken, "dry", 0))

	states := listApplicableStates(t, server, caller.User.Id)

	assert.Len(t, states, 5000)
	assert.Subset(t, states, []string{"wet", "ice", "frost"})
}
