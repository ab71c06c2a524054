package httpapi

import (
	"errors"
	"reflect"
	"strings"
	"unicode/utf8"

	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"
	"github.com/gofiber/fiber/v3"
	"github.com/oapi-codegen/nullable"

	"rimeline/server/internal/apperror"
	"rimeline/server/internal/httpapi/oapi"
)

const requiredMessage = "Required."

// newValidationMiddleware checks parameters and bodies against the validate tags declared in openapi.yaml.
func newValidationMiddleware() oapi.StrictMiddlewareFunc {
	validate := newValidator()
	return func(next oapi.StrictHandlerFunc, _ string) oapi.StrictHandlerFunc {
		return func(c fiber.Ctx, request any) (any, error) {
			err := validate.Struct(request)
			if violations, ok := errors.AsType[validator.ValidationErrors](err); ok {
				fieldErrors := make(map[string]string, len(violations))
				for _, violation := range violations {
					fieldErrors[violation.Field()] = describeViolation(violation)
				}
				return nil, apperror.NewInvalidInput(fieldErrors)
			}
			if err != nil {
				return nil, err
			}
			return next(c, request)
		}
	}
}

func newValidator() *validator.Validate {
	validate := validator.New()
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	validate.RegisterCustomTypeFunc(unwrapNullable[float64], nullable.Nullable[float64]{})
	validate.RegisterCustomTypeFunc(unwrapNullable[string], nullable.Nullable[string]{})
	for tag, rule := range map[string]validator.Func{"notblank": validators.NotBlank, "text": isStorableText, "enum": isEnumMember} {
		if err := validate.RegisterValidation(tag, rule); err != nil {
			panic(err)
		}
	}
	return validate
}

// unwrapNullable returns nil for an absent or null field, which the omitempty tag then skips.
func unwrapNullable[T any](field reflect.Value) any {
	wrapper, _ := reflect.TypeAssert[nullable.Nullable[T]](field)
	if value, err := wrapper.Get(); err == nil {
		return value
	}
	return nil
}

// isStorableText rejects what a PostgreSQL text column cannot hold: NUL bytes and invalid UTF-8.
func isStorableText(field validator.FieldLevel) bool {
	text := field.Field().String()
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

func isEnumMember(field validator.FieldLevel) bool {
	enum, ok := reflect.TypeAssert[interface{ Valid() bool }](field.Field())
	return ok && enum.Valid()
}

// describeViolation returns the message that the app shows beside the field.
func describeViolation(violation validator.FieldError) string {
	switch violation.Tag() {
	case "required", "notblank":
		return requiredMessage
	case "gte":
		return "Must be at least " + violation.Param() + "."
	case "lte":
		return "Must be at most " + violation.Param() + "."
	case "min":
		return "Must have at least " + violation.Param() + " characters."
	case "max":
		return "Must have at most " + violation.Param() + " characters."
	case "text":
		return "Contains an unsupported character."
	default:
		return "Not an allowed value."
	}
}
