// Package mailtest runs an in-process SMTP server that records messages.
package mailtest

import (
	"errors"
	"io"
	"net"
	"regexp"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// The server rejects the addresses of these domains, with a reply that quotes the address.
const (
	// RejectedDomain is rejected by the server's policy.
	RejectedDomain = "rejected.test"
	// UnknownDomain has no mailboxes.
	UnknownDomain = "unknown.test"
)

var codePattern = regexp.MustCompile(`code is (\d{6})\b`)

// Message is one accepted message.
type Message struct {
	// Credentials is "username:password", or empty if the client did not authenticate.
	Credentials string
	Recipients  []string
	Data        string
}

// Server is a running SMTP server.
type Server struct {
	// URL is the server's smtp:// address.
	URL string

	mutex    sync.Mutex
	messages []Message
}

// Start starts a server on loopback and stops it when the test ends.
func Start(tb testing.TB) *Server {
	tb.Helper()
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	server := &Server{URL: "smtp://" + listener.Addr().String()}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server}, nil
	}))
	smtpServer.AllowInsecureAuth = true
	go func() { _ = smtpServer.Serve(listener) }()
	tb.Cleanup(func() { _ = errors.Join(smtpServer.Close(), listener.Close()) })
	return server
}

// GetMessages returns the accepted messages, oldest first.
func (s *Server) GetMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// GetLatestCode returns the sign-in code of the latest message to email.
func (s *Server) GetLatestCode(tb testing.TB, email string) string {
	tb.Helper()
	var match []string
	for _, message := range s.GetMessages() {
		if slices.Contains(message.Recipients, email) {
			match = codePattern.FindStringSubmatch(message.Data)
		}
	}
	require.NotNil(tb, match, "no code was sent to %s", email)
	return match[1]
}

// session implements smtp.AuthSession for a client that sends one message.
type session struct {
	server  *Server
	message Message
}

func (*session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.message.Credentials = username + ":" + password
		return nil
	}), nil
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if strings.HasSuffix(recipient, "@"+RejectedDomain) {
		return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 7, 1}, Message: "no relay to " + recipient}
	}
	if strings.HasSuffix(recipient, "@"+UnknownDomain) {
		return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "no mailbox " + recipient}
	}
	s.message.Recipients = append(s.message.Recipients, recipient)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	s.message.Data = string(data)
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, s.message)
	return nil
}

func (*session) Reset() {}

func (*session) Logout() error { return nil }
