package rules

import "tramo/server/internal/model"

// CanManageProject covers templates, catalogs, members, the alignment and the project's settings.
func CanManageProject(role model.Role) bool {
	return role.Includes(model.RoleAdmin)
}

// CanSupervise covers reviews, queries, deliverables and other members' records.
func CanSupervise(role model.Role) bool {
	return role.Includes(model.RoleSupervisor)
}

// CanViewRecord limits an agent to their own records.
func CanViewRecord(role model.Role, userID, authorID string) bool {
	return CanSupervise(role) || userID == authorID
}

// GetStatusAfterSave returns the status after the author saves a record as a draft or submits it.
// current is empty for a new record.
func GetStatusAfterSave(current, requested model.RecordStatus) (status model.RecordStatus, isAllowed bool) {
	switch {
	case current == model.RecordStatusSubmitted || current == model.RecordStatusApproved:
		return "", false
	case current == model.RecordStatusReturned && requested == model.RecordStatusDraft:
		return model.RecordStatusReturned, true
	default:
		return requested, true
	}
}

// GetStatusAfterReview returns the status after a decision, which only a submitted record allows.
func GetStatusAfterReview(current model.RecordStatus, decision model.ReviewInputDecision) (status model.RecordStatus, isAllowed bool) {
	switch {
	case current != model.RecordStatusSubmitted:
		return "", false
	case decision == model.ReviewInputDecisionApprove:
		return model.RecordStatusApproved, true
	default:
		return model.RecordStatusReturned, true
	}
}
