package httpapi

import (
	"context"

	"rimeline/server/internal/account"
	"rimeline/server/internal/httpapi/oapi"
	"rimeline/server/internal/live"
	"rimeline/server/internal/observation"
	"rimeline/server/internal/place"
	"rimeline/server/internal/ratelimit"
)

// AccountHandlers serves the operations on accounts, observations and saved places.
type AccountHandlers struct {
	Accounts     *account.Service
	Observations *observation.Service
	Places       *place.Service
	Hub          *live.Hub
	// CodeLimiter and PasswordLimiter bound the e-mails and the password hashing that one client can cause.
	CodeLimiter     *ratelimit.Limiter
	PasswordLimiter *ratelimit.Limiter
}

// RequestCode serves POST /auth/code.
func (h *AccountHandlers) RequestCode(ctx context.Context, request oapi.RequestCodeRequestObject) (oapi.RequestCodeResponseObject, error) {
	if err := h.CodeLimiter.Take(getClientKey(ctx)); err != nil {
		return nil, err
	}
	return oapi.RequestCode202Response{}, h.Accounts.RequestCode(ctx, request.Body.Email)
}

// VerifyCode serves POST /auth/verify.
func (h *AccountHandlers) VerifyCode(ctx context.Context, request oapi.VerifyCodeRequestObject) (oapi.VerifyCodeResponseObject, error) {
	signIn, err := h.Accounts.SignInWithCode(ctx, request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return oapi.VerifyCode200JSONResponse(toSessionBody(signIn)), nil
}

// SignInWithPassword serves POST /auth/password.
func (h *AccountHandlers) SignInWithPassword(
	ctx context.Context, request oapi.SignInWithPasswordRequestObject,
) (oapi.SignInWithPasswordResponseObject, error) {
	if err := h.PasswordLimiter.Take(getClientKey(ctx)); err != nil {
		return nil, err
	}
	signIn, err := h.Accounts.SignInWithPassword(ctx, request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return oapi.SignInWithPassword200JSONResponse(toSessionBody(signIn)), nil
}

// SetPassword serves PUT /account/password.
func (h *AccountHandlers) SetPassword(ctx context.Context, request oapi.SetPasswordRequestObject) (oapi.SetPasswordResponseObject, error) {
	if err := h.PasswordLimiter.Take(getClientKey(ctx)); err != nil {
		return nil, err
	}
	return oapi.SetPassword204Response{}, h.Accounts.SetPassword(ctx, getSession(ctx), request.Body.Password)
}

// DeleteSession serves DELETE /auth/session.
func (h *AccountHandlers) DeleteSession(ctx context.Context, _ oapi.DeleteSessionRequestObject) (oapi.DeleteSessionResponseObject, error) {
	return oapi.DeleteSession204Response{}, h.Accounts.SignOut(ctx, getSession(ctx).ID)
}

// DeleteAccount serves DELETE /account.
func (h *AccountHandlers) DeleteAccount(ctx context.Context, _ oapi.DeleteAccountRequestObject) (oapi.DeleteAccountResponseObject, error) {
	return oapi.DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, getCallerID(ctx))
}

func toSessionBody(signIn account.SignIn) oapi.Session {
	user := signIn.User
	return oapi.Session{Token: signIn.Token, User: oapi.User{Id: user.ID, Email: user.Email, HasPassword: user.PasswordHash != ""}}
}
