package account

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

const sessionLifetime = 90 * 24 * time.Hour

// Authenticate returns the session of token, or ErrInvalidToken.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.now),
	)
	if err != nil {
		return Session{}, ErrInvalidToken
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Session{}, ErrInvalidToken
	}
	return s.store.GetSession(ctx, sessionID)
}

// SignOut ends a session at once.
func (s *Service) SignOut(ctx context.Context, sessionID uuid.UUID) error {
	return s.store.DeleteSession(ctx, sessionID)
}

func (s *Service) startSession(ctx context.Context, user User) (SignIn, error) {
	now := s.now()
	session := Session{ID: uuid.New(), UserID: user.ID, CreatedAt: now, ExpiresAt: now.Add(sessionLifetime)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   user.ID.String(),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(s.secret)
	if err != nil {
		return SignIn{}, fmt.Errorf("sign session token: %w", err)
	}
	if err := s.store.CreateSession(ctx, session, user.PasswordHash); err != nil {
		return SignIn{}, err
	}
	return SignIn{Token: token, User: user}, nil
}
