package report

import (
	"fmt"

	"golang.org/x/text/language"

	"tramo/server/internal/model"
)

// Plural holds the singular and plural forms of a message. Each has one %d verb.
type Plural struct{ one, other string }

// Format returns the form that agrees with count.
func (p Plural) Format(count int) string {
	if count == 1 {
		return fmt.Sprintf(p.one, count)
	}
	return fmt.Sprintf(p.other, count)
}

// Messages holds the text of deliverables in one language. Names that end in Format hold verbs.
type Messages struct {
	tag    language.Tag
	months [12]string

	Statuses     map[model.RecordStatus]string
	ReviewedBy   map[model.RecordStatus]string
	Sides        map[model.Side]string
	SignOffRoles map[model.SignOffRole]string

	// Records.
	RecordNumber, Date, Status, Agent, RecordedBy, Approver, ApprovedOn string
	EndKm, Side, Offset, SideAndOffset, Latitude, Longitude, NoKm       string
	ReturnComment, ExclusionReason, Continued, Code                     string

	// Photos.
	Photos, ViewPhoto, ViewSignature, NotReceived, Unreadable string
	UnknownTime, UnknownPosition, ClockError                  string

	// Summary.
	Title, Summary, Contract, Contractor, Client, Road, Filters                                     string
	Records, Template, Approved, Unapproved, Page, Volume, Volumes, Contents                        string
	Quantities, Quantity, Unit, Breakdown, Value, Total, TotalApproved, TotalUnapproved, StripChart string
	PageFormat, VolumeFormat, BreakdownPageFormat, Generated, TimeZoneFormat                        string
	RecordCount, PhotoCount, MissingPhotosNote, NoKmNote                                            Plural

	// Filters.
	ByApprovalDate, AllButDrafts, Search, OnlyExcluded, FromFormat, UntilFormat string
}

var english = Messages{
	tag:    language.English,
	months: [12]string{"Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"},

	Statuses: map[model.RecordStatus]string{
		model.RecordStatusDraft:     "Draft",
		model.RecordStatusSubmitted: "Submitted",
		model.RecordStatusReturned:  "Returned",
		model.RecordStatusApproved:  "Approved",
	},
	ReviewedBy: map[model.RecordStatus]string{
		model.RecordStatusReturned: "Returned by",
		model.RecordStatusApproved: "Approved by",
	},
	Sides: map[model.Side]string{model.SideLeft: "Left", model.SideRight: "Right"},
	SignOffRoles: map[model.SignOffRole]string{
		model.SignOffRolePrepared: "Prepared by",
		model.SignOffRoleReviewed: "Reviewed by",
		model.SignOffRoleApproved: "Approved by",
	},

	RecordNumber:    "No.",
	Date:            "Date",
	Status:          "Status",
	Agent:           "Agent",
	RecordedBy:      "Recorded by",
	Approver:        "Approver",
	ApprovedOn:      "Approved on",
	EndKm:           "End km",
	Side:            "Side",
	Offset:          "Offset (m)",
	SideAndOffset:   "Side and offset",
	Latitude:        "Latitude",
	Longitude:       "Longitude",
	NoKm:            "No km",
	ReturnComment:   "Reason for return",
	ExclusionReason: "Reason for exclusion",
	Continued:       "continued",
	Code:            "code",

	Photos:          "Photos",
	ViewPhoto:       "View photo",
	ViewSignature:   "View signature",
	NotReceived:     "Not received yet",
	Unreadable:      "Unreadable image",
	UnknownTime:     "Time unknown",
	UnknownPosition: "No position",
	ClockError:      "phone clock was wrong",

	Title:               "Photo report",
	Summary:             "Summary",
	Contract:            "Contract",
	Contractor:          "Contractor",
	Client:              "Client",
	Road:                "Road",
	Filters:             "Filters",
	Records:             "Records",
	Template:            "Template",
	Approved:            "Approved",
	Unapproved:          "Not approved",
	Page:                "Page",
	Volume:              "Volume",
	Volumes:             "Volumes",
	Contents:            "Contents",
	Quantities:          "Quantities",
	Quantity:            "Quantity",
	Unit:                "Unit",
	Breakdown:           "Breakdown",
	Value:               "Value",
	Total:               "Total",
	TotalApproved:       "Total approved",
	TotalUnapproved:     "Total not approved",
	StripChart:          "Records along the road",
	PageFormat:          "Page %d of %d",
	VolumeFormat:        "Volume %d of %d",
	BreakdownPageFormat: "Breakdown on page %d",
	Generated:           "Generated",
	TimeZoneFormat:      "(all times in %s)",
	RecordCount:         Plural{"%d record", "%d records"},
	PhotoCount:          Plural{"%d photo", "%d photos"},
	MissingPhotosNote:   Plural{"%d photo was not available. Its place is marked.", "%d photos were not available. Their places are marked."},
	NoKmNote:            Plural{"%d record has no km", "%d records have no km"},

	ByApprovalDate: "by approval date",
	AllButDrafts:   "All except drafts",
	Search:         "Text",
	OnlyExcluded:   "Excluded records only",
	FromFormat:     "from %s",
	UntilFormat:    "up to %s",
}

