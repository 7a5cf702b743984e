package auth

import (
	"context"
	"errors"
)

// DeleteExpiredRows removes expired codes and the rate-limit rows that no limit counts any more.
// It is idempotent, so replicas can run it concurrently.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Now()
	return errors.Join(
		db.Delete(&signInCode{}, "expires_at <= ?", now).Error,
		db.Delete(&codeRequest{}, "requested_at <= ?", now.Add(-dailyWindow)).Error,
		db.Delete(&ipWindow{}, "expires_at <= ?", now).Error,
	)
}
