// Package mailcatcher is an SMTP server that keeps messages in memory and delivers none.
package mailcatcher

import (
	"io"
	"net"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/emersion/go-message/mail"
	"github.com/emersion/go-smtp"
)

// Message is a received plain-text mail.
type Message struct {
	Recipient  string    `json:"recipient"`
	Subject    string    `json:"subject"`
	Body       string    `json:"body"`
	ReceivedAt time.Time `json:"receivedAt"`
}

// Catcher holds the received messages. Its zero value is ready to use.
type Catcher struct {
	mutex    sync.Mutex
	messages []Message
}

// ServeInBackground accepts mail until listener is closed.
func (c *Catcher) ServeInBackground(listener net.Listener) {
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{catcher: c}, nil
	}))
	go server.Serve(listener) //nolint:errcheck // Serve returns only when the listener is closed.
}

// ListMessages returns the messages for recipient, or all when it is empty, newest first.
func (c *Catcher) ListMessages(recipient string) []Message {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	messages := []Message{}
	for _, message := range slices.Backward(c.messages) {
		if recipient == "" || strings.EqualFold(message.Recipient, recipient) {
			messages = append(messages, message)
		}
	}
	return messages
}

func (c *Catcher) addMessage(message Message) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.messages = append(c.messages, message)
}

type session struct {
	catcher    *Catcher
	recipients []string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               { s.recipients = nil }
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(content io.Reader) error {
	subject, body, err := parseMessage(content)
	if err != nil {
		return err
	}
	for _, recipient := range s.recipients {
		s.catcher.addMessage(Message{Recipient: recipient, Subject: subject, Body: body, ReceivedAt: time.Now()})
	}
	return nil
}

func parseMessage(content io.Reader) (subject, body string, err error) {
	reader, err := mail.CreateReader(content)
	if err != nil {
		return "", "", err
	}
	if subject, err = reader.Header.Subject(); err != nil {
		return "", "", err
	}
	part, err := reader.NextPart()
	if err != nil {
		return "", "", err
	}
	text, err := io.ReadAll(part.Body)
	return subject, strings.TrimSpace(strings.ReplaceAll(string(text), "\r\n", "\n")), err
}
