/* The hosted quote and pay pages. */
.document {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
/* On a phone, an open quote is read before it is answered. */
.action-last .document-action {
  order: 1;
}

.summary,
.totals > div {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
}
.summary .figure {
  margin-top: 4px;
  color: var(--text);
  /* A five-figure amount still fits a phone at 200% text. */
  font-size: min(1.8rem, 14vw);
}
progress.paid::-webkit-progress-value {
  background: var(--success);
}
progress.paid::-moz-progress-bar {
  background: var(--success);
}

.notice.detailed strong {
  font: 700 1.1rem var(--heading-font);
}
.notice.detailed p {
  font-size: 1rem;
  font-weight: 400;
}

.items {
  padding-top: 0;
}
.items .rows {
  padding: 0;
}
/* With large text, the amount moves under the description instead of splitting its words. */
.document .row-text {
  display: flex;
  flex-direction: column;
  max-width: 100%;
  overflow-wrap: break-word;
}
/* Moves to the next line whole, and wraps only if it is wider than a line. */
.unbroken {
  display: inline-block;
}
.multiline {
  white-space: pre-line;
}
.amount,
.totals dd {
  margin-left: auto;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.row-amount {
  display: grid;
  justify-items: end;
  gap: 2px;
  margin-left: auto;
}
.totals {
  display: grid;
  gap: 4px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
.totals dt {
  color: var(--muted);
}
.totals .total dt {
  color: var(--text);
  font-weight: 600;
}
.totals .total dd {
  font: 800 1.35rem var(--heading-font);
}

.decline > summary {
  display: flex;
}
.decline > summary::-webkit-details-marker {
  display: none;
}

.document-footer {
  display: grid;
  justify-items: center;
  text-align: center;
}
.document .button,
.document-footer .button {
  text-align: center;
  white-space: normal;
}

@media (min-width: 700px) {
  .document {
    flex-direction: row;
    align-items: start;
    gap: 24px;
  }
  .document-content {
    flex: 1;
  }
  .document-action {
    flex: 0 0 340px;
    order: 1;
  }
}
