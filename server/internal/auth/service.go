// Package auth implements sign-in by emailed code, bearer tokens and account deletion.
package auth

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"
)

// Expected failures. Their messages contain no user data.
var (
	ErrInvalidEmail    = errors.New("email must be an ASCII address of the form name@example.com, at most 254 characters")
	ErrMalformedCode   = errors.New("code must be a string of 6 digits")
	ErrInvalidCode     = errors.New("code is wrong, used, expired or out of attempts")
	ErrInvalidToken    = errors.New("bearer token is missing, malformed, expired or for a deleted account")
	ErrMailUnavailable = errors.New("sign-in code could not be sent")
)

// Mailer delivers a sign-in code. SendCode must return promptly once ctx is done.
type Mailer interface {
	SendCode(ctx context.Context, email, code string) error
}

// Service keeps all of its state in PostgreSQL, so any replica can serve any request.
type Service struct {
	DB     *gorm.DB
	Mailer Mailer
	// Secret signs tokens and keys the hashes of sign-in codes.
	Secret []byte
	Now    func() time.Time
}
