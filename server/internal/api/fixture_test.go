package api_test

import (
	"context"
	"io"
	"log/slog"
	"net"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"regulars/server/dev/fakemail"
	"regulars/server/dev/localdb"
	"regulars/server/internal/server"
	"regulars/server/internal/testdb"
)

const (
	testSecret = "a-signing-secret-for-the-api-tests"
	userEmail  = "anna@example.com"
	otherEmail = "boris@example.com"
)

// initialTime is in the future because the JWT middleware also checks expiry on the system clock.
var initialTime = time.Date(2100, time.March, 1, 9, 0, 0, 0, time.UTC)

// fixture is a complete server on loopback, with its own database, a fake clock and a fake mailer.
type fixture struct {
	t        *testing.T
	database localdb.Temporary
	mailer   *fakemail.Mailer
	// interceptSend runs after a code is recorded, and its error becomes the mailer's.
	interceptSend atomic.Pointer[func(context.Context) error]
	clockOffset   atomic.Int64
	address       string
	beginShutdown context.CancelFunc
	waitForExit   func() error
}

// startServer also marks the test as parallel.
func startServer(t *testing.T, overrides ...func(*server.Options)) *fixture {
	t.Parallel()
	return startReplica(t, testdb.Create(t), overrides...)
}

func startReplica(t *testing.T, database localdb.Temporary, overrides ...func(*server.Options)) *fixture {
	f := &fixture{t: t, database: database, mailer: fakemail.NewMailer(io.Discard)}
	options := server.Options{
		DatabaseURL: database.URL,
		Secret:      testSecret,
		Mailer:      f,
		Logger:      slog.New(slog.NewTextHandler(t.Output(), nil)),
		Now:         func() time.Time { return initialTime.Add(time.Duration(f.clockOffset.Load())) },
	}
	for _, override := range overrides {
		override(&options)
	}
	replica, err := server.New(t.Context(), options)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(t.Context())
	serveResult := make(chan error, 1)
	go func() { serveResult <- replica.Serve(ctx, listener) }()
	f.address = listener.Addr().String()
	f.beginShutdown = cancel
	f.waitForExit = sync.OnceValue(func() error { return <-serveResult })
	t.Cleanup(func() { require.NoError(t, f.waitForExit()) })
	return f
}

func (f *fixture) SendCode(ctx context.Context, email, code string) error {
	if err := f.mailer.SendCode(ctx, email, code); err != nil {
		return err
	}
	if intercept := f.interceptSend.Swap(nil); intercept != nil {
		return (*intercept)(ctx)
	}
	return nil
}

func (f *fixture) interceptNextSend(intercept func(context.Context) error) {
	f.interceptSend.Store(&intercept)
}

func (f *fixture) failNextSend() {
	f.interceptNextSend(func(context.Context) error { return io.ErrUnexpectedEOF })
}

func (f *fixture) advanceClock(duration time.Duration) {
	f.clockOffset.Add(int64(duration))
}

// countConcurrentStatuses sends requestCount requests at once and counts the responses by status.
func countConcurrentStatuses(requestCount int, sendRequest func(index int) response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = sendRequest(index).status })
	}
	group.Wait()

	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}
