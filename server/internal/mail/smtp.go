package mail

import (
	"context"
	"errors"
	"fmt"

	gomail "github.com/wneessen/go-mail"
)

// SMTPSender delivers messages through one SMTP server.
type SMTPSender struct {
	Host     string `env:"SMTP_HOST"     validate:"required"`
	Port     int    `env:"SMTP_PORT"     envDefault:"587"      validate:"min=1,max=65535"`
	From     string `env:"SMTP_FROM"     validate:"required"`
	TLS      string `env:"SMTP_TLS"      envDefault:"starttls" validate:"oneof=starttls tls none"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
}

// Send implements Sender. Its errors are logged, so they never contain the recipient.
func (s SMTPSender) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg()
	if err := outgoing.From(s.From); err != nil {
		return fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	if outgoing.To(message.Recipient) != nil {
		return errors.New("the recipient is not a valid address")
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)

	client, err := gomail.NewClient(s.Host, s.buildOptions()...)
	if err != nil {
		return fmt.Errorf("configure SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, outgoing)
	if refusal, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("%s: SMTP status %d", refusal.Reason, refusal.ErrorCode())
	}
	return err
}

func (s SMTPSender) buildOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(s.Port)}
	switch s.TLS {
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if s.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover), gomail.WithUsername(s.Username), gomail.WithPassword(s.Password))
	}
	return options
}
