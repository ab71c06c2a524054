package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"rimeline/server/api"
	"rimeline/server/internal/httpapi/oapi"
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// Request describes one API call.
type Request struct {
	// Method is GET if empty.
	Method string
	// Path includes the query string.
	Path string
	// Token is sent as a bearer token unless it is empty.
	Token string
	// Body is sent unchanged if it is a string, and encoded as JSON otherwise.
	Body   any
	Header http.Header
}

// Response is a fully read response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// Get sends an anonymous GET request.
func (s *Server) Get(tb testing.TB, path string) Response {
	tb.Helper()
	return s.Send(tb, Request{Method: http.MethodGet, Path: path})
}

// Send sends request and fails the test if the response's status, headers or body violate the contract.
func (s *Server) Send(tb testing.TB, request Request) Response {
	tb.Helper()
	httpRequest, err := http.NewRequestWithContext(tb.Context(), request.Method, s.URL+request.Path, encodeBody(tb, request.Body))
	require.NoError(tb, err)
	if request.Body != nil {
		httpRequest.Header.Set("Content-Type", "application/json")
	}
	if request.Token != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+request.Token)
	}
	maps.Copy(httpRequest.Header, request.Header)

	httpResponse, err := s.client.Do(httpRequest)
	require.NoError(tb, err)
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(tb, err)

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body}
	validateResponse(tb, httpRequest, response)
	return response
}

// Decode requires expectedStatus and returns the decoded body.
func Decode[T any](tb testing.TB, response Response, expectedStatus int) T {
	tb.Helper()
	require.Equal(tb, expectedStatus, response.Status, "body: %.500s", response.Body)
	var value T
	require.NoError(tb, json.Unmarshal(response.Body, &value))
	return value
}

// DecodeFieldErrors requires status 422 and returns the body's fieldErrors.
func DecodeFieldErrors(tb testing.TB, response Response) map[string]string {
	tb.Helper()
	body := Decode[oapi.Error](tb, response, http.StatusUnprocessableEntity)
	require.NotNil(tb, body.FieldErrors)
	return *body.FieldErrors
}

func encodeBody(tb testing.TB, body any) io.Reader {
	tb.Helper()
	switch value := body.(type) {
	case nil:
		return http.NoBody
	case string:
		return bytes.NewBufferString(value)
	default:
		encoded, err := json.Marshal(value)
		require.NoError(tb, err)
		return bytes.NewBuffer(encoded)
	}
}

func validateResponse(tb testing.TB, request *http.Request, response Response) {
	tb.Helper()
	router, err := loadContractRouter()
	require.NoError(tb, err)
	route, _, err := router.FindRoute(request)
	if err != nil {
		require.Less(tb, response.Status, http.StatusInternalServerError, "status for a route outside the contract")
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			// The body is still compressed if the test set Accept-Encoding itself.
			ExcludeResponseBody: response.Header.Get("Content-Encoding") != "",
		},
	}
	require.NoError(tb, openapi3filter.ValidateResponse(tb.Context(), input.SetBodyBytes(response.Body)),
		"%s %s answered %d: %.500s", request.Method, request.URL.Path, response.Status, response.Body)
}
