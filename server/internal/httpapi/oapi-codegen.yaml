package: httpapi
output: server.gen.go
generate:
  chi-server: true
  strict-server: true
additional-imports:
  - package: tramo/server/internal/model
    alias: .
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  skip-prune: true
