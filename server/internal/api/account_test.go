package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"regulars/server/internal/testdb"
)

func TestDeletingAnAccountRemovesItsRows(t *testing.T) {
	f := startServer(t)
	token, _ := f.createUserWithSnapshot()
	f.obtainCode(userEmail)

	require.Equal(t, 204, f.deleteAccount(token).status)

	db := testdb.Connect(t, f.database.URL)
	for _, table := range []string{"users", "snapshots", "sign_in_codes", "code_requests"} {
		assert.Zero(t, testdb.CountRows(t, db, table), table)
	}
}

func TestDeletingAnAccountLeavesOtherAccountsUnchanged(t *testing.T) {
	f := startServer(t)
	token, _ := f.createUserWithSnapshot()
	code := f.obtainCode(userEmail)

	require.Equal(t, 204, f.deleteAccount(f.signIn(otherEmail).Token).status)

	assert.Equal(t, firstSnapshot, f.getBackup(token).body)
	assert.Equal(t, 200, f.verifyCode(userEmail, code).status)
}

func TestDeletedAccountsTokenStaysInvalidAfterTheAddressSignsInAgain(t *testing.T) {
	f := startServer(t)
	token := f.signIn(userEmail).Token
	f.deleteAccount(token)
	f.signIn(userEmail)
	assertError(t, f.getBackup(token), 401, "invalid_token")
}
