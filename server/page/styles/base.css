:root {
  --serif: 'Literata Variable', Georgia, serif;
  --sans: 'Inter Variable', system-ui, sans-serif;
  --gutter: clamp(12px, 3vw, 32px);
  --measure: 66rem;
  --board: rgb(113 128 150 / 40%);
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

html {
  background: var(--canvas);
  -webkit-text-size-adjust: 100%;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  color: var(--ink);
  font: 1rem/1.5 var(--sans);
  overflow-wrap: anywhere;
}

main {
  flex: 1;
  width: 100%;
  max-width: var(--measure);
  margin-inline: auto;
  padding-inline: var(--gutter);
}

ul,
ol {
  list-style: none;
}

h1,
h2 {
  font-family: var(--serif);
  font-weight: 600;
  line-height: 1.15;
  letter-spacing: -0.015em;
  text-wrap: balance;
}

a {
  color: var(--link);
  font-weight: 500;
  text-underline-offset: 0.25em;
}

a:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 3px;
}

.label {
  color: var(--muted);
  font: 600 0.75rem/1.5 var(--sans);
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

.leaf {
  margin-bottom: clamp(16px, 3vw, 32px);
  padding: clamp(20px, 5vw, 56px);
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--panel);
  box-shadow: 0 16px 40px -24px rgb(18 21 30 / 22%);
}

.author {
  color: var(--muted);
  font-family: var(--serif);
  font-style: italic;
}

.title-page {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding: 0 24px clamp(32px, 5vw, 56px);
  text-align: center;
}

/* A ribbon, as bound into a good book. */
.title-page::before {
  content: '';
  width: 28px;
  height: clamp(56px, 8vw, 84px);
  margin-bottom: clamp(12px, 3vw, 28px);
  background: linear-gradient(var(--filledPressed), var(--accent));
  clip-path: polygon(0 0, 100% 0, 100% 100%, 50% calc(100% - 12px), 0 100%);
}

.title-page h1 {
  max-width: min(100%, 52rem);
  font-size: min(clamp(2.125rem, 1.2rem + 4vw, 4rem), 12vw);
  font-weight: 500;
}

.summary {
  display: flex;
  align-items: center;
  gap: 16px;
  color: var(--muted);
  font: italic 1.125rem/1.5 var(--serif);
}

@media (min-width: 24rem) {
  .summary::before,
  .summary::after {
    content: '';
    width: clamp(16px, 6vw, 56px);
    border-top: 1px solid var(--outline);
  }
}

.notice {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 16px;
  padding: 64px 24px 0;
  text-align: center;
}

.notice h1 {
  margin-top: 24px;
  font-size: min(clamp(1.875rem, 1.2rem + 3vw, 2.75rem), 12vw);
  font-weight: 500;
}

.notice .bands {
  stroke: rgb(255 255 255 / 45%);
  stroke-width: 1.5;
}

.notice .gap {
  fill: none;
  stroke: var(--outline);
  stroke-width: 1.5;
  stroke-dasharray: 5 5;
}

.notice .board {
  fill: var(--board);
}

.advice {
  max-width: 28rem;
  margin-inline: auto;
  color: var(--muted);
  font: 1.125rem/1.65 var(--serif);
  text-align: center;
}

.colophon {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 40px 24px 48px;
  color: var(--muted);
  font: italic 0.9375rem/1.5 var(--serif);
  text-align: center;
}

.colophon img {
  border-radius: 8px;
}
