package mail

import (
	"io"

	"tramo/server/internal/model"
)

// WriteSignInPage writes the page that the link in a sign-in mail opens. Mail clients do not link
// to custom schemes, so this page passes the token on to the app.
func WriteSignInPage(w io.Writer, language model.Language, token string, purpose *model.CodePurpose) error {
	page := composeSignInPage(translator(language), "tramo://sign-in?"+EncodeSignInQuery(token, purpose))
	page.Language = language
	return htmlLayout.Execute(w, page)
}

func composeSignInPage(t translator, appURL string) content {
	return content{
		Subject: t.format("Open Tramo", "Abrir Tramo"),
		Heading: t.format("Continue in the app", "Continúa en la app"),
		Introduction: t.format(
			"Tap the button on the phone where Tramo is installed.",
			"Toca el botón en el teléfono donde está instalado Tramo."),
		Action: &action{Label: t.format("Open Tramo", "Abrir Tramo"), URL: appURL},
		Instructions: t.format(
			"On another device? Type the 6-digit code from the e-mail in the app instead.",
			"¿Estás en otro dispositivo? Escribe en la app el código de 6 dígitos del correo."),
	}
}

// WriteLinkPage writes the page that a share link shows in place of its file.
func WriteLinkPage(w io.Writer, language model.Language, state model.LinkState) error {
	t := translator(language)
	page := content{Language: language}
	switch state {
	case model.LinkExpired:
		page.Heading = t.format("This link has expired", "Este enlace venció")
		page.Introduction = t.format(
			"Ask the person who sent it to extend it. The same link will then work again.",
			"Pide a quien lo envió que amplíe su vigencia. El mismo enlace volverá a funcionar.")
	case model.LinkRevoked:
		page.Heading = t.format("This link was withdrawn", "Este enlace fue revocado")
		page.Introduction = t.format("Ask the person who sent it for a new one.", "Pide uno nuevo a quien lo envió.")
	case model.LinkUnknown:
		page.Heading = t.format("This link does not work", "Este enlace no funciona")
		page.Introduction = t.format(
			"The file may have been deleted. Check that you copied the whole link, or ask the sender for a new one.",
			"Es posible que el archivo se haya eliminado. Revisa que hayas copiado el enlace completo o pide uno nuevo a quien lo envió.")
	}
	page.Subject = page.Heading
	page.Instructions = t.format("You do not need an account to open a link.", "No necesitas una cuenta para abrir un enlace.")
	return htmlLayout.Execute(w, page)
}
