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
