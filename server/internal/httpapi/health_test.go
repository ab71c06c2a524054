package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rimeline/server/internal/apitest"
	"rimeline/server/internal/httpapi/oapi"
)

func TestHealthNeedsOnlyTheDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	health := apitest.Decode[oapi.Health](t, server.Get(t, "/healthz"), http.StatusOK)

	assert.Equal(t, "ok", health.Status)
}
