package: api
output: generated.go
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  type-mapping:
    number:
      default: { type: float64 }
      formats:
        decimal: { type: decimal.Decimal, import: github.com/shopspring/decimal }
    string:
      formats:
        date: { type: calendar.Date, import: rostra/internal/calendar }
additional-imports:
  - package: rostra/internal/calendar
  - package: github.com/shopspring/decimal
  - package: github.com/oapi-codegen/nullable
