<!doctype html>
<html lang="en">
  <head>
    <meta name="viewport" content="width=device-width" />
    <meta name="color-scheme" content="light dark" />
    <title>Your Rimeline sign-in code</title>
  </head>
  <body style="margin: 0; padding: 32px 24px; font-family: sans-serif; line-height: 1.5">
    <h1 style="margin: 0; font-size: 20px">Your Rimeline sign-in code</h1>
    <p style="margin: 16px 0; font-size: 40px; font-weight: bold; letter-spacing: 6px">
      <strong>{{.Code}}</strong>
    </p>
    <p>Enter it in the app within {{.LifetimeMinutes}} minutes. It works once.</p>
    <p style="font-size: 14px">If you did not ask for a code, you can ignore this e-mail.</p>
  </body>
</html>
