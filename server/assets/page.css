@import 'tokens.css';
@import 'controls.css';

* {
  box-sizing: border-box;
  margin: 0;
}
html {
  background: var(--background);
  color: var(--text);
  font: 93.75% / 1.45 var(--body-font);
  overflow-wrap: anywhere;
}
h1,
h2,
.site-name {
  color: var(--primary);
  font-family: var(--heading-font);
  font-weight: 700;
}
h1 {
  font-size: 1.5rem;
}
h2 {
  font-size: 1rem;
}
strong {
  font-weight: 600;
}
small {
  font-size: 0.875rem;
}
small,
.muted {
  color: var(--muted);
}
.centered {
  text-align: center;
}
.figure {
  color: var(--primary);
  font: 800 2.25rem / 1 var(--heading-font);
  font-variant-numeric: tabular-nums;
}

.page {
  max-width: 960px;
  margin: 0 auto;
  padding: 12px 16px 40px;
}
.page.narrow {
  max-width: 440px;
}
.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  margin-bottom: 20px;
}
.site-header img {
  max-width: 120px;
  height: 36px;
  object-fit: contain;
}
.site-name {
  flex: 1;
  /* With large text, the name moves under the logo instead of splitting a word. */
  overflow-wrap: break-word;
  max-width: 100%;
  font-size: 1.2rem;
}

.stack,
.columns,
.section {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.section {
  gap: 8px;
  scroll-margin-top: 16px;
}
.card {
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  background: var(--surface);
}
.card.stack {
  gap: 12px;
}

.rows {
  padding-block: 0;
  list-style: none;
}
.rows > li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 12px 0;
}
.rows > li + li {
  border-top: 1px solid var(--border);
}
.row-text {
  display: grid;
  flex: 1 1 140px;
  gap: 2px;
}
.rows .inline-form {
  flex: 1 1 240px;
}

.placeholder {
  display: grid;
  gap: 8px;
  padding: 48px 16px;
  text-align: center;
}
.placeholder .button {
  margin-top: 12px;
}
.placeholder-mark {
  display: grid;
  place-items: center;
  width: 88px;
  height: 88px;
  margin: 0 auto 8px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary);
  font: 800 41px var(--heading-font);
  -webkit-text-size-adjust: 100%;
  text-size-adjust: 100%;
}

@media (min-width: 700px) {
  .page {
    padding-top: 24px;
  }
  .page.narrow {
    padding-top: 12vh;
  }
  .columns {
    flex-direction: row;
  }
  .columns > *,
  .columns .card {
    flex: 1;
  }
  .rows .inline-form {
    flex: 0 1 320px;
  }
}
