// Package database connects to PostgreSQL and migrates its schema.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	_ "github.com/jackc/pgx/v5/stdlib" // Registers the "pgx" driver.
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"regulars/server/migrations"
)

const (
	maxConnections        = 10
	maxConnectionLifetime = 30 * time.Minute
	connectTimeout        = 10 * time.Second

	migrationLockRetrySeconds = 1
	migrationLockRetryCount   = 300
)

// Database is a connection pool and the GORM handle over it.
type Database struct {
	Pool *sql.DB
	ORM  *gorm.DB
}

// Open connects to databaseURL and applies pending migrations. The caller closes Pool.
func Open(ctx context.Context, databaseURL string) (Database, error) {
	pool, err := Connect(ctx, databaseURL)
	if err != nil {
		return Database{}, err
	}
	if err := applyMigrations(ctx, pool); err != nil {
		return Database{}, errors.Join(fmt.Errorf("apply migrations: %w", err), pool.Close())
	}
	orm, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints bound values, which include email addresses and snapshots.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
	if err != nil {
		return Database{}, errors.Join(fmt.Errorf("initialize GORM: %w", err), pool.Close())
	}
	return Database{Pool: pool, ORM: orm}, nil
}

// Connect returns a pool for databaseURL, having checked that the database is reachable.
func Connect(ctx context.Context, databaseURL string) (*sql.DB, error) {
	pool, err := sql.Open("pgx", databaseURL)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxLifetime(maxConnectionLifetime)

	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), pool.Close())
	}
	return pool, nil
}

// applyMigrations holds an advisory lock, so replicas that start together migrate one at a time.
func applyMigrations(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockRetrySeconds, migrationLockRetryCount))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}
