package server

import (
	"io"
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"regulars/server/dev/fakemail"
	"regulars/server/internal/auth"
	"regulars/server/internal/testdb"
)

func TestScheduledJobDeletesExpiredCodes(t *testing.T) {
	db, now := testdb.Open(t), time.Date(2027, time.March, 1, 9, 0, 0, 0, time.UTC)
	server := &Server{
		auth:   &auth.Service{DB: db, Mailer: fakemail.NewMailer(io.Discard), Now: func() time.Time { return now }},
		logger: slog.New(slog.DiscardHandler),
	}
	require.NoError(t, server.auth.RequestCode(t.Context(), "anna@example.com"))
	now = now.Add(10 * time.Minute)

	scheduler := server.startScheduler(t.Context())
	defer scheduler.Stop()
	for _, entry := range scheduler.Entries() {
		entry.WrappedJob.Run()
	}

	assert.Zero(t, testdb.CountRows(t, db, "sign_in_codes"))
}
