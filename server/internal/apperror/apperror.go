// Package apperror defines the errors that domain packages report to API clients.
package apperror

import "time"

// Code classifies an Error. The HTTP adapter maps each code to one status.
type Code string

// The codes that clients receive in the code field of an error response.
const (
	CodeBadRequest         Code = "bad_request"
	CodeUnauthorized       Code = "unauthorized"
	CodeForbidden          Code = "forbidden"
	CodeNotFound           Code = "not_found"
	CodeConflict           Code = "conflict"
	CodePreconditionFailed Code = "precondition_failed"
	CodeInvalidInput       Code = "invalid_input"
	CodeRateLimited        Code = "rate_limited"
	CodeUnavailable        Code = "unavailable"
)

// Error is a failure whose Code, Message, FieldErrors and RetryAfter are safe to send to a client.
// Cause is for logs only.
type Error struct {
	Code        Code
	Message     string
	FieldErrors map[string]string
	RetryAfter  time.Duration
	Cause       error
}

func (e *Error) Error() string {
	if e.Cause == nil {
		return e.Message
	}
	return e.Message + ": " + e.Cause.Error()
}

func (e *Error) Unwrap() error { return e.Cause }

// New returns an Error with the given code and message.
func New(code Code, message string) *Error {
	return &Error{Code: code, Message: message}
}

// NewInvalidInput returns an Error whose fieldErrors map JSON field names to messages.
func NewInvalidInput(fieldErrors map[string]string) *Error {
	return &Error{Code: CodeInvalidInput, Message: "one or more fields are invalid", FieldErrors: fieldErrors}
}

// NewRateLimited returns an Error that tells the client to wait for retryAfter.
func NewRateLimited(message string, retryAfter time.Duration) *Error {
	return &Error{Code: CodeRateLimited, Message: message, RetryAfter: retryAfter}
}

// NewUnavailable returns an Error for a dependency that failed with cause.
func NewUnavailable(message string, cause error) *Error {
	return &Error{Code: CodeUnavailable, Message: message, Cause: cause}
}
