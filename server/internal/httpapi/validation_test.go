package httpapi_test

import (
	"cmp"
	"encoding/json"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/api"
	"rimeline/server/internal/apitest"
)

// edgeCaseLiterals are JSON literals that tend to break parsers, arithmetic or PostgreSQL.
var edgeCaseLiterals = []string{
	`null`, `true`, `[]`, `{}`, `""`, `" "`, `"a\u0000b"`, "\"\xff\xfe\"", `"\ud800"`, `"'; --"`, `"%_\\"`, `"a\r\nb@example.test"`,
	`"NaN"`, `-1`, `-0`, `5e-324`, `1e-200`, `1e308`, `1e999`, `2147483648`, `9223372036854775807`, `99999999999999999999`,
	`"0000-01-01T00:00:00+23:59"`, `"9999-12-31T23:59:59-23:59"`, `"2027-01-12T10:00:00+24:00"`,
	strconv.Quote(uuid.Nil.String()), strconv.Quote(strings.Repeat("é", 1000)),
}

// operationClient sends valid requests for one operation of the contract, with one input replaced.
type operationClient struct {
	server       apitest.AccountServer
	method, path string
	operation    *openapi3.Operation
	token        string
	pathID       uuid.UUID
}

// forEachInput calls check for every parameter and body property of the contract.
func forEachInput(t *testing.T, check func(t *testing.T, client operationClient, name string, schema *openapi3.Schema)) {
	t.Helper()
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	require.NoError(t, err)
	server := apitest.StartWithMail(t, apitest.UseDryWeather, apitest.LoadGazetteer)

	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			t.Run(operation.OperationID, func(t *testing.T) {
				token := server.CreateUser(t)
				client := operationClient{server, method, path, operation, token, server.CreateObservation(t, token, nil).Id}
				for _, parameter := range operation.Parameters {
					check(t, client, parameter.Value.Name, parameter.Value.Schema.Value)
				}
				for name, property := range client.getBodyProperties() {
					check(t, client, name, property.Value)
				}
			})
		}
	}
}

func (c operationClient) getBodyProperties() openapi3.Schemas {
	if c.operation.RequestBody == nil {
		return nil
	}
	return c.operation.RequestBody.Value.Content.Get("application/json").Schema.Value.Properties
}

func (c operationClient) sendWithLiteral(t *testing.T, name, literal string) apitest.Response {
	t.Helper()
	now := strconv.Quote(c.server.Clock.Now().Format(time.RFC3339))
	literals := map[string]string{
		"lat": "0", "lon": "0", "refine": "true", "q": `"oslo"`, "since": now, "limit": "1", "offset": "0", "name": `"Depot"`,
		"email": strconv.Quote(uuid.NewString() + "@example.test"), "code": `"123456"`, "password": `"12345678"`,
		"id": strconv.Quote(uuid.NewString()), "observedAt": now, "surfaceState": `"ice"`,
		"surfaceTempC": "0", "snowDepthCm": "0", "note": `"Bridge"`,
	}
	if strings.Contains(c.path, "{id}") {
		literals["id"] = strconv.Quote(c.pathID.String())
	}
	literals[name] = literal

	request := apitest.Request{Method: c.method, Path: c.path, Token: c.token}
	query := url.Values{}
	for _, parameter := range c.operation.Parameters {
		text := toParameterText(literals[parameter.Value.Name])
		switch {
		case parameter.Value.In == openapi3.ParameterInPath:
			// An empty segment would select another route.
			request.Path = strings.Replace(c.path, "{id}", url.PathEscape(cmp.Or(text, " ")), 1)
		case parameter.Value.In == openapi3.ParameterInQuery:
			query.Set(parameter.Value.Name, text)
		case parameter.Value.Name == name:
			// net/http refuses to send control characters in a header.
			request.Header = http.Header{name: {url.QueryEscape(text)}}
		}
	}
	request.Path += "?" + query.Encode()
	if properties := c.getBodyProperties(); properties != nil {
		body := map[string]json.RawMessage{}
		for property := range properties {
			body[property] = json.RawMessage(literals[property])
		}
		request.Body = body
	}
	return c.server.Send(t, request)
}

// toParameterText unquotes literal without replacing invalid UTF-8.
func toParameterText(literal string) string {
	return strings.NewReplacer(`"`, "", `\u0000`, "\x00", `\r\n`, "\r\n").Replace(literal)
}

func TestNoInputValueGivesAServerError(t *testing.T) {
	t.Parallel()
	forEachInput(t, func(t *testing.T, client operationClient, name string, _ *openapi3.Schema) {
		t.Helper()
		for _, literal := range edgeCaseLiterals {
			assert.Less(t, client.sendWithLiteral(t, name, literal).Status, http.StatusInternalServerError, "%s = %.40s", name, literal)
		}
	})
}

func TestEveryBoundOfTheContractIsEnforced(t *testing.T) {
	t.Parallel()
	forEachInput(t, func(t *testing.T, client operationClient, name string, schema *openapi3.Schema) {
		t.Helper()
		checkBound := func(inside, outside string) {
			assert.NotRegexp(t, "at (least|most)", string(client.sendWithLiteral(t, name, inside).Body))
			assert.Contains(t, apitest.DecodeFieldErrors(t, client.sendWithLiteral(t, name, outside)), name)
		}
		formatNumber := func(value float64) string { return strconv.FormatFloat(value, 'f', -1, 64) }
		formatText := func(length uint64) string { return strconv.Quote(strings.Repeat("é", int(length))) }
		if schema.Min != nil {
			checkBound(formatNumber(*schema.Min), formatNumber(*schema.Min-1))
		}
		if schema.Max != nil {
			checkBound(formatNumber(*schema.Max), formatNumber(*schema.Max+1))
		}
		if schema.MinLength > 0 {
			checkBound(formatText(schema.MinLength), formatText(schema.MinLength-1))
		}
		if schema.MaxLength != nil {
			checkBound(formatText(*schema.MaxLength), formatText(*schema.MaxLength+1))
		}
	})
}
