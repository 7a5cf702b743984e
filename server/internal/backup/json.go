package backup

import (
	"errors"
	"io"
	"time"

	"github.com/go-json-experiment/json/jsontext"
)

// readUpdatedAt checks that content is exactly one JSON object and returns its top-level updatedAt.
// It streams, so memory use follows the longest token instead of the size of the snapshot.
func readUpdatedAt(content io.Reader) (time.Time, error) {
	guard := &longTokenGuard{content: content}
	defer guard.releaseLock()
	// JSON.stringify emits unpaired surrogates, which the decoder rejects by default. Detecting
	// duplicate names would keep all names of an object in memory.
	decoder := jsontext.NewDecoder(guard, jsontext.AllowInvalidUTF8(true), jsontext.AllowDuplicateNames(true))
	guard.decoder = decoder

	if token, err := decoder.ReadToken(); err != nil || token.Kind() != '{' {
		return time.Time{}, ErrInvalidJSON
	}
	timestamp, err := findStringMember(decoder, "updatedAt")
	if err != nil {
		// The decoder's error can quote the snapshot, so it is not wrapped.
		return time.Time{}, ErrInvalidJSON
	}
	if _, err := decoder.ReadToken(); !errors.Is(err, io.EOF) {
		return time.Time{}, ErrInvalidJSON
	}

	updatedAt, err := time.Parse(time.RFC3339, timestamp)
	if err != nil {
		return time.Time{}, ErrInvalidUpdatedAt
	}
	return updatedAt, nil
}

// findStringMember consumes the rest of an object and returns the value of the named member, or ""
// if it is absent or not a string. Of duplicate members the last one counts, as in JSON.parse.
func findStringMember(decoder *jsontext.Decoder, name string) (string, error) {
	var value string
	for {
		token, err := decoder.ReadToken()
		if err != nil || token.Kind() == '}' {
			return value, err
		}
		if token.String() == name {
			value, err = readString(decoder)
		} else {
			err = decoder.SkipValue()
		}
		if err != nil {
			return "", err
		}
	}
}

// readString consumes the next value, and returns "" if it is not a string.
func readString(decoder *jsontext.Decoder) (string, error) {
	if decoder.PeekKind() != '"' {
		return "", decoder.SkipValue()
	}
	token, err := decoder.ReadToken()
	if err != nil {
		return "", err
	}
	return token.String(), nil
}
