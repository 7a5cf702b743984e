// Package localdb creates and drops the databases of the dev server, the tests and the benchmark.
package localdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"regulars/server/internal/database"
)

const (
	defaultAdminURL         = "postgres://postgres:postgres@localhost:5432/postgres"
	missingDatabaseSQLState = "3D000"
)

// CreateIfMissing creates the database that databaseURL names, unless it exists.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	parsedURL, err := parseURL(databaseURL)
	if err != nil {
		return err
	}
	err = ExecuteSQL(ctx, databaseURL, "SELECT 1")
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); !ok || pgErr.Code != missingDatabaseSQLState {
		return err
	}
	name := strings.TrimPrefix(parsedURL.Path, "/")
	parsedURL.Path = "/postgres"
	return ExecuteSQL(ctx, parsedURL.String(), "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
}

// Temporary is an empty database with a random name.
type Temporary struct {
	// Name is a valid SQL identifier without quoting.
	Name string
	URL  string
	// AdminURL names another database on the same server.
	AdminURL string
}

// CreateTemporary creates a database on the server in TEST_DATABASE_URL, by default the local one.
func CreateTemporary(ctx context.Context) (Temporary, error) {
	adminURL := cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultAdminURL)
	parsedURL, err := parseURL(adminURL)
	if err != nil {
		return Temporary{}, fmt.Errorf("parse TEST_DATABASE_URL: %w", err)
	}
	name := "regulars_test_" + strings.ToLower(rand.Text())
	if err := ExecuteSQL(ctx, adminURL, "CREATE DATABASE "+name); err != nil {
		return Temporary{}, fmt.Errorf("create temporary database (start PostgreSQL or set TEST_DATABASE_URL): %w", err)
	}
	parsedURL.Path = "/" + name
	return Temporary{Name: name, URL: parsedURL.String(), AdminURL: adminURL}, nil
}

// Drop removes the database, closing any remaining connections.
func (t Temporary) Drop() error {
	return ExecuteSQL(context.Background(), t.AdminURL, "DROP DATABASE "+t.Name+" WITH (FORCE)")
}

// ExecuteSQL runs one statement on a new connection to databaseURL.
func ExecuteSQL(ctx context.Context, databaseURL, statement string, args ...any) error {
	pool, err := database.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	_, err = pool.ExecContext(ctx, statement, args...)
	return errors.Join(err, pool.Close())
}

func parseURL(databaseURL string) (*url.URL, error) {
	parsedURL, err := url.Parse(databaseURL)
	if err != nil || (parsedURL.Scheme != "postgres" && parsedURL.Scheme != "postgresql") {
		return nil, errors.New("expected a URL of the form postgres://user:password@host:5432/database")
	}
	return parsedURL, nil
}
