package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"

	"github.com/google/uuid"

	"rimeline/server/internal/apperror"
	"rimeline/server/internal/quota"
)

const (
	codeLifetime     = 10 * time.Minute
	codeAttemptCount = 5
	codeValueCount   = 1_000_000
	refundTimeout    = time.Second
)

var codeLimits = []quota.Limit{{Count: 1, Window: time.Minute}, {Count: 5, Window: time.Hour}}

// RequestCode sends a new code to rawEmail. If sending fails, the address keeps its earlier code and its quota.
func (s *Service) RequestCode(ctx context.Context, rawEmail string) error {
	email, err := normalizeEmail(rawEmail)
	if err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	now := s.now()
	useID, err := s.store.UseQuota(ctx, quota.Quota{
		Key:     "code:" + s.hashEmail(email),
		Message: "too many codes were requested for this e-mail address",
		Limits:  codeLimits,
	}, now)
	if err != nil {
		return err
	}

	if err := s.sender.SendCode(ctx, email, code, codeLifetime); err != nil {
		// Sending may have failed because ctx expired.
		refundCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), refundTimeout)
		defer cancel()
		err = errors.Join(err, s.store.RefundQuota(refundCtx, useID))
		if errors.Is(err, ErrNoMailbox) {
			return err
		}
		return apperror.NewUnavailable("the code could not be sent", err)
	}
	return s.store.SaveCode(ctx, SignInCode{
		EmailHash:    s.hashEmail(email),
		CodeHash:     s.hashCode(email, code),
		AttemptsLeft: codeAttemptCount,
		ExpiresAt:    now.Add(codeLifetime),
	})
}

// SignInWithCode starts a session, and creates the account at first use. White space in rawCode is ignored.
func (s *Service) SignInWithCode(ctx context.Context, rawEmail, rawCode string) (SignIn, error) {
	email, err := normalizeEmail(rawEmail)
	if err != nil {
		return SignIn{}, err
	}
	code := strings.Join(strings.Fields(rawCode), "")
	if err := s.store.RedeemCode(ctx, s.hashEmail(email), s.hashCode(email, code), s.now()); err != nil {
		return SignIn{}, err
	}
	user, err := s.store.FindOrCreateUser(ctx, User{ID: uuid.New(), Email: email, CreatedAt: s.now()})
	if err != nil {
		return SignIn{}, err
	}
	return s.startSession(ctx, user)
}

func generateCode() (string, error) {
	value, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", value), nil
}
