export const storage = {
  recovered:
    'Não foi possível ler um dos arquivos do seu caderno. Tudo foi recuperado de uma cópia anterior.',
  partlyRecovered:
    'Parte do seu caderno estava danificada ou faltando. Tudo o que dava para ler foi recuperado, mas podem faltar citações ou alterações. Os arquivos danificados continuam neste celular. Se você tiver um backup, mescle-o para completar o que falta.',
  linksPaused:
    'Suas páginas compartilhadas continuam como estavam. Elas só serão atualizadas quando você revisar cada link, pois algo que você ocultou ou excluiu pode ter voltado.',
  unreadable:
    'O celular não conseguiu ler os arquivos do seu caderno. Nada foi alterado. Tente de novo ou reinicie o celular.',
  newerVersion:
    'Este caderno foi salvo por uma versão mais recente do Frasario. Atualize o app para abri-lo. Nada foi alterado.',
  nothingRecovered:
    'Os arquivos do seu caderno estão danificados e não foi possível ler nada. Eles continuam neste celular. Você pode seguir sem eles e importar um backup.',
  salvage: {
    action: 'Abrir o que der para ler',
    title: 'Seguir sem esses arquivos?',
    message:
      'Eles continuam neste celular, mas o conteúdo deles vai faltar no seu caderno.',
  },
};
