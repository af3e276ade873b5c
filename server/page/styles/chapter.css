.chapter {
  --cover: clamp(80px, 24vw, 120px);
  position: relative;
  scroll-margin-top: 16px;
}

.chapter > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 20px;
}

.chapter > header > div {
  display: grid;
  flex: 1 9rem;
  justify-items: start;
  gap: 6px;
}

.chapter h2 {
  font-size: clamp(1.375rem, 1.2rem + 0.8vw, 1.625rem);
}

.rating {
  display: flex;
  gap: 3px;
  margin-top: 2px;
}

.rating span {
  width: 16px;
  height: 16px;
  background: var(--outline);
  clip-path: polygon(
    50% 2%,
    64% 35%,
    100% 38%,
    73% 62%,
    81% 97%,
    50% 78%,
    19% 97%,
    27% 62%,
    0 38%,
    36% 35%
  );
  opacity: 0.35;
  forced-color-adjust: none;
}

.rating .lit {
  background: var(--link);
  opacity: 1;
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 6px;
}

.facts li {
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--inset);
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 500;
}

.text section {
  margin-top: 36px;
}

.text h3 {
  display: flex;
  align-items: center;
  gap: 16px;
  margin-bottom: 14px;
}

.text h3::after {
  content: '';
  flex: 1;
  border-top: 1px solid var(--divider);
}

/* Readers' text keeps its lines, and each paragraph its own direction. */
.text [dir] {
  white-space: pre-wrap;
  unicode-bidi: plaintext;
}

.synopsis {
  color: var(--muted);
  font: 1rem/1.7 var(--serif);
}

.review {
  font: italic 1.0625rem/1.7 var(--serif);
}

.cast {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.cast li {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 2px 10px;
  padding: 8px 14px;
  border-radius: 12px;
  background: var(--inset);
}

.cast b {
  font-family: var(--serif);
  font-weight: 600;
}

.cast small {
  color: var(--link);
  font-size: 0.75rem;
  font-weight: 500;
}

.back {
  display: block;
  width: fit-content;
  margin: 12px 0 -12px auto;
  padding-block: 14px;
  font-size: 0.875rem;
  text-decoration: none;
}

.back::after {
  content: ' ↑' / '';
}

.back:hover {
  text-decoration: underline;
}

/* An open book: the cover stays on the left while its quotes pass on the right. */
@media screen and (min-width: 52rem) {
  .chapter:has(section) {
    --cover: 148px;
    display: grid;
    grid-template-columns: 14rem 1fr;
    align-items: start;
    column-gap: 56px;
  }

  .chapter:has(section) > header > div {
    flex-basis: 100%;
  }

  .text section:first-child {
    margin-top: 0;
  }

  .back {
    position: absolute;
    right: 56px;
    bottom: 8px;
    margin: 0;
  }

  @media (min-height: 36rem) {
    .chapter:has(section) > header {
      position: sticky;
      top: 32px;
    }
  }
}
