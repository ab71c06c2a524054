package: oapi
output: oapi.gen.go
generate:
  models: true
  fiber-v3-server: true
  strict-server: true
output-options:
  nullable-type: true
  skip-prune: true
  overlay:
    path: overlay.yaml
compatibility:
  always-prefix-enum-values: true
