package api

import (
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/gofiber/fiber/v2"

	"regulars/server/internal/auth"
	"regulars/server/internal/backup"
)

const busyRetryDelay = 5 * time.Second

var (
	errInvalidBody         = errors.New("body must be a JSON object with string properties and Content-Type application/json")
	errInvalidPrecondition = errors.New("precondition must be either If-Match with one quoted ETag or If-None-Match: *")
	errUnsupportedEncoding = errors.New("the only supported Content-Encoding is gzip, on PUT /backup")
	errDatabaseUnavailable = errors.New("database is unreachable")
)

var sentinelErrors = []struct {
	err    error
	status int
	code   string
}{
	{errInvalidBody, http.StatusBadRequest, "invalid_request"},
	{errInvalidPrecondition, http.StatusBadRequest, "invalid_request"},
	{errUnsupportedEncoding, http.StatusUnsupportedMediaType, "unsupported_encoding"},
	{errDatabaseUnavailable, http.StatusServiceUnavailable, "database_unavailable"},
	{auth.ErrInvalidEmail, http.StatusBadRequest, "invalid_email"},
	{auth.ErrMalformedCode, http.StatusBadRequest, "invalid_request"},
	{auth.ErrInvalidCode, http.StatusUnauthorized, "invalid_code"},
	{auth.ErrInvalidToken, http.StatusUnauthorized, "invalid_token"},
	{auth.ErrMailUnavailable, http.StatusServiceUnavailable, "mail_unavailable"},
	{backup.ErrInvalidGzip, http.StatusBadRequest, "invalid_snapshot"},
	{backup.ErrInvalidJSON, http.StatusBadRequest, "invalid_snapshot"},
	{backup.ErrInvalidUpdatedAt, http.StatusBadRequest, "invalid_snapshot"},
	{backup.ErrUserNotFound, http.StatusUnauthorized, "invalid_token"},
	{backup.ErrSnapshotNotFound, http.StatusNotFound, "snapshot_not_found"},
	{backup.ErrPreconditionFailed, http.StatusPreconditionFailed, "precondition_failed"},
	{backup.ErrSnapshotTooLarge, http.StatusRequestEntityTooLarge, "payload_too_large"},
	{backup.ErrBusy, http.StatusServiceUnavailable, "server_busy"},
}

type errorResponse struct {
	Code    string `json:"code"`
	Message string `json:"message"`
}

func (h *handlers) handleError(c *fiber.Ctx, err error) error {
	status, response := mapError(err)
	if status >= http.StatusInternalServerError {
		h.Logger.Error("request failed", "code", response.Code, "error", err)
	}
	if status == http.StatusUnauthorized {
		c.Set(fiber.HeaderWWWAuthenticate, "Bearer")
	}
	if delay := getRetryDelay(err); delay > 0 {
		c.Set(fiber.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(delay.Seconds()))))
	}
	return c.Status(status).JSON(response)
}

// mapError never copies the text of a wrapped cause into the response.
func mapError(err error) (int, errorResponse) {
	for _, sentinel := range sentinelErrors {
		if errors.Is(err, sentinel.err) {
			return sentinel.status, errorResponse{sentinel.code, sentinel.err.Error()}
		}
	}
	if rateLimitErr, ok := errors.AsType[*auth.RateLimitError](err); ok {
		return http.StatusTooManyRequests, errorResponse{"rate_limited", rateLimitErr.Error()}
	}
	if fiberErr, ok := errors.AsType[*fiber.Error](err); ok {
		return mapFiberStatus(fiberErr.Code)
	}
	return http.StatusInternalServerError, errorResponse{"internal_error", "internal server error"}
}

// mapFiberStatus covers the failures that Fiber detects while it reads and routes a request.
func mapFiberStatus(status int) (int, errorResponse) {
	switch status {
	case http.StatusNotFound, http.StatusMethodNotAllowed:
		return status, errorResponse{"route_not_found", "no route matches the method and path"}
	case http.StatusRequestEntityTooLarge:
		message := fmt.Sprintf("body exceeds %d bytes on PUT /backup or %d bytes on other routes", maxUploadBytes, maxBodyBytes)
		return status, errorResponse{"payload_too_large", message}
	default:
		// Includes a client's connection reset, which Fiber reports as 502.
		return http.StatusBadRequest, errorResponse{"invalid_request", "HTTP request is malformed, incomplete or has oversized headers"}
	}
}

func getRetryDelay(err error) time.Duration {
	if rateLimitErr, ok := errors.AsType[*auth.RateLimitError](err); ok {
		return rateLimitErr.RetryAfter
	}
	if errors.Is(err, backup.ErrBusy) {
		return busyRetryDelay
	}
	return 0
}
