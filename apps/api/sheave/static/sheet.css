.outcome {
  margin-top: 14px;
  border-radius: 14px;
}

.outcome-icon {
  width: 22px;
  padding: 0 14px 0 16px;
}

.outcome-text {
  padding: 12px 16px 12px 0;
}

.symbol {
  width: 22px;
  border-radius: 11px;
  color: #ffffff;
  font-size: 14px;
  font-weight: 700;
  line-height: 22px;
  text-align: center;
}

.success .symbol {
  background: #2a6b1e;
}

.warning .symbol {
  background: #8f5200;
}

.danger .symbol {
  background: #b3242c;
}

h2.card-heading {
  margin: 0;
  padding-top: 14px;
}

.defect-status {
  margin-top: 6px;
}

.defect-status .grade {
  margin-right: 4px;
}

.photo {
  max-width: 100%;
  margin: 8px 4px 0 0;
  border-radius: 10px;
  object-fit: cover;
  vertical-align: top;
}

.visit-details {
  padding: 6px 0;
  table-layout: fixed;
}

.visit-details td {
  padding: 6px 8px 6px 0;
  vertical-align: top;
}

.checks th {
  padding: 16px 0 8px;
}

.checks td {
  padding: 10px 0;
  border-top: 1px solid #e2e2e8;
  vertical-align: top;
}

.checks .grade-cell {
  width: 72px;
  text-align: right;
}

.grade {
  padding: 3px 8px;
  border-radius: 6px;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}

.grade-pass {
  background: #eaf0e9;
  color: #2a6b1e;
}

.grade-fail,
.severity-unsafe {
  background: #f7e9ea;
  color: #b3242c;
}

.severity-repair_soon {
  background: #f4eee6;
  color: #8f5200;
}

.grade-na,
.severity-monitor {
  background: #eaeaee;
  color: #50505a;
}

.signature {
  display: block;
  max-width: 100%;
  margin-bottom: 8px;
  border-bottom: 1px solid #c9c9d2;
  object-fit: contain;
}
