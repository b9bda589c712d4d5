package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"mime/multipart"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"tramo/server/internal/model"
)

const requestIDHeader = "X-Request-Id"

// requestState is what the middleware and the handler of one request share.
type requestState struct {
	request     *http.Request
	actor       model.Actor
	problemCode model.ProblemCode
	// err is the cause of a 5xx response.
	err error
}

type requestStateKey struct{}

func getRequestState(ctx context.Context) *requestState {
	return ctx.Value(requestStateKey{}).(*requestState)
}

// getActor returns the authenticated user of an operation that requires one.
func getActor(ctx context.Context) model.Actor {
	return getRequestState(ctx).actor
}

// observeRequests logs and measures each request. It logs the route pattern, never the URL, which
// can hold a sign-in or share token.
func (h *handler) observeRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		start := time.Now()
		requestID := model.NewID()
		w.Header().Set(requestIDHeader, requestID)
		state := &requestState{}
		state.request = r.WithContext(context.WithValue(r.Context(), requestStateKey{}, state))
		recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)

		next.ServeHTTP(recorder, state.request)

		route := "unmatched"
		if pattern := chi.RouteContext(r.Context()).RoutePattern(); pattern != "" {
			route = r.Method + " " + pattern
		}
		status := recorder.Status()
		if status == 0 {
			// The handler took over the connection.
			status = http.StatusSwitchingProtocols
		}
		duration := time.Since(start)
		h.metrics.ObserveRequest(route, status, duration)

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("route", route),
			slog.Int("status", status),
			slog.Float64("durationMs", float64(duration.Microseconds())/1000),
			slog.String("userId", state.actor.UserID),
		}
		if state.problemCode != "" {
			attributes = append(attributes, slog.String("code", string(state.problemCode)))
		}
		if state.err != nil && r.Context().Err() == nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", state.err.Error()))
		}
		h.logger.LogAttrs(r.Context(), level, "request", attributes...)
	})
}

func recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				writeProblem(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

// openFilePart skips to the part named "file" of a multipart body, without buffering it.
func openFilePart(body *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := body.NextPart()
		switch {
		case err == nil && part.FormName() == "file":
			return part, nil
		case errors.Is(err, io.EOF):
			return nil, model.NewFieldError("file", model.FieldErrorCodeRequired)
		case err != nil:
			return nil, classifyBodyError(err)
		}
	}
}

// classifyBodyError blames the request for an error in decoding its body, unless the body was too
// large or its transfer was interrupted.
func classifyBodyError(err error) error {
	if classifyError(err).Code != model.ProblemCodeInternal {
		return err
	}
	return model.NewError(model.ProblemCodeInvalidRequest, "the request body is malformed")
}
