package mail

import (
	"fmt"
	"strconv"
	"time"

	"tramo/server/internal/model"
)

// content is the text of a mail or page, which the layouts render in the order of the fields.
type content struct {
	Language     model.Language
	Subject      string
	Heading      string
	Introduction string
	Code         string
	Facts        []fact
	Action       *action
	Instructions string
	Footer       string
}

type fact struct {
	Label string
	Value string
}

type action struct {
	Label string
	URL   string
}

// translator picks the text in one language.
type translator model.Language

func (t translator) format(english, spanish string, args ...any) string {
	if model.Language(t) == model.LanguageEs {
		return fmt.Sprintf(spanish, args...)
	}
	return fmt.Sprintf(english, args...)
}

var spanishMonths = [...]string{
	"enero", "febrero", "marzo", "abril", "mayo", "junio", "julio", "agosto", "septiembre", "octubre", "noviembre", "diciembre",
}

func (t translator) formatDate(date time.Time) string {
	if model.Language(t) == model.LanguageEs {
		return fmt.Sprintf("%d de %s de %d", date.Day(), spanishMonths[date.Month()-1], date.Year())
	}
	return date.Format("2 January 2006")
}

func (t translator) formatRole(role model.Role) string {
	switch role {
	case model.RoleAdmin:
		return t.format("Administrator", "Administrador")
	case model.RoleSupervisor:
		return t.format("Supervisor", "Supervisor")
	default:
		return t.format("Agent", "Agente")
	}
}

func composeSignIn(t translator, parameters model.MailParameters) content {
	return content{
		Subject: t.format("%s is your Tramo code", "%s es tu código de Tramo", parameters.Code),
		Heading: t.format("Your code for Tramo", "Tu código para Tramo"),
		Introduction: t.format(
			"Type this code in the app, or open the link on your phone.",
			"Escribe este código en la app o abre el enlace en tu teléfono."),
		Code:   parameters.Code,
		Action: &action{Label: t.format("Open Tramo", "Abrir Tramo"), URL: parameters.SignInURL},
		Instructions: t.format(
			"It works once and expires in %d minutes. Don’t share it with anyone.",
			"Sirve una sola vez y vence en %d minutos. No lo compartas con nadie.", parameters.ValidityMinutes),
		Footer: t.format(
			"If you didn’t ask for a code, you can ignore this message.",
			"Si no pediste un código, puedes ignorar este mensaje."),
	}
}

func composeInvitation(t translator, recipient string, parameters model.MailParameters) content {
	return content{
		Subject: t.format("%s invited you to %s on Tramo", "%s te invitó a %s en Tramo", parameters.ActorName, parameters.ProjectName),
		Heading: t.format("You’re invited to a project", "Te invitaron a un proyecto"),
		Introduction: t.format(
			"%s uses Tramo for field reports on a road contract, and has added you to the team.",
			"%s usa Tramo para los reportes de campo de un contrato carretero y te agregó al equipo.", parameters.ActorName),
		Facts: []fact{
			{t.format("Project", "Proyecto"), parameters.ProjectName},
			{t.format("Your role", "Tu rol"), t.formatRole(parameters.Role)},
			{t.format("Your e-mail", "Tu correo"), recipient},
		},
		Instructions: t.format(
			"Open the Tramo app and sign in, or create an account, with this e-mail address. The project will be in your list.",
			"Abre la app de Tramo e inicia sesión, o crea una cuenta, con este correo. El proyecto aparecerá en tu lista."),
		Footer: t.format(
			"If you weren’t expecting this invitation, you can ignore this message.",
			"Si no esperabas esta invitación, puedes ignorar este mensaje."),
	}
}

func composeDeletionNotice(t translator, parameters model.MailParameters) content {
	date := t.formatDate(parameters.DeletesAt)
	impact := parameters.Impact
	return content{
		Subject: t.format(
			"%s’s data in %s will be deleted on %s", "Los datos de %s en %s se eliminarán el %s",
			parameters.ActorName, impact.ProjectName, date),
		Heading: t.format("A member’s data will be deleted", "Se eliminarán los datos de un miembro"),
		Introduction: t.format(
			"%s asked us to delete their account and data, and no longer has access to the project. This is what will be deleted.",
			"%s pidió eliminar su cuenta y sus datos, y ya no tiene acceso al proyecto. Esto es lo que se eliminará.",
			parameters.ActorName),
		Facts: []fact{
			{t.format("Project", "Proyecto"), impact.ProjectName},
			{t.format("Records", "Registros"), strconv.Itoa(impact.RecordCount)},
			{t.format("Photos", "Fotos"), strconv.Itoa(impact.PhotoCount)},
			{t.format("Deliverables", "Entregables"), strconv.Itoa(impact.DeliverableCount)},
			{t.format("Date", "Fecha"), date},
		},
		Instructions: t.format(
			"Before that date, download the deliverables that your contract requires. Those that include these records will be withdrawn, with their links.",
			"Antes de esa fecha, descarga los entregables que requiera tu contrato. Los que incluyan estos registros se retirarán, junto con sus enlaces."),
		Footer: t.format(
			"You are receiving this message because you are an administrator of the project.",
			"Recibes este mensaje porque administras el proyecto."),
	}
}
