package apitest

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rimeline/server/internal/httpapi/oapi"
	"rimeline/server/internal/mail/mailtest"
)

// Fields is a JSON object.
type Fields = map[string]any

// AccountServer is a Server on which users can sign in.
type AccountServer struct {
	*Server
	Mail *mailtest.Server
}

// StartWithMail is like Start, with a working SMTP server.
func StartWithMail(tb testing.TB, options ...Option) AccountServer {
	tb.Helper()
	mailServer := mailtest.Start(tb)
	useMailServer := func(server *Server) { server.Config.SMTPURL = mailServer.URL }
	return AccountServer{Server: Start(tb, append([]Option{useMailServer}, options...)...), Mail: mailServer}
}

// ReceiveCode requests a code for the lower-case address email and returns it.
func (s AccountServer) ReceiveCode(tb testing.TB, email string) string {
	tb.Helper()
	require.Equal(tb, http.StatusAccepted, s.RequestCode(tb, email).Status)
	return s.Mail.GetLatestCode(tb, email)
}

// SignIn signs the lower-case address email in by code.
func (s AccountServer) SignIn(tb testing.TB, email string) oapi.Session {
	tb.Helper()
	return Decode[oapi.Session](tb, s.VerifyCode(tb, email, s.ReceiveCode(tb, email)), http.StatusOK)
}

// CreateUser creates an account and returns its token.
func (s AccountServer) CreateUser(tb testing.TB) string {
	tb.Helper()
	return s.SignIn(tb, uuid.NewString()+"@example.test").Token
}

// RequestCode sends POST /auth/code.
func (s *Server) RequestCode(tb testing.TB, email string) Response {
	tb.Helper()
	return s.Send(tb, Request{Method: http.MethodPost, Path: "/auth/code", Body: Fields{"email": email}})
}

// VerifyCode sends POST /auth/verify.
func (s *Server) VerifyCode(tb testing.TB, email, code string) Response {
	tb.Helper()
	return s.Send(tb, Request{Method: http.MethodPost, Path: "/auth/verify", Body: Fields{"email": email, "code": code}})
}

// PostObservation sends POST /observations. overrides changes a new report of a wet road at 61° N, 10° E, made now.
func (s *Server) PostObservation(tb testing.TB, token string, overrides Fields) Response {
	tb.Helper()
	body := Fields{"id": uuid.New(), "lat": 61, "lon": 10, "observedAt": s.Clock.Now(), "surfaceState": "wet"}
	maps.Copy(body, overrides)
	return s.Send(tb, Request{Method: http.MethodPost, Path: "/observations", Token: token, Body: body})
}

// CreateObservation is like PostObservation, and requires status 201.
func (s *Server) CreateObservation(tb testing.TB, token string, overrides Fields) oapi.Observation {
	tb.Helper()
	return Decode[oapi.Observation](tb, s.PostObservation(tb, token, overrides), http.StatusCreated)
}

// PatchObservation sends PATCH /observations/{id}.
func (s *Server) PatchObservation(tb testing.TB, token string, id uuid.UUID, patch Fields) Response {
	tb.Helper()
	return s.Send(tb, Request{Method: http.MethodPatch, Path: "/observations/" + id.String(), Token: token, Body: patch})
}

// ListOwnObservations returns the first 500 results of GET /observations/mine.
func (s *Server) ListOwnObservations(tb testing.TB, token string) []oapi.Observation {
	tb.Helper()
	response := s.Send(tb, Request{Method: http.MethodGet, Path: "/observations/mine?limit=500", Token: token})
	return Decode[[]oapi.Observation](tb, response, http.StatusOK)
}

// Delete sends a DELETE request.
func (s *Server) Delete(tb testing.TB, token, path string) Response {
	tb.Helper()
	return s.Send(tb, Request{Method: http.MethodDelete, Path: path, Token: token})
}
