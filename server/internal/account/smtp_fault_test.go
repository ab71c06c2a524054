package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/apitest"
	"rimeline/server/internal/faultproxy"
)

func startWithSMTPProxy(t *testing.T) (apitest.AccountServer, *faultproxy.Proxy) {
	t.Helper()
	var proxy *faultproxy.Proxy
	server := apitest.StartWithMail(t, func(server *apitest.Server) {
		proxy = faultproxy.Start(t, server.Config.SMTPURL)
		server.Config.SMTPURL = proxy.URL
	})
	return server, proxy
}

func TestSMTPOutageDoesNotSpendTheQuota(t *testing.T) {
	t.Parallel()
	server, proxy := startWithSMTPProxy(t)

	proxy.Refuse()
	for range 6 {
		require.Equal(t, http.StatusServiceUnavailable, server.RequestCode(t, email).Status)
	}
	proxy.Restore()

	assert.Equal(t, email, server.SignIn(t, email).User.Email)
}

func TestSMTPOutageKeepsTheEarlierCode(t *testing.T) {
	t.Parallel()
	server, proxy := startWithSMTPProxy(t)
	earlierCode := server.ReceiveCode(t, email)
	server.Clock.Advance(time.Minute)

	proxy.Refuse()
	require.Equal(t, http.StatusServiceUnavailable, server.RequestCode(t, email).Status)

	assert.Equal(t, http.StatusOK, server.VerifyCode(t, email, earlierCode).Status)
}

func TestUnresponsiveSMTPServerTimesOutAndRecovers(t *testing.T) {
	t.Parallel()
	server, proxy := startWithSMTPProxy(t)

	proxy.BlackHole()
	assert.Equal(t, http.StatusServiceUnavailable, server.RequestCode(t, email).Status)

	proxy.Restore()
	assert.Equal(t, http.StatusAccepted, server.RequestCode(t, email).Status)
}
