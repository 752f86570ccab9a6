<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Aplomb dev inbox</title>
<style>
  body { margin: 0; background: #F4F6FB; color: #0F172A; font: 16px/1.5 Inter, system-ui, sans-serif; }
  header { background: linear-gradient(135deg, #9A3412, #C2410C, #EA580C); color: #FFFFFF; border-radius: 0 0 28px 28px; }
  header > div, main { max-width: 720px; margin: auto; padding: 16px; }
  header > div { display: flex; align-items: center; justify-content: space-between; }
  header a { color: inherit; font-weight: 600; padding: 12px; }
  h1 { font-size: 22px; }
  h2 { font-size: 17px; }
  .card { margin: 0 0 12px; padding: 16px; border-radius: 20px; background: #FFFFFF; overflow-wrap: anywhere; }
  summary { cursor: pointer; font-weight: 600; }
  small { display: block; color: #566579; font-size: 13px; font-weight: 400; }
  .attachment { display: inline-block; margin: 12px 8px 0 0; padding: 10px 14px; border-radius: 12px; background: #FFEDD5; color: #9A3412; font-weight: 600; }
  iframe { width: 100%; height: 480px; margin-top: 12px; border: 0; border-radius: 14px; }
</style>
</head>
<body>
<header><div><h1>Aplomb dev inbox</h1><a href="">Refresh</a></div></header>
<main>
  <h2>Emails</h2>
  {{range $index, $email := .Emails}}
  <article class="card">
    <details {{if eq $index 0}}open{{end}}>
      <summary>{{.Subject}}<small>To {{.To}} · {{.ReceivedAt.Format "Jan 2, 15:04:05"}}</small></summary>
      <iframe title="{{.Subject}}" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="{{printf "<base target=_blank>%s" .HTML}}"></iframe>
    </details>
    {{range .Attachments}}<a class="attachment" href="{{.URL}}" target="_blank">{{.FileName}}</a>{{end}}
  </article>
  {{else}}
  <p class="card">No email yet. Ask for a sign-in code in the app, then refresh.</p>
  {{end}}
  {{with .TextMessages}}
  <h2>Text messages</h2>
  {{range .}}<p class="card">{{.Text}}<small>To {{.To}}</small></p>{{end}}
  {{end}}
</main>
</body>
</html>
