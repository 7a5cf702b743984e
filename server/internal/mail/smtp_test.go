package mail

import (
	"context"
	"crypto/x509"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"regulars/server/internal/config"
)

const (
	testEmail = "o'brien+salon@example.com"
	testCode  = "042917"
)

func deliverTestMessage(t *testing.T) receivedMessage {
	server := &relay{tlsMode: config.TLSModeNone}
	require.NoError(t, startRelay(t, server).SendCode(t.Context(), testEmail, testCode))
	return <-server.messages
}

func TestEnvelopeHasTheSenderAndTheRecipient(t *testing.T) {
	message := deliverTestMessage(t)
	assert.Equal(t, "no-reply@example.com", message.sender)
	assert.Equal(t, testEmail, message.recipient)
}

func TestMessageHasTheCodeInItsSubjectTextAndHTML(t *testing.T) {
	message, err := gomail.EMLToMsgFromString(deliverTestMessage(t).content)
	require.NoError(t, err)
	contentByType := map[gomail.ContentType]string{}
	for _, part := range message.GetParts() {
		content, err := part.GetContent()
		require.NoError(t, err)
		contentByType[part.GetContentType()] = string(content)
	}

	assert.Equal(t, []string{"042917 is your Regulars sign-in code"}, message.GetGenHeader(gomail.HeaderSubject))
	assert.Contains(t, contentByType[gomail.TypeTextPlain], "Your Regulars sign-in code is 042917")
	assert.Contains(t, contentByType[gomail.TypeTextHTML], ">042917</p>")
}

func TestMailerAuthenticatesOverTLS(t *testing.T) {
	for _, tlsMode := range []config.TLSMode{config.TLSModeStartTLS, config.TLSModeImplicit} {
		t.Run(string(tlsMode), func(t *testing.T) {
			server := &relay{tlsMode: tlsMode}
			mailer := startRelay(t, server)
			mailer.settings.Username, mailer.settings.Password = "regulars", "password"

			require.NoError(t, mailer.SendCode(t.Context(), testEmail, testCode))

			message := <-server.messages
			assert.True(t, message.isEncrypted)
			assert.Equal(t, "regulars", message.username)
		})
	}
}

func TestMailerRejectsAnUntrustedCertificate(t *testing.T) {
	for _, tlsMode := range []config.TLSMode{config.TLSModeStartTLS, config.TLSModeImplicit} {
		t.Run(string(tlsMode), func(t *testing.T) {
			mailer := startRelay(t, &relay{tlsMode: tlsMode})
			mailer.tlsConfig.RootCAs = x509.NewCertPool()
			assert.ErrorContains(t, mailer.SendCode(t.Context(), testEmail, testCode), "unknown authority")
		})
	}
}

func TestStartTLSModeNeverFallsBackToPlaintext(t *testing.T) {
	mailer := startRelay(t, &relay{tlsMode: config.TLSModeNone})
	mailer.settings.TLSMode = config.TLSModeStartTLS
	assert.ErrorContains(t, mailer.SendCode(t.Context(), testEmail, testCode), "does not support STARTTLS")
}

func TestErrorOmitsTheRecipient(t *testing.T) {
	mailer := startRelay(t, &relay{tlsMode: config.TLSModeNone, checkRecipient: func(recipient string) error {
		return &smtp.SMTPError{Code: 550, Message: "<" + recipient + ">: mailbox unavailable"}
	}})
	err := mailer.SendCode(t.Context(), testEmail, testCode)
	require.ErrorContains(t, err, "mailbox unavailable")
	assert.NotContains(t, err.Error(), "brien")
}

func TestContextEndsASendToAnUnresponsiveRelay(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	mailer := startRelay(t, &relay{tlsMode: config.TLSModeNone, checkRecipient: func(string) error {
		cancel()
		<-t.Context().Done()
		return nil
	}})
	// go-mail's own 15 s timeout would report "i/o timeout" instead.
	assert.ErrorContains(t, mailer.SendCode(ctx, testEmail, testCode), "use of closed network connection")
}
