package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rimeline/server/internal/account"
	"rimeline/server/internal/surface"
)

// AccountStore implements account.Store.
type AccountStore struct {
	orm *gorm.DB
}

// NewAccountStore returns an AccountStore on database.
func NewAccountStore(database *Database) *AccountStore {
	return &AccountStore{orm: database.orm}
}

// SaveCode implements account.Store.
func (s *AccountStore) SaveCode(ctx context.Context, code account.SignInCode) error {
	err := s.orm.WithContext(ctx).
		Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "email_hash"}}, UpdateAll: true}).
		Create(&code).Error
	return wrapError("save code", err)
}

// RedeemCode implements account.Store.
func (s *AccountStore) RedeemCode(ctx context.Context, emailHash, codeHash string, now time.Time) error {
	var isMatch bool
	err := s.orm.WithContext(ctx).Raw(`
		UPDATE sign_in_codes
		SET attempts_left = CASE WHEN code_hash = @codeHash THEN 0 ELSE attempts_left - 1 END
		WHERE email_hash = @emailHash AND attempts_left > 0 AND expires_at > @now
		RETURNING code_hash = @codeHash`,
		map[string]any{"emailHash": emailHash, "codeHash": codeHash, "now": now},
	).Scan(&isMatch).Error
	if err == nil && !isMatch {
		return account.ErrWrongCode
	}
	return wrapError("redeem code", err)
}

// FindOrCreateUser implements account.Store.
func (s *AccountStore) FindOrCreateUser(ctx context.Context, candidate account.User) (account.User, error) {
	// DO NOTHING would return no row for an existing user.
	keepExisting := clause.OnConflict{
		Columns:   []clause.Column{{Name: "email"}},
		DoUpdates: clause.AssignmentColumns([]string{"email"}),
	}
	err := s.orm.WithContext(ctx).Clauses(keepExisting, clause.Returning{}).Create(&candidate).Error
	return candidate, wrapError("find or create user", err)
}

// FindUser implements account.Store.
func (s *AccountStore) FindUser(ctx context.Context, email string) (account.User, error) {
	var user account.User
	err := s.orm.WithContext(ctx).Find(&user, "email = ?", email).Error
	return user, wrapError("find user", err)
}

// SetPasswordHash implements account.Store.
func (s *AccountStore) SetPasswordHash(ctx context.Context, session account.Session, passwordHash string) error {
	err := runUserTransaction(ctx, s.orm, session.UserID, func(tx *gorm.DB) error {
		// A concurrent call from another session may have ended this one.
		if err := tx.Take(&account.Session{}, "id = ?", session.ID).Error; err != nil {
			return replaceNotFound(err, account.ErrInvalidToken)
		}
		if err := tx.Model(&account.User{ID: session.UserID}).Update("password_hash", passwordHash).Error; err != nil {
			return err
		}
		return tx.Delete(&account.Session{}, "user_id = ? AND id <> ?", session.UserID, session.ID).Error
	})
	return wrapError("set password hash", err)
}

// DeleteUser implements account.Store. It publishes a change for each observation that a forecast can still use.
func (s *AccountStore) DeleteUser(ctx context.Context, userID uuid.UUID, now time.Time) error {
	err := runUserTransaction(ctx, s.orm, userID, func(tx *gorm.DB) error {
		_, err := deleteObservations(tx, "user_id = ? AND observed_at >= ?", userID, now.Add(-surface.OwnObservationMaxAge))
		if err != nil {
			return err
		}
		return tx.Delete(&account.User{}, "id = ?", userID).Error
	})
	return wrapError("delete user", err)
}

// CreateSession implements account.Store.
func (s *AccountStore) CreateSession(ctx context.Context, session account.Session, passwordHash string) error {
	err := runUserTransaction(ctx, s.orm, session.UserID, func(tx *gorm.DB) error {
		if err := tx.Take(&account.User{}, "id = ? AND password_hash = ?", session.UserID, passwordHash).Error; err != nil {
			return replaceNotFound(err, account.ErrWrongPassword)
		}
		return tx.Create(&session).Error
	})
	return wrapError("create session", err)
}

// GetSession implements account.Store.
func (s *AccountStore) GetSession(ctx context.Context, sessionID uuid.UUID) (account.Session, error) {
	var session account.Session
	err := s.orm.WithContext(ctx).Take(&session, "id = ?", sessionID).Error
	return session, wrapError("get session", replaceNotFound(err, account.ErrInvalidToken))
}

// DeleteSession implements account.Store.
func (s *AccountStore) DeleteSession(ctx context.Context, sessionID uuid.UUID) error {
	return wrapError("delete session", s.orm.WithContext(ctx).Delete(&account.Session{}, "id = ?", sessionID).Error)
}

// DeleteExpired deletes the codes, sessions and quota uses that have expired at now.
func (s *AccountStore) DeleteExpired(ctx context.Context, now time.Time) error {
	for _, model := range []any{&account.SignInCode{}, &account.Session{}, &quotaUse{}} {
		if err := s.orm.WithContext(ctx).Delete(model, "expires_at <= ?", now).Error; err != nil {
			return wrapError("delete expired account data", err)
		}
	}
	return nil
}

// runUserTransaction runs write in a transaction that holds the lock on the user's row, which serializes all
// writes of one user. It returns account.ErrInvalidToken if the account has been deleted.
func runUserTransaction(ctx context.Context, orm *gorm.DB, userID uuid.UUID, write func(tx *gorm.DB) error) error {
	return orm.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&account.User{}, "id = ?", userID).Error
		if err != nil {
			return replaceNotFound(err, account.ErrInvalidToken)
		}
		return write(tx)
	})
}

func replaceNotFound(err, replacement error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return replacement
	}
	return err
}
