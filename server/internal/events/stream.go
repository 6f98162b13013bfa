package events

import (
	"context"
	"errors"
	"fmt"
	"io"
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
	refetchFrame   = "data: {}\n\n"
)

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
	events, unsubscribe := b.subscribe(actor.InstitutionID)
	defer unsubscribe()
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()

	w.Header().Set("Content-Type", "text/event-stream")
	w.Header().Set("X-Accel-Buffering", "no")
	for frame := heartbeatFrame; writeFrame(w, frame) == nil; {
		checkAccess := true
		select {
		case <-ctx.Done():
			return
		case <-b.stopped:
			return
		case <-heartbeat.C:
			frame = heartbeatFrame
		case event, open := <-events:
			if !open {
				return
			}
			frame = formatFrame(event, actor, matches)
			checkAccess = event == nil || event.mayChangeAccessOf(actor)
		}
		if checkAccess && b.hasLostAccess(ctx, actor) {
			return
		}
	}
}

// formatFrame returns "" for an event that the stream leaves out.
func formatFrame(event *Event, actor session.Actor, matches func(Event) bool) string {
	if event == nil {
		return refetchFrame
	}
	if !event.isVisibleTo(actor) || !matches(*event) {
		return ""
	}
	return fmt.Sprintf("data: {\"topic\":%q,\"id\":%q}\n\n", event.Topic, event.ID)
}

// hasLostAccess is false during a database outage, when no events flow that could leak.
func (b *Broker) hasLostAccess(ctx context.Context, actor session.Actor) bool {
	current, err := b.sessions.LoadActor(ctx, actor.SessionID)
	if err != nil {
		_, refused := errors.AsType[*problem.Error](err)
		return refused
	}
	return current.Role != actor.Role
}

func writeFrame(w http.ResponseWriter, frame string) error {
	if frame == "" {
		return nil
	}
	controller := http.NewResponseController(w)
	if err := controller.SetWriteDeadline(time.Now().Add(frameWriteTimeout)); err != nil {
		return err
	}
	if _, err := io.WriteString(w, frame); err != nil {
		return err
	}
	return controller.Flush()
}
