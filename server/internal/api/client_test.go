package api_test

import (
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/valyala/fasthttp"

	"regulars/server/internal/backup"
)

type headers map[string]string

type response struct {
	status int
	header http.Header
	body   string
}

type credentials struct {
	Token  string `json:"token"`
	UserID string `json:"userId"`
}

var httpClient = &http.Client{Transport: &http.Transport{DisableCompression: true, DisableKeepAlives: true}}

var loadContract = sync.OnceValues(func() (*openapi3.T, error) {
	loader := openapi3.NewLoader()
	contract, err := loader.LoadFromFile("../../openapi.yaml")
	if err != nil {
		return nil, err
	}
	return contract, contract.Validate(loader.Context)
})

func (f *fixture) newRequest(method, path, body string, header headers) *http.Request {
	request, err := http.NewRequest(method, "http://"+f.address+path, strings.NewReader(body))
	require.NoError(f.t, err)
	request.Header.Set("Content-Type", "application/json")
	for name, value := range header {
		request.Header.Set(name, value)
	}
	return request
}

func (f *fixture) sendRequest(method, path, body string, header headers) response {
	httpResponse, err := httpClient.Do(f.newRequest(method, path, body, header))
	require.NoError(f.t, err)
	return readResponse(f.t, httpResponse)
}

// readResponse consumes and decompresses a response, and validates it against openapi.yaml.
func readResponse(t *testing.T, httpResponse *http.Response) response {
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	require.NoError(t, httpResponse.Body.Close())
	if httpResponse.Header.Get("Content-Encoding") == "gzip" {
		body, err = fasthttp.AppendGunzipBytes(nil, body)
		require.NoError(t, err)
	}

	contract, err := loadContract()
	require.NoError(t, err)
	request := httpResponse.Request
	if pathItem := contract.Paths.Find(request.URL.Path); pathItem != nil {
		route := &routers.Route{Spec: contract, Operation: pathItem.GetOperation(request.Method)}
		input := &openapi3filter.ResponseValidationInput{
			RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
			Status:                 httpResponse.StatusCode,
			Header:                 httpResponse.Header,
			Options:                &openapi3filter.Options{IncludeResponseStatus: true},
		}
		require.NoError(t, openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(body)))
	} else {
		require.NoError(t, contract.Components.Schemas["Error"].Value.VisitJSON(decodeJSON[any](t, string(body))))
	}
	return response{status: httpResponse.StatusCode, header: httpResponse.Header, body: string(body)}
}

func (f *fixture) postJSON(path string, properties map[string]string) response {
	body, err := json.Marshal(properties)
	require.NoError(f.t, err)
	return f.sendRequest(http.MethodPost, path, string(body), nil)
}

func (f *fixture) requestCode(email string) response {
	return f.postJSON("/auth/request-code", map[string]string{"email": email})
}

func (f *fixture) verifyCode(email, code string) response {
	return f.postJSON("/auth/verify", map[string]string{"email": email, "code": code})
}

func (f *fixture) getLastCode() string {
	message, ok := f.mailer.FindLastMessage("")
	require.True(f.t, ok, "no code was sent")
	return message.Code
}

func (f *fixture) obtainCode(email string) string {
	require.Equal(f.t, 204, f.requestCode(email).status)
	return f.getLastCode()
}

func (f *fixture) signIn(email string) credentials {
	result := f.verifyCode(email, f.obtainCode(email))
	require.Equal(f.t, 200, result.status)
	return decodeJSON[credentials](f.t, result.body)
}

func (f *fixture) putBackup(token, body string, extraHeaders headers) response {
	header := newBearerHeaders(token)
	maps.Copy(header, extraHeaders)
	return f.sendRequest(http.MethodPut, "/backup", body, header)
}

func (f *fixture) getBackup(token string) response {
	return f.sendRequest(http.MethodGet, "/backup", "", newBearerHeaders(token))
}

func (f *fixture) deleteAccount(token string) response {
	return f.sendRequest(http.MethodDelete, "/account", "", newBearerHeaders(token))
}

// createUserWithSnapshot signs userEmail in and stores firstSnapshot.
func (f *fixture) createUserWithSnapshot() (token, etag string) {
	token = f.signIn(userEmail).Token
	result := f.putBackup(token, firstSnapshot, nil)
	require.Equal(f.t, 204, result.status)
	return token, result.header.Get("ETag")
}

func newBearerHeaders(token string) headers {
	return headers{"Authorization": "Bearer " + token}
}

func compressText(t *testing.T, text string) string {
	compressed, err := backup.CompressContent([]byte(text))
	require.NoError(t, err)
	return string(compressed)
}

func decodeJSON[T any](t *testing.T, body string) T {
	var value T
	require.NoError(t, json.Unmarshal([]byte(body), &value))
	return value
}

func assertError(t *testing.T, actual response, expectedStatus int, expectedCode string) {
	t.Helper()
	require.Equal(t, expectedStatus, actual.status)
	assert.Equal(t, expectedCode, decodeJSON[map[string]string](t, actual.body)["code"])
}
