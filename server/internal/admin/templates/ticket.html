{{define "title"}}Ticket #{{.Ticket.Number}}{{end}}
{{define "main"}}
{{with .Ticket}}
<section class="card">
  {{template "notice" $}}
  <div>
    <div class="row">
      <h1>{{.Subject}}</h1>
      {{template "statusPill" .Status}}
    </div>
    <p class="caption">Ticket #{{.Number}} · uses the app in {{if eq .Locale "fr"}}French{{else}}English{{end}}</p>
  </div>
  <div class="message">
    <p class="caption">{{.Email}} · {{formatTime .CreatedAt}}</p>
    <p class="preserve-lines">{{.Body}}</p>
  </div>
  {{range .Replies}}
  <div class="message reply">
    <p class="caption">Support · {{formatTime .CreatedAt}}</p>
    <p class="preserve-lines">{{.Body}}</p>
  </div>
  {{end}}
  {{with .DiagnosticLog}}<details><summary>Diagnostic log</summary><pre>{{.}}</pre></details>{{end}}
</section>
<form class="card" method="post" action="/admin/tickets/{{.Number}}/answer">
  {{with $.Answer}}
  <div>
    <label for="body">Answer</label>
    <textarea {{template "fieldAttributes" .}} rows="6" maxlength="5000" required>{{.Value}}</textarea>
    {{template "fieldError" .}}
  </div>
  {{end}}
  <div class="row">
    <button>Send answer</button>
    <p class="caption">It is emailed to {{.Email}} and shown in the app.</p>
  </div>
</form>
{{if ne .Status "closed"}}
<form class="card" method="post" action="/admin/tickets/{{.Number}}/close">
  <div class="row">
    <button class="secondary">Close ticket</button>
    <p class="caption">No message is sent. You can still answer later.</p>
  </div>
</form>
{{end}}
{{end}}
{{end}}
