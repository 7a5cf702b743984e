// Package mail sends sign-in codes through an SMTP relay.
package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"regexp"

	gomail "github.com/wneessen/go-mail"

	"regulars/server/internal/config"
)

var addressPattern = regexp.MustCompile(`\S+@\S+`)

// SMTPMailer opens one connection for each message. It is safe for concurrent use.
type SMTPMailer struct {
	settings  config.SMTP
	tlsConfig *tls.Config
}

// NewSMTPMailer returns a mailer for the relay in settings. It does not connect.
func NewSMTPMailer(settings config.SMTP) *SMTPMailer {
	return &SMTPMailer{
		settings:  settings,
		tlsConfig: &tls.Config{ServerName: settings.Host, MinVersion: tls.VersionTLS12},
	}
}

// SendCode emails code to email. Its errors contain no email address, so they can be logged.
func (m *SMTPMailer) SendCode(ctx context.Context, email, code string) error {
	message, err := buildCodeMessage(m.settings.From, email, code)
	if err == nil {
		err = m.sendMessage(ctx, message)
	}
	if err != nil {
		// Both go-mail and SMTP servers quote the recipient in their errors.
		return errors.Join(ctx.Err(), errors.New(addressPattern.ReplaceAllString(err.Error(), "[redacted]")))
	}
	return nil
}

func (m *SMTPMailer) sendMessage(ctx context.Context, message *gomail.Msg) error {
	ctx, closeConnection := context.WithCancel(ctx)
	defer closeConnection()

	client, err := gomail.NewClient(m.settings.Host,
		gomail.WithPort(int(m.settings.Port)),
		gomail.WithTLSConfig(m.tlsConfig),
		gomail.WithTLSPolicy(m.selectStartTLSPolicy()),
		gomail.WithSMTPAuth(m.selectAuthType()),
		gomail.WithUsername(m.settings.Username),
		gomail.WithPassword(m.settings.Password),
		// go-mail applies a context to the dial only; this connection stays bound to ctx.
		gomail.WithDialContextFunc(func(_ context.Context, network, address string) (net.Conn, error) {
			return m.dialRelay(ctx, network, address)
		}),
	)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	// A failed QUIT is not a failed send: the recipient gets the code.
	if err := client.DialAndSendWithContext(ctx, message); err != nil && !message.IsDelivered() {
		return err
	}
	return nil
}

// dialRelay returns a connection that is closed when ctx is done.
func (m *SMTPMailer) dialRelay(ctx context.Context, network, address string) (net.Conn, error) {
	var dialer net.Dialer
	connection, err := dialer.DialContext(ctx, network, address)
	if err != nil {
		return nil, err
	}
	context.AfterFunc(ctx, func() {
		_ = connection.Close() // Fails only if go-mail has already closed it.
	})
	if m.settings.TLSMode == config.TLSModeImplicit {
		return tls.Client(connection, m.tlsConfig), nil
	}
	return connection, nil
}

func (m *SMTPMailer) selectStartTLSPolicy() gomail.TLSPolicy {
	if m.settings.TLSMode == config.TLSModeStartTLS {
		return gomail.TLSMandatory
	}
	return gomail.NoTLS
}

func (m *SMTPMailer) selectAuthType() gomail.SMTPAuthType {
	switch {
	case m.settings.Username == "":
		return gomail.SMTPAuthNoAuth
	case m.settings.TLSMode == config.TLSModeImplicit:
		// Auto-discovery treats a custom dialer's connection as unencrypted, and would exclude PLAIN.
		return gomail.SMTPAuthPlain
	default:
		return gomail.SMTPAuthAutoDiscover
	}
}
