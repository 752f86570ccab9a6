{{define "title"}}Offers{{end}}
{{define "main"}}
<section class="card">
  <div class="row spread">
    <h1>Offers</h1>
    <a class="button" href="/admin/offers/new">New offer</a>
  </div>
  {{with .Offers}}
  <ul class="list">
    {{range .}}
    <li>
      <div>
        <a href="/admin/offers/{{.ID}}">{{.Employer}}</a>
        <p class="caption">{{getTradeName .Trade}} · {{getRegionName .Region}} · {{formatTime .PublishedAt}}</p>
      </div>
      <span class="pill {{if .RecipientCount}}sent{{end}}">{{.RecipientCount}} matched</span>
    </li>
    {{end}}
  </ul>
  {{else}}
  <p class="empty"><strong>No offers yet</strong>Offers published here or through the API appear in this list.</p>
  {{end}}
  {{template "pagination" .Pagination}}
</section>
{{end}}
