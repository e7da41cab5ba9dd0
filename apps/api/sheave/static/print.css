@page {
  size: A4;
  margin: 14mm 16mm 18mm;
  color: #63636e;
  font:
    11px Figtree,
    sans-serif;

  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
  }
}

body {
  background: #ffffff;
  font-size: 13px;
  line-height: 18px;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}

h2 {
  margin-top: 18px;
  font-size: 16px;
}

h2.card-heading {
  color: inherit;
  font-size: 16px;
  font-weight: 700;
  letter-spacing: 0;
  text-transform: none;
}

h2,
thead {
  break-after: avoid;
}

tr,
thead,
.row,
.sign-off {
  break-inside: avoid;
}

.letterhead {
  margin-bottom: 20px;
  border-bottom: 4px solid #cbee3f;
}

.letterhead-name {
  font-size: 22px;
  font-weight: 700;
  line-height: 26px;
}

.card {
  margin-top: 4px;
  padding: 0;
}

.label {
  font-size: 10.5px;
}

.caption {
  font-size: 12px;
}

.row-title {
  font-size: 14px;
}

.photo {
  height: 116px;
  border-radius: 6px;
}

.checks th {
  padding: 12px 0 4px;
}

.checks td {
  padding: 5px 0;
}

.grade {
  display: inline-block;
  padding: 0 8px;
  font-size: 11px;
}
