package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/api"
	"rimeline/server/internal/apitest"
	"rimeline/server/internal/mail/mailtest"
)

// getTokenStatus returns the status of a call that requires token.
func getTokenStatus(t *testing.T, server apitest.AccountServer, token string) int {
	t.Helper()
	return server.Send(t, apitest.Request{Method: http.MethodGet, Path: "/places", Token: token}).Status
}

func dumpDatabase(t *testing.T, server apitest.AccountServer) string {
	t.Helper()
	return apitest.QueryValue[string](t, server.Server, `
		SELECT string_agg(row_text, ' ') FROM (
			SELECT users::text FROM users
			UNION SELECT sessions::text FROM sessions
			UNION SELECT sign_in_codes::text FROM sign_in_codes
			UNION SELECT quota_uses::text FROM quota_uses
			UNION SELECT observations::text FROM observations
			UNION SELECT places::text FROM places
		) AS all_rows (row_text)`)
}

func TestOperationsAuthenticateAsTheContractDeclares(t *testing.T) {
	t.Parallel()
	// Validation follows authentication, so with this query no handler runs.
	const invalidQuery = "?lat=91&lon=10&q=%00"
	server := apitest.Start(t)
	contract, err := openapi3.NewLoader().LoadFromData(api.Document)
	require.NoError(t, err)

	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			acceptsToken := operation.Security != nil
			requiresToken := acceptsToken && len(*operation.Security) == 1
			request := apitest.Request{Method: method, Path: strings.Replace(path, "{id}", uuid.NewString(), 1) + invalidQuery}
			if operation.RequestBody != nil {
				request.Body = "{}"
			}

			assert.Equal(t, requiresToken, server.Send(t, request).Status == http.StatusUnauthorized, "%s without a token", operation.OperationID)
			request.Token = "invalid"
			assert.Equal(t, acceptsToken, server.Send(t, request).Status == http.StatusUnauthorized, "%s with an invalid token", operation.OperationID)
		}
	}
}

func TestTokenWithoutTheServersSignatureIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	valid, _, err := jwt.NewParser().ParseUnverified(server.CreateUser(t), jwt.MapClaims{})
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another secret"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		token, err := jwt.NewWithClaims(method, valid.Claims).SignedString(key)
		require.NoError(t, err)
		assert.Equal(t, http.StatusUnauthorized, getTokenStatus(t, server, token), method.Alg())
	}
}

func TestSessionLasts90Days(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)

	server.Clock.Advance(90*24*time.Hour - time.Second)
	assert.Equal(t, http.StatusOK, getTokenStatus(t, server, token))

	server.Clock.Advance(time.Second)
	assert.Equal(t, http.StatusUnauthorized, getTokenStatus(t, server, token))
}

func TestSignOutEndsOnlyThatSessionOnAllReplicas(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	keptToken := server.SignIn(t, email).Token
	server.Clock.Advance(time.Minute)
	endedToken := server.SignIn(t, email).Token
	require.Equal(t, http.StatusOK, getTokenStatus(t, server, endedToken))

	require.Equal(t, http.StatusNoContent, server.StartReplica().Delete(t, endedToken, "/auth/session").Status)

	assert.Equal(t, http.StatusUnauthorized, getTokenStatus(t, server, endedToken))
	assert.Equal(t, http.StatusOK, getTokenStatus(t, server, keptToken))
}

func TestDeletingAnAccountRemovesItsData(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.SignIn(t, email).Token
	server.CreateObservation(t, token, apitest.Fields{"note": "recent note"})
	server.CreateObservation(t, token, apitest.Fields{"note": "old note", "observedAt": server.Clock.Now().AddDate(0, 0, -20)})
	placeBody := apitest.Fields{"name": "Depot", "lat": 61, "lon": 10}
	server.Send(t, apitest.Request{Method: http.MethodPut, Path: "/places/" + uuid.NewString(), Token: token, Body: placeBody})
	dumpBefore := dumpDatabase(t, server)

	require.Equal(t, http.StatusNoContent, server.Delete(t, token, "/account").Status)

	dumpAfter := dumpDatabase(t, server)
	for _, personalData := range []string{email, "recent note", "old note", "Depot"} {
		assert.Contains(t, dumpBefore, personalData)
		assert.NotContains(t, dumpAfter, personalData)
	}
	assert.Equal(t, http.StatusUnauthorized, getTokenStatus(t, server, token))
}

func TestDeletingAnAccountKeepsOtherAccounts(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	keptToken := server.CreateUser(t)
	server.CreateObservation(t, keptToken, nil)

	require.Equal(t, http.StatusNoContent, server.Delete(t, server.CreateUser(t), "/account").Status)

	assert.Len(t, server.ListOwnObservations(t, keptToken), 1)
}

func TestDeletingAnAccountDuringWritesLeavesNoObservation(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)

	statusCounts := apitest.CountStatuses(13, func(index int) apitest.Response {
		if index == 6 {
			return server.Delete(t, token, "/account")
		}
		return server.PostObservation(t, token, nil)
	})

	assert.Equal(t, 12, statusCounts[http.StatusCreated]+statusCounts[http.StatusUnauthorized], statusCounts)
	assert.Zero(t, apitest.QueryValue[int](t, server.Server, "SELECT count(*) FROM observations"))
}

func TestLogsHoldNoPersonalData(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := createUserWithPassword(t, server, password).Token
	server.RequestCode(t, "ola@"+mailtest.RejectedDomain)
	server.CreateObservation(t, token, apitest.Fields{"lat": 61.23456, "note": "private note"})
	server.Get(t, "/observations?lat=61.23456&lon=10")

	logs := server.GetLogs()

	require.Contains(t, logs, "SMTP status 550")
	for _, personalData := range []string{email, mailtest.RejectedDomain, token, password, "61.23456", "private note"} {
		assert.NotContains(t, logs, personalData)
	}
	assert.NotRegexp(t, `[^.\d]`+server.Mail.GetLatestCode(t, email), logs)
}
