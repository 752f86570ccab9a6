{{define "title"}}Tickets{{end}}
{{define "main"}}
<section class="card">
  <div class="row spread">
    <h1>Tickets</h1>
    <nav class="capitalize" aria-label="Ticket status">
      {{range .Statuses}}<a href="?status={{.}}" {{if eq . $.Status}}aria-current="true"{{end}}>{{.}}</a>{{end}}
    </nav>
  </div>
  {{with .Tickets}}
  <ul class="list">
    {{range .}}
    <li>
      <div>
        <a href="/admin/tickets/{{.Number}}">{{.Subject}}</a>
        <p class="caption">#{{.Number}} · {{.Email}} · {{formatTime .CreatedAt}}</p>
      </div>
      {{template "statusPill" .Status}}
    </li>
    {{end}}
  </ul>
  {{else}}
  <p class="empty"><strong>No {{.Status}} tickets</strong>Messages that workers send from the app’s Support screen arrive under Open.</p>
  {{end}}
  {{template "pagination" .Pagination}}
</section>
{{end}}
