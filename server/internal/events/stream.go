package events

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"rostra/api"
	"rostra/internal/problem"
	"rostra/internal/session"
)

const (
	heartbeatInterval = 20 * time.Second
	frameWriteTimeout = 10 * time.Second

	heartbeatFrame = ": heartbeat\n\n"
)

// message is an event with its frame, formatted once for all streams.
type message struct {
	event *Event
	frame string
}

// refetchMessage has no event. It tells clients that events may have been missed.
var refetchMessage = &message{frame: "data: {}\n\n"}

func newMessage(event *Event) *message {
	return &message{event: event, frame: fmt.Sprintf("data: {\"topic\":%q,\"id\":%q}\n\n", event.Topic, event.ID)}
}

// Handler serves the caller's event stream.
type Handler struct {
	Broker *Broker
}

// StreamEvents streams every event that the caller may read.
func (h Handler) StreamEvents(ctx context.Context, _ api.StreamEventsRequestObject) (api.StreamEventsResponseObject, error) {
	return streamResponse{h.Broker.NewStream(ctx, func(Event) bool { return true })}, nil
}

type streamResponse struct{ Stream }

func (r streamResponse) VisitStreamEventsResponse(w http.ResponseWriter) error {
	r.Serve(w)
	return nil
}

// Stream is a server-sent event response for one caller.
type Stream struct {
	// Serve writes events until the client disconnects, loses access or falls behind, or the broker stops.
	Serve func(w http.ResponseWriter)
}

// NewStream returns a stream of the events that the caller in ctx may read and that matches accepts.
func (b *Broker) NewStream(ctx context.Context, matches func(Event) bool) Stream {
	return Stream{Serve: func(w http.ResponseWriter) { b.serveStream(ctx, w, matches) }}
}

func (b *Broker) serveStream(ctx context.Context, w http.ResponseWriter, matches func(Event) bool) {
	select {
	case <-b.listening:
	case <-ctx.Done():
		return
	}
	actor := session.GetActor(ctx)
	batches, unsubscribe := b.subscribe(actor.InstitutionID)
	defer unsubscribe()
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()

	w.Header().Set("Content-Type", "text/event-stream")
	w.Header().Set("X-Accel-Buffering", "no")
	// An access change between the request's authorization and subscribe sends this stream no event.
	if b.hasLostAccess(ctx, actor) {
		return
	}
	// Reusing frames keeps a burst from allocating once per stream and batch.
	for frames := []byte(heartbeatFrame); writeFrames(w, frames) == nil; {
		checkAccess := true
		select {
		case <-ctx.Done():
			return
		case <-b.stopped:
			return
		case <-heartbeat.C:
			frames = append(frames[:0], heartbeatFrame...)
		case batch, open := <-batches:
			if !open {
				return
			}
			frames, checkAccess = appendFrames(frames[:0], batch, actor, matches)
		}
		if checkAccess && b.hasLostAccess(ctx, actor) {
			return
		}
	}
}

// appendFrames appends the frames of batch that the stream carries, and reports whether actor's access may have changed.
func appendFrames(frames []byte, batch []*message, actor session.Actor, matches func(Event) bool) (appended []byte, checkAccess bool) {
	for _, message := range batch {
		event := message.event
		if event == nil || (event.isVisibleTo(actor) && matches(*event)) {
			frames = append(frames, message.frame...)
		}
		checkAccess = checkAccess || event == nil || event.mayChangeAccessOf(actor)
	}
	return frames, checkAccess
}

// hasLostAccess is false during a database outage, when no events flow that could leak.
func (b *Broker) hasLostAccess(ctx context.Context, actor session.Actor) bool {
	current, err := b.sessions.LoadActor(ctx, actor.SessionID)
	if err != nil {
		_, refused := errors.AsType[*problem.Error](err)
		return refused
	}
	return current.Role != actor.Role || current.NeedsTwoStepSetup
}

func writeFrames(w http.ResponseWriter, frames []byte) error {
	if len(frames) == 0 {
		return nil
	}
	controller := http.NewResponseController(w)
	if err := controller.SetWriteDeadline(time.Now().Add(frameWriteTimeout)); err != nil {
		return err
	}
	if _, err := w.Write(frames); err != nil {
		return err
	}
	return controller.Flush()
}
