package model

// Actor is the authenticated user of a request.
type Actor struct {
	UserID      ID
	SessionID   ID
	Email       string
	DisplayName string
	Language    Language
}

var roleRanks = map[Role]int{RoleAgent: 1, RoleSupervisor: 2, RoleAdmin: 3}

// Includes reports whether the role has every permission of minimumRole.
func (e Role) Includes(minimumRole Role) bool {
	return roleRanks[e] >= roleRanks[minimumRole]
}
