package api

import (
	"context"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v2"
)

// logRequest logs the route pattern instead of the URL, which is client-supplied text.
func (h *handlers) logRequest(c *fiber.Ctx) error {
	startTime := time.Now()
	err := c.Next()
	if err != nil {
		// Fiber calls its error handler after all middleware, too late for the status to be logged.
		err = h.handleError(c, err)
	}
	h.Logger.Info("request",
		"method", c.Method(),
		"route", c.Route().Path,
		"status", c.Response().StatusCode(),
		"duration_ms", time.Since(startTime).Milliseconds(),
	)
	return err
}

func (h *handlers) logPanic(_ *fiber.Ctx, _ any) {
	h.Logger.Error("handler panicked", "stack", string(debug.Stack()))
}

func setCommonHeaders(c *fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}

// newDeadlineMiddleware bounds the work of a request. fasthttp cancels no context on disconnect.
func newDeadlineMiddleware(timeout time.Duration) fiber.Handler {
	return func(c *fiber.Ctx) error {
		ctx, cancel := context.WithTimeout(c.UserContext(), timeout)
		defer cancel()
		c.SetUserContext(ctx)
		return c.Next()
	}
}
