:root {
  color-scheme: light dark;
  --page: #fff;
  --ink: #000;
  --card: #f7f7f7;
  --border: rgb(0 0 0 / 20%);
  --danger: #b3261e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #121212;
    --ink: #fff;
    --card: #1e1e1e;
    --border: rgb(255 255 255 / 20%);
    --danger: #ff8a80;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  max-width: 1120px;
  margin: auto;
  padding: 24px 16px 48px;
  background: var(--page);
  color: var(--ink);
  font:
    16px/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
a {
  color: inherit;
}
h1,
h2,
.figure {
  font-weight: 900;
  text-align: center;
}
h1,
.figure {
  font-size: 32px;
}
h2 {
  font-size: 22px;
}
.hint,
[data-empty]:empty::before {
  font-size: 14px;
  font-style: italic;
  text-align: center;
}
[data-empty]:empty::before {
  content: attr(data-empty);
  display: block;
  padding: 24px;
}
#problem {
  position: sticky;
  top: 0;
  z-index: 1;
  margin-bottom: 20px;
  background: var(--page);
  color: var(--danger);
  font-weight: 700;
  text-align: center;
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 420px), 1fr));
  gap: 32px 24px;
}
section,
form,
.panel {
  display: flex;
  flex-direction: column;
  gap: 10px;
}
.panel,
.tile {
  padding: 20px;
  border-radius: 15px;
}
.panel,
.rows li {
  border: 1px solid var(--border);
  background: var(--card);
}
.tile {
  align-items: center;
  justify-content: center;
  background: var(--ink);
  color: var(--page);
}
#unlock {
  max-width: 420px;
  margin: auto;
}

button,
input {
  color: inherit;
  font: inherit;
}
button {
  padding: 12px 22px;
  border: 2px solid var(--ink);
  border-radius: 50px;
  background: var(--ink);
  color: var(--page);
  font-size: 18px;
  font-weight: 700;
  cursor: pointer;
}
button:active,
button:disabled {
  opacity: 0.6;
}
.tile button {
  border-color: var(--page);
  background: var(--page);
  color: var(--ink);
}
.tile .outline {
  background: none;
  color: var(--page);
}
input {
  padding: 12px;
  border: 1px solid var(--ink);
  border-radius: 8px;
  background: var(--page);
}
label[for],
dt {
  font-weight: 700;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
.choices {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 10px;
  margin-top: 8px;
}
.tick {
  padding: 11px 0;
}
.tick input {
  accent-color: var(--page);
}

.options {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(170px, 1fr));
  gap: 10px;
}
.options label {
  position: relative;
  padding: 10px 12px;
  border: 1px solid var(--ink);
  border-radius: 8px;
  font-size: 14px;
}
.options input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.options b {
  display: block;
  font-size: 17px;
}
.options label:has(:checked),
.rows [aria-pressed='true'] {
  background: var(--ink);
  color: var(--page);
}
.options :checked + b::after {
  content: '✓' / '';
  float: right;
}
.options label:has(:focus-visible) {
  outline: 2px solid var(--ink);
  outline-offset: 2px;
}
.panel summary {
  padding: 11px 0;
  font-weight: 700;
}
dd {
  margin-bottom: 8px;
}

.rows {
  display: flex;
  flex-direction: column;
  gap: 8px;
  max-height: 420px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
.rows li {
  border-radius: 10px;
}
.rows li > * {
  display: block;
  width: 100%;
  padding: 12px 16px;
}
.rows button {
  border: 0;
  border-radius: 9px;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
}
.rows b {
  font-size: 18px;
}
.rows small {
  display: block;
  font-size: 14px;
}
summary {
  cursor: pointer;
}
.rows details p {
  margin-top: 8px;
  white-space: pre-wrap;
}
.declined b {
  color: var(--danger);
}

#door {
  flex: 1;
  align-items: center;
  justify-content: center;
  text-align: center;
}
#door img {
  width: min(100%, 280px);
  border-radius: 10px;
}
#door .figure {
  letter-spacing: 0.15em;
}
