package app

import (
	"rimeline/server/internal/gazetteer"
	"rimeline/server/internal/httpapi"
)

// wireSearch builds the index in the background, so that forecasts are served without that delay.
func wireSearch() *httpapi.SearchHandlers {
	go gazetteer.Load() //nolint:errcheck // Load returns the same error to every handler that calls it.
	return &httpapi.SearchHandlers{LoadIndex: gazetteer.Load}
}
