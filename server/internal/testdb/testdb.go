// Package testdb gives each test its own PostgreSQL database. Without PostgreSQL the test fails.
package testdb

import (
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"regulars/server/dev/localdb"
	"regulars/server/internal/database"
)

// Create returns an empty database, which is dropped when the test ends.
func Create(t *testing.T) localdb.Temporary {
	t.Helper()
	temporary, err := localdb.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, temporary.Drop()) })
	return temporary
}

// Open returns a handle to a new, migrated database.
func Open(t *testing.T) *gorm.DB {
	t.Helper()
	return Connect(t, Create(t).URL)
}

// Connect returns a handle to the migrated database at databaseURL, open until the test ends.
func Connect(t *testing.T, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Pool.Close()) })
	return db.ORM
}

// CountRows returns the number of rows in table.
func CountRows(t *testing.T, db *gorm.DB, table string) int {
	t.Helper()
	var rowCount int64
	require.NoError(t, db.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}
