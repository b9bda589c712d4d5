package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"encoding/base64"
	"net"
	"net/http/httptest"
	"net/textproto"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

var authCommand = "AUTH PLAIN " + base64.StdEncoding.EncodeToString([]byte("\x00tramo\x00p@ss/word"))

// smtpSession holds the commands that a server received before and after the TLS handshake.
type smtpSession struct {
	plaintext, encrypted []string
}

// serveSession accepts every command, and STARTTLS only when tlsConfig is not nil.
func serveSession(connection net.Conn, tlsConfig *tls.Config) (session smtpSession) {
	defer connection.Close()
	text, commands := textproto.NewConn(connection), &session.plaintext
	_ = text.PrintfLine("220 ready")
	for {
		command, err := text.ReadLine()
		if err != nil {
			return session
		}
		*commands = append(*commands, command)
		switch verb, _, _ := strings.Cut(command, " "); {
		case verb == "STARTTLS" && tlsConfig == nil:
			_ = text.PrintfLine("502 not implemented")
		case verb == "STARTTLS":
			_ = text.PrintfLine("220 start the handshake")
			text, commands = textproto.NewConn(tls.Server(connection, tlsConfig)), &session.encrypted
		case verb == "AUTH":
			_ = text.PrintfLine("235 authenticated")
		case verb == "DATA":
			_ = text.PrintfLine("354 continue")
			_, _ = text.ReadDotBytes()
			_ = text.PrintfLine("250 queued")
		default:
			_ = text.PrintfLine("250 ok")
		}
	}
}

// sendThroughLoopback sends a mail for the server example.com, which the certificate of httptest
// names, to a listener on loopback.
func sendThroughLoopback(t *testing.T, serverConfig *tls.Config, rootCAs *x509.CertPool) (smtpSession, error) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	sessions := make(chan smtpSession, 1)
	go func() {
		if connection, err := listener.Accept(); err == nil {
			sessions <- serveSession(connection, serverConfig)
		}
	}()

	sender, err := NewSMTPSender("smtp://tramo:p%40ss%2Fword@example.com:587", "no-reply@example.com")
	require.NoError(t, err)
	sender.tlsConfig.RootCAs = rootCAs
	sender.dial = func(ctx context.Context, network, _ string) (net.Conn, error) {
		return new(net.Dialer).DialContext(ctx, network, listener.Addr().String())
	}
	err = sender.Send(t.Context(), Message{To: "luis@example.com", Subject: "Code", Text: "123456"})
	return <-sessions, err
}

// createTLSConfig returns the configuration of a server and the pool that trusts it.
func createTLSConfig() (*tls.Config, *x509.CertPool) {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	rootCAs := x509.NewCertPool()
	rootCAs.AddCert(server.Certificate())
	return server.TLS, rootCAs
}

func TestSendAuthenticatesAndDeliversAfterSTARTTLS(t *testing.T) {
	serverConfig, rootCAs := createTLSConfig()

	session, err := sendThroughLoopback(t, serverConfig, rootCAs)

	require.NoError(t, err)
	require.Equal(t, []string{"EHLO localhost", "STARTTLS"}, session.plaintext)
	require.Subset(t, session.encrypted, []string{authCommand, "RCPT TO:<luis@example.com>", "DATA"})
}

func TestSendWithholdsThePasswordFromAServerWithoutSTARTTLS(t *testing.T) {
	session, err := sendThroughLoopback(t, nil, nil)

	require.ErrorContains(t, err, "start TLS")
	require.Equal(t, smtpSession{plaintext: []string{"EHLO localhost", "STARTTLS"}}, session)
}

func TestSendWithholdsThePasswordFromAnUntrustedServer(t *testing.T) {
	serverConfig, _ := createTLSConfig()

	session, err := sendThroughLoopback(t, serverConfig, x509.NewCertPool())

	require.ErrorAs(t, err, new(x509.UnknownAuthorityError))
	require.Equal(t, smtpSession{plaintext: []string{"EHLO localhost", "STARTTLS"}}, session)
}
