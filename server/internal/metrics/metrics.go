// Package metrics measures the server for Prometheus.
package metrics

import (
	"context"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"rostra/internal/database"
)

const outboxQueryTimeout = 2 * time.Second

// Registry holds the metrics of one server.
type Registry struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
}

// NewRegistry registers the metrics of the process, the pool, the streams and the mail outbox.
func NewRegistry(pool *pgxpool.Pool, countStreams func() int) *Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	addGauge := func(name, help string, read func() float64) {
		factory.NewGaugeFunc(prometheus.GaugeOpts{Name: name, Help: help}, read)
	}
	addGauge("rostra_open_streams", "Open server-sent event streams.",
		func() float64 { return float64(countStreams()) })
	addGauge("rostra_mail_outbox_messages", "Messages that await delivery; NaN while the database is unavailable.",
		func() float64 { return countOutboxMessages(pool) })
	addGauge("rostra_database_connections_acquired", "Pool connections in use.",
		func() float64 { return float64(pool.Stat().AcquiredConns()) })
	addGauge("rostra_database_connections_max", "Size limit of the pool.",
		func() float64 { return float64(pool.Stat().MaxConns()) })
	factory.NewCounterFunc(prometheus.CounterOpts{
		Name: "rostra_database_acquire_wait_seconds_total", Help: "Time spent waiting for a pool connection.",
	}, func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })

	return &Registry{registry: registry, requestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "rostra_http_request_duration_seconds",
		Help:    "Duration of finished requests by route pattern.",
		Buckets: []float64{.001, .0025, .005, .01, .025, .05, .1, .25, .5, 1, 2.5, 5, 15},
	}, []string{"method", "route", "status"})}
}

// ObserveRequest is the middleware that records each request.
func (r *Registry) ObserveRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	method, route := c.Request.Method, c.FullPath()
	if route == "" {
		// The client chooses the method and path of an unknown route, so neither may become a label.
		method, route = "unknown", "unknown"
	}
	r.requestDuration.WithLabelValues(method, route, strconv.Itoa(c.Writer.Status())).Observe(time.Since(startedAt).Seconds())
}

// NewHandler serves GET /metrics.
func (r *Registry) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(r.registry, promhttp.HandlerOpts{}))
	return mux
}

func countOutboxMessages(pool *pgxpool.Pool) float64 {
	ctx, cancel := context.WithTimeout(context.Background(), outboxQueryTimeout)
	defer cancel()
	messageCount, err := database.QueryValue[int](ctx, pool, `SELECT count(*) FROM mail_outbox`)
	if err != nil {
		return math.NaN()
	}
	return float64(messageCount)
}
