package evaluation

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// stepRows holds the fields after the time, which are the same in a step's three hours.
type stepRows struct{ weather, measurement string }

// The weather has no shortwave radiation, so the model's temperature is the ground's.
const (
	mildWeather   = "6,-20,,,,0,4"
	frostyWeather = "1,0,,,,0,-2"
	snowyWeather  = "-3,-20,,,,1,-4"
)

// evaluateSteps returns the report, with single spaces, on steps that follow three mild days.
func evaluateSteps(t *testing.T, steps ...stepRows) string {
	t.Helper()
	midnight := time.Date(2027, time.January, 8, 0, 0, 0, 0, time.UTC)
	var weather, measurements strings.Builder
	for index := -72; index < len(steps)*hoursPerStep; index++ {
		rows := stepRows{mildWeather, "-50,0.1,0"}
		if index >= 0 {
			rows = steps[index/hoursPerStep]
		}
		rowTime := midnight.Add(time.Duration(index+1) * time.Hour).Format(time.RFC3339)
		fmt.Fprintf(&weather, "A,%s,%s\n", rowTime, rows.weather)
		fmt.Fprintf(&measurements, "A,%s,%s\n", rowTime, rows.measurement)
	}
	stations, err := LoadStations(buildDirectory(weatherHeader+weather.String(), measurementHeader+measurements.String()))
	require.NoError(t, err)
	return strings.Join(strings.Fields(Evaluate(stations).FormatReport()), " ")
}

func TestTemperatureScores(t *testing.T) {
	report := evaluateSteps(t,
		stepRows{mildWeather, "-1,,"},
		stepRows{frostyWeather, "0,,"},
		stepRows{mildWeather, ",,"},
	)

	assert.Contains(t, report, "Mean absolute error, °C 3.500 3.500 4.000 3.500 -")
	assert.Contains(t, report, "Bias, °C 1.500 1.500 4.000 1.500 -")
	assert.Contains(t, report, "Frozen road hit rate 0.500 0.500 0.000 0.500 -")
}

func TestSlipperyHitRate(t *testing.T) {
	report := evaluateSteps(t,
		stepRows{mildWeather, ",0.59,"},
		stepRows{mildWeather, ",0.6,"},
		stepRows{frostyWeather, ",0.3,"},
		stepRows{snowyWeather, ",0.3,"},
		stepRows{snowyWeather, ",0.3,"},
	)

	assert.Contains(t, report, "Slippery step hit rate 0.750 0.750 0.500 0.750 0.500"+
		" shown as ice 0.000 0.000 - - - shown as frost 0.250 0.250 - - - shown as snow 0.500 0.500")
}

func TestFalseAlarmRate(t *testing.T) {
	report := evaluateSteps(t,
		stepRows{mildWeather, ",0.8,0"},
		stepRows{frostyWeather, ",0.8,0"},
		stepRows{frostyWeather, ",0.8,-4"},
		stepRows{snowyWeather, ",0.8,-4"},
		stepRows{snowyWeather, ",,0"},
	)

	assert.Contains(t, report, "False alarm rate 0.750 0.750 0.250 0.750 0.250")
	assert.Contains(t, report, "False alarm rate, unsalted steps 0.500 0.500 0.000 0.500 0.000")
}

func TestErrorAfterAnObservationGrowsWithLeadTime(t *testing.T) {
	steps := make([]stepRows, 2*stepsPerDay)
	for index := range steps {
		steps[index] = stepRows{mildWeather, "8.7,,"}
	}

	// The model is 4.7 °C too cold, and the observation's weight falls by 1/47 each hour.
	assert.Contains(t, evaluateSteps(t, steps...), "3 h later 0.200 4.700 12 h later 1.100 4.700 24 h later 2.300 4.700")
}

func TestSpinUpIsNotScored(t *testing.T) {
	assert.Contains(t, evaluateSteps(t), "Mean absolute error, °C - - - - -")
}
