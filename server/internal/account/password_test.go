package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"rimeline/server/internal/apitest"
	"rimeline/server/internal/httpapi/oapi"
)

const password = "correct horse"

func setPassword(tb testing.TB, server apitest.AccountServer, token, password string) apitest.Response {
	tb.Helper()
	body := apitest.Fields{"password": password}
	return server.Send(tb, apitest.Request{Method: http.MethodPut, Path: "/account/password", Token: token, Body: body})
}

func signInWithPassword(tb testing.TB, server apitest.AccountServer, email, password string) apitest.Response {
	tb.Helper()
	body := apitest.Fields{"email": email, "password": password}
	return server.Send(tb, apitest.Request{Method: http.MethodPost, Path: "/auth/password", Body: body})
}

func createUserWithPassword(tb testing.TB, server apitest.AccountServer, password string) oapi.Session {
	tb.Helper()
	session := server.SignIn(tb, email)
	require.Equal(tb, http.StatusNoContent, setPassword(tb, server, session.Token, password).Status)
	return session
}

func sendWrongPasswords(t *testing.T, server apitest.AccountServer, attemptCount int) map[int]int {
	t.Helper()
	return apitest.CountStatuses(attemptCount, func(int) apitest.Response {
		return signInWithPassword(t, server, email, "wrong password")
	})
}

func TestPasswordSignsIn(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	userID := createUserWithPassword(t, server, password).User.Id

	session := apitest.Decode[oapi.Session](t, signInWithPassword(t, server, " KARI@example.test", password), http.StatusOK)

	assert.Equal(t, oapi.User{Id: userID, Email: email, HasPassword: true}, session.User)
	assert.Equal(t, http.StatusOK, getTokenStatus(t, server, session.Token))
}

func TestPasswordMatchesInEitherUnicodeForm(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	createUserWithPassword(t, server, "bl\u00e5 gra\u030a vei")

	assert.Equal(t, http.StatusOK, signInWithPassword(t, server, email, "bla\u030a gr\u00e5 vei").Status)
}

func TestWrongPasswordDoesNotRevealAnAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	createUserWithPassword(t, server, password)
	server.SignIn(t, "no-password@example.test")

	expected := apitest.Decode[oapi.Error](t, signInWithPassword(t, server, email, "wrong\x00"), http.StatusUnauthorized)

	for _, otherEmail := range []string{"no-password@example.test", "no-account@example.test"} {
		response := signInWithPassword(t, server, otherEmail, password)
		assert.Equal(t, expected, apitest.Decode[oapi.Error](t, response, http.StatusUnauthorized))
	}
}

func TestPasswordNeedsEightCharactersAndAtMost72Bytes(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)

	for _, invalid := range []string{"", "1234567", strings.Repeat("ø", 7), strings.Repeat("ø", 37), strings.Repeat("x", 73)} {
		assert.Contains(t, apitest.DecodeFieldErrors(t, setPassword(t, server, token, invalid)), "password", "%q", invalid)
	}
	assert.Equal(t, http.StatusNoContent, setPassword(t, server, token, "12345678").Status)
}

func TestSignInDoesNotIgnoreBytesAfterThe72nd(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	longestPassword := strings.Repeat("ø", 36)
	createUserWithPassword(t, server, longestPassword)

	assert.Equal(t, http.StatusUnauthorized, signInWithPassword(t, server, email, longestPassword+"x").Status)
	assert.Equal(t, http.StatusOK, signInWithPassword(t, server, email, longestPassword).Status)
}

func TestWrongPasswordLimitHoldsUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 5}, sendWrongPasswords(t, server, 15))
}

func TestTenWrongPasswordsBlockSignInFor15Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	createUserWithPassword(t, server, password)
	sendWrongPasswords(t, server, 10)

	refusal := signInWithPassword(t, server, email, password)
	server.Clock.Advance(15 * time.Minute)

	assert.Equal(t, http.StatusTooManyRequests, refusal.Status)
	assert.Equal(t, "900", refusal.Header.Get("Retry-After"))
	assert.Equal(t, http.StatusOK, signInWithPassword(t, server, email, password).Status)
}

func TestCorrectPasswordDoesNotCountTowardTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	createUserWithPassword(t, server, password)

	require.Equal(t, http.StatusOK, signInWithPassword(t, server, email, password).Status)

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10}, sendWrongPasswords(t, server, 10))
}

func TestOneClientCannotSendManyPasswords(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t, func(server *apitest.Server) { server.Config.RateLimitPerMinute = 15 })

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 3, http.StatusTooManyRequests: 2}, sendWrongPasswords(t, server, 5))
}

func TestCodeSignsInWhilePasswordsAreBlocked(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	userID := createUserWithPassword(t, server, password).User.Id
	sendWrongPasswords(t, server, 10)
	server.Clock.Advance(time.Minute)

	assert.Equal(t, oapi.User{Id: userID, Email: email, HasPassword: true}, server.SignIn(t, email).User)
}

func TestSettingAPasswordEndsOnlyTheUsersOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	earlierToken, otherUserToken := server.SignIn(t, email).Token, server.CreateUser(t)
	server.Clock.Advance(time.Minute)

	currentToken := createUserWithPassword(t, server, password).Token

	assert.Equal(t, http.StatusUnauthorized, getTokenStatus(t, server, earlierToken))
	assert.Equal(t, http.StatusOK, getTokenStatus(t, server, currentToken))
	assert.Equal(t, http.StatusOK, getTokenStatus(t, server, otherUserToken))
}

func TestSettingAPasswordNeedsASessionFromTheLast15Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	token := server.CreateUser(t)

	server.Clock.Advance(15 * time.Minute)
	assert.Equal(t, http.StatusNoContent, setPassword(t, server, token, password).Status)

	server.Clock.Advance(time.Second)
	assert.Equal(t, http.StatusForbidden, setPassword(t, server, token, password).Status)
}

// BenchmarkWrongPassword shows whether the response time reveals an account.
func BenchmarkWrongPassword(b *testing.B) {
	server := apitest.StartWithMail(b, func(server *apitest.Server) { server.PasswordHashCost = bcrypt.DefaultCost })
	createUserWithPassword(b, server, password)
	totalsByUnit := map[string]time.Duration{}
	for b.Loop() {
		server.Clock.Advance(15 * time.Minute)
		for unit, address := range map[string]string{"ms/existing-account": email, "ms/missing-account": "ola@example.test"} {
			startTime := time.Now()
			require.Equal(b, http.StatusUnauthorized, signInWithPassword(b, server, address, "wrong password").Status)
			totalsByUnit[unit] += time.Since(startTime)
		}
	}
	for unit, total := range totalsByUnit {
		b.ReportMetric(float64(total.Milliseconds())/float64(b.N), unit)
	}
}
