package gazetteer

import (
	"bytes"
	"compress/gzip"
	_ "embed"
	"errors"
	"fmt"
	"io"
	"strconv"
	"strings"
	"sync"

	"rimeline/server/internal/geo"
)

// minSuffixLength is the length in bytes that a later word of a name needs to start a key.
const minSuffixLength = 4

// Initial capacities that fit the embedded data, which spares start-up the copies of growing slices.
const (
	placeCapacity = 200_000
	keyCapacity   = 900_000
)

var (
	//go:embed data/areas.tsv.gz
	areaTable []byte
	//go:embed data/places.tsv.gz
	placeTable []byte

	loadOnce = sync.OnceValues(func() (*Index, error) { return parseIndex(areaTable, placeTable) })
)

// Load returns the index of the embedded data. The first call builds it and later calls share it.
func Load() (*Index, error) { return loadOnce() }

type indexBuilder struct {
	places      []place
	placeKeys   keyIndexBuilder
	points      []treePoint
	areaNames   []string
	areaKeys    keyIndexBuilder
	areaIndexes map[string]int32
}

func parseIndex(compressedAreas, compressedPlaces []byte) (*Index, error) {
	builder := indexBuilder{
		places:      make([]place, 0, placeCapacity),
		placeKeys:   keyIndexBuilder{keys: make([]key, 0, keyCapacity)},
		points:      make([]treePoint, 0, placeCapacity),
		areaIndexes: map[string]int32{},
	}
	if err := readTable(compressedAreas, 2, builder.addArea); err != nil {
		return nil, fmt.Errorf("read gazetteer areas: %w", err)
	}
	if err := readTable(compressedPlaces, 5, builder.addPlace); err != nil {
		return nil, fmt.Errorf("read gazetteer places: %w", err)
	}
	return &Index{
		places:    builder.places,
		placeKeys: builder.placeKeys.buildIndex(),
		placeTree: buildTree(builder.points),
		areaNames: builder.areaNames,
		areaKeys:  builder.areaKeys.buildIndex(),
	}, nil
}

// readTable calls addRow for each line of a gzip TSV. The last field holds the rest of the line.
func readTable(compressed []byte, fieldCount int, addRow func(rowIndex int32, fields []string) error) error {
	reader, err := gzip.NewReader(bytes.NewReader(compressed))
	if err != nil {
		return fmt.Errorf("read gzip header: %w", err)
	}
	text, err := io.ReadAll(reader)
	if err != nil {
		return fmt.Errorf("decompress: %w", err)
	}
	var rowIndex int32
	for line := range strings.Lines(string(text)) {
		fields := strings.SplitN(strings.TrimSuffix(line, "\n"), "\t", fieldCount)
		if len(fields) != fieldCount {
			return fmt.Errorf("line %d: got %d fields, expected %d", rowIndex+1, len(fields), fieldCount)
		}
		if err := addRow(rowIndex, fields); err != nil {
			return fmt.Errorf("line %d: %w", rowIndex+1, err)
		}
		rowIndex++
	}
	return nil
}

// addArea indexes a country or region. Area keys have no spaces, so that "N.Y." matches NY.
func (b *indexBuilder) addArea(rowIndex int32, fields []string) error {
	code, names := fields[0], nameList(fields[1])
	b.areaIndexes[code] = rowIndex
	b.areaNames = append(b.areaNames, names.getName(0))

	var weight float32
	if isCountry := !strings.Contains(code, "."); isCountry {
		weight = -countryPenalty
	}
	for offset, name := range names.iterateNames() {
		for _, spelling := range listSpellings(name) {
			b.areaKeys.addKey(removeSpaces(spelling), keyTarget{rowIndex, offset, weight})
		}
	}
	for _, suffix := range listWordSuffixes(foldText(names.getName(0))) {
		b.areaKeys.addKey(removeSpaces(suffix), keyTarget{rowIndex, 0, weight - laterWordPenalty})
	}
	return nil
}

func (b *indexBuilder) addPlace(rowIndex int32, fields []string) error {
	lat, latErr := strconv.ParseFloat(fields[0], 64)
	lon, lonErr := strconv.ParseFloat(fields[1], 64)
	population, populationErr := strconv.Atoi(fields[2])
	if err := errors.Join(latErr, lonErr, populationErr); err != nil {
		return err
	}
	regionCode, names := fields[3], nameList(fields[4])
	countryCode, _, _ := strings.Cut(regionCode, ".")
	regionIndex, hasRegion := b.areaIndexes[regionCode]
	countryIndex, hasCountry := b.areaIndexes[countryCode]
	if !hasRegion || !hasCountry {
		return fmt.Errorf("unknown region code %q", regionCode)
	}

	position := geo.Position{Lat: lat, Lon: lon}
	b.places = append(b.places, place{names, position, regionIndex, countryIndex})
	b.points = append(b.points, treePoint{toUnitVector(position), rowIndex})
	for offset, name := range names.iterateNames() {
		b.addPlaceName(name, keyTarget{rowIndex, offset, getNameWeight(population, offset == 0)})
	}
	return nil
}

func (b *indexBuilder) addPlaceName(name string, target keyTarget) {
	spellings := listSpellings(name)
	for _, spelling := range spellings {
		b.placeKeys.addKey(spelling, target)
	}
	if folded := spellings[0]; target.nameOffset == 0 && strings.Contains(folded, " ") {
		b.placeKeys.addKey(removeSpaces(folded), keyTarget{target.rowIndex, 0, target.weight - missingSpacePenalty})
		for _, suffix := range listWordSuffixes(folded) {
			b.placeKeys.addKey(suffix, keyTarget{target.rowIndex, 0, target.weight - laterWordPenalty})
		}
	}
}

// listWordSuffixes returns "lake tahoe" and "tahoe" for "south lake tahoe".
func listWordSuffixes(folded string) []string {
	var suffixes []string
	_, suffix, _ := strings.Cut(folded, " ")
	for suffix != "" {
		word, rest, _ := strings.Cut(suffix, " ")
		if len(word) >= minSuffixLength {
			suffixes = append(suffixes, suffix)
		}
		suffix = rest
	}
	return suffixes
}
