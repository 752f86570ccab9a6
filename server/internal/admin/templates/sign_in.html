{{define "title"}}Back office{{end}}
{{define "main"}}
<form class="card" method="post">
  <div>
    <h1>Back office</h1>
    <p class="caption">Answer support tickets and publish job offers.</p>
  </div>
  <div>
    <label for="token">Admin token</label>
    <input id="token" name="token" type="password" autocomplete="current-password" required autofocus
      {{if .Error}}aria-invalid="true" aria-describedby="token-error"{{end}}>
    {{with .Error}}<p class="field-error" id="token-error" role="alert">{{.}}</p>{{end}}
  </div>
  <button>Sign in</button>
</form>
{{end}}
