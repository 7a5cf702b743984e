package auth

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNormalizeEmailAcceptsValidAddresses(t *testing.T) {
	for input, expected := range map[string]string{
		"\tAnna@Example.COM\n":            "anna@example.com",
		"anna.k+salon@mail.example.co.uk": "anna.k+salon@mail.example.co.uk",
		"o'brien@xn--80ak6aa92e.example":  "o'brien@xn--80ak6aa92e.example",
	} {
		t.Run(expected, func(t *testing.T) {
			actual, err := normalizeEmail(input)
			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestNormalizeEmailRejectsInvalidAddresses(t *testing.T) {
	for name, input := range map[string]string{
		"empty":               "",
		"no domain":           "anna",
		"single-label domain": "anna@localhost",
		"IP literal":          "anna@[192.0.2.1]",
		"consecutive dots":    "anna..k@example.com",
		"display name":        "Anna <anna@example.com>",
		"quoted local part":   `"anna"@example.com`,
		"list":                "anna@example.com,boris@example.com",
		"line break":          "anna@example.com\r\nBcc: boris@example.com",
		"NUL":                 "anna\x00@example.com",
		"zero-width space":    "anna\u200b@example.com",
		"255 characters":      strings.Repeat("a", 243) + "@example.com",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := normalizeEmail(input)
			assert.ErrorIs(t, err, ErrInvalidEmail)
		})
	}
}
