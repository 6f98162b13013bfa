<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta http-equiv="refresh" content="10" />
    <link rel="icon" href="data:," />
    <title>Rostra mail</title>
    <style>
      body {
        font:
          16px/1.5 system-ui,
          sans-serif;
        max-width: 44rem;
        margin: 2rem auto;
        padding: 0 1rem;
      }
      article {
        border: 1px solid #8886;
        border-radius: 12px;
        margin: 1rem 0;
        padding: 1rem 1.25rem;
      }
      h2 {
        font-size: 1.1rem;
        margin: 0;
      }
      small {
        display: block;
        margin-bottom: 0.75rem;
        opacity: 0.75;
      }
      p {
        margin: 0;
        min-height: 0.75rem;
        overflow-wrap: anywhere;
      }
    </style>
  </head>
  <body>
    <h1>Mail sent by the development server</h1>
    {{range .}}
    <article>
      <h2>{{.Subject}}</h2>
      <small>To {{.Recipient}} at {{.ReceivedAt.Format "15:04:05"}}</small>
      {{range split .Body "\n"}}
      <p>{{if hasPrefix . "http"}}<a href="{{.}}">{{.}}</a>{{else}}{{.}}{{end}}</p>
      {{end}}
    </article>
    {{else}}
    <p>No mail yet. Sign-up codes, invitations and reset links appear here.</p>
    {{end}}
  </body>
</html>
