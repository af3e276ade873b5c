import { guessKind } from '../../src/notebook/capture/guessKind';

test.each([
  ['vocabulary', 'fortune'],
  ['vocabulary', ' “saudade,” '],
  ['vocabulary', 'guarda-chuva'],
  ['vocabulary', 'melancoli\u0301a.'],
  ['vocabulary', '木漏れ日'],
  ['phrase', ''],
  ['phrase', '1984'],
  ['phrase', 'All is well'],
  ['phrase', '吾輩は猫である。名前はまだ無い。'],
  ['phrase', '学而不思则罔'],
  ['phrase', 'Simplify.\n\nThen simplify again.'],
  ['phrase', 'Two virtues:\n1. Silence\n2. Order'],
  ['phrase', '“The mass of men lead lives of quiet desperation.”'],
  ['phrase', 'La libertad —ese don— no se vende.'],
  ['dialogue', '"Who are you?" said the Caterpillar.'],
  ['dialogue', '‘I hardly know, sir,’ Alice replied.'],
  ['dialogue', '“Is he married?”\n“Oh! Single, my dear.”'],
  ['dialogue', '—¿Qué gigantes? —dijo Sancho Panza.'],
  ['dialogue', '- Que é isso?\n- Nada.'],
  ['dialogue', 'Vamos embora — disse Capitu.'],
  ['verse', 'Tyger Tyger, burning bright,\nIn the forests of the night;'],
  ['verse', 'que toda la vida es sueño,\ny los sueños, sueños son.'],
  ['verse', 'Minha terra tem palmeiras\r\nonde canta o sabiá'],
  [
    'phrase',
    'It is a truth universally acknowledged, that a single man in\npossession of a good fortune, must be in want of a wife.',
  ],
  ['paragraph', 'I went to the woods to live deliberately. '.repeat(8)],
  ['paragraph', '吾輩は猫である。名前はまだ無い。'.repeat(8)],
])('guesses %s for %j', (kind, text) => {
  expect(guessKind(text)).toBe(kind);
});
