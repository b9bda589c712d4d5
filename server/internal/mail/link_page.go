package mail

import (
	"io"

	"tramo/server/internal/model"
)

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
