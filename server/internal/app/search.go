package app

import "rimeline/server/internal/httpapi"

func wireSearch() (*httpapi.SearchHandlers, error) {
	return &httpapi.SearchHandlers{}, nil
}
