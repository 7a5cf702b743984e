package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

type user struct {
	ID        uuid.UUID `gorm:"default:gen_random_uuid()"`
	Email     string
	CreatedAt time.Time
}

// findOrCreateUser cannot race with itself: tx holds the lock on the sign-in code of email.
func (s *Service) findOrCreateUser(tx *gorm.DB, email string) (uuid.UUID, error) {
	var account user
	err := tx.Where(user{Email: email}).Attrs(user{CreatedAt: s.Now()}).FirstOrCreate(&account).Error
	return account.ID, err
}

// DeleteAccount removes the user and every row with their address. The snapshot is removed by
// its foreign key's cascade.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, model := range []any{&signInCode{}, &codeRequest{}} {
			if err := tx.Delete(model, "email = (SELECT email FROM users WHERE users.id = ?)", userID).Error; err != nil {
				return err
			}
		}
		return tx.Delete(&user{}, "id = ?", userID).Error
	})
	if err != nil {
		return fmt.Errorf("delete account of user_id=%s: %w", userID, err)
	}
	return nil
}
