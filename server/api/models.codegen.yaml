package: api
output: models.gen.go
generate:
  models: true
output-options:
  skip-prune: true
  # Declared in writes.go.
  exclude-schemas: [SiteWrite, PunchWrite, EntryWrite, DeclaredHoursWrite, EmployerAliasWrite]
compatibility:
  always-prefix-enum-values: true
