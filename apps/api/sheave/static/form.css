button {
  font-family: inherit;
  cursor: pointer;
}

button:disabled {
  opacity: 0.6;
  cursor: progress;
}

input,
textarea,
canvas {
  display: block;
  box-sizing: border-box;
  width: 100%;
  border: 1px solid var(--outline);
}

input,
textarea {
  min-height: 48px;
  padding: 12px 14px;
  border-radius: 10px;
  background: var(--field);
  color: inherit;
  font: inherit;
  /* iOS zooms into a field whose text is smaller. */
  font-size: 16px;
  resize: vertical;
}

input:read-only {
  background: none;
}

/* The baseline is a background, so it is not part of the exported image. */
canvas {
  border-radius: 14px;
  background: linear-gradient(#c9c9d2, #c9c9d2) 50% 75% / 86% 1px no-repeat
    #ffffff;
  cursor: crosshair;
  touch-action: none;
  -webkit-user-select: none;
  user-select: none;
}

[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field {
  position: relative;
  margin-top: 16px;
}

.field-label {
  display: block;
  margin-bottom: 6px;
  color: #50505a;
  font-size: 13px;
  font-weight: 600;
  line-height: 22px;
}

.text-button {
  position: absolute;
  top: -16px;
  right: 0;
  height: 44px;
  padding: 10px 0 0 24px;
  border: 0;
  background: none;
  color: var(--accent);
  font-size: 13px;
  font-weight: 600;
}

.hint {
  margin-top: 8px;
}

.error:not(:empty) {
  margin-top: 6px;
  color: var(--danger);
  font-size: 13px;
  font-weight: 600;
  line-height: 18px;
}

.actions {
  display: flex;
  gap: 12px;
  margin-top: 16px;
}

.actions .button {
  flex: 1;
}

.button svg {
  width: 20px;
  margin-right: 2px;
  vertical-align: -4px;
}

.button.destructive {
  background: var(--danger);
  color: var(--on-danger);
}

.button:active,
.text-button:active,
summary:active {
  opacity: 0.7;
}

@media (prefers-reduced-motion: no-preference) {
  .button {
    transition: transform 90ms;
  }

  .button:active {
    transform: scale(0.97);
  }
}
