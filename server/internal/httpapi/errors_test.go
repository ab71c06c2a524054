package httpapi_test

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/apitest"
	"rimeline/server/internal/httpapi/oapi"
)

func TestInvalidCoordinatesGetFieldErrors(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	for query, expected := range map[string]map[string]string{
		"lon=10":               {"lat": "Required."},
		"lat=60":               {"lon": "Required."},
		"lat=90.01&lon=-180.1": {"lat": "Must be at most 90.", "lon": "Must be at least -180."},
		"lat=NaN&lon=10":       {"lat": "Must be at least -90."},
		"lat=60&lon=Inf":       {"lon": "Must be at most 180."},
	} {
		assert.Equal(t, expected, apitest.DecodeFieldErrors(t, server.Get(t, "/forecast?"+query)), query)
	}
}

func TestUnparsableParameterGets400WithItsName(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	for query, expectedField := range map[string]string{
		"lat=north&lon=10":           "lat",
		"lat=&lon=10":                "lat",
		"lat=60&lon=10,5":            "lon",
		"lat=60&lon=10&lon=11":       "lon",
		"lat=60&lon=10&refine=maybe": "refine",
	} {
		body := apitest.Decode[oapi.Error](t, server.Get(t, "/forecast?"+query), http.StatusBadRequest)
		assert.Equal(t, &map[string]string{expectedField: "Has an invalid format."}, body.FieldErrors, query)
	}
}

func TestBodyFieldOfAnotherTypeGets400WithItsName(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	response := server.Send(t, apitest.Request{Method: http.MethodPost, Path: "/auth/verify", Body: `{"code":123456}`})

	body := apitest.Decode[oapi.Error](t, response, http.StatusBadRequest)
	assert.Equal(t, &map[string]string{"code": "Has an invalid format."}, body.FieldErrors)
}

func TestBoundaryCoordinatesAreValid(t *testing.T) {
	t.Parallel()
	server, _ := apitest.StartWithProvider(t)

	for _, query := range []string{"lat=0&lon=0", "lat=90&lon=180", "lat=-90&lon=-180", "lat=-0&lon=1e-300", "lat=5e-324&lon=5e-324"} {
		assert.Equal(t, http.StatusOK, server.Get(t, "/forecast?"+query).Status, query)
	}
}

func TestUnknownRouteGetsAJSONError(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	body := apitest.Decode[oapi.Error](t, server.Get(t, "/forecasts"), http.StatusNotFound)

	assert.Equal(t, "not_found", body.Code)
}

func TestUnsupportedMethodGetsAJSONError(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	for _, method := range []string{http.MethodPost, "PROPFIND"} {
		response := server.Send(t, apitest.Request{Method: method, Path: "/forecast"})
		assert.Equal(t, "method_not_allowed", apitest.Decode[oapi.Error](t, response, http.StatusMethodNotAllowed).Code)
	}
}

func TestBodyOver16KiBGets413(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	postPaddedBody := func(byteCount int) int {
		return server.Send(t, apitest.Request{Method: http.MethodPost, Path: "/auth/code", Body: fmt.Sprintf("%*s", byteCount, "{}")}).Status
	}

	assert.Equal(t, http.StatusUnprocessableEntity, postPaddedBody(16*1024))
	assert.Equal(t, http.StatusRequestEntityTooLarge, postPaddedBody(16*1024+1))
}

func TestBodyThatIsNotPlainJSONGets400(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	for body, header := range map[string]http.Header{
		"Email=a@example.test":                 {"Content-Type": {"application/x-www-form-urlencoded"}},
		"<a><Email>a@example.test</Email></a>": {"Content-Type": {"application/xml"}},
		`{"email":"a@example.test"}`:           {"Content-Type": {"text/plain"}},
		`{"email":"b@example.test"}`:           {"Content-Encoding": {"gzip"}},
		`{"email":"c@example.test"}`:           {"Content-Encoding": {"compress"}},
		"--x\r\n":                              {"Content-Type": {"multipart/form-data; boundary=x"}},
		`{"email":`:                            nil,
		strings.Repeat("[", 16_000):            nil,
		"":                                     nil,
	} {
		response := server.Send(t, apitest.Request{Method: http.MethodPost, Path: "/auth/code", Body: body, Header: header})
		assert.Equal(t, http.StatusBadRequest, response.Status, "body %.40q", body)
	}
}

func TestMalformedHTTPGets400(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	for _, header := range []string{"Transfer-Encoding: rot13", "Content-Length: -1", "No colon", "X-Long: " + strings.Repeat("x", 9000)} {
		conn, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.URL, "http://"))
		require.NoError(t, err)
		_, err = fmt.Fprintf(conn, "POST /auth/code HTTP/1.1\r\nHost: rimeline.test\r\n%s\r\n\r\n", header)
		require.NoError(t, err)
		statusLine, err := bufio.NewReader(conn).ReadString('\n')
		require.NoError(t, err)

		assert.Equal(t, "HTTP/1.1 400 Bad Request\r\n", statusLine, "header %.40q", header)
		require.NoError(t, conn.Close())
	}
}
