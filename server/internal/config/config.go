// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Config holds every setting. An optional setting is empty when unset.
type Config struct {
	HTTPAddress    string   `env:"HTTP_ADDRESS,notEmpty"`
	PublicURL      string   `env:"PUBLIC_URL,notEmpty"`
	DataDirectory  string   `env:"DATA_DIRECTORY,notEmpty"`
	JWTSecret      string   `env:"JWT_SECRET,notEmpty"`
	SMTPURL        string   `env:"SMTP_URL,notEmpty"`
	MailFrom       string   `env:"MAIL_FROM,notEmpty"`
	TLSCertFile    string   `env:"TLS_CERT_FILE"`
	TLSKeyFile     string   `env:"TLS_KEY_FILE"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	AdminToken     string   `env:"ADMIN_TOKEN"`
	SupportEmail   string   `env:"SUPPORT_EMAIL"`
	SMSGatewayURL  string   `env:"SMS_GATEWAY_URL"`
	GeocoderURL    string   `env:"GEOCODER_URL"`
}

// Load parses environment, given as KEY=value strings, and reports all invalid settings at once.
// Messages omit the values of settings that can hold credentials.
func Load(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	for index, proxy := range config.TrustedProxies {
		config.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	return config, errors.Join(
		config.validateListener(),
		validateProxies(config.TrustedProxies),
		validateSecret("JWT_SECRET", config.JWTSecret),
		validateSecret("ADMIN_TOKEN", config.AdminToken),
		validateSMTPURL(config.SMTPURL),
		validateEmail("MAIL_FROM", config.MailFrom),
		validateEmail("SUPPORT_EMAIL", config.SupportEmail),
		validateHTTPURL("PUBLIC_URL", config.PublicURL),
		validateHTTPURL("SMS_GATEWAY_URL", config.SMSGatewayURL),
		validateHTTPURL("GEOCODER_URL", config.GeocoderURL),
	)
}

// LoadDataDirectory returns DATA_DIRECTORY, for the commands that need no other setting.
func LoadDataDirectory(environment []string) (string, error) {
	dataDirectory := env.ToMap(environment)["DATA_DIRECTORY"]
	if dataDirectory == "" {
		return "", errors.New("DATA_DIRECTORY is required")
	}
	return dataDirectory, nil
}

// IsLoopback reports whether host, a name or an IP address without a port, is this machine.
func IsLoopback(host string) bool {
	return host == "localhost" || net.ParseIP(host).IsLoopback()
}

func (c Config) validateListener() error {
	host, _, err := net.SplitHostPort(c.HTTPAddress)
	if err != nil {
		return fmt.Errorf("HTTP_ADDRESS %q must be host:port", c.HTTPAddress)
	}
	if (c.TLSCertFile == "") != (c.TLSKeyFile == "") {
		return errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together")
	}
	if c.TLSCertFile == "" && len(c.TrustedProxies) == 0 && !IsLoopback(host) {
		return fmt.Errorf("HTTP_ADDRESS %q is not loopback, so TLS_CERT_FILE or TRUSTED_PROXIES is required", c.HTTPAddress)
	}
	return nil
}

func validateProxies(proxies []string) error {
	for _, proxy := range proxies {
		if _, err := netip.ParsePrefix(proxy); err != nil && net.ParseIP(proxy) == nil {
			return fmt.Errorf("TRUSTED_PROXIES item %q must be an IP address or a CIDR range", proxy)
		}
	}
	return nil
}

func validateSecret(name, value string) error {
	if value != "" && len(value) < minSecretLength {
		return fmt.Errorf("%s must have at least %d characters", name, minSecretLength)
	}
	return nil
}

func validateSMTPURL(value string) error {
	parsed, err := url.Parse(value)
	if err != nil || (parsed.Scheme != "smtp" && parsed.Scheme != "smtps") || parsed.Hostname() == "" {
		return errors.New("SMTP_URL must be smtp://[user:password@]host[:port] or smtps://[user:password@]host[:port]")
	}
	return nil
}

func validateEmail(name, value string) error {
	if _, err := mail.ParseAddress(value); value != "" && err != nil {
		return fmt.Errorf("%s %q must be an email address", name, value)
	}
	return nil
}

func validateHTTPURL(name, value string) error {
	if value == "" {
		return nil
	}
	parsed, err := url.Parse(value)
	if err != nil || parsed.Hostname() == "" {
		return fmt.Errorf("%s must be an absolute URL", name)
	}
	if parsed.Scheme == "https" || (parsed.Scheme == "http" && IsLoopback(parsed.Hostname())) {
		return nil
	}
	return fmt.Errorf("%s must use https, or http on loopback", name)
}
