@font-face {
  font-family: Figtree;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/figtree-400.ttf');
}

@font-face {
  font-family: Figtree;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/figtree-600.ttf');
}

@font-face {
  font-family: Figtree;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/figtree-700.ttf');
}

:root {
  --accent: #4a6408;
  --danger: #b3242c;
  --on-danger: #ffffff;
  --field: #ffffff;
  --outline: #c9c9d2;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

svg {
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.page {
  display: flex;
  flex-direction: column;
  max-width: 520px;
  min-height: 100svh;
  margin: 0 auto;
  padding: 0 16px;
}

main {
  flex: 1;
}

footer {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 32px 0 24px;
}

summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 52px;
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

summary::after {
  content: '';
  width: 7px;
  height: 7px;
  margin-right: 4px;
  border: solid;
  border-width: 0 2px 2px 0;
  transform: translateY(-2px) rotate(45deg);
}

[open] > summary::after {
  transform: translateY(2px) rotate(225deg);
}

/* Photos that do not fit beside the description wrap below it. */
.defect {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.defect-description {
  flex: 1 1 220px;
}

.photos {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 8px;
}

.defect .photos {
  margin-top: 0;
}

.photo {
  width: 64px;
  height: 64px;
  margin: 0;
}

.notice {
  display: grid;
  gap: 12px;
  padding-top: 48px;
}

.notice h1 {
  margin: 8px 0 0;
  font-size: 28px;
  line-height: 32px;
}

.notice .button {
  margin-top: 12px;
}

.notice-icon {
  width: 36px;
  height: 36px;
  padding: 14px;
  border-radius: 20px;
}

@media (min-width: 960px) {
  .signing-page {
    max-width: 1040px;
    padding: 0 32px;
  }

  .signing-page main {
    display: grid;
    grid-template-columns: minmax(0, 1fr) 420px;
    align-items: start;
    gap: 48px;
    padding-top: 16px;
  }

  .sign-off-forms {
    position: sticky;
    top: 16px;
    margin-top: -16px;
  }
}
