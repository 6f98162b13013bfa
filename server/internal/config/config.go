// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	netmail "net/mail"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"

	"rostra/internal/mail"
)

// Config holds every setting. Each env tag is the name of its variable.
type Config struct {
	DatabaseURL string `env:"DATABASE_URL" validate:"required"`
	HTTPAddr    string `env:"HTTP_ADDR"    envDefault:":8080" validate:"hostname_port|tcp_addr"`
	// MetricsAddr is empty when metrics are not served.
	MetricsAddr string `env:"METRICS_ADDR"    validate:"omitempty,hostname_port|tcp_addr"`
	PublicURL   string `env:"PUBLIC_URL"      validate:"required,http_url"`
	JWTSecret   string `env:"JWT_SECRET"      validate:"required,min=32"`
	// PreviousJWTSecret only decrypts authenticator secrets after a change of JWTSecret. It verifies no token.
	PreviousJWTSecret string   `env:"PREVIOUS_JWT_SECRET" validate:"omitempty,min=32"`
	TrustedProxies    []string `env:"TRUSTED_PROXIES" validate:"dive,cidr|ip"`
	SignUpOpen        bool     `env:"SIGN_UP_OPEN"    envDefault:"true"`
	SMTP              mail.SMTPSender
}

// Load parses environment, which maps variable names to values. An error names each bad setting.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if parseErr, ok := errors.AsType[env.ParseError](err); ok {
		return Config{}, fmt.Errorf("%s must be of type %s", findVariableName(parseErr.Name), parseErr.Type)
	}
	if err != nil {
		return Config{}, err
	}
	if violations, ok := errors.AsType[validator.ValidationErrors](validator.New().Struct(config)); ok {
		return Config{}, describeViolations(violations)
	}
	if _, err := netmail.ParseAddress(config.SMTP.From); err != nil {
		return Config{}, fmt.Errorf("SMTP_FROM is not a mail address: %w", err)
	}
	config.PublicURL = strings.TrimSuffix(config.PublicURL, "/")
	return config, nil
}

func describeViolations(violations validator.ValidationErrors) error {
	errs := make([]error, len(violations))
	for index, violation := range violations {
		fieldName, _, _ := strings.Cut(violation.StructField(), "[")
		rule := strings.TrimSpace(violation.Tag() + " " + violation.Param())
		errs[index] = fmt.Errorf("%s does not satisfy the rule %q", findVariableName(fieldName), rule)
	}
	return errors.Join(errs...)
}

func findVariableName(fieldName string) string {
	field, found := reflect.TypeFor[Config]().FieldByName(fieldName)
	if !found {
		field, _ = reflect.TypeFor[mail.SMTPSender]().FieldByName(fieldName)
	}
	return field.Tag.Get("env")
}
