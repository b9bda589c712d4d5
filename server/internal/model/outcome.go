package model

// Outcome is the response to an operation, which is stored for replays.
type Outcome interface {
	// getProjectID is nil when the outcome holds no data of a project.
	getProjectID() *ID
}

// EmptyOutcome is the outcome of an operation whose response has no body.
type EmptyOutcome struct{}

// GetOutcomeProjectID returns the project whose data outcome holds, or nil.
func GetOutcomeProjectID(outcome Outcome) *ID {
	return outcome.getProjectID()
}

func (EmptyOutcome) getProjectID() *ID    { return nil }
func (c CatalogResult) getProjectID() *ID { return &c.Catalog.ProjectID }
func (m Membership) getProjectID() *ID    { return &m.ProjectID }
func (p Project) getProjectID() *ID       { return &p.ID }
func (p ProjectAccess) getProjectID() *ID { return &p.Project.ID }
func (p PublishResult) getProjectID() *ID { return &p.Template.ProjectID }
func (r Record) getProjectID() *ID        { return &r.ProjectID }
func (r RecordResult) getProjectID() *ID  { return &r.Record.ProjectID }
func (s SavedQuery) getProjectID() *ID    { return &s.ProjectID }
func (t Template) getProjectID() *ID      { return &t.ProjectID }
