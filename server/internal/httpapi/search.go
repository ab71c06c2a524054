package httpapi

// SearchHandlers serves the gazetteer's operations.
type SearchHandlers struct{}
