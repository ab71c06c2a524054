package gazetteer

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

const (
	maxQualifierWordCount    = 10
	minQualifiedPrefixLength = 4 // characters that a partial name needs before a qualifier

	minTypoLength       = 4 // characters that a query needs to match a whole name after an edit
	minTypoPrefixLength = 6 // characters that it needs to match the start of a name after an edit

	confidentScore  = 6.5 // a match with this score makes the search for typos unnecessary
	maxTypoScoreGap = 3.0 // how far below the best match a corrected one is still listed
)

// postalCodePattern matches a numeric postal code and either half of a British or Canadian one.
var postalCodePattern = regexp.MustCompile(`^(?:\d{4,6}|[a-z]{1,2}\d[a-z\d]?|\d[a-z][a-z\d])$`)

// interpretation is one way to divide a query into a folded name and a qualifier.
type interpretation struct {
	name      string
	qualifier qualifier
}

// matchRule tells which keys of a range match, and at what cost.
type matchRule struct {
	qualifier       qualifier
	minCompleteness completeness
	penalty         float32
}

// nameSearch is the state of one search by name.
type nameSearch struct {
	ranking
	index           *Index
	accentedLetters string
}

// Search returns at most 20 places for query, best match first, each under the name that matched.
// For coordinates it returns that exact position, named after the nearest place.
func (x *Index) Search(query string) []Entry {
	if position, ok := parseCoordinates(query); ok {
		if !isInRange(position) {
			return nil
		}
		entry, _ := x.FindNearest(position)
		entry.Position = position
		return []Entry{entry}
	}
	matches := x.matchName(norm.NFC.String(query))
	entries := make([]Entry, len(matches))
	for index, match := range matches {
		entries[index] = x.buildEntry(match.placeIndex, match.nameOffset)
	}
	return entries
}

func (x *Index) matchName(query string) []match {
	search := nameSearch{newRanking(), x, listAccentedLetters(query)}
	interpretations := x.interpretQuery(query)
	for _, interpretation := range interpretations {
		search.addLiteralMatches(interpretation)
	}
	if bestScore := search.getBestScore(); bestScore < confidentScore {
		search.raiseThreshold(bestScore - maxTypoScoreGap)
		for _, interpretation := range interpretations {
			search.addCorrectedMatches(interpretation)
		}
	}
	if len(search.matches) == 0 {
		if shortened := x.removeUnknownAreas(query); shortened != query {
			return x.matchName(shortened)
		}
	}
	return search.matches
}

func (x *Index) interpretQuery(query string) []interpretation {
	var interpretations []interpretation
	for _, spelling := range listSpellings(query) {
		words := splitWords(spelling)
		wholeQuery := strings.Join(words, " ")
		if !strings.ContainsFunc(wholeQuery, unicode.IsLetter) {
			continue
		}
		interpretations = append(interpretations, interpretation{name: wholeQuery})
		for wordCount := max(1, len(words)-maxQualifierWordCount); wordCount < len(words); wordCount++ {
			name := strings.Join(words[:wordCount], " ")
			for _, qualifier := range x.parseQualifiers(words[wordCount:]) {
				interpretations = append(interpretations, interpretation{name, qualifier})
			}
		}
	}
	return interpretations
}

// splitWords returns the words of folded without postal codes, which the gazetteer does not have.
func splitWords(folded string) []string {
	return slices.DeleteFunc(strings.Fields(folded), postalCodePattern.MatchString)
}

// removeUnknownAreas drops the comma-separated parts after the name that match no area, such as the
// county in "Kendal, Westmorland, UK".
func (x *Index) removeUnknownAreas(query string) string {
	parts := strings.Split(query, ",")
	knownParts := []string{parts[0]}
	for _, part := range parts[1:] {
		if x.startsWithArea(splitWords(foldText(part))) {
			knownParts = append(knownParts, part)
		}
	}
	return strings.Join(knownParts, ",")
}

func (s *nameSearch) addLiteralMatches(query interpretation) {
	keys := s.index.placeKeys
	rule := matchRule{query.qualifier, partialWord, 0}
	if query.qualifier != nil && utf8.RuneCountInString(query.name) < minQualifiedPrefixLength {
		rule.minCompleteness = wholeWords
	}
	s.addRange(keys.findPrefix(query.name), rule)
	if joined := removeSpaces(query.name); joined != query.name {
		s.addRange(keys.findPrefix(joined), matchRule{query.qualifier, wholeKey, extraSpacePenalty})
	}
}

func (s *nameSearch) addCorrectedMatches(query interpretation) {
	length := utf8.RuneCountInString(query.name)
	if length < minTypoLength {
		return
	}
	rule := matchRule{query.qualifier, partialWord, typoPenalty}
	if length < minTypoPrefixLength {
		rule.minCompleteness = wholeKey
	}
	for _, keys := range s.index.placeKeys.findCorrections(query.name) {
		s.addRange(keys, rule)
	}
}

func (s *nameSearch) addRange(keys keyRange, rule matchRule) {
	parts := s.index.placeKeys.splitByCompleteness(keys)
	for completeness := wholeKey; completeness >= rule.minCompleteness; completeness-- {
		s.addKeys(parts[completeness], completenessBonuses[completeness]-rule.penalty, rule.qualifier)
	}
}

// addKeys ranks keys, and skips each block whose greatest weight cannot reach the threshold.
func (s *nameSearch) addKeys(keys keyRange, bonus float32, qualifier qualifier) {
	placeKeys := s.index.placeKeys
	maxBonus := bonus
	if s.accentedLetters != "" {
		maxBonus += accentBonus
	}
	for index := keys.start; index < keys.end; {
		minWeight := s.threshold - maxBonus
		if blockIndex := index / blockSize; placeKeys.blockWeights[blockIndex] <= minWeight {
			index = (blockIndex + 1) * blockSize
			continue
		}
		if target := placeKeys.keys[index].keyTarget; target.weight > minWeight {
			s.addTarget(target, bonus, qualifier)
		}
		index++
	}
}

func (s *nameSearch) addTarget(target keyTarget, bonus float32, qualifier qualifier) {
	place := &s.index.places[target.rowIndex]
	areaScore, ok := qualifier.scorePlace(place)
	if !ok {
		return
	}
	if s.accentedLetters != "" && strings.ContainsAny(place.names.getName(target.nameOffset), s.accentedLetters) {
		bonus += accentBonus
	}
	s.addMatch(match{target.rowIndex, target.nameOffset, target.weight + bonus + areaScore})
}
