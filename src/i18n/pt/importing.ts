export const importing = {
  formats: {
    'kindle-clippings': 'Recortes do Kindle',
    'kindle-notebook': 'Caderno do app Kindle',
    readwise: 'Readwise',
    koreader: 'KOReader',
    goodreads: 'Biblioteca do Goodreads',
    spreadsheet: 'Planilha',
  },
  whereToFind: {
    'kindle-clippings':
      'Conecte seu Kindle a um computador e copie My Clippings.txt (ou Meus recortes.txt) da pasta “documents”.',
    'kindle-notebook':
      'No app Kindle, abra as anotações de um livro e exporte. Você recebe um arquivo HTML.',
    readwise: 'Em readwise.io/export, escolha CSV.',
    koreader: 'Em Ferramentas, abra a exportação de destaques e escolha JSON.',
    goodreads: 'No site, acesse My Books, Import and export, Export Library.',
    spreadsheet:
      'Dê às colunas os nomes Citação, Livro, Autor, Página, Etiquetas ou Comentário e salve como “CSV UTF-8”.',
  },
  lostToLimit_one:
    'O limite de recortes da editora deixou {{count, number}} destaque de fora.',
  lostToLimit_other:
    'O limite de recortes da editora deixou {{count, number}} destaques de fora.',
  skipped: {
    bookmark: 'É um marcador, não uma citação',
    empty: 'Não tem texto, como ao destacar uma imagem',
    clippingLimit: 'Bloqueado pelo limite de recortes da editora',
    leftover: 'Já faz parte de outro destaque do mesmo trecho',
    noteDraft: 'É um rascunho anterior de uma nota',
    heading: 'É o título de um capítulo, não uma citação',
    discarded: 'Você descartou no Readwise',
    privateNote:
      'É uma nota privada: fica fora da resenha para que nenhum link a mostre',
    noTitle: 'É uma linha sem título',
    extraCells:
      'A linha tem mais células que o cabeçalho. Coloque entre aspas o texto que contém o separador',
    unreadable: 'O registro está danificado ou incompleto',
    garbled: 'Alguns caracteres estão danificados no arquivo',
    badDate: 'Não é uma data. O resto da linha é importado',
    badRating: 'Não é uma avaliação de 0 a 5. O resto da linha é importado',
    badNumber: 'Não é um número. O resto da linha é importado',
    badKind: 'Não é um dos seis tipos, então o tipo foi deduzido da citação',
    tooLong: 'Não cabe no campo. Só o que cabe é importado',
    otherReview: 'É outra resenha de um livro que você já resenhou',
  },
  notices: {
    dayFirst:
      'Datas como {{example}} foram lidas com o dia primeiro. Se não for o caso, escreva como ano-mês-dia.',
    monthFirst:
      'Datas como {{example}} foram lidas com o mês primeiro. Se não for o caso, escreva como ano-mês-dia.',
    unknownColumns: 'Estas colunas não são importadas: {{names}}.',
  },
  errors: {
    tooLarge:
      'Este arquivo tem mais de {{max, number}} MB. Divida-o e importe cada parte.',
    unreadable:
      'Não foi possível abrir este arquivo. Salve-o no celular e escolha de novo.',
    encoding:
      'Este arquivo usa uma codificação que o Frasario não consegue ler, e o texto sairia assim: “{{word}}”. Salve de novo como UTF-8 (no Excel: Salvar como, “CSV UTF-8”).',
    damaged:
      'Este arquivo está danificado ou incompleto, e os acentos sairiam assim: “{{word}}”. Copie ou exporte de novo, ou abra em um editor de texto e salve como UTF-8.',
    controlCodes:
      'Este arquivo está cheio de caracteres de controle: não é texto, ou usa uma codificação que o Frasario não consegue ler. Salve de novo como UTF-8 (no Excel: Salvar como, “CSV UTF-8”).',
    workbook:
      'Isto é uma pasta de trabalho do Excel ou um ZIP. Salve a planilha como “CSV UTF-8”, ou descompacte o ZIP, e importe esse arquivo.',
    unknownKind:
      'O Frasario não reconhece este tipo de arquivo. Ele lê exportações do Kindle, Readwise, KOReader e Goodreads, e planilhas “CSV UTF-8” com uma coluna chamada Citação.',
    empty:
      'Este arquivo está vazio: não tem citações nem livros. Tente exportar de novo.',
    brokenJson:
      'Este arquivo não é um JSON válido: está incompleto ou foi editado. Exporte de novo no KOReader.',
    noQuoteColumn:
      'Nenhuma coluna se chama Citação. Dê esse nome à que contém suas citações. Não reconhecidas: {{names}}.',
  },
};
