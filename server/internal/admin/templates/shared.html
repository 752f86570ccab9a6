{{define "bodyClass"}}wide{{end}}

{{define "header"}}
<div class="row spread">
  {{template "brand"}}
  <form method="post" action="/admin/sign-out"><button>Sign out</button></form>
</div>
<nav aria-label="Back office">
  <a href="/admin/tickets" {{if eq .Section "tickets"}}aria-current="page"{{end}}>Tickets</a>
  <a href="/admin/offers" {{if eq .Section "offers"}}aria-current="page"{{end}}>Offers</a>
  <a href="/admin/jobs" {{if eq .Section "jobs"}}aria-current="page"{{end}}>Failed jobs</a>
</nav>
{{end}}

{{define "notice"}}{{with .Notice}}<p class="notice" role="status">{{.}}</p>{{end}}{{end}}

{{define "statusPill"}}<span class="pill {{.}}">{{.}}</span>{{end}}

{{define "fieldAttributes"}}id="{{.Name}}" name="{{.Name}}"{{if .Error}} aria-invalid="true" aria-describedby="{{.Name}}-error"{{end}}{{end}}

{{define "fieldError"}}{{if .Error}}<p class="field-error" id="{{.Name}}-error">{{.Error}}</p>{{end}}{{end}}

{{define "pagination"}}
{{if or .PreviousURL .NextURL}}
<nav class="row" aria-label="Pages">
  {{with .PreviousURL}}<a href="{{.}}" rel="prev">Previous</a>{{end}}
  <span class="caption">Page {{.PageNumber}}</span>
  {{with .NextURL}}<a href="{{.}}" rel="next">Next</a>{{end}}
</nav>
{{end}}
{{end}}
