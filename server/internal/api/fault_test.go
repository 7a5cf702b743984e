package api_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"testing"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"regulars/server/dev/localdb"
	"regulars/server/internal/backup"
	"regulars/server/internal/server"
)

func (f *fixture) executeAdminSQL(statement string, args ...any) {
	require.NoError(f.t, localdb.ExecuteSQL(f.t.Context(), f.database.AdminURL, statement, args...))
}

// disableDatabase terminates the connections to this test's database and rejects new ones.
func (f *fixture) disableDatabase() {
	f.executeAdminSQL("ALTER DATABASE " + f.database.Name + " ALLOW_CONNECTIONS false")
	f.executeAdminSQL("SELECT pg_terminate_backend(pid, timeout => 60000) FROM pg_stat_activity WHERE datname = $1", f.database.Name)
}

func (f *fixture) enableDatabase() {
	f.executeAdminSQL("ALTER DATABASE " + f.database.Name + " ALLOW_CONNECTIONS true")
}

func useMiddleware(handler fiber.Handler) func(*server.Options) {
	return func(options *server.Options) { options.Middleware = []fiber.Handler{handler} }
}

func TestEveryRouteReturns5xxWithoutTheDatabase(t *testing.T) {
	f := startServer(t)
	token := f.signIn(userEmail).Token
	f.disableDatabase()

	assertError(t, f.sendRequest(http.MethodGet, "/healthz", "", nil), 503, "database_unavailable")
	assertError(t, f.requestCode(userEmail), 500, "internal_error")
	assertError(t, f.verifyCode(userEmail, "123456"), 500, "internal_error")
	assertError(t, f.putBackup(token, secondSnapshot, nil), 500, "internal_error")
	assertError(t, f.getBackup(token), 500, "internal_error")
	assertError(t, f.deleteAccount(token), 500, "internal_error")
}

func TestServerRecoversWithoutARestartWhenTheDatabaseReturns(t *testing.T) {
	f := startServer(t)
	token, _ := f.createUserWithSnapshot()
	f.disableDatabase()
	require.Equal(t, 500, f.getBackup(token).status)

	f.enableDatabase()

	assert.Equal(t, 200, f.sendRequest(http.MethodGet, "/healthz", "", nil).status)
	assert.Equal(t, firstSnapshot, f.getBackup(token).body)
}

func TestCodeFromOneReplicaIsVerifiedOnAnother(t *testing.T) {
	firstReplica := startServer(t)
	secondReplica := startReplica(t, firstReplica.database)
	assert.Equal(t, 200, secondReplica.verifyCode(userEmail, firstReplica.obtainCode(userEmail)).status)
}

func TestReplicasShareRateLimits(t *testing.T) {
	firstReplica := startServer(t)
	firstReplica.obtainCode(userEmail)
	assertRateLimited(t, startReplica(t, firstReplica.database).requestCode(userEmail), "60")
}

func TestBusyErrorHasRetryAfter(t *testing.T) {
	f := startServer(t, useMiddleware(func(*fiber.Ctx) error { return backup.ErrBusy }))
	result := f.putBackup("", firstSnapshot, nil)
	assertError(t, result, 503, "server_busy")
	assert.Equal(t, "5", result.header.Get("Retry-After"))
}

func TestPanicBecomesAnInternalErrorWithoutDetails(t *testing.T) {
	f := startServer(t, useMiddleware(func(*fiber.Ctx) error { panic("internal detail") }))
	assert.JSONEq(t, `{"code":"internal_error","message":"internal server error"}`, f.requestCode(userEmail).body)
}

func TestProductionServerHasNoDevRoute(t *testing.T) {
	f := startServer(t)
	f.obtainCode(userEmail)
	assertError(t, f.sendRequest(http.MethodGet, "/dev/last-code", "", nil), 404, "route_not_found")
}

func TestProductionServerAllowsNoOrigin(t *testing.T) {
	result := startServer(t).sendRequest(http.MethodGet, "/healthz", "", headers{"Origin": "http://localhost:8081"})
	assert.Empty(t, result.header.Get("Access-Control-Allow-Origin"))
}

func TestLogContainsNoUserData(t *testing.T) {
	var output bytes.Buffer
	f := startServer(t, func(options *server.Options) { options.Logger = slog.New(slog.NewTextHandler(&output, nil)) })
	token, _ := f.createUserWithSnapshot()
	f.sendRequest(http.MethodGet, "/"+userEmail+"?token="+token, "", nil)
	f.putBackup(token, firstSnapshot+"Марина", nil)
	// PostgreSQL quotes the rejected row in the detail of a constraint violation.
	require.NoError(t, localdb.ExecuteSQL(t.Context(), f.database.URL, "ALTER TABLE sign_in_codes ADD CHECK (false)"))
	require.Equal(t, 500, f.requestCode(userEmail).status)
	f.beginShutdown()
	require.NoError(t, f.waitForExit())

	require.Contains(t, output.String(), "violates check constraint")
	for _, userData := range []string{userEmail, f.getLastCode(), token, "Марина"} {
		assert.NotContains(t, output.String(), userData)
	}
}
