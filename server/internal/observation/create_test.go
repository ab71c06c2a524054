package observation_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/apitest"
	"rimeline/server/internal/httpapi/oapi"
)

func deleteObservation(t *testing.T, server apitest.AccountServer, token string, id uuid.UUID) int {
	t.Helper()
	return server.Delete(t, token, "/observations/"+id.String()).Status
}

func postObservations(t *testing.T, server apitest.AccountServer, token string, count int) map[int]int {
	t.Helper()
	return apitest.CountStatuses(count, func(int) apitest.Response { return server.PostObservation(t, token, nil) })
}

func TestCreateReturnsTheStoredObservation(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	session, id := server.SignIn(t, "kari@example.test"), uuid.New()

	response := server.PostObservation(t, session.Token, apitest.Fields{
		"id": id, "lat": 61.123456, "lon": 10.654321, "observedAt": "2027-01-12T11:00:00+01:00",
		"surfaceState": "snow", "surfaceTempC": -2.5, "snowDepthCm": 12, "note": " Not ploughed'; <b>\n",
	})

	assert.JSONEq(t, fmt.Sprintf(`{
		"id": %q, "userId": %q, "lat": 61.123456, "lon": 10.654321, "observedAt": "2027-01-12T10:00:00Z",
		"surfaceState": "snow", "surfaceTempC": -2.5, "snowDepthCm": 12, "note": "Not ploughed'; <b>",
		"createdAt": "2027-01-12T10:20:00Z", "updatedAt": "2027-01-12T10:20:00Z"
	}`, id, session.User.Id), string(response.Body))
	created := apitest.Decode[oapi.Observation](t, response, http.StatusCreated)
	assert.Equal(t, []oapi.Observation{created}, server.ListOwnObservations(t, session.Token))
}

func TestAbsentFieldsAndABlankNoteAreNull(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)

	response := server.PostObservation(t, server.CreateUser(t), apitest.Fields{"note": " \n"})

	assert.Subset(t, apitest.Decode[apitest.Fields](t, response, http.StatusCreated),
		apitest.Fields{"surfaceTempC": nil, "snowDepthCm": nil, "note": nil})
}

func TestZeroAndBoundaryValuesAreStored(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	editedID := server.CreateObservation(t, token, nil).Id

	for field, values := range map[string][]any{
		"lat":          {-90.0, 0.0, 90.0},
		"lon":          {-180.0, 0.0, 180.0},
		"surfaceTempC": {-60.0, 0.0, 80.0},
		"snowDepthCm":  {1000.0, 0.0},
		"surfaceState": {"dry", "wet", "slush", "snow", "frost", "ice"},
		"observedAt":   {"2026-12-13T10:20:00Z", "2027-01-12T10:25:00Z"},
		"note":         {strings.Repeat("🌨", 280)},
	} {
		for _, value := range values {
			body := apitest.Fields{field: value}
			assert.Subset(t, apitest.Decode[apitest.Fields](t, server.PostObservation(t, token, body), http.StatusCreated), body)
			assert.Subset(t, apitest.Decode[apitest.Fields](t, server.PatchObservation(t, token, editedID, body), http.StatusOK), body)
		}
	}
}

func TestInvalidValueNamesItsField(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	original := server.CreateObservation(t, token, nil)

	for field, values := range map[string][]any{
		"lat":          {-90.1, 90.1},
		"lon":          {-180.1, 180.1},
		"surfaceTempC": {-60.1, 80.1},
		"snowDepthCm":  {-0.1, 1000.1},
		"surfaceState": {"", "unknown"},
		"observedAt":   {"2026-12-13T10:19:59Z", "2027-01-12T10:25:01Z", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59Z"},
		"note":         {strings.Repeat("a", 281), "a\x00b"},
	} {
		for _, value := range values {
			body := apitest.Fields{field: value}
			assert.Contains(t, apitest.DecodeFieldErrors(t, server.PostObservation(t, token, body)), field)
			assert.Contains(t, apitest.DecodeFieldErrors(t, server.PatchObservation(t, token, original.Id, body)), field)
		}
	}
	assert.Equal(t, []oapi.Observation{original}, server.ListOwnObservations(t, token))
}

func TestInvalidUnicodeInANoteIsReplaced(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)

	response := server.PostObservation(t, server.CreateUser(t), apitest.Fields{"note": json.RawMessage("\"a\xffb\\ud800\"")})

	assert.Equal(t, "a\ufffdb\ufffd", apitest.Decode[apitest.Fields](t, response, http.StatusCreated)["note"])
}

func TestConcurrentRepeatsOfAnIDCreateOneObservation(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token, body := server.CreateUser(t), apitest.Fields{"id": uuid.New()}

	statusCounts := apitest.CountStatuses(8, func(int) apitest.Response { return server.PostObservation(t, token, body) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 7}, statusCounts)
	assert.Len(t, server.ListOwnObservations(t, token), 1)
}

func TestRepeatedIDReturnsTheOriginalAtAnyAge(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	original := server.CreateObservation(t, token, nil)
	repeat := apitest.Fields{"id": original.Id, "observedAt": original.ObservedAt, "surfaceState": "dry"}

	for _, delay := range []time.Duration{time.Minute, 31 * 24 * time.Hour} {
		server.Clock.Advance(delay)
		assert.Equal(t, original, apitest.Decode[oapi.Observation](t, server.PostObservation(t, token, repeat), http.StatusOK))
	}
}

func TestAnotherUsersIDConflicts(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	takenID := server.CreateObservation(t, server.CreateUser(t), nil).Id

	assert.Equal(t, http.StatusConflict, server.PostObservation(t, server.CreateUser(t), apitest.Fields{"id": takenID}).Status)
}

func TestHourlyLimitHoldsPerUserUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)

	statusCounts := postObservations(t, server, server.CreateUser(t), 65)

	assert.Equal(t, map[int]int{http.StatusCreated: 60, http.StatusTooManyRequests: 5}, statusCounts)
	assert.Equal(t, http.StatusCreated, server.PostObservation(t, server.CreateUser(t), nil).Status)
}

func TestDeletedObservationCountsTowardTheLimitForAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	require.Equal(t, http.StatusNoContent, deleteObservation(t, server, token, server.CreateObservation(t, token, nil).Id))
	server.Clock.Advance(20 * time.Minute)
	postObservations(t, server, token, 59)

	refusal := server.PostObservation(t, token, nil)
	server.Clock.Advance(40 * time.Minute)

	assert.Equal(t, http.StatusTooManyRequests, refusal.Status)
	assert.Equal(t, "2400", refusal.Header.Get("Retry-After"))
	assert.Equal(t, http.StatusCreated, server.PostObservation(t, token, nil).Status)
}

func TestRepeatedIDIsNeitherCountedNorLimited(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	repeat := apitest.Fields{"id": server.CreateObservation(t, token, nil).Id}

	require.Equal(t, http.StatusOK, server.PostObservation(t, token, repeat).Status)

	assert.Equal(t, map[int]int{http.StatusCreated: 59}, postObservations(t, server, token, 59))
	assert.Equal(t, http.StatusOK, server.PostObservation(t, token, repeat).Status)
}
