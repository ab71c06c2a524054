package gazetteer

import (
	"cmp"
	"encoding/binary"
	"slices"
	"sort"
	"strings"
	"unicode/utf8"
)

// blockSize is the number of consecutive keys that share one element of keyIndex.blockWeights.
const blockSize = 64

// alphabetSize is the length of the aligned code point range that holds one folded alphabet.
const alphabetSize = 128

// keyTarget is what a key refers to.
type keyTarget struct {
	rowIndex   int32   // index of the place or area
	nameOffset int32   // byte offset of the key's source in the row's nameList
	weight     float32 // the part of the score that does not depend on the query
}

// key is one searchable spelling. It holds no pointer, so the garbage collector skips the index.
type key struct {
	keyTarget
	textStart, textEnd int32
	head               uint64 // the first 8 bytes of the text, which decide most comparisons
}

// keyIndex is a sorted list of keys, in which the keys that share a prefix are one range.
type keyIndex struct {
	keys         []key
	text         string
	blockWeights []float32 // the greatest weight in each block of keys
}

// keyRange is the half-open range of the keys that share a prefix of prefixLength bytes.
type keyRange struct {
	start, end, prefixLength int
}

func (r keyRange) isEmpty() bool { return r.start == r.end }

// completeness tells how much of a key a prefix covers.
type completeness int

const (
	partialWord completeness = iota
	wholeWords
	wholeKey
)

type keyIndexBuilder struct {
	keys []key
	text []byte
}

//nolint:gosec // The embedded data is far smaller than the 2 GiB that an int32 offset addresses.
func (b *keyIndexBuilder) addKey(text string, target keyTarget) {
	textStart := int32(len(b.text))
	b.text = append(b.text, text...)
	b.keys = append(b.keys, key{target, textStart, int32(len(b.text)), encodeHead(text)})
}

func (b *keyIndexBuilder) buildIndex() *keyIndex {
	index := &keyIndex{keys: b.keys, text: string(b.text)}
	slices.SortFunc(index.keys, func(left, right key) int {
		if left.head != right.head {
			return cmp.Compare(left.head, right.head)
		}
		textOrder := strings.Compare(index.getText(&left), index.getText(&right))
		return cmp.Or(textOrder, cmp.Compare(left.textStart, right.textStart))
	})
	for block := range slices.Chunk(index.keys, blockSize) {
		maxWeight := block[0].weight
		for _, key := range block {
			maxWeight = max(maxWeight, key.weight)
		}
		index.blockWeights = append(index.blockWeights, maxWeight)
	}
	return index
}

func encodeHead(text string) uint64 {
	var head [8]byte
	copy(head[:], text)
	return binary.BigEndian.Uint64(head[:])
}

func (x *keyIndex) getText(key *key) string { return x.text[key.textStart:key.textEnd] }

func (x *keyIndex) getKeys(keys keyRange) []key { return x.keys[keys.start:keys.end] }

// splitByCompleteness divides keys into one range for each completeness. The ranges are contiguous
// because a space sorts before every other character of a key.
func (x *keyIndex) splitByCompleteness(keys keyRange) (parts [wholeKey + 1]keyRange) {
	if keys.isEmpty() {
		return parts
	}
	prefix := x.getText(&x.keys[keys.start])[:keys.prefixLength]
	wordsStart := x.findLowerBound(keys, prefix+" ")
	wordsEnd := x.findLowerBound(keys, prefix+string(' '+1))
	parts[wholeKey] = keyRange{keys.start, wordsStart, keys.prefixLength}
	parts[wholeWords] = keyRange{wordsStart, wordsEnd, keys.prefixLength}
	parts[partialWord] = keyRange{wordsEnd, keys.end, keys.prefixLength}
	return parts
}

// findPrefix returns the keys that start with prefix.
func (x *keyIndex) findPrefix(prefix string) keyRange {
	return x.narrowRange(keyRange{end: len(x.keys)}, prefix)
}

// narrowRange returns the keys in parent that start with prefix.
func (x *keyIndex) narrowRange(parent keyRange, prefix string) keyRange {
	start := x.findLowerBound(parent, prefix)
	head := encodeHead(prefix)
	lacksPrefix := func(offset int) bool {
		// The test of head rejects most keys without the cache miss of reading their text.
		key := &x.keys[start+offset]
		return key.head&head != head || !strings.HasPrefix(x.getText(key), prefix)
	}
	if start == parent.end || lacksPrefix(0) {
		return keyRange{}
	}
	return keyRange{start, start + sort.Search(parent.end-start, lacksPrefix), len(prefix)}
}

// findLowerBound returns the index of the first key in parent that does not sort before text.
func (x *keyIndex) findLowerBound(parent keyRange, text string) int {
	head := encodeHead(text)
	return parent.start + sort.Search(parent.end-parent.start, func(offset int) bool {
		key := &x.keys[parent.start+offset]
		return key.head > head || key.head == head && x.getText(key) >= text
	})
}

// findCorrections returns the ranges of the keys that start with text after one deletion,
// transposition, substitution or insertion.
func (x *keyIndex) findCorrections(text string) []keyRange {
	var corrections []keyRange
	tryCorrection := func(parent keyRange, correction string) {
		if keys := x.narrowRange(parent, correction); !keys.isEmpty() && correction != text {
			corrections = append(corrections, keys)
		}
	}
	firstChar, _ := utf8.DecodeRuneInString(text)
	parent := keyRange{end: len(x.keys)}
	for !parent.isEmpty() {
		before, rest := text[:parent.prefixLength], text[parent.prefixLength:]
		current, after := cutFirstChar(rest)
		next, afterNext := cutFirstChar(after)
		tryCorrection(parent, before+after)
		tryCorrection(parent, before+next+current+afterNext)
		x.visitChildren(parent, before, firstChar, func(child keyRange, childPrefix string) {
			tryCorrection(child, childPrefix+after)
			tryCorrection(child, childPrefix+rest)
		})
		if rest == "" {
			break
		}
		parent = x.narrowRange(parent, before+current)
	}
	return corrections
}

// visitChildren calls visit for each range of parent whose keys continue prefix with the same
// character, among the characters in the alphabet of sampleChar.
func (x *keyIndex) visitChildren(parent keyRange, prefix string, sampleChar rune, visit func(keyRange, string)) {
	alphabetStart := sampleChar - sampleChar%alphabetSize
	parent.start = x.findLowerBound(parent, prefix+string(alphabetStart))
	for !parent.isEmpty() {
		text := x.getText(&x.keys[parent.start])
		char, size := utf8.DecodeRuneInString(text[len(prefix):])
		if char >= alphabetStart+alphabetSize {
			return
		}
		child := keyRange{parent.start, x.findLowerBound(parent, prefix+string(char+1)), len(prefix) + size}
		visit(child, text[:child.prefixLength])
		parent.start = child.end
	}
}

func cutFirstChar(text string) (first, rest string) {
	_, size := utf8.DecodeRuneInString(text)
	return text[:size], text[size:]
}
