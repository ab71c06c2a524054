// Package geo measures distances on the Earth's surface.
package geo

import "math"

// EarthRadiusKm is the mean radius of the Earth.
const EarthRadiusKm = 6371.0088

const radiansPerDegree = math.Pi / 180

// Position is a WGS 84 coordinate in degrees.
type Position struct {
	Lat float64
	Lon float64
}

// DistanceKm returns the great-circle distance between a and b by the haversine formula.
func DistanceKm(a, b Position) float64 {
	sinHalfLat := math.Sin((b.Lat - a.Lat) * radiansPerDegree / 2)
	sinHalfLon := math.Sin((b.Lon - a.Lon) * radiansPerDegree / 2)
	haversine := sinHalfLat*sinHalfLat +
		math.Cos(a.Lat*radiansPerDegree)*math.Cos(b.Lat*radiansPerDegree)*sinHalfLon*sinHalfLon
	return 2 * EarthRadiusKm * math.Asin(math.Sqrt(min(1, haversine)))
}
