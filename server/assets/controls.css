:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 50px;
  padding: 0 16px;
  border: 1px solid var(--primary);
  border-radius: var(--control-radius);
  background: var(--primary);
  color: var(--on-primary);
  font: 700 1rem var(--heading-font);
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
/* A full-width button cannot grow with large text, so its label wraps. */
.stack > .button {
  text-align: center;
  white-space: normal;
}
.button:hover {
  opacity: 0.9;
}
.button:active {
  opacity: 0.6;
}
.button.secondary {
  min-height: 44px;
  border-color: var(--border);
  background: var(--surface);
  color: var(--primary);
}
.button.plain {
  min-height: 44px;
  padding: 0;
  border-color: transparent;
  background: none;
  color: var(--link);
}

.field {
  display: grid;
  gap: 4px;
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 600;
}

/* Safari on an iPhone zooms in on a field whose text is smaller than 16px. */
input,
select {
  width: 100%;
  min-width: 0;
  min-height: 50px;
  padding: 0 12px;
  border: 1px solid transparent;
  border-radius: var(--control-radius);
  background: var(--input-fill);
  color: var(--text);
  font: 400 17px var(--body-font);
}
select {
  min-height: 44px;
  padding-right: 36px;
  appearance: none;
  background: var(--input-fill) url(chevron.svg) right 12px center / 16px no-repeat;
}
[aria-invalid='true'] {
  border-color: var(--error);
}

.inline-form {
  display: flex;
  align-items: end;
  gap: 8px;
}
.inline-form > .field {
  flex: 1;
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: var(--control-radius);
  background: var(--input-fill);
}
.segments a {
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 44px;
  border-radius: 8px;
  color: var(--muted);
  font-weight: 600;
  text-decoration: none;
}
.segments [aria-current='page'] {
  background: var(--surface);
  color: var(--primary);
}

progress {
  width: 100%;
  height: 10px;
  overflow: hidden;
  appearance: none;
  border: 0;
  border-radius: 5px;
  background: var(--input-fill);
}
progress::-webkit-progress-bar {
  background: var(--input-fill);
}
progress::-webkit-progress-value {
  background: var(--primary);
}
progress::-moz-progress-bar {
  background: var(--primary);
}

.badge {
  padding: 3px 9px;
  border-radius: 999px;
  background: var(--input-fill);
  color: var(--muted);
  font-size: 0.8rem;
  font-weight: 600;
}
.notice {
  padding: 12px;
  border-radius: var(--control-radius);
  background: var(--primary-tint);
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 600;
}
.success {
  background: var(--success-tint);
  color: var(--success);
}
.warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.error {
  background: var(--error-tint);
  color: var(--error);
}

@media (min-width: 700px) {
  .segments {
    max-width: 320px;
  }
}
