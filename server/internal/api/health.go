package api

import (
	"fmt"

	"github.com/gofiber/fiber/v2"
)

func (h *handlers) getHealth(c *fiber.Ctx) error {
	if err := h.PingDatabase(c.UserContext()); err != nil {
		return fmt.Errorf("%w: %w", errDatabaseUnavailable, err)
	}
	return c.JSON(fiber.Map{"status": "ok"})
}
