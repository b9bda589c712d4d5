package httpapi

import (
	"context"
	"net/http"

	"golang.org/x/text/language"

	"tramo/server/internal/mail"
	"tramo/server/internal/model"
)

func (h *handler) RequestCode(ctx context.Context, request RequestCodeRequestObject) (RequestCodeResponseObject, error) {
	return RequestCode202Response{}, h.service.RequestCode(ctx, *request.Body)
}

func (h *handler) Register(ctx context.Context, request RegisterRequestObject) (RegisterResponseObject, error) {
	session, err := h.service.Register(ctx, *request.Body)
	return Register200JSONResponse(session), err
}

func (h *handler) Login(ctx context.Context, request LoginRequestObject) (LoginResponseObject, error) {
	session, err := h.service.Login(ctx, *request.Body)
	return Login200JSONResponse(session), err
}

func (h *handler) ExchangeLink(ctx context.Context, request ExchangeLinkRequestObject) (ExchangeLinkResponseObject, error) {
	session, err := h.service.ExchangeLink(ctx, *request.Body)
	return ExchangeLink200JSONResponse(session), err
}

func (h *handler) RefreshSession(ctx context.Context, request RefreshSessionRequestObject) (RefreshSessionResponseObject, error) {
	session, err := h.service.RefreshSession(ctx, request.Body.RefreshToken)
	return RefreshSession200JSONResponse(session), err
}

func (h *handler) Logout(ctx context.Context, request LogoutRequestObject) (LogoutResponseObject, error) {
	return Logout204Response{}, h.service.Logout(ctx, request.Body.RefreshToken)
}

func (h *handler) GetSignInPage(ctx context.Context, request GetSignInPageRequestObject) (GetSignInPageResponseObject, error) {
	return respondWith(ctx, func(w http.ResponseWriter, r *http.Request) {
		setPageHeaders(w)
		// A write error means that the client has gone.
		_ = mail.WriteSignInPage(w, matchLanguage(r), request.Params.Token, request.Params.Purpose)
	}), nil
}

func setPageHeaders(w http.ResponseWriter) {
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")
}

var languageMatcher = language.NewMatcher([]language.Tag{language.English, language.Spanish})

// matchLanguage picks the language of a page from the Accept-Language header.
func matchLanguage(r *http.Request) model.Language {
	_, index := language.MatchStrings(languageMatcher, r.Header.Get("Accept-Language"))
	return []model.Language{model.LanguageEn, model.LanguageEs}[index]
}
