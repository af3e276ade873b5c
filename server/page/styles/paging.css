.place,
.pager,
.pager ol,
.pager li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
}

.place {
  column-gap: 20px;
  margin-block: -8px;
  color: var(--muted);
  font-size: 0.875rem;
}

.place a,
.pager a {
  display: grid;
  place-items: center;
  min-width: 48px;
  min-height: 48px;
  border-radius: 12px;
}

.pager {
  gap: 12px;
  margin-top: 32px;
}

.pager ol {
  width: 100%;
}

.pager ol a,
.pager [rel] {
  text-decoration: none;
}

.pager [rel] {
  min-width: 8.5rem;
  padding-inline: 24px;
  font-weight: 600;
}

.pager [rel='prev'],
.pager [aria-current],
.pager ol a:hover {
  background: var(--inset);
  color: var(--ink);
}

.pager [rel='next'] {
  background: var(--filled);
  color: var(--onFilled);
}

.pager [rel='next']:is(:hover, :active) {
  background: var(--filledPressed);
}

.leap::before {
  content: '…';
  color: var(--muted);
}

.index {
  max-width: 46rem;
  margin-inline: auto;
}

.index h2 {
  margin-bottom: 24px;
  text-align: center;
}

.index a {
  display: flex;
  align-items: last baseline;
  gap: 10px;
  padding-block: 12px;
  color: var(--ink);
  font: 1.0625rem/1.45 var(--serif);
  text-decoration: none;
}

.index a:hover {
  color: var(--link);
}

.index .author {
  display: inline-block;
  font-size: 0.875rem;
}

.index bdi:first-child {
  margin-right: 4px;
}

.folio {
  display: flex;
  flex: 1 0 3rem;
  align-items: baseline;
  gap: 10px;
  color: var(--link);
}

.folio::before {
  content: '';
  flex: 1;
  border-bottom: 1px dotted var(--outline);
}
