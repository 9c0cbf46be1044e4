/* The colors are those of the app's src/styles/colors.ts. */
:root {
  color-scheme: light dark;
  --background: #fcfaf7;
  --surface: #f2f0e8;
  --accent: #f4c753;
  --on-accent: #1e1e1e;
  --accent-soft: #ffe9b1;
  --foreground: #1e1e1e;
  --muted: #625845;
  --border: #e6e2d6;
  --field-border: #8c8472;
  --danger: #a8261c;
  --danger-soft: #fbe6e1;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #171614;
    --surface: #26241f;
    --accent-soft: #4a3d17;
    --foreground: #f5f2ea;
    --muted: #b5ad9b;
    --border: #36332c;
    --field-border: #7a7466;
    --danger: #ffa399;
    --danger-soft: #42211c;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0 auto;
  padding: 0 16px 64px;
  background: var(--background);
  color: var(--foreground);
  font:
    1rem/1.5 'Plus Jakarta Sans Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

body.narrow {
  max-width: 432px;
  padding-top: 12vh;
}

body.prose {
  max-width: 720px;
  line-height: 1.65;
}

body.wide {
  max-width: 1040px;
}

h1 {
  margin: 16px 0 4px;
  font-size: 1.75rem;
  line-height: 1.25;
  letter-spacing: -0.02em;
}

h2 {
  margin: 0;
  font-size: 1.125rem;
}

.prose h2 {
  margin: 32px 0 4px;
}

p {
  margin: 0 0 16px;
}

h1 + p {
  margin-bottom: 24px;
}

a {
  color: inherit;
}

:focus-visible {
  outline: 2px solid var(--foreground);
  outline-offset: 2px;
}

label {
  display: grid;
  gap: 4px;
  color: var(--muted);
  font-size: 0.875rem;
}

input {
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--field-border);
  border-radius: 12px;
  background: var(--background);
  color: var(--foreground);
  font: inherit;
  font-size: 1rem;
}

input:focus-visible {
  outline-offset: -1px;
}

input.code {
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: 0.3em;
  text-align: center;
}

button,
.button,
.pill {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.3em;
  min-height: 48px;
  padding: 0 20px;
  border: 0;
  border-radius: 12px;
  background: var(--surface);
  color: var(--foreground);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  transition: opacity 0.12s;
}

:is(button, .button, .pill):hover {
  opacity: 0.85;
}

:is(button, .button, .pill):active {
  opacity: 0.6;
}

.muted {
  color: var(--muted);
}
