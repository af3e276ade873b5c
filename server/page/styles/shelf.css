/* Everything on a cover is sized from its width, so one design serves at any size. */
.cover {
  display: block;
  flex: none;
  width: var(--cover);
  height: calc(var(--cover) * 1.5);
  border-radius: 2px 5px 5px 2px;
  background: var(--cloth);
  box-shadow: 0 1px 2px rgb(0 0 0 / 30%), 3px 6px 12px -4px rgb(0 0 0 / 40%);
  object-fit: cover;
}

.drawn {
  position: relative;
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 0.6em;
  padding: 1.2em 0.95em 1.2em 1.35em;
  background: linear-gradient(
      90deg,
      rgb(0 0 0 / 30%),
      rgb(255 255 255 / 16%) 2.5%,
      rgb(0 0 0 / 24%) 5%,
      transparent 8%
    ),
    linear-gradient(160deg, rgb(255 255 255 / 12%), rgb(0 0 0 / 14%)),
    var(--cloth);
  color: #fff;
  font: 600 calc(var(--cover) / 9.6) / 1.22 var(--serif);
  text-align: center;
}

.drawn::before {
  content: '';
  position: absolute;
  inset: 0.6em 0.55em 0.6em 0.95em;
  border: 1px solid rgb(255 255 255 / 28%);
}

.drawn span::after {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  unicode-bidi: plaintext;
}

[data-title]::after {
  content: attr(data-title);
  -webkit-line-clamp: 6;
}

[data-author]::before {
  content: '';
  display: block;
  width: 1.4em;
  margin: 0 auto 0.65em;
  border-top: 1px solid rgb(255 255 255 / 55%);
}

[data-author]::after {
  content: attr(data-author);
  font: italic 400 0.76em/1.25 var(--serif);
  -webkit-line-clamp: 2;
}

/* Widths go in tens, so that rows are whole pixels and never drift off their boards. */
.shelf {
  --cover: 80px;
  --headroom: calc(var(--cover) / 5);
  --board-top: calc(var(--headroom) + var(--cover) * 1.5);
  --row: calc(var(--board-top) + 22px);
  margin: calc(var(--headroom) * -1) 0 clamp(24px, 5vw, 56px);
}

@media (min-width: 375px) {
  .shelf {
    --cover: 100px;
  }
}

@media (min-width: 832px) {
  .shelf:not(:has(li:nth-child(13))) {
    --cover: 130px;
  }
}

/* The boards are a repeating background, so each row stands on one however the covers wrap. */
.shelf ul {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: calc(var(--cover) / 7);
  padding-inline: 8px;
  background: linear-gradient(
      transparent var(--board-top),
      var(--board) 0 calc(var(--board-top) + 8px),
      rgb(0 0 0 / 10%) 0,
      transparent
    )
    top / 100% var(--row);
}

.shelf li {
  height: var(--row);
  padding-top: var(--headroom);
}

.shelf a {
  display: block;
  text-decoration: none;
}

@media (prefers-reduced-motion: no-preference) {
  .shelf .cover {
    transition: translate 160ms ease-out;
  }

  .shelf a:is(:hover, :focus-visible) .cover {
    translate: 0 -6px;
  }
}
