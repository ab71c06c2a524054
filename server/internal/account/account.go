// Package account signs users in by e-mail code or password and manages their sessions.
package account

import (
	"context"
	"time"

	"github.com/google/uuid"

	"rimeline/server/internal/apperror"
	"rimeline/server/internal/quota"
)

// The errors for rejected credentials. None of them reveals whether an account exists.
var (
	ErrInvalidToken  = apperror.New(apperror.CodeUnauthorized, "the bearer token is missing, invalid or expired")
	ErrWrongCode     = apperror.New(apperror.CodeUnauthorized, "the code is wrong, used or expired")
	ErrWrongPassword = apperror.New(apperror.CodeUnauthorized, "the e-mail address or the password is wrong")
)

// ErrNoMailbox reports that the mail server knows no such recipient.
var ErrNoMailbox = apperror.NewInvalidInput(map[string]string{"email": "This address cannot receive mail. Check its spelling."})

// User is an account. PasswordHash is empty until the user sets a password.
type User struct {
	ID           uuid.UUID
	Email        string
	PasswordHash string
	CreatedAt    time.Time
}

// Session is one sign-in of a user.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}

// SignInCode is the last code that was sent to an e-mail address. Both hashes are keyed.
type SignInCode struct {
	EmailHash    string
	CodeHash     string
	AttemptsLeft int
	ExpiresAt    time.Time
}

// SignIn is the result of a successful sign-in.
type SignIn struct {
	Token string
	User  User
}

// Store persists accounts. Every method is atomic under concurrent calls from all replicas.
type Store interface {
	// UseQuota records one use and returns its id, or a rate-limit error.
	UseQuota(ctx context.Context, allowance quota.Quota, now time.Time) (uuid.UUID, error)
	RefundQuota(ctx context.Context, useID uuid.UUID) error

	// SaveCode replaces the code of code.EmailHash.
	SaveCode(ctx context.Context, code SignInCode) error
	// RedeemCode voids a matching code, or spends one attempt and returns ErrWrongCode.
	RedeemCode(ctx context.Context, emailHash, codeHash string, now time.Time) error

	// FindOrCreateUser returns the user with candidate.Email, and stores candidate if there is none.
	FindOrCreateUser(ctx context.Context, candidate User) (User, error)
	// FindUser returns the zero User if no user has the email.
	FindUser(ctx context.Context, email string) (User, error)
	// SetPasswordHash also deletes the user's other sessions.
	SetPasswordHash(ctx context.Context, session Session, passwordHash string) error
	// DeleteUser also deletes the user's sessions, observations and places.
	DeleteUser(ctx context.Context, userID uuid.UUID, now time.Time) error

	// CreateSession returns ErrWrongPassword unless the user's hash still equals passwordHash.
	CreateSession(ctx context.Context, session Session, passwordHash string) error
	// GetSession returns ErrInvalidToken if the session does not exist.
	GetSession(ctx context.Context, sessionID uuid.UUID) (Session, error)
	DeleteSession(ctx context.Context, sessionID uuid.UUID) error
}

// CodeSender delivers a sign-in code that is valid for lifetime, or returns ErrNoMailbox or another error.
type CodeSender interface {
	SendCode(ctx context.Context, email, code string, lifetime time.Duration) error
}

// Service implements the account rules.
type Service struct {
	store            Store
	sender           CodeSender
	secret           []byte
	passwordHashCost int
	now              func() time.Time
}

// NewService returns a Service that signs tokens and keys its hashes with secret.
func NewService(store Store, sender CodeSender, secret []byte, passwordHashCost int, now func() time.Time) *Service {
	return &Service{store: store, sender: sender, secret: secret, passwordHashCost: passwordHashCost, now: now}
}

// DeleteAccount deletes the user with all their sessions, observations and places.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	return s.store.DeleteUser(ctx, userID, s.now())
}
