package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestProtectedRoutesRequireAToken(t *testing.T) {
	for method, path := range map[string]string{http.MethodGet: "/backup", http.MethodPut: "/backup", http.MethodDelete: "/account"} {
		t.Run(method, func(t *testing.T) {
			assertError(t, startServer(t).sendRequest(method, path, "", nil), 401, "invalid_token")
		})
	}
}

func TestTokenExpiresAfterNinetyDays(t *testing.T) {
	f := startServer(t)
	token, _ := f.createUserWithSnapshot()

	f.advanceClock(90*24*time.Hour - time.Second)
	assert.Equal(t, 200, f.getBackup(token).status)
	f.advanceClock(time.Second)
	assertError(t, f.getBackup(token), 401, "invalid_token")
}

func TestInvalidTokenIsRejected(t *testing.T) {
	f := startServer(t)
	userID, expiry, secret := f.signIn(userEmail).UserID, initialTime.Add(time.Hour).Unix(), []byte(testSecret)
	validClaims := jwt.MapClaims{"sub": userID, "exp": expiry}
	signToken := func(method jwt.SigningMethod, claims jwt.MapClaims, key any) string {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return token
	}
	require.Equal(t, 404, f.getBackup(signToken(jwt.SigningMethodHS256, validClaims, secret)).status, "unmodified token")

	for name, token := range map[string]string{
		"malformed":          "not.a.token",
		"other secret":       signToken(jwt.SigningMethodHS256, validClaims, []byte("another-secret-of-at-least-32-bytes")),
		"other algorithm":    signToken(jwt.SigningMethodHS512, validClaims, secret),
		"unsigned":           signToken(jwt.SigningMethodNone, validClaims, jwt.UnsafeAllowNoneSignatureType),
		"no expiry":          signToken(jwt.SigningMethodHS256, jwt.MapClaims{"sub": userID}, secret),
		"subject not a UUID": signToken(jwt.SigningMethodHS256, jwt.MapClaims{"sub": "1", "exp": expiry}, secret),
	} {
		t.Run(name, func(t *testing.T) {
			assertError(t, f.getBackup(token), 401, "invalid_token")
		})
	}
}
