package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"
	"github.com/go-chi/httprate"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"tramo/server/internal/config"
	"tramo/server/internal/metrics"
	"tramo/server/internal/model"
	"tramo/server/internal/service"
)

// A smaller response fits in two packets, and is not worth the CPU time.
const minCompressedBytes = 2500

// handler implements StrictServerInterface. Each method decodes, calls the service and responds.
type handler struct {
	service     *service.Service
	metrics     *metrics.Metrics
	logger      *slog.Logger
	operations  map[string]operation
	authLimiter *httprate.RateLimiter
}

// NewHandler returns the HTTP API.
func NewHandler(s *service.Service, cfg config.Config, m *metrics.Metrics, logger *slog.Logger) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	compress, err := gzhttp.NewWrapper(
		gzhttp.ContentTypes([]string{"application/json"}),
		gzhttp.MinSize(minCompressedBytes),
		gzhttp.CompressionLevel(gzip.BestSpeed),
		gzhttp.EnableZstd(false),
	)
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	h := &handler{
		service:     s,
		metrics:     m,
		logger:      logger,
		operations:  operations,
		authLimiter: httprate.NewRateLimiter(cfg.AuthRequestsPerMinute, time.Minute),
	}

	router := chi.NewRouter()
	router.Use(h.observeRequests, recoverPanics, resolveClientIP(cfg.TrustedProxyCount), setDefaultHeaders, middleware.GetHead)
	if len(cfg.CORSAllowedOrigins) > 0 {
		router.Use(allowOrigins(cfg.CORSAllowedOrigins))
	}
	router.Use(func(next http.Handler) http.Handler { return compress(next) })
	router.NotFound(writeUnknownRoute)
	router.MethodNotAllowed(writeUnknownRoute)

	server := NewStrictHandlerWithOptions(h, nil, StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeRequestProblem,
		ResponseErrorHandlerFunc: writeProblem,
	})
	HandlerWithOptions(server, ChiServerOptions{BaseRouter: router.With(h.guardOperation), ErrorHandlerFunc: writeRequestProblem})
	return router, nil
}

// limitByIPAddress counts per route, so that failed sign-ins behind a NAT do not block its token refreshes.
func (h *handler) limitByIPAddress(w http.ResponseWriter, r *http.Request, route string) error {
	ipAddress := httprate.CanonicalizeIP(middleware.GetClientIP(r.Context()))
	if h.authLimiter.OnLimit(w, r, route+" "+ipAddress) {
		return model.NewError(model.ProblemCodeRateLimited, "too many requests from this IP address")
	}
	return nil
}

func resolveClientIP(trustedProxyCount int) func(http.Handler) http.Handler {
	if trustedProxyCount == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFFTrustedProxies(trustedProxyCount)
}

func allowOrigins(origins []string) func(http.Handler) http.Handler {
	return cors.Handler(cors.Options{
		AllowedOrigins: origins,
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowedHeaders: []string{"Authorization", "Content-Type", "Idempotency-Key", "Range"},
		ExposedHeaders: []string{"Content-Disposition", "Retry-After", requestIDHeader},
		MaxAge:         int(time.Hour.Seconds()),
	})
}

func setDefaultHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		header := w.Header()
		header.Set("Cache-Control", "no-store")
		header.Set("Referrer-Policy", "no-referrer")
		header.Set("X-Content-Type-Options", "nosniff")
		next.ServeHTTP(w, r)
	})
}

func writeUnknownRoute(w http.ResponseWriter, r *http.Request) {
	writeProblem(w, r, model.NewError(model.ProblemCodeNotFound, "no operation has this method and path"))
}
