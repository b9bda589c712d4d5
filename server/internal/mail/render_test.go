package mail_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/mail"
	"tramo/server/internal/model"
)

func renderMail(t *testing.T, kind model.MailKind, language model.Language, actorName string) mail.Message {
	t.Helper()
	message, err := mail.Render(model.Mail{
		Kind:      kind,
		Recipient: "luis@example.com",
		Language:  language,
		Parameters: model.MailParameters{
			ActorName:       actorName,
			ProjectName:     "Route 15 upkeep",
			Role:            model.RoleAgent,
			Impact:          &model.DeletionImpact{ProjectName: "Route 15 upkeep", RecordCount: 48, PhotoCount: 131, DeliverableCount: 2},
			DeletesAt:       time.Date(2026, time.March, 1, 12, 0, 0, 0, time.UTC),
			Code:            "048291",
			SignInURL:       "https://tramo.example.com/auth/open?token=ABC",
			ValidityMinutes: 15,
		},
	})
	require.NoError(t, err)
	return message
}

func TestTextAndHTMLHoldTheSameFactsInEachLanguage(t *testing.T) {
	for _, testCase := range []struct {
		kind     model.MailKind
		language model.Language
		expected []string
	}{
		{model.MailKindSignIn, model.LanguageEn, []string{"048291", "https://tramo.example.com/auth/open?token=ABC", "15 minutes"}},
		{model.MailKindSignIn, model.LanguageEs, []string{"048291", "https://tramo.example.com/auth/open?token=ABC", "15 minutos"}},
		{model.MailKindInvitation, model.LanguageEn, []string{"Ana Ruiz", "Route 15 upkeep", "Agent", "luis@example.com"}},
		{model.MailKindInvitation, model.LanguageEs, []string{"Ana Ruiz", "Route 15 upkeep", "Agente", "luis@example.com"}},
		{model.MailKindDeletionNotice, model.LanguageEn, []string{"Ana Ruiz", "48", "131", "1 March 2026"}},
		{model.MailKindDeletionNotice, model.LanguageEs, []string{"Ana Ruiz", "48", "131", "1 de marzo de 2026"}},
	} {
		message := renderMail(t, testCase.kind, testCase.language, "Ana Ruiz")
		for _, expected := range testCase.expected {
			require.Contains(t, message.Text, expected)
			require.Contains(t, message.HTML, expected)
		}
	}
}

func TestNamesStayTextInHTML(t *testing.T) {
	message := renderMail(t, model.MailKindInvitation, model.LanguageEn, `<a href="x">100%s</a>`)

	require.Contains(t, message.HTML, "&lt;a href=&#34;x&#34;&gt;100%s&lt;/a&gt;")
	require.NotContains(t, message.HTML, `<a href="x">`)
}
