// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/netip"
	"slices"

	"github.com/caarlos0/env/v11"
)

const minSecretBytes = 32

// TLSMode selects how the SMTP connection is encrypted.
type TLSMode string

// The values of SMTP_TLS.
const (
	TLSModeStartTLS TLSMode = "starttls"
	TLSModeImplicit TLSMode = "tls"
	TLSModeNone     TLSMode = "none"
)

// Config is the production server's configuration.
type Config struct {
	DatabaseURL    string         `env:"DATABASE_URL,notEmpty"`
	HTTPAddr       string         `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	JWTSecret      string         `env:"JWT_SECRET,notEmpty"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	SMTP           SMTP
}

// SMTP describes the relay that delivers sign-in codes.
type SMTP struct {
	Host     string  `env:"SMTP_HOST,notEmpty"`
	Port     uint16  `env:"SMTP_PORT,notEmpty"`
	From     string  `env:"SMTP_FROM,notEmpty"`
	TLSMode  TLSMode `env:"SMTP_TLS" envDefault:"starttls"`
	Username string  `env:"SMTP_USERNAME"`
	Password string  `env:"SMTP_PASSWORD"`
}

// Parse reads the configuration from environment, which has the format of os.Environ.
func Parse(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Config{}, err
	}
	return config, config.validate()
}

func (c Config) validate() error {
	var errs []error
	if len(c.JWTSecret) < minSecretBytes {
		errs = append(errs, fmt.Errorf("JWT_SECRET must have at least %d bytes, got %d", minSecretBytes, len(c.JWTSecret)))
	}
	if c.SMTP.Port == 0 {
		errs = append(errs, errors.New("SMTP_PORT must not be 0"))
	}
	if _, err := mail.ParseAddress(c.SMTP.From); err != nil {
		errs = append(errs, fmt.Errorf("SMTP_FROM must be an email address, got %q", c.SMTP.From))
	}
	if !slices.Contains([]TLSMode{TLSModeStartTLS, TLSModeImplicit, TLSModeNone}, c.SMTP.TLSMode) {
		errs = append(errs, fmt.Errorf("SMTP_TLS must be starttls, tls or none, got %q", c.SMTP.TLSMode))
	}
	if (c.SMTP.Username == "") != (c.SMTP.Password == "") {
		errs = append(errs, errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together"))
	}
	if c.SMTP.Password != "" && c.SMTP.TLSMode == TLSModeNone {
		errs = append(errs, errors.New("SMTP_PASSWORD requires SMTP_TLS=starttls or SMTP_TLS=tls"))
	}
	return errors.Join(errs...)
}
