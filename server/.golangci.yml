version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - gosec
    - misspell
    - nilerr
    - revive
    - rowserrcheck
    - unconvert
    - usestdlibvars
  settings:
    errcheck:
      exclude-functions:
        - (*database/sql.Tx).Rollback
    gosec:
      excludes:
        - G104 # errcheck reports unchecked errors.
        - G115 # Integer conversions are bounded by the input limits.
    misspell:
      locale: US
  exclusions:
    presets:
      - common-false-positives
      - std-error-handling
    rules:
      - path: (_test\.go|internal/apitest/)
        linters: [gosec]
      - path: internal/mail/ # Holds Spanish text.
        linters: [misspell]
formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes: [tramo/server]
