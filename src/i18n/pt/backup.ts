export const backup = {
  rows: {
    books: 'O livro {{position, number}}',
    quotes: 'A citação {{position, number}}',
    characters: 'O personagem {{position, number}}',
    tags: 'A etiqueta {{position, number}}',
    lists: 'A lista {{position, number}}',
    shareLinks: 'O link {{position, number}}',
    imports: 'O registro de importação {{position, number}}',
    covers: 'A capa {{position, number}}',
  },
  errors: {
    notABackup: 'Este arquivo não é um backup do Frasario.',
    newerVersion:
      'Este backup foi feito por uma versão mais recente do Frasario. Atualize o app para importá-lo.',
    cutShort:
      'Este backup está incompleto. Talvez a cópia ou o download não tenha terminado: obtenha o arquivo de novo.',
    damaged: 'Este backup está danificado: parte dele não é um JSON válido.',
    encoding:
      'Este backup foi salvo de novo com outra codificação de texto. Use o arquivo original ou salve-o como UTF-8.',
    tooLarge:
      'Este arquivo tem {{size, number}} MB. Um backup pode ter até {{limit, number}} MB.',
    tooMuchText:
      'Há texto demais para um backup. O limite é de {{limit, number}} MB, sem contar as capas.',
    itemTooLarge:
      'Um item deste backup passa do limite de {{limit, number}} MB.',
    badPart: 'A parte “{{field}}” deste backup não é válida.',
    badField:
      '$t(backup.rows.{{section}}) deste backup tem um problema: o campo “{{field}}” está faltando, é longo demais ou não é válido.',
    repeatedId:
      '$t(backup.rows.{{section}}) deste backup repete um identificador que já está em uso.',
    unknownId:
      '$t(backup.rows.{{section}}) deste backup aponta, em “{{field}}”, para um identificador que não está no arquivo.',
    copyDamaged:
      'Esse caderno anterior está danificado ou não existe mais, então não dá para recuperá-lo.',
  },
};
