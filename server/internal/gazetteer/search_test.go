package gazetteer

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func formatEntry(entry Entry) string {
	return entry.Name + ", " + entry.Region + ", " + entry.Country
}

// assertFirstResults checks the name, region and country of each query's first result.
func assertFirstResults(t *testing.T, expectedByQuery map[string]string) {
	t.Helper()
	for query, expected := range expectedByQuery {
		t.Run(query, func(t *testing.T) {
			entries := loadIndex(t).Search(query)
			require.NotEmpty(t, entries)
			assert.Equal(t, expected, formatEntry(entries[0]))
		})
	}
}

func TestSearchIgnoresCaseAndWhitespace(t *testing.T) {
	assertFirstResults(t, map[string]string{
		"ANCHORAGE":              "Anchorage, Alaska, United States",
		"İSTANBUL":               "Istanbul, Istanbul, Türkiye",
		"  thunder \t bay\n":     "Thunder Bay, Ontario, Canada",
		"\u200eThunder\u00a0Bay": "Thunder Bay, Ontario, Canada",
	})
}

func TestSearchFoldsDiacriticsAndSpecialLetters(t *testing.T) {
	assertFirstResults(t, map[string]string{
		"tromso":      "Tromsø, Troms og Finnmark, Norway",
		"Tromsö":      "Tromsø, Troms og Finnmark, Norway",
		"wroclaw":     "Wrocław, Lower Silesia, Poland",
		"isafjordur":  "Ísafjörður, Westfjords, Iceland",
		"diyarbakir":  "Diyarbakır, Diyarbakır Province, Türkiye",
		"naestved":    "Næstved, Zealand, Denmark",
		"Malmo\u0308": "Malmö, Skåne, Sweden",
	})
}

func TestSearchAcceptsDigraphs(t *testing.T) {
	assertFirstResults(t, map[string]string{
		"vaesteraas":  "Västerås, Västmanland, Sweden",
		"hoenefoss":   "Hønefoss, Viken, Norway",
		"fuessen":     "Füssen, Bavaria, Germany",
		"weissenfels": "Weißenfels, Saxony-Anhalt, Germany",
		"Ålborg":      "Aalborg, North Denmark, Denmark",
	})
}

func TestSearchShowsTheAlternateNameThatMatched(t *testing.T) {
	assertFirstResults(t, map[string]string{
		"münchen":  "München, Bavaria, Germany",
		"cologne":  "Cologne, North Rhine-Westphalia, Germany",
		"wien":     "Wien, Vienna, Austria",
		"мурманск": "Мурманск, Murmansk, Russia",
		"ΑΘΗΝΑ":    "Αθήνα, Attica, Greece",
		"旭川":       "旭川, Hokkaido, Japan",
		"서울":       "서울, Seoul, South Korea",
		"تهران":    "تهران, Tehran, Iran",
	})
}

func TestSearchShowsThePrimaryNameForACityCode(t *testing.T) {
	assertFirstResults(t, map[string]string{"nyc": "New York City, New York, United States"})
}

func TestSearchEquatesAbbreviationsWithTheirWords(t *testing.T) {
	assertFirstResults(t, map[string]string{
		"Sankt Moritz":      "St. Moritz, Grisons, Switzerland",
		"st poelten":        "Sankt Pölten, Lower Austria, Austria",
		"st anton":          "St Anton am Arlberg, Tyrol, Austria",
		"sault saint marie": "Sault Ste. Marie, Ontario, Canada",
		"ste agathe":        "Sainte-Agathe-des-Monts, Quebec, Canada",
		"Ft. Saint John":    "Fort St. John, British Columbia, Canada",
		"mt shasta":         "Mount Shasta, California, United States",
		"mt tremblant":      "Mont-Tremblant, Quebec, Canada",
	})
}

func TestSearchIgnoresPunctuation(t *testing.T) {
	assertFirstResults(t, map[string]string{
		"garmisch partenkirchen": "Garmisch-Partenkirchen, Bavaria, Germany",
		"winstonsalem":           "Winston-Salem, North Carolina, United States",
		"o fallon":               "O'Fallon, Missouri, United States",
		"st johns":               "St. John's, Newfoundland and Labrador, Canada",
		"L´Aquila":               "L'Aquila, Abruzzo, Italy",
		"O’Fallon":               "O'Fallon, Missouri, United States",
	})
}

