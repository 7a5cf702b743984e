// Command server is the production entry point of the Regulars API.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"regulars/server/internal/config"
	"regulars/server/internal/mail"
	"regulars/server/internal/server"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	if err := runServer(logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) error {
	settings, err := config.Parse(os.Environ())
	if err != nil {
		return fmt.Errorf("invalid configuration: %w", err)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	return server.ListenAndServe(ctx, settings.HTTPAddr, server.Options{
		DatabaseURL:    settings.DatabaseURL,
		Secret:         settings.JWTSecret,
		TrustedProxies: settings.TrustedProxies,
		Mailer:         mail.NewSMTPMailer(settings.SMTP),
		Logger:         logger,
		Now:            time.Now,
	})
}
