/* The colour tokens are the phone app's. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f4f6fb, #0b1120);
  --surface: light-dark(#ffffff, #172033);
  --muted-surface: light-dark(#f1f5f9, #222d43);
  --border: light-dark(#e2e8f0, #2c3850);
  --text: light-dark(#0f172a, #f1f5f9);
  --muted-text: light-dark(#566579, #a3b0c2);
  --primary: light-dark(#c2410c, #fb923c);
  --primary-tint: light-dark(#ffedd5, #43230f);
  --success: light-dark(#166534, #86efac);
  --success-tint: light-dark(#dcfce7, #12351f);
  --danger: light-dark(#b91c1c, #fca5a5);
  --danger-tint: light-dark(#fee2e2, #451717);
  --warning: light-dark(#92400e, #fcd34d);
  --warning-tint: light-dark(#fef3c7, #3d2c0b);
  --button: #c2410c;
  --on-button: #ffffff;
  --header-start: light-dark(#9a3412, #431407);
  --header-middle: light-dark(#c2410c, #7c2d12);
  --header-end: light-dark(#ea580c, #9a3412);
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 1rem/1.5 Inter, -apple-system, "Segoe UI", Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
h1 { font-size: 1.375rem; line-height: 1.3; }
h2 { font-size: 1.0625rem; }
h3 { font-size: 1rem; }
a { color: var(--primary); }
:focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }
header {
  padding: 20px 0 64px;
  border-radius: 0 0 28px 28px;
  color: var(--on-button);
  background:
    radial-gradient(circle at 100% 0, #ffffff14 170px, transparent 171px 214px, #ffffff1f 215px 216px, transparent 217px),
    linear-gradient(135deg, var(--header-start), var(--header-middle) 65%, var(--header-end));
}
header :focus-visible { outline-color: var(--on-button); }
.container { max-width: 960px; margin-inline: auto; padding-inline: 16px; }
.narrow .container { max-width: 480px; }
.narrow header { padding-top: 56px; }
main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; margin-top: -44px; padding-bottom: 48px; }
.brand { display: flex; align-items: center; gap: 10px; font-size: 1.25rem; font-weight: 700; }
.brand img { border-radius: 12px; box-shadow: 0 0 0 1px #ffffff40; }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 12px; }
.spread { justify-content: space-between; }
nav { display: flex; flex-wrap: wrap; gap: 6px; }
nav a, header button {
  display: inline-flex; align-items: center; gap: 8px; min-height: 48px; padding: 0 14px;
  border-radius: 14px; background: none; color: inherit; font-weight: 600; text-decoration: none;
}
header nav { margin-top: 16px; }
header nav a, header button { background: #00000026; }
header nav a:hover, header button:hover { background: #00000040; }
header nav a[aria-current] { background: var(--surface); color: var(--primary); }
main nav a { background: var(--muted-surface); color: var(--muted-text); }
main nav a:hover, main nav a[aria-current] { background: var(--primary-tint); color: var(--primary); }
main nav a[aria-current] { box-shadow: inset 0 0 0 2px var(--primary); }

@media (width < 480px) {
  nav a { padding: 0 10px; font-size: 0.9375rem; }
}
