// Package evaluation scores the surface model against measurements from road weather stations.
package evaluation

import (
	"fmt"
	"io/fs"

	"rimeline/server/internal/geo"
	"rimeline/server/internal/surface"
)

const (
	stationColumn = "station_id"
	timeColumn    = "time_utc"
)

// Station holds a site's weather and measurements, each by the Unix time of its row.
type Station struct {
	position     geo.Position
	weather      map[int64]surface.Hour
	measurements map[int64]measurement
}

type measurement struct {
	roadTempC      surface.Value
	friction       surface.Value
	freezingPointC surface.Value
}

// LoadStations reads stations.csv, model_latest.csv and observations.csv from directory.
// The result is in the order of stations.csv.
func LoadStations(directory fs.FS) ([]Station, error) {
	loader := stationLoader{stationsByID: map[string]Station{}}
	tables := []struct {
		fileName string
		columns  []string
		visit    func(*record)
	}{
		{"stations.csv", []string{stationColumn, "lat_deg", "lon_deg"}, loader.addStation},
		{"model_latest.csv", []string{
			stationColumn, timeColumn, "air_temp_c", "dew_point_c", "wind_m_s", "cloud_cover_pct",
			"shortwave_w_m2", "precip_mm", "ground_temp_c",
		}, loader.addWeather},
		{"observations.csv", []string{
			stationColumn, timeColumn, "road_temp_c", "friction_coefficient", "freezing_point_c",
		}, loader.addMeasurement},
	}
	for _, table := range tables {
		if err := readTable(directory, table.fileName, table.columns, table.visit); err != nil {
			return nil, err
		}
	}
	return loader.stations, nil
}

type stationLoader struct {
	stations     []Station
	stationsByID map[string]Station
}

func (l *stationLoader) addStation(row *record) {
	station := Station{
		position: geo.Position{
			Lat: row.parseRequiredNumber("lat_deg", -90, 90),
			Lon: row.parseRequiredNumber("lon_deg", -180, 180),
		},
		weather:      map[int64]surface.Hour{},
		measurements: map[int64]measurement{},
	}
	insertUnique(l.stationsByID, row.getText(stationColumn), station, row, stationColumn)
	l.stations = append(l.stations, station)
}

func (l *stationLoader) addWeather(row *record) {
	hour := surface.NewHour(row.parseHour(timeColumn))
	hour.AirTempC = parseTemp(row, "air_temp_c")
	hour.DewPointC = parseTemp(row, "dew_point_c")
	hour.WindMs = row.parseNumber("wind_m_s", 0, 150)
	hour.CloudCoverPct = row.parseNumber("cloud_cover_pct", -1, 101)
	// Hourly amounts are differences of accumulated fields, and can be slightly negative.
	hour.ShortwaveWPerM2 = row.parseNumber("shortwave_w_m2", -50, 2000)
	hour.PrecipMm = row.parseNumber("precip_mm", -5, 500)
	hour.GroundTempC = parseTemp(row, "ground_temp_c")
	if station, exists := l.findStation(row); exists {
		insertUnique(station.weather, hour.EndUnix, hour, row, timeColumn)
	}
}

func (l *stationLoader) addMeasurement(row *record) {
	unix := row.parseHour(timeColumn)
	measured := measurement{
		roadTempC:      parseTemp(row, "road_temp_c"),
		friction:       row.parseNumber("friction_coefficient", 0, 2),
		freezingPointC: parseTemp(row, "freezing_point_c"),
	}
	if station, exists := l.findStation(row); exists {
		insertUnique(station.measurements, unix, measured, row, timeColumn)
	}
}

func (l *stationLoader) findStation(row *record) (Station, bool) {
	id := row.getText(stationColumn)
	station, exists := l.stationsByID[id]
	if !exists {
		row.fail(stationColumn, fmt.Sprintf("%q is not in stations.csv", id))
	}
	return station, exists
}

func parseTemp(row *record, column string) surface.Value {
	return row.parseNumber(column, -90, 90)
}

// insertUnique fails row at keyColumn if values already holds key.
func insertUnique[K comparable, V any](values map[K]V, key K, value V, row *record, keyColumn string) {
	if _, exists := values[key]; exists {
		row.fail(keyColumn, fmt.Sprintf("%q duplicates an earlier row", row.getText(keyColumn)))
	}
	values[key] = value
}
