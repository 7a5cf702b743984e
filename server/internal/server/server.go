// Package server assembles the database, services, scheduler and HTTP API for an entry point.
package server

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/netip"
	"time"

	"github.com/gofiber/fiber/v2"

	"regulars/server/internal/api"
	"regulars/server/internal/auth"
	"regulars/server/internal/backup"
	"regulars/server/internal/database"
)

// shutdownTimeout fits in the 30 s that process supervisors commonly allow before SIGKILL.
const shutdownTimeout = 25 * time.Second

// Options is what differs between the production entry point, the dev entry point and tests.
type Options struct {
	DatabaseURL    string
	Secret         string
	TrustedProxies []netip.Prefix
	Mailer         auth.Mailer
	Logger         *slog.Logger
	Now            func() time.Time
	// Middleware runs before the routes.
	Middleware []fiber.Handler
}

// Server is one replica.
type Server struct {
	db     database.Database
	auth   *auth.Service
	app    *fiber.App
	logger *slog.Logger
}

// New connects to the database and migrates it. Serve closes the connections.
func New(ctx context.Context, options Options) (*Server, error) {
	db, err := database.Open(ctx, options.DatabaseURL)
	if err != nil {
		return nil, err
	}
	authService := &auth.Service{DB: db.ORM, Mailer: options.Mailer, Secret: []byte(options.Secret), Now: options.Now}
	app := api.NewApp(api.Dependencies{
		Auth:           authService,
		Backup:         backup.NewService(db.ORM),
		PingDatabase:   db.Pool.PingContext,
		Logger:         options.Logger,
		TrustedProxies: options.TrustedProxies,
		Middleware:     options.Middleware,
	})
	return &Server{db: db, auth: authService, app: app, logger: options.Logger}, nil
}

// ListenAndServe runs a new server on the TCP address until ctx is done.
func ListenAndServe(ctx context.Context, address string, options Options) error {
	server, err := New(ctx, options)
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		server.closeDatabase()
		return fmt.Errorf("bind HTTP_ADDR: %w", err)
	}
	return server.Serve(ctx, listener)
}

// Serve handles requests until ctx is done, then waits for the requests in progress.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	defer s.closeDatabase()
	// Fiber's shutdown closes the listener only if Fiber has begun to accept on it.
	defer func() { _ = listener.Close() }()

	scheduler := s.startScheduler(ctx)
	defer func() { <-scheduler.Stop().Done() }()

	serveResult := make(chan error, 1)
	go func() { serveResult <- s.app.Listener(lingeringListener{listener}) }()
	s.logger.Info("server listening", "address", listener.Addr().String())

	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
	}
	s.logger.Info("server shutting down")
	if err := s.app.ShutdownWithTimeout(shutdownTimeout); err != nil {
		return fmt.Errorf("wait for requests in progress: %w", err)
	}
	return nil
}

// closeDatabase only logs a failure, which means that PostgreSQL had already dropped a connection.
func (s *Server) closeDatabase() {
	if err := s.db.Pool.Close(); err != nil {
		s.logger.Warn("closing the connection pool failed", "error", err)
	}
}
