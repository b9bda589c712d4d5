// Package mail renders mails in English and Spanish, and delivers them by SMTP. It also renders the
// web pages that share their layout.
package mail

import (
	_ "embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"net/url"
	"strings"
	texttemplate "text/template"

	"tramo/server/internal/model"
)

var (
	//go:embed layout.html.tmpl
	htmlSource string
	//go:embed layout.txt.tmpl
	textSource string

	htmlLayout = htmltemplate.Must(htmltemplate.New("html").Funcs(htmltemplate.FuncMap{"trustURL": trustURL}).Parse(htmlSource))
	textLayout = texttemplate.Must(texttemplate.New("text").Parse(textSource))
)

// Message is a rendered mail.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// Render returns the mail as text and HTML in its language.
func Render(mail model.Mail) (Message, error) {
	t := translator(mail.Language)
	var body content
	switch mail.Kind {
	case model.MailKindSignIn:
		body = composeSignIn(t, mail.Parameters)
	case model.MailKindInvitation:
		body = composeInvitation(t, mail.Recipient, mail.Parameters)
	case model.MailKindDeletionNotice:
		body = composeDeletionNotice(t, mail.Parameters)
	default:
		return Message{}, fmt.Errorf("unknown mail kind %q", mail.Kind)
	}
	body.Language = mail.Language

	var text, html strings.Builder
	err := errors.Join(textLayout.Execute(&text, body), htmlLayout.Execute(&html, body))
	return Message{To: mail.Recipient, Subject: body.Subject, Text: text.String(), HTML: html.String()}, err
}

// EncodeSignInQuery returns the query of a sign-in link. The purpose travels in the link because
// the app may have been restarted since it requested the mail.
func EncodeSignInQuery(token string, purpose *model.CodePurpose) string {
	query := url.Values{"token": {token}}
	if purpose != nil {
		query.Set("purpose", string(*purpose))
	}
	return query.Encode()
}

// trustURL admits the tramo scheme, which html/template would filter.
func trustURL(actionURL string) htmltemplate.URL {
	return htmltemplate.URL(actionURL) //nolint:gosec // The server builds the scheme and host of every action URL.
}
