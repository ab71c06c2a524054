package evaluation

import (
	"fmt"
	"io/fs"
	"strings"
	"testing"
	"testing/fstest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/geo"
	"rimeline/server/internal/surface"
)

const (
	weatherHeader     = "station_id,time_utc,air_temp_c,dew_point_c,wind_m_s,cloud_cover_pct,shortwave_w_m2,precip_mm,ground_temp_c\n"
	weatherRow        = "A,2027-01-08T06:00:00Z,1,2,3,4,5,6,7\n"
	measurementHeader = "station_id,time_utc,road_temp_c,friction_coefficient,freezing_point_c\n"
	measurementRow    = "A,2027-01-08T06:00:00Z,-1.5,0.4,\n"
	measurementTable  = measurementHeader + measurementRow
)

func buildDirectory(weatherTable, measurementTable string) fstest.MapFS {
	return fstest.MapFS{
		"stations.csv":     {Data: []byte("station_id,name,lat_deg,lon_deg\nA,\"Pass, north\",60.5,25\n")},
		"model_latest.csv": {Data: []byte(weatherTable)},
		"observations.csv": {Data: []byte(measurementTable)},
	}
}

// loadEdited applies pairs of old and new text to measurementTable.
func loadEdited(replacements ...string) ([]Station, error) {
	return LoadStations(buildDirectory(weatherHeader+weatherRow, strings.NewReplacer(replacements...).Replace(measurementTable)))
}

func TestLoadStationsReadsEveryColumn(t *testing.T) {
	unix := time.Date(2027, time.January, 8, 6, 0, 0, 0, time.UTC).Unix()
	hour := surface.NewHour(unix)
	hour.AirTempC, hour.DewPointC, hour.WindMs, hour.CloudCoverPct = 1, 2, 3, 4
	hour.ShortwaveWPerM2, hour.PrecipMm, hour.GroundTempC = 5, 6, 7
	expected := []Station{{
		position:     geo.Position{Lat: 60.5, Lon: 25},
		weather:      map[int64]surface.Hour{unix: hour},
		measurements: map[int64]measurement{unix: {roadTempC: -1.5, friction: 0.4, freezingPointC: surface.Missing()}},
	}}

	stations, err := loadEdited()

	require.NoError(t, err)
	// As text, two missing values are equal.
	assert.Equal(t, fmt.Sprint(expected), fmt.Sprint(stations))
}

func TestLoadStationsAcceptsWhatDataToolsWrite(t *testing.T) {
	expected, err := loadEdited()
	require.NoError(t, err)
	tests := map[string][]string{
		"byte order mark":              {"station_id", "\ufeffstation_id"},
		"CRLF":                         {"\n", "\r\n"},
		"CR":                           {"\n", "\r"},
		"semicolons and decimal comma": {",", ";", ".", ","},
		"tabs":                         {",", "\t"},
		"padding":                      {",", " , "},
		"title row":                    {"station_id", "Winter \"2027\"\nstation_id"},
		"blank rows":                   {"\n", "\n,,,,\n\n"},
		"header in words":              {"road_temp_c", "Road Temp C"},
		"minus sign":                   {"-1.5", "−1.5"},
		"NA":                           {"0.4,", "0.4,NA"},
		"time without a zone":          {"T06:00:00Z", " 06:00"},
		"time with an offset":          {"06:00:00Z", "08:00:00+0200"},
	}
	for name, replacements := range tests {
		t.Run(name, func(t *testing.T) {
			stations, err := loadEdited(replacements...)

			require.NoError(t, err)
			assert.Equal(t, fmt.Sprint(expected), fmt.Sprint(stations))
		})
	}
}

func TestLoadStationsNamesTheFileLineAndColumnOfAnError(t *testing.T) {
	tests := []struct{ oldText, newText, expected string }{
		{"-1.5", "cold", `line 2, column road_temp_c: "cold" is not a number`},
		{"-1.5", "-999", `line 2, column road_temp_c: "-999" is not a number from -90 to 90`},
		{"-1.5", "-1,5", "line 2, column 6: row has 6 fields, header has 5"},
		{"0.4,", "0.4", "line 2, column freezing_point_c: row has 4 fields, header has 5"},
		{"-1.5", `-1"5`, `parse error on line 2, column 26: bare "`},
		{"2027-01-08T", "01/08/2027 ", `line 2, column time_utc: "01/08/2027 06:00:00Z" is not`},
		{"06:00", "06:10", `line 2, column time_utc: "2027-01-08T06:10:00Z" is not a whole hour`},
		{"A,", "B,", `line 2, column station_id: "B" is not in stations.csv`},
		{measurementRow, measurementRow + measurementRow, `line 3, column time_utc: "2027-01-08T06:00:00Z" duplicates`},
		{"road_temp_c", "road_temp_f", "line 1, column road_temp_c: missing from the header"},
		{"road_temp_c", "road_temp_c,road_temp_c", "line 1, column road_temp_c: repeated in the header"},
		{measurementRow, "", "line 1, column station_id: no data row"},
		{measurementTable, "", "line 1, column station_id: expected a UTF-8 header"},
	}
	for _, test := range tests {
		t.Run(test.expected, func(t *testing.T) {
			_, err := loadEdited(test.oldText, test.newText)

			assert.ErrorContains(t, err, "observations.csv: "+test.expected)
		})
	}
}

func TestLoadStationsRequiresAPosition(t *testing.T) {
	_, err := LoadStations(fstest.MapFS{"stations.csv": {Data: []byte("station_id,lat_deg,lon_deg\nA,,25\n")}})

	assert.EqualError(t, err, "stations.csv: line 2, column lat_deg: required value is missing")
}

func TestLoadStationsNamesAMissingFile(t *testing.T) {
	_, err := LoadStations(fstest.MapFS{})

	require.ErrorIs(t, err, fs.ErrNotExist)
	assert.ErrorContains(t, err, "stations.csv")
}
