package auth

import (
	"context"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"regulars/server/internal/testdb"
)

const userEmail = "anna@example.com"

var initialTime = time.Date(2027, time.March, 1, 9, 0, 0, 0, time.UTC)

type mailerFunc func(ctx context.Context) error

func (send mailerFunc) SendCode(ctx context.Context, _, _ string) error { return send(ctx) }

func newTestService(t *testing.T, mailer mailerFunc) *Service {
	return &Service{DB: testdb.Open(t), Mailer: mailer, Secret: []byte("secret"), Now: func() time.Time { return initialTime }}
}

func TestCodeHashDependsOnTheSecret(t *testing.T) {
	firstService, secondService := Service{Secret: []byte("first")}, Service{Secret: []byte("second")}
	assert.NotEqual(t, firstService.hashCode(userEmail, "123456"), secondService.hashCode(userEmail, "123456"))
}

func TestGeneratedCodesKeepLeadingZeros(t *testing.T) {
	for range 1000 {
		code, err := generateCode()
		require.NoError(t, err)
		require.Regexp(t, `^\d{6}$`, code)
	}
}

func TestMailerGetsADeadlineUnderEightSeconds(t *testing.T) {
	var deadline time.Time
	service := newTestService(t, func(ctx context.Context) error {
		deadline, _ = ctx.Deadline()
		return nil
	})
	require.NoError(t, service.RequestCode(t.Context(), userEmail))
	require.NotZero(t, deadline)
	assert.Less(t, time.Until(deadline), 8*time.Second)
}

func TestSendThatOutlastsTheRequestConsumesNoLimit(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	service := newTestService(t, func(ctx context.Context) error {
		cancel()
		return ctx.Err()
	})
	require.ErrorIs(t, service.RequestCode(ctx, userEmail), ErrMailUnavailable)
	assert.Zero(t, testdb.CountRows(t, service.DB, "code_requests"))
}

func TestDeleteExpiredRowsKeepsEachRowForItsLifetime(t *testing.T) {
	for table, lifetime := range map[string]time.Duration{
		"ip_windows":    time.Minute,
		"sign_in_codes": 10 * time.Minute,
		"code_requests": 24 * time.Hour,
	} {
		t.Run(table, func(t *testing.T) {
			service := newTestService(t, func(context.Context) error { return nil })
			require.NoError(t, service.RequestCode(t.Context(), userEmail))
			require.NoError(t, service.CountIPRequest(t.Context(), netip.MustParseAddr("192.0.2.1")))
			countRowsAfterCleanup := func(age time.Duration) int {
				service.Now = func() time.Time { return initialTime.Add(age) }
				require.NoError(t, service.DeleteExpiredRows(t.Context()))
				return testdb.CountRows(t, service.DB, table)
			}

			assert.Equal(t, 1, countRowsAfterCleanup(lifetime-time.Second))
			assert.Zero(t, countRowsAfterCleanup(lifetime))
		})
	}
}
