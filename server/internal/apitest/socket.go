package apitest

import (
	"strings"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// OpenSocket connects to /events for the duration of the test.
func (c *Client) OpenSocket() *websocket.Conn {
	c.server.t.Helper()
	socket, statusCode := c.DialSocket()
	require.NotNil(c.server.t, socket, "the handshake returned status %d", statusCode)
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
