<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Choose a password · Rostra</title>
    <style nonce="{{.Nonce}}">{{template "set_password.css"}}</style>
  </head>
  <body>
    <main>
      <header>
        <svg viewBox="0 0 64 64" aria-hidden="true"><rect width="64" height="64" rx="19" fill="#4640DE"/><g stroke="#fff" stroke-width="5" stroke-linecap="round" stroke-linejoin="round" fill="none"><path d="M16 20h32M16 32h17M16 44h9"/><path d="m34 42 6 6 10-14" stroke="#7DF0B2"/></g></svg>
        Rostra
      </header>
      {{if .Expired}}
      <section>
        <h1>This link no longer works</h1>
        <p>It has expired, was already used, or was replaced by a newer one.</p>
        <div class="card">
          <h2>Resetting your password?</h2>
          <p>Choose “Forgot password?” in the Rostra app for a new link.</p>
          <h2>Invited to join?</h2>
          <p>Ask the person who invited you to send the invitation again.</p>
        </div>
      </section>
      {{else}}
      <section id="entry">
        {{if .IsInvitation}}
        <h1>Join {{.Link.InstitutionName}}</h1>
        <p>Choose a password to finish creating your account.</p>
        {{else}}
        <h1>Choose a new password</h1>
        <p>You will be signed out on all your devices.</p>
        {{end}}
        <noscript><p class="error">Turn on JavaScript, or open this link in another browser.</p></noscript>
        <form class="card" method="post" novalidate>
          <label for="email">Email</label>
          <input id="email" type="email" autocomplete="username" value="{{.Link.Email}}" readonly />
          <label for="password">New password</label>
          <div class="password">
            <input id="password" type="password" autocomplete="new-password" autocapitalize="none" aria-describedby="hint error" autofocus />
            <button id="reveal" type="button">Show</button>
          </div>
          <p id="hint" class="hint">At least 10 characters. A few unrelated words work well.</p>
          <p id="error" class="error" role="alert"></p>
          <button id="submit" type="submit">Set password</button>
        </form>
      </section>
      <section id="success" hidden>
        <div class="check" aria-hidden="true">✓</div>
        <h1 tabindex="-1">Your password is set</h1>
        <p>Sign in to the Rostra app as <strong>{{.Link.Email}}</strong>.</p>
        <a href="rostra://sign-in">Open Rostra</a>
      </section>
      <script nonce="{{.Nonce}}">{{template "set_password.js"}}</script>
      {{end}}
    </main>
  </body>
</html>
