package main

import (
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRunScoresTheSelectedStations(t *testing.T) {
	expectedErrorsC := map[string]string{
		"testdata":                "2.000",
		"-stations odd testdata":  "1.000",
		"-stations even testdata": "3.000",
	}
	for arguments, expectedC := range expectedErrorsC {
		t.Run(arguments, func(t *testing.T) {
			var output strings.Builder

			require.NoError(t, run(strings.Fields(arguments), &output))

			assert.Regexp(t, "Mean absolute error, °C +"+expectedC, output.String())
		})
	}
}

func TestRunRejectsBadArguments(t *testing.T) {
	expectedMessages := map[string]string{
		"":                        usage,
		"-stations half testdata": `-stations is "half"`,
		"absent":                  "absent: read table: open stations.csv",
	}
	for arguments, expected := range expectedMessages {
		t.Run(arguments, func(t *testing.T) {
			assert.ErrorContains(t, run(strings.Fields(arguments), io.Discard), expected)
		})
	}
}
