package mail_test

import (
	"net"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/dev/mailcatcher"
	"rostra/internal/mail"
)

func startCatcher(t *testing.T) (*mailcatcher.Catcher, mail.SMTPSender) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	catcher := new(mailcatcher.Catcher)
	catcher.ServeInBackground(listener)
	return catcher, mail.SMTPSender{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "rostra@example.com", TLS: "none"}
}

func TestAccentsAndLongLinesArriveIntact(t *testing.T) {
	t.Parallel()
	catcher, sender := startCatcher(t)
	message := mail.Message{
		Recipient: "zoe@example.com", Subject: "Welcome, Zoë",
		Body: "Hello Zoë Núñez,\nhttps://rostra.example/set-password?token=" + strings.Repeat("A", 100),
	}

	require.NoError(t, sender.Send(t.Context(), message))
	received := catcher.ListMessages(message.Recipient)
	require.Len(t, received, 1)
	assert.Equal(t, message.Subject, received[0].Subject)
	assert.Equal(t, message.Body, received[0].Body)
}

func TestALineBreakInTheSubjectStaysText(t *testing.T) {
	t.Parallel()
	catcher, sender := startCatcher(t)

	require.NoError(t, sender.Send(t.Context(), mail.Message{Recipient: "zoe@example.com", Subject: "Lakeside\r\n\r\nCollege", Body: "Hello"}))
	assert.Equal(t, "Hello", catcher.ListMessages("")[0].Body)
}

func TestStartTLSNeverFallsBackToPlainText(t *testing.T) {
	t.Parallel()
	catcher, sender := startCatcher(t)
	sender.TLS = "starttls"

	require.Error(t, sender.Send(t.Context(), mail.Message{Recipient: "zoe@example.com", Subject: "Welcome", Body: "Hello"}))
	assert.Empty(t, catcher.ListMessages(""))
}

func TestAnErrorDoesNotRevealTheRecipient(t *testing.T) {
	t.Parallel()
	_, sender := startCatcher(t)

	err := sender.Send(t.Context(), mail.Message{Recipient: "zoe at example"})
	require.Error(t, err)
	assert.NotContains(t, err.Error(), "zoe")
}
