package server

import (
	"errors"
	"io"
	"net"
	"time"
)

const lingerTimeout = 2 * time.Second

// lingeringListener gives its connections a lingering close (RFC 9112, section 9.6). fasthttp
// closes as soon as it has rejected an oversized body. The unread data would cause a TCP reset,
// and a client that is still sending would see a network error instead of the 413 response.
type lingeringListener struct {
	net.Listener
}

func (l lingeringListener) Accept() (net.Conn, error) {
	connection, err := l.Listener.Accept()
	if tcpConnection, ok := connection.(*net.TCPConn); ok {
		return lingeringConnection{tcpConnection}, nil
	}
	return connection, err
}

type lingeringConnection struct {
	*net.TCPConn
}

// Close ends the output, then discards input until the peer closes or lingerTimeout elapses.
func (c lingeringConnection) Close() error {
	if err := errors.Join(c.CloseWrite(), c.SetReadDeadline(time.Now().Add(lingerTimeout))); err != nil {
		return c.TCPConn.Close()
	}
	go func() {
		// The response has been sent, so neither error affects the client.
		_, _ = io.Copy(io.Discard, c.TCPConn)
		_ = c.TCPConn.Close()
	}()
	return nil
}
