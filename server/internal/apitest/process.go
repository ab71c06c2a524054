package apitest

import (
	"encoding/json"
	"fmt"
	"io"
)

// ReadOrigin reads a server process's log until it listens, and returns its origin. It discards the later lines.
func ReadOrigin(logs io.Reader) (string, error) {
	var entry struct{ Address, Error string }
	for decoder := json.NewDecoder(logs); entry.Address == ""; {
		if err := decoder.Decode(&entry); err != nil {
			return "", fmt.Errorf("read server log: %w; last logged error: %q", err, entry.Error)
		}
	}
	go func() { _, _ = io.Copy(io.Discard, logs) }()
	return "http://" + entry.Address, nil
}
