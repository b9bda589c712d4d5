package httpapi

import (
	"context"
	"net/http"
)

// rawResponse gives an operation the ResponseWriter and the Request, which the generated strict
// interface hides and which http.ServeContent and WebSockets need.
type rawResponse struct {
	request *http.Request
	serve   http.HandlerFunc
}

func respondWith(ctx context.Context, serve http.HandlerFunc) rawResponse {
	return rawResponse{request: getRequestState(ctx).request, serve: serve}
}

func (r rawResponse) visit(w http.ResponseWriter) error {
	r.serve(w, r.request)
	return nil
}

func (r rawResponse) VisitGetFileResponse(w http.ResponseWriter) error           { return r.visit(w) }
func (r rawResponse) VisitGetSharedFileResponse(w http.ResponseWriter) error     { return r.visit(w) }
func (r rawResponse) VisitGetSharedPhotoResponse(w http.ResponseWriter) error    { return r.visit(w) }
func (r rawResponse) VisitSubscribeToEventsResponse(w http.ResponseWriter) error { return r.visit(w) }
func (r rawResponse) VisitGetSignInPageResponse(w http.ResponseWriter) error     { return r.visit(w) }
