package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"regulars/server/internal/database"
	"regulars/server/internal/testdb"
)

func TestReplicasThatStartTogetherApplyEachMigrationOnce(t *testing.T) {
	databaseURL := testdb.Create(t).URL
	var replicas errgroup.Group
	for range 3 {
		replicas.Go(func() error {
			db, err := database.Open(t.Context(), databaseURL)
			if err != nil {
				return err
			}
			return db.Pool.Close()
		})
	}
	require.NoError(t, replicas.Wait())

	var applyCounts []int
	query := "SELECT DISTINCT count(*) FROM goose_db_version WHERE version_id > 0 GROUP BY version_id"
	require.NoError(t, testdb.Connect(t, databaseURL).Raw(query).Scan(&applyCounts).Error)
	assert.Equal(t, []int{1}, applyCounts)
}

func TestConnectionErrorOmitsThePassword(t *testing.T) {
	_, err := database.Open(t.Context(), "postgres://user:secret-password@localhost:invalid-port/regulars")
	require.Error(t, err)
	assert.NotContains(t, err.Error(), "secret-password")
}
