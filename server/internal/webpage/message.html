{{define "language"}}{{.Locale}}{{end}}
{{define "title"}}{{.Title}}{{end}}
{{define "main"}}
<section class="card">
  <h1>{{.Title}}</h1>
  <p class="preserve-lines">{{.Text}}</p>
  {{with .SubmitLabel}}<form class="stack" method="post"><button>{{.}}</button></form>{{end}}
</section>
{{end}}
