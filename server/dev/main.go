// Command dev runs the API for local development. It creates its database, prints sign-in codes
// instead of emailing them, and serves the browser preview. Never deploy it.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/gofiber/fiber/v2"
	"github.com/jackc/pgx/v5/pgconn"

	"regulars/server/dev/fakemail"
	"regulars/server/dev/localdb"
	"regulars/server/internal/server"
)

// developmentSecret is constant so that tokens stay valid across restarts.
const developmentSecret = "regulars-development-only-signing-secret"

type devConfig struct {
	HTTPAddr      string `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	DatabaseURL   string `env:"DATABASE_URL" envDefault:"postgres://postgres:postgres@localhost:5432/regulars_dev"`
	PreviewOrigin string `env:"PREVIEW_ORIGIN" envDefault:"http://localhost:8081"`
}

func main() {
	if err := runDevServer(); err != nil {
		fmt.Fprintln(os.Stderr, describeError(err))
		os.Exit(1)
	}
}

func runDevServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := env.ParseAs[devConfig]()
	if err != nil {
		return err
	}
	if err := localdb.CreateIfMissing(ctx, settings.DatabaseURL); err != nil {
		return fmt.Errorf("prepare DATABASE_URL: %w", err)
	}
	mailer := fakemail.NewMailer(os.Stdout)
	return server.ListenAndServe(ctx, settings.HTTPAddr, server.Options{
		DatabaseURL: settings.DatabaseURL,
		Secret:      developmentSecret,
		Mailer:      mailer,
		Logger:      slog.New(slog.NewTextHandler(os.Stdout, nil)),
		Now:         time.Now,
		Middleware:  []fiber.Handler{newCORSMiddleware(settings.PreviewOrigin), newLastCodeMiddleware(mailer)},
	})
}

// describeError reduces pgx's multi-line connection error to one line that names the setting.
func describeError(err error) string {
	connectErr, ok := errors.AsType[*pgconn.ConnectError](err)
	if !ok {
		return err.Error()
	}
	cause, _, _ := strings.Cut(connectErr.Unwrap().Error(), "\n")
	return "Cannot connect to PostgreSQL. Start it, or set DATABASE_URL=postgres://user:password@host:5432/regulars_dev. Cause: " + cause
}
