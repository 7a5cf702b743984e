package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	firstSnapshot  = `{"updatedAt":"2027-03-01T09:00:00.000Z","clients":[{"name":"Марина"}]}`
	secondSnapshot = `{"updatedAt":"2027-03-02T09:00:00.000Z","clients":[{"name":"Inés"}]}`
	thirdSnapshot  = `{"updatedAt":"2027-03-03T09:00:00.000Z","clients":[{"name":"Søren"}]}`
)

var gzipHeaders = headers{"Content-Encoding": "gzip"}

func TestSnapshotIsReturnedByteForByte(t *testing.T) {
	const snapshot = ` {"z":"\u0000 \ud83d 💇", "a":1.50, "updatedAt":"2027-03-01T09:00:00+05:30"}` + "\n"
	tests := map[string]struct {
		body   string
		header headers
	}{
		"plain upload": {snapshot, nil},
		"gzip upload":  {compressText(t, snapshot), gzipHeaders},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			f := startServer(t)
			token := f.signIn(userEmail).Token
			require.Equal(t, 204, f.putBackup(token, test.body, test.header).status)
			assert.Equal(t, snapshot, f.getBackup(token).body)
		})
	}
}

func TestDownloadHasTheETagOfTheUpload(t *testing.T) {
	f := startServer(t)
	token, etag := f.createUserWithSnapshot()
	assert.Equal(t, etag, f.getBackup(token).header.Get("ETag"))
}

func TestDownloadEncodingFollowsAcceptEncoding(t *testing.T) {
	for acceptEncoding, expectedEncoding := range map[string]string{"gzip, deflate, br": "gzip", "identity": "", "gzip;q=0": ""} {
		t.Run(acceptEncoding, func(t *testing.T) {
			f := startServer(t)
			token, _ := f.createUserWithSnapshot()
			result := f.sendRequest(http.MethodGet, "/backup", "", headers{"Authorization": "Bearer " + token, "Accept-Encoding": acceptEncoding})
			assert.Equal(t, expectedEncoding, result.header.Get("Content-Encoding"))
			assert.Equal(t, firstSnapshot, result.body)
		})
	}
}

func TestUserCannotReadAnotherUsersSnapshot(t *testing.T) {
	f := startServer(t)
	f.createUserWithSnapshot()
	assertError(t, f.getBackup(f.signIn(otherEmail).Token), 404, "snapshot_not_found")
}

func TestUserCannotOverwriteAnotherUsersSnapshot(t *testing.T) {
	f := startServer(t)
	token, etag := f.createUserWithSnapshot()
	otherToken := f.signIn(otherEmail).Token

	assertError(t, f.putBackup(otherToken, secondSnapshot, headers{"If-Match": etag}), 412, "precondition_failed")
	require.Equal(t, 204, f.putBackup(otherToken, secondSnapshot, nil).status)

	assert.Equal(t, firstSnapshot, f.getBackup(token).body)
	assert.Equal(t, secondSnapshot, f.getBackup(otherToken).body)
}

func TestUploadReplacesTheSnapshot(t *testing.T) {
	for name, createHeaders := range map[string]func(etag string) headers{
		"no precondition": func(string) headers { return nil },
		"current ETag":    func(etag string) headers { return headers{"If-Match": etag} },
		"weakened ETag":   func(etag string) headers { return headers{"If-Match": "W/" + etag} },
	} {
		t.Run(name, func(t *testing.T) {
			f := startServer(t)
			token, etag := f.createUserWithSnapshot()
			require.Equal(t, 204, f.putBackup(token, secondSnapshot, createHeaders(etag)).status)
			assert.Equal(t, secondSnapshot, f.getBackup(token).body)
		})
	}
}