var spanish = Messages{
	tag:    language.LatinAmericanSpanish,
	months: [12]string{"ene", "feb", "mar", "abr", "may", "jun", "jul", "ago", "sep", "oct", "nov", "dic"},

	Statuses: map[model.RecordStatus]string{
		model.RecordStatusDraft:     "Borrador",
		model.RecordStatusSubmitted: "Enviado",
		model.RecordStatusReturned:  "Devuelto",
		model.RecordStatusApproved:  "Aprobado",
	},
	ReviewedBy: map[model.RecordStatus]string{
		model.RecordStatusReturned: "Devolvió",
		model.RecordStatusApproved: "Aprobó",
	},
	Sides: map[model.Side]string{model.SideLeft: "Izquierdo", model.SideRight: "Derecho"},
	SignOffRoles: map[model.SignOffRole]string{
		model.SignOffRolePrepared: "Elaboró",
		model.SignOffRoleReviewed: "Revisó",
		model.SignOffRoleApproved: "Aprobó",
	},

	RecordNumber:    "Folio",
	Date:            "Fecha",
	Status:          "Estado",
	Agent:           "Agente",
	RecordedBy:      "Registró",
	Approver:        "Aprobó",
	ApprovedOn:      "Fecha de aprobación",
	EndKm:           "km final",
	Side:            "Lado",
	Offset:          "Distancia al eje (m)",
	SideAndOffset:   "Lado y distancia al eje",
	Latitude:        "Latitud",
	Longitude:       "Longitud",
	NoKm:            "Sin km",
	ReturnComment:   "Motivo de devolución",
	ExclusionReason: "Motivo de exclusión",
	Continued:       "continuación",
	Code:            "clave",

	Photos:          "Fotos",
	ViewPhoto:       "Ver foto",
	ViewSignature:   "Ver firma",
	NotReceived:     "Aún no se recibe",
	Unreadable:      "Imagen ilegible",
	UnknownTime:     "Hora desconocida",
	UnknownPosition: "Sin ubicación",
	ClockError:      "reloj del teléfono incorrecto",

	Title:               "Reporte fotográfico",
	Summary:             "Resumen",
	Contract:            "Contrato",
	Contractor:          "Contratista",
	Client:              "Cliente",
	Road:                "Carretera",
	Filters:             "Filtros",
	Records:             "Registros",
	Template:            "Plantilla",
	Approved:            "Aprobados",
	Unapproved:          "Sin aprobar",
	Page:                "Página",
	Volume:              "Tomo",
	Volumes:             "Tomos",
	Contents:            "Contenido",
	Quantities:          "Cantidades",
	Quantity:            "Cantidad",
	Unit:                "Unidad",
	Breakdown:           "Desglose",
	Value:               "Valor",
	Total:               "Total",
	TotalApproved:       "Total aprobado",
	TotalUnapproved:     "Total sin aprobar",
	StripChart:          "Registros a lo largo de la carretera",
	PageFormat:          "Página %d de %d",
	VolumeFormat:        "Tomo %d de %d",
	BreakdownPageFormat: "Desglose en la página %d",
	Generated:           "Generado",
	TimeZoneFormat:      "(horario de %s)",
	RecordCount:         Plural{"%d registro", "%d registros"},
	PhotoCount:          Plural{"%d foto", "%d fotos"},
	MissingPhotosNote:   Plural{"%d foto no estaba disponible. Su lugar está señalado.", "%d fotos no estaban disponibles. Sus lugares están señalados."},
	NoKmNote:            Plural{"%d registro no tiene km", "%d registros no tienen km"},

	ByApprovalDate: "por fecha de aprobación",
	AllButDrafts:   "Todos menos borradores",
	Search:         "Texto",
	OnlyExcluded:   "Solo registros excluidos",
	FromFormat:     "desde %s",
	UntilFormat:    "hasta %s",
}