func TestSearchNarrowsByRegionOrCountry(t *testing.T) {
	assertFirstResults(t, map[string]string{
		"Portland, ME":         "Portland, Maine, United States",
		"Paris Texas":          "Paris, Texas, United States",
		"Victoria, B.C.":       "Victoria, British Columbia, Canada",
		"bend or":              "Bend, Oregon, United States",
		"Glasgow MT":           "Glasgow, Montana, United States",
		"Richmond CA":          "Richmond, California, United States",
		"Perth UK":             "Perth, Scotland, United Kingdom",
		"Moscow USA":           "Moscow, Idaho, United States",
		"Berlin, NH, USA":      "Berlin, New Hampshire, United States",
		"Hamilton New Zealand": "Hamilton, Waikato, New Zealand",
		"Gol Norge":            "Gol, Viken, Norway",
		"Baden Schweiz":        "Baden, Aargau, Switzerland",
		"Alta Finnmark":        "Alta, Troms og Finnmark, Norway",
	})
}

func TestSearchAcceptsAPartialOrMisspelledQualifier(t *testing.T) {
	assertFirstResults(t, map[string]string{
		"Portland M":           "Portland, Maine, United States",
		"London, Onta":         "London, Ontario, Canada",
		"Springfield Illinios": "Springfield, Illinois, United States",
	})
}

func TestSearchIgnoresAddressPartsThatTheGazetteerLacks(t *testing.T) {
	assertFirstResults(t, map[string]string{
		"Portland, ME 04101":  "Portland, Maine, United States",
		"London ON N6A 3K7":   "London, Ontario, Canada",
		"7010 Trondheim":      "Trondheim, Trøndelag, Norway",
		"Kendal, Cumbria, UK": "Kendal, England, United Kingdom",
	})
}

func TestSearchCompletesAPartialName(t *testing.T) {
	assertFirstResults(t, map[string]string{
		"inns":      "Innsbruck, Tyrol, Austria",
		"rovan":     "Rovaniemi, Lapland, Finland",
		"grand ju":  "Grand Junction, Colorado, United States",
		"san fr":    "San Francisco, California, United States",
		"новосиб":   "Новосибирск, Novosibirsk Oblast, Russia",
		"frankfurt": "Frankfurt am Main, Hesse, Germany",
		"tahoe":     "South Lake Tahoe, California, United States",
	})
}

func TestSearchCorrectsOneTypo(t *testing.T) {
	const expected = "Lillehammer, Innlandet, Norway"
	assertFirstResults(t, map[string]string{
		"lillehmmer": expected, "lillehanmer": expected, "lilelhammer": expected, "lillehaammer": expected,
		"illehammer": expected, "killehammer": expected, "illlehammer": expected, "klillehammer": expected,
		"lillehammre": expected, "lilelham": expected, "lillehanmer norway": expected,
		"olso":     "Oslo, Oslo, Norway",
		"нурманск": "Мурманск, Murmansk, Russia",
	})
}

func TestSearchPrefersTheNameWithTheTypedAccent(t *testing.T) {
	assertFirstResults(t, map[string]string{
		"Åre": "Åre, Jämtland, Sweden",
		"åbo": "Åbo, Southwest Finland, Finland",
	})
}

func TestSearchOrdersEqualNamesByPopulation(t *testing.T) {
	entries := loadIndex(t).Search("Springfield")

	require.Len(t, entries, maxResultCount)
	assert.Equal(t, "Springfield, Missouri, United States", formatEntry(entries[0]))
	assert.Equal(t, "Springfield, Massachusetts, United States", formatEntry(entries[1]))
	assert.Equal(t, "Springfield, Illinois, United States", formatEntry(entries[2]))
}

func TestSearchReturnsNothingWithoutAMatch(t *testing.T) {
	for _, query := range []string{"", "   ", ",,,", "%", "🙂", "\xff\x00", "zzzzqqqq", "no such town", "Trondheim, Japan"} {
		assert.Empty(t, loadIndex(t).Search(query), "query %q", query)
	}
}

func FuzzSearch(f *testing.F) {
	for _, query := range []string{
		"", "s", "St. John's, NL, Canada", "Tromsø 9008", "нурманск", "旭川", "a,b,,c", "\xff\u0301\ufdfa",
		"-33,87; 151,21", `46°29'53"N 9°50'18"E`, "geo:0,0?q=61.1,10.4(Depot)", "lat: 91 lon: 10",
	} {
		f.Add(query)
	}
	index := loadIndex(f)
	f.Fuzz(func(t *testing.T, query string) {
		entries := index.Search(query)

		assert.LessOrEqual(t, len(entries), maxResultCount)
		for _, entry := range entries {
			assert.NotEmpty(t, entry.Name)
			assert.NotEmpty(t, entry.Country)
			assert.True(t, isInRange(entry.Position), "position %v", entry.Position)
		}
	})
}
