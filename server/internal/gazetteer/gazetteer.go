// Package gazetteer finds populated places by name or position in an embedded copy of GeoNames.
package gazetteer

import (
	"iter"
	"strings"

	"rimeline/server/internal/geo"
)

// Entry is a place as clients see it. Region is empty where GeoNames has none.
type Entry struct {
	Name     string
	Position geo.Position
	Region   string
	Country  string
}

// Index is an immutable in-memory gazetteer. It is safe for concurrent use.
type Index struct {
	places    []place
	placeKeys *keyIndex
	placeTree *treeNode
	areaNames []string
	areaKeys  *keyIndex
}

// place is one row of the gazetteer. Its region and country are both areas.
type place struct {
	names        nameList
	position     geo.Position
	regionIndex  int32
	countryIndex int32
}

// nameList holds tab-separated names. The primary name is at offset 0.
type nameList string

func (l nameList) getName(offset int32) string {
	name, _, _ := strings.Cut(string(l[offset:]), "\t")
	return name
}

// iterateNames yields each name with its byte offset.
func (l nameList) iterateNames() iter.Seq2[int32, string] {
	return func(yield func(int32, string) bool) {
		var offset int32
		for name := range strings.SplitSeq(string(l), "\t") {
			if !yield(offset, name) {
				return
			}
			offset += int32(len(name)) + 1 //nolint:gosec // A name is far shorter than 2 GiB.
		}
	}
}

// FindNearest returns the place with the shortest great-circle distance to position.
func (x *Index) FindNearest(position geo.Position) (entry Entry, distanceKm float64) {
	entry = x.buildEntry(x.placeTree.findNearest(position), 0)
	return entry, geo.DistanceKm(position, entry.Position)
}

func (x *Index) buildEntry(placeIndex, nameOffset int32) Entry {
	place := &x.places[placeIndex]
	name := place.names.getName(nameOffset)
	if isCityCode(name) {
		name = place.names.getName(0)
	}
	return Entry{
		Name:     name,
		Position: place.position,
		Region:   x.areaNames[place.regionIndex],
		Country:  x.areaNames[place.countryIndex],
	}
}

// isCityCode reports whether name is a code such as NYC, which finds a place but does not name it.
func isCityCode(name string) bool {
	return !strings.ContainsFunc(name, func(char rune) bool { return char < 'A' || char > 'Z' })
}
