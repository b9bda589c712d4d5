// Package metrics defines the Prometheus metrics of one process.
package metrics

import (
	"database/sql"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Metrics holds the collectors.
type Metrics struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
	jobDuration     *prometheus.HistogramVec
	dueJobCount     *prometheus.GaugeVec
	// SocketCount is the number of open WebSockets.
	SocketCount prometheus.Gauge
}

// New registers the collectors, including those of the Go runtime and of the connection pool.
func New(pool *sql.DB) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "tramo"),
	)
	factory := promauto.With(registry)
	return &Metrics{
		registry: registry,
		requestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "tramo_http_request_duration_seconds",
			Help: "Duration of HTTP requests.",
		}, []string{"route", "status"}),
		jobDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "tramo_job_duration_seconds",
			Help:    "Duration of background jobs.",
			Buckets: prometheus.ExponentialBuckets(0.01, 4, 9),
		}, []string{"kind", "result"}),
		dueJobCount: factory.NewGaugeVec(prometheus.GaugeOpts{
			Name: "tramo_due_jobs",
			Help: "Waiting or stalled jobs at the last requeue, up to its batch size.",
		}, []string{"kind"}),
		SocketCount: factory.NewGauge(prometheus.GaugeOpts{
			Name: "tramo_open_sockets",
			Help: "Open WebSockets.",
		}),
	}
}

// Handler serves the metrics in the Prometheus text format.
func (m *Metrics) Handler() http.Handler {
	return promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{})
}

// ObserveRequest records a finished request.
func (m *Metrics) ObserveRequest(route string, status int, duration time.Duration) {
	m.requestDuration.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// ObserveJob records a finished job.
func (m *Metrics) ObserveJob(kind string, err error, duration time.Duration) {
	result := "success"
	if err != nil {
		result = "failure"
	}
	m.jobDuration.WithLabelValues(kind, result).Observe(duration.Seconds())
}

// SetDueJobCount records the backlog of a kind of job.
func (m *Metrics) SetDueJobCount(kind string, count int) {
	m.dueJobCount.WithLabelValues(kind).Set(float64(count))
}
