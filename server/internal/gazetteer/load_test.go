package gazetteer

import (
	"bytes"
	"compress/gzip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func loadIndex(tb testing.TB) *Index {
	tb.Helper()
	index, err := Load()
	require.NoError(tb, err)
	return index
}

func compressText(t *testing.T, text string) []byte {
	t.Helper()
	var buffer bytes.Buffer
	writer := gzip.NewWriter(&buffer)
	_, err := writer.Write([]byte(text))
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return buffer.Bytes()
}

func TestLoadReadsTheWholeGazetteer(t *testing.T) {
	assert.Greater(t, len(loadIndex(t).places), 190_000)
}

func TestLoadSharesOneIndex(t *testing.T) {
	first, second := loadIndex(t), loadIndex(t)
	assert.Same(t, first, second)
}

func TestParseIndexRejectsMalformedRows(t *testing.T) {
	areas := compressText(t, "NO\tNorway\nNO.12\tOslo\n")
	for row, expectedError := range map[string]string{
		"59.9\t10.7\tOslo\n":                 "line 1: got 3 fields, expected 5",
		"north\t10.7\t580000\tNO.12\tOslo\n": `parsing "north"`,
		"59.9\t10.7\t580000\tNO.99\tOslo\n":  `unknown region code "NO.99"`,
	} {
		_, err := parseIndex(areas, compressText(t, row))
		assert.ErrorContains(t, err, expectedError)
	}
}
