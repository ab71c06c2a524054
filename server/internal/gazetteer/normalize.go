package gazetteer

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// firstIndicRune ends the scripts whose combining marks are optional in typed text: Latin, Greek,
// Cyrillic, Hebrew and Arabic.
const firstIndicRune = 0x0900

const apostrophes = "'`‘’ʹʺʻʼʽʾʿ"

// specialLetters folds the lower-case letters that have no Unicode decomposition.
var specialLetters = map[rune]string{
	'æ': "ae", 'ð': "d", 'đ': "d", 'ə': "a", 'ǝ': "a", 'ħ': "h", 'ı': "i", 'ł': "l", 'ŋ': "n",
	'ø': "o", 'œ': "oe", 'ß': "ss", 'þ': "th", 'ŧ': "t", 'ς': "σ", 'ی': "ي", 'ک': "ك",
}

var digraphReplacer = strings.NewReplacer(
	"ä", "ae", "Ä", "ae", "å", "aa", "Å", "aa", "đ", "dj", "Đ", "dj",
	"ö", "oe", "Ö", "oe", "ø", "oe", "Ø", "oe", "ü", "ue", "Ü", "ue",
)

// canonicalWords maps an abbreviation, and every word that it can stand for, to one spelling.
var canonicalWords = map[string]string{
	"st": "saint", "ste": "saint", "sainte": "saint", "sankt": "saint", "skt": "saint", "sint": "saint",
	"sta": "santa", "sto": "santo", "ft": "fort", "mt": "mount", "mont": "mount", "mtn": "mountain",
	"pt": "port", "hts": "heights", "jct": "junction", "lk": "lake", "spgs": "springs",
	"n": "north", "s": "south", "e": "east", "w": "west",
}

// foldText returns the words of text in lower case, without diacritics or apostrophes, and
// separated by single spaces.
func foldText(text string) string {
	folded := make([]byte, 0, 64)
	// NFKD would turn the acute accent, which many keyboards offer as an apostrophe, into a space.
	for _, char := range norm.NFKD.String(strings.ReplaceAll(text, "´", "'")) {
		char = unicode.ToLower(char)
		switch {
		case 'a' <= char && char <= 'z':
			folded = append(folded, byte(char))
		case isIgnorable(char):
		case specialLetters[char] != "":
			folded = append(folded, specialLetters[char]...)
		case unicode.IsLetter(char) || unicode.IsDigit(char) || unicode.IsMark(char):
			folded = utf8.AppendRune(folded, char)
		case len(folded) > 0 && folded[len(folded)-1] != ' ':
			folded = append(folded, ' ')
		}
	}
	return strings.TrimSuffix(string(folded), " ")
}

func isIgnorable(char rune) bool {
	isDiacritic := char < firstIndicRune && unicode.IsMark(char)
	return isDiacritic || unicode.Is(unicode.Cf, char) || strings.ContainsRune(apostrophes, char)
}

// listSpellings returns the distinct folded spellings of text, which must be in NFC: as written,
// with digraphs (ö as oe) and with canonical words (St as saint). A name matches a query when they
// share a spelling. All spellings have the same word count.
func listSpellings(text string) []string {
	spellings := []string{foldText(text)}
	if isASCII := utf8.RuneCountInString(text) == len(text); !isASCII {
		if transliterated := digraphReplacer.Replace(text); transliterated != text {
			spellings = append(spellings, foldText(transliterated))
		}
	}
	for _, spelling := range spellings {
		if canonical := canonicalizeWords(spelling); !slices.Contains(spellings, canonical) {
			spellings = append(spellings, canonical)
		}
	}
	return spellings
}

// canonicalizeWords applies canonicalWords to folded. A single word is left alone: "ste" is more
// likely the start of a name than an abbreviation.
func canonicalizeWords(folded string) string {
	if !strings.Contains(folded, " ") {
		return folded
	}
	words := strings.Split(folded, " ")
	for index, word := range words {
		if canonical, ok := canonicalWords[word]; ok {
			words[index] = canonical
		}
	}
	return strings.Join(words, " ")
}

func removeSpaces(folded string) string {
	return strings.ReplaceAll(folded, " ", "")
}

// listAccentedLetters returns the non-ASCII Latin letters of text, in both cases.
func listAccentedLetters(text string) string {
	var letters []rune
	for _, char := range strings.ToLower(text) + strings.ToUpper(text) {
		if char > unicode.MaxASCII && unicode.Is(unicode.Latin, char) {
			letters = append(letters, char)
		}
	}
	return string(letters)
}
