:root {
  --accent: #d2f34b;
  --danger: #f27c82;
  --on-danger: #2a0507;
  --field: #2a2a2a;
  --outline: #3a4040;
}

body {
  background: #000000;
  color: #f5f7f8;
}

.card {
  background: #1a1a1a;
}

.letterhead,
.row + .row,
.checks td {
  border-color: #2a2e2e;
}

.secondary,
.caption,
.label,
.field-label,
.letterhead-phone a {
  color: #b8bec5;
}

.accent {
  color: var(--accent);
}

.success,
.grade-pass {
  background: #63cc5a29;
  color: #63cc5a;
}

.warning,
.severity-repair_soon {
  background: #f0a04e29;
  color: #f0a04e;
}

.danger,
.grade-fail,
.severity-unsafe {
  background: #f27c8229;
  color: var(--danger);
}

.symbol {
  color: #000000;
}

.success .symbol {
  background: #63cc5a;
}

.warning .symbol {
  background: #f0a04e;
}

.danger .symbol {
  background: var(--danger);
}

.button,
.grade-na,
.severity-monitor {
  background: #2a2a2a;
  color: #f5f7f8;
}

.button.primary {
  background: var(--accent);
}
