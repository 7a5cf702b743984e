version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - forbidigo
    - gocritic
    - gosec
    - modernize
    - revive
    - testifylint
    - unconvert
  settings:
    forbidigo:
      analyze-types: true
      forbid:
        - pattern: '^fiber\.Ctx\.(Body|BodyParser)$'
          msg: decompresses the request body without a size limit
    testifylint:
      # Snapshots are compared byte for byte, which JSONEq does not do.
      disable: [encoded-compare]
  exclusions:
    rules:
      # Tooling uses fixed local credentials, and takes paths from its command line.
      - path: '^(dev|bench)/|_test\.go$'
        linters: [gosec]

formatters:
  enable:
    - gofmt
