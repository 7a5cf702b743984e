package backup

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"io"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const validSnapshot = `{"updatedAt":"2027-03-01T09:00:00.000Z"}`

var contentTests = map[string]struct {
	content     string
	expectedErr error
}{
	"minimal":                {validSnapshot, nil},
	"updatedAt last":         {`{"clients":[{"updatedAt":1}],"updatedAt":"2027-03-01T09:00:00+01:00"}`, nil},
	"NUL and lone surrogate": {`{"updatedAt":"2027-03-01T09:00:00Z","\udc00":"\u0000\ud83d"}`, nil},
	"empty":                  {``, ErrInvalidJSON},
	"null":                   {`null`, ErrInvalidJSON},
	"array":                  {`[` + validSnapshot + `]`, ErrInvalidJSON},
	"truncated":              {`{"updatedAt":"2027-03-01T09:00:00Z"`, ErrInvalidJSON},
	"two objects":            {validSnapshot + validSnapshot, ErrInvalidJSON},
	"nested syntax error":    {`{"updatedAt":"2027-03-01T09:00:00Z","clients":[1,]}`, ErrInvalidJSON},
	"no updatedAt":           {`{}`, ErrInvalidUpdatedAt},
	"nested updatedAt only":  {`{"client":` + validSnapshot + `}`, ErrInvalidUpdatedAt},
	"name in another case":   {`{"UPDATEDAT":"2027-03-01T09:00:00Z"}`, ErrInvalidUpdatedAt},
	"numeric updatedAt":      {`{"updatedAt":1803891600}`, ErrInvalidUpdatedAt},
	"no time zone":           {`{"updatedAt":"2027-03-01T09:00:00"}`, ErrInvalidUpdatedAt},
	"nonexistent date":       {`{"updatedAt":"2027-02-30T09:00:00Z"}`, ErrInvalidUpdatedAt},
	"duplicate set to null":  {`{"updatedAt":"2027-03-01T09:00:00Z","updatedAt":null}`, ErrInvalidUpdatedAt},
}

func newGzipUpload(t require.TestingT, content string) Upload {
	body, err := CompressContent([]byte(content))
	require.NoError(t, err)
	return Upload{Body: body, IsGzip: true}
}

func TestParseUploadValidatesContent(t *testing.T) {
	for name, test := range contentTests {
		for encoding, upload := range map[string]Upload{"plain": {Body: []byte(test.content)}, "gzip": newGzipUpload(t, test.content)} {
			t.Run(name+"/"+encoding, func(t *testing.T) {
				_, err := parseUpload(upload)
				assert.ErrorIs(t, err, test.expectedErr)
			})
		}
	}
}

func TestParseUploadRejectsExcessiveNesting(t *testing.T) {
	content := `{"updatedAt":"2027-03-01T09:00:00Z","a":` + strings.Repeat("[", 1<<20) + strings.Repeat("]", 1<<20) + `}`
	_, err := parseUpload(Upload{Body: []byte(content)})
	assert.ErrorIs(t, err, ErrInvalidJSON)
}

func TestParseUploadRejectsInvalidGzip(t *testing.T) {
	valid := newGzipUpload(t, validSnapshot).Body
	wrongChecksum := slices.Clone(valid)
	wrongChecksum[len(valid)-8]++

	for name, body := range map[string][]byte{
		"uncompressed":   []byte(validSnapshot),
		"truncated":      valid[:len(valid)/2],
		"no trailer":     valid[:len(valid)-8],
		"wrong checksum": wrongChecksum,
		"trailing byte":  slices.Concat(valid, []byte{0}),
		"two members":    slices.Concat(valid, newGzipUpload(t, " ").Body),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := parseUpload(Upload{Body: body, IsGzip: true})
			assert.ErrorIs(t, err, ErrInvalidGzip)
		})
	}
}

func TestDecompressedSizeLimitIsInclusive(t *testing.T) {
	for content, expectedErr := range map[string]error{validSnapshot: nil, validSnapshot + " ": ErrSnapshotTooLarge} {
		_, err := parseGzipBody(newGzipUpload(t, content).Body, int64(len(validSnapshot)))
		assert.ErrorIs(t, err, expectedErr, "size=%d", len(content))
	}
}

// FuzzParseUpload checks that parseUpload accepts exactly what the standard library accepts, and
// that the stored bytes decompress to the uploaded JSON.
func FuzzParseUpload(f *testing.F) {
	for _, test := range contentTests {
		f.Add([]byte(test.content), false)
		f.Add(newGzipUpload(f, test.content).Body, true)
	}
	f.Fuzz(func(t *testing.T, body []byte, isGzip bool) {
		content := body
		if isGzip {
			content = decompressWithStandardLibrary(body)
		}
		expectedUpdatedAt, isValid := parseWithStandardLibrary(content)

		snapshot, err := parseUpload(Upload{Body: body, IsGzip: isGzip})

		require.Equal(t, isValid, err == nil, "err=%v", err)
		if isValid {
			assert.Equal(t, expectedUpdatedAt.UTC(), snapshot.SnapshotUpdatedAt.UTC())
			assert.Equal(t, content, decompressWithStandardLibrary(snapshot.GzipContent))
		}
	})
}

// decompressWithStandardLibrary returns nil unless body is exactly one gzip member.
func decompressWithStandardLibrary(body []byte) []byte {
	compressed := bytes.NewReader(body)
	decompressor, err := gzip.NewReader(compressed)
	if err != nil {
		return nil
	}
	// RFC 1952 requires an error for reserved flag bits, which compress/gzip ignores.
	const flagsIndex, reservedFlags = 3, 0b1110_0000
	if body[flagsIndex]&reservedFlags != 0 {
		return nil
	}
	decompressor.Multistream(false)
	content, err := io.ReadAll(decompressor)
	if err != nil || compressed.Len() > 0 {
		return nil
	}
	return content
}

func parseWithStandardLibrary(content []byte) (updatedAt time.Time, isValid bool) {
	var members map[string]json.RawMessage
	var timestamp string
	if json.Unmarshal(content, &members) != nil || json.Unmarshal(members["updatedAt"], &timestamp) != nil {
		return time.Time{}, false
	}
	updatedAt, err := time.Parse(time.RFC3339, timestamp)
	return updatedAt, err == nil
}
