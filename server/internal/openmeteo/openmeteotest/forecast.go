package openmeteotest

import (
	"encoding/json"
	"slices"
	"time"
)

const (
	pastHourCount = 96
	// RowCount is the number of hourly rows in a Forecast.
	RowCount = pastHourCount + 384
)

// Values maps hourly variable names to a number, or to nil for null.
type Values map[string]any

// Forecast is the body of a forecast response.
type Forecast struct {
	Latitude         any              `json:"latitude"`
	Elevation        any              `json:"elevation,omitempty"`
	UTCOffsetSeconds int              `json:"utc_offset_seconds"`
	TimeZone         string           `json:"timezone"`
	Hourly           map[string][]any `json:"hourly"`
}

// NewForecast returns constant dry weather at +5 °C and 100 m in GMT. Row 96 has the timestamp currentHour.
// Shortwave radiation is null, which turns the pavement correction off.
func NewForecast(currentHour time.Time) *Forecast {
	times := make([]any, RowCount)
	for index := range times {
		times[index] = currentHour.Add(time.Duration(index-pastHourCount) * time.Hour).Unix()
	}
	forecast := &Forecast{Latitude: 60, Elevation: 100, TimeZone: "GMT", Hourly: map[string][]any{"time": times}}
	forecast.SetAllRows(Values{
		"temperature_2m": 5, "surface_temperature": 5, "dew_point_2m": -20, "relative_humidity_2m": 15,
		"pressure_msl": 1013, "visibility": 20000, "wind_speed_10m": 3, "wind_gusts_10m": 6, "wind_direction_10m": 270,
		"precipitation": 0, "snowfall": 0, "snow_depth": 0, "weather_code": 1, "precipitation_type": 0,
		"cloud_cover": 40, "cloud_cover_low": 30, "cloud_cover_mid": 20, "cloud_cover_high": 10,
		"cape": 0, "shortwave_radiation": nil,
	})
	return forecast
}

// SetAllRows sets values in every row.
func (f *Forecast) SetAllRows(values Values) {
	for name, value := range values {
		f.Hourly[name] = slices.Repeat([]any{value}, RowCount)
	}
}

// SetRow sets values in the row with the given timestamp.
func (f *Forecast) SetRow(timestamp time.Time, values Values) {
	index := slices.Index(f.Hourly["time"], any(timestamp.Unix()))
	for name, value := range values {
		f.Hourly[name][index] = value
	}
}

// ClearLastRows sets every variable to null in the last rowCount rows.
func (f *Forecast) ClearLastRows(rowCount int) {
	for name, column := range f.Hourly {
		if name != "time" {
			clear(column[RowCount-rowCount:])
		}
	}
}

// Encode returns the forecast as JSON.
func (f *Forecast) Encode() []byte {
	body, err := json.Marshal(f)
	if err != nil {
		panic(err)
	}
	return body
}
