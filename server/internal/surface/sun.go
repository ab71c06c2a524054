package surface

import (
	"math"

	"rimeline/server/internal/geo"
)

const (
	radiansPerDegree = math.Pi / 180
	// j2000Unix is 2000-01-01 12:00 UTC, the epoch of the orbital elements below.
	j2000Unix = 946_728_000
	// The sine and cosine of the Earth's axial tilt, 23.44°.
	sinObliquity = 0.39779
	cosObliquity = 0.91748
)

// computeSolarElevationDeg uses the low-precision solar coordinates, which are within 0.1°.
func computeSolarElevationDeg(position geo.Position, unix int64) float64 {
	days := float64(unix-j2000Unix) / secondsPerDay
	meanAnomaly := (357.529 + 0.98560028*days) * radiansPerDegree
	eclipticLon := (280.459 + 0.98564736*days + 1.915*math.Sin(meanAnomaly)) * radiansPerDegree
	siderealAngle := (280.46062 + 360.98564737*days + position.Lon) * radiansPerDegree

	sinEcliptic, cosEcliptic := math.Sincos(eclipticLon)
	sinSidereal, cosSidereal := math.Sincos(siderealAngle)
	sinLat, cosLat := math.Sincos(position.Lat * radiansPerDegree)
	// The dot product of the unit vectors to the zenith and to the sun, in equatorial coordinates.
	sinElevation := cosLat*(cosSidereal*cosEcliptic+sinSidereal*sinEcliptic*cosObliquity) +
		sinLat*sinEcliptic*sinObliquity
	return math.Asin(clamp(sinElevation, -1, 1)) / radiansPerDegree
}
