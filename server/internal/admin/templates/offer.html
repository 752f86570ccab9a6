{{define "title"}}{{.Report.Offer.Employer}}{{end}}

{{define "statusCounts"}}
<div class="count-list">
  {{range .}}<p class="row spread">{{template "statusPill" .Status}}<span class="count">{{.AlertCount}}</span></p>
  {{else}}<p class="caption">None</p>{{end}}
</div>
{{end}}

{{define "main"}}
{{with .Report.Offer}}
<section class="card">
  {{template "notice" $}}
  <div>
    <h1>{{.Employer}}</h1>
    <p class="caption">Published {{formatTime .PublishedAt}} · {{.ExternalID}}</p>
  </div>
  <dl class="columns">
    <div><dt class="caption">Trade</dt><dd>{{getTradeName .Trade}}</dd></div>
    <div><dt class="caption">Region</dt><dd>{{getRegionName .Region}}</dd></div>
    <div><dt class="caption">Start date</dt><dd>{{.StartDate}}</dd></div>
    <div><dt class="caption">How to apply</dt><dd class="preserve-lines">{{.ContactInstructions}}</dd></div>
    {{with .ContactPhone}}<div><dt class="caption">Contact phone</dt><dd>{{.}}</dd></div>{{end}}
    {{with .ContactEmail}}<div><dt class="caption">Contact email</dt><dd>{{.}}</dd></div>{{end}}
  </dl>
  {{with .Description}}<p class="message preserve-lines">{{.}}</p>{{end}}
</section>
{{end}}
<section class="card">
  <h2>Deliveries</h2>
  {{with .Report}}{{if .Totals.ListedCount}}
  <div class="columns stretch">
    <section class="summary" aria-labelledby="email-heading"><h3 id="email-heading">Email</h3>{{template "statusCounts" .EmailCounts}}</section>
    <section class="summary" aria-labelledby="sms-heading"><h3 id="sms-heading">Text message</h3>{{template "statusCounts" .SmsCounts}}</section>
    <section class="summary" aria-labelledby="app-heading">
      <h3 id="app-heading">In the app</h3>
      <div class="count-list">
        <p class="row spread"><span class="pill">Listed</span><span class="count">{{.Totals.ListedCount}}</span></p>
        <p class="row spread"><span class="pill">With an alert</span><span class="count">{{.Totals.PushCount}}</span></p>
        <p class="row spread"><span class="pill sent">Read</span><span class="count">{{.Totals.ReadCount}}</span></p>
      </div>
    </section>
  </div>
  {{else}}
  <p class="empty"><strong>No worker has this offer</strong>Matching workers who confirm their availability on the day it was published get it in their list.</p>
  {{end}}{{end}}
  {{with .Recipients}}
  <ul class="list">
    {{range .}}
    <li class="row">
      {{.Email}}
      <span class="row">
        {{with .EmailStatus}}<span class="pill {{.}}">Email {{.}}</span>{{end}}
        {{with .SmsStatus}}<span class="pill {{.}}">Text {{.}}</span>{{end}}
        {{if .HasPush}}<span class="pill">App alert</span>{{end}}
        {{if .IsRead}}<span class="pill sent">Read</span>{{else}}<span class="pill">Unread</span>{{end}}
      </span>
    </li>
    {{end}}
  </ul>
  {{end}}
  {{template "pagination" .Pagination}}
</section>
{{end}}
