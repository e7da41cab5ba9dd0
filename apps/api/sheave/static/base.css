/* Shared by pages, mails and the PDF. Mail clients do not support custom properties. */
body {
  margin: 0;
  background: #f4f4f6;
  color: #111114;
  font-family:
    Figtree,
    -apple-system,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
  font-size: 15px;
  line-height: 22px;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}

h1 {
  margin: 4px 0;
  font-size: 24px;
  font-weight: 700;
  line-height: 30px;
  letter-spacing: -0.4px;
}

/* A name moves to the next line whole, before it is broken. */
h1 span {
  display: inline-block;
}

h2 {
  margin: 24px 0 0;
  font-size: 18px;
  font-weight: 700;
}

p {
  margin: 0;
}

table {
  width: 100%;
  border-spacing: 0;
}

td,
th {
  padding: 0;
  text-align: left;
}

.letterhead {
  margin-bottom: 16px;
  border-bottom: 1px solid #c9c9d2;
}

.letterhead-name {
  padding: 16px 12px 16px 0;
  font-size: 16px;
  font-weight: 600;
}

.letterhead-phone {
  width: 38%;
  text-align: right;
}

.letterhead-phone a {
  display: inline-block;
  padding: 11px 0;
  color: #50505a;
  font-size: 14px;
  text-decoration: none;
}

.label {
  color: #63636e;
  font-size: 12px;
  font-weight: 600;
  line-height: 16px;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.accent {
  color: #4a6408;
}

.secondary,
.caption {
  color: #50505a;
}

.caption {
  font-size: 13px;
  line-height: 18px;
}

.footnote {
  margin-top: 16px;
}

.nowrap {
  white-space: nowrap;
}

.multiline {
  text-align: left;
  white-space: pre-wrap;
}

.card {
  margin-top: 10px;
  padding: 0 16px;
  border-radius: 14px;
  background: #ffffff;
}

.row {
  padding: 12px 0;
}

.row + .row {
  border-top: 1px solid #e2e2e8;
}

.row-title {
  font-size: 16px;
  font-weight: 600;
}

.success {
  background: #e0e6e0;
  color: #2a6b1e;
}

.warning {
  background: #eae4dd;
  color: #8f5200;
}

.danger {
  background: #eddfe2;
  color: #b3242c;
}

.button {
  display: inline-block;
  padding: 15px 20px;
  border: 0;
  border-radius: 10px;
  background: #eaeaee;
  color: #111114;
  font-size: 16px;
  font-weight: 600;
  line-height: 22px;
  text-align: center;
  text-decoration: none;
}

.button.primary {
  background: #cbee3f;
  color: #12180a;
}
