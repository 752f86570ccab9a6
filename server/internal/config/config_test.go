package config

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const secret = "a-secret-of-at-least-32-characters"

var requiredSettings = []string{
	"HTTP_ADDRESS=127.0.0.1:8080", "PUBLIC_URL=https://api.example.com/", "DATA_DIRECTORY=/var/lib/aplomb",
	"JWT_SECRET=" + secret, "SMTP_URL=smtps://user:password@mail.example.com", "MAIL_FROM=Aplomb <no-reply@example.com>",
}

func loadWith(overrides ...string) (Config, error) {
	return Load(slices.Concat(requiredSettings, overrides))
}

func TestPublicURLLosesTrailingSlash(t *testing.T) {
	t.Parallel()
	settings, err := loadWith()

	require.NoError(t, err)
	assert.Equal(t, "https://api.example.com", settings.PublicURL)
}

func TestEveryMissingSettingIsNamed(t *testing.T) {
	t.Parallel()
	_, err := Load([]string{"UNRELATED=1"})

	for _, setting := range requiredSettings {
		name, _, _ := strings.Cut(setting, "=")
		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidSettingIsNamed(t *testing.T) {
	t.Parallel()
	for _, setting := range []string{
		"HTTP_ADDRESS=8080", "HTTP_ADDRESS=:8080", "HTTP_ADDRESS=0.0.0.0:8080", "PUBLIC_URL=http://api.example.com", "JWT_SECRET=short",
		"ADMIN_TOKEN=short", "SMTP_URL=mail.example.com", "MAIL_FROM=Aplomb", "SUPPORT_EMAIL=support", "TLS_KEY_FILE=key.pem",
		"TRUSTED_PROXIES=proxy.example.com", "SMS_GATEWAY_URL=http://sms.example.com", "GEOCODER_URL=photon",
	} {
		name, _, _ := strings.Cut(setting, "=")

		_, err := loadWith(setting)

		assert.ErrorContains(t, err, name, setting)
	}
}

func TestPublicListenerIsAcceptedWithTLSOrProxy(t *testing.T) {
	t.Parallel()
	for _, protection := range [][]string{{"TLS_CERT_FILE=cert.pem", "TLS_KEY_FILE=key.pem"}, {"TRUSTED_PROXIES=10.0.0.0/8, 192.0.2.1"}} {
		_, err := loadWith(append(protection, "HTTP_ADDRESS=:8080")...)

		assert.NoError(t, err)
	}
}

func TestErrorOmitsCredentials(t *testing.T) {
	t.Parallel()
	_, err := loadWith("SMTP_URL=imap://user:hidden@mail.example.com", "JWT_SECRET=hidden", "SMS_GATEWAY_URL=http://user:hidden@sms.example.com")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hidden")
}
