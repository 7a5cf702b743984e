package mail

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"log"
	"net"
	"net/http/httptest"
	"net/netip"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"regulars/server/internal/config"
)

type receivedMessage struct {
	username, sender, recipient, content string
	isEncrypted                          bool
}

// relay is an SMTP server on loopback.
type relay struct {
	tlsMode config.TLSMode
	// checkRecipient, if set, produces the reply to RCPT TO.
	checkRecipient func(recipient string) error
	messages       chan receivedMessage
}

// startRelay returns a mailer that is configured for r and trusts its certificate.
func startRelay(t *testing.T, r *relay) *SMTPMailer {
	r.messages = make(chan receivedMessage, 1)
	// httptest provides a certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	serverTLS := &tls.Config{Certificates: certificateSource.TLS.Certificates}

	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := smtp.NewServer(r)
	server.ErrorLog = log.New(io.Discard, "", 0)
	switch r.tlsMode {
	case config.TLSModeStartTLS:
		server.TLSConfig = serverTLS
	case config.TLSModeImplicit:
		listener = tls.NewListener(listener, serverTLS)
	}
	serveResult := make(chan error)
	go func() { serveResult <- server.Serve(listener) }()
	t.Cleanup(func() {
		require.NoError(t, listener.Close())
		require.ErrorIs(t, <-serveResult, net.ErrClosed)
	})

	mailer := NewSMTPMailer(config.SMTP{
		Host:    "127.0.0.1",
		Port:    netip.MustParseAddrPort(listener.Addr().String()).Port(),
		From:    "Regulars <no-reply@example.com>",
		TLSMode: r.tlsMode,
	})
	mailer.tlsConfig.RootCAs = x509.NewCertPool()
	mailer.tlsConfig.RootCAs.AddCert(certificateSource.Certificate())
	return mailer
}

func (r *relay) NewSession(connection *smtp.Conn) (smtp.Session, error) {
	_, isEncrypted := connection.TLSConnectionState()
	return &relayConnection{relay: r, message: receivedMessage{isEncrypted: isEncrypted}}, nil
}

// relayConnection implements smtp.AuthSession.
type relayConnection struct {
	relay   *relay
	message receivedMessage
}

func (c *relayConnection) AuthMechanisms() []string { return []string{sasl.Plain} }

func (c *relayConnection) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if password != "password" {
			return smtp.ErrAuthFailed
		}
		c.message.username = username
		return nil
	}), nil
}

func (c *relayConnection) Mail(sender string, _ *smtp.MailOptions) error {
	c.message.sender = sender
	return nil
}

func (c *relayConnection) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	c.message.recipient = recipient
	if c.relay.checkRecipient != nil {
		return c.relay.checkRecipient(recipient)
	}
	return nil
}

func (c *relayConnection) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	c.message.content = string(content)
	c.relay.messages <- c.message
	return err
}

func (c *relayConnection) Reset() {}

func (c *relayConnection) Logout() error { return nil }
