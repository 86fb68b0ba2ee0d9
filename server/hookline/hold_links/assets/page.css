/* The values are the app's, from constants/theme.ts. */
:root {
  --background: #eceae4;
  --surface: #f5f4f0;
  --inset: #e2e0da;
  --border: #d0cec6;
  --input-border: #8c897f;
  --text: #0d0d0d;
  --secondary-text: #5a5852;
  --primary: #111111;
  --on-primary: #ffffff;
  --warning: #8f4a00;
  --warning-surface: #f5e3c8;
  --success: #14662f;
  --success-surface: #d6eada;
  --danger: #b01c1c;
  --danger-surface: #f5dad6;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #121110;
    --surface: #1d1c1a;
    --inset: #2a2926;
    --border: #3a3834;
    --input-border: #77746c;
    --text: #f5f4f0;
    --secondary-text: #a9a69d;
    --primary: #f5f4f0;
    --on-primary: #111111;
    --warning: #f5b95f;
    --warning-surface: #3a2a10;
    --success: #6fd693;
    --success-surface: #15301f;
    --danger: #ff9a90;
    --danger-surface: #3f1b19;
  }
}

@font-face {
  font-family: Outfit;
  font-display: swap;
  src: url("Outfit-Regular.ttf");
}

@font-face {
  font-family: Outfit;
  font-weight: 700;
  font-display: swap;
  src: url("Outfit-Bold.ttf");
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

body {
  display: grid;
  gap: 24px;
  max-width: 34rem;
  margin: 0 auto;
  padding: clamp(16px, 5vw, 56px) 16px 32px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.4 Outfit, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header,
li {
  display: flex;
  align-items: center;
  gap: 12px;
}

img,
.icon {
  flex: none;
}

main,
footer,
.stack {
  display: grid;
  gap: 12px;
}

footer,
#status > .caption {
  text-align: center;
}

h1 {
  font-size: 1.875rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

a {
  color: inherit;
  font-weight: 700;
}

p a {
  white-space: nowrap;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.introduction {
  margin: 6px 0;
  color: var(--secondary-text);
}

.caption {
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.error {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 700;
}

label,
.label {
  display: block;
  color: var(--secondary-text);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.identifier,
#account_or_vin {
  font-family: ui-monospace, Menlo, Consolas, monospace;
}

.card {
  display: grid;
  gap: 16px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 2px 6px rgb(0 0 0 / 5%);
}

.field {
  display: grid;
  gap: 6px;
}

input,
.button {
  width: 100%;
  min-height: 52px;
  padding: 8px 14px;
  border-radius: 14px;
  background: var(--inset);
  color: inherit;
  font: inherit;
}

input {
  border: 1px solid var(--input-border);
}

input[aria-invalid] {
  border: 2px solid var(--danger);
}

.button {
  display: grid;
  place-items: center;
  border: 1px solid var(--border);
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button.primary {
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
}

.button:active {
  opacity: 0.7;
}

.success {
  --tone: var(--success);
  --tone-surface: var(--success-surface);
}

.warning {
  --tone: var(--warning);
  --tone-surface: var(--warning-surface);
}

.danger {
  --tone: var(--danger);
  --tone-surface: var(--danger-surface);
}

.neutral {
  --tone: var(--secondary-text);
  --tone-surface: var(--inset);
}

.banner,
.notice {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--tone-surface);
  color: var(--tone);
}

.banner {
  display: grid;
  gap: 8px;
  padding-block: 20px;
}

.banner h1 {
  font-size: 1.5rem;
}

.banner .icon {
  width: 40px;
  height: 40px;
}

.icon circle {
  fill: var(--tone);
}

.icon path {
  fill: none;
  stroke: var(--tone-surface);
  stroke-width: 2.2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
