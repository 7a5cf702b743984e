// Package api implements the HTTP contract in openapi.yaml.
package api

import (
	"bytes"
	"context"
	"log/slog"
	"net/netip"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/recover"
	"github.com/valyala/fasthttp"

	"regulars/server/internal/auth"
	"regulars/server/internal/backup"
)

const (
	backupPath = "/backup"

	maxBodyBytes   = 4 << 10
	maxUploadBytes = 16 << 20
	maxHeaderBytes = 8 << 10

	readTimeout = 10 * time.Second
	// transferTimeout matches the app's total deadline for uploading or downloading a snapshot.
	transferTimeout      = 2 * time.Minute
	idleTimeout          = 3 * time.Minute
	handlerTimeout       = 8 * time.Second
	backupHandlerTimeout = 30 * time.Second
)

// Dependencies is what the handlers need.
type Dependencies struct {
	Auth         *auth.Service
	Backup       *backup.Service
	PingDatabase func(context.Context) error
	Logger       *slog.Logger
	// TrustedProxies lists the networks whose X-Forwarded-For entries are accepted.
	TrustedProxies []netip.Prefix
	// Middleware runs before the routes.
	Middleware []fiber.Handler
}

type handlers struct {
	Dependencies
}

// NewApp returns the Fiber application with all routes registered.
func NewApp(dependencies Dependencies) *fiber.App {
	h := &handlers{dependencies}
	app := fiber.New(fiber.Config{
		ErrorHandler:                 h.handleError,
		BodyLimit:                    maxBodyBytes,
		ReadBufferSize:               maxHeaderBytes,
		ReadTimeout:                  readTimeout,
		WriteTimeout:                 transferTimeout,
		IdleTimeout:                  idleTimeout,
		CaseSensitive:                true,
		StrictRouting:                true,
		Immutable:                    true,
		DisablePreParseMultipartForm: true,
		DisableStartupMessage:        true,
		// Otherwise each idle connection retains the buffer of its largest upload.
		ReduceMemoryUsage: true,
	})
	app.Server().HeaderReceived = selectRequestLimits
	app.Server().CloseOnShutdown = true

	app.Use(h.logRequest, recover.New(recover.Config{EnableStackTrace: true, StackTraceHandler: h.logPanic}), setCommonHeaders)
	for _, middleware := range h.Middleware {
		app.Use(middleware)
	}

	deadline, backupDeadline := newDeadlineMiddleware(handlerTimeout), newDeadlineMiddleware(backupHandlerTimeout)
	requireUser := h.newTokenMiddleware()
	app.Get("/healthz", deadline, h.getHealth)
	app.Post("/auth/request-code", deadline, h.limitByIP, h.requestCode)
	app.Post("/auth/verify", deadline, h.limitByIP, h.verifyCode)
	app.Delete("/account", deadline, requireUser, h.deleteAccount)
	app.Put(backupPath, backupDeadline, requireUser, h.putBackup)
	app.Get(backupPath, backupDeadline, requireUser, h.getBackup)
	return app
}

// selectRequestLimits raises the limits for uploads only. Fiber's own limits are server-wide, and
// its middleware runs after the whole body has been read.
func selectRequestLimits(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
	path, _, _ := bytes.Cut(header.RequestURI(), []byte("?"))
	if header.IsPut() && string(path) == backupPath {
		return fasthttp.RequestConfig{MaxRequestBodySize: maxUploadBytes, ReadTimeout: transferTimeout}
	}
	return fasthttp.RequestConfig{}
}
