{{define "title"}}{{.Title}}{{end}}
{{define "main"}}
<section class="card">
  <h1>{{.Title}}</h1>
  <p>{{.Text}}</p>
</section>
{{end}}
