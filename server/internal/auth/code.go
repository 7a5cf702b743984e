package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"regexp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// CodeLifetime is how long a sign-in code stays valid.
const CodeLifetime = 10 * time.Minute

const (
	maxCodeAttempts = 5
	// sendTimeout leaves time to respond before the app's 10 s timeout.
	sendTimeout = 7 * time.Second
)

var codePattern = regexp.MustCompile(`^[0-9]{6}$`)

type signInCode struct {
	Email        string `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// Credentials is the result of a successful sign-in.
type Credentials struct {
	Token  string
	UserID uuid.UUID
}

// RequestCode emails a new code, which replaces the address's previous one. If sending fails,
// the previous code stays valid and no limit is consumed.
func (s *Service) RequestCode(ctx context.Context, rawEmail string) error {
	email, err := normalizeEmail(rawEmail)
	if err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	request, err := s.reserveCodeRequest(ctx, email)
	if err != nil {
		return err
	}

	sendCtx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	if err := s.Mailer.SendCode(sendCtx, email, code); err != nil {
		return errors.Join(fmt.Errorf("%w: %w", ErrMailUnavailable, err), s.releaseCodeRequest(ctx, request))
	}

	// The code is stored only after it is sent. Failed sends are unlimited, so a code that was
	// valid during its send would allow unlimited guesses.
	row := signInCode{Email: email, CodeHash: s.hashCode(email, code), ExpiresAt: s.Now().Add(CodeLifetime)}
	if err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return fmt.Errorf("store sign-in code: %w", err)
	}
	return nil
}

// VerifyCode exchanges a code for credentials, and creates the account if it does not exist.
func (s *Service) VerifyCode(ctx context.Context, rawEmail, code string) (Credentials, error) {
	email, err := normalizeEmail(rawEmail)
	if err != nil {
		return Credentials{}, err
	}
	if !codePattern.MatchString(code) {
		return Credentials{}, ErrMalformedCode
	}

	var userID uuid.UUID
	var isAccepted bool
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		// A rejected code is not an error here: the transaction must commit the counted attempt.
		if isAccepted, err = s.consumeCode(tx, email, code); err != nil || !isAccepted {
			return err
		}
		if err := endResendInterval(tx, email); err != nil {
			return err
		}
		userID, err = s.findOrCreateUser(tx, email)
		return err
	})
	if err != nil {
		return Credentials{}, fmt.Errorf("verify sign-in code: %w", err)
	}
	if !isAccepted {
		return Credentials{}, ErrInvalidCode
	}
	return s.issueCredentials(userID)
}

// consumeCode counts an attempt and deletes the stored code if it matches. The update locks the
// row until tx ends, which serializes concurrent attempts.
func (s *Service) consumeCode(tx *gorm.DB, email, code string) (bool, error) {
	var stored signInCode
	result := tx.Model(&stored).Clauses(clause.Returning{}).
		Where("email = ? AND expires_at > ? AND attempt_count < ?", email, s.Now(), maxCodeAttempts).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	if result.Error != nil {
		return false, result.Error
	}
	if result.RowsAffected == 0 || !hmac.Equal(stored.CodeHash, s.hashCode(email, code)) {
		return false, nil
	}
	return true, tx.Delete(&signInCode{}, "email = ?", email).Error
}

// hashCode is keyed because an unkeyed hash of six digits is reversible by enumeration.
func (s *Service) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write([]byte("sign-in-code:" + code + ":" + email))
	return mac.Sum(nil)
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}
