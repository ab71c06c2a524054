package gazetteer

import (
	"math"
	"slices"
)

const maxResultCount = 20

// A score is the decimal logarithm of a place's population plus these bonuses and minus these
// penalties, so a difference of 1 is worth a tenfold population.
const (
	wholeNameBonus  = 2.2 // the query is the whole name
	wholeWordsBonus = 1.0 // the query is the first words of the name
	accentBonus     = 1.5 // the name has an accented letter that the query has

	missingSpacePenalty   = 0.5 // the query omits the spaces of the name
	majorAlternatePenalty = 1.9 // an alternate name of a major city, which is often in common use
	laterWordPenalty      = 2.0 // the match starts after the first word
	alternatePenalty      = 2.8 // any other alternate name
	extraSpacePenalty     = 3.0 // the query has spaces that the name lacks
	typoPenalty           = 4.0 // the name or qualifier matches after one edit

	countryPenalty      = 0.5 // the qualifier is a country: CA is California before Canada
	partialAreaPenalty  = 2.2 // the qualifier is a prefix of an area's primary name
	partialAliasPenalty = 3.7 // the qualifier is a prefix of another of its names
)

const (
	minPopulation       = 500 // stands in for smaller and unknown populations
	majorCityPopulation = 250_000
)

var completenessBonuses = [...]float32{partialWord: 0, wholeWords: wholeWordsBonus, wholeKey: wholeNameBonus}

func getNameWeight(population int, isPrimary bool) float32 {
	weight := float32(math.Log10(float64(max(population, minPopulation))))
	switch {
	case isPrimary:
		return weight
	case population >= majorCityPopulation:
		return weight - majorAlternatePenalty
	default:
		return weight - alternatePenalty
	}
}

type match struct {
	placeIndex int32
	nameOffset int32
	score      float32
}

// ranking keeps the best match of each of the best maxResultCount places, in descending order.
type ranking struct {
	matches   []match
	threshold float32 // the score that a match must exceed to be added
}

func newRanking() ranking {
	return ranking{matches: make([]match, 0, maxResultCount+1), threshold: -math.MaxFloat32}
}

func (r *ranking) getBestScore() float32 {
	if len(r.matches) == 0 {
		return -math.MaxFloat32
	}
	return r.matches[0].score
}

func (r *ranking) raiseThreshold(score float32) { r.threshold = max(r.threshold, score) }

func (r *ranking) addMatch(candidate match) {
	if candidate.score <= r.threshold {
		return
	}
	isSamePlace := func(other match) bool { return other.placeIndex == candidate.placeIndex }
	if index := slices.IndexFunc(r.matches, isSamePlace); index >= 0 {
		if r.matches[index].score >= candidate.score {
			return
		}
		r.matches = slices.Delete(r.matches, index, index+1)
	}
	index := len(r.matches)
	for index > 0 && r.matches[index-1].score < candidate.score {
		index--
	}
	r.matches = slices.Insert(r.matches, index, candidate)
	if len(r.matches) >= maxResultCount {
		r.matches = r.matches[:maxResultCount]
		r.raiseThreshold(r.matches[maxResultCount-1].score)
	}
}
