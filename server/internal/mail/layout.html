{{define "text"}}{{range splitLines .}}<div style="min-height:1em">{{.}}</div>{{end}}{{end -}}
<!doctype html>
<html lang="{{.Locale}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{.Subject}}</title>
</head>
<body style="margin:0;padding:16px;background:#F4F6FB;color:#0F172A;font:16px/1.5 Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
{{- with .Content}}
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:560px;table-layout:fixed;overflow-wrap:break-word">
  <tr>
    <td style="padding:20px 24px;border-radius:20px 20px 0 0;background-color:#C2410C;background-image:linear-gradient(135deg,#9A3412,#C2410C,#EA580C);color:#FFFFFF;font-size:22px;font-weight:700">
      {{- /* The plumb bob is drawn with boxes, because mail clients block images. */}}
      <div aria-hidden="true" style="display:inline-block;width:18px;margin-right:10px;vertical-align:middle">
        <div style="width:2px;height:9px;margin:0 auto;background:#FFFFFF"></div>
        <div style="width:8px;height:4px;margin:0 auto 1px;border-radius:2px;background:#FFFFFF"></div>
        <div style="height:4px;margin-bottom:2px;border-radius:3px 3px 0 0;background:#FFFFFF"></div>
        <div style="width:0;border:solid transparent;border-width:17px 9px 0;border-top-color:#FFFFFF"></div>
      </div>
      <span style="vertical-align:middle">Aplomb</span>
    </td>
  </tr>
  <tr>
    <td style="padding:24px 24px 8px;border-radius:0 0 20px 20px;background:#FFFFFF">
      {{- with .Heading}}
      <h1 style="margin:0 0 12px;font-size:22px;line-height:1.3">{{.}}</h1>
      {{- end}}
      {{- range .Paragraphs}}
      <div style="margin:0 0 16px">{{template "text" .}}</div>
      {{- end}}
      {{- with .Code}}
      <p style="margin:0 0 16px;padding:16px;border-radius:14px;background:#FFEDD5;color:#9A3412;font-size:36px;font-weight:700;letter-spacing:8px;text-align:center">{{.}}</p>
      {{- end}}
      {{- with .Details}}
      <table cellpadding="0" cellspacing="0" style="width:100%;margin:0 0 16px;table-layout:fixed">
        {{- range .}}
        <tr>
          <th scope="row" style="width:38%;padding:10px 12px 10px 0;border-top:1px solid #E2E8F0;color:#566579;font-weight:400;text-align:left;vertical-align:top">{{.Label}}</th>
          <td style="padding:10px 0;border-top:1px solid #E2E8F0;font-weight:600">{{template "text" .Value}}</td>
        </tr>
        {{- end}}
      </table>
      {{- end}}
      {{- with .Quote}}
      <blockquote style="margin:0 0 16px;padding:12px 16px;border-radius:14px;background:#F1F5F9;color:#566579;font-size:14px">
        <div style="font-weight:600">{{.Label}}</div>
        {{template "text" .Value}}
      </blockquote>
      {{- end}}
      {{- with .Action}}
      <p style="margin:0 0 16px"><a href="{{.URL}}" style="display:inline-block;padding:14px 24px;border-radius:16px;background:#C2410C;color:#FFFFFF;font-weight:700;text-decoration:none">{{.Label}}</a></p>
      {{- end}}
    </td>
  </tr>
  <tr>
    <td style="padding:16px 24px;color:#566579;font-size:13px">
      {{- template "text" .Footer}}
      {{- with .FooterLink}}<a href="{{.URL}}" style="color:#566579">{{.Label}}</a>{{end}}
    </td>
  </tr>
</table>
{{- end}}
</body>
</html>
