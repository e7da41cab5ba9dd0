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

h2,
h2.card-heading {
  margin: 0;
  padding: 16px 0 6px;
  border-bottom: 1px solid #111114;
  line-height: 20px;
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

.row {
  padding: 8px 0;
}

.row-title {
  font-size: 14px;
}

/* The markup has two columns for mail, and A4 has room for four. */
.visit-details tbody {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
}

.visit-details tr {
  display: contents;
}

.defect {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
}

.defect-description {
  flex: 1 1 300px;
}

.defect .photos {
  margin: -8px -4px 0 0;
}

.photo {
  border-radius: 6px;
}

.checks th {
  padding: 12px 0 4px;
}

.checks td {
  padding: 4px 0;
}

.grade-cell .grade {
  width: 38px;
  text-align: center;
}

.grade {
  display: inline-block;
  padding: 0 8px;
  font-size: 11px;
}
