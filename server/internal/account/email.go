package account

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"regexp"
	"strings"

	"github.com/go-playground/validator/v10"
	"golang.org/x/text/unicode/norm"

	"rimeline/server/internal/apperror"
)

// emailRules excludes quoted local parts, which can contain line breaks and give one mailbox many spellings.
const emailRules = `email,excludes=",endsnotwith=.`

var emailValidator = validator.New()

// invisibleCharacterPattern matches the direction marks and zero-width spaces that copied text often contains.
var invisibleCharacterPattern = regexp.MustCompile(`\p{Cf}`)

// normalizeEmail returns the visible text of rawEmail trimmed, in lower case and in NFC, or an invalid-input error.
func normalizeEmail(rawEmail string) (string, error) {
	visibleText := invisibleCharacterPattern.ReplaceAllString(rawEmail, "")
	email := norm.NFC.String(strings.ToLower(strings.TrimSpace(visibleText)))
	if err := emailValidator.Var(email, emailRules); err != nil {
		return "", apperror.NewInvalidInput(map[string]string{"email": "Must be an e-mail address."})
	}
	return email, nil
}

// hashEmail identifies an address in codes and quotas, so that only the addresses of accounts are stored.
func (s *Service) hashEmail(email string) string {
	return s.computeKeyedHash("email " + email)
}

func (s *Service) hashCode(email, code string) string {
	return s.computeKeyedHash("code " + email + " " + code)
}

func (s *Service) computeKeyedHash(message string) string {
	mac := hmac.New(sha256.New, s.secret)
	mac.Write([]byte(message))
	return hex.EncodeToString(mac.Sum(nil))
}
