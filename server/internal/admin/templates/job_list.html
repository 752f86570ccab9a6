{{define "title"}}Failed jobs{{end}}
{{define "main"}}
<section class="card">
  {{template "notice" .}}
  <div class="row spread">
    <h1>Failed jobs</h1>
    {{if gt (len .Jobs) 1}}
    <form method="post" action="/admin/jobs/retry">
      {{range .Jobs}}<input type="hidden" name="id" value="{{.ID}}">{{end}}
      <button>Retry these {{len .Jobs}}</button>
    </form>
    {{end}}
  </div>
  {{with .Jobs}}
  <ul class="list">
    {{range .}}
    <li>
      <div>
        <strong>{{.Kind}}</strong>
        <p class="caption">#{{.ID}} · {{formatTime .CreatedAt}} · {{.AttemptCount}} {{if eq .AttemptCount 1}}attempt{{else}}attempts{{end}}</p>
        <p class="field-error preserve-lines">{{.LastError}}</p>
      </div>
      <form method="post" action="/admin/jobs/retry">
        <button class="secondary" name="id" value="{{.ID}}" aria-label="Retry job {{.ID}}">Retry</button>
      </form>
    </li>
    {{end}}
  </ul>
  {{else}}
  <p class="empty"><strong>No failed jobs</strong>Emails, text messages and reports that could not be sent appear here.</p>
  {{end}}
  {{template "pagination" .Pagination}}
</section>
{{end}}
