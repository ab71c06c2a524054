// Package rapidtest makes property tests repeatable.
package rapidtest

import (
	"flag"
	"log"
	"testing"
)

// RunWithFixedSeed is a package's TestMain. Pass -rapid.seed=0 for a random seed.
func RunWithFixedSeed(m *testing.M) {
	if err := flag.Set("rapid.seed", "1"); err != nil {
		log.Fatal(err)
	}
	m.Run()
}
