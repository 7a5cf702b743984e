package auth

import (
	"context"
	"database/sql"
	"fmt"
	"net/netip"
	"time"
)

const (
	maxRequestsPerIP = 60
	ipWindowDuration = time.Minute
	ipv6NetworkBits  = 64
)

const countIPRequestSQL = `
INSERT INTO ip_windows AS stored (network, request_count, expires_at)
VALUES (@network, 1, @expires_at)
ON CONFLICT (network) DO UPDATE SET
    request_count = CASE WHEN stored.expires_at > @now THEN stored.request_count + 1 ELSE 1 END,
    expires_at    = CASE WHEN stored.expires_at > @now THEN stored.expires_at ELSE excluded.expires_at END
RETURNING request_count, expires_at`

type ipWindow struct {
	RequestCount int
	ExpiresAt    time.Time
}

// CountIPRequest counts one sign-in request from address. Above the limit it returns a RateLimitError.
func (s *Service) CountIPRequest(ctx context.Context, address netip.Addr) error {
	now := s.Now()
	var window ipWindow
	err := s.DB.WithContext(ctx).Raw(countIPRequestSQL,
		sql.Named("network", formatNetwork(address)),
		sql.Named("now", now),
		sql.Named("expires_at", now.Add(ipWindowDuration)),
	).Scan(&window).Error
	if err != nil {
		return fmt.Errorf("count sign-in request: %w", err)
	}
	if window.RequestCount > maxRequestsPerIP {
		return &RateLimitError{RetryAfter: window.ExpiresAt.Sub(now)}
	}
	return nil
}

// formatNetwork groups IPv6 addresses by /64, because one subscriber controls the whole prefix.
func formatNetwork(address netip.Addr) string {
	if address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6NetworkBits).Masked().String()
}
