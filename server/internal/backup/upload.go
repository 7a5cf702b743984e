package backup

import (
	"bytes"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/klauspost/compress/gzip"
)

const maxSnapshotBytes = 64 << 20

// Upload is an unvalidated request body.
type Upload struct {
	Body   []byte
	IsGzip bool
}

// OpenJSON returns a reader of the JSON exactly as it was uploaded.
func (s Snapshot) OpenJSON() (io.Reader, error) {
	return gzip.NewReader(bytes.NewReader(s.GzipContent))
}

// parseUpload validates upload and converts it to its stored form, without a UserID.
func parseUpload(upload Upload) (Snapshot, error) {
	if upload.IsGzip {
		return parseGzipBody(upload.Body, maxSnapshotBytes)
	}
	return parsePlainBody(upload.Body)
}

// parseGzipBody validates while it decompresses, and keeps the client's compressed bytes.
func parseGzipBody(body []byte, maxContentBytes int64) (Snapshot, error) {
	compressed := bytes.NewReader(body)
	decompressor, err := gzip.NewReader(compressed)
	if err != nil {
		return Snapshot{}, ErrInvalidGzip
	}
	// Downloads return these bytes, and not every HTTP client decodes more than one gzip member.
	decompressor.Multistream(false)
	content := &io.LimitedReader{R: decompressor, N: maxContentBytes + 1}

	updatedAt, jsonErr := readUpdatedAt(content)
	// Reading the remainder distinguishes oversized or corrupt gzip data from invalid JSON.
	_, gzipErr := io.Copy(io.Discard, content)
	switch {
	case content.N == 0:
		return Snapshot{}, ErrSnapshotTooLarge
	case gzipErr != nil || compressed.Len() > 0:
		return Snapshot{}, ErrInvalidGzip
	case jsonErr != nil:
		return Snapshot{}, jsonErr
	}
	return newSnapshot(body, updatedAt), nil
}

func parsePlainBody(body []byte) (Snapshot, error) {
	updatedAt, err := readUpdatedAt(bytes.NewReader(body))
	if err != nil {
		return Snapshot{}, err
	}
	gzipContent, err := CompressContent(body)
	if err != nil {
		return Snapshot{}, err
	}
	return newSnapshot(gzipContent, updatedAt), nil
}

// CompressContent returns content as one gzip member.
func CompressContent(content []byte) ([]byte, error) {
	var compressed bytes.Buffer
	compressor := gzip.NewWriter(&compressed)
	_, writeErr := compressor.Write(content)
	if err := errors.Join(writeErr, compressor.Close()); err != nil {
		return nil, fmt.Errorf("compress %d bytes: %w", len(content), err)
	}
	return compressed.Bytes(), nil
}

func newSnapshot(gzipContent []byte, updatedAt time.Time) Snapshot {
	return Snapshot{
		GzipContent:       gzipContent,
		Checksum:          fmt.Sprintf("%x", sha256.Sum256(gzipContent)),
		SnapshotUpdatedAt: updatedAt,
	}
}
