version: '2'
run:
  build-tags: [slowfaults, nomsgpack]
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, gocritic, misspell, nilerr, nolintlint, unconvert, usestdlibvars]
  settings:
    depguard:
      rules:
        production:
          files: ['!$test', '!**/dev/**', '!**/bench/**', '!**/apitest/**', '!**/databasetest/**']
          deny:
            - { pkg: rostra/dev, desc: development tooling must not reach the production binary }
            - { pkg: rostra/internal/apitest, desc: test support must not reach the production binary }
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports: { local-prefixes: [rostra] }
