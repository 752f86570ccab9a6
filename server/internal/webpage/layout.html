<!doctype html>
<html lang="{{block "language" .}}en{{end}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{{template "title" .}} · Aplomb</title>
  <link rel="icon" href="/assets/mark.svg">
  <link rel="stylesheet" href="/assets/layout.css">
  <link rel="stylesheet" href="/assets/components.css">
</head>
<body class="{{block "bodyClass" .}}narrow{{end}}">
  <header><div class="container">{{block "header" .}}{{template "brand"}}{{end}}</div></header>
  <main class="container">{{template "main" .}}</main>
</body>
</html>
{{define "brand"}}<div class="brand"><img src="/assets/mark.svg" alt="" width="44" height="44">Aplomb</div>{{end}}
