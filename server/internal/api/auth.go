package api

import (
	"encoding/json"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"
)

type requestCodeRequest struct {
	Email string `json:"email"`
}

type verifyCodeRequest struct {
	Email string `json:"email"`
	Code  string `json:"code"`
}

type verifyCodeResponse struct {
	Token  string    `json:"token"`
	UserID uuid.UUID `json:"userId"`
}

func (h *handlers) requestCode(c *fiber.Ctx) error {
	var request requestCodeRequest
	if err := parseJSONBody(c, &request); err != nil {
		return err
	}
	if err := h.Auth.RequestCode(c.UserContext(), request.Email); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (h *handlers) verifyCode(c *fiber.Ctx) error {
	var request verifyCodeRequest
	if err := parseJSONBody(c, &request); err != nil {
		return err
	}
	credentials, err := h.Auth.VerifyCode(c.UserContext(), request.Email, request.Code)
	if err != nil {
		return err
	}
	return c.JSON(verifyCodeResponse(credentials))
}

func (h *handlers) deleteAccount(c *fiber.Ctx) error {
	if err := h.Auth.DeleteAccount(c.UserContext(), getUserID(c)); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

// parseJSONBody replaces c.BodyParser, which decompresses the body without a size limit.
func parseJSONBody(c *fiber.Ctx, target any) error {
	if c.Get(fiber.HeaderContentEncoding) != "" {
		return errUnsupportedEncoding
	}
	// Requiring the media type forces a CORS preflight, so other sites' pages cannot request codes.
	if !c.Is("json") || json.Unmarshal(c.BodyRaw(), target) != nil {
		return errInvalidBody
	}
	return nil
}
