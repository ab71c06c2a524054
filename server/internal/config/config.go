// Package config parses and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/netip"
	"net/url"
	"reflect"
	"slices"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Config holds the server's settings. It contains secrets and must not be logged.
type Config struct {
	DatabaseURL        string        `env:"DATABASE_URL,notEmpty"`
	RedisURL           string        `env:"REDIS_URL,notEmpty"`
	JWTSecret          string        `env:"JWT_SECRET,notEmpty"`
	SMTPURL            string        `env:"SMTP_URL,notEmpty"`
	MailFrom           string        `env:"MAIL_FROM,notEmpty"`
	HTTPAddr           string        `env:"HTTP_ADDR" envDefault:":8080"`
	OpenMeteoURL       string        `env:"OPEN_METEO_URL" envDefault:"https://api.open-meteo.com"`
	OpenMeteoAPIKey    string        `env:"OPEN_METEO_API_KEY"`
	ForecastSourceName string        `env:"FORECAST_SOURCE_NAME" envDefault:"Open-Meteo"`
	ForecastCacheTTL   time.Duration `env:"FORECAST_CACHE_TTL" envDefault:"30m"`
	RateLimitPerMinute int           `env:"RATE_LIMIT_PER_MINUTE" envDefault:"300"`
	TrustedProxies     []string      `env:"TRUSTED_PROXIES"`
	CORSOrigins        []string      `env:"CORS_ORIGINS"`
}

// Parse builds a Config from environment variables. Its errors name the variable and never quote a secret.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if parseErr, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[Config]().FieldByName(parseErr.Name)
		return Config{}, fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), parseErr.Err)
	}
	if err != nil {
		return Config{}, err
	}
	config.TrustedProxies = trimItems(config.TrustedProxies)
	config.CORSOrigins = trimItems(config.CORSOrigins)
	return config, config.validate()
}

func (c Config) validate() error {
	var errs []error
	check := func(isValid bool, format string, args ...any) {
		if !isValid {
			errs = append(errs, fmt.Errorf(format, args...))
		}
	}
	_, mailFromErr := mail.ParseAddress(c.MailFrom)

	check(len(c.JWTSecret) >= minJWTSecretBytes, "JWT_SECRET must have at least %d bytes", minJWTSecretBytes)
	check(isURL(c.RedisURL, "redis", "rediss"), "REDIS_URL must be a redis:// or rediss:// URL")
	check(isURL(c.SMTPURL, "smtp", "smtps"), "SMTP_URL must be an smtp:// or smtps:// URL")
	check(mailFromErr == nil, "MAIL_FROM must be an e-mail address, got %q", c.MailFrom)
	check(isOrigin(c.OpenMeteoURL), "OPEN_METEO_URL must be an http:// or https:// origin without a path")
	check(c.OpenMeteoAPIKey == "" || !strings.Contains(c.OpenMeteoURL, "//api.open-meteo.com"),
		"OPEN_METEO_API_KEY requires OPEN_METEO_URL=https://customer-api.open-meteo.com")
	check(c.ForecastCacheTTL > 0, "FORECAST_CACHE_TTL must be positive, got %s", c.ForecastCacheTTL)
	check(c.RateLimitPerMinute > 0, "RATE_LIMIT_PER_MINUTE must be positive, got %d", c.RateLimitPerMinute)
	for _, proxy := range c.TrustedProxies {
		check(isAddressOrPrefix(proxy), "TRUSTED_PROXIES must list IP addresses or CIDR ranges, got %q", proxy)
	}
	for _, origin := range c.CORSOrigins {
		check(origin == "*" || isOrigin(origin), "CORS_ORIGINS must list origins without a path, got %q", origin)
	}
	return errors.Join(errs...)
}

func trimItems(items []string) []string {
	return strings.Fields(strings.Join(items, " "))
}

func isURL(rawURL string, schemes ...string) bool {
	parsed, err := url.Parse(rawURL)
	return err == nil && parsed.Hostname() != "" && slices.Contains(schemes, parsed.Scheme)
}

func isOrigin(rawURL string) bool {
	_, authority, _ := strings.Cut(strings.TrimSuffix(rawURL, "/"), "://")
	return isURL(rawURL, "http", "https") && !strings.ContainsAny(authority, "/?#@")
}

func isAddressOrPrefix(value string) bool {
	_, addressErr := netip.ParseAddr(value)
	_, prefixErr := netip.ParsePrefix(value)
	return addressErr == nil || prefixErr == nil
}
