.page.narrow {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  padding-block: 12px 0;
}
main {
  flex: 1;
}
main:not(:has(.pinned)) {
  padding-bottom: 32px;
}
.site-header {
  margin-bottom: 12px;
}
.site-name {
  line-height: 1.2;
}
.segments {
  max-width: none;
}
/* A badge moves under the text before the text gets narrower than this. */
.rows .row-text {
  flex-basis: 190px;
}
.pinned {
  position: sticky;
  bottom: 0;
  display: grid;
  margin: auto -16px 0;
  padding: 10px 16px 20px;
  border-top: 1px solid var(--border);
  background: var(--background);
}
@media (display-mode: standalone) {
  .install-hint {
    display: none;
  }
}

.heading {
  display: flex;
  align-items: center;
  line-height: 1.25;
}
.back {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  margin-left: -12px;
  color: var(--primary);
}
.back::before,
.linked-row::after {
  content: '';
  width: 9px;
  height: 9px;
  border: solid;
  border-width: 2px 2px 0 0;
}
.back::before {
  rotate: -135deg;
  scale: 1.3;
}
.linked-row::after {
  position: absolute;
  right: 4px;
  color: var(--muted);
  rotate: 45deg;
  pointer-events: none;
}
.rows > .linked-row {
  position: relative;
  padding-right: 24px;
}
.linked-row a {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
/* Makes the whole row the link's target. */
.linked-row a::before {
  content: '';
  position: absolute;
  inset: 0;
}
.back:active,
.linked-row:active {
  opacity: 0.6;
}

.next-visit {
  display: grid;
  gap: 2px;
  padding: 16px;
  border-radius: var(--card-radius);
  background: var(--primary);
  color: var(--on-primary);
}
.next-visit h2 {
  color: inherit;
  font: 400 0.875rem var(--body-font);
}
.next-visit .figure {
  margin: 4px 0 6px;
  color: inherit;
  font-size: 2rem;
}

.well-drawing {
  display: flex;
}
.well-drawing svg {
  width: clamp(72px, 100% - 184px, 132px);
  fill: none;
}
.well-drawing .ground {
  fill: var(--input-fill);
}
.well-drawing .grass {
  stroke: var(--success);
  stroke-width: 3;
}
.well-drawing .casing {
  fill: var(--surface);
  stroke: var(--muted);
  stroke-width: 2;
}
.well-drawing .water {
  fill: var(--link);
  opacity: 0.28;
}
.well-drawing .hardware {
  fill: var(--primary);
}
.well-drawing .pipe {
  stroke: var(--primary);
  stroke-width: 4;
}
.well-drawing .leader {
  stroke: var(--muted);
  stroke-dasharray: 2 3;
}
/* The labels are aligned with a drawing of fixed height, so they scale only with the page's zoom. */
.levels {
  -webkit-text-size-adjust: 100%;
  text-size-adjust: 100%;
  position: relative;
  display: grid;
  flex: 1;
  align-items: center;
}
.level {
  position: absolute;
  inset-inline: 0;
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  translate: 0 -50%;
  white-space: nowrap;
}
.metrics {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
  padding-top: 10px;
  border-top: 1px solid var(--border);
}
.metrics > div {
  flex: 1;
  white-space: nowrap;
}
.metrics dd {
  font: 800 1.25rem var(--heading-font);
}
.metrics dd small {
  font: 400 0.875rem var(--body-font);
}

fieldset {
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 4px;
  padding: 0;
}
textarea {
  padding: 12px;
  border: 0;
  border-radius: var(--control-radius);
  background: var(--input-fill);
  color: var(--text);
  font: 400 17px / 1.4 var(--body-font);
  resize: vertical;
}
textarea::placeholder {
  color: var(--muted);
}
.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 14px;
  border: 1px solid var(--border);
  border-radius: var(--control-radius);
  background: var(--surface);
  color: var(--text);
  font-size: 1rem;
  font-weight: 400;
}
.choice:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-tint);
}
.choice input {
  width: 22px;
  min-height: 22px;
  accent-color: var(--primary);
}
input[type='file'] {
  padding: 6px;
  color: var(--muted);
  font-size: 0.875rem;
}
::file-selector-button {
  min-height: 44px;
  margin-right: 12px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
  color: var(--primary);
  font: 700 1rem var(--heading-font);
}

.steps {
  list-style: none;
}
.steps li {
  position: relative;
  display: grid;
  margin-left: 7px;
  padding: 0 0 14px 20px;
  border-left: 2px solid var(--border);
  color: var(--muted);
  line-height: 1.1;
}
.steps li:last-child {
  padding-bottom: 0;
  border-color: transparent;
}
.steps li:has(+ .reached) {
  border-color: var(--primary);
}
.steps li::before {
  content: '';
  position: absolute;
  left: -9px;
  width: 12px;
  height: 12px;
  border: 2px solid var(--muted);
  border-radius: 50%;
  background: var(--surface);
}
.steps .reached {
  color: var(--text);
}
.steps .reached::before {
  border-color: var(--primary);
  background: var(--primary);
}
.steps small {
  margin-top: 4px;
  line-height: 1.4;
}
/* Moves to the next line whole, and wraps only when it is wider than a line. */
.phone-number {
  display: inline-block;
}
.message {
  white-space: pre-line;
}
.photos {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}
.photos img {
  width: 100%;
  aspect-ratio: 1;
  border-radius: var(--control-radius);
  object-fit: cover;
}
