package api_test

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// rawConnection lets a test control when each part of a request is sent.
type rawConnection struct {
	t      *testing.T
	socket *net.TCPConn
	reader *bufio.Reader
}

func (f *fixture) openConnection() rawConnection {
	socket, err := net.Dial("tcp", f.address)
	require.NoError(f.t, err)
	f.t.Cleanup(func() { assert.NoError(f.t, socket.Close()) })
	return rawConnection{t: f.t, socket: socket.(*net.TCPConn), reader: bufio.NewReader(socket)}
}

// beginUpload sends the headers of PUT /backup and returns once the server has read them.
func (f *fixture) beginUpload(token string, contentLength int) rawConnection {
	connection := f.openConnection()
	connection.writeText(fmt.Sprintf(
		"PUT /backup HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\nContent-Length: %d\r\nExpect: 100-continue\r\n\r\n",
		token, contentLength))
	interimResponse, err := http.ReadResponse(connection.reader, nil)
	require.NoError(f.t, err)
	require.NoError(f.t, interimResponse.Body.Close())
	require.Equal(f.t, 100, interimResponse.StatusCode)
	return connection
}

func (c rawConnection) writeText(text string) {
	_, err := io.WriteString(c.socket, text)
	require.NoError(c.t, err)
}

func (c rawConnection) readResponseTo(method, path string) response {
	request, err := http.NewRequest(method, path, http.NoBody)
	require.NoError(c.t, err)
	httpResponse, err := http.ReadResponse(c.reader, request)
	require.NoError(c.t, err)
	return readResponse(c.t, httpResponse)
}

func (c rawConnection) waitForClose() {
	_, err := io.Copy(io.Discard, c.reader)
	require.NoError(c.t, err)
}

func TestDisconnectDuringAnUploadLeavesTheSnapshotUnchanged(t *testing.T) {
	f := startServer(t)
	token, _ := f.createUserWithSnapshot()

	// The received part is a valid snapshot, so only the missing byte can prevent the write.
	upload := f.beginUpload(token, len(secondSnapshot)+1)
	upload.writeText(secondSnapshot)
	require.NoError(t, upload.socket.CloseWrite())
	upload.waitForClose()

	assert.Equal(t, firstSnapshot, f.getBackup(token).body)
}

func TestShutdownWaitsForAnUploadInProgress(t *testing.T) {
	f := startServer(t)
	token, _ := f.createUserWithSnapshot()
	idleConnection := f.openConnection()
	idleConnection.writeText("GET /healthz HTTP/1.1\r\nHost: localhost\r\n\r\n")
	idleConnection.readResponseTo(http.MethodGet, "/healthz")
	upload := f.beginUpload(token, len(secondSnapshot))
	upload.writeText(secondSnapshot[:10])

	f.beginShutdown()
	idleConnection.waitForClose() // Shows that the shutdown is in progress.
	upload.writeText(secondSnapshot[10:])

	assert.Equal(t, 204, upload.readResponseTo(http.MethodPut, "/backup").status)
	require.NoError(t, f.waitForExit())
	assert.Equal(t, secondSnapshot, startReplica(t, f.database).getBackup(token).body)
}
