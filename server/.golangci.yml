version: "2"

linters:
  default: standard
  enable:
    - depguard
    - errorlint
    - forbidigo
    - nilerr
    - nolintlint
    - rowserrcheck
    - unconvert
    - usestdlibvars
  settings:
    forbidigo:
      analyze-types: true
      forbid:
        - pattern: ^gorm\.DB\.Save$
          msg: Save falls back to an upsert without a WHERE clause; name the columns and the owner
        - pattern: ^gorm\.DB\.AutoMigrate$
          msg: change the schema in migrations/
    depguard:
      rules:
        production:
          files: ["**/api/*.go", "**/cmd/**", "**/internal/**", "!$test"]
          deny:
            - { pkg: aplomb/server/dev, desc: production code must work without dev/ }
            - { pkg: aplomb/server/test, desc: production code must work without test/ }
        features:
          files: ["**/internal/**", "!**/internal/app/**", "!**/internal/httpapi/**", "!$test"]
          deny:
            - { pkg: aplomb/server/internal/app$, desc: only entry points import app }
            - { pkg: aplomb/server/internal/httpapi, desc: httpapi imports features and not the reverse }
        infrastructure:
          files:
            - "**/internal/{apperror,clock,config,database,jobqueue,mail,ratelimit,userfiles}/*.go"
            - "!$test"
          list-mode: lax
          allow:
            - aplomb/server/internal/apperror
            - aplomb/server/internal/clock
            - aplomb/server/internal/config
            - aplomb/server/internal/database
          deny:
            - { pkg: aplomb/server/internal, desc: infrastructure packages import no feature }
        contract:
          files: ["**/api/*.go"]
          deny:
            - { pkg: aplomb/server, desc: api imports no other package of this module }

formatters:
  enable:
    - gofmt

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
