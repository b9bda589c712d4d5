package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/config"
)

func newEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":    "mysql://tramo@127.0.0.1:3306/tramo_production",
		"REDIS_URL":       "redis://127.0.0.1:6379",
		"PUBLIC_URL":      "https://tramo.example.com/",
		"JWT_SECRET":      strings.Repeat("j", 32),
		"LINK_SECRET":     strings.Repeat("l", 32),
		"FILES_DIRECTORY": "files",
		"SMTP_URL":        "smtp://127.0.0.1:25",
		"MAIL_FROM":       "no-reply@example.com",
	}
}

func TestRedisNamespaceDefaultsToTheDatabaseName(t *testing.T) {
	cfg, err := config.Load(newEnvironment())

	require.NoError(t, err)
	require.Equal(t, "tramo_production", cfg.RedisNamespace)
}

func TestPublicURLLosesItsTrailingSlash(t *testing.T) {
	cfg, err := config.Load(newEnvironment())

	require.NoError(t, err)
	require.Equal(t, "https://tramo.example.com", cfg.PublicURL)
}

func TestLoadNamesTheInvalidVariable(t *testing.T) {
	for _, testCase := range []struct{ name, value string }{
		{"JWT_SECRET", ""},
		{"JWT_SECRET", "short"},
		{"LINK_SECRET", "short"},
		{"PUBLIC_URL", "tramo.example.com"},
		{"DATABASE_URL", "postgres://127.0.0.1/tramo"},
		{"BCRYPT_COST", "3"},
	} {
		environment := newEnvironment()
		environment[testCase.name] = testCase.value

		_, err := config.Load(environment)

		require.ErrorContains(t, err, testCase.name)
	}
}

func TestErrorOmitsThePasswordOfAMalformedURL(t *testing.T) {
	environment := newEnvironment()
	environment["DATABASE_URL"] = "mysql://tramo:hunter2%zz@127.0.0.1/tramo"

	_, err := config.Load(environment)

	require.Error(t, err)
	require.NotContains(t, err.Error(), "hunter2")
}
