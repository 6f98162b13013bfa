package apitest

import (
	"bufio"
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"rostra/api"
)

const streamTimeout = 15 * time.Second

// Stream reads server-sent events.
type Stream struct {
	t        testing.TB
	payloads chan string
}

// OpenStream returns once the server has subscribed the client to the stream at path.
func (c *Client) OpenStream(path string) *Stream {
	t := c.env.t
	t.Helper()
	response, err := http.DefaultClient.Do(c.newRequest(http.MethodGet, path, nil))
	require.NoError(t, err)
	t.Cleanup(func() { _ = response.Body.Close() })
	require.Equal(t, http.StatusOK, response.StatusCode)

	stream := &Stream{t: t, payloads: make(chan string, 1000)}
	go func() {
		defer close(stream.payloads)
		for lines := bufio.NewScanner(response.Body); lines.Scan(); {
			if payload, ok := strings.CutPrefix(lines.Text(), "data: "); ok {
				stream.payloads <- payload
			}
		}
	}()
	return stream
}

// ReadEvent returns the next event and fails the test when none arrives.
func (s *Stream) ReadEvent() api.ChangeEvent {
	s.t.Helper()
	payload, open := s.receivePayload()
	require.True(s.t, open, "the stream ended")
	var event api.ChangeEvent
	require.NoError(s.t, json.Unmarshal([]byte(payload), &event))
	return event
}

// ExpectEnd fails the test unless the server closes the stream.
func (s *Stream) ExpectEnd() {
	s.t.Helper()
	for open := true; open; {
		_, open = s.receivePayload()
	}
}

func (s *Stream) receivePayload() (payload string, open bool) {
	s.t.Helper()
	select {
	case payload, open = <-s.payloads:
	case <-time.After(streamTimeout):
		require.Fail(s.t, "the stream was idle", "timeout %s", streamTimeout)
	}
	return payload, open
}
