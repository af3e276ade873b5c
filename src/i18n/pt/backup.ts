export const backup = {
  nothing: 'Sem citações nem livros',
  export: {
    title: 'Exportar backup',
    last: 'Último backup: {{date}}',
    never: 'Nenhum backup ainda',
    writing: 'Preparando seu backup…',
    done: 'Backup exportado',
    coversLeftOut_one:
      '{{count, number}} capa estava ilegível ou era grande demais e ficou de fora. Todo o resto está no backup.',
    coversLeftOut_other:
      '{{count, number}} capas estavam ilegíveis ou eram grandes demais e ficaram de fora. Todo o resto está no backup.',
  },
  import: {
    title: 'Importar backup',
    hint: 'Mescle ou substitua seu caderno',
    reading: 'Lendo o backup…',
    holds: 'Neste backup',
    how: 'O que fazer com ele',
    comparing: 'Comparando com seu caderno…',
  },
  counts: {
    quotes_one: 'Citação',
    quotes_other: 'Citações',
    books_one: 'Livro',
    books_other: 'Livros',
    covers_one: 'Capa',
    covers_other: 'Capas',
    characters_one: 'Personagem',
    characters_other: 'Personagens',
    tags_one: 'Etiqueta',
    tags_other: 'Etiquetas',
    lists_one: 'Lista',
    lists_other: 'Listas',
    shareLinks_one: 'Link',
    shareLinks_other: 'Links',
  },
  merge: {
    title: 'Mesclar',
    hint: 'Mantém o que você tem e adiciona o que falta. Se algo estiver nos dois, fica o mais recente.',
    action: 'Mesclar com meu caderno',
    saving: 'Mesclando…',
    done: 'Backup mesclado',
    added: 'Adicionado',
    updated: 'Atualizado',
    nothingNew: 'Seu caderno já tinha tudo o que há neste backup.',
  },
  replace: {
    title: 'Substituir',
    hint: 'Seu caderno e seus ajustes passam a ser os do backup.',
    action: 'Substituir meu caderno',
    question: 'Substituir seu caderno?',
    kept: 'O caderno que você tem agora fica guardado, e você pode recuperá-lo em Ajustes.',
    saving: 'Restaurando seu caderno…',
    done: 'Caderno restaurado',
    settingsFailed:
      'Não foi possível salvar os ajustes. Confira o tema, o idioma, o lembrete e o nome da sua biblioteca.',
  },
  links: {
    takenDown_one:
      'Este link sairá do ar, e a página dele deixará de abrir: {{names}}.',
    takenDown_other:
      'Estes links sairão do ar, e as páginas deles deixarão de abrir: {{names}}.',
    leftOnline_one:
      'Este link veio de um backup, e a página dele vai continuar no ar: {{names}}. Se for seu, exclua-o antes em Links compartilhados.',
    leftOnline_other:
      'Estes links vieram de um backup, e as páginas deles vão continuar no ar: {{names}}. Se forem seus, exclua-os antes em Links compartilhados.',
    waiting_one:
      'Inclui {{count, number}} link. Ele não publica nada até você confirmá-lo em Links compartilhados.',
    waiting_other:
      'Inclui {{count, number}} links. Eles não publicam nada até você confirmá-los em Links compartilhados.',
    review: 'Revisar links',
  },
  bringBack: {
    title: 'Recuperar um caderno',
    replacedOn: 'Substituído em {{date}}',
  },
  deleteAll: {
    title: 'Excluir todos os dados',
    question: 'Excluir todos os dados?',
    message:
      'Todas as citações, os livros e as capas serão apagados deste celular, junto com os itens excluídos recentemente e os cadernos substituídos. Não é possível desfazer.',
    noBackup: 'Você não exportou nenhum backup.',
    action: 'Excluir tudo',
    deleting: 'Excluindo tudo…',
    done: 'Todos os dados foram excluídos',
  },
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
    notABackup:
      'Este arquivo não é um backup do Frasario. Escolha o que foi criado em Exportar backup.',
    newerVersion:
      'Este backup foi feito por uma versão mais recente do Frasario. Atualize o app para importá-lo.',
    cutShort:
      'Este backup está incompleto. Talvez a cópia ou o download não tenha terminado: obtenha o arquivo de novo.',
    damaged:
      'Este backup está danificado: parte dele não é um JSON válido. Use o arquivo original ou exporte outro backup.',
    encoding:
      'Este backup foi salvo de novo com outra codificação de texto. Use o arquivo original ou salve-o como UTF-8.',
    tooLarge:
      'Este arquivo tem {{size, number}} MB. Um backup pode ter até {{limit, number}} MB. Confira se é o arquivo certo.',
    tooMuchText:
      'Há texto demais para um backup. O limite é de {{limit, number}} MB, sem contar as capas. Em vez disso, use Exportar citações.',
    itemTooLarge:
      'Um item deste backup passa do limite de {{limit, number}} MB. Use o arquivo original ou exporte outro backup.',
    badPart:
      'A parte “{{field}}” deste backup não é válida. Use o arquivo original ou exporte outro backup.',
    badField:
      '$t(backup.rows.{{section}}) deste backup tem um problema: o campo “{{field}}” está faltando, é longo demais ou não é válido. Use o arquivo original ou exporte outro backup.',
    repeatedId:
      '$t(backup.rows.{{section}}) deste backup repete um identificador que já está em uso. Use o arquivo original ou exporte outro backup.',
    unknownId:
      '$t(backup.rows.{{section}}) deste backup aponta, em “{{field}}”, para um identificador que não está no arquivo. Use o arquivo original ou exporte outro backup.',
    copyDamaged:
      'Esse caderno anterior está danificado ou não existe mais, então não é possível recuperá-lo. Se você tiver um backup, importe-o.',
  },
};
