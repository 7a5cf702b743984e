package auth

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
)

const (
	resendInterval  = time.Minute
	maxCodesPerHour = 5
	maxCodesPerDay  = 10
	dailyWindow     = 24 * time.Hour
	releaseTimeout  = time.Second
)

// RateLimitError reports an exceeded limit for an email address or an IP address.
type RateLimitError struct {
	RetryAfter time.Duration
}

func (e *RateLimitError) Error() string {
	return "sign-in rate limit exceeded"
}

type codeRequest struct {
	ID          int64
	Email       string
	RequestedAt time.Time
	IsVerified  bool
}

// reserveCodeRequest counts one message against the limits of email, or returns a RateLimitError.
func (s *Service) reserveCodeRequest(ctx context.Context, email string) (codeRequest, error) {
	var request codeRequest
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// A new address has no row to lock, so an advisory lock serializes its requests.
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", email).Error; err != nil {
			return err
		}
		var recentRequests []codeRequest
		err := tx.Where("email = ?", email).Order("requested_at DESC, id DESC").Limit(maxCodesPerDay).Find(&recentRequests).Error
		if err != nil {
			return err
		}
		request = codeRequest{Email: email, RequestedAt: s.Now()}
		if delay := calculateRetryDelay(recentRequests, request.RequestedAt); delay > 0 {
			return &RateLimitError{RetryAfter: delay}
		}
		return tx.Create(&request).Error
	})
	if err != nil {
		return codeRequest{}, fmt.Errorf("reserve code request: %w", err)
	}
	return request, nil
}

// releaseCodeRequest undoes a reservation, even if the failed send exhausted the deadline of ctx.
func (s *Service) releaseCodeRequest(ctx context.Context, request codeRequest) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), releaseTimeout)
	defer cancel()
	if err := s.DB.WithContext(ctx).Delete(&request).Error; err != nil {
		return fmt.Errorf("release code request id=%d: %w", request.ID, err)
	}
	return nil
}

// endResendInterval lets email request a code at once. The hourly and daily counts are unchanged.
func endResendInterval(tx *gorm.DB, email string) error {
	return tx.Model(&codeRequest{}).Where("email = ?", email).Update("is_verified", true).Error
}

// calculateRetryDelay returns the time until every limit allows another message, or 0.
// requests is ordered newest first.
func calculateRetryDelay(requests []codeRequest, now time.Time) time.Duration {
	calculateWindowDelay := func(maxCount int, window time.Duration) time.Duration {
		if len(requests) < maxCount {
			return 0
		}
		return max(0, requests[maxCount-1].RequestedAt.Add(window).Sub(now))
	}

	delay := max(calculateWindowDelay(maxCodesPerHour, time.Hour), calculateWindowDelay(maxCodesPerDay, dailyWindow))
	if len(requests) > 0 && !requests[0].IsVerified {
		delay = max(delay, calculateWindowDelay(1, resendInterval))
	}
	return delay
}
