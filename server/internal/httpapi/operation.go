package httpapi

import (
	"bufio"
	"bytes"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"
	"github.com/gorilla/websocket"
	"golang.org/x/sync/semaphore"

	"tramo/server/api"
)

const (
	megabyte         = 1 << 20
	maxJSONBodyBytes = 4 * megabyte
	// Anyone can send a body to a public operation, and none needs a large one.
	maxPublicBodyBytes = 16 << 10
	multipartOverhead  = 64 << 10
	uploadBufferBytes  = 64 << 10
	// A larger JSON body waits for validationBudget.
	maxSmallBodyBytes = 128 << 10
)

// validationBudget bounds the total size of the large JSON bodies being validated, since the decoded
// form of a body can take 40 times its size.
var validationBudget = semaphore.NewWeighted(maxJSONBodyBytes)

// maxUploadBytes bounds the content of each multipart operation. Its service checks the exact limits.
var maxUploadBytes = map[string]int64{
	"uploadPhoto":      15 * megabyte,
	"uploadLogo":       15 * megabyte,
	"previewAlignment": 22 * megabyte,
	"saveAlignment":    22 * megabyte,
}

// operation is what the OpenAPI document says about one route.
type operation struct {
	route        *routers.Route
	isPublic     bool
	isUpload     bool
	maxBodyBytes int64
}

// loadOperations indexes the operations by "METHOD /pattern".
var loadOperations = sync.OnceValues(func() (map[string]operation, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, fmt.Errorf("load the OpenAPI document: %w", err)
	}
	operations := map[string]operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			entry := operation{
				route:        &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				isPublic:     definition.Security != nil && len(*definition.Security) == 0,
				maxBodyBytes: maxJSONBodyBytes,
			}
			if limit, isUpload := maxUploadBytes[definition.OperationID]; isUpload {
				entry.isUpload, entry.maxBodyBytes = true, limit+multipartOverhead
			} else if entry.isPublic {
				entry.maxBodyBytes = maxPublicBodyBytes
			}
			// admitRequest authenticates. With a requirement in place the validator would buffer uploads.
			definition.Security = openapi3.NewSecurityRequirements()
			operations[method+" "+path] = entry
		}
	}
	return operations, nil
})

// guardOperation runs after routing, and passes on only the requests that admitRequest accepts.
func (h *handler) guardOperation(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if err := h.admitRequest(w, r); err != nil {
			writeProblem(w, r, err)
			return
		}
		next.ServeHTTP(w, r)
	})
}

// admitRequest authenticates or rate-limits the request before reading any of its body, then bounds
// and validates it.
func (h *handler) admitRequest(w http.ResponseWriter, r *http.Request) error {
	ctx := r.Context()
	// RouteMethod is GET for a HEAD request.
	route := chi.RouteContext(ctx)
	operation := h.operations[route.RouteMethod+" "+route.RoutePattern()]

	if !operation.isPublic {
		actor, err := h.service.Authenticate(ctx, readAccessToken(r))
		if err != nil {
			return err
		}
		getRequestState(ctx).actor = actor
	} else if slices.Contains(operation.route.Operation.Tags, "auth") {
		if err := h.limitByIPAddress(w, r, operation.route.Path); err != nil {
			return err
		}
	}

	if r.ContentLength > operation.maxBodyBytes {
		return &http.MaxBytesError{Limit: operation.maxBodyBytes}
	}
	r.Body = http.MaxBytesReader(w, r.Body, operation.maxBodyBytes)
	if operation.isUpload {
		// mime/multipart reads 4 KB at a time, which would take one system call each.
		r.Body = io.NopCloser(bufio.NewReaderSize(r.Body, uploadBufferBytes))
	} else if operation.route.Operation.RequestBody != nil {
		// Read here, so that an interrupted transfer is not reported as an invalid body.
		body, err := io.ReadAll(r.Body)
		if err != nil {
			return err
		}
		r.Body = io.NopCloser(bytes.NewReader(body))
		if byteCount := int64(len(body)); byteCount > maxSmallBodyBytes {
			if err := validationBudget.Acquire(ctx, byteCount); err != nil {
				return err
			}
			defer validationBudget.Release(byteCount)
		}
	}
	return validateRequest(r, operation)
}

// readAccessToken also reads the second subprotocol of a WebSocket, since a browser cannot set its headers.
func readAccessToken(r *http.Request) string {
	if protocols := websocket.Subprotocols(r); len(protocols) == 2 && protocols[0] == eventsSubprotocol {
		return protocols[1]
	}
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}
