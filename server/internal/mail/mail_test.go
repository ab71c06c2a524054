package mail

import (
	"context"
	"net"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"rimeline/server/internal/mail/mailtest"
)

func newTestSender(t *testing.T, smtpURL string) *Sender {
	t.Helper()
	sender, err := NewSender(smtpURL, "Rimeline <no-reply@rimeline.test>")
	require.NoError(t, err)
	return sender
}

func sendTestCode(ctx context.Context, sender *Sender) error {
	return sender.SendCode(ctx, "kari@example.test", "004217", 10*time.Minute)
}

func TestMessageHasTheUnbrokenCodeAsTextAndHTML(t *testing.T) {
	t.Parallel()
	server := mailtest.Start(t)

	require.NoError(t, sendTestCode(t.Context(), newTestSender(t, server.URL)))

	data := server.GetMessages()[0].Data
	message, err := gomail.EMLToMsgFromString(data)
	require.NoError(t, err)
	var contentTypes []gomail.ContentType
	for _, part := range message.GetParts() {
		contentTypes = append(contentTypes, part.GetContentType())
	}
	assert.Equal(t, []gomail.ContentType{gomail.TypeTextPlain, gomail.TypeTextHTML}, contentTypes)
	assert.Equal(t, 3, strings.Count(data, "004217"), "expected the code in the subject and in both encoded parts")
}

func TestURLCredentialsAreDecodedAndSent(t *testing.T) {
	t.Parallel()
	server := mailtest.Start(t)
	sender := newTestSender(t, strings.Replace(server.URL, "//", "//mailer:p%40ss@", 1))

	require.NoError(t, sendTestCode(t.Context(), sender))

	assert.Equal(t, "mailer:p@ss", server.GetMessages()[0].Credentials)
}

func TestRemoteHostMustOfferSTARTTLS(t *testing.T) {
	t.Parallel()
	server := mailtest.Start(t)
	sender := newTestSender(t, "smtp://mail.example.test")
	sender.dial = func(ctx context.Context, network, _ string) (net.Conn, error) {
		return new(net.Dialer).DialContext(ctx, network, strings.TrimPrefix(server.URL, "smtp://"))
	}

	require.ErrorContains(t, sendTestCode(t.Context(), sender), "STARTTLS")
	assert.Empty(t, server.GetMessages())
}

func TestSMTPSRefusesAPlaintextServer(t *testing.T) {
	t.Parallel()
	server := mailtest.Start(t)
	sender := newTestSender(t, strings.Replace(server.URL, "smtp:", "smtps:", 1))

	require.ErrorContains(t, sendTestCode(t.Context(), sender), "TLS handshake")
	assert.Empty(t, server.GetMessages())
}
