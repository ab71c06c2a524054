// Package mail sends sign-in codes over SMTP.
package mail

import (
	"cmp"
	"context"
	"crypto/tls"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"net"
	"net/url"
	"slices"
	"strconv"
	"strings"
	texttemplate "text/template"
	"time"

	gomail "github.com/wneessen/go-mail"

	"rimeline/server/internal/account"
)

// sendTimeout bounds the whole SMTP exchange.
const sendTimeout = 6 * time.Second

var defaultPortByScheme = map[string]string{"smtp": "587", "smtps": "465"}

// noMailboxStatusCodes are the enhanced status codes for an unknown mailbox, an unknown domain, invalid
// syntax and a domain that accepts no mail. Status 550 alone can also mean that the relay refuses this sender.
var noMailboxStatusCodes = []string{"5.1.1", "5.1.2", "5.1.3", "5.1.10"}

//go:embed code.txt code.html
var templateFiles embed.FS

var (
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "code.txt"))
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "code.html"))
)

type templateData struct {
	Code            string
	LifetimeMinutes float64
}

// Sender sends each message over a new SMTP connection.
type Sender struct {
	host    string
	from    string
	options []gomail.Option
	dial    gomail.DialContextFunc
}

// NewSender returns a Sender for an smtp:// or smtps:// URL. With smtp://, STARTTLS is mandatory unless
// the host is loopback.
func NewSender(smtpURL, from string) (*Sender, error) {
	parsed, err := url.Parse(smtpURL)
	if err != nil {
		// The parser's error quotes the URL with its password.
		return nil, errors.New("invalid SMTP URL")
	}
	port, err := strconv.ParseUint(cmp.Or(parsed.Port(), defaultPortByScheme[parsed.Scheme]), 10, 16)
	if err != nil {
		return nil, fmt.Errorf("invalid SMTP port: %w", err)
	}

	sender := &Sender{host: parsed.Hostname(), from: from, dial: new(net.Dialer).DialContext}
	// Without RSET, nothing can fail after the server has accepted the message.
	sender.options = []gomail.Option{gomail.WithPort(int(port)), gomail.WithoutNoop(), gomail.WithoutRset()}
	switch {
	case parsed.Scheme == "smtps":
		sender.dial = new(tls.Dialer).DialContext
		sender.options = append(sender.options, gomail.WithSSL())
	case isLoopback(sender.host):
		sender.options = append(sender.options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		sender.options = append(sender.options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if parsed.User != nil {
		password, _ := parsed.User.Password()
		sender.options = append(sender.options,
			gomail.WithOpportunisticSMTPAuth(gomail.SMTPAuthPlain, gomail.SMTPAuthLogin),
			gomail.WithUsername(parsed.User.Username()),
			gomail.WithPassword(password),
		)
	}
	return sender, nil
}

// SendCode sends code to email as text and HTML. Its errors contain neither.
func (s *Sender) SendCode(ctx context.Context, email, code string, lifetime time.Duration) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := message.To(email); err != nil {
		return errors.New("compose message: invalid recipient")
	}
	message.Subject(code + " is your Rimeline sign-in code")
	data := templateData{Code: code, LifetimeMinutes: lifetime.Minutes()}
	if err := errors.Join(
		message.From(s.from),
		message.SetBodyTextTemplate(textTemplate, data),
		message.AddAlternativeHTMLTemplate(htmlTemplate, data),
	); err != nil {
		return fmt.Errorf("compose message: %w", err)
	}

	err := s.sendMessage(ctx, message)
	if sendErr, ok := errors.AsType[*gomail.SendError](err); ok {
		if sendErr.Reason == gomail.ErrSMTPRcptTo && slices.Contains(noMailboxStatusCodes, sendErr.EnhancedStatusCode()) {
			return account.ErrNoMailbox
		}
		// The error's text and the server's reply both quote the recipient.
		return fmt.Errorf("%s: failed with SMTP status %d %s", sendErr.Reason, sendErr.ErrorCode(), sendErr.EnhancedStatusCode())
	}
	return err
}

func (s *Sender) sendMessage(ctx context.Context, message *gomail.Msg) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	// go-mail applies its context to dialing only. Closing the connection also interrupts the later commands.
	dialOption := gomail.WithDialContextFunc(func(dialCtx context.Context, network, address string) (net.Conn, error) {
		conn, err := s.dial(dialCtx, network, address)
		if err == nil {
			context.AfterFunc(ctx, func() { _ = conn.Close() })
		}
		return conn, err
	})
	client, err := gomail.NewClient(s.host, append([]gomail.Option{dialOption}, s.options...)...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	if err := client.DialWithContext(ctx); err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	defer client.Close()
	return client.Send(message)
}

func isLoopback(host string) bool {
	return strings.EqualFold(host, "localhost") || net.ParseIP(host).IsLoopback()
}
