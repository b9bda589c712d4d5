package apitest

import (
	"strings"
	"time"

	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// WaitForEventSubscriptions waits until instanceCount servers receive the events published in Redis.
func (s *Server) WaitForEventSubscriptions(instanceCount int64) {
	s.t.Helper()
	options, err := redis.ParseURL(s.Config.RedisURL)
	require.NoError(s.t, err)
	client := redis.NewClient(options)
	defer client.Close()
	channel := s.Config.RedisNamespace + ":events"
	s.WaitUntil(func() bool { return client.PubSubNumSub(s.t.Context(), channel).Val()[channel] == instanceCount })
}

// OpenSocket connects to /events for the duration of the test. Its reads fail after waitTimeout.
func (c *Client) OpenSocket() *websocket.Conn {
	c.server.t.Helper()
	socket, statusCode := c.DialSocket()
	require.NotNil(c.server.t, socket, "the handshake returned status %d", statusCode)
	require.NoError(c.server.t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	return socket
}

// DialSocket returns the status of the handshake with /events, and the socket if it succeeded.
func (c *Client) DialSocket() (*websocket.Conn, int) {
	t := c.server.t
	t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"tramo", c.Session.AccessToken}}
	socket, response, err := dialer.DialContext(t.Context(), "ws"+strings.TrimPrefix(c.server.URL, "http")+"/events", nil)
	require.NotNil(t, response, "dial: %v", err)
	defer response.Body.Close()
	if socket != nil {
		t.Cleanup(func() { _ = socket.Close() })
	}
	return socket, response.StatusCode
}