func (f *fixture) assertOneConcurrentUploadIsStored(token string, precondition headers) {
	snapshots := []string{secondSnapshot, thirdSnapshot}
	acceptedSnapshots := make(chan string, len(snapshots))
	countByStatus := countConcurrentStatuses(len(snapshots), func(index int) response {
		result := f.putBackup(token, snapshots[index], precondition)
		if result.status == 204 {
			acceptedSnapshots <- snapshots[index]
		}
		return result
	})
	require.Equal(f.t, map[int]int{204: 1, 412: 1}, countByStatus)
	assert.Equal(f.t, <-acceptedSnapshots, f.getBackup(token).body)
}

func TestOneOfTwoUploadsWithTheSameIfMatchIsStored(t *testing.T) {
	f := startServer(t)
	token, etag := f.createUserWithSnapshot()
	f.assertOneConcurrentUploadIsStored(token, headers{"If-Match": etag})
}

func TestOneOfTwoUploadsWithIfNoneMatchIsStored(t *testing.T) {
	f := startServer(t)
	f.assertOneConcurrentUploadIsStored(f.signIn(userEmail).Token, headers{"If-None-Match": "*"})
}

func TestUploadOfSixteenMiBIsAccepted(t *testing.T) {
	f := startServer(t)
	body := firstSnapshot + strings.Repeat(" ", 16<<20-len(firstSnapshot))
	assert.Equal(t, 204, f.putBackup(f.signIn(userEmail).Token, body, nil).status)
}

func TestUploadOverSixteenMiBIsRejectedBeforeItsBodyIsRead(t *testing.T) {
	f := startServer(t)
	upload := f.beginUpload(f.signIn(userEmail).Token, 16<<20+1)
	assertError(t, upload.readResponseTo(http.MethodPut, "/backup"), 413, "payload_too_large")
}

func TestClientThatSendsAnOversizedBodyInFullStillReceives413(t *testing.T) {
	f := startServer(t)
	body := strings.Repeat(" ", 16<<20+1)
	upload := f.beginUpload(f.signIn(userEmail).Token, len(body))
	upload.writeText(body)
	assertError(t, upload.readResponseTo(http.MethodPut, "/backup"), 413, "payload_too_large")
}

func TestRejectedUploadLeavesTheSnapshotUnchanged(t *testing.T) {
	compressed := compressText(t, secondSnapshot)
	tests := map[string]struct {
		body           string
		header         headers
		expectedStatus int
		expectedCode   string
	}{
		"empty body":             {"", nil, 400, "invalid_snapshot"},
		"truncated JSON":         {secondSnapshot[:50], nil, 400, "invalid_snapshot"},
		"no updatedAt":           {`{}`, nil, 400, "invalid_snapshot"},
		"truncated gzip":         {compressed[:len(compressed)-1], gzipHeaders, 400, "invalid_snapshot"},
		"gzip over 64 MiB":       {compressText(t, strings.Repeat("a", 64<<20+1)), gzipHeaders, 413, "payload_too_large"},
		"brotli":                 {secondSnapshot, headers{"Content-Encoding": "br"}, 415, "unsupported_encoding"},
		"stale If-Match":         {secondSnapshot, headers{"If-Match": `"stale"`}, 412, "precondition_failed"},
		"If-None-Match":          {secondSnapshot, headers{"If-None-Match": "*"}, 412, "precondition_failed"},
		"empty If-Match":         {secondSnapshot, headers{"If-Match": ""}, 400, "invalid_request"},
		"empty ETag":             {secondSnapshot, headers{"If-Match": `""`}, 400, "invalid_request"},
		"unquoted ETag":          {secondSnapshot, headers{"If-Match": "abc"}, 400, "invalid_request"},
		"ETag in If-None-Match":  {secondSnapshot, headers{"If-None-Match": `"abc"`}, 400, "invalid_request"},
		"combined preconditions": {secondSnapshot, headers{"If-Match": `"abc"`, "If-None-Match": "*"}, 400, "invalid_request"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			f := startServer(t)
			token, _ := f.createUserWithSnapshot()
			assertError(t, f.putBackup(token, test.body, test.header), test.expectedStatus, test.expectedCode)
			assert.Equal(t, firstSnapshot, f.getBackup(token).body)
		})
	}
}
