package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/valyala/fasthttp"

	"rimeline/server/internal/apitest"
)

func getEncodedRun(t *testing.T, server *apitest.Server, query, acceptEncoding string) apitest.Response {
	t.Helper()
	return server.Send(t, apitest.Request{Path: "/forecast?" + query, Header: http.Header{"Accept-Encoding": {acceptEncoding}}})
}

func TestRunUsesAnEncodingThatTheClientAccepts(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.UseDryWeather)

	for acceptEncoding, expected := range map[string]string{"gzip, deflate, br": "gzip", "br, gzip;q=0": "br", "identity": ""} {
		header := getEncodedRun(t, server, "lat=0&lon=0", acceptEncoding).Header

		assert.Equal(t, expected, header.Get("Content-Encoding"), acceptEncoding)
		assert.Equal(t, "Accept-Encoding", header.Get("Vary"), acceptEncoding)
	}
}

func TestCachedCompressionReturnsEachRequestsOwnBody(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.UseDryWeather)

	for _, query := range []string{"lat=0&lon=0", "lat=0&lon=0.001", "lat=0&lon=0"} {
		decompressed, err := fasthttp.AppendGunzipBytes(nil, getEncodedRun(t, server, query, "gzip").Body)

		require.NoError(t, err)
		assert.Equal(t, getEncodedRun(t, server, query, "identity").Body, decompressed)
	}
}
