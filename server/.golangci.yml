version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - durationcheck
    - errname
    - errorlint
    - gocritic
    - gosec
    - intrange
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - predeclared
    - revive
    - rowserrcheck
    - sloglint
    - sqlclosecheck
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
    - wastedassign
  settings:
    depguard:
      rules:
        domain:
          files:
            - '**/internal/{account,forecast,gazetteer,observation,place,surface}/*.go'
            - '!$test'
          deny:
            - { pkg: github.com/gofiber, desc: Only adapters import the HTTP framework. }
            - { pkg: gorm.io, desc: Only adapters import the ORM. }
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets: [std-error-handling]
    rules:
      # Tests and benchmarks use seeded random numbers and start their own processes.
      - { path: '_test\.go$|^cmd/bench/', linters: [gosec] }
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
formatters:
  enable: [gofumpt, goimports]
  settings:
    gofumpt:
      module-path: rimeline/server
    goimports:
      local-prefixes: [rimeline/server]
