package place_test

import (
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

var (
	depot      = apitest.Fields{"name": "Depot", "lat": 61, "lon": 10}
	nullIsland = apitest.Fields{"name": " Null Island ", "lat": 0, "lon": 0}
)

func putPlace(t *testing.T, server apitest.AccountServer, token string, id uuid.UUID, body apitest.Fields) apitest.Response {
	t.Helper()
	return server.Send(t, apitest.Request{Method: http.MethodPut, Path: "/places/" + id.String(), Token: token, Body: body})
}

func putPlaceIfMatch(t *testing.T, server apitest.AccountServer, token string, id uuid.UUID, ifMatch string) apitest.Response {
	t.Helper()
	return server.Send(t, apitest.Request{
		Method: http.MethodPut, Path: "/places/" + id.String(), Token: token, Body: nullIsland, Header: http.Header{"If-Match": {ifMatch}},
	})
}

func savePlace(t *testing.T, server apitest.AccountServer, token string, id uuid.UUID, body apitest.Fields) oapi.SavedPlace {
	t.Helper()
	return apitest.Decode[oapi.SavedPlace](t, putPlace(t, server, token, id, body), http.StatusOK)
}

func listPlaces(t *testing.T, server apitest.AccountServer, token string) []oapi.SavedPlace {
	t.Helper()
	response := server.Send(t, apitest.Request{Method: http.MethodGet, Path: "/places", Token: token})
	return apitest.Decode[[]oapi.SavedPlace](t, response, http.StatusOK)
}

func TestPlacesAreListedOldestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	expected := make([]oapi.SavedPlace, 4)
	for index := range expected {
		expected[index] = savePlace(t, server, token, uuid.New(), depot)
		server.Clock.Advance(time.Second)
	}

	assert.Equal(t, expected, listPlaces(t, server, token))
}

func TestPutReplacesAPlaceAndKeepsItsCreationTime(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	expected := oapi.SavedPlace{Id: uuid.New(), Name: "Null Island", Lat: 0, Lon: 0, CreatedAt: server.Clock.Now()}
	savePlace(t, server, token, expected.Id, depot)
	server.Clock.Advance(time.Hour)

	replaced := savePlace(t, server, token, expected.Id, nullIsland)

	assert.Equal(t, expected, replaced)
	assert.Equal(t, []oapi.SavedPlace{expected}, listPlaces(t, server, token))
}

func TestConditionalPutReplacesOnlyThatPlace(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	expected := oapi.SavedPlace{Id: uuid.New(), Name: "Null Island", Lat: 0, Lon: 0, CreatedAt: server.Clock.Now()}
	savePlace(t, server, token, expected.Id, depot)
	server.Clock.Advance(time.Hour)
	unchanged := savePlace(t, server, token, uuid.New(), depot)

	response := putPlaceIfMatch(t, server, token, expected.Id, "*")

	assert.Equal(t, expected, apitest.Decode[oapi.SavedPlace](t, response, http.StatusOK))
	assert.Equal(t, []oapi.SavedPlace{expected, unchanged}, listPlaces(t, server, token))
}

func TestConditionalPutDoesNotRecreateADeletedPlace(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	id := savePlace(t, server, token, uuid.New(), depot).Id
	server.Delete(t, token, "/places/"+id.String())

	assert.Equal(t, http.StatusPreconditionFailed, putPlaceIfMatch(t, server, token, id, "*").Status)
	assert.Empty(t, listPlaces(t, server, token))
}

func TestConditionalPutMatchesNoOtherUsersPlace(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	id := savePlace(t, server, server.CreateUser(t), uuid.New(), depot).Id

	assert.Equal(t, http.StatusPreconditionFailed, putPlaceIfMatch(t, server, server.CreateUser(t), id, "*").Status)
}

func TestConditionalPutMatchesNoEntityTag(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	id := savePlace(t, server, token, uuid.New(), depot).Id

	assert.Equal(t, http.StatusPreconditionFailed, putPlaceIfMatch(t, server, token, id, `"1"`).Status)
}

func TestTwoUsersUseOneIDIndependently(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token, otherToken := server.CreateUser(t), server.CreateUser(t)
	original := savePlace(t, server, token, uuid.New(), depot)

	savePlace(t, server, otherToken, original.Id, apitest.Fields{"name": "Pass", "lat": 62, "lon": 9})
	assert.Equal(t, []oapi.SavedPlace{original}, listPlaces(t, server, token))

	server.Delete(t, otherToken, "/places/"+original.Id.String())
	assert.Equal(t, []oapi.SavedPlace{original}, listPlaces(t, server, token))
}

func TestDeleteIsIdempotent(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)
	kept, deleted := savePlace(t, server, token, uuid.New(), depot), savePlace(t, server, token, uuid.New(), depot)

	for _, id := range []uuid.UUID{deleted.Id, deleted.Id, uuid.Nil} {
		assert.Equal(t, http.StatusNoContent, server.Delete(t, token, "/places/"+id.String()).Status)
	}

	assert.Equal(t, []oapi.SavedPlace{kept}, listPlaces(t, server, token))
}

func TestInvalidNameIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)

	for _, name := range []string{"", " \t", "a\x00b", strings.Repeat("a", 101)} {
		response := putPlace(t, server, token, uuid.New(), apitest.Fields{"name": name, "lat": 61, "lon": 10})
		assert.Contains(t, apitest.DecodeFieldErrors(t, response), "name", "%q", name)
	}
}

func TestLimitOf500AppliesOnlyToAdding(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	session := server.SignIn(t, "kari@example.test")
	existingID := apitest.QueryValue[uuid.UUID](t, server.Server, `
		INSERT INTO places (user_id, id, name, lat, lon, created_at)
		SELECT $1, gen_random_uuid(), 'Depot', 61, 10, now() FROM generate_series(1, 498)
		RETURNING id`, session.User.Id)

	statusCounts := apitest.CountStatuses(6, func(int) apitest.Response { return putPlace(t, server, session.Token, uuid.New(), depot) })

	require.Equal(t, map[int]int{http.StatusOK: 2, http.StatusUnprocessableEntity: 4}, statusCounts)
	assert.Equal(t, http.StatusOK, putPlace(t, server, session.Token, existingID, depot).Status)
}
