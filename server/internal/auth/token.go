package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
)

const tokenLifetime = 90 * 24 * time.Hour

// SigningMethod is the only algorithm that tokens are issued with and accepted in.
var SigningMethod = jwt.SigningMethodHS256

func (s *Service) issueCredentials(userID uuid.UUID) (Credentials, error) {
	now := s.Now()
	token, err := jwt.NewWithClaims(SigningMethod, jwt.RegisteredClaims{
		Subject:   userID.String(),
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(tokenLifetime)),
	}).SignedString(s.Secret)
	if err != nil {
		return Credentials{}, fmt.Errorf("sign token for user_id=%s: %w", userID, err)
	}
	return Credentials{Token: token, UserID: userID}, nil
}

// ResolveUserID returns the user of a token whose signature the caller has verified. It returns
// ErrInvalidToken unless the claims have a future expiry and name an existing account.
func (s *Service) ResolveUserID(ctx context.Context, claims jwt.Claims) (uuid.UUID, error) {
	if err := jwt.NewValidator(jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Now)).Validate(claims); err != nil {
		return uuid.Nil, ErrInvalidToken
	}
	subject, err := claims.GetSubject()
	if err != nil {
		return uuid.Nil, ErrInvalidToken
	}
	userID, err := uuid.Parse(subject)
	if err != nil {
		return uuid.Nil, ErrInvalidToken
	}

	err = s.DB.WithContext(ctx).Select("id").Take(&user{}, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return uuid.Nil, ErrInvalidToken
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("find user_id=%s: %w", userID, err)
	}
	return userID, nil
}
