package events

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rostra/internal/session"
)

const (
	// minDeliveryInterval bounds the writes to each stream, whose total would otherwise be events × streams.
	minDeliveryInterval    = 80 * time.Millisecond
	subscriptionBufferSize = 64
	reconnectDelay         = 500 * time.Millisecond
	// ListenerApplicationName identifies the listener's connection in pg_stat_activity.
	ListenerApplicationName = "rostra-listener"
)

// subscription receives its institution's messages in batches, which all subscriptions share.
type subscription chan []*message

// Broker listens for events on one connection and distributes them to this process's streams.
type Broker struct {
	pool     *pgxpool.Pool
	sessions *session.Manager
	logger   *slog.Logger

	mutex         sync.Mutex
	subscriptions map[uuid.UUID]map[subscription]struct{}
	// batches holds the undelivered messages by institution.
	batches    map[uuid.UUID][]*message
	hasBatches chan struct{}
	// stopped is closed when Run returns, which ends all streams.
	stopped   chan struct{}
	listening chan struct{}
}

// NewBroker returns a broker that delivers nothing until Run is called.
func NewBroker(pool *pgxpool.Pool, sessions *session.Manager, logger *slog.Logger) *Broker {
	return &Broker{
		pool: pool, sessions: sessions, logger: logger,
		subscriptions: map[uuid.UUID]map[subscription]struct{}{},
		batches:       map[uuid.UUID][]*message{},
		hasBatches:    make(chan struct{}, 1),
		stopped:       make(chan struct{}),
		listening:     make(chan struct{}),
	}
}

// Run listens until ctx is cancelled and reconnects whenever the connection fails.
func (b *Broker) Run(ctx context.Context) {
	defer close(b.stopped)
	go b.deliverUntilDone(ctx)
	signalListening := sync.OnceFunc(func() { close(b.listening) })
	for {
		err := b.listen(ctx, signalListening)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			b.logger.Warn("event listener is reconnecting", "error", err)
		}
	}
}

// CountStreams returns the number of open streams.
func (b *Broker) CountStreams() int {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	streamCount := 0
	for _, subscriptions := range b.subscriptions {
		streamCount += len(subscriptions)
	}
	return streamCount
}

func (b *Broker) listen(ctx context.Context, onListening func()) error {
	config := b.pool.Config().ConnConfig
	config.RuntimeParams["application_name"] = ListenerApplicationName
	conn, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	defer conn.Close(context.WithoutCancel(ctx))
	if _, err := conn.Exec(ctx, "LISTEN "+channelName); err != nil {
		return err
	}
	// NOTIFY reaches current listeners only, so streams that outlived the last connection must refetch.
	b.requestRefetch()
	onListening()

	for {
		notification, err := conn.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		var event Event
		if err := json.Unmarshal([]byte(notification.Payload), &event); err != nil {
			return err
		}
		b.mutex.Lock()
		b.enqueue(event.InstitutionID, newMessage(&event))
		b.mutex.Unlock()
	}
}

func (b *Broker) requestRefetch() {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for institutionID := range b.subscriptions {
		b.enqueue(institutionID, refetchMessage)
	}
}

// enqueue adds to the institution's next batch. The caller holds b.mutex.
func (b *Broker) enqueue(institutionID uuid.UUID, queued *message) {
	b.batches[institutionID] = append(b.batches[institutionID], queued)
	select {
	case b.hasBatches <- struct{}{}:
	default:
	}
}

// deliverUntilDone delivers a lone event at once, and the events of a burst once per minDeliveryInterval.
func (b *Broker) deliverUntilDone(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-b.hasBatches:
			b.deliverBatches()
			time.Sleep(minDeliveryInterval)
		}
	}
}

// deliverBatches never blocks: a subscription with a full buffer is closed, and its client reconnects and refetches.
func (b *Broker) deliverBatches() {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for institutionID, batch := range b.batches {
		for subscribed := range b.subscriptions[institutionID] {
			select {
			case subscribed <- batch:
			default:
				delete(b.subscriptions[institutionID], subscribed)
				close(subscribed)
			}
		}
	}
	clear(b.batches)
}

func (b *Broker) subscribe(institutionID uuid.UUID) (batches subscription, unsubscribe func()) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.subscriptions[institutionID] == nil {
		b.subscriptions[institutionID] = map[subscription]struct{}{}
	}
	batches = make(subscription, subscriptionBufferSize)
	b.subscriptions[institutionID][batches] = struct{}{}
	return batches, func() {
		b.mutex.Lock()
		defer b.mutex.Unlock()
		delete(b.subscriptions[institutionID], batches)
	}
}
