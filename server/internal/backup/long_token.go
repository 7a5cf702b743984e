package backup

import (
	"io"
	"sync"

	"github.com/go-json-experiment/json/jsontext"
)

// longTokenBytes is far above the length of any string that the app writes.
const longTokenBytes = 1 << 20

// longTokenMutex lets one upload at a time buffer a long JSON token. The decoder allocates four
// times a token's length, so a 64 KiB gzip body with one long string costs 256 MiB.
var longTokenMutex sync.Mutex

// longTokenGuard is a decoder's input. It locks longTokenMutex once the decoder has buffered more
// than longTokenBytes without completing a token.
type longTokenGuard struct {
	content   io.Reader
	decoder   *jsontext.Decoder
	readBytes int64
	isLocked  bool
}

func (g *longTokenGuard) Read(buffer []byte) (int, error) {
	if !g.isLocked && g.readBytes-g.decoder.InputOffset() > longTokenBytes {
		longTokenMutex.Lock()
		g.isLocked = true
	}
	byteCount, err := g.content.Read(buffer)
	g.readBytes += int64(byteCount)
	return byteCount, err
}

func (g *longTokenGuard) releaseLock() {
	if g.isLocked {
		longTokenMutex.Unlock()
	}
}
