export const links = {
  errors: {
    noBooks: 'Escolha pelo menos um livro.',
    noLists: 'Escolha pelo menos uma lista.',
    badPage: 'Digite a página como um número inteiro.',
    pastDate: 'Essa data já passou. Escolha hoje ou um dia mais à frente.',
    stopBookGone:
      'O livro em que este link para não está mais no seu caderno. Escolha outro livro ou remova o limite.',
    unreachable:
      'Não foi possível atualizar a página. O Frasario vai continuar tentando sozinho.',
    tooLarge:
      'É mais do que cabe em uma página. Compartilhe menos livros ou divida-os em vários links.',
    refused:
      'O servidor não aceitou esta página ({{field}}). Atualize o Frasario e tente de novo.',
    notOwner:
      'O servidor não reconhece este link como seu. Exclua-o e crie um novo.',
    takenDown:
      'Esta página saiu do ar e o endereço não abre mais. Publique de novo para receber outro endereço.',
  },
};
