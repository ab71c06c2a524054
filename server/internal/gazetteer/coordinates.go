package gazetteer

import (
	"math"
	"regexp"
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/text/width"

	"rimeline/server/internal/geo"
)

const (
	numberSyntax = `(\d+(?:\.\d*)?)`
	angleSyntax  = `([^A-Z,;/]+)`
	pairSyntax   = `([-+]?[\d.]+) ?, ?([-+]?[\d.]+)`
)

// The patterns apply to the output of normalizeSymbols.
var (
	linkPattern     = regexp.MustCompile(`^(?:GEO|HTTPS?) .*(?:/@|[?&](?:Q|LL|QUERY) )` + pairSyntax)
	geoURIPattern   = regexp.MustCompile(`^GEO ` + pairSyntax)
	altitudePattern = regexp.MustCompile(`^([-+]?\d+\.\d+, ?[-+]?\d+\.\d+), ?[-+]?[\d.]+ ?M?$`)

	decimalCommaPattern = regexp.MustCompile(`(\d+),(\d+)`)
	integerPairPattern  = regexp.MustCompile(`^[-+]?\d+,\d+$`)

	trailingHemispherePattern = regexp.MustCompile(`^` + angleSyntax + `([NSEW])[ ,;/]*` + angleSyntax + `([NSEW])$`)
	leadingHemispherePattern  = regexp.MustCompile(`^([NSEW])` + angleSyntax + `[ ,;/]*([NSEW])` + angleSyntax + `$`)
	separatedPairPattern      = regexp.MustCompile(`^` + angleSyntax + `[,;/]` + angleSyntax + `$`)

	anglePattern = regexp.MustCompile(
		`^([-+]?) ?` + numberSyntax + `(?: ?°|[ °]+` + numberSyntax + `(?: ?'|[ ']+` + numberSyntax + `(?: ?"| ?'')?)?)?$`)
)

// symbolReplacer reads an axis label as that axis's positive hemisphere, which a sign overrides.
var symbolReplacer = strings.NewReplacer(
	"−", "-", "–", "-", "—", "-", "‐", "-", "‑", "-", "º", "°", "˚", "°",
	"′", "'", "’", "'", "‘", "'", "´", "'", "″", `"`, "”", `"`, "“", `"`, "%2C", ",",
	"(", " ", ")", " ", "[", " ", "]", " ", ":", " ", "=", " ",
	"LATITUDE", "N", "LAT", "N", "LONGITUDE", "E", "LONG", "E", "LON", "E", "LNG", "E",
	"NORTH", "N", "SOUTH", "S", "EAST", "E", "WEST", "W",
	"Ø", "E", "Ö", "E", "V", "W", // Scandinavian. O is ambiguous: Ost is east and ouest is west.
)

// parseCoordinates reads query as a latitude and a longitude. It does not check their range.
func parseCoordinates(query string) (position geo.Position, ok bool) {
	if !strings.ContainsFunc(query, unicode.IsDigit) {
		return geo.Position{}, false
	}
	text := normalizeSymbols(query)
	if groups := linkPattern.FindStringSubmatch(text); groups != nil {
		return parsePair(groups[1], "N", groups[2], "E")
	}
	// Android writes geo:0,0?q=address for a location that has no coordinates.
	if groups := geoURIPattern.FindStringSubmatch(text); groups != nil && !strings.HasPrefix(text, "GEO 0,0?Q") {
		return parsePair(groups[1], "N", groups[2], "E")
	}
	text = altitudePattern.ReplaceAllString(text, "$1")
	if !strings.Contains(text, ".") && !integerPairPattern.MatchString(text) {
		text = decimalCommaPattern.ReplaceAllString(text, "$1.$2")
	}
	if groups := trailingHemispherePattern.FindStringSubmatch(text); groups != nil {
		return parsePair(groups[1], groups[2], groups[3], groups[4])
	}
	if groups := leadingHemispherePattern.FindStringSubmatch(text); groups != nil {
		return parsePair(groups[2], groups[1], groups[4], groups[3])
	}
	if groups := separatedPairPattern.FindStringSubmatch(text); groups != nil {
		return parsePair(groups[1], "N", groups[2], "E")
	}
	if fields := strings.Fields(text); len(fields)%2 == 0 {
		middle := len(fields) / 2
		return parsePair(strings.Join(fields[:middle], " "), "N", strings.Join(fields[middle:], " "), "E")
	}
	return geo.Position{}, false
}

// normalizeSymbols returns query in upper case, with one form of each symbol and single spaces.
func normalizeSymbols(query string) string {
	text := symbolReplacer.Replace(strings.ToUpper(width.Fold.String(query)))
	fields := strings.FieldsFunc(text, func(char rune) bool {
		return unicode.In(char, unicode.White_Space, unicode.Cf)
	})
	return strings.TrimRight(strings.Join(fields, " "), " .,;")
}

func parsePair(firstAngle, firstHemisphere, secondAngle, secondHemisphere string) (position geo.Position, ok bool) {
	first, isFirstValid := parseAngle(firstAngle, firstHemisphere)
	second, isSecondValid := parseAngle(secondAngle, secondHemisphere)
	if !isFirstValid || !isSecondValid || isLatitude(firstHemisphere) == isLatitude(secondHemisphere) {
		return geo.Position{}, false
	}
	if isLatitude(firstHemisphere) {
		return geo.Position{Lat: first, Lon: second}, true
	}
	return geo.Position{Lat: second, Lon: first}, true
}

// parseAngle reads degrees with optional minutes and seconds. Only the last may have a fraction.
func parseAngle(text, hemisphere string) (degrees float64, ok bool) {
	groups := anglePattern.FindStringSubmatch(strings.TrimSpace(text))
	if groups == nil {
		return 0, false
	}
	sign, parts := groups[1], groups[2:]
	for index, part := range parts {
		if part == "" {
			break
		}
		value, err := strconv.ParseFloat(part, 64)
		if err != nil || index > 0 && (value >= 60 || strings.Contains(parts[index-1], ".")) {
			return 0, false
		}
		degrees += value / math.Pow(60, float64(index))
	}
	if isNegative := sign == "-" || hemisphere == "S" || hemisphere == "W"; isNegative && degrees != 0 {
		degrees = -degrees
	}
	return degrees, true
}

func isLatitude(hemisphere string) bool { return hemisphere == "N" || hemisphere == "S" }

func isInRange(position geo.Position) bool {
	return math.Abs(position.Lat) <= 90 && math.Abs(position.Lon) <= 180
}
