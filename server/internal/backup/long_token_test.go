package backup

import (
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// lockProbe is an empty reader that records the state of longTokenMutex when it is read.
type lockProbe struct {
	wasLocked bool
}

func (p *lockProbe) Read([]byte) (int, error) {
	p.wasLocked = isLongTokenMutexLocked()
	return 0, io.EOF
}

func isLongTokenMutexLocked() bool {
	if !longTokenMutex.TryLock() {
		return true
	}
	longTokenMutex.Unlock()
	return false
}

func TestOnlyALongTokenLocksTheMutex(t *testing.T) {
	tests := map[string]struct {
		value          string
		expectedLocked bool
	}{
		"one 4 MiB string":       {`"` + strings.Repeat("a", 4<<20) + `"`, true},
		"4 MiB of 1 KiB strings": {`[` + strings.Repeat(`"`+strings.Repeat("a", 1<<10)+`",`, 4<<10) + `""]`, false},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			var probe lockProbe
			content := strings.NewReader(`{"updatedAt":"2027-03-01T09:00:00Z","a":` + test.value + `}`)
			_, err := readUpdatedAt(io.MultiReader(content, &probe))
			require.NoError(t, err)
			assert.Equal(t, test.expectedLocked, probe.wasLocked)
		})
	}
}

func TestUnterminatedLongTokenUnlocksTheMutex(t *testing.T) {
	_, err := readUpdatedAt(strings.NewReader(`{"a":"` + strings.Repeat("a", 4<<20)))
	require.ErrorIs(t, err, ErrInvalidJSON)
	assert.False(t, isLongTokenMutexLocked())
}
