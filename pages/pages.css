/* The colour values match constants/palette.ts. */
:root {
  color-scheme: light dark;
  --page: #f2f2f7;
  --card: #ffffff;
  --fill: rgba(118, 118, 128, 0.14);
  --text: #000000;
  --muted: #636368;
  --tint: #0066dd;
  --solid: #0066dd;
  --on-solid: #ffffff;
  --danger: #d70015;
  --danger-soft: #fdecec;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #000000;
    --card: #1c1c1e;
    --fill: rgba(118, 118, 128, 0.26);
    --text: #ffffff;
    --muted: #a1a1a8;
    --tint: #4da3ff;
    --danger: #ff6961;
    --danger-soft: #3d1715;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 42rem;
  margin-inline: auto;
  padding: 32px 16px;
  background: var(--page);
  color: var(--text);
  font:
    1.0625rem/1.55 system-ui,
    sans-serif;
  word-break: keep-all;
  overflow-wrap: anywhere;
}

main,
section,
form,
ul {
  display: grid;
  gap: 12px;
}

section,
form {
  padding: 20px 16px;
  border-radius: 24px;
  background: var(--card);
}

h1,
main > p,
footer {
  padding-inline: 4px;
}

h1 {
  font-size: 2.125rem;
  line-height: 1.2;
}

h2 {
  font-size: 1.25rem;
  line-height: 1.25;
}

ul {
  padding-left: 20px;
}

dt,
label {
  font-weight: 700;
}

dd + dt {
  margin-top: 12px;
}

a,
.brand {
  color: var(--tint);
}

.brand {
  font-weight: 700;
}

.note,
footer {
  color: var(--muted);
  font-size: 0.9375rem;
}

.post-body {
  white-space: pre-wrap;
}

.post-photo {
  width: 100%;
  border-radius: 24px;
}

.error {
  color: var(--danger);
  font-size: 0.9375rem;
}

.field,
.button,
button {
  width: 100%;
  min-height: 50px;
  padding: 8px 16px;
  border: 0;
  font: inherit;
}

.field {
  border-radius: 14px;
  background: var(--fill);
  color: inherit;
}

.button,
button {
  border-radius: 25px;
  background: var(--solid);
  color: var(--on-solid);
  font-weight: 700;
  cursor: pointer;
}

.button {
  display: grid;
  place-items: center;
  text-decoration: none;
}

.button:active,
button:active {
  opacity: 0.6;
}

button.danger {
  background: var(--danger-soft);
  color: var(--danger);
}

.checkbox,
footer a {
  display: inline-flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  font-weight: 400;
}

.checkbox input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--solid);
}

nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 16px;
  margin-top: 16px;
}

.button.secondary {
  background: var(--card);
  color: var(--tint);
}

.plan-stops {
  padding: 0;
  list-style: none;
}

.plan-row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.plan-row > div {
  flex: 1;
}

.plan-row > a,
.plan-leg {
  font-size: 0.9375rem;
  line-height: 44px;
  text-decoration: none;
}

.plan-stops .plan-row::before {
  content: counter(list-item);
  width: 30px;
  border-radius: 50%;
  background: var(--solid);
  color: var(--on-solid);
  font-size: 0.9375rem;
  font-weight: 700;
  line-height: 30px;
  text-align: center;
}

.plan-leg {
  display: block;
  margin-left: 14px;
  padding-left: 26px;
  border-left: 2px solid var(--fill);
}

.plan-memo {
  white-space: pre-line;
}
