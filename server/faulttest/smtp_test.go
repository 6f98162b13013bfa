package faulttest

import (
	"fmt"
	"net"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/dev/mailcatcher"
	"rostra/internal/apitest"
	"rostra/internal/database/databasetest"
)

// mailServer is a mail catcher that closes each connection while it is down.
type mailServer struct {
	net.Listener
	catcher      mailcatcher.Catcher
	isDown       atomic.Bool
	refusedCount atomic.Int64
}

func startMailServer(t *testing.T) *mailServer {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	server := &mailServer{Listener: listener}
	server.catcher.ServeInBackground(server)
	return server
}

func (s *mailServer) Accept() (net.Conn, error) {
	for {
		conn, err := s.Listener.Accept()
		if err != nil || !s.isDown.Load() {
			return conn, err
		}
		_ = conn.Close()
		s.refusedCount.Add(1)
	}
}

func (s *mailServer) formatPortSetting() string {
	return fmt.Sprint("SMTP_PORT=", s.Addr().(*net.TCPAddr).Port)
}

func TestAnInvitationArrivesAfterAnSMTPOutage(t *testing.T) {
	t.Parallel()
	const email = "zoe@example.com"
	databaseURL := databasetest.Create(t)
	college := seedCollege(t, databaseURL)
	smtp := startMailServer(t)
	smtp.isDown.Store(true)
	hr := signIn(t, startProcess(t, databaseURL, smtp.formatPortSetting()).waitForAPI(), college.HR)

	hr.createRecord(t, "/staff", apitest.Object{"name": "Zoë Núñez", "email": email, "role": "faculty"})
	require.Eventually(t, func() bool { return smtp.refusedCount.Load() >= 2 }, waitTimeout, pollInterval)
	smtp.isDown.Store(false)

	require.Eventually(t, func() bool { return len(smtp.catcher.ListMessages(email)) == 1 }, waitTimeout, pollInterval)
	assert.Contains(t, smtp.catcher.ListMessages(email)[0].Body, "https://rostra.example/set-password?token=")
}
