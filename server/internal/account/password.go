package account

import (
	"context"
	"fmt"
	"time"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"

	"rimeline/server/internal/apperror"
	"rimeline/server/internal/quota"
)

const (
	// maxPasswordBytes is bcrypt's limit. Its comparison ignores any further bytes.
	maxPasswordBytes = 72

	maxSessionAgeToSetPassword = 15 * time.Minute
)

var wrongPasswordLimits = []quota.Limit{{Count: 10, Window: 15 * time.Minute}}

// SignInWithPassword starts a session for an existing account.
func (s *Service) SignInWithPassword(ctx context.Context, rawEmail, password string) (SignIn, error) {
	email, err := normalizeEmail(rawEmail)
	if err != nil {
		return SignIn{}, err
	}
	user, err := s.store.FindUser(ctx, email)
	if err != nil {
		return SignIn{}, err
	}
	// An attempt counts as wrong until it is verified, so that concurrent guesses cannot exceed the limit.
	useID, err := s.store.UseQuota(ctx, quota.Quota{
		Key:     "password:" + s.hashEmail(email),
		Message: "too many wrong passwords for this e-mail address",
		Limits:  wrongPasswordLimits,
	}, s.now())
	if err != nil {
		return SignIn{}, err
	}
	if !s.matchesPassword(user.PasswordHash, norm.NFC.String(password)) {
		return SignIn{}, ErrWrongPassword
	}
	if err := s.store.RefundQuota(ctx, useID); err != nil {
		return SignIn{}, err
	}
	return s.startSession(ctx, user)
}

// SetPassword sets the password of a user who has just signed in, and ends their other sessions.
func (s *Service) SetPassword(ctx context.Context, session Session, password string) error {
	// Keyboards differ in how they encode an accented letter.
	password = norm.NFC.String(password)
	if len(password) > maxPasswordBytes {
		return apperror.NewInvalidInput(map[string]string{
			"password": fmt.Sprintf("Must have at most %d bytes. Accented letters and emoji take several each.", maxPasswordBytes),
		})
	}
	if s.now().Sub(session.CreatedAt) > maxSessionAgeToSetPassword {
		return apperror.New(apperror.CodeForbidden, "the session is too old to set a password; sign in again")
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), s.passwordHashCost)
	if err != nil {
		return fmt.Errorf("hash password: %w", err)
	}
	return s.store.SetPasswordHash(ctx, session, string(passwordHash))
}

func (s *Service) matchesPassword(passwordHash, password string) bool {
	if len(password) > maxPasswordBytes {
		return false
	}
	if passwordHash == "" {
		// Hashing takes as long as comparing, so the response time does not reveal a missing account.
		_, _ = bcrypt.GenerateFromPassword([]byte(password), s.passwordHashCost)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil
}
