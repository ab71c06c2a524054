package httpapi

import "github.com/oapi-codegen/nullable"

func toNullable[T any](value *T) nullable.Nullable[T] {
	if value == nil {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(*value)
}

// assignIfPresent keeps *target if field is absent.
func assignIfPresent[T any](target, field *T) {
	if field != nil {
		*target = *field
	}
}

// assignIfSpecified keeps *target if field is absent, and clears it if field is null.
func assignIfSpecified[T any](target **T, field nullable.Nullable[T]) {
	switch {
	case field.IsNull():
		*target = nil
	case field.IsSpecified():
		*target = new(field.MustGet())
	}
}
