package gazetteer

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"rimeline/server/internal/rapidtest"
)

func TestMain(m *testing.M) { rapidtest.RunWithFixedSeed(m) }

// isOneEditApart reports whether the Damerau-Levenshtein distance of two ASCII strings is 1.
func isOneEditApart(a, b string) bool {
	for a != "" && b != "" && a[0] == b[0] {
		a, b = a[1:], b[1:]
	}
	if a == "" || b == "" {
		return len(a)+len(b) == 1
	}
	isTransposed := len(a) > 1 && a[1:2]+a[:1]+a[2:] == b
	return isTransposed || a[1:] == b[1:] || a[1:] == b || a == b[1:]
}

func TestFindCorrectionsReturnsExactlyTheKeysOneEditAway(t *testing.T) {
	textGenerator := rapid.StringMatching(`(abcabca)?[abc ]{1,4}`)
	rapid.Check(t, func(t *rapid.T) {
		query := textGenerator.Draw(t, "query")
		var builder keyIndexBuilder
		expected := map[string]bool{}
		for _, text := range rapid.SliceOfN(textGenerator, 50, 200).Draw(t, "keys") {
			builder.addKey(text, keyTarget{})
			if isOneEditApart(query, text) {
				expected[text] = true
			}
		}
		index := builder.buildIndex()

		actual := map[string]bool{}
		for _, keys := range index.findCorrections(query) {
			for _, key := range index.getKeys(index.splitByCompleteness(keys)[wholeKey]) {
				actual[index.getText(&key)] = true
			}
		}

		assert.Equal(t, expected, actual)
	})
}
