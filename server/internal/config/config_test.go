package config

import (
	"net/netip"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func parseWithOverrides(overrides ...string) (Config, error) {
	return Parse(slices.Concat([]string{
		"DATABASE_URL=postgres://db.example.com/regulars",
		"JWT_SECRET=0123456789abcdef0123456789abcdef",
		"SMTP_HOST=smtp.example.com",
		"SMTP_PORT=587",
		"SMTP_FROM=Regulars <no-reply@example.com>",
	}, overrides))
}

func TestDefaultsAreLoopbackStartTLSAndNoTrustedProxy(t *testing.T) {
	config, err := parseWithOverrides()
	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", config.HTTPAddr)
	assert.Equal(t, TLSModeStartTLS, config.SMTP.TLSMode)
	assert.Empty(t, config.TrustedProxies)
}

func TestTrustedProxiesIsAListOfCIDRRanges(t *testing.T) {
	config, err := parseWithOverrides("TRUSTED_PROXIES=10.0.0.0/8,::1/128")
	require.NoError(t, err)
	assert.Equal(t, []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8"), netip.MustParsePrefix("::1/128")}, config.TrustedProxies)
}

func TestErrorNamesTheInvalidSetting(t *testing.T) {
	for expectedMessage, overrides := range map[string][]string{
		`"DATABASE_URL" should not be empty`:             {"DATABASE_URL="},
		`"JWT_SECRET" should not be empty`:               {"JWT_SECRET="},
		`"SMTP_HOST" should not be empty`:                {"SMTP_HOST="},
		`field "Port"`:                                   {"SMTP_PORT=65536"},
		`field "TrustedProxies"`:                         {"TRUSTED_PROXIES=proxy.example.com"},
		"JWT_SECRET must have at least 32 bytes, got 31": {"JWT_SECRET=0123456789abcdef0123456789abcde"},
		"SMTP_PORT must not be 0":                        {"SMTP_PORT=0"},
		"SMTP_FROM must be an email address":             {"SMTP_FROM=Regulars"},
		"SMTP_TLS must be starttls, tls or none":         {"SMTP_TLS=ssl"},
		"SMTP_PASSWORD must be set together":             {"SMTP_USERNAME=user"},
		"SMTP_PASSWORD requires SMTP_TLS":                {"SMTP_USERNAME=user", "SMTP_PASSWORD=password", "SMTP_TLS=none"},
	} {
		t.Run(expectedMessage, func(t *testing.T) {
			_, err := parseWithOverrides(overrides...)
			assert.ErrorContains(t, err, expectedMessage)
		})
	}
}
