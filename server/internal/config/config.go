// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"
)

const minSecretBytes = 32

// Database holds the one setting that the maintenance commands need.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config holds the settings of the API and the worker. docs/operation.md describes them.
type Config struct {
	Database
	DatabaseMaxConnections int           `env:"DATABASE_MAX_CONNECTIONS" envDefault:"32"`
	RedisURL               string        `env:"REDIS_URL,notEmpty"`
	RedisNamespace         string        `env:"REDIS_NAMESPACE"`
	ListenAddress          string        `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress         string        `env:"METRICS_ADDRESS"`
	PublicURL              string        `env:"PUBLIC_URL,notEmpty"`
	JWTSecret              string        `env:"JWT_SECRET,notEmpty"`
	LinkSecret             string        `env:"LINK_SECRET,notEmpty"`
	FilesDirectory         string        `env:"FILES_DIRECTORY,notEmpty"`
	SMTPURL                string        `env:"SMTP_URL,notEmpty"`
	MailFrom               string        `env:"MAIL_FROM,notEmpty"`
	CORSAllowedOrigins     []string      `env:"CORS_ALLOWED_ORIGINS"`
	LogLevel               slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
	AccessTokenTTL         time.Duration `env:"ACCESS_TOKEN_TTL" envDefault:"15m"`
	BcryptCost             int           `env:"BCRYPT_COST" envDefault:"12"`
	TrustedProxyCount      int           `env:"TRUSTED_PROXY_COUNT" envDefault:"0"`
	AuthRequestsPerMinute  int           `env:"AUTH_REQUESTS_PER_MINUTE" envDefault:"120"`
}

// LoadDatabase reads DATABASE_URL from environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: environment})
}

// Load reads and validates every setting. PublicURL is returned without a trailing slash.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	databaseURL, err := ParseURL("DATABASE_URL", config.DatabaseURL, "mysql")
	if err != nil {
		return Config{}, err
	}
	if config.RedisNamespace == "" {
		config.RedisNamespace = strings.TrimPrefix(databaseURL.Path, "/")
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	return config, config.validate()
}

// ParseURL parses the value of the named variable, which must have a host and one of the schemes.
// The error omits the value, since it can hold a password.
func ParseURL(name, value string, schemes ...string) (*url.URL, error) {
	if parsed, err := url.Parse(value); err == nil && parsed.Hostname() != "" {
		for _, scheme := range schemes {
			if parsed.Scheme == scheme {
				return parsed, nil
			}
		}
	}
	return nil, fmt.Errorf("%s must be a URL with a host and the scheme %s", name, strings.Join(schemes, " or "))
}

func (c Config) validate() error {
	_, err := ParseURL("PUBLIC_URL", c.PublicURL, "https", "http")
	errs := []error{err}
	check := func(isValid bool, format string, args ...any) {
		if !isValid {
			errs = append(errs, fmt.Errorf(format, args...))
		}
	}
	check(len(c.JWTSecret) >= minSecretBytes, "JWT_SECRET must have at least %d bytes", minSecretBytes)
	check(len(c.LinkSecret) >= minSecretBytes, "LINK_SECRET must have at least %d bytes", minSecretBytes)
	check(c.BcryptCost >= bcrypt.MinCost && c.BcryptCost <= bcrypt.MaxCost,
		"BCRYPT_COST must be from %d to %d, got %d", bcrypt.MinCost, bcrypt.MaxCost, c.BcryptCost)
	check(c.AccessTokenTTL >= time.Second, "ACCESS_TOKEN_TTL must be at least 1s, got %s", c.AccessTokenTTL)
	check(c.DatabaseMaxConnections > 0, "DATABASE_MAX_CONNECTIONS must be positive, got %d", c.DatabaseMaxConnections)
	check(c.AuthRequestsPerMinute > 0, "AUTH_REQUESTS_PER_MINUTE must be positive, got %d", c.AuthRequestsPerMinute)
	check(c.TrustedProxyCount >= 0, "TRUSTED_PROXY_COUNT must not be negative, got %d", c.TrustedProxyCount)
	return errors.Join(errs...)
}
