package auth

import (
	"net/mail"
	"regexp"
	"strings"
)

const maxEmailLength = 254

// emailPattern excludes what net/mail allows but no public mailbox uses: invisible and other
// non-ASCII characters, IP literals and single-label domains.
var emailPattern = regexp.MustCompile(`^[!-~]+@[a-z0-9-]+(\.[a-z0-9-]+)+$`)

// normalizeEmail trims and lowercases a bare address. It rejects display names and lists.
func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	if len(email) > maxEmailLength || !emailPattern.MatchString(email) {
		return "", ErrInvalidEmail
	}
	if parsed, err := mail.ParseAddress(email); err != nil || parsed.Address != email {
		return "", ErrInvalidEmail
	}
	return email, nil
}
