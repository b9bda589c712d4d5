package apitest

import (
	"crypto/rand"
	"regexp"
	"strings"

	"tramo/server/internal/mail"
	"tramo/server/internal/model"
)

// Password is the password of every account that Register creates.
const Password = "correct horse battery"

var (
	codePattern  = regexp.MustCompile(`^\d{6}`)
	tokenPattern = regexp.MustCompile(`token=(\w+)`)
)

// SignInSecrets holds the credentials of a sign-in mail.
type SignInSecrets struct {
	Code  string
	Token string
}

// NewEmail returns an email that no account has.
func NewEmail() string {
	return strings.ToLower(rand.Text()) + "@example.com"
}

// WaitForMail returns the oldest unread mail to recipient.
func (s *Server) WaitForMail(recipient string) mail.Message {
	s.t.Helper()
	return s.WaitForSubject(recipient, "")
}

// WaitForSubject returns the oldest unread mail to recipient whose subject contains subjectPart. It
// sends due mail itself, so it needs no worker.
func (s *Server) WaitForSubject(recipient, subjectPart string) mail.Message {
	s.t.Helper()
	var message mail.Message
	s.WaitUntil(func() (isFound bool) {
		s.SendDueMail()
		message, isFound = s.Inbox.Take(recipient, subjectPart)
		return isFound
	})
	return message
}

// SendDueMail makes a delivery attempt for each due mail, and ignores the failures.
func (s *Server) SendDueMail() {
	mailIDs, _ := s.App.Service.ListDueMailIDs(s.t.Context())
	for _, mailID := range mailIDs {
		_ = s.App.Service.SendMail(s.t.Context(), mailID)
	}
}

// RequestCode asks for a sign-in mail and reads it.
func (s *Server) RequestCode(email string) SignInSecrets {
	s.t.Helper()
	s.Anonymous().Post("/auth/code", model.CodeRequest{Email: email, Language: model.LanguageEn}).RequireSuccess()
	message := s.WaitForSubject(email, "Tramo code")
	return SignInSecrets{Code: codePattern.FindString(message.Subject), Token: tokenPattern.FindStringSubmatch(message.Text)[1]}
}

// Register creates an account with a random email.
func (s *Server) Register(displayName string) *Client {
	s.t.Helper()
	return s.RegisterEmail(NewEmail(), displayName)
}

// RegisterEmail creates the account of email.
func (s *Server) RegisterEmail(email, displayName string) *Client {
	s.t.Helper()
	request := model.RegisterRequest{
		Token:       new(s.RequestCode(email).Token),
		DisplayName: displayName,
		Password:    Password,
		Language:    model.LanguageEn,
	}
	return s.NewClient(Decode[model.Session](s.Anonymous().Post("/auth/register", request)))
}

// SignInAgain returns a client of the same user on another device.
func (c *Client) SignInAgain() *Client {
	c.server.t.Helper()
	request := model.LoginRequest{Email: c.User.Email, Password: Password}
	client := c.server.NewClient(Decode[model.Session](c.server.Anonymous().Post("/auth/login", request)))
	client.MembershipID = c.MembershipID
	return client
}

// NewProjectInput returns a valid project.
func NewProjectInput() model.ProjectInput {
	return model.ProjectInput{Name: "Route 15 upkeep", ContractNumber: "C-2026-015", TimeZone: "America/Mexico_City"}
}

// CreateProject creates a project that the client administers.
func (c *Client) CreateProject() model.Project {
	c.server.t.Helper()
	access := Decode[model.ProjectAccess](c.Put("/projects/"+model.NewID(), NewProjectInput()))
	c.MembershipID = access.MembershipID
	return access.Project
}

// Invite invites email to the project.
func (c *Client) Invite(projectID model.ID, role model.Role, email string) model.Membership {
	c.server.t.Helper()
	return Decode[model.Membership](c.Post("/projects/"+projectID+"/invitations", model.InvitationInput{Email: email, Role: role}))
}

// AddMember creates an account that is an active member of the project.
func (c *Client) AddMember(projectID model.ID, role model.Role, displayName string) *Client {
	c.server.t.Helper()
	membership := c.Invite(projectID, role, NewEmail())
	c.server.WaitForMail(membership.InvitedEmail)
	member := c.server.RegisterEmail(membership.InvitedEmail, displayName)
	member.MembershipID = membership.ID
	return member
}
