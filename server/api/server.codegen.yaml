package: api
output: server.gen.go
generate:
  gin-server: true
  strict-server: true
