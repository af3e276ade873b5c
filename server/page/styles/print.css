@page {
  margin: 22mm 24mm;

  @bottom-center {
    content: counter(page);
    font: 9pt 'Literata Variable', Georgia, serif;
  }
}

@media print {
  html {
    background: none;
    font-size: 10pt;
  }

  body {
    display: block;
  }

  main {
    padding: 0;
  }

  .title-page,
  .shelf,
  .cover,
  .rating,
  .facts,
  .cast,
  .comment {
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }

  .shelf {
    --cover: 100px;
    break-after: page;
  }

  .cover {
    box-shadow: none;
  }

  .leaf {
    margin-bottom: 18mm;
    padding: 0;
    border: 0;
    box-shadow: none;
  }

  .chapter > header,
  .quote,
  li {
    break-inside: avoid;
  }

  .chapter > header,
  h3 {
    break-after: avoid;
  }

  .back,
  .pager,
  .place a {
    display: none;
  }
}
