package openmeteo

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"regexp"
	"slices"
	"strings"
	"time"
	_ "time/tzdata" // Container images often lack the zone database, or its legacy names such as Europe/Kiev.

	"rimeline/server/internal/forecast"
	"rimeline/server/internal/surface"
)

// Bounds outside of which a response is corrupt. They also keep the model's arithmetic finite.
const (
	maxRowCount         = 1000
	maxUnixTime         = 1 << 33
	maxUTCOffsetSeconds = 18 * 3600
	maxValueMagnitude   = 1e7
	minElevationM       = -500
	maxElevationM       = 9000
)

// hourlyVariables lists the requested variables, each with the field that receives it.
var hourlyVariables = []struct {
	name     string
	getField func(hour *surface.Hour) *surface.Value
}{
	{"temperature_2m", func(h *surface.Hour) *surface.Value { return &h.AirTempC }},
	{"dew_point_2m", func(h *surface.Hour) *surface.Value { return &h.DewPointC }},
	{"relative_humidity_2m", func(h *surface.Hour) *surface.Value { return &h.HumidityPct }},
	{"pressure_msl", func(h *surface.Hour) *surface.Value { return &h.PressureHpa }},
	{"visibility", func(h *surface.Hour) *surface.Value { return &h.VisibilityM }},
	{"wind_speed_10m", func(h *surface.Hour) *surface.Value { return &h.WindMs }},
	{"wind_gusts_10m", func(h *surface.Hour) *surface.Value { return &h.GustMs }},
	{"wind_direction_10m", func(h *surface.Hour) *surface.Value { return &h.WindDirDeg }},
	{"precipitation", func(h *surface.Hour) *surface.Value { return &h.PrecipMm }},
	{"snowfall", func(h *surface.Hour) *surface.Value { return &h.SnowfallCm }},
	{"snow_depth", func(h *surface.Hour) *surface.Value { return &h.SnowDepthM }},
	{"weather_code", func(h *surface.Hour) *surface.Value { return &h.WeatherCode }},
	{"precipitation_type", func(h *surface.Hour) *surface.Value { return &h.PrecipTypeCode }},
	{"cloud_cover", func(h *surface.Hour) *surface.Value { return &h.CloudCoverPct }},
	{"cloud_cover_low", func(h *surface.Hour) *surface.Value { return &h.CloudCoverLowPct }},
	{"cloud_cover_mid", func(h *surface.Hour) *surface.Value { return &h.CloudCoverMidPct }},
	{"cloud_cover_high", func(h *surface.Hour) *surface.Value { return &h.CloudCoverHighPct }},
	{"cape", func(h *surface.Hour) *surface.Value { return &h.CapeJPerKg }},
	{"surface_temperature", func(h *surface.Hour) *surface.Value { return &h.GroundTempC }},
	{"shortwave_radiation", func(h *surface.Hour) *surface.Value { return &h.ShortwaveWPerM2 }},
}

// bareNaNPattern matches the token nan, which Open-Meteo writes for a missing elevation although it is not JSON.
var bareNaNPattern = regexp.MustCompile(`-?\bnan\b`)

type forecastBody struct {
	Elevation        *float64              `json:"elevation"`
	UTCOffsetSeconds int                   `json:"utc_offset_seconds"`
	TimeZone         string                `json:"timezone"`
	Hourly           map[string][]*float64 `json:"hourly"`
}

// DecodeForecast decodes a body from FetchForecast. A null, absent or implausible value becomes missing, never 0.
func (*Client) DecodeForecast(response forecast.Response) (*forecast.Weather, error) {
	var body forecastBody
	if err := unmarshalBody(response.Body, &body); err != nil {
		return nil, fmt.Errorf("decode forecast: %w", err)
	}
	if body.UTCOffsetSeconds < -maxUTCOffsetSeconds || body.UTCOffsetSeconds > maxUTCOffsetSeconds {
		return nil, fmt.Errorf("decode forecast: utc_offset_seconds %d is out of range", body.UTCOffsetSeconds)
	}
	hours, err := decodeHours(body.Hourly)
	if err != nil {
		return nil, fmt.Errorf("decode forecast: %w", err)
	}
	return &forecast.Weather{
		Weather: surface.Weather{
			Position:         response.Key.Position(),
			ElevationM:       dropImplausibleElevation(body.Elevation),
			UTCOffsetSeconds: body.UTCOffsetSeconds,
			Location:         findLocation(body.TimeZone),
			Hours:            hours,
		},
		TimeZone:  cmp.Or(body.TimeZone, "GMT"),
		FetchedAt: response.FetchedAt.UTC(),
	}, nil
}

func decodeHours(columns map[string][]*float64) ([]surface.Hour, error) {
	times := columns["time"]
	if len(times) == 0 || len(times) > maxRowCount {
		return nil, fmt.Errorf("hourly.time has %d rows, expected 1 to %d", len(times), maxRowCount)
	}
	hours := make([]surface.Hour, len(times))
	for index, unixTime := range times {
		if unixTime == nil || *unixTime < 0 || *unixTime > maxUnixTime {
			return nil, fmt.Errorf("hourly.time[%d] is not a Unix time", index)
		}
		hours[index] = surface.NewHour(int64(*unixTime))
	}
	if !slices.IsSortedFunc(times, func(a, b *float64) int { return cmp.Compare(*a, *b) }) {
		return nil, errors.New("hourly.time is not in ascending order")
	}

	for _, variable := range hourlyVariables {
		column := columns[variable.name]
		for index, value := range column[:min(len(column), len(hours))] {
			if value != nil && math.Abs(*value) <= maxValueMagnitude {
				*variable.getField(&hours[index]) = *value
			}
		}
	}
	return hours, nil
}

func decodeElevation(data []byte) (*float64, error) {
	var body struct {
		Elevation []*float64 `json:"elevation"`
	}
	if err := unmarshalBody(data, &body); err != nil {
		return nil, fmt.Errorf("decode elevation: %w", err)
	}
	if len(body.Elevation) != 1 {
		return nil, fmt.Errorf("decode elevation: got %d values, expected 1", len(body.Elevation))
	}
	return dropImplausibleElevation(body.Elevation[0]), nil
}

func unmarshalBody(data []byte, target any) error {
	// The pattern takes longer than the decoding, so it runs only on a body that can match.
	if bytes.Contains(data, []byte("nan")) {
		data = bareNaNPattern.ReplaceAllLiteral(data, []byte("null"))
	}
	return json.Unmarshal(data, target)
}

func dropImplausibleElevation(elevationM *float64) *float64 {
	if elevationM == nil || *elevationM < minElevationM || *elevationM > maxElevationM {
		return nil
	}
	return elevationM
}

// findLocation returns nil for an empty or unknown zone name, so that the fixed offset applies.
func findLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil || name == "" {
		return nil
	}
	return location
}

func joinVariableNames() string {
	names := make([]string, len(hourlyVariables))
	for index, variable := range hourlyVariables {
		names[index] = variable.name
	}
	return strings.Join(names, ",")
}
