package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/smtp"
	"net/textproto"
	"net/url"
	"strings"

	"github.com/jordan-wright/email"

	"tramo/server/internal/config"
	"tramo/server/internal/model"
)

// ErrRecipientRejected is a permanent rejection of the recipient, which a retry cannot fix.
var ErrRecipientRejected = errors.New("the mail server rejected the recipient")

// Sender delivers messages.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SMTPSender delivers messages to an SMTP server, with TLS unless the server is on loopback.
type SMTPSender struct {
	server    *url.URL
	from      *netmail.Address
	tlsConfig *tls.Config
	dial      func(ctx context.Context, network, address string) (net.Conn, error)
}

// NewSMTPSender takes smtp://[user:password@]host:port for STARTTLS, or smtps:// for implicit TLS.
func NewSMTPSender(smtpURL, from string) (*SMTPSender, error) {
	server, err := config.ParseURL("SMTP_URL", smtpURL, "smtp", "smtps")
	if err != nil {
		return nil, err
	}
	if server.Port() == "" {
		return nil, errors.New("SMTP_URL must have a port")
	}
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	tlsConfig := &tls.Config{ServerName: server.Hostname()}
	dial := new(net.Dialer).DialContext
	if server.Scheme == "smtps" {
		dial = (&tls.Dialer{Config: tlsConfig}).DialContext
	}
	return &SMTPSender{server: server, from: fromAddress, tlsConfig: tlsConfig, dial: dial}, nil
}

// Send implements Sender. It returns when ctx ends, which net/smtp alone does not.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	content, err := s.encodeMessage(message)
	if err != nil {
		return fmt.Errorf("encode mail: %w", err)
	}
	connection, err := s.dial(ctx, "tcp", s.server.Host)
	if err != nil {
		return fmt.Errorf("connect to the mail server: %w", err)
	}
	defer connection.Close()
	defer context.AfterFunc(ctx, func() { _ = connection.Close() })()

	client, err := smtp.NewClient(connection, s.server.Hostname())
	if err != nil {
		return fmt.Errorf("read the SMTP greeting: %w", err)
	}
	if err := s.secureSession(client); err != nil {
		return err
	}
	if err := s.transferMessage(client, message.To, content); err != nil {
		return fmt.Errorf("transfer mail: %w", err)
	}
	// The server has accepted the message, so a failed QUIT must not cause a retry.
	_ = client.Quit()
	return nil
}

func (s *SMTPSender) encodeMessage(message Message) ([]byte, error) {
	_, domain, _ := strings.Cut(s.from.Address, "@")
	return (&email.Email{
		From:    s.from.String(),
		To:      []string{message.To},
		Subject: message.Subject,
		Text:    []byte(message.Text),
		HTML:    []byte(message.HTML),
		Headers: textproto.MIMEHeader{
			// The default Message-Id holds the host name and process id of the server.
			"Message-Id":     {"<" + model.NewID() + "@" + domain + ">"},
			"Auto-Submitted": {"auto-generated"},
		},
	}).Bytes()
}

func (s *SMTPSender) secureSession(client *smtp.Client) error {
	host := s.server.Hostname()
	if s.server.Scheme == "smtp" && !isLoopbackHost(host) {
		if err := client.StartTLS(s.tlsConfig); err != nil {
			return fmt.Errorf("start TLS with %s: %w", host, err)
		}
	}
	if password, hasPassword := s.server.User.Password(); hasPassword {
		if err := client.Auth(smtp.PlainAuth("", s.server.User.Username(), password, host)); err != nil {
			return fmt.Errorf("authenticate to %s: %w", host, err)
		}
	}
	return nil
}

func (s *SMTPSender) transferMessage(client *smtp.Client, recipient string, content []byte) error {
	if err := client.Mail(s.from.Address); err != nil {
		return err
	}
	if err := client.Rcpt(recipient); err != nil {
		// The text of the reply is left out of the error, since it repeats the recipient.
		if reply, ok := errors.AsType[*textproto.Error](err); ok && reply.Code >= 550 {
			return fmt.Errorf("%w with status %d", ErrRecipientRejected, reply.Code)
		}
		return err
	}
	writer, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := writer.Write(content); err != nil {
		return err
	}
	return writer.Close()
}

func isLoopbackHost(host string) bool {
	return host == "localhost" || net.ParseIP(host).IsLoopback()
}
