const OPENING =
  'Call me Ishmael. Some years ago—never mind how long precisely—having little or no money in my purse, and nothing particular to interest me on shore, I thought I would sail about a little and see the watery part of the world. It is a way I have of driving off the spleen and regulating the circulation. ';

export const prose = length => OPENING.repeat(17).slice(0, length).trim();

export const STANZA =
  'Tyger Tyger, burning bright,\nIn the forests of the night;\nWhat immortal hand or eye,\nCould frame thy fearful symmetry?';

export const ODD_SCRIPTS = [
  '吾輩は猫である。名前はまだ無い。「どこで生れたか」とんと見当がつかぬ。',
  'على قدر أهل العزم تأتي العزائم، وتأتي على قدر الكرام المكارم.',
  'הבל הבלים אמר קהלת, הבל הבלים הכל הבל!',
  'Cafe\u0301 a\u0300 Vie\u0323\u0302t 👩‍👩‍👧 😀 a\0b \ud83d Счастье',
].join('\n');
