package api

import (
	jwtware "github.com/gofiber/contrib/jwt"
	"github.com/gofiber/fiber/v2"
	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"regulars/server/internal/auth"
)

const (
	tokenLocalKey  = "token"
	userIDLocalKey = "userID"
)

// newTokenMiddleware rejects requests without a valid bearer token. Later handlers can call getUserID.
func (h *handlers) newTokenMiddleware() fiber.Handler {
	return jwtware.New(jwtware.Config{
		SigningKey: jwtware.SigningKey{JWTAlg: auth.SigningMethod.Alg(), Key: h.Auth.Secret},
		ContextKey: tokenLocalKey,
		// The default handler responds to a missing token with 400.
		ErrorHandler: func(*fiber.Ctx, error) error { return auth.ErrInvalidToken },
		SuccessHandler: func(c *fiber.Ctx) error {
			userID, err := h.Auth.ResolveUserID(c.UserContext(), c.Locals(tokenLocalKey).(*jwt.Token).Claims)
			if err != nil {
				return err
			}
			c.Locals(userIDLocalKey, userID)
			return c.Next()
		},
	})
}

func getUserID(c *fiber.Ctx) uuid.UUID {
	return c.Locals(userIDLocalKey).(uuid.UUID)
}
