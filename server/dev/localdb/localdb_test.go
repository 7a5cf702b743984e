package localdb_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"regulars/server/dev/localdb"
	"regulars/server/internal/testdb"
)

func TestCreateIfMissingCreatesTheDatabase(t *testing.T) {
	database := testdb.Create(t)
	require.NoError(t, database.Drop())
	require.NoError(t, localdb.CreateIfMissing(t.Context(), database.URL))
	assert.NoError(t, localdb.ExecuteSQL(t.Context(), database.URL, "SELECT 1"))
}

func TestCreateIfMissingKeepsAnExistingDatabase(t *testing.T) {
	database := testdb.Create(t)
	require.NoError(t, localdb.ExecuteSQL(t.Context(), database.URL, "CREATE TABLE existing ()"))
	require.NoError(t, localdb.CreateIfMissing(t.Context(), database.URL))
	assert.NoError(t, localdb.ExecuteSQL(t.Context(), database.URL, "SELECT FROM existing"))
}
