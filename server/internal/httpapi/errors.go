package httpapi

import (
	"context"
	"errors"
	"log/slog"
	"math"
	"regexp"
	"strconv"
	"strings"

	"github.com/gofiber/fiber/v3"

	"rimeline/server/internal/apperror"
	"rimeline/server/internal/httpapi/oapi"
)

// The codes that only the HTTP layer produces.
const (
	codeMethodNotAllowed apperror.Code = "method_not_allowed"
	codeBodyTooLarge     apperror.Code = "body_too_large"
	codeInternal         apperror.Code = "internal"
)

var statusByCode = map[apperror.Code]int{
	apperror.CodeBadRequest:         fiber.StatusBadRequest,
	apperror.CodeUnauthorized:       fiber.StatusUnauthorized,
	apperror.CodeForbidden:          fiber.StatusForbidden,
	apperror.CodeNotFound:           fiber.StatusNotFound,
	codeMethodNotAllowed:            fiber.StatusMethodNotAllowed,
	apperror.CodeConflict:           fiber.StatusConflict,
	apperror.CodePreconditionFailed: fiber.StatusPreconditionFailed,
	codeBodyTooLarge:                fiber.StatusRequestEntityTooLarge,
	apperror.CodeInvalidInput:       fiber.StatusUnprocessableEntity,
	apperror.CodeRateLimited:        fiber.StatusTooManyRequests,
	codeInternal:                    fiber.StatusInternalServerError,
	apperror.CodeUnavailable:        fiber.StatusServiceUnavailable,
}

// fieldErrorPattern extracts the name of a parameter or body field, which the generated code reports only as text.
var fieldErrorPattern = regexp.MustCompile(`^(?:Invalid format for parameter |bind ")(\w+)[:"]`)

func newErrorHandler(logger *slog.Logger) fiber.ErrorHandler {
	return func(c fiber.Ctx, err error) error {
		appErr := toAppError(err)
		status := statusByCode[appErr.Code]
		c.Status(status)
		if status >= fiber.StatusInternalServerError {
			logRequest(logger, c, slog.LevelError, slog.Any("error", err))
		} else {
			logRequest(logger, c, slog.LevelInfo)
		}

		if appErr.Code == apperror.CodeRateLimited || appErr.RetryAfter > 0 {
			c.Set(fiber.HeaderRetryAfter, strconv.Itoa(max(1, int(math.Ceil(appErr.RetryAfter.Seconds())))))
		}
		body := oapi.Error{Code: string(appErr.Code), Message: appErr.Message}
		if len(appErr.FieldErrors) > 0 {
			body.FieldErrors = &appErr.FieldErrors
		}
		return c.JSON(body)
	}
}

func toAppError(err error) *apperror.Error {
	if appErr, ok := errors.AsType[*apperror.Error](err); ok {
		return appErr
	}
	if fiberErr, ok := errors.AsType[*fiber.Error](err); ok {
		return convertFiberError(fiberErr)
	}
	if errors.Is(err, context.DeadlineExceeded) {
		return apperror.NewUnavailable("the request timed out", err)
	}
	return apperror.New(codeInternal, "internal server error")
}

// convertFiberError converts an error from parsing, routing or binding. The client causes all of these.
func convertFiberError(err *fiber.Error) *apperror.Error {
	switch err.Code {
	case fiber.StatusNotFound:
		return apperror.New(apperror.CodeNotFound, "no route matches the path")
	case fiber.StatusMethodNotAllowed:
		return apperror.New(codeMethodNotAllowed, "the route does not support the method")
	case fiber.StatusRequestEntityTooLarge:
		return apperror.New(codeBodyTooLarge, "the body exceeds "+strconv.Itoa(maxBodyBytes)+" bytes")
	}
	match := fieldErrorPattern.FindStringSubmatch(err.Message)
	if match == nil {
		return apperror.New(apperror.CodeBadRequest, err.Message)
	}
	name := match[1]
	if strings.HasSuffix(err.Message, "'"+name+"' is required") {
		return apperror.NewInvalidInput(map[string]string{name: requiredMessage})
	}
	return &apperror.Error{
		Code:        apperror.CodeBadRequest,
		Message:     "the value of " + name + " cannot be parsed",
		FieldErrors: map[string]string{name: "Has an invalid format."},
	}
}
