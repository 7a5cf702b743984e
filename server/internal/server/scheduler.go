package server

import (
	"context"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

const (
	cleanupInterval = 5 * time.Minute
	cleanupTimeout  = time.Minute
)

// startScheduler runs the cleanup job. Every replica runs it; the job is idempotent.
func (s *Server) startScheduler(ctx context.Context) *cron.Cron {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(s.logger.Handler(), slog.LevelError))
	scheduler := cron.New(
		cron.WithLocation(time.UTC),
		// Recover is the inner wrapper: a panic through SkipIfStillRunning would skip all later runs.
		cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)),
	)
	scheduler.Schedule(cron.Every(cleanupInterval), cron.FuncJob(func() {
		ctx, cancel := context.WithTimeout(ctx, cleanupTimeout)
		defer cancel()
		if err := s.auth.DeleteExpiredRows(ctx); err != nil {
			s.logger.Error("cleanup job failed", "error", err)
		}
	}))
	scheduler.Start()
	return scheduler
}
