// Package events tells connected devices, on every server instance, that a project has changed.
package events

import (
	"context"
	"encoding/json"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"

	"tramo/server/internal/model"
)

const (
	// flushInterval merges a burst of writes into one event per project.
	flushInterval  = 200 * time.Millisecond
	publishTimeout = 500 * time.Millisecond
	// An event beyond the buffer of a slow subscriber is dropped; the device also polls.
	subscriberBufferSize = 64
)

// MemberLister returns the users who are active members of a project.
type MemberLister func(ctx context.Context, projectID model.ID) ([]model.ID, error)

// message is the payload on the Redis channel.
type message struct {
	InstanceID string `json:"instanceId"`
	// Recipients holds the user ids by project id.
	Recipients map[model.ID][]model.ID `json:"recipients"`
}

// Broker delivers events to the subscribers of this process directly, and to others through Redis.
type Broker struct {
	redis       redis.UniversalClient
	channel     string
	instanceID  string
	listMembers MemberLister
	logger      *slog.Logger

	mutex sync.Mutex
	// pending holds, by changed project, the recipients in addition to its members.
	pending     map[model.ID][]model.ID
	subscribers map[model.ID][]chan model.ID
	done        chan struct{}
}

// NewBroker returns a Broker, which delivers nothing until Run.
func NewBroker(redisClient redis.UniversalClient, namespace string, listMembers MemberLister, logger *slog.Logger) *Broker {
	return &Broker{
		redis:       redisClient,
		channel:     namespace + ":events",
		instanceID:  model.NewID(),
		listMembers: listMembers,
		logger:      logger,
		pending:     map[model.ID][]model.ID{},
		subscribers: map[model.ID][]chan model.ID{},
		done:        make(chan struct{}),
	}
}

// Publish announces a change to the project's members and to extraUserIDs, such as a member who was
// just removed. It never blocks.
func (b *Broker) Publish(projectID model.ID, extraUserIDs ...model.ID) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.pending[projectID] = append(b.pending[projectID], extraUserIDs...)
}

// Subscription receives the events of one user.
type Subscription struct {
	// ProjectIDs yields the id of each changed project.
	ProjectIDs <-chan model.ID
	// Done is closed when the broker stops.
	Done <-chan struct{}
	// Cancel ends the subscription.
	Cancel func()
}

// Subscribe starts a subscription. Recipients are looked up per event, so it follows the user's
// current memberships.
func (b *Broker) Subscribe(userID model.ID) Subscription {
	projectIDs := make(chan model.ID, subscriberBufferSize)
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.subscribers[userID] = append(b.subscribers[userID], projectIDs)
	return Subscription{ProjectIDs: projectIDs, Done: b.done, Cancel: func() { b.unsubscribe(userID, projectIDs) }}
}

func (b *Broker) unsubscribe(userID model.ID, projectIDs chan model.ID) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.subscribers[userID] = slices.DeleteFunc(b.subscribers[userID], func(other chan model.ID) bool { return other == projectIDs })
	if len(b.subscribers[userID]) == 0 {
		delete(b.subscribers, userID)
	}
}

// Run delivers events until ctx ends.
func (b *Broker) Run(ctx context.Context) {
	defer close(b.done)
	var group sync.WaitGroup
	defer group.Wait()
	group.Go(func() { b.receiveMessages(ctx) })

	ticker := time.NewTicker(flushInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := b.flushPending(ctx); err != nil && ctx.Err() == nil {
				b.logger.Warn("event publication failed", "error", err)
			}
		}
	}
}

func (b *Broker) flushPending(ctx context.Context) error {
	b.mutex.Lock()
	recipients := b.pending
	b.pending = map[model.ID][]model.ID{}
	b.mutex.Unlock()
	if len(recipients) == 0 {
		return nil
	}

	for projectID, extraUserIDs := range recipients {
		userIDs, err := b.listMembers(ctx, projectID)
		if err != nil {
			return err
		}
		userIDs = append(userIDs, extraUserIDs...)
		slices.Sort(userIDs)
		recipients[projectID] = slices.Compact(userIDs)
	}
	b.deliverLocally(recipients)

	payload, err := json.Marshal(message{InstanceID: b.instanceID, Recipients: recipients})
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	return b.redis.Publish(ctx, b.channel, payload).Err()
}

// receiveMessages relies on go-redis to subscribe again after a lost connection.
func (b *Broker) receiveMessages(ctx context.Context) {
	subscription := b.redis.Subscribe(ctx, b.channel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for received := range subscription.Channel() {
		var decoded message
		if err := json.Unmarshal([]byte(received.Payload), &decoded); err != nil {
			b.logger.Warn("event message is not valid JSON", "error", err)
		} else if decoded.InstanceID != b.instanceID {
			b.deliverLocally(decoded.Recipients)
		}
	}
}

func (b *Broker) deliverLocally(recipients map[model.ID][]model.ID) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for projectID, userIDs := range recipients {
		for _, userID := range userIDs {
			for _, subscriber := range b.subscribers[userID] {
				select {
				case subscriber <- projectID:
				default:
				}
			}
		}
	}
}
