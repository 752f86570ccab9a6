{{define "title"}}New offer{{end}}
{{define "main"}}
<form class="card" method="post">
  {{if .HasErrors}}<p class="notice error" role="alert">The offer was not published. Check the marked fields.</p>{{end}}
  <div>
    <h1>New offer</h1>
    <p class="caption">It goes at once to subscribed workers of this trade and region who are available today. It can’t be edited or recalled.</p>
    {{with .Fields.externalId}}<input type="hidden" name="externalId" value="{{.Value}}">{{template "fieldError" .}}{{end}}
  </div>
  <div class="columns">
    {{with $field := .Fields.trade}}
    <div>
      <label for="trade">Trade</label>
      <select {{template "fieldAttributes" .}} required>
        <option value="">Choose a trade</option>
        {{range $.Trades}}<option value="{{.ID}}" {{if eq .ID $field.Value}}selected{{end}}>{{.FrenchName}} / {{.EnglishName}}</option>{{end}}
      </select>
      {{template "fieldError" .}}
    </div>
    {{end}}
    {{with $field := .Fields.region}}
    <div>
      <label for="region">Region</label>
      <select {{template "fieldAttributes" .}} required>
        <option value="">Choose a region</option>
        {{range $.Regions}}<option value="{{.ID}}" {{if eq .ID $field.Value}}selected{{end}}>{{.Name}}</option>{{end}}
      </select>
      {{template "fieldError" .}}
    </div>
    {{end}}
  </div>
  <div class="columns">
    {{with .Fields.employer}}
    <div>
      <label for="employer">Employer</label>
      <input {{template "fieldAttributes" .}} value="{{.Value}}" maxlength="200" required>
      {{template "fieldError" .}}
    </div>
    {{end}}
    {{with .Fields.startDate}}
    <div>
      <label for="startDate">Start date</label>
      <input {{template "fieldAttributes" .}} value="{{.Value}}" type="date" required>
      {{template "fieldError" .}}
    </div>
    {{end}}
  </div>
  {{with .Fields.description}}
  <div>
    <label for="description">Description (optional)</label>
    <textarea {{template "fieldAttributes" .}} rows="4" maxlength="5000">{{.Value}}</textarea>
    {{template "fieldError" .}}
  </div>
  {{end}}
  {{with .Fields.contactInstructions}}
  <div>
    <label for="contactInstructions">How to apply</label>
    <textarea {{template "fieldAttributes" .}} rows="2" maxlength="1000" required>{{.Value}}</textarea>
    {{template "fieldError" .}}
  </div>
  {{end}}
  <div class="columns">
    {{with .Fields.contactPhone}}
    <div>
      <label for="contactPhone">Contact phone (optional)</label>
      <input {{template "fieldAttributes" .}} value="{{.Value}}" type="tel" maxlength="30" autocomplete="off">
      {{template "fieldError" .}}
    </div>
    {{end}}
    {{with .Fields.contactEmail}}
    <div>
      <label for="contactEmail">Contact email (optional)</label>
      <input {{template "fieldAttributes" .}} value="{{.Value}}" type="email" maxlength="254" autocomplete="off">
      {{template "fieldError" .}}
    </div>
    {{end}}
  </div>
  <div class="row">
    <button>Publish offer</button>
    <a class="button secondary" href="/admin/offers">Cancel</a>
  </div>
</form>
{{end}}
