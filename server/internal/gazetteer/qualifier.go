package gazetteer

import (
	"strings"
	"unicode/utf8"
)

// areaScores maps the index of each matching area to its score, which is at most 0.
type areaScores map[int32]float32

func (s areaScores) addScore(areaIndex int32, score float32) {
	if previous, ok := s[areaIndex]; !ok || score > previous {
		s[areaIndex] = score
	}
}

// qualifier is the part of a query after the name. A place must lie in one area of each element.
type qualifier []areaScores

func (q qualifier) scorePlace(place *place) (score float32, ok bool) {
	for _, areas := range q {
		regionScore, isInRegion := areas[place.regionIndex]
		countryScore, isInCountry := areas[place.countryIndex]
		switch {
		case isInRegion && isInCountry:
			score += max(regionScore, countryScore)
		case isInRegion:
			score += regionScore
		case isInCountry:
			score += countryScore
		default:
			return 0, false
		}
	}
	return score, true
}

// parseQualifiers returns every way to read words as one area ("new york") or two ("ny usa"). Only
// the last area may be partly typed or misspelled.
func (x *Index) parseQualifiers(words []string) []qualifier {
	var qualifiers []qualifier
	if areas := x.findSimilarAreas(strings.Join(words, "")); len(areas) > 0 {
		qualifiers = append(qualifiers, qualifier{areas})
	}
	for wordCount := 1; wordCount < len(words); wordCount++ {
		first := x.findExactAreas(strings.Join(words[:wordCount], ""))
		if len(first) == 0 {
			continue
		}
		if second := x.findSimilarAreas(strings.Join(words[wordCount:], "")); len(second) > 0 {
			qualifiers = append(qualifiers, qualifier{first, second})
		}
	}
	return qualifiers
}

// startsWithArea reports whether words begin an area's name, or their first is an area's name.
func (x *Index) startsWithArea(words []string) bool {
	return len(words) > 0 &&
		(!x.areaKeys.findPrefix(strings.Join(words, "")).isEmpty() || len(x.findExactAreas(words[0])) > 0)
}

func (x *Index) findExactAreas(text string) areaScores {
	areas := areaScores{}
	for _, key := range x.getAreaKeys(x.areaKeys.findPrefix(text), wholeKey) {
		areas.addScore(key.rowIndex, key.weight)
	}
	return areas
}

// findSimilarAreas returns the areas with a name that starts with text or is one edit from it.
func (x *Index) findSimilarAreas(text string) areaScores {
	areas := x.findExactAreas(text)
	if len(areas) == 0 && utf8.RuneCountInString(text) >= minTypoLength {
		for _, keys := range x.areaKeys.findCorrections(text) {
			for _, key := range x.getAreaKeys(keys, wholeKey) {
				areas.addScore(key.rowIndex, key.weight-typoPenalty)
			}
		}
	}
	for _, key := range x.getAreaKeys(x.areaKeys.findPrefix(text), partialWord) {
		if key.nameOffset == 0 {
			areas.addScore(key.rowIndex, key.weight-partialAreaPenalty)
		} else {
			areas.addScore(key.rowIndex, key.weight-partialAliasPenalty)
		}
	}
	return areas
}

func (x *Index) getAreaKeys(keys keyRange, completeness completeness) []key {
	return x.areaKeys.getKeys(x.areaKeys.splitByCompleteness(keys)[completeness])
}
