package main

import (
	"strings"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/cors"

	"regulars/server/dev/fakemail"
)

func newCORSMiddleware(previewOrigin string) fiber.Handler {
	return cors.New(cors.Config{
		AllowOrigins:  previewOrigin,
		AllowHeaders:  "Authorization,Content-Type,Content-Encoding,If-Match,If-None-Match",
		ExposeHeaders: "ETag,Retry-After",
	})
}

// newLastCodeMiddleware serves GET /dev/last-code, optionally filtered by the email parameter.
func newLastCodeMiddleware(mailer *fakemail.Mailer) fiber.Handler {
	return func(c *fiber.Ctx) error {
		if c.Method() != fiber.MethodGet || c.Path() != "/dev/last-code" {
			return c.Next()
		}
		message, ok := mailer.FindLastMessage(strings.ToLower(strings.TrimSpace(c.Query("email"))))
		if !ok {
			return c.SendStatus(fiber.StatusNotFound)
		}
		return c.JSON(message)
	}
}
