package postgres

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rimeline/server/internal/quota"
)

type quotaUse struct {
	ID        uuid.UUID
	QuotaKey  string
	UsedAt    time.Time
	ExpiresAt time.Time
}

// UseQuota implements account.Store.
func (s *AccountStore) UseQuota(ctx context.Context, allowance quota.Quota, now time.Time) (uuid.UUID, error) {
	useID := uuid.New()
	err := s.orm.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return useQuota(tx, useID, allowance, now) })
	return useID, wrapError("use quota", err)
}

// RefundQuota implements account.Store.
func (s *AccountStore) RefundQuota(ctx context.Context, useID uuid.UUID) error {
	return wrapError("refund quota", s.orm.WithContext(ctx).Delete(&quotaUse{}, "id = ?", useID).Error)
}

// useQuota records one use in tx. The advisory lock serializes the uses of one key until tx ends.
func useQuota(tx *gorm.DB, useID uuid.UUID, allowance quota.Quota, now time.Time) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", allowance.Key).Error; err != nil {
		return err
	}
	var useTimes []time.Time
	err := tx.Model(&quotaUse{}).Where("quota_key = ? AND expires_at > ?", allowance.Key, now).
		Order("used_at DESC").Pluck("used_at", &useTimes).Error
	if err != nil {
		return err
	}
	if err := allowance.Check(useTimes, now); err != nil {
		return err
	}
	return tx.Create(&quotaUse{ID: useID, QuotaKey: allowance.Key, UsedAt: now, ExpiresAt: now.Add(allowance.GetLongestWindow())}).Error
}
