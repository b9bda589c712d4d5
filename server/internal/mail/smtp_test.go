package mail_test

import (
	"bytes"
	"context"
	"net"
	"net/textproto"
	"strings"
	"testing"

	"github.com/jordan-wright/email"
	"github.com/stretchr/testify/require"

	"tramo/server/internal/mail"
)

var testMessage = mail.Message{To: "luis@example.com", Subject: "Señal dañada 🚧", Text: "Código", HTML: "<p>Código</p>"}

// startSMTPServer handles one connection with serve, and returns a sender that uses it.
func startSMTPServer(t *testing.T, serve func(*textproto.Conn)) *mail.SMTPSender {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		if connection, err := listener.Accept(); err == nil {
			defer connection.Close()
			serve(textproto.NewConn(connection))
		}
	}()
	sender, err := mail.NewSMTPSender("smtp://"+listener.Addr().String(), "Tramo <no-reply@example.com>")
	require.NoError(t, err)
	return sender
}

// answerCommands gives recipientReply to RCPT, accepts every other command, and sends the mail to received.
func answerCommands(recipientReply string, received chan<- []byte) func(*textproto.Conn) {
	return func(connection *textproto.Conn) {
		for reply := "220 ready"; connection.PrintfLine("%s", reply) == nil; {
			command, err := connection.ReadLine()
			reply = "250 ok"
			switch {
			case err != nil:
				return
			case strings.HasPrefix(command, "RCPT"):
				reply = recipientReply
			case command == "DATA":
				_ = connection.PrintfLine("354 continue")
				content, _ := connection.ReadDotBytes()
				received <- content
			}
		}
	}
}

func TestSendDeliversTextAndHTML(t *testing.T) {
	received := make(chan []byte, 1)
	sender := startSMTPServer(t, answerCommands("250 ok", received))

	require.NoError(t, sender.Send(t.Context(), testMessage))

	parsed, err := email.NewEmailFromReader(bytes.NewReader(<-received))
	require.NoError(t, err)
	require.Equal(t, testMessage.Subject, parsed.Subject)
	require.Equal(t, testMessage.Text, string(parsed.Text))
	require.Equal(t, testMessage.HTML, string(parsed.HTML))
}

func TestSendReportsAnUnknownMailboxAsPermanent(t *testing.T) {
	sender := startSMTPServer(t, answerCommands("550 5.1.1 no such user", nil))

	require.ErrorIs(t, sender.Send(t.Context(), testMessage), mail.ErrRecipientRejected)
}

func TestSendReportsGreylistingAsTemporary(t *testing.T) {
	sender := startSMTPServer(t, answerCommands("450 try later", nil))

	err := sender.Send(t.Context(), testMessage)

	require.Error(t, err)
	require.NotErrorIs(t, err, mail.ErrRecipientRejected)
}

func TestSendReturnsWhenTheContextEndsOnAnUnresponsiveServer(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	sender := startSMTPServer(t, func(*textproto.Conn) {
		cancel()
		<-t.Context().Done()
	})

	require.Error(t, sender.Send(ctx, testMessage))
}
