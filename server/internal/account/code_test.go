package account_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/apitest"
	"rimeline/server/internal/httpapi/oapi"
	"rimeline/server/internal/mail/mailtest"
)

const (
	email     = "kari@example.test"
	wrongCode = "1234567"
)

func TestFirstCodeCreatesTheAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)

	session := server.SignIn(t, email)

	assert.Equal(t, email, session.User.Email)
	assert.False(t, session.User.HasPassword)
	assert.Equal(t, http.StatusOK, getTokenStatus(t, server, session.Token))
}

func TestEmailIsTrimmedAndCaseInsensitive(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	first := server.SignIn(t, email)
	server.Clock.Advance(time.Minute)

	require.Equal(t, http.StatusAccepted, server.RequestCode(t, " Kari@Example.TEST\n").Status)
	response := server.VerifyCode(t, "KARI@example.test ", server.Mail.GetLatestCode(t, email))

	assert.Equal(t, first.User, apitest.Decode[oapi.Session](t, response, http.StatusOK).User)
}

func TestPastedEmailReachesThePlainAddress(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)

	for pastedEmail, expectedEmail := range map[string]string{
		"\u202akari@example.test\u202c": "kari@example.test",
		"ola@example.test \u200b":       "ola@example.test",
		"A\u030ase@example.test":        "\u00e5se@example.test",
	} {
		require.Equal(t, http.StatusAccepted, server.RequestCode(t, pastedEmail).Status, "%+q", pastedEmail)
		response := server.VerifyCode(t, pastedEmail, server.Mail.GetLatestCode(t, expectedEmail))
		assert.Equal(t, expectedEmail, apitest.Decode[oapi.Session](t, response, http.StatusOK).User.Email)
	}
}

func TestAddressWithoutAMailboxGetsAFieldError(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)

	assert.Contains(t, apitest.DecodeFieldErrors(t, server.RequestCode(t, "kari@"+mailtest.UnknownDomain)), "email")
}

func TestInvalidEmailIsRejectedWithoutSending(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)

	for _, invalidEmail := range []string{
		"", "kari", "kari@", "kari@example", "kari@example.test.", "ka ri@example.test", "kari\x00@example.test",
		"Kari <kari@example.test>", "kari@example.test, ola@example.test",
		"kari@example.test\r\nBcc: ola@example.test", "\"kari\r\n Bcc: ola\"@example.test", `"kari"@example.test`,
	} {
		assert.Contains(t, apitest.DecodeFieldErrors(t, server.RequestCode(t, invalidEmail)), "email", "%q", invalidEmail)
	}
	assert.Empty(t, server.Mail.GetMessages())
}

func TestUnusualValidEmailsSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)

	for _, validEmail := range []string{"kari+roads@example.test", "o'brien@mail.example.test", "bjørn@blåfjell.test"} {
		assert.Equal(t, validEmail, server.SignIn(t, validEmail).User.Email)
	}
}

func TestCodeMayContainSpaces(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	code := server.ReceiveCode(t, email)

	assert.Equal(t, http.StatusOK, server.VerifyCode(t, email, " "+code[:3]+"\u00a0"+code[3:]+"\n").Status)
}

func TestCodeWorksOnlyForItsAddress(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	code := server.ReceiveCode(t, email)

	assert.Equal(t, http.StatusUnauthorized, server.VerifyCode(t, "ola@example.test", code).Status)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)

	for age, expectedStatus := range map[time.Duration]int{
		10*time.Minute - time.Second: http.StatusOK,
		10 * time.Minute:             http.StatusUnauthorized,
	} {
		code := server.ReceiveCode(t, email)
		server.Clock.Advance(age)
		assert.Equal(t, expectedStatus, server.VerifyCode(t, email, code).Status, "age %s", age)
	}
}

func TestCodeIsSingleUseUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	code := server.ReceiveCode(t, email)

	statusCounts := apitest.CountStatuses(12, func(int) apitest.Response { return server.VerifyCode(t, email, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 11}, statusCounts)
}

func TestFifthWrongAttemptVoidsTheCode(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)

	for wrongCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusUnauthorized} {
		server.Clock.Advance(time.Minute)
		code := server.ReceiveCode(t, email)
		apitest.CountStatuses(wrongCount, func(int) apitest.Response { return server.VerifyCode(t, email, wrongCode) })
		assert.Equal(t, expectedStatus, server.VerifyCode(t, email, code).Status, "after %d wrong attempts", wrongCount)
	}
}

func TestNewCodeReplacesTheEarlierCode(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	earlierCode := server.ReceiveCode(t, email)
	server.Clock.Advance(time.Minute)

	newCode := server.ReceiveCode(t, email)

	assert.Equal(t, http.StatusUnauthorized, server.VerifyCode(t, email, earlierCode).Status)
	assert.Equal(t, http.StatusOK, server.VerifyCode(t, email, newCode).Status)
}

func TestOneCodeAMinuteAcrossConcurrentReplicas(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	replicas := []*apitest.Server{server.Server, server.StartReplica()}

	statusCounts := apitest.CountStatuses(8, func(index int) apitest.Response { return replicas[index%2].RequestCode(t, email) })

	assert.Equal(t, map[int]int{http.StatusAccepted: 1, http.StatusTooManyRequests: 7}, statusCounts)
	assert.Len(t, server.Mail.GetMessages(), 1)
}

func TestFiveCodesAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	for range 5 {
		server.ReceiveCode(t, email)
		server.Clock.Advance(time.Minute)
	}

	refusal := server.RequestCode(t, email)
	server.Clock.Advance(55 * time.Minute)

	assert.Equal(t, http.StatusTooManyRequests, refusal.Status)
	assert.Equal(t, "3300", refusal.Header.Get("Retry-After"))
	assert.Equal(t, http.StatusAccepted, server.RequestCode(t, email).Status)
}

func TestOneClientCannotSendCodesToManyAddresses(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t, func(server *apitest.Server) { server.Config.RateLimitPerMinute = 15 })

	statusCounts := apitest.CountStatuses(5, func(index int) apitest.Response {
		return server.RequestCode(t, fmt.Sprintf("user%d@example.test", index))
	})

	assert.Equal(t, map[int]int{http.StatusAccepted: 3, http.StatusTooManyRequests: 2}, statusCounts)
}

func TestCodeIsStoredAsAKeyedHash(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)
	code := server.ReceiveCode(t, email)

	serverWithOtherKey := apitest.Start(t, func(other *apitest.Server) {
		other.Config.DatabaseURL = server.Config.DatabaseURL
		other.Config.JWTSecret += "-other"
	})

	assert.Equal(t, http.StatusUnauthorized, serverWithOtherKey.VerifyCode(t, email, code).Status)
	assert.Equal(t, http.StatusOK, server.VerifyCode(t, email, code).Status)
}

func TestUnverifiedAddressIsNotStored(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithMail(t)

	server.ReceiveCode(t, email)

	assert.NotContains(t, dumpDatabase(t, server), email)
}
