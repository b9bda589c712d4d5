package model

import "time"

// MailKind selects the text of a mail.
type MailKind string

// The kinds of mail.
const (
	MailKindSignIn         MailKind = "sign_in"
	MailKindInvitation     MailKind = "invitation"
	MailKindDeletionNotice MailKind = "deletion_notice"
)

// Mail is a mail before it is rendered.
type Mail struct {
	Kind       MailKind
	Recipient  string
	Language   Language
	Parameters MailParameters
}

// MailParameters holds the values that the text of a mail refers to.
type MailParameters struct {
	ActorName   string          `json:"actorName,omitempty"`
	ProjectName string          `json:"projectName,omitempty"`
	Role        Role            `json:"role,omitempty"`
	Impact      *DeletionImpact `json:"impact,omitempty"`
	CodePurpose *CodePurpose    `json:"codePurpose,omitempty"`
	// DeletesAt is in the time zone of the project.
	DeletesAt time.Time `json:"deletesAt,omitzero"`

	// The sign-in secrets are generated for each delivery attempt and never stored.
	Code            string `json:"-"`
	SignInURL       string `json:"-"`
	ValidityMinutes int    `json:"-"`
}
