package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/internal/config"
)

func buildEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL": "postgres://rostra@127.0.0.1/rostra",
		"PUBLIC_URL":   "https://rostra.example",
		"JWT_SECRET":   "0123456789abcdef0123456789abcdef",
		"SMTP_HOST":    "mail.example",
		"SMTP_FROM":    "Rostra <rostra@example.com>",
	}
}

func loadWith(name, value string) (config.Config, error) {
	environment := buildEnvironment()
	environment[name] = value
	return config.Load(environment)
}

func TestOptionalSettingsHaveDefaults(t *testing.T) {
	settings, err := config.Load(buildEnvironment())
	require.NoError(t, err)

	assert.Equal(t, ":8080", settings.HTTPAddr)
	assert.Empty(t, settings.MetricsAddr)
	assert.Empty(t, settings.TrustedProxies)
	assert.True(t, settings.SignUpOpen)
	assert.Equal(t, "starttls", settings.SMTP.TLS)
	assert.Equal(t, 587, settings.SMTP.Port)
}

func TestEveryMissingSettingIsNamedAtOnce(t *testing.T) {
	_, err := config.Load(map[string]string{})

	for name := range buildEnvironment() {
		assert.ErrorContains(t, err, name)
	}
}

func TestABadSettingIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"HTTP_ADDR":       "8080",
		"METRICS_ADDR":    "metrics",
		"PUBLIC_URL":      "rostra.example",
		"JWT_SECRET":      "too short",
		"TRUSTED_PROXIES": "127.0.0.1,proxy",
		"SIGN_UP_OPEN":    "perhaps",
		"SMTP_PORT":       "70000",
		"SMTP_TLS":        "ssl",
		"SMTP_FROM":       "Rostra",
	} {
		_, err := loadWith(name, value)
		assert.ErrorContains(t, err, name)
	}
}

func TestAnErrorDoesNotRevealTheSecret(t *testing.T) {
	_, err := loadWith("JWT_SECRET", "a short secret")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "a short secret")
}

func TestPublicURLLosesItsTrailingSlash(t *testing.T) {
	settings, err := loadWith("PUBLIC_URL", "https://rostra.example/")

	require.NoError(t, err)
	assert.Equal(t, "https://rostra.example", settings.PublicURL)
}
