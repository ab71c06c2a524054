package apitest

import (
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/gazetteer"
)

// LoadGazetteer is an Option for every test that searches. Under the race detector, building the index
// during a request can outlast clientTimeout.
func LoadGazetteer(server *Server) {
	_, err := gazetteer.Load()
	require.NoError(server.tb, err)
}
