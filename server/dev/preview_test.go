package main

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/adaptor"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"regulars/server/dev/fakemail"
)

const previewOrigin = "http://localhost:8081"

func sendPreviewRequest(t *testing.T, method, target string, header http.Header) *httptest.ResponseRecorder {
	mailer := fakemail.NewMailer(io.Discard)
	require.NoError(t, mailer.SendCode(t.Context(), "anna@example.com", "111111"))
	require.NoError(t, mailer.SendCode(t.Context(), "anna@example.com", "222222"))
	require.NoError(t, mailer.SendCode(t.Context(), "boris@example.com", "333333"))
	app := fiber.New()
	app.Use(newCORSMiddleware(previewOrigin), newLastCodeMiddleware(mailer))

	request, recorder := httptest.NewRequest(method, target, http.NoBody), httptest.NewRecorder()
	request.Header = header
	adaptor.FiberApp(app).ServeHTTP(recorder, request)
	return recorder
}

func TestLastCodeReturnsTheNewestMatchingMessage(t *testing.T) {
	for target, expectedBody := range map[string]string{
		"/dev/last-code": `{"email":"boris@example.com","code":"333333"}`,
		"/dev/last-code?email=Anna%40example.com": `{"email":"anna@example.com","code":"222222"}`,
	} {
		assert.JSONEq(t, expectedBody, sendPreviewRequest(t, http.MethodGet, target, nil).Body.String(), target)
	}
}

func TestLastCodeReturns404ForAnAddressWithoutACode(t *testing.T) {
	assert.Equal(t, 404, sendPreviewRequest(t, http.MethodGet, "/dev/last-code?email=carla%40example.com", nil).Code)
}

func TestOnlyThePreviewOriginIsAllowed(t *testing.T) {
	for origin, expectedHeader := range map[string]string{previewOrigin: previewOrigin, "https://example.com": ""} {
		response := sendPreviewRequest(t, http.MethodGet, "/dev/last-code", http.Header{"Origin": {origin}})
		assert.Equal(t, expectedHeader, response.Header().Get("Access-Control-Allow-Origin"))
	}
}

func TestPreviewCanReadETagAndRetryAfter(t *testing.T) {
	response := sendPreviewRequest(t, http.MethodGet, "/dev/last-code", http.Header{"Origin": {previewOrigin}})
	assert.Equal(t, "ETag,Retry-After", response.Header().Get("Access-Control-Expose-Headers"))
}

func TestPreflightAllowsAConditionalUpload(t *testing.T) {
	header := http.Header{"Origin": {previewOrigin}, "Access-Control-Request-Method": {"PUT"}}
	response := sendPreviewRequest(t, http.MethodOptions, "/backup", header)
	assert.Contains(t, response.Header().Get("Access-Control-Allow-Methods"), "PUT")
	assert.Equal(t, "Authorization,Content-Type,Content-Encoding,If-Match,If-None-Match", response.Header().Get("Access-Control-Allow-Headers"))
}
