package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"tramo/server/internal/events"
	"tramo/server/internal/model"
)

const (
	eventsSubprotocol = "tramo"
	pingInterval      = 30 * time.Second
	pongTimeout       = 75 * time.Second
	writeTimeout      = 10 * time.Second
	// Devices send control frames only.
	maxIncomingMessageBytes = 128
)

var upgrader = websocket.Upgrader{
	Subprotocols:    []string{eventsSubprotocol},
	ReadBufferSize:  256,
	WriteBufferSize: 256,
	// The credential is a token, not a cookie, so another origin cannot act as the user.
	CheckOrigin: func(*http.Request) bool { return true },
	Error: func(w http.ResponseWriter, r *http.Request, _ int, reason error) {
		writeRequestProblem(w, r, reason)
	},
}

func (h *handler) SubscribeToEvents(ctx context.Context, _ SubscribeToEventsRequestObject) (SubscribeToEventsResponseObject, error) {
	actor := getActor(ctx)
	return respondWith(ctx, func(w http.ResponseWriter, r *http.Request) {
		// Subscribed before the handshake, so that the device misses no change after its socket opens.
		subscription := h.service.SubscribeToEvents(actor)
		defer subscription.Cancel()
		socket, err := upgrader.Upgrade(w, r, nil)
		if err != nil {
			return // Upgrade has responded.
		}
		defer socket.Close()
		h.metrics.SocketCount.Inc()
		defer h.metrics.SocketCount.Dec()
		h.forwardEvents(ctx, socket, actor, subscription)
	}), nil
}

// forwardEvents is the only writer of the socket. It returns when the device disconnects, the server
// stops or the session is revoked.
func (h *handler) forwardEvents(ctx context.Context, socket *websocket.Conn, actor model.Actor, subscription events.Subscription) {
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		readUntilDisconnected(socket)
	}()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	for {
		var projectID model.ID
		select {
		case <-disconnected:
			return
		case <-subscription.Done:
			writeCloseFrame(socket, websocket.CloseGoingAway)
			return
		case projectID = <-subscription.ProjectIDs:
		case <-pingTicker.C:
		}
		if _, err := h.service.GetActor(ctx, actor.SessionID); err != nil {
			writeCloseFrame(socket, websocket.ClosePolicyViolation)
			return
		}
		if err := writeEventOrPing(socket, projectID); err != nil {
			return
		}
	}
}

// writeEventOrPing writes a ping when projectID is empty.
func writeEventOrPing(socket *websocket.Conn, projectID model.ID) error {
	if err := socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	if projectID == "" {
		return socket.WriteMessage(websocket.PingMessage, nil)
	}
	return socket.WriteJSON(model.ServerEvent{Type: model.ServerEventTypeProjectChanged, ProjectID: projectID})
}

func readUntilDisconnected(socket *websocket.Conn) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetReadLimit(maxIncomingMessageBytes)
	socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = socket.ReadMessage()
	}
}

// writeCloseFrame ignores a write error, since the caller closes the connection in any case.
func writeCloseFrame(socket *websocket.Conn, code int) {
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
}
