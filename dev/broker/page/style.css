:root {
  color-scheme: dark light;
  --ground: light-dark(#f1f5f9, #070b11);
  --card: light-dark(#ffffff, #111928);
  --control: light-dark(#f8fafc, #1a2438);
  --line: light-dark(#e2e8f0, #ffffff14);
  --text: light-dark(#0f172a, #f8fafc);
  --muted: light-dark(#475569, #94a3b8);
  --accent: light-dark(#036399, #38bdf8);
  --gain: light-dark(#046c4e, #34d399);
  --loss: light-dark(#b4123a, #fb7185);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 1240px;
  margin: auto;
  padding: 16px;
  background: var(--ground);
  color: var(--text);
  font:
    14px/1.45 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

h1 {
  font-size: 22px;
}

h2 {
  margin-bottom: 8px;
  font-size: 15px;
}

p,
dt,
th,
label {
  color: var(--muted);
}

dt,
th,
label {
  font-size: 12px;
  font-weight: 500;
}

dd {
  font-size: 18px;
  font-weight: 700;
}

header,
dl,
footer,
.lead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 24px;
}

.title,
.lead div {
  flex: 1 1 280px;
}

main {
  display: grid;
  gap: 16px;
  align-items: start;
  margin-top: 16px;
}

@media (min-width: 960px) {
  main {
    grid-template-columns: 7fr 5fr;
  }
}

.column {
  display: grid;
  gap: 16px;
  min-width: 0;
}

section {
  overflow-x: auto;
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
}

.lead {
  border-color: var(--accent);
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 4px 0 4px 8px;
  text-align: right;
}

td {
  height: 36px;
  border-top: 1px solid var(--line);
}

td:has(button) {
  width: 0;
  white-space: nowrap;
}

td button {
  min-width: 44px;
}

tr:first-child td {
  height: auto;
  border: 0;
}

@media (max-width: 480px) {
  table {
    font-size: 12px;
  }
}

tr > :first-child {
  padding-left: 0;
  text-align: left;
}

form {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(130px, 1fr));
  gap: 10px;
}

footer,
.wide {
  grid-column: 1 / -1;
}

footer {
  justify-content: space-between;
}

label {
  display: grid;
  gap: 4px;
}

.check {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  color: var(--text);
  font-size: 13px;
}

input:not([type='checkbox']),
select,
button {
  min-width: 0;
  min-height: 44px;
  padding: 10px;
  border: 1px solid var(--line);
  border-radius: 10px;
  background: var(--control);
  color: var(--text);
  font:
    14px system-ui,
    sans-serif;
}

button {
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

.primary {
  padding-inline: 18px;
  background: var(--accent);
  color: var(--card);
  font-weight: 600;
}

#notice:not(:empty) {
  position: fixed;
  inset: auto 16px 16px;
  width: fit-content;
  margin: auto;
  padding: 12px 18px;
  border: 1px solid;
  border-radius: 12px;
  background: var(--card);
}

.gain {
  color: var(--gain);
}

.loss {
  color: var(--loss);
}
