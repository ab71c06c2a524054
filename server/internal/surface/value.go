package surface

import "math"

// Value is a measurement that may be missing. NaN encodes "missing": it costs no pointer in the
// thousands of cached series, and arithmetic on a missing input gives a missing result.
type Value = float64

// Missing returns the Value that stands for no data.
func Missing() Value {
	return math.NaN()
}

// IsMissing reports whether value holds no data.
func IsMissing(value Value) bool {
	return math.IsNaN(value)
}

// FromNullable converts nil to a missing Value.
func FromNullable(nullable *float64) Value {
	if nullable == nil {
		return Missing()
	}
	return *nullable
}

// ToNullable returns nil for a missing Value, and otherwise value itself, without allocating.
func ToNullable(value *Value) *float64 {
	if IsMissing(*value) {
		return nil
	}
	return value
}

// coalesce returns value, or fallback if value is missing.
func coalesce(value, fallback Value) Value {
	if IsMissing(value) {
		return fallback
	}
	return value
}

// trimResidue removes floating-point residue, so that a result which equals a threshold in decimal
// arithmetic, such as 1.15 − 1 and 0.15, also compares equal to it.
func trimResidue(value Value) Value {
	const scale = 1e9
	return math.RoundToEven(value*scale) / scale
}

// Scales for roundTo.
const (
	wholeUnits = 1
	tenths     = 10
	hundredths = 100
)

// roundTo rounds value to a multiple of 1/scale, halves away from zero. It never returns −0.
func roundTo(scale float64, value Value) Value {
	rounded := math.Round(trimResidue(value * scale))
	if rounded == 0 {
		return 0
	}
	return rounded / scale
}

// aggregate accumulates the values that are not missing. Without any, every result is missing.
type aggregate struct {
	count                  int
	total, lowest, highest float64
}

func (a *aggregate) add(value Value) {
	if IsMissing(value) {
		return
	}
	if a.count == 0 || value < a.lowest {
		a.lowest = value
	}
	if a.count == 0 || value > a.highest {
		a.highest = value
	}
	a.total += value
	a.count++
}

func (a *aggregate) sum() Value  { return a.unlessEmpty(a.total) }
func (a *aggregate) mean() Value { return trimResidue(a.sum() / float64(a.count)) }
func (a *aggregate) min() Value  { return a.unlessEmpty(a.lowest) }
func (a *aggregate) max() Value  { return a.unlessEmpty(a.highest) }

func (a *aggregate) unlessEmpty(result float64) Value {
	if a.count == 0 {
		return Missing()
	}
	return result
}

func clamp(value Value, lowest, highest float64) Value {
	return min(max(value, lowest), highest)
}

// interpolate returns from at weight 0 and to at weight 1.
func interpolate(from, to, weight float64) float64 {
	return from + weight*(to-from)
}
