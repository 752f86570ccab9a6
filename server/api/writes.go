package api

// The generator would flatten these allOf schemas into copies of each record's fields.
// Embedding lets a write be split into its record and its mutation.

// SiteWrite is the body of a PUT.
type SiteWrite struct {
	Site
	Mutation
}

// PunchWrite is the body of a PUT.
type PunchWrite struct {
	Punch
	Mutation
}

// EntryWrite is the body of a PUT.
type EntryWrite struct {
	Entry
	Mutation
}

// DeclaredHoursWrite is the body of a PUT.
type DeclaredHoursWrite struct {
	DeclaredHours
	Mutation
}

// EmployerAliasWrite is the body of a PUT.
type EmployerAliasWrite struct {
	EmployerAlias
	Mutation
}
