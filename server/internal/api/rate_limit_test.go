package api_test

import (
	"net/http"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"regulars/server/internal/server"
)

func assertRateLimited(t *testing.T, actual response, expectedRetryAfter string) {
	t.Helper()
	assertError(t, actual, 429, "rate_limited")
	assert.Equal(t, expectedRetryAfter, actual.header.Get("Retry-After"))
}

func (f *fixture) obtainCodes(codeCount int, interval time.Duration) {
	for range codeCount {
		f.obtainCode(userEmail)
		f.advanceClock(interval)
	}
}

func TestSecondCodeWithinAMinuteIsRateLimited(t *testing.T) {
	f := startServer(t)
	f.obtainCodes(1, 59500*time.Millisecond)
	assertRateLimited(t, f.requestCode(userEmail), "1")
}

func TestSixthCodeWithinAnHourIsRateLimited(t *testing.T) {
	f := startServer(t)
	f.obtainCodes(5, time.Minute)
	assertRateLimited(t, f.requestCode(userEmail), "3300")
}

func TestEleventhCodeWithinADayIsRateLimited(t *testing.T) {
	f := startServer(t)
	f.obtainCodes(10, time.Hour)
	assertRateLimited(t, f.requestCode(userEmail), "50400")
}

func TestDailyLimitEndsADayAfterTheOldestCode(t *testing.T) {
	f := startServer(t)
	f.obtainCodes(10, time.Hour)
	f.advanceClock(14 * time.Hour)
	assert.Equal(t, 204, f.requestCode(userEmail).status)
}

func TestEachAddressHasItsOwnLimits(t *testing.T) {
	f := startServer(t)
	f.obtainCode(userEmail)
	assert.Equal(t, 204, f.requestCode(otherEmail).status)
}

func TestSignInEndsTheResendInterval(t *testing.T) {
	f := startServer(t)
	f.signIn(userEmail)
	assert.Equal(t, 204, f.requestCode(userEmail).status)
}

func TestSignInDoesNotResetTheHourlyLimit(t *testing.T) {
	f := startServer(t)
	for range 5 {
		f.signIn(userEmail)
	}
	assertRateLimited(t, f.requestCode(userEmail), "3600")
}

func TestFailedSendsConsumeNoLimit(t *testing.T) {
	f := startServer(t)
	for range 10 {
		f.failNextSend()
		assertError(t, f.requestCode(userEmail), 503, "mail_unavailable")
	}
	assert.Equal(t, 204, f.requestCode(userEmail).status)
}

func TestOneOfTwentyConcurrentCodeRequestsSucceeds(t *testing.T) {
	f := startServer(t)
	countByStatus := countConcurrentStatuses(20, func(int) response { return f.requestCode(userEmail) })
	assert.Equal(t, map[int]int{204: 1, 429: 19}, countByStatus)
}

func (f *fixture) sendForwardedRequest(forwardedFor string) response {
	const body = `{"email":"anna@example.com","code":"123456"}`
	return f.sendRequest(http.MethodPost, "/auth/verify", body, headers{"X-Forwarded-For": forwardedFor})
}

func (f *fixture) exhaustIPLimit(forwardedFor string) {
	countByStatus := countConcurrentStatuses(60, func(int) response { return f.sendForwardedRequest(forwardedFor) })
	require.Equal(f.t, map[int]int{401: 60}, countByStatus)
}

func TestSignInRoutesShareALimitOfSixtyRequestsPerIP(t *testing.T) {
	f := startServer(t)
	f.exhaustIPLimit("")
	f.advanceClock(20 * time.Second)
	assertRateLimited(t, f.requestCode(otherEmail), "40")
}

func TestIPLimitEndsAfterAMinute(t *testing.T) {
	f := startServer(t)
	f.exhaustIPLimit("")
	f.advanceClock(time.Minute)
	assert.Equal(t, 204, f.requestCode(otherEmail).status)
}

func TestIPLimitIdentifiesTheClient(t *testing.T) {
	loopback := []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	tests := map[string]struct {
		trustedProxies            []netip.Prefix
		firstHeader, secondHeader string
		expectedStatus            int
	}{
		"header from an untrusted peer":  {nil, "192.0.2.1", "192.0.2.2", 429},
		"two clients behind a proxy":     {loopback, "192.0.2.1", "192.0.2.2", 401},
		"two clients behind two proxies": {loopback, "192.0.2.1, 127.0.0.2", "192.0.2.2, 127.0.0.2", 401},
		"entry supplied by the client":   {loopback, "192.0.2.1", "192.0.2.2, 192.0.2.1", 429},
		"one IPv6 /64":                   {loopback, "2001:db8::1", "2001:db8::2", 429},
		"two IPv6 /64s":                  {loopback, "2001:db8::1", "2001:db8:0:1::1", 401},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			f := startServer(t, func(options *server.Options) { options.TrustedProxies = test.trustedProxies })
			f.exhaustIPLimit(test.firstHeader)
			assert.Equal(t, test.expectedStatus, f.sendForwardedRequest(test.secondHeader).status)
		})
	}
}
