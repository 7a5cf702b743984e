package api_test

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"regulars/server/internal/testdb"
)

func createWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestRequestingACodeCreatesNoAccount(t *testing.T) {
	f := startServer(t)
	f.obtainCode(userEmail)
	assert.Zero(t, testdb.CountRows(t, testdb.Connect(t, f.database.URL), "users"))
}

func TestAddressesThatDifferInCaseAndWhitespaceShareAnAccount(t *testing.T) {
	f := startServer(t)
	assert.Equal(t, f.signIn("anna@example.com").UserID, f.signIn(" Anna@Example.COM\n").UserID)
}

func TestAddressWithSQLMetacharactersSignsIn(t *testing.T) {
	f := startServer(t)
	assert.NotEqual(t, f.signIn(userEmail).UserID, f.signIn("o'brien--%?@example.com").UserID)
}

func TestCodeIsValidUntilTenMinutesHaveElapsed(t *testing.T) {
	for age, expectedStatus := range map[time.Duration]int{10*time.Minute - time.Second: 200, 10 * time.Minute: 401} {
		t.Run(age.String(), func(t *testing.T) {
			f := startServer(t)
			code := f.obtainCode(userEmail)
			f.advanceClock(age)
			assert.Equal(t, expectedStatus, f.verifyCode(userEmail, code).status)
		})
	}
}

func TestFifthAttemptCanSucceed(t *testing.T) {
	f := startServer(t)
	code := f.obtainCode(userEmail)
	f.submitWrongCodes(code, 4)
	assert.Equal(t, 200, f.verifyCode(userEmail, code).status)
}

func (f *fixture) submitWrongCodes(code string, attemptCount int) {
	countByStatus := countConcurrentStatuses(attemptCount, func(int) response { return f.verifyCode(userEmail, createWrongCode(code)) })
	require.Equal(f.t, map[int]int{401: attemptCount}, countByStatus)
}

func TestEveryRejectedCodeGetsTheSameResponse(t *testing.T) {
	tests := map[string]func(f *fixture, code string) response{
		"wrong":         func(f *fixture, code string) response { return f.verifyCode(userEmail, createWrongCode(code)) },
		"other address": func(f *fixture, code string) response { return f.verifyCode(otherEmail, code) },
		"used": func(f *fixture, code string) response {
			f.verifyCode(userEmail, code)
			return f.verifyCode(userEmail, code)
		},
		"expired": func(f *fixture, code string) response {
			f.advanceClock(time.Hour)
			return f.verifyCode(userEmail, code)
		},
		"exhausted": func(f *fixture, code string) response {
			f.submitWrongCodes(code, 5)
			return f.verifyCode(userEmail, code)
		},
	}
	for name, verifyCode := range tests {
		t.Run(name, func(t *testing.T) {
			f := startServer(t)
			result := verifyCode(f, f.obtainCode(userEmail))
			assert.Equal(t, 401, result.status)
			assert.JSONEq(t, `{"code":"invalid_code","message":"code is wrong, used, expired or out of attempts"}`, result.body)
		})
	}
}

func TestNewCodeInvalidatesThePreviousCode(t *testing.T) {
	f := startServer(t)
	previousCode := f.obtainCode(userEmail)
	for f.getLastCode() == previousCode {
		f.advanceClock(time.Minute)
		f.obtainCode(userEmail)
	}
	assertError(t, f.verifyCode(userEmail, previousCode), 401, "invalid_code")
}

func TestNewCodeResetsTheAttemptCount(t *testing.T) {
	f := startServer(t)
	f.submitWrongCodes(f.obtainCode(userEmail), 5)
	f.advanceClock(time.Minute)
	assert.Equal(t, 200, f.verifyCode(userEmail, f.obtainCode(userEmail)).status)
}

func TestOneOfTwentyConcurrentVerificationsSucceeds(t *testing.T) {
	f := startServer(t)
	code := f.obtainCode(userEmail)
	countByStatus := countConcurrentStatuses(20, func(int) response { return f.verifyCode(userEmail, code) })
	assert.Equal(t, map[int]int{200: 1, 401: 19}, countByStatus)
}

func TestTwentyConcurrentWrongCodesUseFiveAttempts(t *testing.T) {
	f := startServer(t)
	f.submitWrongCodes(f.obtainCode(userEmail), 20)

	var attemptCounts []int
	require.NoError(t, testdb.Connect(t, f.database.URL).Table("sign_in_codes").Pluck("attempt_count", &attemptCounts).Error)
	assert.Equal(t, []int{5}, attemptCounts)
}

func TestFailedSendKeepsThePreviousCodeValid(t *testing.T) {
	f := startServer(t)
	code := f.obtainCode(userEmail)
	f.advanceClock(time.Minute)
	f.failNextSend()
	assertError(t, f.requestCode(userEmail), 503, "mail_unavailable")
	assert.Equal(t, 200, f.verifyCode(userEmail, code).status)
}

func TestCodeIsInvalidUntilItIsSent(t *testing.T) {
	f := startServer(t)
	resultDuringSend := make(chan response, 1)
	f.interceptNextSend(func(context.Context) error {
		resultDuringSend <- f.verifyCode(userEmail, f.getLastCode())
		return nil
	})
	f.obtainCode(userEmail)
	assertError(t, <-resultDuringSend, 401, "invalid_code")
}

func TestInvalidSignInRequestIsRejected(t *testing.T) {
	const validBody = `{"email":"anna@example.com"}`
	tests := map[string]struct {
		path, body     string
		header         headers
		expectedStatus int
		expectedCode   string
	}{
		"empty body":        {"/auth/request-code", "", nil, 400, "invalid_request"},
		"truncated JSON":    {"/auth/request-code", `{"email":`, nil, 400, "invalid_request"},
		"wrong media type":  {"/auth/request-code", validBody, headers{"Content-Type": "text/plain"}, 400, "invalid_request"},
		"missing email":     {"/auth/request-code", `{}`, nil, 400, "invalid_email"},
		"compressed body":   {"/auth/request-code", compressText(t, validBody), gzipHeaders, 415, "unsupported_encoding"},
		"body over 4 KiB":   {"/auth/request-code", strings.Repeat(" ", 4097), nil, 413, "payload_too_large"},
		"invalid email":     {"/auth/verify", `{"email":"anna","code":"123456"}`, nil, 400, "invalid_email"},
		"five-digit code":   {"/auth/verify", `{"email":"anna@example.com","code":"12345"}`, nil, 400, "invalid_request"},
		"code not a string": {"/auth/verify", `{"email":"anna@example.com","code":123456}`, nil, 400, "invalid_request"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			result := startServer(t).sendRequest(http.MethodPost, test.path, test.body, test.header)
			assertError(t, result, test.expectedStatus, test.expectedCode)
		})
	}
}
