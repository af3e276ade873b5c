.quote {
  position: relative;
  margin-top: 32px;
  padding-left: clamp(26px, 5vw, 40px);
}

h3 + .quote {
  margin-top: 20px;
}

.quote::before {
  content: '“';
  content: '“' / '';
  position: absolute;
  top: 0;
  left: 0;
  color: var(--kind);
  font: 600 clamp(36px, 6vw, 48px) / 1 var(--serif);
}

blockquote {
  font: clamp(1.125rem, 1rem + 0.5vw, 1.3125rem) / 1.6 var(--serif);
}

.paragraph blockquote {
  font-size: clamp(1.0625rem, 1rem + 0.3vw, 1.1875rem);
  line-height: 1.7;
}

/* A verse too long for the screen hangs, so that it still reads as one line. */
.verse blockquote {
  font-style: italic;
  text-indent: 1.25em hanging each-line;
}

.source {
  display: flex;
  flex-wrap: wrap;
  gap: 0 14px;
  margin-top: 8px;
  color: var(--muted);
  font-size: 0.8125rem;
}

.kind {
  color: var(--kind);
  font-weight: 600;
}

.comment {
  margin-top: 14px;
  padding: 10px 16px 12px;
  border-radius: 4px 12px 12px;
  background: var(--inset);
  font-size: 0.9375rem;
}

.comment .label {
  letter-spacing: 0;
  text-transform: none;
}

.phrase {
  --kind: var(--phrase);
}

.paragraph {
  --kind: var(--paragraph);
}

.dialogue {
  --kind: var(--dialogue);
}

.idea {
  --kind: var(--idea);
}

.vocabulary {
  --kind: var(--vocabulary);
}

.verse {
  --kind: var(--verse);
}
